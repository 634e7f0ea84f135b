paths:
  /healthz:
    get:
      operationId: getReadiness
      summary: Answers 200 when the server can reach PostgreSQL.
      x-access: public
      x-alarm-path: true
      responses:
        "200": { description: Ready. }
  /livez:
    get:
      operationId: getLiveness
      summary: Answers 200 while the process serves requests.
      x-access: public
      responses:
        "200": { description: Alive. }
components:
  parameters:
    ID: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page.
      schema: { type: string, maxLength: 200 }
  responses:
    Problem:
      description: An RFC 9457 problem document.
      content:
        application/problem+json:
          schema: { $ref: "#/components/schemas/Problem" }
  schemas:
    Problem:
      type: object
      required: [status, title, code, detail]
      properties:
        status: { type: integer }
        title: { type: string }
        code: { type: string, description: Stable identifier that the app maps to user text. }
        detail: { type: string, description: Technical description for developers. }
    Locale: { type: string, enum: [de, en] }
    ReviewStatus: { type: string, enum: [pending, approved, rejected] }
    Coordinates:
      type: object
      required: [lat, lng]
      properties:
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
