package starter_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"entente/server/internal/starter"
	"entente/server/internal/testutil"
)

func createStartedTenant(t *testing.T) *testutil.Tenant {
	t.Helper()
	tenant := testutil.CreateTenant(t)
	require.NoError(t, starter.CreateRecords(tenant.Admin.NewContext(), tenant.Server.Store))
	return tenant
}

func TestEveryUserSeesStarterLabels(t *testing.T) {
	t.Parallel()

	actual := testutil.PluckStrings(createStartedTenant(t).Sales.ListRecords("labels"), "name")

	require.ElementsMatch(t, []string{"Customer", "Prospect", "Partner", "Supplier", "Decision maker", "Newsletter"}, actual)
}

func TestEveryUserSeesStarterTemplatesOfEachKind(t *testing.T) {
	t.Parallel()

	actual := testutil.PluckStrings(createStartedTenant(t).Sales.ListRecords("templates"), "kind")

	slices.Sort(actual)
	require.Equal(t, []string{"email", "label", "letter"}, slices.Compact(actual))
}

func TestAdminDeletesStarterRecords(t *testing.T) {
	t.Parallel()
	admin := createStartedTenant(t).Admin

	for _, entity := range []string{"labels", "templates"} {
		for _, starterRecord := range admin.ListRecords(entity) {
			admin.DeleteRecord(entity, starterRecord.GetID())
		}
		require.Empty(t, admin.ListRecords(entity))
	}
}
