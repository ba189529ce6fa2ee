# Generated from openapi/*.yaml by `npm run generate`. Do not edit.
openapi: 3.0.3
info:
  title: Entente API
  version: 1.0.0
  description: Every write accepts an Idempotency-Key header. docs/reference/api.md describes the
    conventions that all operations share.
security:
  - bearerAuth: []
paths:
  /health:
    get:
      operationId: getHealth
      summary: Reports whether PostgreSQL and Redis answer.
      security: []
      responses:
        "200":
          description: Both answer.
        default:
          $ref: "#/components/responses/Error"
  /contacts:
    get:
      operationId: listContacts
      tags:
        - records
      x-entity: contacts
      x-entity-operation: list
      parameters:
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Search"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ContactPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createContact
      tags:
        - records
      x-entity: contacts
      x-entity-operation: create
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ContactCreate"
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Contact"
        default:
          $ref: "#/components/responses/Error"
  /contacts/{id}:
    get:
      operationId: getContact
      tags:
        - records
      x-entity: contacts
      x-entity-operation: get
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Contact"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateContact
      tags:
        - records
      x-entity: contacts
      x-entity-operation: update
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ContactPatch"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Contact"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteContact
      tags:
        - records
      x-entity: contacts
      x-entity-operation: delete
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/UpdatedAt"
      responses:
        "204":
          description: The record is deleted, or already was.
        default:
          $ref: "#/components/responses/Error"
  /contacts/{id}/restore:
    post:
      operationId: restoreContact
      tags:
        - records
      x-entity: contacts
      x-entity-operation: restore
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Contact"
        default:
          $ref: "#/components/responses/Error"
  /contacts/bulk-update:
    post:
      operationId: bulkUpdateContacts
      summary: Changes the labels or the owner of several contacts, all or none.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RelationBulkUpdate"
      responses:
        "200":
          description: The changed records.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ChangeSet"
        default:
          $ref: "#/components/responses/Error"
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
    Cursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page.
      schema:
        type: string
        maxLength: 4000
    Limit:
      name: limit
      in: query
      description: The page size; 100 when omitted.
      schema:
        type: integer
        minimum: 1
        maximum: 2000
    Search:
      name: search
      in: query
      allowEmptyValue: true
      description: Text to match. Even an empty one orders the list by name.
      schema:
        type: string
        maxLength: 200
    UpdatedSince:
      name: updatedSince
      in: query
      description: Lists records with a later syncTimestamp, tombstones included.
      schema:
        type: string
        format: date-time
    UpdatedAt:
      name: updatedAt
      in: query
      description: The updatedAt that the client last read. Another value answers 409.
      schema:
        type: string
        format: date-time
  responses:
    Error:
      description: The request was refused or failed.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Error"
  schemas:
    Error:
      type: object
      required:
        - code
        - message
      properties:
        code:
          type: string
        message:
          type: string
        fieldErrors:
          type: object
          additionalProperties:
            type: string
        currentRecord:
          type: object
          additionalProperties: true
        existingRecordId:
          type: string
          format: uuid
    Tombstone:
      type: object
      description: A record that is deleted, or that the caller may no longer see.
      additionalProperties: false
      required:
        - id
        - syncTimestamp
        - deletedAt
      properties:
        id:
          type: string
          format: uuid
        syncTimestamp:
          type: string
          format: date-time
        deletedAt:
          type: string
          format: date-time
    ChangeSet:
      type: object
      description: Every record that an action changed.
      x-go-type: record.ChangeSet
      x-go-type-import:
        path: entente/server/internal/record
      required:
        - changes
      properties:
        changes:
          type: array
          items:
            type: object
            required:
              - entity
              - record
              - previousUpdatedAt
            properties:
              entity:
                type: string
              record:
                type: object
                additionalProperties: true
              previousUpdatedAt:
                type: string
                format: date-time
                nullable: true
    Tone:
      type: string
      description: A colour of the app's theme.
      enum:
        - primary
        - success
        - warning
        - danger
        - info
        - neutral
    Contact:
      type: object
      x-go-type: record.JSON
      x-go-type-import:
        path: entente/server/internal/record
      additionalProperties: false
      required:
        - id
        - createdAt
        - updatedAt
        - syncTimestamp
        - createdBy
        - updatedBy
        - salutation
        - firstName
        - lastName
        - email
        - otherEmails
        - phone
        - mobilePhone
        - address
        - postcode
        - city
        - region
        - country
        - lat
        - lng
        - socialUrls
        - labels
        - notes
        - ownerId
        - attentionThresholdDays
        - optOut
        - optOutAt
        - optOutSource
        - lastActivityAt
        - sortKey
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        syncTimestamp:
          type: string
          format: date-time
        createdBy:
          type: string
          format: uuid
          nullable: true
        updatedBy:
          type: string
          format: uuid
          nullable: true
        salutation:
          type: string
          maxLength: 100
        firstName:
          type: string
          maxLength: 200
        lastName:
          type: string
          maxLength: 200
        email:
          type: string
          maxLength: 254
        otherEmails:
          type: array
          maxItems: 50
          items:
            type: string
            maxLength: 254
        phone:
          type: string
          maxLength: 50
        mobilePhone:
          type: string
          maxLength: 50
        address:
          type: string
          maxLength: 500
        postcode:
          type: string
          maxLength: 20
        city:
          type: string
          maxLength: 200
        region:
          type: string
          maxLength: 200
        country:
          type: string
          maxLength: 2
          description: An ISO 3166-1 alpha-2 code.
        lat:
          type: number
          minimum: -90
          maximum: 90
          nullable: true
        lng:
          type: number
          minimum: -180
          maximum: 180
          nullable: true
        socialUrls:
          type: object
          maxProperties: 20
          additionalProperties:
            type: string
            maxLength: 2000
        labels:
          type: array
          maxItems: 100
          items:
            type: string
            format: uuid
        notes:
          type: string
          maxLength: 20000
        ownerId:
          type: string
          format: uuid
          description: The caller when omitted.
        attentionThresholdDays:
          type: integer
          minimum: 7
          maximum: 365
          nullable: true
        optOut:
          type: boolean
        optOutAt:
          type: string
          format: date-time
          nullable: true
          readOnly: true
        optOutSource:
          type: string
          readOnly: true
          description: How the opt-out came about, such as manual, unsubscribe or import.
        lastActivityAt:
          type: string
          format: date-time
          nullable: true
          readOnly: true
        sortKey:
          type: string
          readOnly: true
    ContactPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            anyOf:
              - $ref: "#/components/schemas/Contact"
              - $ref: "#/components/schemas/Tombstone"
        nextCursor:
          type: string
          nullable: true
    ContactCreate:
      type: object
      additionalProperties: false
      required:
        - lastName
      properties:
        id:
          type: string
          format: uuid
        salutation:
          type: string
          maxLength: 100
          nullable: true
        firstName:
          type: string
          maxLength: 200
          nullable: true
        lastName:
          type: string
          maxLength: 200
        email:
          type: string
          maxLength: 254
          nullable: true
        otherEmails:
          type: array
          maxItems: 50
          items:
            type: string
            maxLength: 254
          nullable: true
        phone:
          type: string
          maxLength: 50
          nullable: true
        mobilePhone:
          type: string
          maxLength: 50
          nullable: true
        address:
          type: string
          maxLength: 500
          nullable: true
        postcode:
          type: string
          maxLength: 20
          nullable: true
        city:
          type: string
          maxLength: 200
          nullable: true
        region:
          type: string
          maxLength: 200
          nullable: true
        country:
          type: string
          maxLength: 2
          description: An ISO 3166-1 alpha-2 code.
          nullable: true
        lat:
          type: number
          minimum: -90
          maximum: 90
          nullable: true
        lng:
          type: number
          minimum: -180
          maximum: 180
          nullable: true
        socialUrls:
          type: object
          maxProperties: 20
          additionalProperties:
            type: string
            maxLength: 2000
          nullable: true
        labels:
          type: array
          maxItems: 100
          items:
            type: string
            format: uuid
          nullable: true
        notes:
          type: string
          maxLength: 20000
          nullable: true
        ownerId:
          type: string
          format: uuid
          description: The caller when omitted.
        attentionThresholdDays:
          type: integer
          minimum: 7
          maximum: 365
          nullable: true
        optOut:
          type: boolean
    ContactPatch:
      type: object
      additionalProperties: false
      required:
        - updatedAt
      properties:
        updatedAt:
          type: string
          format: date-time
        salutation:
          type: string
          maxLength: 100
          nullable: true
        firstName:
          type: string
          maxLength: 200
          nullable: true
        lastName:
          type: string
          maxLength: 200
        email:
          type: string
          maxLength: 254
          nullable: true
        otherEmails:
          type: array
          maxItems: 50
          items:
            type: string
            maxLength: 254
          nullable: true
        phone:
          type: string
          maxLength: 50
          nullable: true
        mobilePhone:
          type: string
          maxLength: 50
          nullable: true
        address:
          type: string
          maxLength: 500
          nullable: true
        postcode:
          type: string
          maxLength: 20
          nullable: true
        city:
          type: string
          maxLength: 200
          nullable: true
        region:
          type: string
          maxLength: 200
          nullable: true
        country:
          type: string
          maxLength: 2
          description: An ISO 3166-1 alpha-2 code.
          nullable: true
        lat:
          type: number
          minimum: -90
          maximum: 90
          nullable: true
        lng:
          type: number
          minimum: -180
          maximum: 180
          nullable: true
        socialUrls:
          type: object
          maxProperties: 20
          additionalProperties:
            type: string
            maxLength: 2000
          nullable: true
        labels:
          type: array
          maxItems: 100
          items:
            type: string
            format: uuid
          nullable: true
        notes:
          type: string
          maxLength: 20000
          nullable: true
        ownerId:
          type: string
          format: uuid
          description: The caller when omitted.
        attentionThresholdDays:
          type: integer
          minimum: 7
          maximum: 365
          nullable: true
        optOut:
          type: boolean
    RelationBulkUpdate:
      type: object
      additionalProperties: false
      required:
        - ids
      properties:
        ids:
          type: array
          minItems: 1
          maxItems: 1000
          items:
            type: string
            format: uuid
        addLabels:
          type: array
          maxItems: 100
          items:
            type: string
            format: uuid
        removeLabels:
          type: array
          maxItems: 100
          items:
            type: string
            format: uuid
        ownerId:
          type: string
          format: uuid
