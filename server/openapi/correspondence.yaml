x-fragments:
  - &error { $ref: '#/components/responses/Error' }
  - &optionalId { type: string, format: uuid, nullable: true }
  - &emails { type: array, maxItems: 500, items: { type: string, maxLength: 254 } }
  - &correspondenceContent
    application/json:
      schema: { $ref: '#/components/schemas/Correspondence' }
x-entities:
  correspondence:
    schema: Correspondence
    description: >-
      An archived e-mail or a letter. POST registers a letter, or a mail that was sent from another
      program. Of a mail that was archived or sent by the server, only the links and the status
      can be changed.
    createOnly: [channel, from, to, cc]
    optionalInResponse: [body, isDuplicate]
    isSearchable: true
    listParameters:
      - name: bulkContactId
        in: query
        description: Lists only the bulk mail that this contact got.
        schema: { type: string, format: uuid }
    properties:
      direction: { type: string, enum: [in, out] }
      channel: { type: string, enum: [email, letter] }
      kind: { type: string, enum: [personal, automatic, bounce, delay, bulk], readOnly: true }
      status:
        type: string
        enum: [archived, review, dismissed]
        description: A mail in review becomes archived when it is linked to a record.
      source:
        type: string
        enum: [manual, server, file, archive_mailbox, personal_mailbox]
        readOnly: true
      subject: { type: string, maxLength: 998 }
      body:
        type: string
        maxLength: 2097152
        description: Plain text; left out of a pull and a search.
      snippet: { type: string, readOnly: true }
      from: { type: string, maxLength: 254 }
      fromName: { type: string, readOnly: true }
      to: *emails
      cc: *emails
      replyTo: { <<: *emails, readOnly: true }
      sentAt: { type: string, format: date-time }
      isDateMissing:
        type: boolean
        readOnly: true
        description: The mail has no date, so sentAt is the time of archiving.
      userId: { <<: *optionalId, readOnly: true, description: The colleague whose mail it is. }
      contactId: { <<: *optionalId, description: The first of contactIds. }
      contactIds: { type: array, maxItems: 500, items: { type: string, format: uuid } }
      organizationId: *optionalId
      saleId: *optionalId
      campaignId: { <<: *optionalId, readOnly: true }
      documentId: { <<: *optionalId, description: The original file or the scan of a letter. }
      sortKey: { type: string, readOnly: true, description: Orders a search newest first. }
      threadId: { type: string, format: uuid, readOnly: true }
      attachments:
        type: array
        readOnly: true
        items: { $ref: '#/components/schemas/CorrespondenceAttachment' }
      deliveryStatuses:
        type: array
        readOnly: true
        items:
          type: object
          required: [recipient, action, status]
          properties:
            recipient: { type: string }
            action: { type: string }
            status: { type: string }
      isDuplicate:
        type: boolean
        readOnly: true
        description: Only in the answer to a file that had been archived before.
  bounces:
    schema: Bounce
    description: An address of a contact that a mail server reported as unusable.
    operations: [list, get, update, delete]
    properties:
      email: { type: string, readOnly: true }
      contactId: { type: string, format: uuid, readOnly: true }
      bouncedAt: { type: string, format: date-time, readOnly: true }
      isAnswered: { type: boolean, description: A user has said whether the person has left. }
paths:
  /correspondence/archive:
    post:
      operationId: archiveCorrespondence
      x-max-body-bytes: 37748736
      summary: Archives an .eml or .msg file. The ids add links to those that matching finds.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                contactId: { type: string, format: uuid }
                organizationId: { type: string, format: uuid }
                saleId: { type: string, format: uuid }
                file: { type: string, format: binary, description: At most 35 MiB; the last part. }
      responses:
        '200': { description: The mail was archived before., content: *correspondenceContent }
        '201': { description: The archived mail., content: *correspondenceContent }
        default: *error
  /correspondence/{id}/content:
    get:
      operationId: getCorrespondenceContent
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - name: attachmentId
          in: query
          description: The documentId of an attached message, to read that one instead.
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: The readable content.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CorrespondenceContent' }
        default: *error
  /correspondence/{id}/eml:
    get:
      operationId: downloadCorrespondence
      summary: Returns any mail or letter as an .eml file.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The file.
          content:
            message/rfc822:
              schema: { type: string, format: binary }
        default: *error
components:
  schemas:
    CorrespondenceAttachment:
      type: object
      required: [documentId, name, mimeType, sizeBytes, isInline, isMessage]
      properties:
        documentId: { type: string, format: uuid }
        name: { type: string }
        mimeType: { type: string }
        sizeBytes: { type: integer }
        isInline: { type: boolean, description: An image that the HTML shows. }
        isMessage: { type: boolean }
    CorrespondenceContent:
      type: object
      required: [subject, from, text, quotedText, html, hasRemoteImages]
      properties:
        subject: { type: string }
        from: { type: string }
        text: { type: string }
        quotedText: { type: string, description: The earlier messages that follow text. }
        html:
          type: string
          description: Sanitized. A remote image has data-remote-src in place of src.
        hasRemoteImages: { type: boolean }
