paths:
  /exports:
    post:
      operationId: startExport
      summary: Starts a job that writes a selection of records, or the table of a report, to a file.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ExportRequest' }
      responses:
        '202':
          description: The job.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Job' }
        default: { $ref: '#/components/responses/Error' }
  /live-links:
    get:
      operationId: listLiveLinks
      summary: Lists the caller's calendar feed and spreadsheet links.
      responses:
        '200':
          description: The links, oldest first.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/LiveLink' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createLiveLink
      summary: Turns on the caller's link to a query, or without queryId to their calendar.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                queryId: { type: string, format: uuid }
      responses:
        '201':
          description: The new link, or the one that was already on.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LiveLink' }
        default: { $ref: '#/components/responses/Error' }
  /live-links/{id}:
    delete:
      operationId: revokeLiveLink
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: 'The link is revoked, or already was.' }
        default: { $ref: '#/components/responses/Error' }
  /live/{token}/{fileName}:
    get:
      operationId: getLiveFile
      summary: Returns the current content of a link, as its user sees it.
      security: []
      parameters:
        - { name: token, in: path, required: true, schema: { type: string, maxLength: 200 } }
        - name: fileName
          in: path
          required: true
          description: data.csv or data.xlsx for a query, and calendar.ics for a calendar.
          schema: { type: string, maxLength: 200 }
      responses:
        '200':
          description: The file.
          content:
            '*/*':
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ExportRequest:
      type: object
      description: Has either `selection` or `table`. The format vcf needs a selection of contacts.
      additionalProperties: false
      required: [format, name]
      properties:
        format: { type: string, enum: [xlsx, csv, vcf] }
        name:
          { type: string, minLength: 1, maxLength: 400, description: Names the file and its sheet. }
        selection: { $ref: '#/components/schemas/QuerySelection' }
        table: { $ref: '#/components/schemas/ExportTable' }
    ExportTable:
      type: object
      additionalProperties: false
      required: [columns, rows]
      properties:
        columns:
          type: array
          minItems: 1
          maxItems: 100
          items: { $ref: '#/components/schemas/ExportColumn' }
        rows:
          type: array
          maxItems: 5000
          description: Numbers have a decimal point, a percent is 40 for 40%, dates are YYYY-MM-DD.
          items: { type: array, maxItems: 100, items: { type: string, maxLength: 2000 } }
    ExportColumn:
      type: object
      additionalProperties: false
      required: [header, type]
      properties:
        header: { type: string, maxLength: 200 }
        type: { type: string, enum: [text, number, money, percent, date, dateTime] }
    LiveLink:
      type: object
      required: [id, queryId, url, createdAt, lastUsedAt]
      properties:
        id: { type: string, format: uuid }
        queryId: { type: string, format: uuid, nullable: true, description: Null for the calendar. }
        url: { type: string }
        createdAt: { type: string, format: date-time }
        lastUsedAt: { type: string, format: date-time, nullable: true }
