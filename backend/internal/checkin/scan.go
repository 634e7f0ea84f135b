package checkin

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/auth"
	"isara/backend/internal/database"
	"isara/backend/internal/ratelimit"
	"isara/backend/internal/venue"
)

// repeatWindow is how long after a complete check-in a further scan returns that check-in.
const repeatWindow = 12 * time.Hour

var wrongCodeLimit = ratelimit.Limit{Name: "wrongVenueCodesPerMember", MaxCount: 10, Window: 10 * time.Minute}

var (
	errNoMeetup     = apperror.New(apperror.NotFound, "checkin_no_meetup", "caller has no planned meetup at the venue")
	errNoConnection = apperror.New(apperror.NotFound, "checkin_no_connection", "caller has no active connection")
	errNoVenue      = apperror.New(apperror.Invalid, "invalid_request", "typed digits need a meetupId or a venueId")
	errRateLimited  = apperror.New(apperror.RateLimited, "checkin_rate_limited",
		"more than %d wrong codes in %s", wrongCodeLimit.MaxCount, wrongCodeLimit.Window)
)

// validateScan returns the ID of the venue whose valid code the scan holds.
func (s *Service) validateScan(ctx context.Context, caller auth.Caller, scan api.CheckInScan) (uuid.UUID, error) {
	code, err := venue.ParseCode(scan.Code)
	if err != nil {
		return uuid.Nil, err
	}
	venueRow, err := s.loadExpectedVenue(ctx, caller, scan, code)
	if err != nil {
		return uuid.Nil, err
	}
	// Counting first and refunding a valid code keeps concurrent guesses within the limit.
	err = s.Limiter.Consume(ctx, wrongCodeLimit, caller.ID.String())
	if apperror.HasKind(err, apperror.RateLimited) {
		return uuid.Nil, errRateLimited
	}
	if err != nil {
		return uuid.Nil, err
	}
	if err := venue.ValidateCode(venueRow, code, s.Clock.Now()); err != nil {
		return uuid.Nil, err
	}
	return venueRow.ID, s.Limiter.Refund(ctx, wrongCodeLimit, caller.ID.String())
}

// loadExpectedVenue returns the venue of the named meetup, else the named venue, else the venue of the QR payload.
func (s *Service) loadExpectedVenue(ctx context.Context, caller auth.Caller, scan api.CheckInScan, code venue.Code) (database.Venue, error) {
	venueID := cmp.Or(scan.VenueID, code.VenueID)
	if scan.MeetupID != nil {
		row, err := s.DB.GetMemberMeetup(ctx, database.GetMemberMeetupParams{MeetupID: *scan.MeetupID, UserID: caller.ID})
		if err != nil && !database.IsNoRows(err) {
			return database.Venue{}, err
		}
		if venueID = row.Meetup.VenueID; venueID == nil {
			return database.Venue{}, errNoMeetup
		}
	}
	if venueID == nil {
		return database.Venue{}, errNoVenue
	}
	return s.venues.LoadVenue(ctx, *venueID)
}

// lockMeetupAtVenue serializes the scans of a meetup with each other and with its changes.
func (s *Service) lockMeetupAtVenue(ctx context.Context, tx *database.Tx, userID, venueID uuid.UUID, meetupID *uuid.UUID) (uuid.UUID, error) {
	now := s.Clock.Now()
	params := database.FindCheckInMeetupIDParams{
		UserID: userID, VenueID: venueID, MeetupID: meetupID, Now: now, CompletedAfter: now.Add(-repeatWindow),
	}
	foundID, err := tx.FindCheckInMeetupID(ctx, params)
	if err == nil {
		err = tx.LockMeetup(ctx, foundID)
	}
	if err == nil {
		// The meetup may have been moved or cancelled while this transaction waited for the lock.
		params.MeetupID = &foundID
		_, err = tx.FindCheckInMeetupID(ctx, params)
	}
	if !database.IsNoRows(err) {
		return foundID, err
	}
	hasConnection, err := tx.HasConnectionForCheckIn(ctx, userID)
	switch {
	case err != nil:
		return uuid.Nil, err
	case hasConnection:
		return uuid.Nil, errNoMeetup
	default:
		return uuid.Nil, errNoConnection
	}
}
