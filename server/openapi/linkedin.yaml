x-entities:
  job-suggestions:
    schema: JobSuggestion
    description: A job on LinkedIn that differs from the contact's current employments.
    operations: [list, get, update]
    properties:
      contactId: { type: string, format: uuid, readOnly: true }
      company: { type: string, readOnly: true }
      position: { type: string, readOnly: true }
      organizationId:
        type: string
        format: uuid
        nullable: true
        readOnly: true
        description: The organization of that name, if there was one.
      status: { type: string, enum: [open, accepted, dismissed] }

paths:
  /linkedin/review:
    post:
      operationId: reviewLinkedInExport
      summary: Matches the connections in a ZIP export or in Connections.csv. Stores nothing.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '200':
          description: The people in the file, by name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LinkedInReview' }
        default: { $ref: '#/components/responses/Error' }
  /linkedin/import:
    post:
      operationId: importLinkedInConnections
      summary: Applies the user's choices in one transaction. Repeating it creates nothing.
      x-max-body-bytes: 2097152
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LinkedInImport' }
      responses:
        '200':
          description: What was stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LinkedInImportResult' }
        default: { $ref: '#/components/responses/Error' }

components:
  schemas:
    LinkedInConnection:
      type: object
      additionalProperties: false
      required: [firstName, lastName, profileUrl, email, company, position]
      properties:
        firstName: { type: string, maxLength: 100 }
        lastName: { type: string, minLength: 1, maxLength: 100 }
        profileUrl: { type: string, maxLength: 500, x-go-name: ProfileURL }
        email: { type: string, maxLength: 254 }
        company: { type: string, maxLength: 200 }
        position: { type: string, maxLength: 200 }
        connectedOn: { type: string, format: date }
    LinkedInCandidate:
      type: object
      required: [contactId, name, roleTitle, organizationName, isKnown, hasJobChange]
      properties:
        contactId: { type: string, format: uuid }
        name: { type: string }
        roleTitle: { type: string }
        organizationName: { type: string }
        isKnown: { type: boolean, description: The caller is already listed as knowing them. }
        hasJobChange: { type: boolean, description: Linking would add a job suggestion. }
    LinkedInPerson:
      type: object
      required: [connection, match, candidates]
      properties:
        connection: { $ref: '#/components/schemas/LinkedInConnection' }
        match:
          type: string
          description: What is equal. A name alone is a possible match, and none is a new person.
          enum: [profile, email, nameAndCompany, name, none]
          x-go-type: string
        candidates: { type: array, items: { $ref: '#/components/schemas/LinkedInCandidate' } }
    LinkedInReview:
      type: object
      required: [people, unnamedCount, warnings]
      properties:
        people: { type: array, items: { $ref: '#/components/schemas/LinkedInPerson' } }
        unnamedCount: { type: integer, description: Rows that LinkedIn exported without a name. }
        warnings: { type: array, items: { type: string } }
    LinkedInChoice:
      type: object
      additionalProperties: false
      required: [connection]
      properties:
        connection: { $ref: '#/components/schemas/LinkedInConnection' }
        contactId:
          type: string
          format: uuid
          description: The contact to link. Without it, a contact is created unless one matches.
    LinkedInImport:
      type: object
      additionalProperties: false
      required: [choices, emailUse, createsOrganizations]
      properties:
        choices:
          type: array
          maxItems: 500
          items: { $ref: '#/components/schemas/LinkedInChoice' }
        emailUse:
          type: string
          description: other stores an address among otherEmails, which get no mailings.
          enum: [none, other, main]
          x-go-type: string
        createsOrganizations: { type: boolean, description: For the employers of new contacts. }
        labelIds:
          type: array
          description: The labels of new contacts.
          maxItems: 100
          items: { type: string, format: uuid }
          x-go-name: LabelIDs
          x-go-type-skip-optional-pointer: true
    LinkedInImportResult:
      type: object
      required: [contactCount, organizationCount, acquaintanceCount, suggestionCount, skippedCount]
      properties:
        contactCount: { type: integer }
        organizationCount: { type: integer }
        acquaintanceCount: { type: integer }
        suggestionCount: { type: integer }
        skippedCount: { type: integer, description: Choices whose contact no longer exists. }
