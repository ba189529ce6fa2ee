package proposal_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"entente/server/internal/testutil"
)

type object = testutil.Object

func createSale(client *testutil.Client) object {
	organization := client.CreateRecord("organizations", object{"name": "O'Dell & Zn", "postcode": "2611 AA", "city": "Delft"})
	return client.CreateRecord("sales", object{"title": "Sensors", "organizationId": organization.GetID(), "amount": "1"})
}

func buildLines(unitPrice string) []object {
	return []object{{"name": "Sensor", "quantity": "2.5", "unitPrice": unitPrice, "taxRate": "21"}}
}

func createDraft(client *testutil.Client, saleID, unitPrice string) object {
	return client.CreateRecord("proposals", object{"saleId": saleID, "lines": buildLines(unitPrice)})
}

func runAction(client *testutil.Client, proposal object, action string, body any) *testutil.Response {
	return client.Post("/proposals/"+proposal.GetID()+"/"+action, body)
}

func createSentProposal(client *testutil.Client, saleID, unitPrice string) object {
	draft := createDraft(client, saleID, unitPrice)
	runAction(client, draft, "mark-sent", object{}).RequireStatus(http.StatusOK)
	return client.GetRecord("proposals", draft.GetID())
}

func TestSubtotalBecomesTheSalesAmount(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	saleID := createSale(client).GetID()

	draft := createDraft(client, saleID, "10.01")

	assert.Subset(t, draft, object{"subtotal": "25.03", "total": "30.29"})
	assert.Equal(t, "25.03", client.GetRecord("sales", saleID)["amount"])
}

func TestNumbersAreNotReusedAfterADelete(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	client.DeleteRecord("proposals", createDraft(client, createSale(client).GetID(), "10").GetID())

	assert.Regexp(t, `^\d{4}-0002$`, createDraft(client, createSale(client).GetID(), "10")["number"])
}

func TestLineNeedsAQuantity(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales

	actual := client.Post("/proposals", object{
		"saleId": createSale(client).GetID(), "lines": []object{{"name": "Sensor", "quantity": "0", "unitPrice": "1"}},
	})

	assert.Equal(t, "Line 1 needs a quantity above 0.", actual.RequireFieldError("lines"))
}

func TestSaleHasOneDraft(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	saleID := createSale(client).GetID()
	createDraft(client, saleID, "10")

	client.Post("/proposals", object{"saleId": saleID, "lines": buildLines("10")}).RequireError(http.StatusUnprocessableEntity, "draft_exists")
}

func TestClosedSaleTakesNoDraft(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	won := client.UpdateRecord("sales", createSale(client), object{"stage": "won"})

	client.Post("/proposals", object{"saleId": won.GetID(), "lines": buildLines("10")}).RequireError(http.StatusUnprocessableEntity, "sale_closed")
}

func TestMarkSentMovesTheSaleAndSetsItsDates(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	draft := createDraft(client, createSale(client).GetID(), "10")

	changes := runAction(client, draft, "mark-sent", object{"sentAt": "2027-01-05T09:00:00Z"}).RequireStatus(http.StatusOK).GetObject()

	assert.Subset(t, changes.GetChangedRecords("sales")[0], object{
		"stage": "proposal", "proposalSentAt": "2027-01-05T09:00:00.000Z", "validUntil": "2027-02-04", "followUpDate": "2027-01-12",
	})
}

func TestMarkSentRaisesOnlyTheDefaultProbability(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales

	for probability, expected := range map[int]float64{10: 50, 30: 30} {
		saleID := client.UpdateRecord("sales", createSale(client), object{"probability": probability}).GetID()
		createSentProposal(client, saleID, "10")
		assert.InDelta(t, expected, client.GetRecord("sales", saleID)["probability"], 0)
	}
}

func TestMarkSentKeepsALaterStage(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	negotiated := client.UpdateRecord("sales", createSale(client), object{"stage": "negotiation"})

	createSentProposal(client, negotiated.GetID(), "10")

	assert.Equal(t, "negotiation", client.GetRecord("sales", negotiated.GetID())["stage"])
}

func TestSentVersionIsFrozen(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Admin
	sent := createSentProposal(client, createSale(client).GetID(), "10")

	client.PatchRecord("proposals", sent, object{"lines": buildLines("5")}).RequireError(http.StatusUnprocessableEntity, "proposal_frozen")
	client.Delete("/proposals/"+sent.GetID()).RequireError(http.StatusUnprocessableEntity, "proposal_frozen")
}

func TestSentRevisionSupersedesTheEarlierVersion(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	saleID := createSale(client).GetID()
	first := createSentProposal(client, saleID, "10")

	second := createSentProposal(client, saleID, "8")

	assert.Subset(t, second, object{"number": first["number"], "version": 2.0, "status": "sent"})
	assert.Equal(t, "superseded", client.GetRecord("proposals", first.GetID())["status"])
}

func TestAcceptWinsTheSaleForTheSentAmount(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	saleID := createSale(client).GetID()
	sent := createSentProposal(client, saleID, "10")
	createDraft(client, saleID, "8")

	runAction(client, sent, "accept", object{}).RequireStatus(http.StatusOK)

	assert.Subset(t, client.GetRecord("sales", saleID), object{"stage": "won", "probability": 100.0, "amount": "25"})
}

func TestAcceptingAgainKeepsTheClosingDate(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	saleID := createSale(client).GetID()
	sent := createSentProposal(client, saleID, "10")
	runAction(client, sent, "accept", object{"closedAt": "2026-12-30T12:00:00Z"}).RequireStatus(http.StatusOK)

	runAction(client, sent, "accept", object{}).RequireStatus(http.StatusOK)

	assert.Equal(t, "2026-12-30T12:00:00.000Z", client.GetRecord("sales", saleID)["closedAt"])
}

func TestAcceptDoesNotOverwriteALoss(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	saleID := createSale(client).GetID()
	sent := createSentProposal(client, saleID, "10")
	client.UpdateRecord("sales", client.GetRecord("sales", saleID), object{"stage": "lost", "lostReason": "Price"})

	runAction(client, sent, "accept", object{}).RequireError(http.StatusUnprocessableEntity, "sale_closed")
}

func TestDeletingARevisionRestoresTheSentAmount(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	saleID := createSale(client).GetID()
	createSentProposal(client, saleID, "10")

	client.DeleteRecord("proposals", createDraft(client, saleID, "8").GetID())

	assert.Equal(t, "25", client.GetRecord("sales", saleID)["amount"])
}

func TestDraftCannotBeAccepted(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	draft := createDraft(client, createSale(client).GetID(), "10")

	runAction(client, draft, "accept", object{}).RequireError(http.StatusUnprocessableEntity, "proposal_not_sent")
}

func TestOnlyEditorsOfTheSaleWriteItsProposal(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	draft := createDraft(tenant.Manager, createSale(tenant.Manager).GetID(), "10")

	tenant.Sales.PatchRecord("proposals", draft, object{"terms": "None"}).RequireStatus(http.StatusForbidden)
	runAction(tenant.Sales, draft, "mark-sent", object{}).RequireStatus(http.StatusForbidden)
}

func TestAccountManagerCannotKeepProducts(t *testing.T) {
	t.Parallel()
	testutil.CreateTenant(t).Sales.Post("/products", object{"name": "Sensor", "unitPrice": "10"}).RequireStatus(http.StatusForbidden)
}
