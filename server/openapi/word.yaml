x-problem-codes: [unknown_word]
paths:
  /arcade/word:
    get:
      operationId: getWordGame
      responses:
        '200':
          description: Today's word game and the signed-in user's progress.
          content: { application/json: { schema: { $ref: '#/components/schemas/WordGame' } } }
  /arcade/word/{arcadeGameId}/guesses:
    post:
      operationId: guessWord
      description: Neither a repeated guess nor one refused with `unknown_word` uses up a try.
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
        content: { application/json: { schema: { $ref: '#/components/schemas/WordGuessInput' } } }
      responses:
        '200':
          description: The game after the guess.
          content: { application/json: { schema: { $ref: '#/components/schemas/WordMove' } } }
components:
  schemas:
    WordGuessInput:
      type: object
      additionalProperties: false
      required: [guess]
      properties:
        guess: { type: string, minLength: 5, maxLength: 5, pattern: '^[A-Za-z]+$' }
    WordLetterState: { type: string, enum: [absent, present, correct] }
    WordGuess:
      type: object
      required: [word, states]
      properties:
        word: { type: string, description: In upper case. }
        states: { type: array, items: { $ref: '#/components/schemas/WordLetterState' } }
    GuessStatistics:
      type: object
      description: A user's finished games of Word or of Name the Player.
      required: [playedCount, solvedCount, solvedPercent, distribution]
      properties:
        playedCount: { type: integer }
        solvedCount: { type: integer }
        solvedPercent: { type: integer }
        distribution:
          type: array
          description: The number of games solved in one guess, in two, and so on.
          items: { type: integer }
    WordResult:
      type: object
      required: [solved, word, definition, coinsAwarded, statistics]
      properties:
        solved: { type: boolean }
        word: { type: string }
        definition: { type: string }
        coinsAwarded: { type: integer }
        statistics: { $ref: '#/components/schemas/GuessStatistics' }
    WordGame:
      type: object
      description: The game has `result` once the user has finished it.
      required: [id, date, locksAt, guesses]
      properties:
        id: { type: string }
        date: { type: string, format: date }
        locksAt: { type: string, format: date-time }
        guesses: { type: array, items: { $ref: '#/components/schemas/WordGuess' } }
        result: { $ref: '#/components/schemas/WordResult' }
    WordMove:
      type: object
      required: [game, receipt]
      properties:
        game: { $ref: '#/components/schemas/WordGame' }
        receipt: { $ref: '#/components/schemas/PlayReceipt' }
