// Package mergefield substitutes {{field}} and {{field|fallback}} tokens in mail, letters, labels
// and Word documents. It does no database access; package template loads the values.
package mergefield

import "slices"

// Values maps a field name to its plain, unescaped text for one record.
type Values map[string]string

// Field is a name that a template may use. Label and Group are shown in the field picker.
type Field struct {
	Name  string
	Label string
	Group string
}

const (
	groupContact      = "Contact"
	groupAddress      = "Address"
	groupOrganization = "Organization"
	groupSale         = "Sale"
	groupSender       = "You"
)

// Fields lists every known field, in the order of the field picker.
var Fields = []Field{
	{"firstName", "First name", groupContact},
	{"lastName", "Last name", groupContact},
	{"fullName", "Full name", groupContact},
	{"salutation", "Salutation", groupContact},
	{"roleTitle", "Role", groupContact},
	{"email", "E-mail", groupContact},
	{"phone", "Phone", groupContact},
	{"mobilePhone", "Mobile phone", groupContact},

	{"organization", "Organization name", groupOrganization},
	{"regNo", "Registration number", groupOrganization},
	{"website", "Website", groupOrganization},

	{"addressBlock", "Full address", groupAddress},
	{"address", "Street and number", groupAddress},
	{"postcode", "Postcode", groupAddress},
	{"city", "City", groupAddress},
	{"region", "Region", groupAddress},
	{"country", "Country", groupAddress},

	{"saleTitle", "Sale title", groupSale},
	{"saleAmount", "Amount", groupSale},
	{"expectedClose", "Expected close", groupSale},
	{"validUntil", "Valid until", groupSale},

	{"senderName", "Your name", groupSender},
	{"senderEmail", "Your e-mail", groupSender},
	{"workspace", "Your company", groupSender},
	{"workspaceAddress", "Your company's address", groupSender},
	{"today", "Today's date", groupSender},
}

// IsKnown reports whether name is one of Fields. Names are case-sensitive.
func IsKnown(name string) bool {
	return slices.ContainsFunc(Fields, func(field Field) bool { return field.Name == name })
}
