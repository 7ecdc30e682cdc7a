// Package events passes the database's change notifications to this instance's subscribers.
package events

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"

	"bendline/server/internal/store"
)

const reconnectDelay = 500 * time.Millisecond

// Hub signals a shop's subscribers when the shop changes. It is safe for concurrent use.
type Hub struct {
	mutex             sync.Mutex
	subscribersByShop map[uuid.UUID]map[chan struct{}]bool
}

// NewHub returns a hub without subscribers.
func NewHub() *Hub {
	return &Hub{subscribersByShop: map[uuid.UUID]map[chan struct{}]bool{}}
}

// RelayChanges publishes the notifications of database until ctx ends. After every reconnect it
// signals all subscribers, because notifications are lost while no connection listens.
func (h *Hub) RelayChanges(ctx context.Context, database *store.Store, logger *slog.Logger) {
	for {
		err := database.ListenForChanges(ctx, h.publishToAllShops, h.publishToShop)
		if ctx.Err() != nil {
			return
		}
		logger.Warn("change listener disconnected", "error", err)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
		}
	}
}

// Subscribe returns a channel that holds a signal at once and after each change of the shop.
// Signals that the subscriber has not received merge into one, so it never blocks the hub.
func (h *Hub) Subscribe(shopID uuid.UUID) (signals <-chan struct{}, unsubscribe func()) {
	subscriber := make(chan struct{}, 1)
	subscriber <- struct{}{}

	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.subscribersByShop[shopID] == nil {
		h.subscribersByShop[shopID] = map[chan struct{}]bool{}
	}
	h.subscribersByShop[shopID][subscriber] = true
	return subscriber, func() { h.removeSubscriber(shopID, subscriber) }
}

func (h *Hub) removeSubscriber(shopID uuid.UUID, subscriber chan struct{}) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.subscribersByShop[shopID], subscriber)
	if len(h.subscribersByShop[shopID]) == 0 {
		delete(h.subscribersByShop, shopID)
	}
}

func (h *Hub) publishToShop(shopID uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	signalSubscribers(h.subscribersByShop[shopID])
}

func (h *Hub) publishToAllShops() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscribers := range h.subscribersByShop {
		signalSubscribers(subscribers)
	}
}

func signalSubscribers(subscribers map[chan struct{}]bool) {
	for subscriber := range subscribers {
		select {
		case subscriber <- struct{}{}:
		default:
		}
	}
}
