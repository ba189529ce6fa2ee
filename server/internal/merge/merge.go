// Package merge joins two contacts or two organizations that are one in reality, and remembers the
// pairs that are not. docs/reference/merge.md describes the rules.
package merge

import (
	"errors"
	"fmt"

	"github.com/google/uuid"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/relation"
)

// pair names the two records of a merge.
type pair struct {
	keptID, mergedID uuid.UUID
}

// merger holds what differs between merging contacts and merging organizations.
type merger[T record.Model, P relation.Model[T]] struct {
	noun       string
	references []reference
	getTitle   func(model *T) string
	// combineFields writes the outcome to result, which starts as a copy of the kept record.
	combineFields func(reader record.Reader, fields *fieldCombiner, result, merged *T) error
	// checkResult refuses an outcome that is invalid, or that the caller may not bring about.
	checkResult func(reader record.Reader, kept, merged, result *T) error
	// beforeMove removes the rows that would be doubles once they refer to the kept record.
	beforeMove func(tx *record.Tx, ids pair) error
	// afterMerge is optional, and gets both records as they were before the merge.
	afterMerge func(tx *record.Tx, kept, merged *T) error
}

func (m merger[T, P]) preview(scope *record.Scope, ids pair) (api.MergePreview, error) {
	kept, merged, err := m.loadPair(scope, ids)
	if err != nil {
		return api.MergePreview{}, err
	}
	fields := newFieldCombiner(nil)
	result, err := m.combine(scope, fields, kept, merged)
	if err != nil {
		return api.MergePreview{}, err
	}
	preview := api.MergePreview{
		Kept: record.ToJSON(kept), Merged: record.ToJSON(merged), Choices: fields.choices, Additions: fields.additions,
	}
	if preview.Refusal, err = getRefusalMessage(m.check(scope, kept, merged, result)); err != nil {
		return api.MergePreview{}, err
	}
	preview.MoveCounts, err = countReferences(scope, m.references, ids.mergedID)
	return preview, err
}

func (m merger[T, P]) merge(tx *record.Tx, keptID uuid.UUID, request *api.MergeRequest) error {
	ids := pair{keptID: keptID, mergedID: request.MergedID}
	kept, merged, err := m.loadPair(tx, ids)
	if err != nil {
		return err
	}
	if err := record.CheckUpdatedAt(kept, request.KeptUpdatedAt); err != nil {
		return err
	}
	if err := record.CheckUpdatedAt(merged, request.MergedUpdatedAt); err != nil {
		return err
	}
	fields := newFieldCombiner(request.TakenFields)
	result, err := m.combine(tx, fields, kept, merged)
	if err != nil {
		return err
	}
	if err := m.check(tx, kept, merged, result); err != nil {
		return err
	}
	if err := m.retire(tx.Privileged(), ids, merged); err != nil {
		return err
	}
	// This write is the caller's, so choosing the other record's owner needs the usual right.
	if err := record.Update(tx, result); err != nil || m.afterMerge == nil {
		return err
	}
	return m.afterMerge(tx.Privileged(), kept, merged)
}

func (m merger[T, P]) loadPair(reader record.Reader, ids pair) (kept, merged *T, err error) {
	if kept, err = record.Get[T](reader, ids.keptID); err != nil {
		return nil, nil, err
	}
	if ids.keptID == ids.mergedID {
		return nil, nil, apperror.InvalidField("mergedId", fmt.Sprintf("Choose two different %ss.", m.noun))
	}
	merged, err = record.GetWithDeleted[T](reader, ids.mergedID)
	if apperror.IsNotFound(err) {
		return nil, nil, apperror.InvalidField("mergedId", fmt.Sprintf("This %s no longer exists.", m.noun))
	}
	if err != nil {
		return nil, nil, err
	}
	if err := record.RequireUnmerged(reader, merged); err != nil {
		return nil, nil, err
	}
	// A preview would otherwise show a deleted record to someone who may not restore it.
	if record.GetBase(merged).DeletedAt != nil {
		if err := m.authorize(reader, merged); err != nil {
			return nil, nil, err
		}
	}
	return kept, merged, nil
}

func (m merger[T, P]) combine(reader record.Reader, fields *fieldCombiner, kept, merged *T) (*T, error) {
	result := *kept
	if err := m.combineFields(reader, fields, &result, merged); err != nil {
		return nil, err
	}
	return &result, fields.checkTakenFields()
}

func (m merger[T, P]) check(reader record.Reader, kept, merged, result *T) error {
	if err := m.authorize(reader, merged); err != nil {
		return err
	}
	if err := checkDetailLimits(P(result).GetDetails()); err != nil {
		return err
	}
	return m.checkResult(reader, kept, merged, result)
}

func (m merger[T, P]) authorize(reader record.Reader, merged *T) error {
	caller := reader.GetScope().Principal
	if caller.HasRole(principal.RoleAdmin) || record.IsOwnedBy(merged, caller.UserID) {
		return nil
	}
	return apperror.Forbidden(fmt.Sprintf("Only the owner or an administrator can merge %s into another %s.", m.getTitle(merged), m.noun))
}

// retire moves everything from the merged record to the kept one, and deletes it.
func (m merger[T, P]) retire(tx *record.Tx, ids pair, merged *T) error {
	isDeleted := record.GetBase(merged).DeletedAt != nil
	if isDeleted {
		// Restoring brings back what was hidden with the record. Another may have taken its address.
		if err := setEmail[T](tx, ids.mergedID, ""); err != nil {
			return err
		}
		if _, err := record.Restore[T](tx, ids.mergedID); err != nil {
			return err
		}
	}
	if err := m.beforeMove(tx, ids); err != nil {
		return err
	}
	for _, each := range m.references {
		if err := each.move(tx, ids); err != nil {
			return err
		}
	}
	if err := record.Delete[T](tx, ids.mergedID); err != nil {
		return err
	}
	if isDeleted {
		if err := setEmail[T](tx, ids.mergedID, P(merged).GetDetails().Email); err != nil {
			return err
		}
	}
	return record.MarkMerged[T](tx, ids.keptID, ids.mergedID, m.getTitle(merged))
}

func setEmail[T record.Model](tx *record.Tx, id uuid.UUID, email string) error {
	return record.UpdateDerived[T](tx, map[string]any{"email": email}, "id = ?", id)
}

// getRefusalMessage returns the message of an apperror, and passes any other error on.
func getRefusalMessage(err error) (string, error) {
	if refusal, ok := errors.AsType[*apperror.Error](err); ok {
		return refusal.Message, nil
	}
	return "", err
}
