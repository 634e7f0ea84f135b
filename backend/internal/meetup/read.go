package meetup

import (
	"context"
	"time"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/auth"
	"isara/backend/internal/checkin"
	"isara/backend/internal/database"
)

const (
	// openWindow is how long after its start a meetup is listed as open.
	openWindow   = 3 * 24 * time.Hour
	maxOpenCount = 50
)

// GetMeetup returns the shared plan with the caller's private side, and nothing of the partner's.
func (s *Service) GetMeetup(ctx context.Context, caller auth.Caller, meetupID uuid.UUID) (api.Meetup, error) {
	meetups, err := s.loadMeetups(ctx, caller.ID, []uuid.UUID{meetupID})
	if err != nil {
		return api.Meetup{}, err
	}
	if len(meetups) == 0 {
		return api.Meetup{}, errNotFound
	}
	return meetups[0], nil
}

// ListOpenMeetups returns the caller's upcoming and recent meetups, and every meetup with a timer.
func (s *Service) ListOpenMeetups(ctx context.Context, caller auth.Caller) ([]api.Meetup, error) {
	meetupIDs, err := s.DB.ListOpenMeetupIDs(ctx, database.ListOpenMeetupIDsParams{
		UserID: caller.ID, StartedAfter: s.Clock.Now().Add(-openWindow), RowLimit: maxOpenCount,
	})
	if err != nil {
		return nil, err
	}
	return s.loadMeetups(ctx, caller.ID, meetupIDs)
}

// loadMeetups omits the IDs that are not the member's. Its query count does not depend on len(meetupIDs).
func (s *Service) loadMeetups(ctx context.Context, userID uuid.UUID, meetupIDs []uuid.UUID) ([]api.Meetup, error) {
	rows, err := s.DB.ListMemberMeetups(ctx, database.ListMemberMeetupsParams{MeetupIds: meetupIDs, UserID: userID})
	if err != nil || len(rows) == 0 {
		return []api.Meetup{}, err
	}
	placesByVenueID, err := s.loadVenuePlaces(ctx, rows)
	if err != nil {
		return nil, err
	}
	now := s.Clock.Now()
	meetups := make([]api.Meetup, len(rows))
	meetupsByID := map[uuid.UUID]*api.Meetup{}
	ownIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		meetups[index] = convertMeetup(memberMeetup(row), placesByVenueID, now)
		meetupsByID[row.Meetup.ID], ownIDs[index] = &meetups[index], row.Meetup.ID
	}

	attempts, err := s.DB.ListLatestCheckIns(ctx, ownIDs)
	if err != nil {
		return nil, err
	}
	for _, attempt := range attempts {
		meetupsByID[attempt.MeetupID].CheckIn = new(checkin.Convert(attempt, userID, now))
	}
	timers, err := s.DB.ListSafetyTimers(ctx, database.ListSafetyTimersParams{UserID: userID, MeetupIds: ownIDs})
	if err != nil {
		return nil, err
	}
	for _, timer := range timers {
		meetupsByID[timer.MeetupID].Timer = &api.SafetyTimer{State: api.SafetyTimerState(timer.State), Deadline: timer.Deadline, AlarmID: timer.AlarmID}
	}
	shares, err := s.DB.ListMeetupShares(ctx, database.ListMeetupSharesParams{UserID: userID, MeetupIds: ownIDs})
	for _, share := range shares {
		meetup := meetupsByID[share.MeetupShare.MeetupID]
		meetup.NotifiedFriends = append(meetup.NotifiedFriends, api.NotifiedFriend{
			ID: share.MeetupShare.FriendID, Name: share.FriendName, Status: api.NotifiedFriendStatus(share.Status),
		})
	}
	return meetups, err
}

func (s *Service) loadVenuePlaces(ctx context.Context, rows []database.ListMemberMeetupsRow) (map[uuid.UUID]api.MeetupPlace, error) {
	var venueIDs []uuid.UUID
	for _, row := range rows {
		venueIDs = append(venueIDs, getValue(row.Meetup.VenueID), getValue(row.MeetupParticipant.ConfirmedVenueID))
	}
	venues, err := s.DB.ListMeetupVenues(ctx, venueIDs)
	placesByVenueID := map[uuid.UUID]api.MeetupPlace{}
	for _, venueRow := range venues {
		placesByVenueID[venueRow.ID] = convertVenue(venueRow)
	}
	return placesByVenueID, err
}

func convertVenue(venueRow database.Venue) api.MeetupPlace {
	place := api.MeetupPlace{Name: venueRow.Name, VenueID: &venueRow.ID, Address: &venueRow.Address, IsSafeVenue: venueRow.IsActive}
	if venueRow.IsActive {
		place.SafeWord = venueRow.SafeWord
	}
	return place
}

func convertMeetup(row memberMeetup, placesByVenueID map[uuid.UUID]api.MeetupPlace, now time.Time) api.Meetup {
	getPlace := func(p plan) api.MeetupPlace {
		if p.venueID == uuid.Nil {
			return api.MeetupPlace{Name: p.placeText}
		}
		return placesByVenueID[p.venueID]
	}
	participant := row.MeetupParticipant
	meetup := api.Meetup{
		ID:                row.Meetup.ID,
		ConnectionID:      row.Meetup.ConnectionID,
		State:             api.MeetupState(row.Meetup.State),
		Version:           row.Meetup.Version,
		StartsAt:          row.Meetup.StartsAt,
		Place:             getPlace(getSharedPlan(row.Meetup)),
		NeedsConfirmation: needsConfirmation(row),
		CanChange:         canChange(row.Meetup, now),
		CanSetOutcome:     canSetOutcome(row, now),
		SharesPartnerName: participant.SharesPartnerName,
		NotifiedFriends:   []api.NotifiedFriend{},
		Outcome:           (*api.MeetupOutcome)(participant.Outcome),
	}
	if participant.DoneAt != nil {
		meetup.State = api.MeetupStateDone
	}
	if participant.PartnerID != nil {
		meetup.Partner = &api.MeetupPartner{ID: *participant.PartnerID, Name: getValue(participant.PartnerName)}
	}
	if hasConfirmedPlan(participant) {
		meetup.Confirmed = &api.ConfirmedMeetup{StartsAt: *participant.ConfirmedStartsAt, Place: getPlace(getConfirmedPlan(participant))}
	}
	return meetup
}

func needsConfirmation(row memberMeetup) bool {
	switch {
	case row.MeetupParticipant.DoneAt != nil:
		return false
	case row.Meetup.State == stateCancelled:
		return hasConfirmedPlan(row.MeetupParticipant)
	default:
		return row.MeetupParticipant.ConfirmedVersion < row.Meetup.Version
	}
}
