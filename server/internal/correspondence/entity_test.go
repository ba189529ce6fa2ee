package correspondence_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/correspondence"
	"entente/server/internal/mailparse"
	"entente/server/internal/mailparse/mailtest"
	"entente/server/internal/record"
	"entente/server/internal/testutil"
)

func (f *fixture) exportMail(t *testing.T, item object) *mailparse.Message {
	t.Helper()
	content := f.Get("/correspondence/" + item.GetID() + "/eml").RequireStatus(http.StatusOK).Body
	require.False(t, mailparse.IsOutlookFile(content))
	message, err := mailparse.Parse(content)
	require.NoError(t, err)
	return message
}

func (f *fixture) archiveOutgoing(t *testing.T, outgoing correspondence.Outgoing) {
	t.Helper()
	outgoing.ContactID = new(uuid.MustParse(f.finn.GetID()))
	require.NoError(t, f.tenant.Server.Store.Write(f.NewContext(), func(tx *record.Tx) error {
		return correspondence.ArchiveOutgoing(tx, outgoing)
	}))
}

func TestPullLeavesOutTheBody(t *testing.T) {
	f := createFixture(t)
	f.archiveMail(f.buildMailFrom(finnEmail, "1@kade"))
	actual := f.PullRecords("correspondence", testutil.Epoch)[0]
	assert.NotContains(t, actual, "body")
	assert.Equal(t, "Hello", actual["snippet"])
}

func TestContentIsSanitizedWithRemoteImagesBlocked(t *testing.T) {
	f := createFixture(t)
	item := f.archiveMail(mailtest.BuildEML("From: "+finnEmail, "Content-Type: text/html", "",
		`<script>run()</script><img src="https://kade.example/a.gif" onerror="run()">`))

	actual := f.getContent(item, "")

	assert.Equal(t, "<img data-remote-src=\"https://kade.example/a.gif\">\n", actual["html"])
	assert.Equal(t, true, actual["hasRemoteImages"])
}

func TestAnotherTenantCannotReadContent(t *testing.T) {
	item := createFixture(t).archiveMail(mailtest.BuildMixedMessage())
	stranger := testutil.CreateTenant(t).Admin
	for _, suffix := range []string{"/content", "/eml"} {
		stranger.Get("/correspondence/" + item.GetID() + suffix).RequireStatus(http.StatusNotFound)
	}
}

func TestArchivedMailCannotBeRewritten(t *testing.T) {
	f := createFixture(t)
	item := f.archiveMail(mailtest.BuildMixedMessage())
	f.PatchRecord("correspondence", item, object{"subject": "Other"}).RequireError(http.StatusUnprocessableEntity, "archived_content")
}

func TestColleagueCannotDeleteMail(t *testing.T) {
	f := createFixture(t)
	f.tenant.Manager.Delete("/correspondence/" + f.archiveMail(mailtest.BuildMixedMessage()).GetID()).RequireStatus(http.StatusForbidden)
}

func TestDeletingMailDeletesItsDocuments(t *testing.T) {
	f := createFixture(t)
	f.DeleteRecord("correspondence", f.archiveMail(mailtest.BuildMixedMessage()).GetID())
	assert.Empty(t, f.ListRecords("documents"))
}

func TestSearchMatchesEveryWordWithoutCaseOrAccents(t *testing.T) {
	f := createFixture(t)
	expected := f.archiveMail(mailtest.BuildEML("From: "+finnEmail, "Content-Type: text/plain; charset=utf-8", "", "Crème brûlée"))
	f.archiveMail(mailtest.BuildEML("From: "+finnEmail, "", "Soup"))

	actual := f.ListAllPages("correspondence", url.Values{"search": {"BRULEE finn"}})

	assert.Equal(t, []string{expected.GetID()}, testutil.PluckStrings(actual, "id"))
}

func TestSearchListsNewestFirst(t *testing.T) {
	f := createFixture(t)
	for _, year := range []string{"2025", "2026", "2024"} {
		f.archiveMail(mailtest.BuildEML("From: "+finnEmail, "Subject: "+year, "Date: 3 Mar "+year+" 14:30:00 +0000", "", "Hello"))
	}
	actual := f.Get("/search?query=hello").RequireStatus(http.StatusOK).GetObject().GetObjects("correspondence")
	assert.Equal(t, []string{"2026", "2025", "2024"}, testutil.PluckStrings(actual, "subject"))
}

func TestExportConvertsOutlookFile(t *testing.T) {
	f := createFixture(t)
	item := f.archiveMail(mailtest.BuildMSG(mailtest.Storage{Strings: map[uint16]string{0x0037: "Plan"}}))
	assert.Equal(t, "Plan", f.exportMail(t, item).Subject)
}

func TestExportAttachesTheScanOfALetter(t *testing.T) {
	f := createFixture(t)
	scan := f.Upload("/documents", map[string]string{"linkedType": "contact", "linkedId": f.finn.GetID()}, "scan.pdf", []byte("%PDF")).GetObject()
	letter := f.CreateRecord("correspondence", object{
		"channel": "letter", "direction": "in", "subject": "Notice", "contactId": f.finn.GetID(), "documentId": scan.GetID(),
	})
	assert.Equal(t, "scan.pdf", f.exportMail(t, letter).Attachments[0].Name)
}

func TestLetterNeedsALink(t *testing.T) {
	createFixture(t).Post("/correspondence", object{"channel": "letter", "subject": "Notice"}).RequireFieldError("contactId")
}

func TestRegisteredMailIsMatchedOnItsRecipients(t *testing.T) {
	f := createFixture(t)
	actual := f.CreateRecord("correspondence", object{"to": []string{"Finn@Kade.example"}, "subject": "Plan"})
	assert.Equal(t, []any{f.finn.GetID(), f.User.Email}, []any{actual["contactId"], actual["from"]})
}

func TestBulkMailIsNeitherSyncedNorCountedAsContact(t *testing.T) {
	f := createFixture(t)
	f.archiveOutgoing(t, correspondence.Outgoing{Subject: "News", ToEmail: finnEmail, CampaignID: new(uuid.New())})

	assert.Empty(t, f.PullRecords("correspondence", testutil.Epoch))
	assert.Nil(t, f.getLastActivityAt())
	assert.Len(t, f.ListAllPages("correspondence", url.Values{"bulkContactId": {f.finn.GetID()}}), 1)
}

func TestArchiveOutgoingSkipsAnArchivedID(t *testing.T) {
	f := createFixture(t)
	letter := correspondence.Outgoing{ID: uuid.New(), Channel: correspondence.ChannelLetter, Subject: "Notice"}
	f.archiveOutgoing(t, letter)
	f.archiveOutgoing(t, letter)
	assert.Len(t, f.ListRecords("correspondence"), 1)
}
