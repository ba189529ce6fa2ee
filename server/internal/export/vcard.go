package export

import (
	"io"
	"slices"
	"strings"

	"entente/server/internal/importmap"
	"entente/server/internal/spreadsheet"
	"entente/server/internal/vcard"
)

// writeCards writes each row of a contact sheet as a vCard. Notes and labels are internal to the
// workspace, so a card that is handed to others has neither.
func writeCards(output io.Writer, sheet spreadsheet.Sheet) error {
	for row, err := range sheet.Rows {
		if err != nil {
			return err
		}
		values := make(map[string]string, len(row))
		for index, each := range sheet.Columns {
			values[each.Header] = row[index]
		}
		if err := vcard.Write(output, buildCard(values)); err != nil {
			return err
		}
	}
	return nil
}

func buildCard(values map[string]string) vcard.Card {
	buildValues := func(texts []string, types ...string) []vcard.TypedValue {
		var typedValues []vcard.TypedValue
		for _, value := range texts {
			typedValues = append(typedValues, vcard.TypedValue{Value: value, Types: types})
		}
		return typedValues
	}
	return vcard.Card{
		UID:          values[importmap.IDHeader],
		FullName:     strings.TrimSpace(values["First name"] + " " + values["Last name"]),
		Prefix:       values["Salutation"],
		FirstName:    values["First name"],
		LastName:     values["Last name"],
		Organization: values["Organization"],
		Title:        values["Role"],
		Emails: slices.Concat(
			buildValues([]string{values["E-mail"]}, "internet", "work", "pref"),
			buildValues(strings.Split(values["Other e-mails"], listSeparator), "internet")),
		Phones: slices.Concat(
			buildValues([]string{values["Phone"]}, "work", "voice"),
			buildValues([]string{values["Mobile phone"]}, "cell")),
		URLs: buildValues(strings.Fields(values["Social profiles"])),
		Addresses: []vcard.Address{{
			Street: values["Street"], Postcode: values["Postcode"], City: values["City"], Region: values["Region"],
			Country: values["Country"], Types: []string{"work"},
		}},
	}
}
