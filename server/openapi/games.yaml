paths:
  /game-day:
    get:
      operationId: getGameDay
      parameters:
        - { name: sportId, in: query, required: true, schema: { $ref: '#/components/schemas/SportId' } }
      responses:
        '200':
          description: One sport's schedule and polls, with an ETag.
          content: { application/json: { schema: { $ref: '#/components/schemas/GameDay' } } }
        '304': { description: If-None-Match has the ETag of the current response. }
  /games:
    get:
      operationId: listGames
      x-skip-profile-read: true
      parameters:
        - { name: sportId, in: query, schema: { $ref: '#/components/schemas/SportId' } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/GameStatus' } }
        - name: current
          in: query
          description: Keeps the games that are live, are due to start or have just ended.
          schema: { type: boolean }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Games by start time, with an ETag. Results (status=final) are newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/GamePage' } } }
        '304': { description: If-None-Match has the ETag of the current response. }
  /games/{gameId}:
    get:
      operationId: getGame
      x-skip-profile-read: true
      parameters:
        - { name: gameId, in: path, required: true, schema: { $ref: '#/components/schemas/GameId' } }
      responses:
        '200':
          description: The game, with an ETag.
          content: { application/json: { schema: { $ref: '#/components/schemas/Game' } } }
        '304': { description: If-None-Match has the ETag of the current response. }
  /games/{gameId}/preview:
    get:
      operationId: getGamePreview
      parameters:
        - { name: gameId, in: path, required: true, schema: { $ref: '#/components/schemas/GameId' } }
      responses:
        '200':
          description: The standings of both teams' conferences, and the forecast.
          content: { application/json: { schema: { $ref: '#/components/schemas/GamePreview' } } }
  /games/{gameId}/override:
    put:
      operationId: overrideGame
      security: [bearerAuth: [insider, moderator]]
      parameters:
        - { name: gameId, in: path, required: true, schema: { $ref: '#/components/schemas/GameId' } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GameStateInput' } } }
      responses:
        '200':
          description: The game, which ignores the feed until it is released.
          content: { application/json: { schema: { $ref: '#/components/schemas/Game' } } }
    delete:
      operationId: releaseGame
      security: [bearerAuth: [insider, moderator]]
      parameters:
        - { name: gameId, in: path, required: true, schema: { $ref: '#/components/schemas/GameId' } }
      responses:
        '200':
          description: The game, which the feed's next update replaces.
          content: { application/json: { schema: { $ref: '#/components/schemas/Game' } } }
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
    GamePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Game' } }
        nextCursor: { type: string }
    GameStateInput:
      type: object
      description: The whole scoreboard. An omitted field is cleared.
      additionalProperties: false
      required: [status, homeScore, awayScore]
      properties:
        status: { $ref: '#/components/schemas/GameStatus' }
        homeScore: { type: integer, minimum: 0, maximum: 999 }
        awayScore: { type: integer, minimum: 0, maximum: 999 }
        clock: { type: string, maxLength: 12 }
        period: { type: string, maxLength: 12 }
        down: { type: integer, minimum: 1, maximum: 4 }
        distance: { type: integer, minimum: 0, maximum: 99 }
        possession: { $ref: '#/components/schemas/GameSide' }
    GameDay:
      type: object
      required: [games, polls]
      properties:
        games:
          type: array
          description: The university's season and the next week of other teams' games, by start time.
          items: { $ref: '#/components/schemas/Game' }
        polls: { type: array, items: { $ref: '#/components/schemas/RankingPoll' } }
    RankingPollId: { type: string, enum: [ap, coaches] }
    RankingPoll:
      type: object
      required: [poll, week, hasPreviousWeek, rankings, updatedAt]
      properties:
        poll: { $ref: '#/components/schemas/RankingPollId' }
        week: { type: integer, description: Zero is the preseason poll. }
        hasPreviousWeek: { type: boolean }
        rankings: { type: array, items: { $ref: '#/components/schemas/TeamRanking' } }
        updatedAt: { type: string, format: date-time }
    TeamRanking:
      type: object
      required: [rank, team, record]
      properties:
        rank: { type: integer }
        previousRank: { type: integer, description: Absent for a team that was unranked. }
        team: { $ref: '#/components/schemas/Team' }
        record: { type: string }
    GamePreview:
      type: object
      required: [standings]
      properties:
        standings:
          type: array
          description: By conference, leader first.
          items: { $ref: '#/components/schemas/TeamStanding' }
        forecast: { $ref: '#/components/schemas/GameForecast' }
    TeamStanding:
      type: object
      required: [conference, team, wins, losses, ties, confWins, confLosses, confTies, updatedAt]
      properties:
        conference: { type: string }
        team: { $ref: '#/components/schemas/Team' }
        wins: { type: integer }
        losses: { type: integer }
        ties: { type: integer }
        confWins: { type: integer }
        confLosses: { type: integer }
        confTies: { type: integer }
        updatedAt: { type: string, format: date-time }
    WeatherCondition:
      { type: string, enum: [sunny, clear, partlyCloudy, cloudy, fog, windy, rain, storms, snow] }
    GameForecast:
      type: object
      required: [condition, temperatureF, updatedAt]
      properties:
        condition: { $ref: '#/components/schemas/WeatherCondition' }
        temperatureF: { type: integer }
        precipitationPercent: { type: integer }
        windMph: { type: integer }
        humidityPercent: { type: integer }
        updatedAt: { type: string, format: date-time }
