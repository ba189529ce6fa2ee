package tenant_test

import (
	"net/http"
	"testing"

	"entente/server/internal/testutil"
)

func changeCurrency(admin *testutil.Client) *testutil.Response {
	return admin.PatchRecord("workspaces", admin.ListRecords("workspaces")[0], testutil.Object{"currency": "USD"})
}

func createFavour(client *testutil.Client, value any) {
	contactID := client.CreateRecord("contacts", testutil.Object{"lastName": "Berg"}).GetID()
	client.CreateRecord("favours", testutil.Object{
		"contactId": contactID, "direction": "given", "description": "Tickets", "date": "2027-01-05", "value": value,
	})
}

func TestBaseCurrencyCannotChangeOnceAProductHasAPrice(t *testing.T) {
	t.Parallel()
	admin := testutil.CreateTenant(t).Admin
	admin.CreateRecord("products", testutil.Object{"name": "Sensor", "unitPrice": "120"})

	changeCurrency(admin).RequireFieldError("currency")
}

func TestBaseCurrencyCannotChangeOnceATargetExists(t *testing.T) {
	t.Parallel()
	admin := testutil.CreateTenant(t).Admin
	admin.CreateRecord("sales-targets", testutil.Object{"month": "2027-01-01", "amount": "1000"})

	changeCurrency(admin).RequireFieldError("currency")
}

func TestBaseCurrencyCannotChangeOnceAFavourHasAValue(t *testing.T) {
	t.Parallel()
	admin := testutil.CreateTenant(t).Admin
	createFavour(admin, "80")

	changeCurrency(admin).RequireFieldError("currency")
}

func TestBaseCurrencyChangesWhileNoAmountDependsOnIt(t *testing.T) {
	t.Parallel()
	admin := testutil.CreateTenant(t).Admin
	createFavour(admin, nil)

	changeCurrency(admin).RequireStatus(http.StatusOK)
}
