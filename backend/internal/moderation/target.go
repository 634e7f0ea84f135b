package moderation

import (
	"context"

	"github.com/google/uuid"

	"isara/backend/internal/apperror"
	"isara/backend/internal/auth"
	"isara/backend/internal/database"
)

// runOnTarget runs a report or block in a transaction that holds the pair's lock and has recorded both
// identities. targetName is nil unless the caller may see it.
func (s *Service) runOnTarget(ctx context.Context, caller auth.Caller, targetID uuid.UUID, run func(tx *database.Tx, targetName *string) error) error {
	if targetID == caller.ID {
		return apperror.New(apperror.Invalid, "invalid_request", "member ID is the caller's own")
	}
	summaries, err := s.profiles.LoadSummaries(ctx, caller, []uuid.UUID{targetID})
	if err != nil {
		return err
	}
	return s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		if err := tx.LockMemberPair(ctx, database.LockMemberPairParams{FirstID: caller.ID, SecondID: targetID}); err != nil {
			return err
		}
		if err := s.recorder.RecordIdentity(ctx, tx, caller.User); err != nil {
			return err
		}
		if err := s.recordTargetIdentity(ctx, tx, targetID); err != nil {
			return err
		}
		targetName, err := tx.GetPastPartnerName(ctx, database.GetPastPartnerNameParams{MemberID: caller.ID, PartnerID: targetID})
		if err != nil && !database.IsNoRows(err) {
			return err
		}
		if summary, isVisible := summaries[targetID]; isVisible {
			targetName = &summary.DisplayName
		}
		return run(tx, targetName)
	})
}

// recordTargetIdentity accepts an ID without an account, because a refusal would tell a deletion from a block.
func (s *Service) recordTargetIdentity(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	user, err := tx.GetUser(ctx, userID)
	if database.IsNoRows(err) {
		return tx.CreateIdentity(ctx, database.CreateIdentityParams{UserID: userID})
	}
	if err != nil {
		return err
	}
	return s.recorder.RecordIdentity(ctx, tx, user)
}
