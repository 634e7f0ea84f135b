package realtime_test

import (
	"net"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
)

// countUntilClosed fails the test if the channel is still open once its buffer is empty.
func countUntilClosed(t *testing.T, events <-chan api.Event) (eventCount int) {
	t.Helper()
	for {
		select {
		case _, isOpen := <-events:
			if !isOpen {
				return eventCount
			}
			eventCount++
		default:
			t.Fatalf("channel is open after %d events, expected closed", eventCount)
		}
	}
}

func TestSlowSubscriberIsDroppedWithoutBlockingOthers(t *testing.T) {
	t.Parallel()
	hub, userID := testserver.Start(t).Hub, uuid.New()
	slowEvents, fastEvents := hub.Subscribe(userID), hub.Subscribe(userID)

	for range 2 * cap(slowEvents) {
		event := newEvent(api.EventTypeMessage)
		hub.Publish(userID, event)
		require.Equal(t, event, <-fastEvents)
	}

	require.Equal(t, cap(slowEvents), countUntilClosed(t, slowEvents))
}

func TestEleventhSubscriberReplacesOldest(t *testing.T) {
	t.Parallel()
	hub, userID := testserver.Start(t).Hub, uuid.New()
	subscribers := make([]<-chan api.Event, 11)
	for index := range subscribers {
		subscribers[index] = hub.Subscribe(userID)
	}

	hub.Publish(userID, newEvent(api.EventTypeAlarm))

	require.Zero(t, countUntilClosed(t, subscribers[0]))
	for _, events := range subscribers[1:] {
		require.Len(t, events, 1)
	}
}

func TestEventReachesEachInstanceOnce(t *testing.T) {
	t.Parallel()
	first := testserver.Start(t)
	second := first.StartSecondInstance()
	testserver.StartRelay(first, second)
	member := first.CreateVerifiedUser("Lena")
	firstSocket, secondSocket := member.OpenSocket(), second.NewClient(member.User).OpenSocket()
	event, reply := newEvent(api.EventTypeAlarm), newEvent(api.EventTypeFriend)

	first.Hub.Publish(member.ID, event)
	require.Equal(t, event, secondSocket.ReadEvent())
	// Redis keeps the order, so an echo of the first event would precede the reply.
	second.Hub.Publish(member.ID, reply)

	require.Equal(t, []api.Event{event, reply}, []api.Event{firstSocket.ReadEvent(), firstSocket.ReadEvent()})
}

func TestEventsAreDeliveredLocallyWhileRedisIsUnresponsive(t *testing.T) {
	t.Parallel()
	// The listener never accepts, so every Redis command hangs.
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	hub := testserver.Start(t, testserver.WithVariable("REDIS_URL", "redis://"+listener.Addr().String())).Hub
	go hub.Run(t.Context())
	userID := uuid.New()
	events := hub.Subscribe(userID)

	// More events than the relay buffers.
	for range 10_000 {
		event := newEvent(api.EventTypeAlarm)
		hub.Publish(userID, event)
		require.Equal(t, event, <-events)
	}
}
