package record

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"entente/server/internal/principal"
)

// ReassignOwnedRecords hands over the undeleted records of shared entities from one user to another,
// one batch per transaction, and returns their count. A repeated call continues an interrupted one.
func (s *Store) ReassignOwnedRecords(ctx context.Context, fromUserID, toUserID uuid.UUID) (int, error) {
	recordCount := 0
	for _, name := range slices.Sorted(maps.Keys(s.resources)) {
		count, err := s.resources[name].reassign(ctx, s, fromUserID, toUserID)
		if err != nil {
			return recordCount, fmt.Errorf("reassign %s of user %s: %w", name, fromUserID, err)
		}
		recordCount += count
	}
	return recordCount, nil
}

func (t *table[T]) reassign(ctx context.Context, store *Store, fromUserID, toUserID uuid.UUID) (int, error) {
	if getOwnerField(new(T)) == nil || t.PrivateTo != "" {
		return 0, nil
	}
	// owner_id has no index, so the table is scanned once, and not under the tenant's lock.
	var ids []uuid.UUID
	if err := t.queryReassignable(store.Read(ctx), fromUserID, toUserID).Pluck("id", &ids).Error; err != nil {
		return 0, err
	}
	recordCount := 0
	for batchIDs := range slices.Chunk(ids, BatchSize) {
		var models []T
		err := store.Write(ctx, func(tx *Tx) error {
			err := t.queryReassignable(tx.GetScope(), fromUserID, toUserID).Where("id IN ?", batchIDs).Find(&models).Error
			if err != nil {
				return err
			}
			return updateOwners(tx.Privileged(), models, toUserID)
		})
		if err != nil {
			return recordCount, err
		}
		recordCount += len(models)
	}
	return recordCount, nil
}

func (t *table[T]) queryReassignable(scope *Scope, fromUserID, toUserID uuid.UUID) *gorm.DB {
	query := t.queryOwnRows(scope).Where("deleted_at IS NULL AND owner_id = ?", fromUserID)
	if t.HandoverCondition != "" {
		query = query.Where(t.HandoverCondition)
	}
	if t.Visibility != nil {
		// What only the previous owner could see stays private.
		visibility := t.Visibility(principal.Principal{TenantID: scope.Principal.TenantID, UserID: toUserID})
		query = query.Where("("+visibility.SQL+")", visibility.Vars...)
	}
	return query
}

func updateOwners[T Model](tx *Tx, models []T, ownerID uuid.UUID) error {
	batch := NewBatch[T](tx)
	for index := range models {
		current := models[index]
		*getOwnerField(&current) = ownerID
		if err := batch.Update(&models[index], &current); err != nil {
			return err
		}
	}
	return batch.Flush()
}
