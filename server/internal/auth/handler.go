package auth

import (
	"context"

	"entente/server/internal/api"
	"entente/server/internal/principal"
	"entente/server/internal/user"
)

// Handler serves /auth and /devices.
type Handler struct {
	service *Service
}

// NewHandler returns the Handler of service.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// RespondWithSession starts a session and returns it as the response of a sign-in.
func (s *Service) RespondWithSession(ctx context.Context, account *user.User, deviceName *string) (api.AuthSessionJSONResponse, error) {
	if deviceName == nil {
		deviceName = new("")
	}
	signedIn, err := s.StartSession(ctx, account, *deviceName)
	return api.AuthSessionJSONResponse(signedIn), err
}

// SignInWithPassword serves POST /auth/login.
func (h *Handler) SignInWithPassword(ctx context.Context, request api.SignInWithPasswordRequestObject) (api.SignInWithPasswordResponseObject, error) {
	account, err := h.service.verifyCredentials(ctx, request.Body.Email, request.Body.Password)
	if err != nil {
		return nil, err
	}
	response, err := h.service.RespondWithSession(ctx, account, request.Body.DeviceName)
	return api.SignInWithPassword200JSONResponse{AuthSessionJSONResponse: response}, err
}

// RequestSignInCode serves POST /auth/code/request.
func (h *Handler) RequestSignInCode(ctx context.Context, request api.RequestSignInCodeRequestObject) (api.RequestSignInCodeResponseObject, error) {
	return api.RequestSignInCode202Response{}, h.service.requestCode(ctx, request.Body.Email, purposeSignIn)
}

// SignInWithCode serves POST /auth/code.
func (h *Handler) SignInWithCode(ctx context.Context, request api.SignInWithCodeRequestObject) (api.SignInWithCodeResponseObject, error) {
	account, err := h.service.redeemCode(ctx, request.Body.Email, purposeSignIn, request.Body.Code)
	if err != nil {
		return nil, err
	}
	response, err := h.service.RespondWithSession(ctx, account, request.Body.DeviceName)
	return api.SignInWithCode200JSONResponse{AuthSessionJSONResponse: response}, err
}

// RequestPasswordReset serves POST /auth/password-reset/request.
func (h *Handler) RequestPasswordReset(ctx context.Context, request api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	return api.RequestPasswordReset202Response{}, h.service.requestCode(ctx, request.Body.Email, purposePasswordReset)
}

// ResetPassword serves POST /auth/password-reset.
func (h *Handler) ResetPassword(ctx context.Context, request api.ResetPasswordRequestObject) (api.ResetPasswordResponseObject, error) {
	account, err := h.service.resetPassword(ctx, request.Body.Email, request.Body.Code, request.Body.NewPassword)
	if err != nil {
		return nil, err
	}
	response, err := h.service.RespondWithSession(ctx, account, request.Body.DeviceName)
	return api.ResetPassword200JSONResponse{AuthSessionJSONResponse: response}, err
}

// RefreshSession serves POST /auth/refresh.
func (h *Handler) RefreshSession(ctx context.Context, request api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	tokens, err := h.service.refreshSession(ctx, request.Body.RefreshToken)
	return api.RefreshSession200JSONResponse(tokens), err
}

// SignOut serves POST /auth/logout.
func (h *Handler) SignOut(ctx context.Context, request api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, h.service.signOut(ctx, request.Body.RefreshToken)
}

// GetPasswordStatus serves GET /auth/password.
func (h *Handler) GetPasswordStatus(ctx context.Context, _ api.GetPasswordStatusRequestObject) (api.GetPasswordStatusResponseObject, error) {
	caller := principal.FromContext(ctx)
	passwordHash, err := h.service.getPasswordHash(ctx, caller.TenantID, caller.UserID)
	return api.GetPasswordStatus200JSONResponse{HasPassword: passwordHash != ""}, err
}

// ChangePassword serves POST /auth/password.
func (h *Handler) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	return api.ChangePassword204Response{}, h.service.changePassword(ctx, request.Body.CurrentPassword, request.Body.NewPassword)
}

// ListDevices serves GET /devices.
func (h *Handler) ListDevices(ctx context.Context, _ api.ListDevicesRequestObject) (api.ListDevicesResponseObject, error) {
	devices, err := h.service.listDevices(ctx)
	return api.ListDevices200JSONResponse{Items: devices}, err
}

// RevokeDevice serves DELETE /devices/{id}.
func (h *Handler) RevokeDevice(ctx context.Context, request api.RevokeDeviceRequestObject) (api.RevokeDeviceResponseObject, error) {
	return api.RevokeDevice204Response{}, h.service.revokeDevice(ctx, request.ID)
}
