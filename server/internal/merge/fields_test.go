package merge_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestPreviewListsChoicesAdditionsAndWhatMoves(t *testing.T) {
	f := createContacts(t, object{"firstName": "Bo", "phone": "1"}, object{"firstName": "Bo", "phone": "2", "city": "Delft"})
	f.createActivity(object{"contactId": f.merged.GetID(), "attendeeIds": []string{f.merged.GetID()}})
	f.createActivity(object{"contactId": f.kept.GetID()})

	preview := f.getPreview(f.Client).RequireStatus(http.StatusOK).GetObject()

	assert.Equal(t, []any{"lastName", "phone"}, preview["choices"])
	assert.Equal(t, []any{"address"}, preview["additions"])
	assert.Equal(t, object{"activities": 1.0}, preview.GetObject("moveCounts"))
	assert.Empty(t, preview["refusal"])
}

func TestMergeTakesChosenFieldsAndFillsEmptyOnes(t *testing.T) {
	f := createContacts(t, object{"phone": "1"}, object{"phone": "2", "mobilePhone": "3"})

	assert.Subset(t, f.merge("phone"), object{"lastName": "Kept", "phone": "2", "mobilePhone": "3"})
}

func TestMergeKeepsLosingAddressAsOtherEmail(t *testing.T) {
	f := createContacts(t, object{"email": "a@kade.example"}, object{"email": "b@kade.example", "otherEmails": []string{"c@kade.example"}})

	kept := f.merge("email")

	assert.Equal(t, "b@kade.example", kept["email"])
	assert.ElementsMatch(t, []any{"a@kade.example", "c@kade.example"}, kept["otherEmails"])
}

func TestMergeUnitesNotesAndProfiles(t *testing.T) {
	f := createContacts(t,
		object{"notes": "Sails", "socialUrls": object{"x": "https://x.com/bo"}},
		object{"notes": "Two children", "socialUrls": object{"github": "https://github.com/bo"}})

	kept := f.merge()

	assert.Equal(t, "Sails\n\nTwo children", kept["notes"])
	assert.Equal(t, object{"x": "https://x.com/bo", "github": "https://github.com/bo"}, kept.GetObject("socialUrls"))
}

func TestMergeAddsOnlyUndeletedLabels(t *testing.T) {
	f := createContacts(t, nil, nil)
	customer, old := f.CreateRecord("labels", object{"name": "Customer"}), f.CreateRecord("labels", object{"name": "Old"})
	f.merged = f.UpdateRecord("contacts", f.merged, object{"labels": []string{customer.GetID(), old.GetID()}})
	f.DeleteRecord("labels", old.GetID())

	assert.Equal(t, []any{customer.GetID()}, f.merge()["labels"])
}

func TestMergeTakesAnAddressWholeWithItsManualPin(t *testing.T) {
	f := createContacts(t, object{"address": "Kade 1", "city": "Delft"}, object{"city": "Gouda", "lat": 52.5, "lng": 4.5})

	assert.Subset(t, f.merge("address"), object{"address": "", "city": "Gouda", "lat": 52.5, "hasManualPin": true})
}

func TestOptOutOfMergedContactSurvives(t *testing.T) {
	f := createContacts(t, nil, object{"optOut": true})

	assert.Subset(t, f.merge(), object{"optOut": true, "optOutAt": f.merged["optOutAt"]})
}

func TestNotesThatDoNotFitTogetherAreRefused(t *testing.T) {
	f := createContacts(t, object{"notes": strings.Repeat("a", 15_000)}, object{"notes": strings.Repeat("b", 15_000)})

	f.sendMerge(f.Client).RequireError(http.StatusUnprocessableEntity, "merge_too_large")
}

func TestUnknownTakenFieldIsRefused(t *testing.T) {
	f := createContacts(t, nil, nil)

	f.sendMerge(f.Client, "optOut").RequireFieldError("takenFields")
}
