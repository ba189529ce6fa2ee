package report_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"entente/server/internal/testutil"
)

type object = testutil.Object

const march = "&from=2024-03-01&to=2024-03-31"

// formatCells returns each cell as "group/series=count".
func formatCells(summary object) []string {
	var cells []string
	for _, cell := range summary.GetObjects("cells") {
		cells = append(cells, fmt.Sprintf("%s/%s=%v", cell["group"], cell["series"], cell["count"]))
	}
	return cells
}

func getSummary(client *testutil.Client, parameters string) object {
	return client.Get("/reports/summary?subject=" + parameters).RequireStatus(http.StatusOK).GetObject()
}

// listTitles reads one record per page, so that every test also follows the cursor.
func listTitles(getPage func(parameters string) *testutil.Response) []string {
	var titles []string
	for cursor := ""; ; {
		page := getPage("limit=1&cursor=" + cursor).RequireStatus(http.StatusOK).GetObject()
		titles = append(titles, testutil.PluckStrings(page.GetObjects("items"), "title")...)
		if page["nextCursor"] == nil {
			return titles
		}
		cursor = page.GetString("nextCursor")
	}
}

func listRecordTitles(client *testutil.Client, parameters string) []string {
	return listTitles(func(paging string) *testutil.Response {
		return client.Get("/reports/records?subject=" + parameters + "&" + paging)
	})
}

func logActivity(client *testutil.Client, activityType, subject, startAt string) object {
	return client.CreateRecord("activities", object{"type": activityType, "subject": subject, "startAt": startAt, "done": true})
}

func employ(client *testutil.Client, contact, organization object, startDate string, endDate any) {
	client.CreateRecord("employments", object{"contactId": contact.GetID(), "organizationId": organization.GetID(), "startDate": startDate, "endDate": endDate})
}

func createContact(client *testutil.Client, lastName string) object {
	return client.CreateRecord("contacts", object{"lastName": lastName})
}

func TestActivitiesCountOnlyDoneOnesPerOwnerAndType(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	logActivity(tenant.Sales, "call", "First", "2024-03-01T00:00:00Z")
	logActivity(tenant.Sales, "call", "Last", "2024-03-31T23:59:00Z")
	logActivity(tenant.Sales, "call", "April", "2024-04-01T00:00:00Z")
	logActivity(tenant.Manager, "meeting", "Visit", "2024-03-05T10:00:00Z")
	tenant.Sales.DeleteRecord("activities", logActivity(tenant.Sales, "call", "Deleted", "2024-03-05T10:00:00Z").GetID())
	tenant.Sales.CreateRecord("activities", object{"type": "call", "subject": "Planned", "startAt": "2024-03-05T10:00:00Z"})

	assert.Equal(t, []string{tenant.Sales.GetUserID() + "/call=2", tenant.Manager.GetUserID() + "/meeting=1"}, formatCells(getSummary(tenant.Marketing, "activities"+march)))
	assert.Equal(t, []string{"Last", "First"}, listRecordTitles(tenant.Marketing, "activities"+march+"&series=call"))
}

func TestPeriodFollowsTheWorkspaceTimeZone(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Admin
	client.UpdateRecord("workspaces", client.ListRecords("workspaces")[0], object{"timeZone": "Europe/Amsterdam"})
	logActivity(client, "call", "March", "2024-02-29T23:30:00Z")
	logActivity(client, "call", "April", "2024-03-31T22:30:00Z")

	assert.Equal(t, []string{"March"}, listRecordTitles(client, "activities"+march))
}

func TestOwnerFilterAppliesToEverySubject(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	contact := createContact(tenant.Sales, "Berg")
	employ(tenant.Sales, contact, tenant.Sales.CreateRecord("organizations", object{"name": "Kade"}), "2024-03-01", nil)
	logActivity(tenant.Sales, "call", "Call", "2024-03-05T10:00:00Z")
	tenant.Sales.CreateRecord("favours", object{"contactId": contact.GetID(), "direction": "given", "description": "Book", "date": "2024-03-05"})

	for subject, expected := range map[string]int{"activities": 1, "newRelations": 2, "employees": 1, "jobChanges": 1, "favours": 1} {
		parameters := subject + "&from=2024-01-01&to=2199-01-01&ownerId="
		assert.EqualValues(t, expected, getSummary(tenant.Admin, parameters+tenant.Sales.GetUserID())["totalCount"], subject)
		assert.Len(t, listRecordTitles(tenant.Admin, parameters+tenant.Sales.GetUserID()), expected, subject)
		assert.Empty(t, formatCells(getSummary(tenant.Admin, parameters+tenant.Manager.GetUserID())), subject)
	}
}

func TestNewRelationsAreCountedPerMonthAndKind(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	month := createContact(client, "Berg").GetString("createdAt")[:len("2024-03")]
	client.DeleteRecord("organizations", client.CreateRecord("organizations", object{"name": "Kade"}).GetID())

	actual := getSummary(client, "newRelations&from=2024-01-01&to="+time.Now().AddDate(0, 0, 2).Format(time.DateOnly))

	assert.Equal(t, []string{month + "/contact=1"}, formatCells(actual))
}

func TestEmployeesAreThoseActiveOnTheReportDateCountedOnce(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	organization := client.CreateRecord("organizations", object{"name": "Kade"})
	twoRoles := createContact(client, "Two roles")
	employ(client, twoRoles, organization, "2020-01-01", nil)
	employ(client, twoRoles, organization, "2024-03-31", nil)
	employ(client, createContact(client, "Last day"), organization, "2020-01-01", "2024-03-31")
	employ(client, createContact(client, "Left"), organization, "2020-01-01", "2024-03-30")
	employ(client, createContact(client, "Future"), organization, "2024-04-01", nil)

	assert.Equal(t, []string{organization.GetID() + "/=2"}, formatCells(getSummary(client, "employees"+march)))
	assert.Equal(t, []string{"Last day", "Two roles"}, listRecordTitles(client, "employees"+march+"&group="+organization.GetID()))
}

func TestJobThatStartsAndEndsInThePeriodIsTwoChanges(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	employ(client, createContact(client, "Berg"), client.CreateRecord("organizations", object{"name": "Kade"}), "2024-03-04", "2024-03-04")

	assert.Equal(t, []string{"2024-03/joined=1", "2024-03/left=1"}, formatCells(getSummary(client, "jobChanges"+march)))
	assert.Equal(t, []string{"Berg", "Berg"}, listRecordTitles(client, "jobChanges"+march+"&group=2024-03"))
}

func TestFavoursAddUpTheirValues(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	contact := createContact(client, "Berg")
	for _, value := range []any{"10.25", "0.5", nil} {
		client.CreateRecord("favours", object{"contactId": contact.GetID(), "direction": "given", "description": "Book", "date": "2024-03-05", "value": value})
	}

	summary := getSummary(client, "favours"+march)

	assert.Equal(t, []string{"2024-03/given=3"}, formatCells(summary))
	assert.Equal(t, "10.75", summary.GetObjects("cells")[0]["amount"])
}

func TestReversedPeriodIsRefused(t *testing.T) {
	t.Parallel()
	message := testutil.CreateTenant(t).Sales.Get("/reports/summary?subject=favours&from=2024-03-02&to=2024-03-01").RequireFieldError("to")
	assert.Equal(t, "The end date can't be before the start date.", message)
}

func TestQueryIsGroupedByAFieldAndEachGroupListsItsRecords(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Marketing
	for lastName, city := range map[string]string{"Smit": "Delft", "Berg": "Delft", "Vos": ""} {
		client.CreateRecord("contacts", object{"lastName": lastName, "city": city})
	}
	listGroup := func(group string) []string {
		return listTitles(func(paging string) *testutil.Response {
			return client.Post("/reports/query-records?"+paging, object{"selection": object{"entity": "contact"}, "field": "city", "group": group})
		})
	}

	summary := client.Post("/reports/query-summary", object{"selection": object{"entity": "contact"}, "field": "city"}).RequireStatus(http.StatusOK).GetObject()

	assert.Equal(t, []string{"Delft/=2", "/=1"}, formatCells(summary))
	assert.Equal(t, []string{"Berg", "Smit"}, listGroup("Delft"))
	assert.Equal(t, []string{"Vos"}, listGroup(""))
}

func TestSalesAndOrganizationsOfAGroupAreListed(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	organization := client.CreateRecord("organizations", object{"name": "Kade"})
	client.CreateRecord("sales", object{"title": "Sensors", "organizationId": organization.GetID(), "amount": "100", "expectedClose": "2024-03-05"})

	for entity, expected := range map[string]string{"org": "Kade", "sale": "Sensors"} {
		actual := listTitles(func(paging string) *testutil.Response {
			return client.Post("/reports/query-records?"+paging, object{"selection": object{"entity": entity}, "field": "ownerId", "group": client.GetUserID()})
		})
		assert.Equal(t, []string{expected}, actual)
	}
}

func TestUnknownGroupingFieldIsRefused(t *testing.T) {
	t.Parallel()
	response := testutil.CreateTenant(t).Sales.Post("/reports/query-summary", object{"selection": object{"entity": "contact"}, "field": "password"})
	assert.Equal(t, "Choose another field to group by.", response.RequireFieldError("field"))
}
