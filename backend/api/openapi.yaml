# Code generated from areas/*.yaml by `npm run generate`. DO NOT EDIT.
openapi: 3.0.3
info:
  title: Isara API
  version: 1.0.0
paths:
  /me:
    get:
      operationId: getMe
      tags:
        - Me
      x-access: session
      responses:
        "200":
          description: The caller's account.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Me"
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: deleteAccount
      summary: Deletes the account at once. Gets 409 while a safety timer is armed or an alarm is open.
      x-access: session
      responses:
        "204":
          description: Deleted. docs/privacy.md lists what is kept.
        default:
          $ref: "#/components/responses/Problem"
  /me/export:
    get:
      operationId: exportAccount
      summary: Returns the caller's stored data, with one property for each kind. See docs/privacy.md.
      x-access: session
      responses:
        "200":
          description: The export.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: true
        default:
          $ref: "#/components/responses/Problem"
  /me/onboarding:
    post:
      operationId: completeOnboarding
      summary: Stores the date of birth. An age under 18 gets 403 `underage`, which is final for the email address.
      tags:
        - Me
      x-access: session
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - dateOfBirth
                - disclaimerAccepted
              properties:
                dateOfBirth:
                  type: string
                  format: date
                disclaimerAccepted:
                  type: boolean
      responses:
        "200":
          description: The caller's account.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Me"
        default:
          $ref: "#/components/responses/Problem"
  /me/locale:
    put:
      operationId: setLocale
      summary: Sets the language of pushes, and of SMS sent on the caller's behalf.
      tags:
        - Me
      x-access: session
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - locale
              properties:
                locale:
                  $ref: "#/components/schemas/Locale"
      responses:
        "204":
          description: Stored.
        default:
          $ref: "#/components/responses/Problem"
  /verify/start:
    post:
      operationId: startVerification
      summary: Records the caller's consent, starts an ID check and sets idStatus to pending.
      tags:
        - Me
      x-access: member
      responses:
        "200":
          description: The provider's session.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IDCheckSession"
        default:
          $ref: "#/components/responses/Problem"
  /verify/callback:
    post:
      operationId: receiveVerificationCallback
      summary: Takes the ID provider's result, signed according to Standard Webhooks. See docs/accounts.md.
      x-access: public
      requestBody:
        required: true
        content:
          "*/*":
            schema:
              type: string
              format: binary
      responses:
        "204":
          description: Applied, or ignored as a duplicate, as outdated or as the check of a deleted account.
        default:
          $ref: "#/components/responses/Problem"
  /alarms:
    get:
      operationId: listOpenAlarms
      summary: Lists the open alarms that the caller has sent or received. Tests come last, otherwise the newest first.
      tags:
        - Alarms
        - Alerts
      x-access: session
      responses:
        "200":
          description: Alarms whose links have not expired.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OpenAlarms"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createAlarm
      summary: Records an alarm and alerts every trusted friend. It is never refused for its rate, times or location.
      tags:
        - Alarms
        - Timeline
      x-access: session
      x-alarm-path: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AlarmInput"
      responses:
        "201":
          description: The alarm. After a merge, its ID differs from the request's.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Alarm"
        default:
          $ref: "#/components/responses/Problem"
  /alarms/{id}:
    get:
      operationId: getAlarm
      tags:
        - Alarms
      x-access: session
      x-alarm-path: true
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: One of the caller's alarms.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Alarm"
        default:
          $ref: "#/components/responses/Problem"
  /alarms/{id}/location:
    put:
      operationId: updateAlarmLocation
      summary: Replaces the position of an open alarm, unless the stored one is newer.
      tags:
        - AlarmLocation
      x-access: session
      x-alarm-path: true
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AlarmLocationUpdate"
      responses:
        "204":
          description: Stored or ignored.
        default:
          $ref: "#/components/responses/Problem"
  /alarms/{id}/end:
    post:
      operationId: endAlarm
      summary: Ends an alarm and earlier ones of its kind. Unsent alerts are cancelled, and the friends who were alerted are
        told.
      tags:
        - Alarms
        - Timeline
        - Meetups
      x-access: session
      x-alarm-path: true
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: The alarm has ended.
        default:
          $ref: "#/components/responses/Problem"
  /alarms/{id}/withdrawal:
    post:
      operationId: withdrawAlarm
      summary: Takes back the createAlarm request with this ID. Its alarm ends once all of its requests are withdrawn.
      tags:
        - Alarms
        - Timeline
      x-access: session
      x-alarm-path: true
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: Withdrawn. A request that never arrived gives 404.
        default:
          $ref: "#/components/responses/Problem"
  /alerts/{id}:
    get:
      operationId: getAlert
      summary: Returns an alarm as one of its member friends sees it. An expired alert gives 410.
      tags:
        - Alerts
      x-access: session
      x-alarm-path: true
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The alert.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Alert"
        default:
          $ref: "#/components/responses/Problem"
  /alerts/{id}/acknowledgement:
    post:
      operationId: acknowledgeAlert
      tags:
        - Alerts
      x-access: session
      x-alarm-path: true
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: Acknowledged.
        default:
          $ref: "#/components/responses/Problem"
  /auth/request:
    post:
      operationId: requestSignInCode
      summary: Emails a six-digit code. The answer is the same whether or not the account exists.
      x-access: public
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - email
              properties:
                email:
                  type: string
                  maxLength: 254
                locale:
                  $ref: "#/components/schemas/Locale"
      responses:
        "204":
          description: The mail server accepted the message.
        default:
          $ref: "#/components/responses/Problem"
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchanges a code for a session token, and creates the account on first sign-in.
      x-access: public
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - email
                - code
              properties:
                email:
                  type: string
                  maxLength: 254
                code:
                  type: string
                  maxLength: 32
                  description: Spaces are ignored.
                locale:
                  $ref: "#/components/schemas/Locale"
      responses:
        "200":
          description: The new session.
          content:
            application/json:
              schema:
                type: object
                required:
                  - token
                properties:
                  token:
                    type: string
                    description: "Send as `Authorization: Bearer <token>`."
        default:
          $ref: "#/components/responses/Problem"
  /auth/session:
    delete:
      operationId: revokeSession
      summary: Signs this device out.
      x-access: session
      responses:
        "204":
          description: Revoked.
        default:
          $ref: "#/components/responses/Problem"
  /auth/sessions:
    delete:
      operationId: revokeAllSessions
      summary: Signs every device out.
      x-access: session
      responses:
        "204":
          description: Revoked.
        default:
          $ref: "#/components/responses/Problem"
  /chats:
    get:
      operationId: listChats
      summary: Lists the caller's open chats, latest activity first.
      x-access: unlocked
      tags:
        - Chats
        - ChatList
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: Up to 30 chats.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ChatPage"
        default:
          $ref: "#/components/responses/Problem"
  /chats/{id}:
    get:
      operationId: getChat
      summary: Returns a chat with up to 50 messages, by default the latest. A closed chat is 404, whatever closed it.
      x-access: verified
      tags:
        - Chats
      parameters:
        - $ref: "#/components/parameters/ID"
        - name: since
          in: query
          description: Returns the messages that follow this sequence. Excludes `before`.
          schema:
            type: integer
            format: int64
            minimum: 0
        - name: before
          in: query
          description: Returns the messages that precede this sequence.
          schema:
            type: integer
            format: int64
            minimum: 1
      responses:
        "200":
          description: The chat.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Chat"
        default:
          $ref: "#/components/responses/Problem"
  /chats/{id}/messages:
    post:
      operationId: sendChatMessage
      summary: Appends a message. Repeating the request with the same message ID returns the stored message.
      x-access: verified
      tags:
        - ChatList
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - id
                - text
              properties:
                id:
                  type: string
                  format: uuid
                  description: Generated by the client.
                text:
                  type: string
                  maxLength: 2000
      responses:
        "200":
          description: The stored message.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ChatMessage"
        default:
          $ref: "#/components/responses/Problem"
  /chats/{id}/read-marker:
    put:
      operationId: markChatRead
      summary: Marks the messages up to a sequence as read. The marker never moves back, and the partner never sees it.
      x-access: verified
      tags:
        - ChatList
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - sequence
              properties:
                sequence:
                  type: integer
                  format: int64
                  minimum: 0
      responses:
        "204":
          description: Stored.
        default:
          $ref: "#/components/responses/Problem"
  /check-ins:
    post:
      operationId: scanVenueCode
      summary: Records the caller's scan. Both members get a checkin.scan event with the meetup's ID.
      tags:
        - Meetups
        - Timeline
      x-access: verified
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CheckInScan"
      responses:
        "200":
          description: The attempt that the scan started, completed or repeated.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CheckIn"
        default:
          $ref: "#/components/responses/Problem"
  /healthz:
    get:
      operationId: getReadiness
      summary: Answers 200 when the server can reach PostgreSQL.
      x-access: public
      x-alarm-path: true
      responses:
        "200":
          description: Ready.
        default:
          $ref: "#/components/responses/Problem"
  /livez:
    get:
      operationId: getLiveness
      summary: Answers 200 while the process serves requests.
      x-access: public
      responses:
        "200":
          description: Alive.
        default:
          $ref: "#/components/responses/Problem"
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
                id:
                  type: string
                  format: uuid
                topic:
                  $ref: "#/components/schemas/CompanionTopic"
      responses:
        "200":
          description: The session.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CompanionSession"
        default:
          $ref: "#/components/responses/Problem"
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
            schema:
              $ref: "#/components/schemas/CompanionReplyRequest"
      responses:
        "200":
          description: Server-sent events, each with one CompanionEvent as its data. The last one has type done or failed. A
            failure before the first text is a 503 problem with code companion_unavailable.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CompanionEvent"
            text/event-stream:
              schema:
                type: string
        default:
          $ref: "#/components/responses/Problem"
  /companion/session/{id}/end:
    post:
      operationId: endCompanionSession
      summary: Ends a session and adds its timeline entry. Repeating it changes nothing.
      tags:
        - Timeline
      x-access: session
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: Ended.
        default:
          $ref: "#/components/responses/Problem"
  /discover:
    get:
      operationId: listDiscoverCards
      summary: Lists the members within the distance filter, nearest first.
      x-access: unlocked
      tags:
        - Discover
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: Up to 20 cards.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DiscoverPage"
        default:
          $ref: "#/components/responses/Problem"
  /discover/settings:
    get:
      operationId: getDiscoverSettings
      x-access: member
      tags:
        - Discover
        - Profile
      responses:
        "200":
          description: The caller's settings.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DiscoverSettings"
        default:
          $ref: "#/components/responses/Problem"
  /discover/location:
    put:
      operationId: setDiscoverLocation
      summary: Stores the grid cell of a position. The coordinates are discarded.
      x-access: unlocked
      tags:
        - Discover
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/Coordinates"
      responses:
        "204":
          description: Stored.
        default:
          $ref: "#/components/responses/Problem"
  /discover/city:
    put:
      operationId: setDiscoverCity
      summary: Uses the centre of a city as the position.
      x-access: unlocked
      tags:
        - Discover
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - city
              properties:
                city:
                  $ref: "#/components/schemas/DiscoverCity"
      responses:
        "204":
          description: Stored.
        default:
          $ref: "#/components/responses/Problem"
  /discover/distance:
    put:
      operationId: setDiscoverDistance
      x-access: unlocked
      tags:
        - Discover
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - distanceKm
              properties:
                distanceKm:
                  type: integer
                  format: int32
                  minimum: 1
                  maximum: 50
      responses:
        "204":
          description: Stored.
        default:
          $ref: "#/components/responses/Problem"
  /discover/preferences:
    put:
      operationId: setDiscoverPreferences
      x-access: unlocked
      tags:
        - Discover
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - preferences
                - hasConsented
              properties:
                preferences:
                  $ref: "#/components/schemas/DiscoverPreferences"
                hasConsented:
                  type: boolean
      responses:
        "204":
          description: Stored.
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: deleteDiscoverPreferences
      summary: Withdraws the consent and erases the preferences, also after the trial.
      x-access: member
      tags:
        - Discover
      responses:
        "204":
          description: Erased.
        default:
          $ref: "#/components/responses/Problem"
  /likes/{id}:
    put:
      operationId: likeMember
      summary: Likes a member. A mutual like creates the connection, and a repeat returns it.
      x-access: verified
      tags:
        - Chats
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: Stored.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LikeResult"
        default:
          $ref: "#/components/responses/Problem"
  /passes/{id}:
    put:
      operationId: passMember
      x-access: unlocked
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: Stored.
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: undoPass
      x-access: unlocked
      tags:
        - Discover
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: Removed.
        default:
          $ref: "#/components/responses/Problem"
  /trusted-friends:
    get:
      operationId: listTrustedFriends
      tags:
        - Friends
      x-access: session
      responses:
        "200":
          description: The caller's friends, oldest first.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/TrustedFriend"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createTrustedFriend
      summary: Adds a friend and sends her the introduction SMS.
      tags:
        - Friends
      x-access: session
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TrustedFriendInput"
      responses:
        "201":
          description: The friend, with her number in E.164 format.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TrustedFriend"
        default:
          $ref: "#/components/responses/Problem"
  /trusted-friends/{id}:
    delete:
      operationId: deleteTrustedFriend
      summary: Removes a friend and revokes her alert links.
      tags:
        - Friends
      x-access: session
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: The friend does not exist any more.
        default:
          $ref: "#/components/responses/Problem"
  /trusted-friends/{id}/introduction:
    post:
      operationId: resendFriendIntroduction
      summary: Sends a new link, which replaces the previous one.
      tags:
        - Friends
      x-access: session
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: The SMS is queued.
        default:
          $ref: "#/components/responses/Problem"
  /trusted-friends/{id}/connection:
    put:
      operationId: decideFriendConnection
      summary: Confirms or declines the account that used the friend's link.
      tags:
        - Friends
      x-access: session
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - isConfirmed
              properties:
                isConfirmed:
                  type: boolean
      responses:
        "204":
          description: Decided.
        default:
          $ref: "#/components/responses/Problem"
  /friend-connections:
    post:
      operationId: requestFriendConnection
      summary: Uses the token of an introduction SMS to offer the caller's account to its sender.
      tags:
        - Friends
      x-access: session
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - token
              properties:
                token:
                  type: string
                  maxLength: 100
      responses:
        "200":
          description: The request awaits the owner's confirmation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FriendConnectionRequest"
        default:
          $ref: "#/components/responses/Problem"
  /meetups:
    get:
      operationId: listOpenMeetups
      summary: Lists the meetups that are ahead or still need the caller, at most 50. The timeline holds the rest.
      tags:
        - Meetups
      x-access: session
      responses:
        "200":
          description: Meetups with a timer first, then by start.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/Meetup"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createMeetup
      summary: Plans a meetup. Repeating an ID updates that meetup instead of adding one.
      tags:
        - Meetups
        - Timeline
      x-access: verified
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewMeetup"
      responses:
        "200":
          description: The meetup.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Meetup"
        default:
          $ref: "#/components/responses/Problem"
  /meetups/{id}:
    get:
      operationId: getMeetup
      tags:
        - Meetups
      x-access: session
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The shared plan with the caller's private side.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Meetup"
        default:
          $ref: "#/components/responses/Problem"
    put:
      operationId: updateMeetup
      summary: Confirms the plan for the caller, after changing it for both members if time or place differ.
      tags:
        - Meetups
        - Timeline
      x-access: verified
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MeetupUpdate"
      responses:
        "200":
          description: The meetup.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Meetup"
        default:
          $ref: "#/components/responses/Problem"
  /meetups/{id}/cancellation:
    get:
      operationId: previewMeetupCancellation
      tags:
        - Meetups
        - Me
      x-access: session
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The SMS that the caller's notified friends would get.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MeetupMessage"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: cancelMeetup
      summary: Cancels the meetup, or confirms that it was cancelled, and tells the caller's notified friends.
      tags:
        - Meetups
        - Timeline
      x-access: session
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The meetup.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Meetup"
        default:
          $ref: "#/components/responses/Problem"
  /meetups/{id}/outcome:
    put:
      operationId: setMeetupOutcome
      summary: Marks the meetup done for the caller alone.
      tags:
        - Meetups
        - Timeline
      x-access: session
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - outcome
              properties:
                outcome:
                  $ref: "#/components/schemas/MeetupOutcome"
      responses:
        "200":
          description: The meetup.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Meetup"
        default:
          $ref: "#/components/responses/Problem"
  /meetups/{id}/timer:
    put:
      operationId: armSafetyTimer
      summary: Arms the caller's safety timer or moves its deadline.
      tags:
        - Meetups
      x-access: session
      x-alarm-path: true
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - deadline
              properties:
                deadline:
                  type: string
                  format: date-time
      responses:
        "200":
          description: The meetup.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Meetup"
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: disarmSafetyTimer
      summary: Confirms that the caller is okay. Answers 409 while the alarm of a fired timer is open.
      tags:
        - Meetups
      x-access: session
      x-alarm-path: true
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The meetup.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Meetup"
        default:
          $ref: "#/components/responses/Problem"
  /meetup-message:
    get:
      operationId: previewMeetupMessage
      tags:
        - Me
      x-access: verified
      parameters:
        - name: connectionId
          in: query
          required: true
          schema:
            type: string
            format: uuid
        - name: meetupId
          in: query
          description: Omitted for a new meetup.
          schema:
            type: string
            format: uuid
        - name: startsAt
          in: query
          required: true
          schema:
            type: string
            format: date-time
        - name: venueId
          in: query
          schema:
            type: string
            format: uuid
        - name: placeText
          in: query
          schema:
            $ref: "#/components/schemas/MeetupPlaceText"
        - name: sharesPartnerName
          in: query
          required: true
          schema:
            type: boolean
      responses:
        "200":
          description: The SMS that saving this plan would send to the caller's friends.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MeetupMessage"
        default:
          $ref: "#/components/responses/Problem"
  /shared-meetups/{id}:
    get:
      operationId: getSharedMeetup
      summary: Returns the plan that a member shared with the caller as her trusted friend.
      x-access: session
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The version that the sender last confirmed.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SharedMeetup"
        default:
          $ref: "#/components/responses/Problem"
  /shared-meetups/{id}/receipt:
    post:
      operationId: acknowledgeSharedMeetup
      summary: Records that the caller has opened the plan, which cancels the fallback SMS.
      x-access: session
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: Recorded.
        default:
          $ref: "#/components/responses/Problem"
  /moderation/counts:
    get:
      operationId: getQueueCounts
      tags:
        - QueueCounts
      x-access: moderator
      responses:
        "200":
          description: The number of items that the caller may decide.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QueueCounts"
        default:
          $ref: "#/components/responses/Problem"
  /moderation/photos:
    get:
      operationId: listPendingPhotos
      tags:
        - ReviewQueue
      x-access: moderator
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: Oldest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PendingPhotoPage"
        default:
          $ref: "#/components/responses/Problem"
  /moderation/photos/{id}/approve:
    post:
      operationId: approvePhoto
      tags:
        - QueueCounts
      x-access: moderator
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: Approved.
        default:
          $ref: "#/components/responses/Problem"
  /moderation/photos/{id}/reject:
    post:
      operationId: rejectPhoto
      tags:
        - QueueCounts
      x-access: moderator
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - reason
              properties:
                reason:
                  $ref: "#/components/schemas/PhotoRejectionReason"
      responses:
        "204":
          description: Rejected.
        default:
          $ref: "#/components/responses/Problem"
  /moderation/revisions:
    get:
      operationId: listPendingRevisions
      tags:
        - ReviewQueue
      x-access: moderator
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: Oldest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PendingRevisionPage"
        default:
          $ref: "#/components/responses/Problem"
  /moderation/revisions/{id}/approve:
    post:
      operationId: approveRevision
      tags:
        - QueueCounts
      x-access: moderator
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: Approved.
        default:
          $ref: "#/components/responses/Problem"
  /moderation/revisions/{id}/reject:
    post:
      operationId: rejectRevision
      tags:
        - QueueCounts
      x-access: moderator
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - reason
              properties:
                reason:
                  $ref: "#/components/schemas/RevisionRejectionReason"
      responses:
        "204":
          description: Rejected.
        default:
          $ref: "#/components/responses/Problem"
  /moderation/reports:
    get:
      operationId: listOpenReports
      tags:
        - ReportQueue
      x-access: moderator
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: Underage and harassment first, then oldest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReportSummaryPage"
        default:
          $ref: "#/components/responses/Problem"
  /moderation/reports/{id}:
    get:
      operationId: getReportDetail
      tags:
        - ReportQueue
      x-access: moderator
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The report with its evidence. It does not name the reporter.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReportDetail"
        default:
          $ref: "#/components/responses/Problem"
  /moderation/reports/{id}/messages:
    get:
      operationId: listEvidenceMessages
      tags:
        - Evidence
      x-access: moderator
      parameters:
        - $ref: "#/components/parameters/ID"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: Newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/EvidenceMessagePage"
        default:
          $ref: "#/components/responses/Problem"
  /moderation/reports/{id}/dismiss:
    post:
      operationId: dismissReport
      tags:
        - QueueCounts
        - ReportQueue
      x-access: moderator
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - reason
              properties:
                reason:
                  $ref: "#/components/schemas/DismissalReason"
      responses:
        "204":
          description: Dismissed.
        default:
          $ref: "#/components/responses/Problem"
  /moderation/reports/{id}/ban:
    post:
      operationId: banReportedMember
      tags:
        - QueueCounts
        - ReviewQueue
        - ReportQueue
        - Bans
      x-access: moderator
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - reason
              properties:
                reason:
                  $ref: "#/components/schemas/BanReason"
      responses:
        "204":
          description: Banned.
        default:
          $ref: "#/components/responses/Problem"
  /moderation/members/{id}/ban:
    post:
      operationId: banMember
      tags:
        - QueueCounts
        - ReviewQueue
        - ReportQueue
        - Bans
      x-access: moderator
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - reason
              properties:
                reason:
                  $ref: "#/components/schemas/BanReason"
      responses:
        "204":
          description: Banned.
        default:
          $ref: "#/components/responses/Problem"
  /moderation/members/{id}/unban:
    post:
      operationId: unbanMember
      tags:
        - QueueCounts
        - ReviewQueue
        - ReportQueue
        - Bans
      x-access: moderator
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - reason
              properties:
                reason:
                  $ref: "#/components/schemas/UnbanReason"
      responses:
        "204":
          description: Unbanned.
        default:
          $ref: "#/components/responses/Problem"
  /moderation/bans:
    get:
      operationId: listBans
      tags:
        - Bans
      x-access: moderator
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - name: email
          in: query
          schema:
            type: string
            maxLength: 320
      responses:
        "200":
          description: Newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BanPage"
        default:
          $ref: "#/components/responses/Problem"
  /moderation/audit-log:
    get:
      operationId: listAuditEntries
      tags:
        - AuditLog
      x-access: moderator
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: Newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AuditEntryPage"
        default:
          $ref: "#/components/responses/Problem"
  /photos:
    post:
      operationId: uploadPhoto
      tags:
        - Profile
      x-access: member
      x-max-body-bytes: 10551296
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - photo
              properties:
                id:
                  type: string
                  format: uuid
                  description: A retry with the same ID returns the stored photo.
                photo:
                  type: string
                  format: binary
                  description: JPEG or PNG.
      responses:
        "201":
          description: The photo, last in the caller's order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OwnPhoto"
        default:
          $ref: "#/components/responses/Problem"
  /photos/{id}:
    delete:
      operationId: deletePhoto
      tags:
        - Profile
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: Deleted.
        default:
          $ref: "#/components/responses/Problem"
  /me/profile/photo-order:
    put:
      operationId: reorderPhotos
      summary: Photos that are not listed follow in their previous order. Unknown IDs are ignored.
      tags:
        - Profile
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - photoIds
              properties:
                photoIds:
                  type: array
                  maxItems: 6
                  items:
                    type: string
                    format: uuid
      responses:
        "204":
          description: Reordered.
        default:
          $ref: "#/components/responses/Problem"
  /photo-files/{token}:
    get:
      operationId: getPhotoFile
      summary: Serves a signed photo URL.
      x-access: public
      parameters:
        - name: token
          in: path
          required: true
          schema:
            type: string
      responses:
        "200":
          description: The image.
          headers:
            Cache-Control:
              required: true
              schema:
                type: string
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Problem"
  /me/profile:
    get:
      operationId: getOwnProfile
      tags:
        - Profile
      x-access: member
      responses:
        "200":
          description: The caller's profile. reviewStatus is absent until it is first saved.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OwnProfile"
        default:
          $ref: "#/components/responses/Problem"
    put:
      operationId: saveOwnProfile
      summary: Changed text becomes a new revision in review. The visibility applies at once.
      tags:
        - Profile
        - Me
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ProfileInput"
      responses:
        "200":
          description: The caller's profile. reviewStatus is absent until it is first saved.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OwnProfile"
        default:
          $ref: "#/components/responses/Problem"
  /me/profile/visibility:
    put:
      operationId: saveProfileVisibility
      tags:
        - Profile
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - visibility
              properties:
                visibility:
                  $ref: "#/components/schemas/ProfileVisibility"
      responses:
        "200":
          description: The caller's profile. reviewStatus is absent until it is first saved.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OwnProfile"
        default:
          $ref: "#/components/responses/Problem"
  /members/{id}:
    get:
      operationId: getMember
      summary: Answers 404 alike for a member who does not exist and one whom the caller may not see.
      tags:
        - Member
      x-access: verified
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The member's approved profile.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MemberProfile"
        default:
          $ref: "#/components/responses/Problem"
  /me/push-token:
    put:
      operationId: registerPushToken
      summary: Binds the device's push token to this session, and removes it from any other.
      x-access: session
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PushDevice"
      responses:
        "204":
          description: Registered.
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: deletePushToken
      summary: Stops push to this session, so that an alarm falls back to SMS at once.
      x-access: session
      responses:
        "204":
          description: Deleted.
        default:
          $ref: "#/components/responses/Problem"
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
              schema:
                $ref: "#/components/schemas/Event"
        default:
          $ref: "#/components/responses/Problem"
  /reports:
    post:
      operationId: createReport
      summary: Opens a report with reason "other" and captures evidence. A repeat returns the open report.
      tags:
        - Reports
        - Discover
        - Chats
        - Meetups
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - memberId
              properties:
                memberId:
                  type: string
                  format: uuid
      responses:
        "200":
          description: The open report.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OwnReport"
        default:
          $ref: "#/components/responses/Problem"
    get:
      operationId: listOwnReports
      tags:
        - Reports
      x-access: member
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: The caller's reports, newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OwnReportPage"
        default:
          $ref: "#/components/responses/Problem"
  /reports/{id}:
    put:
      operationId: updateReport
      tags:
        - Reports
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReportDetailsInput"
      responses:
        "204":
          description: Saved.
        default:
          $ref: "#/components/responses/Problem"
  /unread-report-outcomes:
    delete:
      operationId: markReportOutcomesRead
      tags:
        - Reports
      x-access: member
      responses:
        "204":
          description: Every outcome is read.
        default:
          $ref: "#/components/responses/Problem"
  /blocks:
    get:
      operationId: listBlockedMembers
      tags:
        - Blocks
      x-access: member
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: The members that the caller blocked, newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BlockedMemberPage"
        default:
          $ref: "#/components/responses/Problem"
  /blocks/{id}:
    put:
      operationId: blockMember
      tags:
        - Blocks
        - Discover
        - Chats
        - Meetups
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: Blocked.
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: unblockMember
      summary: Does not restore a connection.
      tags:
        - Blocks
        - Discover
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: Not blocked.
        default:
          $ref: "#/components/responses/Problem"
  /past-connections:
    get:
      operationId: listPastConnections
      tags:
        - Blocks
      x-access: member
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: The connections that ended in the last 6 months, newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PastConnectionPage"
        default:
          $ref: "#/components/responses/Problem"
  /helplines:
    get:
      operationId: listHelplines
      x-access: public
      responses:
        "200":
          description: The helplines, in display order.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/Helpline"
        default:
          $ref: "#/components/responses/Problem"
  /taxi:
    get:
      operationId: getTaxiLink
      x-access: public
      responses:
        "200":
          description: The booking link. The app fills in the position, which therefore never reaches this server.
          content:
            application/json:
              schema:
                type: object
                properties:
                  urlTemplate:
                    type: string
                    description: Holds `{lat}` and `{lng}`. Absent when none is configured.
        default:
          $ref: "#/components/responses/Problem"
  /timeline:
    get:
      operationId: listTimelineEntries
      tags:
        - Timeline
      x-access: session
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: The caller's entries, latest first. A planned meetup is listed at its start time.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TimelinePage"
        default:
          $ref: "#/components/responses/Problem"
  /venues:
    get:
      operationId: listVenues
      summary: Lists every partner venue by name. The app sorts by distance, so no position is sent.
      x-access: unlocked
      tags:
        - Venues
      responses:
        "200":
          description: The active venues.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/VenueList"
        default:
          $ref: "#/components/responses/Problem"
  /venues/{id}:
    get:
      operationId: getVenue
      summary: Returns a venue, also one that is no longer a partner.
      x-access: unlocked
      tags:
        - Venues
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The venue.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Venue"
        default:
          $ref: "#/components/responses/Problem"
  /venues/{id}/safe-word:
    get:
      operationId: getVenueSafeWord
      summary: Reveals the safe word. The request is not recorded.
      x-access: verified
      tags:
        - Venues
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The safe word.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/VenueSafeWord"
        default:
          $ref: "#/components/responses/Problem"
components:
  schemas:
    IDStatus:
      type: string
      enum:
        - none
        - pending
        - verified
        - failed
    IDFailureReason:
      type: string
      enum:
        - rejected
        - expired
        - duplicate
        - mismatch
        - reversed
    IDCheckSession:
      type: object
      required:
        - url
        - returnUrl
      properties:
        url:
          type: string
          description: Opens in the in-app browser.
        returnUrl:
          type: string
          description: The deep link to which the provider redirects.
    AccountState:
      type: string
      enum:
        - onboarding
        - underage
        - banned
        - active
    Me:
      type: object
      required:
        - id
        - email
        - locale
        - accountState
        - idStatus
        - trialEndsAt
        - isLocked
        - role
        - hasProfile
        - operatorEmail
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        locale:
          $ref: "#/components/schemas/Locale"
        accountState:
          $ref: "#/components/schemas/AccountState"
        idStatus:
          $ref: "#/components/schemas/IDStatus"
        idFailureReason:
          $ref: "#/components/schemas/IDFailureReason"
        trialEndsAt:
          type: string
          format: date-time
        isLocked:
          type: boolean
          description: The trial has ended without verification.
        role:
          type: string
          enum:
            - member
            - moderator
        hasProfile:
          type: boolean
        age:
          type: integer
        banReason:
          type: string
        operatorEmail:
          type: string
          description: The address for appeals and questions.
    AlarmKind:
      type: string
      enum:
        - manual
        - test
        - timer
    AlarmState:
      type: string
      enum:
        - sent
        - resolved
    AlarmDeviceTime:
      type: string
      nullable: true
      description: RFC 3339, by the device's clock. Any other value is ignored, so it declares no format.
    AlarmLocationInput:
      type: object
      nullable: true
      description: Missing or out-of-range coordinates count as "location unavailable".
      properties:
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
        accuracyMeters:
          type: number
          format: double
          nullable: true
        measuredAt:
          $ref: "#/components/schemas/AlarmDeviceTime"
    AlarmInput:
      type: object
      required:
        - id
      properties:
        id:
          type: string
          format: uuid
        isTest:
          type: boolean
        triggeredAt:
          $ref: "#/components/schemas/AlarmDeviceTime"
        sentAt:
          $ref: "#/components/schemas/AlarmDeviceTime"
        location:
          $ref: "#/components/schemas/AlarmLocationInput"
    AlarmLocationUpdate:
      type: object
      required:
        - location
      properties:
        sentAt:
          $ref: "#/components/schemas/AlarmDeviceTime"
        location:
          $ref: "#/components/schemas/AlarmLocationInput"
    AlarmLocation:
      type: object
      required:
        - lat
        - lng
        - measuredAt
        - ageSeconds
      properties:
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        accuracyMeters:
          type: integer
        measuredAt:
          type: string
          format: date-time
        ageSeconds:
          type: integer
    AlarmDeliveryStatus:
      type: string
      enum:
        - pending
        - accepted
        - failed
        - acknowledged
    AlarmRecipient:
      type: object
      required:
        - id
        - name
        - status
        - isCancelled
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        status:
          $ref: "#/components/schemas/AlarmDeliveryStatus"
        isCancelled:
          type: boolean
          description: The status is failed because the alarm ended before the alert was sent.
        acceptedChannel:
          type: string
          enum:
            - sms
            - push
          description: The gateway that accepted the alert.
        acknowledgedAt:
          type: string
          format: date-time
    Alarm:
      type: object
      required:
        - id
        - kind
        - state
        - triggeredAt
        - receivedAt
        - recipients
        - isUnanswered
        - isExpired
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/AlarmKind"
        state:
          $ref: "#/components/schemas/AlarmState"
        triggeredAt:
          type: string
          format: date-time
        receivedAt:
          type: string
          format: date-time
        resolvedAt:
          type: string
          format: date-time
        location:
          $ref: "#/components/schemas/AlarmLocation"
        recipients:
          type: array
          items:
            $ref: "#/components/schemas/AlarmRecipient"
        isUnanswered:
          type: boolean
          description: Nobody has acknowledged after 60 seconds.
        isExpired:
          type: boolean
          description: The friends' links no longer work.
    OpenAlarm:
      type: object
      required:
        - id
        - kind
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/AlarmKind"
    OpenAlert:
      type: object
      required:
        - id
        - kind
        - isAcknowledged
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/AlarmKind"
        isAcknowledged:
          type: boolean
    OpenAlarms:
      type: object
      required:
        - sent
        - received
      properties:
        sent:
          type: array
          items:
            $ref: "#/components/schemas/OpenAlarm"
        received:
          type: array
          items:
            $ref: "#/components/schemas/OpenAlert"
    AlertMeetup:
      type: object
      description: A string is empty when the meetup has no such value.
      required:
        - startsAt
        - place
        - address
        - partnerName
        - safeWord
      properties:
        startsAt:
          type: string
          format: date-time
        place:
          type: string
        address:
          type: string
        partnerName:
          type: string
        safeWord:
          type: string
    Alert:
      type: object
      description: An ended alert has no location and no meetup.
      required:
        - id
        - senderName
        - kind
        - state
        - triggeredAt
        - isDelayed
      properties:
        id:
          type: string
          format: uuid
        senderName:
          type: string
        kind:
          $ref: "#/components/schemas/AlarmKind"
        state:
          $ref: "#/components/schemas/AlarmState"
        triggeredAt:
          type: string
          format: date-time
        isDelayed:
          type: boolean
          description: The alarm reached the server well after it was triggered.
        resolvedAt:
          type: string
          format: date-time
        acknowledgedAt:
          type: string
          format: date-time
        location:
          $ref: "#/components/schemas/AlarmLocation"
        meetup:
          $ref: "#/components/schemas/AlertMeetup"
    ChatMessage:
      type: object
      required:
        - id
        - sequence
        - senderId
        - text
        - sentAt
      properties:
        id:
          type: string
          format: uuid
        sequence:
          type: integer
          format: int64
          description: Counts a chat's messages from 1, without gaps.
        senderId:
          type: string
          format: uuid
        text:
          type: string
        sentAt:
          type: string
          format: date-time
    ChatSummary:
      type: object
      required:
        - id
        - partner
        - connectedAt
        - unreadCount
      properties:
        id:
          type: string
          format: uuid
          description: Also the ID of the connection.
        partner:
          $ref: "#/components/schemas/MemberSummary"
        connectedAt:
          type: string
          format: date-time
        unreadCount:
          type: integer
          description: Capped at 100.
        lastMessage:
          $ref: "#/components/schemas/ChatMessage"
    ChatPage:
      type: object
      required:
        - items
        - unreadChatCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ChatSummary"
        unreadChatCount:
          type: integer
          description: The chats with an unread message on any page, capped at 100.
        nextCursor:
          type: string
    Chat:
      type: object
      required:
        - id
        - partner
        - connectedAt
        - lastSequence
        - lastReadSequence
        - messages
      properties:
        id:
          type: string
          format: uuid
        partner:
          $ref: "#/components/schemas/MemberSummary"
        connectedAt:
          type: string
          format: date-time
        lastSequence:
          type: integer
          format: int64
          description: The sequence of the chat's latest message, or 0.
        lastReadSequence:
          type: integer
          format: int64
          description: The caller's own read marker.
        messages:
          type: array
          description: In sequence order.
          items:
            $ref: "#/components/schemas/ChatMessage"
    CheckInScan:
      type: object
      description: Typed digits need a meetupId or a venueId.
      required:
        - code
      properties:
        code:
          type: string
          maxLength: 4296
          description: The content of a QR code or the typed digits.
        meetupId:
          type: string
          format: uuid
        venueId:
          type: string
          format: uuid
    CheckIn:
      type: object
      required:
        - id
        - meetupId
        - venueId
        - state
        - isStartedByCaller
        - remainingSeconds
      properties:
        id:
          type: string
          format: uuid
        meetupId:
          type: string
          format: uuid
        venueId:
          type: string
          format: uuid
        state:
          type: string
          enum:
            - waiting
            - complete
            - expired
        isStartedByCaller:
          type: boolean
        remainingSeconds:
          type: integer
          description: Relative so that a wrong phone clock cannot distort the countdown.
        completedAt:
          type: string
          format: date-time
    Problem:
      type: object
      required:
        - status
        - title
        - code
        - detail
      properties:
        status:
          type: integer
        title:
          type: string
        code:
          type: string
          description: Stable identifier that the app maps to user text.
        detail:
          type: string
          description: Technical description for developers.
    Locale:
      type: string
      enum:
        - de
        - en
    ReviewStatus:
      type: string
      enum:
        - pending
        - approved
        - rejected
    Coordinates:
      type: object
      required:
        - lat
        - lng
      properties:
        lat:
          type: number
          format: double
          minimum: -90
          maximum: 90
        lng:
          type: number
          format: double
          minimum: -180
          maximum: 180
    CompanionTopic:
      type: string
      enum:
        - unsafeNow
        - firstMeetup
        - redFlags
        - romanceScam
        - spikedDrink
        - gettingHome
        - afterIncident
        - crisis
        - justListen
    CompanionSession:
      type: object
      required:
        - id
        - startedAt
      properties:
        id:
          type: string
          format: uuid
        topic:
          $ref: "#/components/schemas/CompanionTopic"
        startedAt:
          type: string
          format: date-time
    CompanionMessage:
      type: object
      required:
        - author
        - text
      properties:
        author:
          type: string
          enum:
            - member
            - companion
        text:
          type: string
          minLength: 1
          maxLength: 2000
    CompanionReplyRequest:
      type: object
      required:
        - messages
      properties:
        locale:
          $ref: "#/components/schemas/Locale"
        messages:
          type: array
          description: Oldest first. The last message is the member's.
          minItems: 1
          maxItems: 20
          items:
            $ref: "#/components/schemas/CompanionMessage"
    CompanionEvent:
      type: object
      required:
        - type
      properties:
        type:
          type: string
          enum:
            - text
            - done
            - failed
        text:
          type: string
          description: The next part of the reply.
    DiscoverCity:
      type: string
      enum:
        - munich
        - augsburg
        - freising
        - ingolstadt
        - landshut
        - nuremberg
        - regensburg
        - rosenheim
    Gender:
      type: string
      enum:
        - woman
        - man
        - nonbinary
    DiscoverPreferences:
      type: object
      required:
        - shownGenders
        - minAge
        - maxAge
      properties:
        gender:
          $ref: "#/components/schemas/Gender"
        shownGenders:
          type: array
          description: Empty or complete means everyone, including members who state no gender.
          maxItems: 3
          items:
            $ref: "#/components/schemas/Gender"
        minAge:
          type: integer
          format: int32
          minimum: 18
          maximum: 80
        maxAge:
          type: integer
          format: int32
          minimum: 18
          maximum: 80
          description: 80 means no upper limit.
    DiscoverSettings:
      type: object
      required:
        - distanceKm
        - hasLocation
        - isDiscoverable
      properties:
        distanceKm:
          type: integer
          format: int32
        hasLocation:
          type: boolean
        city:
          $ref: "#/components/schemas/DiscoverCity"
        preferences:
          $ref: "#/components/schemas/DiscoverPreferences"
        isDiscoverable:
          type: boolean
          description: Whether the caller's own profile may appear in Discover.
    DiscoverCard:
      type: object
      description: Has profile for a verified caller and preview for a trial member.
      required:
        - id
        - distanceBandKm
      properties:
        id:
          type: string
          format: uuid
        distanceBandKm:
          type: integer
          description: "The upper bound of the distance band: 2, 5, 10, 25 or 50."
        profile:
          $ref: "#/components/schemas/MemberProfile"
        preview:
          $ref: "#/components/schemas/MemberPreview"
    DiscoverPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/DiscoverCard"
        nextCursor:
          type: string
    LikeResult:
      type: object
      properties:
        connectionId:
          type: string
          format: uuid
          description: Present when the like is mutual.
    TrustedFriendInput:
      type: object
      required:
        - name
        - phone
      properties:
        name:
          type: string
          maxLength: 40
        phone:
          type: string
          maxLength: 60
          description: Any common spelling. A national number is read as German.
    TrustedFriendStatus:
      type: string
      description: How alerts reach the friend. While a connection is pending, they go by SMS.
      enum:
        - sms
        - connectionPending
        - connected
        - optedOut
    TrustedFriend:
      type: object
      required:
        - id
        - name
        - phone
        - status
        - hasIntroductionFailed
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        phone:
          type: string
        status:
          $ref: "#/components/schemas/TrustedFriendStatus"
        memberId:
          type: string
          format: uuid
        hasIntroductionFailed:
          type: boolean
          description: The introduction SMS was refused, past the quota or retried for 24 hours. Alerts are still attempted.
        pendingMemberName:
          type: string
          description: The approved name of the account that awaits confirmation.
    FriendConnectionRequest:
      type: object
      required:
        - ownerName
      properties:
        ownerName:
          type: string
    MeetupState:
      type: string
      enum:
        - planned
        - checkedIn
        - done
        - cancelled
    MeetupOutcome:
      type: string
      enum:
        - good
        - neutral
        - bad
    MeetupPlaceText:
      type: string
      maxLength: 120
    MeetupPlan:
      type: object
      description: Holds either venueId or placeText.
      required:
        - startsAt
      properties:
        startsAt:
          type: string
          format: date-time
        venueId:
          type: string
          format: uuid
        placeText:
          $ref: "#/components/schemas/MeetupPlaceText"
    MeetupPrecautions:
      type: object
      description: Private to the caller.
      properties:
        notifiedFriendIds:
          type: array
          maxItems: 5
          uniqueItems: true
          items:
            type: string
            format: uuid
        sharesPartnerName:
          type: boolean
        timerDeadline:
          type: string
          format: date-time
          description: Omitting it leaves an armed timer unchanged.
    NewMeetup:
      type: object
      required:
        - id
        - connectionId
        - plan
      properties:
        id:
          type: string
          format: uuid
        connectionId:
          type: string
          format: uuid
        plan:
          $ref: "#/components/schemas/MeetupPlan"
        precautions:
          $ref: "#/components/schemas/MeetupPrecautions"
    MeetupUpdate:
      type: object
      required:
        - version
        - plan
        - precautions
      properties:
        version:
          type: integer
          format: int32
          description: The version that the caller saw.
        plan:
          $ref: "#/components/schemas/MeetupPlan"
        precautions:
          $ref: "#/components/schemas/MeetupPrecautions"
    MeetupPlace:
      type: object
      description: A venue if it has a venueId, and free text otherwise.
      required:
        - name
        - isSafeVenue
      properties:
        name:
          type: string
        isSafeVenue:
          type: boolean
          description: False for free text and for a venue that is no longer a partner.
        venueId:
          type: string
          format: uuid
        address:
          type: string
        safeWord:
          type: string
    ConfirmedMeetup:
      type: object
      description: What friends, timers and alert pages use. Absent before the first confirmation and after a confirmed
        cancellation.
      required:
        - startsAt
        - place
      properties:
        startsAt:
          type: string
          format: date-time
        place:
          $ref: "#/components/schemas/MeetupPlace"
    MeetupPartner:
      type: object
      required:
        - id
        - name
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
    NotifiedFriend:
      type: object
      required:
        - id
        - name
        - status
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        status:
          type: string
          enum:
            - pending
            - sent
            - failed
          description: The delivery of the latest message.
    SafetyTimer:
      type: object
      description: A fired timer is present until its alarm ends.
      required:
        - state
        - deadline
      properties:
        state:
          type: string
          enum:
            - armed
            - fired
        deadline:
          type: string
          format: date-time
        alarmId:
          type: string
          format: uuid
    Meetup:
      type: object
      required:
        - id
        - connectionId
        - state
        - version
        - startsAt
        - place
        - needsConfirmation
        - canChange
        - canSetOutcome
        - sharesPartnerName
        - notifiedFriends
      properties:
        id:
          type: string
          format: uuid
        connectionId:
          type: string
          format: uuid
        partner:
          $ref: "#/components/schemas/MeetupPartner"
        state:
          $ref: "#/components/schemas/MeetupState"
        version:
          type: integer
          format: int32
        startsAt:
          type: string
          format: date-time
        place:
          $ref: "#/components/schemas/MeetupPlace"
        checkIn:
          $ref: "#/components/schemas/CheckIn"
        confirmed:
          $ref: "#/components/schemas/ConfirmedMeetup"
        needsConfirmation:
          type: boolean
          description: The plan or its cancellation is newer than what the caller confirmed.
        canChange:
          type: boolean
        canSetOutcome:
          type: boolean
        sharesPartnerName:
          type: boolean
        notifiedFriends:
          type: array
          items:
            $ref: "#/components/schemas/NotifiedFriend"
        timer:
          $ref: "#/components/schemas/SafetyTimer"
        outcome:
          $ref: "#/components/schemas/MeetupOutcome"
    MeetupMessage:
      type: object
      required:
        - text
      properties:
        text:
          type: string
    SharedMeetup:
      type: object
      required:
        - senderName
        - startsAt
        - place
        - isCancelled
      properties:
        senderName:
          type: string
        startsAt:
          type: string
          format: date-time
        place:
          type: string
        address:
          type: string
        partnerName:
          type: string
        isCancelled:
          type: boolean
    PhotoRejectionReason:
      type: string
      enum:
        - noFace
        - otherPerson
        - minor
        - explicit
        - contactDetails
    RevisionRejectionReason:
      type: string
      enum:
        - name
        - offensive
        - contactDetails
        - advertising
    BanReason:
      type: string
      enum:
        - harassment
        - fake
        - underage
        - scam
        - explicit
        - other
    UnbanReason:
      type: string
      enum:
        - appealUpheld
        - mistake
    QueueCounts:
      type: object
      description: A count of 100 means 100 or more.
      required:
        - reports
        - photos
        - profiles
      properties:
        reports:
          type: integer
        photos:
          type: integer
        profiles:
          type: integer
    PendingPhoto:
      type: object
      required:
        - id
        - memberId
        - url
        - approvedPhotoUrls
        - submittedAt
      properties:
        id:
          type: string
          format: uuid
        memberId:
          type: string
          format: uuid
        memberName:
          type: string
        age:
          type: integer
        url:
          type: string
        approvedPhotoUrls:
          type: array
          items:
            type: string
          description: Thumbnails for comparison.
        submittedAt:
          type: string
          format: date-time
    PendingPhotoPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/PendingPhoto"
        nextCursor:
          type: string
    ProfileText:
      type: object
      required:
        - displayName
        - bio
        - interests
      properties:
        displayName:
          type: string
        bio:
          type: string
        interests:
          type: array
          items:
            type: string
    PendingRevision:
      type: object
      required:
        - id
        - memberId
        - text
        - submittedAt
      properties:
        id:
          type: string
          format: uuid
          description: Changes with every edit.
        memberId:
          type: string
          format: uuid
        age:
          type: integer
        text:
          $ref: "#/components/schemas/ProfileText"
        approvedText:
          $ref: "#/components/schemas/ProfileText"
        submittedAt:
          type: string
          format: date-time
    PendingRevisionPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/PendingRevision"
        nextCursor:
          type: string
    ReportSummary:
      type: object
      required:
        - id
        - reason
        - note
        - status
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        memberName:
          type: string
        reason:
          $ref: "#/components/schemas/ReportReason"
        note:
          type: string
        status:
          $ref: "#/components/schemas/ReportStatus"
        createdAt:
          type: string
          format: date-time
    ReportSummaryPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ReportSummary"
        nextCursor:
          type: string
    EvidenceProfile:
      type: object
      required:
        - text
        - photoUrls
        - capturedAt
      properties:
        text:
          $ref: "#/components/schemas/ProfileText"
        age:
          type: integer
          format: int32
        photoUrls:
          type: array
          items:
            type: string
        capturedAt:
          type: string
          format: date-time
    ReportDetail:
      type: object
      required:
        - report
        - memberId
        - isMemberBanned
        - isMemberDeleted
        - profiles
        - otherReports
      properties:
        report:
          $ref: "#/components/schemas/ReportSummary"
        memberId:
          type: string
          format: uuid
        isMemberBanned:
          type: boolean
        isMemberDeleted:
          type: boolean
        profiles:
          description: Each captured version of the reported profile, newest first.
          type: array
          items:
            $ref: "#/components/schemas/EvidenceProfile"
        otherReports:
          description: The latest 30 other reports about any account of the same person.
          type: array
          items:
            $ref: "#/components/schemas/ReportSummary"
    EvidenceMessage:
      type: object
      required:
        - id
        - isFromReportedMember
        - text
        - sentAt
      properties:
        id:
          type: integer
          format: int64
        isFromReportedMember:
          type: boolean
        text:
          type: string
        sentAt:
          type: string
          format: date-time
    EvidenceMessagePage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/EvidenceMessage"
        nextCursor:
          type: string
    Ban:
      type: object
      required:
        - id
        - reason
        - isCarriedOver
        - isMemberDeleted
        - createdAt
      properties:
        id:
          type: string
          format: uuid
          description: The member's ID.
        memberName:
          type: string
        reason:
          $ref: "#/components/schemas/BanReason"
        isCarriedOver:
          type: boolean
        isMemberDeleted:
          type: boolean
        createdAt:
          type: string
          format: date-time
    BanPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Ban"
        nextCursor:
          type: string
    AuditAction:
      type: string
      enum:
        - approvePhoto
        - rejectPhoto
        - approveProfile
        - rejectProfile
        - dismissReport
        - ban
        - unban
        - grantRole
        - revokeRole
    AuditEntry:
      type: object
      required:
        - id
        - action
        - createdAt
      properties:
        id:
          type: integer
          format: int64
        action:
          $ref: "#/components/schemas/AuditAction"
        reason:
          type: string
          description: A value of the action's reason enum.
        moderatorName:
          type: string
        memberName:
          type: string
        createdAt:
          type: string
          format: date-time
    AuditEntryPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/AuditEntry"
        nextCursor:
          type: string
    OwnPhoto:
      type: object
      required:
        - id
        - url
        - reviewStatus
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
          description: A signed path that expires.
        reviewStatus:
          $ref: "#/components/schemas/ReviewStatus"
        rejectionReason:
          type: string
          description: A PhotoRejectionReason.
    ProfileVisibility:
      type: string
      enum:
        - verified
        - connections
        - hidden
    ProfileInput:
      type: object
      required:
        - displayName
        - bio
        - interests
        - visibility
      properties:
        displayName:
          type: string
          maxLength: 40
        bio:
          type: string
          maxLength: 300
        interests:
          type: array
          maxItems: 10
          description: The app translates the keys that it knows and shows any other value as written.
          items:
            type: string
            maxLength: 30
        visibility:
          $ref: "#/components/schemas/ProfileVisibility"
    OwnProfile:
      type: object
      description: The latest revision, which only its author and moderators see.
      required:
        - displayName
        - bio
        - interests
        - visibility
        - photos
      properties:
        displayName:
          type: string
        bio:
          type: string
        interests:
          type: array
          items:
            type: string
        visibility:
          $ref: "#/components/schemas/ProfileVisibility"
        reviewStatus:
          $ref: "#/components/schemas/ReviewStatus"
        rejectionReason:
          type: string
          description: A RevisionRejectionReason.
        photos:
          type: array
          items:
            $ref: "#/components/schemas/OwnPhoto"
    MemberProfile:
      type: object
      required:
        - id
        - displayName
        - age
        - bio
        - interests
        - photoUrls
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        age:
          type: integer
        bio:
          type: string
        interests:
          type: array
          items:
            type: string
        photoUrls:
          type: array
          minItems: 1
          items:
            type: string
    MemberPreview:
      type: object
      description: What a trial member sees of a profile.
      required:
        - id
        - age
        - interests
        - blurredPhotoUrl
      properties:
        id:
          type: string
          format: uuid
        age:
          type: integer
        interests:
          type: array
          items:
            type: string
        blurredPhotoUrl:
          type: string
    MemberSummary:
      type: object
      required:
        - id
        - displayName
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
          description: The last approved name.
        photoUrl:
          type: string
          description: A thumbnail. Present exactly when the caller may open the profile.
    PushDevice:
      type: object
      required:
        - platform
        - token
      properties:
        platform:
          type: string
          enum:
            - ios
            - android
        token:
          type: string
          pattern: ^[!-~]+$
          maxLength: 1024
          description: The native APNs or FCM token.
    EventType:
      type: string
      enum:
        - message
        - match
        - checkin.scan
        - alarm
        - connection
        - meetup
        - friend
        - account
    Event:
      type: object
      required:
        - type
        - resourceId
      properties:
        type:
          $ref: "#/components/schemas/EventType"
        resourceId:
          type: string
          format: uuid
          description: The ID of the resource that changed.
        message:
          $ref: "#/components/schemas/ChatMessage"
    ReportReason:
      type: string
      enum:
        - harassment
        - fake
        - underage
        - other
    ReportStatus:
      type: string
      enum:
        - open
        - actioned
        - dismissed
    DismissalReason:
      type: string
      enum:
        - noViolation
        - insufficientEvidence
    ReportDetailsInput:
      type: object
      required:
        - reason
        - note
      properties:
        reason:
          $ref: "#/components/schemas/ReportReason"
        note:
          type: string
          maxLength: 1000
    OwnReport:
      type: object
      required:
        - id
        - reason
        - note
        - status
        - isOutcomeUnread
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        memberName:
          type: string
          description: Absent if the reporter could not see the name.
        reason:
          $ref: "#/components/schemas/ReportReason"
        note:
          type: string
        status:
          $ref: "#/components/schemas/ReportStatus"
        dismissalReason:
          $ref: "#/components/schemas/DismissalReason"
        isOutcomeUnread:
          type: boolean
        createdAt:
          type: string
          format: date-time
    OwnReportPage:
      type: object
      required:
        - items
        - unreadCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/OwnReport"
        unreadCount:
          type: integer
          description: The number of unread outcomes on all pages.
        nextCursor:
          type: string
    BlockedMember:
      type: object
      required:
        - id
        - blockedAt
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          description: Absent if the caller could not see the name.
        blockedAt:
          type: string
          format: date-time
    BlockedMemberPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/BlockedMember"
        nextCursor:
          type: string
    PastConnection:
      type: object
      required:
        - id
        - memberId
        - startedAt
        - endedAt
      properties:
        id:
          type: string
          format: uuid
        memberId:
          type: string
          format: uuid
        firstName:
          type: string
        startedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
    PastConnectionPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/PastConnection"
        nextCursor:
          type: string
    HelplineText:
      type: object
      required:
        - de
        - en
      properties:
        de:
          type: string
        en:
          type: string
    HelplineDailyHours:
      type: object
      description: Open every day from openHour until closeHour, Munich time.
      required:
        - openHour
        - closeHour
      properties:
        openHour:
          type: integer
          format: int32
        closeHour:
          type: integer
          format: int32
    Helpline:
      type: object
      required:
        - id
        - name
        - phone
        - description
        - hours
      properties:
        id:
          type: string
        name:
          type: string
        phone:
          type: string
          description: Dialled as written.
        url:
          type: string
        description:
          $ref: "#/components/schemas/HelplineText"
        hours:
          $ref: "#/components/schemas/HelplineText"
        dailyHours:
          $ref: "#/components/schemas/HelplineDailyHours"
    TimelinePage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/TimelineEntry"
        nextCursor:
          type: string
    TimelineEntry:
      type: object
      description: Holds `meetup` for the types meetup and checkin, and otherwise the property that its type names.
      required:
        - id
        - type
        - refId
        - at
      properties:
        id:
          type: string
          format: uuid
        type:
          type: string
          enum:
            - meetup
            - checkin
            - alarm
            - companion
        refId:
          type: string
          format: uuid
        at:
          type: string
          format: date-time
        meetup:
          $ref: "#/components/schemas/TimelineMeetup"
        alarm:
          $ref: "#/components/schemas/TimelineAlarm"
        companion:
          $ref: "#/components/schemas/TimelineTalk"
    TimelineMeetup:
      type: object
      required:
        - id
        - place
        - isCancelled
      properties:
        id:
          type: string
          format: uuid
        place:
          type: string
        partnerName:
          type: string
        isCancelled:
          type: boolean
    TimelineAlarm:
      type: object
      required:
        - kind
        - state
      properties:
        kind:
          $ref: "#/components/schemas/AlarmKind"
        state:
          $ref: "#/components/schemas/AlarmState"
    TimelineTalk:
      type: object
      required:
        - durationSeconds
      properties:
        topic:
          $ref: "#/components/schemas/CompanionTopic"
        durationSeconds:
          type: integer
    VenueCategory:
      type: string
      enum:
        - cafe
        - bar
        - restaurant
    VenueOpeningPeriod:
      type: object
      description: Munich local time. A period whose closes is not after opens ends on the next day.
      required:
        - weekday
        - opens
        - closes
      properties:
        weekday:
          type: integer
          minimum: 1
          maximum: 7
          description: Monday is 1.
        opens:
          type: string
          example: 18:00
        closes:
          type: string
          example: 02:00
    Venue:
      type: object
      required:
        - id
        - name
        - category
        - address
        - location
        - openingHours
        - isOpen
        - safeWordSupported
        - isActive
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        category:
          $ref: "#/components/schemas/VenueCategory"
        address:
          type: string
        location:
          $ref: "#/components/schemas/Coordinates"
        openingHours:
          type: array
          items:
            $ref: "#/components/schemas/VenueOpeningPeriod"
        isOpen:
          type: boolean
        openStateChangesAt:
          type: string
          format: date-time
          description: The next closing or opening. Absent for a venue that never closes.
        safeWordSupported:
          type: boolean
        isActive:
          type: boolean
    VenueList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Venue"
    VenueSafeWord:
      type: object
      required:
        - safeWord
      properties:
        safeWord:
          type: string
  parameters:
    ID:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
    Cursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page.
      schema:
        type: string
        maxLength: 200
  responses:
    Problem:
      description: An RFC 9457 problem document.
      content:
        application/problem+json:
          schema:
            $ref: "#/components/schemas/Problem"
