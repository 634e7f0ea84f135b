paths:
  /alarms:
    get:
      operationId: listOpenAlarms
      summary: Lists the open alarms that the caller has sent or received. Tests come last, otherwise the newest first.
      tags: [Alarms, Alerts]
      x-access: session
      responses:
        "200":
          description: Alarms whose links have not expired.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/OpenAlarms" }
    post:
      operationId: createAlarm
      summary: Records an alarm and alerts every trusted friend. It is never refused for its rate, times or location.
      tags: [Alarms, Timeline]
      x-access: session
      x-alarm-path: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/AlarmInput" }
      responses:
        "201":
          description: The alarm. After a merge, its ID differs from the request's.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Alarm" }
  /alarms/{id}:
    get:
      operationId: getAlarm
      tags: [Alarms]
      x-access: session
      x-alarm-path: true
      parameters: [{ $ref: "#/components/parameters/ID" }]
      responses:
        "200":
          description: One of the caller's alarms.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Alarm" }
  /alarms/{id}/location:
    put:
      operationId: updateAlarmLocation
      summary: Replaces the position of an open alarm, unless the stored one is newer.
      tags: [AlarmLocation]
      x-access: session
      x-alarm-path: true
      parameters: [{ $ref: "#/components/parameters/ID" }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/AlarmLocationUpdate" }
      responses:
        "204": { description: Stored or ignored. }
  /alarms/{id}/end:
    post:
      operationId: endAlarm
      summary: Ends an alarm and earlier ones of its kind. Unsent alerts are cancelled, and the friends who were alerted are told.
      tags: [Alarms, Timeline, Meetups]
      x-access: session
      x-alarm-path: true
      parameters: [{ $ref: "#/components/parameters/ID" }]
      responses:
        "204": { description: The alarm has ended. }
  /alarms/{id}/withdrawal:
    post:
      operationId: withdrawAlarm
      summary: Takes back the createAlarm request with this ID. Its alarm ends once all of its requests are withdrawn.
      tags: [Alarms, Timeline]
      x-access: session
      x-alarm-path: true
      parameters: [{ $ref: "#/components/parameters/ID" }]
      responses:
        "204": { description: Withdrawn. A request that never arrived gives 404. }
  /alerts/{id}:
    get:
      operationId: getAlert
      summary: Returns an alarm as one of its member friends sees it. An expired alert gives 410.
      tags: [Alerts]
      x-access: session
      x-alarm-path: true
      parameters: [{ $ref: "#/components/parameters/ID" }]
      responses:
        "200":
          description: The alert.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Alert" }
  /alerts/{id}/acknowledgement:
    post:
      operationId: acknowledgeAlert
      tags: [Alerts]
      x-access: session
      x-alarm-path: true
      parameters: [{ $ref: "#/components/parameters/ID" }]
      responses:
        "204": { description: Acknowledged. }
components:
  schemas:
    AlarmKind: { type: string, enum: [manual, test, timer] }
    AlarmState: { type: string, enum: [sent, resolved] }
    AlarmDeviceTime:
      type: string
      nullable: true
      description: RFC 3339, by the device's clock. Any other value is ignored, so it declares no format.
    AlarmLocationInput:
      type: object
      nullable: true
      description: Missing or out-of-range coordinates count as "location unavailable".
      properties:
        lat: { type: number, format: double, nullable: true }
        lng: { type: number, format: double, nullable: true }
        accuracyMeters: { type: number, format: double, nullable: true }
        measuredAt: { $ref: "#/components/schemas/AlarmDeviceTime" }
    AlarmInput:
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid }
        isTest: { type: boolean }
        triggeredAt: { $ref: "#/components/schemas/AlarmDeviceTime" }
        sentAt: { $ref: "#/components/schemas/AlarmDeviceTime" }
        location: { $ref: "#/components/schemas/AlarmLocationInput" }
    AlarmLocationUpdate:
      type: object
      required: [location]
      properties:
        sentAt: { $ref: "#/components/schemas/AlarmDeviceTime" }
        location: { $ref: "#/components/schemas/AlarmLocationInput" }
    AlarmLocation:
      type: object
      required: [lat, lng, measuredAt, ageSeconds]
      properties:
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        accuracyMeters: { type: integer }
        measuredAt: { type: string, format: date-time }
        ageSeconds: { type: integer }
    AlarmDeliveryStatus: { type: string, enum: [pending, accepted, failed, acknowledged] }
    AlarmRecipient:
      type: object
      required: [id, name, status, isCancelled]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        status: { $ref: "#/components/schemas/AlarmDeliveryStatus" }
        isCancelled:
          { type: boolean, description: The status is failed because the alarm ended before the alert was sent. }
        acceptedChannel: { type: string, enum: [sms, push], description: The gateway that accepted the alert. }
        acknowledgedAt: { type: string, format: date-time }
    Alarm:
      type: object
      required: [id, kind, state, triggeredAt, receivedAt, recipients, isUnanswered, isExpired]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: "#/components/schemas/AlarmKind" }
        state: { $ref: "#/components/schemas/AlarmState" }
        triggeredAt: { type: string, format: date-time }
        receivedAt: { type: string, format: date-time }
        resolvedAt: { type: string, format: date-time }
        location: { $ref: "#/components/schemas/AlarmLocation" }
        recipients: { type: array, items: { $ref: "#/components/schemas/AlarmRecipient" } }
        isUnanswered: { type: boolean, description: Nobody has acknowledged after 60 seconds. }
        isExpired: { type: boolean, description: The friends' links no longer work. }
    OpenAlarm:
      type: object
      required: [id, kind]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: "#/components/schemas/AlarmKind" }
    OpenAlert:
      type: object
      required: [id, kind, isAcknowledged]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: "#/components/schemas/AlarmKind" }
        isAcknowledged: { type: boolean }
    OpenAlarms:
      type: object
      required: [sent, received]
      properties:
        sent: { type: array, items: { $ref: "#/components/schemas/OpenAlarm" } }
        received: { type: array, items: { $ref: "#/components/schemas/OpenAlert" } }
    AlertMeetup:
      type: object
      description: A string is empty when the meetup has no such value.
      required: [startsAt, place, address, partnerName, safeWord]
      properties:
        startsAt: { type: string, format: date-time }
        place: { type: string }
        address: { type: string }
        partnerName: { type: string }
        safeWord: { type: string }
    Alert:
      type: object
      description: An ended alert has no location and no meetup.
      required: [id, senderName, kind, state, triggeredAt, isDelayed]
      properties:
        id: { type: string, format: uuid }
        senderName: { type: string }
        kind: { $ref: "#/components/schemas/AlarmKind" }
        state: { $ref: "#/components/schemas/AlarmState" }
        triggeredAt: { type: string, format: date-time }
        isDelayed: { type: boolean, description: The alarm reached the server well after it was triggered. }
        resolvedAt: { type: string, format: date-time }
        acknowledgedAt: { type: string, format: date-time }
        location: { $ref: "#/components/schemas/AlarmLocation" }
        meetup: { $ref: "#/components/schemas/AlertMeetup" }
