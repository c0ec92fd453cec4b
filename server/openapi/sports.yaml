paths:
  /sports:
    get:
      operationId: listSports
      x-before-onboarding: true
      responses:
        '200':
          description: Every sport, in display order.
          content: { application/json: { schema: { $ref: '#/components/schemas/SportList' } } }
components:
  schemas:
    SportId: { type: string, minLength: 1, maxLength: 40 }
    Sport:
      type: object
      required: [id, name, season]
      properties:
        id: { type: string }
        name: { type: string }
        season: { type: string }
    SportList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Sport' } }
