package merge

import (
	"cmp"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"entente/server/internal/database"
	"entente/server/internal/employment"
	"entente/server/internal/record"
	"entente/server/internal/tenant"
	"entente/server/internal/textnorm"
)

// combineEmployments drops each employment of the merged record that the kept one has too, after
// copying what only the dropped one knew. column holds the id of either record.
func combineEmployments(tx *record.Tx, ids pair, column string) error {
	keptJobs, err := record.Find[employment.Employment](tx, column+" = ?", ids.keptID)
	if err != nil {
		return err
	}
	mergedJobs, err := record.Find[employment.Employment](tx, column+" = ?", ids.mergedID)
	if err != nil {
		return err
	}
	for _, double := range mergedJobs {
		index := slices.IndexFunc(keptJobs, func(job employment.Employment) bool { return isSameJob(&job, &double) })
		if index < 0 {
			continue
		}
		if err := dropRows[employment.Employment](tx, "id = ?", double.ID); err != nil {
			return err
		}
		if err := completeJob(tx, &keptJobs[index], &double); err != nil {
			return err
		}
	}
	return nil
}

// isSameJob compares an employment of each record. An unknown start or role matches any.
func isSameJob(kept, merged *employment.Employment) bool {
	keptRole, mergedRole := textnorm.Fold(kept.RoleTitle), textnorm.Fold(merged.RoleTitle)
	// The two differ in the column being merged, so this compares the other one.
	return (kept.ContactID == merged.ContactID || kept.OrganizationID == merged.OrganizationID) &&
		(keptRole == "" || mergedRole == "" || keptRole == mergedRole) &&
		(kept.StartDate == nil || merged.StartDate == nil || isSameDate(kept.StartDate, merged.StartDate)) &&
		isSameDate(kept.EndDate, merged.EndDate)
}

func isSameDate(first, second *database.Date) bool {
	if first == nil || second == nil {
		return first == second
	}
	return first.Equal(second.Time)
}

func completeJob(tx *record.Tx, kept, double *employment.Employment) error {
	kept.RoleTitle = cmp.Or(kept.RoleTitle, double.RoleTitle)
	kept.StartDate = cmp.Or(kept.StartDate, double.StartDate)
	if double.IsPrimary && !kept.IsPrimary {
		hasPrimary, err := hasCurrentPrimary(tx, kept.ContactID)
		if err != nil {
			return err
		}
		kept.IsPrimary = !hasPrimary
	}
	return record.Update(tx, kept)
}

// demoteSecondPrimary prefers the kept contact's primary employment while it is current. Deleted
// employments are demoted too, so that none comes back as a second primary.
func demoteSecondPrimary(tx *record.Tx, ids pair) error {
	hasPrimary, err := hasCurrentPrimary(tx, ids.keptID)
	if err != nil {
		return err
	}
	demotedContactID := ids.keptID
	if hasPrimary {
		demotedContactID = ids.mergedID
	}
	return record.UpdateDerived[employment.Employment](tx, map[string]any{"is_primary": false}, "contact_id = ? AND is_primary", demotedContactID)
}

func hasCurrentPrimary(tx *record.Tx, contactID uuid.UUID) (bool, error) {
	workspace, err := tenant.GetWorkspace(tx)
	if err != nil {
		return false, fmt.Errorf("load workspace: %w", err)
	}
	return record.Exists[employment.Employment](tx,
		"contact_id = ? AND is_primary AND (end_date IS NULL OR end_date > ?)", contactID, workspace.GetDate(tx.Now.Time))
}
