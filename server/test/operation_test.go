package test

import (
	"bufio"
	"encoding/base64"
	"fmt"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siteskiff/server/api"
)

func TestHealthCheckPassesWithADatabase(t *testing.T) {
	anonymous := startServer(t).createClient()

	assert.Equal(t, http.StatusOK, anonymous.send(http.MethodGet, "/healthz", nil).status)
}

func TestHealthCheckFailsWithoutADatabase(t *testing.T) {
	server := startServer(t)
	require.NoError(t, server.dropDatabase())

	actual := server.createClient().send(http.MethodGet, "/healthz", nil)

	assertFailure(t, http.StatusServiceUnavailable, api.ErrorCodeDatabaseUnavailable, actual)
}

func TestDatabaseFailureIsAnOpaqueInternalError(t *testing.T) {
	server := startServer(t)
	user := server.signIn(userEmail)
	require.NoError(t, server.dropDatabase())

	actual := user.send(http.MethodGet, "/vault", nil)

	assert.Equal(t, http.StatusInternalServerError, actual.status)
	assert.JSONEq(t, `{"code": "internal", "message": "internal server error"}`, string(actual.body))
}

func TestUnknownOperationIsNotFound(t *testing.T) {
	anonymous := startServer(t).createClient()

	assertFailure(t, http.StatusNotFound, api.ErrorCodeRouteNotFound, anonymous.send(http.MethodGet, "/unknown", nil))
	assertFailure(t, http.StatusNotFound, api.ErrorCodeRouteNotFound, anonymous.send(http.MethodDelete, "/vault", nil))
}

func TestBodyThatIsNotAJSONObjectIsRejected(t *testing.T) {
	anonymous := startServer(t).createClient()

	for _, body := range []string{"", "{", "null", "[]"} {
		actual := anonymous.send(http.MethodPost, "/auth/code", []byte(body))

		assertFailure(t, http.StatusBadRequest, api.ErrorCodeInvalidRequest, actual)
	}
}

func TestContentTypeOtherThanJSONIsRejected(t *testing.T) {
	anonymous := startServer(t).createClient().withHeader("Content-Type", "text/plain")

	assertFailure(t, http.StatusBadRequest, api.ErrorCodeInvalidRequest, anonymous.requestCode(userEmail))
}

func TestVeryLargeContentLengthIsRejectedBeforeTheBodyIsSent(t *testing.T) {
	connection, err := net.Dial("tcp", startServer(t).address)
	require.NoError(t, err)
	defer connection.Close()

	_, err = fmt.Fprintf(connection, "PUT /vault HTTP/1.1\r\nHost: localhost\r\nContent-Length: %d\r\n\r\n", 1<<30)
	require.NoError(t, err)

	statusLine, err := bufio.NewReader(connection).ReadString('\n')
	require.NoError(t, err)
	assert.Contains(t, statusLine, "413")
}

func TestReleaseConfigurationAllowsNoCrossOriginRequests(t *testing.T) {
	browser := startServer(t).createClient().withHeader("Origin", "http://localhost:8081")

	assert.Empty(t, browser.send(http.MethodGet, "/healthz", nil).header.Get("Access-Control-Allow-Origin"))
}

func TestResponsesAreNotCacheable(t *testing.T) {
	user := startServer(t).signIn(userEmail)

	assert.Equal(t, "no-store", user.send(http.MethodGet, "/account", nil).header.Get("Cache-Control"))
}

func TestReplicasCanMigrateANewDatabaseConcurrently(t *testing.T) {
	shared := createDeployment(t)

	replicas := runConcurrently(3, func(int) *replica { return shared.startReplica() })

	for _, server := range replicas {
		assert.Equal(t, userEmail, server.signIn(userEmail).getAccount().Email)
	}
}

func TestCleanupDeletesOnlyExpiredRows(t *testing.T) {
	server := startServer(t)
	server.signIn(otherEmail).receiveCode(otherEmail)
	server.advanceClock(365 * 24 * time.Hour)
	user := server.signIn(userEmail)
	code := user.receiveCode(userEmail)

	// A replica runs the cleanup when it starts.
	server.startReplica()

	for _, table := range []string{"sign_in_codes", "rate_limits", "sessions"} {
		hasNoExpiredRows := func() bool { return server.countRows(table+" WHERE expires_at <= now()") == 0 }
		require.Eventually(t, hasNoExpiredRows, waitTimeout, pollInterval, table)
	}
	assert.Positive(t, server.countRows("rate_limits"))
	assert.Equal(t, userEmail, user.getAccount().Email)
	assert.Equal(t, http.StatusOK, user.verifyCode(userEmail, code).status)
}

func TestShutdownClosesSocketsWithoutSigningOut(t *testing.T) {
	server := startServer(t)
	userSocket := server.signIn(userEmail).subscribeToEvents()

	server.stop()

	assert.Equal(t, websocket.CloseGoingAway, userSocket.readCloseCode())
}

func TestShutdownCompletesARequestInProgress(t *testing.T) {
	server := startServer(t)
	userSocket := server.signIn(otherEmail).subscribeToEvents()
	server.mailServer.setRecipientHandler(func(string) error {
		go server.stop()
		// The socket closes once the shutdown has begun.
		userSocket.readCloseCode()
		return nil
	})

	assert.Equal(t, http.StatusNoContent, server.createClient().requestCode(userEmail).status)
}

func TestLogContainsNoEmailCodeTokenOrCiphertext(t *testing.T) {
	const ciphertext = "encrypted servers"
	server := startServer(t)
	user := server.signInWithPersonalTier(userEmail)
	code := user.receiveCode(userEmail)
	user.storeVault(0, ciphertext)
	user.send(http.MethodGet, "/"+userEmail+"?token="+user.session.Token, nil)
	server.mailServer.setRecipientHandler(rejectRecipient)
	user.requestCode(userEmail)
	server.executeSQL("ALTER TABLE vaults ADD CHECK (version = 1)")
	user.putVault(1, ciphertext)

	log := server.readLog()

	require.Contains(t, log, "SMTP status 451")
	require.Contains(t, log, "violates check constraint")
	encodedCiphertext := base64.StdEncoding.EncodeToString([]byte(ciphertext))
	for _, secret := range []string{userEmail, user.session.Token, ciphertext, encodedCiphertext} {
		assert.NotContains(t, log, secret)
	}
	assert.NotRegexp(t, `\b`+code+`\b`, log)
}
