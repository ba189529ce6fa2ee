package importer

import (
	"cmp"
	"maps"
	"slices"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"entente/server/internal/contact"
	"entente/server/internal/database"
	"entente/server/internal/money"
	"entente/server/internal/organization"
	"entente/server/internal/record"
	"entente/server/internal/sale"
	"entente/server/internal/textnorm"
)

const defaultProbability = 10

// saleImport imports the rows of one batch as sales, and creates their organizations.
type saleImport struct {
	*batch
	sales             *recordSet[sale.Sale]
	idsByTitle        map[string][]uuid.UUID
	organizations     *organizationSet
	contactIDsByEmail map[string]uuid.UUID
}

func (b *batch) importSales(rows []*rowResult) (err error) {
	current := &saleImport{batch: b, idsByTitle: map[string][]uuid.UUID{}, contactIDsByEmail: map[string]uuid.UUID{}}
	if current.organizations, err = b.loadOrganizationsByName(rows); err != nil {
		return err
	}
	if current.sales, err = newRecordSet[sale.Sale](b, rows); err != nil {
		return err
	}
	if err := current.loadMatches(rows); err != nil {
		return err
	}
	if err := forEachRow(rows, current.importRow); err != nil {
		return err
	}
	return current.sales.flush()
}

func (s *saleImport) loadMatches(rows []*rowResult) error {
	titles := collectValues(rows, func(values map[string]string) string { return textnorm.Fold(values["title"]) })
	sales, err := findByValues[sale.Sale](s.reader, "sort_key", titles)
	if err != nil {
		return err
	}
	s.sales.addAll(sales)
	for _, stored := range sales {
		s.idsByTitle[stored.SortKey] = append(s.idsByTitle[stored.SortKey], stored.ID)
	}

	emails := collectValues(rows, func(values map[string]string) string { return values["contactEmail"] })
	contacts, err := findByValues[contact.Contact](s.reader, "email", emails)
	if err != nil {
		return err
	}
	for _, stored := range contacts {
		s.contactIDsByEmail[stored.Email] = stored.ID
	}
	if s.tx == nil {
		return nil
	}
	if err := record.PreloadReferences[contact.Contact](s.tx, slices.Collect(maps.Values(s.contactIDsByEmail))); err != nil {
		return err
	}
	return record.PreloadReferences[organization.Organization](s.tx, slices.Collect(maps.Keys(s.organizations.byID)))
}

func (s *saleImport) importRow(row *rowResult) error {
	previous, err := s.sales.findExported(row)
	if err != nil {
		return err
	}
	if previous == nil {
		previous = s.findMatch(row)
	}
	current := sale.Sale{Currency: s.workspace.Currency, Probability: defaultProbability}
	if row.isUpdate = previous != nil; row.isUpdate {
		if err := sale.RequireEditor(s.caller, previous); err != nil {
			return err
		}
		current = *previous
	} else if err := checkNewSale(row); err != nil {
		return err
	}
	if err := s.applyRow(row, &current); err != nil {
		return err
	}
	if err := s.applyOrganization(row, &current); err != nil {
		return err
	}
	if err := s.sales.save(previous, &current); err != nil {
		return err
	}
	if title := textnorm.Fold(current.Title); !row.isUpdate {
		s.idsByTitle[title] = append(s.idsByTitle[title], current.ID)
	}
	return nil
}

// findMatch matches on the title, the organization and, if the row has one, the expected close. A
// yearly renewal is therefore a sale of its own.
func (s *saleImport) findMatch(row *rowResult) *sale.Sale {
	expectedClose := parseDateValue(row, "expectedClose")
	for _, id := range s.idsByTitle[textnorm.Fold(row.Values["title"])] {
		candidate := s.sales.byID[id]
		if s.isNamedOrganization(row, candidate.OrganizationID) && (expectedClose == nil || expectedClose.Equal(candidate.ExpectedClose.Time)) {
			return candidate
		}
	}
	return nil
}

func (s *saleImport) isNamedOrganization(row *rowResult, organizationID uuid.UUID) bool {
	return slices.Contains(s.organizations.idsByName[textnorm.Fold(row.Values["organization"])], organizationID)
}

func checkNewSale(row *rowResult) error {
	for _, key := range []string{"title", "organization", "amount"} {
		if row.Values[key] == "" {
			return newRowError("It has no %s.", key)
		}
	}
	return nil
}

func (s *saleImport) applyRow(row *rowResult, current *sale.Sale) error {
	setFields(row, map[string]*string{
		"title": &current.Title, "currency": &current.Currency, "lostReason": &current.LostReason, "stage": (*string)(&current.Stage),
	})
	if !money.IsCurrency(current.Currency) {
		return newRowError("%s isn't a currency in use.", current.Currency)
	}
	// The mapper has validated both numbers, so a conversion fails only where the row has none.
	if amount, err := decimal.NewFromString(row.Values["amount"]); err == nil {
		if current.Amount = money.Round(amount, current.Currency); !money.IsStorable(current.Amount) {
			return newRowError("The amount must be from 0 to 999,999,999,999.")
		}
		row.Values["amount"], row.Values["currency"] = current.Amount.String(), current.Currency
	}
	if probability, err := strconv.Atoi(row.Values["probability"]); err == nil {
		current.Probability = probability
	}
	if current.Stage.IsClosed() {
		// The stage forces the probability, so the preview does not show the file's.
		delete(row.Values, "probability")
	}

	expectedClose := parseDateValue(row, "expectedClose")
	current.ExpectedClose = *cmp.Or(expectedClose, &current.ExpectedClose)
	current.FollowUpDate = cmp.Or(parseDateValue(row, "followUpDate"), current.FollowUpDate)
	s.applyClosingDate(current, parseDateValue(row, "closedAt"), expectedClose)

	if email := row.Values["contactEmail"]; s.contactIDsByEmail[email] != uuid.Nil {
		current.ContactID = new(s.contactIDsByEmail[email])
	} else if email != "" {
		row.addWarning("No contact has the address %s, so it is left out.", email)
	}
	s.applyOwner(row, &current.OwnerID)
	return nil
}

// applyClosingDate keeps an old won sale out of this month's figures. HubSpot and Salesforce have
// one date, which for a closed sale is the day on which it closed.
func (s *saleImport) applyClosingDate(current *sale.Sale, closedOn, expectedClose *database.Date) {
	if current.ClosedAt == nil {
		closedOn = cmp.Or(closedOn, expectedClose)
	}
	if !current.Stage.IsClosed() || closedOn == nil || !closedOn.Before(s.today.Time) {
		return
	}
	if current.ClosedAt == nil || !s.workspace.GetDate(current.ClosedAt.Time).Equal(closedOn.Time) {
		noon := time.Date(closedOn.Year(), closedOn.Month(), closedOn.Day(), 12, 0, 0, 0, s.workspace.GetLocation())
		current.ClosedAt = new(database.NewInstant(noon))
	}
}

func (s *saleImport) applyOrganization(row *rowResult, current *sale.Sale) error {
	if row.Values["organization"] == "" || s.isNamedOrganization(row, current.OrganizationID) {
		return nil
	}
	customer, err := s.organizations.findOrCreate(row.Values["organization"])
	if err != nil {
		return err
	}
	current.OrganizationID = customer.ID
	// The sale's rules check the reference, which needs a new organization to be stored.
	return s.organizations.flush()
}
