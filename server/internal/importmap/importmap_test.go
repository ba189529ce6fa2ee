package importmap_test

import (
	"encoding/json"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/importmap"
	"entente/server/internal/spreadsheet"
)

type values = map[string]string

func mapFile(t *testing.T, entity importmap.Entity, content string, options importmap.Options) (*importmap.Mapper, []importmap.Row) {
	t.Helper()
	table, err := importmap.ReadFile([]byte(content), "", "")
	require.NoError(t, err)
	mapper, err := importmap.NewMapper(table, entity, importmap.SuggestMapping(table, entity), options)
	require.NoError(t, err)
	var rows []importmap.Row
	for _, row := range table.Rows {
		rows = append(rows, mapper.MapRow(row))
	}
	return mapper, rows
}

func mapFirstRow(t *testing.T, entity importmap.Entity, content string) importmap.Row {
	t.Helper()
	_, rows := mapFile(t, entity, content, importmap.Options{BaseCurrency: "EUR"})
	return rows[0]
}

func TestMapRowConvertsAContact(t *testing.T) {
	for name, testCase := range map[string]struct {
		content  string
		expected values
	}{
		"HubSpot headers":                {"Record ID,LAST NAME,Phone Number,Associated Company\n7,Berg,555,Kade", values{"lastName": "Berg", "phone": "555", "organization": "Kade"}},
		"Title as the role":              {"Last Name,Title\nBerg,Buyer", values{"lastName": "Berg", "roleTitle": "Buyer"}},
		"Title as the honorific":         {"Last Name,Title\nBerg,Ms.", values{"lastName": "Berg", "salutation": "Ms."}},
		"a full name with particles":     {"Name\nZoë van der Meer", values{"firstName": "Zoë", "lastName": "van der Meer"}},
		"a full name, last name first":   {"Name;City\nMeer, Zoë;Ede", values{"firstName": "Zoë", "lastName": "Meer", "city": "Ede"}},
		"Name beside a first name":       {"Vorname;Name\nJürgen;Weiß", values{"firstName": "Jürgen", "lastName": "Weiß"}},
		"a Dutch name prefix":            {"Tussenvoegsel;Achternaam\nvan;Dijk", values{"lastName": "van Dijk"}},
		"an address with a display name": {"lastName,email\nBerg,Bo <BO@Kade.example>", values{"lastName": "Berg", "email": "bo@kade.example"}},
		"only a home address":            {"Last Name,Business City,Home City\nBerg,,Ede", values{"lastName": "Berg", "city": "Ede"}},
		"a Google mobile number":         {"Last Name,Phone 1 - Label,Phone 1 - Value\nBerg,Mobile,1 ::: 2", values{"lastName": "Berg", "mobilePhone": "1"}},
		"a German country name":          {"Nachname;Land\nBerg;Österreich", values{"lastName": "Berg", "country": "AT"}},
		"a missing-value marker":         {"lastName,email\nBerg,n/a", values{"lastName": "Berg"}},
		"a vCard":                        {"BEGIN:VCARD\nN:Berg;Bo\nTEL;FAX:1\nTEL;HOME:2\nTEL;WORK:3\nEND:VCARD", values{"firstName": "Bo", "lastName": "Berg", "phone": "3"}},
	} {
		t.Run(name, func(t *testing.T) {
			row := mapFirstRow(t, importmap.EntityContact, testCase.content)
			assert.Empty(t, row.SkipReason)
			assert.Equal(t, testCase.expected, row.Values)
		})
	}
}

func TestMapRowConvertsASale(t *testing.T) {
	for name, testCase := range map[string]struct {
		content  string
		expected values
	}{
		"a decimal comma":               {"Deal Name;Amount\nA;1.250,75", values{"title": "A", "amount": "1250.75"}},
		"a currency symbol":             {"Deal Name;Amount\nA;$12", values{"title": "A", "amount": "12", "currency": "USD"}},
		"a probability as a fraction":   {"Deal Name,Deal probability\nA,0.2", values{"title": "A", "probability": "20"}},
		"a Pipedrive stage and status":  {"Deal - Status,Deal - Stage\nWon,Proposal Made", values{"stage": "won"}},
		"an open Pipedrive status":      {"Deal - Status,Deal - Stage\nOpen,Proposal Made", values{"stage": "proposal"}},
		"a Salesforce stage and a date": {"Stage,Close Date\nNegotiation/Review,3/24/2027", values{"stage": "negotiation", "expectedClose": "2027-03-24"}},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, mapFirstRow(t, importmap.EntitySale, testCase.content).Values)
		})
	}
}

func TestMapRowNamesTheValueThatMakesARowUnusable(t *testing.T) {
	for content, expected := range map[string]string{
		"lastName,email\nBerg,bo@":                 "“bo@” isn't a valid e-mail address.",
		"lastName,email\nBerg,b o@kade.example":    "“b o@kade.example” isn't a valid e-mail address.",
		"lastName,startDate\nBerg,soon":            "Employed since must be a date, not “soon”.",
		"lastName,optOut\nBerg,maybe":              "Opted out must be yes or no, not “maybe”.",
		"lastName,zip\nBerg,123456789012345678901": "Postcode is longer than 20 characters.",
		"lastName,city\nBerg,Den,Haag":             "It has more values than there are column names. A value may contain a separator.",
	} {
		assert.Equal(t, expected, mapFirstRow(t, importmap.EntityContact, content).SkipReason)
	}
}

func TestMapRowWarnsAboutAnUnknownCountry(t *testing.T) {
	row := mapFirstRow(t, importmap.EntityContact, "lastName,country\nBerg,Atlantis")
	assert.Equal(t, []string{"“Atlantis” isn't a country we know, so it is left out."}, row.Warnings)
}

func TestMapRowDropsTheSystemGroupsOfGoogle(t *testing.T) {
	row := mapFirstRow(t, importmap.EntityContact, "Last Name,Labels\nBerg,* myContacts ::: Customers")
	assert.Equal(t, []string{"Customers"}, row.Lists["labels"])
}

func TestMapperAsksForADateOrderThatTheColumnDoesNotSettle(t *testing.T) {
	mapper, _ := mapFile(t, importmap.EntitySale, "Title,Close Date\nA,03/04/2027", importmap.Options{})
	question, _ := mapper.FindUnansweredQuestion()
	assert.Equal(t, importmap.Question{Option: "dateOrder", Header: "Close Date", Value: "03/04/2027"}, question)
}

func TestMapperUsesTheChosenDateOrder(t *testing.T) {
	_, rows := mapFile(t, importmap.EntitySale, "Title,Close Date\nA,03/04/2027", importmap.Options{Choices: importmap.Choices{DateOrder: spreadsheet.MonthFirst}})
	assert.Equal(t, "2027-03-04", rows[0].Values["expectedClose"])
}

func TestSuggestEntityReadsTheHeaders(t *testing.T) {
	for content, expected := range map[string]importmap.Entity{
		"Name,Company\na,b":     importmap.EntityContact,
		"Name,Website\na,b":     importmap.EntityOrganization,
		"Deal Name,Amount\na,1": importmap.EntitySale,
	} {
		table, err := importmap.ReadFile([]byte(content), "", "")
		require.NoError(t, err)
		assert.Equal(t, expected, importmap.SuggestEntity(table), content)
	}
}

func TestMapRowGivesTheExpectedValuesOfThePublicSamples(t *testing.T) {
	directory := os.Getenv("SAMPLE_DIRECTORY")
	if directory == "" {
		t.Skip("SAMPLE_DIRECTORY is not set")
	}
	var manifest struct {
		Files map[string]struct{ Rows []values }
	}
	content, err := os.ReadFile(filepath.Join(directory, "csv", "expected.json"))
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(content, &manifest))

	countryCodes := values{"Netherlands": "NL", "Germany": "DE", "United States": "US"}
	for fileName, file := range manifest.Files {
		t.Run(fileName, func(t *testing.T) {
			content, err := os.ReadFile(filepath.Join(directory, "csv", fileName))
			require.NoError(t, err)
			_, rows := mapFile(t, importmap.EntityContact, string(content), importmap.Options{})
			require.Len(t, rows, len(file.Rows))
			for index, expected := range file.Rows {
				actual := rows[index].Values
				for _, key := range []string{"firstName", "lastName", "email", "phone", "organization", "postcode", "city"} {
					assert.Equal(t, expected[key], actual[key], key)
				}
				assert.Equal(t, expected["title"], actual["roleTitle"])
				assert.Equal(t, expected["street"], actual["address"])
				assert.Equal(t, countryCodes[expected["country"]], actual["country"])
				assert.Empty(t, rows[index].SkipReason)
			}
		})
	}
}
