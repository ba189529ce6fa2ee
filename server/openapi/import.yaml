paths:
  /imports:
    get:
      operationId: listImports
      summary: Lists the latest 100 imports that were started; an admin sees everyone's.
      responses:
        '200':
          description: The imports, newest first, without their errors.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/ImportJob' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: uploadImport
      summary: Stores a CSV, XLSX or vCard file and suggests a mapping. Nothing is imported yet.
      x-max-body-bytes: 27262976
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                entity: { $ref: '#/components/schemas/ImportEntity' }
                file: { type: string, format: binary }
      responses:
        '201': &importResponse
          description: The import.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportJob' }
        default: { $ref: '#/components/responses/Error' }
  /imports/{id}:
    get:
      operationId: getImport
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': *importResponse
        default: { $ref: '#/components/responses/Error' }
  /imports/{id}/preview:
    post:
      operationId: previewImport
      summary: Reports what the settings would import, and changes nothing.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody: &settingsBody
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ImportSettings' }
      responses:
        '200': *importResponse
        default: { $ref: '#/components/responses/Error' }
  /imports/{id}/run:
    post:
      operationId: runImport
      summary: Starts a pending import, or resumes a failed one with its earlier settings.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody: *settingsBody
      responses:
        '202': *importResponse
        default: { $ref: '#/components/responses/Error' }
  /imports/{id}/skipped-rows:
    get:
      operationId: getImportSkippedRows
      summary: Returns the skipped rows and their reasons as an XLSX file that can be imported.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The workbook.
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ImportEntity: { type: string, enum: [contact, org, sale] }
    ImportMapping:
      type: object
      description: The field key of each imported column, by header.
      maxProperties: 256
      additionalProperties: { type: string, maxLength: 50 }
    ImportOptions:
      type: object
      additionalProperties: false
      x-go-type: importmap.Choices
      x-go-type-import: { path: entente/server/internal/importmap }
      properties:
        encoding:
          {
            type: string,
            enum:
              [
                windows-1250,
                windows-1251,
                windows-1252,
                windows-1253,
                windows-1254,
                windows-1257,
                macintosh,
              ],
          }
        sheetName: { type: string, maxLength: 100 }
        dateOrder: { type: string, enum: [dayFirst, monthFirst] }
        decimalSeparator: { type: string, enum: [point, comma] }
        labelId: { type: string, format: uuid, description: Added to every imported record. }
    ImportSettings:
      type: object
      additionalProperties: false
      properties:
        entity: { $ref: '#/components/schemas/ImportEntity' }
        mapping: { $ref: '#/components/schemas/ImportMapping' }
        options: { $ref: '#/components/schemas/ImportOptions' }
    ImportRowError:
      type: object
      required: [row, reason]
      properties:
        row: { type: integer, description: The row number or the position of a vCard. }
        reason: { type: string }
    ImportWarning:
      type: object
      description: A value that was left out of rows that were imported.
      required: [message, firstRow, rowCount]
      properties:
        message: { type: string }
        firstRow: { type: integer }
        rowCount: { type: integer }
    ImportJob:
      type: object
      required:
        [
          id,
          userId,
          entity,
          fileName,
          hasFile,
          mapping,
          options,
          status,
          message,
          rowCount,
          created,
          updated,
          skipped,
          errors,
          warnings,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        entity: { $ref: '#/components/schemas/ImportEntity' }
        fileName: { type: string }
        hasFile: { type: boolean, description: False once the uploaded file has expired. }
        mapping: { $ref: '#/components/schemas/ImportMapping' }
        options: { $ref: '#/components/schemas/ImportOptions' }
        status: { type: string, enum: [pending, running, done, failed] }
        message: { type: string, description: Why a failed import stopped. }
        rowCount: { type: integer }
        created: { type: integer }
        updated: { type: integer }
        skipped: { type: integer }
        errors: { type: array, items: { $ref: '#/components/schemas/ImportRowError' } }
        warnings: { type: array, items: { $ref: '#/components/schemas/ImportWarning' } }
        createdAt: { type: string, format: date-time }
        preview: { $ref: '#/components/schemas/ImportPreview' }
    ImportPreview:
      type: object
      description: Present in the responses of the upload and of the preview.
      required:
        [
          fields,
          columns,
          questions,
          sheetNames,
          sheetName,
          encoding,
          encodingSample,
          footerRowCount,
          rows,
          created,
          updated,
          skipped,
          newOrganizationCount,
          errors,
          warnings,
        ]
      properties:
        fields: { type: array, items: { $ref: '#/components/schemas/ImportField' } }
        columns: { type: array, items: { $ref: '#/components/schemas/ImportColumn' } }
        questions: { type: array, items: { $ref: '#/components/schemas/ImportQuestion' } }
        sheetNames: { type: array, items: { type: string } }
        sheetName: { type: string }
        encoding: { type: string }
        encodingSample:
          type: string
          description: A value that depends on an encoding that is not Unicode, or empty.
        footerRowCount: { type: integer }
        rows: { type: array, items: { $ref: '#/components/schemas/ImportPreviewRow' } }
        created: { type: integer }
        updated: { type: integer }
        skipped: { type: integer }
        newOrganizationCount: { type: integer, description: Created for contacts or sales. }
        errors: { type: array, items: { $ref: '#/components/schemas/ImportRowError' } }
        warnings: { type: array, items: { $ref: '#/components/schemas/ImportWarning' } }
    ImportField:
      type: object
      required: [key, label, kind]
      properties:
        key: { type: string }
        label: { type: string }
        kind: { type: string }
    ImportColumn:
      type: object
      required: [header, sampleValues]
      properties:
        header: { type: string }
        sampleValues: { type: array, items: { type: string } }
    ImportQuestion:
      type: object
      description: An ambiguity that the option of this name must settle before the import runs.
      x-go-type: importmap.Question
      x-go-type-import: { path: entente/server/internal/importmap }
      required: [option, header, value]
      properties:
        option: { type: string, enum: [dateOrder, decimalSeparator] }
        header: { type: string }
        value: { type: string }
    ImportPreviewRow:
      type: object
      required: [row, outcome, reason, values]
      properties:
        row: { type: integer }
        outcome: { type: string, enum: [created, updated, skipped] }
        reason: { type: string }
        values:
          type: object
          description: The values as they are stored, by field key.
          additionalProperties: { type: string }
