paths:
  /printouts/check:
    post:
      operationId: checkPrintout
      summary: Tells who would get a label or letter, and who would be skipped.
      requestBody: &printoutBody
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PrintoutRequest' }
      responses:
        '200':
          description: The outcome.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PrintoutCheck' }
        default: { $ref: '#/components/responses/Error' }
  /printouts:
    post:
      operationId: startPrintout
      summary: Starts a job that renders labels or letters as one PDF, and archives the letters.
      requestBody: *printoutBody
      responses:
        '202':
          description: The job. Its result has printedCount, skippedCount and pageCount.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Job' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    PrintoutRequest:
      type: object
      additionalProperties: false
      required: [kind, selection]
      properties:
        kind: { type: string, enum: [label, letter], x-go-type: string }
        selection: { $ref: '#/components/schemas/QuerySelection' }
        templateId:
          type: string
          format: uuid
          description: Required for letters. A label without one has the name and the address.
        addressSource:
          type: string
          enum: [work, own]
          x-go-type: string
          x-go-type-skip-optional-pointer: true
          description: Which address of a contact to use; `work` when omitted.
        usesOtherAddress:
          type: boolean
          x-go-type-skip-optional-pointer: true
          description: Uses the other address of a contact who lacks that of addressSource.
        sheet:
          type: string
          enum: [L7160, L7163, L7159, '5160', '5163']
          x-go-type: string
          x-go-type-skip-optional-pointer: true
          description: The label sheet; L7160 when omitted.
        startPosition:
          type: integer
          minimum: 1
          x-go-type-skip-optional-pointer: true
          description: The first free label of the first sheet, counted row by row from 1.
        windowSide:
          type: string
          enum: [left, right]
          x-go-type: string
          x-go-type-skip-optional-pointer: true
          description: The side of the envelope's window; `left` when omitted.
        isPreview:
          type: boolean
          x-go-type-skip-optional-pointer: true
          description: Renders only the first letter or the first sheet, and archives nothing.
    PrintoutCheck:
      type: object
      required: [printableCount, skippedCount, skipped, sampleLines]
      properties:
        printableCount: { type: integer }
        skippedCount: { type: integer }
        skipped:
          type: array
          description: The first 500, by name.
          items: { $ref: '#/components/schemas/PrintoutSkip' }
        sampleLines:
          type: array
          description: The first label, or the address of the first letter.
          items: { type: string }
    PrintoutSkip:
      type: object
      required: [entity, id, name, reason]
      properties:
        entity: { type: string, enum: [contact, org, sale], x-go-type: string }
        id: { type: string, format: uuid }
        name: { type: string }
        reason: { type: string, enum: [no_address, unsupported_script], x-go-type: string }
