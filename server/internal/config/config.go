// Package config reads the server's settings from the environment.
package config

import (
	"fmt"
	"log/slog"
	"net/netip"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minSecretKeyLength = 32

// Database holds the settings that the commands without an HTTP server need.
type Database struct {
	URL            string `env:"DATABASE_URL" envDefault:"postgres://localhost:5432/entente"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

// Config holds every setting of `entente serve`; docs/reference/running-the-server.md describes them.
type Config struct {
	Database Database

	RedisURL string `env:"REDIS_URL" envDefault:"redis://localhost:6379"`
	// RedisNamespace prefixes keys, channels and queues, so that installations can share one Redis.
	RedisNamespace string `env:"REDIS_NAMESPACE" envDefault:"entente"`

	SecretKey     string `env:"SECRET_KEY,required"`
	ListenAddress string `env:"LISTEN_ADDRESS" envDefault:":8080"`
	PublicURL     string `env:"PUBLIC_URL" envDefault:"http://localhost:8080"`
	StorageURL    string `env:"STORAGE_URL,required"`
	MailFrom      string `env:"MAIL_FROM,required"`
	SMTPURL       string `env:"SMTP_URL,required"`
	// MetricsListenAddress is empty when Prometheus metrics are not served.
	MetricsListenAddress string `env:"METRICS_LISTEN_ADDRESS"`
	// IMAPCACertificates is the content of a PEM file with extra roots for private IMAP servers.
	IMAPCACertificates string `env:"IMAP_CA_FILE,file"`

	CORSAllowedOrigins     []string       `env:"CORS_ALLOWED_ORIGINS"`
	TrustedProxies         []string       `env:"TRUSTED_PROXIES"`
	AllowedPrivateNetworks []netip.Prefix `env:"ALLOWED_PRIVATE_NETWORKS"`
	LogLevel               slog.Level     `env:"LOG_LEVEL" envDefault:"info"`
}

// Load parses and validates environment, a map from variable name to value.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, fmt.Errorf("parse environment: %w", err)
	}
	if len(config.SecretKey) < minSecretKeyLength {
		return Config{}, fmt.Errorf("SECRET_KEY has %d bytes; at least %d are required",
			len(config.SecretKey), minSecretKeyLength)
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	return config, nil
}

// LoadDatabase parses the database settings from the process environment.
func LoadDatabase() (Database, error) {
	database, err := env.ParseAs[Database]()
	if err != nil {
		return Database{}, fmt.Errorf("parse environment: %w", err)
	}
	return database, nil
}
