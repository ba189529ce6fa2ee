paths:
  /history:
    get:
      operationId: listHistory
      summary: Lists the changes of a record, latest first.
      description: The history of a contact or an organization includes that of its employments.
      parameters:
        - name: entity
          in: query
          required: true
          schema: { $ref: '#/components/schemas/HistoryEntity' }
        - { name: recordId, in: query, required: true, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/Cursor'
        - name: limit
          in: query
          description: The page size; 50 when omitted.
          schema: { type: integer, minimum: 1, maximum: 200 }
      responses:
        '200':
          description: A page of changes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HistoryPage' }
        default: { $ref: '#/components/responses/Error' }

components:
  schemas:
    HistoryEntity:
      type: string
      x-go-type: string
      enum:
        [
          contacts,
          organizations,
          sales,
          proposals,
          activities,
          campaigns,
          documents,
          correspondence,
        ]
    HistoryPage:
      type: object
      x-go-type: record.JSON
      x-go-type-import: { path: entente/server/internal/record }
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/HistoryEntry' } }
        nextCursor: { type: string, nullable: true }
    HistoryEntry:
      type: object
      x-go-type: record.JSON
      x-go-type-import: { path: entente/server/internal/record }
      required: [id, entity, action, changedBy, changedAt, fields, record]
      properties:
        id: { type: string }
        entity: { type: string }
        action: { type: string, enum: [create, update, delete, restore, merge] }
        changedBy:
          type: string
          format: uuid
          nullable: true
          description: Null for a change that the server made by itself.
        changedAt: { type: string, format: date-time }
        fields:
          type: object
          description: The `old` and `new` value of each changed field. A merge has the other name as the old `mergedRecord`.
          additionalProperties: { type: object, additionalProperties: true }
        record:
          type: object
          additionalProperties: true
          description: The record with the values that its editable fields had after this change.
