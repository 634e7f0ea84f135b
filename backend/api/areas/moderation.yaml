paths:
  /moderation/counts:
    get:
      operationId: getQueueCounts
      tags: [QueueCounts]
      x-access: moderator
      responses:
        "200":
          description: The number of items that the caller may decide.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/QueueCounts" }
  /moderation/photos:
    get:
      operationId: listPendingPhotos
      tags: [ReviewQueue]
      x-access: moderator
      parameters: [{ $ref: "#/components/parameters/Cursor" }]
      responses:
        "200":
          description: Oldest first.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PendingPhotoPage" }
  /moderation/photos/{id}/approve:
    post:
      operationId: approvePhoto
      tags: [QueueCounts]
      x-access: moderator
      parameters: [{ $ref: "#/components/parameters/ID" }]
      responses:
        "204": { description: Approved. }
  /moderation/photos/{id}/reject:
    post:
      operationId: rejectPhoto
      tags: [QueueCounts]
      x-access: moderator
      parameters: [{ $ref: "#/components/parameters/ID" }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [reason]
              properties:
                reason: { $ref: "#/components/schemas/PhotoRejectionReason" }
      responses:
        "204": { description: Rejected. }
  /moderation/revisions:
    get:
      operationId: listPendingRevisions
      tags: [ReviewQueue]
      x-access: moderator
      parameters: [{ $ref: "#/components/parameters/Cursor" }]
      responses:
        "200":
          description: Oldest first.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PendingRevisionPage" }
  /moderation/revisions/{id}/approve:
    post:
      operationId: approveRevision
      tags: [QueueCounts]
      x-access: moderator
      parameters: [{ $ref: "#/components/parameters/ID" }]
      responses:
        "204": { description: Approved. }
  /moderation/revisions/{id}/reject:
    post:
      operationId: rejectRevision
      tags: [QueueCounts]
      x-access: moderator
      parameters: [{ $ref: "#/components/parameters/ID" }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [reason]
              properties:
                reason: { $ref: "#/components/schemas/RevisionRejectionReason" }
      responses:
        "204": { description: Rejected. }
  /moderation/reports:
    get:
      operationId: listOpenReports
      tags: [ReportQueue]
      x-access: moderator
      parameters: [{ $ref: "#/components/parameters/Cursor" }]
      responses:
        "200":
          description: Underage and harassment first, then oldest first.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ReportSummaryPage" }
  /moderation/reports/{id}:
    get:
      operationId: getReportDetail
      tags: [ReportQueue]
      x-access: moderator
      parameters: [{ $ref: "#/components/parameters/ID" }]
      responses:
        "200":
          description: The report with its evidence. It does not name the reporter.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ReportDetail" }
  /moderation/reports/{id}/messages:
    get:
      operationId: listEvidenceMessages
      tags: [Evidence]
      x-access: moderator
      parameters: [{ $ref: "#/components/parameters/ID" }, { $ref: "#/components/parameters/Cursor" }]
      responses:
        "200":
          description: Newest first.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/EvidenceMessagePage" }
  /moderation/reports/{id}/dismiss:
    post:
      operationId: dismissReport
      tags: [QueueCounts, ReportQueue]
      x-access: moderator
      parameters: [{ $ref: "#/components/parameters/ID" }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [reason]
              properties:
                reason: { $ref: "#/components/schemas/DismissalReason" }
      responses:
        "204": { description: Dismissed. }
  /moderation/reports/{id}/ban:
    post:
      operationId: banReportedMember
      tags: [QueueCounts, ReviewQueue, ReportQueue, Bans]
      x-access: moderator
      parameters: [{ $ref: "#/components/parameters/ID" }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [reason]
              properties:
                reason: { $ref: "#/components/schemas/BanReason" }
      responses:
        "204": { description: Banned. }
  /moderation/members/{id}/ban:
    post:
      operationId: banMember
      tags: [QueueCounts, ReviewQueue, ReportQueue, Bans]
      x-access: moderator
      parameters: [{ $ref: "#/components/parameters/ID" }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [reason]
              properties:
                reason: { $ref: "#/components/schemas/BanReason" }
      responses:
        "204": { description: Banned. }
  /moderation/members/{id}/unban:
    post:
      operationId: unbanMember
      tags: [QueueCounts, ReviewQueue, ReportQueue, Bans]
      x-access: moderator
      parameters: [{ $ref: "#/components/parameters/ID" }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [reason]
              properties:
                reason: { $ref: "#/components/schemas/UnbanReason" }
      responses:
        "204": { description: Unbanned. }
  /moderation/bans:
    get:
      operationId: listBans
      tags: [Bans]
      x-access: moderator
      parameters:
        [
          { $ref: "#/components/parameters/Cursor" },
          { name: email, in: query, schema: { type: string, maxLength: 320 } },
        ]
      responses:
        "200":
          description: Newest first.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/BanPage" }
  /moderation/audit-log:
    get:
      operationId: listAuditEntries
      tags: [AuditLog]
      x-access: moderator
      parameters: [{ $ref: "#/components/parameters/Cursor" }]
      responses:
        "200":
          description: Newest first.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AuditEntryPage" }
components:
  schemas:
    PhotoRejectionReason: { type: string, enum: [noFace, otherPerson, minor, explicit, contactDetails] }
    RevisionRejectionReason: { type: string, enum: [name, offensive, contactDetails, advertising] }
    BanReason: { type: string, enum: [harassment, fake, underage, scam, explicit, other] }
    UnbanReason: { type: string, enum: [appealUpheld, mistake] }
    QueueCounts:
      type: object
      description: A count of 100 means 100 or more.
      required: [reports, photos, profiles]
      properties:
        reports: { type: integer }
        photos: { type: integer }
        profiles: { type: integer }
    PendingPhoto:
      type: object
      required: [id, memberId, url, approvedPhotoUrls, submittedAt]
      properties:
        id: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        memberName: { type: string }
        age: { type: integer }
        url: { type: string }
        approvedPhotoUrls: { type: array, items: { type: string }, description: Thumbnails for comparison. }
        submittedAt: { type: string, format: date-time }
    PendingPhotoPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/PendingPhoto" } }
        nextCursor: { type: string }
    ProfileText:
      type: object
      required: [displayName, bio, interests]
      properties:
        displayName: { type: string }
        bio: { type: string }
        interests: { type: array, items: { type: string } }
    PendingRevision:
      type: object
      required: [id, memberId, text, submittedAt]
      properties:
        id: { type: string, format: uuid, description: Changes with every edit. }
        memberId: { type: string, format: uuid }
        age: { type: integer }
        text: { $ref: "#/components/schemas/ProfileText" }
        approvedText: { $ref: "#/components/schemas/ProfileText" }
        submittedAt: { type: string, format: date-time }
    PendingRevisionPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/PendingRevision" } }
        nextCursor: { type: string }
    ReportSummary:
      type: object
      required: [id, reason, note, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        memberName: { type: string }
        reason: { $ref: "#/components/schemas/ReportReason" }
        note: { type: string }
        status: { $ref: "#/components/schemas/ReportStatus" }
        createdAt: { type: string, format: date-time }
    ReportSummaryPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/ReportSummary" } }
        nextCursor: { type: string }
    EvidenceProfile:
      type: object
      required: [text, photoUrls, capturedAt]
      properties:
        text: { $ref: "#/components/schemas/ProfileText" }
        age: { type: integer, format: int32 }
        photoUrls: { type: array, items: { type: string } }
        capturedAt: { type: string, format: date-time }
    ReportDetail:
      type: object
      required: [report, memberId, isMemberBanned, isMemberDeleted, profiles, otherReports]
      properties:
        report: { $ref: "#/components/schemas/ReportSummary" }
        memberId: { type: string, format: uuid }
        isMemberBanned: { type: boolean }
        isMemberDeleted: { type: boolean }
        profiles:
          description: Each captured version of the reported profile, newest first.
          type: array
          items: { $ref: "#/components/schemas/EvidenceProfile" }
        otherReports:
          description: The latest 30 other reports about any account of the same person.
          type: array
          items: { $ref: "#/components/schemas/ReportSummary" }
    EvidenceMessage:
      type: object
      required: [id, isFromReportedMember, text, sentAt]
      properties:
        id: { type: integer, format: int64 }
        isFromReportedMember: { type: boolean }
        text: { type: string }
        sentAt: { type: string, format: date-time }
    EvidenceMessagePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/EvidenceMessage" } }
        nextCursor: { type: string }
    Ban:
      type: object
      required: [id, reason, isCarriedOver, isMemberDeleted, createdAt]
      properties:
        id: { type: string, format: uuid, description: The member's ID. }
        memberName: { type: string }
        reason: { $ref: "#/components/schemas/BanReason" }
        isCarriedOver: { type: boolean }
        isMemberDeleted: { type: boolean }
        createdAt: { type: string, format: date-time }
    BanPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Ban" } }
        nextCursor: { type: string }
    AuditAction:
      type: string
      enum: [approvePhoto, rejectPhoto, approveProfile, rejectProfile, dismissReport, ban, unban, grantRole, revokeRole]
    AuditEntry:
      type: object
      required: [id, action, createdAt]
      properties:
        id: { type: integer, format: int64 }
        action: { $ref: "#/components/schemas/AuditAction" }
        reason: { type: string, description: A value of the action's reason enum. }
        moderatorName: { type: string }
        memberName: { type: string }
        createdAt: { type: string, format: date-time }
    AuditEntryPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/AuditEntry" } }
        nextCursor: { type: string }
