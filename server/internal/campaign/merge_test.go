package campaign_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

func (f *fixture) mergeContacts(keptName, mergedName string) {
	kept, merged := f.getContact(keptName), f.getContact(mergedName)
	f.Post("/contacts/"+kept.GetID()+"/merge", object{
		"mergedId": merged.GetID(), "keptUpdatedAt": kept["updatedAt"], "mergedUpdatedAt": merged["updatedAt"],
	}).RequireStatus(http.StatusOK)
}

func TestMergeBeforeLaunchLeavesOneMemberToMail(t *testing.T) {
	f := createFixture(t, "Berg", "Smit")

	f.mergeContacts("Berg", "Smit")

	assert.Equal(t, []string{"Berg pending"}, f.listStatuses())
	assert.Subset(t, f.getCampaign().GetObject("counts"), object{"pending": 1.0})
}

func TestMergeKeepsTheMemberWhoseMailGotFurther(t *testing.T) {
	f := createFixture(t, "Berg", "Smit")
	f.updateContact("Berg", object{"email": ""})
	f.sendMailing()

	f.mergeContacts("Berg", "Smit")

	assert.Equal(t, []string{"Berg sent"}, f.listStatuses())
}

func TestMergeKeepsTheResponseOfEitherMember(t *testing.T) {
	f := createFixture(t, "Berg", "Smit")
	f.sendMailing()
	f.setResponse("Smit", "declined").RequireStatus(http.StatusOK)

	f.mergeContacts("Berg", "Smit")

	assert.Equal(t, []string{"Berg declined"}, f.listStatuses())
}

func TestUnsubscribeLinkOfMergedContactOptsOutKeptOne(t *testing.T) {
	f := createFixture(t, "Berg", "Smit")
	f.sendMailing()
	f.mergeContacts("Berg", "Smit")

	postOneClick(t, f.getUnsubscribeURL("Smit")).RequireStatus(http.StatusOK)

	assert.Equal(t, true, f.getContact("Berg")["optOut"])
}

func TestNewContactShowsTheOptOutOfItsAddress(t *testing.T) {
	f := createFixture(t, "Berg")

	f.recreateOptedOutContact("Berg")

	assert.Equal(t, true, f.getContact("Berg")["optOut"])
}

func TestUnsubscribeLinkOfMergedContactCoversItsAddress(t *testing.T) {
	f := createFixture(t, "Berg", "Smit")
	f.sendMailing()
	f.mergeContacts("Berg", "Smit")
	postOneClick(t, f.getUnsubscribeURL("Smit")).RequireStatus(http.StatusOK)

	actual := f.CreateRecord("contacts", object{"lastName": "Smit", "email": f.getEmail("Smit")})

	assert.Equal(t, true, actual["optOut"])
}
