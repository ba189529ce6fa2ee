package report

// subject defines what a report counts. Its summary and its list read the same statement, so a
// count always equals the length of the list behind it.
type subject struct {
	// statement yields one row per counted fact, with the columns of recordRow and with group_key and
	// amount. It may use the parameters that bindParameters names.
	// Names are scalar subqueries, which PostgreSQL skips when it only counts.
	statement string
	// isNewestFirst lists by descending sort_key.
	isNewestFirst bool
}

const (
	contactNameSQL  = `btrim(contacts.first_name || ' ' || contacts.last_name)`
	employerNameSQL = `(SELECT name FROM organizations WHERE tenant_id = @tenantID AND id = employments.organization_id)`
)

func buildOwnerCondition(column string) string {
	return "(CAST(@ownerID AS uuid) IS NULL OR " + column + " = @ownerID)"
}

var subjects = map[string]subject{
	"activities": {isNewestFirst: true, statement: `
		SELECT id, 'activity' AS entity, id AS record_id, owner_id::text AS group_key,
			coalesce(custom_type_id::text, type) AS series, 0 AS amount, subject AS title,
			concat_ws(' · ',
				(SELECT ` + contactNameSQL + ` FROM contacts WHERE tenant_id = @tenantID AND id = activities.contact_id AND deleted_at IS NULL),
				(SELECT name FROM organizations WHERE tenant_id = @tenantID AND id = activities.organization_id AND deleted_at IS NULL)
			) AS subtitle,
			(start_at AT TIME ZONE @timeZone)::date AS date, (start_at AT TIME ZONE 'UTC')::text AS sort_key
		FROM activities
		WHERE tenant_id = @tenantID AND deleted_at IS NULL AND done AND start_at >= @startAt AND start_at < @endAt
			AND ` + buildOwnerCondition("owner_id")},

	"newRelations": {isNewestFirst: true, statement: `
		SELECT id, entity, id AS record_id, to_char(created_at AT TIME ZONE @timeZone, 'YYYY-MM') AS group_key,
			entity AS series, 0 AS amount, title, city AS subtitle,
			(created_at AT TIME ZONE @timeZone)::date AS date, (created_at AT TIME ZONE 'UTC')::text AS sort_key
		FROM (
			SELECT tenant_id, id, 'contact'::text AS entity, ` + contactNameSQL + ` AS title, city, owner_id, created_at, deleted_at FROM contacts
			UNION ALL
			SELECT tenant_id, id, 'org'::text, name, city, owner_id, created_at, deleted_at FROM organizations
		) AS relations
		WHERE tenant_id = @tenantID AND deleted_at IS NULL AND created_at >= @startAt AND created_at < @endAt
			AND ` + buildOwnerCondition("owner_id")},

	// An employment counts through its end date, and two at one organization count once.
	// The outer filter on the group cannot reach below DISTINCT ON, so it is repeated here.
	"employees": {statement: `
		SELECT DISTINCT ON (organization_id, contact_id)
			id, 'contact' AS entity, contact_id AS record_id, organization_id::text AS group_key, '' AS series, 0 AS amount,
			(SELECT ` + contactNameSQL + ` FROM contacts WHERE tenant_id = @tenantID AND id = employments.contact_id) AS title,
			role_title AS subtitle, NULL::date AS date,
			(SELECT sort_key FROM contacts WHERE tenant_id = @tenantID AND id = employments.contact_id) AS sort_key
		FROM employments
		WHERE tenant_id = @tenantID AND deleted_at IS NULL
			AND (start_date IS NULL OR start_date <= @to) AND (end_date IS NULL OR end_date >= @to)
			AND (CAST(@group AS text) IS NULL OR organization_id::text = @group)
			AND (CAST(@ownerID AS uuid) IS NULL OR organization_id IN (
				SELECT id FROM organizations WHERE tenant_id = @tenantID AND owner_id = @ownerID))
		ORDER BY organization_id, contact_id, id`},

	// One employment can both start and end in the period, so the row's id also depends on the series.
	"jobChanges": {isNewestFirst: true, statement: `
		SELECT md5(id::text || series)::uuid AS id, 'contact' AS entity, contact_id AS record_id,
			to_char(date, 'YYYY-MM') AS group_key, series, 0 AS amount,
			(SELECT ` + contactNameSQL + ` FROM contacts WHERE tenant_id = @tenantID AND id = employments.contact_id) AS title,
			concat_ws(' · ', ` + employerNameSQL + `, nullif(role_title, '')) AS subtitle, date, date::text AS sort_key
		FROM employments, LATERAL (VALUES ('joined', start_date), ('left', end_date)) AS changes (series, date)
		WHERE tenant_id = @tenantID AND deleted_at IS NULL AND date >= @from AND date <= @to
			AND (CAST(@ownerID AS uuid) IS NULL OR contact_id IN (
				SELECT id FROM contacts WHERE tenant_id = @tenantID AND owner_id = @ownerID))`},

	"favours": {isNewestFirst: true, statement: `
		SELECT id, 'contact' AS entity, contact_id AS record_id, to_char(date, 'YYYY-MM') AS group_key,
			direction AS series, coalesce(value, 0) AS amount,
			(SELECT ` + contactNameSQL + ` FROM contacts WHERE tenant_id = @tenantID AND id = favours.contact_id) AS title,
			description AS subtitle, date, date::text AS sort_key
		FROM favours
		WHERE tenant_id = @tenantID AND deleted_at IS NULL AND date >= @from AND date <= @to
			AND ` + buildOwnerCondition("created_by")},
}
