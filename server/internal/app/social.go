package app

import "entente/server/internal/acquaintance"

func (a *App) wireSocial() {
	acquaintance.Register(a.Store)
}
