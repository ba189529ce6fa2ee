package correspondence

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"entente/server/internal/database"
	"entente/server/internal/mailparse"
	"entente/server/internal/record"
	"entente/server/internal/textnorm"
	"entente/server/internal/user"
)

// Outgoing is a mail or letter that the server produced for one recipient. The caller has checked
// that its ids exist in the tenant, as those of template.LoadValues do.
type Outgoing struct {
	// ID is optional. An item whose ID is already archived is skipped, so a job can be repeated.
	ID      uuid.UUID
	Channel Channel
	Subject string
	Text    string
	HTML    string
	ToEmail string
	// MessageID lets replies and bounces find the mail.
	MessageID string
	Links
	// DocumentID is the file of a letter.
	DocumentID *uuid.UUID
	CampaignID *uuid.UUID
	// IsBulk marks part of a mailing, which is not synced and does not count as contact. A
	// CampaignID implies it.
	IsBulk bool
}

// ArchiveOutgoing stores up to record.BatchSize items as sent now by the transaction's user. A
// letter needs at least one link.
func ArchiveOutgoing(tx *record.Tx, items ...Outgoing) error {
	sender, err := record.FindFirst[user.User](tx, "id = ?", tx.Principal.UserID)
	if err != nil {
		return err
	}
	ids := make(database.UUIDArray, len(items))
	for index, item := range items {
		ids[index] = item.ID
	}
	var archivedIDs []uuid.UUID
	if err := record.QueryWithDeleted[Correspondence](tx).Where("id = ANY(?)", ids).Pluck("id", &archivedIDs).Error; err != nil {
		return fmt.Errorf("find archived items among %d ids: %w", len(ids), err)
	}
	batch := record.NewBatch[Correspondence](tx.Privileged())
	for _, item := range items {
		if slices.Contains(archivedIDs, item.ID) {
			continue
		}
		if err := batch.Create(buildOutgoingItem(item, sender, tx.Now.Time)); err != nil {
			return err
		}
	}
	return batch.Flush()
}

func buildOutgoingItem(outgoing Outgoing, sender *user.User, sentAt time.Time) *Correspondence {
	message := &mailparse.Message{
		MessageID: outgoing.MessageID, Subject: outgoing.Subject, Text: outgoing.Text, HTML: outgoing.HTML, Date: sentAt,
		To: []mailparse.Address{{Email: textnorm.NormalizeEmail(outgoing.ToEmail)}},
	}
	item := buildItem(Arrival{ID: outgoing.ID, Message: message, Source: SourceServer})
	item.Direction, item.Channel, item.Status = DirectionOut, cmp.Or(outgoing.Channel, ChannelEmail), StatusArchived
	item.ContactID, item.OrganizationID, item.SaleID = outgoing.ContactID, outgoing.OrganizationID, outgoing.SaleID
	item.DocumentID, item.CampaignID = outgoing.DocumentID, outgoing.CampaignID
	if outgoing.MessageID == "" {
		// Two letters with one text are two items.
		item.Fingerprint = ""
	}
	if outgoing.IsBulk || outgoing.CampaignID != nil {
		item.Kind = KindBulk
	}
	if sender != nil {
		item.UserID, item.FromEmail, item.FromName = &sender.ID, sender.Email, sender.Name
	}
	return item
}
