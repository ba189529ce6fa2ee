package privacy

import (
	"encoding/json"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"

	"entente/server/internal/api"
	"entente/server/internal/contact"
	"entente/server/internal/database"
	"entente/server/internal/record"
)

// person is the subject of an export or an erasure.
type person struct {
	contact *contact.Contact
	// rows are the contact, the contacts merged into it, and deleted ones with its name and address.
	rows []contact.Contact
	// candidates are all values that may identify the person.
	candidates identifiers
	// identifiers are the candidates that only this person has, and sharedIdentifiers the others.
	identifiers, sharedIdentifiers identifiers
}

// loadPerson takes the id of any contact, also a deleted or merged one.
func loadPerson(scope *record.Scope, contactID uuid.UUID) (*person, error) {
	subject, err := loadUnclassifiedPerson(scope, contactID)
	if err != nil {
		return nil, err
	}
	return subject, subject.classifyCandidates(scope)
}

// reload returns the person as tx sees them, or errPersonChanged if their contacts or identifiers
// differ. It keeps the classification, which reads every contact and would hold up other writes.
func (p *person) reload(tx *record.Tx) (*person, error) {
	current, err := loadUnclassifiedPerson(&tx.Scope, p.contact.ID)
	if err != nil {
		return nil, err
	}
	if !slices.Equal(current.listContactIDs(), p.listContactIDs()) || current.candidates.buildPattern() != p.candidates.buildPattern() {
		return nil, errPersonChanged
	}
	current.identifiers, current.sharedIdentifiers = p.identifiers, p.sharedIdentifiers
	return current, nil
}

func loadUnclassifiedPerson(scope *record.Scope, contactID uuid.UUID) (*person, error) {
	found, err := record.GetWithDeleted[contact.Contact](scope, contactID)
	if err == nil && found.MergedIntoID != nil {
		found, err = record.GetWithDeleted[contact.Contact](scope, *found.MergedIntoID)
	}
	if err != nil {
		return nil, err
	}
	subject := &person{contact: found}
	const condition = `coalesce(merged_into_id, id) IN (
		SELECT id FROM contacts WHERE tenant_id = @tenant AND (id = @id
			OR deleted_at IS NOT NULL AND merged_into_id IS NULL AND email <> '' AND email = @email AND sort_key = @name))`
	parameters := map[string]any{"tenant": found.TenantID, "id": found.ID, "email": found.Email, "name": found.SortKey}
	err = record.QueryWithDeleted[contact.Contact](scope).Where(condition, parameters).
		Order("deleted_at DESC NULLS FIRST, id").Find(&subject.rows).Error
	if err != nil {
		return nil, fmt.Errorf("load rows of contact %s: %w", found.ID, err)
	}
	return subject, subject.loadCandidates(scope)
}

func (p *person) listContactIDs() database.UUIDArray {
	ids := make(database.UUIDArray, len(p.rows))
	for index, row := range p.rows {
		ids[index] = row.ID
	}
	return ids
}

// listOwnEmails returns the addresses, current and former, that no one else has.
func (p *person) listOwnEmails() database.List[string] {
	var emails database.List[string]
	for _, each := range p.identifiers {
		if each.isEmail {
			emails = append(emails, each.text)
		}
	}
	return emails
}

func (p *person) hasOptOut() bool {
	return slices.ContainsFunc(p.rows, func(row contact.Contact) bool { return row.OptOut })
}

func describeContact(source *contact.Contact) api.Person {
	return api.Person{ID: source.ID, Name: source.GetFullName(), Email: source.Email, IsDeleted: source.DeletedAt != nil}
}

func (p *person) loadCandidates(scope *record.Scope) error {
	var versions []contact.Contact
	for _, row := range p.rows {
		rowVersions, err := loadVersions(scope, row)
		if err != nil {
			return err
		}
		versions = append(versions, rowVersions...)
	}
	p.candidates = listIdentifiers(versions)
	return nil
}

func (p *person) classifyCandidates(scope *record.Scope) error {
	if len(p.candidates) == 0 {
		return nil
	}
	otherTexts, err := findOtherHolders(scope, p.listContactIDs(), p.candidates)
	if err != nil {
		return err
	}
	for _, each := range p.candidates {
		if slices.ContainsFunc(otherTexts, func(text string) bool { return len(each.findMatches(text)) > 0 }) {
			p.sharedIdentifiers = append(p.sharedIdentifiers, each)
		} else {
			p.identifiers = append(p.identifiers, each)
		}
	}
	return nil
}

// loadVersions returns current and its earlier versions, which it gets by undoing its history.
func loadVersions(scope *record.Scope, current contact.Contact) ([]contact.Contact, error) {
	var oldValues []string
	err := scope.Table("record_changes").Where("record_id = ? AND entity = 'contacts' AND fields <> '{}'", current.ID).Order("id DESC").
		Pluck("(SELECT jsonb_object_agg(key, value -> 'old') FROM jsonb_each(fields))", &oldValues).Error
	if err != nil {
		return nil, fmt.Errorf("load history of contact %s: %w", current.ID, err)
	}
	versions := []contact.Contact{current}
	for _, values := range oldValues {
		// A change of either name needs the other; every other field counts on its own.
		later := versions[len(versions)-1]
		earlier := contact.Contact{FirstName: later.FirstName, LastName: later.LastName}
		if err := json.Unmarshal([]byte(values), &earlier); err != nil {
			return nil, fmt.Errorf("decode history of contact %s: %w", current.ID, err)
		}
		versions = append(versions, earlier)
	}
	return versions, nil
}

// listIdentifiers returns addresses before names, because an address may contain the name.
func listIdentifiers(versions []contact.Contact) identifiers {
	var addresses, names identifiers
	for _, version := range versions {
		for _, email := range append([]string{version.Email}, version.OtherEmails...) {
			if email != "" {
				addresses = append(addresses, newEmailIdentifier(email))
			}
		}
		for _, phoneNumber := range []string{version.Phone, version.MobilePhone} {
			if phone, isDistinctive := newPhoneIdentifier(phoneNumber); isDistinctive {
				addresses = append(addresses, phone)
			}
		}
		if street, isDistinctive := newStreetIdentifier(version.Address); isDistinctive {
			addresses = append(addresses, street)
		}
		for _, url := range slices.Sorted(maps.Values(version.SocialURLs)) {
			if profile, isDistinctive := newURLIdentifier(url); isDistinctive {
				addresses = append(addresses, profile)
			}
		}
		if name, isDistinctive := newNameIdentifier(version.FirstName, version.LastName); isDistinctive {
			names = append(names, name)
		}
	}
	isListed := map[string]bool{}
	return slices.DeleteFunc(append(addresses, names...), func(each identifier) bool {
		isRepeat := isListed[each.pattern]
		isListed[each.pattern] = true
		return isRepeat
	})
}

// findOtherHolders returns the name and addresses, as one text, of the other contacts, organizations
// and users that may have one of candidates. A contact still holds a former e-mail address under which
// their mail was archived, and a user holds that of their mailbox.
func findOtherHolders(scope *record.Scope, contactIDs database.UUIDArray, candidates identifiers) ([]string, error) {
	const statement = `
		SELECT details FROM (
			SELECT concat_ws('|', first_name || ' ' || last_name, email, other_emails, phone, mobile_phone, address, social_urls)
			FROM contacts WHERE tenant_id = @tenant AND id <> ALL(@contacts)
			UNION ALL
			SELECT fields -> 'email' ->> 'old' FROM record_changes
			WHERE tenant_id = @tenant AND entity = 'contacts' AND record_id <> ALL(@contacts) AND jsonb_exists(fields, 'email')
				AND EXISTS (
					SELECT FROM correspondence WHERE tenant_id = @tenant AND contact_ids @> jsonb_build_array(record_id)
						AND jsonb_exists(to_emails || cc_emails || to_jsonb(from_email), fields -> 'email' ->> 'old'))
			UNION ALL
			SELECT address FROM mailboxes WHERE tenant_id = @tenant
			UNION ALL
			SELECT concat_ws('|', name, email, phone, address, social_urls) FROM organizations WHERE tenant_id = @tenant
			UNION ALL
			SELECT concat_ws('|', name, email) FROM users WHERE tenant_id = @tenant
			UNION ALL
			SELECT concat_ws('|', name, address) FROM workspaces WHERE tenant_id = @tenant
		) AS holders (details)
		WHERE details ~* @pattern`
	parameters := map[string]any{"tenant": scope.Principal.TenantID, "contacts": contactIDs, "pattern": candidates.buildPattern()}
	var texts []string
	if err := scope.DB().Raw(statement, parameters).Scan(&texts).Error; err != nil {
		return nil, fmt.Errorf("find other holders of %d identifiers: %w", len(candidates), err)
	}
	return texts, nil
}
