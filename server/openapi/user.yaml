x-entities:
  users:
    schema: User
    operations: [list, get, update]
    required: [name]
    properties:
      email: { type: string, readOnly: true }
      name: { type: string, maxLength: 200 }
      role: { $ref: '#/components/schemas/UserRole' }
      active: { type: boolean, readOnly: true }
  preferences:
    schema: Preferences
    description: Private to one user, whose id it has.
    operations: [list, get, update]
    required: [timeZone]
    properties:
      attentionThresholdDays: { type: integer, minimum: 7, maximum: 365 }
      timeZone: { type: string, maxLength: 100, description: An IANA time zone name. }
      mutedNotificationKinds:
        type: array
        maxItems: 50
        items: { type: string, maxLength: 50 }
      remindersEnabled: { type: boolean }
      digestEnabled: { type: boolean }
      digestHour: { type: integer, minimum: 0, maximum: 23 }
components:
  schemas:
    UserRole:
      type: string
      enum: [admin, manager, sales, marketing]
