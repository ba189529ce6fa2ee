x-entities:
  templates:
    schema: Template
    description: Text with {{field}} or {{field|fallback}} tokens. An unknown field is refused.
    required: [name, body]
    createOnly: [kind]
    properties:
      kind: { $ref: '#/components/schemas/TemplateKind' }
      name: { type: string, maxLength: 200 }
      subject: { type: string, maxLength: 500 }
      body:
        type: string
        maxLength: 100000
        description: HTML for an e-mail, and plain text for a letter or label.
      shared:
        type: boolean
        description: When omitted, true for the roles that may share a template.
paths:
  /templates/merge:
    post:
      operationId: mergeTemplate
      summary: Fills a subject and a body with the values of one record, and stores nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [kind, subject, body]
              properties:
                kind: { $ref: '#/components/schemas/TemplateKind' }
                subject: { type: string, maxLength: 500 }
                body: { type: string, maxLength: 100000 }
                contactId: { type: string, format: uuid }
                organizationId: { type: string, format: uuid }
                saleId: { type: string, format: uuid }
      responses:
        '200':
          description: The filled text. An e-mail's body is sanitized.
          content:
            application/json:
              schema:
                type: object
                required: [subject, body, emptyFields]
                properties:
                  subject: { type: string }
                  body: { type: string }
                  emptyFields:
                    type: array
                    description: The fields that had neither a value nor a fallback.
                    items: { type: string }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    TemplateKind:
      type: string
      enum: [email, letter, label]
