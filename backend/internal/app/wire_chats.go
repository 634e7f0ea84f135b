package app

import (
	"time"

	"isara/backend/internal/chat"
	"isara/backend/internal/httpapi"
	"isara/backend/internal/push"
)

func (a *App) wireChats() error {
	a.Services.ChatHandlers = httpapi.ChatHandlers{
		Chats:          &chat.Service{Dependencies: a.Dependencies, Profiles: a.Services.Profiles},
		PushTokens:     &push.Service{Dependencies: a.Dependencies},
		SocketSessions: a.Services.Auth,
	}
	a.addJob("add due message pushes", time.Second, a.Services.Chats.AddDuePushes)
	return nil
}
