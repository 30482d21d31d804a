package test

import (
	"net/http"
	"testing"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siteskiff/server/api"
)

const closeCodeUnauthorized = 4401

func TestReadyEventCarriesTheCurrentState(t *testing.T) {
	user := startServer(t).signInWithPersonalTier(userEmail)
	user.storeVault(0, "first")

	assert.JSONEq(t, `{"type": "ready", "tier": "personal", "vaultVersion": 1}`, user.openSocket().readEvent())
}

func TestReadyEventHasVersionZeroWithoutAVault(t *testing.T) {
	user := startServer(t).signIn(userEmail)

	assert.JSONEq(t, `{"type": "ready", "tier": "free", "vaultVersion": 0}`, user.openSocket().readEvent())
}

func TestVaultChangesReachASocketOnAnotherReplica(t *testing.T) {
	server := startServer(t)
	phone := server.signInWithPersonalTier(userEmail)
	tabletSocket := server.startReplica().signIn(userEmail).subscribeToEvents()

	phone.storeVault(0, "first")
	phone.storeVault(1, "second")

	assert.JSONEq(t, `{"type": "vaultChanged", "vaultVersion": 1}`, tabletSocket.readEvent())
	assert.JSONEq(t, `{"type": "vaultChanged", "vaultVersion": 2}`, tabletSocket.readEvent())
}

func TestTierChangeReachesASocketOnAnotherReplica(t *testing.T) {
	server := startServer(t)
	tabletSocket := server.startReplica().signIn(userEmail).subscribeToEvents()

	server.signIn(userEmail).buyProduct(api.ProductIDPro)

	assert.JSONEq(t, `{"type": "tierChanged", "tier": "pro"}`, tabletSocket.readEvent())
}

func TestSocketReceivesNoEventOfAnotherAccount(t *testing.T) {
	server := startServer(t)
	user := server.signIn(userEmail)
	userSocket := user.subscribeToEvents()

	server.signInWithPersonalTier(otherEmail).storeVault(0, "other")
	user.buyProduct(api.ProductIDPro)

	assert.JSONEq(t, `{"type": "tierChanged", "tier": "pro"}`, userSocket.readEvent())
}

func TestLogoutClosesItsSocketOnAnotherReplica(t *testing.T) {
	server := startServer(t)
	user := server.signIn(userEmail)
	userSocket := user.withServer(server.startReplica()).subscribeToEvents()

	user.send(http.MethodPost, "/auth/logout", nil)

	assert.Equal(t, closeCodeUnauthorized, userSocket.readCloseCode())
}

func TestLogoutOthersClosesOnlyTheOtherSockets(t *testing.T) {
	server := startServer(t)
	phone := server.signIn(userEmail)
	phoneSocket, tabletSocket := phone.subscribeToEvents(), server.signIn(userEmail).subscribeToEvents()

	phone.send(http.MethodPost, "/auth/logout-others", nil)
	phone.buyProduct(api.ProductIDPro)

	assert.Equal(t, closeCodeUnauthorized, tabletSocket.readCloseCode())
	assert.Contains(t, phoneSocket.readEvent(), "tierChanged")
}

func TestDeleteAccountClosesItsSockets(t *testing.T) {
	server := startServer(t)
	tabletSocket := server.signIn(userEmail).subscribeToEvents()

	server.signIn(userEmail).send(http.MethodDelete, "/account", nil)

	assert.Equal(t, closeCodeUnauthorized, tabletSocket.readCloseCode())
}

func TestSocketRejectsARevokedToken(t *testing.T) {
	user := startServer(t).signIn(userEmail)

	user.send(http.MethodPost, "/auth/logout", nil)

	assert.Equal(t, closeCodeUnauthorized, user.openSocket().readCloseCode())
}

func TestSocketIgnoresATokenInTheURL(t *testing.T) {
	server := startServer(t)
	userSocket := server.dialSocket("/events?token=" + server.signIn(userEmail).session.Token)

	require.NoError(t, userSocket.WriteJSON(fields{"type": "authenticate"}))

	assert.Equal(t, closeCodeUnauthorized, userSocket.readCloseCode())
}

func TestSocketRejectsAnOversizedMessage(t *testing.T) {
	anonymousSocket := startServer(t).dialSocket("/events")

	require.NoError(t, anonymousSocket.WriteMessage(websocket.TextMessage, make([]byte, 2049)))

	assert.Equal(t, websocket.CloseMessageTooBig, anonymousSocket.readCloseCode())
}

func TestLostListenConnectionClosesSocketsWithoutSigningOut(t *testing.T) {
	server := startServer(t)
	userSocket := server.signIn(userEmail).subscribeToEvents()

	server.terminateListenConnection()

	assert.Equal(t, websocket.CloseGoingAway, userSocket.readCloseCode())
}

func TestEventsResumeAfterALostListenConnection(t *testing.T) {
	server := startServer(t)
	user := server.signIn(userEmail)
	userSocket := user.subscribeToEvents()
	server.terminateListenConnection()
	userSocket.readCloseCode()

	require.Eventually(t, func() bool {
		userSocket = user.openSocket()
		_, _, err := userSocket.ReadMessage()
		return err == nil
	}, waitTimeout, pollInterval)
	user.buyProduct(api.ProductIDPro)

	assert.Contains(t, userSocket.readEvent(), "tierChanged")
}

func (d *deployment) terminateListenConnection() {
	d.executeSQL(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND query LIKE 'LISTEN %'`)
}
