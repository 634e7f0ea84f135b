package chat

import (
	"context"
	"errors"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/auth"
	"isara/backend/internal/database"
)

// SendMessage appends a message in one statement. Repeating a messageID returns the stored message.
func (s *Service) SendMessage(ctx context.Context, caller auth.Caller, chatID, messageID uuid.UUID, text string) (api.ChatMessage, error) {
	text = strings.TrimSpace(text)
	if text == "" {
		return api.ChatMessage{}, apperror.New(apperror.Invalid, "message_empty", "text contains only white space")
	}
	// PostgreSQL stores microseconds, and a retry must return the same sentAt.
	now := s.Clock.Now().UTC().Truncate(time.Microsecond)
	row, err := s.DB.AppendChatMessage(ctx, database.AppendChatMessageParams{
		ID:                  messageID,
		ConnectionID:        chatID,
		SenderID:            caller.ID,
		Text:                text,
		SentAt:              now,
		EarliestPushAt:      now.Add(PushDelay),
		PushIntervalSeconds: PushInterval.Seconds(),
	})
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && pgError.ConstraintName == "messages_pkey" {
		return s.getSentMessage(ctx, caller, chatID, messageID)
	}
	if database.IsNoRows(err) {
		return api.ChatMessage{}, errChatNotFound
	}
	if err != nil {
		return api.ChatMessage{}, err
	}
	message := api.ChatMessage{ID: messageID, Sequence: row.LastMessageSequence, SenderID: caller.ID, Text: text, SentAt: now}
	event := api.Event{Type: api.EventTypeMessage, ResourceID: chatID, Message: &message}
	s.Hub.Publish(row.PartnerID, event)
	// The sender's other devices show the message too.
	s.Hub.Publish(caller.ID, event)
	return message, nil
}

func (s *Service) getSentMessage(ctx context.Context, caller auth.Caller, chatID, messageID uuid.UUID) (api.ChatMessage, error) {
	row, err := s.DB.GetSentChatMessage(ctx, database.GetSentChatMessageParams{ID: messageID, ConnectionID: chatID, SenderID: caller.ID})
	if database.IsNoRows(err) {
		return api.ChatMessage{}, apperror.New(apperror.Conflict, "message_id_conflict", "id belongs to a message of another sender or chat")
	}
	return toChatMessage(row), err
}

// MarkRead moves the caller's read marker forward to sequence.
func (s *Service) MarkRead(ctx context.Context, caller auth.Caller, chatID uuid.UUID, sequence int64) error {
	rowCount, err := s.DB.AdvanceChatReadMarker(ctx, database.AdvanceChatReadMarkerParams{
		ConnectionID: chatID,
		UserID:       caller.ID,
		Sequence:     sequence,
	})
	if err == nil && rowCount == 0 {
		return errChatNotFound
	}
	return err
}

func toChatMessage(row database.Message) api.ChatMessage {
	return api.ChatMessage{ID: row.ID, Sequence: row.Sequence, SenderID: row.SenderID, Text: row.Text, SentAt: row.SentAt.UTC()}
}
