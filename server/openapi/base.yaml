openapi: 3.0.3
info:
  title: Entente API
  version: 1.0.0
  description: >-
    Every write accepts an Idempotency-Key header. docs/reference/api.md describes the conventions
    that all operations share.
security:
  - bearerAuth: []
paths:
  /health:
    get:
      operationId: getHealth
      summary: Reports whether PostgreSQL and Redis answer.
      security: []
      responses:
        '200': { description: Both answer. }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor:
      name: cursor
      in: query
      allowEmptyValue: true
      description: The nextCursor of the previous page.
      schema: { type: string, maxLength: 4000 }
    Limit:
      name: limit
      in: query
      description: The page size; 100 when omitted.
      schema: { type: integer, minimum: 1, maximum: 2000 }
    Search:
      name: search
      in: query
      allowEmptyValue: true
      description: Text to match. Even an empty one orders the list by name.
      schema: { type: string, maxLength: 200 }
    UpdatedSince:
      name: updatedSince
      in: query
      description: Lists records with a later syncTimestamp, tombstones included.
      schema: { type: string, format: date-time }
    UpdatedAt:
      name: updatedAt
      in: query
      description: The updatedAt that the client last read. Another value answers 409.
      schema: { type: string, format: date-time }
  responses:
    Error:
      description: The request was refused or failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string }
        fieldErrors: { type: object, additionalProperties: { type: string } }
        currentRecord: { type: object, additionalProperties: true }
        existingRecordId: { type: string, format: uuid }
    Tombstone:
      type: object
      description: A record that is deleted, or that the caller may no longer see.
      additionalProperties: false
      required: [id, syncTimestamp, deletedAt]
      properties:
        id: { type: string, format: uuid }
        syncTimestamp: { type: string, format: date-time }
        deletedAt: { type: string, format: date-time }
        mergedIntoId:
          { type: string, format: uuid, description: The record that a merge kept instead. }
    ChangeSet:
      type: object
      description: Every record that an action changed.
      x-go-type: record.ChangeSet
      x-go-type-import: { path: entente/server/internal/record }
      required: [changes]
      properties:
        changes:
          type: array
          items:
            type: object
            required: [entity, record, previousUpdatedAt]
            properties:
              entity: { type: string }
              record: { type: object, additionalProperties: true }
              previousUpdatedAt: { type: string, format: date-time, nullable: true }
    Tone:
      type: string
      description: A colour of the app's theme.
      enum: [primary, success, warning, danger, info, neutral]
