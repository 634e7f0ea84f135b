// Package auth implements email sign-in, sessions and access levels.
package auth

import (
	"time"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/database"
)

// Caller is the authenticated member of a request, as stored when the request began.
type Caller struct {
	database.User
	SessionID uuid.UUID
}

// AccessLevel is the x-access value of an operation.
type AccessLevel string

// The access levels.
const (
	// AccessPublic needs no session.
	AccessPublic AccessLevel = "public"
	// AccessSession admits every account state, including banned and past the trial.
	AccessSession AccessLevel = "session"
	// AccessMember needs completed onboarding and no ban.
	AccessMember AccessLevel = "member"
	// AccessUnlocked also needs a verified ID or an active trial.
	AccessUnlocked AccessLevel = "unlocked"
	// AccessVerified also needs a verified ID.
	AccessVerified AccessLevel = "verified"
	// AccessModerator needs AccessMember and the moderator role.
	AccessModerator AccessLevel = "moderator"
)

// IsVerified reports whether the ID check has passed.
func (c Caller) IsVerified() bool {
	return c.IDStatus == string(api.IDStatusVerified)
}

// IsLocked reports whether the trial has ended without verification.
func (c Caller) IsLocked(now time.Time) bool {
	return !c.IsVerified() && !now.Before(c.TrialEndsAt)
}

// GetAccountState returns the state that decides which part of the app is open.
func (c Caller) GetAccountState() api.AccountState {
	switch {
	case c.IsUnderage:
		return api.AccountStateUnderage
	case c.IsBanned:
		return api.AccountStateBanned
	case c.DisclaimerAcceptedAt == nil:
		return api.AccountStateOnboarding
	default:
		return api.AccountStateActive
	}
}

// ErrUnderage is the final refusal of an account.
var ErrUnderage = apperror.New(apperror.Forbidden, "underage", "account was refused as under 18")

var accountStateErrors = map[api.AccountState]error{
	api.AccountStateUnderage:   ErrUnderage,
	api.AccountStateBanned:     apperror.New(apperror.Forbidden, "banned", "account is banned"),
	api.AccountStateOnboarding: apperror.New(apperror.Forbidden, "onboarding_required", "onboarding is incomplete"),
}

// CheckAccess returns nil if the caller has the level. It denies an unknown level.
func (c Caller) CheckAccess(level AccessLevel, now time.Time) error {
	if level == AccessSession {
		return nil
	}
	if err := accountStateErrors[c.GetAccountState()]; err != nil {
		return err
	}
	switch level {
	case AccessMember:
		return nil
	case AccessUnlocked, AccessVerified:
		if c.IsLocked(now) {
			return apperror.New(apperror.Forbidden, "trial_expired", "trial ended without ID verification")
		}
		if level == AccessVerified && !c.IsVerified() {
			return apperror.New(apperror.Forbidden, "verification_required", "idStatus is %s, expected verified", c.IDStatus)
		}
		return nil
	case AccessModerator:
		if c.Role == string(api.MeRoleModerator) {
			return nil
		}
	}
	return apperror.New(apperror.Forbidden, "forbidden", "caller lacks access level %q", level)
}
