openapi: 3.0.3
info:
  title: Redcrest API
  version: 1.0.0
  description: |
    Strings in request bodies are trimmed before validation, and lengths count Unicode code points.
    The scopes of `bearerAuth` list the roles that may call an operation; none means any signed-in user.

    Operation extensions:
    - `x-before-onboarding`: open to a user who has no handle yet.
    - `x-skip-profile-read`: authentication verifies the token only.
    - `x-streamed-body`: the handler reads and limits the body itself.
security:
  - bearerAuth: []
paths: {}
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 500 }
    Limit:
      name: limit
      in: query
      description: The page size. When omitted it is 50, unless the response names another default.
      schema: { type: integer, minimum: 1, maximum: 100 }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A repeated request with the same key returns the first result.
      schema: { type: string, maxLength: 100, pattern: '^[A-Za-z0-9_-]+$' }
  responses:
    ProblemResponse:
      description: The request failed.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    Problem:
      type: object
      description: RFC 9457 problem details.
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { $ref: '#/components/schemas/ProblemCode' }
        detail: { type: string }
    ProblemCode:
      type: string
      enum:
        [
          already_created,
          forbidden,
          internal_error,
          invalid_request,
          not_found,
          payload_too_large,
          rate_limited,
          service_unavailable,
          unauthenticated,
        ]
