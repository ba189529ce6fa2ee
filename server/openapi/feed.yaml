x-entities:
  feeds:
    schema: Feed
    description: A followed feed of one contact or one organization.
    operations: [list, get, create, delete, restore]
    required: [url]
    properties:
      contactId: { type: string, format: uuid, nullable: true }
      organizationId: { type: string, format: uuid, nullable: true }
      url:
        type: string
        maxLength: 2000
        description: A feed, a page that links to one, or a Mastodon, Bluesky or YouTube profile.
      network: { type: string, readOnly: true, description: A key of socialUrls. }
      title: { type: string, readOnly: true }
      status: { type: string, enum: [pending, active, failing, dead], readOnly: true }
      statusMessage: { type: string, readOnly: true, description: Why the last fetch failed. }
      failingSince: { type: string, format: date-time, nullable: true, readOnly: true }
  posts:
    schema: Post
    description: A recent item of a feed, as plain text.
    operations: [list, get]
    properties:
      feedId: { type: string, format: uuid, readOnly: true }
      title: { type: string, readOnly: true }
      text: { type: string, readOnly: true }
      url: { type: string, readOnly: true, description: Empty or an http(s) URL. }
      publishedAt: { type: string, format: date-time, readOnly: true }

paths:
  /feeds/{id}/refresh:
    post:
      operationId: refreshFeed
      summary: Queues a fetch, also of a dead feed. Answers 429 within a minute of the last one.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The feed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Feed' }
        default: { $ref: '#/components/responses/Error' }
