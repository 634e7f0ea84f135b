package meetup

import (
	"context"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/auth"
	"isara/backend/internal/database"
)

const (
	firstVersion     = 1
	maxUpcomingCount = 5
)

// CreateMeetup plans a meetup and confirms it for the caller. Repeating an ID updates that meetup,
// because the member may have edited her input after a lost response.
func (s *Service) CreateMeetup(ctx context.Context, caller auth.Caller, input api.NewMeetup) (api.Meetup, error) {
	requested, err := parsePlan(input.Plan)
	if err != nil {
		return api.Meetup{}, err
	}
	precautions := getValue(input.Precautions)
	var isInserted bool
	err = s.DB.RunInTransaction(ctx, func(tx *database.Tx) (err error) {
		isInserted, err = s.insertMeetup(ctx, tx, caller, input, requested)
		if err != nil || !isInserted {
			return err
		}
		row, err := loadMemberMeetup(ctx, tx.Queries, caller.ID, input.ID)
		if err != nil {
			return err
		}
		if err := s.announcePlan(ctx, tx, input.ID, requested.startsAt, caller.ID); err != nil {
			return err
		}
		return s.confirmPlan(ctx, tx, caller, row.MeetupParticipant, requested, precautions)
	})
	if err != nil {
		return api.Meetup{}, err
	}
	if !isInserted {
		return s.UpdateMeetup(ctx, caller, input.ID, api.MeetupUpdate{Version: firstVersion, Plan: input.Plan, Precautions: precautions})
	}
	return s.GetMeetup(ctx, caller, input.ID)
}

func (s *Service) insertMeetup(ctx context.Context, tx *database.Tx, caller auth.Caller, input api.NewMeetup, requested plan) (isInserted bool, err error) {
	partner, err := loadPartner(ctx, tx.Queries, caller.ID, input.ConnectionID)
	if err != nil {
		return false, err
	}
	now := s.Clock.Now()
	if err := requested.validate(ctx, tx.Queries, plan{}, now); err != nil {
		return false, err
	}
	rowCount, err := tx.CreateMeetup(ctx, database.CreateMeetupParams{
		ID: input.ID, OwnerID: &caller.ID, ConnectionID: input.ConnectionID, CreatedAt: now,
		VenueID: omitZero(requested.venueID), PlaceText: requested.placeText, StartsAt: requested.startsAt,
	})
	if err != nil || rowCount == 0 {
		return false, err
	}
	upcomingCount, err := tx.CountUpcomingMeetups(ctx, database.CountUpcomingMeetupsParams{ConnectionID: input.ConnectionID, Now: now})
	if err != nil {
		return false, err
	}
	if upcomingCount > maxUpcomingCount {
		return false, apperror.New(apperror.Conflict, "meetup_limit", "connection already has %d upcoming meetups", maxUpcomingCount)
	}
	for userID, partnerID := range map[uuid.UUID]uuid.UUID{caller.ID: partner.UserID, partner.UserID: caller.ID} {
		err := tx.CreateMeetupParticipant(ctx, database.CreateMeetupParticipantParams{MeetupID: input.ID, UserID: userID, PartnerID: partnerID})
		if err != nil {
			return false, err
		}
	}
	return true, nil
}

func loadPartner(ctx context.Context, queries *database.Queries, userID, connectionID uuid.UUID) (database.GetMeetupPartnerRow, error) {
	partner, err := queries.GetMeetupPartner(ctx, database.GetMeetupPartnerParams{ConnectionID: connectionID, UserID: userID})
	if database.IsNoRows(err) {
		return partner, apperror.NewNotFound("connection")
	}
	return partner, err
}

// UpdateMeetup confirms a plan for the caller, after making it the shared plan if it differs.
func (s *Service) UpdateMeetup(ctx context.Context, caller auth.Caller, meetupID uuid.UUID, input api.MeetupUpdate) (api.Meetup, error) {
	requested, err := parsePlan(input.Plan)
	if err != nil {
		return api.Meetup{}, err
	}
	return s.modifyMeetup(ctx, caller, meetupID, func(tx *database.Tx, row memberMeetup) error {
		if row.Meetup.State == stateCancelled {
			return errClosed
		}
		if requested != getSharedPlan(row.Meetup) {
			if err := s.changePlan(ctx, tx, caller, row.Meetup, requested, input.Version); err != nil {
				return err
			}
		}
		return s.confirmPlan(ctx, tx, caller, row.MeetupParticipant, requested, input.Precautions)
	})
}

func (s *Service) changePlan(ctx context.Context, tx *database.Tx, caller auth.Caller, meetup database.Meetup, requested plan, seenVersion int32) error {
	now := s.Clock.Now()
	if !canChange(meetup, now) {
		return errClosed
	}
	if seenVersion != meetup.Version {
		return apperror.New(apperror.Conflict, "meetup_changed", "version is %d, expected %d", seenVersion, meetup.Version)
	}
	if err := requested.validate(ctx, tx.Queries, getSharedPlan(meetup), now); err != nil {
		return err
	}
	err := tx.ChangeMeetup(ctx, database.ChangeMeetupParams{
		ID: meetup.ID, VenueID: omitZero(requested.venueID), PlaceText: requested.placeText, StartsAt: requested.startsAt,
	})
	if err != nil {
		return err
	}
	if err := tx.DeleteIncompleteCheckIns(ctx, meetup.ID); err != nil {
		return err
	}
	// A member who had marked the meetup done would not notice that it was moved to a later date.
	if requested.startsAt.After(now) {
		if err := tx.ClearMeetupOutcomes(ctx, meetup.ID); err != nil {
			return err
		}
	}
	return s.announcePlan(ctx, tx, meetup.ID, requested.startsAt, caller.ID)
}

// confirmPlan copies the shared plan to the caller's side. participant holds that side as it was before.
func (s *Service) confirmPlan(ctx context.Context, tx *database.Tx, caller auth.Caller, participant database.MeetupParticipant, confirmed plan, precautions api.MeetupPrecautions) error {
	draft := messageDraft{participant: participant, plan: confirmed, sharesPartnerName: getValue(precautions.SharesPartnerName)}
	if err := s.sharePlan(ctx, tx, draft, getValue(precautions.NotifiedFriendIds)); err != nil {
		return err
	}
	err := tx.ConfirmMeetup(ctx, database.ConfirmMeetupParams{
		MeetupID: participant.MeetupID, UserID: caller.ID, SharesPartnerName: draft.sharesPartnerName,
	})
	if err != nil || precautions.TimerDeadline == nil {
		return err
	}
	if !precautions.TimerDeadline.After(confirmed.startsAt) {
		return apperror.New(apperror.Invalid, "timer_before_start", "timerDeadline must be after startsAt")
	}
	return s.timers.ArmTimerInTransaction(ctx, tx, caller, participant.MeetupID, *precautions.TimerDeadline)
}
