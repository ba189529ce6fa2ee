package app

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/orphanfile"
	"entente/server/internal/record"
)

const healthTimeout = 3 * time.Second

// statusHandler serves the state of the instance and of a tenant's data.
type statusHandler struct {
	db    *gorm.DB
	redis *redis.Client
	store *record.Store
}

func (a *App) wireStatus() statusHandler {
	a.Jobs.Schedule("delete-expired-idempotency-keys", "41 3 * * *", a.Store.DeleteExpiredIdempotencyKeys)
	a.Jobs.Schedule(orphanfile.TaskDelete, "53 4 * * *", func(ctx context.Context) error {
		return orphanfile.Delete(ctx, a.DB, a.Files)
	})
	return statusHandler{db: a.DB, redis: a.Redis, store: a.Store}
}

// GetHealth serves GET /health.
func (h statusHandler) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, healthTimeout)
	defer cancel()
	if err := errors.Join(h.db.WithContext(ctx).Exec("SELECT 1").Error, h.redis.Ping(ctx).Err()); err != nil {
		slog.ErrorContext(ctx, "health check", "error", err)
		return nil, apperror.Unavailable()
	}
	return api.GetHealth200Response{}, nil
}

// GetSyncStatus serves GET /sync/status.
func (h statusHandler) GetSyncStatus(ctx context.Context, _ api.GetSyncStatusRequestObject) (api.GetSyncStatusResponseObject, error) {
	status, err := h.store.LoadSyncStatus(ctx)
	return api.GetSyncStatus200JSONResponse(status), err
}
