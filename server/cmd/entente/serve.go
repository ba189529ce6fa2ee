package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"golang.org/x/sync/errgroup"

	"entente/server/internal/app"
	"entente/server/internal/config"
	"entente/server/internal/database"
	"entente/server/internal/geocode"
	"entente/server/internal/httpserver"
	"entente/server/internal/job"
)

const (
	readHeaderTimeout = 10 * time.Second
	// transferTimeout allows a document of 25 MB over a slow mobile connection.
	transferTimeout = 10 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
)

func runServe(ctx context.Context, arguments []string) (err error) {
	if err := rejectArguments(arguments); err != nil {
		return err
	}
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})))

	if err := database.Migrate(ctx, settings.Database.URL); err != nil {
		return err
	}
	go geocode.Preload()
	application, err := app.New(ctx, settings)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, application.Close()) }()
	pool, err := application.DB.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	prometheus.MustRegister(collectors.NewDBStatsCollector(pool, "entente"))
	// Jobs that were stranded while no instance ran resume now instead of at the first scheduled sweep.
	if err := application.Jobs.RunTask(ctx, job.TaskSweep); err != nil {
		return err
	}

	listeners, listenerContext := errgroup.WithContext(ctx)
	listeners.Go(func() error {
		return serveUntilDone(listenerContext, "api", settings.ListenAddress, application.Handler)
	})
	if settings.MetricsListenAddress != "" {
		listeners.Go(func() error {
			return serveUntilDone(listenerContext, "metrics", settings.MetricsListenAddress, httpserver.NewMetricsHandler())
		})
	}
	return listeners.Wait()
}

// serveUntilDone lets the requests in progress finish once ctx is done.
func serveUntilDone(ctx context.Context, name, address string, handler http.Handler) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("listen on %s: %w", address, err)
	}
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout,
		IdleTimeout:       idleTimeout,
	}
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()
	slog.Info("listening", "listener", name, "address", listener.Addr().String())

	select {
	case err := <-serveResult:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}
	slog.Info("shutting down")
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownContext); err != nil {
		return errors.Join(fmt.Errorf("wait for requests to finish: %w", err), server.Close())
	}
	return nil
}
