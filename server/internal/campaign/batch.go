package campaign

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"entente/server/internal/correspondence"
	"entente/server/internal/job"
	"entente/server/internal/notification"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/user"
)

// NotificationMailing is the kind of the notification that a mailing finished or was interrupted.
const NotificationMailing = "campaign_mailing"

const (
	batchJobKind         = "send-campaign-batch"
	batchSize            = 100
	maxBatchAttemptCount = 5
	outageRetryDelay     = 2 * time.Minute
)

var pauseMessages = map[PauseReason]string{
	PausedByOutage:   "The mail server can't be reached. Sending continues by itself when it is back.",
	PausedByRefusals: "The mail server refused several e-mails in a row. Ask your administrator, then resume.",
	PausedByError:    "Something went wrong on the server. Resume to try again.",
	PausedByRestore:  "The server was restored from a backup. Some waiting members may already have this e-mail, and would get it again.",
}

type batchPayload struct {
	CampaignID uuid.UUID `json:"campaignId"`
	BatchID    uuid.UUID `json:"batchId"`
}

// runBatch sends to at most batchSize members and enqueues the next batch, so a large mailing never
// occupies a worker for long.
func (s *Service) runBatch(ctx context.Context, _ *job.Run, payload batchPayload) error {
	campaign, err := s.beginBatch(ctx, payload)
	if err != nil || campaign == nil {
		return err
	}
	sender, err := record.Get[user.User](s.store.Read(ctx), *campaign.SenderID)
	if err != nil {
		return err
	}
	// The mail is from the user who launched the campaign, whoever resumed it.
	ctx = principal.NewContext(ctx, sender.GetPrincipal())
	scope := s.store.Read(ctx)

	// An interrupted attempt leaves mail that was sent and not archived.
	sentMails, err := composeForMembers(scope, campaign,
		queryMembers(scope, campaign.ID).Where("delivery_status = ? AND NOT is_archived", MemberSent).Limit(batchSize))
	if err != nil {
		return err
	}
	dueMails, err := composeForMembers(scope, campaign, queryMembers(scope, campaign.ID).
		Where("status = ? AND (next_attempt_at IS NULL OR next_attempt_at <= ?)", MemberPending, time.Now()).Limit(batchSize))
	if err != nil {
		return err
	}
	result, err := s.deliverMails(ctx, campaign, sender, dueMails)
	if err != nil {
		return err
	}
	return s.store.Write(ctx, func(tx *record.Tx) error {
		if err := archiveMails(tx, append(sentMails, result.sentMails...)); err != nil {
			return err
		}
		return s.finishBatch(tx.Privileged(), payload, result.pauseReason)
	})
}

// beginBatch returns the campaign, or nil if the batch has been paused or replaced.
func (s *Service) beginBatch(ctx context.Context, payload batchPayload) (campaign *Campaign, err error) {
	err = s.store.Write(ctx, func(tx *record.Tx) error {
		if campaign, err = findBatchCampaign(tx, payload); err != nil || campaign == nil {
			return err
		}
		// A member is still sending only if an earlier job stopped between the claim and the outcome.
		_, err := updateMembers(queryMembers(tx, campaign.ID).Where("status = ?", MemberSending),
			map[string]any{"delivery_status": MemberFailed, "status_reason": ReasonDeliveryUnknown})
		if err != nil || campaign.MailingStatus != MailingScheduled {
			return err
		}
		campaign.MailingStatus = MailingSending
		return record.Update(tx.Privileged(), campaign)
	})
	return campaign, err
}

func findBatchCampaign(reader record.Reader, payload batchPayload) (*Campaign, error) {
	return record.FindFirst[Campaign](reader, "id = ? AND batch_id = ?", payload.CampaignID, payload.BatchID)
}

func archiveMails(tx *record.Tx, mails []memberMail) error {
	items := make([]correspondence.Outgoing, len(mails))
	memberIDs := make([]uuid.UUID, len(mails))
	for index, mail := range mails {
		memberIDs[index] = mail.member.ID
		// The footer is left out, so that a colleague cannot open the recipient's unsubscribe link.
		items[index] = correspondence.Outgoing{
			ID: mail.member.ID, Subject: mail.subject, Text: mail.text, HTML: mail.html,
			ToEmail: mail.member.Email, MessageID: mail.member.MessageID, CampaignID: &mail.member.CampaignID,
			Links: correspondence.Links{ContactID: &mail.member.ContactID, OrganizationID: mail.organizationID},
		}
	}
	if err := correspondence.ArchiveOutgoing(tx, items...); err != nil {
		return err
	}
	_, err := updateMembers(tx.Table(membersTable).Where("id IN ?", memberIDs), map[string]any{"is_archived": true})
	return err
}

// finishBatch stores the counts, and then pauses, finishes or continues the mailing.
func (s *Service) finishBatch(tx *record.Tx, payload batchPayload, pauseReason PauseReason) error {
	campaign, err := record.GetWithDeleted[Campaign](tx, payload.CampaignID)
	if err != nil {
		return err
	}
	if err := updateCounts(tx, campaign); err != nil || !campaign.isCurrentBatch(payload.BatchID) {
		return err
	}
	if pauseReason != "" {
		err = s.interruptMailing(tx, campaign, pauseReason)
	} else {
		err = s.continueMailing(tx, campaign)
	}
	if err != nil {
		return err
	}
	return record.Update(tx, campaign)
}

func (s *Service) continueMailing(tx *record.Tx, campaign *Campaign) error {
	campaign.MailingStatus, campaign.PauseReason = MailingSending, ""
	var nextAttemptAt *time.Time
	// Several interrupted attempts can leave more unarchived mail than one batch archives.
	err := queryMembers(tx, campaign.ID).Where("(status = ? OR delivery_status = ? AND NOT is_archived)", MemberPending, MemberSent).
		Select("min(coalesce(next_attempt_at, ?))", time.Now()).Row().Scan(&nextAttemptAt)
	if err != nil {
		return fmt.Errorf("find next attempt of campaign %s: %w", campaign.ID, err)
	}
	if nextAttemptAt != nil {
		return s.enqueueBatch(tx, campaign, *nextAttemptAt)
	}
	campaign.MailingStatus, campaign.BatchID = MailingFinished, nil
	return notifySender(tx, campaign, campaign.Name+" has been sent", fmt.Sprintf("%d sent, %d failed, %d skipped.",
		campaign.Counts[countMailed], campaign.Counts[string(MemberFailed)], campaign.Counts[string(MemberSkipped)]))
}

func (s *Service) interruptMailing(tx *record.Tx, campaign *Campaign, reason PauseReason) error {
	if campaign.PauseReason != reason {
		if err := notifySender(tx, campaign, campaign.Name+" is paused", pauseMessages[reason]); err != nil {
			return err
		}
	}
	campaign.pause(reason)
	if reason != PausedByOutage {
		return nil
	}
	return s.enqueueBatch(tx, campaign, time.Now().Add(outageRetryDelay))
}

func (s *Service) pauseAfterError(tx *record.Tx, payload batchPayload, _ string) error {
	return s.finishBatch(tx, payload, PausedByError)
}

func notifySender(tx *record.Tx, campaign *Campaign, title, body string) error {
	return notification.Send(tx, notification.Notification{
		UserID: *campaign.SenderID, Kind: NotificationMailing, RefType: "campaigns", RefID: &campaign.ID, Title: title, Body: body,
	})
}
