paths:
  /arcade/trivia:
    get:
      operationId: getTrivia
      responses:
        '200':
          description: Today's trivia and the signed-in user's progress.
          content: { application/json: { schema: { $ref: '#/components/schemas/TriviaGame' } } }
  /arcade/trivia/{arcadeGameId}/answers:
    post:
      operationId: answerTriviaQuestion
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
        content: { application/json: { schema: { $ref: '#/components/schemas/TriviaAnswerInput' } } }
      responses:
        '200':
          description: The game after the answer.
          content: { application/json: { schema: { $ref: '#/components/schemas/TriviaMove' } } }
components:
  schemas:
    TriviaAnswerInput:
      type: object
      additionalProperties: false
      required: [questionIndex, optionIndex]
      properties:
        questionIndex: { type: integer, minimum: 0, maximum: 4 }
        optionIndex: { type: integer, minimum: 0, maximum: 3 }
    TriviaResult:
      type: object
      required: [optionIndex, correctOptionIndex, explanation, correctPercent, voided, coinsAwarded]
      properties:
        optionIndex: { type: integer }
        correctOptionIndex: { type: integer }
        explanation: { type: string }
        correctPercent: { type: integer }
        voided: { type: boolean, description: A voided question pays everyone who answered it. }
        coinsAwarded: { type: integer }
    TriviaQuestion:
      type: object
      required: [category, text, options]
      properties:
        category: { type: string }
        text: { type: string }
        options: { type: array, items: { type: string } }
        result: { $ref: '#/components/schemas/TriviaResult' }
    TriviaStatistics:
      type: object
      required: [playedCount, correctPercent, perfectCount]
      properties:
        playedCount: { type: integer }
        correctPercent: { type: integer }
        perfectCount: { type: integer }
    TriviaGame:
      type: object
      description: A question has `result` once answered, and the game has `statistics` once finished.
      required: [id, date, locksAt, questions, score, coinsAwarded]
      properties:
        id: { type: string }
        date: { type: string, format: date }
        locksAt: { type: string, format: date-time }
        questions: { type: array, items: { $ref: '#/components/schemas/TriviaQuestion' } }
        score: { type: integer }
        coinsAwarded: { type: integer }
        statistics: { $ref: '#/components/schemas/TriviaStatistics' }
    TriviaMove:
      type: object
      required: [game, receipt]
      properties:
        game: { $ref: '#/components/schemas/TriviaGame' }
        receipt: { $ref: '#/components/schemas/PlayReceipt' }
