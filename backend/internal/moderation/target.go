package moderation

import (
	"context"

	"github.com/google/uuid"

	"isara/backend/internal/apperror"
	"isara/backend/internal/auth"
	"isara/backend/internal/database"
)

// lockTarget prepares a report or block: it locks the pair and records both identities. It returns the
// target's name if the caller may see it. A deleted account is a target only for its past connections.
func (s *Service) lockTarget(ctx context.Context, tx *database.Tx, caller auth.Caller, targetID uuid.UUID) (*string, error) {
	if targetID == caller.ID {
		return nil, apperror.New(apperror.Invalid, "invalid_request", "member ID is the caller's own")
	}
	if err := tx.LockMemberPair(ctx, database.LockMemberPairParams{FirstID: caller.ID, SecondID: targetID}); err != nil {
		return nil, err
	}
	if err := s.recorder.RecordIdentity(ctx, tx, caller.User); err != nil {
		return nil, err
	}
	pastName, err := tx.GetPastPartnerName(ctx, database.GetPastPartnerNameParams{MemberID: caller.ID, PartnerID: targetID})
	if !database.IsNoRows(err) {
		return pastName, err
	}
	target, err := tx.GetUser(ctx, targetID)
	if database.IsNoRows(err) {
		return nil, apperror.NewNotFound("member")
	}
	if err != nil {
		return nil, err
	}
	return nil, s.recorder.RecordIdentity(ctx, tx, target)
}
