package mailbox_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/imapconn"
	"entente/server/internal/imapconn/imaptest"
)

func TestConnectionTestStoresNothing(t *testing.T) {
	f := createFixture(t)
	f.Post("/mailboxes/personal/test", f.buildAccount(nil)).RequireStatus(http.StatusNoContent)
	assert.NotContains(t, f.getSettings(), "personal")
}

func TestConnectRefusesWrongPassword(t *testing.T) {
	f := createFixture(t)
	f.Put("/mailboxes/personal", f.buildAccount(object{"password": "wrong"})).RequireFieldError("password")
}

func TestConnectRequiresEncryption(t *testing.T) {
	f := createFixture(t)
	f.Put("/mailboxes/personal", f.buildAccount(object{"security": "none"})).RequireFieldError("security")
}

func TestConnectionTestsAreRateLimited(t *testing.T) {
	f := createFixture(t)
	for range 30 {
		if response := f.Post("/mailboxes/personal/test", f.buildAccount(nil)); response.Status != http.StatusNoContent {
			response.RequireError(http.StatusUnprocessableEntity, "too_many_tests")
			return
		}
	}
	t.Fatal("30 connection tests were allowed")
}

func TestPasswordIsEncryptedAndNeverReturned(t *testing.T) {
	f := createFixture(t)
	f.connectPersonal(nil)

	var stored []byte
	require.NoError(t, f.tenant.Server.DB.Raw("SELECT encrypted_password FROM mailboxes WHERE tenant_id = ?", f.tenant.ID).Row().Scan(&stored))
	assert.NotContains(t, string(stored), f.imap.Account.Password)
	assert.NotContains(t, string(f.Get("/mailboxes").Body), f.imap.Account.Password)
}

func TestStoredPasswordServesTheSameAccount(t *testing.T) {
	f := createFixture(t)
	f.connectPersonal(nil)
	f.connectPersonal(object{"password": "", "archivesKnownContacts": true})
	assert.Equal(t, true, f.getSettings().GetObject("personal")["archivesKnownContacts"])
}

func TestStoredPasswordIsNotSentToAnotherServer(t *testing.T) {
	f := createFixture(t)
	f.connectPersonal(nil)
	otherPort := imaptest.Start(t, imapconn.SecurityTLS).Account.Port

	actual := f.Put("/mailboxes/personal", f.buildAccount(object{"password": "", "port": otherPort})).RequireFieldError("password")

	assert.Equal(t, "Enter the password.", actual)
}

func TestPersonalMailboxIsPrivate(t *testing.T) {
	f := createFixture(t)
	f.connectPersonal(nil)
	assert.Equal(t, object{"archiveAddress": ""}, f.tenant.Admin.Get("/mailboxes").GetObject())
}

func TestOnlyAdminManagesArchiveMailbox(t *testing.T) {
	f := createFixture(t)
	f.connectArchive()
	f.tenant.Manager.Put("/mailboxes/archive", f.buildAccount(nil)).RequireStatus(http.StatusForbidden)
	f.tenant.Manager.Delete("/mailboxes/archive").RequireStatus(http.StatusForbidden)
	assert.NotContains(t, f.getSettings(), "archive")
}

func TestDisconnectRemovesTheMailbox(t *testing.T) {
	f := createFixture(t)
	f.connectPersonal(nil)
	assert.NotContains(t, f.Delete("/mailboxes/personal").RequireStatus(http.StatusOK).GetObject(), "personal")
}

func TestFailedPollIsShown(t *testing.T) {
	f := createFixture(t)
	f.connectPersonal(nil)
	require.NoError(t, f.tenant.Server.DB.Exec("UPDATE mailboxes SET username = 'renamed' WHERE tenant_id = ?", f.tenant.ID).Error)

	f.pollMailboxes()

	assert.Contains(t, f.getSettings().GetObject("personal")["lastError"], "refused the user name or password")
}
