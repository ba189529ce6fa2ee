package importer_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"entente/server/internal/testutil"
)

type object = testutil.Object

func uploadFile(client *testutil.Client, entity, content string) object {
	return client.Upload("/imports", map[string]string{"entity": entity}, "file.csv", []byte(content)).RequireStatus(http.StatusCreated).GetObject()
}

func runImport(client *testutil.Client, uploaded, options object) object {
	body := object{"mapping": uploaded["mapping"]}
	if options != nil {
		body["options"] = options
	}
	client.Post("/imports/"+uploaded.GetID()+"/run", body).RequireStatus(http.StatusAccepted)
	return client.WaitUntilDone("/imports/" + uploaded.GetID())
}

// importFile also requires that the preview announced the counts of the result.
func importFile(t *testing.T, client *testutil.Client, entity, content string) object {
	t.Helper()
	uploaded := uploadFile(client, entity, content)
	finished := runImport(client, uploaded, nil)
	require.Equal(t, getCounts(finished), getCounts(uploaded.GetObject("preview")), "counts of the preview")
	return finished
}

type counts struct{ created, updated, skipped float64 }

func getCounts(body object) counts {
	return counts{body["created"].(float64), body["updated"].(float64), body["skipped"].(float64)}
}

func getOnlyRecord(t *testing.T, client *testutil.Client, entity string) object {
	t.Helper()
	records := client.ListRecords(entity)
	require.Len(t, records, 1)
	return records[0]
}

func exportAll(client *testutil.Client, entity, format string) string {
	body := object{"format": format, "name": "All", "selection": object{"entity": entity}}
	return string(client.DownloadJobFile(client.Post("/exports", body).RequireStatus(http.StatusAccepted).GetObject().GetID()))
}
