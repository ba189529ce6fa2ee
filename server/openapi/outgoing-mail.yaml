x-fragments:
  - &optionalId { type: string, format: uuid, nullable: true }
  - &emails { type: array, maxItems: 50, items: { type: string, maxLength: 254 } }
x-entities:
  outgoing-mails:
    schema: OutgoingMail
    description: >-
      Creating one sends it, once. It is private to its sender, and keeps its content until it has
      been sent. The archived copy is the Correspondence with the same id.
    operations: [list, get, create, delete]
    required: [to]
    properties:
      to: *emails
      cc: *emails
      bcc: *emails
      subject: { type: string, maxLength: 998 }
      body: { type: string, maxLength: 200000, description: HTML; merge fields are filled in. }
      attachments:
        type: array
        maxItems: 20
        items: { $ref: '#/components/schemas/OutgoingMailAttachment' }
      parentId: { <<: *optionalId, description: The correspondence that is answered and quoted. }
      isForward: { type: boolean }
      contactId: *optionalId
      organizationId: *optionalId
      saleId: *optionalId
      status: { type: string, enum: [queued, sending, sent, failed], readOnly: true }
      failureReason: { type: string, readOnly: true }
  mail-signatures:
    schema: MailSignature
    description: Private to its user, whose id it has.
    operations: [list, get, create, update]
    properties:
      body: { type: string, maxLength: 10000, description: HTML. }
paths:
  /mail-uploads:
    post:
      operationId: uploadMailAttachment
      summary: Keeps a file for 30 days, so that the caller can attach it to a mail.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary, description: At most 25 MiB. }
      responses:
        '201':
          description: The attachment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OutgoingMailAttachment' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    OutgoingMailAttachment:
      type: object
      additionalProperties: false
      description: The server sets name, mimeType and sizeBytes from the stored file.
      required: [id, isUpload]
      properties:
        id: { type: string, format: uuid, description: Of an upload or of a document. }
        isUpload: { type: boolean }
        name: { type: string, maxLength: 500, x-go-type-skip-optional-pointer: true }
        mimeType: { type: string, maxLength: 500, x-go-type-skip-optional-pointer: true }
        sizeBytes: { type: integer, format: int64, x-go-type-skip-optional-pointer: true }
