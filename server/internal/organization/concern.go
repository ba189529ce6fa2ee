package organization

import (
	"fmt"

	"github.com/google/uuid"

	"entente/server/internal/apperror"
	"entente/server/internal/record"
)

func validateParent(tx *record.Tx, change record.Change[Organization]) error {
	organization := change.Current
	if organization.ParentID == nil {
		return nil
	}
	if change.Action == record.ActionRestore {
		return detachFromDeletedParent(tx, organization)
	}
	if !change.HasChanged("parentId") {
		return nil
	}
	if err := record.RequireReference[Organization](tx, "parentId", *organization.ParentID); err != nil {
		return err
	}
	createsCycle, err := IsAncestorOrSelf(tx, organization.ID, *organization.ParentID)
	if err != nil || !createsCycle {
		return err
	}
	refusal := apperror.InvalidField("parentId", "An organization can't be placed under itself or one of its subsidiaries.")
	refusal.Code = "concern_cycle"
	return refusal
}

func detachFromDeletedParent(tx *record.Tx, organization *Organization) error {
	hasParent, err := record.Exists[Organization](tx, "id = ?", *organization.ParentID)
	if err == nil && !hasParent {
		organization.ParentID = nil
	}
	return err
}

// IsAncestorOrSelf reports whether candidateID is on the path from startID to the top of its concern.
func IsAncestorOrSelf(reader record.Reader, candidateID, startID uuid.UUID) (bool, error) {
	const statement = `
		WITH RECURSIVE path (id) AS (
			SELECT ?::uuid
			UNION
			SELECT parent_id FROM organizations JOIN path USING (id) WHERE tenant_id = ?
		)
		SELECT EXISTS (SELECT FROM path WHERE id = ?)`
	var isOnPath bool
	scope := reader.GetScope()
	if err := scope.DB().Raw(statement, startID, scope.Principal.TenantID, candidateID).Row().Scan(&isOnPath); err != nil {
		return false, fmt.Errorf("load ancestors of organization %s: %w", startID, err)
	}
	return isOnPath, nil
}

func refuseDeletingParent(tx *record.Tx, change record.Change[Organization]) error {
	if change.Action != record.ActionDelete {
		return nil
	}
	hasChildren, err := record.Exists[Organization](tx, "parent_id = ?", change.Current.ID)
	if err != nil || !hasChildren {
		return err
	}
	return apperror.Refused("has_children",
		fmt.Sprintf("%s has subsidiaries. Detach them before you delete it.", change.Current.Name))
}
