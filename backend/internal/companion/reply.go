package companion

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/auth"
	"isara/backend/internal/database"
	"isara/backend/internal/ratelimit"
)

// replyTimeout is shorter than the HTTP server's write timeout, so the final event can always be sent.
const replyTimeout = time.Minute

var replyLimits = []ratelimit.Limit{
	{Name: "companionRepliesPerMinute", MaxCount: 20, Window: time.Minute},
	{Name: "companionRepliesPerDay", MaxCount: 500, Window: 24 * time.Hour},
}

var (
	errUnavailable  = apperror.New(apperror.Unavailable, "companion_unavailable", "AI service gave no complete reply")
	errSessionEnded = apperror.New(apperror.Conflict, "companion_session_ended", "companion session has ended")
)

// StreamReply passes each part of the reply to writeText. Cancelling ctx cancels the request to the model.
func (s *Service) StreamReply(ctx context.Context, caller auth.Caller, sessionID uuid.UUID, request api.CompanionReplyRequest, writeText func(text string) error) error {
	session, err := s.admitReply(ctx, caller, sessionID)
	if err != nil {
		return err
	}
	helplines, err := s.DB.ListHelplines(ctx)
	if err != nil {
		return err
	}
	locale := caller.Locale
	if request.Locale != nil {
		locale = string(*request.Locale)
	}
	messages, err := buildModelMessages(newPromptData(locale, session.Topic, helplines), request.Messages)
	if err != nil {
		return err
	}
	modelErr := s.callModel(ctx, messages, newPhoneFilter(helplines, writeText))
	// The durable write follows the reply, so that it does not delay the first token.
	touchErr := s.DB.TouchCompanionSession(context.WithoutCancel(ctx), database.TouchCompanionSessionParams{ID: session.ID, Now: s.Clock.Now()})
	if touchErr != nil {
		s.Logger.ErrorContext(ctx, "update last_active_at of companion session", "error", touchErr)
	}
	return modelErr
}

func (s *Service) admitReply(ctx context.Context, caller auth.Caller, sessionID uuid.UUID) (database.CompanionSession, error) {
	session, err := s.DB.GetCompanionSession(ctx, database.GetCompanionSessionParams{ID: sessionID, UserID: caller.ID})
	if err != nil {
		return session, mapMissingSession(err)
	}
	if session.EndedAt != nil {
		return session, errSessionEnded
	}
	for _, limit := range replyLimits {
		if err := s.Limiter.Consume(ctx, limit, caller.ID.String()); err != nil {
			return session, err
		}
	}
	return session, nil
}

func (s *Service) callModel(ctx context.Context, messages []Message, filter *phoneFilter) error {
	if s.model == nil {
		return errUnavailable
	}
	modelCtx, cancel := context.WithTimeout(ctx, replyTimeout)
	defer cancel()
	err := s.model.StreamReply(modelCtx, messages, filter.filterText)
	if err == nil {
		err = filter.flushText()
	}
	if err == nil {
		return nil
	}
	if hasClientLeft := ctx.Err() != nil; !hasClientLeft {
		level := slog.LevelWarn
		if errors.Is(err, ErrModelMisconfigured) {
			level = slog.LevelError
		}
		s.Logger.Log(ctx, level, "companion reply failed", "error", err)
	}
	return errUnavailable
}
