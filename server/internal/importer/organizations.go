package importer

import (
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"

	"entente/server/internal/database"
	"entente/server/internal/organization"
	"entente/server/internal/textnorm"
)

// codeExpression is normalizeCode in SQL, applied to the registration number.
const codeExpression = "upper(regexp_replace(reg_no, '[ .-]', '', 'g'))"

var codeSeparatorPattern = regexp.MustCompile(`[ .-]`)

// organizationSet is a recordSet with lookups by name and by registration number.
type organizationSet struct {
	*recordSet[organization.Organization]
	batch      *batch
	idsByName  map[string][]uuid.UUID
	idsByRegNo map[string]uuid.UUID
	// idsByRowNumber holds the organization that each imported row became.
	idsByRowNumber map[int]uuid.UUID
}

// normalizeCode makes the spellings of a registration number or a postcode equal.
func normalizeCode(code string) string {
	return strings.ToUpper(codeSeparatorPattern.ReplaceAllString(code, ""))
}

// loadOrganizationsByName loads the organizations that contact or sale rows name.
func (b *batch) loadOrganizationsByName(rows []*rowResult) (*organizationSet, error) {
	set, err := b.newOrganizationSet(nil)
	if err != nil {
		return nil, err
	}
	return set, set.loadMatches(rows, "organization")
}

func (b *batch) newOrganizationSet(exportedRows []*rowResult) (*organizationSet, error) {
	records, err := newRecordSet[organization.Organization](b, exportedRows)
	return &organizationSet{
		recordSet: records, batch: b,
		idsByName: map[string][]uuid.UUID{}, idsByRegNo: map[string]uuid.UUID{}, idsByRowNumber: map[int]uuid.UUID{},
	}, err
}

func (set *organizationSet) loadMatches(rows []*rowResult, nameKeys ...string) error {
	var names database.List[string]
	for _, key := range nameKeys {
		names = append(names, collectValues(rows, func(values map[string]string) string { return textnorm.Fold(values[key]) })...)
	}
	byName, err := findByValues[organization.Organization](set.batch.reader, "sort_key", names)
	if err != nil {
		return err
	}
	regNos := collectValues(rows, func(values map[string]string) string { return normalizeCode(values["regNo"]) })
	byRegNo, err := findByValues[organization.Organization](set.batch.reader, codeExpression, regNos)
	if err != nil {
		return err
	}
	found := slices.Concat(byName, byRegNo)
	set.addAll(found)
	for index := range found {
		set.indexOrganization(&found[index])
	}
	return nil
}

func (set *organizationSet) indexOrganization(indexed *organization.Organization) {
	name := textnorm.Fold(indexed.Name)
	if !slices.Contains(set.idsByName[name], indexed.ID) {
		set.idsByName[name] = append(set.idsByName[name], indexed.ID)
	}
	if regNo := normalizeCode(indexed.RegNo); regNo != "" {
		set.idsByRegNo[regNo] = indexed.ID
	}
}

// listByName returns the organizations with name, oldest first.
func (set *organizationSet) listByName(name string) []*organization.Organization {
	var organizations []*organization.Organization
	for _, id := range set.idsByName[textnorm.Fold(name)] {
		organizations = append(organizations, set.byID[id])
	}
	return organizations
}

func (set *organizationSet) findOrCreate(name string) (*organization.Organization, error) {
	if candidates := set.listByName(name); len(candidates) > 0 {
		return candidates[0], nil
	}
	created := &organization.Organization{Name: name}
	if set.batch.labelID != nil {
		created.Labels = []uuid.UUID{*set.batch.labelID}
	}
	if err := set.save(nil, created); err != nil {
		return nil, err
	}
	set.indexOrganization(created)
	set.batch.newOrganizationCount++
	return created, nil
}

// findMatch matches on the registration number, then on the name where neither the postcode nor the
// registration number contradicts it.
func (set *organizationSet) findMatch(row *rowResult) *organization.Organization {
	if id, exists := set.idsByRegNo[normalizeCode(row.Values["regNo"])]; exists {
		return set.byID[id]
	}
	isCompatible := func(first, second string) bool {
		return first == "" || second == "" || normalizeCode(first) == normalizeCode(second)
	}
	for _, candidate := range set.listByName(row.Values["name"]) {
		if isCompatible(candidate.Postcode, row.Values["postcode"]) && isCompatible(candidate.RegNo, row.Values["regNo"]) {
			return candidate
		}
	}
	return nil
}

func (b *batch) importOrganizations(rows []*rowResult) error {
	set, err := b.newOrganizationSet(rows)
	if err != nil {
		return err
	}
	if err := set.loadMatches(rows, "name", "parent"); err != nil {
		return err
	}
	if err := forEachRow(rows, set.importRow); err != nil {
		return err
	}
	if err := forEachRow(rows, set.applyParent); err != nil {
		return err
	}
	return set.flush()
}

func (set *organizationSet) importRow(row *rowResult) error {
	exported, err := set.findExported(row)
	if err != nil {
		return err
	}
	previous := exported
	if previous == nil {
		previous = set.findMatch(row)
	}
	var current organization.Organization
	if row.isUpdate = previous != nil; row.isUpdate {
		current = *previous
	}

	website, isValid := textnorm.NormalizeURL(row.Values["website"])
	if !isValid {
		row.addWarning("“%s” isn't a web address, so it is left out.", row.Values["website"])
		website = ""
	}
	row.Values["website"] = website
	setFields(row, map[string]*string{"name": &current.Name, "regNo": &current.RegNo, "email": &current.Email, "website": &current.Website})
	if current.Name == "" {
		return newRowError("It has no name.")
	}
	if err := checkEmails(row); err != nil {
		return err
	}
	if err := set.batch.applyDetails(row, &current.Details, exported != nil); err != nil {
		return err
	}
	if err := set.save(previous, &current); err != nil {
		return err
	}
	set.indexOrganization(&current)
	set.idsByRowNumber[row.Number] = current.ID
	return nil
}
