paths:
  /arcade/pickem:
    get:
      operationId: getPickem
      responses:
        '200':
          description: This week's matchups and the signed-in user's picks. Without a schedule there are no matchups.
          content: { application/json: { schema: { $ref: '#/components/schemas/PickemWeek' } } }
  /arcade/pickem/weeks:
    get:
      operationId: getPickemHistory
      responses:
        '200':
          description: The signed-in user's record this season, by week.
          content: { application/json: { schema: { $ref: '#/components/schemas/PickemHistory' } } }
  /arcade/pickem/weeks/{weekStart}:
    get:
      operationId: getPickemWeek
      parameters:
        - {
            name: weekStart,
            in: path,
            required: true,
            description: 'A Monday, as 2026-10-12.',
            schema: { type: string, maxLength: 10 },
          }
      responses:
        '200':
          description: The matchups of a week that has begun.
          content: { application/json: { schema: { $ref: '#/components/schemas/PickemWeek' } } }
  /arcade/pickem/{arcadeGameId}/pick:
    put:
      operationId: savePick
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
        content: { application/json: { schema: { $ref: '#/components/schemas/PickemPickInput' } } }
      responses:
        '200':
          description: The stored pick.
          content: { application/json: { schema: { $ref: '#/components/schemas/PickemMove' } } }
components:
  schemas:
    PickemPickInput:
      type: object
      additionalProperties: false
      required: [teamId]
      properties:
        teamId: { type: string, minLength: 1, maxLength: 200 }
    PickemPick:
      type: object
      required: [teamId, outcome, coinsAwarded]
      properties:
        teamId: { type: string }
        outcome: { $ref: '#/components/schemas/PickOutcome' }
        coinsAwarded: { type: integer }
    PickOutcome: { type: string, enum: [pending, correct, wrong, void] }
    PickRecord:
      type: object
      description: Totals of picks or predictions. Pending and void ones are neither correct nor wrong.
      required: [pickCount, correctCount, wrongCount, coins]
      properties:
        pickCount: { type: integer }
        correctCount: { type: integer }
        wrongCount: { type: integer }
        coins: { type: integer }
    PickemCrowd:
      type: object
      description: How all fans picked. It is absent before the lock, and when nobody picked.
      required: [pickCount, homePercent, awayPercent]
      properties:
        pickCount: { type: integer }
        homePercent: { type: integer }
        awayPercent: { type: integer }
    PickemMatchupState: { type: string, enum: [open, locked, decided, void] }
    PickemMatchup:
      type: object
      required: [id, game, state, locksAt]
      properties:
        id: { type: string }
        game: { $ref: '#/components/schemas/Game' }
        state: { $ref: '#/components/schemas/PickemMatchupState' }
        locksAt: { type: string, format: date-time }
        pick: { $ref: '#/components/schemas/PickemPick' }
        crowd: { $ref: '#/components/schemas/PickemCrowd' }
    PickemWeek:
      type: object
      required: [weekStart, endsAt, matchups, record, seasonRecord]
      properties:
        weekStart: { type: string, format: date }
        endsAt: { type: string, format: date-time }
        matchups:
          {
            type: array,
            items: { $ref: '#/components/schemas/PickemMatchup' },
            description: In order of start time.,
          }
        record: { $ref: '#/components/schemas/PickRecord' }
        seasonRecord: { $ref: '#/components/schemas/PickRecord' }
    PickemWeekSummary:
      type: object
      required: [weekStart, record]
      properties:
        weekStart: { type: string, format: date }
        record: { $ref: '#/components/schemas/PickRecord' }
    PickemHistory:
      type: object
      required: [seasonRecord, weeks]
      properties:
        seasonRecord: { $ref: '#/components/schemas/PickRecord' }
        weeks:
          type: array
          description: The weeks in which the user picked, newest first.
          items: { $ref: '#/components/schemas/PickemWeekSummary' }
    PickemMove:
      type: object
      required: [pick, receipt]
      properties:
        pick: { $ref: '#/components/schemas/PickemPick' }
        receipt: { $ref: '#/components/schemas/PlayReceipt' }
