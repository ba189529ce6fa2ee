// Package importmap maps the columns of an uploaded file to the fields of a contact, organization
// or sale, and converts its rows to the values that are stored. It has no database access.
package importmap

import "slices"

// Entity is the kind of record that a file holds, by its name in the API.
type Entity string

// The entities that can be imported.
const (
	EntityContact      Entity = "contact"
	EntityOrganization Entity = "org"
	EntitySale         Entity = "sale"
)

// Kind selects how the cells of a field are converted.
type Kind string

// The kinds of field. Several columns can feed one field: a list collects them, multi-line text
// joins them, and any other kind takes the first that is filled.
const (
	KindText      Kind = "text"
	KindMultiline Kind = "multiline"
	KindPhone     Kind = "phone"
	KindEmail     Kind = "email"
	KindEmailList Kind = "emailList"
	KindURLList   Kind = "urlList"
	KindLabelList Kind = "labelList"
	KindCountry   Kind = "country"
	KindBoolean   Kind = "boolean"
	KindDate      Kind = "date"
	KindAmount    Kind = "amount"
	KindPercent   Kind = "percent"
	KindCurrency  Kind = "currency"
	KindStage     Kind = "stage"
)

// The headers under which an export carries the id and the version of each record.
const (
	IDHeader      = "Entente ID"
	VersionHeader = "Entente version"
)

// Field is a target to which a column can be mapped.
type Field struct {
	Key   string
	Label string
	Kind  Kind
	// MaxLength is the limit of the API for the field, in characters.
	MaxLength int
}

var (
	addressFields = []Field{
		{"address", "Street", KindMultiline, 500},
		{"postcode", "Postcode", KindText, 20},
		{"city", "City", KindText, 200},
		{"region", "Region", KindText, 200},
		{"country", "Country", KindCountry, 200},
	}
	relationFields = []Field{
		{"socialUrls", "Social profiles", KindURLList, 2000},
		{"labels", "Labels", KindLabelList, 2000},
		{"notes", "Notes", KindMultiline, 20000},
	}
	recordFields = []Field{
		{"owner", "Owner", KindText, 254},
		{"id", IDHeader, KindText, 36},
		{"version", VersionHeader, KindText, 36},
	}

	// The order matters: of two fields that know a header, the earlier one receives it.
	fieldsByEntity = map[Entity][]Field{
		EntityContact: slices.Concat([]Field{
			{"firstName", "First name", KindText, 200},
			{"middleName", "Middle name", KindText, 100},
			{"lastName", "Last name", KindText, 200},
			{"fullName", "Full name", KindText, 200},
			{"email", "E-mail", KindEmail, 2000},
			{"otherEmails", "Other e-mails", KindEmailList, 2000},
			{"phone", "Phone", KindPhone, 50},
			{"mobilePhone", "Mobile phone", KindPhone, 50},
			{"organization", "Organization", KindText, 200},
			{"roleTitle", "Role", KindText, 200},
			{"startDate", "Employed since", KindDate, 100},
			{"endDate", "Employed until", KindDate, 100},
			{"salutation", "Salutation", KindText, 100},
		}, addressFields, []Field{
			{"homeAddress", "Home street", KindMultiline, 500},
			{"homePostcode", "Home postcode", KindText, 20},
			{"homeCity", "Home city", KindText, 200},
			{"homeRegion", "Home region", KindText, 200},
			{"homeCountry", "Home country", KindCountry, 200},
			{"optOut", "Opted out", KindBoolean, 100},
		}, relationFields, recordFields),

		EntityOrganization: slices.Concat([]Field{
			{"name", "Name", KindText, 200},
			{"regNo", "Registration number", KindText, 50},
			{"email", "E-mail", KindEmail, 2000},
			{"phone", "Phone", KindPhone, 50},
			{"website", "Website", KindText, 2000},
			{"parent", "Part of", KindText, 200},
		}, addressFields, relationFields, recordFields),

		EntitySale: slices.Concat([]Field{
			{"title", "Title", KindText, 200},
			{"organization", "Organization", KindText, 200},
			{"contactEmail", "Contact e-mail", KindEmail, 2000},
			{"amount", "Amount", KindAmount, 100},
			{"currency", "Currency", KindCurrency, 100},
			{"stage", "Stage", KindStage, 200},
			{"probability", "Probability", KindPercent, 100},
			{"expectedClose", "Expected close", KindDate, 100},
			{"followUpDate", "Follow-up date", KindDate, 100},
			{"closedAt", "Closed on", KindDate, 100},
			{"lostReason", "Reason lost", KindText, 200},
		}, recordFields),
	}
)

// GetFields returns the fields of entity.
func GetFields(entity Entity) []Field {
	return fieldsByEntity[entity]
}

func findField(entity Entity, key string) (Field, bool) {
	index := slices.IndexFunc(fieldsByEntity[entity], func(field Field) bool { return field.Key == key })
	if index < 0 {
		return Field{}, false
	}
	return fieldsByEntity[entity][index], true
}
