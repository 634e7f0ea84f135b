paths:
  /photos:
    post:
      operationId: uploadPhoto
      tags: [Profile]
      x-access: member
      # 10 MB and 64 KB for the multipart framing.
      x-max-body-bytes: 10551296
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [photo]
              properties:
                id: { type: string, format: uuid, description: A retry with the same ID returns the stored photo. }
                photo: { type: string, format: binary, description: JPEG or PNG. }
      responses:
        "201":
          description: The photo, last in the caller's order.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/OwnPhoto" }
  /photos/{id}:
    delete:
      operationId: deletePhoto
      tags: [Profile]
      x-access: member
      parameters: [{ $ref: "#/components/parameters/ID" }]
      responses:
        "204": { description: Deleted. }
  /me/profile/photo-order:
    put:
      operationId: reorderPhotos
      summary: Photos that are not listed follow in their previous order. Unknown IDs are ignored.
      tags: [Profile]
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [photoIds]
              properties:
                photoIds: { type: array, maxItems: 6, items: { type: string, format: uuid } }
      responses:
        "204": { description: Reordered. }
  /photo-files/{token}:
    get:
      operationId: getPhotoFile
      summary: Serves a signed photo URL.
      x-access: public
      parameters:
        - { name: token, in: path, required: true, schema: { type: string } }
      responses:
        "200":
          description: The image.
          headers:
            Cache-Control: { required: true, schema: { type: string } }
          content:
            image/jpeg:
              schema: { type: string, format: binary }
components:
  schemas:
    OwnPhoto:
      type: object
      required: [id, url, reviewStatus]
      properties:
        id: { type: string, format: uuid }
        url: { type: string, description: A signed path that expires. }
        reviewStatus: { $ref: "#/components/schemas/ReviewStatus" }
        rejectionReason: { type: string, description: A PhotoRejectionReason. }
