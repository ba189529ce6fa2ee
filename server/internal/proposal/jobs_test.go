package proposal_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/pdf/pdftest"
	"entente/server/internal/proposal"
	"entente/server/internal/record"
	"entente/server/internal/testutil"
)

const (
	jobTimeout      = 30 * time.Second
	pollingInterval = 20 * time.Millisecond
)

func runJob(t *testing.T, client *testutil.Client, version object, action string) object {
	t.Helper()
	job := client.Post("/proposals/"+version.GetID()+"/"+action, nil).RequireStatus(http.StatusAccepted).GetObject()
	require.Eventually(t, func() bool {
		job = client.Get("/jobs/" + job.GetID()).GetObject()
		return job["status"] == "done"
	}, jobTimeout, pollingInterval)
	return job
}

func storeDocument(t *testing.T, client *testutil.Client, version object) string {
	t.Helper()
	return runJob(t, client, version, "store").GetObject("result").GetString("documentId")
}

func readFirstPage(t *testing.T, client *testutil.Client, linkPath string) []string {
	t.Helper()
	link := client.Get(linkPath).RequireStatus(http.StatusOK).GetObject()
	return pdftest.ExtractPages(t, client.Get(link.GetString("url")).RequireStatus(http.StatusOK).Body)[0]
}

func TestRenderJobProducesThePDF(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	draft := createDraft(client, createSale(client).GetID(), "10.01")

	job := runJob(t, client, draft, "render")

	expected := []string{"Proposal " + draft.GetString("number"), "O'Dell & Zn", "2611 AA Delft", "€25.03", "€30.29"}
	assert.Subset(t, readFirstPage(t, client, "/jobs/"+job.GetID()+"/download-url"), expected)
}

func TestMarkSentStoresThePDFOnTheSale(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	saleID := createSale(client).GetID()

	sent := createSentProposal(client, saleID, "10.01")

	require.Eventually(t, func() bool {
		sent = client.GetRecord("proposals", sent.GetID())
		return sent["documentId"] != nil
	}, jobTimeout, pollingInterval)
	assert.Subset(t, client.GetRecord("documents", sent.GetString("documentId")), object{"linkedType": "sale", "linkedId": saleID})
}

func TestSentVersionKeepsOneDocument(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	sent := createSentProposal(client, createSale(client).GetID(), "10")

	documentID := storeDocument(t, client, sent)

	assert.Equal(t, documentID, storeDocument(t, client, sent))
	assert.Len(t, client.ListRecords("documents"), 1)
}

func TestEditingADraftDeletesItsDocument(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	draft := createDraft(client, createSale(client).GetID(), "10")
	storeDocument(t, client, draft)

	actual := client.UpdateRecord("proposals", draft, object{"lines": buildLines("8")})

	assert.Nil(t, actual["documentId"])
	assert.Empty(t, client.ListRecords("documents"))
}

func TestMailingADraftsDocumentMarksItSent(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	draft := createDraft(tenant.Sales, createSale(tenant.Sales).GetID(), "10")
	documentID := storeDocument(t, tenant.Sales, draft)

	require.NoError(t, tenant.Server.Store.Write(tenant.Sales.NewContext(), func(tx *record.Tx) error {
		return proposal.MarkSentByDocument(tx, uuid.MustParse(documentID))
	}))

	assert.Subset(t, tenant.Sales.GetRecord("proposals", draft.GetID()), object{"status": "sent", "documentId": documentID})
}
