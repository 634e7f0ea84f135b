paths:
  /events:
    get:
      operationId: openEventSocket
      summary: Upgrades to a WebSocket that carries one Event per text frame. An empty frame is a heartbeat.
      description: Offer the subprotocols `isara.events` and `bearer.<token>`, or send the Authorization header.
      x-access: session
      responses:
        "101":
          description: Events are hints; a client that missed one catches up over HTTP.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Event" }
components:
  schemas:
    EventType: { type: string, enum: [message, match, checkin.scan, alarm, connection, meetup, friend, account] }
    Event:
      type: object
      required: [type, resourceId]
      properties:
        type: { $ref: "#/components/schemas/EventType" }
        resourceId: { type: string, format: uuid, description: The ID of the resource that changed. }
        message: { $ref: "#/components/schemas/ChatMessage" }
