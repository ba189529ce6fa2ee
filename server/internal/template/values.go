package template

import (
	"cmp"
	"maps"
	"strings"
	"time"

	"github.com/google/uuid"

	"entente/server/internal/contact"
	"entente/server/internal/database"
	"entente/server/internal/employment"
	"entente/server/internal/mergefield"
	"entente/server/internal/money"
	"entente/server/internal/organization"
	"entente/server/internal/record"
	"entente/server/internal/sale"
	"entente/server/internal/selection"
	"entente/server/internal/tenant"
	"entente/server/internal/user"
)

const dateLayout = "2 January 2006"

// Target names the records that one mail, letter or label is about. Any of them may be nil.
type Target struct {
	ContactID      *uuid.UUID
	OrganizationID *uuid.UUID
	SaleID         *uuid.UUID
}

// Recipient is a Target with its values. Its ids are completed: a sale supplies its contact and
// organization, and a contact its current employer.
type Recipient struct {
	Target
	Values mergefield.Values
	// IsMissing is true when a record that the Target named is deleted or unknown.
	IsMissing bool
}

// relatedRecords holds what a batch of targets refers to, by id.
type relatedRecords struct {
	workspace     *tenant.Workspace
	sales         map[uuid.UUID]*sale.Sale
	contacts      map[uuid.UUID]*contact.Contact
	organizations map[uuid.UUID]*organization.Organization
	// employments holds each contact's current employments, the primary one first.
	employments map[uuid.UUID][]employment.Employment
}

// BuildTargets returns a Target for each of ids, which belong to entity.
func BuildTargets(entity selection.Entity, ids []uuid.UUID) []Target {
	targets := make([]Target, len(ids))
	for index := range ids {
		switch entity {
		case selection.EntityContact:
			targets[index].ContactID = &ids[index]
		case selection.EntityOrganization:
			targets[index].OrganizationID = &ids[index]
		default:
			targets[index].SaleID = &ids[index]
		}
	}
	return targets
}

// LoadValues returns one Recipient per target, in order, with six queries in all. The sender's
// fields are those of the reader's user. Pass about record.BatchSize targets at a time.
func LoadValues(reader record.Reader, targets []Target) ([]Recipient, error) {
	workspace, err := tenant.GetWorkspace(reader)
	if err != nil {
		return nil, err
	}
	senderValues, err := loadSenderValues(reader, workspace)
	if err != nil {
		return nil, err
	}
	recipients := make([]Recipient, len(targets))
	for index, target := range targets {
		recipients[index] = Recipient{Target: target, Values: maps.Clone(senderValues)}
	}
	related := &relatedRecords{workspace: workspace}
	if err := related.load(reader, recipients); err != nil {
		return nil, err
	}
	for index, target := range targets {
		recipients[index].IsMissing = isMissing(related.contacts, target.ContactID) ||
			isMissing(related.organizations, target.OrganizationID) || isMissing(related.sales, target.SaleID)
		related.addValues(&recipients[index])
	}
	return recipients, nil
}

func loadSenderValues(reader record.Reader, workspace *tenant.Workspace) (mergefield.Values, error) {
	address := mergefield.Address{
		Street: workspace.Address, Postcode: workspace.Postcode, City: workspace.City, Region: workspace.Region,
	}
	values := mergefield.Values{
		"workspace":        workspace.Name,
		"workspaceAddress": mergefield.FormatAddress(address, workspace.Country),
		"today":            workspace.GetDate(time.Now()).Format(dateLayout),
	}
	sender, err := record.FindFirst[user.User](reader, "id = ?", reader.GetScope().Principal.UserID)
	if sender != nil {
		values["senderName"], values["senderEmail"] = sender.Name, sender.Email
	}
	return values, err
}

// load reads the records of recipients and completes their ids.
func (related *relatedRecords) load(reader record.Reader, recipients []Recipient) (err error) {
	saleIDs := collectIDs(recipients, func(target Target) *uuid.UUID { return target.SaleID })
	if related.sales, err = loadByID[sale.Sale](reader, saleIDs); err != nil {
		return err
	}
	for index := range recipients {
		if target := &recipients[index].Target; lookUp(related.sales, target.SaleID) != nil {
			target.ContactID = cmp.Or(target.ContactID, related.sales[*target.SaleID].ContactID)
			target.OrganizationID = cmp.Or(target.OrganizationID, &related.sales[*target.SaleID].OrganizationID)
		}
	}

	contactIDs := collectIDs(recipients, func(target Target) *uuid.UUID { return target.ContactID })
	if related.contacts, err = loadByID[contact.Contact](reader, contactIDs); err != nil {
		return err
	}
	if err := related.loadEmployments(reader, contactIDs); err != nil {
		return err
	}
	for index := range recipients {
		target := &recipients[index].Target
		if target.OrganizationID == nil && target.ContactID != nil && len(related.employments[*target.ContactID]) > 0 {
			target.OrganizationID = &related.employments[*target.ContactID][0].OrganizationID
		}
	}

	organizationIDs := collectIDs(recipients, func(target Target) *uuid.UUID { return target.OrganizationID })
	related.organizations, err = loadByID[organization.Organization](reader, organizationIDs)
	return err
}

func (related *relatedRecords) loadEmployments(reader record.Reader, contactIDs []uuid.UUID) error {
	today := related.workspace.GetDate(time.Now())
	var employments []employment.Employment
	err := record.Query[employment.Employment](reader).
		Where("contact_id = ANY(?)", database.UUIDArray(contactIDs)).
		Where("(start_date IS NULL OR start_date <= ?) AND (end_date IS NULL OR end_date > ?)", today, today).
		Order("is_primary DESC, start_date DESC NULLS LAST, id").Find(&employments).Error
	related.employments = map[uuid.UUID][]employment.Employment{}
	for _, current := range employments {
		related.employments[current.ContactID] = append(related.employments[current.ContactID], current)
	}
	return err
}

// addValues lets a contact's own phone and address take precedence over the organization's. A
// contact never gets the organization's e-mail address, to which mailings would then be sent.
func (related *relatedRecords) addValues(recipient *Recipient) {
	values := recipient.Values
	var address mergefield.Address
	if company := lookUp(related.organizations, recipient.OrganizationID); company != nil {
		values["organization"], values["regNo"], values["website"] = company.Name, company.RegNo, company.Website
		values["email"], values["phone"] = company.Email, company.Phone
		address = mergefield.Address{
			Street: company.Address, Postcode: company.Postcode, City: company.City, Region: company.Region, Country: company.Country,
		}
	}
	if person := lookUp(related.contacts, recipient.ContactID); person != nil {
		values["salutation"], values["firstName"], values["lastName"] = person.Salutation, person.FirstName, person.LastName
		values["fullName"] = strings.TrimSpace(person.FirstName + " " + person.LastName)
		values["email"], values["mobilePhone"] = person.Email, person.MobilePhone
		values["phone"] = cmp.Or(person.Phone, values["phone"])
		values["roleTitle"] = related.findRoleTitle(recipient.Target)
		if person.Address != "" || address.Street == "" && person.City != "" {
			address = mergefield.Address{
				Street: person.Address, Postcode: person.Postcode, City: person.City, Region: person.Region, Country: person.Country,
			}
		}
	}
	values["address"], values["postcode"], values["city"], values["region"] = address.Street, address.Postcode, address.City, address.Region
	values["country"] = mergefield.GetCountryName(address.Country)
	values["addressBlock"] = mergefield.FormatAddress(address, related.workspace.Country)

	if deal := lookUp(related.sales, recipient.SaleID); deal != nil {
		values["saleTitle"], values["saleAmount"] = deal.Title, money.Format(deal.Amount, deal.Currency)
		values["expectedClose"] = deal.ExpectedClose.Format(dateLayout)
		if deal.ValidUntil != nil {
			values["validUntil"] = deal.ValidUntil.Format(dateLayout)
		}
	}
}

func (related *relatedRecords) findRoleTitle(target Target) string {
	for _, current := range related.employments[*target.ContactID] {
		if target.OrganizationID != nil && current.OrganizationID == *target.OrganizationID {
			return current.RoleTitle
		}
	}
	return ""
}

func collectIDs(recipients []Recipient, getID func(Target) *uuid.UUID) []uuid.UUID {
	var ids []uuid.UUID
	for _, recipient := range recipients {
		if id := getID(recipient.Target); id != nil {
			ids = append(ids, *id)
		}
	}
	return ids
}

func loadByID[T record.Model](reader record.Reader, ids []uuid.UUID) (map[uuid.UUID]*T, error) {
	if len(ids) == 0 {
		return nil, nil
	}
	models, err := record.FindByIDs[T](reader, ids)
	modelsByID := make(map[uuid.UUID]*T, len(models))
	for index := range models {
		modelsByID[record.GetBase(&models[index]).ID] = &models[index]
	}
	return modelsByID, err
}

func lookUp[T any](modelsByID map[uuid.UUID]*T, id *uuid.UUID) *T {
	if id == nil {
		return nil
	}
	return modelsByID[*id]
}

func isMissing[T any](modelsByID map[uuid.UUID]*T, id *uuid.UUID) bool {
	return id != nil && modelsByID[*id] == nil
}
