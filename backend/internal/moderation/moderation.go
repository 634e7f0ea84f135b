// Package moderation implements reports, blocks, bans and the moderation console.
package moderation

import (
	"context"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/connection"
	"isara/backend/internal/core"
	"isara/backend/internal/database"
	"isara/backend/internal/evidence"
	"isara/backend/internal/i18n"
	"isara/backend/internal/notification"
	"isara/backend/internal/photo"
	"isara/backend/internal/profile"
)

const pageSize = 30

// Service serves members and moderators.
type Service struct {
	core.Dependencies
	recorder    evidence.Recorder
	connections *connection.Service
	profiles    *profile.Service
	photos      *photo.Service
}

// NewService returns a Service.
func NewService(dependencies core.Dependencies, connections *connection.Service, profiles *profile.Service, photos *photo.Service) *Service {
	return &Service{
		Dependencies: dependencies,
		recorder:     evidence.Recorder{Dependencies: dependencies},
		connections:  connections,
		profiles:     profiles,
		photos:       photos,
	}
}

// notifyMember sends the account event and a neutral push. It does nothing for a deleted account.
func (s *Service) notifyMember(ctx context.Context, tx *database.Tx, userID uuid.UUID, data notification.PushData) error {
	user, err := tx.GetUser(ctx, userID)
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return err
	}
	s.Hub.PublishAfterCommit(tx, userID, api.Event{Type: api.EventTypeAccount, ResourceID: userID})
	_, err = s.Outbox.AddPush(ctx, tx, notification.Push{
		Queue:       notification.DefaultQueue,
		RecipientID: userID,
		Payload: notification.PushPayload{
			Title: i18n.Translate(user.Locale, "moderation.pushTitle", nil),
			Body:  i18n.Translate(user.Locale, "moderation.pushBody", nil),
			Data:  data,
		},
	})
	return err
}

// toOptional maps the empty string of a coalesced column to an absent field.
func toOptional(text string) *string {
	if text == "" {
		return nil
	}
	return &text
}
