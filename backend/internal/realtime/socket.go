package realtime

import (
	"context"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/jonboulle/clockwork"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
)

const (
	// Subprotocol is the WebSocket subprotocol of GET /events.
	Subprotocol = "isara.events"
	// HeartbeatInterval is below the 60 s after which common proxies close an idle connection.
	HeartbeatInterval = 25 * time.Second
	// CloseUnauthenticated is the close code of a socket whose session has ended.
	CloseUnauthenticated = 4401

	pongTimeout       = 2*HeartbeatInterval + writeTimeout
	writeTimeout      = 10 * time.Second
	validationTimeout = 5 * time.Second
	socketBufferBytes = 1024
	// maxIncomingBytes is small because a client sends only control frames.
	maxIncomingBytes = 128
)

// SocketOptions describes the member of a socket.
type SocketOptions struct {
	UserID uuid.UUID
	// CanChat admits message and match events.
	CanChat bool
	// ValidateSession returns the current value of CanChat, or an Unauthenticated error once the session has ended.
	ValidateSession func(ctx context.Context) (canChat bool, err error)
	AllowedOrigins  []string
	Clock           clockwork.Clock
}

type socket struct {
	SocketOptions
	hub        *Hub
	connection *websocket.Conn
	events     <-chan api.Event
}

// OpenSocket upgrades the request and serves the socket in the background, so the request's memory is released.
// It writes no response for an error.
func (h *Hub) OpenSocket(writer http.ResponseWriter, request *http.Request, options SocketOptions) error {
	var handshakeErr error
	upgrader := websocket.Upgrader{
		HandshakeTimeout: writeTimeout,
		ReadBufferSize:   socketBufferBytes,
		WriteBufferSize:  socketBufferBytes,
		Subprotocols:     []string{Subprotocol},
		CheckOrigin:      func(*http.Request) bool { return isOriginAllowed(request, options.AllowedOrigins) },
		Error: func(_ http.ResponseWriter, _ *http.Request, status int, reason error) {
			handshakeErr = apperror.New(apperror.Invalid, "invalid_request", "%s", reason)
			if status == http.StatusForbidden {
				handshakeErr = apperror.New(apperror.Forbidden, "forbidden", "Origin is not in ALLOWED_ORIGINS")
			}
		},
	}
	// Subscribing before the handshake completes leaves no gap between the client's catch-up and its first event.
	events := h.Subscribe(options.UserID)
	heartbeat := options.Clock.NewTicker(HeartbeatInterval)
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		heartbeat.Stop()
		h.unsubscribe(options.UserID, events)
		// handshakeErr is nil when the client disconnected during the handshake, which needs no response.
		return handshakeErr
	}
	s := &socket{SocketOptions: options, hub: h, connection: connection, events: events}
	h.startWriter(func() { s.writeFrames(heartbeat) })
	go s.readFrames()
	return nil
}

// isOriginAllowed admits the server's own host, which React Native sends as its origin.
func isOriginAllowed(request *http.Request, allowedOrigins []string) bool {
	origin := request.Header.Get("Origin")
	if origin == "" || slices.Contains(allowedOrigins, origin) {
		return true
	}
	originURL, err := url.Parse(origin)
	return err == nil && strings.EqualFold(originURL.Host, request.Host)
}

// readFrames processes pong and close frames. Its end closes s.events, which stops the writer.
func (s *socket) readFrames() {
	defer s.hub.unsubscribe(s.UserID, s.events)
	extendDeadline := func(string) error { return s.connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	s.connection.SetReadLimit(maxIncomingBytes)
	s.connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = s.connection.ReadMessage()
	}
}

// writeFrames is the socket's only writer. Its end closes the connection, which stops the reader.
func (s *socket) writeFrames(heartbeat clockwork.Ticker) {
	defer heartbeat.Stop()
	defer s.connection.Close()
	var err error
	for err == nil {
		select {
		case event, isSubscribed := <-s.events:
			if !isSubscribed {
				s.writeClose(websocket.CloseGoingAway)
				return
			}
			err = s.writeEvent(event)
		case <-heartbeat.Chan():
			err = s.writeHeartbeat()
		}
	}
	if apperror.HasKind(err, apperror.Unauthenticated) {
		s.writeClose(CloseUnauthenticated)
	}
}

func (s *socket) writeEvent(event api.Event) error {
	// An account event follows a ban, a sign-out or an ID result, which must apply before the next event.
	if event.Type == api.EventTypeAccount {
		if err := s.refreshAccess(); err != nil {
			return err
		}
	}
	if !s.CanChat && (event.Type == api.EventTypeMessage || event.Type == api.EventTypeMatch) {
		return nil
	}
	if err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.connection.WriteJSON(event)
}

// writeHeartbeat adds an empty text frame to the ping, because JavaScript cannot observe a ping.
func (s *socket) writeHeartbeat() error {
	if err := s.refreshAccess(); err != nil {
		return err
	}
	if err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	if err := s.connection.WriteMessage(websocket.PingMessage, nil); err != nil {
		return err
	}
	return s.connection.WriteMessage(websocket.TextMessage, nil)
}

// refreshAccess keeps the socket open through a database error, because it still carries alarms.
func (s *socket) refreshAccess() error {
	ctx, cancel := context.WithTimeout(context.Background(), validationTimeout)
	defer cancel()
	canChat, err := s.ValidateSession(ctx)
	if apperror.HasKind(err, apperror.Unauthenticated) {
		return err
	}
	if err != nil {
		s.hub.logger.WarnContext(ctx, "socket session validation failed", "error", err)
	}
	s.CanChat = canChat && err == nil
	return nil
}

func (s *socket) writeClose(code int) {
	// The connection closes next, whether or not the frame is delivered.
	_ = s.connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(time.Second))
}
