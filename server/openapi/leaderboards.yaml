paths:
  /leaderboards/{period}:
    get:
      operationId: getLeaderboard
      parameters:
        - {
            name: period,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/LeaderboardPeriod' },
          }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Fans by coins earned, then by who reached that total first.
          content: { application/json: { schema: { $ref: '#/components/schemas/LeaderboardPage' } } }
components:
  schemas:
    LeaderboardPeriod: { type: string, enum: [weekly, season, last-week] }
    LeaderboardEntry:
      type: object
      required: [rank, coins, user]
      properties:
        rank: { type: integer }
        coins: { type: integer }
        user: { $ref: '#/components/schemas/UserSummary' }
    OwnLeaderboardEntry:
      type: object
      required: [coins]
      properties:
        rank: { type: integer, description: Absent until the user has earned coins in the period. }
        coins: { type: integer }
        coinsToPass: { type: integer, description: The coins needed to pass the fan one rank above. }
    LeaderboardPage:
      type: object
      required: [items, currentUserEntry, firstDay, lastDay, endsAt]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LeaderboardEntry' } }
        nextCursor: { type: string }
        currentUserEntry: { $ref: '#/components/schemas/OwnLeaderboardEntry' }
        firstDay: { type: string, format: date }
        lastDay: { type: string, format: date }
        endsAt: { type: string, format: date-time }
    WeeklyFinish:
      type: object
      required: [weekStart, rank, coins]
      properties:
        weekStart: { type: string, format: date }
        rank: { type: integer }
        coins: { type: integer }
