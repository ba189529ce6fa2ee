package contact_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"entente/server/internal/testutil"
)

type object = testutil.Object

func TestCreateFillsInDefaults(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	actual := tenant.Sales.CreateRecord("contacts", object{"lastName": "Berg"})

	assert.Subset(t, actual, object{
		"firstName": "", "labels": []any{}, "socialUrls": map[string]any{}, "optOut": false,
		"lastActivityAt": nil, "ownerId": tenant.Sales.GetUserID(), "updatedBy": tenant.Sales.GetUserID(),
	})
	assert.Equal(t, actual, tenant.Marketing.GetRecord("contacts", actual.GetID()))
}

func TestCreateNormalizesFields(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	actual := tenant.Sales.CreateRecord("contacts", object{
		"firstName": " Zoë ", "lastName": "de  Brûlé", "email": " Zoe@Kade.example ", "country": "nl",
		"otherEmails": []string{"ZOE@kade.example", "Z@molen.example", "z@molen.example", ""},
		"socialUrls":  object{"linkedin": "linkedin.com/in/zoe", "x": ""},
	})

	assert.Subset(t, actual, object{
		"firstName": "Zoë", "lastName": "de Brûlé", "sortKey": "de brule zoe", "email": "zoe@kade.example",
		"country": "NL", "otherEmails": []any{"z@molen.example"},
		"socialUrls": map[string]any{"linkedin": "https://www.linkedin.com/in/zoe"},
	})
}

func TestCreateRefusesInvalidField(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	cases := []struct {
		field string
		value any
	}{
		{"lastName", "  "},
		{"email", "bo@kade"},
		{"email", "Bo <bo@kade.example>"},
		{"otherEmails", []string{"bo"}},
		{"country", "XX"},
		{"socialUrls", object{"x": "javascript:alert(1)"}},
		{"attentionThresholdDays", 6},
		{"attentionThresholdDays", 366},
		{"lat", 52.1},
		{"labels", []string{"0198a1f2-7c3e-7000-8000-000000000001"}},
		{"ownerId", "0198a1f2-7c3e-7000-8000-000000000001"},
		{"lastActivityAt", "2027-01-01T00:00:00Z"},
	}
	for _, testCase := range cases {
		t.Run(testCase.field, func(t *testing.T) {
			fields := object{"lastName": "Berg"}
			fields[testCase.field] = testCase.value
			tenant.Sales.ForTest(t).Post("/contacts", fields).RequireFieldError(testCase.field)
		})
	}
	assert.Empty(t, tenant.Sales.ListRecords("contacts"))
}

func TestDuplicateEmailNamesTheExistingContact(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	existing := tenant.Sales.CreateRecord("contacts", object{"lastName": "Berg", "email": "bo@kade.example"})

	refusal := tenant.Sales.Post("/contacts", object{"lastName": "Smit", "email": " BO@kade.example"}).
		RequireError(http.StatusUnprocessableEntity, "duplicate_email")

	assert.Equal(t, existing.GetID(), refusal["existingRecordId"])
}

func TestRestoreIsRefusedWhenEmailWasReused(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	first := tenant.Sales.CreateRecord("contacts", object{"lastName": "Berg", "email": "bo@kade.example"})
	tenant.Sales.DeleteRecord("contacts", first.GetID())
	tenant.Sales.CreateRecord("contacts", object{"firstName": "Bo", "lastName": "Smit", "email": "bo@kade.example"})

	refusal := tenant.Sales.Post("/contacts/"+first.GetID()+"/restore", nil).
		RequireError(http.StatusUnprocessableEntity, "duplicate_email")

	assert.Equal(t, "Bo Smit already has the e-mail address bo@kade.example.", refusal["message"])
}

func TestOptOutRecordsTimeAndSource(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	created := tenant.Sales.CreateRecord("contacts", object{"lastName": "Berg"})

	optedOut := tenant.Sales.UpdateRecord("contacts", created, object{"optOut": true})
	optedIn := tenant.Sales.UpdateRecord("contacts", optedOut, object{"optOut": false})

	assert.Subset(t, optedOut, object{"optOutAt": optedOut["updatedAt"], "optOutSource": "manual"})
	assert.Subset(t, optedIn, object{"optOutAt": nil, "optOutSource": ""})
}

func TestBulkUpdateChangesLabelsAndOwner(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	oldLabel := tenant.Admin.CreateRecord("labels", object{"name": "Prospect"}).GetID()
	newLabel := tenant.Admin.CreateRecord("labels", object{"name": "Customer"}).GetID()
	first := tenant.Sales.CreateRecord("contacts", object{"lastName": "Berg", "labels": []string{oldLabel}})
	second := tenant.Sales.CreateRecord("contacts", object{"lastName": "Smit", "labels": []string{newLabel}})

	changeSet := tenant.Sales.Post("/contacts/bulk-update", object{
		"ids": []string{first.GetID(), second.GetID()}, "ownerId": tenant.Manager.GetUserID(),
		"addLabels": []string{newLabel}, "removeLabels": []string{oldLabel},
	}).RequireStatus(http.StatusOK).GetObject()

	changed := changeSet.GetChangedRecords("contacts")
	assert.Equal(t, []string{"Berg", "Smit"}, testutil.PluckStrings(changed, "lastName"))
	for _, actual := range changed {
		assert.Subset(t, actual, object{"labels": []any{newLabel}, "ownerId": tenant.Manager.GetUserID()})
	}
}

func TestBulkUpdateChangesNothingWhenOneRecordIsRefused(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	own := tenant.Sales.CreateRecord("contacts", object{"lastName": "Berg"})
	colleagues := tenant.Manager.CreateRecord("contacts", object{"lastName": "Smit"})

	tenant.Sales.Post("/contacts/bulk-update", object{
		"ids": []string{own.GetID(), colleagues.GetID()}, "ownerId": tenant.Marketing.GetUserID(),
	}).RequireStatus(http.StatusForbidden)

	assert.Equal(t, []object{own, colleagues}, tenant.Sales.ListRecords("contacts"))
}
