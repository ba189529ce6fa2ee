package merge_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

func (f *fixture) setParent(child, parent object) object {
	return f.UpdateRecord("organizations", child, object{"parentId": parent.GetID()})
}

func TestMergeMovesOpenSalesPeopleAndSubsidiaries(t *testing.T) {
	f := createOrganizations(t)
	child := f.setParent(f.createOrganization("Child"), f.merged)
	f.CreateRecord("sales", object{"title": "Pilot", "amount": "1", "organizationId": f.merged.GetID()})
	f.createEmployment(f.CreateRecord("contacts", object{"lastName": "Berg"}), f.merged, nil)

	f.merge()

	assert.Equal(t, f.kept.GetID(), f.GetRecord("organizations", child.GetID())["parentId"])
	assert.Equal(t, []string{f.kept.GetID()}, f.listValues("sales", "organizationId"))
	assert.Equal(t, []string{f.kept.GetID()}, f.listValues("employments", "organizationId"))
}

func TestMergeOfAncestorTakesItsPositionWithoutCycle(t *testing.T) {
	f := createOrganizations(t)
	top := f.createOrganization("Top")
	f.merged = f.setParent(f.merged, top)
	middle := f.setParent(f.createOrganization("Middle"), f.merged)
	f.kept = f.setParent(f.kept, middle)

	assert.Equal(t, top.GetID(), f.merge()["parentId"])
	assert.Equal(t, f.kept.GetID(), f.GetRecord("organizations", middle.GetID())["parentId"])
}

func TestMergeOfDescendantLeavesKeptOnTop(t *testing.T) {
	f := createOrganizations(t)
	f.merged = f.setParent(f.merged, f.setParent(f.createOrganization("Middle"), f.kept))

	assert.Nil(t, f.merge()["parentId"])
}

func TestOnlyAdminMergesAwayAnOrganizationWithSubsidiaries(t *testing.T) {
	f := createOrganizations(t)
	f.merged = f.tenant.Sales.CreateRecord("organizations", object{"name": "Own"})
	f.setParent(f.createOrganization("Child"), f.merged)

	f.sendMerge(f.tenant.Sales).RequireStatus(http.StatusForbidden)
}

func TestMergeRewritesPrivateQueryOfColleague(t *testing.T) {
	f := createOrganizations(t)
	saved := f.tenant.Sales.CreateRecord("queries", object{"name": "People", "entity": "contact", "criteria": []object{
		{"field": "organizationId", "op": "equals", "value": f.merged.GetID()},
	}})

	response := f.sendMerge(f.Client).RequireStatus(http.StatusOK)

	assert.NotContains(t, string(response.Body), "People")
	assert.Equal(t, f.kept.GetID(), f.tenant.Sales.GetRecord("queries", saved.GetID()).GetObjects("criteria")[0]["value"])
}
