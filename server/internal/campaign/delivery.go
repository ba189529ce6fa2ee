package campaign

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"gorm.io/gorm"

	"entente/server/internal/mailer"
	"entente/server/internal/record"
	"entente/server/internal/user"
)

// maxConsecutiveRefusalCount is the number of failures in a row, not about an address, after which
// the cause is taken to be the sender or the text, and the mailing pauses.
const maxConsecutiveRefusalCount = 5

// retryDelays holds the wait after each temporary refusal. The member fails after the last.
var retryDelays = []time.Duration{time.Minute, 5 * time.Minute, 30 * time.Minute}

type deliveryResult struct {
	sentMails []memberMail
	// pauseReason is empty unless the mailing cannot go on.
	pauseReason PauseReason
}

// deliverMails sends mails on one connection. Each member is claimed before the hand-over and gets
// their outcome right after it, so a crash leaves at most one member in doubt.
func (s *Service) deliverMails(ctx context.Context, campaign *Campaign, sender *user.User, mails []memberMail) (deliveryResult, error) {
	var result deliveryResult
	envelope, err := loadEnvelope(s.store.Read(ctx), sender)
	if err != nil {
		return result, err
	}
	connection := s.mailer.NewBatch()
	defer connection.Close()
	// A shutdown waits for the mail in progress, so that its outcome is not lost.
	uninterrupted := context.WithoutCancel(ctx)
	scope := s.store.Read(uninterrupted)

	refusalCount := 0
	for _, mail := range mails {
		if err := ctx.Err(); err != nil {
			return result, err
		}
		// A resent mail keeps its Message-ID, by which the recipient's server can drop a duplicate.
		mail.member.MessageID = cmp.Or(mail.member.MessageID, s.mailer.NewMessageID())
		isClaimed, err := claimMember(scope, campaign, mail.member)
		if err != nil {
			return result, err
		}
		if !isClaimed {
			continue
		}
		unsubscribeURL := s.buildUnsubscribeURL(campaign.TenantID, mail.member.ID)
		sendErr := connection.Send(uninterrupted, envelope.buildMessage(mail, unsubscribeURL))
		failure, hasFailed := errors.AsType[*mailer.SendError](sendErr)
		if !hasFailed {
			refusalCount = 0
			result.sentMails = append(result.sentMails, mail)
			if err := markSent(scope, mail.member); err != nil {
				return result, err
			}
			continue
		}

		slog.WarnContext(ctx, "send campaign mail", "campaignId", campaign.ID, "memberId", mail.member.ID,
			"failureKind", failure.Kind, "replyCode", failure.ReplyCode, "isServerFailure", failure.IsServerFailure)
		if err := markNotSent(scope, mail.member, failure); err != nil {
			return result, err
		}
		if failure.IsServerFailure {
			result.pauseReason = PausedByOutage
			break
		}
		if !failure.IsRecipientRefused {
			refusalCount++
		}
		if refusalCount == maxConsecutiveRefusalCount {
			result.pauseReason = PausedByRefusals
			break
		}
	}
	return result, nil
}

// claimMember moves a pending member to sending, or to skipped if they have opted out since launch.
// It claims no one once the batch has been paused or replaced.
func claimMember(scope *record.Scope, campaign *Campaign, member Member) (bool, error) {
	statement := `
		UPDATE campaign_members AS members
		SET message_id = ?, (delivery_status, status_reason) = (
			SELECT CASE reason WHEN '' THEN 'sending' ELSE 'skipped' END, reason
			FROM contacts, LATERAL (SELECT ` + buildSkipReasonSQL("members.email") + ` AS reason) AS verdict
			WHERE contacts.tenant_id = members.tenant_id AND contacts.id = members.contact_id)
		WHERE tenant_id = ? AND id = ? AND delivery_status = 'pending' AND response IS NULL
			AND EXISTS (SELECT FROM campaigns WHERE tenant_id = ? AND id = ? AND batch_id = ?)
		RETURNING delivery_status`
	var status MemberStatus
	err := scope.DB().Raw(statement, member.MessageID, campaign.TenantID, member.ID, campaign.TenantID, campaign.ID, campaign.BatchID).
		Scan(&status).Error
	if err != nil {
		return false, fmt.Errorf("claim member %s: %w", member.ID, err)
	}
	return status == MemberSending, nil
}

func queryMember(reader record.Reader, member Member) *gorm.DB {
	return reader.GetScope().Table(membersTable).Where("id = ?", member.ID)
}

// markSent also corrects a member whom a newer batch found sending and marked as delivery unknown.
func markSent(scope *record.Scope, member Member) error {
	_, err := updateMembers(queryMember(scope, member).Where("status_reason <> ?", ReasonBounced),
		map[string]any{"delivery_status": MemberSent, "status_reason": "", "sent_at": time.Now()})
	return err
}

func markNotSent(scope *record.Scope, member Member, failure *mailer.SendError) error {
	var values map[string]any
	switch {
	case failure.IsServerFailure:
		values = map[string]any{"delivery_status": MemberPending}
	case failure.Kind == mailer.FailureTemporary && member.AttemptCount < len(retryDelays):
		values = map[string]any{
			"delivery_status": MemberPending, "status_reason": ReasonDeferred,
			"attempt_count": member.AttemptCount + 1, "next_attempt_at": time.Now().Add(retryDelays[member.AttemptCount]),
		}
	default:
		values = map[string]any{"delivery_status": MemberFailed, "status_reason": getFailureReason(failure)}
	}
	_, err := updateMembers(queryMember(scope, member).Where("delivery_status = ?", MemberSending), values)
	return err
}

func getFailureReason(failure *mailer.SendError) Reason {
	switch {
	case failure.Kind == mailer.FailureDeliveryUnknown:
		return ReasonDeliveryUnknown
	case failure.Kind == mailer.FailureTemporary:
		return ReasonDeferred
	case failure.IsRecipientRefused:
		return ReasonAddressRefused
	default:
		return ReasonMessageRefused
	}
}
