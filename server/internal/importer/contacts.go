package importer

import (
	"maps"
	"slices"

	"github.com/google/uuid"

	"entente/server/internal/contact"
	"entente/server/internal/database"
	"entente/server/internal/organization"
	"entente/server/internal/record"
	"entente/server/internal/textnorm"
)

const (
	optOutSource       = "import"
	maxOtherEmailCount = 50
)

// contactImport imports the rows of one batch as contacts, their organizations and employments.
type contactImport struct {
	*batch
	contacts       *recordSet[contact.Contact]
	idsByEmail     map[string]uuid.UUID
	keptIDsByEmail map[string]uuid.UUID
	idsByName      map[string][]uuid.UUID
	organizations  *organizationSet
	employments    *employmentSet
}

func (b *batch) importContacts(rows []*rowResult) (err error) {
	current := &contactImport{batch: b, idsByEmail: map[string]uuid.UUID{}, idsByName: map[string][]uuid.UUID{}}
	if err := current.loadContacts(rows); err != nil {
		return err
	}
	if current.organizations, err = b.loadOrganizationsByName(rows); err != nil {
		return err
	}
	if current.employments, err = b.loadEmployments(slices.Collect(maps.Keys(current.contacts.byID))); err != nil {
		return err
	}
	if err := forEachRow(rows, current.importRow); err != nil {
		return err
	}
	if err := current.organizations.flush(); err != nil {
		return err
	}
	if err := current.contacts.flush(); err != nil {
		return err
	}
	return current.employments.write()
}

func buildNameKey(firstName, lastName string) string {
	return textnorm.Fold(lastName + " " + firstName)
}

func (c *contactImport) loadContacts(rows []*rowResult) (err error) {
	if c.contacts, err = newRecordSet[contact.Contact](c.batch, rows); err != nil {
		return err
	}
	emails := collectValues(rows, func(values map[string]string) string { return values["email"] })
	byEmail, err := findByValues[contact.Contact](c.reader, "email", emails)
	if err != nil {
		return err
	}
	nameKeys := collectValues(rows, func(values map[string]string) string {
		if values["email"] != "" || values["organization"] == "" {
			return ""
		}
		return buildNameKey(values["firstName"], values["lastName"])
	})
	byName, err := findByValues[contact.Contact](c.reader, "sort_key", nameKeys)
	if err != nil {
		return err
	}
	profileOwnerIDs, err := c.findContactIDsByProfile(rows)
	if err != nil {
		return err
	}
	byProfile, err := record.FindByIDs[contact.Contact](c.reader, profileOwnerIDs)
	if err != nil {
		return err
	}
	if c.keptIDsByEmail, err = findKeptIDsByEmail(c.reader, emails); err != nil {
		return err
	}
	byMergedEmail, err := record.FindByIDs[contact.Contact](c.reader, slices.Collect(maps.Values(c.keptIDsByEmail)))
	if err != nil {
		return err
	}
	found := slices.Concat(byEmail, byName, byProfile, byMergedEmail)
	c.contacts.addAll(found)
	for index := range found {
		c.indexContact(&found[index])
	}
	return nil
}

func (c *contactImport) indexContact(indexed *contact.Contact) {
	if indexed.Email != "" {
		c.idsByEmail[indexed.Email] = indexed.ID
	}
	nameKey := buildNameKey(indexed.FirstName, indexed.LastName)
	c.idsByName[nameKey] = append(c.idsByName[nameKey], indexed.ID)
}

func (c *contactImport) importRow(row *rowResult) error {
	exported, err := c.contacts.findExported(row)
	if err != nil {
		return err
	}
	previous := exported
	if previous == nil {
		previous = c.findMatch(row)
	}
	var current contact.Contact
	if row.isUpdate = previous != nil; row.isUpdate {
		current = *previous
	}
	if err := c.employments.checkRow(row, exported); err != nil {
		return err
	}
	if err := c.applyRow(row, &current, exported != nil); err != nil {
		return err
	}
	if err := c.contacts.save(previous, &current); err != nil {
		return err
	}

	c.indexContact(&current)
	for _, key := range listProfileKeys(row.Lists["socialUrls"]) {
		c.contactIDsByProfile[key] = current.ID
	}
	if previous != nil && previous.Email != "" && previous.Email != current.Email {
		// The released address must be stored before another update of this batch can take it.
		delete(c.idsByEmail, previous.Email)
		if err := c.contacts.flush(); err != nil {
			return err
		}
	}
	return c.importEmployment(row, current.ID)
}

// findMatch matches on the e-mail address, then on a social profile. A row with neither matches only
// the same full name at the same organization.
func (c *contactImport) findMatch(row *rowResult) *contact.Contact {
	if id, exists := c.idsByEmail[row.Values["email"]]; exists {
		return c.contacts.byID[id]
	}
	if kept := c.contacts.byID[c.keptIDsByEmail[row.Values["email"]]]; kept != nil && kept.DeletedAt == nil {
		return kept
	}
	profileKeys := listProfileKeys(row.Lists["socialUrls"])
	for _, key := range profileKeys {
		if found := c.contacts.byID[c.contactIDsByProfile[key]]; found != nil && found.DeletedAt == nil {
			return found
		}
	}
	if row.Values["email"] != "" || len(profileKeys) > 0 {
		return nil
	}
	for _, id := range c.idsByName[buildNameKey(row.Values["firstName"], row.Values["lastName"])] {
		if c.findEmployer(id, row) != nil {
			return c.contacts.byID[id]
		}
	}
	return nil
}

// findEmployer returns the organization with the row's name at which the contact works or worked.
func (c *contactImport) findEmployer(contactID uuid.UUID, row *rowResult) *organization.Organization {
	for _, candidate := range c.organizations.listByName(row.Values["organization"]) {
		if c.employments.has(contactID, candidate.ID) {
			return candidate
		}
	}
	return nil
}

func (c *contactImport) applyRow(row *rowResult, current *contact.Contact, isExported bool) error {
	setFields(row, map[string]*string{
		"salutation": &current.Salutation, "firstName": &current.FirstName, "lastName": &current.LastName, "mobilePhone": &current.MobilePhone,
	})
	if current.LastName == "" {
		return newRowError("It has no last name.")
	}
	if err := checkEmails(row); err != nil {
		return err
	}
	otherEmails := slices.Concat([]string(current.OtherEmails), row.Lists["otherEmails"])
	email := row.Values["email"]
	switch holderID, isTaken := c.idsByEmail[email]; {
	case email == "" || email == current.Email:
	case isTaken:
		return newRowError("%s already has the e-mail address %s.", c.contacts.byID[holderID].GetFullName(), email)
	case isExported || current.Email == "":
		current.Email = email
	default:
		// The row matched on a profile or a merged contact, and the stored address stays the main one.
		otherEmails = append(otherEmails, email)
	}
	if current.OtherEmails = database.Deduplicate(otherEmails); len(current.OtherEmails) > maxOtherEmailCount {
		return newRowError("It would have more than %d other e-mail addresses.", maxOtherEmailCount)
	}

	// An import can opt a contact out, but never back in.
	if row.Values["optOut"] == "true" && !current.OptOut {
		current.OptOut, current.OptOutSource = true, optOutSource
	} else if row.Values["optOut"] == "false" && current.OptOut {
		row.Values["optOut"] = "true"
		row.addWarning("A contact who opted out stays opted out.")
	}
	return c.applyDetails(row, &current.Details, isExported)
}

func (c *contactImport) importEmployment(row *rowResult, contactID uuid.UUID) (err error) {
	if row.Values["organization"] == "" {
		if row.Values["roleTitle"] != "" {
			row.addWarning("A role without an organization is left out.")
		}
		return nil
	}
	employer := c.findEmployer(contactID, row)
	if employer == nil {
		if employer, err = c.organizations.findOrCreate(row.Values["organization"]); err != nil {
			return err
		}
	}
	c.employments.applyRow(row, contactID, employer.ID)
	return nil
}
