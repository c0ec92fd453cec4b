paths: {}
components:
  schemas:
    GameId: { type: string, minLength: 1, maxLength: 120 }
    GameStatus: { type: string, enum: [scheduled, live, final, postponed, canceled] }
    GameSide: { type: string, enum: [home, away] }
    Team:
      type: object
      description: A school, with its rank and record in the sport at hand.
      required: [id, name, abbreviation, color, isUniversity]
      properties:
        id: { type: string }
        name: { type: string }
        abbreviation: { type: string }
        color: { type: string, description: 'In the form #RRGGBB.' }
        crestUrl: { type: string }
        isUniversity: { type: boolean }
        rank:
          {
            type: integer,
            description: 'In the latest AP poll, or the Coaches poll for a sport without one.',
          }
        record: { type: string, example: 5–1 }
    Game:
      type: object
      required:
        - id
        - sportId
        - homeTeam
        - awayTeam
        - home
        - away
        - startAt
        - startDate
        - isTimeTba
        - status
        - homeScore
        - awayScore
        - involvesUniversity
        - isOverridden
        - revision
        - updatedAt
      properties:
        id: { type: string }
        sportId: { type: string }
        homeTeam: { type: string }
        awayTeam: { type: string }
        homeCrestUrl: { type: string }
        awayCrestUrl: { type: string }
        home: { $ref: '#/components/schemas/Team' }
        away: { $ref: '#/components/schemas/Team' }
        startAt:
          { type: string, format: date-time, description: Noon in the home time zone while the time is TBA. }
        startDate: { type: string, format: date, description: The day in the home time zone. }
        isTimeTba:
          { type: boolean, x-go-name: IsTimeTBA, description: 'When true, show startDate and no time.' }
        venueName: { type: string }
        venueLat: { type: number }
        venueLon: { type: number }
        broadcast: { type: string }
        status: { $ref: '#/components/schemas/GameStatus' }
        homeScore: { type: integer }
        awayScore: { type: integer }
        clock: { type: string, example: '8:42' }
        period: { type: string, example: Q3 }
        down: { type: integer }
        distance: { type: integer, description: Present with down. Zero means goal to go. }
        possession: { $ref: '#/components/schemas/GameSide' }
        involvesUniversity: { type: boolean }
        isOverridden: { type: boolean, description: 'Staff keep the score, and the feed is ignored.' }
        revision: { type: integer, description: Rises with every change. }
        updatedAt: { type: string, format: date-time }
