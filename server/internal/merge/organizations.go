package merge

import (
	"cmp"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"entente/server/internal/activity"
	"entente/server/internal/apperror"
	"entente/server/internal/connection"
	"entente/server/internal/correspondence"
	"entente/server/internal/document"
	"entente/server/internal/employment"
	"entente/server/internal/feed"
	"entente/server/internal/jobsuggestion"
	"entente/server/internal/notification"
	"entente/server/internal/organization"
	"entente/server/internal/outgoingmail"
	"entente/server/internal/principal"
	"entente/server/internal/query"
	"entente/server/internal/record"
	"entente/server/internal/sale"
)

var organizationReferences = []reference{
	newReference[organization.Organization, organization.Organization]("parent_id"),
	newReference[organization.Organization, employment.Employment]("organization_id"),
	newReference[organization.Organization, activity.Activity]("organization_id"),
	newReference[organization.Organization, sale.Sale]("organization_id"),
	newReference[organization.Organization, correspondence.Correspondence]("organization_id"),
	newReference[organization.Organization, outgoingmail.OutgoingMail]("organization_id"),
	newReference[organization.Organization, jobsuggestion.Suggestion]("organization_id"),
	newReference[organization.Organization, feed.Feed]("organization_id"),
	newTypedReference[organization.Organization, connection.Connection]("from_id", "from_type", connection.TypeOrganization),
	newTypedReference[organization.Organization, connection.Connection]("to_id", "to_type", connection.TypeOrganization),
	newTypedReference[organization.Organization, document.Document]("linked_id", "linked_type", string(document.LinkedOrganization)),
	newTypedReference[organization.Organization, notification.Notification]("ref_id", "ref_type", "organizations"),
	newTypedReference[organization.Organization, DistinctPair]("first_id", "record_type", connection.TypeOrganization),
	newTypedReference[organization.Organization, DistinctPair]("second_id", "record_type", connection.TypeOrganization),
}

func newOrganizationMerger() merger[organization.Organization, *organization.Organization] {
	return merger[organization.Organization, *organization.Organization]{
		noun:          "organization",
		references:    organizationReferences,
		getTitle:      func(model *organization.Organization) string { return model.Name },
		combineFields: combineOrganizations,
		checkResult:   checkConcernChange,
		beforeMove:    prepareOrganizationMove,
		afterMerge:    replaceInCriteria,
	}
}

func combineOrganizations(reader record.Reader, fields *fieldCombiner, result, merged *organization.Organization) error {
	result.Name = chooseValue(fields, "name", result.Name, merged.Name)
	result.RegNo = chooseValue(fields, "regNo", result.RegNo, merged.RegNo)
	result.Website = chooseValue(fields, "website", result.Website, merged.Website)
	if err := combineDetails(reader, fields, &result.Details, &merged.Details); err != nil {
		return err
	}
	return combineParents(reader, fields, result, merged)
}

// combineParents gives the result the position of the higher record if one is under the other,
// because the lower one's parent would close a cycle.
func combineParents(reader record.Reader, fields *fieldCombiner, result, merged *organization.Organization) error {
	isKeptHigher, err := organization.IsAncestorOrSelf(reader, result.ID, merged.ID)
	if err != nil || isKeptHigher {
		return err
	}
	mergedParentID, err := findLiveParentID(reader, merged)
	if err != nil {
		return err
	}
	isMergedHigher, err := organization.IsAncestorOrSelf(reader, merged.ID, result.ID)
	if err != nil {
		return err
	}
	if !isMergedHigher {
		result.ParentID = chooseOptional(fields, "parentId", result.ParentID, mergedParentID)
		return nil
	}
	if result.ParentID = mergedParentID; mergedParentID != nil {
		fields.logAddition("parentId")
	}
	return nil
}

// findLiveParentID returns nil for a deleted organization whose parent has been deleted since.
func findLiveParentID(reader record.Reader, child *organization.Organization) (*uuid.UUID, error) {
	if child.ParentID == nil {
		return nil, nil
	}
	isLive, err := record.Exists[organization.Organization](reader, "id = ?", *child.ParentID)
	if err != nil || !isLive {
		return nil, err
	}
	return child.ParentID, nil
}

func checkConcernChange(reader record.Reader, kept, merged, result *organization.Organization) error {
	if reader.GetScope().Principal.HasRole(principal.RoleAdmin) {
		return nil
	}
	hasChildren, err := record.Exists[organization.Organization](reader, "parent_id = ?", merged.ID)
	if err != nil {
		return err
	}
	change := record.Change[organization.Organization]{Previous: kept, Current: result}
	if hasChildren || change.HasChanged("parentId") {
		return apperror.Forbidden(fmt.Sprintf(
			"Merging %s away changes the concern structure, which only an administrator can do.", merged.Name))
	}
	return nil
}

func prepareOrganizationMove(tx *record.Tx, ids pair) error {
	return cmp.Or(
		detachKeptFromMerged(tx, ids),
		combineEmployments(tx, ids, "organization_id"),
		dropDoubleConnections(tx, ids),
		dropDistinctPair(tx, ids),
		dropDoubles[feed.Feed](tx, ids, "organization_id", "url"),
	)
}

// detachKeptFromMerged keeps the move of the children from closing a cycle. The update of the kept
// record then sets the parent that combineParents chose.
func detachKeptFromMerged(tx *record.Tx, ids pair) error {
	isMergedHigher, err := organization.IsAncestorOrSelf(tx, ids.mergedID, ids.keptID)
	if err != nil || !isMergedHigher {
		return err
	}
	return record.UpdateDerived[organization.Organization](tx, map[string]any{"parent_id": nil}, "id = ?", ids.keptID)
}

// replaceInCriteria rewrites saved queries as text, since a criterion holds one id or a list of them.
func replaceInCriteria(tx *record.Tx, kept, merged *organization.Organization) error {
	criteria := gorm.Expr("CAST(regexp_replace(CAST(criteria AS text), ?, ?, 'gi') AS jsonb)", merged.ID.String(), kept.ID.String())
	return record.UpdateDerived[query.Query](tx, map[string]any{"criteria": criteria}, "CAST(criteria AS text) ~* ?", merged.ID.String())
}
