paths:
  /trash:
    get:
      operationId: listTrash
      summary: Lists the records that users deleted and that the caller may see, latest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - name: limit
          in: query
          description: The page size; 50 when omitted.
          schema: { type: integer, minimum: 1, maximum: 200 }
        - name: search
          in: query
          allowEmptyValue: true
          description: Every word must occur, ignoring case and accents.
          schema: { type: string, maxLength: 200 }
        - name: entity
          in: query
          description: Lists only this entity, such as `contacts`.
          schema: { type: string, maxLength: 50 }
        - { name: recordId, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: A page of the trash.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TrashPage' }
        default: { $ref: '#/components/responses/Error' }

components:
  schemas:
    TrashPage:
      type: object
      x-go-type: record.JSON
      x-go-type-import: { path: entente/server/internal/record }
      required: [items, nextCursor, entities]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TrashItem' } }
        nextCursor: { type: string, nullable: true }
        entities:
          type: array
          description: On the first page, the entities that have a record in the trash, whatever the filter.
          items: { type: string }
    TrashRecord:
      type: object
      x-go-type: record.JSON
      x-go-type-import: { path: entente/server/internal/record }
      required: [entity, record, canRestore]
      properties:
        entity: { type: string }
        record:
          type: object
          additionalProperties: true
          description: The record as it was deleted. Its `updatedBy` is the user who deleted it.
        canRestore: { type: boolean, description: Whether the caller has the permission. }
    TrashItem:
      x-go-type: record.JSON
      x-go-type-import: { path: entente/server/internal/record }
      allOf:
        - $ref: '#/components/schemas/TrashRecord'
        - type: object
          required: [prerequisites]
          properties:
            prerequisites:
              type: array
              description: The records in the trash that must be restored first, in that order.
              items: { $ref: '#/components/schemas/TrashRecord' }
