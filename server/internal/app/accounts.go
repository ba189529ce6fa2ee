package app

import (
	"entente/server/internal/auth"
	"entente/server/internal/digest"
	"entente/server/internal/document"
	"entente/server/internal/download"
	"entente/server/internal/handover"
	"entente/server/internal/invitation"
	"entente/server/internal/job"
	"entente/server/internal/notification"
	"entente/server/internal/tenant"
	"entente/server/internal/user"
)

// The aliases give the embedded types distinct field names.
type (
	authHandler         = auth.Handler
	documentHandler     = document.Handler
	downloadHandler     = download.Service
	handoverHandler     = handover.Handler
	invitationHandler   = invitation.Handler
	jobHandler          = job.Handler
	notificationHandler = notification.Handler
	workspaceHandler    = tenant.Handler
)

type accountHandlers struct {
	*authHandler
	*documentHandler
	*downloadHandler
	*handoverHandler
	*invitationHandler
	*jobHandler
	*notificationHandler
	*workspaceHandler
}

func (a *App) wireAccounts() accountHandlers {
	user.Register(a.Store)
	tenant.Register(a.Store)
	notification.Register(a.Store, a.Jobs)

	a.Auth = auth.NewService(auth.Dependencies{Config: a.Config, DB: a.DB, Store: a.Store, Redis: a.Redis, Mailer: a.Mailer})
	a.onClose(func() error {
		a.Auth.Wait()
		return nil
	})
	a.Jobs.Schedule("delete-ended-sessions", "23 3 * * *", a.Auth.DeleteEndedSessions)
	a.Downloads = download.NewService(a.Config, a.Files, a.Auth)
	a.Documents = document.NewService(a.Store, a.Files)
	a.Digests = digest.NewService(a.DB, a.Store, a.Jobs, a.Mailer)
	invitations := invitation.NewService(a.DB, a.Store, a.Mailer, a.Config.PublicURL)

	return accountHandlers{
		authHandler:         auth.NewHandler(a.Auth),
		documentHandler:     document.NewHandler(a.Documents, a.Downloads),
		downloadHandler:     a.Downloads,
		handoverHandler:     handover.NewHandler(a.Store, a.Jobs),
		invitationHandler:   invitation.NewHandler(invitations, a.Auth),
		jobHandler:          job.NewHandler(a.Store, a.Downloads),
		notificationHandler: notification.NewHandler(a.Store),
		workspaceHandler:    tenant.NewHandler(a.Store),
	}
}
