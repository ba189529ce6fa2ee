package linkedin

import (
	"cmp"
	"maps"
	"slices"

	"github.com/google/uuid"

	"entente/server/internal/acquaintance"
	"entente/server/internal/api"
	"entente/server/internal/contact"
	"entente/server/internal/database"
	"entente/server/internal/employment"
	"entente/server/internal/jobsuggestion"
	"entente/server/internal/record"
	"entente/server/internal/socialprofile"
)

// The values of emailUse, besides "other".
const (
	emailUseNone = "none"
	emailUseMain = "main"
)

const maxOtherEmailCount = 50

// importer applies the choices of one request.
type importer struct {
	tx        *record.Tx
	request   *api.LinkedInImport
	directory *directory
	employers *employerSet
	contacts  *record.Batch[contact.Contact]
	result    api.LinkedInImportResult
}

// link is a connection with the contact that it became.
type link struct {
	*entry
	connection Connection
	isNew      bool
}

func importChoices(tx *record.Tx, request *api.LinkedInImport) (result api.LinkedInImportResult, err error) {
	var connections []Connection
	var contactIDs []uuid.UUID
	for _, choice := range request.Choices {
		connections = append(connections, normalizeConnection(choice.Connection))
		if choice.ContactID != nil {
			contactIDs = append(contactIDs, *choice.ContactID)
		}
	}
	current := &importer{tx: tx, request: request, contacts: record.NewBatch[contact.Contact](tx)}
	if current.directory, err = loadDirectory(tx, connections, contactIDs); err != nil {
		return result, err
	}
	if current.employers, err = loadEmployers(tx); err != nil {
		return result, err
	}
	links, err := current.writeContacts(connections)
	if err != nil {
		return result, err
	}
	if err := current.writeAcquaintances(links); err != nil {
		return result, err
	}
	err = current.writeJobs(links)
	return current.result, err
}

// writeContacts returns one link per contact. Every choice that leads to a contact adds its addresses.
func (i *importer) writeContacts(connections []Connection) ([]link, error) {
	var links []link
	linkIndexes := map[*entry]int{}
	for index, connection := range connections {
		chosenID := i.request.Choices[index].ContactID
		target := i.findTarget(connection, chosenID)
		var err error
		switch linkIndex, isLinked := linkIndexes[target]; {
		case isLinked:
			if err := i.addConnection(&links[linkIndex], connection); err != nil {
				return nil, err
			}
			continue
		case target != nil:
			err = i.completeContact(target, connection)
			links = append(links, link{entry: target, connection: connection})
		case chosenID != nil:
			i.result.SkippedCount++
			continue
		default:
			target, err = i.createContact(connection)
			links = append(links, link{entry: target, connection: connection, isNew: true})
		}
		if err != nil {
			return nil, err
		}
		linkIndexes[target] = len(links) - 1
	}
	return links, i.contacts.Flush()
}

// addConnection applies a further connection to a linked contact. A contact has one open suggestion,
// so the first job that is new counts.
func (i *importer) addConnection(existing *link, connection Connection) error {
	if !existing.needsSuggestion(existing.connection) {
		existing.connection.Company, existing.connection.Position = connection.Company, connection.Position
	}
	existing.connection.ConnectedOn = cmp.Or(existing.connection.ConnectedOn, connection.ConnectedOn)
	// A batch holds a record only once.
	if err := i.contacts.Flush(); err != nil {
		return err
	}
	return i.completeContact(existing.entry, connection)
}

// findTarget matches again when the user asked for a new contact, which an earlier request or a
// colleague may have created since the review. A name and a company count only where the connection
// has nothing else, since the user may have rejected that candidate.
func (i *importer) findTarget(connection Connection, chosenID *uuid.UUID) *entry {
	if chosenID != nil {
		return i.directory.byID[*chosenID]
	}
	match, candidates := i.directory.findMatch(connection)
	if !isCertain(match) || match == matchNameAndCompany && connection.ProfileURL != "" {
		return nil
	}
	return candidates[0]
}

func (i *importer) createContact(connection Connection) (*entry, error) {
	created := &entry{contact: contact.Contact{FirstName: connection.FirstName, LastName: connection.LastName}}
	created.contact.Labels = i.request.LabelIDs
	i.addAddresses(&created.contact, connection)
	if err := i.contacts.Create(&created.contact); err != nil {
		return nil, err
	}
	i.directory.add(created)
	i.result.ContactCount++
	return created, nil
}

func (i *importer) completeContact(target *entry, connection Connection) error {
	previous := target.contact
	i.addAddresses(&target.contact, connection)
	if err := i.contacts.Update(&previous, &target.contact); err != nil {
		return err
	}
	i.directory.add(target)
	return nil
}

// addAddresses adds a profile and an e-mail address that no contact has yet. It replaces nothing.
func (i *importer) addAddresses(person *contact.Contact, connection Connection) {
	if connection.ProfileURL != "" && i.directory.byURL[connection.ProfileURL] == nil && person.SocialURLs[socialprofile.LinkedIn] == "" {
		socialURLs := database.Map[string]{socialprofile.LinkedIn: connection.ProfileURL}
		maps.Copy(socialURLs, person.SocialURLs)
		person.SocialURLs = socialURLs
	}
	switch {
	case connection.Email == "" || i.request.EmailUse == emailUseNone || i.directory.byEmail[connection.Email] != nil:
	case i.request.EmailUse == emailUseMain && person.Email == "":
		person.Email = connection.Email
	case len(person.OtherEmails) < maxOtherEmailCount:
		person.OtherEmails = append(slices.Clone(person.OtherEmails), connection.Email)
	}
}

func (i *importer) writeAcquaintances(links []link) error {
	if err := record.PreloadReferences[contact.Contact](i.tx, slices.Collect(maps.Keys(i.directory.byID))); err != nil {
		return err
	}
	batch := record.NewBatch[acquaintance.Acquaintance](i.tx)
	for _, each := range links {
		var err error
		if each.acquaintance == nil {
			i.result.AcquaintanceCount++
			err = batch.Create(&acquaintance.Acquaintance{
				ContactID: each.contact.ID, UserID: i.tx.Principal.UserID,
				Since: each.connection.ConnectedOn, Source: acquaintance.SourceLinkedIn,
			})
		} else if each.acquaintance.Since == nil {
			dated := *each.acquaintance
			dated.Since = each.connection.ConnectedOn
			err = batch.Update(each.acquaintance, &dated)
		}
		if err != nil {
			return err
		}
	}
	return batch.Flush()
}

// writeJobs gives a new contact an employment, and an existing one a suggestion.
func (i *importer) writeJobs(links []link) error {
	if i.request.CreatesOrganizations {
		var companies []string
		for _, each := range links {
			if each.isNew && each.connection.Company != "" {
				companies = append(companies, each.connection.Company)
			}
		}
		var err error
		if i.result.OrganizationCount, err = i.employers.createMissing(companies); err != nil {
			return err
		}
	}

	employments := record.NewBatch[employment.Employment](i.tx)
	suggestions := record.NewBatch[jobsuggestion.Suggestion](i.tx)
	var supersededContactIDs database.UUIDArray
	for _, each := range links {
		if !each.needsSuggestion(each.connection) {
			continue
		}
		suggestion := &jobsuggestion.Suggestion{
			ContactID: each.contact.ID, Company: each.connection.Company, Position: each.connection.Position,
			OrganizationID: i.employers.findID(each.entry, each.connection.Company), Status: jobsuggestion.StatusOpen,
		}
		var err error
		switch {
		case each.isNew && suggestion.OrganizationID != nil:
			err = employments.Create(&employment.Employment{
				ContactID: each.contact.ID, OrganizationID: *suggestion.OrganizationID, RoleTitle: suggestion.Position, IsPrimary: true,
			})
		case each.isNew:
			// The user declined this employer, so the next import must not suggest it.
			suggestion.Status = jobsuggestion.StatusDismissed
			err = suggestions.Create(suggestion)
		default:
			i.result.SuggestionCount++
			supersededContactIDs = append(supersededContactIDs, each.contact.ID)
			err = suggestions.Create(suggestion)
		}
		if err != nil {
			return err
		}
	}
	// A contact has one open suggestion. Dismissing the older one keeps an older export from reviving it.
	err := record.UpdateDerived[jobsuggestion.Suggestion](i.tx, map[string]any{"status": jobsuggestion.StatusDismissed},
		"contact_id = ANY(?) AND status = ?", supersededContactIDs, jobsuggestion.StatusOpen)
	if err != nil {
		return err
	}
	if err := suggestions.Flush(); err != nil {
		return err
	}
	return employments.Flush()
}
