paths:
  /me/coin-transactions:
    get:
      operationId: listCoinTransactions
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The signed-in user's ledger, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/CoinTxnPage' } } }
components:
  schemas:
    CoinReason:
      type: string
      enum: [trivia, word, poll, pickem, showdown, nameplayer, prediction, streak, redemption, refund]
    CoinTxn:
      type: object
      required: [id, amount, reason, refId, description, createdAt]
      properties:
        id: { type: string, format: uuid }
        amount: { type: integer }
        reason: { $ref: '#/components/schemas/CoinReason' }
        refId: { type: string }
        description:
          { type: string, description: 'What the coins were for, such as a reward name. May be empty.' }
        createdAt: { type: string, format: date-time }
    CoinTxnPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CoinTxn' } }
        nextCursor: { type: string }
