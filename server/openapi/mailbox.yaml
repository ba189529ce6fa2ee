x-fragments:
  - &error { $ref: '#/components/responses/Error' }
  - &kind
    name: kind
    in: path
    required: true
    description: The caller's own mailbox, or the workspace's archive mailbox (admins only).
    schema: { $ref: '#/components/schemas/MailboxKind' }
  - &account
    required: true
    content:
      application/json:
        schema: { $ref: '#/components/schemas/MailboxAccount' }
  - &settingsResponses
    '200':
      description: The caller's mailbox settings.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/MailboxSettings' }
    default: *error
  - &accountProperties
    address: { type: string, maxLength: 254 }
    host: { type: string, maxLength: 253 }
    port: { type: integer, minimum: 1, maximum: 65535 }
    security: { $ref: '#/components/schemas/MailboxSecurity' }
    username: { type: string, maxLength: 254 }
    archivesKnownContacts:
      type: boolean
      x-go-type-skip-optional-pointer: true
      x-omitempty: false
      description: Also archives the inbox and sent mail that involves a contact.
paths:
  /mailboxes:
    get:
      operationId: getMailboxSettings
      responses: *settingsResponses
  /mailboxes/sync:
    post:
      operationId: syncMailboxes
      summary: Polls the caller's mailbox and the archive mailbox in the background.
      responses:
        '202': { description: The live update "mailboxes" follows. }
        default: *error
  /mailboxes/archive-address:
    post:
      operationId: replaceArchiveAddress
      summary: Gives the caller a new personal archive address; the previous one stops working.
      responses: *settingsResponses
  /mailboxes/{kind}:
    put:
      operationId: connectMailbox
      summary: Tests the account and stores it.
      parameters: [*kind]
      requestBody: *account
      responses: *settingsResponses
    delete:
      operationId: disconnectMailbox
      summary: Deletes the credentials. Archived mail stays.
      parameters: [*kind]
      responses: *settingsResponses
  /mailboxes/{kind}/test:
    post:
      operationId: testMailbox
      parameters: [*kind]
      requestBody: *account
      responses:
        '204': { description: Signing in succeeded. }
        default: *error
components:
  schemas:
    MailboxKind: { type: string, enum: [personal, archive] }
    MailboxSecurity: { type: string, enum: [tls, starttls] }
    MailboxAccount:
      type: object
      additionalProperties: false
      required: [address, host, port, security, username]
      properties:
        <<: *accountProperties
        password:
          type: string
          maxLength: 1000
          x-go-type-skip-optional-pointer: true
          description: May be omitted while host, port and username stay as stored.
    Mailbox:
      type: object
      additionalProperties: false
      required: [address, host, port, security, username, lastError, skippedCount]
      properties:
        <<: *accountProperties
        lastSyncAt: { type: string, format: date-time }
        lastError: { type: string }
        skippedCount: { type: integer, description: Messages that were too large or unreadable. }
    MailboxSettings:
      type: object
      required: [archiveAddress]
      properties:
        personal: { $ref: '#/components/schemas/Mailbox' }
        archive: { $ref: '#/components/schemas/Mailbox' }
        archiveAddress:
          type: string
          description: The caller's secret address; empty until an archive mailbox is connected.
