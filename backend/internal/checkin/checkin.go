// Package checkin implements the joint check-in of two members at a safe venue.
package checkin

import (
	"context"
	"math"
	"time"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/auth"
	"isara/backend/internal/core"
	"isara/backend/internal/database"
	"isara/backend/internal/venue"
)

// scanWindow is the longest time between the two scans of an attempt, inclusive.
const scanWindow = 10 * time.Minute

// Service implements the check-in rules.
type Service struct {
	core.Dependencies
	venues *venue.Service
}

// NewService returns a Service.
func NewService(dependencies core.Dependencies, venues *venue.Service) *Service {
	return &Service{Dependencies: dependencies, venues: venues}
}

// RecordScan starts an attempt, or completes the partner's. A repeated scan returns the attempt unchanged.
func (s *Service) RecordScan(ctx context.Context, caller auth.Caller, scan api.CheckInScan) (api.CheckIn, error) {
	venueID, err := s.validateScan(ctx, caller, scan)
	if err != nil {
		return api.CheckIn{}, err
	}
	var attempt database.CheckIn
	var now time.Time
	err = s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		meetupID, err := s.lockMeetupAtVenue(ctx, tx, caller.ID, venueID, scan.MeetupID)
		if err != nil {
			return err
		}
		now = s.Clock.Now()
		latest, err := tx.ListLatestCheckIns(ctx, []uuid.UUID{meetupID})
		if err != nil {
			return err
		}
		switch {
		case len(latest) == 0 || getState(latest[0], now) == api.CheckInStateExpired:
			attempt, err = tx.StartCheckIn(ctx, database.StartCheckInParams{
				MeetupID: meetupID, VenueID: venueID, FirstUserID: &caller.ID, FirstScannedAt: now, ExpiresAt: now.Add(scanWindow),
			})
		case latest[0].CompletedAt != nil || isStartedBy(latest[0], caller.ID):
			attempt = latest[0]
			return nil
		default:
			attempt, err = completeAttempt(ctx, tx, latest[0], now)
		}
		if err != nil {
			return err
		}
		return s.publishAttempt(ctx, tx, attempt)
	})
	return Convert(attempt, caller.ID, now), err
}

func completeAttempt(ctx context.Context, tx *database.Tx, attempt database.CheckIn, now time.Time) (database.CheckIn, error) {
	if err := tx.MarkMeetupCheckedIn(ctx, attempt.MeetupID); err != nil {
		return attempt, err
	}
	return tx.CompleteCheckIn(ctx, database.CompleteCheckInParams{ID: attempt.ID, CompletedAt: &now})
}

// publishAttempt tells both members, and adds a complete attempt to their timelines.
func (s *Service) publishAttempt(ctx context.Context, tx *database.Tx, attempt database.CheckIn) error {
	participants, err := tx.ListMeetupParticipants(ctx, attempt.MeetupID)
	if err != nil {
		return err
	}
	for _, participant := range participants {
		s.Hub.PublishAfterCommit(tx, participant.ID, api.Event{Type: api.EventTypeCheckinScan, ResourceID: attempt.MeetupID})
		if attempt.CompletedAt == nil {
			continue
		}
		err := tx.UpsertTimelineEntry(ctx, database.UpsertTimelineEntryParams{
			UserID: participant.ID, Type: "checkin", RefID: attempt.ID, OccurredAt: *attempt.CompletedAt,
		})
		if err != nil {
			return err
		}
	}
	return nil
}

// Convert returns an attempt as viewerID sees it at the given time.
func Convert(attempt database.CheckIn, viewerID uuid.UUID, now time.Time) api.CheckIn {
	checkIn := api.CheckIn{
		ID:                attempt.ID,
		MeetupID:          attempt.MeetupID,
		VenueID:           attempt.VenueID,
		State:             getState(attempt, now),
		IsStartedByCaller: isStartedBy(attempt, viewerID),
		CompletedAt:       attempt.CompletedAt,
	}
	if checkIn.State == api.CheckInStateWaiting {
		checkIn.RemainingSeconds = int(math.Ceil(attempt.ExpiresAt.Sub(now).Seconds()))
	}
	return checkIn
}

func getState(attempt database.CheckIn, now time.Time) api.CheckInState {
	switch {
	case attempt.CompletedAt != nil:
		return api.CheckInStateComplete
	case now.After(attempt.ExpiresAt):
		return api.CheckInStateExpired
	default:
		return api.CheckInStateWaiting
	}
}

func isStartedBy(attempt database.CheckIn, userID uuid.UUID) bool {
	return attempt.FirstUserID != nil && *attempt.FirstUserID == userID
}
