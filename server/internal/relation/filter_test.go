package relation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"entente/server/internal/testutil"
)

type object = testutil.Object

func listValues(client *testutil.Client, path, fieldName string) []string {
	return testutil.PluckStrings(client.Get(path).RequireStatus(http.StatusOK).GetObject().GetObjects("items"), fieldName)
}

func TestSearchKeepsRecordsWithAnyOfTheLabels(t *testing.T) {
	t.Parallel()
	admin := testutil.CreateTenant(t).Admin
	customerID := admin.CreateRecord("labels", object{"name": "Customer"}).GetID()
	partnerID := admin.CreateRecord("labels", object{"name": "Partner"}).GetID()
	admin.CreateRecord("contacts", object{"lastName": "Berg", "labels": []string{customerID}})
	admin.CreateRecord("contacts", object{"lastName": "Bergman", "labels": []string{partnerID}})
	admin.CreateRecord("contacts", object{"lastName": "Bergsma"})
	admin.CreateRecord("contacts", object{"lastName": "Smit", "labels": []string{customerID}})

	actual := listValues(admin, "/contacts?search=berg&labelId="+customerID+"&labelId="+partnerID, "lastName")

	assert.Equal(t, []string{"Berg", "Bergman"}, actual)
}

func TestSearchKeepsRecordsOfTheOwner(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	tenant.Sales.CreateRecord("organizations", object{"name": "Kade North"})
	tenant.Manager.CreateRecord("organizations", object{"name": "Kade South"})

	actual := listValues(tenant.Admin, "/organizations?search=kade&ownerId="+tenant.Sales.GetUserID(), "name")

	assert.Equal(t, []string{"Kade North"}, actual)
}

func TestSearchKeepsOrganizationsOfTheConcern(t *testing.T) {
	t.Parallel()
	admin := testutil.CreateTenant(t).Admin
	groupID := admin.CreateRecord("organizations", object{"name": "Kade Group"}).GetID()
	childID := admin.CreateRecord("organizations", object{"name": "Kade North", "parentId": groupID}).GetID()
	admin.CreateRecord("organizations", object{"name": "Kade Port", "parentId": childID})
	admin.CreateRecord("organizations", object{"name": "Kade Bakery"})

	actual := listValues(admin, "/organizations?search=kade&concernId="+groupID, "name")

	assert.Equal(t, []string{"Kade Group", "Kade North", "Kade Port"}, actual)
}

func TestSearchKeepsCurrentEmployeesOfTheConcern(t *testing.T) {
	t.Parallel()
	admin := testutil.CreateTenant(t).Admin
	groupID := admin.CreateRecord("organizations", object{"name": "Kade Group"}).GetID()
	childID := admin.CreateRecord("organizations", object{"name": "Kade North", "parentId": groupID}).GetID()
	for lastName, endDate := range map[string]any{"Berg": nil, "Bergman": "2024-03-02", "Bergsma": "2024-03-01"} {
		admin.CreateRecord("employments", object{
			"contactId":      admin.CreateRecord("contacts", object{"lastName": lastName}).GetID(),
			"organizationId": childID, "roleTitle": "Buyer", "startDate": "2020-01-01", "endDate": endDate,
		})
	}

	actual := listValues(admin, "/contacts?search=berg&employedOn=2024-03-01&concernId="+groupID, "lastName")

	assert.Equal(t, []string{"Berg", "Bergman"}, actual)
}
