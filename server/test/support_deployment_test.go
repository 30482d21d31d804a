package test

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siteskiff/server/internal/config"
	"siteskiff/server/internal/localdb"
	"siteskiff/server/internal/server"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 20 * time.Millisecond
)

// deployment is a database, a mail server and the settings that its replicas share.
type deployment struct {
	t            *testing.T
	environment  []string
	database     *pgx.Conn
	dropDatabase func() error
	mailServer   *mailServer
	logFile      *os.File
}

// replica is one running server of a deployment.
type replica struct {
	*deployment
	address    string
	httpClient *http.Client
	stop       func()
}

// startServer starts the first replica of a new deployment. Each of overrides is a NAME=value setting.
func startServer(t *testing.T, overrides ...string) *replica {
	return createDeployment(t, overrides...).startReplica()
}

func createDeployment(t *testing.T, overrides ...string) *deployment {
	t.Parallel()
	databaseURL, dropDatabase, err := localdb.CreateTemporary(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, dropDatabase()) })
	database, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { _ = database.Close(context.Background()) })

	logFile, err := os.CreateTemp(t.TempDir(), "log")
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, logFile.Close()) })
	rootCertificatePath := filepath.Join(t.TempDir(), "root.cer")
	require.NoError(t, os.WriteFile(rootCertificatePath, appleRoot.certificate.Raw, 0o600))
	mailServer := startMailServer(t)

	environment := append([]string{
		"LISTEN_ADDRESS=127.0.0.1:0",
		"DATABASE_URL=" + databaseURL,
		"SIGNING_SECRET=0123456789abcdef0123456789abcdef",
		"SMTP_HOST=127.0.0.1",
		fmt.Sprint("SMTP_PORT=", mailServer.port),
		"SMTP_SECURITY=none",
		"SMTP_FROM=Siteskiff <sign-in@siteskiff.test>",
		"APP_STORE_ROOT_CERTIFICATE_FILE=" + rootCertificatePath,
		"GOOGLE_PLAY_PUBLIC_KEY=" + encodeGooglePlayPublicKey(),
	}, overrides...)
	return &deployment{t, environment, database, dropDatabase, mailServer, logFile}
}

func (d *deployment) startReplica() *replica {
	options, err := config.LoadOptions(d.environment, slog.New(slog.NewJSONHandler(d.logFile, nil)))
	require.NoError(d.t, err)

	ctx, cancel := context.WithCancel(context.Background())
	d.t.Cleanup(cancel)
	addresses := make(chan net.Addr, 1)
	exitErrors := make(chan error, 1)
	go func() { exitErrors <- server.Run(ctx, options, func(address net.Addr) { addresses <- address }) }()

	started := &replica{deployment: d, httpClient: &http.Client{Transport: &http.Transport{}, Timeout: waitTimeout}}
	select {
	case address := <-addresses:
		started.address = address.String()
	case err := <-exitErrors:
		require.FailNow(d.t, "replica did not start", err)
	}
	started.stop = sync.OnceFunc(func() {
		started.httpClient.CloseIdleConnections()
		cancel()
		assert.NoError(d.t, <-exitErrors)
	})
	d.t.Cleanup(started.stop)
	return started
}

func (d *deployment) executeSQL(statement string) {
	_, err := d.database.Exec(d.t.Context(), statement)
	require.NoError(d.t, err)
}

func queryValue[Value any](r *replica, query string) (value Value) {
	require.NoError(r.t, r.database.QueryRow(r.t.Context(), query).Scan(&value))
	return value
}

func (r *replica) countRows(table string) int {
	return queryValue[int](r, "SELECT count(*) FROM "+table)
}

// advanceClock moves every stored expiry into the past by duration.
func (d *deployment) advanceClock(duration time.Duration) {
	for _, table := range []string{"sign_in_codes", "rate_limits", "sessions"} {
		d.executeSQL(fmt.Sprintf("UPDATE %s SET expires_at = expires_at - interval '%.0f s'", table, duration.Seconds()))
	}
}

func (d *deployment) readLog() string {
	return string(mustSucceed(os.ReadFile(d.logFile.Name())))
}

// runConcurrently calls operation callCount times at once and returns the results by index.
func runConcurrently[Result any](callCount int, operation func(index int) Result) []Result {
	results := make([]Result, callCount)
	var group sync.WaitGroup
	for index := range callCount {
		group.Go(func() { results[index] = operation(index) })
	}
	group.Wait()
	return results
}

// mustSucceed is for fixtures whose construction does not depend on the code under test.
func mustSucceed[Value any](value Value, err error) Value {
	if err != nil {
		panic(err)
	}
	return value
}
