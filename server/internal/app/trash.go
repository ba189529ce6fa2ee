package app

import (
	"entente/server/internal/history"
	"entente/server/internal/trash"
)

type (
	trashHandler   = trash.Handler
	historyHandler = history.Handler
)

type trashHandlers struct {
	*trashHandler
	*historyHandler
}

func (a *App) wireTrash() trashHandlers {
	return trashHandlers{trashHandler: trash.NewHandler(a.Store), historyHandler: history.NewHandler(a.Store)}
}
