x-problem-codes: [own_prediction, prediction_changed, prediction_not_editable]
paths:
  /arcade/predictions:
    get:
      operationId: listPredictions
      responses:
        '200':
          description: The unresolved predictions and those of the past year, with the signed-in user's answers.
          content: { application/json: { schema: { $ref: '#/components/schemas/PredictionList' } } }
  /arcade/predictions/{arcadeGameId}/answer:
    put:
      operationId: answerPrediction
      x-skip-profile-read: true
      parameters:
        - {
            name: arcadeGameId,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/ArcadeGameId' },
          }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PredictionOptionInput' } } }
      responses:
        '200':
          description: The stored answer.
          content: { application/json: { schema: { $ref: '#/components/schemas/PredictionMove' } } }
  /managed-predictions:
    get:
      operationId: listManagedPredictions
      security: [bearerAuth: [insider, moderator]]
      responses:
        '200':
          description: The predictions that fans see, with their numbers of answers.
          content: { application/json: { schema: { $ref: '#/components/schemas/ManagedPredictionList' } } }
    post:
      operationId: createPrediction
      security: [bearerAuth: [insider, moderator]]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PredictionInput' } } }
      responses:
        '201':
          description: The prediction, which is open at once.
          content: { application/json: { schema: { $ref: '#/components/schemas/Prediction' } } }
  /managed-predictions/{arcadeGameId}:
    put:
      operationId: updatePrediction
      security: [bearerAuth: [insider, moderator]]
      parameters:
        - {
            name: arcadeGameId,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/ArcadeGameId' },
          }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PredictionInput' } } }
      responses:
        '204': { description: The unanswered and unresolved prediction was replaced. }
    delete:
      operationId: deletePrediction
      security: [bearerAuth: [insider, moderator]]
      parameters:
        - {
            name: arcadeGameId,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/ArcadeGameId' },
          }
      responses:
        '204': { description: The unanswered and unresolved prediction was deleted. }
  /managed-predictions/{arcadeGameId}/resolution:
    put:
      operationId: resolvePrediction
      security: [bearerAuth: [insider, moderator]]
      parameters:
        - {
            name: arcadeGameId,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/ArcadeGameId' },
          }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PredictionOptionInput' } } }
      responses:
        '204': { description: The prediction is locked with this result. A job pays or corrects the awards. }
components:
  schemas:
    PredictionInput:
      type: object
      additionalProperties: false
      required: [sportId, question, options, locksAt]
      properties:
        sportId: { $ref: '#/components/schemas/SportId' }
        question: { type: string, minLength: 5, maxLength: 120 }
        options:
          {
            type: array,
            minItems: 2,
            maxItems: 6,
            items: { $ref: '#/components/schemas/PredictionLabelInput' },
          }
        locksAt: { type: string, format: date-time, maxLength: 40 }
    PredictionLabelInput:
      type: object
      additionalProperties: false
      required: [label]
      properties:
        label: { type: string, minLength: 1, maxLength: 60 }
    PredictionOptionInput:
      type: object
      additionalProperties: false
      required: [optionIndex, revision]
      properties:
        optionIndex: { type: integer, minimum: 0, maximum: 5 }
        revision:
          {
            type: integer,
            minimum: 1,
            maximum: 1000000,
            description: The revision of the prediction that the user saw.,
          }
    PredictionState: { type: string, enum: [open, locked, resolved] }
    PredictionAnswer:
      type: object
      required: [optionIndex, coinsAwarded]
      properties:
        optionIndex: { type: integer }
        coinsAwarded: { type: integer }
    PredictionCrowd:
      type: object
      description: How all fans answered. It is absent before the lock, and when nobody answered.
      required: [answerCount, percents]
      properties:
        answerCount: { type: integer }
        percents: { type: array, items: { type: integer } }
    Prediction:
      type: object
      required: [id, revision, sportId, question, options, state, locksAt]
      properties:
        id: { type: string }
        revision: { type: integer, description: Rises with each edit. }
        sportId: { type: string }
        question: { type: string }
        options: { type: array, items: { type: string } }
        state: { $ref: '#/components/schemas/PredictionState' }
        locksAt: { type: string, format: date-time }
        correctOptionIndex: { type: integer }
        answer: { $ref: '#/components/schemas/PredictionAnswer' }
        crowd: { $ref: '#/components/schemas/PredictionCrowd' }
    PredictionList:
      type: object
      required: [items, record]
      properties:
        items:
          {
            type: array,
            items: { $ref: '#/components/schemas/Prediction' },
            description: In order of lock time.,
          }
        record: { $ref: '#/components/schemas/PickRecord' }
    PredictionMove:
      type: object
      required: [answer, record, receipt]
      properties:
        answer: { $ref: '#/components/schemas/PredictionAnswer' }
        record: { $ref: '#/components/schemas/PickRecord' }
        receipt: { $ref: '#/components/schemas/PlayReceipt' }
    ManagedPrediction:
      type: object
      required: [prediction, answerCount, isEditable]
      properties:
        prediction: { $ref: '#/components/schemas/Prediction' }
        answerCount: { type: integer, description: It can be five seconds old. isEditable is current. }
        isEditable: { type: boolean }
    ManagedPredictionList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ManagedPrediction' } }
