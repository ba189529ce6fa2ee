package importmap

import (
	"slices"
	"strings"

	"entente/server/internal/spreadsheet"
	"entente/server/internal/textdecode"
	"entente/server/internal/vcard"
)

// MaxRowCount is the largest number of rows or cards in one file.
const MaxRowCount = 10000

var cardHeaders = []string{
	"Salutation", "First name", "Middle name", "Last name", "Full name", "E-mail", "Other e-mails", "Phone", "Mobile phone",
	"Organization", "Role", "Street", "Postcode", "City", "Region", "Country", "Social profiles", "Labels", "Notes",
}

// ReadFile reads a CSV, XLSX or vCard file as a table. encoding and sheetName are the choices of
// the user, or empty. A fault of the file is a *spreadsheet.FileError.
func ReadFile(content []byte, encoding, sheetName string) (*spreadsheet.Table, error) {
	if !vcard.HasSignature(content) {
		return spreadsheet.Read(content, spreadsheet.ReadOptions{
			MaxRowCount: MaxRowCount, IsKnownHeader: IsKnownHeader, Encoding: encoding, SheetName: sheetName,
		})
	}
	text, usedEncoding, err := textdecode.Decode(content, encoding)
	if err != nil {
		return nil, err
	}
	cards, err := vcard.Parse(text)
	if err != nil {
		return nil, &spreadsheet.FileError{Message: "This vCard file is damaged. Export it again from your address book."}
	}
	if len(cards) > MaxRowCount {
		return nil, spreadsheet.NewRowLimitError(MaxRowCount)
	}
	table := &spreadsheet.Table{Headers: cardHeaders, Encoding: usedEncoding}
	for index, card := range cards {
		table.Rows = append(table.Rows, spreadsheet.Row{Number: index + 1, Cells: convertCard(card)})
	}
	return table, nil
}

// convertCard returns the cells of card in the order of cardHeaders.
func convertCard(card vcard.Card) []string {
	emails := selectValues(card.Emails, func([]string) bool { return true })
	mobilePhones := selectValues(card.Phones, func(types []string) bool { return slices.Contains(types, "cell") })
	phones := selectValues(card.Phones, func(types []string) bool {
		return !slices.Contains(types, "cell") && !slices.Contains(types, "fax") && !slices.Contains(types, "pager")
	})
	var address vcard.Address
	if len(card.Addresses) > 0 {
		address = slices.MaxFunc(card.Addresses, func(first, second vcard.Address) int {
			return rankTypes(first.Types) - rankTypes(second.Types)
		})
	}
	// A company card repeats the organization as its formatted name.
	if card.FullName == card.Organization {
		card.FullName = ""
	}
	cells := []string{
		card.Prefix, card.FirstName, card.MiddleName, card.LastName, card.FullName,
		getFirst(emails), strings.Join(emails[min(len(emails), 1):], "; "), getFirst(phones), getFirst(mobilePhones),
		card.Organization, card.Title, address.Street, address.Postcode, address.City, address.Region, address.Country,
		strings.Join(selectValues(card.URLs, func([]string) bool { return true }), " "),
		strings.Join(card.Categories, "; "), card.Note,
	}
	for index, cell := range cells {
		cells[index] = strings.ReplaceAll(cell, "\x00", "")
	}
	return cells
}

// selectValues returns the non-empty values whose types match, work and preferred ones first.
func selectValues(items []vcard.TypedValue, matchesTypes func([]string) bool) []string {
	var values []string
	for _, item := range slices.SortedStableFunc(slices.Values(items), func(first, second vcard.TypedValue) int {
		return rankTypes(second.Types) - rankTypes(first.Types)
	}) {
		if item.Value != "" && matchesTypes(item.Types) {
			values = append(values, item.Value)
		}
	}
	return values
}

func rankTypes(types []string) int {
	rank := 0
	if slices.Contains(types, "work") {
		rank += 2
	}
	if slices.Contains(types, "pref") {
		rank++
	}
	return rank
}

func getFirst(values []string) string {
	if len(values) == 0 {
		return ""
	}
	return values[0]
}
