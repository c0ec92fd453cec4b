paths:
  /healthz:
    get:
      operationId: getLiveness
      security: []
      responses:
        '200':
          description: The process is running.
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
  /readyz:
    get:
      operationId: getReadiness
      security: []
      responses:
        '200':
          description: PostgreSQL is reachable. The status is `degraded` while Redis is not.
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
components:
  schemas:
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [ok, degraded] }
