x-shared:
  decimal: &decimal { $ref: '#/components/schemas/SaleDecimal' }
  percent: &percent { type: string, pattern: '^(100|\d{1,2}(\.\d{1,3})?)$' }
  changeSetResponses: &changeSetResponses
    '200':
      description: The changed records.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ChangeSet' }
    default: { $ref: '#/components/responses/Error' }
  jobResponses: &jobResponses
    '202':
      description: The job.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Job' }
    default: { $ref: '#/components/responses/Error' }
x-entities:
  products:
    schema: Product
    description: An item of the price list. Its price is before tax, in the base currency.
    required: [name, unitPrice]
    properties:
      name: { type: string, maxLength: 200 }
      description: { type: string, maxLength: 500 }
      unit: { type: string, maxLength: 20 }
      unitPrice: *decimal
      taxRate: *percent
  proposals:
    schema: Proposal
    description: >-
      One version of the proposal for a sale. Saving a draft makes its subtotal the sale's amount.
      Any other status is frozen.
    required: [saleId, lines]
    createOnly: [saleId]
    properties:
      saleId: { type: string, format: uuid }
      currency: { type: string, pattern: '^[A-Z]{3}$', description: The sale's when omitted. }
      introduction: { type: string, maxLength: 5000 }
      terms: { type: string, maxLength: 20000 }
      validUntil:
        type: string
        format: date
        nullable: true
        description: Null in a draft means 30 days after it is sent.
      lines:
        type: array
        minItems: 1
        maxItems: 200
        items:
          type: object
          additionalProperties: false
          required: [name, quantity, unitPrice]
          properties:
            name: { type: string, maxLength: 200 }
            description: { type: string, maxLength: 500 }
            unit: { type: string, maxLength: 20 }
            quantity: *decimal
            unitPrice: *decimal
            discountPercent: *percent
            taxRate: *percent
      number: { type: string, readOnly: true, description: Shared by all versions for one sale. }
      version: { type: integer, readOnly: true }
      status: { type: string, readOnly: true, enum: [draft, sent, superseded, accepted] }
      subtotal: { type: string, readOnly: true }
      total: { type: string, readOnly: true }
      sentAt: { type: string, format: date-time, nullable: true, readOnly: true }
      documentId:
        type: string
        format: uuid
        nullable: true
        readOnly: true
        description: The PDF that is stored on the sale. Editing a draft deletes it.
paths:
  /proposals/{id}/mark-sent:
    post:
      operationId: markProposalSent
      summary: Freezes a draft, starts the job that stores its PDF, and plans the follow-up.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                sentAt: { type: string, format: date-time, description: The present when omitted. }
                validUntil: { type: string, format: date }
                followUpDate:
                  type: string
                  format: date
                  description: Seven days after sentAt when omitted.
      responses: *changeSetResponses
  /proposals/{id}/accept:
    post:
      operationId: acceptProposal
      summary: Marks the sent version accepted and its sale won.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                closedAt:
                  { type: string, format: date-time, description: The present when omitted. }
      responses: *changeSetResponses
  /proposals/{id}/render:
    post:
      operationId: renderProposal
      summary: Starts a job whose file is the PDF of a proposal, without changing the proposal.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses: *jobResponses
  /proposals/{id}/store:
    post:
      operationId: storeProposal
      summary: Starts a job that stores the PDF on the sale; its result holds the documentId.
      description: Sending the document of a draft by e-mail marks the draft as sent.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses: *jobResponses
