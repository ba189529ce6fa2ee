x-entities:
  external-links:
    schema: ExternalLink
    description: A button on every record of one type that opens it in another system.
    required: [name, urlTemplate, appliesTo]
    properties:
      name: { type: string, maxLength: 60 }
      urlTemplate:
        type: string
        maxLength: 2000
        description: An http or https URL with `{{field}}` tokens after its host.
        example: https://erp.example/customers/{{id}}
      appliesTo: { type: string, enum: [org, contact, sale] }
