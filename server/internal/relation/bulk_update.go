package relation

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/database"
	"entente/server/internal/record"
)

// Model is a pointer to a contact or to an organization.
type Model[T record.Model] interface {
	*T
	GetDetails() *Details
}

// BulkUpdate changes the labels or the owner of the records in request. It skips those that have
// been deleted since the client selected them, follows those that have been merged, and refuses all
// if it must refuse one.
func BulkUpdate[T record.Model, P Model[T]](ctx context.Context, store *record.Store, request *api.RelationBulkUpdate) (record.ChangeSet, error) {
	return record.RunAction(ctx, store, func(tx *record.Tx) error { return updateRecords[T, P](tx, request) })
}

func updateRecords[T record.Model, P Model[T]](tx *record.Tx, request *api.RelationBulkUpdate) error {
	ids := database.UUIDArray(request.Ids)
	keptIDs := record.QueryWithDeleted[T](tx).Select("merged_into_id").Where("id = ANY(?) AND merged_into_id IS NOT NULL", ids)
	models, err := record.Find[T](tx, "id = ANY(CAST(? AS uuid[]) || ARRAY(?))", ids, keptIDs)
	if err != nil {
		return err
	}
	if len(models) == 0 {
		return apperror.InvalidField("ids", "These records no longer exist.")
	}
	batch := record.NewBatch[T](tx)
	for index := range models {
		current := models[index]
		applyBulkUpdate(P(&current).GetDetails(), request)
		if err := batch.Update(&models[index], &current); err != nil {
			return err
		}
	}
	return batch.Flush()
}

func applyBulkUpdate(details *Details, request *api.RelationBulkUpdate) {
	labels := slices.Concat(details.Labels, database.List[uuid.UUID](request.AddLabels))
	details.Labels = slices.DeleteFunc(labels, func(id uuid.UUID) bool {
		return slices.Contains(request.RemoveLabels, id)
	})
	if request.OwnerID != nil {
		details.OwnerID = *request.OwnerID
	}
}
