package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"entente/server/internal/testutil"
)

func TestAKnownEmailUpdatesAndANewOneCreates(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	client.CreateRecord("contacts", object{"lastName": "Berg", "email": "ana@kade.example"})

	actual := importFile(t, client, "contact", "email,lastName\nana@kade.example,Berg\nbo@kade.example,Vos")

	assert.Equal(t, counts{created: 1, updated: 1}, getCounts(actual))
}

func TestAnEmailInAnotherSpellingUpdatesEachTime(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	client.CreateRecord("contacts", object{"lastName": "Berg", "email": "ana@kade.example"})

	actual := importFile(t, client, "contact", "email,city,phone\n ANA@Kade.example ,Delft,\n ANA@Kade.example ,,555")

	assert.Equal(t, counts{updated: 2}, getCounts(actual))
	assert.Subset(t, getOnlyRecord(t, client, "contacts"), object{"city": "Delft", "phone": "555"})
}

func TestANewEmailThatOccursTwiceCreatesOneContact(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales

	actual := importFile(t, client, "contact", "email,lastName,company\nbo@kade.example,Vos,Kade\nbo@kade.example,de Vos,KADE")

	assert.Equal(t, counts{created: 1, updated: 1}, getCounts(actual))
	assert.Len(t, client.ListRecords("employments"), 1)
}

func TestAnImportKeepsAnOptOutAndAStoredPhone(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	client.CreateRecord("contacts", object{"lastName": "Berg", "email": "ana@kade.example", "optOut": true, "phone": "555"})

	importFile(t, client, "contact", "email,optOut,phone\nana@kade.example,false,")

	assert.Subset(t, getOnlyRecord(t, client, "contacts"), object{"optOut": true, "phone": "555"})
}

func TestAWindows1252FileKeepsItsAccents(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales

	importFile(t, client, "contact", "email;lastName\nzoe@kade.example;Br\xfbl\xe9")

	assert.Equal(t, "Brûlé", getOnlyRecord(t, client, "contacts")["lastName"])
}

func TestOneRowBringsAContactAnOrganizationAndAnEmployment(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales

	importFile(t, client, "contact", "Last Name,Company,Job Title\nBerg,Kade,Buyer")

	assert.Subset(t, getOnlyRecord(t, client, "employments"), object{
		"contactId":      getOnlyRecord(t, client, "contacts").GetID(),
		"organizationId": getOnlyRecord(t, client, "organizations").GetID(),
		"roleTitle":      "Buyer", "startDate": nil, "isPrimary": true,
	})
}

func TestAnotherEmployerLeavesThePrimaryEmployment(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	importFile(t, client, "contact", "Last Name,Email,Company,Role\nBerg,ana@kade.example,Kade,Buyer")

	importFile(t, client, "contact", "Email,Company,Role\nana@kade.example,Molen,Adviser")

	isPrimaryByRole := map[string]any{}
	for _, employment := range client.ListRecords("employments") {
		isPrimaryByRole[employment.GetString("roleTitle")] = employment["isPrimary"]
	}
	assert.Equal(t, map[string]any{"Buyer": true, "Adviser": false}, isPrimaryByRole)
}

func TestALinkedInFileWithoutEmailsCreatesNothingTheSecondTime(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	const header = "Notes:\n\nFirst Name,Last Name,URL,Email Address,Company\n"
	importFile(t, client, "contact", header+"Bo,Vos,https://www.linkedin.com/in/bo-vos,,")

	actual := importFile(t, client, "contact", header+"Bo,Vos,nl.linkedin.com/in/Bo-Vos/?trk=1,,")

	assert.Equal(t, counts{updated: 1}, getCounts(actual))
}

func TestAWebsiteThatColleaguesShareMatchesNoOne(t *testing.T) {
	t.Parallel()
	actual := importFile(t, testutil.CreateTenant(t).Sales, "contact", "Last Name,Web Page\nBerg,kade.example\nVos,kade.example")
	assert.Equal(t, counts{created: 2}, getCounts(actual))
}

func TestANameMatchesOnlyAtTheSameOrganization(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	importFile(t, client, "contact", "Name,Company\nBo Vos,Kade")

	actual := importFile(t, client, "contact", "Name,Company\nbo vos,Kade\nBo Vos,Molen\nBo Vos,")

	assert.Equal(t, counts{created: 2, updated: 1}, getCounts(actual))
}

func TestASkippedRowCreatesNoOrganization(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales

	actual := importFile(t, client, "contact", "Last Name,Company\nBerg,\n\n,Kade")

	assert.Equal(t, []object{{"row": 4.0, "reason": "It has no last name."}}, actual.GetObjects("errors"))
	assert.Empty(t, client.ListRecords("organizations"))
}

func TestOnlyAnAdminCreatesLabelsByImporting(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	actual := importFile(t, tenant.Sales, "contact", "Last Name,Tags\nBerg,Fair\nVos,Fair")
	assert.EqualValues(t, 2, actual.GetObjects("warnings")[0]["rowCount"])
	assert.Empty(t, tenant.Admin.ListRecords("labels"))

	importFile(t, tenant.Admin, "contact", "Last Name,Tags\nSmit,Fair\nWit,fair")
	assert.Equal(t, "Fair", getOnlyRecord(t, tenant.Admin, "labels")["name"])
}

func TestTheChosenLabelGoesOnEverythingImported(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	label := tenant.Admin.CreateRecord("labels", object{"name": "Fair", "color": "info"})

	runImport(tenant.Sales, uploadFile(tenant.Sales, "contact", "Last Name,Company\nBerg,Kade"), object{"labelId": label.GetID()})

	assert.Equal(t, []any{label.GetID()}, getOnlyRecord(t, tenant.Sales, "contacts")["labels"])
	assert.Equal(t, []any{label.GetID()}, getOnlyRecord(t, tenant.Sales, "organizations")["labels"])
}

func TestAnAccountManagerCannotTakeOverAContactByImporting(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	tenant.Manager.CreateRecord("contacts", object{"lastName": "Berg", "email": "ana@kade.example"})

	importFile(t, tenant.Sales, "contact", "Email,Owner\nana@kade.example,"+tenant.Sales.User.Email)

	assert.Equal(t, tenant.Manager.GetUserID(), getOnlyRecord(t, tenant.Sales, "contacts")["ownerId"])
}

func TestAVCardImportsAsAContact(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales

	importFile(t, client, "", "BEGIN:VCARD\nVERSION:2.1\nN:Berg;Ana\nTEL;CELL:06\nADR;WORK:;;Kade 1;Delft;;2611;Nederland\nEND:VCARD")

	assert.Subset(t, getOnlyRecord(t, client, "contacts"), object{"firstName": "Ana", "mobilePhone": "06", "city": "Delft", "country": "NL"})
}
