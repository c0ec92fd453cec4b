x-problem-codes: [unpublished_by_moderator]
paths:
  /insider-items:
    get:
      operationId: listInsiderItems
      parameters:
        - { name: kind, in: query, schema: { $ref: '#/components/schemas/InsiderItemKind' } }
        - { name: sportId, in: query, schema: { $ref: '#/components/schemas/SportId' } }
        - { name: tag, in: query, schema: { $ref: '#/components/schemas/InsiderTag' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Published items, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/InsiderItemPage' } } }
    post:
      operationId: createInsiderItem
      security: [bearerAuth: [insider]]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody: &itemBody
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InsiderItemInput' } } }
      responses:
        '201':
          description: The item is published, and fans are notified.
          content: &itemContent { application/json: { schema: { $ref: '#/components/schemas/InsiderItem' } } }
  /insider-items/{itemId}:
    get:
      operationId: getInsiderItem
      parameters: &itemParameters
        - { name: itemId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The item. An unpublished one exists only for its author and moderators.
          content: *itemContent
    put:
      operationId: updateInsiderItem
      description: Replaces the content of the caller's own item.
      security: [bearerAuth: [insider]]
      parameters: *itemParameters
      requestBody: *itemBody
      responses:
        '200': { description: The edited item., content: *itemContent }
  /insider-items/{itemId}/publication:
    put:
      operationId: republishInsiderItem
      security: [bearerAuth: [insider, moderator]]
      parameters: *itemParameters
      responses:
        '200': { description: The item is visible again under its first date., content: *itemContent }
    delete:
      operationId: unpublishInsiderItem
      security: [bearerAuth: [insider, moderator]]
      parameters: *itemParameters
      responses:
        '200': { description: The item is hidden from fans., content: *itemContent }
  /insider-tags:
    get:
      operationId: listInsiderTags
      responses:
        '200':
          description: The tags of recent posts, most used first.
          content: { application/json: { schema: { $ref: '#/components/schemas/InsiderTagList' } } }
  /insider-desk:
    get:
      operationId: listInsiderDeskItems
      security: [bearerAuth: [insider, moderator]]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: An insider's own items, or everyone's for a moderator, published or not.
          content: { application/json: { schema: { $ref: '#/components/schemas/InsiderItemPage' } } }
components:
  schemas:
    InsiderItemKind: { type: string, enum: [post, article, podcast, video] }
    InsiderTag: { type: string, minLength: 1, maxLength: 30, description: Matched in any letter case. }
    CoverScene:
      type: string
      description: The drawing of the sport that the app shows when there is no cover photo.
      enum: [venue, ball, playbook, jersey]
    InsiderItem:
      type: object
      required: [id, kind, title, sportId, tag, premium, locked, published, publishedAt, coverScene]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/InsiderItemKind' }
        author: { $ref: '#/components/schemas/UserSummary' }
        title: { type: string }
        sportId: { type: string }
        tag: { type: string }
        premium: { type: boolean }
        published: { type: boolean }
        publishedAt: { type: string, format: date-time }
        coverScene: { $ref: '#/components/schemas/CoverScene' }
        locked: { type: boolean, description: A locked item has none of the following properties. }
        body:
          type: string
          description: |
            One paragraph per line. A line that starts with "## " is a heading, "> " a quote and "- " a list item.
            In a list of items, only the first 280 characters, as plain text.
        readingMinutes: { type: integer, description: Present for an article. }
        cover: { $ref: '#/components/schemas/Media' }
        mediaUrl: { type: string, description: An absolute URL or a path on the API's host. }
        durationSec: { type: integer }
        editedAt: { type: string, format: date-time }
    InsiderItemInput:
      type: object
      additionalProperties: false
      description: A new item without a kind is a post. Only a podcast or video has a mediaUrl, and must have one.
      required: [title, body, sportId, tag, premium]
      properties:
        kind: { $ref: '#/components/schemas/InsiderItemKind' }
        title: { type: string, minLength: 5, maxLength: 120 }
        body: { type: string, minLength: 1, maxLength: 20000 }
        sportId: { $ref: '#/components/schemas/SportId' }
        tag: { $ref: '#/components/schemas/InsiderTag' }
        premium: { type: boolean }
        coverScene: { $ref: '#/components/schemas/CoverScene' }
        coverMediaId: { type: string, format: uuid }
        mediaUrl: { type: string, minLength: 1, maxLength: 2000, pattern: '^(https:/)?/[^\s/]\S*$' }
        durationSec: { type: integer, minimum: 1, maximum: 86400 }
    InsiderItemPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/InsiderItem' } }
        nextCursor: { type: string }
    InsiderTagList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { type: string } }
