package app

import (
	"entente/server/internal/externallink"
	"entente/server/internal/favour"
)

// wirePlainEntities registers the entities that have only the standard operations.
func (a *App) wirePlainEntities() {
	favour.Register(a.Store)
	externallink.Register(a.Store)
}
