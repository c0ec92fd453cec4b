# Generated from server/openapi/ by `npm run generate`. Do not edit.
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
paths:
  /auth/email/request:
    post:
      operationId: requestEmailCode
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/EmailInput"
      responses:
        "204":
          description: The code was sent.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - auth
  /auth/email/verify:
    post:
      operationId: verifyEmailCode
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/EmailCodeInput"
      responses:
        "200":
          description: A new session.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Tokens"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - auth
  /auth/apple:
    post:
      operationId: signInWithApple
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AppleCredentialInput"
      responses:
        "200":
          description: A new session.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Tokens"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - auth
  /auth/refresh:
    post:
      operationId: refreshSession
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RefreshTokenInput"
      responses:
        "200":
          description: New tokens. The old refresh token stays valid until the new one is used.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Tokens"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - auth
  /auth/sign-out:
    post:
      operationId: signOut
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RefreshTokenInput"
      responses:
        "204":
          description: The session no longer exists.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - auth
  /me/coin-transactions:
    get:
      operationId: listCoinTransactions
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: The signed-in user's ledger, newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CoinTxnPage"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - coins
  /healthz:
    get:
      operationId: getLiveness
      security: []
      responses:
        "200":
          description: The process is running.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Health"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - health
  /readyz:
    get:
      operationId: getReadiness
      security: []
      responses:
        "200":
          description: PostgreSQL is reachable. The status is `degraded` while Redis is not.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Health"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - health
  /me:
    get:
      operationId: getOwnProfile
      x-before-onboarding: true
      responses:
        "200":
          description: The signed-in user's profile.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Profile"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - profile
    patch:
      operationId: updateOwnProfile
      x-before-onboarding: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ProfileInput"
      responses:
        "200":
          description: The updated profile.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Profile"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - profile
  /handles/{handle}:
    get:
      operationId: getHandleAvailability
      x-before-onboarding: true
      parameters:
        - name: handle
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/Handle"
      responses:
        "200":
          description: Whether the signed-in user can take the handle.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HandleAvailability"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - profile
  /me/blocked-users:
    get:
      operationId: listBlockedUsers
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Blocked users, most recently blocked first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UserSummaryPage"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - profile
  /me/blocked-users/{userId}:
    put:
      operationId: blockUser
      parameters:
        - name: userId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: The user is blocked.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - profile
    delete:
      operationId: unblockUser
      parameters:
        - name: userId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: The user is not blocked.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - profile
  /sports:
    get:
      operationId: listSports
      x-before-onboarding: true
      responses:
        "200":
          description: Every sport, in display order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SportList"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - sports
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema:
        type: string
        maxLength: 500
    Limit:
      name: limit
      in: query
      description: The page size, 50 when omitted.
      schema:
        type: integer
        minimum: 1
        maximum: 100
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A repeated request with the same key returns the first result.
      schema:
        type: string
        maxLength: 100
        pattern: ^[A-Za-z0-9_-]+$
  responses:
    ProblemResponse:
      description: The request failed.
      content:
        application/problem+json:
          schema:
            $ref: "#/components/schemas/Problem"
  schemas:
    Problem:
      type: object
      description: RFC 9457 problem details.
      required:
        - title
        - status
        - code
        - detail
      properties:
        title:
          type: string
        status:
          type: integer
        code:
          $ref: "#/components/schemas/ProblemCode"
        detail:
          type: string
    ProblemCode:
      type: string
      enum:
        - apple_credential_invalid
        - blocked_term
        - code_expired
        - code_incorrect
        - email_invalid
        - forbidden
        - handle_taken
        - internal_error
        - invalid_request
        - muted
        - not_found
        - onboarding_required
        - payload_too_large
        - premium_required
        - rate_limited
        - service_unavailable
        - unauthenticated
    EmailAddress:
      type: string
      minLength: 1
      maxLength: 254
      pattern: ^[^@\s]+@[^@\s]+\.[^@\s]+$
    EmailInput:
      type: object
      additionalProperties: false
      required:
        - email
      properties:
        email:
          $ref: "#/components/schemas/EmailAddress"
    EmailCodeInput:
      type: object
      additionalProperties: false
      required:
        - email
        - code
      properties:
        email:
          $ref: "#/components/schemas/EmailAddress"
        code:
          type: string
          minLength: 6
          maxLength: 6
          pattern: ^[0-9]+$
    AppleCredentialInput:
      type: object
      additionalProperties: false
      required:
        - identityToken
        - authorizationCode
        - nonce
      properties:
        identityToken:
          type: string
          minLength: 1
          maxLength: 8000
        authorizationCode:
          type: string
          minLength: 1
          maxLength: 1000
        nonce:
          type: string
          minLength: 1
          maxLength: 200
    RefreshTokenInput:
      type: object
      additionalProperties: false
      required:
        - refreshToken
      properties:
        refreshToken:
          type: string
          minLength: 1
          maxLength: 200
    Tokens:
      type: object
      required:
        - accessToken
        - refreshToken
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
    CoinReason:
      type: string
      enum:
        - trivia
        - word
        - poll
        - pickem
        - showdown
        - nameplayer
        - prediction
        - streak
        - redemption
        - refund
    CoinTxn:
      type: object
      required:
        - id
        - amount
        - reason
        - refId
        - description
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        amount:
          type: integer
        reason:
          $ref: "#/components/schemas/CoinReason"
        refId:
          type: string
        description:
          type: string
          description: What the coins were for, such as a reward name. May be empty.
        createdAt:
          type: string
          format: date-time
    CoinTxnPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/CoinTxn"
        nextCursor:
          type: string
    GameId:
      type: string
      minLength: 1
      maxLength: 120
    GameStatus:
      type: string
      enum:
        - scheduled
        - live
        - final
        - postponed
        - canceled
    GameSide:
      type: string
      enum:
        - home
        - away
    Team:
      type: object
      description: A school, with its rank and record in the sport at hand.
      required:
        - id
        - name
        - abbreviation
        - color
        - isUniversity
      properties:
        id:
          type: string
        name:
          type: string
        abbreviation:
          type: string
        color:
          type: string
          description: "In the form #RRGGBB."
        crestUrl:
          type: string
        isUniversity:
          type: boolean
        rank:
          type: integer
          description: In the latest AP poll, or the Coaches poll for a sport without one.
        record:
          type: string
          example: 5–1
    Game:
      type: object
      required:
        - id
        - sportId
        - homeTeam
        - awayTeam
        - home
        - away
        - startAt
        - startDate
        - isTimeTba
        - status
        - homeScore
        - awayScore
        - involvesUniversity
        - isOverridden
        - revision
        - updatedAt
      properties:
        id:
          type: string
        sportId:
          type: string
        homeTeam:
          type: string
        awayTeam:
          type: string
        homeCrestUrl:
          type: string
        awayCrestUrl:
          type: string
        home:
          $ref: "#/components/schemas/Team"
        away:
          $ref: "#/components/schemas/Team"
        startAt:
          type: string
          format: date-time
          description: Noon in the home time zone while the time is TBA.
        startDate:
          type: string
          format: date
          description: The day in the home time zone.
        isTimeTba:
          type: boolean
          x-go-name: IsTimeTBA
          description: When true, show startDate and no time.
        venueName:
          type: string
        venueLat:
          type: number
        venueLon:
          type: number
        broadcast:
          type: string
        status:
          $ref: "#/components/schemas/GameStatus"
        homeScore:
          type: integer
        awayScore:
          type: integer
        clock:
          type: string
          example: 8:42
        period:
          type: string
          example: Q3
        down:
          type: integer
        distance:
          type: integer
          description: Present with down. Zero means goal to go.
        possession:
          $ref: "#/components/schemas/GameSide"
        involvesUniversity:
          type: boolean
        isOverridden:
          type: boolean
          description: Staff keep the score, and the feed is ignored.
        revision:
          type: integer
          description: Rises with every change.
        updatedAt:
          type: string
          format: date-time
    Health:
      type: object
      required:
        - status
      properties:
        status:
          type: string
          enum:
            - ok
            - degraded
    Handle:
      type: string
      minLength: 3
      maxLength: 20
      pattern: ^[A-Za-z0-9_]+$
    Role:
      type: string
      enum:
        - fan
        - insider
        - moderator
    FlairId:
      type: string
      enum:
        - student
        - alum
        - lifer
        - seasonTickets
        - parent
        - faculty
        - tailgater
        - roadCrew
        - newFan
    FrameId:
      type: string
      enum:
        - gold
        - cardinal
        - ice
    ThemeId:
      type: string
      enum:
        - blackout
        - whiteout
        - midnight
        - vintage
    IconId:
      type: string
      enum:
        - classic
        - homeWhite
        - garnet
        - gold
        - nightGame
        - turf
    Profile:
      type: object
      required:
        - id
        - role
        - themeId
        - iconId
        - isPremium
        - coins
        - streakDays
        - favoriteSportIds
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        handle:
          type: string
          description: Absent until onboarding is complete.
        role:
          $ref: "#/components/schemas/Role"
        flairId:
          $ref: "#/components/schemas/FlairId"
        frameId:
          $ref: "#/components/schemas/FrameId"
        themeId:
          $ref: "#/components/schemas/ThemeId"
        iconId:
          $ref: "#/components/schemas/IconId"
        isPremium:
          type: boolean
        premiumUntil:
          type: string
          format: date-time
        coins:
          type: integer
        streakDays:
          type: integer
          description: Zero when the last play was before yesterday.
        lastPlayDate:
          type: string
          format: date
        favoriteSportIds:
          type: array
          items:
            type: string
          x-go-name: FavoriteSportIDs
        mutedUntil:
          type: string
          format: date-time
          description: Present while a mute is running.
        createdAt:
          type: string
          format: date-time
    ProfileInput:
      type: object
      additionalProperties: false
      minProperties: 1
      properties:
        handle:
          $ref: "#/components/schemas/Handle"
        flairId:
          nullable: true
          allOf:
            - $ref: "#/components/schemas/FlairId"
        favoriteSportIds:
          type: array
          maxItems: 30
          uniqueItems: true
          items:
            $ref: "#/components/schemas/SportId"
          x-go-name: FavoriteSportIDs
    HandleAvailability:
      type: object
      required:
        - available
      properties:
        available:
          type: boolean
    UserSummary:
      type: object
      description: What other fans see of a user. Where it is optional, its absence means a deleted user.
      required:
        - id
        - handle
        - role
      properties:
        id:
          type: string
          format: uuid
        handle:
          type: string
        role:
          $ref: "#/components/schemas/Role"
        flairId:
          $ref: "#/components/schemas/FlairId"
        frameId:
          $ref: "#/components/schemas/FrameId"
    UserSummaryPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/UserSummary"
        nextCursor:
          type: string
    SportId:
      type: string
      minLength: 1
      maxLength: 40
    Sport:
      type: object
      required:
        - id
        - name
        - season
      properties:
        id:
          type: string
        name:
          type: string
        season:
          type: string
    SportList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Sport"
