x-problem-codes:
  [content_duplicate, day_already_drawn, day_full, day_in_past, options_duplicate, void_window_closed]
paths:
  /arcade-content:
    get:
      operationId: getArcadeContent
      security: [bearerAuth: [insider, moderator]]
      responses:
        '200':
          description: The supply of each bank, and what today and the next six days draw.
          content: { application/json: { schema: { $ref: '#/components/schemas/ArcadeContentOverview' } } }
  /arcade-content/banks/{bank}/items:
    get:
      operationId: listBankItems
      security: [bearerAuth: [insider, moderator]]
      parameters:
        - { name: bank, in: path, required: true, schema: { $ref: '#/components/schemas/BankName' } }
        - { name: filter, in: query, required: true, schema: { $ref: '#/components/schemas/BankFilter' } }
        - { name: search, in: query, schema: { type: string, maxLength: 100 } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The matching items, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/BankItemPage' } } }
    post:
      operationId: createBankItem
      security: [bearerAuth: [insider, moderator]]
      parameters:
        - { name: bank, in: path, required: true, schema: { $ref: '#/components/schemas/BankName' } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BankItemInput' } } }
      responses:
        '201':
          description: The item.
          content: { application/json: { schema: { $ref: '#/components/schemas/BankItem' } } }
  /arcade-content/banks/{bank}/items/{itemId}:
    put:
      operationId: updateBankItem
      description: Games that have already drawn the item keep their copy of it.
      security: [bearerAuth: [insider, moderator]]
      parameters:
        - { name: bank, in: path, required: true, schema: { $ref: '#/components/schemas/BankName' } }
        - { name: itemId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BankItemInput' } } }
      responses:
        '200':
          description: The item.
          content: { application/json: { schema: { $ref: '#/components/schemas/BankItem' } } }
  /arcade-content/banks/{bank}/items/{itemId}/retirement:
    put:
      operationId: setBankItemRetirement
      security: [bearerAuth: [insider, moderator]]
      parameters:
        - { name: bank, in: path, required: true, schema: { $ref: '#/components/schemas/BankName' } }
        - { name: itemId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BankItemRetirementInput' } } }
      responses:
        '204': { description: A retired item loses its scheduled day and is never drawn. }
  /arcade-content/trivia:
    get:
      operationId: listRecentTrivia
      security: [bearerAuth: [insider, moderator]]
      responses:
        '200':
          description: The trivia games of today and the six days before, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/RecentTriviaList' } } }
  /arcade-content/trivia/{arcadeGameId}/voids:
    post:
      operationId: voidTriviaQuestion
      security: [bearerAuth: [insider, moderator]]
      parameters:
        - { name: arcadeGameId, in: path, required: true, schema: { type: string, maxLength: 200 } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TriviaVoidInput' } } }
      responses:
        '204': { description: The question is voided and retired. A job pays the fans who got it wrong. }
components:
  schemas:
    BankName: { type: string, enum: [questions, words, polls] }
    BankFilter: { type: string, enum: [active, unused, scheduled, retired] }
    BankOption: { type: string, minLength: 1, maxLength: 60 }
    BankQuestionInput:
      type: object
      additionalProperties: false
      required: [category, text, optionA, optionB, optionC, optionD, correctOptionIndex, explanation]
      properties:
        category: { type: string, minLength: 1, maxLength: 24 }
        text: { type: string, minLength: 1, maxLength: 160 }
        optionA: { $ref: '#/components/schemas/BankOption' }
        optionB: { $ref: '#/components/schemas/BankOption' }
        optionC: { $ref: '#/components/schemas/BankOption' }
        optionD: { $ref: '#/components/schemas/BankOption' }
        correctOptionIndex: { type: integer, minimum: 0, maximum: 3 }
        explanation: { type: string, minLength: 1, maxLength: 200 }
    BankWordInput:
      type: object
      additionalProperties: false
      required: [text, definition]
      properties:
        text: { type: string, minLength: 5, maxLength: 5, pattern: '^[A-Za-z]{5}$' }
        definition: { type: string, minLength: 1, maxLength: 200 }
    BankPollInput:
      type: object
      additionalProperties: false
      required: [text, optionA, optionB]
      properties:
        text: { type: string, minLength: 1, maxLength: 160 }
        optionA: { $ref: '#/components/schemas/BankOption' }
        optionB: { $ref: '#/components/schemas/BankOption' }
        optionC: { type: string, maxLength: 60, x-go-type-skip-optional-pointer: true }
        optionD: { type: string, maxLength: 60, x-go-type-skip-optional-pointer: true }
    BankItemInput:
      type: object
      description: Needs the one of `question`, `word` and `poll` that matches the bank.
      additionalProperties: false
      properties:
        question: { $ref: '#/components/schemas/BankQuestionInput' }
        word: { $ref: '#/components/schemas/BankWordInput' }
        poll: { $ref: '#/components/schemas/BankPollInput' }
        scheduledOn: { type: string, format: date }
    BankItemRetirementInput:
      type: object
      additionalProperties: false
      required: [isRetired]
      properties:
        isRetired: { type: boolean }
    BankItem:
      type: object
      required: [id, bank, text, options, isRetired]
      properties:
        id: { type: string, format: uuid }
        bank: { $ref: '#/components/schemas/BankName' }
        text: { type: string }
        category: { type: string }
        options: { type: array, items: { type: string } }
        correctOptionIndex: { type: integer }
        note: { type: string, description: The explanation of a question or the definition of a word. }
        scheduledOn: { type: string, format: date, description: Absent once that day is drawn or over. }
        lastUsedOn: { type: string, format: date }
        isRetired: { type: boolean }
    BankItemPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BankItem' } }
        nextCursor: { type: string }
    BankDay:
      type: object
      required: [date, isDrawn, canSchedule, items]
      properties:
        date: { type: string, format: date }
        isDrawn: { type: boolean }
        canSchedule: { type: boolean }
        items:
          type: array
          description: Leaves out a game for which the bank has too few items.
          items: { $ref: '#/components/schemas/BankItem' }
    BankOverview:
      type: object
      required: [bank, activeCount, unusedCount, unusedDayCount, days]
      properties:
        bank: { $ref: '#/components/schemas/BankName' }
        activeCount: { type: integer }
        unusedCount: { type: integer }
        unusedDayCount: { type: integer, description: The whole days that the unused items can fill. }
        days: { type: array, items: { $ref: '#/components/schemas/BankDay' } }
    ArcadeContentOverview:
      type: object
      required: [banks]
      properties:
        banks: { type: array, items: { $ref: '#/components/schemas/BankOverview' } }
    TriviaVoidInput:
      type: object
      additionalProperties: false
      required: [questionIndex]
      properties:
        questionIndex: { type: integer, minimum: 0, maximum: 4 }
    RecentTriviaQuestion:
      type: object
      required: [category, text, options, correctOptionIndex, voided]
      properties:
        category: { type: string }
        text: { type: string }
        options: { type: array, items: { type: string } }
        correctOptionIndex: { type: integer }
        voided: { type: boolean }
    RecentTrivia:
      type: object
      required: [id, date, questions]
      properties:
        id: { type: string }
        date: { type: string, format: date }
        questions: { type: array, items: { $ref: '#/components/schemas/RecentTriviaQuestion' } }
    RecentTriviaList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RecentTrivia' } }
