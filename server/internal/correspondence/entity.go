package correspondence

import (
	"cmp"
	"strings"
	"time"

	"github.com/google/uuid"

	"entente/server/internal/apperror"
	"entente/server/internal/contact"
	"entente/server/internal/database"
	"entente/server/internal/document"
	"entente/server/internal/mailparse"
	"entente/server/internal/organization"
	"entente/server/internal/record"
	"entente/server/internal/sale"
	"entente/server/internal/storage"
)

// futureTolerance covers a phone's clock error and time zones ahead of the server's.
const futureTolerance = 24 * time.Hour

// Service archives mail files and reads them back.
type Service struct {
	store *record.Store
	files *storage.Store
}

// NewService adds the correspondence and bounces entities to store.
func NewService(store *record.Store, files *storage.Store, lastActivity *contact.LastActivity) *Service {
	record.Register(store, record.Entity[Correspondence]{
		Name: "correspondence",
		Noun: "message",
		New: func(tx *record.Tx) Correspondence {
			return Correspondence{
				Direction: DirectionOut, Channel: ChannelEmail, Kind: KindPersonal, Status: StatusArchived,
				Source: SourceManual, SentAt: tx.Now, UserID: new(tx.Principal.UserID),
			}
		},
		Authorize:     authorize,
		Validate:      validate,
		SyncCondition: "kind <> 'bulk'",
		Filter:        filterList,
		Search:        searchItems,
	})
	record.AfterWrite(store, updateDocuments)
	lastActivity.AddSource(`
		SELECT max(sent_at) FROM correspondence
		WHERE tenant_id = contacts.tenant_id AND contact_ids @> jsonb_build_array(contacts.id)
			AND counts_as_contact AND deleted_at IS NULL`)
	record.AfterWrite(store, func(tx *record.Tx, change record.Change[Correspondence]) error {
		return lastActivity.Recompute(tx, listContactedIDs(change))
	})
	registerBounces(store)
	return &Service{store: store, files: files}
}

// authorize treats a reply that the server archived as owned by the colleague who was answered.
func authorize(tx *record.Tx, change record.Change[Correspondence]) error {
	if userID := change.Current.UserID; userID != nil && *userID == tx.Principal.UserID {
		return nil
	}
	return record.AuthorizeShared(tx, change)
}

func validate(tx *record.Tx, change record.Change[Correspondence]) error {
	item := change.Current
	if err := checkContent(tx, change); err != nil {
		return err
	}
	normalizeContacts(change)
	if change.Action == record.ActionCreate {
		item.ThreadID = cmp.Or(item.ThreadID, item.ID)
	}
	if !change.IsBulk {
		if err := completeLinks(tx, change); err != nil {
			return err
		}
	}
	if change.Previous != nil && change.HasChanged("contactIds", "organizationId", "saleId") && item.hasLinks() {
		item.Status = StatusArchived
	}
	if item.Status == StatusArchived && !item.hasLinks() {
		if item.Channel == ChannelLetter {
			return apperror.InvalidField("contactId", "Choose a contact or an organization.")
		}
		item.Status = StatusReview
	}
	if change.Previous != nil && change.Previous.Status != StatusArchived && item.Status == StatusArchived {
		if err := joinThread(tx, item); err != nil {
			return err
		}
	}
	item.CountsAsContact = item.Kind == KindPersonal && item.Status == StatusArchived && !item.IsDateMissing
	item.SortKey = buildSortKey(item.SentAt)
	if change.HasChanged("subject", "body") {
		item.Snippet, item.SearchText = mailparse.BuildSnippet(item.Body), buildSearchText(item)
	}
	return nil
}

func checkContent(tx *record.Tx, change record.Change[Correspondence]) error {
	item := change.Current
	if item.Source != SourceManual {
		if change.Previous != nil && !tx.IsPrivileged() && change.HasChanged("direction", "subject", "body", "sentAt", "documentId") {
			return apperror.Refused("archived_content", "An archived message can't be rewritten. You can change what it is linked to.")
		}
		return nil
	}
	item.Subject = strings.TrimSpace(item.Subject)
	fields := apperror.Fields{}
	fields.Check(item.Subject != "" || item.Channel == ChannelEmail, "subject", "Enter a subject.")
	fields.Check(item.SentAt.Before(tx.Now.Add(futureTolerance)), "sentAt", "Choose a date that isn't in the future.")
	return fields.Err()
}

// normalizeContacts keeps contactId equal to the first of contactIds, whichever was written.
func normalizeContacts(change record.Change[Correspondence]) {
	item := change.Current
	contactIDs := item.ContactIDs
	if change.HasChanged("contactId") {
		if change.Previous != nil && change.Previous.ContactID != nil && !change.HasChanged("contactIds") {
			contactIDs = contactIDs[1:]
		}
		if item.ContactID != nil {
			contactIDs = append([]uuid.UUID{*item.ContactID}, contactIDs...)
		}
	}
	item.ContactIDs, item.ContactID = database.Deduplicate(contactIDs), nil
	if len(item.ContactIDs) > 0 {
		item.ContactID = new(item.ContactIDs[0])
	}
}

// completeLinks checks the links of a single write, and adds those that follow from them.
func completeLinks(tx *record.Tx, change record.Change[Correspondence]) error {
	item := change.Current
	if change.Action == record.ActionCreate && item.Source == SourceManual && item.Channel == ChannelEmail {
		if err := completeManualMail(tx, item); err != nil {
			return err
		}
	}
	if err := cmp.Or(
		record.CheckReference[contact.Contact](tx, change, "contactIds"),
		record.CheckReference[organization.Organization](tx, change, "organizationId"),
		record.CheckReference[sale.Sale](tx, change, "saleId"),
		checkScan(tx, change),
	); err != nil {
		return err
	}
	if item.OrganizationID != nil || item.ContactID == nil || !change.HasChanged("contactId") {
		return nil
	}
	var err error
	item.OrganizationID, err = findEmployerID(tx, *item.ContactID, item.SentAt)
	return err
}

// checkScan skips the original file of a mail, whose document is created after the mail.
func checkScan(tx *record.Tx, change record.Change[Correspondence]) error {
	if change.Current.Source != SourceManual {
		return nil
	}
	return record.CheckReference[document.Document](tx, change, "documentId")
}

// listContactedIDs returns the contacts for whom the item counted as contact before or after change.
func listContactedIDs(change record.Change[Correspondence]) []uuid.UUID {
	var contactIDs []uuid.UUID
	for _, version := range []*Correspondence{change.Previous, change.Current} {
		if version != nil && version.CountsAsContact {
			contactIDs = append(contactIDs, version.ContactIDs...)
		}
	}
	return contactIDs
}
