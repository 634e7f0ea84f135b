package account

import (
	"context"
	"time"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/auth"
	"isara/backend/internal/database"
)

// openAlarmMaxAge bounds how long an alarm that was never ended prevents deletion.
const openAlarmMaxAge = 24 * time.Hour

// DeleteAccount deletes the caller's rows and photo files, apart from the exceptions in docs/privacy.md.
func (s *Service) DeleteAccount(ctx context.Context, caller auth.Caller) error {
	var storageKeys []string
	err := s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		user, err := tx.LockAccountForDeletion(ctx, caller.ID)
		if database.IsNoRows(err) {
			return nil // A concurrent request has deleted it.
		}
		if err != nil {
			return err
		}
		if err := s.checkDeletionBlockers(ctx, tx, user.ID); err != nil {
			return err
		}
		photos, err := tx.ListAccountPhotos(ctx, user.ID)
		if err != nil {
			return err
		}
		for _, photo := range photos {
			storageKeys = append(storageKeys, photo.StorageKey)
		}
		if err := s.moderation.PrepareAccountDeletion(ctx, tx, user); err != nil {
			return err
		}
		err = tx.CreateDeletedAccountSessions(ctx, database.CreateDeletedAccountSessionsParams{UserID: user.ID, DeletedAt: s.Clock.Now()})
		if err != nil {
			return err
		}
		s.Hub.PublishAfterCommit(tx, user.ID, api.Event{Type: api.EventTypeAccount, ResourceID: user.ID})
		return tx.DeleteUser(ctx, user.ID)
	})
	if err != nil {
		return err
	}
	// The account is gone either way, and the scan for orphaned files removes what a failure leaves.
	if err := s.photos.DeleteUnreferencedFiles(context.WithoutCancel(ctx), storageKeys); err != nil {
		s.Logger.ErrorContext(ctx, "photo file deletion failed", "error", err)
	}
	return nil
}

// checkDeletionBlockers keeps a deletion from silently disarming a timer or revoking the alerts of an open alarm.
func (s *Service) checkDeletionBlockers(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	blockers, err := tx.GetDeletionBlockers(ctx, database.GetDeletionBlockersParams{
		UserID: userID, ReceivedAfter: s.Clock.Now().Add(-openAlarmMaxAge),
	})
	switch {
	case err != nil:
		return err
	case blockers.HasArmedTimer:
		return apperror.New(apperror.Conflict, "deletion_timer_armed", "a safety timer is armed")
	case blockers.HasOpenAlarm:
		return apperror.New(apperror.Conflict, "deletion_alarm_open", "an alarm from the last %s is open", openAlarmMaxAge)
	}
	return nil
}
