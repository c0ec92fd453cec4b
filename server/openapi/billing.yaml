x-problem-codes: [subscription_in_use, transaction_invalid]
paths:
  /billing/transactions:
    post:
      operationId: submitStoreTransaction
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StoreTransactionInput' } } }
      responses:
        '200':
          description: The transaction is recorded. An expired or refunded one grants nothing.
          content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } }
  /billing/app-store-notifications:
    post:
      operationId: receiveAppStoreNotification
      description: The endpoint for App Store Server Notifications V2. The payload's signature authenticates it.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AppStoreNotification' } } }
      responses:
        '204': { description: The notification is applied or was already superseded. }
  /me/subscription:
    get:
      operationId: getSubscriptionStatus
      responses:
        '200':
          description: The state of the signed-in user's App Store subscription.
          content: { application/json: { schema: { $ref: '#/components/schemas/SubscriptionStatus' } } }
components:
  schemas:
    StoreTransactionInput:
      type: object
      additionalProperties: false
      required: [signedTransaction]
      properties:
        signedTransaction: { type: string, minLength: 1, maxLength: 20000 }
    AppStoreNotification:
      type: object
      description: Apple defines this body, so properties that it adds later are ignored.
      required: [signedPayload]
      properties:
        signedPayload: { type: string, minLength: 1, maxLength: 100000 }
    SubscriptionPeriod: { type: string, enum: [monthly, yearly] }
    SubscriptionState:
      type: string
      description: '`expiring` has auto-renewal turned off, and `gracePeriod` has a failed payment.'
      enum: [inactive, renewing, expiring, gracePeriod]
    SubscriptionStatus:
      type: object
      required: [state]
      properties:
        state: { $ref: '#/components/schemas/SubscriptionState' }
        period: { $ref: '#/components/schemas/SubscriptionPeriod' }
