package moderation

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"isara/backend/internal/apperror"
	"isara/backend/internal/auth"
)

var errOwnCase = apperror.New(apperror.Forbidden, "own_case", "the moderator is a party to this case")

// listOwnAccountIDs returns the moderator's account and her earlier ones.
func (s *Service) listOwnAccountIDs(ctx context.Context, moderator auth.Caller) ([]uuid.UUID, error) {
	linkedIDs, err := s.DB.ListLinkedAccountIDs(ctx, moderator.ID)
	return append(linkedIDs, moderator.ID), err
}

// checkImpartiality returns errOwnCase if userID is one of the moderator's accounts.
func (s *Service) checkImpartiality(ctx context.Context, moderator auth.Caller, userID uuid.UUID) error {
	ownIDs, err := s.listOwnAccountIDs(ctx, moderator)
	if err == nil && slices.Contains(ownIDs, userID) {
		return errOwnCase
	}
	return err
}
