package testutil

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"entente/server/internal/database"
	"entente/server/migrations"
)

// templateLockID is the advisory lock under which one test binary at a time builds the template.
const templateLockID = 7_461_001

// createDatabase replaces the database <base>_test_<packageName> with a copy of a migrated template,
// and returns its URL. Each package has its own, so that its workers run only its own jobs.
func createDatabase(ctx context.Context, packageName string) (databaseURL string, err error) {
	connection, baseURL, err := connectToMaintenanceDatabase(ctx)
	if err != nil {
		return "", err
	}
	defer func() { err = errors.Join(err, connection.Close(ctx)) }()

	baseName := strings.TrimPrefix(baseURL.Path, "/")
	templateName, err := ensureTemplate(ctx, connection, baseURL, baseName+"_template_")
	if err != nil {
		return "", err
	}
	databaseName := baseName + "_test_" + packageName
	if err := dropDatabase(ctx, connection, databaseName); err != nil {
		return "", err
	}
	_, err = connection.Exec(ctx, "CREATE DATABASE "+quote(databaseName)+" TEMPLATE "+quote(templateName))
	return replaceDatabaseName(baseURL, databaseName), err
}

// CreateDatabase returns the URL of a migrated database that is dropped when the test ends.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	databaseURL, err := createDatabase(t.Context(), strings.ToLower(rand.Text()[:12]))
	require.NoError(t, err)
	t.Cleanup(func() {
		ctx := context.WithoutCancel(t.Context())
		connection, _, err := connectToMaintenanceDatabase(ctx)
		require.NoError(t, err)
		settings, err := pgx.ParseConfig(databaseURL)
		require.NoError(t, err)
		require.NoError(t, errors.Join(dropDatabase(ctx, connection, settings.Database), connection.Close(ctx)))
	})
	return databaseURL
}

func connectToMaintenanceDatabase(ctx context.Context) (connection *pgx.Conn, baseURL *url.URL, err error) {
	baseURL, err = url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost:5432/entente"))
	if err != nil {
		return nil, nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connection, err = pgx.Connect(ctx, replaceDatabaseName(baseURL, "postgres"))
	if err != nil {
		return nil, nil, fmt.Errorf("the tests need PostgreSQL; start it or set DATABASE_URL: %w", err)
	}
	return connection, baseURL, nil
}

// ensureTemplate returns the template of the current migrations, and drops those of other versions.
func ensureTemplate(ctx context.Context, connection *pgx.Conn, baseURL *url.URL, namePrefix string) (string, error) {
	hash, err := hashMigrations()
	if err != nil {
		return "", err
	}
	templateName := namePrefix + hash
	// The lock ends with the connection.
	if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock($1, hashtext($2))", templateLockID, namePrefix); err != nil {
		return "", fmt.Errorf("lock template database: %w", err)
	}
	rows, _ := connection.Query(ctx, "SELECT datname FROM pg_database WHERE starts_with(datname, $1)", namePrefix)
	existingNames, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil {
		return "", fmt.Errorf("list template databases: %w", err)
	}
	for _, name := range existingNames {
		if name == templateName {
			return templateName, nil
		}
		if err := dropDatabase(ctx, connection, name); err != nil {
			return "", err
		}
	}

	// The template gets its name last, so that a failed migration leaves none behind.
	draftName := namePrefix + "draft"
	if _, err := connection.Exec(ctx, "CREATE DATABASE "+quote(draftName)); err != nil {
		return "", fmt.Errorf("create database %s: %w", draftName, err)
	}
	if err := database.Migrate(ctx, replaceDatabaseName(baseURL, draftName)); err != nil {
		return "", err
	}
	_, err = connection.Exec(ctx, "ALTER DATABASE "+quote(draftName)+" RENAME TO "+quote(templateName))
	return templateName, err
}

func hashMigrations() (string, error) {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	for _, fileName := range fileNames {
		content, err := migrations.Files.ReadFile(fileName)
		if err != nil {
			return "", err
		}
		hash.Write(content)
	}
	return fmt.Sprintf("%x", hash.Sum(nil)[:4]), nil
}

func dropDatabase(ctx context.Context, connection *pgx.Conn, name string) error {
	if _, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+quote(name)); err != nil {
		return fmt.Errorf("drop database %s: %w", name, err)
	}
	return nil
}

func replaceDatabaseName(baseURL *url.URL, name string) string {
	replaced := *baseURL
	replaced.Path = "/" + name
	return replaced.String()
}

func quote(identifier string) string {
	return pgx.Identifier{identifier}.Sanitize()
}
