package export

import (
	"fmt"
	"slices"

	"entente/server/internal/importmap"
	"entente/server/internal/selection"
	"entente/server/internal/spreadsheet"
)

// conversion names what turns the text of an SQL expression into the text of a cell.
type conversion int

const (
	asIs conversion = iota
	toCountryName
	toLabelNames
	toUserName
	toListText
)

// column is one exported column. Its header is the label of the import field, so that an export can
// be imported without mapping.
type column struct {
	header     string
	cellType   spreadsheet.CellType
	expression string
	conversion conversion
}

// layout is the columns of one entity and the joins that they need.
type layout struct {
	joins   string
	columns []column
}

const (
	text = spreadsheet.TypeText

	// positionJoin selects a contact's primary, or else latest, current employment.
	positionJoin = `
		LEFT JOIN LATERAL (
			SELECT employer.name, employments.role_title, employments.start_date FROM employments
			JOIN organizations AS employer ON employer.tenant_id = employments.tenant_id AND employer.id = employments.organization_id
			WHERE employments.tenant_id = contacts.tenant_id AND employments.contact_id = contacts.id AND employments.deleted_at IS NULL
				AND (employments.end_date IS NULL OR employments.end_date > (now() AT TIME ZONE workspaces.time_zone)::date)
			ORDER BY employments.is_primary DESC, employments.start_date DESC NULLS LAST, employments.id LIMIT 1
		) AS held ON true`

	// contactVersion covers the employments, because a row carries one of them.
	contactVersion = `GREATEST(contacts.updated_at, (SELECT max(employments.updated_at) FROM employments
		WHERE employments.tenant_id = contacts.tenant_id AND employments.contact_id = contacts.id))`
)

var layouts = map[selection.Entity]layout{
	selection.EntityContact: {positionJoin, slices.Concat([]column{
		{"First name", text, "contacts.first_name", asIs},
		{"Last name", text, "contacts.last_name", asIs},
		{"Salutation", text, "contacts.salutation", asIs},
		{"Organization", text, "held.name", asIs},
		{"Role", text, "held.role_title", asIs},
		{"Employed since", spreadsheet.TypeDate, formatDate("held.start_date"), asIs},
		{"E-mail", text, "contacts.email", asIs},
		{"Other e-mails", text, "contacts.other_emails", toListText},
		{"Phone", text, "contacts.phone", asIs},
		{"Mobile phone", text, "contacts.mobile_phone", asIs},
	}, listRelationColumns("contacts"), []column{
		{"Opted out", text, formatBoolean("contacts.opt_out"), asIs},
		{"Last activity", spreadsheet.TypeDateTime, formatInstant("contacts.last_activity_at"), asIs},
	}, listRecordColumns("contacts", contactVersion))},

	selection.EntityOrganization: {"", slices.Concat([]column{
		{"Name", text, "organizations.name", asIs},
		{"Registration number", text, "organizations.reg_no", asIs},
		{"E-mail", text, "organizations.email", asIs},
		{"Phone", text, "organizations.phone", asIs},
		{"Website", text, "organizations.website", asIs},
	}, listRelationColumns("organizations"), []column{
		{"Part of", text, selectLinked("name", "organizations", "organizations", "parent_id"), asIs},
	}, listRecordColumns("organizations", "organizations.updated_at"))},

	selection.EntitySale: {"", slices.Concat([]column{
		{"Title", text, "sales.title", asIs},
		{"Organization", text, selectLinked("name", "organizations", "sales", "organization_id"), asIs},
		{"Contact", text, selectLinked(fullName, "contacts", "sales", "contact_id"), asIs},
		{"Contact e-mail", text, selectLinked("email", "contacts", "sales", "contact_id"), asIs},
		{"Amount", spreadsheet.TypeMoney, "trim_scale(sales.amount)", asIs},
		{"Currency", text, "sales.currency", asIs},
		{"Stage", text, "initcap(sales.stage)", asIs},
		{"Probability", spreadsheet.TypePercent, "sales.probability", asIs},
		{"Expected close", spreadsheet.TypeDate, formatDate("sales.expected_close"), asIs},
		{"Follow-up date", spreadsheet.TypeDate, formatDate("sales.follow_up_date"), asIs},
		{"Closed on", spreadsheet.TypeDate, formatDate("sales.closed_at AT TIME ZONE workspaces.time_zone"), asIs},
		{"Reason lost", text, "sales.lost_reason", asIs},
	}, listRecordColumns("sales", "sales.updated_at"))},

	selection.EntityActivity: {"", []column{
		{"Start", spreadsheet.TypeDateTime, formatInstant("activities.start_at"), asIs},
		{"Type", text, "coalesce(" + selectLinked("name", "activity_types", "activities", "custom_type_id") +
			", replace(initcap(activities.type), 'Email', 'E-mail'))", asIs},
		{"Subject", text, "activities.subject", asIs},
		{"Minutes", spreadsheet.TypeNumber, "activities.duration_min", asIs},
		{"Contact", text, selectLinked(fullName, "contacts", "activities", "contact_id"), asIs},
		{"Organization", text, selectLinked("name", "organizations", "activities", "organization_id"), asIs},
		{"Sale", text, selectLinked("title", "sales", "activities", "sale_id"), asIs},
		{"Owner", text, "activities.owner_id", toUserName},
		{"Done", text, formatBoolean("activities.done"), asIs},
		{"Notes", text, "activities.notes", asIs},
	}},
}

const fullName = "btrim(first_name || ' ' || last_name)"

func listRelationColumns(tableName string) []column {
	return []column{
		{"Street", text, tableName + ".address", asIs},
		{"Postcode", text, tableName + ".postcode", asIs},
		{"City", text, tableName + ".city", asIs},
		{"Region", text, tableName + ".region", asIs},
		{"Country", text, tableName + ".country", toCountryName},
		{"Labels", text, tableName + ".labels", toLabelNames},
		{"Social profiles", text, "(SELECT string_agg(value, ' ') FROM jsonb_each_text(" + tableName + ".social_urls))", asIs},
		{"Notes", text, tableName + ".notes", asIs},
	}
}

func listRecordColumns(tableName, versionExpression string) []column {
	return []column{
		{"Owner", text, tableName + ".owner_id", toUserName},
		{importmap.IDHeader, text, tableName + ".id", asIs},
		{importmap.VersionHeader, text, "'" + importmap.VersionPrefix + "' || (extract(epoch FROM " + versionExpression + ") * 1000)::bigint", asIs},
	}
}

// selectLinked returns a subquery for expression on the undeleted row that a foreign key names.
func selectLinked(expression, linkedTable, tableName, foreignKey string) string {
	return fmt.Sprintf("(SELECT %[1]s FROM %[2]s AS linked WHERE linked.tenant_id = %[3]s.tenant_id AND linked.id = %[3]s.%[4]s AND linked.deleted_at IS NULL)",
		expression, linkedTable, tableName, foreignKey)
}

func formatDate(expression string) string {
	return "to_char(" + expression + ", 'YYYY-MM-DD')"
}

func formatInstant(expression string) string {
	return "to_char(" + expression + " AT TIME ZONE workspaces.time_zone, 'YYYY-MM-DD HH24:MI')"
}

func formatBoolean(expression string) string {
	return "CASE WHEN " + expression + " THEN 'Yes' ELSE 'No' END"
}
