package mailbox_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"entente/server/internal/imapconn"
	"entente/server/internal/mailparse/mailtest"
	"entente/server/internal/testutil"
)

func (f *fixture) buildBlindCopy(secretAddress string) []byte {
	return mailtest.BuildPlainMessage(f.User.Email, finnEmail, "1@entente", "Delivered-To: "+secretAddress)
}

func TestBlindCopyIsArchivedAsItsUser(t *testing.T) {
	f := createFixture(t)
	actual := f.deliverAndPoll(imapconn.Inbox, f.buildBlindCopy(f.connectArchive()))
	assert.Equal(t, []any{"out", f.finn.GetID(), f.GetUserID()}, []any{actual["direction"], actual["contactId"], actual["userId"]})
}

func TestSecretAddressIsNotStored(t *testing.T) {
	f := createFixture(t)
	secretAddress := f.connectArchive()

	item := f.deliverAndPoll(imapconn.Inbox, mailtest.BuildPlainMessage(f.User.Email, finnEmail, "1@entente", "Cc: "+secretAddress))

	assert.Empty(t, item["cc"])
	assert.NotContains(t, string(f.Get("/correspondence/"+item.GetID()+"/eml").RequireStatus(http.StatusOK).Body), "+crm")
}

func TestReplacedSecretAddressStopsWorking(t *testing.T) {
	f := createFixture(t)
	previousAddress := f.connectArchive()
	f.Post("/mailboxes/archive-address", nil).RequireStatus(http.StatusOK)
	assert.Equal(t, "review", f.deliverAndPoll(imapconn.Inbox, f.buildBlindCopy(previousAddress))["status"])
}

func TestInlineForwardIsArchivedUnderItsOriginalSender(t *testing.T) {
	f := createFixture(t)
	actual := f.deliverAndPoll(imapconn.Inbox, mailtest.BuildEML("From: "+f.User.Email, "To: "+f.connectArchive(), "Subject: Fwd: Plan", "",
		"From: Finn Berg <finn@kade.example>", "Subject: Plan", "", "Hello"))
	assert.Equal(t, []any{"in", finnEmail, "Plan"}, []any{actual["direction"], actual["from"], actual["subject"]})
}

func TestAttachedForwardIsArchivedUnderItsOriginalSender(t *testing.T) {
	f := createFixture(t)
	wrapper := mailtest.BuildEML("From: "+f.User.Email, "To: "+f.connectArchive(), "Content-Type: message/rfc822", "")
	f.imap.Deliver(imapconn.Inbox, append(wrapper, f.buildMailFrom(finnEmail, "1@kade")...))
	assert.Equal(t, []string{finnEmail}, testutil.PluckStrings(f.pollMailboxes(), "from"))
}

func TestForwardToCustomerStaysOutgoing(t *testing.T) {
	f := createFixture(t)
	actual := f.deliverAndPoll(imapconn.Inbox, mailtest.BuildEML("Delivered-To: "+f.connectArchive(), "From: "+f.User.Email, "To: "+finnEmail, "",
		"From: ana@molen.example", "Subject: Plan", "", "Hello"))
	assert.Equal(t, f.User.Email, actual["from"])
}

func TestOtherMailGoesToReviewEvenFromAContact(t *testing.T) {
	f := createFixture(t)
	f.connectArchive()
	actual := f.deliverAndPoll(imapconn.Inbox, f.buildMailFrom(finnEmail, "1@kade"))
	assert.Equal(t, []any{"review", nil}, []any{actual["status"], actual["contactId"]})
}

func TestSentMailNamesArchiveMailboxForBouncesAndReplies(t *testing.T) {
	f := createFixture(t)
	f.connectArchive()
	recipient := "bo@" + f.tenant.Domain
	f.CreateRecord("outgoing-mails", object{"to": []string{recipient}})

	actual := f.tenant.Server.Mail.WaitForMessages(t, recipient, 1)[0]

	assert.Equal(t, "mailbox@"+f.tenant.Domain, actual.EnvelopeFrom)
	assert.Regexp(t, `Reply-To: "Sam Sales" <`+f.User.Email+`>,\s+<mailbox@`, string(actual.Raw))
}

func TestReplyJoinsTheThreadOfTheSentMail(t *testing.T) {
	f := createFixture(t)
	f.connectArchive()
	f.imap.Deliver(imapconn.Inbox, f.buildMailFrom("assistant@kade.example", "2@kade", "In-Reply-To: <"+f.sendToFinn()+">"))

	items := f.pollMailboxes()

	assert.Equal(t, []string{items[0].GetID(), items[0].GetID()}, testutil.PluckStrings(items, "threadId"))
	assert.Equal(t, f.finn.GetID(), items[1]["contactId"])
}

func TestReplyNotifiesTheSender(t *testing.T) {
	f := createFixture(t)
	f.connectArchive()
	f.deliverAndPoll(imapconn.Inbox, f.buildMailFrom("Finn Berg <finn@kade.example>", "2@kade", "In-Reply-To: <"+f.sendToFinn()+">"))
	assert.Equal(t, []string{"Finn Berg replied"}, testutil.PluckStrings(f.ListRecords("notifications"), "title"))
}

func TestBounceOfSentMailFlagsTheAddress(t *testing.T) {
	f := createFixture(t)
	f.connectArchive()
	f.deliverAndPoll(imapconn.Inbox, mailtest.BuildDeliveryReport(f.sendToFinn(), finnEmail, "failed", "5.1.1"))
	assert.Equal(t, []string{finnEmail}, testutil.PluckStrings(f.ListRecords("bounces"), "email"))
}

func TestBounceOfABccRecipientFlagsTheAddress(t *testing.T) {
	f := createFixture(t)
	f.connectArchive()
	messageID := f.sendMail(object{"to": []string{"vos@molen.example"}, "bcc": []string{finnEmail}, "subject": "Plan"})

	f.deliverAndPoll(imapconn.Inbox, mailtest.BuildDeliveryReport(messageID, finnEmail, "failed", "5.1.1"))

	assert.Equal(t, []string{finnEmail}, testutil.PluckStrings(f.ListRecords("bounces"), "email"))
}

func TestBounceOfAnAddressThatWasNotMailedFlagsNothing(t *testing.T) {
	f := createFixture(t)
	f.connectArchive()
	f.CreateRecord("contacts", object{"lastName": "Vos", "email": "vos@molen.example"})
	f.deliverAndPoll(imapconn.Inbox, mailtest.BuildDeliveryReport(f.sendToFinn(), "vos@molen.example", "failed", "5.1.1"))
	assert.Empty(t, f.ListRecords("bounces"))
}

func TestBounceOfUnknownMailFlagsNothing(t *testing.T) {
	f := createFixture(t)
	f.connectArchive()
	f.deliverAndPoll(imapconn.Inbox, mailtest.BuildDeliveryReport("forged@elsewhere", finnEmail, "failed", "5.1.1"))
	assert.Empty(t, f.ListRecords("bounces"))
}

func TestReviewedMailJoinsItsThreadOnceFiled(t *testing.T) {
	f := createFixture(t)
	f.connectArchive()
	root := f.Upload("/correspondence/archive", nil, "mail.eml", f.buildMailFrom(finnEmail, "1@kade")).GetObject()
	reviewed := f.deliverAndPoll(imapconn.Inbox, f.buildMailFrom(finnEmail, "2@kade", "In-Reply-To: <1@kade>"))

	actual := f.UpdateRecord("correspondence", reviewed, object{"contactId": f.finn.GetID()})

	assert.NotEqual(t, root["threadId"], reviewed["threadId"])
	assert.Equal(t, root["threadId"], actual["threadId"])
}

func TestPercentEncodedSecretAddressIsNotStored(t *testing.T) {
	f := createFixture(t)
	encodedAddress := strings.Replace(f.connectArchive(), "+", "%2B", 1)

	item := f.deliverAndPoll(imapconn.Inbox, mailtest.BuildEML("From: "+finnEmail, "Content-Type: text/html", "",
		`Cc: <a href="mailto:`+encodedAddress+`">Archive</a>`))

	assert.NotContains(t, string(f.Get("/correspondence/"+item.GetID()+"/content").RequireStatus(http.StatusOK).Body), "2Bcrm")
}
