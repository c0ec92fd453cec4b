x-problem-codes: [show_ended, show_not_ended, show_not_started, show_started, show_time_invalid]
paths:
  /shows:
    get:
      operationId: listShows
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The live and upcoming shows, and a page of replays, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShowListing' } } }
    post:
      operationId: scheduleShow
      security: [bearerAuth: [insider]]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ShowInput' } } }
      responses:
        '201':
          description: The scheduled show, hosted by the signed-in user.
          content: { application/json: { schema: { $ref: '#/components/schemas/Show' } } }
  /managed-shows:
    get:
      operationId: listManagedShows
      security: [bearerAuth: [insider, moderator]]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: An insider's own shows, or every show for a moderator, with overdue ones and those without a replay.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShowListing' } } }
  /shows/{showId}:
    get:
      operationId: getShow
      parameters:
        - { name: showId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The show.
          content: { application/json: { schema: { $ref: '#/components/schemas/Show' } } }
    put:
      operationId: updateShow
      security: [bearerAuth: [insider, moderator]]
      parameters:
        - { name: showId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ShowInput' } } }
      responses:
        '204': { description: The show is updated. }
    delete:
      operationId: cancelShow
      security: [bearerAuth: [insider, moderator]]
      parameters:
        - { name: showId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The scheduled show is deleted. }
  /shows/{showId}/start:
    post:
      operationId: startShow
      security: [bearerAuth: [insider, moderator]]
      parameters:
        - { name: showId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The show is live. }
  /shows/{showId}/end:
    post:
      operationId: endShow
      security: [bearerAuth: [insider, moderator]]
      parameters:
        - { name: showId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The show has ended. }
  /shows/{showId}/replay:
    put:
      operationId: setShowReplay
      security: [bearerAuth: [insider, moderator]]
      parameters:
        - { name: showId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ShowReplayInput' } } }
      responses:
        '204': { description: The ended show has this replay. }
  /shows/{showId}/messages:
    get:
      operationId: listChatMessages
      description: The `sequence` of any message is also a `cursor`, which selects the messages before it.
      parameters:
        - { name: showId, in: path, required: true, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The messages, newest first, without removed ones and those of blocked users.
          content: { application/json: { schema: { $ref: '#/components/schemas/ChatMessagePage' } } }
  /chat-messages/{messageId}:
    delete:
      operationId: removeChatMessage
      security: [bearerAuth: [insider, moderator]]
      parameters:
        - { name: messageId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The show's host or a moderator has removed the message. }
components:
  schemas:
    ShowState: { type: string, enum: [scheduled, live, ended] }
    ShowVideoUrl:
      type: string
      description: An HTTPS URL, or a path on this server.
      minLength: 1
      maxLength: 2000
      pattern: '^(https://|/)[^\s/]\S*$'
    Show:
      type: object
      required: [id, title, description, startAt, state, chatChannelId]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        description: { type: string }
        host: { $ref: '#/components/schemas/UserSummary' }
        startAt:
          { type: string, format: date-time, description: The actual start once the show has gone live. }
        state: { $ref: '#/components/schemas/ShowState' }
        streamUrl:
          { type: string, description: 'Present while the show is live, and for those who manage it.' }
        replayUrl: { type: string }
        chatChannelId: { type: string }
    ShowListing:
      type: object
      required: [liveShows, upcomingShows, items]
      properties:
        liveShows: { type: array, items: { $ref: '#/components/schemas/Show' } }
        upcomingShows: { type: array, items: { $ref: '#/components/schemas/Show' } }
        items: { type: array, description: Ended shows., items: { $ref: '#/components/schemas/Show' } }
        nextCursor: { type: string }
    ShowInput:
      type: object
      additionalProperties: false
      required: [title, description, startAt, streamUrl]
      properties:
        title: { type: string, minLength: 5, maxLength: 120 }
        description: { type: string, maxLength: 300 }
        startAt: { type: string, format: date-time, maxLength: 40 }
        streamUrl: { $ref: '#/components/schemas/ShowVideoUrl' }
    ShowReplayInput:
      type: object
      description: Without `replayUrl`, the replay is taken down.
      additionalProperties: false
      properties:
        replayUrl: { $ref: '#/components/schemas/ShowVideoUrl' }
    ChatMessageInput:
      type: object
      description: The payload of the Socket.IO `message` event that a client emits.
      additionalProperties: false
      required: [text, idempotencyKey]
      properties:
        text: { type: string, minLength: 1, maxLength: 300 }
        idempotencyKey: { type: string, maxLength: 100, pattern: '^[A-Za-z0-9_-]+$' }
    ChatMessage:
      type: object
      required: [id, sequence, text, idempotencyKey, createdAt]
      properties:
        id: { type: string, format: uuid }
        sequence:
          { type: integer, description: Counts the show's messages from 1 in the order they were stored. }
        author: { $ref: '#/components/schemas/UserSummary' }
        text: { type: string }
        idempotencyKey: { type: string, description: Lets the author match the message to its pending copy. }
        createdAt: { type: string, format: date-time }
    ChatMessagePage:
      type: object
      required: [items, removedMessageIds]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ChatMessage' } }
        nextCursor: { type: string }
        removedMessageIds:
          type: array
          description: The newest removed messages, for a client that missed their `removed` events.
          items: { type: string, format: uuid }
          x-go-name: RemovedMessageIDs
