x-shared:
  reportSubject: &subject
    name: subject
    in: query
    required: true
    description: docs/reference/reports.md defines the groups and series of each.
    schema:
      type: string
      enum: [activities, newRelations, employees, jobChanges, favours]
      x-go-type: string
  reportFrom: &from
    name: from
    in: query
    required: true
    description: The first day, in the workspace's time zone.
    schema: { type: string, format: date }
  reportTo: &to
    name: to
    in: query
    required: true
    description: The last day, which is the report date of `employees`.
    schema: { type: string, format: date }
  reportOwnerId: &ownerId { name: ownerId, in: query, schema: { type: string, format: uuid } }
  reportSummaryResponses: &summaryResponses
    '200':
      description: The counts.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ReportSummary' }
    default: { $ref: '#/components/responses/Error' }
  reportRecordResponses: &recordResponses
    '200':
      description: One page.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ReportRecordPage' }
    default: { $ref: '#/components/responses/Error' }
  reportQueryBody: &queryBody
    required: true
    content:
      application/json:
        schema: { $ref: '#/components/schemas/ReportQueryRequest' }
paths:
  /reports/summary:
    get:
      operationId: getReportSummary
      summary: Counts the records of a subject per group and series.
      parameters: [*subject, *from, *to, *ownerId]
      responses: *summaryResponses
  /reports/records:
    get:
      operationId: listReportRecords
      summary: Lists the records behind a count of /reports/summary.
      parameters:
        - *subject
        - *from
        - *to
        - *ownerId
        - { name: group, in: query, schema: { type: string, maxLength: 50 } }
        - { name: series, in: query, schema: { type: string, maxLength: 50 } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses: *recordResponses
  /reports/query-summary:
    post:
      operationId: getQueryReportSummary
      summary: Counts the records of a selection per value of a field.
      requestBody: *queryBody
      responses: *summaryResponses
  /reports/query-records:
    post:
      operationId: listQueryReportRecords
      summary: Lists the records behind a count of /reports/query-summary, by name.
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      requestBody: *queryBody
      responses: *recordResponses
components:
  schemas:
    ReportQueryRequest:
      type: object
      additionalProperties: false
      required: [selection, field]
      properties:
        selection: { $ref: '#/components/schemas/QuerySelection' }
        field: { type: string, maxLength: 50 }
        group:
          type: string
          maxLength: 2000
          x-go-type-skip-optional-pointer: true
          description: The group to list. An empty one holds the records without a value.
    ReportSummary:
      type: object
      required: [cells, cellCount, totalCount]
      properties:
        cells:
          type: array
          description: The 1,000 largest, largest first.
          items: { $ref: '#/components/schemas/ReportCell' }
        cellCount: { type: integer, description: The number of cells without that limit. }
        totalCount: { type: integer }
    ReportCell:
      type: object
      required: [group, series, count, amount]
      properties:
        group: { type: string }
        series: { type: string }
        count: { type: integer }
        amount: { type: string, description: 'The value of favours, and otherwise 0.' }
    ReportRecordPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ReportRecord' }
        nextCursor: { type: string, nullable: true }
    ReportRecord:
      type: object
      required: [id, entity, recordId, series, title, subtitle, date]
      properties:
        id: { type: string, format: uuid, description: Unique within the list. }
        entity: { type: string, enum: [activity, contact, org, sale], x-go-type: string }
        recordId: { type: string, format: uuid, description: The record of `entity` to open. }
        series: { type: string }
        title: { type: string }
        subtitle: { type: string }
        date: { type: string, description: 'YYYY-MM-DD, or empty.' }
