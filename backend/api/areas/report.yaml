paths:
  /reports:
    post:
      operationId: createReport
      summary: Opens a report with reason "other" and captures evidence. A repeat returns the open report.
      tags: [Reports, Discover, Chats, Meetups]
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [memberId]
              properties:
                memberId: { type: string, format: uuid }
      responses:
        "200":
          description: The open report.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/OwnReport" }
    get:
      operationId: listOwnReports
      tags: [Reports]
      x-access: member
      parameters: [{ $ref: "#/components/parameters/Cursor" }]
      responses:
        "200":
          description: The caller's reports, newest first.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/OwnReportPage" }
  /reports/{id}:
    put:
      operationId: updateReport
      tags: [Reports]
      x-access: member
      parameters: [{ $ref: "#/components/parameters/ID" }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ReportDetailsInput" }
      responses:
        "204": { description: Saved. }
  /unread-report-outcomes:
    delete:
      operationId: markReportOutcomesRead
      tags: [Reports]
      x-access: member
      responses:
        "204": { description: Every outcome is read. }
  /blocks:
    get:
      operationId: listBlockedMembers
      tags: [Blocks]
      x-access: member
      parameters: [{ $ref: "#/components/parameters/Cursor" }]
      responses:
        "200":
          description: The members that the caller blocked, newest first.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/BlockedMemberPage" }
  /blocks/{id}:
    put:
      operationId: blockMember
      tags: [Blocks, Discover, Chats, Meetups]
      x-access: member
      parameters: [{ $ref: "#/components/parameters/ID" }]
      responses:
        "204": { description: Blocked. }
    delete:
      operationId: unblockMember
      summary: Does not restore a connection.
      tags: [Blocks, Discover]
      x-access: member
      parameters: [{ $ref: "#/components/parameters/ID" }]
      responses:
        "204": { description: Not blocked. }
  /past-connections:
    get:
      operationId: listPastConnections
      tags: [Blocks]
      x-access: member
      parameters: [{ $ref: "#/components/parameters/Cursor" }]
      responses:
        "200":
          description: The connections that ended in the last 6 months, newest first.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PastConnectionPage" }
components:
  schemas:
    ReportReason: { type: string, enum: [harassment, fake, underage, other] }
    ReportStatus: { type: string, enum: [open, actioned, dismissed] }
    DismissalReason: { type: string, enum: [noViolation, insufficientEvidence] }
    ReportDetailsInput:
      type: object
      required: [reason, note]
      properties:
        reason: { $ref: "#/components/schemas/ReportReason" }
        note: { type: string, maxLength: 1000 }
    OwnReport:
      type: object
      required: [id, reason, note, status, isOutcomeUnread, createdAt]
      properties:
        id: { type: string, format: uuid }
        memberName: { type: string, description: Absent if the reporter could not see the name. }
        reason: { $ref: "#/components/schemas/ReportReason" }
        note: { type: string }
        status: { $ref: "#/components/schemas/ReportStatus" }
        dismissalReason: { $ref: "#/components/schemas/DismissalReason" }
        isOutcomeUnread: { type: boolean }
        createdAt: { type: string, format: date-time }
    OwnReportPage:
      type: object
      required: [items, unreadCount]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/OwnReport" } }
        unreadCount: { type: integer, description: The number of unread outcomes on all pages. }
        nextCursor: { type: string }
    BlockedMember:
      type: object
      required: [id, blockedAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, description: Absent if the caller could not see the name. }
        blockedAt: { type: string, format: date-time }
    BlockedMemberPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/BlockedMember" } }
        nextCursor: { type: string }
    PastConnection:
      type: object
      required: [id, memberId, startedAt, endedAt]
      properties:
        id: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        firstName: { type: string }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }
    PastConnectionPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/PastConnection" } }
        nextCursor: { type: string }
