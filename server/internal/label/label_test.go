package label_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"entente/server/internal/testutil"
)

type object = testutil.Object

func TestOnlyAdminCreatesLabel(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	tenant.Manager.Post("/labels", object{"name": "Customer"}).RequireStatus(http.StatusForbidden)
	assert.Equal(t, "neutral", tenant.Admin.CreateRecord("labels", object{"name": "Customer"})["color"])
}

func TestNameIsUniqueIgnoringCaseAndAccents(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	tenant.Admin.CreateRecord("labels", object{"name": "Café"})

	tenant.Admin.Post("/labels", object{"name": " CAFE"}).RequireFieldError("name")
}

func TestRecordWithDeletedLabelStaysEditable(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	deletedID := tenant.Admin.CreateRecord("labels", object{"name": "Prospect"}).GetID()
	addedID := tenant.Admin.CreateRecord("labels", object{"name": "Customer"}).GetID()
	labelled := tenant.Sales.CreateRecord("contacts", object{"lastName": "Berg", "labels": []string{deletedID}})
	tenant.Admin.DeleteRecord("labels", deletedID)

	actual := tenant.Sales.UpdateRecord("contacts", labelled, object{"labels": []string{deletedID, addedID}})

	assert.Equal(t, []any{deletedID, addedID}, actual["labels"])
}
