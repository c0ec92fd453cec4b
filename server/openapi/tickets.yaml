x-problem-codes: [listing_changed, listing_game_unavailable, listing_sold]
paths:
  /ticket-listings:
    get:
      operationId: listTicketListings
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - { name: gameId, in: query, schema: { $ref: '#/components/schemas/GameId' } }
      responses:
        '200':
          description: The approved listings of games that have not started, by latest activity, 20 a page by default.
          content: { application/json: { schema: { $ref: '#/components/schemas/ThreadPage' } } }
    post:
      operationId: createTicketListing
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TicketListingInput' } } }
      responses:
        '201':
          description: The thread of the pending listing.
          content: { application/json: { schema: { $ref: '#/components/schemas/Thread' } } }
  /me/ticket-listings:
    get:
      operationId: listOwnTicketListings
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The signed-in user's listings in every state, by latest activity.
          content: { application/json: { schema: { $ref: '#/components/schemas/ThreadPage' } } }
  /ticket-games:
    get:
      operationId: listTicketGames
      responses:
        '200':
          description: The university's games that have not started, soonest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/TicketGameList' } } }
  /ticket-listings/{threadId}:
    put:
      operationId: updateTicketListing
      description: For the seller. The listing needs approval again.
      parameters:
        - { name: threadId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TicketListingInput' } } }
      responses:
        '200':
          description: The thread of the pending listing.
          content: { application/json: { schema: { $ref: '#/components/schemas/Thread' } } }
  /ticket-listings/{threadId}/sale:
    post:
      operationId: markTicketListingSold
      description: For the seller of an approved listing.
      parameters:
        - { name: threadId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The listing is sold. }
  /pending-ticket-listings:
    get:
      operationId: listPendingTicketListings
      security: [bearerAuth: [moderator]]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The listings that await review, longest waiting first, with their full text, 10 a page by default.
          content: { application/json: { schema: { $ref: '#/components/schemas/PendingTicketListingPage' } } }
  /ticket-listings/{threadId}/approval:
    post:
      operationId: approveTicketListing
      security: [bearerAuth: [moderator]]
      parameters:
        - { name: threadId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TicketApprovalInput' } } }
      responses:
        '204': { description: The listing is approved. }
  /ticket-listings/{threadId}/rejection:
    post:
      operationId: rejectTicketListing
      security: [bearerAuth: [moderator]]
      parameters:
        - { name: threadId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TicketRejectionInput' } } }
      responses:
        '204': { description: The listing is rejected. }
components:
  schemas:
    TicketListingState: { type: string, enum: [pending, approved, rejected, sold, expired] }
    TicketListingRevision:
      type: integer
      minimum: 1
      maximum: 1000000
      description: Increases with each edit. A review of any revision but the current one is a 409.
    TicketListing:
      type: object
      required: [section, quantity, faceValueNote, state, revision]
      properties:
        section: { type: string }
        quantity: { type: integer }
        faceValueNote: { type: string }
        state: { $ref: '#/components/schemas/TicketListingState' }
        revision: { $ref: '#/components/schemas/TicketListingRevision' }
        rejectionReason: { type: string }
    TicketListingInput:
      type: object
      additionalProperties: false
      required: [gameId, section, quantity, faceValueNote]
      properties:
        gameId: { $ref: '#/components/schemas/GameId' }
        section: { type: string, minLength: 1, maxLength: 20 }
        quantity: { type: integer, minimum: 1, maximum: 8 }
        faceValueNote: { type: string, minLength: 1, maxLength: 80 }
        details: { type: string, maxLength: 500, x-go-type-skip-optional-pointer: true }
    TicketApprovalInput:
      type: object
      additionalProperties: false
      required: [revision]
      properties:
        revision: { $ref: '#/components/schemas/TicketListingRevision' }
    TicketRejectionInput:
      type: object
      additionalProperties: false
      required: [revision, reason]
      properties:
        revision: { $ref: '#/components/schemas/TicketListingRevision' }
        reason: { type: string, minLength: 1, maxLength: 200 }
    PendingTicketListingPage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Thread' } }
        nextCursor: { type: string }
        totalCount: { type: integer }
    TicketGame:
      type: object
      required: [game, listingCount]
      properties:
        game: { $ref: '#/components/schemas/Game' }
        listingCount: { type: integer }
    TicketGameList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TicketGame' } }
