package events

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestFullQueueEndsTheSubscriptionInsteadOfDroppingEvents(t *testing.T) {
	hub := NewHub()
	hub.acceptSubscriptions()
	accountID := uuid.New()
	subscription, err := hub.Subscribe(accountID, uuid.New())
	require.NoError(t, err)

	for range maxQueuedEventCount + 2 {
		hub.dispatchNotification(notification{Type: "vaultChanged", AccountID: accountID})
	}

	receivedCount := 0
	for range subscription.Events() {
		receivedCount++
	}
	assert.Equal(t, maxQueuedEventCount, receivedCount)
	assert.ErrorIs(t, subscription.Err(), ErrInterrupted)
}
