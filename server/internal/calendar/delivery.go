package calendar

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"entente/server/internal/apperror"
	"entente/server/internal/ics"
	"entente/server/internal/job"
	"entente/server/internal/mailer"
	"entente/server/internal/record"
	"entente/server/internal/tenant"
	"entente/server/internal/textnorm"
	"entente/server/internal/user"
)

// delivery is one mail that brings a recipient's calendar up to date.
type delivery struct {
	recipient Recipient
	method    ics.Method
	isUpdate  bool
}

// mailing is the deliveries of one version of a meeting.
type mailing struct {
	*meeting
	deliveries []delivery
	sequence   int
	organizer  *user.User
	location   *time.Location
}

// deliverInvitation mails the difference between the meeting and what its recipients have. A repeat
// is harmless, because a calendar replaces the event with the same UID.
func (s *Service) deliverInvitation(ctx context.Context, run *job.Run, payload jobPayload) error {
	var prepared *mailing
	err := s.store.Write(ctx, func(tx *record.Tx) (err error) {
		prepared, err = prepareMailing(tx, payload)
		return err
	})
	if err != nil {
		return err
	}

	var refusedEmails []string
	var temporaryErr error
	for _, each := range prepared.deliveries {
		message, err := prepared.buildMessage(each)
		if err != nil {
			return err
		}
		sendErr := s.mailer.Send(ctx, message)
		if sendError, isSendError := errors.AsType[*mailer.SendError](sendErr); sendErr != nil &&
			!run.IsLastAttempt() && (!isSendError || sendError.Kind == mailer.FailureTemporary) {
			temporaryErr = sendErr
			continue
		}
		if sendErr != nil {
			refusedEmails = append(refusedEmails, each.recipient.Email)
		}
		if err := s.store.Write(ctx, func(tx *record.Tx) error { return prepared.storeOutcome(tx, each, sendErr != nil) }); err != nil {
			return err
		}
	}
	if temporaryErr == nil && len(refusedEmails) > 0 {
		return apperror.Refused("not_delivered", "It could not be sent to "+strings.Join(refusedEmails, ", ")+".")
	}
	return temporaryErr
}

func prepareMailing(tx *record.Tx, payload jobPayload) (*mailing, error) {
	loaded, err := loadMeeting(tx, payload.ActivityID)
	if err != nil {
		return nil, err
	}
	if loaded.invitation == nil {
		return &mailing{}, nil
	}
	prepared := &mailing{meeting: loaded, sequence: loaded.invitation.Sequence}
	invitees := loaded.listInvitees()
	for _, invitee := range invitees {
		if delivered := findRecipient(loaded.invitation.Recipients, invitee.Email); delivered.Fingerprint != loaded.getFingerprint() {
			invitee.Fingerprint = delivered.Fingerprint
			prepared.deliveries = append(prepared.deliveries, delivery{invitee, ics.MethodRequest, delivered.Fingerprint != ""})
		}
	}
	for _, recipient := range loaded.invitation.Recipients {
		if recipient.Fingerprint != "" && findRecipient(invitees, recipient.Email).Email == "" {
			prepared.deliveries = append(prepared.deliveries, delivery{recipient: recipient, method: ics.MethodCancel})
		}
	}
	if len(prepared.deliveries) == 0 {
		return prepared, nil
	}

	if prepared.organizer, err = record.Get[user.User](tx, loaded.invitation.OrganizerID); err != nil {
		return nil, err
	}
	workspace, err := tenant.GetWorkspace(tx)
	if err != nil {
		return nil, err
	}
	prepared.location = workspace.GetLocation()
	loaded.invitation.Sequence++
	return prepared, saveInvitation(tx, loaded.invitation)
}

func (m *mailing) storeOutcome(tx *record.Tx, sent delivery, hasFailed bool) error {
	invitation, err := findInvitation(tx, m.activity.ID)
	if err != nil || invitation == nil {
		return err
	}
	recipient := sent.recipient
	if recipient.HasFailed = hasFailed; !hasFailed {
		recipient.Fingerprint = m.getFingerprint()
	}
	invitation.Recipients = slices.DeleteFunc(invitation.Recipients, func(other Recipient) bool { return other.Email == recipient.Email })
	if sent.method == ics.MethodRequest {
		invitation.Recipients = append(invitation.Recipients, recipient)
	}
	return saveInvitation(tx, invitation)
}

// buildMessage leaves out the activity's notes, which are internal.
func (m *mailing) buildMessage(current delivery) (mailer.Message, error) {
	event := ics.Event{
		UID:         buildUID(m.activity.ID),
		Sequence:    m.sequence,
		ModifiedAt:  time.Now(),
		Summary:     m.activity.Subject,
		Description: m.invitation.Message,
		Location:    m.invitation.Location,
		Start:       m.activity.StartAt.Time,
		Duration:    time.Duration(m.activity.DurationMin) * time.Minute,
		Organizer:   ics.Participant{Name: m.organizer.Name, Email: m.organizer.Email},
	}
	attendees := m.listInvitees()
	subjectPrefix, introduction, closing := "Invitation", "invites you to", m.invitation.Message
	if current.method == ics.MethodCancel {
		attendees = []Recipient{current.recipient}
		subjectPrefix, introduction, closing = "Cancelled", "has cancelled", ""
	} else if current.isUpdate {
		subjectPrefix, introduction = "Updated invitation", "has changed"
	}
	for _, attendee := range attendees {
		event.Attendees = append(event.Attendees, ics.Participant{Name: attendee.Name, Email: attendee.Email})
	}
	var content strings.Builder
	if err := ics.Write(&content, current.method, "", []ics.Event{event}); err != nil {
		return mailer.Message{}, err
	}

	details := "When: " + event.Start.In(m.location).Format("Monday 2 January 2006, 15:04 MST")
	if event.Location != "" {
		details += "\nWhere: " + event.Location
	}
	return mailer.Message{
		FromName: m.organizer.Name,
		To:       []mailer.Address{{Name: current.recipient.Name, Address: current.recipient.Email}},
		ReplyTo:  []mailer.Address{{Name: m.organizer.Name, Address: m.organizer.Email}},
		Subject:  subjectPrefix + ": " + event.Summary,
		TextBody: textnorm.JoinNonEmpty("\n\n", fmt.Sprintf("%s %s “%s”.", m.organizer.Name, introduction, event.Summary), details, closing),
		Calendar: &mailer.CalendarPart{Method: string(current.method), Content: content.String()},
	}, nil
}
