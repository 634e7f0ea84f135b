paths:
  /venues:
    get:
      operationId: listVenues
      summary: Lists every partner venue by name. The app sorts by distance, so no position is sent.
      x-access: unlocked
      tags: [Venues]
      responses:
        "200":
          description: The active venues.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/VenueList" }
  /venues/{id}:
    get:
      operationId: getVenue
      summary: Returns a venue, also one that is no longer a partner.
      x-access: unlocked
      tags: [Venues]
      parameters: [{ $ref: "#/components/parameters/ID" }]
      responses:
        "200":
          description: The venue.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Venue" }
  /venues/{id}/safe-word:
    get:
      operationId: getVenueSafeWord
      summary: Reveals the safe word. The request is not recorded.
      x-access: verified
      tags: [Venues]
      parameters: [{ $ref: "#/components/parameters/ID" }]
      responses:
        "200":
          description: The safe word.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/VenueSafeWord" }
components:
  schemas:
    VenueCategory: { type: string, enum: [cafe, bar, restaurant] }
    VenueOpeningPeriod:
      type: object
      description: Munich local time. A period whose closes is not after opens ends on the next day.
      required: [weekday, opens, closes]
      properties:
        weekday: { type: integer, minimum: 1, maximum: 7, description: Monday is 1. }
        opens: { type: string, example: "18:00" }
        closes: { type: string, example: "02:00" }
    Venue:
      type: object
      required: [id, name, category, address, location, openingHours, isOpen, safeWordSupported, isActive]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        category: { $ref: "#/components/schemas/VenueCategory" }
        address: { type: string }
        location: { $ref: "#/components/schemas/Coordinates" }
        openingHours:
          type: array
          items: { $ref: "#/components/schemas/VenueOpeningPeriod" }
        isOpen: { type: boolean }
        openStateChangesAt:
          type: string
          format: date-time
          description: The next closing or opening. Absent for a venue that never closes.
        safeWordSupported: { type: boolean }
        isActive: { type: boolean }
    VenueList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/Venue" }
    VenueSafeWord:
      type: object
      required: [safeWord]
      properties:
        safeWord: { type: string }
