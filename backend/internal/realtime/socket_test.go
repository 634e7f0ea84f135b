package realtime_test

import (
	"context"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/seed"
	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
	"isara/backend/internal/realtime"
)

func newEvent(eventType api.EventType) api.Event {
	return api.Event{Type: eventType, ResourceID: uuid.New()}
}

func requireCloseCode(t *testing.T, socket *testserver.Socket, expectedCode int) {
	t.Helper()
	_, err := socket.ReadFrame()
	require.Truef(t, websocket.IsCloseError(err, expectedCode), "read error %v, expected close code %d", err, expectedCode)
}

func TestSocketReceivesOnlyItsMembersEvents(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.CreateVerifiedUser("Lena")
	socket, ownEvent := member.OpenSocket(), newEvent(api.EventTypeMessage)

	server.Hub.Publish(uuid.New(), newEvent(api.EventTypeMessage))
	server.Hub.Publish(member.ID, ownEvent)

	require.Equal(t, ownEvent, socket.ReadEvent())
}

func TestHandshakeDoesNotEchoOrLogToken(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.CreateVerifiedUser("Lena")

	socket := member.OpenSocket()

	require.Equal(t, realtime.Subprotocol, socket.Subprotocol())
	require.NotContains(t, server.ReadLogs(), member.Token)
}

func TestHandshakeRefusesInvalidToken(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	_, status := server.NewClient(seed.User{Token: "invalid"}).DialSocket(nil)

	require.Equal(t, http.StatusUnauthorized, status)
}

func TestHandshakeChecksOrigin(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		allowedOrigins string
		origin         string
		expectedStatus int
	}{
		"listed origin":              {"https://preview.test", "https://preview.test", http.StatusSwitchingProtocols},
		"unlisted origin":            {"https://preview.test", "https://other.test", http.StatusForbidden},
		"any origin with empty list": {"", "https://other.test", http.StatusForbidden},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := testserver.Start(t, testserver.WithVariable("ALLOWED_ORIGINS", testCase.allowedOrigins))

			_, status := server.CreateVerifiedUser("Lena").DialSocket(http.Header{"Origin": {testCase.origin}})

			require.Equal(t, testCase.expectedStatus, status)
		})
	}
}

func TestHandshakeAdmitsOwnHostAsOrigin(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.WithVariable("ALLOWED_ORIGINS", ""))

	_, status := server.CreateVerifiedUser("Lena").DialSocket(http.Header{"Origin": {server.URL}})

	require.Equal(t, http.StatusSwitchingProtocols, status)
}

func TestRequestWithoutUpgradeIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.CreateVerifiedUser("Lena").Get("/events").RequireProblem(http.StatusBadRequest, "invalid_request")
}

func TestRestrictedMemberGetsAlarmAndAccountEventsButNoChatEvents(t *testing.T) {
	t.Parallel()
	for _, state := range []seed.UserState{seed.StateBanned, seed.StateExpiredTrial} {
		t.Run(string(state), func(t *testing.T) {
			t.Parallel()
			server := testserver.Start(t)
			member := server.CreateUser(seed.UserOptions{State: state})
			socket := member.OpenSocket()

			for _, eventType := range []api.EventType{api.EventTypeMessage, api.EventTypeMatch, api.EventTypeAlarm, api.EventTypeAccount} {
				server.Hub.Publish(member.ID, newEvent(eventType))
			}

			require.Equal(t, api.EventTypeAlarm, socket.ReadEvent().Type)
			require.Equal(t, api.EventTypeAccount, socket.ReadEvent().Type)
		})
	}
}

func TestBanAppliesToOpenSocketWithItsAccountEvent(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.CreateVerifiedUser("Lena")
	socket := member.OpenSocket()

	server.ExecSQL("UPDATE users SET is_banned = true WHERE id = $1", member.ID)
	for _, eventType := range []api.EventType{api.EventTypeAccount, api.EventTypeMessage, api.EventTypeAlarm} {
		server.Hub.Publish(member.ID, newEvent(eventType))
	}

	require.Equal(t, api.EventTypeAccount, socket.ReadEvent().Type)
	require.Equal(t, api.EventTypeAlarm, socket.ReadEvent().Type)
}

func TestHeartbeatIsEmptyTextFrame(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	socket := server.CreateVerifiedUser("Lena").OpenSocket()

	server.FakeClock.Advance(realtime.HeartbeatInterval)

	frame, err := socket.ReadFrame()
	require.NoError(t, err)
	require.Empty(t, frame)
}

func TestHeartbeatClosesSocketOfEndedSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	socket := server.CreateVerifiedUser("Lena").OpenSocket()
	server.ExecSQL("DELETE FROM sessions")

	server.FakeClock.Advance(realtime.HeartbeatInterval)

	requireCloseCode(t, socket, realtime.CloseUnauthenticated)
}

func TestOversizedClientFrameClosesSocket(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	socket := server.CreateVerifiedUser("Lena").OpenSocket()

	require.NoError(t, socket.WriteMessage(websocket.TextMessage, []byte(strings.Repeat("x", 200))))

	requireCloseCode(t, socket, websocket.CloseMessageTooBig)
}

func TestShutdownClosesSockets(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	socket := server.CreateVerifiedUser("Lena").OpenSocket()
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	server.Hub.Run(ctx)

	requireCloseCode(t, socket, websocket.CloseGoingAway)
}
