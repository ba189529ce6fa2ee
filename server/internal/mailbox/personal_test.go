package mailbox_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/imapconn"
	"entente/server/internal/mailbox"
	"entente/server/internal/mailparse/mailtest"
	"entente/server/internal/testutil"
)

const archiveFolder = "Entente"

func (f *fixture) buildMailFrom(sender, messageID string, headerLines ...string) []byte {
	return mailtest.BuildPlainMessage(sender, f.User.Email, messageID, headerLines...)
}

func TestMailInArchiveFolderIsArchivedAndLeftUnread(t *testing.T) {
	f := createFixture(t)
	f.connectPersonal(nil)

	actual := f.deliverAndPoll(archiveFolder, f.buildMailFrom(finnEmail, "1@kade"))

	assert.Equal(t, f.finn.GetID(), actual["contactId"])
	_, unreadCount := f.imap.CountMessages(archiveFolder)
	assert.Equal(t, 1, unreadCount)
}

func TestRecurringTaskPollsDueMailboxes(t *testing.T) {
	f := createFixture(t)
	f.connectPersonal(nil)
	f.imap.Deliver(archiveFolder, f.buildMailFrom(finnEmail, "1@kade"))
	require.NoError(t, f.tenant.Server.DB.Exec("UPDATE mailboxes SET next_poll_at = now() WHERE tenant_id = ?", f.tenant.ID).Error)

	require.Eventually(t, func() bool {
		return f.tenant.Server.Jobs.RunTask(t.Context(), mailbox.TaskPoll) == nil && len(f.ListRecords("correspondence")) == 1
	}, waitTimeout, pollDelay)
}

func TestInboxIsIgnoredByDefault(t *testing.T) {
	f := createFixture(t)
	f.imap.Deliver(imapconn.Inbox, f.buildMailFrom(finnEmail, "1@kade"))
	f.connectPersonal(nil)
	assert.Empty(t, f.pollMailboxes())
}

func TestKnownContactsOptionArchivesOnlyTheirPersonalMail(t *testing.T) {
	f := createFixture(t)
	f.imap.CreateFolder("Sent")
	f.imap.Deliver("Sent", mailtest.BuildPlainMessage("mailbox@"+f.tenant.Domain, finnEmail, "1@entente"))
	f.imap.Deliver(imapconn.Inbox, f.buildMailFrom(finnEmail, "2@kade"))
	f.imap.Deliver(imapconn.Inbox, f.buildMailFrom("doctor@clinic.example", "3@clinic"))
	f.imap.Deliver(imapconn.Inbox, f.buildMailFrom(finnEmail, "4@kade", "List-Id: <news.kade.example>"))

	f.connectPersonal(object{"archivesKnownContacts": true})

	assert.Equal(t, []string{"out", "in"}, testutil.PluckStrings(f.ListRecords("correspondence"), "direction"))
}

func TestMessageThatArrivesByFileAndByIMAPIsOneItem(t *testing.T) {
	f := createFixture(t)
	f.connectPersonal(nil)
	f.Upload("/correspondence/archive", nil, "mail.eml", f.buildMailFrom(finnEmail, "1@kade")).RequireStatus(http.StatusCreated)
	f.imap.Deliver(archiveFolder, f.buildMailFrom(finnEmail, "1@kade", "Received: by mx.example"))
	assert.Len(t, f.pollMailboxes(), 1)
}

func TestUIDValidityChangeNeitherLosesNorRepeatsMail(t *testing.T) {
	f := createFixture(t)
	f.connectPersonal(nil)
	f.deliverAndPoll(archiveFolder, f.buildMailFrom(finnEmail, "1@kade"))

	f.imap.RecreateFolder(archiveFolder)
	f.imap.Deliver(archiveFolder, f.buildMailFrom(finnEmail, "2@kade"))
	f.imap.Deliver(archiveFolder, f.buildMailFrom(finnEmail, "1@kade"))

	assert.Len(t, f.pollMailboxes(), 2)
}

func TestPollingDoesNotRestoreDeletedMail(t *testing.T) {
	f := createFixture(t)
	f.connectPersonal(nil)
	f.DeleteRecord("correspondence", f.deliverAndPoll(archiveFolder, f.buildMailFrom(finnEmail, "1@kade")).GetID())
	f.imap.Deliver(archiveFolder, f.buildMailFrom(finnEmail, "1@kade"))
	assert.Empty(t, f.pollMailboxes())
}

func TestUnreadableMessageIsCountedAndSkipped(t *testing.T) {
	f := createFixture(t)
	f.connectPersonal(nil)
	f.imap.Deliver(archiveFolder, mailtest.BuildMixedMessage()[:300])

	f.deliverAndPoll(archiveFolder, f.buildMailFrom(finnEmail, "1@kade"))

	assert.EqualValues(t, 1, f.getSettings().GetObject("personal")["skippedCount"])
}

func TestSentMailIsAppendedToSentFolderAndArchivedOnce(t *testing.T) {
	f := createFixture(t)
	f.connectPersonal(object{"archivesKnownContacts": true})

	f.sendToFinn()

	messageCount, _ := f.imap.CountMessages("Sent")
	assert.Equal(t, 1, messageCount)
	assert.Len(t, f.pollMailboxes(), 1)
}
