// Package handover deactivates a user and gives their records to a successor.
package handover

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/job"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/user"
)

const jobKind = "handover"

type payload struct {
	UserID      uuid.UUID `json:"userId"`
	SuccessorID uuid.UUID `json:"successorId"`
}

// Handler serves the deactivation and reactivation of users.
type Handler struct {
	store  *record.Store
	runner *job.Runner
}

// NewHandler registers the handover job with runner.
func NewHandler(store *record.Store, runner *job.Runner) *Handler {
	handler := &Handler{store: store, runner: runner}
	job.Register(runner, job.Kind[payload]{Name: jobKind, Run: handler.reassignRecords, MaxAttempts: 5})
	return handler
}

// DeactivateUser serves POST /users/{id}/deactivate.
func (h *Handler) DeactivateUser(ctx context.Context, request api.DeactivateUserRequestObject) (api.DeactivateUserResponseObject, error) {
	return record.WriteOnce(ctx, h.store, func(tx *record.Tx) (response api.DeactivateUser202JSONResponse, err error) {
		account, err := setActive(tx, request.ID, false)
		if err != nil {
			return response, err
		}
		successorID := request.Body.SuccessorID
		if successorID == account.ID {
			return response, apperror.InvalidField("successorId", "Choose someone else to take over.")
		}
		if err := record.RequireActiveUser(tx, "successorId", successorID); err != nil {
			return response, err
		}
		created, err := h.runner.Enqueue(tx, job.Request{
			Kind:    jobKind,
			Title:   "Handover from " + account.Name,
			Payload: payload{UserID: account.ID, SuccessorID: successorID},
		})
		if err != nil {
			return response, err
		}
		return api.DeactivateUser202JSONResponse{User: record.ToJSON(account), Job: created.ToResponse()}, nil
	})
}

// ReactivateUser serves POST /users/{id}/reactivate.
func (h *Handler) ReactivateUser(ctx context.Context, request api.ReactivateUserRequestObject) (api.ReactivateUserResponseObject, error) {
	account, err := record.WriteRecordOnce(ctx, h.store, func(tx *record.Tx) (*user.User, error) {
		return setActive(tx, request.ID, true)
	})
	return api.ReactivateUser200JSONResponse(account), err
}

func setActive(tx *record.Tx, userID uuid.UUID, isActive bool) (*user.User, error) {
	if err := tx.Principal.RequireRole(principal.RoleAdmin); err != nil {
		return nil, err
	}
	account, err := record.Get[user.User](tx, userID)
	if err != nil {
		return nil, err
	}
	account.Active = isActive
	return account, record.Update(tx, account)
}

func (h *Handler) reassignRecords(ctx context.Context, run *job.Run, handover payload) error {
	successor, err := record.Get[user.User](h.store.Read(ctx), handover.SuccessorID)
	if err != nil {
		return err
	}
	recordCount, err := h.store.ReassignOwnedRecords(ctx, handover.UserID, handover.SuccessorID)
	if err != nil {
		return err
	}
	run.SetResult(describeResult(recordCount, successor.Name), map[string]any{"recordCount": recordCount})
	return nil
}

func describeResult(recordCount int, successorName string) string {
	switch recordCount {
	case 0:
		return "There were no records to hand over."
	case 1:
		return "1 record now belongs to " + successorName + "."
	default:
		return fmt.Sprintf("%d records now belong to %s.", recordCount, successorName)
	}
}
