package trash_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/testutil"
)

type object = testutil.Object

func listItems(client *testutil.Client, query string) []object {
	return client.Get("/trash?" + query).RequireStatus(http.StatusOK).GetObject().GetObjects("items")
}

func pluckIDs(items []object) []string {
	ids := []string{}
	for _, item := range items {
		ids = append(ids, item.GetObject("record").GetID())
	}
	return ids
}

func createDeleted(client *testutil.Client, entity string, fields object) string {
	id := client.CreateRecord(entity, fields).GetID()
	client.DeleteRecord(entity, id)
	return id
}

// createEmployment makes Zoë Brûlé the buyer at Kade.
func createEmployment(client *testutil.Client) object {
	return client.CreateRecord("employments", object{
		"contactId":      client.CreateRecord("contacts", object{"firstName": "Zoë", "lastName": "Brûlé"}).GetID(),
		"organizationId": client.CreateRecord("organizations", object{"name": "Kade"}).GetID(),
		"roleTitle":      "Buyer",
		"startDate":      "2020-01-01",
	})
}

func TestPagesListAllKindsLatestFirst(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Admin
	contactID := createDeleted(client, "contacts", object{"lastName": "Berg"})
	labelID := createDeleted(client, "labels", object{"name": "Old"})
	organizationID := createDeleted(client, "organizations", object{"name": "Kade"})

	actual := client.ListAllPages("trash", url.Values{"limit": {"2"}})

	assert.Equal(t, []string{organizationID, labelID, contactID}, pluckIDs(actual))
}

func TestItemNamesTheUserWhoDeletedIt(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	tenant.Admin.DeleteRecord("contacts", tenant.Sales.CreateRecord("contacts", object{"lastName": "Berg"}).GetID())

	actual := listItems(tenant.Sales, "")[0].GetObject("record")

	assert.Equal(t, tenant.Admin.GetUserID(), actual["updatedBy"])
	assert.NotEmpty(t, actual["deletedAt"])
}

func TestRestoredRecordLeavesTheTrash(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales

	client.RestoreRecord("contacts", createDeleted(client, "contacts", object{"lastName": "Berg"}))

	assert.Empty(t, listItems(client, ""))
}

func TestRecordHiddenWithItsParentIsNotListed(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	contactID := createEmployment(client).GetString("contactId")

	client.DeleteRecord("contacts", contactID)

	assert.Equal(t, []string{contactID}, pluckIDs(listItems(client, "")))
}

func TestMergedRecordIsNotListed(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	kept := client.CreateRecord("contacts", object{"lastName": "Berg"})
	merged := client.CreateRecord("contacts", object{"lastName": "de Berg"})

	client.Post("/contacts/"+kept.GetID()+"/merge", object{
		"mergedId": merged.GetID(), "keptUpdatedAt": kept["updatedAt"], "mergedUpdatedAt": merged["updatedAt"],
	}).RequireStatus(http.StatusOK)

	assert.Empty(t, listItems(client, ""))
}

func TestEntityFilterKeepsTheListOfEntities(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	contactID := createDeleted(client, "contacts", object{"lastName": "Berg"})
	createDeleted(client, "organizations", object{"name": "Kade"})

	actual := client.Get("/trash?entity=contacts").RequireStatus(http.StatusOK).GetObject()

	assert.Equal(t, []string{contactID}, pluckIDs(actual.GetObjects("items")))
	assert.ElementsMatch(t, []any{"contacts", "organizations"}, actual["entities"])
}

func TestRecordIDSelectsOneRecord(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	expected := createDeleted(client, "contacts", object{"lastName": "Berg"})
	createDeleted(client, "contacts", object{"lastName": "Smit"})

	assert.Equal(t, []string{expected}, pluckIDs(listItems(client, "entity=contacts&recordId="+expected)))
}

func TestSearchFindsAnEmploymentByItsContactIgnoringAccents(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	employmentID := createEmployment(client).GetID()
	client.DeleteRecord("employments", employmentID)
	createDeleted(client, "contacts", object{"lastName": "Buyer"})

	assert.Equal(t, []string{employmentID}, pluckIDs(listItems(client, "search=BRULE+buyer")))
}

func TestSearchTreatsWildcardsAsText(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	createDeleted(client, "contacts", object{"lastName": "Berg"})

	assert.Empty(t, listItems(client, "search=%25"))
}

func TestOnlyOwnerAndAdminCanRestore(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	createDeleted(tenant.Sales, "contacts", object{"lastName": "Berg"})

	assert.Equal(t, true, listItems(tenant.Sales, "")[0]["canRestore"])
	assert.Equal(t, true, listItems(tenant.Admin, "")[0]["canRestore"])
	assert.Equal(t, false, listItems(tenant.Manager, "")[0]["canRestore"])
}

func TestUnsharedRecordIsListedOnlyForItsOwner(t *testing.T) {
	t.Parallel()
	for entity, fields := range map[string]object{
		"queries":   {"name": "Mine", "entity": "contact", "criteria": []any{}},
		"templates": {"name": "Mine", "kind": "letter", "body": "Hello"},
	} {
		t.Run(entity, func(t *testing.T) {
			t.Parallel()
			tenant := testutil.CreateTenant(t)
			id := createDeleted(tenant.Sales, entity, fields)

			adminPage := tenant.Admin.Get("/trash").RequireStatus(http.StatusOK).GetObject()

			assert.Equal(t, []string{id}, pluckIDs(listItems(tenant.Sales, "")))
			assert.Empty(t, adminPage["items"])
			assert.Empty(t, adminPage["entities"])
		})
	}
}

func TestPrerequisitesAreInTheOrderOfTheirRestore(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	employment := createEmployment(client)
	organizationID := employment.GetString("organizationId")
	saleID := client.CreateRecord("sales", object{"title": "Pilot", "organizationId": organizationID, "amount": "10"}).GetID()
	createDeleted(client, "sale-participants", object{"saleId": saleID, "contactId": employment["contactId"], "role": "user"})
	client.DeleteRecord("sales", saleID)
	client.DeleteRecord("organizations", organizationID)

	item := listItems(client, "entity=sale-participants")[0]

	require.Equal(t, []string{organizationID, saleID}, pluckIDs(item.GetObjects("prerequisites")))
	for _, each := range append(item.GetObjects("prerequisites"), item) {
		client.RestoreRecord(each.GetString("entity"), each.GetObject("record").GetID())
	}
}

func TestDeletedEndOfAConnectionIsAPrerequisite(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	employment := createEmployment(client)
	organizationID := employment.GetString("organizationId")
	createDeleted(client, "connections", object{
		"fromType": "contact", "fromId": employment["contactId"], "toType": "org", "toId": organizationID, "kind": "advisor",
	})
	client.DeleteRecord("organizations", organizationID)

	actual := listItems(client, "entity=connections&search=kade")[0].GetObjects("prerequisites")

	assert.Equal(t, []string{organizationID}, pluckIDs(actual))
}

func TestInvalidParameterIsRefused(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Admin

	client.Get("/trash?entity=notifications").RequireFieldError("entity")
	client.Get("/trash?cursor=x").RequireFieldError("cursor")
}
