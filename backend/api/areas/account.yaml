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
    delete:
      operationId: deleteAccount
      summary: Deletes the account at once. Gets 409 while a safety timer is armed or an alarm is open.
      x-access: session
      responses:
        "204": { description: Deleted. docs/privacy.md lists what is kept. }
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
              schema: { type: object, additionalProperties: true }
  /me/onboarding:
    post:
      operationId: completeOnboarding
      summary: Stores the date of birth. An age under 18 gets 403 `underage`, which is final for the email address.
      tags: [Me]
      x-access: session
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [dateOfBirth, disclaimerAccepted]
              properties:
                dateOfBirth: { type: string, format: date }
                disclaimerAccepted: { type: boolean }
      responses:
        "200":
          description: The caller's account.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Me" }
  /me/locale:
    put:
      operationId: setLocale
      summary: Sets the language of pushes, and of SMS sent on the caller's behalf.
      tags: [Me]
      x-access: session
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [locale]
              properties:
                locale: { $ref: "#/components/schemas/Locale" }
      responses:
        "204": { description: Stored. }
  /verify/start:
    post:
      operationId: startVerification
      summary: Records the caller's consent, starts an ID check and sets idStatus to pending.
      tags: [Me]
      x-access: member
      responses:
        "200":
          description: The provider's session.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/IDCheckSession" }
  /verify/callback:
    post:
      operationId: receiveVerificationCallback
      summary: Takes the ID provider's result, signed according to Standard Webhooks. See docs/accounts.md.
      x-access: public
      requestBody:
        required: true
        content:
          "*/*":
            schema: { type: string, format: binary }
      responses:
        "204": { description: "Applied, or ignored as a duplicate, as outdated or as the check of a deleted account." }
components:
  schemas:
    IDStatus: { type: string, enum: [none, pending, verified, failed] }
    IDFailureReason: { type: string, enum: [rejected, expired, duplicate, mismatch, reversed] }
    IDCheckSession:
      type: object
      required: [url, returnUrl]
      properties:
        url: { type: string, description: Opens in the in-app browser. }
        returnUrl: { type: string, description: The deep link to which the provider redirects. }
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
        idFailureReason: { $ref: "#/components/schemas/IDFailureReason" }
        trialEndsAt: { type: string, format: date-time }
        isLocked: { type: boolean, description: The trial has ended without verification. }
        role: { type: string, enum: [member, moderator] }
        hasProfile: { type: boolean }
        age: { type: integer }
        banReason: { type: string }
        operatorEmail: { type: string, description: The address for appeals and questions. }
