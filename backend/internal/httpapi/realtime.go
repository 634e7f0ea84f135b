package httpapi

import (
	"context"
	"net/http"

	"isara/backend/internal/auth"
	"isara/backend/internal/realtime"
)

// socketUpgrade is a response that takes over the connection.
type socketUpgrade func(writer http.ResponseWriter) error

func (upgrade socketUpgrade) VisitOpenEventSocketResponse(writer http.ResponseWriter) error {
	return upgrade(writer)
}

func (h ChatHandlers) OpenEventSocket(ctx context.Context, _ OpenEventSocketRequestObject) (OpenEventSocketResponseObject, error) {
	sessions, caller := h.SocketSessions, getCaller(ctx)
	// The socket outlives the request, so its closures hold the session ID and neither ctx nor caller.
	sessionID := caller.SessionID
	canChat := func(member auth.Caller) bool {
		return member.CheckAccess(auth.AccessVerified, sessions.Clock.Now()) == nil
	}
	options := realtime.SocketOptions{
		UserID:  caller.ID,
		CanChat: canChat(caller),
		ValidateSession: func(ctx context.Context) (bool, error) {
			member, err := sessions.LoadCaller(ctx, sessionID)
			return canChat(member), err
		},
		AllowedOrigins: sessions.Config.AllowedOrigins,
		Clock:          sessions.Clock,
	}
	return socketUpgrade(func(writer http.ResponseWriter) error {
		return sessions.Hub.OpenSocket(writer, getGinContext(ctx).Request, options)
	}), nil
}
