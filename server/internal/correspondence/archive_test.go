package correspondence_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/mailparse"
	"entente/server/internal/mailparse/mailtest"
	"entente/server/internal/testutil"
)

func TestArchiveMatchesSenderOfOutlookFileBySMTPProperty(t *testing.T) {
	f := createFixture(t)
	actual := f.archiveMail(mailtest.BuildMSG(mailtest.Storage{Strings: map[uint16]string{
		0x0065: "/O=KADE/CN=RECIPIENTS/CN=FINN", 0x5D02: finnEmail,
	}}))
	assert.Equal(t, f.finn.GetID(), actual["contactId"])
}

func TestArchiveMatchesOtherEmails(t *testing.T) {
	f := createFixture(t)
	f.UpdateRecord("contacts", f.finn, object{"otherEmails": []string{"finn@home.example"}})
	assert.Equal(t, f.finn.GetID(), f.archiveMail(f.buildMailFrom("Finn@Home.example", "1@kade"))["contactId"])
}

func TestArchiveMatchesOwnMailOnItsRecipients(t *testing.T) {
	f := createFixture(t)
	ana := f.CreateRecord("contacts", object{"lastName": "Molen", "email": "ana@molen.example"})

	actual := f.archiveMail(mailtest.BuildPlainMessage(f.User.Email, finnEmail, "1@kade", "Cc: ana@molen.example"))

	assert.Equal(t, "out", actual["direction"])
	assert.Equal(t, []any{f.finn.GetID(), ana.GetID()}, actual["contactIds"])
}

func TestArchiveLinksEmployerOnTheDateOfTheMail(t *testing.T) {
	f := createFixture(t)
	expected := f.employFinn("Kade", object{"startDate": "2020-01-01", "endDate": "2026-03-31"})
	f.employFinn("Molen", object{"startDate": "2026-04-01"})

	assert.Equal(t, expected.GetID(), f.archiveMail(f.buildMailFrom(finnEmail, "1@kade"))["organizationId"])
}

func TestArchiveKeepsTheOriginalFile(t *testing.T) {
	f := createFixture(t)
	item := f.archiveMail(mailtest.BuildMixedMessage())
	assert.Equal(t, mailtest.BuildMixedMessage(), f.downloadDocument(item.GetString("documentId")))
}

func TestArchiveRemovesBccFromTheStoredFile(t *testing.T) {
	f := createFixture(t)
	item := f.archiveMail(f.buildMailFrom(finnEmail, "1@kade", "Bcc: boss@kade.example"))
	assert.Equal(t, f.buildMailFrom(finnEmail, "1@kade"), f.downloadDocument(item.GetString("documentId")))
}

func TestArchiveKeepsBothTextsThePDFAndTheInnerMessage(t *testing.T) {
	f := createFixture(t)

	item := f.archiveMail(mailtest.BuildMixedMessage())

	assert.Equal(t, "First text.\n\nSecond text.", item["body"])
	attachments := item.GetObjects("attachments")
	require.Len(t, attachments, 2)
	assert.Equal(t, "%PDF-1.4", string(f.downloadDocument(attachments[0].GetString("documentId"))))
	assert.Equal(t, "Inner text.", f.getContent(item, "?attachmentId="+attachments[1].GetString("documentId"))["text"])
}

func TestArchiveListsAttachmentsOnTheContact(t *testing.T) {
	f := createFixture(t)
	attachment := f.archiveMail(mailtest.BuildMixedMessage()).GetObjects("attachments")[0]
	assert.Equal(t, f.finn.GetID(), f.GetRecord("documents", attachment.GetString("documentId"))["linkedId"])
}

func TestArchiveReturnsExistingItemForSameMessage(t *testing.T) {
	f := createFixture(t)
	expected := f.archiveMail(f.buildMailFrom(finnEmail, "1@kade"))

	actual := f.uploadMail(f.buildMailFrom(finnEmail, "1@kade", "Received: by mx.example")).RequireStatus(http.StatusOK).GetObject()

	assert.Equal(t, expected.GetID(), actual.GetID())
	assert.Equal(t, true, actual["isDuplicate"])
}

func TestArchiveComparesContentWithoutMessageID(t *testing.T) {
	f := createFixture(t)
	f.archiveMail(mailtest.BuildEML("From: "+finnEmail, "", "Yes"))
	f.archiveMail(mailtest.BuildEML("From: "+finnEmail, "", "No"))
	f.uploadMail(mailtest.BuildEML("Received: by mx.example", "From: "+finnEmail, "", "Yes")).RequireStatus(http.StatusOK)
}

func TestArchiveRestoresDeletedMailWhenItsFileIsPickedAgain(t *testing.T) {
	f := createFixture(t)
	item := f.archiveMail(mailtest.BuildMixedMessage())
	f.DeleteRecord("correspondence", item.GetID())

	f.archiveMail(mailtest.BuildMixedMessage())

	assert.Equal(t, []string{item.GetID()}, testutil.PluckStrings(f.ListRecords("correspondence"), "id"))
	assert.Len(t, f.ListRecords("documents"), 3)
}

func TestArchiveJoinsThreadInEitherOrder(t *testing.T) {
	f := createFixture(t)
	reply := f.archiveMail(f.buildMailFrom(finnEmail, "2@kade", "In-Reply-To: <1@kade>"))
	root := f.archiveMail(f.buildMailFrom(finnEmail, "1@kade"))
	lastReply := f.archiveMail(f.buildMailFrom(finnEmail, "3@kade", "References: <2@kade>"))
	assert.Equal(t, []any{reply["threadId"], reply["threadId"]}, []any{root["threadId"], lastReply["threadId"]})
}

func TestArchiveRefusesContactOfAnotherTenant(t *testing.T) {
	f := createFixture(t)
	fields := map[string]string{"contactId": createFixture(t).finn.GetID()}
	f.Upload("/correspondence/archive", fields, "mail.eml", mailtest.BuildMixedMessage()).RequireFieldError("contactId")
	assert.Empty(t, f.ListRecords("correspondence"))
}

func TestArchiveNamesTheReasonForRefusingAFile(t *testing.T) {
	f := createFixture(t)
	appointment := mailtest.BuildMSG(mailtest.Storage{Strings: map[uint16]string{0x001A: "IPM.Appointment"}})
	for expected, content := range map[string][]byte{
		"This file is an Outlook appointment, not an e-mail.":                  appointment,
		"This file is incomplete or damaged. Save the e-mail again and retry.": appointment[:600],
		"This file isn't an e-mail. Choose an .eml or .msg file.":              []byte("%PDF-1.4"),
	} {
		assert.Equal(t, expected, f.uploadMail(content).RequireStatus(http.StatusUnprocessableEntity).GetObject()["message"])
	}
}

func TestArchiveRefusesOversizedFile(t *testing.T) {
	createFixture(t).uploadMail(make([]byte, mailparse.MaxFileBytes+1)).RequireStatus(http.StatusRequestEntityTooLarge)
}

func TestUnmatchedMailWaitsInReview(t *testing.T) {
	f := createFixture(t)
	assert.Equal(t, "review", f.archiveMail(f.buildMailFrom("new@molen.example", "1@molen"))["status"])
}

func TestPickingContactFilesReviewedMailWithItsAttachments(t *testing.T) {
	f := createFixture(t)
	f.finn = f.UpdateRecord("contacts", f.finn, object{"email": "other@kade.example"})
	company := f.employFinn("Kade", object{"startDate": "2020-01-01"})
	item := f.archiveMail(mailtest.BuildMixedMessage())

	actual := f.UpdateRecord("correspondence", item, object{"contactId": f.finn.GetID()})

	assert.Equal(t, []any{"archived", company.GetID()}, []any{actual["status"], actual["organizationId"]})
	assert.Equal(t, f.finn.GetID(), f.GetRecord("documents", item.GetObjects("attachments")[0].GetString("documentId"))["linkedId"])
}

func TestAnyUserCanDismissReviewedMail(t *testing.T) {
	f := createFixture(t)
	item := f.archiveMail(f.buildMailFrom("new@molen.example", "1@molen"))
	assert.Equal(t, "dismissed", f.tenant.Marketing.UpdateRecord("correspondence", item, object{"status": "dismissed"})["status"])
}
