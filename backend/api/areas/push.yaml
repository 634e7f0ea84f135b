paths:
  /me/push-token:
    put:
      operationId: registerPushToken
      summary: Binds the device's push token to this session, and removes it from any other.
      x-access: session
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PushDevice" }
      responses:
        "204": { description: Registered. }
    delete:
      operationId: deletePushToken
      summary: Stops push to this session, so that an alarm falls back to SMS at once.
      x-access: session
      responses:
        "204": { description: Deleted. }
components:
  schemas:
    PushDevice:
      type: object
      required: [platform, token]
      properties:
        platform: { type: string, enum: [ios, android] }
        token: { type: string, pattern: "^[!-~]+$", maxLength: 1024, description: The native APNs or FCM token. }
