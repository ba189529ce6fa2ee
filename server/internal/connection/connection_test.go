package connection_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"entente/server/internal/testutil"
)

type object = testutil.Object

// buildConnection returns the fields of a connection from a new contact to a new organization.
func buildConnection(tenant *testutil.Tenant, kind string) object {
	return object{
		"fromType": "contact", "fromId": tenant.Sales.CreateRecord("contacts", object{"lastName": "Berg"}).GetID(),
		"toType": "org", "toId": tenant.Sales.CreateRecord("organizations", object{"name": "Kade"}).GetID(),
		"kind": kind,
	}
}

func reverse(fields object) object {
	return object{
		"fromType": fields["toType"], "fromId": fields["toId"],
		"toType": fields["fromType"], "toId": fields["fromId"], "kind": fields["kind"],
	}
}

func TestEndMustBeOfItsType(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	fields := buildConnection(tenant, "advisor")
	fields["toType"] = "contact"

	tenant.Sales.Post("/connections", fields).RequireFieldError("toId")
}

func TestConnectionToItselfIsRefused(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	fields := buildConnection(tenant, "friend")
	fields["toType"], fields["toId"] = fields["fromType"], fields["fromId"]

	tenant.Sales.Post("/connections", fields).RequireFieldError("toId")
}

func TestKindIsRequired(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	tenant.Sales.Post("/connections", buildConnection(tenant, " ")).RequireFieldError("kind")
}

func TestSymmetricKindIsDuplicateInReverse(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	fields := buildConnection(tenant, "partner")
	tenant.Sales.CreateRecord("connections", fields)

	tenant.Sales.Post("/connections", reverse(fields)).RequireError(http.StatusUnprocessableEntity, "duplicate_connection")
}

func TestDirectedKindIsAllowedOncePerDirection(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	fields := buildConnection(tenant, "supplier")
	tenant.Sales.CreateRecord("connections", fields)

	tenant.Sales.Post("/connections", reverse(fields)).RequireStatus(http.StatusCreated)
	tenant.Sales.Post("/connections", fields).RequireError(http.StatusUnprocessableEntity, "duplicate_connection")
}

func TestOnlyCreatorOrAdminDeletes(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	path := "/connections/" + tenant.Sales.CreateRecord("connections", buildConnection(tenant, "advisor")).GetID()

	tenant.Manager.Delete(path).RequireStatus(http.StatusForbidden)
	tenant.Admin.Delete(path).RequireStatus(http.StatusNoContent)
}

func TestConnectionReturnsOnceBothEndsAreRestored(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	created := tenant.Sales.CreateRecord("connections", buildConnection(tenant, "advisor"))
	tenant.Sales.DeleteRecord("contacts", created.GetString("fromId"))
	tenant.Sales.DeleteRecord("organizations", created.GetString("toId"))

	tenant.Sales.RestoreRecord("contacts", created.GetString("fromId"))
	assert.Empty(t, tenant.Sales.ListRecords("connections"))

	tenant.Sales.RestoreRecord("organizations", created.GetString("toId"))
	assert.Len(t, tenant.Sales.ListRecords("connections"), 1)
}
