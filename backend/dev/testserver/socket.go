package testserver

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"isara/backend/internal/api"
	"isara/backend/internal/realtime"
)

// WaitTimeout bounds a test's wait for something that must happen.
const WaitTimeout = 30 * time.Second

// Socket is a member's connection to GET /events.
type Socket struct {
	*websocket.Conn
	t testing.TB
}

// DialSocket connects as the app does, and returns the handshake's status. The socket is nil unless it is 101.
func (c *Client) DialSocket(header http.Header) (socket *Socket, status int) {
	t := c.server.t
	dialer := websocket.Dialer{Subprotocols: []string{realtime.Subprotocol, "bearer." + c.Token}}
	connection, response, err := dialer.DialContext(t.Context(), "ws"+strings.TrimPrefix(c.server.URL, "http")+"/events", header)
	require.NotNilf(t, response, "dial error: %v", err)
	defer response.Body.Close()
	if err != nil {
		return nil, response.StatusCode
	}
	t.Cleanup(func() { _ = connection.Close() })
	return &Socket{Conn: connection, t: t}, response.StatusCode
}

// OpenSocket is DialSocket for a handshake that must succeed.
func (c *Client) OpenSocket() *Socket {
	c.server.t.Helper()
	socket, status := c.DialSocket(nil)
	require.Equal(c.server.t, http.StatusSwitchingProtocols, status)
	return socket
}

// ReadFrame returns the next text frame, which is empty for a heartbeat.
func (s *Socket) ReadFrame() ([]byte, error) {
	require.NoError(s.t, s.SetReadDeadline(time.Now().Add(WaitTimeout)))
	_, frame, err := s.ReadMessage()
	return frame, err
}

// ReadEvent returns the next event, skipping heartbeats.
func (s *Socket) ReadEvent() (event api.Event) {
	s.t.Helper()
	for {
		frame, err := s.ReadFrame()
		require.NoError(s.t, err)
		if len(frame) > 0 {
			require.NoError(s.t, json.Unmarshal(frame, &event))
			return event
		}
	}
}

// StartRelay is StartBackgroundWork for each of the instances, and waits until Redis has all of their subscriptions.
func StartRelay(instances ...*Server) {
	first := instances[0]
	for _, instance := range instances {
		instance.StartBackgroundWork()
	}
	options, err := redis.ParseURL(first.Config.RedisURL)
	require.NoError(first.t, err)
	client := redis.NewClient(options)
	defer client.Close()
	channelName := first.Config.RedisPrefix + ":events"
	require.Eventually(first.t, func() bool {
		return client.PubSubNumSub(first.t.Context(), channelName).Val()[channelName] == int64(len(instances))
	}, WaitTimeout, 5*time.Millisecond)
}
