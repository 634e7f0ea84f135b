paths:
  /companion/session:
    post:
      operationId: startCompanionSession
      summary: Starts a talk with Mona. Repeating an ID returns the existing session.
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                id: { type: string, format: uuid }
                topic: { $ref: "#/components/schemas/CompanionTopic" }
      responses:
        "200":
          description: The session.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/CompanionSession" }
  /companion/session/{id}/reply:
    post:
      operationId: streamCompanionReply
      summary: Streams Mona's reply. The server stores no transcript, so the request carries the recent messages.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/CompanionReplyRequest" }
      responses:
        "200":
          description: >-
            Server-sent events, each with one CompanionEvent as its data. The last one has type done or failed.
            A failure before the first text is a 503 problem with code companion_unavailable.
          content:
            # The client generator reads only the first content type and only JSON, so an event's schema comes first.
            application/json:
              schema: { $ref: "#/components/schemas/CompanionEvent" }
            text/event-stream:
              schema: { type: string }
  /companion/session/{id}/end:
    post:
      operationId: endCompanionSession
      summary: Ends a session and adds its timeline entry. Repeating it changes nothing.
      tags: [Timeline]
      x-access: session
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204": { description: Ended. }
components:
  schemas:
    CompanionTopic:
      type: string
      enum: [unsafeNow, firstMeetup, redFlags, romanceScam, spikedDrink, gettingHome, afterIncident, crisis, justListen]
    CompanionSession:
      type: object
      required: [id, startedAt]
      properties:
        id: { type: string, format: uuid }
        topic: { $ref: "#/components/schemas/CompanionTopic" }
        startedAt: { type: string, format: date-time }
    CompanionMessage:
      type: object
      required: [author, text]
      properties:
        author: { type: string, enum: [member, companion] }
        text: { type: string, minLength: 1, maxLength: 2000 }
    CompanionReplyRequest:
      type: object
      required: [messages]
      properties:
        locale: { $ref: "#/components/schemas/Locale" }
        messages:
          type: array
          description: Oldest first. The last message is the member's.
          minItems: 1
          maxItems: 20
          items: { $ref: "#/components/schemas/CompanionMessage" }
    CompanionEvent:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [text, done, failed] }
        text: { type: string, description: The next part of the reply. }
