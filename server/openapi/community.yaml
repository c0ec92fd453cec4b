x-problem-codes: [already_posted]
paths:
  /boards:
    get:
      operationId: listBoards
      responses:
        '200':
          description: Every board, with a preview where the viewer can read it.
          content: { application/json: { schema: { $ref: '#/components/schemas/BoardList' } } }
  /boards/{boardId}/threads:
    get:
      operationId: listThreads
      parameters:
        - { name: boardId, in: path, required: true, schema: { type: string, maxLength: 40 } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The board's threads by latest activity. Each body is an excerpt.
          content: { application/json: { schema: { $ref: '#/components/schemas/ThreadPage' } } }
    post:
      operationId: createThread
      description: Only on a discussion board. Different text under a used Idempotency-Key is a 409.
      parameters:
        - { name: boardId, in: path, required: true, schema: { type: string, maxLength: 40 } }
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ThreadInput' } } }
      responses:
        '201':
          description: The thread.
          content: { application/json: { schema: { $ref: '#/components/schemas/Thread' } } }
  /threads/{threadId}:
    get:
      operationId: getThread
      parameters:
        - { name: threadId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The thread's opening post.
          content: { application/json: { schema: { $ref: '#/components/schemas/Thread' } } }
    put:
      operationId: updateThread
      description: For the author. Without `mediaIds`, the attachments stay as they are.
      parameters:
        - { name: threadId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ThreadInput' } } }
      responses:
        '200':
          description: The edited thread.
          content: { application/json: { schema: { $ref: '#/components/schemas/Thread' } } }
    delete:
      operationId: deleteThread
      description: For the author. It also deletes a ticket listing.
      parameters:
        - { name: threadId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The thread and its replies are deleted. }
  /threads/{threadId}/replies:
    get:
      operationId: listReplies
      description: A cursor marks a point between two replies. Without one, a page starts at an end of the thread.
      parameters:
        - { name: threadId, in: path, required: true, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - name: backward
          in: query
          description: Returns the replies before the cursor, or the latest replies.
          schema: { type: boolean, x-go-type-skip-optional-pointer: true }
      responses:
        '200':
          description: Consecutive replies, oldest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReplyPage' } } }
    post:
      operationId: createReply
      description: Different text under a used Idempotency-Key is a 409.
      parameters:
        - { name: threadId, in: path, required: true, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReplyInput' } } }
      responses:
        '201':
          description: The reply.
          content: { application/json: { schema: { $ref: '#/components/schemas/Reply' } } }
  /games/{gameId}/thread:
    get:
      operationId: getGameThread
      parameters:
        - { name: gameId, in: path, required: true, schema: { $ref: '#/components/schemas/GameId' } }
      responses:
        '200':
          description: The latest replies of the game thread.
          content: { application/json: { schema: { $ref: '#/components/schemas/GameThread' } } }
  /games/{gameId}/thread/replies:
    post:
      operationId: createGameReply
      description: Creates the game thread when the game has none.
      parameters:
        - { name: gameId, in: path, required: true, schema: { $ref: '#/components/schemas/GameId' } }
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReplyInput' } } }
      responses:
        '201':
          description: The reply.
          content: { application/json: { schema: { $ref: '#/components/schemas/Reply' } } }
  /replies/{replyId}:
    put:
      operationId: updateReply
      description: For the author.
      parameters:
        - { name: replyId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReplyEditInput' } } }
      responses:
        '200':
          description: The edited reply.
          content: { application/json: { schema: { $ref: '#/components/schemas/Reply' } } }
    delete:
      operationId: deleteReply
      description: For the author.
      parameters:
        - { name: replyId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The reply is deleted. }
  /posts/{postId}/reactions/{emoji}:
    put:
      operationId: addReaction
      description: A post is a thread or a reply.
      parameters:
        - { name: postId, in: path, required: true, schema: { type: string, format: uuid } }
        - { name: emoji, in: path, required: true, schema: { $ref: '#/components/schemas/ReactionEmoji' } }
      responses:
        '204': { description: The viewer has reacted with the emoji. }
    delete:
      operationId: deleteReaction
      parameters:
        - { name: postId, in: path, required: true, schema: { type: string, format: uuid } }
        - { name: emoji, in: path, required: true, schema: { $ref: '#/components/schemas/ReactionEmoji' } }
      responses:
        '204': { description: The viewer has no reaction with the emoji. }
components:
  schemas:
    BoardKind: { type: string, enum: [discussion, games, tickets] }
    Board:
      type: object
      required: [id, name, description, kind, premium, locked]
      properties:
        id: { type: string }
        name: { type: string }
        description: { type: string }
        kind: { $ref: '#/components/schemas/BoardKind' }
        premium: { type: boolean }
        locked: { type: boolean, description: The viewer cannot read the board's threads. }
        sportId: { type: string }
        latestThread: { $ref: '#/components/schemas/BoardPreview' }
        listingCount: { type: integer, description: The available listings of the ticket exchange. }
    BoardPreview:
      type: object
      required: [title, lastActivityAt]
      properties:
        title: { type: string }
        lastActivityAt: { type: string, format: date-time }
    BoardList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Board' } }
    ReactionEmoji: { type: string, enum: [thumbsUp, heart, fire, laugh, clap, angry] }
    ReactionCount:
      type: object
      required: [emoji, count, reacted]
      properties:
        emoji: { $ref: '#/components/schemas/ReactionEmoji' }
        count: { type: integer }
        reacted: { type: boolean, description: The count includes the viewer. }
    Thread:
      type: object
      required:
        [
          id,
          boardId,
          boardName,
          kind,
          title,
          body,
          media,
          reactions,
          replyCount,
          hidden,
          createdAt,
          lastActivityAt,
        ]
      properties:
        id: { type: string, format: uuid }
        boardId: { type: string }
        boardName: { type: string }
        kind: { $ref: '#/components/schemas/BoardKind' }
        author: { $ref: '#/components/schemas/UserSummary' }
        title: { type: string }
        body: { type: string }
        media: { type: array, items: { $ref: '#/components/schemas/Media' } }
        reactions: { type: array, items: { $ref: '#/components/schemas/ReactionCount' } }
        replyCount: { type: integer }
        hidden: { type: boolean, description: Reports have hidden the thread from everyone but moderators. }
        game: { $ref: '#/components/schemas/Game' }
        listing: { $ref: '#/components/schemas/TicketListing' }
        createdAt: { type: string, format: date-time }
        editedAt: { type: string, format: date-time }
        lastActivityAt: { type: string, format: date-time }
    ThreadPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Thread' } }
        nextCursor: { type: string }
    ThreadInput:
      type: object
      additionalProperties: false
      required: [title, body]
      properties:
        title: { type: string, minLength: 5, maxLength: 120 }
        body: { type: string, maxLength: 5000 }
        mediaIds:
          type: array
          maxItems: 4
          uniqueItems: true
          items: { type: string, format: uuid }
          x-go-name: MediaIDs
    Reply:
      type: object
      required: [id, threadId, cursor, body, reactions, createdAt]
      properties:
        id: { type: string, format: uuid }
        threadId: { type: string, format: uuid }
        cursor: { type: string, description: The cursor of the page that starts at this reply. }
        author: { $ref: '#/components/schemas/UserSummary' }
        body: { type: string }
        quote: { $ref: '#/components/schemas/ReplyQuote' }
        reactions: { type: array, items: { $ref: '#/components/schemas/ReactionCount' } }
        createdAt: { type: string, format: date-time }
        editedAt: { type: string, format: date-time }
    ReplyQuote:
      type: object
      description: Holds only `replyId` when the quoted reply is deleted, removed or by a blocked user.
      required: [replyId]
      properties:
        replyId: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/UserSummary' }
        excerpt: { type: string }
    ReplyPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Reply' } }
        nextCursor: { type: string }
        previousCursor: { type: string, description: Pass it with `backward`. That page may be empty. }
    ReplyBody: { type: string, minLength: 1, maxLength: 5000 }
    ReplyInput:
      type: object
      additionalProperties: false
      required: [body]
      properties:
        body: { $ref: '#/components/schemas/ReplyBody' }
        quotedReplyId: { type: string, format: uuid }
    ReplyEditInput:
      type: object
      additionalProperties: false
      required: [body]
      properties:
        body: { $ref: '#/components/schemas/ReplyBody' }
    GameThread:
      type: object
      required: [replyCount, latestReplies]
      properties:
        threadId: { type: string, format: uuid, description: Absent until the game has a thread. }
        replyCount: { type: integer }
        latestReplies:
          { type: array, description: Newest first., items: { $ref: '#/components/schemas/Reply' } }
