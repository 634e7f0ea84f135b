paths:
  /me:
    get:
      operationId: getMe
      tags: [Me]
      x-access: session
      responses:
        "200":
          description: The caller's account.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Me" }
components:
  schemas:
    IDStatus: { type: string, enum: [none, pending, verified, failed] }
    AccountState: { type: string, enum: [onboarding, underage, banned, active] }
    Me:
      type: object
      required: [id, email, locale, accountState, idStatus, trialEndsAt, isLocked, role, hasProfile, operatorEmail]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        locale: { $ref: "#/components/schemas/Locale" }
        accountState: { $ref: "#/components/schemas/AccountState" }
        idStatus: { $ref: "#/components/schemas/IDStatus" }
        trialEndsAt: { type: string, format: date-time }
        isLocked: { type: boolean, description: The trial has ended without verification. }
        role: { type: string, enum: [member, moderator] }
        hasProfile: { type: boolean }
        age: { type: integer }
        banReason: { type: string }
        operatorEmail: { type: string, description: The address for appeals and questions. }
