package selection

import (
	"fmt"
	"maps"
)

type kind int

const (
	kindText kind = iota
	kindChoice
	kindReference
	// kindConcern is a reference to an organization that also matches those under it.
	kindConcern
	kindLabels
	kindNumber
	kindBoolean
	kindDate
	kindInstant
	// kindEmploymentDate sets the date on which the other employment criteria are evaluated.
	kindEmploymentDate
)

type field struct {
	kind       kind
	expression string
	// isOnEmployment marks an expression on the tables of source.employmentSource.
	isOnEmployment bool
}

type source struct {
	tableName        string
	fields           map[string]field
	employmentSource string
}

const (
	// employerJoin follows FROM employments.
	employerJoin = `JOIN organizations AS employer ON employer.tenant_id = employments.tenant_id AND employer.id = employments.organization_id`

	contactEmploymentSource = `FROM employments ` + employerJoin + `
		WHERE employments.tenant_id = contacts.tenant_id AND employments.contact_id = contacts.id AND employments.deleted_at IS NULL`
	organizationEmploymentSource = `FROM employments
		WHERE employments.tenant_id = organizations.tenant_id AND employments.organization_id = organizations.id AND employments.deleted_at IS NULL`

	organizationSales = `FROM sales WHERE sales.tenant_id = organizations.tenant_id AND sales.organization_id = organizations.id AND sales.deleted_at IS NULL`
	contactSales      = `FROM sales WHERE sales.tenant_id = contacts.tenant_id AND sales.contact_id = contacts.id AND sales.deleted_at IS NULL`
	isOpenSale        = `sales.stage NOT IN ('won', 'lost')`
)

var sources = map[Entity]source{
	EntityContact: {"contacts", addRelationFields("contacts", map[string]field{
		"name":           {kindText, "btrim(contacts.first_name || ' ' || contacts.last_name)", false},
		"firstName":      {kindText, "contacts.first_name", false},
		"lastName":       {kindText, "contacts.last_name", false},
		"mobilePhone":    {kindText, "contacts.mobile_phone", false},
		"optOut":         {kindBoolean, "contacts.opt_out", false},
		"lastActivityAt": {kindInstant, "contacts.last_activity_at", false},
		"hasOpenSale":    {kindBoolean, "EXISTS (SELECT " + contactSales + " AND " + isOpenSale + ")", false},

		"roleTitle":           {kindText, "employments.role_title", true},
		"employmentStartDate": {kindDate, "employments.start_date", true},
		"employedOn":          {kindEmploymentDate, "", true},
		"organizationId":      {kindReference, "employments.organization_id", true},
		"concernId":           {kindConcern, "employments.organization_id", true},
		"organizationName":    {kindText, "employer.name", true},
		"organizationCity":    {kindText, "employer.city", true},
		"organizationCountry": {kindChoice, "employer.country", true},
		"organizationLabels":  {kindLabels, "employer.labels", true},
	}), contactEmploymentSource},

	EntityOrganization: {"organizations", addRelationFields("organizations", map[string]field{
		"name":        {kindText, "organizations.name", false},
		"regNo":       {kindText, "organizations.reg_no", false},
		"website":     {kindText, "organizations.website", false},
		"concernId":   {kindConcern, "organizations.id", false},
		"parentId":    {kindReference, "organizations.parent_id", false},
		"hasOpenSale": {kindBoolean, "EXISTS (SELECT " + organizationSales + " AND " + isOpenSale + ")", false},
		"lastWonAt":   {kindInstant, "(SELECT max(sales.closed_at) " + organizationSales + " AND sales.stage = 'won')", false},
		"lastActivityAt": {kindInstant, `(SELECT max(activities.start_at) FROM activities
			WHERE activities.tenant_id = organizations.tenant_id AND activities.organization_id = organizations.id
			AND activities.done AND activities.deleted_at IS NULL)`, false},

		"roleTitle":  {kindText, "employments.role_title", true},
		"employedOn": {kindEmploymentDate, "", true},
	}), organizationEmploymentSource},

	EntitySale: {tableName: "sales", fields: map[string]field{
		"title":          {kindText, "sales.title", false},
		"stage":          {kindChoice, "sales.stage", false},
		"amount":         {kindNumber, "sales.amount", false},
		"currency":       {kindChoice, "sales.currency", false},
		"probability":    {kindNumber, "sales.probability", false},
		"expectedClose":  {kindDate, "sales.expected_close", false},
		"followUpDate":   {kindDate, "sales.follow_up_date", false},
		"validUntil":     {kindDate, "sales.valid_until", false},
		"proposalSentAt": {kindInstant, "sales.proposal_sent_at", false},
		"closedAt":       {kindInstant, "sales.closed_at", false},
		"lostReason":     {kindText, "sales.lost_reason", false},
		"ownerId":        {kindReference, "sales.owner_id", false},
		"createdAt":      {kindInstant, "sales.created_at", false},

		"organizationId":      {kindReference, "sales.organization_id", false},
		"concernId":           {kindConcern, "sales.organization_id", false},
		"organizationName":    {kindText, selectFromCustomer("name"), false},
		"organizationCity":    {kindText, selectFromCustomer("city"), false},
		"organizationCountry": {kindChoice, selectFromCustomer("country"), false},
		"organizationLabels":  {kindLabels, selectFromCustomer("labels"), false},
	}},

	EntityActivity: {tableName: "activities", fields: map[string]field{
		"type":           {kindChoice, "activities.type", false},
		"startAt":        {kindInstant, "activities.start_at", false},
		"done":           {kindBoolean, "activities.done", false},
		"ownerId":        {kindReference, "activities.owner_id", false},
		"contactId":      {kindReference, "activities.contact_id", false},
		"organizationId": {kindReference, "activities.organization_id", false},
	}},
}

// addRelationFields adds the fields that contacts and organizations share.
func addRelationFields(tableName string, fields map[string]field) map[string]field {
	maps.Copy(fields, map[string]field{
		"email":     {kindText, tableName + ".email", false},
		"phone":     {kindText, tableName + ".phone", false},
		"address":   {kindText, tableName + ".address", false},
		"postcode":  {kindText, tableName + ".postcode", false},
		"city":      {kindText, tableName + ".city", false},
		"region":    {kindText, tableName + ".region", false},
		"country":   {kindChoice, tableName + ".country", false},
		"notes":     {kindText, tableName + ".notes", false},
		"labels":    {kindLabels, tableName + ".labels", false},
		"ownerId":   {kindReference, tableName + ".owner_id", false},
		"createdAt": {kindInstant, tableName + ".created_at", false},
	})
	return fields
}

func selectFromCustomer(columnName string) string {
	return fmt.Sprintf(`(SELECT customer.%s FROM organizations AS customer
		WHERE customer.tenant_id = sales.tenant_id AND customer.id = sales.organization_id)`, columnName)
}
