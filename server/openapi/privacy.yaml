x-entities:
  erasures:
    schema: Erasure
    description: >-
      The erasure of one person, by createdBy at createdAt. Erased records leave no tombstone, so a
      client that keeps a copy must remove those in recordIds.
    operations: [list, get]
    properties:
      recordIds:
        type: object
        readOnly: true
        description: The ids of the erased records, by entity name.
        additionalProperties: { type: array, items: { type: string, format: uuid } }
      hasOptOut:
        type: boolean
        readOnly: true
        description: Whether a hash of the person's addresses keeps their opt-out.
paths:
  /personal-data:
    get:
      operationId: searchPeople
      summary: Finds up to 20 contacts, deleted ones included. Admins only.
      parameters:
        - name: search
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 200 }
      responses:
        '200':
          description: The people, by name.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Person' } }
        default: { $ref: '#/components/responses/Error' }
  /contacts/{id}/personal-data:
    get:
      operationId: getPersonalData
      summary: Counts what is held about a contact, who may be deleted. Admins only.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: What an export holds, and what an erasure does.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PersonalData' }
        default: { $ref: '#/components/responses/Error' }
  /contacts/{id}/export:
    post:
      operationId: exportPerson
      summary: Starts a job that writes everything held about a contact to a ZIP file. Admins only.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '202':
          description: The job.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Job' }
        default: { $ref: '#/components/responses/Error' }
  /contacts/{id}/erase:
    post:
      operationId: erasePerson
      summary: Starts a job that erases a contact for good. Admins only.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [confirmation]
              properties:
                confirmation:
                  type: string
                  maxLength: 20
                  description: The word "erase", which the user types, in any letter case.
      responses:
        '202':
          description: The job.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Job' }
        default: { $ref: '#/components/responses/Error' }
  /workspace-exports:
    post:
      operationId: exportWorkspace
      summary: Starts a job that writes the whole workspace to a ZIP file. Admins only.
      responses:
        '202':
          description: The job.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Job' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Person:
      type: object
      required: [id, name, email, isDeleted]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        email: { type: string }
        isDeleted: { type: boolean }
    PersonalData:
      type: object
      required: [person, hasOptOut, categories, identifiers, sharedIdentifiers]
      properties:
        person: { $ref: '#/components/schemas/Person' }
        hasOptOut: { type: boolean }
        categories:
          type: array
          description: The categories that hold at least one record.
          items: { $ref: '#/components/schemas/PersonalDataCategory' }
        identifiers:
          type: array
          description: Names, addresses and numbers that an erasure removes from other records' text.
          items: { type: string }
        sharedIdentifiers:
          type: array
          description: Those that it leaves, because another contact, organization or user has them.
          items: { type: string }
    PersonalDataCategory:
      type: object
      required: [name, title, count, isErased]
      properties:
        name: { type: string }
        title: { type: string }
        count: { type: integer }
        isErased:
          { type: boolean, description: False if the records stay and only lose the person. }
