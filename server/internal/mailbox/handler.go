package mailbox

import (
	"context"

	"github.com/google/uuid"

	"entente/server/internal/api"
	"entente/server/internal/database"
	"entente/server/internal/imapconn"
	"entente/server/internal/principal"
	"entente/server/internal/record"
)

// Handler serves /mailboxes.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// authorizeKind returns the user_id of the mailbox that kind names for the caller.
func authorizeKind(ctx context.Context, kind api.MailboxKind) (*uuid.UUID, error) {
	caller := principal.FromContext(ctx)
	if kind == api.MailboxKindArchive {
		return nil, caller.RequireRole(principal.RoleAdmin)
	}
	return &caller.UserID, nil
}

func toResponse(mailbox *Mailbox) *api.Mailbox {
	if mailbox == nil {
		return nil
	}
	response := &api.Mailbox{
		Address: mailbox.Address, Host: mailbox.Host, Port: mailbox.Port, Security: api.MailboxSecurity(mailbox.Security),
		Username: mailbox.Username, ArchivesKnownContacts: mailbox.KnownContactsSince != nil,
		LastError: mailbox.LastError, SkippedCount: mailbox.SkippedCount,
	}
	if mailbox.LastSyncAt != nil {
		response.LastSyncAt = new(database.NewInstant(*mailbox.LastSyncAt))
	}
	return response
}

func (h *Handler) loadSettings(ctx context.Context) (api.MailboxSettings, error) {
	scope := h.service.Store.Read(ctx)
	personal, err := findMailbox(scope, &scope.Principal.UserID)
	if err != nil {
		return api.MailboxSettings{}, err
	}
	settings := api.MailboxSettings{Personal: toResponse(personal)}
	archive, err := findMailbox(scope, nil)
	if err != nil || archive == nil {
		return settings, err
	}
	if scope.Principal.HasRole(principal.RoleAdmin) {
		settings.Archive = toResponse(archive)
	}
	settings.ArchiveAddress, err = ensureArchiveAddress(scope, archive)
	return settings, err
}

// checkAccount authorizes the caller, validates input and signs in with it.
func (h *Handler) checkAccount(ctx context.Context, kind api.MailboxKind, input *api.MailboxAccount) (*uuid.UUID, imapconn.Account, error) {
	userID, err := authorizeKind(ctx, kind)
	if err != nil {
		return nil, imapconn.Account{}, err
	}
	stored, err := findMailbox(h.service.Store.Read(ctx), userID)
	if err != nil {
		return nil, imapconn.Account{}, err
	}
	account, err := h.service.resolveAccount(input, stored, userID == nil)
	if err != nil {
		return nil, imapconn.Account{}, err
	}
	return userID, account, h.service.testAccount(ctx, account)
}

// GetMailboxSettings serves GET /mailboxes.
func (h *Handler) GetMailboxSettings(ctx context.Context, _ api.GetMailboxSettingsRequestObject) (api.GetMailboxSettingsResponseObject, error) {
	settings, err := h.loadSettings(ctx)
	return api.GetMailboxSettings200JSONResponse(settings), err
}

// TestMailbox serves POST /mailboxes/{kind}/test.
func (h *Handler) TestMailbox(ctx context.Context, request api.TestMailboxRequestObject) (api.TestMailboxResponseObject, error) {
	_, _, err := h.checkAccount(ctx, request.Kind, request.Body)
	return api.TestMailbox204Response{}, err
}

// ConnectMailbox serves PUT /mailboxes/{kind}.
func (h *Handler) ConnectMailbox(ctx context.Context, request api.ConnectMailboxRequestObject) (api.ConnectMailboxResponseObject, error) {
	userID, account, err := h.checkAccount(ctx, request.Kind, request.Body)
	if err != nil {
		return nil, err
	}
	if err := h.service.saveMailbox(ctx, userID, request.Body, account); err != nil {
		return nil, err
	}
	settings, err := h.loadSettings(ctx)
	return api.ConnectMailbox200JSONResponse(settings), err
}

// DisconnectMailbox serves DELETE /mailboxes/{kind}.
func (h *Handler) DisconnectMailbox(ctx context.Context, request api.DisconnectMailboxRequestObject) (api.DisconnectMailboxResponseObject, error) {
	userID, err := authorizeKind(ctx, request.Kind)
	if err != nil {
		return nil, err
	}
	if err := h.service.Store.Write(ctx, func(tx *record.Tx) error { return deleteMailbox(tx, userID) }); err != nil {
		return nil, err
	}
	settings, err := h.loadSettings(ctx)
	return api.DisconnectMailbox200JSONResponse(settings), err
}

// SyncMailboxes serves POST /mailboxes/sync.
func (h *Handler) SyncMailboxes(ctx context.Context, _ api.SyncMailboxesRequestObject) (api.SyncMailboxesResponseObject, error) {
	return api.SyncMailboxes202Response{}, h.service.requestPoll(ctx)
}

// ReplaceArchiveAddress serves POST /mailboxes/archive-address.
func (h *Handler) ReplaceArchiveAddress(ctx context.Context, _ api.ReplaceArchiveAddressRequestObject) (api.ReplaceArchiveAddressResponseObject, error) {
	if err := replaceToken(h.service.Store.Read(ctx)); err != nil {
		return nil, err
	}
	settings, err := h.loadSettings(ctx)
	return api.ReplaceArchiveAddress200JSONResponse(settings), err
}
