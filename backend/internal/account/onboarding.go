package account

import (
	"context"
	"time"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/auth"
	"isara/backend/internal/calendar"
	"isara/backend/internal/database"
)

const (
	// MinAge is the age in years below which a member is refused.
	MinAge = 18
	maxAge = 120
)

// CompleteOnboarding stores the declared date of birth. Repeating it with the same date changes nothing.
func (s *Service) CompleteOnboarding(ctx context.Context, caller auth.Caller, dateOfBirth time.Time, isDisclaimerAccepted bool) (api.Me, error) {
	err := s.DB.RunInTransaction(ctx, func(tx *database.Tx) (err error) {
		if err := tx.LockDecisionsShared(ctx); err != nil {
			return err
		}
		if caller.User, err = tx.LockAccount(ctx, caller.ID); err != nil {
			return err
		}
		if err := s.applyOnboarding(ctx, tx, caller.User, dateOfBirth, isDisclaimerAccepted); err != nil {
			return err
		}
		caller.User, err = tx.GetUser(ctx, caller.ID)
		return err
	})
	if err != nil {
		return api.Me{}, err
	}
	if caller.IsUnderage {
		return api.Me{}, auth.ErrUnderage
	}
	return s.GetMe(ctx, caller)
}

// applyOnboarding returns nil for an under-18 refusal, which must commit.
func (s *Service) applyOnboarding(ctx context.Context, tx *database.Tx, user database.User, dateOfBirth time.Time, isDisclaimerAccepted bool) error {
	now := s.Clock.Now()
	switch age := calendar.ComputeAge(dateOfBirth, now); {
	case user.IsUnderage, user.DateOfBirth != nil && user.DateOfBirth.Equal(dateOfBirth):
		return nil
	case user.DateOfBirth != nil:
		return apperror.New(apperror.Conflict, "onboarding_completed", "dateOfBirth is already stored and cannot be changed")
	case age < 0 || age > maxAge:
		return apperror.New(apperror.Invalid, "date_of_birth_invalid", "dateOfBirth is in the future or gives an age above maxAge %d", maxAge)
	case age < MinAge:
		return s.RefuseUnderage(ctx, tx, user)
	case !isDisclaimerAccepted:
		return apperror.New(apperror.Invalid, "disclaimer_required", "disclaimerAccepted must be true")
	}
	err := tx.CompleteOnboarding(ctx, database.CompleteOnboardingParams{ID: user.ID, DateOfBirth: &dateOfBirth, DisclaimerAcceptedAt: &now})
	if err != nil {
		return err
	}
	return s.moderation.ApplyIdentityRestrictions(ctx, tx, user.ID)
}

// RefuseUnderage closes the account for good, ends its connections and records the refusal of its email address.
func (s *Service) RefuseUnderage(ctx context.Context, tx *database.Tx, user database.User) error {
	if err := s.moderation.EndAllConnections(ctx, tx, user.ID); err != nil {
		return err
	}
	s.Hub.PublishAfterCommit(tx, user.ID, api.Event{Type: api.EventTypeAccount, ResourceID: user.ID})
	return tx.MarkUserUnderage(ctx, database.MarkUserUnderageParams{ID: user.ID, EmailHash: s.Keyring.HashEmail(user.Email)})
}
