x-entities:
  acquaintances:
    schema: Acquaintance
    description: A colleague knows a contact. The app shows these as "Known by".
    required: [contactId]
    createOnly: [contactId, userId]
    properties:
      contactId: { type: string, format: uuid }
      userId: { type: string, format: uuid, description: Defaults to the caller. }
      since: { type: string, format: date, nullable: true, description: Null when unknown. }
      source: { type: string, enum: [manual, linkedin], readOnly: true }
