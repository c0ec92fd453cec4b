x-problem-codes: [already_answered, game_locked, game_unavailable]
paths:
  /arcade:
    get:
      operationId: getArcadeOverview
      responses:
        '200':
          description: The whole Arcade tab.
          content: { application/json: { schema: { $ref: '#/components/schemas/ArcadeOverview' } } }
  /arcade/statistics:
    get:
      operationId: getArcadeStatistics
      responses:
        '200':
          description: The signed-in user's streak history and totals.
          content: { application/json: { schema: { $ref: '#/components/schemas/ArcadeStatistics' } } }
  /arcade/announcements/dismissals:
    post:
      operationId: dismissCoinAnnouncements
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AnnouncementDismissalInput' } } }
      responses:
        '204': { description: The announcements will not be returned again. }
components:
  schemas:
    ArcadeGameId: { type: string, minLength: 1, maxLength: 200 }
    ArcadeGameKind: { type: string, enum: [trivia, word, nameplayer, poll, pickem, showdown, prediction] }
    ArcadeTile:
      type: object
      required: [id, kind, state, detail, coinsEarned]
      properties:
        id: { type: string, description: 'The ID of a daily game, and otherwise the kind.' }
        kind: { $ref: '#/components/schemas/ArcadeGameKind' }
        state:
          type: string
          enum: [playable, done, unavailable]
          description: '`playable` means that the user has a move to make.'
        detail: { type: string, description: 'One line of progress, such as "2 of 6 picked".' }
        coinsEarned: { type: integer }
    PlayReceipt:
      type: object
      description: What one move changed. A repeated move changes nothing.
      required: [coinsAwarded, streakBonusCoins, streakExtended, streakDays, balance]
      properties:
        coinsAwarded: { type: integer }
        streakBonusCoins: { type: integer }
        streakExtended: { type: boolean, description: True for the first play of the day. }
        streakDays: { type: integer }
        balance: { type: integer }
    Streak:
      type: object
      required: [days, longestDays, playedToday, bonusCoins, bonusEarnedToday, nextBonusDay, cycle]
      properties:
        days: { type: integer }
        longestDays: { type: integer }
        playedToday: { type: boolean }
        bonusCoins: { type: integer }
        bonusEarnedToday: { type: boolean }
        nextBonusDay: { type: integer, description: The streak length that pays the next bonus. }
        cycle:
          type: array
          description: The seven days of the current bonus cycle, which include today.
          items: { $ref: '#/components/schemas/StreakDay' }
    StreakDay:
      type: object
      required: [date, played, isToday]
      properties:
        date: { type: string, format: date }
        played: { type: boolean }
        isToday: { type: boolean }
    CoinAnnouncement:
      type: object
      description: Coins from a settlement that the user has not been told about.
      required: [gameId, kind, title, amount]
      properties:
        gameId: { type: string }
        kind: { $ref: '#/components/schemas/ArcadeGameKind' }
        title: { type: string }
        amount: { type: integer }
    AnnouncementDismissalInput:
      type: object
      additionalProperties: false
      required: [gameIds]
      properties:
        gameIds:
          {
            type: array,
            maxItems: 100,
            items: { $ref: '#/components/schemas/ArcadeGameId' },
            x-go-name: GameIDs,
          }
    ArcadeOverview:
      type: object
      required: [coins, streak, games, resetsAt, rewardsInReachCount, announcements]
      properties:
        coins: { type: integer }
        streak: { $ref: '#/components/schemas/Streak' }
        games: { type: array, items: { $ref: '#/components/schemas/ArcadeTile' } }
        resetsAt: { type: string, format: date-time }
        weeklyRank: { type: integer }
        rewardsInReachCount: { type: integer }
        announcements: { type: array, items: { $ref: '#/components/schemas/CoinAnnouncement' } }
    ArcadeGameTotals:
      type: object
      required: [kind, playedCount, paidCount, coins]
      properties:
        kind: { $ref: '#/components/schemas/ArcadeGameKind' }
        playedCount: { type: integer }
        paidCount: { type: integer, description: The games that earned coins. }
        coins: { type: integer }
    ArcadeStatistics:
      type: object
      required: [today, streak, playedDates, games]
      properties:
        today: { type: string, format: date }
        streak: { $ref: '#/components/schemas/Streak' }
        playedDates: { type: array, items: { type: string, format: date }, description: Oldest first. }
        games: { type: array, items: { $ref: '#/components/schemas/ArcadeGameTotals' } }
        bestWeeklyFinish: { $ref: '#/components/schemas/WeeklyFinish' }
