package app

import (
	"context"

	"entente/server/internal/connection"
	"entente/server/internal/position"
)

func (a *App) wireNetwork() {
	connection.Register(a.Store)
	position.Register(a.Store)
	a.Jobs.Schedule(position.BackfillTask, "@every 15m", func(ctx context.Context) error {
		return position.Backfill(ctx, a.DB, a.Store)
	})
}
