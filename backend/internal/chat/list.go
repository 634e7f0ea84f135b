package chat

import (
	"context"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/auth"
	"isara/backend/internal/database"
	"isara/backend/internal/pagination"
)

const (
	// ChatPageSize is the maximum number of chats in one response.
	ChatPageSize = 30
	// maxUnreadCount bounds the cost of counting; the app shows "99+".
	maxUnreadCount = 100
)

// ListChats returns one page of the caller's open chats, latest activity first.
func (s *Service) ListChats(ctx context.Context, caller auth.Caller, encodedCursor *string) (api.ChatPage, error) {
	cursor, err := pagination.DecodeCursor(encodedCursor, pagination.MaxTimeKey)
	if err != nil {
		return api.ChatPage{}, err
	}
	rows, err := s.DB.ListOpenChats(ctx, database.ListOpenChatsParams{
		UserID:         caller.ID,
		BeforeTime:     cursor.Time,
		BeforeID:       cursor.ID,
		RowLimit:       ChatPageSize + 1,
		MaxUnreadCount: maxUnreadCount,
	})
	if err != nil {
		return api.ChatPage{}, err
	}
	unreadChatCount, err := s.DB.CountUnreadChats(ctx, database.CountUnreadChatsParams{UserID: caller.ID, MaxUnreadCount: maxUnreadCount})
	if err != nil {
		return api.ChatPage{}, err
	}
	items, nextCursor := pagination.BuildPage(rows, ChatPageSize, toChatSummary, func(row database.ListOpenChatsRow) pagination.TimeKey {
		return pagination.TimeKey{Time: row.LastActivityAt, ID: row.ConnectionID}
	})
	items, err = s.loadPartners(ctx, caller, items)
	return api.ChatPage{Items: items, NextCursor: nextCursor, UnreadChatCount: int(unreadChatCount)}, err
}

// toChatSummary leaves the partner's name and photo to loadPartners.
func toChatSummary(row database.ListOpenChatsRow) api.ChatSummary {
	summary := api.ChatSummary{
		ID:          row.ConnectionID,
		Partner:     api.MemberSummary{ID: row.PartnerID},
		ConnectedAt: row.CreatedAt,
		UnreadCount: int(row.UnreadCount),
	}
	if row.MessageID != nil {
		summary.LastMessage = &api.ChatMessage{
			ID: *row.MessageID, Sequence: *row.Sequence, SenderID: *row.SenderID, Text: *row.Text, SentAt: row.SentAt.UTC(),
		}
	}
	return summary
}

// loadPartners omits a chat whose partner has become invisible since the list query.
func (s *Service) loadPartners(ctx context.Context, caller auth.Caller, summaries []api.ChatSummary) ([]api.ChatSummary, error) {
	partnerIDs := make([]uuid.UUID, len(summaries))
	for index, summary := range summaries {
		partnerIDs[index] = summary.Partner.ID
	}
	partners, err := s.Profiles.LoadSummaries(ctx, caller, partnerIDs)
	visible := make([]api.ChatSummary, 0, len(summaries))
	for _, summary := range summaries {
		if partner, isVisible := partners[summary.Partner.ID]; isVisible {
			summary.Partner = partner
			visible = append(visible, summary)
		}
	}
	return visible, err
}
