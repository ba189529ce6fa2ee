package correspondence

import (
	"crypto/sha256"
	"encoding/hex"
	"slices"

	"github.com/google/uuid"

	"entente/server/internal/database"
	"entente/server/internal/mailparse"
	"entente/server/internal/notification"
	"entente/server/internal/record"
)

// Bounce flags an address of a contact until a user deletes the flag or the person writes from it.
type Bounce struct {
	record.Base
	Email     string           `json:"email" record:"derived"`
	ContactID uuid.UUID        `json:"contactId" record:"derived"`
	BouncedAt database.Instant `json:"bouncedAt" record:"derived"`
	// IsAnswered is true once a user has said whether the person has left.
	IsAnswered bool `json:"isAnswered"`
}

// TableName implements record.Model.
func (Bounce) TableName() string {
	return "bounces"
}

func registerBounces(store *record.Store) {
	record.Register(store, record.Entity[Bounce]{
		Name: "bounces",
		Noun: "bounce",
		// A flag belongs to its contact, which everyone may edit.
		Authorize:    func(*record.Tx, record.Change[Bounce]) error { return nil },
		SkipsHistory: true,
	})
}

// reportsOnlyRecipients is false for a delivery report on an address to which sentMail did not go.
// Every recipient knows the Message-ID, and could otherwise have any contact flagged.
func reportsOnlyRecipients(report, sentMail *Correspondence) bool {
	return !slices.ContainsFunc(report.DeliveryStatuses, func(status DeliveryStatus) bool {
		return !slices.Contains(sentMail.ToEmails, status.Recipient) && !slices.Contains(sentMail.CcEmails, status.Recipient) &&
			!slices.Contains(sentMail.BccDigests, digestRecipient(sentMail, status.Recipient))
	})
}

// digestRecipient includes the Message-ID, so that two mails to one address have different digests.
func digestRecipient(mail *Correspondence, email string) string {
	digest := sha256.Sum256([]byte(mail.MessageID + " " + email))
	return hex.EncodeToString(digest[:])
}

// updateBounces flags the hard bounces of a report, and clears the flag of a sender who has written since.
func updateBounces(tx *record.Tx, item *Correspondence) error {
	if item.CountsAsContact && item.Direction == DirectionIn {
		values := map[string]any{"deleted_at": tx.Now}
		return record.UpdateDerived[Bounce](tx, values, "deleted_at IS NULL AND email = ? AND bounced_at < ?", item.FromEmail, item.SentAt)
	}
	var emails []string
	for _, status := range item.DeliveryStatuses {
		if (mailparse.DeliveryStatus{Action: status.Action, Status: status.Status}).IsHardBounce() {
			emails = append(emails, status.Recipient)
		}
	}
	if len(emails) == 0 {
		return nil
	}
	matches, err := MatchContacts(tx, emails)
	if err != nil {
		return err
	}
	for _, match := range matches {
		if err := flagAddress(tx, item, match); err != nil {
			return err
		}
	}
	return nil
}

func flagAddress(tx *record.Tx, report *Correspondence, match Match) error {
	if isFlagged, err := record.Exists[Bounce](tx, "email = ? AND contact_id = ?", match.Email, match.ContactID); isFlagged || err != nil {
		return err
	}
	if err := record.Create(tx, &Bounce{Email: match.Email, ContactID: match.ContactID, BouncedAt: report.SentAt}); err != nil {
		return err
	}
	// A mailing can bounce hundreds of times; its contacts show the flag without a notification.
	if report.UserID == nil || report.CampaignID != nil {
		return nil
	}
	return notification.Send(tx, notification.Notification{
		UserID: *report.UserID, Kind: NotificationBounce, RefType: "contacts", RefID: &match.ContactID,
		Title: "Mail to " + match.Name + " bounced", Body: match.Email + " no longer works. Have they left?",
	})
}
