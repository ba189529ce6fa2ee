package campaign

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/database"
	"entente/server/internal/job"
	"entente/server/internal/record"
)

const maxScheduleDelay = 366 * 24 * time.Hour

// LaunchCampaign serves POST /campaigns/{id}/launch.
func (s *Service) LaunchCampaign(ctx context.Context, request api.LaunchCampaignRequestObject) (api.LaunchCampaignResponseObject, error) {
	var sendAt *database.Instant
	if request.Body != nil {
		sendAt = request.Body.SendAt
	}
	response, err := s.changeCampaign(ctx, request.ID, func(tx *record.Tx, campaign *Campaign) error {
		if campaign.isLaunched() {
			return nil
		}
		if err := freezeMailing(tx, campaign); err != nil {
			return err
		}
		if sendAt == nil {
			campaign.SendAt = new(tx.Now)
			return s.startSending(tx, campaign)
		}
		if sendAt.Before(tx.Now.Time) || sendAt.After(tx.Now.Add(maxScheduleDelay)) {
			return apperror.InvalidField("sendAt", "Choose a time in the coming year.")
		}
		campaign.SendAt, campaign.MailingStatus = sendAt, MailingScheduled
		return s.enqueueBatch(tx, campaign, sendAt.Time)
	})
	return api.LaunchCampaign202JSONResponse(response), err
}

// freezeMailing fixes the members, the text and the sender.
func freezeMailing(tx *record.Tx, campaign *Campaign) error {
	if err := requireOpen(campaign); err != nil {
		return err
	}
	content, err := loadContent(tx, campaign)
	if err != nil {
		return err
	}
	if err := refreshMembers(tx, campaign); err != nil {
		return err
	}
	if err := updateCounts(tx, campaign); err != nil {
		return err
	}
	if campaign.Counts[countTotal] == 0 {
		return newNoMembersError()
	}
	campaign.Status, campaign.LaunchedAt, campaign.SenderID = StatusActive, new(tx.Now), new(tx.Principal.UserID)
	campaign.MailSubject, campaign.MailBody = content.Subject, content.Body
	return nil
}

func newNoMembersError() error {
	return apperror.Refused("no_members", "This campaign has no members yet. Choose a query or add contacts.")
}

// UnscheduleCampaign serves POST /campaigns/{id}/unschedule.
func (s *Service) UnscheduleCampaign(ctx context.Context, request api.UnscheduleCampaignRequestObject) (api.UnscheduleCampaignResponseObject, error) {
	response, err := s.changeCampaign(ctx, request.ID, func(_ *record.Tx, campaign *Campaign) error {
		if !campaign.isLaunched() {
			return nil
		}
		if campaign.MailingStatus != MailingScheduled {
			return apperror.Refused("mailing_started", "Sending has already started. You can still pause it.")
		}
		campaign.Status, campaign.MailingStatus = StatusDraft, MailingNone
		campaign.LaunchedAt, campaign.SendAt, campaign.SenderID, campaign.BatchID = nil, nil, nil, nil
		campaign.MailSubject, campaign.MailBody = "", ""
		return nil
	})
	return api.UnscheduleCampaign200JSONResponse(response), err
}

// PauseCampaign serves POST /campaigns/{id}/pause.
func (s *Service) PauseCampaign(ctx context.Context, request api.PauseCampaignRequestObject) (api.PauseCampaignResponseObject, error) {
	response, err := s.changeCampaign(ctx, request.ID, func(_ *record.Tx, campaign *Campaign) error {
		campaign.pause(PausedByUser)
		return nil
	})
	return api.PauseCampaign200JSONResponse(response), err
}

// ResumeCampaign serves POST /campaigns/{id}/resume.
func (s *Service) ResumeCampaign(ctx context.Context, request api.ResumeCampaignRequestObject) (api.ResumeCampaignResponseObject, error) {
	response, err := s.changeCampaign(ctx, request.ID, func(tx *record.Tx, campaign *Campaign) error {
		if campaign.MailingStatus != MailingPaused && campaign.MailingStatus != MailingScheduled {
			return nil
		}
		if campaign.SendAt.After(tx.Now.Time) {
			campaign.SendAt = new(tx.Now)
		}
		return s.startSending(tx, campaign)
	})
	return api.ResumeCampaign200JSONResponse(response), err
}

// RetryCampaignMembers serves POST /campaigns/{id}/retry.
func (s *Service) RetryCampaignMembers(ctx context.Context, request api.RetryCampaignMembersRequestObject) (api.RetryCampaignMembersResponseObject, error) {
	response, err := s.changeCampaign(ctx, request.ID, func(tx *record.Tx, campaign *Campaign) error {
		queuedCount, err := requeueFailedMembers(tx, campaign, request.Body.ContactID)
		if err != nil {
			return err
		}
		if queuedCount == 0 {
			return apperror.Refused("nothing_to_retry",
				"There is nothing to send again. Correct an address that bounced first. If delivery is unknown, send to that member separately.")
		}
		if campaign.MailingStatus == MailingPaused {
			return nil
		}
		return s.startSending(tx, campaign)
	})
	return api.RetryCampaignMembers200JSONResponse(response), err
}

// requeueFailedMembers takes the contact's current address, since a user may have corrected it,
// unless another member already has that address. A mail whose delivery is unknown may have arrived,
// so it is queued only when contactID names its member. A member who would be skipped stays failed,
// and can be retried once their address is corrected. A bounced mail is already archived under its
// member's id and Message-ID, so its replacement gets new ones.
func requeueFailedMembers(tx *record.Tx, campaign *Campaign, contactID *uuid.UUID) (int64, error) {
	statement := `
		UPDATE campaign_members AS members
		SET delivery_status = 'pending', status_reason = '', attempt_count = 0, next_attempt_at = NULL,
			email = contacts.email, is_archived = false,
			id = CASE members.status_reason WHEN 'bounced' THEN gen_random_uuid() ELSE members.id END,
			message_id = CASE members.status_reason WHEN 'bounced' THEN '' ELSE members.message_id END
		FROM contacts
		WHERE members.tenant_id = @tenant AND members.campaign_id = @campaign AND members.status = 'failed'
			AND contacts.tenant_id = members.tenant_id AND contacts.id = members.contact_id
			AND coalesce(members.contact_id = @contact, members.status_reason <> 'delivery_unknown')
			AND ` + buildSkipReasonSQL("contacts.email") + ` = ''
			AND (contacts.email = members.email OR contacts.email NOT IN (
				SELECT email FROM campaign_members WHERE tenant_id = @tenant AND campaign_id = @campaign))`
	result := tx.DB().Exec(statement, map[string]any{"tenant": campaign.TenantID, "campaign": campaign.ID, "contact": contactID})
	if result.Error != nil {
		return 0, fmt.Errorf("requeue failed members of campaign %s: %w", campaign.ID, result.Error)
	}
	return result.RowsAffected, nil
}

func (s *Service) startSending(tx *record.Tx, campaign *Campaign) error {
	if err := requireOpen(campaign); err != nil {
		return err
	}
	campaign.MailingStatus, campaign.PauseReason = MailingSending, ""
	return s.enqueueBatch(tx, campaign, time.Now())
}

// enqueueBatch makes a new job the campaign's current batch. The caller stores campaign.
func (s *Service) enqueueBatch(tx *record.Tx, campaign *Campaign, runAt time.Time) error {
	campaign.BatchID = new(uuid.New())
	_, err := s.jobs.Enqueue(tx, job.Request{
		Kind: batchJobKind, Payload: batchPayload{CampaignID: campaign.ID, BatchID: *campaign.BatchID}, RunAt: runAt,
	})
	return err
}
