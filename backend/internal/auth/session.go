package auth

import (
	"context"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/database"
)

const (
	// SessionIdleTimeout counts from the last use, so the token itself carries no expiry.
	SessionIdleTimeout = 90 * 24 * time.Hour
	// sessionTouchInterval bounds how often a request writes last_used_at.
	sessionTouchInterval = time.Hour
	tokenKeyPurpose      = "session token"
)

var (
	errUnauthenticated = apperror.New(apperror.Unauthenticated, "unauthenticated", "session token is missing, invalid or revoked")
	errAccountDeleted  = apperror.New(apperror.Unauthenticated, "account_deleted", "the account of this session was deleted")
)

// CreateSession stores a session and returns the JWT that names it.
func (s *Service) CreateSession(ctx context.Context, userID uuid.UUID) (string, error) {
	sessionID := uuid.New()
	err := s.DB.CreateSession(ctx, database.CreateSessionParams{ID: sessionID, UserID: userID, LastUsedAt: s.Clock.Now()})
	if err != nil {
		return "", err
	}
	token := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{ID: sessionID.String()})
	return token.SignedString(s.Keyring.DeriveKey(tokenKeyPurpose))
}

// Authenticate resolves a session token to its caller.
func (s *Service) Authenticate(ctx context.Context, token string) (Caller, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.Keyring.DeriveKey(tokenKeyPurpose), nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{"HS256"})); err != nil {
		return Caller{}, errUnauthenticated
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return Caller{}, errUnauthenticated
	}
	return s.LoadCaller(ctx, sessionID)
}

// LoadCaller returns the current state of a session's member, and extends the session.
func (s *Service) LoadCaller(ctx context.Context, sessionID uuid.UUID) (Caller, error) {
	now := s.Clock.Now()
	row, err := s.DB.GetSessionUser(ctx, database.GetSessionUserParams{ID: sessionID, UsedAfter: now.Add(-SessionIdleTimeout)})
	if database.IsNoRows(err) {
		return Caller{}, s.getEndedSessionError(ctx, sessionID)
	}
	if err != nil {
		return Caller{}, err
	}
	if now.Sub(row.LastUsedAt) >= sessionTouchInterval {
		if err := s.DB.TouchSession(ctx, database.TouchSessionParams{ID: sessionID, LastUsedAt: now}); err != nil {
			return Caller{}, err
		}
	}
	return Caller{User: row.User, SessionID: sessionID}, nil
}

// getEndedSessionError distinguishes a deletion, after which the app clears the device, from a revocation or expiry.
func (s *Service) getEndedSessionError(ctx context.Context, sessionID uuid.UUID) error {
	isAccountDeleted, err := s.DB.IsDeletedAccountSession(ctx, sessionID)
	switch {
	case err != nil:
		return err
	case isAccountDeleted:
		return errAccountDeleted
	}
	return errUnauthenticated
}

// RevokeSession ends the caller's session and drops its push token.
func (s *Service) RevokeSession(ctx context.Context, caller Caller) error {
	defer s.revalidateSockets(caller.ID)
	return s.DB.DeleteSession(ctx, caller.SessionID)
}

// RevokeAllSessions ends every session of the caller.
func (s *Service) RevokeAllSessions(ctx context.Context, caller Caller) error {
	defer s.revalidateSockets(caller.ID)
	return s.DB.DeleteUserSessions(ctx, caller.ID)
}

// revalidateSockets closes the sockets of a revoked session without waiting for their heartbeat.
func (s *Service) revalidateSockets(userID uuid.UUID) {
	s.Hub.Publish(userID, api.Event{Type: api.EventTypeAccount, ResourceID: userID})
}

// DeleteExpired removes expired sessions and sign-in codes.
func (s *Service) DeleteExpired(ctx context.Context) error {
	now := s.Clock.Now()
	if err := s.DB.DeleteExpiredSessions(ctx, now.Add(-SessionIdleTimeout)); err != nil {
		return err
	}
	if err := s.DB.DeleteExpiredDeletedAccountSessions(ctx, now.Add(-SessionIdleTimeout)); err != nil {
		return err
	}
	return s.DB.DeleteExpiredSignInCodes(ctx, now)
}
