x-entities:
  favours:
    schema: Favour
    description: Something that we gave to a contact or received from them.
    required: [contactId, direction, description, date]
    properties:
      contactId: { type: string, format: uuid }
      direction: { type: string, enum: [given, received] }
      description: { type: string, maxLength: 500 }
      date: { type: string, format: date }
      value:
        type: string
        nullable: true
        pattern: '^\d{1,12}(\.\d{1,3})?$'
        description: In the workspace's currency.
