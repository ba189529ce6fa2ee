package importer_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"entente/server/internal/testutil"
)

func TestAnEmailOfAMergedContactUpdatesTheKeptOne(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	kept := client.CreateRecord("contacts", object{"lastName": "Berg", "email": "ana@kade.example"})
	merged := client.CreateRecord("contacts", object{"lastName": "Berg", "email": "ana@molen.example"})
	client.Post("/contacts/"+kept.GetID()+"/merge", object{
		"mergedId": merged.GetID(), "keptUpdatedAt": kept["updatedAt"], "mergedUpdatedAt": merged["updatedAt"],
	}).RequireStatus(http.StatusOK)

	importFile(t, client, "contact", "email,lastName,city\nana@molen.example,Berg,Delft")

	assert.Subset(t, getOnlyRecord(t, client, "contacts"), object{"email": "ana@kade.example", "city": "Delft"})
}
