paths:
  /meetups:
    get:
      operationId: listOpenMeetups
      summary: Lists the meetups that are ahead or still need the caller, at most 50. The timeline holds the rest.
      tags: [Meetups]
      x-access: session
      responses:
        "200":
          description: Meetups with a timer first, then by start.
          content:
            application/json:
              schema: { type: array, items: { $ref: "#/components/schemas/Meetup" } }
    post:
      operationId: createMeetup
      summary: Plans a meetup. Repeating an ID updates that meetup instead of adding one.
      tags: [Meetups, Timeline]
      x-access: verified
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/NewMeetup" }
      responses:
        "200":
          description: The meetup.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Meetup" }
  /meetups/{id}:
    get:
      operationId: getMeetup
      tags: [Meetups]
      x-access: session
      parameters: [{ $ref: "#/components/parameters/ID" }]
      responses:
        "200":
          description: The shared plan with the caller's private side.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Meetup" }
    put:
      operationId: updateMeetup
      summary: Confirms the plan for the caller, after changing it for both members if time or place differ.
      tags: [Meetups, Timeline]
      x-access: verified
      parameters: [{ $ref: "#/components/parameters/ID" }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/MeetupUpdate" }
      responses:
        "200":
          description: The meetup.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Meetup" }
  /meetups/{id}/cancellation:
    get:
      operationId: previewMeetupCancellation
      tags: [Meetups, Me]
      x-access: session
      parameters: [{ $ref: "#/components/parameters/ID" }]
      responses:
        "200":
          description: The SMS that the caller's notified friends would get.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/MeetupMessage" }
    post:
      operationId: cancelMeetup
      summary: Cancels the meetup, or confirms that it was cancelled, and tells the caller's notified friends.
      tags: [Meetups, Timeline]
      x-access: session
      parameters: [{ $ref: "#/components/parameters/ID" }]
      responses:
        "200":
          description: The meetup.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Meetup" }
  /meetups/{id}/outcome:
    put:
      operationId: setMeetupOutcome
      summary: Marks the meetup done for the caller alone.
      tags: [Meetups, Timeline]
      x-access: session
      parameters: [{ $ref: "#/components/parameters/ID" }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [outcome]
              properties:
                outcome: { $ref: "#/components/schemas/MeetupOutcome" }
      responses:
        "200":
          description: The meetup.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Meetup" }
  /meetups/{id}/timer:
    put:
      operationId: armSafetyTimer
      summary: Arms the caller's safety timer or moves its deadline.
      tags: [Meetups]
      x-access: session
      x-alarm-path: true
      parameters: [{ $ref: "#/components/parameters/ID" }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [deadline]
              properties:
                deadline: { type: string, format: date-time }
      responses:
        "200":
          description: The meetup.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Meetup" }
    delete:
      operationId: disarmSafetyTimer
      summary: Confirms that the caller is okay. Answers 409 while the alarm of a fired timer is open.
      tags: [Meetups]
      x-access: session
      x-alarm-path: true
      parameters: [{ $ref: "#/components/parameters/ID" }]
      responses:
        "200":
          description: The meetup.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Meetup" }
  /meetup-message:
    get:
      operationId: previewMeetupMessage
      tags: [Me]
      x-access: verified
      parameters:
        - { name: connectionId, in: query, required: true, schema: { type: string, format: uuid } }
        - { name: meetupId, in: query, description: Omitted for a new meetup., schema: { type: string, format: uuid } }
        - { name: startsAt, in: query, required: true, schema: { type: string, format: date-time } }
        - { name: venueId, in: query, schema: { type: string, format: uuid } }
        - { name: placeText, in: query, schema: { $ref: "#/components/schemas/MeetupPlaceText" } }
        - { name: sharesPartnerName, in: query, required: true, schema: { type: boolean } }
      responses:
        "200":
          description: The SMS that saving this plan would send to the caller's friends.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/MeetupMessage" }
  /shared-meetups/{id}:
    get:
      operationId: getSharedMeetup
      summary: Returns the plan that a member shared with the caller as her trusted friend.
      x-access: session
      parameters: [{ $ref: "#/components/parameters/ID" }]
      responses:
        "200":
          description: The version that the sender last confirmed.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SharedMeetup" }
  /shared-meetups/{id}/receipt:
    post:
      operationId: acknowledgeSharedMeetup
      summary: Records that the caller has opened the plan, which cancels the fallback SMS.
      x-access: session
      parameters: [{ $ref: "#/components/parameters/ID" }]
      responses:
        "204": { description: Recorded. }
components:
  schemas:
    MeetupState: { type: string, enum: [planned, checkedIn, done, cancelled] }
    MeetupOutcome: { type: string, enum: [good, neutral, bad] }
    MeetupPlaceText: { type: string, maxLength: 120 }
    MeetupPlan:
      type: object
      description: Holds either venueId or placeText.
      required: [startsAt]
      properties:
        startsAt: { type: string, format: date-time }
        venueId: { type: string, format: uuid }
        placeText: { $ref: "#/components/schemas/MeetupPlaceText" }
    MeetupPrecautions:
      type: object
      description: Private to the caller.
      properties:
        notifiedFriendIds: { type: array, maxItems: 5, uniqueItems: true, items: { type: string, format: uuid } }
        sharesPartnerName: { type: boolean }
        timerDeadline: { type: string, format: date-time, description: Omitting it leaves an armed timer unchanged. }
    NewMeetup:
      type: object
      required: [id, connectionId, plan]
      properties:
        id: { type: string, format: uuid }
        connectionId: { type: string, format: uuid }
        plan: { $ref: "#/components/schemas/MeetupPlan" }
        precautions: { $ref: "#/components/schemas/MeetupPrecautions" }
    MeetupUpdate:
      type: object
      required: [version, plan, precautions]
      properties:
        version: { type: integer, format: int32, description: The version that the caller saw. }
        plan: { $ref: "#/components/schemas/MeetupPlan" }
        precautions: { $ref: "#/components/schemas/MeetupPrecautions" }
    MeetupPlace:
      type: object
      description: A venue if it has a venueId, and free text otherwise.
      required: [name, isSafeVenue]
      properties:
        name: { type: string }
        isSafeVenue: { type: boolean, description: False for free text and for a venue that is no longer a partner. }
        venueId: { type: string, format: uuid }
        address: { type: string }
        safeWord: { type: string }
    ConfirmedMeetup:
      type: object
      description: What friends, timers and alert pages use. Absent before the first confirmation and after a confirmed cancellation.
      required: [startsAt, place]
      properties:
        startsAt: { type: string, format: date-time }
        place: { $ref: "#/components/schemas/MeetupPlace" }
    MeetupPartner:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
    NotifiedFriend:
      type: object
      required: [id, name, status]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        status: { type: string, enum: [pending, sent, failed], description: The delivery of the latest message. }
    SafetyTimer:
      type: object
      description: A fired timer is present until its alarm ends.
      required: [state, deadline]
      properties:
        state: { type: string, enum: [armed, fired] }
        deadline: { type: string, format: date-time }
        alarmId: { type: string, format: uuid }
    Meetup:
      type: object
      required:
        [
          id,
          connectionId,
          state,
          version,
          startsAt,
          place,
          needsConfirmation,
          canChange,
          canSetOutcome,
          sharesPartnerName,
          notifiedFriends,
        ]
      properties:
        id: { type: string, format: uuid }
        connectionId: { type: string, format: uuid }
        partner: { $ref: "#/components/schemas/MeetupPartner" }
        state: { $ref: "#/components/schemas/MeetupState" }
        version: { type: integer, format: int32 }
        startsAt: { type: string, format: date-time }
        place: { $ref: "#/components/schemas/MeetupPlace" }
        checkIn: { $ref: "#/components/schemas/CheckIn" }
        confirmed: { $ref: "#/components/schemas/ConfirmedMeetup" }
        needsConfirmation:
          { type: boolean, description: The plan or its cancellation is newer than what the caller confirmed. }
        canChange: { type: boolean }
        canSetOutcome: { type: boolean }
        sharesPartnerName: { type: boolean }
        notifiedFriends: { type: array, items: { $ref: "#/components/schemas/NotifiedFriend" } }
        timer: { $ref: "#/components/schemas/SafetyTimer" }
        outcome: { $ref: "#/components/schemas/MeetupOutcome" }
    MeetupMessage:
      type: object
      required: [text]
      properties:
        text: { type: string }
    SharedMeetup:
      type: object
      required: [senderName, startsAt, place, isCancelled]
      properties:
        senderName: { type: string }
        startsAt: { type: string, format: date-time }
        place: { type: string }
        address: { type: string }
        partnerName: { type: string }
        isCancelled: { type: boolean }
