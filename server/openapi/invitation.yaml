x-fragments:
  - &error { $ref: '#/components/responses/Error' }
  - &code { type: string, maxLength: 100 }
  - &invitationResponse
    description: The invitation, whose code has been mailed.
    content:
      application/json:
        schema: { $ref: '#/components/schemas/Invitation' }
paths:
  /invitations:
    get:
      operationId: listInvitations
      summary: Lists the invitations that have not been accepted, newest first. Admins only.
      responses:
        '200':
          description: The invitations.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Invitation' } }
        default: *error
    post:
      operationId: createInvitation
      summary: Mails an invitation, which replaces an earlier one to the same address.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email, role]
              properties:
                email: { type: string, maxLength: 254 }
                name: { type: string, maxLength: 200 }
                role: { $ref: '#/components/schemas/UserRole' }
      responses:
        '201': *invitationResponse
        default: *error
  /invitations/{id}:
    delete:
      operationId: revokeInvitation
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The code no longer works. }
        default: *error
  /invitations/{id}/resend:
    post:
      operationId: resendInvitation
      summary: Mails a new code with a new expiry; the old code no longer works.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': *invitationResponse
        default: *error
  /auth/invitation:
    post:
      operationId: previewInvitation
      summary: Describes the invitation that a code stands for.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [code]
              properties: { code: *code }
      responses:
        '200':
          description: The invitation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitationPreview' }
        default: *error
  /auth/invitation/accept:
    post:
      operationId: acceptInvitation
      summary: Creates the invited user and signs in.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [code, name, password]
              properties:
                code: *code
                name: { type: string, maxLength: 200 }
                password: { type: string, maxLength: 1000 }
                deviceName: { type: string, maxLength: 200 }
      responses:
        '200': { $ref: '#/components/responses/AuthSession' }
        default: *error
components:
  schemas:
    Invitation:
      type: object
      required: [id, email, name, role, invitedBy, sentAt, expiresAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        name: { type: string }
        role: { $ref: '#/components/schemas/UserRole' }
        invitedBy: { type: string, format: uuid }
        sentAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
    InvitationPreview:
      type: object
      required: [email, name, role, workspaceName]
      properties:
        email: { type: string }
        name: { type: string }
        role: { $ref: '#/components/schemas/UserRole' }
        workspaceName: { type: string }
