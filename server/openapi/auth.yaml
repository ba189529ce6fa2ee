x-fragments:
  - &error { $ref: '#/components/responses/Error' }
  - &email { type: string, maxLength: 254 }
  - &password { type: string, maxLength: 1000 }
  - &code { type: string, maxLength: 20 }
  - &deviceName { type: string, maxLength: 200 }
  - &sessionResponses
    '200': { $ref: '#/components/responses/AuthSession' }
    default: *error
  - &emailBody
    required: true
    content:
      application/json:
        schema: { $ref: '#/components/schemas/AuthCodeRequest' }
  - &codeSentResponses
    '202': { description: A code is mailed if the address belongs to an active user. }
    default: *error
  - &refreshTokenBody
    required: true
    content:
      application/json:
        schema: { $ref: '#/components/schemas/AuthRefreshRequest' }
paths:
  /auth/login:
    post:
      operationId: signInWithPassword
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email, password]
              properties: { email: *email, password: *password, deviceName: *deviceName }
      responses: *sessionResponses
  /auth/code/request:
    post:
      operationId: requestSignInCode
      security: []
      requestBody: *emailBody
      responses: *codeSentResponses
  /auth/code:
    post:
      operationId: signInWithCode
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email, code]
              properties: { email: *email, code: *code, deviceName: *deviceName }
      responses: *sessionResponses
  /auth/password-reset/request:
    post:
      operationId: requestPasswordReset
      security: []
      requestBody: *emailBody
      responses: *codeSentResponses
  /auth/password-reset:
    post:
      operationId: resetPassword
      summary: Sets a new password, ends the user's other sessions and signs in.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email, code, newPassword]
              properties:
                { email: *email, code: *code, newPassword: *password, deviceName: *deviceName }
      responses: *sessionResponses
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Rotates the refresh token. A 401 has the code session_expired or session_revoked.
      security: []
      requestBody: *refreshTokenBody
      responses:
        '200':
          description: The new tokens.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthTokens' }
        default: *error
  /auth/logout:
    post:
      operationId: signOut
      security: []
      requestBody: *refreshTokenBody
      responses:
        '204': { description: 'The session has ended, or never existed.' }
        default: *error
  /auth/password:
    get:
      operationId: getPasswordStatus
      responses:
        '200':
          description: Whether the caller has a password, or signs in by code only.
          content:
            application/json:
              schema:
                type: object
                required: [hasPassword]
                properties: { hasPassword: { type: boolean } }
        default: *error
    post:
      operationId: changePassword
      summary: Sets the caller's password and ends their other sessions.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [currentPassword, newPassword]
              properties:
                currentPassword:
                  <<: *password
                  description: Ignored when the caller has no password.
                newPassword: *password
      responses:
        '204': { description: The password is set. }
        default: *error
  /devices:
    get:
      operationId: listDevices
      summary: Lists the caller's sessions, the current one first.
      responses:
        '200':
          description: The devices.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Device' } }
        default: *error
  /devices/{id}:
    delete:
      operationId: revokeDevice
      summary: Revokes one of the caller's sessions; that device then deletes its saved data.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: 'The session is revoked, or already was.' }
        default: *error
components:
  responses:
    AuthSession:
      description: The user is signed in.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/AuthSignedIn' }
  schemas:
    AuthCodeRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties: { email: *email }
    AuthRefreshRequest:
      type: object
      additionalProperties: false
      required: [refreshToken]
      properties:
        refreshToken: { type: string, maxLength: 200 }
    AuthTokens:
      type: object
      required: [accessToken, refreshToken]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
    AuthSignedIn:
      type: object
      required: [accessToken, refreshToken, user]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        user: { $ref: '#/components/schemas/User' }
    Device:
      type: object
      required: [id, name, signedInAt, lastUsedAt, isCurrent]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        signedInAt: { type: string, format: date-time }
        lastUsedAt: { type: string, format: date-time }
        isCurrent: { type: boolean }
