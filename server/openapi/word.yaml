x-entities:
  word-templates:
    schema: WordTemplate
    operations: [list, get, update, delete, restore]
    required: [name]
    properties:
      name: { type: string, maxLength: 200 }
      shared: { type: boolean }
      mapping:
        type: object
        maxProperties: 200
        description: >-
          What fills each of fieldNames: the name of a merge field, `empty`, or `keep` for the text
          as typed. A template can be merged once every field has an entry.
        additionalProperties: { type: string, maxLength: 50 }
      fieldNames: { type: array, items: { type: string }, readOnly: true }
      fileName: { type: string, readOnly: true }
      sizeBytes: { type: integer, readOnly: true }
      version: { type: integer, readOnly: true, description: Increases when the file is replaced. }
paths:
  /word-templates/upload:
    post:
      operationId: uploadWordTemplate
      summary: Stores a .docx file as a template, and maps the fields whose names are known.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                id: { type: string, format: uuid, description: The template whose file to replace. }
                file: { type: string, format: binary }
      responses: &templateResponses
        '201':
          description: The template.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WordTemplate' }
        default: { $ref: '#/components/responses/Error' }
  /word-templates/starter:
    post:
      operationId: createStarterWordTemplate
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [kind]
              properties:
                kind: { type: string, enum: [letter, proposal] }
      responses: *templateResponses
  /word-templates/{id}/download-url:
    get:
      operationId: getWordTemplateDownloadUrl
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: version
          in: query
          description: Tells versions apart in a client's cache. The current file is always served.
          schema: { type: integer }
      responses:
        '200':
          description: The link.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DownloadLink' }
        default: { $ref: '#/components/responses/Error' }
  /word-templates/{id}/merge:
    post:
      operationId: startWordMerge
      summary: >-
        Starts a job that stores a merged document on each selected record, archives it as a letter,
        and offers all of them as one file.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WordMergeRequest' }
      responses:
        '202':
          description: The job.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Job' }
        default: { $ref: '#/components/responses/Error' }
  /word-fields:
    get:
      operationId: listWordFields
      summary: Lists the merge fields that a Word template can use.
      responses:
        '200':
          description: The fields.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/WordField' } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    WordMergeRequest:
      type: object
      additionalProperties: false
      required: [selection]
      properties:
        selection: { $ref: '#/components/schemas/QuerySelection' }
        isPreview:
          type: boolean
          x-go-type-skip-optional-pointer: true
          description: Merges only the first record, and stores nothing on it.
    WordField:
      type: object
      required: [name, label, group]
      properties:
        name: { type: string }
        label: { type: string }
        group: { type: string }
