package correspondence

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"entente/server/internal/database"
	"entente/server/internal/mailparse"
	"entente/server/internal/notification"
	"entente/server/internal/record"
	"entente/server/internal/user"
)

// The notification kinds of this package.
const (
	NotificationReply  = "mail_reply"
	NotificationBounce = "mail_bounce"
)

// Arrival is a mail to archive.
type Arrival struct {
	// ID is optional.
	ID      uuid.UUID
	Message *mailparse.Message
	// Content is the mail's file, or nil for a mail that was extracted from a forward.
	Content []byte
	Source  Source
	Links   Links
	// OwnEmail is the address of the mailbox that held the mail, if it is a user's.
	OwnEmail string
	// BccEmails holds the Bcc recipients of a mail that the server sent.
	BccEmails []string
	// StoredDocumentIDs maps the index of an attachment to the document that already holds it.
	StoredDocumentIDs map[int]uuid.UUID
}

// Archive stores a mail once, and returns the existing item for a mail that it has seen before.
//
// The user in ctx vouches for the mail. Under the system principal no one does, and since anyone
// can forge a sender, the mail is then filed only if it answers one that the workspace sent.
func (s *Service) Archive(ctx context.Context, arrival Arrival) (*Correspondence, error) {
	content, err := mailparse.Redact(arrival.Message, arrival.Content, SecretAddressPattern)
	if err != nil {
		return nil, convertParseError(err)
	}
	item := buildItem(arrival)
	existing, err := findDuplicate(s.store.Read(ctx), item.Fingerprint)
	if err != nil {
		return nil, err
	}
	var files []pendingFile
	if existing == nil {
		if files, err = s.saveFiles(ctx, item, arrival, content); err != nil {
			return nil, err
		}
	}
	err = s.store.Write(ctx, func(tx *record.Tx) error {
		// Another request may have archived the mail while its files were being stored.
		if existing, err = findDuplicate(tx, item.Fingerprint); err != nil {
			return err
		}
		if existing != nil {
			item, err = updateDuplicate(tx.Privileged(), existing, arrival)
			return err
		}
		return createItem(tx.Privileged(), item, arrival, files)
	})
	if existing != nil || err != nil && !errors.Is(err, record.ErrCommitUnknown) {
		s.discardFiles(ctx, files)
	}
	return item, err
}

func buildItem(arrival Arrival) *Correspondence {
	message := arrival.Message
	display := mailparse.PrepareDisplayHTML(message)
	item := &Correspondence{
		Base:    record.Base{ID: cmp.Or(arrival.ID, uuid.Must(uuid.NewV7()))},
		Channel: ChannelEmail, Kind: getKind(message), Source: arrival.Source,
		Subject: message.Subject, Body: message.Text, HTML: display.Source, HasRemoteImages: display.HasRemoteImages,
		FromEmail: message.From.Email, FromName: message.From.Name,
		ToEmails: mailparse.ListEmails(message.To), CcEmails: mailparse.ListEmails(message.Cc),
		ReplyToEmails: mailparse.ListEmails(message.ReplyTo),
		SentAt:        database.NewInstant(message.Date), IsDateMissing: message.Date.Unix() <= 0,
		MessageID: message.MessageID, Fingerprint: message.CalculateFingerprint(),
	}
	// A date in the future would keep the contact out of the attention monitor until then.
	if now := time.Now(); item.IsDateMissing || message.Date.After(now) {
		item.SentAt = database.NewInstant(now)
	}
	for _, email := range arrival.BccEmails {
		item.BccDigests = append(item.BccDigests, digestRecipient(item, email))
	}
	ancestorIDs := append(slices.Clone(message.References), message.InReplyTo)
	if message.Report != nil {
		ancestorIDs = append(ancestorIDs, message.Report.OriginalMessageID)
		for _, status := range message.Report.Recipients {
			item.DeliveryStatuses = append(item.DeliveryStatuses, DeliveryStatus{status.Email, status.Action, status.Status})
		}
	}
	item.AncestorMessageIDs = slices.DeleteFunc(database.Deduplicate(ancestorIDs), func(id string) bool { return id == "" })
	item.RootMessageID = item.MessageID
	if len(item.AncestorMessageIDs) > 0 {
		item.RootMessageID = item.AncestorMessageIDs[0]
	}
	return item
}

func getKind(message *mailparse.Message) Kind {
	hasAction := func(action string) bool {
		return message.Report != nil &&
			slices.ContainsFunc(message.Report.Recipients, func(status mailparse.DeliveryStatus) bool { return status.Action == action })
	}
	switch {
	case hasAction("failed"):
		return KindBounce
	case hasAction("delayed"):
		return KindDelay
	case message.Report != nil || message.IsAutoReply || message.IsBulk:
		return KindAutomatic
	default:
		return KindPersonal
	}
}

func findDuplicate(reader record.Reader, fingerprint string) (*Correspondence, error) {
	var items []Correspondence
	err := record.QueryWithDeleted[Correspondence](reader).
		Where("fingerprint <> '' AND fingerprint = ?", fingerprint).Find(&items).Error
	if err != nil {
		return nil, fmt.Errorf("find correspondence with fingerprint %s: %w", fingerprint, err)
	}
	if len(items) == 0 {
		return nil, nil
	}
	return &items[0], nil
}

// updateDuplicate files a mail that a user now vouches for. Only a file that the user picked brings
// back a deleted or dismissed mail; polling must not.
func updateDuplicate(tx *record.Tx, item *Correspondence, arrival Arrival) (*Correspondence, error) {
	isRemoved := item.DeletedAt != nil || item.Status == StatusDismissed
	if tx.Principal.IsSystem() || item.Kind == KindBulk || isRemoved && arrival.Source != SourceFile {
		item.IsDuplicate = true
		return item, nil
	}
	item, err := record.Restore[Correspondence](tx, item.ID)
	if err != nil {
		return nil, err
	}
	if err := addLinks(tx, item, arrival.Links); err != nil {
		return nil, err
	}
	if item.Status != StatusArchived {
		item.Status, item.UserID = StatusArchived, cmp.Or(item.UserID, new(tx.Principal.UserID))
		if err := linkParticipants(tx, item); err != nil {
			return nil, err
		}
	}
	err = record.Update(tx, item)
	item.IsDuplicate = !isRemoved
	return item, err
}

func createItem(tx *record.Tx, item *Correspondence, arrival Arrival, files []pendingFile) error {
	if err := setDirection(tx, item, arrival.OwnEmail); err != nil {
		return err
	}
	relatives, err := findRelatives(tx, item)
	if err != nil {
		return err
	}
	answeredMail := findAnsweredMail(item, relatives)
	if answeredMail != nil {
		item.UserID, item.CampaignID = answeredMail.UserID, answeredMail.CampaignID
	}
	if !tx.Principal.IsSystem() {
		item.UserID = new(tx.Principal.UserID)
	}
	item.Status = StatusReview
	isVerified := !tx.Principal.IsSystem() || answeredMail != nil && reportsOnlyRecipients(item, answeredMail)
	if isVerified {
		if err := fileItem(tx, item, arrival.Links, relatives); err != nil {
			return err
		}
	}
	if err := record.Create(tx, item); err != nil {
		return err
	}
	if err := createDocuments(tx, item, files); err != nil || !isVerified {
		return err
	}
	if err := updateBounces(tx, item); err != nil {
		return err
	}
	return notifyOfReply(tx, item)
}

func setDirection(tx *record.Tx, item *Correspondence, ownEmail string) error {
	isFromColleague, err := record.Exists[user.User](tx, "email = ?", item.FromEmail)
	item.Direction = DirectionIn
	if isFromColleague || ownEmail != "" && item.FromEmail == ownEmail {
		item.Direction = DirectionOut
	}
	return err
}

// fileItem links item and joins it to its thread. If nothing matches, validate sends it to review.
func fileItem(tx *record.Tx, item *Correspondence, links Links, relatives []Correspondence) error {
	item.Status = StatusArchived
	if err := cmp.Or(linkParticipants(tx, item), addLinks(tx, item, links)); err != nil || len(relatives) == 0 {
		return err
	}
	item.ThreadID = relatives[0].ThreadID
	return inheritLinks(tx, item, &relatives[0])
}

// notifyOfReply tells a user of a personal answer that the server archived by itself.
func notifyOfReply(tx *record.Tx, item *Correspondence) error {
	if !tx.Principal.IsSystem() || item.UserID == nil || item.Kind != KindPersonal || item.Direction != DirectionIn {
		return nil
	}
	return notification.Send(tx, notification.Notification{
		UserID: *item.UserID, Kind: NotificationReply, RefType: "correspondence", RefID: &item.ID,
		Title: cmp.Or(item.FromName, item.FromEmail) + " replied", Body: item.Subject,
	})
}
