package employment_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/testutil"
)

func (f fixture) buildMoveToMolen(ended object) object {
	return object{
		"endedEmployment": object{"id": ended.GetID(), "endDate": "2026-06-30"},
		"newEmployment": object{
			"id": uuid.NewString(), "organizationId": f.molenID, "roleTitle": "Director", "startDate": "2026-07-01",
		},
	}
}

func (f fixture) postJobChange(body object) *testutil.Response {
	return f.Post("/contacts/"+f.contactID+"/change-job", body)
}

func TestChangeJobEndsOneEmploymentAndStartsAnother(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	ended := f.createEmployment(f.kadeID, object{"isPrimary": true})

	changes := f.postJobChange(f.buildMoveToMolen(ended)).RequireStatus(http.StatusOK).GetObject().GetObjects("changes")

	require.Len(t, changes, 2)
	assert.Subset(t, changes[0].GetObject("record"), object{"id": ended.GetID(), "endDate": "2026-06-30", "isPrimary": false})
	assert.Equal(t, ended["updatedAt"], changes[0]["previousUpdatedAt"])
	assert.Subset(t, changes[1].GetObject("record"), object{"organizationId": f.molenID, "roleTitle": "Director", "isPrimary": true})
	assert.Nil(t, changes[1]["previousUpdatedAt"])
}

func TestChangeJobKeepsAnotherPrimaryEmployment(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	primary := f.createEmployment(f.kadeID, object{"isPrimary": true})
	sideJob := f.createEmployment(f.kadeID, nil)

	f.postJobChange(f.buildMoveToMolen(sideJob)).RequireStatus(http.StatusOK)

	assert.Equal(t, primary, f.GetRecord("employments", primary.GetID()))
}

func TestChangeJobMovesWorkAddress(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	body := f.buildMoveToMolen(f.createEmployment(f.kadeID, nil))
	body["moveEmailToOther"], body["newEmail"] = true, "bo@molen.example"

	f.postJobChange(body).RequireStatus(http.StatusOK)

	assert.Subset(t, f.GetRecord("contacts", f.contactID), object{"email": "bo@molen.example", "otherEmails": []any{"bo@kade.example"}})
}

func TestChangeJobEmploysSuccessor(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	successorID, employmentID := f.CreateRecord("contacts", object{"lastName": "Smit"}).GetID(), uuid.NewString()
	body := f.buildMoveToMolen(f.createEmployment(f.kadeID, nil))
	body["successor"] = object{"employmentId": employmentID, "contactId": successorID, "roleTitle": "Buyer", "startDate": "2026-07-01"}

	f.postJobChange(body).RequireStatus(http.StatusOK)

	assert.Subset(t, f.GetRecord("employments", employmentID), object{"contactId": successorID, "organizationId": f.kadeID})
}

func TestChangeJobPlansCall(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	callID := uuid.NewString()
	body := f.buildMoveToMolen(f.createEmployment(f.kadeID, nil))
	body["call"] = object{"id": callID, "subject": "Congratulate Bo", "startAt": "2026-07-08T10:00:00+02:00"}

	f.postJobChange(body).RequireStatus(http.StatusOK)

	assert.Subset(t, f.GetRecord("activities", callID), object{
		"type": "call", "startAt": "2026-07-08T08:00:00.000Z", "done": false,
		"contactId": f.contactID, "organizationId": f.molenID, "ownerId": f.GetUserID(),
	})
}

func TestChangeJobChangesNothingWhenOneStepIsRefused(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	current := f.createEmployment(f.kadeID, nil)
	f.CreateRecord("contacts", object{"lastName": "Smit", "email": "taken@molen.example"})
	body := f.buildMoveToMolen(current)
	body["newEmail"] = "taken@molen.example"

	f.postJobChange(body).RequireError(http.StatusUnprocessableEntity, "duplicate_email")

	assert.Equal(t, []object{current}, f.ListRecords("employments"))
}

func TestChangeJobRefusesEmploymentOfAnotherContact(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	otherContactID := f.CreateRecord("contacts", object{"lastName": "Smit"}).GetID()

	f.postJobChange(f.buildMoveToMolen(f.createEmployment(f.kadeID, object{"contactId": otherContactID}))).
		RequireFieldError("endedEmployment")
}
