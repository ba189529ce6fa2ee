package wordmerge

import (
	"slices"
	"strings"
	"unicode"

	"entente/server/internal/mergefield"
	"entente/server/internal/textnorm"
)

// The mapping targets that are not merge fields.
const (
	targetEmpty = "empty"
	targetKeep  = "keep"
)

const (
	groupLetter   = "Letter"
	groupProposal = "Proposal"
	// groupLine holds the fields that make their table row repeat.
	groupLine = "Proposal line"
)

// fields are the merge fields of mail and letters, and those that only Word templates have.
var fields = slices.Concat(mergefield.Fields, []mergefield.Field{
	{Name: "recipientBlock", Label: "Name, organization and address", Group: groupLetter},
	{Name: "greeting", Label: "Greeting line", Group: groupLetter},

	{Name: "proposalNumber", Label: "Proposal number", Group: groupProposal},
	{Name: "introduction", Label: "Introduction", Group: groupProposal},
	{Name: "terms", Label: "Terms", Group: groupProposal},
	{Name: "subtotal", Label: "Subtotal", Group: groupProposal},
	{Name: "taxTotal", Label: "Tax", Group: groupProposal},
	{Name: "total", Label: "Total", Group: groupProposal},

	{Name: "lineNumber", Label: "Line number", Group: groupLine},
	{Name: "lineDescription", Label: "Product and description", Group: groupLine},
	{Name: "lineQuantity", Label: "Quantity", Group: groupLine},
	{Name: "lineUnitPrice", Label: "Unit price", Group: groupLine},
	{Name: "lineDiscount", Label: "Discount", Group: groupLine},
	{Name: "lineTaxRate", Label: "Tax rate", Group: groupLine},
	{Name: "lineTotal", Label: "Line amount", Group: groupLine},
})

// aliasesByField holds the names of Word's own address list in English, Dutch and German. The name
// and the label of a field always match.
var aliasesByField = map[string][]string{
	"firstName":    {"Voornaam", "Vorname"},
	"lastName":     {"Surname", "Achternaam", "Nachname"},
	"fullName":     {"Name", "Naam", "Contact"},
	"salutation":   {"Title", "Titel", "Aanhef", "Anrede"},
	"roleTitle":    {"Job Title", "Functie", "Position"},
	"email":        {"E-mail Address", "E-mailadres", "E-Mail-Adresse"},
	"phone":        {"Work Phone", "Business Phone", "Telefoon", "Telefoon op werk", "Telefon", "Telefon geschäftlich"},
	"organization": {"Company", "Company Name", "Organisation", "Bedrijf", "Bedrijfsnaam", "Firma", "Firmenname"},
	"address":      {"Address Line 1", "Address 1", "Street", "Adres", "Adresregel 1", "Adresszeile 1", "Straße"},
	"postcode":     {"ZIP", "ZIP Code", "Postal Code", "Postleitzahl", "PLZ"},
	"city":         {"Plaats", "Woonplaats", "Ort"},
	"region":       {"State", "Provincie", "Bundesland/Kanton"},
	"country":      {"Country or Region", "Land", "Land of regio", "Land/Region"},
	"today":        {"Date", "Datum"},
}

func findField(name string) (mergefield.Field, bool) {
	index := slices.IndexFunc(fields, func(field mergefield.Field) bool { return field.Name == name })
	if index < 0 {
		return mergefield.Field{}, false
	}
	return fields[index], true
}

// suggestField returns the merge field that a name in a template stands for, or nothing.
func suggestField(templateName string) string {
	// Word's own ADDRESSBLOCK includes the name, unlike the merge field addressBlock.
	if templateName == "AddressBlock" {
		return "recipientBlock"
	}
	for _, field := range fields {
		for _, name := range append([]string{field.Name, field.Label}, aliasesByField[field.Name]...) {
			if normalizeName(name) == normalizeName(templateName) {
				return field.Name
			}
		}
	}
	return ""
}

func normalizeName(name string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return character
		}
		return -1
	}, textnorm.Fold(name))
}
