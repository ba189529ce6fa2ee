package trash

import "slices"

// kind is an entity that users delete and can restore.
type kind struct {
	entity string
	// searchText is an SQL expression for the folded text in which a search looks.
	searchText string
	// condition is a constant SQL condition. Rows that fail it are not in the trash.
	condition string
	// parents are the references that must point to an undeleted record for a restore.
	parents []reference
}

// reference is a field that holds an id. One that can point to two entities is listed for each.
type reference struct {
	jsonName string
	entity   string
}

const (
	foldedName       = "fold_query_text(name)"
	contactName      = "(SELECT sort_key FROM contacts WHERE tenant_id = @tenantID AND id = contact_id)"
	organizationName = "(SELECT sort_key FROM organizations WHERE tenant_id = @tenantID AND id = organization_id)"
	saleTitle        = "(SELECT sort_key FROM sales WHERE tenant_id = @tenantID AND id = sale_id)"
	connectedNames   = `
		(SELECT string_agg(sort_key, ' ') FROM contacts WHERE tenant_id = @tenantID AND id IN (from_id, to_id)),
		(SELECT string_agg(sort_key, ' ') FROM organizations WHERE tenant_id = @tenantID AND id IN (from_id, to_id))`
	isNotMerged = "merged_into_id IS NULL"
)

var (
	toContact      = reference{"contactId", "contacts"}
	toOrganization = reference{"organizationId", "organizations"}
	toSale         = reference{"saleId", "sales"}
)

// kinds leaves out notifications, bounces and unsent mail, which users dismiss rather than delete.
var kinds = []kind{
	{entity: "contacts", searchText: "search_text", condition: isNotMerged},
	{entity: "organizations", searchText: "search_text", condition: isNotMerged},
	{
		entity:     "employments",
		searchText: "concat_ws(' ', fold_query_text(role_title), " + contactName + ", " + organizationName + ")",
		parents:    []reference{toContact, toOrganization},
	},
	{entity: "activities", searchText: "concat_ws(' ', fold_query_text(subject), " + contactName + ")"},
	{
		entity:     "sales",
		searchText: "concat_ws(' ', sort_key, " + organizationName + ")",
		parents:    []reference{toOrganization},
	},
	{entity: "proposals", searchText: "concat_ws(' ', number, " + saleTitle + ")", parents: []reference{toSale}},
	{
		entity:     "sale-participants",
		searchText: "concat_ws(' ', " + contactName + ", " + saleTitle + ")",
		parents:    []reference{toSale},
	},
	{entity: "correspondence", searchText: "search_text", condition: "kind <> 'bulk'"},
	{entity: "documents", searchText: "fold_query_text(title || ' ' || file_name)"},
	{
		entity:     "connections",
		searchText: "concat_ws(' ', fold_query_text(note), " + connectedNames + ")",
		parents: []reference{
			{"fromId", "contacts"}, {"fromId", "organizations"}, {"toId", "contacts"}, {"toId", "organizations"},
		},
	},
	{
		entity:     "favours",
		searchText: "concat_ws(' ', fold_query_text(description), " + contactName + ")",
		parents:    []reference{toContact},
	},
	{entity: "acquaintances", searchText: contactName, parents: []reference{toContact}},
	{entity: "feeds", searchText: "fold_query_text(title || ' ' || url)", parents: []reference{toContact, toOrganization}},
	{entity: "campaigns", searchText: foldedName},
	{entity: "queries", searchText: foldedName},
	{entity: "templates", searchText: foldedName},
	{entity: "word-templates", searchText: foldedName},
	{entity: "products", searchText: foldedName},
	{entity: "labels", searchText: "sort_key"},
	{entity: "activity-types", searchText: "sort_key"},
	{entity: "lost-reasons", searchText: foldedName},
	{entity: "exchange-rates", searchText: "lower(currency)"},
	{entity: "sales-targets", searchText: "to_char(month, '\"target for\" month YYYY')"},
	{entity: "external-links", searchText: foldedName},
}

func findKind(entity string) (kind, bool) {
	index := slices.IndexFunc(kinds, func(candidate kind) bool { return candidate.entity == entity })
	if index < 0 {
		return kind{}, false
	}
	return kinds[index], true
}
