package outgoingmail_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/job"
	"entente/server/internal/mailparse"
	"entente/server/internal/mailparse/mailtest"
	"entente/server/internal/record"
	"entente/server/internal/testutil"
)

type object = testutil.Object

// fixture is a workspace with one contact, Finn, and its account manager as the client.
type fixture struct {
	*testutil.Client
	t         *testing.T
	tenant    *testutil.Tenant
	finn      object
	finnEmail string
}

func createFixture(t *testing.T) *fixture {
	t.Helper()
	tenant := testutil.CreateTenant(t)
	finnEmail := "finn@" + tenant.Domain
	finn := tenant.Sales.CreateRecord("contacts", object{"firstName": "Finn", "lastName": "Berg", "email": finnEmail})
	return &fixture{Client: tenant.Sales, t: t, tenant: tenant, finn: finn, finnEmail: finnEmail}
}

func (f *fixture) postMail(fields object) *testutil.Response {
	fields["to"] = []string{f.finnEmail}
	return f.Post("/outgoing-mails", fields)
}

func (f *fixture) waitForJobs() {
	require.Eventually(f.t, func() bool {
		var jobCount int64
		err := f.tenant.Server.DB.Table("jobs").Where("tenant_id = ? AND finished_at IS NULL", f.tenant.ID).Count(&jobCount).Error
		return err == nil && jobCount == 0
	}, 30*time.Second, 10*time.Millisecond)
}

// sendMail returns the outgoing mail once its job has finished.
func (f *fixture) sendMail(fields object) object {
	mail := f.postMail(fields).RequireStatus(http.StatusCreated).GetObject()
	f.waitForJobs()
	return f.GetRecord("outgoing-mails", mail.GetID())
}

// getDeliveredMessage requires that Finn got exactly one mail.
func (f *fixture) getDeliveredMessage() *mailparse.Message {
	messages := f.tenant.Server.Mail.ListMessagesTo(f.finnEmail)
	require.Len(f.t, messages, 1)
	message, err := mailparse.Parse(messages[0].Raw)
	require.NoError(f.t, err)
	return message
}

// repeatJob runs the send job again with the given status, as after a crash.
func (f *fixture) repeatJob(mailID, status string) {
	require.NoError(f.t, f.tenant.Server.DB.Exec("UPDATE outgoing_mails SET status = ? WHERE id = ?", status, mailID).Error)
	require.NoError(f.t, f.tenant.Server.Store.Write(f.NewContext(), func(tx *record.Tx) error {
		_, err := f.tenant.Server.Jobs.Enqueue(tx, job.Request{Kind: "send-mail", Payload: mailID})
		return err
	}))
	f.waitForJobs()
}

func (f *fixture) archiveMailFromFinn() object {
	content := mailtest.BuildPlainMessage(f.finnEmail, f.User.Email, "2@kade", "References: <1@kade>")
	return f.Upload("/correspondence/archive", nil, "mail.eml", content).RequireStatus(http.StatusCreated).GetObject()
}

func TestMailIsSentAsHTMLWithTextUnderTheNameOfTheUser(t *testing.T) {
	f := createFixture(t)
	f.sendMail(object{"subject": "Plan", "body": "<p>Hello <b>Finn</b></p>"})

	actual := f.getDeliveredMessage()

	assert.Equal(t, mailparse.Address{Name: "Sam Sales", Email: "crm@entente.example"}, actual.From)
	assert.Equal(t, []string{f.User.Email}, mailparse.ListEmails(actual.ReplyTo))
	assert.Equal(t, "Hello Finn", actual.Text)
	assert.Contains(t, actual.HTML, "Hello <b>Finn</b>")
}

func TestSentMailIsArchivedOnTheContact(t *testing.T) {
	f := createFixture(t)
	actual := f.GetRecord("correspondence", f.sendMail(object{"subject": "Plan"}).GetID())
	assert.Equal(t, []any{"out", "Plan", f.finn.GetID()}, []any{actual["direction"], actual["subject"], actual["contactId"]})
}

func TestBccIsDeliveredAndNotStored(t *testing.T) {
	f := createFixture(t)
	bossEmail := "boss@" + f.tenant.Domain

	mail := f.sendMail(object{"bcc": []string{bossEmail}})

	assert.Len(t, f.tenant.Server.Mail.ListMessagesTo(bossEmail), 1)
	assert.Empty(t, mail["bcc"])
	assert.NotContains(t, string(f.Get("/correspondence/"+mail.GetID()+"/eml").RequireStatus(http.StatusOK).Body), bossEmail)
}

func TestMergedValueCannotAddAHeader(t *testing.T) {
	f := createFixture(t)
	require.NoError(t, f.tenant.Server.DB.Exec("UPDATE contacts SET salutation = ? WHERE id = ?", "Mr\r\nCc: x@y.example", f.finn.GetID()).Error)

	f.sendMail(object{"subject": "For {{salutation}}"})

	actual := f.getDeliveredMessage()
	assert.Equal(t, "For Mr Cc: x@y.example", actual.Subject)
	assert.Empty(t, actual.Cc)
}

func TestMergeFieldWithoutValueIsRefused(t *testing.T) {
	assert.Contains(t, createFixture(t).postMail(object{"body": "{{organization}}"}).RequireFieldError("body"), "{{organization}}")
}

func TestInvalidAddressIsRefused(t *testing.T) {
	createFixture(t).postMail(object{"cc": []string{"finn@"}}).RequireFieldError("cc")
}

func TestSameIDIsSentOnce(t *testing.T) {
	f := createFixture(t)
	mailID := uuid.NewString()
	f.sendMail(object{"id": mailID, "subject": "First"})

	f.postMail(object{"id": mailID, "subject": "Second"}).RequireError(http.StatusUnprocessableEntity, "duplicate_id")

	assert.Equal(t, "First", f.getDeliveredMessage().Subject)
}

func TestRepeatedRequestIsRecognizedAfterItsUploadWasDeleted(t *testing.T) {
	f := createFixture(t)
	upload := f.Upload("/mail-uploads", nil, "photo.jpg", []byte("jpeg")).RequireStatus(http.StatusCreated).GetObject()
	fields := object{"id": uuid.NewString(), "attachments": []object{upload}}
	f.sendMail(fields)

	f.postMail(fields).RequireError(http.StatusUnprocessableEntity, "duplicate_id")
}

func TestRefusedMailKeepsItsTextAndIsNotArchived(t *testing.T) {
	f := createFixture(t)
	f.tenant.Server.Mail.RefuseRecipient(f.finnEmail, 550)

	actual := f.sendMail(object{"body": "<p>Hello</p>"})

	assert.Equal(t, []any{"failed", "<p>Hello</p>"}, []any{actual["status"], actual["body"]})
	assert.Contains(t, actual["failureReason"], "refused one of the addresses")
	assert.Empty(t, f.ListRecords("correspondence"))
}

func TestLostReplyOfTheServerIsNotRetried(t *testing.T) {
	f := createFixture(t)
	f.tenant.Server.Mail.DropConnectionAfterData(f.finnEmail)
	assert.Contains(t, f.sendMail(object{})["failureReason"], "Delivery unknown")
}

func TestSendInterruptedByACrashIsNotRepeated(t *testing.T) {
	f := createFixture(t)
	f.tenant.Server.Mail.RefuseRecipient(f.finnEmail, 550)
	mailID := f.sendMail(object{}).GetID()

	f.repeatJob(mailID, "sending")

	assert.Contains(t, f.GetRecord("outgoing-mails", mailID)["failureReason"], "Delivery unknown")
}

func TestMailAcceptedBeforeACrashIsArchivedWithoutSending(t *testing.T) {
	f := createFixture(t)
	f.tenant.Server.Mail.RefuseRecipient(f.finnEmail, 550)
	mailID := f.sendMail(object{}).GetID()

	f.repeatJob(mailID, "sent")

	assert.Equal(t, []string{mailID}, testutil.PluckStrings(f.ListRecords("correspondence"), "id"))
}

// createUnarchivedMail returns a mail with a document attached, which the job has not archived.
func (f *fixture) createUnarchivedMail() (mailID, documentID string) {
	f.tenant.Server.Mail.RefuseRecipient(f.finnEmail, 550)
	link := map[string]string{"linkedType": "contact", "linkedId": f.finn.GetID()}
	documentID = f.Upload("/documents", link, "plan.pdf", []byte("%PDF")).GetObject().GetID()
	return f.sendMail(object{"attachments": []object{{"id": documentID, "isUpload": false}}}).GetID(), documentID
}

func TestSentMailIsArchivedAfterItsDocumentWasDeleted(t *testing.T) {
	f := createFixture(t)
	mailID, documentID := f.createUnarchivedMail()
	f.DeleteRecord("documents", documentID)

	f.repeatJob(mailID, "sent")

	assert.Equal(t, []string{"plan.pdf"}, testutil.PluckStrings(f.GetRecord("correspondence", mailID).GetObjects("attachments"), "name"))
}

func TestSentMailIsArchivedWithoutAPurgedDocument(t *testing.T) {
	f := createFixture(t)
	mailID, documentID := f.createUnarchivedMail()
	require.NoError(t, f.tenant.Server.DB.Exec("DELETE FROM documents WHERE id = ?", documentID).Error)

	f.repeatJob(mailID, "sent")

	assert.Empty(t, f.GetRecord("correspondence", mailID).GetObjects("attachments"))
}

func TestQueuedMailIsNotSentWithADeletedDocument(t *testing.T) {
	f := createFixture(t)
	mailID, documentID := f.createUnarchivedMail()
	f.DeleteRecord("documents", documentID)

	f.repeatJob(mailID, "queued")

	assert.Contains(t, f.GetRecord("outgoing-mails", mailID)["failureReason"], "no longer available")
}

func TestReplyKeepsThreadHeadersAndQuotes(t *testing.T) {
	f := createFixture(t)
	parent := f.archiveMailFromFinn()

	mail := f.sendMail(object{"parentId": parent.GetID(), "body": "<p>Yes</p>"})

	actual := f.getDeliveredMessage()
	assert.Equal(t, "2@kade", actual.InReplyTo)
	assert.Equal(t, []string{"1@kade", "2@kade"}, actual.References)
	assert.Equal(t, "Yes\n\nOn 3 March 2026 at 14:30, "+f.finnEmail+" wrote:\n> Hello", actual.Text)
	assert.Equal(t, parent["threadId"], f.GetRecord("correspondence", mail.GetID())["threadId"])
}

func TestForwardNamesTheOriginalSender(t *testing.T) {
	f := createFixture(t)
	f.sendMail(object{"parentId": f.archiveMailFromFinn().GetID(), "isForward": true})
	assert.Equal(t, f.finnEmail, mailparse.ExtractInlineForward(f.getDeliveredMessage()).From.Email)
}

func TestUploadAndDocumentAreAttachedWithoutCopyingTheDocument(t *testing.T) {
	f := createFixture(t)
	upload := f.Upload("/mail-uploads", nil, "photo.jpg", []byte("jpeg")).RequireStatus(http.StatusCreated).GetObject()
	stored := f.Upload("/documents", map[string]string{"linkedType": "contact", "linkedId": f.finn.GetID()}, "plan.pdf", []byte("%PDF")).GetObject()

	mail := f.sendMail(object{"attachments": []object{upload, {"id": stored.GetID(), "isUpload": false}}})

	delivered := f.getDeliveredMessage().Attachments
	assert.Equal(t, []string{"jpeg", "%PDF"}, []string{string(delivered[0].Content), string(delivered[1].Content)})
	assert.Equal(t, stored.GetID(), f.GetRecord("correspondence", mail.GetID()).GetObjects("attachments")[1]["documentId"])
}

func TestDocumentOfAnotherTenantIsRefused(t *testing.T) {
	other := createFixture(t)
	foreign := other.Upload("/documents", map[string]string{"linkedType": "contact", "linkedId": other.finn.GetID()}, "plan.pdf", []byte("%PDF")).GetObject()
	createFixture(t).postMail(object{"attachments": []object{{"id": foreign.GetID(), "isUpload": false}}}).RequireFieldError("attachments")
}

func TestUploadOfAColleagueIsRefused(t *testing.T) {
	f := createFixture(t)
	upload := f.tenant.Manager.Upload("/mail-uploads", nil, "photo.jpg", []byte("jpeg")).GetObject()
	f.postMail(object{"attachments": []object{upload}}).RequireFieldError("attachments")
}

func TestOutgoingMailAndSignatureArePrivate(t *testing.T) {
	f := createFixture(t)
	f.sendMail(object{})
	f.CreateRecord("mail-signatures", object{"body": "<p>Sam</p>"})
	assert.Empty(t, f.tenant.Admin.ListRecords("outgoing-mails"))
	assert.Empty(t, f.tenant.Admin.ListRecords("mail-signatures"))
}

func TestSignatureOfAColleagueCannotBeCreated(t *testing.T) {
	f := createFixture(t)
	f.Post("/mail-signatures", object{"id": f.tenant.Admin.GetUserID(), "body": "x"}).RequireStatus(http.StatusForbidden)
}

func TestMailingTheDocumentOfAProposalMarksItAsSent(t *testing.T) {
	f := createFixture(t)
	company := f.CreateRecord("organizations", object{"name": "Kade"})
	deal := f.CreateRecord("sales", object{"title": "Sensors", "amount": "10", "organizationId": company.GetID()})
	line := object{"name": "Sensor", "quantity": "1", "unitPrice": "10", "discountPercent": "0", "taxRate": "21"}
	draft := f.CreateRecord("proposals", object{"saleId": deal.GetID(), "lines": []object{line}})
	storeJob := f.Post("/proposals/"+draft.GetID()+"/store", nil).RequireStatus(http.StatusAccepted).GetObject()
	documentID := f.WaitUntilDone("/jobs/" + storeJob.GetID()).GetObject("result")["documentId"]

	mail := f.sendMail(object{"saleId": deal.GetID(), "attachments": []object{{"id": documentID, "isUpload": false}}})

	assert.Equal(t, "sent", f.GetRecord("proposals", draft.GetID())["status"])
	assert.Equal(t, deal.GetID(), f.GetRecord("correspondence", mail.GetID())["saleId"])
}
