# Generated from openapi/*.yaml by `npm run generate`. Do not edit.
openapi: 3.0.3
info:
  title: Entente API
  version: 1.0.0
  description: Every write accepts an Idempotency-Key header. docs/reference/api.md describes the
    conventions that all operations share.
security:
  - bearerAuth: []
paths:
  /health:
    get:
      operationId: getHealth
      summary: Reports whether PostgreSQL and Redis answer.
      security: []
      responses:
        "200":
          description: Both answer.
        default:
          $ref: "#/components/responses/Error"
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
              required:
                - email
                - password
              properties:
                email:
                  type: string
                  maxLength: 254
                password:
                  type: string
                  maxLength: 1000
                deviceName:
                  type: string
                  maxLength: 200
      responses:
        "200":
          $ref: "#/components/responses/AuthSession"
        default:
          $ref: "#/components/responses/Error"
  /auth/code/request:
    post:
      operationId: requestSignInCode
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AuthCodeRequest"
      responses:
        "202":
          description: A code is mailed if the address belongs to an active user.
        default:
          $ref: "#/components/responses/Error"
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
              required:
                - email
                - code
              properties:
                email:
                  type: string
                  maxLength: 254
                code:
                  type: string
                  maxLength: 20
                deviceName:
                  type: string
                  maxLength: 200
      responses:
        "200":
          $ref: "#/components/responses/AuthSession"
        default:
          $ref: "#/components/responses/Error"
  /auth/password-reset/request:
    post:
      operationId: requestPasswordReset
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AuthCodeRequest"
      responses:
        "202":
          description: A code is mailed if the address belongs to an active user.
        default:
          $ref: "#/components/responses/Error"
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
              required:
                - email
                - code
                - newPassword
              properties:
                email:
                  type: string
                  maxLength: 254
                code:
                  type: string
                  maxLength: 20
                newPassword:
                  type: string
                  maxLength: 1000
                deviceName:
                  type: string
                  maxLength: 200
      responses:
        "200":
          $ref: "#/components/responses/AuthSession"
        default:
          $ref: "#/components/responses/Error"
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Rotates the refresh token. A 401 has the code session_expired or session_revoked.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AuthRefreshRequest"
      responses:
        "200":
          description: The new tokens.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AuthTokens"
        default:
          $ref: "#/components/responses/Error"
  /auth/logout:
    post:
      operationId: signOut
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AuthRefreshRequest"
      responses:
        "204":
          description: The session has ended, or never existed.
        default:
          $ref: "#/components/responses/Error"
  /auth/password:
    get:
      operationId: getPasswordStatus
      responses:
        "200":
          description: Whether the caller has a password, or signs in by code only.
          content:
            application/json:
              schema:
                type: object
                required:
                  - hasPassword
                properties:
                  hasPassword:
                    type: boolean
        default:
          $ref: "#/components/responses/Error"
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
              required:
                - currentPassword
                - newPassword
              properties:
                currentPassword:
                  type: string
                  maxLength: 1000
                  description: Ignored when the caller has no password.
                newPassword:
                  type: string
                  maxLength: 1000
      responses:
        "204":
          description: The password is set.
        default:
          $ref: "#/components/responses/Error"
  /devices:
    get:
      operationId: listDevices
      summary: Lists the caller's sessions, the current one first.
      responses:
        "200":
          description: The devices.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Device"
        default:
          $ref: "#/components/responses/Error"
  /devices/{id}:
    delete:
      operationId: revokeDevice
      summary: Revokes one of the caller's sessions; that device then deletes its saved data.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The session is revoked, or already was.
        default:
          $ref: "#/components/responses/Error"
  /contacts:
    get:
      operationId: listContacts
      tags:
        - records
      x-entity: contacts
      x-entity-operation: list
      parameters:
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Search"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ContactPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createContact
      tags:
        - records
      x-entity: contacts
      x-entity-operation: create
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ContactCreate"
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Contact"
        default:
          $ref: "#/components/responses/Error"
  /contacts/{id}:
    get:
      operationId: getContact
      tags:
        - records
      x-entity: contacts
      x-entity-operation: get
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Contact"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateContact
      tags:
        - records
      x-entity: contacts
      x-entity-operation: update
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ContactPatch"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Contact"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteContact
      tags:
        - records
      x-entity: contacts
      x-entity-operation: delete
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/UpdatedAt"
      responses:
        "204":
          description: The record is deleted, or already was.
        default:
          $ref: "#/components/responses/Error"
  /contacts/{id}/restore:
    post:
      operationId: restoreContact
      tags:
        - records
      x-entity: contacts
      x-entity-operation: restore
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Contact"
        default:
          $ref: "#/components/responses/Error"
  /contacts/bulk-update:
    post:
      operationId: bulkUpdateContacts
      summary: Changes the labels or the owner of several contacts, all or none.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RelationBulkUpdate"
      responses:
        "200":
          description: The changed records.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ChangeSet"
        default:
          $ref: "#/components/responses/Error"
  /documents:
    get:
      operationId: listDocuments
      tags:
        - records
      x-entity: documents
      x-entity-operation: list
      parameters:
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DocumentPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: uploadDocument
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - linkedType
                - linkedId
                - file
              properties:
                id:
                  type: string
                  format: uuid
                  description: Repeating an upload with the same id returns the first document.
                title:
                  type: string
                  maxLength: 200
                  description: The file name when omitted.
                category:
                  type: string
                  maxLength: 100
                linkedType:
                  $ref: "#/components/schemas/DocumentLinkedType"
                linkedId:
                  type: string
                  format: uuid
                file:
                  type: string
                  format: binary
                  description: At most 25 MiB; the last part.
      responses:
        "201":
          description: The document.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Document"
        default:
          $ref: "#/components/responses/Error"
  /documents/{id}:
    get:
      operationId: getDocument
      tags:
        - records
      x-entity: documents
      x-entity-operation: get
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Document"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateDocument
      tags:
        - records
      x-entity: documents
      x-entity-operation: update
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/DocumentPatch"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Document"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteDocument
      tags:
        - records
      x-entity: documents
      x-entity-operation: delete
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/UpdatedAt"
      responses:
        "204":
          description: The record is deleted, or already was.
        default:
          $ref: "#/components/responses/Error"
  /documents/{id}/restore:
    post:
      operationId: restoreDocument
      tags:
        - records
      x-entity: documents
      x-entity-operation: restore
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Document"
        default:
          $ref: "#/components/responses/Error"
  /documents/{id}/versions:
    post:
      operationId: uploadDocumentVersion
      summary: Adds a version; the earlier ones are kept.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - file
              properties:
                file:
                  type: string
                  format: binary
                  description: At most 25 MiB; the last part.
      responses:
        "201":
          description: The document.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Document"
        default:
          $ref: "#/components/responses/Error"
  /documents/{id}/download-url:
    get:
      operationId: getDocumentDownloadUrl
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: version
          in: query
          description: The newest when omitted.
          schema:
            type: integer
            minimum: 1
      responses:
        "200":
          description: The link.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DownloadLink"
        default:
          $ref: "#/components/responses/Error"
  /downloads:
    get:
      operationId: downloadFile
      summary: Serves a stored file as an attachment. The signed token stands in for a sign-in.
      security: []
      parameters:
        - name: token
          in: query
          required: true
          schema:
            type: string
            maxLength: 4000
      responses:
        "200":
          description: The file.
          content:
            "*/*":
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Error"
  /invitations:
    get:
      operationId: listInvitations
      summary: Lists the invitations that have not been accepted, newest first. Admins only.
      responses:
        "200":
          description: The invitations.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Invitation"
        default:
          $ref: "#/components/responses/Error"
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
              required:
                - email
                - role
              properties:
                email:
                  type: string
                  maxLength: 254
                name:
                  type: string
                  maxLength: 200
                role:
                  $ref: "#/components/schemas/UserRole"
      responses:
        "201":
          description: The invitation, whose code has been mailed.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invitation"
        default:
          $ref: "#/components/responses/Error"
  /invitations/{id}:
    delete:
      operationId: revokeInvitation
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The code no longer works.
        default:
          $ref: "#/components/responses/Error"
  /invitations/{id}/resend:
    post:
      operationId: resendInvitation
      summary: Mails a new code with a new expiry; the old code no longer works.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The invitation, whose code has been mailed.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invitation"
        default:
          $ref: "#/components/responses/Error"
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
              required:
                - code
              properties:
                code:
                  type: string
                  maxLength: 100
      responses:
        "200":
          description: The invitation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InvitationPreview"
        default:
          $ref: "#/components/responses/Error"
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
              required:
                - code
                - name
                - password
              properties:
                code:
                  type: string
                  maxLength: 100
                name:
                  type: string
                  maxLength: 200
                password:
                  type: string
                  maxLength: 1000
                deviceName:
                  type: string
                  maxLength: 200
      responses:
        "200":
          $ref: "#/components/responses/AuthSession"
        default:
          $ref: "#/components/responses/Error"
  /jobs/{id}:
    get:
      operationId: getJob
      summary: Returns a background job that the caller started.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The job.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Job"
        default:
          $ref: "#/components/responses/Error"
  /jobs/{id}/download-url:
    get:
      operationId: getJobDownloadUrl
      summary: Signs a link to the file that a finished job produced.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The link.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DownloadLink"
        default:
          $ref: "#/components/responses/Error"
  /notifications:
    get:
      operationId: listNotifications
      tags:
        - records
      x-entity: notifications
      x-entity-operation: list
      parameters:
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/NotificationPage"
        default:
          $ref: "#/components/responses/Error"
  /notifications/{id}:
    get:
      operationId: getNotification
      tags:
        - records
      x-entity: notifications
      x-entity-operation: get
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Notification"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteNotification
      tags:
        - records
      x-entity: notifications
      x-entity-operation: delete
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/UpdatedAt"
      responses:
        "204":
          description: The record is deleted, or already was.
        default:
          $ref: "#/components/responses/Error"
  /notifications/{id}/restore:
    post:
      operationId: restoreNotification
      tags:
        - records
      x-entity: notifications
      x-entity-operation: restore
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Notification"
        default:
          $ref: "#/components/responses/Error"
  /notifications/mark-read:
    post:
      operationId: markNotificationsRead
      summary: Sets readAt of those of the caller's notifications that have none.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - ids
              properties:
                ids:
                  type: array
                  maxItems: 500
                  items:
                    type: string
                    format: uuid
      responses:
        "200":
          description: The changed notifications.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ChangeSet"
        default:
          $ref: "#/components/responses/Error"
  /users:
    get:
      operationId: listUsers
      tags:
        - records
      x-entity: users
      x-entity-operation: list
      parameters:
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UserPage"
        default:
          $ref: "#/components/responses/Error"
  /users/{id}:
    get:
      operationId: getUser
      tags:
        - records
      x-entity: users
      x-entity-operation: get
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateUser
      tags:
        - records
      x-entity: users
      x-entity-operation: update
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UserPatch"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Error"
  /preferences:
    get:
      operationId: listPreferences
      tags:
        - records
      x-entity: preferences
      x-entity-operation: list
      parameters:
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PreferencesPage"
        default:
          $ref: "#/components/responses/Error"
  /preferences/{id}:
    get:
      operationId: getPreferences
      tags:
        - records
      x-entity: preferences
      x-entity-operation: get
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Preferences"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updatePreferences
      tags:
        - records
      x-entity: preferences
      x-entity-operation: update
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PreferencesPatch"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Preferences"
        default:
          $ref: "#/components/responses/Error"
  /workspaces:
    get:
      operationId: listWorkspaces
      tags:
        - records
      x-entity: workspaces
      x-entity-operation: list
      parameters:
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WorkspacePage"
        default:
          $ref: "#/components/responses/Error"
  /workspaces/{id}:
    get:
      operationId: getWorkspace
      tags:
        - records
      x-entity: workspaces
      x-entity-operation: get
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Workspace"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateWorkspace
      tags:
        - records
      x-entity: workspaces
      x-entity-operation: update
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/WorkspacePatch"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Workspace"
        default:
          $ref: "#/components/responses/Error"
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
    Cursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page.
      schema:
        type: string
        maxLength: 4000
    Limit:
      name: limit
      in: query
      description: The page size; 100 when omitted.
      schema:
        type: integer
        minimum: 1
        maximum: 2000
    Search:
      name: search
      in: query
      allowEmptyValue: true
      description: Text to match. Even an empty one orders the list by name.
      schema:
        type: string
        maxLength: 200
    UpdatedSince:
      name: updatedSince
      in: query
      description: Lists records with a later syncTimestamp, tombstones included.
      schema:
        type: string
        format: date-time
    UpdatedAt:
      name: updatedAt
      in: query
      description: The updatedAt that the client last read. Another value answers 409.
      schema:
        type: string
        format: date-time
  responses:
    Error:
      description: The request was refused or failed.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Error"
    AuthSession:
      description: The user is signed in.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/AuthSignedIn"
  schemas:
    Error:
      type: object
      required:
        - code
        - message
      properties:
        code:
          type: string
        message:
          type: string
        fieldErrors:
          type: object
          additionalProperties:
            type: string
        currentRecord:
          type: object
          additionalProperties: true
        existingRecordId:
          type: string
          format: uuid
    Tombstone:
      type: object
      description: A record that is deleted, or that the caller may no longer see.
      additionalProperties: false
      required:
        - id
        - syncTimestamp
        - deletedAt
      properties:
        id:
          type: string
          format: uuid
        syncTimestamp:
          type: string
          format: date-time
        deletedAt:
          type: string
          format: date-time
    ChangeSet:
      type: object
      description: Every record that an action changed.
      x-go-type: record.ChangeSet
      x-go-type-import:
        path: entente/server/internal/record
      required:
        - changes
      properties:
        changes:
          type: array
          items:
            type: object
            required:
              - entity
              - record
              - previousUpdatedAt
            properties:
              entity:
                type: string
              record:
                type: object
                additionalProperties: true
              previousUpdatedAt:
                type: string
                format: date-time
                nullable: true
    Tone:
      type: string
      description: A colour of the app's theme.
      enum:
        - primary
        - success
        - warning
        - danger
        - info
        - neutral
    AuthCodeRequest:
      type: object
      additionalProperties: false
      required:
        - email
      properties:
        email:
          type: string
          maxLength: 254
    AuthRefreshRequest:
      type: object
      additionalProperties: false
      required:
        - refreshToken
      properties:
        refreshToken:
          type: string
          maxLength: 200
    AuthTokens:
      type: object
      required:
        - accessToken
        - refreshToken
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
    AuthSignedIn:
      type: object
      required:
        - accessToken
        - refreshToken
        - user
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        user:
          $ref: "#/components/schemas/User"
    Device:
      type: object
      required:
        - id
        - name
        - signedInAt
        - lastUsedAt
        - isCurrent
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        signedInAt:
          type: string
          format: date-time
        lastUsedAt:
          type: string
          format: date-time
        isCurrent:
          type: boolean
    Contact:
      type: object
      x-go-type: record.JSON
      x-go-type-import:
        path: entente/server/internal/record
      additionalProperties: false
      required:
        - id
        - createdAt
        - updatedAt
        - syncTimestamp
        - createdBy
        - updatedBy
        - salutation
        - firstName
        - lastName
        - email
        - otherEmails
        - phone
        - mobilePhone
        - address
        - postcode
        - city
        - region
        - country
        - lat
        - lng
        - socialUrls
        - labels
        - notes
        - ownerId
        - attentionThresholdDays
        - optOut
        - optOutAt
        - optOutSource
        - lastActivityAt
        - sortKey
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        syncTimestamp:
          type: string
          format: date-time
        createdBy:
          type: string
          format: uuid
          nullable: true
        updatedBy:
          type: string
          format: uuid
          nullable: true
        salutation:
          type: string
          maxLength: 100
        firstName:
          type: string
          maxLength: 200
        lastName:
          type: string
          maxLength: 200
        email:
          type: string
          maxLength: 254
        otherEmails:
          type: array
          maxItems: 50
          items:
            type: string
            maxLength: 254
        phone:
          type: string
          maxLength: 50
        mobilePhone:
          type: string
          maxLength: 50
        address:
          type: string
          maxLength: 500
        postcode:
          type: string
          maxLength: 20
        city:
          type: string
          maxLength: 200
        region:
          type: string
          maxLength: 200
        country:
          type: string
          maxLength: 2
          description: An ISO 3166-1 alpha-2 code.
        lat:
          type: number
          minimum: -90
          maximum: 90
          nullable: true
        lng:
          type: number
          minimum: -180
          maximum: 180
          nullable: true
        socialUrls:
          type: object
          maxProperties: 20
          additionalProperties:
            type: string
            maxLength: 2000
        labels:
          type: array
          maxItems: 100
          items:
            type: string
            format: uuid
        notes:
          type: string
          maxLength: 20000
        ownerId:
          type: string
          format: uuid
          description: The caller when omitted.
        attentionThresholdDays:
          type: integer
          minimum: 7
          maximum: 365
          nullable: true
        optOut:
          type: boolean
        optOutAt:
          type: string
          format: date-time
          nullable: true
          readOnly: true
        optOutSource:
          type: string
          readOnly: true
          description: How the opt-out came about, such as manual, unsubscribe or import.
        lastActivityAt:
          type: string
          format: date-time
          nullable: true
          readOnly: true
        sortKey:
          type: string
          readOnly: true
    ContactPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            anyOf:
              - $ref: "#/components/schemas/Contact"
              - $ref: "#/components/schemas/Tombstone"
        nextCursor:
          type: string
          nullable: true
    ContactCreate:
      type: object
      additionalProperties: false
      required:
        - lastName
      properties:
        id:
          type: string
          format: uuid
        salutation:
          type: string
          maxLength: 100
          nullable: true
        firstName:
          type: string
          maxLength: 200
          nullable: true
        lastName:
          type: string
          maxLength: 200
        email:
          type: string
          maxLength: 254
          nullable: true
        otherEmails:
          type: array
          maxItems: 50
          items:
            type: string
            maxLength: 254
          nullable: true
        phone:
          type: string
          maxLength: 50
          nullable: true
        mobilePhone:
          type: string
          maxLength: 50
          nullable: true
        address:
          type: string
          maxLength: 500
          nullable: true
        postcode:
          type: string
          maxLength: 20
          nullable: true
        city:
          type: string
          maxLength: 200
          nullable: true
        region:
          type: string
          maxLength: 200
          nullable: true
        country:
          type: string
          maxLength: 2
          description: An ISO 3166-1 alpha-2 code.
          nullable: true
        lat:
          type: number
          minimum: -90
          maximum: 90
          nullable: true
        lng:
          type: number
          minimum: -180
          maximum: 180
          nullable: true
        socialUrls:
          type: object
          maxProperties: 20
          additionalProperties:
            type: string
            maxLength: 2000
          nullable: true
        labels:
          type: array
          maxItems: 100
          items:
            type: string
            format: uuid
          nullable: true
        notes:
          type: string
          maxLength: 20000
          nullable: true
        ownerId:
          type: string
          format: uuid
          description: The caller when omitted.
        attentionThresholdDays:
          type: integer
          minimum: 7
          maximum: 365
          nullable: true
        optOut:
          type: boolean
    ContactPatch:
      type: object
      additionalProperties: false
      required:
        - updatedAt
      properties:
        updatedAt:
          type: string
          format: date-time
        salutation:
          type: string
          maxLength: 100
          nullable: true
        firstName:
          type: string
          maxLength: 200
          nullable: true
        lastName:
          type: string
          maxLength: 200
        email:
          type: string
          maxLength: 254
          nullable: true
        otherEmails:
          type: array
          maxItems: 50
          items:
            type: string
            maxLength: 254
          nullable: true
        phone:
          type: string
          maxLength: 50
          nullable: true
        mobilePhone:
          type: string
          maxLength: 50
          nullable: true
        address:
          type: string
          maxLength: 500
          nullable: true
        postcode:
          type: string
          maxLength: 20
          nullable: true
        city:
          type: string
          maxLength: 200
          nullable: true
        region:
          type: string
          maxLength: 200
          nullable: true
        country:
          type: string
          maxLength: 2
          description: An ISO 3166-1 alpha-2 code.
          nullable: true
        lat:
          type: number
          minimum: -90
          maximum: 90
          nullable: true
        lng:
          type: number
          minimum: -180
          maximum: 180
          nullable: true
        socialUrls:
          type: object
          maxProperties: 20
          additionalProperties:
            type: string
            maxLength: 2000
          nullable: true
        labels:
          type: array
          maxItems: 100
          items:
            type: string
            format: uuid
          nullable: true
        notes:
          type: string
          maxLength: 20000
          nullable: true
        ownerId:
          type: string
          format: uuid
          description: The caller when omitted.
        attentionThresholdDays:
          type: integer
          minimum: 7
          maximum: 365
          nullable: true
        optOut:
          type: boolean
    RelationBulkUpdate:
      type: object
      additionalProperties: false
      required:
        - ids
      properties:
        ids:
          type: array
          minItems: 1
          maxItems: 1000
          items:
            type: string
            format: uuid
        addLabels:
          type: array
          maxItems: 100
          items:
            type: string
            format: uuid
        removeLabels:
          type: array
          maxItems: 100
          items:
            type: string
            format: uuid
        ownerId:
          type: string
          format: uuid
    Document:
      type: object
      description: The file fields describe the newest version.
      x-go-type: record.JSON
      x-go-type-import:
        path: entente/server/internal/record
      additionalProperties: false
      required:
        - id
        - createdAt
        - updatedAt
        - syncTimestamp
        - createdBy
        - updatedBy
        - title
        - category
        - linkedType
        - linkedId
        - version
        - fileName
        - mimeType
        - sizeBytes
        - uploadedBy
        - uploadedAt
        - previousVersions
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        syncTimestamp:
          type: string
          format: date-time
        createdBy:
          type: string
          format: uuid
          nullable: true
        updatedBy:
          type: string
          format: uuid
          nullable: true
        title:
          type: string
          maxLength: 200
        category:
          type: string
          maxLength: 100
        linkedType:
          $ref: "#/components/schemas/DocumentLinkedType"
        linkedId:
          type: string
          format: uuid
        version:
          type: integer
          readOnly: true
        fileName:
          type: string
          readOnly: true
        mimeType:
          type: string
          readOnly: true
        sizeBytes:
          type: integer
          readOnly: true
        uploadedBy:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        uploadedAt:
          type: string
          format: date-time
          readOnly: true
        previousVersions:
          type: array
          readOnly: true
          description: Oldest first.
          items:
            $ref: "#/components/schemas/DocumentVersion"
    DocumentPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            anyOf:
              - $ref: "#/components/schemas/Document"
              - $ref: "#/components/schemas/Tombstone"
        nextCursor:
          type: string
          nullable: true
    DocumentPatch:
      type: object
      additionalProperties: false
      required:
        - updatedAt
      properties:
        updatedAt:
          type: string
          format: date-time
        title:
          type: string
          maxLength: 200
        category:
          type: string
          maxLength: 100
          nullable: true
        linkedType:
          $ref: "#/components/schemas/DocumentLinkedType"
        linkedId:
          type: string
          format: uuid
    DocumentLinkedType:
      type: string
      description: Only the server links a document to correspondence.
      enum:
        - org
        - contact
        - sale
        - correspondence
    DocumentVersion:
      type: object
      required:
        - version
        - fileName
        - mimeType
        - sizeBytes
        - uploadedBy
        - uploadedAt
      properties:
        version:
          type: integer
        fileName:
          type: string
        mimeType:
          type: string
        sizeBytes:
          type: integer
        uploadedBy:
          type: string
          format: uuid
          nullable: true
        uploadedAt:
          type: string
          format: date-time
    DownloadLink:
      type: object
      required:
        - url
        - expiresAt
        - fileName
        - mimeType
      properties:
        url:
          type: string
        expiresAt:
          type: string
          format: date-time
        fileName:
          type: string
        mimeType:
          type: string
    Invitation:
      type: object
      required:
        - id
        - email
        - name
        - role
        - invitedBy
        - sentAt
        - expiresAt
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        name:
          type: string
        role:
          $ref: "#/components/schemas/UserRole"
        invitedBy:
          type: string
          format: uuid
        sentAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
    InvitationPreview:
      type: object
      required:
        - email
        - name
        - role
        - workspaceName
      properties:
        email:
          type: string
        name:
          type: string
        role:
          $ref: "#/components/schemas/UserRole"
        workspaceName:
          type: string
    Job:
      type: object
      required:
        - id
        - kind
        - title
        - status
        - completedCount
        - totalCount
        - result
        - message
        - file
        - createdAt
        - finishedAt
      properties:
        id:
          type: string
          format: uuid
        kind:
          type: string
        title:
          type: string
        status:
          type: string
          enum:
            - pending
            - running
            - done
            - failed
        completedCount:
          type: integer
        totalCount:
          type: integer
          description: 0 while the amount of work is unknown.
        result:
          type: object
          additionalProperties: true
        message:
          type: string
          description: A summary, or the reason of a failure, for users.
        file:
          type: object
          nullable: true
          x-go-type-name: JobFile
          required:
            - fileName
            - mimeType
            - sizeBytes
          properties:
            fileName:
              type: string
            mimeType:
              type: string
            sizeBytes:
              type: integer
              format: int64
        createdAt:
          type: string
          format: date-time
        finishedAt:
          type: string
          format: date-time
          nullable: true
    Notification:
      type: object
      description: One entry in the caller's inbox.
      x-go-type: record.JSON
      x-go-type-import:
        path: entente/server/internal/record
      additionalProperties: false
      required:
        - id
        - createdAt
        - updatedAt
        - syncTimestamp
        - createdBy
        - updatedBy
        - userId
        - kind
        - title
        - body
        - refType
        - refId
        - readAt
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        syncTimestamp:
          type: string
          format: date-time
        createdBy:
          type: string
          format: uuid
          nullable: true
        updatedBy:
          type: string
          format: uuid
          nullable: true
        userId:
          type: string
          format: uuid
          readOnly: true
        kind:
          type: string
          readOnly: true
          description: Such as assigned or job_failed.
        title:
          type: string
          readOnly: true
        body:
          type: string
          readOnly: true
        refType:
          type: string
          readOnly: true
          description: An entity name, or jobs.
        refId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
          description: Null when the notification is about several records.
        readAt:
          type: string
          format: date-time
          nullable: true
          readOnly: true
    NotificationPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            anyOf:
              - $ref: "#/components/schemas/Notification"
              - $ref: "#/components/schemas/Tombstone"
        nextCursor:
          type: string
          nullable: true
    User:
      type: object
      x-go-type: record.JSON
      x-go-type-import:
        path: entente/server/internal/record
      additionalProperties: false
      required:
        - id
        - createdAt
        - updatedAt
        - syncTimestamp
        - createdBy
        - updatedBy
        - email
        - name
        - role
        - active
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        syncTimestamp:
          type: string
          format: date-time
        createdBy:
          type: string
          format: uuid
          nullable: true
        updatedBy:
          type: string
          format: uuid
          nullable: true
        email:
          type: string
          readOnly: true
        name:
          type: string
          maxLength: 200
        role:
          $ref: "#/components/schemas/UserRole"
        active:
          type: boolean
          readOnly: true
    UserPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            anyOf:
              - $ref: "#/components/schemas/User"
              - $ref: "#/components/schemas/Tombstone"
        nextCursor:
          type: string
          nullable: true
    UserPatch:
      type: object
      additionalProperties: false
      required:
        - updatedAt
      properties:
        updatedAt:
          type: string
          format: date-time
        name:
          type: string
          maxLength: 200
        role:
          $ref: "#/components/schemas/UserRole"
    Preferences:
      type: object
      description: Private to one user, whose id it has.
      x-go-type: record.JSON
      x-go-type-import:
        path: entente/server/internal/record
      additionalProperties: false
      required:
        - id
        - createdAt
        - updatedAt
        - syncTimestamp
        - createdBy
        - updatedBy
        - attentionThresholdDays
        - timeZone
        - mutedNotificationKinds
        - remindersEnabled
        - digestEnabled
        - digestHour
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        syncTimestamp:
          type: string
          format: date-time
        createdBy:
          type: string
          format: uuid
          nullable: true
        updatedBy:
          type: string
          format: uuid
          nullable: true
        attentionThresholdDays:
          type: integer
          minimum: 7
          maximum: 365
        timeZone:
          type: string
          maxLength: 100
          description: An IANA time zone name.
        mutedNotificationKinds:
          type: array
          maxItems: 50
          items:
            type: string
            maxLength: 50
        remindersEnabled:
          type: boolean
        digestEnabled:
          type: boolean
        digestHour:
          type: integer
          minimum: 0
          maximum: 23
    PreferencesPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            anyOf:
              - $ref: "#/components/schemas/Preferences"
              - $ref: "#/components/schemas/Tombstone"
        nextCursor:
          type: string
          nullable: true
    PreferencesPatch:
      type: object
      additionalProperties: false
      required:
        - updatedAt
      properties:
        updatedAt:
          type: string
          format: date-time
        attentionThresholdDays:
          type: integer
          minimum: 7
          maximum: 365
        timeZone:
          type: string
          maxLength: 100
          description: An IANA time zone name.
        mutedNotificationKinds:
          type: array
          maxItems: 50
          items:
            type: string
            maxLength: 50
          nullable: true
        remindersEnabled:
          type: boolean
        digestEnabled:
          type: boolean
        digestHour:
          type: integer
          minimum: 0
          maximum: 23
    UserRole:
      type: string
      enum:
        - admin
        - manager
        - sales
        - marketing
    Workspace:
      type: object
      description: The one record that describes the caller's tenant.
      x-go-type: record.JSON
      x-go-type-import:
        path: entente/server/internal/record
      additionalProperties: false
      required:
        - id
        - createdAt
        - updatedAt
        - syncTimestamp
        - createdBy
        - updatedBy
        - name
        - address
        - postcode
        - city
        - region
        - country
        - currency
        - timeZone
        - logo
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        syncTimestamp:
          type: string
          format: date-time
        createdBy:
          type: string
          format: uuid
          nullable: true
        updatedBy:
          type: string
          format: uuid
          nullable: true
        name:
          type: string
          maxLength: 200
        address:
          type: string
          maxLength: 500
        postcode:
          type: string
          maxLength: 20
        city:
          type: string
          maxLength: 200
        region:
          type: string
          maxLength: 200
        country:
          type: string
          maxLength: 2
          description: An ISO 3166-1 alpha-2 code.
        currency:
          type: string
          maxLength: 3
          description: An ISO 4217 code.
        timeZone:
          type: string
          maxLength: 100
          description: An IANA time zone name.
        logo:
          type: string
          readOnly: true
          description: Empty or a PNG data URI.
    WorkspacePage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            anyOf:
              - $ref: "#/components/schemas/Workspace"
              - $ref: "#/components/schemas/Tombstone"
        nextCursor:
          type: string
          nullable: true
    WorkspacePatch:
      type: object
      additionalProperties: false
      required:
        - updatedAt
      properties:
        updatedAt:
          type: string
          format: date-time
        name:
          type: string
          maxLength: 200
        address:
          type: string
          maxLength: 500
          nullable: true
        postcode:
          type: string
          maxLength: 20
          nullable: true
        city:
          type: string
          maxLength: 200
          nullable: true
        region:
          type: string
          maxLength: 200
          nullable: true
        country:
          type: string
          maxLength: 2
          description: An ISO 3166-1 alpha-2 code.
          nullable: true
        currency:
          type: string
          maxLength: 3
          description: An ISO 4217 code.
        timeZone:
          type: string
          maxLength: 100
          description: An IANA time zone name.
