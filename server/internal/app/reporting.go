package app

import (
	"entente/server/internal/printout"
	"entente/server/internal/report"
)

type (
	printoutHandler = printout.Service
	reportHandler   = report.Handler
)

type reportingHandlers struct {
	*printoutHandler
	*reportHandler
}

func (a *App) wireReporting() reportingHandlers {
	return reportingHandlers{
		printoutHandler: printout.NewService(a.Store, a.Jobs),
		reportHandler:   report.NewHandler(a.Store),
	}
}
