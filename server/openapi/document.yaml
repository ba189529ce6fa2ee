x-fragments:
  - &documentResponses
    '201':
      description: The document.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Document' }
    default: { $ref: '#/components/responses/Error' }
  - &file { type: string, format: binary, description: At most 25 MiB; the last part. }
x-entities:
  documents:
    schema: Document
    description: The file fields describe the newest version.
    operations: [list, get, update, delete, restore]
    required: [title]
    properties:
      title: { type: string, maxLength: 200 }
      category: { type: string, maxLength: 100 }
      linkedType: { $ref: '#/components/schemas/DocumentLinkedType' }
      linkedId: { type: string, format: uuid }
      version: { type: integer, readOnly: true }
      fileName: { type: string, readOnly: true }
      mimeType: { type: string, readOnly: true }
      sizeBytes: { type: integer, readOnly: true }
      uploadedBy: { type: string, format: uuid, nullable: true, readOnly: true }
      uploadedAt: { type: string, format: date-time, readOnly: true }
      previousVersions:
        type: array
        readOnly: true
        description: Oldest first.
        items: { $ref: '#/components/schemas/DocumentVersion' }
paths:
  /documents:
    post:
      operationId: uploadDocument
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [linkedType, linkedId, file]
              properties:
                id:
                  type: string
                  format: uuid
                  description: Repeating an upload with the same id returns the first document.
                title: { type: string, maxLength: 200, description: The file name when omitted. }
                category: { type: string, maxLength: 100 }
                linkedType: { $ref: '#/components/schemas/DocumentLinkedType' }
                linkedId: { type: string, format: uuid }
                file: *file
      responses: *documentResponses
  /documents/{id}/versions:
    post:
      operationId: uploadDocumentVersion
      summary: Adds a version; the earlier ones are kept.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties: { file: *file }
      responses: *documentResponses
  /documents/{id}/download-url:
    get:
      operationId: getDocumentDownloadUrl
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - name: version
          in: query
          description: The newest when omitted.
          schema: { type: integer, minimum: 1 }
      responses:
        '200':
          description: The link.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DownloadLink' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    DocumentLinkedType:
      type: string
      description: Only the server links a document to correspondence.
      enum: [org, contact, sale, correspondence]
    DocumentVersion:
      type: object
      required: [version, fileName, mimeType, sizeBytes, uploadedBy, uploadedAt]
      properties:
        version: { type: integer }
        fileName: { type: string }
        mimeType: { type: string }
        sizeBytes: { type: integer }
        uploadedBy: { type: string, format: uuid, nullable: true }
        uploadedAt: { type: string, format: date-time }
