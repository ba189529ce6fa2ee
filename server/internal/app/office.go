package app

import (
	"entente/server/internal/calendar"
	"entente/server/internal/export"
	"entente/server/internal/importer"
	"entente/server/internal/livelink"
	"entente/server/internal/query"
	"entente/server/internal/wordmerge"
)

type (
	calendarHandler = calendar.Service
	exportHandler   = export.Service
	importHandler   = importer.Service
	liveLinkHandler = livelink.Service
	queryHandler    = query.Handler
	wordHandler     = wordmerge.Service
)

type officeHandlers struct {
	*calendarHandler
	*exportHandler
	*importHandler
	*liveLinkHandler
	*queryHandler
	*wordHandler
}

func (a *App) wireOffice() officeHandlers {
	query.Register(a.Store)
	return officeHandlers{
		calendarHandler: calendar.NewService(a.Store, a.Jobs, a.Mailer),
		exportHandler:   export.NewService(a.Store, a.Jobs),
		importHandler:   importer.NewService(a.DB, a.Store, a.Files, a.Jobs),
		liveLinkHandler: livelink.NewService(a.Config, a.DB, a.Store),
		queryHandler:    query.NewHandler(a.Store),
		wordHandler: wordmerge.NewService(wordmerge.Dependencies{
			Store: a.Store, Files: a.Files, Jobs: a.Jobs, Documents: a.Documents, Downloads: a.Downloads,
		}),
	}
}
