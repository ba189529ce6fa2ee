package importer_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/testutil"
)

func TestOrganizationsMatchOnRegistrationNumberThenOnNameAndPostcode(t *testing.T) {
	t.Parallel()
	for row, expected := range map[string]counts{
		"Kade Holding,12.34,": {updated: 1},
		"KADE,,2611ab":        {updated: 1},
		"Kade,,":              {updated: 1},
		"Kade,,9999 ZZ":       {created: 1},
		"Kade,5678,":          {created: 1},
	} {
		client := testutil.CreateTenant(t).Sales
		client.CreateRecord("organizations", object{"name": "Kade", "regNo": "1234", "postcode": "2611 AB"})
		assert.Equal(t, expected, getCounts(importFile(t, client, "org", "Name,KvK,Postcode\n"+row)), row)
	}
}

const ambiguousSale = "Title;Company;Amount;Close Date\nPumps;Kade;1.250,75;03/04/2027"

func TestRunIsRefusedWhileADateIsAmbiguous(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	uploaded := uploadFile(client, "sale", ambiguousSale)

	message := client.Post("/imports/"+uploaded.GetID()+"/run", object{"mapping": uploaded["mapping"]}).RequireFieldError("dateOrder")

	assert.Contains(t, message, "“03/04/2027” in the column Close Date")
}

func TestASaleIsImportedWithTheChosenDateOrder(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales

	runImport(client, uploadFile(client, "sale", ambiguousSale), object{"dateOrder": "dayFirst"})

	assert.Subset(t, getOnlyRecord(t, client, "sales"), object{"amount": "1250.75", "expectedClose": "2027-04-03", "currency": "EUR"})
}

func TestAWonSaleKeepsTheDayOnWhichItClosed(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales

	importFile(t, client, "sale", "Deal Name,Company,Amount,Deal Stage,Close Date\nPumps,Kade,10,Closed Won,2020-05-20")

	actual := getOnlyRecord(t, client, "sales")
	assert.EqualValues(t, 100, actual["probability"])
	assert.Contains(t, actual["closedAt"], "2020-05-20")
}

func TestAnAccountManagerCannotChangeAColleaguesSaleByImporting(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	importFile(t, tenant.Manager, "sale", "Title,Company,Amount\nPumps,Kade,10")

	actual := importFile(t, tenant.Sales, "sale", "Title,Company,Amount\nPumps,Kade,99")

	assert.Equal(t, counts{skipped: 1}, getCounts(actual))
}

func TestMarketingCannotImportSales(t *testing.T) {
	t.Parallel()
	testutil.CreateTenant(t).Marketing.Upload("/imports", nil, "a.csv", []byte(ambiguousSale)).RequireStatus(http.StatusForbidden)
}

func TestImportingAnUneditedExportChangesNothing(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Admin
	importFile(t, client, "contact", "Name,Email,Email 2,Company,Role,Since,Country,Zip,Phone,Tags,LinkedIn,Notes\n"+
		"=Ana Berg,ana@kade.example,a@x.example,Kade,Buyer,2020-01-31,DE,01067,+31201234567,A;B,linkedin.com/in/ana,\"1\n2\"")
	importFile(t, client, "sale", "Title,Company,Email,Amount,Probability,Stage,Close Date\nPumps,Kade,ana@kade.example,1.255e3,35,Proposal,2030-01-31\nSails,Kade,,9.5,,Won,2020-01-31")
	expected := client.Get("/sync/status").GetObject()

	for _, format := range []string{"xlsx", "csv"} {
		for _, entity := range []string{"contact", "org", "sale"} {
			actual := importFile(t, client, "", exportAll(client, entity, format))
			assert.Subset(t, actual, object{"entity": entity, "created": 0.0, "skipped": 0.0, "warnings": []any{}})
		}
	}
	assert.Equal(t, expected, client.Get("/sync/status").GetObject())
}

func TestImportingAnExportKeepsALabelWithACommaWhole(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Admin
	label := client.CreateRecord("labels", object{"name": "Oil, gas", "color": "info"})
	client.CreateRecord("contacts", object{"lastName": "Berg", "labels": []string{label.GetID()}})

	importFile(t, client, "contact", exportAll(client, "contact", "csv"))

	assert.Equal(t, []any{label.GetID()}, getOnlyRecord(t, client, "contacts")["labels"])
}

func TestImportingAnExportKeepsOwnersWhoShareAName(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	require.NoError(t, tenant.Server.DB.Table("users").Where("tenant_id = ?", tenant.ID).Update("name", "Jan Smit").Error)
	tenant.Sales.CreateRecord("contacts", object{"lastName": "Berg"})
	tenant.Manager.CreateRecord("contacts", object{"lastName": "Vos"})
	expected := tenant.Admin.ListRecords("contacts")

	importFile(t, tenant.Admin, "contact", exportAll(tenant.Admin, "contact", "csv"))

	assert.Equal(t, expected, tenant.Admin.ListRecords("contacts"))
}

func TestAnEditedExportUpdatesItsRecordsById(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	importFile(t, client, "contact", "Last Name,Email,Company,Role\nBerg,ana@kade.example,Kade,Buyer")

	edited := strings.NewReplacer("ana@", "anna@", "Buyer", "Director").Replace(exportAll(client, "contact", "csv"))
	importFile(t, client, "contact", edited)

	assert.Equal(t, "anna@kade.example", getOnlyRecord(t, client, "contacts")["email"])
	assert.Equal(t, "Director", getOnlyRecord(t, client, "employments")["roleTitle"])
}

func TestAnExportedRowIsSkippedWhenItChangedOnTheServer(t *testing.T) {
	t.Parallel()
	for entity, change := range map[string]object{"contacts": {"city": "Ede"}, "employments": {"roleTitle": "Director"}} {
		client := testutil.CreateTenant(t).Sales
		importFile(t, client, "contact", "Last Name,City,Company,Role\nBerg,Delft,Kade,Buyer")
		exported := exportAll(client, "contact", "xlsx")
		client.UpdateRecord(entity, getOnlyRecord(t, client, entity), change)

		actual := importFile(t, client, "contact", exported)

		assert.Contains(t, actual.GetObjects("errors")[0]["reason"], "changed in Entente after this file was exported")
		assert.Subset(t, getOnlyRecord(t, client, entity), change)
	}
}
