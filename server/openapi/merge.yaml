x-merge-preview: &mergePreview
  summary: Compares the record in the path, which would be kept, with the one to merge into it.
  parameters:
    - $ref: '#/components/parameters/Id'
    - { name: mergedId, in: query, required: true, schema: { type: string, format: uuid } }
  responses:
    '200':
      description: What the merge would do.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/MergePreview' }
    default: { $ref: '#/components/responses/Error' }

x-merge: &merge
  summary: Merges another record into the one in the path, as one transaction.
  parameters:
    - $ref: '#/components/parameters/Id'
  requestBody:
    required: true
    content:
      application/json:
        schema: { $ref: '#/components/schemas/MergeRequest' }
  responses:
    '200':
      description: The changed records.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ChangeSet' }
    default: { $ref: '#/components/responses/Error' }

x-entities:
  distinct-pairs:
    schema: DistinctPair
    operations: [list, get, create, delete]
    required: [recordType, firstId, secondId]
    properties:
      recordType: { $ref: '#/components/schemas/ConnectionEndType' }
      firstId: { type: string, format: uuid }
      secondId: { type: string, format: uuid }

paths:
  /contacts/{id}/merge-preview:
    get: { operationId: previewContactMerge, <<: *mergePreview }
  /contacts/{id}/merge:
    post: { operationId: mergeContacts, <<: *merge }
  /organizations/{id}/merge-preview:
    get: { operationId: previewOrganizationMerge, <<: *mergePreview }
  /organizations/{id}/merge:
    post: { operationId: mergeOrganizations, <<: *merge }

components:
  schemas:
    MergeRequest:
      type: object
      additionalProperties: false
      required: [mergedId, keptUpdatedAt, mergedUpdatedAt]
      properties:
        mergedId: { type: string, format: uuid, description: May be a deleted record. }
        keptUpdatedAt: { type: string, format: date-time }
        mergedUpdatedAt: { type: string, format: date-time }
        takenFields:
          type: array
          description: The preview's choices for which the merged record's value wins.
          maxItems: 50
          items: { type: string, maxLength: 50 }
          x-go-type-skip-optional-pointer: true
    MergePreview:
      type: object
      additionalProperties: false
      required: [kept, merged, choices, additions, moveCounts, refusal]
      properties:
        kept: &mergeRecord
          type: object
          additionalProperties: true
          x-go-type: record.JSON
          x-go-type-import: { path: entente/server/internal/record }
        merged: *mergeRecord
        choices:
          type: array
          description: >-
            The fields that both records fill differently. `address` stands for the whole address,
            and `socialUrls.linkedin` for one profile.
          items: { type: string }
        additions:
          type: array
          description: The fields in which the kept record gains something without a choice.
          items: { type: string }
        moveCounts:
          type: object
          description: The number of rows that refer to the merged record, by table name.
          additionalProperties: { type: integer }
        refusal:
          type: string
          description: Why the caller cannot merge these two this way round, or empty.
