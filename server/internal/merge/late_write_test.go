package merge_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestCreateThatRefersToMergedContactLandsOnKeptOne(t *testing.T) {
	f := createContacts(t, nil, nil)
	f.merge()

	meeting := f.createActivity(object{"attendeeIds": []string{f.merged.GetID(), f.kept.GetID()}})
	job := f.createEmployment(f.merged, f.createOrganization("Kade"), nil)

	assert.Equal(t, []any{f.kept.GetID()}, meeting["attendeeIds"])
	assert.Equal(t, f.kept.GetID(), job["contactId"])
}

func TestCreateThatRefersToMergedOrganizationLandsOnKeptOne(t *testing.T) {
	f := createOrganizations(t)
	f.merge()

	assert.Equal(t, f.kept.GetID(), f.createActivity(object{"organizationId": f.merged.GetID()})["organizationId"])
}

func TestPatchOfMergedContactConflictsWithKeptOne(t *testing.T) {
	f := createContacts(t, nil, nil)
	f.merge()

	conflict := f.PatchRecord("contacts", f.merged, object{"phone": "1"}).RequireError(http.StatusConflict, "conflict")

	assert.Equal(t, f.kept.GetID(), conflict.GetObject("currentRecord").GetID())
}

func TestQueuedEditOfMovedActivityCausesNoConflict(t *testing.T) {
	f := createContacts(t, nil, nil)
	meeting := f.createActivity(object{"contactId": f.merged.GetID()})
	f.merge()

	assert.Equal(t, f.kept.GetID(), f.UpdateRecord("activities", meeting, object{"subject": "Lunch"})["contactId"])
}

func TestBulkUpdateOfMergedContactAppliesToKeptOne(t *testing.T) {
	f := createContacts(t, nil, nil)
	f.merge()

	f.Post("/contacts/bulk-update", object{"ids": []string{f.merged.GetID()}, "ownerId": f.tenant.Sales.GetUserID()}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{f.tenant.Sales.GetUserID()}, f.listValues("contacts", "ownerId"))
}

func TestJobChangeOfMergedContactAppliesToKeptOne(t *testing.T) {
	f := createContacts(t, nil, nil)
	job := f.createEmployment(f.merged, f.createOrganization("Kade"), nil)
	f.merge()

	f.Post("/contacts/"+f.merged.GetID()+"/change-job", object{"endedEmployment": object{"id": job.GetID(), "endDate": "2024-01-01"}}).
		RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"2024-01-01"}, f.listValues("employments", "endDate"))
}

func TestTombstonesNameTheLastKeptContact(t *testing.T) {
	f := createContacts(t, nil, nil)
	f.merged, f.kept = f.merge(), f.CreateRecord("contacts", object{"lastName": "Last"})
	f.merge()

	var keptIDs []any
	for _, item := range f.PullRecords("contacts", "2000-01-01T00:00:00Z") {
		if item["deletedAt"] != nil {
			keptIDs = append(keptIDs, item["mergedIntoId"])
		}
	}
	assert.Equal(t, []any{f.kept.GetID(), f.kept.GetID()}, keptIDs)
}

func TestMergedContactCannotBeRestoredOrMergedAgain(t *testing.T) {
	f := createContacts(t, nil, nil)
	f.merge()

	f.Post("/contacts/"+f.merged.GetID()+"/restore", nil).RequireError(http.StatusUnprocessableEntity, "merged")
	f.sendMerge(f.Client).RequireError(http.StatusUnprocessableEntity, "merged")
}

func TestHistoryOfKeptContactNamesTheMergedOne(t *testing.T) {
	f := createContacts(t, nil, nil)
	f.merge()

	var names []string
	require.NoError(t, f.tenant.Server.Store.Read(f.NewContext()).Table("record_changes").
		Where("record_id = ? AND action = 'merge'", f.kept.GetID()).Pluck("fields -> 'mergedRecord' ->> 'old'", &names).Error)
	assert.Equal(t, []string{"Merged"}, names)
}
