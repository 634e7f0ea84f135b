package friend

import (
	"context"
	"time"

	"isara/backend/internal/api"
	"isara/backend/internal/database"
)

// SweepInterval is how often RecordIntroductionResults runs.
const SweepInterval = time.Second

// RecordIntroductionResults stores the result of each final introduction SMS on its friend, and notifies the owner of a failure.
func (s *Service) RecordIntroductionResults(ctx context.Context) error {
	return s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		rows, err := tx.RecordIntroductionResults(ctx)
		if err != nil {
			return err
		}
		for _, row := range rows {
			if !row.HasIntroductionFailed {
				s.publishChange(tx, row)
			} else if err := s.notifyOwner(ctx, tx, row, "friend.pushIntroductionFailed"); err != nil {
				return err
			}
		}
		return nil
	})
}

func (s *Service) publishChange(tx *database.Tx, row database.TrustedFriend) {
	s.Hub.PublishAfterCommit(tx, row.OwnerID, api.Event{Type: api.EventTypeFriend, ResourceID: row.ID})
}
