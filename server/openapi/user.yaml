x-entities:
  users:
    schema: User
    operations: [list, get, update]
    required: [name]
    properties:
      email: { type: string, readOnly: true }
      name: { type: string, maxLength: 200 }
      role: { $ref: '#/components/schemas/UserRole' }
      active: { type: boolean, readOnly: true }
  preferences:
    schema: Preferences
    description: Private to one user, whose id it has.
    operations: [list, get, update]
    required: [timeZone]
    properties:
      attentionThresholdDays: { type: integer, minimum: 7, maximum: 365 }
      timeZone: { type: string, maxLength: 100, description: An IANA time zone name. }
      mutedNotificationKinds:
        type: array
        maxItems: 50
        items: { type: string, maxLength: 50 }
      remindersEnabled: { type: boolean }
      digestEnabled: { type: boolean }
      digestHour: { type: integer, minimum: 0, maximum: 23 }
components:
  schemas:
    UserRole:
      type: string
      enum: [admin, manager, sales, marketing]
paths:
  /users/{id}/deactivate:
    post:
      operationId: deactivateUser
      summary: Ends a user's access at once, and starts a job that hands over their records.
      description: For a user who is already inactive, it only hands over what they still own.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [successorId]
              properties:
                successorId: { type: string, format: uuid }
      responses:
        '202':
          description: The inactive user and the job.
          content:
            application/json:
              schema:
                type: object
                required: [user, job]
                properties:
                  user: { $ref: '#/components/schemas/User' }
                  job: { $ref: '#/components/schemas/Job' }
        default: { $ref: '#/components/responses/Error' }
  /users/{id}/reactivate:
    post:
      operationId: reactivateUser
      summary: Lets a user sign in again. Records that were handed over stay with the successor.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The active user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
