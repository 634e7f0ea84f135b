paths:
  /timeline:
    get:
      operationId: listTimelineEntries
      tags: [Timeline]
      x-access: session
      parameters: [{ $ref: "#/components/parameters/Cursor" }]
      responses:
        "200":
          description: The caller's entries, latest first. A planned meetup is listed at its start time.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TimelinePage" }
components:
  schemas:
    TimelinePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/TimelineEntry" } }
        nextCursor: { type: string }
    TimelineEntry:
      type: object
      description: Holds `meetup` for the types meetup and checkin, and otherwise the property that its type names.
      required: [id, type, refId, at]
      properties:
        id: { type: string, format: uuid }
        type: { type: string, enum: [meetup, checkin, alarm, companion] }
        refId: { type: string, format: uuid }
        at: { type: string, format: date-time }
        meetup: { $ref: "#/components/schemas/TimelineMeetup" }
        alarm: { $ref: "#/components/schemas/TimelineAlarm" }
        companion: { $ref: "#/components/schemas/TimelineTalk" }
    TimelineMeetup:
      type: object
      required: [id, place, isCancelled]
      properties:
        id: { type: string, format: uuid }
        place: { type: string }
        partnerName: { type: string }
        isCancelled: { type: boolean }
    TimelineAlarm:
      type: object
      required: [kind, state]
      properties:
        kind: { $ref: "#/components/schemas/AlarmKind" }
        state: { $ref: "#/components/schemas/AlarmState" }
    TimelineTalk:
      type: object
      required: [durationSeconds]
      properties:
        topic: { $ref: "#/components/schemas/CompanionTopic" }
        durationSeconds: { type: integer }
