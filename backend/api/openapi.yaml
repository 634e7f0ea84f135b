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
  /events:
    get:
      operationId: openEventSocket
      summary: Upgrades to a WebSocket that carries one Event per text frame.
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
