package sale_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"entente/server/internal/testutil"
)

func TestNewWorkspaceHasLostReasons(t *testing.T) {
	t.Parallel()
	actual := testutil.CreateTenant(t).Sales.ListRecords("lost-reasons")

	assert.Contains(t, testutil.PluckStrings(actual, "name"), "Price")
}

func TestListsRefuseRolesThatDoNotKeepThem(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	tenant.Manager.Post("/lost-reasons", object{"name": "Too far"}).RequireStatus(http.StatusForbidden)
	tenant.Sales.Post("/exchange-rates", object{"currency": "USD", "rate": "0.9"}).RequireStatus(http.StatusForbidden)
	tenant.Sales.Post("/sales-targets", object{"month": "2027-01-01", "amount": "1"}).RequireStatus(http.StatusForbidden)
}

func TestLostReasonIsUniqueIgnoringCase(t *testing.T) {
	t.Parallel()
	testutil.CreateTenant(t).Admin.Post("/lost-reasons", object{"name": " price "}).RequireFieldError("name")
}

func TestRateIsFrozenWhenASaleCloses(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Manager
	rate := client.CreateRecord("exchange-rates", object{"currency": "USD", "rate": "0.9"})
	won := client.UpdateRecord("sales", createSale(client, object{"currency": "USD"}), object{"stage": "won"})
	client.UpdateRecord("exchange-rates", rate, object{"rate": "0.5"})

	actual := client.UpdateRecord("sales", won, object{"title": "Pumps"})

	assert.Equal(t, "0.9", actual["exchangeRate"])
}

func TestFirstRateIsFrozenOnSalesThatClosedWithoutOne(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Manager
	won := createSale(client, object{"currency": "USD", "stage": "won"})

	client.CreateRecord("exchange-rates", object{"currency": "USD", "rate": "0.9"})

	assert.Subset(t, client.GetRecord("sales", won.GetID()), object{"exchangeRate": "0.9", "updatedAt": won["updatedAt"]})
}

func TestBaseCurrencyTakesNoRate(t *testing.T) {
	t.Parallel()
	testutil.CreateTenant(t).Manager.Post("/exchange-rates", object{"currency": "EUR", "rate": "2"}).RequireFieldError("currency")
}

func TestBaseCurrencyCannotChangeOnceARateExists(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Admin
	client.CreateRecord("exchange-rates", object{"currency": "USD", "rate": "0.9"})

	client.PatchRecord("workspaces", client.ListRecords("workspaces")[0], object{"currency": "USD"}).RequireFieldError("currency")
}

func TestTeamHasOneTargetPerMonth(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Manager
	client.CreateRecord("sales-targets", object{"month": "2027-01-01", "amount": "1000"})

	client.Post("/sales-targets", object{"month": "2027-01-01", "amount": "2000"}).RequireFieldError("month")
}

func TestPersonIsInvolvedOnce(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	contact := client.CreateRecord("contacts", object{"lastName": "Berg"})
	fields := object{"saleId": createSale(client, nil).GetID(), "contactId": contact.GetID(), "role": "champion"}
	client.CreateRecord("sale-participants", fields)

	client.Post("/sale-participants", fields).RequireFieldError("contactId")
}

func TestOnlyEditorsOfASaleAddPeople(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	contact := tenant.Sales.CreateRecord("contacts", object{"lastName": "Berg"})

	tenant.Sales.Post("/sale-participants", object{
		"saleId": createSale(tenant.Manager, nil).GetID(), "contactId": contact.GetID(), "role": "champion",
	}).RequireStatus(http.StatusForbidden)
}
