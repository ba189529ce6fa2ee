package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/config"
)

func buildEnvironment() map[string]string {
	return map[string]string{
		"SECRET_KEY":  strings.Repeat("k", 32),
		"STORAGE_URL": "file:///var/lib/entente",
		"MAIL_FROM":   "crm@entente.example",
		"SMTP_URL":    "smtp://mail.entente.example:587",
	}
}

func TestLoadNamesAMissingVariable(t *testing.T) {
	for name := range buildEnvironment() {
		environment := buildEnvironment()
		delete(environment, name)

		_, err := config.Load(environment)

		assert.ErrorContains(t, err, name)
	}
}

func TestLoadRefusesShortSecretKey(t *testing.T) {
	environment := buildEnvironment()
	environment["SECRET_KEY"] = strings.Repeat("k", 31)

	_, err := config.Load(environment)

	assert.EqualError(t, err, "SECRET_KEY has 31 bytes; at least 32 are required")
}

func TestLoadTrimsTrailingSlashOfPublicURL(t *testing.T) {
	environment := buildEnvironment()
	environment["PUBLIC_URL"] = "https://crm.example/"

	actual, err := config.Load(environment)

	require.NoError(t, err)
	assert.Equal(t, "https://crm.example", actual.PublicURL)
}
