package app

import (
	"entente/server/internal/acquaintance"
	"entente/server/internal/feed"
	"entente/server/internal/feedreader"
	"entente/server/internal/jobsuggestion"
	"entente/server/internal/linkedin"
)

type (
	feedHandler     = feed.Service
	linkedInHandler = linkedin.Handler
)

type socialHandlers struct {
	*feedHandler
	*linkedInHandler
}

func (a *App) wireSocial() socialHandlers {
	acquaintance.Register(a.Store)
	jobsuggestion.Register(a.Store)
	reader := feedreader.New(a.Config.AllowedPrivateNetworks, feedreader.DefaultTimeout)
	return socialHandlers{
		feedHandler:     feed.NewService(a.DB, a.Store, a.Jobs, reader),
		linkedInHandler: linkedin.NewHandler(a.Store),
	}
}
