paths:
  /arcade/poll:
    get:
      operationId: getPoll
      responses:
        '200':
          description: Today's poll and the signed-in user's vote.
          content: { application/json: { schema: { $ref: '#/components/schemas/PollGame' } } }
  /arcade/poll/{arcadeGameId}/votes:
    post:
      operationId: castPollVote
      x-skip-profile-read: true
      parameters:
        - {
            name: arcadeGameId,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/ArcadeGameId' },
          }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PollVoteInput' } } }
      responses:
        '200':
          description: The poll with its results.
          content: { application/json: { schema: { $ref: '#/components/schemas/PollMove' } } }
components:
  schemas:
    PollVoteInput:
      type: object
      additionalProperties: false
      required: [optionIndex]
      properties:
        optionIndex: { type: integer, minimum: 0, maximum: 3 }
    PollResult:
      type: object
      required: [optionIndex, voteCount, percents, coinsAwarded]
      properties:
        optionIndex: { type: integer }
        voteCount: { type: integer }
        percents: { type: array, items: { type: integer }, description: One per option. }
        coinsAwarded: { type: integer }
    PollGame:
      type: object
      description: '`result` is present once the user has voted.'
      required: [id, date, locksAt, question, options]
      properties:
        id: { type: string }
        date: { type: string, format: date }
        locksAt: { type: string, format: date-time }
        question: { type: string }
        options: { type: array, items: { type: string } }
        result: { $ref: '#/components/schemas/PollResult' }
    PollMove:
      type: object
      required: [game, receipt]
      properties:
        game: { $ref: '#/components/schemas/PollGame' }
        receipt: { $ref: '#/components/schemas/PlayReceipt' }
