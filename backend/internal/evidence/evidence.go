// Package evidence keeps identity hashes, profiles and messages where no member can erase them.
package evidence

import (
	"context"
	"time"

	"github.com/google/uuid"

	"isara/backend/internal/calendar"
	"isara/backend/internal/core"
	"isara/backend/internal/database"
)

const retentionMonths = 6

// Recorder writes evidence in the transaction of its caller.
type Recorder struct {
	core.Dependencies
}

// GetRetentionCutoff returns the latest capture time that has expired at now.
func GetRetentionCutoff(now time.Time) time.Time {
	return now.AddDate(0, -retentionMonths, 0)
}

// RecordIdentity stores the hashes of an account unless they are stored already.
func (r Recorder) RecordIdentity(ctx context.Context, tx *database.Tx, user database.User) error {
	return tx.CreateIdentity(ctx, database.CreateIdentityParams{
		UserID:     user.ID,
		EmailHash:  r.Keyring.HashEmail(user.Email),
		PersonHash: user.PersonHash,
	})
}

// CaptureProfile stores a member's hashes and last approved profile for one counterpart.
// It does nothing for a deleted account.
func (r Recorder) CaptureProfile(ctx context.Context, tx *database.Tx, userID, counterpartID uuid.UUID) error {
	user, err := tx.GetUser(ctx, userID)
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return err
	}
	if err := r.RecordIdentity(ctx, tx, user); err != nil {
		return err
	}
	params := database.CaptureProfileParams{UserID: userID, CounterpartID: counterpartID, Now: r.Clock.Now()}
	if user.DateOfBirth != nil {
		params.Age = new(int32(calendar.ComputeAge(*user.DateOfBirth, params.Now)))
	}
	return tx.CaptureProfile(ctx, params)
}

// CaptureMessages copies the messages of a connection and restarts the retention of earlier copies.
func (r Recorder) CaptureMessages(ctx context.Context, tx *database.Tx, connectionID uuid.UUID) error {
	return tx.CaptureMessages(ctx, database.CaptureMessagesParams{ConnectionID: connectionID, Now: r.Clock.Now()})
}
