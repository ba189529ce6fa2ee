package notification_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/job"
	"entente/server/internal/notification"
	"entente/server/internal/record"
	"entente/server/internal/testutil"
)

func assignContact(sender, owner *testutil.Client, lastName string) testutil.Object {
	return sender.CreateRecord("contacts", testutil.Object{"firstName": "Ana", "lastName": lastName, "ownerId": owner.GetUserID()})
}

func listTitles(client *testutil.Client) []string {
	return testutil.PluckStrings(client.ListRecords("notifications"), "title")
}

func markRead(client *testutil.Client, ids ...string) []testutil.Object {
	return client.Post("/notifications/mark-read", testutil.Object{"ids": ids}).
		RequireStatus(http.StatusOK).GetObject().GetChangedRecords("notifications")
}

func TestAssignmentNotifiesTheNewOwner(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	assigned := assignContact(tenant.Manager, tenant.Sales, "Berg")

	actual := tenant.Sales.ListRecords("notifications")
	require.Len(t, actual, 1)
	assert.Subset(t, actual[0], testutil.Object{
		"kind": "assigned", "title": "Mae Manager assigned a contact to you", "body": "Ana Berg",
		"refType": "contacts", "refId": assigned.GetID(), "readAt": nil,
	})
}

func TestOwnRecordSendsNoNotification(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	assignContact(tenant.Sales, tenant.Sales, "Berg")

	assert.Empty(t, listTitles(tenant.Sales))
}

func TestBulkAssignmentSendsOneNotification(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	ids := []string{
		assignContact(tenant.Manager, tenant.Manager, "Berg").GetID(),
		assignContact(tenant.Manager, tenant.Manager, "Dijk").GetID(),
	}

	tenant.Manager.Post("/contacts/bulk-update", testutil.Object{"ids": ids, "ownerId": tenant.Sales.GetUserID()}).
		RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Mae Manager assigned 2 contacts to you"}, listTitles(tenant.Sales))
}

func TestAssignmentsInQuickSuccessionAreMerged(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	fields := testutil.Object{"type": "task", "subject": "Quote", "startAt": "2027-03-01T09:00:00Z", "ownerId": tenant.Sales.GetUserID()}

	tenant.Manager.CreateRecord("activities", fields)
	tenant.Manager.CreateRecord("activities", fields)

	assert.Equal(t, []string{"Mae Manager assigned 2 activities to you"}, listTitles(tenant.Sales))
}

func TestAssignmentIsNotMergedIntoAReadNotification(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	assignContact(tenant.Manager, tenant.Sales, "Berg")
	markRead(tenant.Sales, tenant.Sales.ListRecords("notifications")[0].GetID())

	assignContact(tenant.Manager, tenant.Sales, "Dijk")

	assert.Len(t, listTitles(tenant.Sales), 2)
}

func TestMutedKindIsNotSent(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	preferences := tenant.Sales.GetRecord("preferences", tenant.Sales.GetUserID())
	tenant.Sales.UpdateRecord("preferences", preferences, testutil.Object{"mutedNotificationKinds": []string{"assigned"}})

	assignContact(tenant.Manager, tenant.Sales, "Berg")

	assert.Empty(t, listTitles(tenant.Sales))
}

func TestNotificationIsPrivateToItsUser(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	assignContact(tenant.Admin, tenant.Sales, "Berg")
	id := tenant.Sales.ListRecords("notifications")[0].GetID()

	assert.Empty(t, tenant.Admin.PullRecords("notifications", testutil.Epoch))
	tenant.Admin.Delete("/notifications/" + id).RequireStatus(http.StatusNotFound)
	markRead(tenant.Admin, id)
	assert.Nil(t, tenant.Sales.GetRecord("notifications", id)["readAt"])
}

func TestMarkReadReturnsTheChangedNotification(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	assignContact(tenant.Manager, tenant.Sales, "Berg")

	actual := markRead(tenant.Sales, tenant.Sales.ListRecords("notifications")[0].GetID())

	require.Len(t, actual, 1)
	assert.NotNil(t, actual[0]["readAt"])
}

func TestOldNotificationsAreDeleted(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	assignContact(tenant.Admin, tenant.Sales, "Berg")
	require.NoError(t, tenant.Server.DB.
		Exec("UPDATE notifications SET created_at = now() - interval '91 days' WHERE tenant_id = ?", tenant.ID).Error)
	assignContact(tenant.Manager, tenant.Sales, "Dijk")

	require.NoError(t, tenant.Server.Jobs.RunTask(t.Context(), notification.TaskDeleteOld))

	assert.Equal(t, []string{"Mae Manager assigned a contact to you"}, listTitles(tenant.Sales))
}

// deactivate starts a handover job of the admin and waits for it.
func deactivate(tenant *testutil.Tenant, account, successor *testutil.Client) string {
	jobID := tenant.Admin.Post("/users/"+account.GetUserID()+"/deactivate", testutil.Object{"successorId": successor.GetUserID()}).
		RequireStatus(http.StatusAccepted).GetObject().GetObject("job").GetID()
	tenant.Admin.WaitForJob(jobID)
	return jobID
}

func TestFinishedJobNotifiesItsUser(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	jobID := deactivate(tenant, tenant.Sales, tenant.Manager)

	assert.Subset(t, tenant.Admin.ListRecords("notifications")[0], testutil.Object{
		"kind": "job_finished", "title": "Handover from Sam Sales finished", "refType": "jobs", "refId": jobID,
	})
}

func TestFailedJobNotifiesItsUser(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	var jobID string
	require.NoError(t, tenant.Server.Store.Write(tenant.Admin.NewContext(), func(tx *record.Tx) error {
		// A handover without a successor fails.
		created, err := tenant.Server.Jobs.Enqueue(tx, job.Request{Kind: "handover", Title: "Handover", IsSilent: true})
		require.NoError(t, err)
		jobID = created.ID.String()
		return nil
	}))

	tenant.Admin.WaitForJob(jobID)

	assert.Subset(t, tenant.Admin.ListRecords("notifications")[0], testutil.Object{
		"kind": "job_failed", "title": "Handover failed", "body": "This user no longer exists.",
	})
}
