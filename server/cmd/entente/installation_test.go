package main

import (
	"context"
	"crypto/rand"
	"net/http"
	"net/url"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"entente/server/internal/testutil"
)

const (
	adminEmail    = "admin@kade.example"
	adminPassword = "a long test password"
)

// installation is the database, Redis namespace, file store and SMTP server of one test. Its
// processes reach PostgreSQL and Redis through proxies, so a fault affects no other test.
type installation struct {
	t                *testing.T
	database         *pgx.Conn
	databaseProxy    *proxy
	redis            *redis.Client
	redisProxy       *proxy
	redisNamespace   string
	smtp             *faultySMTPServer
	storageDirectory string
	environment      []string
	accessToken      string
}

// createInstallation returns an installation with a migrated database and no tenant.
func createInstallation(t *testing.T) *installation {
	t.Helper()
	created := &installation{
		t: t, redisNamespace: "entente-test-" + rand.Text(), smtp: startFaultySMTPServer(t), storageDirectory: t.TempDir(),
	}
	created.environment = []string{
		"DATABASE_URL=" + created.connectToDatabase(),
		"DATABASE_MAX_CONNECTIONS=4",
		"REDIS_URL=" + created.connectToRedis(),
		"REDIS_NAMESPACE=" + created.redisNamespace,
		"SECRET_KEY=" + rand.Text() + rand.Text(),
		"LISTEN_ADDRESS=127.0.0.1:0",
		"METRICS_LISTEN_ADDRESS=127.0.0.1:0",
		"STORAGE_URL=file://" + filepath.ToSlash(created.storageDirectory),
		"MAIL_FROM=crm@entente.example",
		"SMTP_URL=" + created.smtp.url,
		"ADMIN_PASSWORD=" + adminPassword,
	}
	return created
}

// startInstallation returns an installation with a tenant, its running server and its admin's client.
func startInstallation(t *testing.T) (*installation, *serverProcess, *testutil.Client) {
	t.Helper()
	started := createInstallation(t)
	process := started.startServer()
	return started, process, started.createTenant(process)
}

// connectToDatabase returns the URL of the proxy.
func (i *installation) connectToDatabase() string {
	var err error
	i.database, err = pgx.Connect(i.t.Context(), testutil.CreateDatabase(i.t))
	require.NoError(i.t, err)
	i.t.Cleanup(func() { require.NoError(i.t, i.database.Close(context.WithoutCancel(i.t.Context()))) })
	settings := i.database.Config()
	network, address := pgconn.NetworkAddress(settings.Host, settings.Port)
	i.databaseProxy = startProxy(i.t, network, address)
	proxyURL := url.URL{
		Scheme: "postgres", User: url.UserPassword(settings.User, settings.Password), Host: i.databaseProxy.address, Path: settings.Database,
	}
	return proxyURL.String()
}

// connectToRedis returns the URL of the proxy.
func (i *installation) connectToRedis() string {
	options, err := redis.ParseURL(testutil.GetRedisURL())
	require.NoError(i.t, err)
	i.redis = redis.NewClient(options)
	i.t.Cleanup(func() {
		i.deleteRedisKeys()
		require.NoError(i.t, i.redis.Close())
	})
	i.redisProxy = startProxy(i.t, options.Network, options.Addr)
	proxyURL, err := url.Parse(testutil.GetRedisURL())
	require.NoError(i.t, err)
	proxyURL.Host = i.redisProxy.address
	return proxyURL.String()
}

// newCommand returns a command that has the installation's settings as its whole environment.
func (i *installation) newCommand(arguments ...string) *exec.Cmd {
	command := exec.CommandContext(i.t.Context(), commandPath, arguments...)
	command.Dir, command.Env = filepath.Dir(commandPath), i.environment
	return command
}

func (i *installation) runCommand(arguments ...string) string {
	i.t.Helper()
	output, err := i.newCommand(arguments...).CombinedOutput()
	require.NoError(i.t, err, "output: %s", output)
	return string(output)
}

// createTenant returns the client of the new tenant's admin.
func (i *installation) createTenant(process *serverProcess) *testutil.Client {
	i.t.Helper()
	i.runCommand("create-tenant", "--name=Kade", "--admin-name=Ada Admin", "--admin-email="+adminEmail)
	session := i.newClient(process).Post("/auth/login", object{"email": adminEmail, "password": adminPassword})
	i.accessToken = session.RequireStatus(http.StatusOK).GetObject().GetString("accessToken")
	return i.newClient(process)
}

// newClient returns the admin's client of process.
func (i *installation) newClient(process *serverProcess) *testutil.Client {
	return testutil.NewRemoteClient(i.t, process.url, i.accessToken)
}

func (i *installation) runSQL(statement string) {
	i.t.Helper()
	_, err := i.database.Exec(i.t.Context(), statement)
	require.NoError(i.t, err)
}

// countRows counts the rows of source, which is a table with an optional WHERE clause.
func (i *installation) countRows(source string) (rowCount int) {
	i.t.Helper()
	require.NoError(i.t, i.database.QueryRow(i.t.Context(), "SELECT count(*) FROM "+source).Scan(&rowCount))
	return rowCount
}

func (i *installation) listFiles() []string {
	i.t.Helper()
	paths, err := filepath.Glob(filepath.Join(i.storageDirectory, "*", "*"))
	require.NoError(i.t, err)
	return paths
}

// deleteRedisKeys is FLUSHALL for this installation only.
func (i *installation) deleteRedisKeys() {
	i.t.Helper()
	ctx := context.WithoutCancel(i.t.Context())
	keys := i.redis.Scan(ctx, 0, "*"+i.redisNamespace+"*", 1000).Iterator()
	for key := range keys.Vals(ctx) {
		require.NoError(i.t, i.redis.Del(ctx, key).Err())
	}
	require.NoError(i.t, keys.Err())
}

// blockCommit makes a transaction that inserts a matching row wait inside COMMIT until releaseCommit.
func (i *installation) blockCommit(table, condition string) {
	i.t.Helper()
	i.runSQL(`
		SELECT pg_advisory_lock(1);
		CREATE FUNCTION wait_for_test() RETURNS trigger LANGUAGE plpgsql SET lock_timeout = 0 AS $$
			BEGIN PERFORM pg_advisory_xact_lock_shared(1); RETURN NULL; END $$;
		CREATE CONSTRAINT TRIGGER block_commit AFTER INSERT ON ` + table + ` INITIALLY DEFERRED
			FOR EACH ROW WHEN (` + condition + `) EXECUTE FUNCTION wait_for_test()`)
}

func (i *installation) waitUntilCommitIsBlocked() {
	i.t.Helper()
	waitUntil(i.t, "a commit is blocked", func() bool {
		return i.countRows("pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'") > 0
	})
}

func (i *installation) releaseCommit() {
	i.t.Helper()
	i.runSQL("SELECT pg_advisory_unlock(1)")
}

// terminateDatabaseConnections does to the servers' connections what a restart of PostgreSQL does.
func (i *installation) terminateDatabaseConnections() {
	i.t.Helper()
	i.runSQL(`
		SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity
		WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`)
}

// skipJobDelays stands in for the time after which a lease expires and a waiting job is overdue.
func (i *installation) skipJobDelays() {
	i.t.Helper()
	i.runSQL("UPDATE jobs SET lease_expires_at = now(), run_at = now() - interval '1 minute' WHERE finished_at IS NULL")
}
