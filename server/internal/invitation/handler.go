package invitation

import (
	"context"

	"entente/server/internal/api"
	"entente/server/internal/auth"
	"entente/server/internal/principal"
)

// Handler serves /invitations and /auth/invitation.
type Handler struct {
	service     *Service
	authService *auth.Service
}

// NewHandler returns a Handler that signs new users in through authService.
func NewHandler(service *Service, authService *auth.Service) *Handler {
	return &Handler{service: service, authService: authService}
}

func (i *invitation) toResponse() api.Invitation {
	return api.Invitation{
		ID:        i.ID,
		Email:     i.Email,
		Name:      i.Name,
		Role:      api.UserRole(i.Role),
		InvitedBy: i.InvitedBy,
		SentAt:    i.SentAt,
		ExpiresAt: i.ExpiresAt,
	}
}

// ListInvitations serves GET /invitations.
func (h *Handler) ListInvitations(ctx context.Context, _ api.ListInvitationsRequestObject) (api.ListInvitationsResponseObject, error) {
	invitations, err := h.service.list(ctx)
	if err != nil {
		return nil, err
	}
	items := make([]api.Invitation, len(invitations))
	for index := range invitations {
		items[index] = invitations[index].toResponse()
	}
	return api.ListInvitations200JSONResponse{Items: items}, nil
}

// CreateInvitation serves POST /invitations.
func (h *Handler) CreateInvitation(ctx context.Context, request api.CreateInvitationRequestObject) (api.CreateInvitationResponseObject, error) {
	var name string
	if request.Body.Name != nil {
		name = *request.Body.Name
	}
	created, err := h.service.send(ctx, request.Body.Email, name, principal.Role(request.Body.Role))
	if err != nil {
		return nil, err
	}
	return api.CreateInvitation201JSONResponse(created.toResponse()), nil
}

// ResendInvitation serves POST /invitations/{id}/resend.
func (h *Handler) ResendInvitation(ctx context.Context, request api.ResendInvitationRequestObject) (api.ResendInvitationResponseObject, error) {
	earlier, err := h.service.get(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	resent, err := h.service.send(ctx, earlier.Email, earlier.Name, earlier.Role)
	if err != nil {
		return nil, err
	}
	return api.ResendInvitation200JSONResponse(resent.toResponse()), nil
}

// RevokeInvitation serves DELETE /invitations/{id}.
func (h *Handler) RevokeInvitation(ctx context.Context, request api.RevokeInvitationRequestObject) (api.RevokeInvitationResponseObject, error) {
	return api.RevokeInvitation204Response{}, h.service.revoke(ctx, request.ID)
}

// PreviewInvitation serves POST /auth/invitation.
func (h *Handler) PreviewInvitation(ctx context.Context, request api.PreviewInvitationRequestObject) (api.PreviewInvitationResponseObject, error) {
	found, workspace, err := h.service.preview(ctx, request.Body.Code)
	if err != nil {
		return nil, err
	}
	return api.PreviewInvitation200JSONResponse{
		Email: found.Email, Name: found.Name, Role: api.UserRole(found.Role), WorkspaceName: workspace.Name,
	}, nil
}

// AcceptInvitation serves POST /auth/invitation/accept.
func (h *Handler) AcceptInvitation(ctx context.Context, request api.AcceptInvitationRequestObject) (api.AcceptInvitationResponseObject, error) {
	account, err := h.service.accept(ctx, request.Body.Code, request.Body.Name, request.Body.Password)
	if err != nil {
		return nil, err
	}
	response, err := h.authService.RespondWithSession(ctx, account, request.Body.DeviceName)
	return api.AcceptInvitation200JSONResponse{AuthSessionJSONResponse: response}, err
}
