// Package push binds device tokens to sessions. The notification package sends to them.
package push

import (
	"context"

	"isara/backend/internal/api"
	"isara/backend/internal/auth"
	"isara/backend/internal/core"
	"isara/backend/internal/database"
)

// Service stores at most one token per session.
type Service struct {
	core.Dependencies
}

// RegisterToken replaces the token of the caller's session.
func (s *Service) RegisterToken(ctx context.Context, caller auth.Caller, device api.PushDevice) error {
	return s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		if err := tx.LockSessionForPushToken(ctx, caller.SessionID); err != nil {
			return err
		}
		if err := tx.DeleteSessionPushToken(ctx, caller.SessionID); err != nil {
			return err
		}
		return tx.UpsertPushToken(ctx, database.UpsertPushTokenParams{
			SessionID: caller.SessionID,
			Platform:  string(device.Platform),
			Token:     device.Token,
		})
	})
}

// DeleteToken stops push to the caller's session.
func (s *Service) DeleteToken(ctx context.Context, caller auth.Caller) error {
	return s.DB.DeleteSessionPushToken(ctx, caller.SessionID)
}
