paths:
  /me/profile:
    get:
      operationId: getOwnProfile
      tags: [Profile]
      x-access: member
      responses:
        "200":
          description: The caller's profile. reviewStatus is absent until it is first saved.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/OwnProfile" }
    put:
      operationId: saveOwnProfile
      summary: Changed text becomes a new revision in review. The visibility applies at once.
      tags: [Profile, Me]
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ProfileInput" }
      responses:
        "200":
          description: The caller's profile. reviewStatus is absent until it is first saved.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/OwnProfile" }
  /me/profile/visibility:
    put:
      operationId: saveProfileVisibility
      tags: [Profile]
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [visibility]
              properties:
                visibility: { $ref: "#/components/schemas/ProfileVisibility" }
      responses:
        "200":
          description: The caller's profile. reviewStatus is absent until it is first saved.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/OwnProfile" }
  /members/{id}:
    get:
      operationId: getMember
      summary: Answers 404 alike for a member who does not exist and one whom the caller may not see.
      tags: [Member]
      x-access: verified
      parameters: [{ $ref: "#/components/parameters/ID" }]
      responses:
        "200":
          description: The member's approved profile.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/MemberProfile" }
components:
  schemas:
    ProfileVisibility: { type: string, enum: [verified, connections, hidden] }
    ProfileInput:
      type: object
      required: [displayName, bio, interests, visibility]
      properties:
        displayName: { type: string, maxLength: 40 }
        bio: { type: string, maxLength: 300 }
        interests:
          type: array
          maxItems: 10
          description: The app translates the keys that it knows and shows any other value as written.
          items: { type: string, maxLength: 30 }
        visibility: { $ref: "#/components/schemas/ProfileVisibility" }
    OwnProfile:
      type: object
      description: The latest revision, which only its author and moderators see.
      required: [displayName, bio, interests, visibility, photos]
      properties:
        displayName: { type: string }
        bio: { type: string }
        interests: { type: array, items: { type: string } }
        visibility: { $ref: "#/components/schemas/ProfileVisibility" }
        reviewStatus: { $ref: "#/components/schemas/ReviewStatus" }
        rejectionReason: { type: string, description: A RevisionRejectionReason. }
        photos: { type: array, items: { $ref: "#/components/schemas/OwnPhoto" } }
    MemberProfile:
      type: object
      required: [id, displayName, age, bio, interests, photoUrls]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        age: { type: integer }
        bio: { type: string }
        interests: { type: array, items: { type: string } }
        photoUrls: { type: array, minItems: 1, items: { type: string } }
    MemberPreview:
      type: object
      description: What a trial member sees of a profile.
      required: [id, age, interests, blurredPhotoUrl]
      properties:
        id: { type: string, format: uuid }
        age: { type: integer }
        interests: { type: array, items: { type: string } }
        blurredPhotoUrl: { type: string }
    MemberSummary:
      type: object
      required: [id, displayName]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string, description: The last approved name. }
        photoUrl: { type: string, description: A thumbnail. Present exactly when the caller may open the profile. }
