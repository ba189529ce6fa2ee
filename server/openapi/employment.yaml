x-entities:
  employments:
    schema: Employment
    required: [contactId, organizationId, startDate]
    createOnly: [contactId]
    properties:
      contactId: { type: string, format: uuid }
      organizationId: { type: string, format: uuid }
      roleTitle: { type: string, maxLength: 200 }
      startDate: { type: string, format: date, nullable: true, description: Null when unknown. }
      endDate: { type: string, format: date, nullable: true }
      isPrimary:
        type: boolean
        description: Demotes the contact's other employments. A past employment is saved as false.

paths:
  /contacts/{id}/change-job:
    post:
      operationId: changeJob
      summary: Records a job change as one transaction.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/JobChange' }
      responses:
        '200':
          description: The changed records.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChangeSet' }
        default: { $ref: '#/components/responses/Error' }

components:
  schemas:
    JobChange:
      type: object
      additionalProperties: false
      properties:
        endedEmployment:
          type: object
          additionalProperties: false
          required: [id, endDate]
          properties:
            id: { type: string, format: uuid }
            endDate: { type: string, format: date }
        newEmployment:
          type: object
          description: Becomes primary unless the contact keeps another primary employment.
          additionalProperties: false
          required: [id, organizationId, startDate]
          properties:
            id: { type: string, format: uuid }
            organizationId: { type: string, format: uuid }
            roleTitle: &roleTitle
              type: string
              maxLength: 200
              x-go-type-skip-optional-pointer: true
            startDate: { type: string, format: date }
        suggestionId: { type: string, format: uuid, description: The job suggestion to accept. }
        moveEmailToOther: { type: boolean, x-go-type-skip-optional-pointer: true }
        newEmail: { type: string, maxLength: 254, x-go-type-skip-optional-pointer: true }
        successor:
          type: object
          description: Starts at the organization of endedEmployment.
          additionalProperties: false
          required: [employmentId, contactId, startDate]
          properties:
            employmentId: { type: string, format: uuid }
            contactId: { type: string, format: uuid }
            roleTitle: *roleTitle
            startDate: { type: string, format: date }
        call:
          type: object
          description: A call of 15 minutes with the contact, at the new organization.
          additionalProperties: false
          required: [id, subject, startAt]
          properties:
            id: { type: string, format: uuid }
            subject: { type: string, maxLength: 300 }
            startAt: { type: string, format: date-time }
