// Package ratelimit counts requests in fixed windows in PostgreSQL, so limits hold across instances and without Redis.
package ratelimit

import (
	"context"
	"time"

	"github.com/jonboulle/clockwork"

	"isara/backend/internal/apperror"
	"isara/backend/internal/database"
	"isara/backend/internal/keys"
)

// Limit allows MaxCount requests per Window for each subject.
type Limit struct {
	Name     string
	MaxCount int32
	Window   time.Duration
}

// Limiter enforces limits. It stores subjects only as keyed hashes.
type Limiter struct {
	db      *database.DB
	clock   clockwork.Clock
	keyring keys.Keyring
}

// NewLimiter returns a Limiter.
func NewLimiter(db *database.DB, clock clockwork.Clock, keyring keys.Keyring) *Limiter {
	return &Limiter{db: db, clock: clock, keyring: keyring}
}

// Consume counts one request and returns a RateLimited error past the limit.
func (l *Limiter) Consume(ctx context.Context, limit Limit, subject string) error {
	return l.consume(ctx, l.db.Queries, limit, subject)
}

// ConsumeInTransaction is Consume for a request that counts only if tx commits.
func (l *Limiter) ConsumeInTransaction(ctx context.Context, tx *database.Tx, limit Limit, subject string) error {
	return l.consume(ctx, tx.Queries, limit, subject)
}

func (l *Limiter) consume(ctx context.Context, queries *database.Queries, limit Limit, subject string) error {
	now := l.clock.Now()
	requestCount, err := queries.IncrementRateLimit(ctx, database.IncrementRateLimitParams{
		KeyHash:  l.hashKey(limit, subject),
		Now:      now,
		ResetsAt: now.Add(limit.Window),
	})
	if err != nil {
		return err
	}
	if requestCount > limit.MaxCount {
		return apperror.New(apperror.RateLimited, "rate_limited",
			"limit %s of %d per %s exceeded", limit.Name, limit.MaxCount, limit.Window)
	}
	return nil
}

// Refund takes back one consumed request, for a limit that counts only failed attempts.
func (l *Limiter) Refund(ctx context.Context, limit Limit, subject string) error {
	return l.db.DecrementRateLimit(ctx, l.hashKey(limit, subject))
}

func (l *Limiter) hashKey(limit Limit, subject string) []byte {
	return l.keyring.Hash("rate limit "+limit.Name, subject)
}

// DeleteExpired removes the counters of elapsed windows.
func (l *Limiter) DeleteExpired(ctx context.Context) error {
	return l.db.DeleteExpiredRateLimits(ctx, l.clock.Now())
}
