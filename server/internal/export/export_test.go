package export_test

import (
	"bytes"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"entente/server/internal/activity"
	"entente/server/internal/database"
	"entente/server/internal/record"
	"entente/server/internal/testutil"
)

type object = testutil.Object

func exportFile(client *testutil.Client, format string, source object) []byte {
	source["format"], source["name"] = format, "Q1/Q2"
	return client.DownloadJobFile(client.Post("/exports", source).RequireStatus(http.StatusAccepted).GetObject().GetID())
}

func TestAWorkbookKeepsPostcodesPhonesAndFormulasAsText(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	client.CreateRecord("contacts", object{"lastName": "=1+1", "postcode": "01067", "phone": "+31201234567"})

	workbook, err := excelize.OpenReader(bytes.NewReader(exportFile(client, "xlsx", object{"selection": object{"entity": "contact"}})))

	require.NoError(t, err)
	rows, err := workbook.GetRows(workbook.GetSheetName(0))
	require.NoError(t, err)
	assert.Subset(t, rows[1], []string{"=1+1", "01067", "+31201234567"})
}

func TestAnExportHoldsOnlyTheSelectedRecords(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	kade := client.CreateRecord("organizations", object{"name": "Kade"})
	client.CreateRecord("organizations", object{"name": "Molen"})

	actual := string(exportFile(client, "csv", object{"selection": object{"entity": "org", "ids": []string{kade.GetID()}}}))

	assert.Contains(t, actual, "\r\nKade,")
	assert.NotContains(t, actual, "Molen")
}

func TestAnExportHasEveryRowAcrossPages(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	tenant.Write(func(tx *record.Tx) error {
		batch := record.NewBatch[activity.Activity](tx)
		for index := range 2100 {
			startAt := database.NewInstant(tx.Now.AddDate(0, 0, index%3))
			require.NoError(t, batch.Create(&activity.Activity{Type: activity.TypeCall, Subject: fmt.Sprint(index), StartAt: startAt, OwnerID: tenant.Sales.User.ID}))
		}
		return batch.Flush()
	})

	actual := string(exportFile(tenant.Sales, "csv", object{"selection": object{"entity": "activity"}}))

	assert.Equal(t, 2100, strings.Count(actual, ",Call,"))
}

func TestAReportTableIsWrittenAsItIs(t *testing.T) {
	t.Parallel()
	table := object{"columns": []object{{"header": "Month", "type": "text"}, {"header": "Won", "type": "money"}}, "rows": [][]string{{"Jan", "10.50"}}}

	actual := exportFile(testutil.CreateTenant(t).Sales, "csv", object{"table": table})

	assert.Equal(t, "\uFEFFMonth,Won\r\nJan,10.50\r\n", string(actual))
}

func TestAVCardLeavesOutTheNotes(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	contact := client.CreateRecord("contacts", object{"firstName": "Ana", "lastName": "Berg", "mobilePhone": "06", "notes": "Internal"})

	actual := exportFile(client, "vcf", object{"selection": object{"entity": "contact"}})

	expected := "BEGIN:VCARD\r\nVERSION:3.0\r\nUID:" + contact.GetID() + "\r\nN:Berg;Ana;;;\r\nFN:Ana Berg\r\nTEL;TYPE=CELL:06\r\nEND:VCARD\r\n"
	assert.Equal(t, expected, string(actual))
}

func TestOnlyContactsExportAsVCard(t *testing.T) {
	t.Parallel()
	response := testutil.CreateTenant(t).Sales.Post("/exports", object{"format": "vcf", "name": "A", "selection": object{"entity": "sale"}})
	assert.Equal(t, "Only contacts can be shared as vCard.", response.RequireFieldError("format"))
}
