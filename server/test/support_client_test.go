package test

import (
	"bytes"
	"cmp"
	"crypto/rand"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siteskiff/server/api"
)

const (
	userEmail  = "user@example.test"
	otherEmail = "other@example.test"
)

var contract = mustSucceed(openapi3.NewLoader().LoadFromData(api.Specification))

// client sends requests to one replica.
type client struct {
	server  *replica
	header  http.Header
	session api.Session
}

type response struct {
	status  int
	header  http.Header
	body    []byte
	failure api.Error
}

func (r *replica) createClient() client {
	return client{server: r, header: http.Header{"Content-Type": {"application/json"}}}
}

func (c client) withHeader(name, value string) client {
	c.header = c.header.Clone()
	c.header.Set(name, value)
	return c
}

func (c client) withServer(server *replica) client {
	c.server = server
	return c
}

// send encodes body as JSON unless it is nil or a []byte. It fails the test if the response violates the contract.
func (c client) send(method, path string, body any) response {
	t := c.server.t
	payload, isEncoded := body.([]byte)
	if !isEncoded && body != nil {
		payload = mustSucceed(json.Marshal(body))
	}
	request := mustSucceed(http.NewRequest(method, "http://"+c.server.address+path, bytes.NewReader(payload)))
	maps.Copy(request.Header, c.header)
	httpResponse, err := c.server.httpClient.Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()

	result := response{status: httpResponse.StatusCode, header: httpResponse.Header}
	result.body, err = io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	if result.status >= http.StatusBadRequest {
		require.NoError(t, json.Unmarshal(result.body, &result.failure))
	}
	if pathItem := contract.Paths.Value(path); pathItem != nil && pathItem.GetOperation(method) != nil {
		assertDeclaredResponse(t, pathItem.GetOperation(method).Responses, result)
	}
	return result
}

func assertDeclaredResponse(t *testing.T, responses *openapi3.Responses, actual response) {
	declared := cmp.Or(responses.Status(actual.status), responses.Default())
	require.NotNil(t, declared, "status %d is not declared", actual.status)
	if content := declared.Value.Content.Get("application/json"); content != nil {
		assert.Equal(t, "application/json", actual.header.Get("Content-Type"))
		var body any
		require.NoError(t, json.Unmarshal(actual.body, &body))
		assert.NoError(t, content.Schema.Value.VisitJSON(body))
	}
}

func decodeSuccess[Body any](t *testing.T, actual response) (body Body) {
	t.Helper()
	require.Equal(t, http.StatusOK, actual.status, string(actual.body))
	require.NoError(t, json.Unmarshal(actual.body, &body))
	return body
}

func assertFailure(t *testing.T, expectedStatus int, expectedCode api.ErrorCode, actual response) {
	t.Helper()
	assert.Equal(t, expectedStatus, actual.status)
	assert.Equal(t, expectedCode, actual.failure.Code, actual.failure.Message)
}

// countErrorCodes counts successful responses under the empty code.
func countErrorCodes(responses []response) map[api.ErrorCode]int {
	counts := map[api.ErrorCode]int{}
	for _, actual := range responses {
		counts[actual.failure.Code]++
	}
	return counts
}

func (c client) requestCode(email string) response {
	return c.send(http.MethodPost, "/auth/code", api.CodeRequest{Email: email})
}

func (c client) verifyCode(email, code string) response {
	return c.send(http.MethodPost, "/auth/verify", api.CodeVerification{Email: email, Code: code})
}

// receiveCode requests a code and reads it from the delivered message.
func (c client) receiveCode(email string) string {
	require.Equal(c.server.t, http.StatusNoContent, c.requestCode(email).status)
	return codePattern.FindString(c.server.mailServer.getLastMessage(strings.ToLower(email)).body)
}

func (r *replica) signIn(email string) client {
	user := r.createClient()
	user.session = decodeSuccess[api.Session](r.t, user.verifyCode(email, user.receiveCode(email)))
	return user.withHeader("Authorization", "Bearer "+user.session.Token)
}

func (r *replica) signInWithPersonalTier(email string) client {
	user := r.signIn(email)
	user.buyProduct(api.ProductIDPersonal)
	return user
}

func (c client) getAccount() api.Account {
	return decodeSuccess[api.Account](c.server.t, c.send(http.MethodGet, "/account", nil))
}

func (c client) getVault() api.Vault {
	return decodeSuccess[api.Vault](c.server.t, c.send(http.MethodGet, "/vault", nil))
}

func (c client) putVault(expectedVersion int64, ciphertext string) response {
	return c.send(http.MethodPut, "/vault", createVaultWrite(expectedVersion, ciphertext))
}

// storeVault is putVault for a test's set-up, which must succeed for the assertions to mean anything.
func (c client) storeVault(expectedVersion int64, ciphertext string) {
	decodeSuccess[api.VaultRevision](c.server.t, c.putVault(expectedVersion, ciphertext))
}

func (c client) verifyPurchase(receipt api.Receipt) response {
	return c.send(http.MethodPost, "/purchase/verify", receipt)
}

func (c client) buyProduct(productID api.ProductID) api.Account {
	receipt := appStoreChain.signReceipt(fields{"productId": productID, "originalTransactionId": rand.Text()})
	return decodeSuccess[api.Account](c.server.t, c.verifyPurchase(receipt))
}

func createVaultWrite(expectedVersion int64, ciphertext string) api.VaultWrite {
	return api.VaultWrite{
		ExpectedVersion:      expectedVersion,
		Ciphertext:           []byte(ciphertext),
		Nonce:                []byte("nonce"),
		Salt:                 []byte("salt"),
		KdfParams:            api.KdfParams{MemKiB: 65536, Iterations: 5},
		WrappedKeyByPassword: []byte("wrapped by password"),
		WrappedKeyByRecovery: []byte("wrapped by recovery key"),
	}
}

type socket struct {
	*websocket.Conn
	t *testing.T
}

func (r *replica) dialSocket(path string) socket {
	connection, handshake, err := new(websocket.Dialer).Dial("ws://"+r.address+path, nil)
	require.NoError(r.t, err)
	defer handshake.Body.Close()
	r.t.Cleanup(func() { _ = connection.Close() })
	require.NoError(r.t, connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	return socket{connection, r.t}
}

func (c client) openSocket() socket {
	opened := c.server.dialSocket("/events")
	require.NoError(opened.t, opened.WriteJSON(fields{"type": "authenticate", "token": c.session.Token}))
	return opened
}

// subscribeToEvents opens a socket and consumes its ready event.
func (c client) subscribeToEvents() socket {
	opened := c.openSocket()
	require.Contains(opened.t, opened.readEvent(), `"ready"`)
	return opened
}

func (s socket) readEvent() string {
	s.t.Helper()
	_, payload, err := s.ReadMessage()
	require.NoError(s.t, err)
	return string(payload)
}

func (s socket) readCloseCode() int {
	s.t.Helper()
	_, payload, err := s.ReadMessage()
	var closeErr *websocket.CloseError
	require.ErrorAs(s.t, err, &closeErr, "received %s", payload)
	return closeErr.Code
}
