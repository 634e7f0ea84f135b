package httpapi

import (
	"context"

	"isara/backend/internal/auth"
	"isara/backend/internal/chat"
	"isara/backend/internal/push"
)

// ChatHandlers serves chats, the event socket and push registration.
type ChatHandlers struct {
	Chats          *chat.Service
	PushTokens     *push.Service
	SocketSessions *auth.Service
}

func (h ChatHandlers) ListChats(ctx context.Context, request ListChatsRequestObject) (ListChatsResponseObject, error) {
	page, err := h.Chats.ListChats(ctx, getCaller(ctx), request.Params.Cursor)
	return ListChats200JSONResponse(page), err
}

func (h ChatHandlers) GetChat(ctx context.Context, request GetChatRequestObject) (GetChatResponseObject, error) {
	result, err := h.Chats.GetChat(ctx, getCaller(ctx), request.ID, request.Params)
	return GetChat200JSONResponse(result), err
}

func (h ChatHandlers) SendChatMessage(ctx context.Context, request SendChatMessageRequestObject) (SendChatMessageResponseObject, error) {
	message, err := h.Chats.SendMessage(ctx, getCaller(ctx), request.ID, request.Body.ID, request.Body.Text)
	return SendChatMessage200JSONResponse(message), err
}

func (h ChatHandlers) MarkChatRead(ctx context.Context, request MarkChatReadRequestObject) (MarkChatReadResponseObject, error) {
	return MarkChatRead204Response{}, h.Chats.MarkRead(ctx, getCaller(ctx), request.ID, request.Body.Sequence)
}
