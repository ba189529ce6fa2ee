x-entities:
  workspaces:
    schema: Workspace
    description: The one record that describes the caller's tenant.
    operations: [list, get, update]
    required: [name, currency, timeZone]
    properties:
      name: { type: string, maxLength: 200 }
      address: { type: string, maxLength: 500 }
      postcode: { type: string, maxLength: 20 }
      city: { type: string, maxLength: 200 }
      region: { type: string, maxLength: 200 }
      country: { type: string, maxLength: 2, description: An ISO 3166-1 alpha-2 code. }
      currency: { type: string, maxLength: 3, description: An ISO 4217 code. }
      timeZone: { type: string, maxLength: 100, description: An IANA time zone name. }
      logo: { type: string, readOnly: true, description: Empty or a PNG data URI. }
