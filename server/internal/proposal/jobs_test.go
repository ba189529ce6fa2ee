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

func startJob(client *testutil.Client, version object, action string) string {
	return runAction(client, version, action, nil).RequireStatus(http.StatusAccepted).GetObject().GetID()
}

func storeDocument(client *testutil.Client, version object) string {
	return client.WaitUntilDone("/jobs/" + startJob(client, version, "store")).GetObject("result").GetString("documentId")
}

func TestRenderJobProducesThePDF(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	draft := createDraft(client, createSale(client).GetID(), "10.01")

	content := client.DownloadJobFile(startJob(client, draft, "render"))

	expected := []string{"Proposal " + draft.GetString("number"), "O'Dell & Zn", "2611 AA Delft", "€25.03", "€30.29"}
	assert.Subset(t, pdftest.ExtractPages(t, content)[0], expected)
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

	documentID := storeDocument(client, sent)

	assert.Equal(t, documentID, storeDocument(client, sent))
	assert.Len(t, client.ListRecords("documents"), 1)
}

func TestEditingADraftDeletesItsDocument(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	draft := createDraft(client, createSale(client).GetID(), "10")
	storeDocument(client, draft)

	actual := client.UpdateRecord("proposals", draft, object{"lines": buildLines("8")})

	assert.Nil(t, actual["documentId"])
	assert.Empty(t, client.ListRecords("documents"))
	assert.Empty(t, client.Get("/trash").GetObject()["items"])
}

func TestMailingADraftsDocumentMarksItSent(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	draft := createDraft(tenant.Sales, createSale(tenant.Sales).GetID(), "10")
	documentID := storeDocument(tenant.Sales, draft)

	require.NoError(t, tenant.Server.Store.Write(tenant.Sales.NewContext(), func(tx *record.Tx) error {
		return proposal.MarkSentByDocument(tx, uuid.MustParse(documentID))
	}))

	assert.Subset(t, tenant.Sales.GetRecord("proposals", draft.GetID()), object{"status": "sent", "documentId": documentID})
}

func TestUploadCannotReplaceThePDFOfASentVersion(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	documentID := storeDocument(client, createSentProposal(client, createSale(client).GetID(), "10"))

	actual := client.Upload("/documents/"+documentID+"/versions", nil, "other.txt", []byte("Other prices"))

	actual.RequireError(http.StatusUnprocessableEntity, "proposal_frozen")
}

func TestExpiredDraftIsNotStoredForMailing(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	draft := client.UpdateRecord("proposals", createDraft(client, createSale(client).GetID(), "10"), object{"validUntil": "2020-01-31"})

	actual := runAction(client, draft, "store", nil).RequireError(http.StatusUnprocessableEntity, "proposal_expired")

	assert.Equal(t, "This proposal would already have expired. Choose a later date.", actual["message"])
}
