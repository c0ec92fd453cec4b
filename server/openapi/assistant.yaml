x-problem-codes: [assistant_unavailable, question_limit_reached, question_pending]
paths:
  /assistant:
    get:
      operationId: getAssistantStatus
      responses:
        '200':
          description: The caller's allowance and suggested questions.
          content: { application/json: { schema: { $ref: '#/components/schemas/AssistantStatus' } } }
  /assistant/messages:
    get:
      operationId: listAssistantExchanges
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The caller's questions with their answers, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/AssistantExchangePage' } } }
    post:
      operationId: askAssistant
      description: Answers 429 past the daily limit. Answers 503 when the model fails, which costs no question.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AssistantQuestionInput' } } }
      responses:
        '201':
          description: The stored question and its answer.
          content: { application/json: { schema: { $ref: '#/components/schemas/AssistantExchange' } } }
  /history-notes/{noteId}:
    get:
      operationId: getHistoryNote
      parameters:
        - { name: noteId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: A note on the program's history.
          content: { application/json: { schema: { $ref: '#/components/schemas/HistoryNote' } } }
  /catch-up:
    post:
      operationId: createCatchUp
      description: Counts as activity. Returns headlines when the model is missing, fails or is over the caller's rate limit.
      responses:
        '200':
          description: What happened since the caller's previous visit, at most seven days ago.
          content: { application/json: { schema: { $ref: '#/components/schemas/CatchUp' } } }
  /me/activity:
    post:
      operationId: reportActivity
      description: Reports that the app is in use. A gap of 30 minutes between reports separates two visits.
      responses:
        '204': { description: The activity is recorded. }
components:
  schemas:
    AssistantQuestionInput:
      type: object
      additionalProperties: false
      required: [text]
      properties:
        text: { type: string, minLength: 1, maxLength: 500 }
    AssistantStatus:
      type: object
      required: [dailyLimit, premiumDailyLimit, remainingCount, resetsAt, suggestedQuestions]
      properties:
        dailyLimit: { type: integer }
        premiumDailyLimit: { type: integer }
        remainingCount: { type: integer }
        resetsAt: { type: string, format: date-time }
        suggestedQuestions: { type: array, items: { type: string } }
    AiMessageRole:
      type: string
      enum: [user, assistant]
    AiMessage:
      type: object
      required: [id, userId, role, text, createdAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/AiMessageRole' }
        text: { type: string }
        createdAt: { type: string, format: date-time }
    AssistantSourceKind:
      type: string
      enum: [schedule, weather, standings, rankings, roster, statistics, recruiting, news, history]
    AssistantSource:
      type: object
      description: Built from a retrieved record, never from the model's text.
      required: [kind, label, path, asOf]
      properties:
        kind: { $ref: '#/components/schemas/AssistantSourceKind' }
        label: { type: string }
        path: { type: string, description: A deep-link path without a leading slash. }
        asOf: { type: string, format: date }
    AssistantExchange:
      type: object
      required: [question, answer, sources]
      properties:
        question: { $ref: '#/components/schemas/AiMessage' }
        answer: { $ref: '#/components/schemas/AiMessage' }
        sources: { type: array, items: { $ref: '#/components/schemas/AssistantSource' } }
    AssistantExchangePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AssistantExchange' } }
        nextCursor: { type: string }
    HistoryNote:
      type: object
      required: [id, title, text, asOf]
      properties:
        id: { type: string, format: uuid }
        sportId: { type: string }
        title: { type: string }
        text: { type: string }
        asOf: { type: string, format: date }
    CatchUpBulletKind:
      type: string
      enum: [game, news, thread, recruiting, show]
    CatchUpBullet:
      type: object
      required: [kind, text, sourceLabel, path, locked]
      properties:
        kind: { $ref: '#/components/schemas/CatchUpBulletKind' }
        text: { type: string }
        sourceLabel: { type: string }
        path: { type: string, description: A deep-link path without a leading slash. }
        sportId: { type: string }
        locked: { type: boolean, description: The source needs a subscription that the caller lacks. }
    CatchUp:
      type: object
      required: [since, isSummarized, bullets]
      properties:
        since: { type: string, format: date-time }
        isSummarized: { type: boolean, description: False when the bullets are the sources' own headlines. }
        bullets: { type: array, items: { $ref: '#/components/schemas/CatchUpBullet' } }
