paths:
  /me/device:
    put:
      operationId: registerDevice
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DeviceInput' } } }
      responses:
        '204': { description: The device receives the pushes of this session and of no other. }
  /me/notification-settings:
    get:
      operationId: getNotificationSettings
      responses:
        '200':
          description: The settings of all of the user's devices.
          content: { application/json: { schema: { $ref: '#/components/schemas/NotificationSettings' } } }
  /me/notification-settings/{topic}:
    put:
      operationId: setNotificationTopic
      parameters:
        - {
            name: topic,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/NotificationTopic' },
          }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NotificationTopicInput' } } }
      responses:
        '204': { description: The setting was saved. }
components:
  schemas:
    PushToken: { type: string, minLength: 2, maxLength: 512, pattern: '^[0-9a-f]+$' }
    DeviceInput:
      type: object
      additionalProperties: false
      required: [deviceToken]
      properties:
        deviceToken: { $ref: '#/components/schemas/PushToken' }
        pushToStartToken: { $ref: '#/components/schemas/PushToken' }
    NotificationTopic: { type: string, enum: [scores, insider, shows, replies, arcade, rewards] }
    NotificationSettings:
      type: object
      required: [disabledTopics]
      properties:
        disabledTopics: { type: array, items: { $ref: '#/components/schemas/NotificationTopic' } }
    NotificationTopicInput:
      type: object
      additionalProperties: false
      required: [isEnabled]
      properties:
        isEnabled: { type: boolean }
