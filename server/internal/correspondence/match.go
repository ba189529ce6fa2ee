package correspondence

import (
	"cmp"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"entente/server/internal/contact"
	"entente/server/internal/database"
	"entente/server/internal/employment"
	"entente/server/internal/organization"
	"entente/server/internal/record"
	"entente/server/internal/sale"
	"entente/server/internal/tenant"
	"entente/server/internal/textnorm"
	"entente/server/internal/user"
)

const maxRelativeCount = 100

// Match is a contact to whom an address belongs.
type Match struct {
	Email     string
	ContactID uuid.UUID
	Name      string
}

// MatchContacts returns the contacts whose email or otherEmails is among the lower-case emails, in
// the order of emails. A colleague's address matches no one, or all their mail would be linked to
// the contact who has it.
func MatchContacts(reader record.Reader, emails []string) ([]Match, error) {
	const statement = `
		SELECT address.email, found.id AS contact_id, btrim(found.first_name || ' ' || found.last_name) AS name
		FROM jsonb_array_elements_text(CAST(@emails AS jsonb)) WITH ORDINALITY AS address (email, position)
		CROSS JOIN LATERAL (
			SELECT id, first_name, last_name, 0 AS rank FROM contacts
			WHERE tenant_id = @tenant AND deleted_at IS NULL AND email <> '' AND email = address.email
			UNION ALL
			SELECT id, first_name, last_name, 1 FROM contacts
			WHERE tenant_id = @tenant AND deleted_at IS NULL
				AND other_emails <> '[]' AND other_emails @> jsonb_build_array(address.email)
		) AS found
		WHERE NOT EXISTS (SELECT FROM users WHERE tenant_id = @tenant AND email = address.email)
		ORDER BY address.position, found.rank, found.id`
	scope := reader.GetScope()
	var matches []Match
	arguments := map[string]any{"tenant": scope.Principal.TenantID, "emails": database.List[string](emails)}
	if err := scope.DB().Raw(statement, arguments).Scan(&matches).Error; err != nil {
		return nil, fmt.Errorf("match %d addresses to contacts: %w", len(emails), err)
	}
	return matches, nil
}

// findEmployerID returns the organization at which a contact worked at sentAt, or nil.
func findEmployerID(tx *record.Tx, contactID uuid.UUID, sentAt database.Instant) (*uuid.UUID, error) {
	workspace, err := tenant.GetWorkspace(tx)
	if err != nil {
		return nil, err
	}
	date := workspace.GetDate(sentAt.Time)
	var organizationIDs []uuid.UUID
	err = record.Query[employment.Employment](tx).
		Where("contact_id = ? AND (start_date IS NULL OR start_date <= ?) AND (end_date IS NULL OR end_date >= ?)", contactID, date, date).
		Order("is_primary DESC, start_date DESC NULLS LAST, id").Limit(1).Pluck("organization_id", &organizationIDs).Error
	if err != nil {
		return nil, fmt.Errorf("find employer of contact %s on %s: %w", contactID, date, err)
	}
	if len(organizationIDs) == 0 {
		return nil, nil
	}
	return &organizationIDs[0], nil
}

// listParticipants returns the addresses on which item is matched, the most relevant first.
func listParticipants(item *Correspondence) []string {
	var emails []string
	for _, status := range item.DeliveryStatuses {
		emails = append(emails, status.Recipient)
	}
	if item.Direction == DirectionIn && item.FromEmail != "" {
		emails = append(emails, item.FromEmail)
	}
	return slices.Concat(emails, item.ToEmails, item.CcEmails)
}

// linkParticipants adds the contacts among the participants, or else an organization whose own
// address is the first of them.
func linkParticipants(tx *record.Tx, item *Correspondence) error {
	emails := listParticipants(item)
	matches, err := MatchContacts(tx, emails)
	if err != nil {
		return err
	}
	for _, match := range matches {
		addContact(item, match.ContactID)
	}
	if item.hasLinks() || len(emails) == 0 {
		return nil
	}
	company, err := record.FindFirst[organization.Organization](tx, "email <> '' AND email = ?", emails[0])
	if company != nil {
		item.OrganizationID = &company.ID
	}
	return err
}

func addContact(item *Correspondence, contactID uuid.UUID) {
	item.ContactIDs = database.Deduplicate(append(item.ContactIDs, contactID))
	item.ContactID = new(item.ContactIDs[0])
}

// addLinks adds those of links whose record still exists, and keeps the links that item has.
func addLinks(tx *record.Tx, item *Correspondence, links Links) error {
	contactID, contactErr := keepIfLive[contact.Contact](tx, links.ContactID)
	organizationID, organizationErr := keepIfLive[organization.Organization](tx, links.OrganizationID)
	saleID, saleErr := keepIfLive[sale.Sale](tx, links.SaleID)
	if contactID != nil {
		addContact(item, *contactID)
	}
	item.OrganizationID, item.SaleID = cmp.Or(item.OrganizationID, organizationID), cmp.Or(item.SaleID, saleID)
	return cmp.Or(contactErr, organizationErr, saleErr)
}

func keepIfLive[T record.Model](reader record.Reader, id *uuid.UUID) (*uuid.UUID, error) {
	if id == nil {
		return nil, nil
	}
	if isLive, err := record.Exists[T](reader, "id = ?", *id); !isLive {
		return nil, err
	}
	return id, nil
}

// inheritLinks files a reply under the sale of relative, and under its contact and organization if
// no participant is known.
func inheritLinks(tx *record.Tx, item, relative *Correspondence) error {
	links := Links{SaleID: relative.SaleID}
	if !item.hasLinks() {
		links.ContactID, links.OrganizationID = relative.ContactID, relative.OrganizationID
	}
	return addLinks(tx, item, links)
}

// findRelatives returns the archived items of the thread of item: the nearest ancestor first, then
// replies that were archived before it.
func findRelatives(tx *record.Tx, item *Correspondence) ([]Correspondence, error) {
	messageIDs := slices.DeleteFunc(append(slices.Clone(item.AncestorMessageIDs), item.MessageID), func(id string) bool { return id == "" })
	if len(messageIDs) == 0 {
		return nil, nil
	}
	var relatives []Correspondence
	err := record.Query[Correspondence](tx).Omit(largeColumns...).
		Where("message_id IN ? OR root_message_id IN ?", []string(messageIDs), []string(messageIDs)).
		Where("id <> ?", item.ID).Order("sent_at DESC").Limit(maxRelativeCount).Find(&relatives).Error
	if err != nil {
		return nil, fmt.Errorf("find thread of message %q: %w", item.MessageID, err)
	}
	slices.SortStableFunc(relatives, func(first, second Correspondence) int {
		return slices.Index(item.AncestorMessageIDs, second.MessageID) - slices.Index(item.AncestorMessageIDs, first.MessageID)
	})
	return relatives, nil
}

// joinThread moves a mail that a user has filed from review into the thread of its relatives.
func joinThread(tx *record.Tx, item *Correspondence) error {
	relatives, err := findRelatives(tx, item)
	if len(relatives) > 0 {
		item.ThreadID = relatives[0].ThreadID
	}
	return err
}

// findAnsweredMail returns the nearest ancestor of item that the workspace sent, or nil.
func findAnsweredMail(item *Correspondence, relatives []Correspondence) *Correspondence {
	for index, relative := range relatives {
		isAncestor := slices.Contains(item.AncestorMessageIDs, relative.MessageID)
		// Mail in review may come from anyone, under any sender's name.
		isVerified := relative.Source == SourceServer || relative.Status == StatusArchived
		if isAncestor && isVerified && relative.Direction == DirectionOut {
			return &relatives[index]
		}
	}
	return nil
}

// completeManualMail matches a mail that a user registers, such as one handed to their mail app.
func completeManualMail(tx *record.Tx, item *Correspondence) error {
	item.FromEmail = textnorm.NormalizeEmail(item.FromEmail)
	for _, emails := range []database.List[string]{item.ToEmails, item.CcEmails} {
		for index, email := range emails {
			emails[index] = textnorm.NormalizeEmail(email)
		}
	}
	item.ToEmails = slices.DeleteFunc(item.ToEmails, SecretAddressPattern.MatchString)
	item.CcEmails = slices.DeleteFunc(item.CcEmails, SecretAddressPattern.MatchString)
	if item.Direction == DirectionOut && item.FromEmail == "" {
		sender, err := record.Get[user.User](tx, tx.Principal.UserID)
		if err != nil {
			return err
		}
		item.FromEmail, item.FromName = sender.Email, sender.Name
	}
	return linkParticipants(tx, item)
}
