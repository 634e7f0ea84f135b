// Package chat stores and lists the messages of connections.
package chat

import (
	"context"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/auth"
	"isara/backend/internal/core"
	"isara/backend/internal/database"
	"isara/backend/internal/profile"
)

// MessagePageSize is the maximum number of messages in one response.
const MessagePageSize = 50

// errChatNotFound also covers a closed chat, so a block, a ban and a deletion look identical.
var errChatNotFound = apperror.NewNotFound("chat")

// Service implements chats.
type Service struct {
	core.Dependencies
	Profiles *profile.Service
}

// GetChat returns a chat with the page of messages that params selects.
func (s *Service) GetChat(ctx context.Context, caller auth.Caller, chatID uuid.UUID, params api.GetChatParams) (api.Chat, error) {
	if params.Since != nil && params.Before != nil {
		return api.Chat{}, apperror.New(apperror.Invalid, "invalid_request", "parameters since and before exclude each other")
	}
	row, err := s.DB.GetOpenChat(ctx, database.GetOpenChatParams{ConnectionID: chatID, UserID: caller.ID})
	if database.IsNoRows(err) {
		return api.Chat{}, errChatNotFound
	}
	if err != nil {
		return api.Chat{}, err
	}
	partners, err := s.Profiles.LoadSummaries(ctx, caller, []uuid.UUID{row.PartnerID})
	if err != nil {
		return api.Chat{}, err
	}
	partner, isVisible := partners[row.PartnerID]
	if !isVisible {
		return api.Chat{}, errChatNotFound
	}
	afterSequence, lastSequence := selectSequenceRange(params, row.LastMessageSequence)
	messageRows, err := s.DB.ListChatMessageRange(ctx, database.ListChatMessageRangeParams{
		ConnectionID:  chatID,
		AfterSequence: afterSequence,
		LastSequence:  lastSequence,
	})
	messages := make([]api.ChatMessage, len(messageRows))
	for index, messageRow := range messageRows {
		messages[index] = toChatMessage(messageRow)
	}
	return api.Chat{
		ID:               chatID,
		Partner:          partner,
		ConnectedAt:      row.CreatedAt,
		LastSequence:     row.LastMessageSequence,
		LastReadSequence: row.LastReadSequence,
		Messages:         messages,
	}, err
}

// selectSequenceRange returns the half-open range (after, last]. Sequences have no gaps, so its width is the page size.
func selectSequenceRange(params api.GetChatParams, latestSequence int64) (after, last int64) {
	if params.Since != nil {
		after = min(*params.Since, latestSequence)
		return after, min(after+MessagePageSize, latestSequence)
	}
	last = latestSequence
	if params.Before != nil {
		last = min(*params.Before-1, latestSequence)
	}
	return last - MessagePageSize, last
}
