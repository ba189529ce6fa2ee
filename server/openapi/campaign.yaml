x-fragments:
  - &id { $ref: '#/components/parameters/Id' }
  - &contactId { name: contactId, in: path, required: true, schema: { type: string, format: uuid } }
  - &optionalId { type: string, format: uuid, nullable: true }
  - &optionalInstant { type: string, format: date-time, nullable: true }
  - &error { $ref: '#/components/responses/Error' }
  - &campaign
    description: The campaign.
    content:
      application/json:
        schema: { $ref: '#/components/schemas/Campaign' }
  - &campaignResponses { '200': *campaign, default: *error }
  - &memberPageResponses
    '200':
      description: One page.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/CampaignMemberPage' }
    default: *error
  - &htmlPage
    description: A page for the recipient.
    content:
      text/html:
        schema: { type: string }
  - &token { name: token, in: path, required: true, schema: { type: string, maxLength: 500 } }
x-entities:
  campaigns:
    schema: Campaign
    required: [name]
    properties:
      name: { type: string, maxLength: 200 }
      description: { type: string, maxLength: 2000 }
      startDate: { type: string, format: date, description: Today when omitted. }
      endDate: { type: string, format: date, nullable: true }
      status: { type: string, enum: [draft, active, closed] }
      queryId: *optionalId
      templateId: *optionalId
      ownerId: { type: string, format: uuid, description: The caller when omitted. }
      mailingStatus:
        type: string
        enum: [none, scheduled, sending, paused, finished]
        readOnly: true
      pauseReason:
        { type: string, enum: ['', user, outage, refusals, error, restore], readOnly: true }
      launchedAt: { <<: *optionalInstant, readOnly: true, description: When members were frozen. }
      sendAt: { <<: *optionalInstant, readOnly: true, description: When sending starts. }
      senderId: { <<: *optionalId, readOnly: true, description: The user who launched it. }
      counts:
        type: object
        readOnly: true
        additionalProperties: { type: integer }
        description: >-
          Members by status (pending, which includes sending; sent, failed, skipped, responded,
          declined) and their total; then mailed, unsubscribed and awaitingFollowUp.
      skipCounts:
        type: object
        readOnly: true
        additionalProperties: { type: integer }
        description: Skipped members by statusReason.
paths:
  /campaigns/{id}/members:
    get:
      operationId: listCampaignMembers
      summary: Lists the members by name.
      parameters:
        - *id
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Search'
        - { name: status, in: query, schema: { $ref: '#/components/schemas/CampaignMemberStatus' } }
      responses: *memberPageResponses
    post:
      operationId: addCampaignMembers
      summary: Adds the contacts behind a selection, before launch.
      parameters: [*id]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QuerySelection' }
      responses: *campaignResponses
  /campaigns/{id}/members/{contactId}:
    delete:
      operationId: removeCampaignMember
      summary: Removes a member before launch. The campaign's query does not add them again.
      parameters: [*id, *contactId]
      responses: *campaignResponses
  /campaigns/{id}/members/{contactId}/response:
    put:
      operationId: setCampaignResponse
      summary: Records or clears a member's response.
      parameters: [*id, *contactId]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [response]
              properties:
                response: { type: string, enum: [responded, declined, none] }
      responses: *campaignResponses
  /campaigns/{id}/refresh-members:
    post:
      operationId: refreshCampaignMembers
      summary: Runs the query again and updates who will be skipped. Does nothing after launch.
      parameters: [*id]
      responses: *campaignResponses
  /campaigns/{id}/preview:
    get:
      operationId: previewCampaignMail
      summary: Returns the mail as a contact gets it; by default as the first recipient does.
      parameters: [*id, { name: contactId, in: query, schema: { type: string, format: uuid } }]
      responses:
        '200':
          description: The mail.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CampaignPreview' }
        default: *error
  /campaigns/{id}/test-mail:
    post:
      operationId: sendCampaignTestMail
      summary: Sends the preview to the caller.
      parameters: [*id]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                contactId: { type: string, format: uuid }
      responses:
        '204': { description: The mail server accepted the mail. }
        default: *error
  /campaigns/{id}/launch:
    post:
      operationId: launchCampaign
      summary: Freezes the members and the text, and starts the mailing. A repeat changes nothing.
      parameters: [*id]
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                sendAt: { type: string, format: date-time, description: Now when omitted. }
      responses: { '202': *campaign, default: *error }
  /campaigns/{id}/unschedule:
    post:
      operationId: unscheduleCampaign
      summary: Turns a campaign whose mailing has not started back into a draft.
      parameters: [*id]
      responses: *campaignResponses
  /campaigns/{id}/pause:
    post:
      operationId: pauseCampaign
      summary: Stops the mailing after the mail that is being sent.
      parameters: [*id]
      responses: *campaignResponses
  /campaigns/{id}/resume:
    post:
      operationId: resumeCampaign
      summary: Continues a paused mailing, or starts a scheduled one now.
      parameters: [*id]
      responses: *campaignResponses
  /campaigns/{id}/retry:
    post:
      operationId: retryCampaignMembers
      summary: Queues failed members again, with their contact's current address.
      parameters: [*id]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                contactId:
                  type: string
                  format: uuid
                  description: Without it, every failed member whose delivery is not unknown.
      responses: *campaignResponses
  /campaigns/{id}/follow-up-calls:
    post:
      operationId: planCampaignCalls
      summary: Plans a call for up to 500 members who responded and have none yet.
      parameters: [*id]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [subject, startAt]
              properties:
                subject: { type: string, minLength: 1, maxLength: 200 }
                startAt: { type: string, format: date-time }
                ownerId:
                  type: string
                  format: uuid
                  description: The owner of each contact when omitted.
      responses:
        '200':
          description: The calls and the campaign.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChangeSet' }
        default: *error
  /campaigns/{id}/export:
    post:
      operationId: exportCampaignMembers
      summary: Starts a job that writes every member and their result to a file.
      parameters: [*id]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [format]
              properties:
                format: { type: string, enum: [xlsx, csv] }
      responses:
        '202':
          description: The job.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Job' }
        default: *error
  /contacts/{id}/campaigns:
    get:
      operationId: listContactCampaigns
      summary: Lists a contact's memberships of the 200 latest campaigns, newest first.
      parameters: [*id]
      responses: *memberPageResponses
  /unsubscribe/{token}:
    get:
      operationId: showUnsubscribePage
      summary: Asks the recipient to confirm, and changes nothing.
      security: []
      parameters: [*token]
      responses: { '200': *htmlPage, '404': *htmlPage, default: *error }
    post:
      operationId: unsubscribe
      summary: Opts the recipient out. Also the target of RFC 8058 one-click requests.
      security: []
      parameters: [*token]
      responses: { '200': *htmlPage, '404': *htmlPage, default: *error }
components:
  schemas:
    CampaignMemberStatus:
      type: string
      enum: [pending, sending, sent, failed, skipped, responded, declined]
    CampaignMember:
      type: object
      x-go-type: record.JSON
      x-go-type-import: { path: entente/server/internal/record }
      additionalProperties: false
      required:
        - id
        - campaignId
        - contactId
        - name
        - email
        - status
        - statusReason
        - sentAt
        - respondedAt
        - unsubscribedAt
        - followUpActivityId
      properties:
        id: { type: string, format: uuid, description: Also the id of the archived mail. }
        campaignId: { type: string, format: uuid }
        contactId: { type: string, format: uuid }
        name: { type: string }
        email: { type: string }
        status: { $ref: '#/components/schemas/CampaignMemberStatus' }
        statusReason:
          type: string
          enum:
            - ''
            - opted_out
            - no_email
            - address_bounced
            - contact_deleted
            - deferred
            - address_refused
            - message_refused
            - bounced
            - delivery_unknown
        sentAt: *optionalInstant
        respondedAt: *optionalInstant
        unsubscribedAt: *optionalInstant
        followUpActivityId: *optionalId
    CampaignMemberPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CampaignMember' } }
        nextCursor: { type: string, nullable: true }
    CampaignPreview:
      type: object
      required: [contactId, name, email, subject, html, emptyFields]
      properties:
        contactId: { type: string, format: uuid }
        name: { type: string }
        email: { type: string }
        subject: { type: string }
        html: { type: string, description: 'Sanitized, with the footer.' }
        emptyFields:
          type: array
          description: The merge fields that had neither a value nor a fallback.
          items: { type: string }
