paths:
  /activities/{id}/invitation:
    get:
      operationId: getMeetingInvitation
      summary: Reports who has been invited to a meeting.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses: &invitationResponses
        '200':
          description: The invitation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MeetingInvitation' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: sendMeetingInvitation
      summary: >-
        Mails the meeting to the attendees who do not have its current version. From then on, a
        change or a deletion of the meeting is mailed too.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                location: { type: string, maxLength: 500, x-go-type-skip-optional-pointer: true }
                message: { type: string, maxLength: 5000, x-go-type-skip-optional-pointer: true }
      responses: *invitationResponses
    delete:
      operationId: cancelMeetingInvitation
      summary: Mails a cancellation to those who were invited, and keeps the activity.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses: *invitationResponses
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
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '200':
          description: Up to 100 events by start time, upcoming ones by preference.
          content:
            application/json:
              schema:
                type: object
                required: [items, totalCount]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/CalendarEvent' } }
                  totalCount: { type: integer }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    MeetingInvitation:
      type: object
      required: [status, location, message, attendees]
      properties:
        status: { type: string, enum: [notSent, sent, cancelled] }
        location: { type: string }
        message: { type: string }
        attendees: { type: array, items: { $ref: '#/components/schemas/MeetingAttendee' } }
    MeetingAttendee:
      type: object
      required: [contactId, name, email, status]
      properties:
        contactId: { type: string, format: uuid }
        name: { type: string }
        email: { type: string }
        status: { type: string, enum: [noEmail, notInvited, pending, invited, failed] }
    CalendarEvent:
      type: object
      required:
        [
          subject,
          notes,
          location,
          startAt,
          durationMin,
          contactIds,
          unknownAttendees,
          isAllDay,
          isRecurring,
          isCancelled,
        ]
      properties:
        subject: { type: string }
        notes: { type: string }
        location: { type: string }
        startAt: { type: string, format: date-time }
        durationMin: { type: integer }
        reminderMin: { type: integer }
        contactIds: { type: array, items: { type: string, format: uuid } }
        unknownAttendees:
          type: array
          description: The participants who are neither contacts nor colleagues.
          items: { type: string }
        isAllDay: { type: boolean }
        isRecurring: { type: boolean }
        isCancelled: { type: boolean }
        existingActivityId:
          type: string
          format: uuid
          description: The caller's activity with the same subject and start.
