package merge_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestMergeKeepsBothEmploymentsAtOneOrganization(t *testing.T) {
	f := createContacts(t, nil, nil)
	kade := f.createOrganization("Kade")
	f.createEmployment(f.kept, kade, object{"startDate": "2015-01-01", "endDate": "2018-12-31"})
	current := f.createEmployment(f.merged, kade, object{"isPrimary": true})

	f.merge()

	assert.Equal(t, []string{f.kept.GetID(), f.kept.GetID()}, f.listValues("employments", "contactId"))
	assert.Equal(t, true, f.GetRecord("employments", current.GetID())["isPrimary"])
}

func TestPrimaryEmploymentOfKeptContactWins(t *testing.T) {
	f := createContacts(t, nil, nil)
	first := f.createEmployment(f.kept, f.createOrganization("Kade"), object{"isPrimary": true})
	second := f.createEmployment(f.merged, f.createOrganization("Molen"), object{"isPrimary": true})

	f.merge()

	assert.Equal(t, true, f.GetRecord("employments", first.GetID())["isPrimary"])
	assert.Equal(t, false, f.GetRecord("employments", second.GetID())["isPrimary"])
}

func TestSameJobOnBothContactsBecomesOne(t *testing.T) {
	f := createContacts(t, nil, nil)
	kade := f.createOrganization("Kade")
	f.createEmployment(f.kept, kade, object{"startDate": nil})
	f.createEmployment(f.merged, kade, object{"roleTitle": "Buyer", "isPrimary": true})

	f.merge()

	jobs := f.ListRecords("employments")
	require.Len(t, jobs, 1)
	assert.Subset(t, jobs[0], object{"roleTitle": "Buyer", "startDate": "2023-01-01", "isPrimary": true})
}

func TestAttendeesKeepTheirOrderAndGetNoRepeat(t *testing.T) {
	f := createContacts(t, nil, nil)
	other := f.CreateRecord("contacts", object{"lastName": "Other"})
	both := f.createActivity(object{"attendeeIds": []string{f.merged.GetID(), other.GetID(), f.kept.GetID()}})
	hosted := f.createActivity(object{"contactId": f.merged.GetID(), "attendeeIds": []string{f.kept.GetID()}})

	f.merge()

	assert.Equal(t, []any{f.kept.GetID(), other.GetID()}, f.GetRecord("activities", both.GetID())["attendeeIds"])
	assert.Subset(t, f.GetRecord("activities", hosted.GetID()), object{"contactId": f.kept.GetID(), "attendeeIds": []any{}})
}

func TestMergeRecomputesLastActivity(t *testing.T) {
	f := createContacts(t, nil, nil)
	call := f.createActivity(object{"contactId": f.merged.GetID(), "done": true})

	assert.Equal(t, call["startAt"], f.merge()["lastActivityAt"])
}

func TestMergeLeavesNoSelfConnectionOrDouble(t *testing.T) {
	f := createContacts(t, nil, nil)
	other := f.CreateRecord("contacts", object{"lastName": "Other"})
	f.connect(f.kept, f.merged, nil)
	f.connect(f.kept, other, object{"note": "School"})
	f.connect(other, f.merged, object{"note": "Rowing"})

	f.merge()

	assert.Equal(t, []string{"School\nRowing"}, f.listValues("connections", "note"))
}

func TestMergeMovesFavoursDocumentsAndMail(t *testing.T) {
	f := createContacts(t, nil, nil)
	f.CreateRecord("favours", object{"contactId": f.merged.GetID(), "direction": "given", "description": "Wine", "date": "2025-01-01"})
	f.CreateRecord("correspondence", object{"channel": "letter", "subject": "Offer", "contactId": f.merged.GetID()})
	f.Upload("/documents", map[string]string{"title": "CV", "linkedType": "contact", "linkedId": f.merged.GetID()}, "cv.txt", []byte("CV")).
		RequireStatus(http.StatusCreated)

	f.merge()

	expected := []string{f.kept.GetID()}
	assert.Equal(t, expected, f.listValues("favours", "contactId"))
	assert.Equal(t, expected, f.listValues("documents", "linkedId"))
	assert.Subset(t, f.ListRecords("correspondence")[0], object{"contactId": f.kept.GetID(), "contactIds": []any{f.kept.GetID()}})
}

func TestParticipantAndAcquaintanceOfBothAppearOnce(t *testing.T) {
	f := createContacts(t, nil, nil)
	sale := f.CreateRecord("sales", object{"title": "Pilot", "amount": "1", "organizationId": f.createOrganization("Kade").GetID()})
	for _, person := range []object{f.kept, f.merged} {
		f.CreateRecord("sale-participants", object{"saleId": sale.GetID(), "contactId": person.GetID(), "role": "user"})
		f.CreateRecord("acquaintances", object{"contactId": person.GetID()})
	}

	f.merge()

	assert.Equal(t, []string{f.kept.GetID()}, f.listValues("sale-participants", "contactId"))
	assert.Equal(t, []string{f.kept.GetID()}, f.listValues("acquaintances", "contactId"))
}

func TestMergeOfDeletedContactBringsBackWhatWasHidden(t *testing.T) {
	f := createContacts(t, nil, object{"email": "bo@kade.example"})
	f.createEmployment(f.merged, f.createOrganization("Kade"), nil)
	f.DeleteRecord("contacts", f.merged.GetID())
	f.kept = f.UpdateRecord("contacts", f.kept, object{"email": "bo@kade.example"})

	f.merge()

	assert.Equal(t, []string{f.kept.GetID()}, f.listValues("employments", "contactId"))
}

func TestOptOutStillCoversTheAddressThatTheKeptContactGaveUp(t *testing.T) {
	f := createContacts(t, object{"email": "bo@kade.example", "optOut": true}, object{"email": "bo@molen.example"})
	f.merge("email")

	actual := f.CreateRecord("contacts", object{"lastName": "New", "email": "bo@kade.example"})

	assert.Equal(t, true, actual["optOut"])
}

func TestInvitationToLosingAddressCountsForKeptContact(t *testing.T) {
	f := createContacts(t, nil, nil)
	f.kept = f.UpdateRecord("contacts", f.kept, object{"email": "new@" + f.tenant.Domain})
	f.merged = f.UpdateRecord("contacts", f.merged, object{"email": "old@" + f.tenant.Domain})
	meeting := f.createActivity(object{"contactId": f.merged.GetID(), "startAt": "2099-03-01T09:00:00Z"})
	path := "/activities/" + meeting.GetID() + "/invitation"
	getAttendee := func() object { return f.Get(path).GetObject().GetObjects("attendees")[0] }
	f.Post(path, object{"location": "", "message": ""})
	require.Eventually(t, func() bool { return getAttendee()["status"] == "invited" }, time.Minute, 25*time.Millisecond)

	f.merge()

	assert.Subset(t, getAttendee(), object{"email": "new@" + f.tenant.Domain, "status": "invited"})
}

func TestDistinctPairFollowsTheKeptContact(t *testing.T) {
	f := createContacts(t, nil, nil)
	other := f.CreateRecord("contacts", object{"lastName": "Other"})
	for _, second := range []object{f.kept, other} {
		f.CreateRecord("distinct-pairs", object{"recordType": "contact", "firstId": f.merged.GetID(), "secondId": second.GetID()})
	}

	f.merge()

	pairs := f.ListRecords("distinct-pairs")
	require.Len(t, pairs, 1)
	assert.Subset(t, pairs[0], object{"firstId": f.kept.GetID(), "secondId": other.GetID()})
}
