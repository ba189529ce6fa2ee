paths:
  /jobs/{id}:
    get:
      operationId: getJob
      summary: Returns a background job that the caller started.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The job.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Job' }
        default: { $ref: '#/components/responses/Error' }
  /jobs/{id}/download-url:
    get:
      operationId: getJobDownloadUrl
      summary: Signs a link to the file that a finished job produced.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The link.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DownloadLink' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Job:
      type: object
      required:
        - id
        - kind
        - title
        - status
        - completedCount
        - totalCount
        - result
        - message
        - file
        - createdAt
        - finishedAt
      properties:
        id: { type: string, format: uuid }
        kind: { type: string }
        title: { type: string }
        status: { type: string, enum: [pending, running, done, failed] }
        completedCount: { type: integer }
        totalCount: { type: integer, description: 0 while the amount of work is unknown. }
        result: { type: object, additionalProperties: true }
        message: { type: string, description: 'A summary, or the reason of a failure, for users.' }
        file:
          type: object
          nullable: true
          x-go-type-name: JobFile
          required: [fileName, mimeType, sizeBytes]
          properties:
            fileName: { type: string }
            mimeType: { type: string }
            sizeBytes: { type: integer, format: int64 }
        createdAt: { type: string, format: date-time }
        finishedAt: { type: string, format: date-time, nullable: true }
