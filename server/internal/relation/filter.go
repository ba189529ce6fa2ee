package relation

import (
	"net/url"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"entente/server/internal/principal"
)

// FilterContacts applies the list parameters labelId, ownerId, concernId and employedOn.
func FilterContacts(query *gorm.DB, parameters url.Values) (*gorm.DB, error) {
	if parameters.Has("concernId") {
		query = query.Where(`id IN (SELECT contact_id FROM employments
			WHERE tenant_id = ? AND deleted_at IS NULL AND organization_id IN (?)
				AND (end_date IS NULL OR end_date > coalesce(nullif(?, '')::date, current_date)))`,
			principal.FromContext(query.Statement.Context).TenantID,
			selectConcernMembers(query, parameters.Get("concernId")), parameters.Get("employedOn"))
	}
	return filterByDetails(query, parameters), nil
}

// FilterOrganizations applies the list parameters labelId, ownerId and concernId.
func FilterOrganizations(query *gorm.DB, parameters url.Values) (*gorm.DB, error) {
	if parameters.Has("concernId") {
		query = query.Where("id IN (?)", selectConcernMembers(query, parameters.Get("concernId")))
	}
	return filterByDetails(query, parameters), nil
}

func filterByDetails(query *gorm.DB, parameters url.Values) *gorm.DB {
	if parameters.Has("labelId") {
		query = query.Where("EXISTS (SELECT FROM jsonb_array_elements_text(labels) AS label_id WHERE label_id IN ?)",
			parameters["labelId"])
	}
	if parameters.Has("ownerId") {
		query = query.Where("owner_id = ?", parameters.Get("ownerId"))
	}
	return query
}

// selectConcernMembers returns the subquery for concernID and the organizations under it.
func selectConcernMembers(query *gorm.DB, concernID string) clause.Expr {
	return gorm.Expr(`WITH RECURSIVE member (id) AS (
			SELECT ?::uuid
			UNION
			SELECT child.id FROM organizations AS child JOIN member ON child.parent_id = member.id
			WHERE child.tenant_id = ? AND child.deleted_at IS NULL
		)
		SELECT id FROM member`, concernID, principal.FromContext(query.Statement.Context).TenantID)
}
