package linkedin

import (
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"entente/server/internal/acquaintance"
	"entente/server/internal/contact"
	"entente/server/internal/database"
	"entente/server/internal/employment"
	"entente/server/internal/jobsuggestion"
	"entente/server/internal/record"
	"entente/server/internal/socialprofile"
	"entente/server/internal/tenant"
)

// candidateSQL selects the ids of the contacts that can match, with one index scan per kind of key.
const candidateSQL = `
	SELECT id FROM contacts WHERE tenant_id = @tenant AND social_urls ->> 'linkedin' IS NOT NULL
		AND social_urls ->> 'linkedin' = ANY(ARRAY(SELECT jsonb_array_elements_text(@urls)))
	UNION SELECT id FROM contacts WHERE tenant_id = @tenant AND deleted_at IS NULL AND email <> ''
		AND email = ANY(ARRAY(SELECT jsonb_array_elements_text(@emails)))
	UNION SELECT id FROM contacts, jsonb_array_elements_text(other_emails) AS other_email
		WHERE tenant_id = @tenant AND other_emails <> '[]' AND other_email IN (SELECT jsonb_array_elements_text(@emails))
	UNION SELECT id FROM contacts WHERE tenant_id = @tenant AND deleted_at IS NULL
		AND sort_key = ANY(ARRAY(SELECT jsonb_array_elements_text(@sortKeys)))`

// recentJobDayCount is how long an export or a profile may lag behind the end of an employment.
const recentJobDayCount = 365

// job is an employment with the name of its organization.
type job struct {
	ContactID        uuid.UUID
	OrganizationID   uuid.UUID
	OrganizationName string
	RoleTitle        string
	IsCurrent        bool
	// IsRecent reports that the employment is current or ended within recentJobDayCount days.
	IsRecent bool
}

// entry is a contact with what an import compares and changes.
type entry struct {
	contact contact.Contact
	// jobs has the primary employment first.
	jobs        []job
	suggestions []jobsuggestion.Suggestion
	// acquaintance is the caller's, or nil.
	acquaintance *acquaintance.Acquaintance
}

// directory holds the contacts that some connections can match.
type directory struct {
	byID      map[uuid.UUID]*entry
	byURL     map[string]*entry
	byEmail   map[string]*entry
	bySortKey map[string][]*entry
}

// loadDirectory loads the candidates of connections, and the contacts with contactIDs.
func loadDirectory(reader record.Reader, connections []Connection, contactIDs []uuid.UUID) (*directory, error) {
	candidateIDs, err := findCandidateIDs(reader.GetScope(), connections)
	if err != nil {
		return nil, err
	}
	contacts, err := record.FindByIDs[contact.Contact](reader, append(candidateIDs, contactIDs...))
	if err != nil {
		return nil, err
	}
	loaded := &directory{byID: map[uuid.UUID]*entry{}, byURL: map[string]*entry{}, byEmail: map[string]*entry{}, bySortKey: map[string][]*entry{}}
	for _, person := range contacts {
		loaded.add(&entry{contact: person})
	}
	return loaded, loaded.loadDetails(reader)
}

func findCandidateIDs(scope *record.Scope, connections []Connection) ([]uuid.UUID, error) {
	var urls, emails, sortKeys database.List[string]
	for _, connection := range connections {
		if connection.ProfileURL != "" {
			urls = append(urls, connection.ProfileURL)
		}
		if connection.Email != "" {
			emails = append(emails, connection.Email)
		}
		sortKeys = append(sortKeys, listSortKeys(connection)...)
	}
	var ids []uuid.UUID
	arguments := map[string]any{"tenant": scope.Principal.TenantID, "urls": urls, "emails": emails, "sortKeys": sortKeys}
	if err := scope.DB().Raw(candidateSQL, arguments).Scan(&ids).Error; err != nil {
		return nil, fmt.Errorf("find candidates of %d connections: %w", len(connections), err)
	}
	return ids, nil
}

func (d *directory) add(added *entry) {
	person := &added.contact
	d.byID[person.ID] = added
	d.bySortKey[person.SortKey] = append(d.bySortKey[person.SortKey], added)
	if address := person.SocialURLs[socialprofile.LinkedIn]; address != "" {
		d.byURL[address] = added
	}
	for _, email := range person.OtherEmails {
		if d.byEmail[email] == nil {
			d.byEmail[email] = added
		}
	}
	if person.Email != "" {
		d.byEmail[person.Email] = added
	}
}

func (d *directory) loadDetails(reader record.Reader) error {
	workspace, err := tenant.GetWorkspace(reader)
	if err != nil {
		return err
	}
	contactIDs := database.UUIDArray(slices.Collect(maps.Keys(d.byID)))
	today := workspace.GetDate(time.Now())
	var jobs []job
	err = record.Query[employment.Employment](reader).
		Select(`contact_id, organization_id, organizations.name AS organization_name, role_title,
			end_date IS NULL OR end_date > ? AS is_current, end_date IS NULL OR end_date > ? AS is_recent`,
			today, today.AddDays(-recentJobDayCount)).
		Joins("JOIN organizations ON organizations.tenant_id = employments.tenant_id AND organizations.id = organization_id").
		Where("contact_id = ANY(?)", contactIDs).Order("is_primary DESC, employments.created_at").Scan(&jobs).Error
	if err != nil {
		return fmt.Errorf("load employments of %d contacts: %w", len(contactIDs), err)
	}
	for _, each := range jobs {
		d.byID[each.ContactID].jobs = append(d.byID[each.ContactID].jobs, each)
	}

	suggestions, err := record.Find[jobsuggestion.Suggestion](reader, "contact_id = ANY(?)", contactIDs)
	if err != nil {
		return err
	}
	for _, each := range suggestions {
		d.byID[each.ContactID].suggestions = append(d.byID[each.ContactID].suggestions, each)
	}

	acquaintances, err := record.Find[acquaintance.Acquaintance](reader, "contact_id = ANY(?) AND user_id = ?", contactIDs, reader.GetScope().Principal.UserID)
	for index, each := range acquaintances {
		d.byID[each.ContactID].acquaintance = &acquaintances[index]
	}
	return err
}
