package companion

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/auth"
	"isara/backend/internal/core"
	"isara/backend/internal/database"
	"isara/backend/internal/ratelimit"
)

// sessionIdleTimeout ends a session that the app never ended, such as after a crash or a flat battery.
const sessionIdleTimeout = 30 * time.Minute

var sessionLimit = ratelimit.Limit{Name: "companionSessionsPerMember", MaxCount: 60, Window: time.Hour}

// Service runs talks with the companion.
type Service struct {
	core.Dependencies
	model Model
}

// NewService returns a Service. With a nil model, every reply is refused as unavailable.
func NewService(dependencies core.Dependencies, model Model) *Service {
	return &Service{Dependencies: dependencies, model: model}
}

// StartSession creates a session, or returns the caller's session with the requested ID.
func (s *Service) StartSession(ctx context.Context, caller auth.Caller, request api.StartCompanionSessionJSONRequestBody) (api.CompanionSession, error) {
	if err := s.Limiter.Consume(ctx, sessionLimit, caller.ID.String()); err != nil {
		return api.CompanionSession{}, err
	}
	id := uuid.New()
	if request.ID != nil {
		id = *request.ID
	}
	session, err := s.DB.CreateCompanionSession(ctx, database.CreateCompanionSessionParams{
		ID: id, UserID: caller.ID, Topic: (*string)(request.Topic), Now: s.Clock.Now(),
	})
	if err != nil {
		return api.CompanionSession{}, mapMissingSession(err)
	}
	return api.CompanionSession{ID: session.ID, Topic: (*api.CompanionTopic)(session.Topic), StartedAt: session.StartedAt}, nil
}

// EndSession ends the caller's session and adds its timeline entry. It is idempotent.
func (s *Service) EndSession(ctx context.Context, caller auth.Caller, sessionID uuid.UUID) error {
	return s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		session, err := tx.EndCompanionSession(ctx, database.EndCompanionSessionParams{ID: sessionID, UserID: caller.ID, Now: s.Clock.Now()})
		if err != nil {
			return mapMissingSession(err)
		}
		return addTimelineEntry(ctx, tx, session)
	})
}

// EndIdleSessions ends each session at its last activity once sessionIdleTimeout has passed.
func (s *Service) EndIdleSessions(ctx context.Context) error {
	return s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		sessions, err := tx.EndIdleCompanionSessions(ctx, s.Clock.Now().Add(-sessionIdleTimeout))
		if err != nil {
			return err
		}
		for _, session := range sessions {
			if err := addTimelineEntry(ctx, tx, session); err != nil {
				return err
			}
		}
		return nil
	})
}

func addTimelineEntry(ctx context.Context, tx *database.Tx, session database.CompanionSession) error {
	return tx.UpsertTimelineEntry(ctx, database.UpsertTimelineEntryParams{
		UserID: session.UserID, Type: "companion", RefID: session.ID, OccurredAt: session.StartedAt,
	})
}

func mapMissingSession(err error) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return apperror.NewNotFound("companion session")
	}
	return err
}
