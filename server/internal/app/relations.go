package app

import (
	"entente/server/internal/activity"
	"entente/server/internal/contact"
	"entente/server/internal/employment"
	"entente/server/internal/label"
	"entente/server/internal/merge"
	"entente/server/internal/organization"
	"entente/server/internal/search"
)

type (
	contactHandler      = contact.Handler
	employmentHandler   = employment.Handler
	mergeHandler        = merge.Handler
	organizationHandler = organization.Handler
	searchHandler       = search.Handler
)

type relationHandlers struct {
	*contactHandler
	*employmentHandler
	*mergeHandler
	*organizationHandler
	*searchHandler
}

func (a *App) wireRelations() relationHandlers {
	a.LastActivity = &contact.LastActivity{}
	label.Register(a.Store)
	organization.Register(a.Store)
	contact.Register(a.Store)
	employment.Register(a.Store)
	activity.Register(a.Store, a.LastActivity)

	return relationHandlers{
		contactHandler:      contact.NewHandler(a.Store),
		employmentHandler:   employment.NewHandler(a.Store),
		mergeHandler:        merge.NewHandler(a.Store, a.LastActivity),
		organizationHandler: organization.NewHandler(a.Store),
		searchHandler:       search.NewHandler(a.Store),
	}
}
