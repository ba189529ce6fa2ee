x-entities:
  queries:
    schema: Query
    required: [name, entity]
    createOnly: [entity]
    properties:
      name: { type: string, maxLength: 200 }
      entity: { type: string, enum: [org, contact, sale] }
      criteria: &criteria
        type: array
        maxItems: 30
        items: { $ref: '#/components/schemas/QueryCriterion' }
      ownerId: { type: string, format: uuid, description: The caller when omitted. }
      shared: { type: boolean, description: Whether colleagues see the query. }
paths:
  /queries/{id}/run:
    post:
      operationId: runQuery
      summary: Returns one page of the records that match a saved query, by name.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses: &resultResponses
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QueryResultPage' }
        default: { $ref: '#/components/responses/Error' }
  /queries/preview:
    post:
      operationId: previewQuery
      summary: Returns one page of a selection that need not be saved.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QuerySelection' }
      responses: *resultResponses
components:
  schemas:
    QueryCriterion:
      type: object
      description: docs/reference/queries.md lists the fields and their operators.
      x-go-type: selection.Criterion
      x-go-type-import: { path: entente/server/internal/selection }
      additionalProperties: false
      required: [field, op]
      properties:
        field: { type: string, maxLength: 50 }
        op: { type: string, maxLength: 50 }
        value:
          nullable: true
          description: A text, number or boolean, or a list of them.
    QuerySelection:
      type: object
      description: >-
        The records of the saved query `queryId`, or else those of `entity`, narrowed by `criteria`
        and by `ids` where these are given.
      x-go-type: selection.Selection
      x-go-type-import: { path: entente/server/internal/selection }
      additionalProperties: false
      properties:
        queryId: { type: string, format: uuid }
        entity: { type: string, enum: [org, contact, sale, activity] }
        criteria: *criteria
        ids: { type: array, minItems: 1, maxItems: 10000, items: { type: string, format: uuid } }
    QueryResultPage:
      type: object
      required: [items, nextCursor, totalCount]
      properties:
        items:
          type: array
          items:
            x-go-type: record.JSON
            x-go-type-import: { path: entente/server/internal/record }
            anyOf:
              - $ref: '#/components/schemas/Contact'
              - $ref: '#/components/schemas/Organization'
              - $ref: '#/components/schemas/Sale'
        nextCursor: { type: string, nullable: true }
        totalCount: { type: integer }
