package privacy_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/contact"
	"entente/server/internal/record"
	"entente/server/internal/testutil"
)

func (f *fixture) exportPerson(person object) map[string]string {
	return readZip(f.t, f.DownloadJobFile(f.startJob("/contacts/"+person.GetID()+"/export", nil)))
}

func (f *fixture) exportWorkspace() map[string]string {
	return readZip(f.t, f.DownloadJobFile(f.startJob("/workspace-exports", nil)))
}

func decodeObject(t *testing.T, encoded string) (decoded object) {
	t.Helper()
	require.NoError(t, json.Unmarshal([]byte(encoded), &decoded))
	return decoded
}

func listEntryNames(entries map[string]string) []string {
	return slices.Sorted(maps.Keys(entries))
}

func joinEntries(entries map[string]string) string {
	return strings.Join(slices.Collect(maps.Values(entries)), "\n")
}

func TestPersonExportHoldsEveryCategoryThatTheSummaryCounts(t *testing.T) {
	f := createFixture(t)
	f.addOwnRecords(f.zoe)
	expected := map[string]int{}
	for _, category := range f.getPersonalData(f.zoe).GetObjects("categories") {
		expected[category.GetString("name")] = int(category["count"].(float64))
	}

	records := decodeObject(t, f.exportPerson(f.zoe)["data.json"]).GetObject("records")

	actual := map[string]int{}
	for name := range records {
		actual[name] = len(records.GetObjects(name))
	}
	assert.Equal(t, expected, actual)
	assert.ElementsMatch(t, []string{
		"contacts", "employments", "activities", "invitations", "mail", "bounces", "documents", "sales", "saleRoles", "proposalFiles",
		"proposals", "favours", "connections", "acquaintances", "jobSuggestions", "feeds", "posts", "campaignMembers",
		"campaignExclusions", "changes",
	}, slices.Collect(maps.Keys(actual)))
}

func TestPersonExportOfADeletedContactHoldsTheirMailAndFiles(t *testing.T) {
	f := createFixture(t)
	mail := buildMail(f.zoeEmail, f.User.Email, "Hello", "Agenda")
	f.archiveMail(mail)
	document := f.uploadDocument("contact", f.zoe, "cv.txt", "First")
	f.Upload("/documents/"+document.GetID()+"/versions", nil, "cv2.txt", []byte("Second"))
	f.DeleteRecord("contacts", f.zoe.GetID())

	assert.Subset(t, f.exportPerson(f.zoe), map[string]string{
		"mail/0001 2026-03-03 Plan.eml":                      string(mail),
		"files/documents/" + document.GetID() + "/1/cv.txt":  "First",
		"files/documents/" + document.GetID() + "/2/cv2.txt": "Second",
	})
}

func TestPersonExportPageNamesRecordsAndEscapesText(t *testing.T) {
	f := createFixture(t)
	f.create("employments", object{
		"contactId": f.zoe.GetID(), "organizationId": f.organization.GetID(), "startDate": "2020-01-01", "roleTitle": "<b>Buyer</b>",
	})

	page := strings.Join(strings.Fields(f.exportPerson(f.zoe)["index.html"]), " ")

	assert.Contains(t, page, "<dt>Organization</dt> <dd>Kade</dd> <dt>Role title</dt> <dd>&lt;b&gt;Buyer&lt;/b&gt;</dd>")
}

func TestPersonExportQuotesMentionsButNoPrivateRecord(t *testing.T) {
	f := createFixture(t)
	f.update("organizations", f.organization, object{"notes": "Ask Zoe Quillon"})
	f.tenant.Sales.CreateRecord("queries", object{"name": "Private on Zoë Quillon", "entity": "contact"})

	mentions := decodeObject(t, f.exportPerson(f.zoe)["data.json"]).GetObjects("mentions")

	assert.Equal(t, []object{{"entity": "organizations", "recordId": f.organization.GetID(), "text": "Ask Zoe Quillon"}}, mentions)
}

func TestSearchFindsADeletedContact(t *testing.T) {
	f := createFixture(t)
	f.DeleteRecord("contacts", f.zoe.GetID())

	actual := f.Get("/personal-data?search=quillon").RequireStatus(http.StatusOK).GetObject().GetObjects("items")

	assert.Equal(t, []object{{"id": f.zoe.GetID(), "name": "Zoë Quillon", "email": f.zoeEmail, "isDeleted": true}}, actual)
}

func TestWorkspaceExportHoldsEveryEntityWithTheCountsOfItsManifest(t *testing.T) {
	f := createFixture(t)
	f.addOwnRecords(f.zoe)

	entries := f.exportWorkspace()

	recordCounts := decodeObject(t, entries["manifest.json"]).GetObject("recordCounts")
	assert.Subset(t, slices.Collect(maps.Keys(recordCounts)), append(f.tenant.Server.Store.ListEntityNames(), "campaign-members", "record-changes"))
	for name, expected := range recordCounts {
		assert.InDelta(t, expected, strings.Count(entries["data/"+name+".jsonl"], "\n"), 0, name)
	}
}

func TestWorkspaceExportHoldsRecordsAsTheAPIReturnsThem(t *testing.T) {
	f := createFixture(t)

	actual := decodeObject(t, f.exportWorkspace()["data/organizations.jsonl"])

	assert.Equal(t, f.GetRecord("organizations", f.organization.GetID()), actual)
}

func TestWorkspaceExportHoldsFilesAndListsMissingOnes(t *testing.T) {
	f := createFixture(t)
	lost := f.uploadDocument("org", f.organization, "lost.txt", "Lost")
	require.NoError(t, os.Remove(f.listStoredFiles()[0]))
	kept := f.uploadDocument("org", f.organization, "kept.txt", "Kept")

	entries := f.exportWorkspace()

	assert.Equal(t, "Kept", entries["files/documents/"+kept.GetID()+"/1/kept.txt"])
	assert.Equal(t, []any{"files/documents/" + lost.GetID() + "/1/lost.txt"}, decodeObject(t, entries["manifest.json"])["missingFiles"])
}

func TestWorkspaceExportHoldsNoSecretOrColleaguesPrivateRecord(t *testing.T) {
	f := createFixture(t)
	colleague, marker := f.tenant.Sales, "Confidential"
	colleague.UpdateRecord("queries", colleague.CreateRecord("queries", object{"name": marker, "entity": "contact"}), object{"name": marker + " 2"})
	colleague.CreateRecord("templates", object{"name": marker, "subject": marker, "body": marker})
	colleague.CreateRecord("mail-signatures", object{"id": colleague.GetUserID(), "body": marker})
	db := f.tenant.Server.DB
	require.NoError(t, db.Exec("INSERT INTO passwords (user_id, tenant_id, password_hash) VALUES (?, ?, ?)", f.User.ID, f.tenant.ID, marker).Error)
	require.NoError(t, db.Exec("INSERT INTO archive_tokens (user_id, tenant_id, token) VALUES (?, ?, ?)", f.User.ID, f.tenant.ID, marker).Error)

	assert.NotContains(t, joinEntries(f.exportWorkspace()), marker)
}

func TestWorkspaceExportKeepsAFormulaAsTextInCSV(t *testing.T) {
	f := createFixture(t)
	f.create("contacts", object{"lastName": "=1+1"})

	assert.Contains(t, f.exportWorkspace()["spreadsheets/contacts.csv"], ",'=1+1,")
}

func TestSnapshotDoesNotSeeALaterWrite(t *testing.T) {
	f := createFixture(t)
	var counts [2]int64

	require.NoError(t, f.tenant.Server.Store.ReadSnapshot(f.NewContext(), func(scope *record.Scope) error {
		require.NoError(t, record.Query[contact.Contact](scope).Count(&counts[0]).Error)
		f.create("contacts", object{"lastName": "Later"})
		return record.Query[contact.Contact](scope).Count(&counts[1]).Error
	}))

	assert.Equal(t, [2]int64{2, 2}, counts)
}

func TestAnotherAdminCannotDownloadAnExport(t *testing.T) {
	f := createFixture(t)
	jobID := f.startJob("/workspace-exports", nil)
	f.WaitUntilDone("/jobs/" + jobID)

	f.addAdmin().Get("/jobs/" + jobID + "/download-url").RequireStatus(http.StatusNotFound)
}

func TestDemotedAdminLosesTheirExport(t *testing.T) {
	f := createFixture(t)
	jobID := f.startJob("/workspace-exports", nil)
	f.WaitUntilDone("/jobs/" + jobID)

	f.addAdmin().UpdateRecord("users", f.GetRecord("users", f.GetUserID()), object{"role": "sales"})

	f.Get("/jobs/" + jobID + "/download-url").RequireStatus(http.StatusNotFound)
}

func (f *fixture) addAdmin() *testutil.Client {
	return f.tenant.AddUser("admin", "Abe Admin")
}
