package mailbox_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"entente/server/internal/imapconn"
	"entente/server/internal/imapconn/imaptest"
	"entente/server/internal/testutil"
)

type object = testutil.Object

const (
	finnEmail   = "finn@kade.example"
	waitTimeout = 30 * time.Second
	pollDelay   = 10 * time.Millisecond
)

// fixture is a workspace with one contact, Finn, an IMAP server, and the account manager as the client.
type fixture struct {
	*testutil.Client
	t      *testing.T
	tenant *testutil.Tenant
	imap   *imaptest.Server
	finn   object
}

func createFixture(t *testing.T) *fixture {
	t.Helper()
	tenant := testutil.CreateTenant(t)
	finn := tenant.Sales.CreateRecord("contacts", object{"firstName": "Finn", "lastName": "Berg", "email": finnEmail})
	return &fixture{Client: tenant.Sales, t: t, tenant: tenant, imap: imaptest.Start(t, imapconn.SecurityTLS), finn: finn}
}

func (f *fixture) buildAccount(overrides object) object {
	account := object{
		"address": "mailbox@" + f.tenant.Domain, "host": f.imap.Account.Host, "port": f.imap.Account.Port,
		"security": "tls", "username": f.imap.Account.Username, "password": f.imap.Account.Password,
	}
	maps.Copy(account, overrides)
	return account
}

func (f *fixture) connectPersonal(overrides object) {
	f.Put("/mailboxes/personal", f.buildAccount(overrides)).RequireStatus(http.StatusOK)
	f.waitForJobs()
}

// connectArchive returns the account manager's secret address.
func (f *fixture) connectArchive() string {
	f.tenant.Admin.Put("/mailboxes/archive", f.buildAccount(nil)).RequireStatus(http.StatusOK)
	f.waitForJobs()
	return f.getSettings().GetString("archiveAddress")
}

func (f *fixture) getSettings() object {
	return f.Get("/mailboxes").RequireStatus(http.StatusOK).GetObject()
}

// waitForJobs also waits for a poll that the recurring task may have started.
func (f *fixture) waitForJobs() {
	const statement = `
		SELECT NOT EXISTS (SELECT FROM jobs WHERE tenant_id = @tenant AND finished_at IS NULL)
			AND NOT EXISTS (SELECT FROM mailboxes WHERE tenant_id = @tenant AND (lease_expires_at IS NOT NULL OR next_poll_at <= now()))`
	require.Eventually(f.t, func() bool {
		var isIdle bool
		return f.tenant.Server.DB.Raw(statement, map[string]any{"tenant": f.tenant.ID}).Row().Scan(&isIdle) == nil && isIdle
	}, waitTimeout, pollDelay)
}

// pollMailboxes returns all correspondence after a poll, in the order of archiving.
func (f *fixture) pollMailboxes() []object {
	f.Post("/mailboxes/sync", nil).RequireStatus(http.StatusAccepted)
	f.waitForJobs()
	return f.ListRecords("correspondence")
}

// deliverAndPoll returns the item that was archived last.
func (f *fixture) deliverAndPoll(folder string, content []byte) object {
	f.imap.Deliver(folder, content)
	items := f.pollMailboxes()
	require.NotEmpty(f.t, items)
	return items[len(items)-1]
}

// sendToFinn returns the Message-ID of the sent mail.
func (f *fixture) sendToFinn() string {
	return f.sendMail(object{"to": []string{finnEmail}, "subject": "Plan", "body": "<p>Shall we?</p>"})
}

// sendMail returns the Message-ID of the sent mail.
func (f *fixture) sendMail(fields object) string {
	mail := f.CreateRecord("outgoing-mails", fields)
	f.waitForJobs()
	var messageID string
	require.NoError(f.t, f.tenant.Server.DB.Raw("SELECT message_id FROM outgoing_mails WHERE id = ?", mail.GetID()).Row().Scan(&messageID))
	return messageID
}
