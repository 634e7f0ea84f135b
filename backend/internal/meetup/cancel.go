package meetup

import (
	"context"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/database"
)

// CancelConnectionMeetups cancels the planned meetups of a connection that ends by block, ban or deletion.
// It leaves both members' timers and confirmed versions unchanged.
func (s *Service) CancelConnectionMeetups(ctx context.Context, tx *database.Tx, connectionID uuid.UUID) error {
	err := tx.EndConnectionMeetups(ctx, database.EndConnectionMeetupsParams{ConnectionID: connectionID, Now: s.Clock.Now()})
	if err != nil {
		return err
	}
	meetupIDs, err := tx.ListPlannedMeetupIDs(ctx, connectionID)
	if err != nil {
		return err
	}
	for _, meetupID := range meetupIDs {
		if err := tx.CancelMeetup(ctx, meetupID); err != nil {
			return err
		}
		userIDs, err := tx.ListMeetupParticipantIDs(ctx, meetupID)
		if err != nil {
			return err
		}
		for _, userID := range userIDs {
			s.Hub.PublishAfterCommit(tx, userID, api.Event{Type: api.EventTypeMeetup, ResourceID: meetupID})
		}
	}
	return nil
}
