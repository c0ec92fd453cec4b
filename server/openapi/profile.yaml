x-problem-codes: [blocked_term, handle_taken, muted, onboarding_required, premium_required]
paths:
  /me:
    get:
      operationId: getOwnProfile
      x-before-onboarding: true
      responses:
        '200':
          description: The signed-in user's profile.
          content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } }
    patch:
      operationId: updateOwnProfile
      x-before-onboarding: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProfileInput' } } }
      responses:
        '200':
          description: The updated profile.
          content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } }
  /handles/{handle}:
    get:
      operationId: getHandleAvailability
      x-before-onboarding: true
      parameters:
        - { name: handle, in: path, required: true, schema: { $ref: '#/components/schemas/Handle' } }
      responses:
        '200':
          description: Whether the signed-in user can take the handle.
          content: { application/json: { schema: { $ref: '#/components/schemas/HandleAvailability' } } }
  /users/{userId}:
    get:
      operationId: getPublicProfile
      parameters:
        - { name: userId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: What other fans see on the user's page.
          content: { application/json: { schema: { $ref: '#/components/schemas/PublicProfile' } } }
  /me/blocked-users:
    get:
      operationId: listBlockedUsers
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Blocked users, most recently blocked first.
          content: { application/json: { schema: { $ref: '#/components/schemas/UserSummaryPage' } } }
  /me/blocked-users/{userId}:
    put:
      operationId: blockUser
      parameters:
        - { name: userId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The user is blocked. }
    delete:
      operationId: unblockUser
      parameters:
        - { name: userId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The user is not blocked. }
components:
  schemas:
    Handle: { type: string, minLength: 3, maxLength: 20, pattern: '^[A-Za-z0-9_]+$' }
    Role: { type: string, enum: [fan, insider, moderator] }
    FlairId:
      {
        type: string,
        enum: [student, alum, lifer, seasonTickets, parent, faculty, tailgater, roadCrew, newFan],
      }
    FrameId: { type: string, enum: [gold, cardinal, ice] }
    ThemeId: { type: string, enum: [blackout, whiteout, midnight, vintage] }
    IconId: { type: string, enum: [classic, homeWhite, garnet, gold, nightGame, turf] }
    Profile:
      type: object
      required: [id, role, themeId, iconId, isPremium, coins, streakDays, favoriteSportIds, createdAt]
      properties:
        id: { type: string, format: uuid }
        handle: { type: string, description: Absent until onboarding is complete. }
        role: { $ref: '#/components/schemas/Role' }
        flairId: { $ref: '#/components/schemas/FlairId' }
        frameId: { $ref: '#/components/schemas/FrameId' }
        themeId: { $ref: '#/components/schemas/ThemeId' }
        iconId: { $ref: '#/components/schemas/IconId' }
        isPremium: { type: boolean }
        premiumUntil: { type: string, format: date-time }
        coins: { type: integer }
        streakDays: { type: integer, description: Zero when the last play was before yesterday. }
        lastPlayDate: { type: string, format: date }
        favoriteSportIds: { type: array, items: { type: string }, x-go-name: FavoriteSportIDs }
        mutedUntil: { type: string, format: date-time, description: Present while a mute is running. }
        createdAt: { type: string, format: date-time }
    ProfileInput:
      type: object
      additionalProperties: false
      minProperties: 1
      properties:
        handle: { $ref: '#/components/schemas/Handle' }
        flairId: { nullable: true, allOf: [$ref: '#/components/schemas/FlairId'] }
        frameId: { nullable: true, allOf: [$ref: '#/components/schemas/FrameId'] }
        themeId: { $ref: '#/components/schemas/ThemeId' }
        iconId: { $ref: '#/components/schemas/IconId' }
        favoriteSportIds:
          type: array
          maxItems: 30
          uniqueItems: true
          items: { $ref: '#/components/schemas/SportId' }
          x-go-name: FavoriteSportIDs
    HandleAvailability:
      type: object
      required: [available]
      properties:
        available: { type: boolean }
    UserSummary:
      type: object
      description: What other fans see of a user. Where it is optional, its absence means a deleted user.
      required: [id, handle, role]
      properties:
        id: { type: string, format: uuid }
        handle: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        flairId: { $ref: '#/components/schemas/FlairId' }
        frameId: { $ref: '#/components/schemas/FrameId' }
    PublicProfile:
      type: object
      required: [user, streakDays, longestStreakDays, favoriteSportIds, createdAt, isBlocked]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        streakDays: { type: integer }
        longestStreakDays: { type: integer }
        favoriteSportIds: { type: array, items: { type: string }, x-go-name: FavoriteSportIDs }
        createdAt: { type: string, format: date-time }
        isBlocked: { type: boolean, description: Whether the signed-in user has blocked this user. }
    UserSummaryPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/UserSummary' } }
        nextCursor: { type: string }
