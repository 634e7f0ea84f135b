paths:
  /trusted-friends:
    get:
      operationId: listTrustedFriends
      tags: [Friends]
      x-access: session
      responses:
        "200":
          description: The caller's friends, oldest first.
          content:
            application/json:
              schema: { type: array, items: { $ref: "#/components/schemas/TrustedFriend" } }
    post:
      operationId: createTrustedFriend
      summary: Adds a friend and sends her the introduction SMS.
      tags: [Friends]
      x-access: session
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/TrustedFriendInput" }
      responses:
        "201":
          description: The friend, with her number in E.164 format.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TrustedFriend" }
  /trusted-friends/{id}:
    delete:
      operationId: deleteTrustedFriend
      summary: Removes a friend and revokes her alert links.
      tags: [Friends]
      x-access: session
      parameters: [{ $ref: "#/components/parameters/ID" }]
      responses:
        "204": { description: The friend does not exist any more. }
  /trusted-friends/{id}/introduction:
    post:
      operationId: resendFriendIntroduction
      summary: Sends a new link, which replaces the previous one.
      tags: [Friends]
      x-access: session
      parameters: [{ $ref: "#/components/parameters/ID" }]
      responses:
        "204": { description: The SMS is queued. }
  /trusted-friends/{id}/connection:
    put:
      operationId: decideFriendConnection
      summary: Confirms or declines the account that used the friend's link.
      tags: [Friends]
      x-access: session
      parameters: [{ $ref: "#/components/parameters/ID" }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [isConfirmed]
              properties:
                isConfirmed: { type: boolean }
      responses:
        "204": { description: Decided. }
  /friend-connections:
    post:
      operationId: requestFriendConnection
      summary: Uses the token of an introduction SMS to offer the caller's account to its sender.
      tags: [Friends]
      x-access: session
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [token]
              properties:
                token: { type: string, maxLength: 100 }
      responses:
        "200":
          description: The request awaits the owner's confirmation.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/FriendConnectionRequest" }
components:
  schemas:
    TrustedFriendInput:
      type: object
      required: [name, phone]
      properties:
        name: { type: string, maxLength: 40 }
        phone: { type: string, maxLength: 60, description: Any common spelling. A national number is read as German. }
    TrustedFriendStatus:
      type: string
      description: How alerts reach the friend. While a connection is pending, they go by SMS.
      enum: [sms, connectionPending, connected, optedOut]
    TrustedFriend:
      type: object
      required: [id, name, phone, status, hasIntroductionFailed]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        phone: { type: string }
        status: { $ref: "#/components/schemas/TrustedFriendStatus" }
        memberId: { type: string, format: uuid }
        hasIntroductionFailed:
          type: boolean
          description: The introduction SMS was refused, past the quota or retried for 24 hours. Alerts are still attempted.
        pendingMemberName: { type: string, description: The approved name of the account that awaits confirmation. }
    FriendConnectionRequest:
      type: object
      required: [ownerName]
      properties:
        ownerName: { type: string }
