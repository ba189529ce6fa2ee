package search_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"entente/server/internal/testutil"
)

type object = testutil.Object

func search(client *testutil.Client, query string) object {
	return client.Get("/search?query=" + url.QueryEscape(query)).RequireStatus(http.StatusOK).GetObject()
}

func TestSearchFindsContacts(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	client.CreateRecord("contacts", object{
		"firstName": "Şule", "lastName": "Żółć", "city": "Malmö", "email": "sule@kade.example",
		"otherEmails": []string{"sz@molen.example"}, "phone": "+31 (0)20 123 4567",
	})
	client.CreateRecord("contacts", object{"firstName": "Bo", "lastName": "O'Dell", "mobilePhone": "06-98 76 54 32"})
	expectedByQuery := map[string][]string{
		"ZOLC":            {"Żółć"},
		"zolc şule":       {"Żółć"},
		"malmo":           {"Żółć"},
		"@kade.example":   {"Żółć"},
		"sz@molen":        {"Żółć"},
		"020-1234567":     {"Żółć"},
		"+31201234567":    {"Żółć"},
		"0031 20 123":     {"Żółć"},
		"+31 6 9876 5432": {"O'Dell"},
		"0698765432":      {"O'Dell"},
		"o’dell":          {"O'Dell"},
		"l":               {"O'Dell", "Żółć"},
		"bo malmo":        {},
		"%":               {},
		"_":               {},
	}
	for query, expected := range expectedByQuery {
		assert.Equal(t, expected, testutil.PluckStrings(search(client, query).GetObjects("contacts"), "lastName"), query)
	}
}

func TestSearchFindsOrganizations(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	client.CreateRecord("organizations", object{"name": "Kade", "city": "Delft", "regNo": "01234567", "phone": "015 212 0000"})
	client.CreateRecord("organizations", object{"name": "Molen"})

	for _, query := range []string{"kad", "delft", "01234567", "+31152120000"} {
		assert.Equal(t, []string{"Kade"}, testutil.PluckStrings(search(client, query).GetObjects("organizations"), "name"), query)
	}
}

func TestSearchOmitsDeletedRecords(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	client.DeleteRecord("contacts", client.CreateRecord("contacts", object{"lastName": "Berg"}).GetID())

	assert.Empty(t, search(client, "berg").GetObjects("contacts"))
}

func TestEmptySearchPagesByNameIgnoringCaseAndAccents(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	for _, lastName := range []string{"Zeeman", "de Vries", "Åberg", "Øst", "Berg", "Berg"} {
		client.CreateRecord("contacts", object{"lastName": lastName})
	}

	actual := client.ListAllPages("contacts", url.Values{"search": {""}, "limit": {"2"}})

	assert.Equal(t, []string{"Åberg", "Berg", "Berg", "de Vries", "Øst", "Zeeman"}, testutil.PluckStrings(actual, "lastName"))
}
