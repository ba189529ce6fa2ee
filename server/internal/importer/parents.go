package importer

import (
	"errors"
	"slices"

	"entente/server/internal/apperror"
	"entente/server/internal/organization"
	"entente/server/internal/principal"
	"entente/server/internal/textnorm"
)

// applyParent places the row's organization under the one that its "parent" cell names. It runs
// after all rows of the batch, so that a parent may follow its subsidiaries.
func (set *organizationSet) applyParent(row *rowResult) error {
	name := row.Values["parent"]
	if name == "" {
		return nil
	}
	child := set.byID[set.idsByRowNumber[row.Number]]
	// A subsidiary may have the name of its parent.
	candidates := slices.DeleteFunc(set.listByName(name), func(each *organization.Organization) bool { return each.ID == child.ID })
	isCurrentParent := func(each *organization.Organization) bool { return child.ParentID != nil && each.ID == *child.ParentID }

	switch {
	case slices.ContainsFunc(candidates, isCurrentParent):
	case !set.batch.caller.HasRole(principal.RoleAdmin):
		row.addWarning("Only an administrator can change the concern structure, so it stays as it is.")
	case len(candidates) > 1:
		row.addWarning("Several organizations are called “%s”, so that parent is left out.", name)
	case len(candidates) == 1:
		return set.saveParent(row, child, candidates[0])
	case textnorm.Fold(name) == textnorm.Fold(child.Name):
		row.addWarning("An organization can't be part of itself, so that parent is left out.")
	default:
		parent, err := set.findOrCreate(name)
		if err != nil {
			return err
		}
		return set.saveParent(row, child, parent)
	}
	return nil
}

// saveParent first writes the queued records, because the check for a cycle reads the stored rows.
func (set *organizationSet) saveParent(row *rowResult, child, parent *organization.Organization) error {
	if err := set.flush(); err != nil {
		return err
	}
	moved := *child
	moved.ParentID = new(parent.ID)
	err := set.save(child, &moved)
	if refusal, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		row.addWarning("%s", refusal.Message)
		return nil
	}
	return err
}
