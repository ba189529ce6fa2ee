x-entities:
  connections:
    schema: Connection
    required: [fromType, fromId, toType, toId, kind]
    properties:
      fromType: { $ref: '#/components/schemas/ConnectionEndType' }
      fromId: { type: string, format: uuid }
      toType: { allOf: [{ $ref: '#/components/schemas/ConnectionEndType' }], example: contact }
      toId: { type: string, format: uuid }
      kind:
        type: string
        maxLength: 60
        description: What `from` is to `to`, such as supplier. Any other text reads the same from both ends.
      note: { type: string, maxLength: 2000 }

components:
  schemas:
    ConnectionEndType:
      type: string
      enum: [org, contact]
      x-enum-varnames: [ConnectionEndOrganization, ConnectionEndContact]
