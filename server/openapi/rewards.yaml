x-problem-codes:
  [
    balance_negative,
    insufficient_coins,
    out_of_stock,
    own_redemption,
    redemption_limit_reached,
    redemption_state_changed,
    reward_price_changed,
    reward_retired,
    reward_stock_changed,
  ]
paths:
  /rewards:
    get:
      operationId: listRewards
      responses:
        '200':
          description: The catalog, cheapest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/RewardList' } } }
    post:
      operationId: createReward
      security: [bearerAuth: [moderator]]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RewardInput' } } }
      responses:
        '201':
          description: The new reward.
          content: { application/json: { schema: { $ref: '#/components/schemas/Reward' } } }
  /rewards/{rewardId}:
    put:
      operationId: updateReward
      security: [bearerAuth: [moderator]]
      parameters:
        - { name: rewardId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RewardUpdateInput' } } }
      responses:
        '200':
          description: The updated reward.
          content: { application/json: { schema: { $ref: '#/components/schemas/Reward' } } }
  /rewards/{rewardId}/retirement:
    put:
      operationId: retireReward
      security: [bearerAuth: [moderator]]
      parameters:
        - { name: rewardId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The reward is out of the catalog. Its open redemptions continue.
          content: { application/json: { schema: { $ref: '#/components/schemas/Reward' } } }
    delete:
      operationId: restoreReward
      security: [bearerAuth: [moderator]]
      parameters:
        - { name: rewardId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The reward is in the catalog.
          content: { application/json: { schema: { $ref: '#/components/schemas/Reward' } } }
  /rewards/{rewardId}/redemptions:
    post:
      operationId: redeemReward
      parameters:
        - { name: rewardId, in: path, required: true, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RedemptionInput' } } }
      responses:
        '201':
          description: The request, with its coins debited and one taken from stock.
          content: { application/json: { schema: { $ref: '#/components/schemas/Redemption' } } }
  /me/redemptions:
    get:
      operationId: listOwnRedemptions
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The signed-in user's redemptions, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/RedemptionPage' } } }
  /redemptions/{redemptionId}:
    get:
      operationId: getOwnRedemption
      parameters:
        - { name: redemptionId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: One of the signed-in user's redemptions.
          content: { application/json: { schema: { $ref: '#/components/schemas/Redemption' } } }
  /redemptions/{redemptionId}/cancel:
    post:
      operationId: cancelRedemption
      parameters:
        - { name: redemptionId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The canceled request, with its coins and stock returned.
          content: { application/json: { schema: { $ref: '#/components/schemas/Redemption' } } }
  /redemptions/{redemptionId}/approve:
    post:
      operationId: approveRedemption
      security: [bearerAuth: [moderator]]
      parameters:
        - { name: redemptionId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RedemptionApprovalInput' } } }
      responses:
        '200':
          description: The approved redemption, with its claim code.
          content: { application/json: { schema: { $ref: '#/components/schemas/Redemption' } } }
  /redemptions/{redemptionId}/reject:
    post:
      operationId: rejectRedemption
      security: [bearerAuth: [moderator]]
      parameters:
        - { name: redemptionId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RedemptionRejectionInput' } } }
      responses:
        '200':
          description: The rejected redemption, with its coins and stock returned.
          content: { application/json: { schema: { $ref: '#/components/schemas/Redemption' } } }
  /redemptions/{redemptionId}/fulfill:
    post:
      operationId: fulfillRedemption
      security: [bearerAuth: [moderator]]
      parameters:
        - { name: redemptionId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The fulfilled redemption.
          content: { application/json: { schema: { $ref: '#/components/schemas/Redemption' } } }
  /moderation/rewards:
    get:
      operationId: listManagedRewards
      security: [bearerAuth: [moderator]]
      responses:
        '200':
          description: Every reward, retired ones included, cheapest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/RewardList' } } }
  /moderation/redemptions:
    get:
      operationId: listRedemptionQueue
      security: [bearerAuth: [moderator]]
      parameters:
        - { name: state, in: query, schema: { $ref: '#/components/schemas/RedemptionState' } }
        - name: claimCode
          in: query
          description: A claim code or its prefix. Letter case, spaces and punctuation are ignored.
          schema: { type: string, maxLength: 100 }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The matching redemptions, oldest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/RedemptionQueuePage' } } }
components:
  schemas:
    RewardArtId:
      type: string
      enum:
        [gift, sticker, microphone, cap, hoodie, shirt, ticket, pennant, football, popcorn, poster, trophy]
    RewardName: { type: string, minLength: 1, maxLength: 60 }
    RewardDescription: { type: string, maxLength: 500 }
    RewardInstructions: { type: string, minLength: 1, maxLength: 500 }
    RewardCost: { type: integer, minimum: 1, maximum: 1000000 }
    RewardStock: { type: integer, minimum: 0, maximum: 1000000 }
    RewardPerFanLimit: { type: integer, minimum: 1, maximum: 100 }
    Reward:
      type: object
      required: [id, name, description, instructions, artId, costCoins, stock, isLimitReached, isRetired]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        description: { type: string }
        instructions: { type: string, description: How the reward is picked up or delivered. }
        artId: { $ref: '#/components/schemas/RewardArtId' }
        costCoins: { type: integer }
        stock: { type: integer }
        perFanLimit: { type: integer }
        isLimitReached: { type: boolean, description: Whether the signed-in user has reached `perFanLimit`. }
        isRetired: { type: boolean }
    RewardList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Reward' } }
    RewardInput:
      type: object
      additionalProperties: false
      required: [name, description, instructions, costCoins, stock]
      properties:
        name: { $ref: '#/components/schemas/RewardName' }
        description: { $ref: '#/components/schemas/RewardDescription' }
        instructions: { $ref: '#/components/schemas/RewardInstructions' }
        costCoins: { $ref: '#/components/schemas/RewardCost' }
        stock: { $ref: '#/components/schemas/RewardStock' }
        artId: { $ref: '#/components/schemas/RewardArtId' }
        perFanLimit: { $ref: '#/components/schemas/RewardPerFanLimit' }
    RewardUpdateInput:
      type: object
      description: Without `perFanLimit` the reward has no limit. Without `stockUpdate` its stock is unchanged.
      additionalProperties: false
      required: [name, description, instructions, costCoins, artId]
      properties:
        name: { $ref: '#/components/schemas/RewardName' }
        description: { $ref: '#/components/schemas/RewardDescription' }
        instructions: { $ref: '#/components/schemas/RewardInstructions' }
        costCoins: { $ref: '#/components/schemas/RewardCost' }
        stockUpdate: { $ref: '#/components/schemas/RewardStockInput' }
        artId: { $ref: '#/components/schemas/RewardArtId' }
        perFanLimit: { $ref: '#/components/schemas/RewardPerFanLimit' }
    RewardStockInput:
      type: object
      description: Sets the stock only while it still equals `expectedStock`.
      additionalProperties: false
      required: [expectedStock, stock]
      properties:
        expectedStock: { type: integer, minimum: 0, maximum: 2147483647 }
        stock: { $ref: '#/components/schemas/RewardStock' }
    RedemptionState: { type: string, enum: [requested, approved, fulfilled, rejected, canceled] }
    Redemption:
      type: object
      required: [id, rewardId, rewardName, artId, instructions, costCoins, state, moderatorNote, createdAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid, description: Absent once the account is deleted. }
        rewardId: { type: string, format: uuid }
        rewardName: { type: string, description: The name at the time of the request. }
        artId: { $ref: '#/components/schemas/RewardArtId' }
        instructions: { type: string }
        costCoins: { type: integer, description: The price at the time of the request. }
        state: { $ref: '#/components/schemas/RedemptionState' }
        claimCode: { type: string, description: Present from approval on. }
        moderatorNote:
          { type: string, description: The approval's note or the rejection's reason. May be empty. }
        createdAt: { type: string, format: date-time }
        approvedAt: { type: string, format: date-time }
        closedAt:
          { type: string, format: date-time, description: 'When it was fulfilled, rejected or canceled.' }
    RedemptionPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Redemption' } }
        nextCursor: { type: string }
    RedemptionInput:
      type: object
      additionalProperties: false
      required: [expectedCostCoins]
      properties:
        expectedCostCoins: { $ref: '#/components/schemas/RewardCost' }
    RedemptionApprovalInput:
      type: object
      additionalProperties: false
      properties:
        note: { type: string, maxLength: 300, x-go-type-skip-optional-pointer: true }
    RedemptionRejectionInput:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { type: string, minLength: 1, maxLength: 300 }
    RedemptionRequester:
      type: object
      required: [user, accountCreatedAt, coins, recentEarnedCoins]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        accountCreatedAt: { type: string, format: date-time }
        coins: { type: integer }
        recentEarnedCoins: { type: integer, description: Awards and corrections of the last seven days. }
    RedemptionQueueItem:
      type: object
      description: Has no `requester` once the account is deleted.
      required: [redemption]
      properties:
        redemption: { $ref: '#/components/schemas/Redemption' }
        requester: { $ref: '#/components/schemas/RedemptionRequester' }
    RedemptionQueuePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RedemptionQueueItem' } }
        nextCursor: { type: string }
