package sale

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"entente/server/internal/activity"
	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/database"
	"entente/server/internal/record"
)

// Handler serves the actions on sales.
type Handler struct {
	store *record.Store
}

// NewHandler returns a handler that writes to store.
func NewHandler(store *record.Store) *Handler {
	return &Handler{store: store}
}

// ReassignSales serves POST /sales/reassign.
func (h *Handler) ReassignSales(ctx context.Context, request api.ReassignSalesRequestObject) (api.ReassignSalesResponseObject, error) {
	changeSet, err := record.RunAction(ctx, h.store, func(tx *record.Tx) error {
		return reassignSales(tx, request.Body.Ids, request.Body.OwnerID)
	})
	return api.ReassignSales200JSONResponse(changeSet), err
}

func reassignSales(tx *record.Tx, ids []uuid.UUID, ownerID uuid.UUID) error {
	sales, err := record.FindByIDs[Sale](tx, ids)
	if err != nil {
		return err
	}
	for _, id := range ids {
		if !slices.ContainsFunc(sales, func(found Sale) bool { return found.ID == id }) {
			return apperror.InvalidField("ids", "One of these sales no longer exists.")
		}
	}

	previousOwnerIDs := map[uuid.UUID]uuid.UUID{}
	batch := record.NewBatch[Sale](tx)
	for _, previous := range sales {
		previousOwnerIDs[previous.ID] = previous.OwnerID
		current := previous
		current.OwnerID = ownerID
		if err := batch.Update(&previous, &current); err != nil {
			return err
		}
	}
	if err := batch.Flush(); err != nil {
		return err
	}
	return reassignOpenActivities(tx, ids, previousOwnerIDs, ownerID)
}

// reassignOpenActivities moves the open activities of each sale's previous owner. What another
// colleague has planned for the sale stays theirs.
func reassignOpenActivities(tx *record.Tx, saleIDs []uuid.UUID, previousOwnerIDs map[uuid.UUID]uuid.UUID, ownerID uuid.UUID) error {
	activities, err := record.Find[activity.Activity](tx, "sale_id = ANY(?) AND NOT done", database.UUIDArray(saleIDs))
	if err != nil {
		return err
	}
	batch := record.NewBatch[activity.Activity](tx)
	for _, previous := range activities {
		if previous.OwnerID != previousOwnerIDs[*previous.SaleID] {
			continue
		}
		current := previous
		current.OwnerID = ownerID
		if err := batch.Update(&previous, &current); err != nil {
			return err
		}
	}
	return batch.Flush()
}
