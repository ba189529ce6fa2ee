package importer_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/importer"
	"entente/server/internal/testutil"
)

func TestUploadPreviewsTenRowsAndWritesNothing(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Admin

	preview := uploadFile(client, "contact", "Name,Land,Company,Tags\n"+strings.Repeat("Ana de Wit,Duitsland,Kade,Fair\n", 12)).GetObject("preview")

	assert.Len(t, preview.GetObjects("rows"), 10)
	assert.Subset(t, preview.GetObjects("rows")[0].GetObject("values"), object{"firstName": "Ana", "lastName": "de Wit", "country": "DE"})
	for _, entity := range []string{"contacts", "organizations", "labels"} {
		assert.Empty(t, client.ListRecords(entity))
	}
}

func TestPreviewRereadsTheFileInTheChosenEncoding(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	uploaded := uploadFile(client, "contact", "lastName\n\xaf\xf3\xb3\xe6")

	actual := client.Post("/imports/"+uploaded.GetID()+"/preview", object{"options": object{"encoding": "windows-1250"}}).GetObject()

	assert.Equal(t, "¯ó³æ", uploaded.GetObject("preview")["encodingSample"])
	assert.Equal(t, "Żółć", actual.GetObject("preview")["encodingSample"])
}

func TestUploadRefusesMoreThan10000Rows(t *testing.T) {
	t.Parallel()
	response := testutil.CreateTenant(t).Sales.Upload("/imports", nil, "a.csv", []byte("lastName\n"+strings.Repeat("Berg\n", 10001)))
	assert.Contains(t, response.RequireFieldError("file"), "more than 10,000 rows")
}

func TestUploadRefusesMoreThan5MB(t *testing.T) {
	t.Parallel()
	response := testutil.CreateTenant(t).Sales.Upload("/imports", nil, "a.csv", make([]byte, importer.MaxFileBytes+1))
	assert.Contains(t, response.RequireStatus(http.StatusRequestEntityTooLarge).GetObject()["message"], "5 MB")
}

func TestRunningTwiceImportsOnce(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	uploaded := uploadFile(client, "contact", "lastName\nBerg")

	runImport(client, uploaded, nil)
	runImport(client, uploaded, nil)

	assert.Len(t, client.ListRecords("contacts"), 1)
}

// ALTER TABLE needs the contacts table to itself, so this test is not parallel.
func TestAnInterruptedImportResumesAfterItsLastBatch(t *testing.T) {
	tenant := testutil.CreateTenant(t)
	content := "lastName\n"
	for index := range 600 {
		content += fmt.Sprintf("Berg %d\n", index)
	}
	uploaded := uploadFile(tenant.Sales, "contact", content)
	// This constraint fails the second batch, as a lost connection would.
	constraint := fmt.Sprintf("CONSTRAINT interruption CHECK (tenant_id <> '%s' OR last_name <> 'Berg 550') NOT VALID", tenant.ID)
	require.NoError(t, tenant.Server.DB.Exec("ALTER TABLE contacts ADD "+constraint).Error)
	tenant.Sales.Post("/imports/"+uploaded.GetID()+"/run", object{}).RequireStatus(http.StatusAccepted)
	require.Eventually(t, func() bool {
		var count int64
		tenant.Server.DB.Table("jobs").Where("tenant_id = ? AND status = 'pending' AND attempt_count > 0", tenant.ID).Count(&count)
		return count > 0
	}, time.Minute, 20*time.Millisecond)

	require.NoError(t, tenant.Server.DB.Exec("ALTER TABLE contacts DROP CONSTRAINT interruption").Error)
	actual := tenant.Sales.WaitUntilDone("/imports/" + uploaded.GetID())

	assert.Equal(t, counts{created: 600}, getCounts(actual))
	assert.Len(t, tenant.Sales.ListRecords("contacts"), 600)
}

func TestTheSkippedRowsCanBeImportedAgain(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	finished := importFile(t, client, "contact", "Last Name,Email\nBerg,\nVos,vos@")

	workbook := client.Get("/imports/" + finished.GetID() + "/skipped-rows").RequireStatus(http.StatusOK).Body

	assert.Equal(t, []object{
		{"header": "Why it was skipped", "sampleValues": []any{"Row 3: “vos@” isn't a valid e-mail address."}},
		{"header": "Last Name", "sampleValues": []any{"Vos"}},
		{"header": "Email", "sampleValues": []any{"vos@"}},
	}, uploadFile(client, "contact", string(workbook)).GetObject("preview").GetObjects("columns"))
}

func TestTheHistoryIsVisibleToItsUserAndToAnAdmin(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	finished := importFile(t, tenant.Sales, "contact", "lastName\nBerg")

	assert.Len(t, tenant.Sales.Get("/imports").GetObject().GetObjects("items"), 1)
	assert.Len(t, tenant.Admin.Get("/imports").GetObject().GetObjects("items"), 1)
	tenant.Manager.Get("/imports/" + finished.GetID()).RequireStatus(http.StatusNotFound)
	testutil.CreateTenant(t).Admin.Get("/imports/" + finished.GetID()).RequireStatus(http.StatusNotFound)
}

func TestTheFileOfAnOldImportIsDeleted(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	finished := importFile(t, tenant.Sales, "contact", "lastName\nBerg")
	require.NoError(t, tenant.Server.DB.Exec("UPDATE imports SET created_at = now() - interval '31 days' WHERE id = ?", finished.GetID()).Error)

	require.NoError(t, tenant.Server.Jobs.RunTask(t.Context(), importer.ExpiryTaskName))

	tenant.Sales.Get("/imports/"+finished.GetID()+"/skipped-rows").RequireError(http.StatusUnprocessableEntity, "file_expired")
}
