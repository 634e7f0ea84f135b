paths:
  /discover:
    get:
      operationId: listDiscoverCards
      summary: Lists the members within the distance filter, nearest first.
      x-access: unlocked
      tags: [Discover]
      parameters: [{ $ref: "#/components/parameters/Cursor" }]
      responses:
        "200":
          description: Up to 20 cards.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/DiscoverPage" }
  /discover/settings:
    get:
      operationId: getDiscoverSettings
      x-access: member
      tags: [Discover, Profile]
      responses:
        "200":
          description: The caller's settings.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/DiscoverSettings" }
  /discover/location:
    put:
      operationId: setDiscoverLocation
      summary: Stores the grid cell of a position. The coordinates are discarded.
      x-access: unlocked
      tags: [Discover]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/Coordinates" }
      responses:
        "204": { description: Stored. }
  /discover/city:
    put:
      operationId: setDiscoverCity
      summary: Uses the centre of a city as the position.
      x-access: unlocked
      tags: [Discover]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [city]
              properties:
                city: { $ref: "#/components/schemas/DiscoverCity" }
      responses:
        "204": { description: Stored. }
  /discover/distance:
    put:
      operationId: setDiscoverDistance
      x-access: unlocked
      tags: [Discover]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [distanceKm]
              properties:
                distanceKm: { type: integer, format: int32, minimum: 1, maximum: 50 }
      responses:
        "204": { description: Stored. }
  /discover/preferences:
    put:
      operationId: setDiscoverPreferences
      x-access: unlocked
      tags: [Discover]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [preferences, hasConsented]
              properties:
                preferences: { $ref: "#/components/schemas/DiscoverPreferences" }
                hasConsented: { type: boolean }
      responses:
        "204": { description: Stored. }
    delete:
      operationId: deleteDiscoverPreferences
      summary: Withdraws the consent and erases the preferences, also after the trial.
      x-access: member
      tags: [Discover]
      responses:
        "204": { description: Erased. }
  /likes/{id}:
    put:
      operationId: likeMember
      summary: Likes a member. A mutual like creates the connection, and a repeat returns it.
      x-access: verified
      tags: [Chats]
      parameters: [{ $ref: "#/components/parameters/ID" }]
      responses:
        "200":
          description: Stored.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/LikeResult" }
  /passes/{id}:
    put:
      operationId: passMember
      x-access: unlocked
      parameters: [{ $ref: "#/components/parameters/ID" }]
      responses:
        "204": { description: Stored. }
    delete:
      operationId: undoPass
      x-access: unlocked
      tags: [Discover]
      parameters: [{ $ref: "#/components/parameters/ID" }]
      responses:
        "204": { description: Removed. }
components:
  schemas:
    DiscoverCity:
      type: string
      enum: [munich, augsburg, freising, ingolstadt, landshut, nuremberg, regensburg, rosenheim]
    Gender: { type: string, enum: [woman, man, nonbinary] }
    DiscoverPreferences:
      type: object
      required: [shownGenders, minAge, maxAge]
      properties:
        gender: { $ref: "#/components/schemas/Gender" }
        shownGenders:
          type: array
          description: Empty or complete means everyone, including members who state no gender.
          maxItems: 3
          items: { $ref: "#/components/schemas/Gender" }
        minAge: { type: integer, format: int32, minimum: 18, maximum: 80 }
        maxAge: { type: integer, format: int32, minimum: 18, maximum: 80, description: 80 means no upper limit. }
    DiscoverSettings:
      type: object
      required: [distanceKm, hasLocation, isDiscoverable]
      properties:
        distanceKm: { type: integer, format: int32 }
        hasLocation: { type: boolean }
        city: { $ref: "#/components/schemas/DiscoverCity" }
        preferences: { $ref: "#/components/schemas/DiscoverPreferences" }
        isDiscoverable: { type: boolean, description: Whether the caller's own profile may appear in Discover. }
    DiscoverCard:
      type: object
      description: Has profile for a verified caller and preview for a trial member.
      required: [id, distanceBandKm]
      properties:
        id: { type: string, format: uuid }
        distanceBandKm: { type: integer, description: "The upper bound of the distance band: 2, 5, 10, 25 or 50." }
        profile: { $ref: "#/components/schemas/MemberProfile" }
        preview: { $ref: "#/components/schemas/MemberPreview" }
    DiscoverPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/DiscoverCard" }
        nextCursor: { type: string }
    LikeResult:
      type: object
      properties:
        connectionId: { type: string, format: uuid, description: Present when the like is mutual. }
