paths:
  /prospects:
    get:
      operationId: listProspects
      parameters:
        - { name: sportId, in: query, schema: { $ref: '#/components/schemas/SportId' } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/ProspectStatus' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The recruiting board, by stars and then most recently added.
          content: { application/json: { schema: { $ref: '#/components/schemas/ProspectPage' } } }
    post:
      operationId: createProspect
      security: [bearerAuth: [insider, moderator]]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProspectInput' } } }
      responses:
        '201':
          description: The new prospect.
          content: { application/json: { schema: { $ref: '#/components/schemas/Prospect' } } }
  /prospects/{prospectId}:
    get:
      operationId: getProspect
      parameters:
        - { name: prospectId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The prospect.
          content: { application/json: { schema: { $ref: '#/components/schemas/Prospect' } } }
    put:
      operationId: updateProspect
      security: [bearerAuth: [insider, moderator]]
      parameters:
        - { name: prospectId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProspectInput' } } }
      responses:
        '200':
          description: The updated prospect.
          content: { application/json: { schema: { $ref: '#/components/schemas/Prospect' } } }
    delete:
      operationId: deleteProspect
      security: [bearerAuth: [insider, moderator]]
      parameters:
        - { name: prospectId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The prospect is not on the board. }
components:
  schemas:
    ProspectStatus: { type: string, enum: [target, offered, visited, committed, signed, elsewhere] }
    Prospect:
      type: object
      required:
        [
          id,
          sportId,
          name,
          position,
          stars,
          status,
          classYear,
          isTransfer,
          school,
          hometown,
          notesLocked,
          updatedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        sportId: { type: string }
        name: { type: string }
        position: { type: string }
        stars: { type: integer, description: Zero means unrated. }
        status: { $ref: '#/components/schemas/ProspectStatus' }
        classYear: { type: integer, description: The year of enrollment. }
        isTransfer: { type: boolean }
        school: { type: string }
        hometown: { type: string }
        notes: { type: string, description: Absent unless the viewer reads premium content. }
        notesLocked: { type: boolean, description: There are notes that the viewer cannot read. }
        updatedAt: { type: string, format: date-time }
    ProspectInput:
      type: object
      additionalProperties: false
      required: [sportId, name, position, stars, status, classYear, isTransfer, school, hometown, notes]
      properties:
        sportId: { $ref: '#/components/schemas/SportId' }
        name: { type: string, minLength: 1, maxLength: 80 }
        position: { type: string, minLength: 1, maxLength: 30 }
        stars: { type: integer, minimum: 0, maximum: 5 }
        status: { $ref: '#/components/schemas/ProspectStatus' }
        classYear: { type: integer, minimum: 2000, maximum: 2100 }
        isTransfer: { type: boolean }
        school: { type: string, maxLength: 80 }
        hometown: { type: string, maxLength: 80 }
        notes: { type: string, maxLength: 2000 }
    ProspectPage:
      type: object
      required: [items, summary]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Prospect' } }
        nextCursor: { type: string }
        summary: { $ref: '#/components/schemas/RecruitingSummary' }
    RecruitingSummary:
      type: object
      description: Totals for the requested sport, whatever the status filter.
      required: [commitCount, openCount]
      properties:
        commitCount: { type: integer, description: Committed or signed. }
        openCount: { type: integer, description: 'Targeted, offered or visited.' }
        averageCommitStars: { type: number, format: double, description: Absent without a rated commit. }
