paths:
  /home:
    get:
      operationId: getHomeFeed
      responses:
        '200':
          description: The whole Home tab, with the viewer's favorite sports first.
          content: { application/json: { schema: { $ref: '#/components/schemas/HomeFeed' } } }
components:
  schemas:
    HomeFeed:
      type: object
      required: [shows, posts, articles]
      properties:
        game:
          description: The university's live game, or else its next game, or else its last result.
          allOf: [$ref: '#/components/schemas/Game']
        forecast: { $ref: '#/components/schemas/GameForecast' }
        shows:
          type: array
          description: The live shows, or else the next one.
          items: { $ref: '#/components/schemas/Show' }
        posts: { type: array, items: { $ref: '#/components/schemas/InsiderItem' } }
        articles: { type: array, items: { $ref: '#/components/schemas/InsiderItem' } }
