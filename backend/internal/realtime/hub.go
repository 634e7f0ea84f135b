// Package realtime delivers events to members' open WebSockets.
package realtime

import (
	"context"
	"log/slog"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"isara/backend/internal/api"
	"isara/backend/internal/database"
)

const (
	// subscriberBufferSize is how many events a subscriber may lag behind before it is dropped.
	subscriberBufferSize = 64
	// maxSubscribersPerMember bounds one member's sockets on an instance. A further one replaces the oldest.
	maxSubscribersPerMember = 10
)

// Hub routes events to the subscribers of each member, on this instance and through Redis on the others.
type Hub struct {
	relay   *relay
	logger  *slog.Logger
	writers sync.WaitGroup

	mutex       sync.Mutex
	subscribers map[uuid.UUID][]chan api.Event
	isClosed    bool
}

// NewHub returns a Hub whose Redis channel starts with redisPrefix.
func NewHub(redisClient *redis.Client, redisPrefix string, logger *slog.Logger) *Hub {
	return &Hub{
		relay:       newRelay(redisClient, redisPrefix+":events", logger),
		logger:      logger,
		subscribers: map[uuid.UUID][]chan api.Event{},
	}
}

// Run exchanges events with the other instances until ctx ends, and then closes every socket.
func (h *Hub) Run(ctx context.Context) {
	var group sync.WaitGroup
	group.Go(func() { h.relay.sendEvents(ctx) })
	group.Go(func() { h.relay.receiveEvents(ctx, h.deliverLocally) })
	<-ctx.Done()
	h.closeSubscribers()
	h.writers.Wait()
	group.Wait()
}

// Publish sends event to the member's subscribers. It waits neither for them nor for Redis.
func (h *Hub) Publish(userID uuid.UUID, event api.Event) {
	h.deliverLocally(userID, event)
	h.relay.enqueueEvent(userID, event)
}

// PublishAfterCommit publishes event if tx commits.
func (h *Hub) PublishAfterCommit(tx *database.Tx, userID uuid.UUID, event api.Event) {
	tx.AfterCommit(func() { h.Publish(userID, event) })
}

// Subscribe returns the member's events from now on. The hub closes the channel when it drops the subscriber.
func (h *Hub) Subscribe(userID uuid.UUID) <-chan api.Event {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	subscriber := make(chan api.Event, subscriberBufferSize)
	if h.isClosed {
		close(subscriber)
		return subscriber
	}
	if existing := h.subscribers[userID]; len(existing) == maxSubscribersPerMember {
		close(existing[0])
		h.subscribers[userID] = existing[1:]
	}
	h.subscribers[userID] = append(h.subscribers[userID], subscriber)
	return subscriber
}

// startWriter makes Run wait for a socket's close frame, unless Run is already waiting.
func (h *Hub) startWriter(writeFrames func()) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isClosed {
		go writeFrames()
	} else {
		h.writers.Go(writeFrames)
	}
}

func (h *Hub) unsubscribe(userID uuid.UUID, subscriber <-chan api.Event) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.dropSubscribers(userID, func(candidate chan api.Event) bool { return candidate == subscriber })
}

// deliverLocally drops a subscriber whose buffer is full, so that its client reconnects and catches up.
func (h *Hub) deliverLocally(userID uuid.UUID, event api.Event) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.dropSubscribers(userID, func(subscriber chan api.Event) bool { return len(subscriber) == cap(subscriber) })
	for _, subscriber := range h.subscribers[userID] {
		subscriber <- event
	}
}

func (h *Hub) closeSubscribers() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isClosed = true
	for userID := range h.subscribers {
		h.dropSubscribers(userID, func(chan api.Event) bool { return true })
	}
}

// dropSubscribers requires h.mutex.
func (h *Hub) dropSubscribers(userID uuid.UUID, shouldDrop func(chan api.Event) bool) {
	remaining := slices.DeleteFunc(h.subscribers[userID], func(subscriber chan api.Event) bool {
		isDropped := shouldDrop(subscriber)
		if isDropped {
			close(subscriber)
		}
		return isDropped
	})
	if len(remaining) == 0 {
		delete(h.subscribers, userID)
	} else {
		h.subscribers[userID] = remaining
	}
}
