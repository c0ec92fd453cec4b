x-problem-codes: [follow_limit_reached, game_not_followable]
paths:
  /me/follows:
    get:
      operationId: listFollows
      responses:
        '200':
          description: The followed games by start time, including those that ended in the last day.
          content: { application/json: { schema: { $ref: '#/components/schemas/GameFollowList' } } }
  /games/{gameId}/follow:
    put:
      operationId: followGame
      parameters:
        - { name: gameId, in: path, required: true, schema: { $ref: '#/components/schemas/GameId' } }
        - name: startsOnDevice
          in: query
          description: If the game is live, this device starts its own Live Activity and gets no start push.
          schema: { type: boolean }
      responses:
        '200':
          description: The follow.
          content: { application/json: { schema: { $ref: '#/components/schemas/GameFollow' } } }
    delete:
      operationId: unfollowGame
      parameters:
        - { name: gameId, in: path, required: true, schema: { $ref: '#/components/schemas/GameId' } }
      responses:
        '200':
          description: The follow, which has ended on every device.
          content: { application/json: { schema: { $ref: '#/components/schemas/GameFollow' } } }
  /games/{gameId}/follow/activity-token:
    put:
      operationId: setActivityToken
      parameters:
        - { name: gameId, in: path, required: true, schema: { $ref: '#/components/schemas/GameId' } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ActivityTokenInput' } } }
      responses:
        '204': { description: Updates go to the token. A 404 tells the device to end the activity. }
components:
  schemas:
    FollowState: { type: string, enum: [pending, active, ended] }
    GameFollow:
      type: object
      required: [userId, gameId, state, game]
      properties:
        userId: { type: string, format: uuid }
        gameId: { type: string }
        state: { $ref: '#/components/schemas/FollowState' }
        activityToken: { type: string, description: The token of the Live Activity on the requesting device. }
        game: { $ref: '#/components/schemas/Game' }
    GameFollowList:
      type: object
      required: [items, limit]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/GameFollow' } }
        limit: { type: integer, description: The most follows that can be pending or active. }
    ActivityTokenInput:
      type: object
      additionalProperties: false
      required: [token]
      properties:
        token: { $ref: '#/components/schemas/PushToken' }
