package moderation

import (
	"context"

	"github.com/google/uuid"

	"isara/backend/internal/database"
	"isara/backend/internal/notification"
)

// banAccount bans one account, which may be deleted, and reports whether it was not banned before.
func (s *Service) banAccount(ctx context.Context, tx *database.Tx, userID, originID uuid.UUID, reason string) (isNew bool, err error) {
	rowCount, err := tx.CreateBan(ctx, database.CreateBanParams{UserID: userID, OriginID: originID, Reason: reason, CreatedAt: s.Clock.Now()})
	if err != nil || rowCount == 0 {
		return false, err
	}
	if err := s.setBanReason(ctx, tx, userID, &reason); err != nil {
		return false, err
	}
	return true, s.connections.EndAllConnections(ctx, tx, userID)
}

// setBanReason bans the account or, with a nil reason, reinstates it, and tells the member.
func (s *Service) setBanReason(ctx context.Context, tx *database.Tx, userID uuid.UUID, reason *string) error {
	if err := tx.SetUserBan(ctx, database.SetUserBanParams{ID: userID, Reason: reason}); err != nil {
		return err
	}
	return s.notifyMember(ctx, tx, userID, notification.PushData{Type: "account", ResourceID: userID.String()})
}
