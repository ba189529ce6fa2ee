package proposal

import (
	"context"

	"entente/server/internal/api"
	"entente/server/internal/job"
	"entente/server/internal/record"
)

// Handler serves the actions on proposals.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// MarkProposalSent serves POST /proposals/{id}/mark-sent.
func (h *Handler) MarkProposalSent(ctx context.Context, request api.MarkProposalSentRequestObject) (api.MarkProposalSentResponseObject, error) {
	options := sendOptions{SentAt: request.Body.SentAt, ValidUntil: request.Body.ValidUntil, FollowUpDate: request.Body.FollowUpDate}
	changeSet, err := record.RunAction(ctx, h.service.store, func(tx *record.Tx) error {
		return h.service.markSent(tx, request.ID, options)
	})
	return api.MarkProposalSent200JSONResponse(changeSet), err
}

// AcceptProposal serves POST /proposals/{id}/accept.
func (h *Handler) AcceptProposal(ctx context.Context, request api.AcceptProposalRequestObject) (api.AcceptProposalResponseObject, error) {
	changeSet, err := record.RunAction(ctx, h.service.store, func(tx *record.Tx) error {
		return accept(tx, request.ID, request.Body.ClosedAt)
	})
	return api.AcceptProposal200JSONResponse(changeSet), err
}

// RenderProposal serves POST /proposals/{id}/render.
func (h *Handler) RenderProposal(ctx context.Context, request api.RenderProposalRequestObject) (api.RenderProposalResponseObject, error) {
	response, err := record.WriteOnce(ctx, h.service.store, func(tx *record.Tx) (api.Job, error) {
		if _, err := record.Get[Proposal](tx, request.ID); err != nil {
			return api.Job{}, err
		}
		created, err := h.service.runner.Enqueue(tx, job.Request{Kind: renderJobKind, Payload: jobPayload{request.ID}})
		if err != nil {
			return api.Job{}, err
		}
		return created.ToResponse(), nil
	})
	return api.RenderProposal202JSONResponse(response), err
}

// StoreProposal serves POST /proposals/{id}/store.
func (h *Handler) StoreProposal(ctx context.Context, request api.StoreProposalRequestObject) (api.StoreProposalResponseObject, error) {
	response, err := record.WriteOnce(ctx, h.service.store, func(tx *record.Tx) (api.Job, error) {
		version, _, err := loadForEditor(tx, request.ID)
		if err != nil {
			return api.Job{}, err
		}
		if err := refuseExpiredDraft(tx, version); err != nil {
			return api.Job{}, err
		}
		created, err := h.service.enqueueStorage(tx, version)
		if err != nil {
			return api.Job{}, err
		}
		return created.ToResponse(), nil
	})
	return api.StoreProposal202JSONResponse(response), err
}
