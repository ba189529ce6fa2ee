// Package app wires the server together.
package app

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"entente/server/internal/auth"
	"entente/server/internal/config"
	"entente/server/internal/contact"
	"entente/server/internal/correspondence"
	"entente/server/internal/database"
	"entente/server/internal/digest"
	"entente/server/internal/document"
	"entente/server/internal/download"
	"entente/server/internal/httpserver"
	"entente/server/internal/job"
	"entente/server/internal/mailer"
	"entente/server/internal/realtime"
	"entente/server/internal/record"
	"entente/server/internal/storage"
)

// App is one instance of the server.
type App struct {
	Config  config.Config
	Handler http.Handler

	DB     *gorm.DB
	Redis  *redis.Client
	Files  *storage.Store
	Mailer *mailer.Mailer
	Hub    *realtime.Hub
	Store  *record.Store
	Jobs   *job.Runner

	// The services that several features use.
	Auth         *auth.Service
	Digests      *digest.Service
	Downloads    *download.Service
	Documents    *document.Service
	LastActivity *contact.LastActivity
	MailArchive  *correspondence.Service

	closers []func() error
}

// New connects to a migrated database and to Redis, and starts the job workers. Call Close when done.
func New(ctx context.Context, settings config.Config) (*App, error) {
	app := &App{Config: settings}
	if err := app.start(ctx); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}

// Close stops the workers and releases everything in the reverse order of its start.
func (a *App) Close() error {
	var errs []error
	for _, closer := range slices.Backward(a.closers) {
		errs = append(errs, closer())
	}
	return errors.Join(errs...)
}

func (a *App) onClose(closer func() error) {
	a.closers = append(a.closers, closer)
}

// wire connects and registers every feature, and starts no job.
func (a *App) wire(ctx context.Context) (*handlers, error) {
	if err := a.connect(ctx); err != nil {
		return nil, err
	}
	a.Store = record.NewStore(a.DB, a.Hub.Publish)
	a.Jobs = job.NewRunner(job.Dependencies{Config: a.Config, DB: a.DB, Store: a.Store, Redis: a.Redis, Files: a.Files})
	return a.wireFeatures()
}

func (a *App) start(ctx context.Context) error {
	allHandlers, err := a.wire(ctx)
	if err != nil {
		return err
	}
	a.Handler, err = httpserver.New(httpserver.Dependencies{
		Config:   a.Config,
		Store:    a.Store,
		Auth:     a.Auth,
		Redis:    a.Redis,
		Handlers: allHandlers,
		Socket:   realtime.NewSocketHandler(a.Hub, a.Auth),
	})
	if err != nil {
		return err
	}

	if err := a.Jobs.Start(); err != nil {
		return err
	}
	a.onClose(func() error {
		a.Jobs.Stop()
		return nil
	})
	return nil
}

func (a *App) connect(ctx context.Context) (err error) {
	if a.Mailer, err = mailer.New(a.Config.SMTPURL, a.Config.MailFrom); err != nil {
		return err
	}
	if a.Files, err = storage.Open(ctx, a.Config.StorageURL); err != nil {
		return err
	}
	a.onClose(a.Files.Close)

	if a.DB, err = database.Open(a.Config.Database); err != nil {
		return err
	}
	a.onClose(func() error { return database.Close(a.DB) })

	redisOptions, err := redis.ParseURL(a.Config.RedisURL)
	if err != nil {
		return fmt.Errorf("parse REDIS_URL: %w", err)
	}
	redisOptions.ContextTimeoutEnabled = true
	a.Redis = redis.NewClient(redisOptions)
	a.onClose(a.Redis.Close)

	if a.Hub, err = realtime.NewHub(ctx, a.Redis, a.Config.RedisNamespace); err != nil {
		return err
	}
	a.onClose(a.Hub.Close)
	return nil
}
