package history_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/testutil"
)

type object = testutil.Object

// listEntries reads pages of two entries, so that each test crosses a page boundary.
func listEntries(client *testutil.Client, entity, id string) []object {
	return client.ListAllPages("history", url.Values{"entity": {entity}, "recordId": {id}, "limit": {"2"}})
}

func createEmployment(client *testutil.Client) object {
	return client.CreateRecord("employments", object{
		"contactId":      client.CreateRecord("contacts", object{"lastName": "Berg"}).GetID(),
		"organizationId": client.CreateRecord("organizations", object{"name": "Kade"}).GetID(),
		"roleTitle":      "Buyer",
		"startDate":      "2020-01-01",
	})
}

func TestEntriesAreLatestFirst(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	contact := client.CreateRecord("contacts", object{"lastName": "Berg"})
	client.UpdateRecord("contacts", contact, object{"notes": "Sails"})
	client.DeleteRecord("contacts", contact.GetID())
	client.RestoreRecord("contacts", contact.GetID())

	actual := listEntries(client, "contacts", contact.GetID())

	assert.Equal(t, []string{"restore", "delete", "update", "create"}, testutil.PluckStrings(actual, "action"))
}

func TestUpdateHasItsAuthorAndBothValues(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	contact := tenant.Sales.CreateRecord("contacts", object{"lastName": "Berg"})
	updated := tenant.Manager.UpdateRecord("contacts", contact, object{"lastName": "de Berg"})

	actual := listEntries(tenant.Marketing, "contacts", contact.GetID())[0]

	assert.Equal(t, tenant.Manager.GetUserID(), actual["changedBy"])
	assert.Equal(t, updated["updatedAt"], actual["changedAt"])
	assert.Equal(t, map[string]any{"lastName": map[string]any{"old": "Berg", "new": "de Berg"}}, actual["fields"])
}

func TestHistoryOfARelationIncludesOnlyItsOwnEmployments(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	employment := createEmployment(client)
	client.DeleteRecord("employments", employment.GetID())
	createEmployment(client)

	for entity, jsonName := range map[string]string{"contacts": "contactId", "organizations": "organizationId"} {
		actual := listEntries(client, entity, employment.GetString(jsonName))

		assert.Equal(t, []string{"employments", "employments", entity}, testutil.PluckStrings(actual, "entity"))
	}
}

func TestEntryHasTheRecordAsItThenWas(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	employment := createEmployment(client)
	employment = client.UpdateRecord("employments", employment, object{"roleTitle": "Manager"})
	client.UpdateRecord("employments", employment, object{"roleTitle": "Director"})

	entries := listEntries(client, "contacts", employment.GetString("contactId"))

	require.Len(t, entries, 4)
	for index, expected := range []string{"Director", "Manager", "Buyer"} {
		assert.Equal(t, expected, entries[index].GetObject("record")["roleTitle"])
	}
}

func TestMergeNamesTheMergedRecord(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	kept := client.CreateRecord("contacts", object{"lastName": "Berg"})
	merged := client.CreateRecord("contacts", object{"lastName": "de Berg"})
	client.Post("/contacts/"+kept.GetID()+"/merge", object{
		"mergedId": merged.GetID(), "keptUpdatedAt": kept["updatedAt"], "mergedUpdatedAt": merged["updatedAt"],
	}).RequireStatus(http.StatusOK)

	actual := listEntries(client, "contacts", kept.GetID())[0]

	assert.Equal(t, "merge", actual["action"])
	assert.Equal(t, "de Berg", actual.GetObject("fields").GetObject("mergedRecord")["old"])
}

func TestEntityWithPrivateDataIsRefused(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Admin

	for _, entity := range []string{"users", "preferences", "queries", "templates", "outgoing-mails"} {
		client.Get("/history?entity=" + entity + "&recordId=" + client.GetUserID()).RequireFieldError("entity")
	}
}

func TestRecordOfAnotherTenantIsNotFound(t *testing.T) {
	t.Parallel()
	id := testutil.CreateTenant(t).Sales.CreateRecord("contacts", object{"lastName": "Berg"}).GetID()

	testutil.CreateTenant(t).Admin.Get("/history?entity=contacts&recordId=" + id).RequireStatus(http.StatusNotFound)
}
