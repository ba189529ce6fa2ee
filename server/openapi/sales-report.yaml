x-shared:
  error: &error { $ref: '#/components/responses/Error' }
  total: &total { $ref: '#/components/schemas/SalesTotal' }
  date: &date { type: string, format: date }
  uuid: &uuid { type: string, format: uuid }
  winRate: &winRate
    type: number
    nullable: true
    description: Won divided by won and lost, by count, from 0 to 1. Null when nothing closed.
  from: &from
    name: from
    in: query
    description: The first day, in the workspace's time zone. Defaults to the first of this month.
    schema: *date
  to: &to
    name: to
    in: query
    description: The last day. Defaults to the last of this month.
    schema: *date
  ownerId: &ownerId { name: ownerId, in: query, schema: *uuid }
  concernId: &concernId
    name: concernId
    in: query
    description: Keeps the sales of this organization and its descendants.
    schema: *uuid
paths:
  /reports/sales-cockpit:
    get:
      operationId: getSalesCockpit
      summary: The forecast, pipeline, results and targets of a period.
      parameters: [*from, *to, *ownerId, *concernId]
      responses:
        '200':
          description: The cockpit.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SalesCockpit' }
        default: *error
  /reports/sales-movement:
    get:
      operationId: getSalesMovement
      summary: How the open pipeline went from its opening to its closing total.
      parameters: [*from, *to, *ownerId, *concernId]
      responses:
        '200':
          description: The movement in the base currency, then one per currency without a rate.
          content:
            application/json:
              schema:
                type: object
                required: [movements]
                properties:
                  movements:
                    type: array
                    items: { $ref: '#/components/schemas/SalesMovement' }
        default: *error
  /reports/sales-statistics:
    get:
      operationId: getSalesStatistics
      summary: Results, conversion and rankings of a period.
      parameters: [*from, *to, *ownerId, *concernId]
      responses:
        '200':
          description: The statistics.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SalesStatistics' }
        default: *error
  /reports/sales-breakdown:
    get:
      operationId: getSalesBreakdown
      summary: The sales behind one figure of a sales report, largest first.
      parameters:
        - name: figure
          in: query
          required: true
          schema: { $ref: '#/components/schemas/SalesFigure' }
        - *from
        - *to
        - *ownerId
        - *concernId
        - { name: organizationId, in: query, schema: *uuid }
        - name: stage
          in: query
          description: The present stage; for the figure `reached`, the stage that was reached.
          schema: { $ref: '#/components/schemas/SaleStage' }
        - name: lostReason
          in: query
          description: Keeps the sales lost for this reason.
          schema: { type: string, maxLength: 200 }
        - name: currency
          in: query
          description: Keeps the sales that are reported in this currency.
          schema: { type: string, pattern: '^[A-Z]{3}$' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page, and the totals of all pages.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SalesBreakdown' }
        default: *error
components:
  schemas:
    SalesFigure:
      type: string
      description: docs/reference/sales.md defines each.
      enum:
        - forecast
        - projected
        - pipeline
        - overdue
        - won
        - lost
        - unexplained
        - closed
        - reached
        - opening
        - new
        - changed
        - closing
    SalesTotal:
      type: object
      description: The count covers every sale; the amount leaves out currencies without a rate.
      required: [count, amount]
      properties:
        count: { type: integer }
        amount: { type: string }
    SalesCockpit:
      type: object
      required:
        - currency
        - weightedForecast
        - won
        - lost
        - winRate
        - target
        - pipeline
        - overdue
        - months
        - stages
        - owners
        - unconverted
      properties:
        currency: { type: string }
        weightedForecast: { type: string }
        won: *total
        lost: *total
        winRate: *winRate
        target: { type: string, nullable: true }
        pipeline: *total
        overdue: *total
        months:
          type: array
          description: The months of the period, and the months after it up to six in all.
          items: { $ref: '#/components/schemas/SalesCockpitMonth' }
        stages:
          type: array
          items: { $ref: '#/components/schemas/SalesCockpitStage' }
        owners:
          type: array
          items: { $ref: '#/components/schemas/SalesCockpitOwner' }
        unconverted:
          type: array
          items: { $ref: '#/components/schemas/SalesCockpitCurrency' }
    SalesCockpitMonth:
      type: object
      required: [from, to, isInPeriod, weightedForecast, won, target]
      properties:
        from: *date
        to: *date
        isInPeriod: { type: boolean }
        weightedForecast: { type: string }
        won: *total
        target: { type: string, nullable: true }
    SalesCockpitStage:
      type: object
      required: [stage, total]
      properties:
        stage: { $ref: '#/components/schemas/SaleStage' }
        total: *total
    SalesCockpitOwner:
      type: object
      required: [ownerId, weightedForecast, won, target]
      properties:
        ownerId: *uuid
        weightedForecast: { type: string }
        won: *total
        target: { type: string, nullable: true }
    SalesCockpitCurrency:
      type: object
      description: The figures of one currency without a rate, in that currency.
      required: [currency, weightedForecast, pipeline, won, lost]
      properties:
        currency: { type: string }
        weightedForecast: { type: string }
        pipeline: *total
        won: *total
        lost: *total
    SalesMovement:
      type: object
      description: opening + new + changed - won - lost = closing.
      required: [currency, opening, new, changed, won, lost, closing]
      properties:
        currency: { type: string }
        opening: *total
        new: *total
        changed: *total
        won: *total
        lost: *total
        closing: *total
    SalesResult:
      type: object
      required: [won, lost, winRate, averageAmount, averageCycleDays]
      properties:
        won: *total
        lost: *total
        winRate: *winRate
        averageAmount: { type: string, nullable: true, description: Of won sales. }
        averageCycleDays: { type: number, nullable: true, description: From opening to winning. }
    SalesStatistics:
      type: object
      required: [currency, result, months, funnel, lostReasons, topCustomers, owners, unconverted]
      properties:
        currency: { type: string }
        result: { $ref: '#/components/schemas/SalesResult' }
        months:
          type: array
          items: { $ref: '#/components/schemas/SalesStatisticsMonth' }
        funnel:
          type: array
          description: How far the sales that opened in the period have come.
          items: { $ref: '#/components/schemas/SalesFunnelStep' }
        lostReasons:
          type: array
          items: { $ref: '#/components/schemas/SalesLostReasonTotal' }
        topCustomers:
          type: array
          items: { $ref: '#/components/schemas/SalesCustomerTotal' }
        owners:
          type: array
          items: { $ref: '#/components/schemas/SalesOwnerResult' }
        unconverted:
          type: array
          description: Won sales in currencies without a rate.
          items: { $ref: '#/components/schemas/SalesCurrencyTotal' }
    SalesStatisticsMonth:
      type: object
      required: [from, to, won]
      properties: { from: *date, to: *date, won: *total }
    SalesFunnelStep:
      type: object
      required: [stage, count]
      properties:
        stage: { $ref: '#/components/schemas/SaleStage' }
        count: { type: integer }
    SalesLostReasonTotal:
      type: object
      required: [lostReason, lost]
      properties: { lostReason: { type: string }, lost: *total }
    SalesCustomerTotal:
      type: object
      required: [organizationId, name, won]
      properties: { organizationId: *uuid, name: { type: string }, won: *total }
    SalesOwnerResult:
      type: object
      required: [ownerId, result]
      properties:
        ownerId: *uuid
        result: { $ref: '#/components/schemas/SalesResult' }
    SalesCurrencyTotal:
      type: object
      required: [currency, count, amount]
      properties:
        currency: { type: string }
        count: { type: integer }
        amount: { type: string }
    SalesBreakdown:
      type: object
      required: [totals, items, nextCursor]
      properties:
        totals:
          type: array
          items: { $ref: '#/components/schemas/SalesCurrencyTotal' }
        items:
          type: array
          items: { $ref: '#/components/schemas/SalesBreakdownItem' }
        nextCursor: { type: string, nullable: true }
    SalesBreakdownItem:
      type: object
      required: [sale, organizationName, value, currency]
      properties:
        sale: { $ref: '#/components/schemas/Sale' }
        organizationName: { type: string }
        value: { type: string, description: What this sale adds to the figure. }
        currency: { type: string }
