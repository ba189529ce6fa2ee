package user_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"entente/server/internal/principal"
	"entente/server/internal/testutil"
)

func patchUser(caller, target *testutil.Client, fields testutil.Object) *testutil.Response {
	return caller.PatchRecord("users", caller.GetRecord("users", target.GetUserID()), fields)
}

func TestUserChangesTheirOwnName(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	actual := patchUser(tenant.Sales, tenant.Sales, testutil.Object{"name": " Sam  de Wit "}).RequireStatus(http.StatusOK)

	assert.Equal(t, "Sam de Wit", actual.GetObject()["name"])
}

func TestUserCannotChangeTheirOwnRole(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	patchUser(tenant.Manager, tenant.Manager, testutil.Object{"role": "admin"}).RequireStatus(http.StatusForbidden)
}

func TestUserCannotRenameAColleague(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	patchUser(tenant.Manager, tenant.Sales, testutil.Object{"name": "Other"}).RequireStatus(http.StatusForbidden)
}

func TestNewRoleAppliesToAnExistingAccessToken(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	patchUser(tenant.Admin, tenant.Sales, testutil.Object{"role": "admin"}).RequireStatus(http.StatusOK)

	tenant.Sales.Get("/invitations").RequireStatus(http.StatusOK)
}

func TestLastAdminCannotBeDemoted(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	patchUser(tenant.Admin, tenant.Admin, testutil.Object{"role": "sales"}).
		RequireError(http.StatusUnprocessableEntity, "last_admin")
}

func TestAdminCanBeDemotedWhenThereIsAnother(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	tenant.AddUser(principal.RoleAdmin, "Second Admin")

	patchUser(tenant.Admin, tenant.Admin, testutil.Object{"role": "sales"}).RequireStatus(http.StatusOK)
}

func TestNewUserHasDefaultPreferences(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	actual := tenant.Sales.GetRecord("preferences", tenant.Sales.GetUserID())

	assert.Subset(t, actual, testutil.Object{"attentionThresholdDays": 90.0, "remindersEnabled": true, "digestEnabled": false})
}

func TestPreferencesArePrivate(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	actual := tenant.Admin.PullRecords("preferences", testutil.Epoch)

	assert.Equal(t, []string{tenant.Admin.GetUserID()}, testutil.PluckStrings(actual, "id"))
}

func TestPreferencesRefuseInvalidValues(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	preferences := client.GetRecord("preferences", client.GetUserID())

	for field, values := range map[string][]any{
		"attentionThresholdDays": {6, 366},
		"digestHour":             {24},
		"timeZone":               {"", "Local", "Europe/Atlantis"},
	} {
		for _, value := range values {
			client.PatchRecord("preferences", preferences, testutil.Object{field: value}).RequireFieldError(field)
		}
	}
}
