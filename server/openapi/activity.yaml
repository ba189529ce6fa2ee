x-entities:
  activities:
    schema: Activity
    required: [type, subject, startAt]
    listParameters:
      - name: startFrom
        in: query
        description: The earliest startAt, inclusive.
        schema: { type: string, format: date-time }
      - name: startTo
        in: query
        description: The latest startAt, exclusive.
        schema: { type: string, format: date-time }
    properties:
      type: { type: string, enum: [call, meeting, task, email, message, letter] }
      customTypeId: { type: string, format: uuid, nullable: true }
      subject: { type: string, maxLength: 300 }
      notes: { type: string, maxLength: 20000 }
      startAt: { type: string, format: date-time }
      durationMin: { type: integer, minimum: 0, maximum: 44640, description: 30 when omitted. }
      ownerId: { type: string, format: uuid, description: The caller when omitted. }
      contactId: { type: string, format: uuid, nullable: true }
      organizationId: { type: string, format: uuid, nullable: true }
      saleId: { type: string, format: uuid, nullable: true }
      attendeeIds:
        type: array
        description: The contacts who take part besides contactId.
        maxItems: 200
        items: { type: string, format: uuid }
      reminderMin: { type: integer, minimum: 0, maximum: 44640, nullable: true }
      done: { type: boolean }
      doneAt:
        type: string
        format: date-time
        nullable: true
        description: The time of the write when omitted for a done activity; null unless done.
  activity-types:
    schema: ActivityType
    required: [name]
    properties:
      name: { type: string, maxLength: 50 }
      icon: { type: string, pattern: '^[a-z0-9-]{1,60}$', description: A Material Design icon. }
