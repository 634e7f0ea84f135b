package auth

import (
	"context"
	"crypto/rand"
	"crypto/subtle"
	"fmt"
	"math/big"
	"strings"
	"time"

	"github.com/google/uuid"

	"isara/backend/internal/apperror"
	"isara/backend/internal/core"
	"isara/backend/internal/database"
	"isara/backend/internal/i18n"
	"isara/backend/internal/notification"
	"isara/backend/internal/ratelimit"
)

const (
	codeLifetime    = 10 * time.Minute
	maxAttemptCount = 5
	// TrialDuration is how long an unverified member may browse.
	TrialDuration = 7 * 24 * time.Hour
)

var (
	hourlyEmailLimit = ratelimit.Limit{Name: "codesPerEmailHourly", MaxCount: 5, Window: time.Hour}
	dailyEmailLimit  = ratelimit.Limit{Name: "codesPerEmailDaily", MaxCount: 15, Window: 24 * time.Hour}
	requestIPLimit   = ratelimit.Limit{Name: "codesPerIP", MaxCount: 100, Window: time.Hour}
	attemptIPLimit   = ratelimit.Limit{Name: "codeAttemptsPerIP", MaxCount: 300, Window: time.Hour}

	errCodeExpired = apperror.New(apperror.Invalid, "code_expired", "no unexpired sign-in code exists for this email")
)

// Service signs members in and authenticates their sessions.
type Service struct {
	core.Dependencies
	mailer notification.Mailer
}

// NewService returns a Service.
func NewService(dependencies core.Dependencies, mailer notification.Mailer) *Service {
	return &Service{Dependencies: dependencies, mailer: mailer}
}

// SignInRequest identifies who is signing in, and from where.
type SignInRequest struct {
	Email    string
	Locale   string
	ClientIP string
}

// SendCode emails a new code, which replaces the previous one.
func (s *Service) SendCode(ctx context.Context, request SignInRequest) error {
	email, err := NormalizeEmail(request.Email)
	if err != nil {
		return err
	}
	if err := s.Limiter.Consume(ctx, requestIPLimit, request.ClientIP); err != nil {
		return err
	}
	for _, limit := range []ratelimit.Limit{hourlyEmailLimit, dailyEmailLimit} {
		if err := s.Limiter.Consume(ctx, limit, email); err != nil {
			return err
		}
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return err
	}
	code := fmt.Sprintf("%06d", number)
	err = s.DB.UpsertSignInCode(ctx, database.UpsertSignInCodeParams{
		EmailHash: s.Keyring.HashEmail(email),
		CodeHash:  s.hashCode(email, code),
		ExpiresAt: s.Clock.Now().Add(codeLifetime),
	})
	if err != nil {
		return err
	}
	err = s.mailer.SendMail(ctx, notification.Mail{
		To:      email,
		Subject: i18n.Translate(request.Locale, "auth.codeSubject", i18n.Data{"Code": code}),
		Body:    i18n.Translate(request.Locale, "auth.codeBody", i18n.Data{"Code": code}),
	})
	if err != nil {
		s.Logger.ErrorContext(ctx, "sign-in mail failed", "error", err)
		return apperror.New(apperror.Unavailable, "mail_failed", "mail server did not accept the message")
	}
	return nil
}

// VerifyCode consumes the code and returns a session token. The first sign-in creates the account.
func (s *Service) VerifyCode(ctx context.Context, request SignInRequest, code string) (string, error) {
	email, err := NormalizeEmail(request.Email)
	if err != nil {
		return "", err
	}
	if err := s.Limiter.Consume(ctx, attemptIPLimit, request.ClientIP); err != nil {
		return "", err
	}
	if err := s.consumeCode(ctx, email, strings.Join(strings.Fields(code), "")); err != nil {
		return "", err
	}
	now := s.Clock.Now()
	user, err := s.DB.UpsertUser(ctx, database.UpsertUserParams{
		ID: uuid.New(), Email: email, Locale: request.Locale, CreatedAt: now, TrialEndsAt: now.Add(TrialDuration),
		EmailHash: s.Keyring.HashEmail(email),
	})
	if err != nil {
		return "", err
	}
	return s.CreateSession(ctx, user.ID)
}

// consumeCode commits the attempt before it compares, so parallel guesses cannot exceed maxAttemptCount.
func (s *Service) consumeCode(ctx context.Context, email, code string) error {
	emailHash := s.Keyring.HashEmail(email)
	stored, err := s.DB.CountSignInAttempt(ctx, database.CountSignInAttemptParams{EmailHash: emailHash, Now: s.Clock.Now()})
	if database.IsNoRows(err) {
		return errCodeExpired
	}
	if err != nil {
		return err
	}
	if stored.AttemptCount > maxAttemptCount {
		return apperror.New(apperror.RateLimited, "code_attempts_exceeded", "attempt count exceeds maxAttemptCount %d", maxAttemptCount)
	}
	if subtle.ConstantTimeCompare(stored.CodeHash, s.hashCode(email, code)) != 1 {
		return apperror.New(apperror.Invalid, "code_incorrect", "sign-in code does not match")
	}
	deletedCount, err := s.DB.ConsumeSignInCode(ctx, database.ConsumeSignInCodeParams{EmailHash: emailHash, CodeHash: stored.CodeHash})
	if err == nil && deletedCount == 0 {
		return errCodeExpired
	}
	return err
}

func (s *Service) hashCode(email, code string) []byte {
	return s.Keyring.Hash("sign-in code", email+" "+code)
}
