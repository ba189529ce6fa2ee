package proposal_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"entente/server/internal/testutil"
)

func createDraftWithTerms(client *testutil.Client, terms string) object {
	return client.CreateRecord("proposals", object{"saleId": createSale(client).GetID(), "lines": buildLines("10"), "terms": terms})
}

func TestRenderJobNamesUnprintableLetters(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	proposedSale := createSale(client)
	client.UpdateRecord("organizations", client.GetRecord("organizations", proposedSale.GetString("organizationId")), object{"name": "Kade 東京"})
	draft := createDraft(client, proposedSale.GetID(), "10")

	actual := client.WaitForJob(startJob(client, draft, "render"))

	assert.Subset(t, actual, object{
		"status":  "failed",
		"message": "The PDF can't show “東 京” in the organization's name. Write it in Latin, Greek or Cyrillic letters.",
	})
}

func TestUnprintableDraftIsNotStoredForMailing(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	lines := append(buildLines("10"), object{"name": "Delivery ≤ 5 days", "quantity": "1", "unitPrice": "0"})
	draft := client.CreateRecord("proposals", object{"saleId": createSale(client).GetID(), "lines": lines})

	actual := runAction(client, draft, "store", nil).RequireError(http.StatusUnprocessableEntity, "unsupported_script")

	assert.Contains(t, actual["message"], "“≤” in line 2")
}

func TestUnprintableDraftIsNotFrozen(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	draft := createDraftWithTerms(client, "支払")

	runAction(client, draft, "mark-sent", object{}).RequireError(http.StatusUnprocessableEntity, "unsupported_script")

	assert.Equal(t, "draft", client.GetRecord("proposals", draft.GetID())["status"])
}

func TestRefusalListsAtMostTenCharacters(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	draft := createDraftWithTerms(client, "一二三四五六七八九十百千")

	actual := runAction(client, draft, "store", nil).RequireError(http.StatusUnprocessableEntity, "unsupported_script")

	assert.Contains(t, actual["message"], "“一 二 三 四 五 六 七 八 九 十” and 2 more in the terms")
}
