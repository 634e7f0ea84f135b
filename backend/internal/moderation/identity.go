package moderation

import (
	"context"

	"github.com/google/uuid"

	"isara/backend/internal/database"
)

// ApplyIdentityRestrictions carries bans and blocks over from accounts with the same email or person hash.
// Call it after onboarding and after an ID result is stored, in a transaction that began with LockDecisionsShared.
func (s *Service) ApplyIdentityRestrictions(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	user, err := tx.GetUser(ctx, userID)
	if err != nil {
		return err
	}
	if err := s.recorder.RecordIdentity(ctx, tx, user); err != nil {
		return err
	}
	if user.PersonHash != nil {
		if err := tx.SetIdentityPersonHash(ctx, database.SetIdentityPersonHashParams{UserID: userID, PersonHash: user.PersonHash}); err != nil {
			return err
		}
	}
	if err := s.applyBlockRecords(ctx, tx, userID); err != nil {
		return err
	}
	return s.carryOverBan(ctx, tx, userID)
}

func (s *Service) carryOverBan(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	ban, err := tx.GetLinkedBan(ctx, userID)
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return err
	}
	return s.banAccount(ctx, tx, userID, ban.OriginID, ban.Reason)
}

// EndAllConnections ends every connection of a member and keeps the evidence.
func (s *Service) EndAllConnections(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	return s.connections.EndAllConnections(ctx, tx, userID)
}

// PrepareAccountDeletion runs before the users row is deleted. It keeps the hashes only if a ban,
// a block or evidence needs them.
func (s *Service) PrepareAccountDeletion(ctx context.Context, tx *database.Tx, user database.User) error {
	if err := s.connections.EndAllConnections(ctx, tx, user.ID); err != nil {
		return err
	}
	if err := tx.ClearBlockRecordNames(ctx, user.ID); err != nil {
		return err
	}
	return tx.DeleteUnreferencedIdentities(ctx, &user.ID)
}
