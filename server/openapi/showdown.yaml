x-problem-codes: [already_in_showdown, challenge_expired, opponent_unavailable, question_out_of_order]
paths:
  /arcade/showdown:
    get:
      operationId: getShowdownLobby
      responses:
        '200':
          description: Today's match, incoming challenges and the latest results.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShowdownLobby' } } }
  /arcade/showdown/opponents:
    get:
      operationId: searchShowdownOpponents
      parameters:
        - { name: prefix, in: query, schema: { type: string, maxLength: 20, pattern: '^[A-Za-z0-9_]+$' } }
      responses:
        '200':
          description: Up to 20 fans whose handle starts with `prefix`, or past opponents without it.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShowdownOpponentList' } } }
  /arcade/showdown/matches:
    get:
      operationId: listShowdownResults
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The signed-in user's decided matches, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShowdownSummaryPage' } } }
  /arcade/showdown/matches/{arcadeGameId}:
    get:
      operationId: getShowdownMatch
      parameters:
        - {
            name: arcadeGameId,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/ArcadeGameId' },
          }
      responses:
        '200':
          description: The signed-in user's match in that day's game.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShowdownMatch' } } }
  /arcade/showdown/matches/{arcadeGameId}/quick-match:
    post:
      operationId: joinShowdownQuickMatch
      parameters:
        - {
            name: arcadeGameId,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/ArcadeGameId' },
          }
      responses:
        '200':
          description: The match. The user's own pending challenge is withdrawn.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShowdownMatch' } } }
  /arcade/showdown/matches/{arcadeGameId}/challenges:
    post:
      operationId: sendShowdownChallenge
      parameters:
        - {
            name: arcadeGameId,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/ArcadeGameId' },
          }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ShowdownChallengeInput' } } }
      responses:
        '200':
          description: The match, which the challenger can play at once.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShowdownMatch' } } }
  /arcade/showdown/matches/{arcadeGameId}/challenges/{userId}/accept:
    post:
      operationId: acceptShowdownChallenge
      parameters:
        - {
            name: arcadeGameId,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/ArcadeGameId' },
          }
        - { name: userId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The match against the challenger.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShowdownMatch' } } }
  /arcade/showdown/matches/{arcadeGameId}/challenges/{userId}/decline:
    post:
      operationId: declineShowdownChallenge
      parameters:
        - {
            name: arcadeGameId,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/ArcadeGameId' },
          }
        - { name: userId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The challenger has moved to quick match. }
  /arcade/showdown/matches/{arcadeGameId}/timers:
    post:
      operationId: startShowdownQuestion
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
        content: { application/json: { schema: { $ref: '#/components/schemas/ShowdownTimerInput' } } }
      responses:
        '200':
          description: The match with the started question. A repeat does not restart the timer.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShowdownMove' } } }
  /arcade/showdown/matches/{arcadeGameId}/answers:
    post:
      operationId: answerShowdownQuestion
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
        content: { application/json: { schema: { $ref: '#/components/schemas/ShowdownAnswerInput' } } }
      responses:
        '200':
          description: The match after the answer. A late answer is stored as a timeout.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShowdownMove' } } }
components:
  schemas:
    ShowdownChallengeInput:
      type: object
      additionalProperties: false
      required: [handle]
      properties:
        handle: { $ref: '#/components/schemas/Handle' }
    ShowdownTimerInput:
      type: object
      additionalProperties: false
      required: [questionIndex]
      properties:
        questionIndex: { type: integer, minimum: 0, maximum: 4 }
    ShowdownAnswerInput:
      type: object
      additionalProperties: false
      required: [questionIndex]
      properties:
        questionIndex: { type: integer, minimum: 0, maximum: 4 }
        optionIndex: { type: integer, minimum: 0, maximum: 3, description: Omitted to report a timeout. }
    ShowdownOutcome: { type: string, enum: [won, lost, tied] }
    ShowdownPairing: { type: string, enum: [queued, challenging, paired] }
    ShowdownScore:
      type: object
      required: [correctCount, timeMs]
      properties:
        correctCount: { type: integer }
        timeMs: { type: integer }
    ShowdownSummary:
      type: object
      description: |
        `opponent` is the paired or the challenged fan. `outcome` is present once the match is decided,
        and `opponentScore` only then, if an opponent answered.
      required: [gameId, date, pairing, questionCount, completedCount, ownScore, coinsAwarded]
      properties:
        gameId: { type: string }
        date: { type: string, format: date }
        pairing: { $ref: '#/components/schemas/ShowdownPairing' }
        opponent: { $ref: '#/components/schemas/UserSummary' }
        questionCount: { type: integer }
        completedCount:
          { type: integer, description: The questions that the user answered or ran out of time on. }
        ownScore: { $ref: '#/components/schemas/ShowdownScore' }
        opponentScore: { $ref: '#/components/schemas/ShowdownScore' }
        outcome: { $ref: '#/components/schemas/ShowdownOutcome' }
        coinsAwarded: { type: integer }
    ShowdownSummaryPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ShowdownSummary' } }
        nextCursor: { type: string }
    ShowdownAnswer:
      type: object
      required: [isCorrect, timeMs]
      properties:
        optionIndex: { type: integer, description: Absent when the question went unanswered. }
        isCorrect: { type: boolean }
        timeMs: { type: integer }
    ShowdownQuestionResult:
      type: object
      required: [correctOptionIndex, explanation, ownAnswer]
      properties:
        correctOptionIndex: { type: integer }
        explanation: { type: string }
        ownAnswer: { $ref: '#/components/schemas/ShowdownAnswer' }
        opponentAnswer: { $ref: '#/components/schemas/ShowdownAnswer' }
    ShowdownQuestion:
      type: object
      description: Has `remainingMs` while its timer runs, and `result` afterwards.
      required: [category, text, options]
      properties:
        category: { type: string }
        text: { type: string }
        options: { type: array, items: { type: string } }
        remainingMs: { type: integer }
        result: { $ref: '#/components/schemas/ShowdownQuestionResult' }
    ShowdownMatch:
      type: object
      required: [summary, locksAt, timeLimitMs, soloWinCorrectCount, questions, hasUnannouncedCoins]
      properties:
        summary: { $ref: '#/components/schemas/ShowdownSummary' }
        locksAt: { type: string, format: date-time }
        timeLimitMs: { type: integer }
        soloWinCorrectCount: { type: integer, description: The score that wins when no opponent answers. }
        questions:
          type: array
          description: The questions that the user has started, and all of them once the match is decided.
          items: { $ref: '#/components/schemas/ShowdownQuestion' }
        hasUnannouncedCoins: { type: boolean }
    ShowdownMove:
      type: object
      required: [match, receipt]
      properties:
        match: { $ref: '#/components/schemas/ShowdownMatch' }
        receipt: { $ref: '#/components/schemas/PlayReceipt' }
    ShowdownRecord:
      type: object
      required: [wonCount, lostCount, tiedCount]
      properties:
        wonCount: { type: integer }
        lostCount: { type: integer }
        tiedCount: { type: integer }
    ShowdownLobby:
      type: object
      description: '`openMatch` is the match of today until it is decided. It then leads `recentResults`.'
      required: [gameId, date, locksAt, challengers, recentResults, record]
      properties:
        gameId: { type: string }
        date: { type: string, format: date }
        locksAt: { type: string, format: date-time }
        openMatch: { $ref: '#/components/schemas/ShowdownSummary' }
        challengers: { type: array, items: { $ref: '#/components/schemas/UserSummary' } }
        recentResults: { type: array, items: { $ref: '#/components/schemas/ShowdownSummary' } }
        record: { $ref: '#/components/schemas/ShowdownRecord' }
    ShowdownOpponent:
      type: object
      required: [user, isAvailable]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        isAvailable: { type: boolean }
    ShowdownOpponentList:
      type: object
      required: [gameId, items]
      properties:
        gameId: { type: string, description: "Today's game." }
        items: { type: array, items: { $ref: '#/components/schemas/ShowdownOpponent' } }
