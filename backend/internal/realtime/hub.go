// Package realtime delivers events to members' open WebSockets.
package realtime

import (
	"context"
	"log/slog"
	"sync"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"isara/backend/internal/api"
	"isara/backend/internal/database"
)

// Hub routes events to the subscribers of each member.
type Hub struct {
	redisClient *redis.Client
	channelName string
	logger      *slog.Logger

	mutex       sync.Mutex
	subscribers map[uuid.UUID][]chan api.Event
}

// NewHub returns a Hub whose Redis channel starts with redisPrefix.
func NewHub(redisClient *redis.Client, redisPrefix string, logger *slog.Logger) *Hub {
	return &Hub{
		redisClient: redisClient,
		channelName: redisPrefix + ":events",
		logger:      logger,
		subscribers: map[uuid.UUID][]chan api.Event{},
	}
}

// Run blocks until ctx ends.
func (h *Hub) Run(ctx context.Context) {
	<-ctx.Done()
}

// Publish sends event to the member's subscribers without blocking.
func (h *Hub) Publish(userID uuid.UUID, event api.Event) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscriber := range h.subscribers[userID] {
		select {
		case subscriber <- event:
		default:
		}
	}
}

// PublishAfterCommit publishes event if tx commits.
func (h *Hub) PublishAfterCommit(tx *database.Tx, userID uuid.UUID, event api.Event) {
	tx.AfterCommit(func() { h.Publish(userID, event) })
}

// Subscribe returns the member's events from now on.
func (h *Hub) Subscribe(userID uuid.UUID) <-chan api.Event {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	subscriber := make(chan api.Event, 64)
	h.subscribers[userID] = append(h.subscribers[userID], subscriber)
	return subscriber
}
