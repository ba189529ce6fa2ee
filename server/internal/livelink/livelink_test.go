package livelink_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"entente/server/internal/testutil"
)

type object = testutil.Object

func createLink(client *testutil.Client, body object) object {
	return client.Post("/live-links", body).RequireStatus(http.StatusCreated).GetObject()
}

func fetchLink(t *testing.T, link object) *testutil.Response {
	t.Helper()
	return testutil.NewAnonymousClient(t).Get(strings.Replace(link.GetString("url"), ".xlsx", ".csv", 1))
}

func createSharedQuery(client *testutil.Client) object {
	criteria := []object{{"field": "city", "op": "equals", "value": "Delft"}}
	return client.CreateRecord("queries", object{"name": "Delft", "entity": "contact", "criteria": criteria, "shared": true})
}

func TestALinkServesTheCurrentResultsOfItsQuery(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	link := createLink(client, object{"queryId": createSharedQuery(client).GetID()})
	client.CreateRecord("contacts", object{"lastName": "Berg", "city": "Delft"})
	client.CreateRecord("contacts", object{"lastName": "Vos", "city": "Gouda"})

	actual := string(fetchLink(t, link).RequireStatus(http.StatusOK).Body)

	assert.Contains(t, actual, ",Berg,")
	assert.NotContains(t, actual, ",Vos,")
}

func TestTheFeedHoldsOnlyItsUsersActivities(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	startAt := time.Now().UTC().Format(time.RFC3339)
	own := tenant.Sales.CreateRecord("activities", object{"type": "call", "subject": "Mine", "startAt": startAt})
	tenant.Manager.CreateRecord("activities", object{"type": "call", "subject": "Theirs", "startAt": startAt})

	actual := string(fetchLink(t, createLink(tenant.Sales, object{})).RequireStatus(http.StatusOK).Body)

	assert.Contains(t, actual, "UID:"+own.GetID()+"@entente\r\n")
	assert.NotContains(t, actual, "Theirs")
}

func TestCreatingALinkTwiceReturnsTheFirst(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	assert.Equal(t, createLink(client, object{}), createLink(client, object{}))
}

func TestALinkIsPrivateToItsUser(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	link := createLink(tenant.Sales, object{})

	tenant.Admin.Delete("/live-links/" + link.GetID())

	assert.Empty(t, tenant.Admin.Get("/live-links").GetObject().GetObjects("items"))
	fetchLink(t, link).RequireStatus(http.StatusOK)
}

func TestALinkWithAnAlteredTokenIsUnknown(t *testing.T) {
	t.Parallel()
	address := createLink(testutil.CreateTenant(t).Sales, object{}).GetString("url")
	tokenEnd := strings.LastIndex(address, "/")

	fetchLink(t, object{"url": address[:tokenEnd-8] + "AAAAAAAA" + address[tokenEnd:]}).RequireStatus(http.StatusNotFound)
}

func TestALinkEndsWithItsUsersAccess(t *testing.T) {
	t.Parallel()
	for name, endAccess := range map[string]func(tenant *testutil.Tenant, saved, link object){
		"revoked":       func(tenant *testutil.Tenant, _, link object) { tenant.Sales.Delete("/live-links/" + link.GetID()) },
		"query deleted": func(tenant *testutil.Tenant, saved, _ object) { tenant.Manager.DeleteRecord("queries", saved.GetID()) },
		"query no longer shared": func(tenant *testutil.Tenant, saved, _ object) {
			tenant.Manager.UpdateRecord("queries", saved, object{"shared": false})
		},
		"user deactivated, and activated again": func(tenant *testutil.Tenant, _, _ object) {
			tenant.Admin.Post("/users/"+tenant.Sales.GetUserID()+"/deactivate", object{"successorId": tenant.Admin.GetUserID()}).RequireStatus(http.StatusAccepted)
			tenant.Admin.Post("/users/"+tenant.Sales.GetUserID()+"/reactivate", nil).RequireStatus(http.StatusOK)
		},
	} {
		t.Run(name, func(t *testing.T) {
			tenant := testutil.CreateTenant(t)
			saved := createSharedQuery(tenant.Manager)
			link := createLink(tenant.Sales, object{"queryId": saved.GetID()})

			endAccess(tenant, saved, link)

			fetchLink(t, link).RequireStatus(http.StatusNotFound)
		})
	}
}
