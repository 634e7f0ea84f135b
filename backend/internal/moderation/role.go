package moderation

import (
	"context"
	"fmt"

	"isara/backend/internal/api"
	"isara/backend/internal/auth"
	"isara/backend/internal/database"
)

// SetRole grants or revokes the moderator role. The change applies to the member's next request.
func (s *Service) SetRole(ctx context.Context, email string, role api.MeRole) error {
	email, err := auth.NormalizeEmail(email)
	if err != nil {
		return err
	}
	action := api.AuditActionRevokeRole
	if role == api.MeRoleModerator {
		action = api.AuditActionGrantRole
	}
	return s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		userID, err := tx.SetUserRole(ctx, database.SetUserRoleParams{Email: email, Role: string(role)})
		if database.IsNoRows(err) {
			return fmt.Errorf("no account has email %s; the member must sign in once first", email)
		}
		if err != nil {
			return err
		}
		return s.recordAction(ctx, tx, nil, userID, action, "")
	})
}
