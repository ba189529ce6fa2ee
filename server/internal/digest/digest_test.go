package digest_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/mailer/mailertest"
	"entente/server/internal/testutil"
)

// EnqueueDue covers every tenant, so these tests are not parallel. Their dates are in the future, so
// that the server's own schedule finds nothing to send.

// aucklandMorning is 07:00 on Monday 2 February 2088 in Auckland.
var aucklandMorning = time.Date(2088, 2, 1, 18, 0, 0, 0, time.UTC)

func createSubscriber(t *testing.T) *testutil.Tenant {
	t.Helper()
	tenant := testutil.CreateTenant(t)
	preferences := tenant.Sales.GetRecord("preferences", tenant.Sales.GetUserID())
	tenant.Sales.UpdateRecord("preferences", preferences, testutil.Object{"digestEnabled": true, "timeZone": "Pacific/Auckland"})
	return tenant
}

func planCall(client *testutil.Client, subject string, offset time.Duration) testutil.Object {
	return client.CreateRecord("activities", testutil.Object{"type": "call", "subject": subject, "startAt": aucklandMorning.Add(offset)})
}

// sendDigests runs the schedule at each of times, and returns the mail of the sales user.
func sendDigests(t *testing.T, tenant *testutil.Tenant, times ...time.Time) []mailertest.Message {
	t.Helper()
	for _, now := range times {
		require.NoError(t, tenant.Server.Digests.EnqueueDue(t.Context(), now))
	}
	var jobIDs []string
	require.NoError(t, tenant.Server.DB.Table("jobs").Where("tenant_id = ?", tenant.ID).Pluck("id", &jobIDs).Error)
	for _, jobID := range jobIDs {
		require.Equal(t, "done", tenant.Sales.WaitForJob(jobID)["status"])
	}
	return tenant.Server.Mail.ListMessagesTo(tenant.Sales.User.Email)
}

func TestDigestListsTheDayInTheUsersTimeZone(t *testing.T) {
	tenant := createSubscriber(t)
	planCall(tenant.Sales, "Contract review", 3*time.Hour)
	planCall(tenant.Sales, "Send the quote", -8*time.Hour)

	actual := sendDigests(t, tenant, aucklandMorning)

	require.Len(t, actual, 1)
	assert.Equal(t, "Your day: Monday 2 February", actual[0].GetHeader("Subject"))
	assert.Regexp(t, `Today\s+- 10:00 · Contract review\s+Overdue\s+- 1 Feb · Send the quote`, actual[0].Text)
}

func TestDigestListsAFollowUpThatIsDueOnTheUsersDate(t *testing.T) {
	tenant := createSubscriber(t)
	organizationID := tenant.Sales.CreateRecord("organizations", testutil.Object{"name": "Kade"}).GetID()
	for title, followUpDate := range map[string]string{"Due": "2088-02-02", "Later": "2088-02-03"} {
		tenant.Sales.CreateRecord("sales",
			testutil.Object{"title": title, "organizationId": organizationID, "amount": "100", "followUpDate": followUpDate})
	}

	assert.Regexp(t, `Sales to follow up\s+- 2 Feb · Due\s+You can`, sendDigests(t, tenant, aucklandMorning)[0].Text)
}

func TestDigestCountsTheItemsThatItLeavesOut(t *testing.T) {
	tenant := createSubscriber(t)
	for range 12 {
		planCall(tenant.Sales, "Call", time.Hour)
	}

	assert.Contains(t, sendDigests(t, tenant, aucklandMorning)[0].Text, "and 2 more")
}

func TestDigestListsUnreadNotifications(t *testing.T) {
	tenant := createSubscriber(t)
	tenant.Manager.CreateRecord("contacts", testutil.Object{"lastName": "Berg", "ownerId": tenant.Sales.GetUserID()})
	require.NoError(t, tenant.Server.DB.
		Exec("UPDATE notifications SET created_at = ? WHERE tenant_id = ?", aucklandMorning.Add(-time.Hour), tenant.ID).Error)

	assert.Contains(t, sendDigests(t, tenant, aucklandMorning)[0].Text, "Mae Manager assigned a contact to you: Berg")
}

func TestDigestIsSentOncePerDay(t *testing.T) {
	tenant := createSubscriber(t)
	planCall(tenant.Sales, "Call", time.Hour)

	actual := sendDigests(t, tenant, aucklandMorning, aucklandMorning.Add(15*time.Minute), aucklandMorning.Add(24*time.Hour))

	assert.Len(t, actual, 2)
}

func TestDigestIsNotSentOutsideTheMorning(t *testing.T) {
	tenant := createSubscriber(t)
	planCall(tenant.Sales, "Call", time.Hour)

	assert.Empty(t, sendDigests(t, tenant, aucklandMorning.Add(-time.Minute), aucklandMorning.Add(3*time.Hour)))
}

func TestDigestIsNotSentWithoutOpenWork(t *testing.T) {
	tenant := createSubscriber(t)
	tenant.Sales.UpdateRecord("activities", planCall(tenant.Sales, "Done", time.Hour), testutil.Object{"done": true})
	planCall(tenant.Sales, "Tomorrow", 17*time.Hour)
	planCall(tenant.Manager, "Of a colleague", time.Hour)

	assert.Empty(t, sendDigests(t, tenant, aucklandMorning))
}

func TestDigestIsOffByDefault(t *testing.T) {
	tenant := testutil.CreateTenant(t)
	planCall(tenant.Sales, "Call", time.Hour)

	assert.Empty(t, sendDigests(t, tenant, time.Date(2088, 2, 2, 7, 0, 0, 0, time.UTC)))
}
