package calendar

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"

	"entente/server/internal/activity"
	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/job"
	"entente/server/internal/mailer"
	"entente/server/internal/record"
)

const (
	jobKind = "meeting-invitation"
	// updateDelay lets a user undo a change, or make several, before the attendees are mailed.
	updateDelay = 30 * time.Second
)

// Service mails invitations, and serves them and the reading of calendar files.
type Service struct {
	store  *record.Store
	runner *job.Runner
	mailer *mailer.Mailer
}

type jobPayload struct {
	ActivityID uuid.UUID `json:"activityId"`
}

// NewService registers the invitation job with runner, and with store the rule that mails updates.
func NewService(store *record.Store, runner *job.Runner, sender *mailer.Mailer) *Service {
	service := &Service{store: store, runner: runner, mailer: sender}
	job.Register(runner, job.Kind[jobPayload]{Name: jobKind, Run: service.deliverInvitation})
	record.AfterWrite(store, service.enqueueUpdate)
	return service
}

func (s *Service) enqueueUpdate(tx *record.Tx, change record.Change[activity.Activity]) error {
	if change.Action == record.ActionCreate {
		return nil
	}
	isUpcoming := change.Previous.StartAt.After(tx.Now.Time) || change.Current.StartAt.After(tx.Now.Time)
	concernsAttendees := change.Action != record.ActionUpdate ||
		change.HasChanged("type", "subject", "startAt", "durationMin", "contactId", "attendeeIds")
	if !isUpcoming || !concernsAttendees {
		return nil
	}
	invitation, err := findInvitation(tx, change.Current.ID)
	if err != nil || invitation == nil || invitation.IsCancelled {
		return err
	}
	return s.enqueueDelivery(tx, change.Current, tx.Now.Add(updateDelay))
}

func (s *Service) enqueueDelivery(tx *record.Tx, source *activity.Activity, runAt time.Time) error {
	_, err := s.runner.Enqueue(tx, job.Request{
		Kind:     jobKind,
		Payload:  jobPayload{ActivityID: source.ID},
		Title:    "Invitation to " + source.Subject,
		RefType:  "activities",
		RefID:    &source.ID,
		IsSilent: true,
		RunAt:    runAt,
	})
	return err
}

// GetMeetingInvitation serves GET /activities/{id}/invitation.
func (s *Service) GetMeetingInvitation(ctx context.Context, request api.GetMeetingInvitationRequestObject) (api.GetMeetingInvitationResponseObject, error) {
	loaded, err := loadUndeletedMeeting(s.store.Read(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetMeetingInvitation200JSONResponse(loaded.toResponse()), nil
}

// SendMeetingInvitation serves POST /activities/{id}/invitation.
func (s *Service) SendMeetingInvitation(ctx context.Context, request api.SendMeetingInvitationRequestObject) (api.SendMeetingInvitationResponseObject, error) {
	response, err := s.changeInvitation(ctx, request.ID, func(tx *record.Tx, loaded *meeting) error {
		if loaded.activity.Type != activity.TypeMeeting {
			return apperror.Refused("not_a_meeting", "Only a meeting can be sent as an invitation.")
		}
		if loaded.invitation == nil {
			loaded.invitation = &MeetingInvitation{TenantID: tx.Principal.TenantID, ActivityID: request.ID, OrganizerID: tx.Principal.UserID}
		}
		invitation := loaded.invitation
		invitation.IsCancelled = false
		invitation.Location, invitation.Message = strings.TrimSpace(request.Body.Location), strings.TrimSpace(request.Body.Message)
		for index := range invitation.Recipients {
			invitation.Recipients[index].HasFailed = false
		}
		if len(loaded.listInvitees()) == 0 {
			return apperror.Refused("no_recipients", "None of the attendees has an e-mail address.")
		}
		return nil
	})
	return api.SendMeetingInvitation200JSONResponse(response), err
}

// CancelMeetingInvitation serves DELETE /activities/{id}/invitation.
func (s *Service) CancelMeetingInvitation(ctx context.Context, request api.CancelMeetingInvitationRequestObject) (api.CancelMeetingInvitationResponseObject, error) {
	response, err := s.changeInvitation(ctx, request.ID, func(_ *record.Tx, loaded *meeting) error {
		if loaded.invitation == nil {
			return apperror.NotFound("invitation")
		}
		loaded.invitation.IsCancelled = true
		return nil
	})
	return api.CancelMeetingInvitation200JSONResponse(response), err
}

// changeInvitation stores what applyChange does to the invitation, and has a job mail the result.
func (s *Service) changeInvitation(ctx context.Context, activityID uuid.UUID, applyChange func(*record.Tx, *meeting) error) (api.MeetingInvitation, error) {
	return record.WriteOnce(ctx, s.store, func(tx *record.Tx) (response api.MeetingInvitation, err error) {
		loaded, err := loadUndeletedMeeting(tx, activityID)
		if err != nil {
			return response, err
		}
		if err := applyChange(tx, loaded); err != nil {
			return response, err
		}
		if err := saveInvitation(tx, loaded.invitation); err != nil {
			return response, err
		}
		return loaded.toResponse(), s.enqueueDelivery(tx, loaded.activity, time.Time{})
	})
}

func loadUndeletedMeeting(reader record.Reader, activityID uuid.UUID) (*meeting, error) {
	loaded, err := loadMeeting(reader, activityID)
	if err == nil && loaded.activity.DeletedAt != nil {
		return nil, apperror.NotFound("activity")
	}
	return loaded, err
}
