paths:
  /check-ins:
    post:
      operationId: scanVenueCode
      summary: Records the caller's scan. Both members get a checkin.scan event with the meetup's ID.
      tags: [Meetups, Timeline]
      x-access: verified
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/CheckInScan" }
      responses:
        "200":
          description: The attempt that the scan started, completed or repeated.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/CheckIn" }
components:
  schemas:
    CheckInScan:
      type: object
      description: Typed digits need a meetupId or a venueId.
      required: [code]
      properties:
        code: { type: string, maxLength: 4296, description: The content of a QR code or the typed digits. }
        meetupId: { type: string, format: uuid }
        venueId: { type: string, format: uuid }
    CheckIn:
      type: object
      required: [id, meetupId, venueId, state, isStartedByCaller, remainingSeconds]
      properties:
        id: { type: string, format: uuid }
        meetupId: { type: string, format: uuid }
        venueId: { type: string, format: uuid }
        state: { type: string, enum: [waiting, complete, expired] }
        isStartedByCaller: { type: boolean }
        remainingSeconds:
          { type: integer, description: Relative so that a wrong phone clock cannot distort the countdown. }
        completedAt: { type: string, format: date-time }
