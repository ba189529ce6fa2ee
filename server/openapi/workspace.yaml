x-entities:
  workspaces:
    schema: Workspace
    description: The one record that describes the caller's tenant.
    operations: [list, get, update]
    required: [name, currency, timeZone]
    properties:
      name: { type: string, maxLength: 200 }
      address: { type: string, maxLength: 500 }
      postcode: { type: string, maxLength: 20 }
      city: { type: string, maxLength: 200 }
      region: { type: string, maxLength: 200 }
      country: { type: string, maxLength: 2, description: An ISO 3166-1 alpha-2 code. }
      currency: { type: string, maxLength: 3, description: An ISO 4217 code. }
      timeZone: { type: string, maxLength: 100, description: An IANA time zone name. }
      feedsEnabled: { type: boolean, description: Lets the server fetch the followed feeds. }
      logo: { type: string, readOnly: true, description: Empty or a PNG data URI. }
paths:
  /workspace-logo:
    put:
      operationId: setWorkspaceLogo
      summary: Scales a PNG, JPEG or WebP image of at most 5 MiB down and stores it as the logo.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses: &workspaceResponses
        '200':
          description: The workspace.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Workspace' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteWorkspaceLogo
      responses: *workspaceResponses
