package chat

import (
	"context"
	"time"

	"isara/backend/internal/database"
	"isara/backend/internal/i18n"
	"isara/backend/internal/notification"
)

const (
	// PushDelay lets a member who has the chat open read a message before it causes a push.
	PushDelay = 3 * time.Second
	// PushInterval is the minimum time between two pushes for a chat that stays unread.
	PushInterval = 15 * time.Minute

	pushBatchSize = 200
)

// AddDuePushes moves the pushes that SendMessage scheduled into the outbox.
func (s *Service) AddDuePushes(ctx context.Context) error {
	for {
		pushCount, err := s.addPushBatch(ctx)
		if err != nil || pushCount < pushBatchSize {
			return err
		}
	}
}

func (s *Service) addPushBatch(ctx context.Context) (pushCount int, err error) {
	err = s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		recipients, err := tx.ClaimDueChatPushes(ctx, database.ClaimDueChatPushesParams{Now: s.Clock.Now(), RowLimit: pushBatchSize})
		if err != nil {
			return err
		}
		pushCount = len(recipients)
		for _, recipient := range recipients {
			_, err := s.Outbox.AddPush(ctx, tx, notification.Push{
				Queue:       notification.DefaultQueue,
				RecipientID: recipient.UserID,
				Payload: notification.PushPayload{
					Title: i18n.Translate(recipient.Locale, "chat.pushTitle", nil),
					Body:  i18n.Translate(recipient.Locale, "chat.pushBody", nil),
					Data:  notification.PushData{Type: "message", ResourceID: recipient.ConnectionID.String()},
				},
			})
			if err != nil {
				return err
			}
		}
		return nil
	})
	return pushCount, err
}
