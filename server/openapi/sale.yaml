x-entities:
  sales:
    schema: Sale
    isSearchable: true
    required: [title, organizationId, amount]
    createOnly: [openedAt]
    properties:
      title: { type: string, maxLength: 200 }
      organizationId: { type: string, format: uuid }
      contactId: { type: string, format: uuid, nullable: true }
      ownerId: { type: string, format: uuid, description: The caller when omitted. }
      amount: { $ref: '#/components/schemas/SaleDecimal' }
      currency:
        type: string
        pattern: '^[A-Z]{3}$'
        description: The workspace's when omitted.
      probability:
        type: integer
        minimum: 0
        maximum: 100
        description: Always 100 for a won sale and 0 for a lost one.
      stage: { $ref: '#/components/schemas/SaleStage' }
      expectedClose: { type: string, format: date, description: In 30 days when omitted. }
      followUpDate: { type: string, format: date, nullable: true }
      proposalSentAt: { type: string, format: date-time, nullable: true }
      validUntil:
        type: string
        format: date
        nullable: true
        description: 30 days after a new proposalSentAt, unless the same write sets it.
      openedAt: { type: string, format: date-time, description: The present when omitted. }
      stageChangedAt:
        type: string
        format: date-time
        description: When the sale entered its stage. A write that changes the stage may set it.
      closedAt:
        type: string
        format: date-time
        nullable: true
        description: Null for an open sale, and stageChangedAt when a closing write omits it.
      lostReason: { type: string, maxLength: 200 }
      notes: { type: string, maxLength: 20000 }
      openProbability:
        type: integer
        minimum: 0
        maximum: 100
        description: The probability before the sale closed, which reopening restores.
      exchangeRate:
        type: string
        nullable: true
        readOnly: true
        description: The rate to the base currency, frozen when the sale closed.
      stageHistory:
        type: array
        readOnly: true
        items:
          type: object
          required: [stage, enteredAt]
          properties:
            stage: { $ref: '#/components/schemas/SaleStage' }
            enteredAt: { type: string, format: date-time }
      sortKey: { type: string, readOnly: true }
  sale-participants:
    schema: SaleParticipant
    description: A contact's part in the decision on a sale.
    required: [saleId, contactId, role]
    createOnly: [saleId, contactId]
    properties:
      saleId: { type: string, format: uuid }
      contactId: { type: string, format: uuid }
      role:
        type: string
        enum: [decision_maker, budget_holder, champion, influencer, user, blocker]
  lost-reasons:
    schema: LostReason
    required: [name]
    properties:
      name: { type: string, maxLength: 200 }
  exchange-rates:
    schema: ExchangeRate
    description: The value of one unit of a currency in the base currency.
    required: [currency, rate]
    createOnly: [currency]
    properties:
      currency: { type: string, pattern: '^[A-Z]{3}$' }
      rate: { type: string, pattern: '^\d{1,6}(\.\d{1,10})?$' }
  sales-targets:
    schema: SalesTarget
    description: The revenue to win in one month, in the base currency.
    required: [month, amount]
    createOnly: [month, userId]
    properties:
      month: { type: string, format: date, description: The first day of the month. }
      userId: { type: string, format: uuid, nullable: true, description: Null for the team. }
      amount: { $ref: '#/components/schemas/SaleDecimal' }
paths:
  /sales/reassign:
    post:
      operationId: reassignSales
      summary: Hands sales and their owner's open activities to another user, all or none.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [ids, ownerId]
              properties:
                ids:
                  type: array
                  minItems: 1
                  maxItems: 500
                  items: { type: string, format: uuid }
                ownerId: { type: string, format: uuid }
      responses:
        '200':
          description: The changed records.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChangeSet' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    SaleStage:
      type: string
      enum: [lead, proposal, negotiation, won, lost]
    SaleDecimal:
      type: string
      description: An exact decimal of zero or more.
      pattern: '^\d{1,12}(\.\d{1,4})?$'
