package events

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
)

const (
	connectTimeout = 10 * time.Second
	reconnectDelay = time.Second
)

// Listener feeds a Hub from PostgreSQL's LISTEN, on a connection outside the pool.
type Listener struct {
	databaseURL string
	hub         *Hub
	logger      *slog.Logger
	connection  *pgx.Conn
}

// NewListener connects to databaseURL and opens hub to subscribers. Run closes the connection.
func NewListener(ctx context.Context, databaseURL string, hub *Hub, logger *slog.Logger) (*Listener, error) {
	listener := &Listener{databaseURL: databaseURL, hub: hub, logger: logger}
	if err := listener.openConnection(ctx); err != nil {
		return nil, fmt.Errorf("listen for notifications: %w", err)
	}
	return listener, nil
}

// Run dispatches notifications until ctx is done, reconnecting as needed. PostgreSQL does not replay notifications,
// so losing the connection ends every subscription.
func (l *Listener) Run(ctx context.Context) {
	err := l.receiveNotifications(ctx)
	for ctx.Err() == nil {
		l.logger.ErrorContext(ctx, "listening for notifications failed", "error", err)
		select {
		case <-ctx.Done():
		case <-time.After(reconnectDelay):
			if err = l.openConnection(ctx); err == nil {
				err = l.receiveNotifications(ctx)
			}
		}
	}
}

func (l *Listener) openConnection(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	connection, err := pgx.Connect(ctx, l.databaseURL)
	if err != nil {
		return err
	}
	if _, err := connection.Exec(ctx, "LISTEN account_changes"); err != nil {
		return errors.Join(err, connection.Close(ctx))
	}
	l.connection = connection
	l.hub.acceptSubscriptions()
	return nil
}

func (l *Listener) receiveNotifications(ctx context.Context) error {
	defer l.hub.interruptSubscriptions()
	for {
		received, err := l.connection.WaitForNotification(ctx)
		if err != nil {
			return errors.Join(err, l.connection.Close(ctx))
		}
		var change notification
		if err := json.Unmarshal([]byte(received.Payload), &change); err != nil {
			l.logger.ErrorContext(ctx, "notification payload is malformed", "error", err)
			continue
		}
		l.hub.dispatchNotification(change)
	}
}
