x-problem-codes: [apple_credential_invalid, code_expired, code_incorrect, email_invalid]
paths:
  /auth/email/request:
    post:
      operationId: requestEmailCode
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EmailInput' } } }
      responses:
        '204': { description: The code was sent. }
  /auth/email/verify:
    post:
      operationId: verifyEmailCode
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EmailCodeInput' } } }
      responses:
        '200':
          description: A new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Tokens' } } }
  /auth/apple:
    post:
      operationId: signInWithApple
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AppleCredentialInput' } } }
      responses:
        '200':
          description: A new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Tokens' } } }
  /auth/refresh:
    post:
      operationId: refreshSession
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RefreshTokenInput' } } }
      responses:
        '200':
          description: New tokens. The old refresh token stays valid until the new one is used.
          content: { application/json: { schema: { $ref: '#/components/schemas/Tokens' } } }
  /auth/sign-out:
    post:
      operationId: signOut
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RefreshTokenInput' } } }
      responses:
        '204': { description: The session no longer exists. }
components:
  schemas:
    EmailAddress: { type: string, minLength: 1, maxLength: 254, pattern: '^[^@\s]+@[^@\s]+\.[^@\s]+$' }
    EmailInput:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
    EmailCodeInput:
      type: object
      additionalProperties: false
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        code: { type: string, minLength: 6, maxLength: 6, pattern: '^[0-9]+$' }
    AppleCredentialInput:
      type: object
      additionalProperties: false
      required: [identityToken, authorizationCode, nonce]
      properties:
        identityToken: { type: string, minLength: 1, maxLength: 8000 }
        authorizationCode: { type: string, minLength: 1, maxLength: 1000 }
        nonce: { type: string, minLength: 1, maxLength: 200 }
    RefreshTokenInput:
      type: object
      additionalProperties: false
      required: [refreshToken]
      properties:
        refreshToken: { type: string, minLength: 1, maxLength: 200 }
    Tokens:
      type: object
      required: [accessToken, refreshToken]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
