package realtime

import (
	"context"
	"encoding/json"
	"log/slog"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"isara/backend/internal/api"
)

const relayBufferSize = 4096

// envelope is the payload of a Redis message.
type envelope struct {
	InstanceID uuid.UUID `json:"instanceId"`
	UserID     uuid.UUID `json:"userId"`
	Event      api.Event `json:"event"`
}

// relay exchanges events with the other instances over one Redis channel. It discards what Redis does not take.
type relay struct {
	client      *redis.Client
	channelName string
	instanceID  uuid.UUID
	logger      *slog.Logger
	outgoing    chan envelope
}

func newRelay(client *redis.Client, channelName string, logger *slog.Logger) *relay {
	return &relay{
		client:      client,
		channelName: channelName,
		instanceID:  uuid.New(),
		logger:      logger,
		outgoing:    make(chan envelope, relayBufferSize),
	}
}

func (r *relay) enqueueEvent(userID uuid.UUID, event api.Event) {
	select {
	case r.outgoing <- envelope{InstanceID: r.instanceID, UserID: userID, Event: event}:
	default:
	}
}

// sendEvents logs only the first failure of an outage.
func (r *relay) sendEvents(ctx context.Context) {
	wasFailing := false
	for {
		select {
		case <-ctx.Done():
			return
		case first := <-r.outgoing:
			err := r.publishBatch(ctx, first)
			if err != nil && !wasFailing && ctx.Err() == nil {
				r.logger.WarnContext(ctx, "Redis publish failed; events reach only this instance's sockets", "error", err)
			}
			wasFailing = err != nil
		}
	}
}

// publishBatch sends first and every queued envelope in one round trip.
func (r *relay) publishBatch(ctx context.Context, first envelope) error {
	batch := []envelope{first}
	for range len(r.outgoing) {
		batch = append(batch, <-r.outgoing)
	}
	pipeline := r.client.Pipeline()
	for _, item := range batch {
		payload, err := json.Marshal(item)
		if err != nil {
			return err
		}
		pipeline.Publish(ctx, r.channelName, payload)
	}
	_, err := pipeline.Exec(ctx)
	return err
}

// receiveEvents relies on go-redis to reconnect and resubscribe after an outage.
func (r *relay) receiveEvents(ctx context.Context, deliver func(uuid.UUID, api.Event)) {
	subscription := r.client.Subscribe(ctx, r.channelName)
	context.AfterFunc(ctx, func() { _ = subscription.Close() })
	for message := range subscription.Channel(redis.WithChannelSize(relayBufferSize)) {
		var received envelope
		if err := json.Unmarshal([]byte(message.Payload), &received); err != nil {
			r.logger.WarnContext(ctx, "Redis message is not an event envelope", "error", err)
		} else if received.InstanceID != r.instanceID {
			deliver(received.UserID, received.Event)
		}
	}
}
