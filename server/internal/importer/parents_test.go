package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"entente/server/internal/testutil"
)

// getParentNames returns the name of each organization's parent, or "", by the organization's name.
func getParentNames(client *testutil.Client) map[string]string {
	organizations := client.ListRecords("organizations")
	namesByID, parentNames := map[string]string{}, map[string]string{}
	for _, each := range organizations {
		namesByID[each.GetID()] = each.GetString("name")
	}
	for _, each := range organizations {
		parentNames[each.GetString("name")] = namesByID[each.GetString("parentId")]
	}
	return parentNames
}

func TestAnExportedConcernImportsIntoAnotherWorkspace(t *testing.T) {
	t.Parallel()
	source, target := testutil.CreateTenant(t).Admin, testutil.CreateTenant(t).Admin
	parent := source.CreateRecord("organizations", object{"name": "Molen Holding"})
	source.CreateRecord("organizations", object{"name": "Kade", "parentId": parent.GetID()})

	finished := importFile(t, target, "org", exportAll(source, "org", "csv"))

	assert.Equal(t, counts{created: 2}, getCounts(finished))
	assert.Equal(t, map[string]string{"Kade": "Molen Holding", "Molen Holding": ""}, getParentNames(target))
}

func TestAnUnknownParentIsCreatedOnce(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Admin

	importFile(t, client, "org", "Name,Parent Account\nKade,Molen\nHaven,molen\n")

	assert.Len(t, client.ListRecords("organizations"), 3)
	assert.Equal(t, map[string]string{"Kade": "Molen", "Haven": "Molen", "Molen": ""}, getParentNames(client))
}

func TestAParentThatClosesACycleIsLeftOut(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Admin

	finished := importFile(t, client, "org", "Name,Part of\nKade,Molen\nMolen,Kade\n")

	assert.Len(t, finished.GetObjects("warnings"), 1)
	assert.Equal(t, map[string]string{"Kade": "Molen", "Molen": ""}, getParentNames(client))
}

func TestOnlyAnAdminSetsAParentByImporting(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Manager

	finished := importFile(t, client, "org", "Name,Part of\nKade,Molen\n")

	assert.Len(t, finished.GetObjects("warnings"), 1)
	assert.Equal(t, map[string]string{"Kade": ""}, getParentNames(client))
}
