paths:
  /arcade/nameplayer:
    get:
      operationId: getNamePlayerGame
      responses:
        '200':
          description: Today's mystery player and the signed-in user's progress.
          content: { application/json: { schema: { $ref: '#/components/schemas/NamePlayerGame' } } }
  /arcade/nameplayer/{arcadeGameId}/guesses:
    post:
      operationId: guessPlayer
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
        content: { application/json: { schema: { $ref: '#/components/schemas/NamePlayerGuessInput' } } }
      responses:
        '200':
          description: The game after the guess.
          content: { application/json: { schema: { $ref: '#/components/schemas/NamePlayerMove' } } }
components:
  schemas:
    NamePlayerGuessInput:
      type: object
      additionalProperties: false
      required: [playerId]
      properties:
        playerId: { type: string, minLength: 1, maxLength: 64 }
    NamePlayerClue:
      type: object
      required: [label]
      properties:
        label: { type: string }
        value: { type: string, description: Absent while the clue is locked. }
    NamePlayerCandidate:
      type: object
      required: [id, name, sportName]
      properties:
        id: { type: string }
        name: { type: string }
        sportName: { type: string }
    NamePlayerResult:
      type: object
      required: [solved, player, coinsAwarded, statistics]
      properties:
        solved: { type: boolean }
        player: { $ref: '#/components/schemas/NamePlayerCandidate' }
        coinsAwarded: { type: integer }
        statistics: { $ref: '#/components/schemas/GuessStatistics' }
    NamePlayerGame:
      type: object
      description: The game has `result` once the user has finished it.
      required: [id, date, locksAt, clues, candidates, wrongGuesses, maxGuessCount]
      properties:
        id: { type: string }
        date: { type: string, format: date }
        locksAt: { type: string, format: date-time }
        clues: { type: array, items: { $ref: '#/components/schemas/NamePlayerClue' } }
        jerseyNumber:
          { type: string, description: Absent while a clue is locked. Empty for a player without one. }
        candidates:
          type: array
          description: The players that the user can still guess, by name, from the rosters as the game was drawn.
          items: { $ref: '#/components/schemas/NamePlayerCandidate' }
        wrongGuesses: { type: array, items: { $ref: '#/components/schemas/NamePlayerCandidate' } }
        maxGuessCount: { type: integer }
        result: { $ref: '#/components/schemas/NamePlayerResult' }
    NamePlayerMove:
      type: object
      required: [game, receipt]
      properties:
        game: { $ref: '#/components/schemas/NamePlayerGame' }
        receipt: { $ref: '#/components/schemas/PlayReceipt' }
