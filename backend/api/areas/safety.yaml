paths:
  /helplines:
    get:
      operationId: listHelplines
      x-access: public
      responses:
        "200":
          description: The helplines, in display order.
          content:
            application/json:
              schema: { type: array, items: { $ref: "#/components/schemas/Helpline" } }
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
                    { type: string, description: "Holds `{lat}` and `{lng}`. Absent when none is configured." }
components:
  schemas:
    HelplineText:
      type: object
      required: [de, en]
      properties:
        de: { type: string }
        en: { type: string }
    HelplineDailyHours:
      type: object
      description: Open every day from openHour until closeHour, Munich time.
      required: [openHour, closeHour]
      properties:
        openHour: { type: integer, format: int32 }
        closeHour: { type: integer, format: int32 }
    Helpline:
      type: object
      required: [id, name, phone, description, hours]
      properties:
        id: { type: string }
        name: { type: string }
        phone: { type: string, description: Dialled as written. }
        url: { type: string }
        description: { $ref: "#/components/schemas/HelplineText" }
        hours: { $ref: "#/components/schemas/HelplineText" }
        dailyHours: { $ref: "#/components/schemas/HelplineDailyHours" }
