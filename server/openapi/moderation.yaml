x-problem-codes: [already_reported, not_reportable, reports_closed]
paths:
  /reports:
    post:
      operationId: createReport
      description: |
        Reports a thread, reply, chat message or fan photo that the user can see. Open reports from three users
        hide a thread. Repeating an open report returns it; repeating a reviewed one is a 409.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReportInput' } } }
      responses:
        '201':
          description: The report.
          content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
  /moderation/counts:
    get:
      operationId: getModerationCounts
      security: [bearerAuth: [moderator]]
      responses:
        '200':
          description: What awaits review. The pending listings carry their own count.
          content: { application/json: { schema: { $ref: '#/components/schemas/ModerationCounts' } } }
  /moderation/reports:
    get:
      operationId: listReportedContent
      security: [bearerAuth: [moderator]]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The content with open reports, longest waiting first, 10 a page by default.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReportedContentPage' } } }
  /moderation/targets/{targetId}/approval:
    post:
      operationId: approveReportedContent
      security: [bearerAuth: [moderator]]
      parameters:
        - { name: targetId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The open reports are dismissed and a hidden thread is restored. }
  /moderation/targets/{targetId}/removal:
    post:
      operationId: removeContent
      security: [bearerAuth: [moderator]]
      parameters:
        - { name: targetId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The content is removed and any open reports are actioned. }
  /moderation/mutes:
    get:
      operationId: listMutedUsers
      security: [bearerAuth: [moderator]]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The running mutes, soonest to end first.
          content: { application/json: { schema: { $ref: '#/components/schemas/MutedUserPage' } } }
  /moderation/mutes/{userId}:
    get:
      operationId: getMuteStatus
      security: [bearerAuth: [moderator]]
      parameters:
        - { name: userId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: Whether the user is muted.
          content: { application/json: { schema: { $ref: '#/components/schemas/MuteStatus' } } }
    put:
      operationId: muteUser
      description: Replaces any running mute. A moderator cannot be muted.
      security: [bearerAuth: [moderator]]
      parameters:
        - { name: userId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MuteInput' } } }
      responses:
        '204': { description: The user is muted. }
    delete:
      operationId: unmuteUser
      security: [bearerAuth: [moderator]]
      parameters:
        - { name: userId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The user is not muted. }
  /moderation/blocked-terms:
    get:
      operationId: listBlockedTerms
      security: [bearerAuth: [moderator]]
      responses:
        '200':
          description: Every blocked term, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/BlockedTermList' } } }
    post:
      operationId: addBlockedTerm
      description: The term is stored in lower case, with its punctuation replaced by spaces.
      security: [bearerAuth: [moderator]]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BlockedTermInput' } } }
      responses:
        '204': { description: The term is blocked. }
  /moderation/blocked-terms/{term}:
    delete:
      operationId: removeBlockedTerm
      security: [bearerAuth: [moderator]]
      parameters:
        - { name: term, in: path, required: true, schema: { type: string, maxLength: 60 } }
      responses:
        '204': { description: The term is not blocked. }
  /moderation/actions:
    get:
      operationId: listModeratorActions
      security: [bearerAuth: [moderator]]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The action log, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ModeratorActionPage' } } }
components:
  schemas:
    ReportInput:
      type: object
      additionalProperties: false
      required: [targetId, reason]
      properties:
        targetId: { type: string, format: uuid }
        reason: { type: string, minLength: 1, maxLength: 300 }
    ReportState: { type: string, enum: [open, actioned, dismissed] }
    Report:
      type: object
      required: [id, targetId, reporterId, reason, state]
      properties:
        id: { type: string, format: uuid }
        targetId: { type: string, format: uuid }
        reporterId: { type: string, format: uuid }
        reason: { type: string }
        state: { $ref: '#/components/schemas/ReportState' }
    ReportTargetKind: { type: string, enum: [thread, listing, reply, chatMessage, fanPhoto] }
    ReportSummary:
      type: object
      required: [id, reason]
      properties:
        id: { type: string, format: uuid }
        reporter: { $ref: '#/components/schemas/UserSummary' }
        reason: { type: string }
    ReportedContent:
      type: object
      required: [targetId, kind, location, body, media, isHidden, createdAt, reportCount, reports]
      properties:
        targetId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ReportTargetKind' }
        author: { $ref: '#/components/schemas/UserSummary' }
        authorMutedUntil: { type: string, format: date-time }
        location: { type: string, description: 'The name of the board, thread, show or gallery.' }
        threadId: { type: string, format: uuid }
        showId: { type: string, format: uuid }
        title: { type: string, x-go-type-skip-optional-pointer: true }
        body: { type: string }
        media: { type: array, items: { $ref: '#/components/schemas/Media' } }
        isHidden: { type: boolean }
        createdAt: { type: string, format: date-time }
        reportCount: { type: integer }
        reports:
          type: array
          description: The first five open reports.
          items: { $ref: '#/components/schemas/ReportSummary' }
    ReportedContentPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ReportedContent' } }
        nextCursor: { type: string }
    ModerationCounts:
      type: object
      required: [reportedContentCount, redemptionCount]
      properties:
        reportedContentCount: { type: integer }
        redemptionCount: { type: integer }
    MuteInput:
      type: object
      additionalProperties: false
      required: [durationHours]
      properties:
        durationHours: { type: integer, minimum: 1, maximum: 8760 }
    MuteStatus:
      type: object
      properties:
        mutedUntil: { type: string, format: date-time, description: Present while a mute is running. }
    MutedUser:
      type: object
      required: [user, mutedUntil]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        mutedUntil: { type: string, format: date-time }
    MutedUserPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MutedUser' } }
        nextCursor: { type: string }
    BlockedTermInput:
      type: object
      additionalProperties: false
      required: [term]
      properties:
        term: { type: string, minLength: 1, maxLength: 60 }
    BlockedTermList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { type: string } }
    ModeratorAction:
      type: object
      required: [id, kind, detail, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { type: string, description: 'A verb and a noun, such as `approveListing`.' }
        moderator: { $ref: '#/components/schemas/UserSummary' }
        targetUser: { $ref: '#/components/schemas/UserSummary' }
        detail: { type: string }
        createdAt: { type: string, format: date-time }
    ModeratorActionPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ModeratorAction' } }
        nextCursor: { type: string }
