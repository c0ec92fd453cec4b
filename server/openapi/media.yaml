x-problem-codes: [clip_too_large, clip_too_long, media_unavailable, media_unsupported, photo_too_large]
paths:
  /media:
    post:
      operationId: uploadMedia
      description: |
        Photos: JPEG, PNG, WebP or GIF, up to 15 MB and 50 megapixels. Clips: MP4 or MOV, up to 100 MB and 60 seconds.
        The type is detected from the content. An upload that is not attached to a post within a day is deleted.
      x-streamed-body: true
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              additionalProperties: false
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: The stored upload.
          content: { application/json: { schema: { $ref: '#/components/schemas/Media' } } }
  /media/{mediaId}/{fileName}:
    get:
      operationId: downloadMedia
      description: The target of a Media's `url` and `thumbnailUrl`. The signature replaces the access token.
      security: []
      parameters:
        - { name: mediaId, in: path, required: true, schema: { type: string, format: uuid } }
        - { name: fileName, in: path, required: true, schema: { type: string, maxLength: 20 } }
        - {
            name: expires,
            in: query,
            required: true,
            schema: { type: integer, format: int64, minimum: 0, maximum: 99999999999 },
          }
        - { name: signature, in: query, required: true, schema: { type: string, maxLength: 100 } }
      responses:
        '200':
          description: The file.
          content: { '*/*': { schema: { type: string, format: binary } } }
        '206':
          description: The requested byte range.
          content: { '*/*': { schema: { type: string, format: binary } } }
        '304': { description: The cached file is current. }
        '416': { description: The requested byte range is outside the file. }
  /fan-photos:
    get:
      operationId: listFanPhotos
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Fan photos, newest first, without those of blocked users.
          content: { application/json: { schema: { $ref: '#/components/schemas/FanPhotoPage' } } }
    post:
      operationId: addFanPhoto
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FanPhotoInput' } } }
      responses:
        '201':
          description: The added photo.
          content: { application/json: { schema: { $ref: '#/components/schemas/FanPhoto' } } }
  /fan-photos/{fanPhotoId}:
    delete:
      operationId: deleteFanPhoto
      parameters:
        - { name: fanPhotoId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The signed-in user's photo is deleted. }
components:
  schemas:
    MediaKind: { type: string, enum: [photo, clip] }
    Media:
      type: object
      description: An upload. Its URLs are signed, change once a day and stay valid for at least a day.
      required: [id, ownerId, kind, url, width, height]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/MediaKind' }
        url: { type: string }
        thumbnailUrl: { type: string, description: Present for a photo. }
        width: { type: integer }
        height: { type: integer }
        durationSec: { type: integer, description: Present for a clip. }
    FanPhoto:
      type: object
      required: [id, author, media, caption, createdAt]
      properties:
        id: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/UserSummary' }
        media: { $ref: '#/components/schemas/Media' }
        caption: { type: string }
        createdAt: { type: string, format: date-time }
    FanPhotoInput:
      type: object
      additionalProperties: false
      required: [mediaId, caption]
      properties:
        mediaId: { type: string, format: uuid }
        caption: { type: string, maxLength: 140 }
    FanPhotoPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FanPhoto' } }
        nextCursor: { type: string }
