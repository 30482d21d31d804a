// Package events distributes the database's change notifications to the subscribers on this replica.
package events

import (
	"errors"
	"sync"

	"github.com/google/uuid"

	"siteskiff/server/api"
)

const maxQueuedEventCount = 16

// The reasons for which a subscription ends.
var (
	ErrSessionRevoked = errors.New("session was revoked")
	ErrInterrupted    = errors.New("event delivery was interrupted")
)

// notification is the payload that the triggers in the migrations publish.
type notification struct {
	Type         string    `json:"type"`
	AccountID    uuid.UUID `json:"accountId"`
	SessionID    uuid.UUID `json:"sessionId"`
	VaultVersion int64     `json:"vaultVersion"`
	Tier         api.Tier  `json:"tier"`
}

// Subscription receives every event of one account. If an event could be missed, the subscription ends instead.
type Subscription struct {
	accountID uuid.UUID
	sessionID uuid.UUID
	events    chan any
	err       error
}

// Events yields the contract's event messages, and is closed when the subscription ends.
func (s *Subscription) Events() <-chan any {
	return s.events
}

// Err returns ErrSessionRevoked or ErrInterrupted. It may be called only after Events is closed.
func (s *Subscription) Err() error {
	return s.err
}

// Hub holds this replica's subscriptions.
type Hub struct {
	mutex         sync.Mutex
	isListening   bool
	subscriptions map[uuid.UUID]map[*Subscription]struct{}
	subscribers   sync.WaitGroup
}

// NewHub returns a Hub that refuses subscriptions until a Listener feeds it.
func NewHub() *Hub {
	return &Hub{subscriptions: map[uuid.UUID]map[*Subscription]struct{}{}}
}

// Subscribe returns ErrInterrupted while no Listener is connected. Otherwise the caller must call Unsubscribe once.
func (h *Hub) Subscribe(accountID, sessionID uuid.UUID) (*Subscription, error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !h.isListening {
		return nil, ErrInterrupted
	}
	subscription := &Subscription{accountID: accountID, sessionID: sessionID, events: make(chan any, maxQueuedEventCount)}
	if h.subscriptions[accountID] == nil {
		h.subscriptions[accountID] = map[*Subscription]struct{}{}
	}
	h.subscriptions[accountID][subscription] = struct{}{}
	h.subscribers.Add(1)
	return subscription, nil
}

// Unsubscribe releases subscription, whether or not it has ended.
func (h *Hub) Unsubscribe(subscription *Subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.removeSubscription(subscription)
	h.subscribers.Done()
}

// WaitForSubscribers blocks until every subscriber has called Unsubscribe. Call it after the Listener has stopped.
func (h *Hub) WaitForSubscribers() {
	h.subscribers.Wait()
}

func (h *Hub) acceptSubscriptions() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isListening = true
}

func (h *Hub) interruptSubscriptions() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isListening = false
	for _, accountSubscriptions := range h.subscriptions {
		for subscription := range accountSubscriptions {
			h.endSubscription(subscription, ErrInterrupted)
		}
	}
}

func (h *Hub) dispatchNotification(change notification) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscription := range h.subscriptions[change.AccountID] {
		switch change.Type {
		case "vaultChanged":
			h.enqueueEvent(subscription,
				api.VaultChangedEvent{Type: api.VaultChangedEventTypeVaultChanged, VaultVersion: change.VaultVersion})
		case "tierChanged":
			h.enqueueEvent(subscription, api.TierChangedEvent{Type: api.TierChangedEventTypeTierChanged, Tier: change.Tier})
		case "sessionRevoked":
			if subscription.sessionID == change.SessionID {
				h.endSubscription(subscription, ErrSessionRevoked)
			}
		}
	}
}

// The remaining methods require h.mutex.

// enqueueEvent never blocks, so that one slow subscriber cannot delay the others.
func (h *Hub) enqueueEvent(subscription *Subscription, event any) {
	select {
	case subscription.events <- event:
	default:
		h.endSubscription(subscription, ErrInterrupted)
	}
}

func (h *Hub) endSubscription(subscription *Subscription, reason error) {
	h.removeSubscription(subscription)
	subscription.err = reason
	close(subscription.events)
}

func (h *Hub) removeSubscription(subscription *Subscription) {
	delete(h.subscriptions[subscription.accountID], subscription)
	if len(h.subscriptions[subscription.accountID]) == 0 {
		delete(h.subscriptions, subscription.accountID)
	}
}
