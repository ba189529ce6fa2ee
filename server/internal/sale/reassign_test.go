package sale_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"entente/server/internal/principal"
	"entente/server/internal/testutil"
)

func reassignSales(client, owner *testutil.Client, sales ...object) *testutil.Response {
	return client.Post("/sales/reassign", object{"ids": testutil.PluckStrings(sales, "id"), "ownerId": owner.GetUserID()})
}

func TestReassignMovesOnlyTheOwnersOpenActivities(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	sale := createSale(tenant.Sales, nil)
	createActivity := func(client *testutil.Client, subject string, isDone bool) {
		client.CreateRecord("activities", object{
			"type": "call", "subject": subject, "startAt": "2027-01-04T09:00:00Z", "saleId": sale.GetID(), "done": isDone,
		})
	}
	createActivity(tenant.Sales, "Open", false)
	createActivity(tenant.Sales, "Done", true)
	createActivity(tenant.Marketing, "A colleague's", false)

	actual := reassignSales(tenant.Manager, tenant.Admin, sale).RequireStatus(http.StatusOK).GetObject()

	assert.Equal(t, []string{tenant.Admin.GetUserID()}, testutil.PluckStrings(actual.GetChangedRecords("sales"), "ownerId"))
	assert.Equal(t, []string{"Open"}, testutil.PluckStrings(actual.GetChangedRecords("activities"), "subject"))
}

func TestReassignNotifiesTheNewOwnerOnce(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	colleague := tenant.AddUser(principal.RoleSales, "Bo Berg")

	reassignSales(tenant.Manager, colleague, createSale(tenant.Sales, nil), createSale(tenant.Sales, nil)).RequireStatus(http.StatusOK)

	expected := []string{tenant.Manager.User.Name + " assigned 2 sales to you"}
	assert.Equal(t, expected, testutil.PluckStrings(colleague.ListRecords("notifications"), "title"))
}

func TestReassignChangesNothingWhenOneSaleIsForbidden(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	ownSale := createSale(tenant.Sales, nil)

	reassignSales(tenant.Sales, tenant.Admin, ownSale, createSale(tenant.Manager, nil)).RequireStatus(http.StatusForbidden)

	assert.Equal(t, ownSale, tenant.Sales.GetRecord("sales", ownSale.GetID()))
}

func TestReassignRefusesAnotherTenantsSale(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	reassignSales(tenant.Manager, tenant.Sales, createSale(testutil.CreateTenant(t).Sales, nil)).RequireFieldError("ids")
}
