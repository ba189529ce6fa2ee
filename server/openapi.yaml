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
  /acquaintances:
    get:
      operationId: listAcquaintances
      tags:
        - records
      x-entity: acquaintances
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
                $ref: "#/components/schemas/AcquaintancePage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createAcquaintance
      tags:
        - records
      x-entity: acquaintances
      x-entity-operation: create
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AcquaintanceCreate"
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Acquaintance"
        default:
          $ref: "#/components/responses/Error"
  /acquaintances/{id}:
    get:
      operationId: getAcquaintance
      tags:
        - records
      x-entity: acquaintances
      x-entity-operation: get
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Acquaintance"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateAcquaintance
      tags:
        - records
      x-entity: acquaintances
      x-entity-operation: update
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AcquaintancePatch"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Acquaintance"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteAcquaintance
      tags:
        - records
      x-entity: acquaintances
      x-entity-operation: delete
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/UpdatedAt"
      responses:
        "204":
          description: The record is deleted, or already was.
        default:
          $ref: "#/components/responses/Error"
  /acquaintances/{id}/restore:
    post:
      operationId: restoreAcquaintance
      tags:
        - records
      x-entity: acquaintances
      x-entity-operation: restore
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Acquaintance"
        default:
          $ref: "#/components/responses/Error"
  /activities:
    get:
      operationId: listActivities
      tags:
        - records
      x-entity: activities
      x-entity-operation: list
      parameters:
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
        - name: startFrom
          in: query
          description: The earliest startAt, inclusive.
          schema:
            type: string
            format: date-time
        - name: startTo
          in: query
          description: The latest startAt, exclusive.
          schema:
            type: string
            format: date-time
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ActivityPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createActivity
      tags:
        - records
      x-entity: activities
      x-entity-operation: create
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ActivityCreate"
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Activity"
        default:
          $ref: "#/components/responses/Error"
  /activities/{id}:
    get:
      operationId: getActivity
      tags:
        - records
      x-entity: activities
      x-entity-operation: get
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Activity"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateActivity
      tags:
        - records
      x-entity: activities
      x-entity-operation: update
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ActivityPatch"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Activity"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteActivity
      tags:
        - records
      x-entity: activities
      x-entity-operation: delete
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/UpdatedAt"
      responses:
        "204":
          description: The record is deleted, or already was.
        default:
          $ref: "#/components/responses/Error"
  /activities/{id}/restore:
    post:
      operationId: restoreActivity
      tags:
        - records
      x-entity: activities
      x-entity-operation: restore
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Activity"
        default:
          $ref: "#/components/responses/Error"
  /activity-types:
    get:
      operationId: listActivityTypes
      tags:
        - records
      x-entity: activity-types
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
                $ref: "#/components/schemas/ActivityTypePage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createActivityType
      tags:
        - records
      x-entity: activity-types
      x-entity-operation: create
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ActivityTypeCreate"
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ActivityType"
        default:
          $ref: "#/components/responses/Error"
  /activity-types/{id}:
    get:
      operationId: getActivityType
      tags:
        - records
      x-entity: activity-types
      x-entity-operation: get
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ActivityType"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateActivityType
      tags:
        - records
      x-entity: activity-types
      x-entity-operation: update
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ActivityTypePatch"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ActivityType"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteActivityType
      tags:
        - records
      x-entity: activity-types
      x-entity-operation: delete
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/UpdatedAt"
      responses:
        "204":
          description: The record is deleted, or already was.
        default:
          $ref: "#/components/responses/Error"
  /activity-types/{id}/restore:
    post:
      operationId: restoreActivityType
      tags:
        - records
      x-entity: activity-types
      x-entity-operation: restore
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ActivityType"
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
  /activities/{id}/invitation:
    get:
      operationId: getMeetingInvitation
      summary: Reports who has been invited to a meeting.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The invitation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MeetingInvitation"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: sendMeetingInvitation
      summary: Mails the meeting to the attendees who do not have its current version. From then on, a
        change or a deletion of the meeting is mailed too.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                location:
                  type: string
                  maxLength: 500
                  x-go-type-skip-optional-pointer: true
                message:
                  type: string
                  maxLength: 5000
                  x-go-type-skip-optional-pointer: true
      responses:
        "200":
          description: The invitation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MeetingInvitation"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: cancelMeetingInvitation
      summary: Mails a cancellation to those who were invited, and keeps the activity.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The invitation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MeetingInvitation"
        default:
          $ref: "#/components/responses/Error"
  /calendar-files/read:
    post:
      operationId: readCalendarFile
      summary: Returns the events of an .ics file as activity fields, and stores nothing.
      x-max-body-bytes: 27262976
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
      responses:
        "200":
          description: Up to 100 events by start time, upcoming ones by preference.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - totalCount
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/CalendarEvent"
                  totalCount:
                    type: integer
        default:
          $ref: "#/components/responses/Error"
  /campaigns:
    get:
      operationId: listCampaigns
      tags:
        - records
      x-entity: campaigns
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
                $ref: "#/components/schemas/CampaignPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createCampaign
      tags:
        - records
      x-entity: campaigns
      x-entity-operation: create
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CampaignCreate"
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Campaign"
        default:
          $ref: "#/components/responses/Error"
  /campaigns/{id}:
    get:
      operationId: getCampaign
      tags:
        - records
      x-entity: campaigns
      x-entity-operation: get
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Campaign"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateCampaign
      tags:
        - records
      x-entity: campaigns
      x-entity-operation: update
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CampaignPatch"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Campaign"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteCampaign
      tags:
        - records
      x-entity: campaigns
      x-entity-operation: delete
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/UpdatedAt"
      responses:
        "204":
          description: The record is deleted, or already was.
        default:
          $ref: "#/components/responses/Error"
  /campaigns/{id}/restore:
    post:
      operationId: restoreCampaign
      tags:
        - records
      x-entity: campaigns
      x-entity-operation: restore
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Campaign"
        default:
          $ref: "#/components/responses/Error"
  /campaigns/{id}/members:
    get:
      operationId: listCampaignMembers
      summary: Lists the members by name.
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Search"
        - name: status
          in: query
          schema:
            $ref: "#/components/schemas/CampaignMemberStatus"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CampaignMemberPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: addCampaignMembers
      summary: Adds the contacts behind a selection, before launch.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/QuerySelection"
      responses:
        "200":
          description: The campaign.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Campaign"
        default:
          $ref: "#/components/responses/Error"
  /campaigns/{id}/members/{contactId}:
    delete:
      operationId: removeCampaignMember
      summary: Removes a member before launch. The campaign's query does not add them again.
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: contactId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: The campaign.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Campaign"
        default:
          $ref: "#/components/responses/Error"
  /campaigns/{id}/members/{contactId}/response:
    put:
      operationId: setCampaignResponse
      summary: Records or clears a member's response.
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: contactId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - response
              properties:
                response:
                  type: string
                  enum:
                    - responded
                    - declined
                    - none
      responses:
        "200":
          description: The campaign.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Campaign"
        default:
          $ref: "#/components/responses/Error"
  /campaigns/{id}/refresh-members:
    post:
      operationId: refreshCampaignMembers
      summary: Runs the query again and updates who will be skipped. Does nothing after launch.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The campaign.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Campaign"
        default:
          $ref: "#/components/responses/Error"
  /campaigns/{id}/preview:
    get:
      operationId: previewCampaignMail
      summary: Returns the mail as a contact gets it; by default as the first recipient does.
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: contactId
          in: query
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: The mail.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CampaignPreview"
        default:
          $ref: "#/components/responses/Error"
  /campaigns/{id}/test-mail:
    post:
      operationId: sendCampaignTestMail
      summary: Sends the preview to the caller.
      parameters:
        - $ref: "#/components/parameters/Id"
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
      responses:
        "204":
          description: The mail server accepted the mail.
        default:
          $ref: "#/components/responses/Error"
  /campaigns/{id}/launch:
    post:
      operationId: launchCampaign
      summary: Freezes the members and the text, and starts the mailing. A repeat changes nothing.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                sendAt:
                  type: string
                  format: date-time
                  description: Now when omitted.
      responses:
        "202":
          description: The campaign.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Campaign"
        default:
          $ref: "#/components/responses/Error"
  /campaigns/{id}/unschedule:
    post:
      operationId: unscheduleCampaign
      summary: Turns a campaign whose mailing has not started back into a draft.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The campaign.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Campaign"
        default:
          $ref: "#/components/responses/Error"
  /campaigns/{id}/pause:
    post:
      operationId: pauseCampaign
      summary: Stops the mailing after the mail that is being sent.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The campaign.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Campaign"
        default:
          $ref: "#/components/responses/Error"
  /campaigns/{id}/resume:
    post:
      operationId: resumeCampaign
      summary: Continues a paused mailing, or starts a scheduled one now.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The campaign.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Campaign"
        default:
          $ref: "#/components/responses/Error"
  /campaigns/{id}/retry:
    post:
      operationId: retryCampaignMembers
      summary: Queues failed members again, with their contact's current address.
      parameters:
        - $ref: "#/components/parameters/Id"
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
      responses:
        "200":
          description: The campaign.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Campaign"
        default:
          $ref: "#/components/responses/Error"
  /campaigns/{id}/follow-up-calls:
    post:
      operationId: planCampaignCalls
      summary: Plans a call for up to 500 members who responded and have none yet.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - subject
                - startAt
              properties:
                subject:
                  type: string
                  minLength: 1
                  maxLength: 200
                startAt:
                  type: string
                  format: date-time
                ownerId:
                  type: string
                  format: uuid
                  description: The owner of each contact when omitted.
      responses:
        "200":
          description: The calls and the campaign.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ChangeSet"
        default:
          $ref: "#/components/responses/Error"
  /campaigns/{id}/export:
    post:
      operationId: exportCampaignMembers
      summary: Starts a job that writes every member and their result to a file.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - format
              properties:
                format:
                  type: string
                  enum:
                    - xlsx
                    - csv
      responses:
        "202":
          description: The job.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Job"
        default:
          $ref: "#/components/responses/Error"
  /contacts/{id}/campaigns:
    get:
      operationId: listContactCampaigns
      summary: Lists a contact's memberships of the 200 latest campaigns, newest first.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CampaignMemberPage"
        default:
          $ref: "#/components/responses/Error"
  /unsubscribe/{token}:
    get:
      operationId: showUnsubscribePage
      summary: Asks the recipient to confirm, and changes nothing.
      security: []
      parameters:
        - name: token
          in: path
          required: true
          schema:
            type: string
            maxLength: 500
      responses:
        "200":
          description: A page for the recipient.
          content:
            text/html:
              schema:
                type: string
        "404":
          description: A page for the recipient.
          content:
            text/html:
              schema:
                type: string
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: unsubscribe
      summary: Opts the recipient out. Also the target of RFC 8058 one-click requests.
      security: []
      parameters:
        - name: token
          in: path
          required: true
          schema:
            type: string
            maxLength: 500
      responses:
        "200":
          description: A page for the recipient.
          content:
            text/html:
              schema:
                type: string
        "404":
          description: A page for the recipient.
          content:
            text/html:
              schema:
                type: string
        default:
          $ref: "#/components/responses/Error"
  /connections:
    get:
      operationId: listConnections
      tags:
        - records
      x-entity: connections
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
                $ref: "#/components/schemas/ConnectionPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createConnection
      tags:
        - records
      x-entity: connections
      x-entity-operation: create
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ConnectionCreate"
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Connection"
        default:
          $ref: "#/components/responses/Error"
  /connections/{id}:
    get:
      operationId: getConnection
      tags:
        - records
      x-entity: connections
      x-entity-operation: get
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Connection"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateConnection
      tags:
        - records
      x-entity: connections
      x-entity-operation: update
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ConnectionPatch"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Connection"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteConnection
      tags:
        - records
      x-entity: connections
      x-entity-operation: delete
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/UpdatedAt"
      responses:
        "204":
          description: The record is deleted, or already was.
        default:
          $ref: "#/components/responses/Error"
  /connections/{id}/restore:
    post:
      operationId: restoreConnection
      tags:
        - records
      x-entity: connections
      x-entity-operation: restore
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Connection"
        default:
          $ref: "#/components/responses/Error"
  /correspondence:
    get:
      operationId: listCorrespondence
      tags:
        - records
      x-entity: correspondence
      x-entity-operation: list
      parameters:
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Search"
        - name: bulkContactId
          in: query
          description: Lists only the bulk mail that this contact got.
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CorrespondencePage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createCorrespondence
      tags:
        - records
      x-entity: correspondence
      x-entity-operation: create
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CorrespondenceCreate"
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Correspondence"
        default:
          $ref: "#/components/responses/Error"
  /correspondence/{id}:
    get:
      operationId: getCorrespondence
      tags:
        - records
      x-entity: correspondence
      x-entity-operation: get
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Correspondence"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateCorrespondence
      tags:
        - records
      x-entity: correspondence
      x-entity-operation: update
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CorrespondencePatch"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Correspondence"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteCorrespondence
      tags:
        - records
      x-entity: correspondence
      x-entity-operation: delete
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/UpdatedAt"
      responses:
        "204":
          description: The record is deleted, or already was.
        default:
          $ref: "#/components/responses/Error"
  /correspondence/{id}/restore:
    post:
      operationId: restoreCorrespondence
      tags:
        - records
      x-entity: correspondence
      x-entity-operation: restore
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Correspondence"
        default:
          $ref: "#/components/responses/Error"
  /bounces:
    get:
      operationId: listBounces
      tags:
        - records
      x-entity: bounces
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
                $ref: "#/components/schemas/BouncePage"
        default:
          $ref: "#/components/responses/Error"
  /bounces/{id}:
    get:
      operationId: getBounce
      tags:
        - records
      x-entity: bounces
      x-entity-operation: get
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Bounce"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateBounce
      tags:
        - records
      x-entity: bounces
      x-entity-operation: update
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/BouncePatch"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Bounce"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteBounce
      tags:
        - records
      x-entity: bounces
      x-entity-operation: delete
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/UpdatedAt"
      responses:
        "204":
          description: The record is deleted, or already was.
        default:
          $ref: "#/components/responses/Error"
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
              required:
                - file
              properties:
                contactId:
                  type: string
                  format: uuid
                organizationId:
                  type: string
                  format: uuid
                saleId:
                  type: string
                  format: uuid
                file:
                  type: string
                  format: binary
                  description: At most 35 MiB; the last part.
      responses:
        "200":
          description: The mail was archived before.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Correspondence"
        "201":
          description: The archived mail.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Correspondence"
        default:
          $ref: "#/components/responses/Error"
  /correspondence/{id}/content:
    get:
      operationId: getCorrespondenceContent
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: attachmentId
          in: query
          description: The documentId of an attached message, to read that one instead.
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: The readable content.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CorrespondenceContent"
        default:
          $ref: "#/components/responses/Error"
  /correspondence/{id}/eml:
    get:
      operationId: downloadCorrespondence
      summary: Returns any mail or letter as an .eml file.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The file.
          content:
            message/rfc822:
              schema:
                type: string
                format: binary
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
  /employments:
    get:
      operationId: listEmployments
      tags:
        - records
      x-entity: employments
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
                $ref: "#/components/schemas/EmploymentPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createEmployment
      tags:
        - records
      x-entity: employments
      x-entity-operation: create
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/EmploymentCreate"
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Employment"
        default:
          $ref: "#/components/responses/Error"
  /employments/{id}:
    get:
      operationId: getEmployment
      tags:
        - records
      x-entity: employments
      x-entity-operation: get
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Employment"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateEmployment
      tags:
        - records
      x-entity: employments
      x-entity-operation: update
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/EmploymentPatch"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Employment"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteEmployment
      tags:
        - records
      x-entity: employments
      x-entity-operation: delete
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/UpdatedAt"
      responses:
        "204":
          description: The record is deleted, or already was.
        default:
          $ref: "#/components/responses/Error"
  /employments/{id}/restore:
    post:
      operationId: restoreEmployment
      tags:
        - records
      x-entity: employments
      x-entity-operation: restore
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Employment"
        default:
          $ref: "#/components/responses/Error"
  /contacts/{id}/change-job:
    post:
      operationId: changeJob
      summary: Records a job change as one transaction.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/JobChange"
      responses:
        "200":
          description: The changed records.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ChangeSet"
        default:
          $ref: "#/components/responses/Error"
  /exports:
    post:
      operationId: startExport
      summary: Starts a job that writes a selection of records, or the table of a report, to a file.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ExportRequest"
      responses:
        "202":
          description: The job.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Job"
        default:
          $ref: "#/components/responses/Error"
  /live-links:
    get:
      operationId: listLiveLinks
      summary: Lists the caller's calendar feed and spreadsheet links.
      responses:
        "200":
          description: The links, oldest first.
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
                      $ref: "#/components/schemas/LiveLink"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createLiveLink
      summary: Turns on the caller's link to a query, or without queryId to their calendar.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                queryId:
                  type: string
                  format: uuid
      responses:
        "201":
          description: The new link, or the one that was already on.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LiveLink"
        default:
          $ref: "#/components/responses/Error"
  /live-links/{id}:
    delete:
      operationId: revokeLiveLink
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The link is revoked, or already was.
        default:
          $ref: "#/components/responses/Error"
  /live/{token}/{fileName}:
    get:
      operationId: getLiveFile
      summary: Returns the current content of a link, as its user sees it.
      security: []
      parameters:
        - name: token
          in: path
          required: true
          schema:
            type: string
            maxLength: 200
        - name: fileName
          in: path
          required: true
          description: data.csv or data.xlsx for a query, and calendar.ics for a calendar.
          schema:
            type: string
            maxLength: 200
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
  /external-links:
    get:
      operationId: listExternalLinks
      tags:
        - records
      x-entity: external-links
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
                $ref: "#/components/schemas/ExternalLinkPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createExternalLink
      tags:
        - records
      x-entity: external-links
      x-entity-operation: create
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ExternalLinkCreate"
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ExternalLink"
        default:
          $ref: "#/components/responses/Error"
  /external-links/{id}:
    get:
      operationId: getExternalLink
      tags:
        - records
      x-entity: external-links
      x-entity-operation: get
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ExternalLink"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateExternalLink
      tags:
        - records
      x-entity: external-links
      x-entity-operation: update
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ExternalLinkPatch"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ExternalLink"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteExternalLink
      tags:
        - records
      x-entity: external-links
      x-entity-operation: delete
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/UpdatedAt"
      responses:
        "204":
          description: The record is deleted, or already was.
        default:
          $ref: "#/components/responses/Error"
  /external-links/{id}/restore:
    post:
      operationId: restoreExternalLink
      tags:
        - records
      x-entity: external-links
      x-entity-operation: restore
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ExternalLink"
        default:
          $ref: "#/components/responses/Error"
  /favours:
    get:
      operationId: listFavours
      tags:
        - records
      x-entity: favours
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
                $ref: "#/components/schemas/FavourPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createFavour
      tags:
        - records
      x-entity: favours
      x-entity-operation: create
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/FavourCreate"
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Favour"
        default:
          $ref: "#/components/responses/Error"
  /favours/{id}:
    get:
      operationId: getFavour
      tags:
        - records
      x-entity: favours
      x-entity-operation: get
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Favour"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateFavour
      tags:
        - records
      x-entity: favours
      x-entity-operation: update
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/FavourPatch"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Favour"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteFavour
      tags:
        - records
      x-entity: favours
      x-entity-operation: delete
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/UpdatedAt"
      responses:
        "204":
          description: The record is deleted, or already was.
        default:
          $ref: "#/components/responses/Error"
  /favours/{id}/restore:
    post:
      operationId: restoreFavour
      tags:
        - records
      x-entity: favours
      x-entity-operation: restore
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Favour"
        default:
          $ref: "#/components/responses/Error"
  /feeds:
    get:
      operationId: listFeeds
      tags:
        - records
      x-entity: feeds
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
                $ref: "#/components/schemas/FeedPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createFeed
      tags:
        - records
      x-entity: feeds
      x-entity-operation: create
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/FeedCreate"
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Feed"
        default:
          $ref: "#/components/responses/Error"
  /feeds/{id}:
    get:
      operationId: getFeed
      tags:
        - records
      x-entity: feeds
      x-entity-operation: get
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Feed"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteFeed
      tags:
        - records
      x-entity: feeds
      x-entity-operation: delete
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/UpdatedAt"
      responses:
        "204":
          description: The record is deleted, or already was.
        default:
          $ref: "#/components/responses/Error"
  /feeds/{id}/restore:
    post:
      operationId: restoreFeed
      tags:
        - records
      x-entity: feeds
      x-entity-operation: restore
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Feed"
        default:
          $ref: "#/components/responses/Error"
  /posts:
    get:
      operationId: listPosts
      tags:
        - records
      x-entity: posts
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
                $ref: "#/components/schemas/PostPage"
        default:
          $ref: "#/components/responses/Error"
  /posts/{id}:
    get:
      operationId: getPost
      tags:
        - records
      x-entity: posts
      x-entity-operation: get
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Post"
        default:
          $ref: "#/components/responses/Error"
  /feeds/{id}/refresh:
    post:
      operationId: refreshFeed
      summary: Queues a fetch, also of a dead feed. Answers 429 within a minute of the last one.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The feed.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Feed"
        default:
          $ref: "#/components/responses/Error"
  /history:
    get:
      operationId: listHistory
      summary: Lists the changes of a record, latest first.
      description: The history of a contact or an organization includes that of its employments.
      parameters:
        - name: entity
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/HistoryEntity"
        - name: recordId
          in: query
          required: true
          schema:
            type: string
            format: uuid
        - $ref: "#/components/parameters/Cursor"
        - name: limit
          in: query
          description: The page size; 50 when omitted.
          schema:
            type: integer
            minimum: 1
            maximum: 200
      responses:
        "200":
          description: A page of changes.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HistoryPage"
        default:
          $ref: "#/components/responses/Error"
  /imports:
    get:
      operationId: listImports
      summary: Lists the latest 100 imports that were started; an admin sees everyone's.
      responses:
        "200":
          description: The imports, newest first, without their errors.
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
                      $ref: "#/components/schemas/ImportJob"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: uploadImport
      summary: Stores a CSV, XLSX or vCard file and suggests a mapping. Nothing is imported yet.
      x-max-body-bytes: 27262976
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - file
              properties:
                entity:
                  $ref: "#/components/schemas/ImportEntity"
                file:
                  type: string
                  format: binary
      responses:
        "201":
          description: The import.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportJob"
        default:
          $ref: "#/components/responses/Error"
  /imports/{id}:
    get:
      operationId: getImport
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The import.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportJob"
        default:
          $ref: "#/components/responses/Error"
  /imports/{id}/preview:
    post:
      operationId: previewImport
      summary: Reports what the settings would import, and changes nothing.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ImportSettings"
      responses:
        "200":
          description: The import.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportJob"
        default:
          $ref: "#/components/responses/Error"
  /imports/{id}/run:
    post:
      operationId: runImport
      summary: Starts a pending import, or resumes a failed one with its earlier settings.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ImportSettings"
      responses:
        "202":
          description: The import.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportJob"
        default:
          $ref: "#/components/responses/Error"
  /imports/{id}/skipped-rows:
    get:
      operationId: getImportSkippedRows
      summary: Returns the skipped rows and their reasons as an XLSX file that can be imported.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The workbook.
          content:
            application/octet-stream:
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
  /job-suggestions:
    get:
      operationId: listJobSuggestions
      tags:
        - records
      x-entity: job-suggestions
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
                $ref: "#/components/schemas/JobSuggestionPage"
        default:
          $ref: "#/components/responses/Error"
  /job-suggestions/{id}:
    get:
      operationId: getJobSuggestion
      tags:
        - records
      x-entity: job-suggestions
      x-entity-operation: get
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/JobSuggestion"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateJobSuggestion
      tags:
        - records
      x-entity: job-suggestions
      x-entity-operation: update
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/JobSuggestionPatch"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/JobSuggestion"
        default:
          $ref: "#/components/responses/Error"
  /linkedin/review:
    post:
      operationId: reviewLinkedInExport
      summary: Matches the connections in a ZIP export or in Connections.csv. Stores nothing.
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
      responses:
        "200":
          description: The people in the file, by name.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LinkedInReview"
        default:
          $ref: "#/components/responses/Error"
  /linkedin/import:
    post:
      operationId: importLinkedInConnections
      summary: Applies the user's choices in one transaction. Repeating it creates nothing.
      x-max-body-bytes: 2097152
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LinkedInImport"
      responses:
        "200":
          description: What was stored.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LinkedInImportResult"
        default:
          $ref: "#/components/responses/Error"
  /mailboxes:
    get:
      operationId: getMailboxSettings
      responses:
        "200":
          description: The caller's mailbox settings.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MailboxSettings"
        default:
          $ref: "#/components/responses/Error"
  /mailboxes/sync:
    post:
      operationId: syncMailboxes
      summary: Polls the caller's mailbox and the archive mailbox in the background.
      responses:
        "202":
          description: The live update "mailboxes" follows.
        default:
          $ref: "#/components/responses/Error"
  /mailboxes/archive-address:
    post:
      operationId: replaceArchiveAddress
      summary: Gives the caller a new personal archive address; the previous one stops working.
      responses:
        "200":
          description: The caller's mailbox settings.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MailboxSettings"
        default:
          $ref: "#/components/responses/Error"
  /mailboxes/{kind}:
    put:
      operationId: connectMailbox
      summary: Tests the account and stores it.
      parameters:
        - name: kind
          in: path
          required: true
          description: The caller's own mailbox, or the workspace's archive mailbox (admins only).
          schema:
            $ref: "#/components/schemas/MailboxKind"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MailboxAccount"
      responses:
        "200":
          description: The caller's mailbox settings.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MailboxSettings"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: disconnectMailbox
      summary: Deletes the credentials. Archived mail stays.
      parameters:
        - name: kind
          in: path
          required: true
          description: The caller's own mailbox, or the workspace's archive mailbox (admins only).
          schema:
            $ref: "#/components/schemas/MailboxKind"
      responses:
        "200":
          description: The caller's mailbox settings.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MailboxSettings"
        default:
          $ref: "#/components/responses/Error"
  /mailboxes/{kind}/test:
    post:
      operationId: testMailbox
      parameters:
        - name: kind
          in: path
          required: true
          description: The caller's own mailbox, or the workspace's archive mailbox (admins only).
          schema:
            $ref: "#/components/schemas/MailboxKind"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MailboxAccount"
      responses:
        "204":
          description: Signing in succeeded.
        default:
          $ref: "#/components/responses/Error"
  /distinct-pairs:
    get:
      operationId: listDistinctPairs
      tags:
        - records
      x-entity: distinct-pairs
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
                $ref: "#/components/schemas/DistinctPairPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createDistinctPair
      tags:
        - records
      x-entity: distinct-pairs
      x-entity-operation: create
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/DistinctPairCreate"
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DistinctPair"
        default:
          $ref: "#/components/responses/Error"
  /distinct-pairs/{id}:
    get:
      operationId: getDistinctPair
      tags:
        - records
      x-entity: distinct-pairs
      x-entity-operation: get
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DistinctPair"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteDistinctPair
      tags:
        - records
      x-entity: distinct-pairs
      x-entity-operation: delete
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/UpdatedAt"
      responses:
        "204":
          description: The record is deleted, or already was.
        default:
          $ref: "#/components/responses/Error"
  /contacts/{id}/merge-preview:
    get:
      operationId: previewContactMerge
      summary: Compares the record in the path, which would be kept, with the one to merge into it.
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: mergedId
          in: query
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: What the merge would do.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MergePreview"
        default:
          $ref: "#/components/responses/Error"
  /contacts/{id}/merge:
    post:
      operationId: mergeContacts
      summary: Merges another record into the one in the path, as one transaction.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MergeRequest"
      responses:
        "200":
          description: The changed records.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ChangeSet"
        default:
          $ref: "#/components/responses/Error"
  /organizations/{id}/merge-preview:
    get:
      operationId: previewOrganizationMerge
      summary: Compares the record in the path, which would be kept, with the one to merge into it.
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: mergedId
          in: query
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: What the merge would do.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MergePreview"
        default:
          $ref: "#/components/responses/Error"
  /organizations/{id}/merge:
    post:
      operationId: mergeOrganizations
      summary: Merges another record into the one in the path, as one transaction.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MergeRequest"
      responses:
        "200":
          description: The changed records.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ChangeSet"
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
  /outgoing-mails:
    get:
      operationId: listOutgoingMails
      tags:
        - records
      x-entity: outgoing-mails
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
                $ref: "#/components/schemas/OutgoingMailPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createOutgoingMail
      tags:
        - records
      x-entity: outgoing-mails
      x-entity-operation: create
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/OutgoingMailCreate"
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OutgoingMail"
        default:
          $ref: "#/components/responses/Error"
  /outgoing-mails/{id}:
    get:
      operationId: getOutgoingMail
      tags:
        - records
      x-entity: outgoing-mails
      x-entity-operation: get
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OutgoingMail"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteOutgoingMail
      tags:
        - records
      x-entity: outgoing-mails
      x-entity-operation: delete
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/UpdatedAt"
      responses:
        "204":
          description: The record is deleted, or already was.
        default:
          $ref: "#/components/responses/Error"
  /mail-signatures:
    get:
      operationId: listMailSignatures
      tags:
        - records
      x-entity: mail-signatures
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
                $ref: "#/components/schemas/MailSignaturePage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createMailSignature
      tags:
        - records
      x-entity: mail-signatures
      x-entity-operation: create
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MailSignatureCreate"
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MailSignature"
        default:
          $ref: "#/components/responses/Error"
  /mail-signatures/{id}:
    get:
      operationId: getMailSignature
      tags:
        - records
      x-entity: mail-signatures
      x-entity-operation: get
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MailSignature"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateMailSignature
      tags:
        - records
      x-entity: mail-signatures
      x-entity-operation: update
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MailSignaturePatch"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MailSignature"
        default:
          $ref: "#/components/responses/Error"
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
              required:
                - file
              properties:
                file:
                  type: string
                  format: binary
                  description: At most 25 MiB.
      responses:
        "201":
          description: The attachment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OutgoingMailAttachment"
        default:
          $ref: "#/components/responses/Error"
  /printouts/check:
    post:
      operationId: checkPrintout
      summary: Tells who would get a label or letter, and who would be skipped.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PrintoutRequest"
      responses:
        "200":
          description: The outcome.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PrintoutCheck"
        default:
          $ref: "#/components/responses/Error"
  /printouts:
    post:
      operationId: startPrintout
      summary: Starts a job that renders labels or letters as one PDF, and archives the letters.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PrintoutRequest"
      responses:
        "202":
          description: The job. Its result has printedCount, skippedCount and pageCount.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Job"
        default:
          $ref: "#/components/responses/Error"
  /erasures:
    get:
      operationId: listErasures
      tags:
        - records
      x-entity: erasures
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
                $ref: "#/components/schemas/ErasurePage"
        default:
          $ref: "#/components/responses/Error"
  /erasures/{id}:
    get:
      operationId: getErasure
      tags:
        - records
      x-entity: erasures
      x-entity-operation: get
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Erasure"
        default:
          $ref: "#/components/responses/Error"
  /personal-data:
    get:
      operationId: searchPeople
      summary: Finds up to 20 contacts, deleted ones included. Admins only.
      parameters:
        - name: search
          in: query
          required: true
          schema:
            type: string
            minLength: 1
            maxLength: 200
      responses:
        "200":
          description: The people, by name.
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
                      $ref: "#/components/schemas/Person"
        default:
          $ref: "#/components/responses/Error"
  /contacts/{id}/personal-data:
    get:
      operationId: getPersonalData
      summary: Counts what is held about a contact, who may be deleted. Admins only.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: What an export holds, and what an erasure does.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PersonalData"
        default:
          $ref: "#/components/responses/Error"
  /contacts/{id}/export:
    post:
      operationId: exportPerson
      summary: Starts a job that writes everything held about a contact to a ZIP file. Admins only.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "202":
          description: The job.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Job"
        default:
          $ref: "#/components/responses/Error"
  /contacts/{id}/erase:
    post:
      operationId: erasePerson
      summary: Starts a job that erases a contact for good. Admins only.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - confirmation
              properties:
                confirmation:
                  type: string
                  maxLength: 20
                  description: The word "erase", which the user types, in any letter case.
      responses:
        "202":
          description: The job.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Job"
        default:
          $ref: "#/components/responses/Error"
  /workspace-exports:
    post:
      operationId: exportWorkspace
      summary: Starts a job that writes the whole workspace to a ZIP file. Admins only.
      responses:
        "202":
          description: The job.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Job"
        default:
          $ref: "#/components/responses/Error"
  /products:
    get:
      operationId: listProducts
      tags:
        - records
      x-entity: products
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
                $ref: "#/components/schemas/ProductPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createProduct
      tags:
        - records
      x-entity: products
      x-entity-operation: create
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ProductCreate"
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Product"
        default:
          $ref: "#/components/responses/Error"
  /products/{id}:
    get:
      operationId: getProduct
      tags:
        - records
      x-entity: products
      x-entity-operation: get
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Product"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateProduct
      tags:
        - records
      x-entity: products
      x-entity-operation: update
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ProductPatch"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Product"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteProduct
      tags:
        - records
      x-entity: products
      x-entity-operation: delete
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/UpdatedAt"
      responses:
        "204":
          description: The record is deleted, or already was.
        default:
          $ref: "#/components/responses/Error"
  /products/{id}/restore:
    post:
      operationId: restoreProduct
      tags:
        - records
      x-entity: products
      x-entity-operation: restore
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Product"
        default:
          $ref: "#/components/responses/Error"
  /proposals:
    get:
      operationId: listProposals
      tags:
        - records
      x-entity: proposals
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
                $ref: "#/components/schemas/ProposalPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createProposal
      tags:
        - records
      x-entity: proposals
      x-entity-operation: create
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ProposalCreate"
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Proposal"
        default:
          $ref: "#/components/responses/Error"
  /proposals/{id}:
    get:
      operationId: getProposal
      tags:
        - records
      x-entity: proposals
      x-entity-operation: get
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Proposal"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateProposal
      tags:
        - records
      x-entity: proposals
      x-entity-operation: update
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ProposalPatch"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Proposal"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteProposal
      tags:
        - records
      x-entity: proposals
      x-entity-operation: delete
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/UpdatedAt"
      responses:
        "204":
          description: The record is deleted, or already was.
        default:
          $ref: "#/components/responses/Error"
  /proposals/{id}/restore:
    post:
      operationId: restoreProposal
      tags:
        - records
      x-entity: proposals
      x-entity-operation: restore
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Proposal"
        default:
          $ref: "#/components/responses/Error"
  /proposals/{id}/mark-sent:
    post:
      operationId: markProposalSent
      summary: Freezes a draft, starts the job that stores its PDF, and plans the follow-up.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                sentAt:
                  type: string
                  format: date-time
                  description: The present when omitted.
                validUntil:
                  type: string
                  format: date
                followUpDate:
                  type: string
                  format: date
                  description: Seven days after sentAt when omitted.
      responses:
        "200":
          description: The changed records.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ChangeSet"
        default:
          $ref: "#/components/responses/Error"
  /proposals/{id}/accept:
    post:
      operationId: acceptProposal
      summary: Marks the sent version accepted and its sale won.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                closedAt:
                  type: string
                  format: date-time
                  description: The present when omitted.
      responses:
        "200":
          description: The changed records.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ChangeSet"
        default:
          $ref: "#/components/responses/Error"
  /proposals/{id}/render:
    post:
      operationId: renderProposal
      summary: Starts a job whose file is the PDF of a proposal, without changing the proposal.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "202":
          description: The job.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Job"
        default:
          $ref: "#/components/responses/Error"
  /proposals/{id}/store:
    post:
      operationId: storeProposal
      summary: Starts a job that stores the PDF on the sale; its result holds the documentId.
      description: Sending the document of a draft by e-mail marks the draft as sent.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "202":
          description: The job.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Job"
        default:
          $ref: "#/components/responses/Error"
  /queries:
    get:
      operationId: listQueries
      tags:
        - records
      x-entity: queries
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
                $ref: "#/components/schemas/QueryPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createQuery
      tags:
        - records
      x-entity: queries
      x-entity-operation: create
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/QueryCreate"
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Query"
        default:
          $ref: "#/components/responses/Error"
  /queries/{id}:
    get:
      operationId: getQuery
      tags:
        - records
      x-entity: queries
      x-entity-operation: get
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Query"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateQuery
      tags:
        - records
      x-entity: queries
      x-entity-operation: update
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/QueryPatch"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Query"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteQuery
      tags:
        - records
      x-entity: queries
      x-entity-operation: delete
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/UpdatedAt"
      responses:
        "204":
          description: The record is deleted, or already was.
        default:
          $ref: "#/components/responses/Error"
  /queries/{id}/restore:
    post:
      operationId: restoreQuery
      tags:
        - records
      x-entity: queries
      x-entity-operation: restore
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Query"
        default:
          $ref: "#/components/responses/Error"
  /queries/{id}/run:
    post:
      operationId: runQuery
      summary: Returns one page of the records that match a saved query, by name.
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QueryResultPage"
        default:
          $ref: "#/components/responses/Error"
  /queries/preview:
    post:
      operationId: previewQuery
      summary: Returns one page of a selection that need not be saved.
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/QuerySelection"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QueryResultPage"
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
        - name: labelId
          in: query
          description: Keeps the records that have any of these labels.
          schema:
            type: array
            maxItems: 100
            items:
              type: string
              format: uuid
        - name: ownerId
          in: query
          schema:
            type: string
            format: uuid
        - name: concernId
          in: query
          description: Keeps this organization and those under it, or their current employees.
          schema:
            type: string
            format: uuid
        - name: employedOn
          in: query
          description: The date that concernId takes as today. Defaults to the database's date.
          schema:
            type: string
            format: date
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
  /organizations:
    get:
      operationId: listOrganizations
      tags:
        - records
      x-entity: organizations
      x-entity-operation: list
      parameters:
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Search"
        - name: labelId
          in: query
          description: Keeps the records that have any of these labels.
          schema:
            type: array
            maxItems: 100
            items:
              type: string
              format: uuid
        - name: ownerId
          in: query
          schema:
            type: string
            format: uuid
        - name: concernId
          in: query
          description: Keeps this organization and those under it, or their current employees.
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OrganizationPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createOrganization
      tags:
        - records
      x-entity: organizations
      x-entity-operation: create
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/OrganizationCreate"
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Organization"
        default:
          $ref: "#/components/responses/Error"
  /organizations/{id}:
    get:
      operationId: getOrganization
      tags:
        - records
      x-entity: organizations
      x-entity-operation: get
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Organization"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateOrganization
      tags:
        - records
      x-entity: organizations
      x-entity-operation: update
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/OrganizationPatch"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Organization"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteOrganization
      tags:
        - records
      x-entity: organizations
      x-entity-operation: delete
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/UpdatedAt"
      responses:
        "204":
          description: The record is deleted, or already was.
        default:
          $ref: "#/components/responses/Error"
  /organizations/{id}/restore:
    post:
      operationId: restoreOrganization
      tags:
        - records
      x-entity: organizations
      x-entity-operation: restore
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Organization"
        default:
          $ref: "#/components/responses/Error"
  /labels:
    get:
      operationId: listLabels
      tags:
        - records
      x-entity: labels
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
                $ref: "#/components/schemas/LabelPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createLabel
      tags:
        - records
      x-entity: labels
      x-entity-operation: create
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LabelCreate"
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Label"
        default:
          $ref: "#/components/responses/Error"
  /labels/{id}:
    get:
      operationId: getLabel
      tags:
        - records
      x-entity: labels
      x-entity-operation: get
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Label"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateLabel
      tags:
        - records
      x-entity: labels
      x-entity-operation: update
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LabelPatch"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Label"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteLabel
      tags:
        - records
      x-entity: labels
      x-entity-operation: delete
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/UpdatedAt"
      responses:
        "204":
          description: The record is deleted, or already was.
        default:
          $ref: "#/components/responses/Error"
  /labels/{id}/restore:
    post:
      operationId: restoreLabel
      tags:
        - records
      x-entity: labels
      x-entity-operation: restore
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Label"
        default:
          $ref: "#/components/responses/Error"
  /contacts/bulk-update:
    post:
      operationId: bulkUpdateContacts
      summary: Changes the labels or the owner of several records, all or none.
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
  /organizations/bulk-update:
    post:
      operationId: bulkUpdateOrganizations
      summary: Changes the labels or the owner of several records, all or none.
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
  /reports/summary:
    get:
      operationId: getReportSummary
      summary: Counts the records of a subject per group and series.
      parameters:
        - name: subject
          in: query
          required: true
          description: docs/reference/reports.md defines the groups and series of each.
          schema:
            type: string
            enum:
              - activities
              - newRelations
              - employees
              - jobChanges
              - favours
            x-go-type: string
        - name: from
          in: query
          required: true
          description: The first day, in the workspace's time zone.
          schema:
            type: string
            format: date
        - name: to
          in: query
          required: true
          description: The last day, which is the report date of `employees`.
          schema:
            type: string
            format: date
        - name: ownerId
          in: query
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: The counts.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReportSummary"
        default:
          $ref: "#/components/responses/Error"
  /reports/records:
    get:
      operationId: listReportRecords
      summary: Lists the records behind a count of /reports/summary.
      parameters:
        - name: subject
          in: query
          required: true
          description: docs/reference/reports.md defines the groups and series of each.
          schema:
            type: string
            enum:
              - activities
              - newRelations
              - employees
              - jobChanges
              - favours
            x-go-type: string
        - name: from
          in: query
          required: true
          description: The first day, in the workspace's time zone.
          schema:
            type: string
            format: date
        - name: to
          in: query
          required: true
          description: The last day, which is the report date of `employees`.
          schema:
            type: string
            format: date
        - name: ownerId
          in: query
          schema:
            type: string
            format: uuid
        - name: group
          in: query
          schema:
            type: string
            maxLength: 50
        - name: series
          in: query
          schema:
            type: string
            maxLength: 50
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReportRecordPage"
        default:
          $ref: "#/components/responses/Error"
  /reports/query-summary:
    post:
      operationId: getQueryReportSummary
      summary: Counts the records of a selection per value of a field.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReportQueryRequest"
      responses:
        "200":
          description: The counts.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReportSummary"
        default:
          $ref: "#/components/responses/Error"
  /reports/query-records:
    post:
      operationId: listQueryReportRecords
      summary: Lists the records behind a count of /reports/query-summary, by name.
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReportQueryRequest"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReportRecordPage"
        default:
          $ref: "#/components/responses/Error"
  /sales:
    get:
      operationId: listSales
      tags:
        - records
      x-entity: sales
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
                $ref: "#/components/schemas/SalePage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createSale
      tags:
        - records
      x-entity: sales
      x-entity-operation: create
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SaleCreate"
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Sale"
        default:
          $ref: "#/components/responses/Error"
  /sales/{id}:
    get:
      operationId: getSale
      tags:
        - records
      x-entity: sales
      x-entity-operation: get
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Sale"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateSale
      tags:
        - records
      x-entity: sales
      x-entity-operation: update
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SalePatch"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Sale"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteSale
      tags:
        - records
      x-entity: sales
      x-entity-operation: delete
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/UpdatedAt"
      responses:
        "204":
          description: The record is deleted, or already was.
        default:
          $ref: "#/components/responses/Error"
  /sales/{id}/restore:
    post:
      operationId: restoreSale
      tags:
        - records
      x-entity: sales
      x-entity-operation: restore
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Sale"
        default:
          $ref: "#/components/responses/Error"
  /sale-participants:
    get:
      operationId: listSaleParticipants
      tags:
        - records
      x-entity: sale-participants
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
                $ref: "#/components/schemas/SaleParticipantPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createSaleParticipant
      tags:
        - records
      x-entity: sale-participants
      x-entity-operation: create
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SaleParticipantCreate"
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SaleParticipant"
        default:
          $ref: "#/components/responses/Error"
  /sale-participants/{id}:
    get:
      operationId: getSaleParticipant
      tags:
        - records
      x-entity: sale-participants
      x-entity-operation: get
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SaleParticipant"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateSaleParticipant
      tags:
        - records
      x-entity: sale-participants
      x-entity-operation: update
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SaleParticipantPatch"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SaleParticipant"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteSaleParticipant
      tags:
        - records
      x-entity: sale-participants
      x-entity-operation: delete
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/UpdatedAt"
      responses:
        "204":
          description: The record is deleted, or already was.
        default:
          $ref: "#/components/responses/Error"
  /sale-participants/{id}/restore:
    post:
      operationId: restoreSaleParticipant
      tags:
        - records
      x-entity: sale-participants
      x-entity-operation: restore
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SaleParticipant"
        default:
          $ref: "#/components/responses/Error"
  /lost-reasons:
    get:
      operationId: listLostReasons
      tags:
        - records
      x-entity: lost-reasons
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
                $ref: "#/components/schemas/LostReasonPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createLostReason
      tags:
        - records
      x-entity: lost-reasons
      x-entity-operation: create
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LostReasonCreate"
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LostReason"
        default:
          $ref: "#/components/responses/Error"
  /lost-reasons/{id}:
    get:
      operationId: getLostReason
      tags:
        - records
      x-entity: lost-reasons
      x-entity-operation: get
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LostReason"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateLostReason
      tags:
        - records
      x-entity: lost-reasons
      x-entity-operation: update
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LostReasonPatch"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LostReason"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteLostReason
      tags:
        - records
      x-entity: lost-reasons
      x-entity-operation: delete
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/UpdatedAt"
      responses:
        "204":
          description: The record is deleted, or already was.
        default:
          $ref: "#/components/responses/Error"
  /lost-reasons/{id}/restore:
    post:
      operationId: restoreLostReason
      tags:
        - records
      x-entity: lost-reasons
      x-entity-operation: restore
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LostReason"
        default:
          $ref: "#/components/responses/Error"
  /exchange-rates:
    get:
      operationId: listExchangeRates
      tags:
        - records
      x-entity: exchange-rates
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
                $ref: "#/components/schemas/ExchangeRatePage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createExchangeRate
      tags:
        - records
      x-entity: exchange-rates
      x-entity-operation: create
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ExchangeRateCreate"
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ExchangeRate"
        default:
          $ref: "#/components/responses/Error"
  /exchange-rates/{id}:
    get:
      operationId: getExchangeRate
      tags:
        - records
      x-entity: exchange-rates
      x-entity-operation: get
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ExchangeRate"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateExchangeRate
      tags:
        - records
      x-entity: exchange-rates
      x-entity-operation: update
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ExchangeRatePatch"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ExchangeRate"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteExchangeRate
      tags:
        - records
      x-entity: exchange-rates
      x-entity-operation: delete
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/UpdatedAt"
      responses:
        "204":
          description: The record is deleted, or already was.
        default:
          $ref: "#/components/responses/Error"
  /exchange-rates/{id}/restore:
    post:
      operationId: restoreExchangeRate
      tags:
        - records
      x-entity: exchange-rates
      x-entity-operation: restore
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ExchangeRate"
        default:
          $ref: "#/components/responses/Error"
  /sales-targets:
    get:
      operationId: listSalesTargets
      tags:
        - records
      x-entity: sales-targets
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
                $ref: "#/components/schemas/SalesTargetPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createSalesTarget
      tags:
        - records
      x-entity: sales-targets
      x-entity-operation: create
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SalesTargetCreate"
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SalesTarget"
        default:
          $ref: "#/components/responses/Error"
  /sales-targets/{id}:
    get:
      operationId: getSalesTarget
      tags:
        - records
      x-entity: sales-targets
      x-entity-operation: get
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SalesTarget"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateSalesTarget
      tags:
        - records
      x-entity: sales-targets
      x-entity-operation: update
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SalesTargetPatch"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SalesTarget"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteSalesTarget
      tags:
        - records
      x-entity: sales-targets
      x-entity-operation: delete
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/UpdatedAt"
      responses:
        "204":
          description: The record is deleted, or already was.
        default:
          $ref: "#/components/responses/Error"
  /sales-targets/{id}/restore:
    post:
      operationId: restoreSalesTarget
      tags:
        - records
      x-entity: sales-targets
      x-entity-operation: restore
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SalesTarget"
        default:
          $ref: "#/components/responses/Error"
  /sales/reassign:
    post:
      operationId: reassignSales
      summary: Hands sales and their owner's open activities to another user, all or none.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - ids
                - ownerId
              properties:
                ids:
                  type: array
                  minItems: 1
                  maxItems: 500
                  items:
                    type: string
                    format: uuid
                ownerId:
                  type: string
                  format: uuid
      responses:
        "200":
          description: The changed records.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ChangeSet"
        default:
          $ref: "#/components/responses/Error"
  /reports/sales-cockpit:
    get:
      operationId: getSalesCockpit
      summary: The forecast, pipeline, results and targets of a period.
      parameters:
        - name: from
          in: query
          description: The first day, in the workspace's time zone. Defaults to the first of this month.
          schema:
            type: string
            format: date
        - name: to
          in: query
          description: The last day. Defaults to the last of this month.
          schema:
            type: string
            format: date
        - name: ownerId
          in: query
          schema:
            type: string
            format: uuid
        - name: concernId
          in: query
          description: Keeps the sales of this organization and its descendants.
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: The cockpit.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SalesCockpit"
        default:
          $ref: "#/components/responses/Error"
  /reports/sales-movement:
    get:
      operationId: getSalesMovement
      summary: How the open pipeline went from its opening to its closing total.
      parameters:
        - name: from
          in: query
          description: The first day, in the workspace's time zone. Defaults to the first of this month.
          schema:
            type: string
            format: date
        - name: to
          in: query
          description: The last day. Defaults to the last of this month.
          schema:
            type: string
            format: date
        - name: ownerId
          in: query
          schema:
            type: string
            format: uuid
        - name: concernId
          in: query
          description: Keeps the sales of this organization and its descendants.
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: The movement in the base currency, then one per currency without a rate.
          content:
            application/json:
              schema:
                type: object
                required:
                  - movements
                properties:
                  movements:
                    type: array
                    items:
                      $ref: "#/components/schemas/SalesMovement"
        default:
          $ref: "#/components/responses/Error"
  /reports/sales-statistics:
    get:
      operationId: getSalesStatistics
      summary: Results, conversion and rankings of a period.
      parameters:
        - name: from
          in: query
          description: The first day, in the workspace's time zone. Defaults to the first of this month.
          schema:
            type: string
            format: date
        - name: to
          in: query
          description: The last day. Defaults to the last of this month.
          schema:
            type: string
            format: date
        - name: ownerId
          in: query
          schema:
            type: string
            format: uuid
        - name: concernId
          in: query
          description: Keeps the sales of this organization and its descendants.
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: The statistics.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SalesStatistics"
        default:
          $ref: "#/components/responses/Error"
  /reports/sales-breakdown:
    get:
      operationId: getSalesBreakdown
      summary: The sales behind one figure of a sales report, largest first.
      parameters:
        - name: figure
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/SalesFigure"
        - name: from
          in: query
          description: The first day, in the workspace's time zone. Defaults to the first of this month.
          schema:
            type: string
            format: date
        - name: to
          in: query
          description: The last day. Defaults to the last of this month.
          schema:
            type: string
            format: date
        - name: ownerId
          in: query
          schema:
            type: string
            format: uuid
        - name: concernId
          in: query
          description: Keeps the sales of this organization and its descendants.
          schema:
            type: string
            format: uuid
        - name: organizationId
          in: query
          schema:
            type: string
            format: uuid
        - name: stage
          in: query
          description: The present stage; for the figure `reached`, the stage that was reached.
          schema:
            $ref: "#/components/schemas/SaleStage"
        - name: lostReason
          in: query
          description: Keeps the sales lost for this reason.
          schema:
            type: string
            maxLength: 200
        - name: currency
          in: query
          description: Keeps the sales that are reported in this currency.
          schema:
            type: string
            pattern: ^[A-Z]{3}$
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page, and the totals of all pages.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SalesBreakdown"
        default:
          $ref: "#/components/responses/Error"
  /search:
    get:
      operationId: search
      summary: Finds records by name, e-mail address, phone number or city.
      parameters:
        - name: query
          in: query
          required: true
          schema:
            type: string
            minLength: 1
            maxLength: 200
        - name: limit
          in: query
          description: The number of matches per entity; 20 when omitted.
          schema:
            type: integer
            minimum: 1
            maximum: 100
      responses:
        "200":
          description: The matches of each searchable entity, by entity name, ordered by name.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SearchResults"
        default:
          $ref: "#/components/responses/Error"
  /sync/status:
    get:
      operationId: getSyncStatus
      summary: Tells a client which entities to pull.
      responses:
        "200":
          description: The status.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SyncStatus"
        default:
          $ref: "#/components/responses/Error"
  /sync/socket:
    get:
      operationId: openSyncSocket
      tags:
        - socket
      summary: Opens the WebSocket that names the entities which change.
      description: 'The client offers the subprotocols `entente.v1` and `bearer.<accessToken>`. The server
        sends `{"entities": ["contacts"]}` after each commit, and an empty list every 25 seconds.'
      responses:
        "101":
          description: The connection is upgraded.
        default:
          $ref: "#/components/responses/Error"
  /templates:
    get:
      operationId: listTemplates
      tags:
        - records
      x-entity: templates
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
                $ref: "#/components/schemas/TemplatePage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createTemplate
      tags:
        - records
      x-entity: templates
      x-entity-operation: create
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TemplateCreate"
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Template"
        default:
          $ref: "#/components/responses/Error"
  /templates/{id}:
    get:
      operationId: getTemplate
      tags:
        - records
      x-entity: templates
      x-entity-operation: get
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Template"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateTemplate
      tags:
        - records
      x-entity: templates
      x-entity-operation: update
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TemplatePatch"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Template"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteTemplate
      tags:
        - records
      x-entity: templates
      x-entity-operation: delete
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/UpdatedAt"
      responses:
        "204":
          description: The record is deleted, or already was.
        default:
          $ref: "#/components/responses/Error"
  /templates/{id}/restore:
    post:
      operationId: restoreTemplate
      tags:
        - records
      x-entity: templates
      x-entity-operation: restore
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Template"
        default:
          $ref: "#/components/responses/Error"
  /templates/merge:
    post:
      operationId: mergeTemplate
      summary: Fills a subject and a body with the values of one record, and stores nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - kind
                - subject
                - body
              properties:
                kind:
                  $ref: "#/components/schemas/TemplateKind"
                subject:
                  type: string
                  maxLength: 500
                body:
                  type: string
                  maxLength: 100000
                contactId:
                  type: string
                  format: uuid
                organizationId:
                  type: string
                  format: uuid
                saleId:
                  type: string
                  format: uuid
      responses:
        "200":
          description: The filled text. An e-mail's body is sanitized.
          content:
            application/json:
              schema:
                type: object
                required:
                  - subject
                  - body
                  - emptyFields
                properties:
                  subject:
                    type: string
                  body:
                    type: string
                  emptyFields:
                    type: array
                    description: The fields that had neither a value nor a fallback.
                    items:
                      type: string
        default:
          $ref: "#/components/responses/Error"
  /trash:
    get:
      operationId: listTrash
      summary: Lists the records that users deleted and that the caller may see, latest first.
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - name: limit
          in: query
          description: The page size; 50 when omitted.
          schema:
            type: integer
            minimum: 1
            maximum: 200
        - name: search
          in: query
          allowEmptyValue: true
          description: Every word must occur, ignoring case and accents.
          schema:
            type: string
            maxLength: 200
        - name: entity
          in: query
          description: Lists only this entity, such as `contacts`.
          schema:
            type: string
            maxLength: 50
        - name: recordId
          in: query
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: A page of the trash.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TrashPage"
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
  /users/{id}/deactivate:
    post:
      operationId: deactivateUser
      summary: Ends a user's access at once, and starts a job that hands over their records.
      description: For a user who is already inactive, it only hands over what they still own.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - successorId
              properties:
                successorId:
                  type: string
                  format: uuid
      responses:
        "202":
          description: The inactive user and the job.
          content:
            application/json:
              schema:
                type: object
                required:
                  - user
                  - job
                properties:
                  user:
                    $ref: "#/components/schemas/User"
                  job:
                    $ref: "#/components/schemas/Job"
        default:
          $ref: "#/components/responses/Error"
  /users/{id}/reactivate:
    post:
      operationId: reactivateUser
      summary: Lets a user sign in again. Records that were handed over stay with the successor.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The active user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Error"
  /word-templates:
    get:
      operationId: listWordTemplates
      tags:
        - records
      x-entity: word-templates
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
                $ref: "#/components/schemas/WordTemplatePage"
        default:
          $ref: "#/components/responses/Error"
  /word-templates/{id}:
    get:
      operationId: getWordTemplate
      tags:
        - records
      x-entity: word-templates
      x-entity-operation: get
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WordTemplate"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateWordTemplate
      tags:
        - records
      x-entity: word-templates
      x-entity-operation: update
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/WordTemplatePatch"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WordTemplate"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteWordTemplate
      tags:
        - records
      x-entity: word-templates
      x-entity-operation: delete
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/UpdatedAt"
      responses:
        "204":
          description: The record is deleted, or already was.
        default:
          $ref: "#/components/responses/Error"
  /word-templates/{id}/restore:
    post:
      operationId: restoreWordTemplate
      tags:
        - records
      x-entity: word-templates
      x-entity-operation: restore
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WordTemplate"
        default:
          $ref: "#/components/responses/Error"
  /word-templates/upload:
    post:
      operationId: uploadWordTemplate
      summary: Stores a .docx file as a template, and maps the fields whose names are known.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - file
              properties:
                id:
                  type: string
                  format: uuid
                  description: The template whose file to replace.
                file:
                  type: string
                  format: binary
      responses:
        "201":
          description: The template.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WordTemplate"
        default:
          $ref: "#/components/responses/Error"
  /word-templates/starter:
    post:
      operationId: createStarterWordTemplate
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - kind
              properties:
                kind:
                  type: string
                  enum:
                    - letter
                    - proposal
      responses:
        "201":
          description: The template.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WordTemplate"
        default:
          $ref: "#/components/responses/Error"
  /word-templates/{id}/download-url:
    get:
      operationId: getWordTemplateDownloadUrl
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: version
          in: query
          description: Tells versions apart in a client's cache. The current file is always served.
          schema:
            type: integer
      responses:
        "200":
          description: The link.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DownloadLink"
        default:
          $ref: "#/components/responses/Error"
  /word-templates/{id}/merge:
    post:
      operationId: startWordMerge
      summary: Starts a job that stores a merged document on each selected record, archives it as a
        letter, and offers all of them as one file.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/WordMergeRequest"
      responses:
        "202":
          description: The job.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Job"
        default:
          $ref: "#/components/responses/Error"
  /word-fields:
    get:
      operationId: listWordFields
      summary: Lists the merge fields that a Word template can use.
      responses:
        "200":
          description: The fields.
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
                      $ref: "#/components/schemas/WordField"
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
              required:
                - file
              properties:
                file:
                  type: string
                  format: binary
      responses:
        "200":
          description: The workspace.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Workspace"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteWorkspaceLogo
      responses:
        "200":
          description: The workspace.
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
      allowEmptyValue: true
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
        mergedIntoId:
          type: string
          format: uuid
          description: The record that a merge kept instead.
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
    Acquaintance:
      type: object
      description: A colleague knows a contact. The app shows these as "Known by".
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
        - contactId
        - userId
        - since
        - source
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
        contactId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          description: Defaults to the caller.
        since:
          type: string
          format: date
          nullable: true
          description: Null when unknown.
        source:
          type: string
          enum:
            - manual
            - linkedin
          readOnly: true
    AcquaintancePage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            anyOf:
              - $ref: "#/components/schemas/Acquaintance"
              - $ref: "#/components/schemas/Tombstone"
        nextCursor:
          type: string
          nullable: true
    AcquaintanceCreate:
      type: object
      additionalProperties: false
      required:
        - contactId
      properties:
        id:
          type: string
          format: uuid
        contactId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          description: Defaults to the caller.
        since:
          type: string
          format: date
          nullable: true
          description: Null when unknown.
    AcquaintancePatch:
      type: object
      additionalProperties: false
      required:
        - updatedAt
      properties:
        updatedAt:
          type: string
          format: date-time
        since:
          type: string
          format: date
          nullable: true
          description: Null when unknown.
    Activity:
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
        - type
        - customTypeId
        - subject
        - notes
        - startAt
        - durationMin
        - ownerId
        - contactId
        - organizationId
        - saleId
        - attendeeIds
        - reminderMin
        - done
        - doneAt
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
        type:
          type: string
          enum:
            - call
            - meeting
            - task
            - email
            - message
            - letter
        customTypeId:
          type: string
          format: uuid
          nullable: true
        subject:
          type: string
          maxLength: 300
        notes:
          type: string
          maxLength: 20000
        startAt:
          type: string
          format: date-time
        durationMin:
          type: integer
          minimum: 0
          maximum: 44640
          description: 30 when omitted.
        ownerId:
          type: string
          format: uuid
          description: The caller when omitted.
        contactId:
          type: string
          format: uuid
          nullable: true
        organizationId:
          type: string
          format: uuid
          nullable: true
        saleId:
          type: string
          format: uuid
          nullable: true
        attendeeIds:
          type: array
          description: The contacts who take part besides contactId.
          maxItems: 200
          items:
            type: string
            format: uuid
        reminderMin:
          type: integer
          minimum: 0
          maximum: 44640
          nullable: true
        done:
          type: boolean
        doneAt:
          type: string
          format: date-time
          nullable: true
          description: The time of the write when omitted for a done activity; null unless done.
    ActivityPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            anyOf:
              - $ref: "#/components/schemas/Activity"
              - $ref: "#/components/schemas/Tombstone"
        nextCursor:
          type: string
          nullable: true
    ActivityCreate:
      type: object
      additionalProperties: false
      required:
        - type
        - subject
        - startAt
      properties:
        id:
          type: string
          format: uuid
        type:
          type: string
          enum:
            - call
            - meeting
            - task
            - email
            - message
            - letter
        customTypeId:
          type: string
          format: uuid
          nullable: true
        subject:
          type: string
          maxLength: 300
        notes:
          type: string
          maxLength: 20000
          nullable: true
        startAt:
          type: string
          format: date-time
        durationMin:
          type: integer
          minimum: 0
          maximum: 44640
          description: 30 when omitted.
        ownerId:
          type: string
          format: uuid
          description: The caller when omitted.
        contactId:
          type: string
          format: uuid
          nullable: true
        organizationId:
          type: string
          format: uuid
          nullable: true
        saleId:
          type: string
          format: uuid
          nullable: true
        attendeeIds:
          type: array
          description: The contacts who take part besides contactId.
          maxItems: 200
          items:
            type: string
            format: uuid
          nullable: true
        reminderMin:
          type: integer
          minimum: 0
          maximum: 44640
          nullable: true
        done:
          type: boolean
        doneAt:
          type: string
          format: date-time
          nullable: true
          description: The time of the write when omitted for a done activity; null unless done.
    ActivityPatch:
      type: object
      additionalProperties: false
      required:
        - updatedAt
      properties:
        updatedAt:
          type: string
          format: date-time
        type:
          type: string
          enum:
            - call
            - meeting
            - task
            - email
            - message
            - letter
        customTypeId:
          type: string
          format: uuid
          nullable: true
        subject:
          type: string
          maxLength: 300
        notes:
          type: string
          maxLength: 20000
          nullable: true
        startAt:
          type: string
          format: date-time
        durationMin:
          type: integer
          minimum: 0
          maximum: 44640
          description: 30 when omitted.
        ownerId:
          type: string
          format: uuid
          description: The caller when omitted.
        contactId:
          type: string
          format: uuid
          nullable: true
        organizationId:
          type: string
          format: uuid
          nullable: true
        saleId:
          type: string
          format: uuid
          nullable: true
        attendeeIds:
          type: array
          description: The contacts who take part besides contactId.
          maxItems: 200
          items:
            type: string
            format: uuid
          nullable: true
        reminderMin:
          type: integer
          minimum: 0
          maximum: 44640
          nullable: true
        done:
          type: boolean
        doneAt:
          type: string
          format: date-time
          nullable: true
          description: The time of the write when omitted for a done activity; null unless done.
    ActivityType:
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
        - name
        - icon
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
          maxLength: 50
        icon:
          type: string
          pattern: ^[a-z0-9-]{1,60}$
          description: A Material Design icon.
    ActivityTypePage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            anyOf:
              - $ref: "#/components/schemas/ActivityType"
              - $ref: "#/components/schemas/Tombstone"
        nextCursor:
          type: string
          nullable: true
    ActivityTypeCreate:
      type: object
      additionalProperties: false
      required:
        - name
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 50
        icon:
          type: string
          pattern: ^[a-z0-9-]{1,60}$
          description: A Material Design icon.
    ActivityTypePatch:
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
          maxLength: 50
        icon:
          type: string
          pattern: ^[a-z0-9-]{1,60}$
          description: A Material Design icon.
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
    MeetingInvitation:
      type: object
      required:
        - status
        - location
        - message
        - attendees
      properties:
        status:
          type: string
          enum:
            - notSent
            - sent
            - cancelled
        location:
          type: string
        message:
          type: string
        attendees:
          type: array
          items:
            $ref: "#/components/schemas/MeetingAttendee"
    MeetingAttendee:
      type: object
      required:
        - contactId
        - name
        - email
        - status
      properties:
        contactId:
          type: string
          format: uuid
        name:
          type: string
        email:
          type: string
        status:
          type: string
          enum:
            - noEmail
            - notInvited
            - pending
            - invited
            - failed
    CalendarEvent:
      type: object
      required:
        - subject
        - notes
        - location
        - startAt
        - durationMin
        - contactIds
        - unknownAttendees
        - isAllDay
        - isRecurring
        - isCancelled
      properties:
        subject:
          type: string
        notes:
          type: string
        location:
          type: string
        startAt:
          type: string
          format: date-time
        durationMin:
          type: integer
        reminderMin:
          type: integer
        contactIds:
          type: array
          items:
            type: string
            format: uuid
        unknownAttendees:
          type: array
          description: The participants who are neither contacts nor colleagues.
          items:
            type: string
        isAllDay:
          type: boolean
        isRecurring:
          type: boolean
        isCancelled:
          type: boolean
        existingActivityId:
          type: string
          format: uuid
          description: The caller's activity with the same subject and start.
    Campaign:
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
        - name
        - description
        - startDate
        - endDate
        - status
        - queryId
        - templateId
        - ownerId
        - mailingStatus
        - pauseReason
        - launchedAt
        - sendAt
        - senderId
        - counts
        - skipCounts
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
        description:
          type: string
          maxLength: 2000
        startDate:
          type: string
          format: date
          description: Today when omitted.
        endDate:
          type: string
          format: date
          nullable: true
        status:
          type: string
          enum:
            - draft
            - active
            - closed
        queryId:
          type: string
          format: uuid
          nullable: true
        templateId:
          type: string
          format: uuid
          nullable: true
        ownerId:
          type: string
          format: uuid
          description: The caller when omitted.
        mailingStatus:
          type: string
          enum:
            - none
            - scheduled
            - sending
            - paused
            - finished
          readOnly: true
        pauseReason:
          type: string
          enum:
            - ""
            - user
            - outage
            - refusals
            - error
            - restore
          readOnly: true
        launchedAt:
          type: string
          format: date-time
          nullable: true
          readOnly: true
          description: When members were frozen.
        sendAt:
          type: string
          format: date-time
          nullable: true
          readOnly: true
          description: When sending starts.
        senderId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
          description: The user who launched it.
        counts:
          type: object
          readOnly: true
          additionalProperties:
            type: integer
          description: Members by status (pending, which includes sending; sent, failed, skipped, responded,
            declined) and their total; then mailed, unsubscribed and awaitingFollowUp.
        skipCounts:
          type: object
          readOnly: true
          additionalProperties:
            type: integer
          description: Skipped members by statusReason.
    CampaignPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            anyOf:
              - $ref: "#/components/schemas/Campaign"
              - $ref: "#/components/schemas/Tombstone"
        nextCursor:
          type: string
          nullable: true
    CampaignCreate:
      type: object
      additionalProperties: false
      required:
        - name
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        description:
          type: string
          maxLength: 2000
          nullable: true
        startDate:
          type: string
          format: date
          description: Today when omitted.
        endDate:
          type: string
          format: date
          nullable: true
        status:
          type: string
          enum:
            - draft
            - active
            - closed
        queryId:
          type: string
          format: uuid
          nullable: true
        templateId:
          type: string
          format: uuid
          nullable: true
        ownerId:
          type: string
          format: uuid
          description: The caller when omitted.
    CampaignPatch:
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
        description:
          type: string
          maxLength: 2000
          nullable: true
        startDate:
          type: string
          format: date
          description: Today when omitted.
        endDate:
          type: string
          format: date
          nullable: true
        status:
          type: string
          enum:
            - draft
            - active
            - closed
        queryId:
          type: string
          format: uuid
          nullable: true
        templateId:
          type: string
          format: uuid
          nullable: true
        ownerId:
          type: string
          format: uuid
          description: The caller when omitted.
    CampaignMemberStatus:
      type: string
      enum:
        - pending
        - sending
        - sent
        - failed
        - skipped
        - responded
        - declined
    CampaignMember:
      type: object
      x-go-type: record.JSON
      x-go-type-import:
        path: entente/server/internal/record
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
        id:
          type: string
          format: uuid
          description: Also the id of the archived mail.
        campaignId:
          type: string
          format: uuid
        contactId:
          type: string
          format: uuid
        name:
          type: string
        email:
          type: string
        status:
          $ref: "#/components/schemas/CampaignMemberStatus"
        statusReason:
          type: string
          enum:
            - ""
            - opted_out
            - no_email
            - address_bounced
            - contact_deleted
            - deferred
            - address_refused
            - message_refused
            - bounced
            - delivery_unknown
        sentAt:
          type: string
          format: date-time
          nullable: true
        respondedAt:
          type: string
          format: date-time
          nullable: true
        unsubscribedAt:
          type: string
          format: date-time
          nullable: true
        followUpActivityId:
          type: string
          format: uuid
          nullable: true
    CampaignMemberPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/CampaignMember"
        nextCursor:
          type: string
          nullable: true
    CampaignPreview:
      type: object
      required:
        - contactId
        - name
        - email
        - subject
        - html
        - emptyFields
      properties:
        contactId:
          type: string
          format: uuid
        name:
          type: string
        email:
          type: string
        subject:
          type: string
        html:
          type: string
          description: Sanitized, with the footer.
        emptyFields:
          type: array
          description: The merge fields that had neither a value nor a fallback.
          items:
            type: string
    Connection:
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
        - fromType
        - fromId
        - toType
        - toId
        - kind
        - note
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
        fromType:
          $ref: "#/components/schemas/ConnectionEndType"
        fromId:
          type: string
          format: uuid
        toType:
          allOf:
            - $ref: "#/components/schemas/ConnectionEndType"
          example: contact
        toId:
          type: string
          format: uuid
        kind:
          type: string
          maxLength: 60
          description: What `from` is to `to`, such as supplier. Any other text reads the same from both ends.
        note:
          type: string
          maxLength: 2000
    ConnectionPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            anyOf:
              - $ref: "#/components/schemas/Connection"
              - $ref: "#/components/schemas/Tombstone"
        nextCursor:
          type: string
          nullable: true
    ConnectionCreate:
      type: object
      additionalProperties: false
      required:
        - fromType
        - fromId
        - toType
        - toId
        - kind
      properties:
        id:
          type: string
          format: uuid
        fromType:
          $ref: "#/components/schemas/ConnectionEndType"
        fromId:
          type: string
          format: uuid
        toType:
          allOf:
            - $ref: "#/components/schemas/ConnectionEndType"
          example: contact
        toId:
          type: string
          format: uuid
        kind:
          type: string
          maxLength: 60
          description: What `from` is to `to`, such as supplier. Any other text reads the same from both ends.
        note:
          type: string
          maxLength: 2000
          nullable: true
    ConnectionPatch:
      type: object
      additionalProperties: false
      required:
        - updatedAt
      properties:
        updatedAt:
          type: string
          format: date-time
        fromType:
          $ref: "#/components/schemas/ConnectionEndType"
        fromId:
          type: string
          format: uuid
        toType:
          allOf:
            - $ref: "#/components/schemas/ConnectionEndType"
          example: contact
        toId:
          type: string
          format: uuid
        kind:
          type: string
          maxLength: 60
          description: What `from` is to `to`, such as supplier. Any other text reads the same from both ends.
        note:
          type: string
          maxLength: 2000
          nullable: true
    ConnectionEndType:
      type: string
      enum:
        - org
        - contact
      x-enum-varnames:
        - ConnectionEndOrganization
        - ConnectionEndContact
    Correspondence:
      type: object
      description: An archived e-mail or a letter. POST registers a letter, or a mail that was sent from
        another program. Of a mail that was archived or sent by the server, only the links and the
        status can be changed.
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
        - direction
        - channel
        - kind
        - status
        - source
        - subject
        - snippet
        - from
        - fromName
        - to
        - cc
        - replyTo
        - sentAt
        - isDateMissing
        - userId
        - contactId
        - contactIds
        - organizationId
        - saleId
        - campaignId
        - documentId
        - sortKey
        - threadId
        - attachments
        - deliveryStatuses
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
        direction:
          type: string
          enum:
            - in
            - out
        channel:
          type: string
          enum:
            - email
            - letter
        kind:
          type: string
          enum:
            - personal
            - automatic
            - bounce
            - delay
            - bulk
          readOnly: true
        status:
          type: string
          enum:
            - archived
            - review
            - dismissed
          description: A mail in review becomes archived when it is linked to a record.
        source:
          type: string
          enum:
            - manual
            - server
            - file
            - archive_mailbox
            - personal_mailbox
          readOnly: true
        subject:
          type: string
          maxLength: 998
        body:
          type: string
          maxLength: 2097152
          description: Plain text; left out of a pull and a search.
        snippet:
          type: string
          readOnly: true
        from:
          type: string
          maxLength: 254
        fromName:
          type: string
          readOnly: true
        to:
          type: array
          maxItems: 500
          items:
            type: string
            maxLength: 254
        cc:
          type: array
          maxItems: 500
          items:
            type: string
            maxLength: 254
        replyTo:
          type: array
          maxItems: 500
          items:
            type: string
            maxLength: 254
          readOnly: true
        sentAt:
          type: string
          format: date-time
        isDateMissing:
          type: boolean
          readOnly: true
          description: The mail has no date, so sentAt is the time of archiving.
        userId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
          description: The colleague whose mail it is.
        contactId:
          type: string
          format: uuid
          nullable: true
          description: The first of contactIds.
        contactIds:
          type: array
          maxItems: 500
          items:
            type: string
            format: uuid
        organizationId:
          type: string
          format: uuid
          nullable: true
        saleId:
          type: string
          format: uuid
          nullable: true
        campaignId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        documentId:
          type: string
          format: uuid
          nullable: true
          description: The original file or the scan of a letter.
        sortKey:
          type: string
          readOnly: true
          description: Orders a search newest first.
        threadId:
          type: string
          format: uuid
          readOnly: true
        attachments:
          type: array
          readOnly: true
          items:
            $ref: "#/components/schemas/CorrespondenceAttachment"
        deliveryStatuses:
          type: array
          readOnly: true
          items:
            type: object
            required:
              - recipient
              - action
              - status
            properties:
              recipient:
                type: string
              action:
                type: string
              status:
                type: string
        isDuplicate:
          type: boolean
          readOnly: true
          description: Only in the answer to a file that had been archived before.
    CorrespondencePage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            anyOf:
              - $ref: "#/components/schemas/Correspondence"
              - $ref: "#/components/schemas/Tombstone"
        nextCursor:
          type: string
          nullable: true
    CorrespondenceCreate:
      type: object
      additionalProperties: false
      properties:
        id:
          type: string
          format: uuid
        direction:
          type: string
          enum:
            - in
            - out
        channel:
          type: string
          enum:
            - email
            - letter
        status:
          type: string
          enum:
            - archived
            - review
            - dismissed
          description: A mail in review becomes archived when it is linked to a record.
        subject:
          type: string
          maxLength: 998
          nullable: true
        body:
          type: string
          maxLength: 2097152
          description: Plain text; left out of a pull and a search.
          nullable: true
        from:
          type: string
          maxLength: 254
          nullable: true
        to:
          type: array
          maxItems: 500
          items:
            type: string
            maxLength: 254
          nullable: true
        cc:
          type: array
          maxItems: 500
          items:
            type: string
            maxLength: 254
          nullable: true
        sentAt:
          type: string
          format: date-time
        contactId:
          type: string
          format: uuid
          nullable: true
          description: The first of contactIds.
        contactIds:
          type: array
          maxItems: 500
          items:
            type: string
            format: uuid
          nullable: true
        organizationId:
          type: string
          format: uuid
          nullable: true
        saleId:
          type: string
          format: uuid
          nullable: true
        documentId:
          type: string
          format: uuid
          nullable: true
          description: The original file or the scan of a letter.
    CorrespondencePatch:
      type: object
      additionalProperties: false
      required:
        - updatedAt
      properties:
        updatedAt:
          type: string
          format: date-time
        direction:
          type: string
          enum:
            - in
            - out
        status:
          type: string
          enum:
            - archived
            - review
            - dismissed
          description: A mail in review becomes archived when it is linked to a record.
        subject:
          type: string
          maxLength: 998
          nullable: true
        body:
          type: string
          maxLength: 2097152
          description: Plain text; left out of a pull and a search.
          nullable: true
        sentAt:
          type: string
          format: date-time
        contactId:
          type: string
          format: uuid
          nullable: true
          description: The first of contactIds.
        contactIds:
          type: array
          maxItems: 500
          items:
            type: string
            format: uuid
          nullable: true
        organizationId:
          type: string
          format: uuid
          nullable: true
        saleId:
          type: string
          format: uuid
          nullable: true
        documentId:
          type: string
          format: uuid
          nullable: true
          description: The original file or the scan of a letter.
    Bounce:
      type: object
      description: An address of a contact that a mail server reported as unusable.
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
        - contactId
        - bouncedAt
        - isAnswered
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
        contactId:
          type: string
          format: uuid
          readOnly: true
        bouncedAt:
          type: string
          format: date-time
          readOnly: true
        isAnswered:
          type: boolean
          description: A user has said whether the person has left.
    BouncePage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            anyOf:
              - $ref: "#/components/schemas/Bounce"
              - $ref: "#/components/schemas/Tombstone"
        nextCursor:
          type: string
          nullable: true
    BouncePatch:
      type: object
      additionalProperties: false
      required:
        - updatedAt
      properties:
        updatedAt:
          type: string
          format: date-time
        isAnswered:
          type: boolean
          description: A user has said whether the person has left.
    CorrespondenceAttachment:
      type: object
      required:
        - documentId
        - name
        - mimeType
        - sizeBytes
        - isInline
        - isMessage
      properties:
        documentId:
          type: string
          format: uuid
        name:
          type: string
        mimeType:
          type: string
        sizeBytes:
          type: integer
        isInline:
          type: boolean
          description: An image that the HTML shows.
        isMessage:
          type: boolean
    CorrespondenceContent:
      type: object
      required:
        - subject
        - from
        - text
        - quotedText
        - html
        - hasRemoteImages
      properties:
        subject:
          type: string
        from:
          type: string
        text:
          type: string
        quotedText:
          type: string
          description: The earlier messages that follow text.
        html:
          type: string
          description: Sanitized. A remote image has data-remote-src in place of src.
        hasRemoteImages:
          type: boolean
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
    Employment:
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
        - contactId
        - organizationId
        - roleTitle
        - startDate
        - endDate
        - isPrimary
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
        contactId:
          type: string
          format: uuid
        organizationId:
          type: string
          format: uuid
        roleTitle:
          type: string
          maxLength: 200
        startDate:
          type: string
          format: date
          nullable: true
          description: Null when unknown.
        endDate:
          type: string
          format: date
          nullable: true
        isPrimary:
          type: boolean
          description: Demotes the contact's other employments. A past employment is saved as false.
    EmploymentPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            anyOf:
              - $ref: "#/components/schemas/Employment"
              - $ref: "#/components/schemas/Tombstone"
        nextCursor:
          type: string
          nullable: true
    EmploymentCreate:
      type: object
      additionalProperties: false
      required:
        - contactId
        - organizationId
        - startDate
      properties:
        id:
          type: string
          format: uuid
        contactId:
          type: string
          format: uuid
        organizationId:
          type: string
          format: uuid
        roleTitle:
          type: string
          maxLength: 200
          nullable: true
        startDate:
          type: string
          format: date
          nullable: true
          description: Null when unknown.
        endDate:
          type: string
          format: date
          nullable: true
        isPrimary:
          type: boolean
          description: Demotes the contact's other employments. A past employment is saved as false.
    EmploymentPatch:
      type: object
      additionalProperties: false
      required:
        - updatedAt
      properties:
        updatedAt:
          type: string
          format: date-time
        organizationId:
          type: string
          format: uuid
        roleTitle:
          type: string
          maxLength: 200
          nullable: true
        startDate:
          type: string
          format: date
          nullable: true
          description: Null when unknown.
        endDate:
          type: string
          format: date
          nullable: true
        isPrimary:
          type: boolean
          description: Demotes the contact's other employments. A past employment is saved as false.
    JobChange:
      type: object
      additionalProperties: false
      properties:
        endedEmployment:
          type: object
          additionalProperties: false
          required:
            - id
            - endDate
          properties:
            id:
              type: string
              format: uuid
            endDate:
              type: string
              format: date
        newEmployment:
          type: object
          description: Becomes primary unless the contact keeps another primary employment.
          additionalProperties: false
          required:
            - id
            - organizationId
            - startDate
          properties:
            id:
              type: string
              format: uuid
            organizationId:
              type: string
              format: uuid
            roleTitle:
              type: string
              maxLength: 200
              x-go-type-skip-optional-pointer: true
            startDate:
              type: string
              format: date
        suggestionId:
          type: string
          format: uuid
          description: The job suggestion to accept.
        moveEmailToOther:
          type: boolean
          x-go-type-skip-optional-pointer: true
        newEmail:
          type: string
          maxLength: 254
          x-go-type-skip-optional-pointer: true
        successor:
          type: object
          description: Starts at the organization of endedEmployment.
          additionalProperties: false
          required:
            - employmentId
            - contactId
            - startDate
          properties:
            employmentId:
              type: string
              format: uuid
            contactId:
              type: string
              format: uuid
            roleTitle:
              type: string
              maxLength: 200
              x-go-type-skip-optional-pointer: true
            startDate:
              type: string
              format: date
        call:
          type: object
          description: A call of 15 minutes with the contact, at the new organization.
          additionalProperties: false
          required:
            - id
            - subject
            - startAt
          properties:
            id:
              type: string
              format: uuid
            subject:
              type: string
              maxLength: 300
            startAt:
              type: string
              format: date-time
    ExportRequest:
      type: object
      description: Has either `selection` or `table`. The format vcf needs a selection of contacts.
      additionalProperties: false
      required:
        - format
        - name
      properties:
        format:
          type: string
          enum:
            - xlsx
            - csv
            - vcf
        name:
          type: string
          minLength: 1
          maxLength: 400
          description: Names the file and its sheet.
        selection:
          $ref: "#/components/schemas/QuerySelection"
        table:
          $ref: "#/components/schemas/ExportTable"
    ExportTable:
      type: object
      additionalProperties: false
      required:
        - columns
        - rows
      properties:
        columns:
          type: array
          minItems: 1
          maxItems: 100
          items:
            $ref: "#/components/schemas/ExportColumn"
        rows:
          type: array
          maxItems: 5000
          description: Numbers have a decimal point, a percent is 40 for 40%, dates are YYYY-MM-DD.
          items:
            type: array
            maxItems: 100
            items:
              type: string
              maxLength: 2000
    ExportColumn:
      type: object
      additionalProperties: false
      required:
        - header
        - type
      properties:
        header:
          type: string
          maxLength: 200
        type:
          type: string
          enum:
            - text
            - number
            - money
            - percent
            - date
            - dateTime
    LiveLink:
      type: object
      required:
        - id
        - queryId
        - url
        - createdAt
        - lastUsedAt
      properties:
        id:
          type: string
          format: uuid
        queryId:
          type: string
          format: uuid
          nullable: true
          description: Null for the calendar.
        url:
          type: string
        createdAt:
          type: string
          format: date-time
        lastUsedAt:
          type: string
          format: date-time
          nullable: true
    ExternalLink:
      type: object
      description: A button on every record of one type that opens it in another system.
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
        - urlTemplate
        - appliesTo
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
          maxLength: 60
        urlTemplate:
          type: string
          maxLength: 2000
          description: An http or https URL with `{{field}}` tokens after its host.
          example: https://erp.example/customers/{{id}}
        appliesTo:
          type: string
          enum:
            - org
            - contact
            - sale
    ExternalLinkPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            anyOf:
              - $ref: "#/components/schemas/ExternalLink"
              - $ref: "#/components/schemas/Tombstone"
        nextCursor:
          type: string
          nullable: true
    ExternalLinkCreate:
      type: object
      additionalProperties: false
      required:
        - name
        - urlTemplate
        - appliesTo
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 60
        urlTemplate:
          type: string
          maxLength: 2000
          description: An http or https URL with `{{field}}` tokens after its host.
          example: https://erp.example/customers/{{id}}
        appliesTo:
          type: string
          enum:
            - org
            - contact
            - sale
    ExternalLinkPatch:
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
          maxLength: 60
        urlTemplate:
          type: string
          maxLength: 2000
          description: An http or https URL with `{{field}}` tokens after its host.
          example: https://erp.example/customers/{{id}}
        appliesTo:
          type: string
          enum:
            - org
            - contact
            - sale
    Favour:
      type: object
      description: Something that we gave to a contact or received from them.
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
        - contactId
        - direction
        - description
        - date
        - value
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
        contactId:
          type: string
          format: uuid
        direction:
          type: string
          enum:
            - given
            - received
        description:
          type: string
          maxLength: 500
        date:
          type: string
          format: date
        value:
          type: string
          nullable: true
          pattern: ^\d{1,12}(\.\d{1,3})?$
          description: In the workspace's currency.
    FavourPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            anyOf:
              - $ref: "#/components/schemas/Favour"
              - $ref: "#/components/schemas/Tombstone"
        nextCursor:
          type: string
          nullable: true
    FavourCreate:
      type: object
      additionalProperties: false
      required:
        - contactId
        - direction
        - description
        - date
      properties:
        id:
          type: string
          format: uuid
        contactId:
          type: string
          format: uuid
        direction:
          type: string
          enum:
            - given
            - received
        description:
          type: string
          maxLength: 500
        date:
          type: string
          format: date
        value:
          type: string
          nullable: true
          pattern: ^\d{1,12}(\.\d{1,3})?$
          description: In the workspace's currency.
    FavourPatch:
      type: object
      additionalProperties: false
      required:
        - updatedAt
      properties:
        updatedAt:
          type: string
          format: date-time
        contactId:
          type: string
          format: uuid
        direction:
          type: string
          enum:
            - given
            - received
        description:
          type: string
          maxLength: 500
        date:
          type: string
          format: date
        value:
          type: string
          nullable: true
          pattern: ^\d{1,12}(\.\d{1,3})?$
          description: In the workspace's currency.
    Feed:
      type: object
      description: A followed feed of one contact or one organization.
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
        - contactId
        - organizationId
        - url
        - network
        - title
        - status
        - statusMessage
        - failingSince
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
        contactId:
          type: string
          format: uuid
          nullable: true
        organizationId:
          type: string
          format: uuid
          nullable: true
        url:
          type: string
          maxLength: 2000
          description: A feed, a page that links to one, or a Mastodon, Bluesky or YouTube profile.
        network:
          type: string
          readOnly: true
          description: A key of socialUrls.
        title:
          type: string
          readOnly: true
        status:
          type: string
          enum:
            - pending
            - active
            - failing
            - dead
          readOnly: true
        statusMessage:
          type: string
          readOnly: true
          description: Why the last fetch failed.
        failingSince:
          type: string
          format: date-time
          nullable: true
          readOnly: true
    FeedPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            anyOf:
              - $ref: "#/components/schemas/Feed"
              - $ref: "#/components/schemas/Tombstone"
        nextCursor:
          type: string
          nullable: true
    FeedCreate:
      type: object
      additionalProperties: false
      required:
        - url
      properties:
        id:
          type: string
          format: uuid
        contactId:
          type: string
          format: uuid
          nullable: true
        organizationId:
          type: string
          format: uuid
          nullable: true
        url:
          type: string
          maxLength: 2000
          description: A feed, a page that links to one, or a Mastodon, Bluesky or YouTube profile.
    Post:
      type: object
      description: A recent item of a feed, as plain text.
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
        - feedId
        - title
        - text
        - url
        - publishedAt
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
        feedId:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        text:
          type: string
          readOnly: true
        url:
          type: string
          readOnly: true
          description: Empty or an http(s) URL.
        publishedAt:
          type: string
          format: date-time
          readOnly: true
    PostPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            anyOf:
              - $ref: "#/components/schemas/Post"
              - $ref: "#/components/schemas/Tombstone"
        nextCursor:
          type: string
          nullable: true
    HistoryEntity:
      type: string
      x-go-type: string
      enum:
        - contacts
        - organizations
        - sales
        - proposals
        - activities
        - campaigns
        - documents
        - correspondence
    HistoryPage:
      type: object
      x-go-type: record.JSON
      x-go-type-import:
        path: entente/server/internal/record
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/HistoryEntry"
        nextCursor:
          type: string
          nullable: true
    HistoryEntry:
      type: object
      x-go-type: record.JSON
      x-go-type-import:
        path: entente/server/internal/record
      required:
        - id
        - entity
        - action
        - changedBy
        - changedAt
        - fields
        - record
      properties:
        id:
          type: string
        entity:
          type: string
        action:
          type: string
          enum:
            - create
            - update
            - delete
            - restore
            - merge
        changedBy:
          type: string
          format: uuid
          nullable: true
          description: Null for a change that the server made by itself.
        changedAt:
          type: string
          format: date-time
        fields:
          type: object
          description: The `old` and `new` value of each changed field. A merge has the other name as the old
            `mergedRecord`.
          additionalProperties:
            type: object
            additionalProperties: true
        record:
          type: object
          additionalProperties: true
          description: The record with the values that its editable fields had after this change.
    ImportEntity:
      type: string
      enum:
        - contact
        - org
        - sale
    ImportMapping:
      type: object
      description: The field key of each imported column, by header.
      maxProperties: 256
      additionalProperties:
        type: string
        maxLength: 50
    ImportOptions:
      type: object
      additionalProperties: false
      x-go-type: importmap.Choices
      x-go-type-import:
        path: entente/server/internal/importmap
      properties:
        encoding:
          type: string
          enum:
            - windows-1250
            - windows-1251
            - windows-1252
            - windows-1253
            - windows-1254
            - windows-1257
            - macintosh
        sheetName:
          type: string
          maxLength: 100
        dateOrder:
          type: string
          enum:
            - dayFirst
            - monthFirst
        decimalSeparator:
          type: string
          enum:
            - point
            - comma
        labelId:
          type: string
          format: uuid
          description: Added to every imported record.
    ImportSettings:
      type: object
      additionalProperties: false
      properties:
        entity:
          $ref: "#/components/schemas/ImportEntity"
        mapping:
          $ref: "#/components/schemas/ImportMapping"
        options:
          $ref: "#/components/schemas/ImportOptions"
    ImportRowError:
      type: object
      required:
        - row
        - reason
      properties:
        row:
          type: integer
          description: The row number or the position of a vCard.
        reason:
          type: string
    ImportWarning:
      type: object
      description: A value that was left out of rows that were imported.
      required:
        - message
        - firstRow
        - rowCount
      properties:
        message:
          type: string
        firstRow:
          type: integer
        rowCount:
          type: integer
    ImportJob:
      type: object
      required:
        - id
        - userId
        - entity
        - fileName
        - hasFile
        - mapping
        - options
        - status
        - message
        - rowCount
        - created
        - updated
        - skipped
        - errors
        - warnings
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        entity:
          $ref: "#/components/schemas/ImportEntity"
        fileName:
          type: string
        hasFile:
          type: boolean
          description: False once the uploaded file has expired.
        mapping:
          $ref: "#/components/schemas/ImportMapping"
        options:
          $ref: "#/components/schemas/ImportOptions"
        status:
          type: string
          enum:
            - pending
            - running
            - done
            - failed
        message:
          type: string
          description: Why a failed import stopped.
        rowCount:
          type: integer
        created:
          type: integer
        updated:
          type: integer
        skipped:
          type: integer
        errors:
          type: array
          items:
            $ref: "#/components/schemas/ImportRowError"
        warnings:
          type: array
          items:
            $ref: "#/components/schemas/ImportWarning"
        createdAt:
          type: string
          format: date-time
        preview:
          $ref: "#/components/schemas/ImportPreview"
    ImportPreview:
      type: object
      description: Present in the responses of the upload and of the preview.
      required:
        - fields
        - columns
        - questions
        - sheetNames
        - sheetName
        - encoding
        - encodingSample
        - footerRowCount
        - rows
        - created
        - updated
        - skipped
        - newOrganizationCount
        - errors
        - warnings
      properties:
        fields:
          type: array
          items:
            $ref: "#/components/schemas/ImportField"
        columns:
          type: array
          items:
            $ref: "#/components/schemas/ImportColumn"
        questions:
          type: array
          items:
            $ref: "#/components/schemas/ImportQuestion"
        sheetNames:
          type: array
          items:
            type: string
        sheetName:
          type: string
        encoding:
          type: string
        encodingSample:
          type: string
          description: A value that depends on an encoding that is not Unicode, or empty.
        footerRowCount:
          type: integer
        rows:
          type: array
          items:
            $ref: "#/components/schemas/ImportPreviewRow"
        created:
          type: integer
        updated:
          type: integer
        skipped:
          type: integer
        newOrganizationCount:
          type: integer
          description: Created for contacts or sales.
        errors:
          type: array
          items:
            $ref: "#/components/schemas/ImportRowError"
        warnings:
          type: array
          items:
            $ref: "#/components/schemas/ImportWarning"
    ImportField:
      type: object
      required:
        - key
        - label
        - kind
      properties:
        key:
          type: string
        label:
          type: string
        kind:
          type: string
    ImportColumn:
      type: object
      required:
        - header
        - sampleValues
      properties:
        header:
          type: string
        sampleValues:
          type: array
          items:
            type: string
    ImportQuestion:
      type: object
      description: An ambiguity that the option of this name must settle before the import runs.
      x-go-type: importmap.Question
      x-go-type-import:
        path: entente/server/internal/importmap
      required:
        - option
        - header
        - value
      properties:
        option:
          type: string
          enum:
            - dateOrder
            - decimalSeparator
        header:
          type: string
        value:
          type: string
    ImportPreviewRow:
      type: object
      required:
        - row
        - outcome
        - reason
        - values
      properties:
        row:
          type: integer
        outcome:
          type: string
          enum:
            - created
            - updated
            - skipped
        reason:
          type: string
        values:
          type: object
          description: The values as they are stored, by field key.
          additionalProperties:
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
    JobSuggestion:
      type: object
      description: A job on LinkedIn that differs from the contact's current employments.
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
        - contactId
        - company
        - position
        - organizationId
        - status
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
        contactId:
          type: string
          format: uuid
          readOnly: true
        company:
          type: string
          readOnly: true
        position:
          type: string
          readOnly: true
        organizationId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
          description: The organization of that name, if there was one.
        status:
          type: string
          enum:
            - open
            - accepted
            - dismissed
    JobSuggestionPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            anyOf:
              - $ref: "#/components/schemas/JobSuggestion"
              - $ref: "#/components/schemas/Tombstone"
        nextCursor:
          type: string
          nullable: true
    JobSuggestionPatch:
      type: object
      additionalProperties: false
      required:
        - updatedAt
      properties:
        updatedAt:
          type: string
          format: date-time
        status:
          type: string
          enum:
            - open
            - accepted
            - dismissed
    LinkedInConnection:
      type: object
      additionalProperties: false
      required:
        - firstName
        - lastName
        - profileUrl
        - email
        - company
        - position
      properties:
        firstName:
          type: string
          maxLength: 100
        lastName:
          type: string
          minLength: 1
          maxLength: 100
        profileUrl:
          type: string
          maxLength: 500
          x-go-name: ProfileURL
        email:
          type: string
          maxLength: 254
        company:
          type: string
          maxLength: 200
        position:
          type: string
          maxLength: 200
        connectedOn:
          type: string
          format: date
    LinkedInCandidate:
      type: object
      required:
        - contactId
        - name
        - roleTitle
        - organizationName
        - isKnown
        - hasJobChange
      properties:
        contactId:
          type: string
          format: uuid
        name:
          type: string
        roleTitle:
          type: string
        organizationName:
          type: string
        isKnown:
          type: boolean
          description: The caller is already listed as knowing them.
        hasJobChange:
          type: boolean
          description: Linking would add a job suggestion.
    LinkedInPerson:
      type: object
      required:
        - connection
        - match
        - candidates
      properties:
        connection:
          $ref: "#/components/schemas/LinkedInConnection"
        match:
          type: string
          description: What is equal. A name alone is a possible match, and none is a new person.
          enum:
            - profile
            - email
            - nameAndCompany
            - name
            - none
          x-go-type: string
        candidates:
          type: array
          items:
            $ref: "#/components/schemas/LinkedInCandidate"
    LinkedInReview:
      type: object
      required:
        - people
        - unnamedCount
        - warnings
      properties:
        people:
          type: array
          items:
            $ref: "#/components/schemas/LinkedInPerson"
        unnamedCount:
          type: integer
          description: Rows that LinkedIn exported without a name.
        warnings:
          type: array
          items:
            type: string
    LinkedInChoice:
      type: object
      additionalProperties: false
      required:
        - connection
      properties:
        connection:
          $ref: "#/components/schemas/LinkedInConnection"
        contactId:
          type: string
          format: uuid
          description: The contact to link. Without it, a contact is created unless one matches.
    LinkedInImport:
      type: object
      additionalProperties: false
      required:
        - choices
        - emailUse
        - createsOrganizations
      properties:
        choices:
          type: array
          maxItems: 500
          items:
            $ref: "#/components/schemas/LinkedInChoice"
        emailUse:
          type: string
          description: other stores an address among otherEmails, which get no mailings.
          enum:
            - none
            - other
            - main
          x-go-type: string
        createsOrganizations:
          type: boolean
          description: For the employers of new contacts.
        labelIds:
          type: array
          description: The labels of new contacts.
          maxItems: 100
          items:
            type: string
            format: uuid
          x-go-name: LabelIDs
          x-go-type-skip-optional-pointer: true
    LinkedInImportResult:
      type: object
      required:
        - contactCount
        - organizationCount
        - acquaintanceCount
        - suggestionCount
        - skippedCount
      properties:
        contactCount:
          type: integer
        organizationCount:
          type: integer
        acquaintanceCount:
          type: integer
        suggestionCount:
          type: integer
        skippedCount:
          type: integer
          description: Choices whose contact no longer exists.
    MailboxKind:
      type: string
      enum:
        - personal
        - archive
    MailboxSecurity:
      type: string
      enum:
        - tls
        - starttls
    MailboxAccount:
      type: object
      additionalProperties: false
      required:
        - address
        - host
        - port
        - security
        - username
      properties:
        address:
          type: string
          maxLength: 254
        host:
          type: string
          maxLength: 253
        port:
          type: integer
          minimum: 1
          maximum: 65535
        security:
          $ref: "#/components/schemas/MailboxSecurity"
        username:
          type: string
          maxLength: 254
        archivesKnownContacts:
          type: boolean
          x-go-type-skip-optional-pointer: true
          x-omitempty: false
          description: Also archives the inbox and sent mail that involves a contact.
        password:
          type: string
          maxLength: 1000
          x-go-type-skip-optional-pointer: true
          description: May be omitted while host, port and username stay as stored.
    Mailbox:
      type: object
      additionalProperties: false
      required:
        - address
        - host
        - port
        - security
        - username
        - lastError
        - skippedCount
      properties:
        address:
          type: string
          maxLength: 254
        host:
          type: string
          maxLength: 253
        port:
          type: integer
          minimum: 1
          maximum: 65535
        security:
          $ref: "#/components/schemas/MailboxSecurity"
        username:
          type: string
          maxLength: 254
        archivesKnownContacts:
          type: boolean
          x-go-type-skip-optional-pointer: true
          x-omitempty: false
          description: Also archives the inbox and sent mail that involves a contact.
        lastSyncAt:
          type: string
          format: date-time
        lastError:
          type: string
        skippedCount:
          type: integer
          description: Messages that were too large or unreadable.
    MailboxSettings:
      type: object
      required:
        - archiveAddress
      properties:
        personal:
          $ref: "#/components/schemas/Mailbox"
        archive:
          $ref: "#/components/schemas/Mailbox"
        archiveAddress:
          type: string
          description: The caller's secret address; empty until an archive mailbox is connected.
    DistinctPair:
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
        - recordType
        - firstId
        - secondId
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
        recordType:
          $ref: "#/components/schemas/ConnectionEndType"
        firstId:
          type: string
          format: uuid
        secondId:
          type: string
          format: uuid
    DistinctPairPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            anyOf:
              - $ref: "#/components/schemas/DistinctPair"
              - $ref: "#/components/schemas/Tombstone"
        nextCursor:
          type: string
          nullable: true
    DistinctPairCreate:
      type: object
      additionalProperties: false
      required:
        - recordType
        - firstId
        - secondId
      properties:
        id:
          type: string
          format: uuid
        recordType:
          $ref: "#/components/schemas/ConnectionEndType"
        firstId:
          type: string
          format: uuid
        secondId:
          type: string
          format: uuid
    MergeRequest:
      type: object
      additionalProperties: false
      required:
        - mergedId
        - keptUpdatedAt
        - mergedUpdatedAt
      properties:
        mergedId:
          type: string
          format: uuid
          description: May be a deleted record.
        keptUpdatedAt:
          type: string
          format: date-time
        mergedUpdatedAt:
          type: string
          format: date-time
        takenFields:
          type: array
          description: The preview's choices for which the merged record's value wins.
          maxItems: 50
          items:
            type: string
            maxLength: 50
          x-go-type-skip-optional-pointer: true
    MergePreview:
      type: object
      additionalProperties: false
      required:
        - kept
        - merged
        - choices
        - additions
        - moveCounts
        - refusal
      properties:
        kept:
          type: object
          additionalProperties: true
          x-go-type: record.JSON
          x-go-type-import:
            path: entente/server/internal/record
        merged:
          type: object
          additionalProperties: true
          x-go-type: record.JSON
          x-go-type-import:
            path: entente/server/internal/record
        choices:
          type: array
          description: The fields that both records fill differently. `address` stands for the whole address,
            and `socialUrls.linkedin` for one profile.
          items:
            type: string
        additions:
          type: array
          description: The fields in which the kept record gains something without a choice.
          items:
            type: string
        moveCounts:
          type: object
          description: The number of rows that refer to the merged record, by table name.
          additionalProperties:
            type: integer
        refusal:
          type: string
          description: Why the caller cannot merge these two this way round, or empty.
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
    OutgoingMail:
      type: object
      description: Creating one sends it, once. It is private to its sender, and keeps its content until
        it has been sent. The archived copy is the Correspondence with the same id.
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
        - to
        - cc
        - bcc
        - subject
        - body
        - attachments
        - parentId
        - isForward
        - contactId
        - organizationId
        - saleId
        - status
        - failureReason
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
        to:
          type: array
          maxItems: 50
          items:
            type: string
            maxLength: 254
        cc:
          type: array
          maxItems: 50
          items:
            type: string
            maxLength: 254
        bcc:
          type: array
          maxItems: 50
          items:
            type: string
            maxLength: 254
        subject:
          type: string
          maxLength: 998
        body:
          type: string
          maxLength: 200000
          description: HTML; merge fields are filled in.
        attachments:
          type: array
          maxItems: 20
          items:
            $ref: "#/components/schemas/OutgoingMailAttachment"
        parentId:
          type: string
          format: uuid
          nullable: true
          description: The correspondence that is answered and quoted.
        isForward:
          type: boolean
        contactId:
          type: string
          format: uuid
          nullable: true
        organizationId:
          type: string
          format: uuid
          nullable: true
        saleId:
          type: string
          format: uuid
          nullable: true
        status:
          type: string
          enum:
            - queued
            - sending
            - sent
            - failed
          readOnly: true
        failureReason:
          type: string
          readOnly: true
    OutgoingMailPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            anyOf:
              - $ref: "#/components/schemas/OutgoingMail"
              - $ref: "#/components/schemas/Tombstone"
        nextCursor:
          type: string
          nullable: true
    OutgoingMailCreate:
      type: object
      additionalProperties: false
      required:
        - to
      properties:
        id:
          type: string
          format: uuid
        to:
          type: array
          maxItems: 50
          items:
            type: string
            maxLength: 254
        cc:
          type: array
          maxItems: 50
          items:
            type: string
            maxLength: 254
          nullable: true
        bcc:
          type: array
          maxItems: 50
          items:
            type: string
            maxLength: 254
          nullable: true
        subject:
          type: string
          maxLength: 998
          nullable: true
        body:
          type: string
          maxLength: 200000
          description: HTML; merge fields are filled in.
          nullable: true
        attachments:
          type: array
          maxItems: 20
          items:
            $ref: "#/components/schemas/OutgoingMailAttachment"
          nullable: true
        parentId:
          type: string
          format: uuid
          nullable: true
          description: The correspondence that is answered and quoted.
        isForward:
          type: boolean
        contactId:
          type: string
          format: uuid
          nullable: true
        organizationId:
          type: string
          format: uuid
          nullable: true
        saleId:
          type: string
          format: uuid
          nullable: true
    MailSignature:
      type: object
      description: Private to its user, whose id it has.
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
        - body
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
        body:
          type: string
          maxLength: 10000
          description: HTML.
    MailSignaturePage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            anyOf:
              - $ref: "#/components/schemas/MailSignature"
              - $ref: "#/components/schemas/Tombstone"
        nextCursor:
          type: string
          nullable: true
    MailSignatureCreate:
      type: object
      additionalProperties: false
      properties:
        id:
          type: string
          format: uuid
        body:
          type: string
          maxLength: 10000
          description: HTML.
          nullable: true
    MailSignaturePatch:
      type: object
      additionalProperties: false
      required:
        - updatedAt
      properties:
        updatedAt:
          type: string
          format: date-time
        body:
          type: string
          maxLength: 10000
          description: HTML.
          nullable: true
    OutgoingMailAttachment:
      type: object
      additionalProperties: false
      description: The server sets name, mimeType and sizeBytes from the stored file.
      required:
        - id
        - isUpload
      properties:
        id:
          type: string
          format: uuid
          description: Of an upload or of a document.
        isUpload:
          type: boolean
        name:
          type: string
          maxLength: 500
          x-go-type-skip-optional-pointer: true
        mimeType:
          type: string
          maxLength: 500
          x-go-type-skip-optional-pointer: true
        sizeBytes:
          type: integer
          format: int64
          x-go-type-skip-optional-pointer: true
    PrintoutRequest:
      type: object
      additionalProperties: false
      required:
        - kind
        - selection
      properties:
        kind:
          type: string
          enum:
            - label
            - letter
          x-go-type: string
        selection:
          $ref: "#/components/schemas/QuerySelection"
        templateId:
          type: string
          format: uuid
          description: Required for letters. A label without one has the name and the address.
        addressSource:
          type: string
          enum:
            - work
            - own
          x-go-type: string
          x-go-type-skip-optional-pointer: true
          description: Which address of a contact to use; `work` when omitted.
        usesOtherAddress:
          type: boolean
          x-go-type-skip-optional-pointer: true
          description: Uses the other address of a contact who lacks that of addressSource.
        sheet:
          type: string
          enum:
            - L7160
            - L7163
            - L7159
            - "5160"
            - "5163"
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
          enum:
            - left
            - right
          x-go-type: string
          x-go-type-skip-optional-pointer: true
          description: The side of the envelope's window; `left` when omitted.
        isPreview:
          type: boolean
          x-go-type-skip-optional-pointer: true
          description: Renders only the first letter or the first sheet, and archives nothing.
    PrintoutCheck:
      type: object
      required:
        - printableCount
        - skippedCount
        - skipped
        - sampleLines
      properties:
        printableCount:
          type: integer
        skippedCount:
          type: integer
        skipped:
          type: array
          description: The first 500, by name.
          items:
            $ref: "#/components/schemas/PrintoutSkip"
        sampleLines:
          type: array
          description: The first label, or the address of the first letter.
          items:
            type: string
    PrintoutSkip:
      type: object
      required:
        - entity
        - id
        - name
        - reason
      properties:
        entity:
          type: string
          enum:
            - contact
            - org
            - sale
          x-go-type: string
        id:
          type: string
          format: uuid
        name:
          type: string
        reason:
          type: string
          enum:
            - no_address
            - unsupported_script
          x-go-type: string
    Erasure:
      type: object
      description: The erasure of one person, by createdBy at createdAt. Erased records leave no
        tombstone, so a client that keeps a copy must remove those in recordIds.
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
        - recordIds
        - hasOptOut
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
        recordIds:
          type: object
          readOnly: true
          description: The ids of the erased records, by entity name.
          additionalProperties:
            type: array
            items:
              type: string
              format: uuid
        hasOptOut:
          type: boolean
          readOnly: true
          description: Whether a hash of the person's addresses keeps their opt-out.
    ErasurePage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            anyOf:
              - $ref: "#/components/schemas/Erasure"
              - $ref: "#/components/schemas/Tombstone"
        nextCursor:
          type: string
          nullable: true
    Person:
      type: object
      required:
        - id
        - name
        - email
        - isDeleted
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        email:
          type: string
        isDeleted:
          type: boolean
    PersonalData:
      type: object
      required:
        - person
        - hasOptOut
        - categories
        - identifiers
        - sharedIdentifiers
      properties:
        person:
          $ref: "#/components/schemas/Person"
        hasOptOut:
          type: boolean
        categories:
          type: array
          description: The categories that hold at least one record.
          items:
            $ref: "#/components/schemas/PersonalDataCategory"
        identifiers:
          type: array
          description: Names, addresses and numbers that an erasure removes from other records' text.
          items:
            type: string
        sharedIdentifiers:
          type: array
          description: Those that it leaves, because another contact, organization or user has them.
          items:
            type: string
    PersonalDataCategory:
      type: object
      required:
        - name
        - title
        - count
        - isErased
      properties:
        name:
          type: string
        title:
          type: string
        count:
          type: integer
        isErased:
          type: boolean
          description: False if the records stay and only lose the person.
    Product:
      type: object
      description: An item of the price list. Its price is before tax, in the base currency.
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
        - description
        - unit
        - unitPrice
        - taxRate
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
        description:
          type: string
          maxLength: 500
        unit:
          type: string
          maxLength: 20
        unitPrice:
          $ref: "#/components/schemas/SaleDecimal"
        taxRate:
          type: string
          pattern: ^(100|\d{1,2}(\.\d{1,3})?)$
    ProductPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            anyOf:
              - $ref: "#/components/schemas/Product"
              - $ref: "#/components/schemas/Tombstone"
        nextCursor:
          type: string
          nullable: true
    ProductCreate:
      type: object
      additionalProperties: false
      required:
        - name
        - unitPrice
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        description:
          type: string
          maxLength: 500
          nullable: true
        unit:
          type: string
          maxLength: 20
          nullable: true
        unitPrice:
          $ref: "#/components/schemas/SaleDecimal"
        taxRate:
          type: string
          pattern: ^(100|\d{1,2}(\.\d{1,3})?)$
    ProductPatch:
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
        description:
          type: string
          maxLength: 500
          nullable: true
        unit:
          type: string
          maxLength: 20
          nullable: true
        unitPrice:
          $ref: "#/components/schemas/SaleDecimal"
        taxRate:
          type: string
          pattern: ^(100|\d{1,2}(\.\d{1,3})?)$
    Proposal:
      type: object
      description: One version of the proposal for a sale. Saving a draft makes its subtotal the sale's
        amount. Any other status is frozen.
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
        - saleId
        - currency
        - introduction
        - terms
        - validUntil
        - lines
        - number
        - version
        - status
        - subtotal
        - total
        - sentAt
        - documentId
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
        saleId:
          type: string
          format: uuid
        currency:
          type: string
          pattern: ^[A-Z]{3}$
          description: The sale's when omitted.
        introduction:
          type: string
          maxLength: 5000
        terms:
          type: string
          maxLength: 20000
        validUntil:
          type: string
          format: date
          nullable: true
          description: Null in a draft means 30 days after it is sent.
        lines:
          type: array
          minItems: 1
          maxItems: 200
          items:
            type: object
            additionalProperties: false
            required:
              - name
              - quantity
              - unitPrice
            properties:
              name:
                type: string
                maxLength: 200
              description:
                type: string
                maxLength: 500
              unit:
                type: string
                maxLength: 20
              quantity:
                $ref: "#/components/schemas/SaleDecimal"
              unitPrice:
                $ref: "#/components/schemas/SaleDecimal"
              discountPercent:
                type: string
                pattern: ^(100|\d{1,2}(\.\d{1,3})?)$
              taxRate:
                type: string
                pattern: ^(100|\d{1,2}(\.\d{1,3})?)$
        number:
          type: string
          readOnly: true
          description: Shared by all versions for one sale.
        version:
          type: integer
          readOnly: true
        status:
          type: string
          readOnly: true
          enum:
            - draft
            - sent
            - superseded
            - accepted
        subtotal:
          type: string
          readOnly: true
        total:
          type: string
          readOnly: true
        sentAt:
          type: string
          format: date-time
          nullable: true
          readOnly: true
        documentId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
          description: The PDF that is stored on the sale. Editing a draft deletes it.
    ProposalPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            anyOf:
              - $ref: "#/components/schemas/Proposal"
              - $ref: "#/components/schemas/Tombstone"
        nextCursor:
          type: string
          nullable: true
    ProposalCreate:
      type: object
      additionalProperties: false
      required:
        - saleId
        - lines
      properties:
        id:
          type: string
          format: uuid
        saleId:
          type: string
          format: uuid
        currency:
          type: string
          pattern: ^[A-Z]{3}$
          description: The sale's when omitted.
        introduction:
          type: string
          maxLength: 5000
          nullable: true
        terms:
          type: string
          maxLength: 20000
          nullable: true
        validUntil:
          type: string
          format: date
          nullable: true
          description: Null in a draft means 30 days after it is sent.
        lines:
          type: array
          minItems: 1
          maxItems: 200
          items:
            type: object
            additionalProperties: false
            required:
              - name
              - quantity
              - unitPrice
            properties:
              name:
                type: string
                maxLength: 200
              description:
                type: string
                maxLength: 500
              unit:
                type: string
                maxLength: 20
              quantity:
                $ref: "#/components/schemas/SaleDecimal"
              unitPrice:
                $ref: "#/components/schemas/SaleDecimal"
              discountPercent:
                type: string
                pattern: ^(100|\d{1,2}(\.\d{1,3})?)$
              taxRate:
                type: string
                pattern: ^(100|\d{1,2}(\.\d{1,3})?)$
    ProposalPatch:
      type: object
      additionalProperties: false
      required:
        - updatedAt
      properties:
        updatedAt:
          type: string
          format: date-time
        currency:
          type: string
          pattern: ^[A-Z]{3}$
          description: The sale's when omitted.
        introduction:
          type: string
          maxLength: 5000
          nullable: true
        terms:
          type: string
          maxLength: 20000
          nullable: true
        validUntil:
          type: string
          format: date
          nullable: true
          description: Null in a draft means 30 days after it is sent.
        lines:
          type: array
          minItems: 1
          maxItems: 200
          items:
            type: object
            additionalProperties: false
            required:
              - name
              - quantity
              - unitPrice
            properties:
              name:
                type: string
                maxLength: 200
              description:
                type: string
                maxLength: 500
              unit:
                type: string
                maxLength: 20
              quantity:
                $ref: "#/components/schemas/SaleDecimal"
              unitPrice:
                $ref: "#/components/schemas/SaleDecimal"
              discountPercent:
                type: string
                pattern: ^(100|\d{1,2}(\.\d{1,3})?)$
              taxRate:
                type: string
                pattern: ^(100|\d{1,2}(\.\d{1,3})?)$
    Query:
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
        - name
        - entity
        - criteria
        - ownerId
        - shared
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
        entity:
          type: string
          enum:
            - org
            - contact
            - sale
        criteria:
          type: array
          maxItems: 30
          items:
            $ref: "#/components/schemas/QueryCriterion"
        ownerId:
          type: string
          format: uuid
          description: The caller when omitted.
        shared:
          type: boolean
          description: Whether colleagues see the query.
    QueryPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            anyOf:
              - $ref: "#/components/schemas/Query"
              - $ref: "#/components/schemas/Tombstone"
        nextCursor:
          type: string
          nullable: true
    QueryCreate:
      type: object
      additionalProperties: false
      required:
        - name
        - entity
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        entity:
          type: string
          enum:
            - org
            - contact
            - sale
        criteria:
          type: array
          maxItems: 30
          items:
            $ref: "#/components/schemas/QueryCriterion"
          nullable: true
        ownerId:
          type: string
          format: uuid
          description: The caller when omitted.
        shared:
          type: boolean
          description: Whether colleagues see the query.
    QueryPatch:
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
        criteria:
          type: array
          maxItems: 30
          items:
            $ref: "#/components/schemas/QueryCriterion"
          nullable: true
        ownerId:
          type: string
          format: uuid
          description: The caller when omitted.
        shared:
          type: boolean
          description: Whether colleagues see the query.
    QueryCriterion:
      type: object
      description: docs/reference/queries.md lists the fields and their operators.
      x-go-type: selection.Criterion
      x-go-type-import:
        path: entente/server/internal/selection
      additionalProperties: false
      required:
        - field
        - op
      properties:
        field:
          type: string
          maxLength: 50
        op:
          type: string
          maxLength: 50
        value:
          nullable: true
          description: A text, number or boolean, or a list of them.
    QuerySelection:
      type: object
      description: The records of the saved query `queryId`, or else those of `entity`, narrowed by
        `criteria` and by `ids` where these are given.
      x-go-type: selection.Selection
      x-go-type-import:
        path: entente/server/internal/selection
      additionalProperties: false
      properties:
        queryId:
          type: string
          format: uuid
        entity:
          type: string
          enum:
            - org
            - contact
            - sale
            - activity
        criteria:
          type: array
          maxItems: 30
          items:
            $ref: "#/components/schemas/QueryCriterion"
        ids:
          type: array
          minItems: 1
          maxItems: 10000
          items:
            type: string
            format: uuid
    QueryResultPage:
      type: object
      required:
        - items
        - nextCursor
        - totalCount
      properties:
        items:
          type: array
          items:
            x-go-type: record.JSON
            x-go-type-import:
              path: entente/server/internal/record
            anyOf:
              - $ref: "#/components/schemas/Contact"
              - $ref: "#/components/schemas/Organization"
              - $ref: "#/components/schemas/Sale"
        nextCursor:
          type: string
          nullable: true
        totalCount:
          type: integer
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
        - phone
        - address
        - postcode
        - city
        - region
        - country
        - lat
        - lng
        - hasManualPin
        - socialUrls
        - labels
        - notes
        - ownerId
        - sortKey
        - otherEmails
        - mobilePhone
        - attentionThresholdDays
        - optOut
        - optOutAt
        - optOutSource
        - lastActivityAt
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
          description: Stored in lower case.
        phone:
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
        hasManualPin:
          type: boolean
          description: True once a client has set lat and lng, until the address changes. Send false to
            geocode again.
        socialUrls:
          type: object
          description: Profile URLs by network name.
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
        sortKey:
          type: string
          readOnly: true
          description: The name in lower case without accents.
        otherEmails:
          type: array
          maxItems: 50
          items:
            type: string
            maxLength: 254
        mobilePhone:
          type: string
          maxLength: 50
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
          description: Stored in lower case.
          nullable: true
        phone:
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
        hasManualPin:
          type: boolean
          description: True once a client has set lat and lng, until the address changes. Send false to
            geocode again.
        socialUrls:
          type: object
          description: Profile URLs by network name.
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
        otherEmails:
          type: array
          maxItems: 50
          items:
            type: string
            maxLength: 254
          nullable: true
        mobilePhone:
          type: string
          maxLength: 50
          nullable: true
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
          description: Stored in lower case.
          nullable: true
        phone:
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
        hasManualPin:
          type: boolean
          description: True once a client has set lat and lng, until the address changes. Send false to
            geocode again.
        socialUrls:
          type: object
          description: Profile URLs by network name.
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
        otherEmails:
          type: array
          maxItems: 50
          items:
            type: string
            maxLength: 254
          nullable: true
        mobilePhone:
          type: string
          maxLength: 50
          nullable: true
        attentionThresholdDays:
          type: integer
          minimum: 7
          maximum: 365
          nullable: true
        optOut:
          type: boolean
    Organization:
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
        - name
        - regNo
        - website
        - parentId
        - email
        - phone
        - address
        - postcode
        - city
        - region
        - country
        - lat
        - lng
        - hasManualPin
        - socialUrls
        - labels
        - notes
        - ownerId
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
        name:
          type: string
          maxLength: 300
        regNo:
          type: string
          maxLength: 50
        website:
          type: string
          maxLength: 2000
        parentId:
          type: string
          format: uuid
          nullable: true
          description: Only an admin sets it.
        email:
          type: string
          maxLength: 254
          description: Stored in lower case.
        phone:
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
        hasManualPin:
          type: boolean
          description: True once a client has set lat and lng, until the address changes. Send false to
            geocode again.
        socialUrls:
          type: object
          description: Profile URLs by network name.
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
        sortKey:
          type: string
          readOnly: true
          description: The name in lower case without accents.
    OrganizationPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            anyOf:
              - $ref: "#/components/schemas/Organization"
              - $ref: "#/components/schemas/Tombstone"
        nextCursor:
          type: string
          nullable: true
    OrganizationCreate:
      type: object
      additionalProperties: false
      required:
        - name
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 300
        regNo:
          type: string
          maxLength: 50
          nullable: true
        website:
          type: string
          maxLength: 2000
          nullable: true
        parentId:
          type: string
          format: uuid
          nullable: true
          description: Only an admin sets it.
        email:
          type: string
          maxLength: 254
          description: Stored in lower case.
          nullable: true
        phone:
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
        hasManualPin:
          type: boolean
          description: True once a client has set lat and lng, until the address changes. Send false to
            geocode again.
        socialUrls:
          type: object
          description: Profile URLs by network name.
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
    OrganizationPatch:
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
          maxLength: 300
        regNo:
          type: string
          maxLength: 50
          nullable: true
        website:
          type: string
          maxLength: 2000
          nullable: true
        parentId:
          type: string
          format: uuid
          nullable: true
          description: Only an admin sets it.
        email:
          type: string
          maxLength: 254
          description: Stored in lower case.
          nullable: true
        phone:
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
        hasManualPin:
          type: boolean
          description: True once a client has set lat and lng, until the address changes. Send false to
            geocode again.
        socialUrls:
          type: object
          description: Profile URLs by network name.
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
    Label:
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
        - name
        - color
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
          maxLength: 50
        color:
          $ref: "#/components/schemas/Tone"
    LabelPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            anyOf:
              - $ref: "#/components/schemas/Label"
              - $ref: "#/components/schemas/Tombstone"
        nextCursor:
          type: string
          nullable: true
    LabelCreate:
      type: object
      additionalProperties: false
      required:
        - name
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 50
        color:
          $ref: "#/components/schemas/Tone"
    LabelPatch:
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
          maxLength: 50
        color:
          $ref: "#/components/schemas/Tone"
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
          x-go-type-skip-optional-pointer: true
        removeLabels:
          type: array
          maxItems: 100
          items:
            type: string
            format: uuid
          x-go-type-skip-optional-pointer: true
        ownerId:
          type: string
          format: uuid
    ReportQueryRequest:
      type: object
      additionalProperties: false
      required:
        - selection
        - field
      properties:
        selection:
          $ref: "#/components/schemas/QuerySelection"
        field:
          type: string
          maxLength: 50
        group:
          type: string
          maxLength: 2000
          x-go-type-skip-optional-pointer: true
          description: The group to list. An empty one holds the records without a value.
    ReportSummary:
      type: object
      required:
        - cells
        - cellCount
        - totalCount
      properties:
        cells:
          type: array
          description: The 1,000 largest, largest first.
          items:
            $ref: "#/components/schemas/ReportCell"
        cellCount:
          type: integer
          description: The number of cells without that limit.
        totalCount:
          type: integer
    ReportCell:
      type: object
      required:
        - group
        - series
        - count
        - amount
      properties:
        group:
          type: string
        series:
          type: string
        count:
          type: integer
        amount:
          type: string
          description: The value of favours, and otherwise 0.
    ReportRecordPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ReportRecord"
        nextCursor:
          type: string
          nullable: true
    ReportRecord:
      type: object
      required:
        - id
        - entity
        - recordId
        - series
        - title
        - subtitle
        - date
      properties:
        id:
          type: string
          format: uuid
          description: Unique within the list.
        entity:
          type: string
          enum:
            - activity
            - contact
            - org
            - sale
          x-go-type: string
        recordId:
          type: string
          format: uuid
          description: The record of `entity` to open.
        series:
          type: string
        title:
          type: string
        subtitle:
          type: string
        date:
          type: string
          description: YYYY-MM-DD, or empty.
    Sale:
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
        - title
        - organizationId
        - contactId
        - ownerId
        - amount
        - currency
        - probability
        - stage
        - expectedClose
        - followUpDate
        - proposalSentAt
        - validUntil
        - openedAt
        - stageChangedAt
        - closedAt
        - lostReason
        - notes
        - openProbability
        - exchangeRate
        - stageHistory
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
        title:
          type: string
          maxLength: 200
        organizationId:
          type: string
          format: uuid
        contactId:
          type: string
          format: uuid
          nullable: true
        ownerId:
          type: string
          format: uuid
          description: The caller when omitted.
        amount:
          $ref: "#/components/schemas/SaleDecimal"
        currency:
          type: string
          pattern: ^[A-Z]{3}$
          description: The workspace's when omitted.
        probability:
          type: integer
          minimum: 0
          maximum: 100
          description: Always 100 for a won sale and 0 for a lost one.
        stage:
          $ref: "#/components/schemas/SaleStage"
        expectedClose:
          type: string
          format: date
          description: In 30 days when omitted.
        followUpDate:
          type: string
          format: date
          nullable: true
        proposalSentAt:
          type: string
          format: date-time
          nullable: true
        validUntil:
          type: string
          format: date
          nullable: true
          description: 30 days after a new proposalSentAt, unless the same write sets it.
        openedAt:
          type: string
          format: date-time
          description: The present when omitted.
        stageChangedAt:
          type: string
          format: date-time
          description: When the sale entered its stage. A write that changes the stage may set it.
        closedAt:
          type: string
          format: date-time
          nullable: true
          description: Null for an open sale, and stageChangedAt when a closing write omits it.
        lostReason:
          type: string
          maxLength: 200
        notes:
          type: string
          maxLength: 20000
        openProbability:
          type: integer
          minimum: 0
          maximum: 100
          description: The probability before the sale closed, which reopening restores.
        exchangeRate:
          type: string
          nullable: true
          readOnly: true
          description: The rate to the base currency, frozen when the sale closed.
        stageHistory:
          type: array
          readOnly: true
          items:
            type: object
            required:
              - stage
              - enteredAt
            properties:
              stage:
                $ref: "#/components/schemas/SaleStage"
              enteredAt:
                type: string
                format: date-time
        sortKey:
          type: string
          readOnly: true
    SalePage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            anyOf:
              - $ref: "#/components/schemas/Sale"
              - $ref: "#/components/schemas/Tombstone"
        nextCursor:
          type: string
          nullable: true
    SaleCreate:
      type: object
      additionalProperties: false
      required:
        - title
        - organizationId
        - amount
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 200
        organizationId:
          type: string
          format: uuid
        contactId:
          type: string
          format: uuid
          nullable: true
        ownerId:
          type: string
          format: uuid
          description: The caller when omitted.
        amount:
          $ref: "#/components/schemas/SaleDecimal"
        currency:
          type: string
          pattern: ^[A-Z]{3}$
          description: The workspace's when omitted.
        probability:
          type: integer
          minimum: 0
          maximum: 100
          description: Always 100 for a won sale and 0 for a lost one.
        stage:
          $ref: "#/components/schemas/SaleStage"
        expectedClose:
          type: string
          format: date
          description: In 30 days when omitted.
        followUpDate:
          type: string
          format: date
          nullable: true
        proposalSentAt:
          type: string
          format: date-time
          nullable: true
        validUntil:
          type: string
          format: date
          nullable: true
          description: 30 days after a new proposalSentAt, unless the same write sets it.
        openedAt:
          type: string
          format: date-time
          description: The present when omitted.
        stageChangedAt:
          type: string
          format: date-time
          description: When the sale entered its stage. A write that changes the stage may set it.
        closedAt:
          type: string
          format: date-time
          nullable: true
          description: Null for an open sale, and stageChangedAt when a closing write omits it.
        lostReason:
          type: string
          maxLength: 200
          nullable: true
        notes:
          type: string
          maxLength: 20000
          nullable: true
        openProbability:
          type: integer
          minimum: 0
          maximum: 100
          description: The probability before the sale closed, which reopening restores.
    SalePatch:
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
        organizationId:
          type: string
          format: uuid
        contactId:
          type: string
          format: uuid
          nullable: true
        ownerId:
          type: string
          format: uuid
          description: The caller when omitted.
        amount:
          $ref: "#/components/schemas/SaleDecimal"
        currency:
          type: string
          pattern: ^[A-Z]{3}$
          description: The workspace's when omitted.
        probability:
          type: integer
          minimum: 0
          maximum: 100
          description: Always 100 for a won sale and 0 for a lost one.
        stage:
          $ref: "#/components/schemas/SaleStage"
        expectedClose:
          type: string
          format: date
          description: In 30 days when omitted.
        followUpDate:
          type: string
          format: date
          nullable: true
        proposalSentAt:
          type: string
          format: date-time
          nullable: true
        validUntil:
          type: string
          format: date
          nullable: true
          description: 30 days after a new proposalSentAt, unless the same write sets it.
        stageChangedAt:
          type: string
          format: date-time
          description: When the sale entered its stage. A write that changes the stage may set it.
        closedAt:
          type: string
          format: date-time
          nullable: true
          description: Null for an open sale, and stageChangedAt when a closing write omits it.
        lostReason:
          type: string
          maxLength: 200
          nullable: true
        notes:
          type: string
          maxLength: 20000
          nullable: true
        openProbability:
          type: integer
          minimum: 0
          maximum: 100
          description: The probability before the sale closed, which reopening restores.
    SaleParticipant:
      type: object
      description: A contact's part in the decision on a sale.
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
        - saleId
        - contactId
        - role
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
        saleId:
          type: string
          format: uuid
        contactId:
          type: string
          format: uuid
        role:
          type: string
          enum:
            - decision_maker
            - budget_holder
            - champion
            - influencer
            - user
            - blocker
    SaleParticipantPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            anyOf:
              - $ref: "#/components/schemas/SaleParticipant"
              - $ref: "#/components/schemas/Tombstone"
        nextCursor:
          type: string
          nullable: true
    SaleParticipantCreate:
      type: object
      additionalProperties: false
      required:
        - saleId
        - contactId
        - role
      properties:
        id:
          type: string
          format: uuid
        saleId:
          type: string
          format: uuid
        contactId:
          type: string
          format: uuid
        role:
          type: string
          enum:
            - decision_maker
            - budget_holder
            - champion
            - influencer
            - user
            - blocker
    SaleParticipantPatch:
      type: object
      additionalProperties: false
      required:
        - updatedAt
      properties:
        updatedAt:
          type: string
          format: date-time
        role:
          type: string
          enum:
            - decision_maker
            - budget_holder
            - champion
            - influencer
            - user
            - blocker
    LostReason:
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
        - name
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
    LostReasonPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            anyOf:
              - $ref: "#/components/schemas/LostReason"
              - $ref: "#/components/schemas/Tombstone"
        nextCursor:
          type: string
          nullable: true
    LostReasonCreate:
      type: object
      additionalProperties: false
      required:
        - name
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
    LostReasonPatch:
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
    ExchangeRate:
      type: object
      description: The value of one unit of a currency in the base currency.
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
        - currency
        - rate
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
        currency:
          type: string
          pattern: ^[A-Z]{3}$
        rate:
          type: string
          pattern: ^\d{1,6}(\.\d{1,10})?$
    ExchangeRatePage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            anyOf:
              - $ref: "#/components/schemas/ExchangeRate"
              - $ref: "#/components/schemas/Tombstone"
        nextCursor:
          type: string
          nullable: true
    ExchangeRateCreate:
      type: object
      additionalProperties: false
      required:
        - currency
        - rate
      properties:
        id:
          type: string
          format: uuid
        currency:
          type: string
          pattern: ^[A-Z]{3}$
        rate:
          type: string
          pattern: ^\d{1,6}(\.\d{1,10})?$
    ExchangeRatePatch:
      type: object
      additionalProperties: false
      required:
        - updatedAt
      properties:
        updatedAt:
          type: string
          format: date-time
        rate:
          type: string
          pattern: ^\d{1,6}(\.\d{1,10})?$
    SalesTarget:
      type: object
      description: The revenue to win in one month, in the base currency.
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
        - month
        - userId
        - amount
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
        month:
          type: string
          format: date
          description: The first day of the month.
        userId:
          type: string
          format: uuid
          nullable: true
          description: Null for the team.
        amount:
          $ref: "#/components/schemas/SaleDecimal"
    SalesTargetPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            anyOf:
              - $ref: "#/components/schemas/SalesTarget"
              - $ref: "#/components/schemas/Tombstone"
        nextCursor:
          type: string
          nullable: true
    SalesTargetCreate:
      type: object
      additionalProperties: false
      required:
        - month
        - amount
      properties:
        id:
          type: string
          format: uuid
        month:
          type: string
          format: date
          description: The first day of the month.
        userId:
          type: string
          format: uuid
          nullable: true
          description: Null for the team.
        amount:
          $ref: "#/components/schemas/SaleDecimal"
    SalesTargetPatch:
      type: object
      additionalProperties: false
      required:
        - updatedAt
      properties:
        updatedAt:
          type: string
          format: date-time
        amount:
          $ref: "#/components/schemas/SaleDecimal"
    SaleStage:
      type: string
      enum:
        - lead
        - proposal
        - negotiation
        - won
        - lost
    SaleDecimal:
      type: string
      description: An exact decimal of zero or more.
      pattern: ^\d{1,12}(\.\d{1,4})?$
    SalesFigure:
      type: string
      description: docs/reference/sales.md defines each.
      enum:
        - forecast
        - projected
        - pipeline
        - overdue
        - won
        - lost
        - unexplained
        - closed
        - reached
        - opening
        - new
        - changed
        - closing
    SalesTotal:
      type: object
      description: The count covers every sale; the amount leaves out currencies without a rate.
      required:
        - count
        - amount
      properties:
        count:
          type: integer
        amount:
          type: string
    SalesCockpit:
      type: object
      required:
        - currency
        - weightedForecast
        - won
        - lost
        - winRate
        - target
        - pipeline
        - overdue
        - months
        - stages
        - owners
        - unconverted
      properties:
        currency:
          type: string
        weightedForecast:
          type: string
        won:
          $ref: "#/components/schemas/SalesTotal"
        lost:
          $ref: "#/components/schemas/SalesTotal"
        winRate:
          type: number
          nullable: true
          description: Won divided by won and lost, by count, from 0 to 1. Null when nothing closed.
        target:
          type: string
          nullable: true
        pipeline:
          $ref: "#/components/schemas/SalesTotal"
        overdue:
          $ref: "#/components/schemas/SalesTotal"
        months:
          type: array
          description: The months of the period, and the months after it up to six in all.
          items:
            $ref: "#/components/schemas/SalesCockpitMonth"
        stages:
          type: array
          items:
            $ref: "#/components/schemas/SalesCockpitStage"
        owners:
          type: array
          items:
            $ref: "#/components/schemas/SalesCockpitOwner"
        unconverted:
          type: array
          items:
            $ref: "#/components/schemas/SalesCockpitCurrency"
    SalesCockpitMonth:
      type: object
      required:
        - from
        - to
        - isInPeriod
        - weightedForecast
        - won
        - target
      properties:
        from:
          type: string
          format: date
        to:
          type: string
          format: date
        isInPeriod:
          type: boolean
        weightedForecast:
          type: string
        won:
          $ref: "#/components/schemas/SalesTotal"
        target:
          type: string
          nullable: true
    SalesCockpitStage:
      type: object
      required:
        - stage
        - total
      properties:
        stage:
          $ref: "#/components/schemas/SaleStage"
        total:
          $ref: "#/components/schemas/SalesTotal"
    SalesCockpitOwner:
      type: object
      required:
        - ownerId
        - weightedForecast
        - won
        - target
      properties:
        ownerId:
          type: string
          format: uuid
        weightedForecast:
          type: string
        won:
          $ref: "#/components/schemas/SalesTotal"
        target:
          type: string
          nullable: true
    SalesCockpitCurrency:
      type: object
      description: The figures of one currency without a rate, in that currency.
      required:
        - currency
        - weightedForecast
        - pipeline
        - won
        - lost
      properties:
        currency:
          type: string
        weightedForecast:
          type: string
        pipeline:
          $ref: "#/components/schemas/SalesTotal"
        won:
          $ref: "#/components/schemas/SalesTotal"
        lost:
          $ref: "#/components/schemas/SalesTotal"
    SalesMovement:
      type: object
      description: opening + new + changed - won - lost = closing.
      required:
        - currency
        - opening
        - new
        - changed
        - won
        - lost
        - closing
      properties:
        currency:
          type: string
        opening:
          $ref: "#/components/schemas/SalesTotal"
        new:
          $ref: "#/components/schemas/SalesTotal"
        changed:
          $ref: "#/components/schemas/SalesTotal"
        won:
          $ref: "#/components/schemas/SalesTotal"
        lost:
          $ref: "#/components/schemas/SalesTotal"
        closing:
          $ref: "#/components/schemas/SalesTotal"
    SalesResult:
      type: object
      required:
        - won
        - lost
        - winRate
        - averageAmount
        - averageCycleDays
      properties:
        won:
          $ref: "#/components/schemas/SalesTotal"
        lost:
          $ref: "#/components/schemas/SalesTotal"
        winRate:
          type: number
          nullable: true
          description: Won divided by won and lost, by count, from 0 to 1. Null when nothing closed.
        averageAmount:
          type: string
          nullable: true
          description: Of won sales.
        averageCycleDays:
          type: number
          nullable: true
          description: From opening to winning.
    SalesStatistics:
      type: object
      required:
        - currency
        - result
        - months
        - funnel
        - lostReasons
        - topCustomers
        - owners
        - unconverted
      properties:
        currency:
          type: string
        result:
          $ref: "#/components/schemas/SalesResult"
        months:
          type: array
          items:
            $ref: "#/components/schemas/SalesStatisticsMonth"
        funnel:
          type: array
          description: How far the sales that opened in the period have come.
          items:
            $ref: "#/components/schemas/SalesFunnelStep"
        lostReasons:
          type: array
          items:
            $ref: "#/components/schemas/SalesLostReasonTotal"
        topCustomers:
          type: array
          items:
            $ref: "#/components/schemas/SalesCustomerTotal"
        owners:
          type: array
          items:
            $ref: "#/components/schemas/SalesOwnerResult"
        unconverted:
          type: array
          description: Won sales in currencies without a rate.
          items:
            $ref: "#/components/schemas/SalesCurrencyTotal"
    SalesStatisticsMonth:
      type: object
      required:
        - from
        - to
        - won
      properties:
        from:
          type: string
          format: date
        to:
          type: string
          format: date
        won:
          $ref: "#/components/schemas/SalesTotal"
    SalesFunnelStep:
      type: object
      required:
        - stage
        - count
      properties:
        stage:
          $ref: "#/components/schemas/SaleStage"
        count:
          type: integer
    SalesLostReasonTotal:
      type: object
      required:
        - lostReason
        - lost
      properties:
        lostReason:
          type: string
        lost:
          $ref: "#/components/schemas/SalesTotal"
    SalesCustomerTotal:
      type: object
      required:
        - organizationId
        - name
        - won
      properties:
        organizationId:
          type: string
          format: uuid
        name:
          type: string
        won:
          $ref: "#/components/schemas/SalesTotal"
    SalesOwnerResult:
      type: object
      required:
        - ownerId
        - result
      properties:
        ownerId:
          type: string
          format: uuid
        result:
          $ref: "#/components/schemas/SalesResult"
    SalesCurrencyTotal:
      type: object
      required:
        - currency
        - count
        - amount
      properties:
        currency:
          type: string
        count:
          type: integer
        amount:
          type: string
    SalesBreakdown:
      type: object
      required:
        - totals
        - items
        - nextCursor
      properties:
        totals:
          type: array
          items:
            $ref: "#/components/schemas/SalesCurrencyTotal"
        items:
          type: array
          items:
            $ref: "#/components/schemas/SalesBreakdownItem"
        nextCursor:
          type: string
          nullable: true
    SalesBreakdownItem:
      type: object
      required:
        - sale
        - organizationName
        - value
        - currency
      properties:
        sale:
          $ref: "#/components/schemas/Sale"
        organizationName:
          type: string
        value:
          type: string
          description: What this sale adds to the figure.
        currency:
          type: string
    SearchResults:
      type: object
      x-go-type: map[string][]any
      required:
        - contacts
        - organizations
      properties:
        contacts:
          type: array
          items:
            $ref: "#/components/schemas/Contact"
        organizations:
          type: array
          items:
            $ref: "#/components/schemas/Organization"
      additionalProperties:
        type: array
        items:
          type: object
          additionalProperties: true
    SyncStatus:
      type: object
      x-go-type: record.SyncStatus
      x-go-type-import:
        path: entente/server/internal/record
      required:
        - syncEpoch
        - entities
      properties:
        syncEpoch:
          type: string
          description: Changes when clients must pull everything again.
        entities:
          type: object
          description: The latest syncTimestamp by entity name; null for an entity without records.
          additionalProperties:
            type: string
            format: date-time
            nullable: true
    Template:
      type: object
      description: Text with {{field}} or {{field|fallback}} tokens. An unknown field is refused.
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
        - kind
        - name
        - subject
        - body
        - shared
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
        kind:
          $ref: "#/components/schemas/TemplateKind"
        name:
          type: string
          maxLength: 200
        subject:
          type: string
          maxLength: 500
        body:
          type: string
          maxLength: 100000
          description: HTML for an e-mail, and plain text for a letter or label.
        shared:
          type: boolean
          description: When omitted, true for the roles that may share a template.
    TemplatePage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            anyOf:
              - $ref: "#/components/schemas/Template"
              - $ref: "#/components/schemas/Tombstone"
        nextCursor:
          type: string
          nullable: true
    TemplateCreate:
      type: object
      additionalProperties: false
      required:
        - name
        - body
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/TemplateKind"
        name:
          type: string
          maxLength: 200
        subject:
          type: string
          maxLength: 500
          nullable: true
        body:
          type: string
          maxLength: 100000
          description: HTML for an e-mail, and plain text for a letter or label.
        shared:
          type: boolean
          description: When omitted, true for the roles that may share a template.
    TemplatePatch:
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
        subject:
          type: string
          maxLength: 500
          nullable: true
        body:
          type: string
          maxLength: 100000
          description: HTML for an e-mail, and plain text for a letter or label.
        shared:
          type: boolean
          description: When omitted, true for the roles that may share a template.
    TemplateKind:
      type: string
      enum:
        - email
        - letter
        - label
    TrashPage:
      type: object
      x-go-type: record.JSON
      x-go-type-import:
        path: entente/server/internal/record
      required:
        - items
        - nextCursor
        - entities
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/TrashItem"
        nextCursor:
          type: string
          nullable: true
        entities:
          type: array
          description: On the first page, the entities that have a record in the trash, whatever the filter.
          items:
            type: string
    TrashRecord:
      type: object
      x-go-type: record.JSON
      x-go-type-import:
        path: entente/server/internal/record
      required:
        - entity
        - record
        - canRestore
      properties:
        entity:
          type: string
        record:
          type: object
          additionalProperties: true
          description: The record as it was deleted. Its `updatedBy` is the user who deleted it.
        canRestore:
          type: boolean
          description: Whether the caller has the permission.
    TrashItem:
      x-go-type: record.JSON
      x-go-type-import:
        path: entente/server/internal/record
      allOf:
        - $ref: "#/components/schemas/TrashRecord"
        - type: object
          required:
            - prerequisites
          properties:
            prerequisites:
              type: array
              description: The records in the trash that must be restored first, in that order.
              items:
                $ref: "#/components/schemas/TrashRecord"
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
    WordTemplate:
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
        - name
        - shared
        - mapping
        - fieldNames
        - fileName
        - sizeBytes
        - version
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
        shared:
          type: boolean
        mapping:
          type: object
          maxProperties: 200
          description: "What fills each of fieldNames: the name of a merge field, `empty`, or `keep` for the
            text as typed. A template can be merged once every field has an entry."
          additionalProperties:
            type: string
            maxLength: 50
        fieldNames:
          type: array
          items:
            type: string
          readOnly: true
        fileName:
          type: string
          readOnly: true
        sizeBytes:
          type: integer
          readOnly: true
        version:
          type: integer
          readOnly: true
          description: Increases when the file is replaced.
    WordTemplatePage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            anyOf:
              - $ref: "#/components/schemas/WordTemplate"
              - $ref: "#/components/schemas/Tombstone"
        nextCursor:
          type: string
          nullable: true
    WordTemplatePatch:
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
        shared:
          type: boolean
        mapping:
          type: object
          maxProperties: 200
          description: "What fills each of fieldNames: the name of a merge field, `empty`, or `keep` for the
            text as typed. A template can be merged once every field has an entry."
          additionalProperties:
            type: string
            maxLength: 50
          nullable: true
    WordMergeRequest:
      type: object
      additionalProperties: false
      required:
        - selection
      properties:
        selection:
          $ref: "#/components/schemas/QuerySelection"
        isPreview:
          type: boolean
          x-go-type-skip-optional-pointer: true
          description: Merges only the first record, and stores nothing on it.
    WordField:
      type: object
      required:
        - name
        - label
        - group
      properties:
        name:
          type: string
        label:
          type: string
        group:
          type: string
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
        - feedsEnabled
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
        feedsEnabled:
          type: boolean
          description: Lets the server fetch the followed feeds.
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
        feedsEnabled:
          type: boolean
          description: Lets the server fetch the followed feeds.
