package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"sync"
	"time"

	"github.com/gofiber/contrib/websocket"
	"github.com/gofiber/fiber/v2"

	"siteskiff/server/api"
	"siteskiff/server/internal/auth"
	"siteskiff/server/internal/events"
)

const (
	closeCodeUnauthorized = 4401

	maxSocketMessageBytes = 2048
	authenticationTimeout = 10 * time.Second
	socketWriteTimeout    = 10 * time.Second
	closeHandshakeTimeout = time.Second
	// pingInterval is below the 60 s after which common proxies drop an idle connection.
	pingInterval = 30 * time.Second
	pongTimeout  = 2*pingInterval + socketWriteTimeout
)

var errConnectionLost = errors.New("socket was closed or timed out")

func (h *handlers) StreamEvents(c *fiber.Ctx) error {
	return websocket.New(h.serveSocket)(c)
}

func (h *handlers) serveSocket(socket *websocket.Conn) {
	socket.SetReadLimit(maxSocketMessageBytes)
	token, err := readToken(socket)
	if err != nil {
		h.sendCloseFrame(socket, err)
		return
	}
	subscription, ready, err := h.openSubscription(token)
	if err != nil {
		h.sendCloseFrame(socket, err)
		return
	}
	defer h.Hub.Unsubscribe(subscription)

	// The connection counts as lost when the peer closes it, stops answering pings or sends a second message.
	connectionContext, markConnectionLost := context.WithCancel(context.Background())
	pongTimer := time.AfterFunc(pongTimeout, markConnectionLost)
	defer pongTimer.Stop()
	socket.SetPongHandler(func(string) error {
		pongTimer.Reset(pongTimeout)
		return nil
	})
	var reader sync.WaitGroup
	reader.Go(func() {
		defer markConnectionLost()
		_, _, _ = socket.NextReader()
	})

	h.sendCloseFrame(socket, forwardEvents(connectionContext, socket, ready, subscription))
	// Fiber reuses the socket after this function returns, so the reader must stop first.
	_ = socket.NetConn().SetReadDeadline(time.Now().Add(closeHandshakeTimeout))
	reader.Wait()
}

func readToken(socket *websocket.Conn) (string, error) {
	if socket.SetReadDeadline(time.Now().Add(authenticationTimeout)) != nil {
		return "", errConnectionLost
	}
	_, payload, err := socket.ReadMessage()
	if err != nil || socket.SetReadDeadline(time.Time{}) != nil {
		return "", errConnectionLost
	}
	var message api.AuthenticateMessage
	if json.Unmarshal(payload, &message) != nil || !message.Type.Valid() {
		return "", auth.ErrUnauthorized
	}
	return message.Token, nil
}

func (h *handlers) openSubscription(token string) (*events.Subscription, api.ReadyEvent, error) {
	ctx, cancel := context.WithTimeout(context.Background(), handlerTimeout)
	defer cancel()
	session, err := h.Auth.AuthenticateToken(ctx, token)
	if err != nil {
		return nil, api.ReadyEvent{}, err
	}
	subscription, err := h.Hub.Subscribe(session.AccountID, session.ID)
	if err != nil {
		return nil, api.ReadyEvent{}, err
	}
	ready, err := h.readCurrentState(ctx, token)
	if err != nil {
		h.Hub.Unsubscribe(subscription)
		return nil, api.ReadyEvent{}, err
	}
	return subscription, ready, nil
}

// readCurrentState runs after Subscribe, so that every change is either in its result or in the subscription.
// That includes a revocation, which is why it checks token again.
func (h *handlers) readCurrentState(ctx context.Context, token string) (api.ReadyEvent, error) {
	session, err := h.Auth.AuthenticateToken(ctx, token)
	if err != nil {
		return api.ReadyEvent{}, err
	}
	account, err := h.Accounts.GetAccount(ctx, session.AccountID)
	if err != nil {
		return api.ReadyEvent{}, err
	}
	vaultVersion, err := h.Vaults.GetVersion(ctx, session.AccountID)
	return api.ReadyEvent{Type: api.ReadyEventTypeReady, Tier: account.Tier, VaultVersion: vaultVersion}, err
}

// forwardEvents sends ready and then each event of subscription. It returns the reason for which it stopped.
func forwardEvents(
	ctx context.Context, socket *websocket.Conn, ready api.ReadyEvent, subscription *events.Subscription,
) error {
	pings := time.Tick(pingInterval)
	writeErr := writeEvent(socket, ready)
	for writeErr == nil {
		select {
		case event, isOpen := <-subscription.Events():
			if !isOpen {
				return subscription.Err()
			}
			writeErr = writeEvent(socket, event)
		case <-pings:
			writeErr = socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout))
		case <-ctx.Done():
			return errConnectionLost
		}
	}
	return errConnectionLost
}

func writeEvent(socket *websocket.Conn, event any) error {
	if err := socket.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	return socket.WriteJSON(event)
}

// sendCloseFrame uses closeCodeUnauthorized only for a token that is known to be bad, since the app then signs out.
func (h *handlers) sendCloseFrame(socket *websocket.Conn, reason error) {
	closeCode := websocket.CloseGoingAway
	switch {
	case errors.Is(reason, events.ErrSessionRevoked), classifyError(reason).Code == api.ErrorCodeUnauthorized:
		closeCode = closeCodeUnauthorized
	case !errors.Is(reason, events.ErrInterrupted) && !errors.Is(reason, errConnectionLost):
		h.Logger.Error("socket failed", "error", reason)
	}
	// The write fails if the peer has already disconnected, and the socket closes either way.
	_ = socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""),
		time.Now().Add(socketWriteTimeout))
}
