// Package testutil runs the real server against PostgreSQL and Redis for HTTP tests. The tests of a
// package share one server, and each test creates a tenant of its own.
package testutil

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"log/slog"
	"net/http/httptest"
	"os"
	"path/filepath"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/require"

	"entente/server/internal/app"
	"entente/server/internal/config"
	"entente/server/internal/httpserver"
	"entente/server/internal/imapconn/imaptest"
	"entente/server/internal/mailer/mailertest"
)

// AllowedOrigin is the one entry of the server's CORS_ALLOWED_ORIGINS.
const AllowedOrigin = "https://preview.entente.example"

// Server is a running instance. It lives until the test binary exits.
type Server struct {
	*app.App
	URL string
	// Mail receives everything that the instance sends.
	Mail   *mailertest.Server
	router routers.Router
}

var startServerOnce = sync.OnceValues(startServer)

var loadRouterOnce = sync.OnceValues(func() (routers.Router, error) {
	document, err := httpserver.LoadDocument()
	if err != nil {
		return nil, err
	}
	router, err := legacy.NewRouter(document)
	if err != nil {
		return nil, fmt.Errorf("validate openapi.yaml: %w", err)
	}
	return router, nil
})

// GetRedisURL returns the address of the Redis server that the tests share.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), "redis://localhost:6379")
}

// GetServer returns the package's server, and starts it on first use.
func GetServer(t testing.TB) *Server {
	t.Helper()
	server, err := startServerOnce()
	require.NoError(t, err, "start the test server")
	return server
}

func startServer() (*Server, error) {
	ctx := context.Background()
	slog.SetDefault(slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})))

	packageDirectory, err := os.Getwd()
	if err != nil {
		return nil, err
	}
	databaseURL, err := createDatabase(ctx, filepath.Base(packageDirectory))
	if err != nil {
		return nil, err
	}
	mail, _, err := mailertest.Listen()
	if err != nil {
		return nil, fmt.Errorf("start SMTP server: %w", err)
	}
	// `go test` deletes the directory of the test binary afterwards.
	executablePath, err := os.Executable()
	if err != nil {
		return nil, err
	}

	httpServer := httptest.NewUnstartedServer(nil)
	serverURL := "http://" + httpServer.Listener.Addr().String()
	settings, err := config.Load(map[string]string{
		"DATABASE_URL":             databaseURL,
		"DATABASE_MAX_CONNECTIONS": "8",
		"REDIS_URL":                GetRedisURL(),
		"REDIS_NAMESPACE":          "entente-test-" + rand.Text(),
		"SECRET_KEY":               rand.Text() + rand.Text(),
		"PUBLIC_URL":               serverURL,
		"STORAGE_URL":              "file://" + filepath.ToSlash(executablePath) + "-storage",
		"MAIL_FROM":                "crm@entente.example",
		"SMTP_URL":                 mail.URL,
		"CORS_ALLOWED_ORIGINS":     AllowedOrigin,
		"TRUSTED_PROXIES":          "127.0.0.1",
		"ALLOWED_PRIVATE_NETWORKS": "127.0.0.1/32",
	})
	if err != nil {
		return nil, err
	}
	settings.IMAPCACertificates = imaptest.GetCertificatePEM()
	application, err := app.New(ctx, settings)
	if err != nil {
		return nil, fmt.Errorf("the tests need PostgreSQL at DATABASE_URL and Redis at REDIS_URL: %w", err)
	}
	router, err := loadRouterOnce()
	if err != nil {
		return nil, err
	}
	httpServer.Config.Handler = application.Handler
	httpServer.Start()
	return &Server{App: application, URL: serverURL, Mail: mail, router: router}, nil
}
