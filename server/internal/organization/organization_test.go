package organization_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"entente/server/internal/testutil"
)

type object = testutil.Object

func createOrganization(client *testutil.Client, name string, parent object) object {
	return client.CreateRecord("organizations", object{"name": name, "parentId": parent["id"]})
}

func TestNameIsRequired(t *testing.T) {
	t.Parallel()
	testutil.CreateTenant(t).Sales.Post("/organizations", object{"name": " "}).RequireFieldError("name")
}

func TestWebsiteGetsAScheme(t *testing.T) {
	t.Parallel()
	actual := testutil.CreateTenant(t).Sales.CreateRecord("organizations", object{"name": "Kade", "website": "kade.example"})

	assert.Equal(t, "https://kade.example", actual["website"])
}

func TestOnlyAdminChangesParent(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	parent := createOrganization(tenant.Manager, "Kade Holding", nil)
	child := createOrganization(tenant.Admin, "Kade", parent)

	tenant.Manager.Post("/organizations", object{"name": "Molen", "parentId": parent.GetID()}).RequireStatus(http.StatusForbidden)
	tenant.Manager.PatchRecord("organizations", child, object{"parentId": nil}).RequireStatus(http.StatusForbidden)
	tenant.Manager.UpdateRecord("organizations", child, object{"city": "Delft", "parentId": parent.GetID()})
}

func TestParentThatCreatesCycleIsRefused(t *testing.T) {
	t.Parallel()
	admin := testutil.CreateTenant(t).Admin
	top := createOrganization(admin, "A", nil)
	middle := createOrganization(admin, "B", top)
	bottom := createOrganization(admin, "C", middle)

	for _, parent := range []object{top, middle, bottom} {
		admin.PatchRecord("organizations", top, object{"parentId": parent.GetID()}).
			RequireError(http.StatusUnprocessableEntity, "concern_cycle")
	}
}

func TestParentIsDeletedOnlyAfterDetachingChildren(t *testing.T) {
	t.Parallel()
	admin := testutil.CreateTenant(t).Admin
	parent := createOrganization(admin, "Kade Holding", nil)
	child := createOrganization(admin, "Kade", parent)

	admin.Delete("/organizations/"+parent.GetID()).RequireError(http.StatusUnprocessableEntity, "has_children")
	admin.UpdateRecord("organizations", child, object{"parentId": nil})
	admin.DeleteRecord("organizations", parent.GetID())
}

func TestRestoreDetachesFromDeletedParent(t *testing.T) {
	t.Parallel()
	admin := testutil.CreateTenant(t).Admin
	parent := createOrganization(admin, "Kade Holding", nil)
	child := createOrganization(admin, "Kade", parent)
	admin.DeleteRecord("organizations", child.GetID())
	admin.DeleteRecord("organizations", parent.GetID())

	assert.Nil(t, admin.RestoreRecord("organizations", child.GetID())["parentId"])
}

func TestBulkUpdateSkipsDeletedOrganizations(t *testing.T) {
	t.Parallel()
	admin := testutil.CreateTenant(t).Admin
	labelID := admin.CreateRecord("labels", object{"name": "Customer"}).GetID()
	kept, deleted := createOrganization(admin, "Kade", nil), createOrganization(admin, "Molen", nil)
	admin.DeleteRecord("organizations", deleted.GetID())

	changeSet := admin.Post("/organizations/bulk-update", object{
		"ids": []string{kept.GetID(), deleted.GetID()}, "addLabels": []string{labelID},
	}).RequireStatus(http.StatusOK).GetObject()

	assert.Equal(t, []string{"Kade"}, testutil.PluckStrings(changeSet.GetChangedRecords("organizations"), "name"))
}
