package verification

import (
	"context"
	"time"

	"github.com/google/uuid"

	"isara/backend/internal/account"
	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/auth"
	"isara/backend/internal/core"
	"isara/backend/internal/database"
	"isara/backend/internal/moderation"
	"isara/backend/internal/ratelimit"
)

const (
	returnURL = "isara://verification"
	// resultTimeout ends the pending status of an abandoned check. A later result still applies.
	resultTimeout = 48 * time.Hour
)

var (
	startLimit = ratelimit.Limit{Name: "idChecksPerMember", MaxCount: 10, Window: 24 * time.Hour}

	errAlreadyVerified = apperror.New(apperror.Conflict, "already_verified", "idStatus is already verified")
)

// Service starts ID checks and applies their results.
type Service struct {
	core.Dependencies
	provider   Provider
	accounts   *account.Service
	moderation *moderation.Service
}

// NewService returns a Service.
func NewService(dependencies core.Dependencies, provider Provider, accounts *account.Service, moderationService *moderation.Service) *Service {
	return &Service{Dependencies: dependencies, provider: provider, accounts: accounts, moderation: moderationService}
}

// StartCheck creates a session at the provider and sets the caller's status to pending.
func (s *Service) StartCheck(ctx context.Context, caller auth.Caller) (api.IDCheckSession, error) {
	if caller.IsVerified() {
		return api.IDCheckSession{}, errAlreadyVerified
	}
	if err := s.Limiter.Consume(ctx, startLimit, caller.ID.String()); err != nil {
		return api.IDCheckSession{}, err
	}
	checkID := uuid.New()
	sessionURL, err := s.provider.CreateSession(ctx, SessionRequest{Reference: checkID, ReturnURL: returnURL, Locale: caller.Locale})
	if err != nil {
		s.Logger.ErrorContext(ctx, "ID provider failed", "error", err)
		return api.IDCheckSession{}, apperror.New(apperror.Unavailable, "id_provider_unavailable", "ID provider created no session")
	}
	err = s.DB.RunInTransaction(ctx, func(tx *database.Tx) (err error) {
		// The result of an earlier check may have arrived during the provider's call.
		if caller.User, err = tx.LockAccount(ctx, caller.ID); err != nil {
			return err
		}
		if caller.IsVerified() {
			return errAlreadyVerified
		}
		err = tx.CreateIDCheck(ctx, database.CreateIDCheckParams{ID: checkID, UserID: caller.ID, StartedAt: s.Clock.Now()})
		if err != nil {
			return err
		}
		return tx.SetUserIDStatus(ctx, database.SetUserIDStatusParams{ID: caller.ID, IDStatus: string(api.IDStatusPending)})
	})
	return api.IDCheckSession{URL: sessionURL, ReturnURL: returnURL}, err
}

// ExpirePendingChecks fails the members whose latest check has had no result for resultTimeout.
func (s *Service) ExpirePendingChecks(ctx context.Context) error {
	return s.DB.ExpirePendingIDStatuses(ctx, s.Clock.Now().Add(-resultTimeout))
}
