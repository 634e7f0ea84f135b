paths:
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
              required: [email]
              properties:
                email: { type: string, maxLength: 254 }
                locale: { $ref: "#/components/schemas/Locale" }
      responses:
        "204": { description: The mail server accepted the message. }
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
              required: [email, code]
              properties:
                email: { type: string, maxLength: 254 }
                code: { type: string, maxLength: 32, description: Spaces are ignored. }
                locale: { $ref: "#/components/schemas/Locale" }
      responses:
        "200":
          description: The new session.
          content:
            application/json:
              schema:
                type: object
                required: [token]
                properties:
                  token: { type: string, description: "Send as `Authorization: Bearer <token>`." }
  /auth/session:
    delete:
      operationId: revokeSession
      summary: Signs this device out.
      x-access: session
      responses:
        "204": { description: Revoked. }
  /auth/sessions:
    delete:
      operationId: revokeAllSessions
      summary: Signs every device out.
      x-access: session
      responses:
        "204": { description: Revoked. }
