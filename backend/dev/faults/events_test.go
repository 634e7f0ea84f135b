//go:build faults

package faults_test

import (
	"context"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"isara/backend/internal/api"
)

func TestStalledSocketIsDroppedWithoutBlockingOthers(t *testing.T) {
	t.Parallel()
	// 8 MB of events exceed the kernel's 4 MB send buffer. Several senders stay within the write limit.
	const senderCount, messagesPerSender = 4, 250
	text := strings.Repeat("🥨", 2000)
	d := startDeployment(t)
	recipient := d.createMember(t, 0)
	stalledSocket, activeSocket := openSocket(t, recipient), openSocket(t, recipient)

	for range senderCount {
		sender := d.createMember(t, 0)
		chatID := d.createChat(t, sender, recipient)
		for range messagesPerSender {
			requireMessageEvent(t, sender, chatID, text, activeSocket)
		}
	}

	require.NoError(t, stalledSocket.SetReadDeadline(time.Now().Add(waitTimeout)))
	for eventCount := range senderCount * messagesPerSender {
		if _, err := readMessageEvent(stalledSocket); err != nil {
			require.Truef(t, websocket.IsCloseError(err, websocket.CloseGoingAway, websocket.CloseAbnormalClosure), "read error: %v", err)
			t.Logf("the stalled socket was dropped after %d events", eventCount)
			return
		}
	}
	t.Fatal("the stalled socket received every event, expected it to be dropped")
}

func TestEventsReachTheSameInstanceWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	sender, recipient := d.createMember(t, 0), d.createMember(t, 0)
	socket := openSocket(t, recipient)

	d.redis.kill()

	requireMessageEvent(t, sender, d.createChat(t, sender, recipient), "Hello", socket)
}

func TestEventsCrossInstancesAfterRedisReturns(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	sender, recipient := d.createMember(t, 0), d.createMember(t, 1)
	chatID := d.createChat(t, sender, recipient)
	socket := openSocket(t, recipient)
	events := make(chan api.ChatMessage, waitTimeout/pollInterval)
	go func() {
		for message, err := readMessageEvent(socket); err == nil; message, err = readMessageEvent(socket) {
			events <- message
		}
	}()
	// An event that is published before both instances have reconnected is discarded, so the message is repeated.
	sendUntilReceived := func(text string) {
		waitUntil(t, "the socket received "+text, func() bool {
			_, err := sender.sendMessage(t.Context(), chatID, text)
			require.NoError(t, err)
			select {
			case message := <-events:
				return message.Text == text
			case <-time.After(time.Second):
				return false
			}
		})
	}
	sendUntilReceived("Before the outage")

	d.redis.kill()
	_, err := sender.sendMessage(t.Context(), chatID, "During the outage")
	require.NoError(t, err)
	waitUntil(t, "the server logged a failed publish", func() bool {
		output, err := os.ReadFile(d.servers[0].LogPath)
		require.NoError(t, err)
		return strings.Contains(string(output), "Redis publish failed")
	})
	d.redis.start(t)

	sendUntilReceived("After the outage")
}

func openSocket(t *testing.T, member *client) *websocket.Conn {
	socket, err := member.dialSocket(t.Context(), member.instanceIndex)
	require.NoError(t, err)
	return socket
}

// requireMessageEvent sends a message and reads its event from socket.
func requireMessageEvent(t *testing.T, sender *client, chatID uuid.UUID, text string, socket *websocket.Conn) {
	// This is below the server's 10 s write timeout, which a delivery blocked by another socket would wait for.
	deadline := time.Now().Add(8 * time.Second)
	ctx, cancel := context.WithDeadline(t.Context(), deadline)
	defer cancel()
	sentMessage, err := sender.sendMessage(ctx, chatID, text)
	require.NoError(t, err)
	require.NoError(t, socket.SetReadDeadline(deadline))
	receivedMessage, err := readMessageEvent(socket)
	require.NoError(t, err)
	require.Equal(t, sentMessage.ID, receivedMessage.ID)
}
