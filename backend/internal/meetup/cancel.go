package meetup

import (
	"context"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/auth"
	"isara/backend/internal/database"
)

// CancelMeetup cancels a planned meetup and disarms the caller's timer. For a meetup that is already
// cancelled it only confirms the cancellation. Either way the caller's notified friends are told once.
func (s *Service) CancelMeetup(ctx context.Context, caller auth.Caller, meetupID uuid.UUID) (api.Meetup, error) {
	return s.modifyMeetup(ctx, caller, meetupID, func(tx *database.Tx, row memberMeetup) error {
		switch row.Meetup.State {
		case statePlanned:
			if err := s.cancelSharedPlan(ctx, tx, row.Meetup, caller.ID); err != nil {
				return err
			}
			if err := tx.DisarmSafetyTimer(ctx, database.DisarmSafetyTimerParams{MeetupID: meetupID, UserID: caller.ID}); err != nil {
				return err
			}
		case stateCancelled:
		default:
			return errClosed
		}
		if hasConfirmedPlan(row.MeetupParticipant) {
			if err := s.shareCancellation(ctx, tx, row.MeetupParticipant); err != nil {
				return err
			}
		}
		return tx.ConfirmMeetupCancellation(ctx, database.ConfirmMeetupCancellationParams{MeetupID: meetupID, UserID: caller.ID})
	})
}

// CancelConnectionMeetups cancels the planned meetups of a connection that ends by block, ban or deletion.
// To each member it looks like a cancellation by the other: timers and confirmed versions are unchanged.
// tx must already hold the lock on the connection's row.
func (s *Service) CancelConnectionMeetups(ctx context.Context, tx *database.Tx, connectionID uuid.UUID) error {
	meetups, err := tx.EndConnectionMeetups(ctx, database.EndConnectionMeetupsParams{ConnectionID: connectionID, Now: s.Clock.Now()})
	if err != nil {
		return err
	}
	for _, meetup := range meetups {
		if meetup.State != statePlanned {
			continue
		}
		if err := s.cancelSharedPlan(ctx, tx, meetup, uuid.Nil); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) cancelSharedPlan(ctx context.Context, tx *database.Tx, meetup database.Meetup, actorID uuid.UUID) error {
	if err := tx.CancelMeetup(ctx, meetup.ID); err != nil {
		return err
	}
	if err := tx.DeleteIncompleteCheckIns(ctx, meetup.ID); err != nil {
		return err
	}
	return s.announcePlan(ctx, tx, meetup.ID, meetup.StartsAt, actorID)
}
