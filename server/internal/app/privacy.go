package app

import "entente/server/internal/privacy"

type privacyHandler = privacy.Service

func (a *App) wirePrivacy() *privacyHandler {
	return privacy.NewService(privacy.Dependencies{
		Config: a.Config, DB: a.DB, Store: a.Store, Files: a.Files, Jobs: a.Jobs, Archive: a.MailArchive, LastActivity: a.LastActivity,
	})
}
