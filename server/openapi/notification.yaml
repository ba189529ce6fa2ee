x-entities:
  notifications:
    schema: Notification
    description: One entry in the caller's inbox.
    operations: [list, get, delete, restore]
    properties:
      userId: { type: string, format: uuid, readOnly: true }
      kind: { type: string, readOnly: true, description: 'Such as assigned or job_failed.' }
      title: { type: string, readOnly: true }
      body: { type: string, readOnly: true }
      refType: { type: string, readOnly: true, description: 'An entity name, or jobs.' }
      refId:
        type: string
        format: uuid
        nullable: true
        readOnly: true
        description: Null when the notification is about several records.
      readAt: { type: string, format: date-time, nullable: true, readOnly: true }
paths:
  /notifications/mark-read:
    post:
      operationId: markNotificationsRead
      summary: Sets readAt of those of the caller's notifications that have none.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [ids]
              properties:
                ids: { type: array, maxItems: 500, items: { type: string, format: uuid } }
      responses:
        '200':
          description: The changed notifications.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChangeSet' }
        default: { $ref: '#/components/responses/Error' }
