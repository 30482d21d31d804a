package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siteskiff/server/api"
)

func assertSignedOut(t *testing.T, user client) {
	t.Helper()
	assertFailure(t, http.StatusUnauthorized, api.ErrorCodeUnauthorized, user.send(http.MethodGet, "/account", nil))
}

func TestProtectedOperationsRequireAToken(t *testing.T) {
	anonymous := startServer(t).createClient()
	operations := []struct{ method, path string }{
		{http.MethodPost, "/auth/logout"},
		{http.MethodPost, "/auth/logout-others"},
		{http.MethodGet, "/account"},
		{http.MethodDelete, "/account"},
		{http.MethodGet, "/vault"},
		{http.MethodPut, "/vault"},
		{http.MethodPost, "/purchase/verify"},
	}
	for _, operation := range operations {
		t.Run(operation.method+operation.path, func(t *testing.T) {
			actual := anonymous.send(operation.method, operation.path, nil)

			assertFailure(t, http.StatusUnauthorized, api.ErrorCodeUnauthorized, actual)
		})
	}
}

func TestTokenWithoutTheServersSignatureIsRejected(t *testing.T) {
	user := startServer(t).signIn(userEmail)
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(user.session.Token, claims)
	require.NoError(t, err)
	signClaims := func(method jwt.SigningMethod, key any) string {
		return mustSucceed(jwt.NewWithClaims(method, claims).SignedString(key))
	}
	tokens := map[string]string{
		"another key": signClaims(jwt.SigningMethodHS256, []byte("fedcba9876543210fedcba9876543210")),
		"unsigned":    signClaims(jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType),
		"not a JWT":   "text",
	}
	for name, token := range tokens {
		t.Run(name, func(t *testing.T) {
			assertSignedOut(t, user.withHeader("Authorization", "Bearer "+token))
		})
	}
}

func TestSessionExpiresAfterOneYear(t *testing.T) {
	server := startServer(t)
	user := server.signIn(userEmail)

	server.advanceClock(365 * 24 * time.Hour)

	assertSignedOut(t, user)
}

func TestLogoutRevokesTheTokenOnEveryReplica(t *testing.T) {
	server := startServer(t)
	user := server.signIn(userEmail)
	userOnOtherReplica := user.withServer(server.startReplica())
	require.Equal(t, userEmail, userOnOtherReplica.getAccount().Email)

	require.Equal(t, http.StatusNoContent, user.send(http.MethodPost, "/auth/logout", nil).status)

	assertSignedOut(t, user)
	assertSignedOut(t, userOnOtherReplica)
}

func TestLogoutKeepsOtherDevicesSignedIn(t *testing.T) {
	server := startServer(t)
	phone, tablet := server.signIn(userEmail), server.signIn(userEmail)

	phone.send(http.MethodPost, "/auth/logout", nil)

	assert.Equal(t, userEmail, tablet.getAccount().Email)
}

func TestLogoutOthersRevokesOnlyTheAccountsOtherSessions(t *testing.T) {
	server := startServer(t)
	phone, tablet, otherUser := server.signIn(userEmail), server.signIn(userEmail), server.signIn(otherEmail)

	require.Equal(t, http.StatusNoContent, phone.send(http.MethodPost, "/auth/logout-others", nil).status)

	assertSignedOut(t, tablet)
	assert.Equal(t, userEmail, phone.getAccount().Email)
	assert.Equal(t, otherEmail, otherUser.getAccount().Email)
}

func TestDeleteAccountRemovesAllOfItsRows(t *testing.T) {
	server := startServer(t)
	user := server.signInWithPersonalTier(userEmail)
	user.storeVault(0, "first")

	require.Equal(t, http.StatusNoContent, user.send(http.MethodDelete, "/account", nil).status)

	assertSignedOut(t, user)
	for _, table := range []string{"accounts", "sessions", "vaults", "purchases"} {
		assert.Zero(t, server.countRows(table), table)
	}
}

func TestDeleteAccountKeepsOtherAccounts(t *testing.T) {
	server := startServer(t)
	otherUser := server.signInWithPersonalTier(otherEmail)
	otherUser.storeVault(0, "other")

	server.signIn(userEmail).send(http.MethodDelete, "/account", nil)

	assert.Equal(t, "other", string(otherUser.getVault().Ciphertext))
}
