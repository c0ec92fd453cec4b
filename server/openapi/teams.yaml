paths:
  /sports/{sportId}/roster:
    get:
      operationId: getRoster
      parameters:
        - { name: sportId, in: path, required: true, schema: { $ref: '#/components/schemas/SportId' } }
      responses:
        '200':
          description: The sport's whole roster and its depth chart.
          content: { application/json: { schema: { $ref: '#/components/schemas/Roster' } } }
  /players/{playerId}:
    get:
      operationId: getPlayer
      parameters:
        - name: playerId
          in: path
          required: true
          schema: { type: string, maxLength: 64, pattern: '^[A-Za-z0-9_-]+$' }
      responses:
        '200':
          description: A current or former player, with statistics.
          content: { application/json: { schema: { $ref: '#/components/schemas/PlayerDetail' } } }
components:
  schemas:
    Roster:
      type: object
      required: [players, depthChart]
      properties:
        players:
          type: array
          description: Ordered by jersey number.
          items: { $ref: '#/components/schemas/RosterPlayer' }
        depthChart: { type: array, items: { $ref: '#/components/schemas/DepthChartPosition' } }
    RosterPlayer:
      type: object
      description: Text that the roster file left out is empty.
      required: [id, name, number, position, positionName, classYear, hometown]
      properties:
        id: { type: string }
        name: { type: string }
        number: { type: string, description: 'Not unique, and "00" differs from "0".' }
        position: { type: string, example: WR }
        positionName: { type: string, example: Wide Receiver }
        classYear: { type: string }
        heightInches: { type: integer }
        weightPounds: { type: integer }
        hometown: { type: string }
    DepthChartPosition:
      type: object
      required: [unit, position, positionName, playerIds]
      properties:
        unit: { type: string, description: 'A heading such as "Offense", or empty.' }
        position: { type: string }
        positionName: { type: string }
        playerIds:
          type: array
          description: The starter first.
          items: { type: string }
          x-go-name: PlayerIDs
    PlayerDetail:
      type: object
      required: [player, sportName, bio, onRoster, highlights, statTables]
      properties:
        player: { $ref: '#/components/schemas/RosterPlayer' }
        sportName: { type: string }
        bio: { type: string }
        onRoster: { type: boolean }
        highlights:
          type: array
          description: Up to three figures from the last season of the first table.
          items: { $ref: '#/components/schemas/PlayerHighlight' }
        statTables:
          type: array
          description: One table a category, starting with that of the player's position.
          items: { $ref: '#/components/schemas/PlayerStatTable' }
    PlayerHighlight:
      type: object
      required: [label, value]
      properties:
        label: { type: string }
        value: { type: string }
    PlayerStatTable:
      type: object
      required: [category, seasons, statistics, featuredStatisticId]
      properties:
        category: { type: string, example: Receiving }
        seasons: { type: array, description: Oldest first., items: { type: string } }
        statistics: { type: array, items: { $ref: '#/components/schemas/PlayerStatistic' } }
        featuredStatisticId: { type: string }
    PlayerStatistic:
      type: object
      required: [id, label, abbreviation, values]
      properties:
        id: { type: string }
        label: { type: string }
        abbreviation: { type: string }
        values:
          type: array
          description: One for each of the table's seasons.
          items: { $ref: '#/components/schemas/PlayerStatValue' }
    PlayerStatValue:
      type: object
      required: [text]
      properties:
        value: { type: number, format: double, description: Absent when it was not recorded. }
        text: { type: string, example: '.312' }
