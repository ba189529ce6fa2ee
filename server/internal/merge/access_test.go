package merge_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"entente/server/internal/testutil"
)

func TestOwnerMergesOwnContactIntoThatOfColleague(t *testing.T) {
	f := createContacts(t, nil, nil)
	f.merged = f.tenant.Sales.CreateRecord("contacts", object{"lastName": "Own"})

	f.sendMerge(f.tenant.Sales).RequireStatus(http.StatusOK)
}

func TestOwnerOfMergedContactCannotTakeOverKeptOne(t *testing.T) {
	f := createContacts(t, nil, nil)
	f.merged = f.tenant.Sales.CreateRecord("contacts", object{"lastName": "Own"})

	f.sendMerge(f.tenant.Sales, "ownerId").RequireStatus(http.StatusForbidden)

	assert.Len(t, f.ListRecords("contacts"), 3)
}

func TestManagerCannotMergeAwayContactOfColleague(t *testing.T) {
	f := createContacts(t, nil, nil)

	refusal := f.sendMerge(f.tenant.Manager).RequireError(http.StatusForbidden, "forbidden")

	assert.Equal(t, refusal["message"], f.getPreview(f.tenant.Manager).GetObject()["refusal"])
}

func TestPreviewHidesDeletedContactOfColleague(t *testing.T) {
	f := createContacts(t, nil, nil)
	f.DeleteRecord("contacts", f.merged.GetID())

	f.getPreview(f.tenant.Sales).RequireStatus(http.StatusForbidden)
}

func TestContactOfAnotherTenantIsRefused(t *testing.T) {
	f := createContacts(t, nil, nil)
	other := testutil.CreateTenant(t).Admin
	f.merged = other.CreateRecord("contacts", object{"lastName": "Foreign"})

	f.getPreview(f.Client).RequireFieldError("mergedId")
	f.sendMerge(f.Client).RequireFieldError("mergedId")

	assert.Equal(t, f.merged, other.GetRecord("contacts", f.merged.GetID()))
}

func TestContactCannotBeMergedIntoItself(t *testing.T) {
	f := createContacts(t, nil, nil)
	f.merged = f.kept

	f.sendMerge(f.Client).RequireFieldError("mergedId")
}

func TestEditOfKeptContactSinceThePreviewIsAConflict(t *testing.T) {
	f := createContacts(t, nil, nil)
	f.tenant.Sales.UpdateRecord("contacts", f.kept, object{"phone": "1"})

	f.sendMerge(f.Client).RequireStatus(http.StatusConflict)
}

func TestEditOfMergedContactSinceThePreviewIsAConflict(t *testing.T) {
	f := createContacts(t, nil, nil)
	f.tenant.Sales.UpdateRecord("contacts", f.merged, object{"phone": "1"})

	f.sendMerge(f.Client).RequireStatus(http.StatusConflict)
}
