x-relation-details: &relationDetails
  email: { type: string, maxLength: 254, description: Stored in lower case. }
  phone: { type: string, maxLength: 50 }
  address: { type: string, maxLength: 500 }
  postcode: { type: string, maxLength: 20 }
  city: { type: string, maxLength: 200 }
  region: { type: string, maxLength: 200 }
  country: { type: string, maxLength: 2, description: An ISO 3166-1 alpha-2 code. }
  lat: { type: number, minimum: -90, maximum: 90, nullable: true }
  lng: { type: number, minimum: -180, maximum: 180, nullable: true }
  hasManualPin:
    type: boolean
    description: True once a client has set lat and lng, until the address changes. Send false to geocode again.
  socialUrls:
    type: object
    description: Profile URLs by network name.
    maxProperties: 20
    additionalProperties: { type: string, maxLength: 2000 }
  labels: { type: array, maxItems: 100, items: { type: string, format: uuid } }
  notes: { type: string, maxLength: 20000 }
  ownerId: { type: string, format: uuid, description: The caller when omitted. }
  sortKey: { type: string, readOnly: true, description: The name in lower case without accents. }

x-relation-filters:
  - &labelFilter
    name: labelId
    in: query
    description: Keeps the records that have any of these labels.
    schema: { type: array, maxItems: 100, items: { type: string, format: uuid } }
  - &ownerFilter
    name: ownerId
    in: query
    schema: { type: string, format: uuid }
  - &concernFilter
    name: concernId
    in: query
    description: Keeps this organization and those under it, or their current employees.
    schema: { type: string, format: uuid }

x-bulk-update: &bulkUpdate
  summary: Changes the labels or the owner of several records, all or none.
  requestBody:
    required: true
    content:
      application/json:
        schema: { $ref: '#/components/schemas/RelationBulkUpdate' }
  responses:
    '200':
      description: The changed records.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ChangeSet' }
    default: { $ref: '#/components/responses/Error' }

x-entities:
  contacts:
    schema: Contact
    isSearchable: true
    listParameters:
      - *labelFilter
      - *ownerFilter
      - *concernFilter
      - name: employedOn
        in: query
        description: The date that concernId takes as today. Defaults to the database's date.
        schema: { type: string, format: date }
    required: [lastName]
    properties:
      salutation: { type: string, maxLength: 100 }
      firstName: { type: string, maxLength: 200 }
      lastName: { type: string, maxLength: 200 }
      <<: *relationDetails
      otherEmails: { type: array, maxItems: 50, items: { type: string, maxLength: 254 } }
      mobilePhone: { type: string, maxLength: 50 }
      attentionThresholdDays: { type: integer, minimum: 7, maximum: 365, nullable: true }
      optOut: { type: boolean }
      optOutAt: { type: string, format: date-time, nullable: true, readOnly: true }
      optOutSource:
        type: string
        readOnly: true
        description: How the opt-out came about, such as manual, unsubscribe or import.
      lastActivityAt: { type: string, format: date-time, nullable: true, readOnly: true }
  organizations:
    schema: Organization
    isSearchable: true
    listParameters: [*labelFilter, *ownerFilter, *concernFilter]
    required: [name]
    properties:
      name: { type: string, maxLength: 300 }
      regNo: { type: string, maxLength: 50 }
      website: { type: string, maxLength: 2000 }
      parentId: { type: string, format: uuid, nullable: true, description: Only an admin sets it. }
      <<: *relationDetails
  labels:
    schema: Label
    required: [name]
    properties:
      name: { type: string, maxLength: 50 }
      color: { $ref: '#/components/schemas/Tone' }

paths:
  /contacts/bulk-update:
    post: { operationId: bulkUpdateContacts, <<: *bulkUpdate }
  /organizations/bulk-update:
    post: { operationId: bulkUpdateOrganizations, <<: *bulkUpdate }

components:
  schemas:
    RelationBulkUpdate:
      type: object
      additionalProperties: false
      required: [ids]
      properties:
        ids: { type: array, minItems: 1, maxItems: 1000, items: { type: string, format: uuid } }
        addLabels: &labelIds
          type: array
          maxItems: 100
          items: { type: string, format: uuid }
          x-go-type-skip-optional-pointer: true
        removeLabels: *labelIds
        ownerId: { type: string, format: uuid }
