// Package safetytimer raises an alarm for a member who does not confirm by her deadline.
package safetytimer

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"isara/backend/internal/alarm"
	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/auth"
	"isara/backend/internal/core"
	"isara/backend/internal/database"
)

const (
	// SweepInterval is the period of FireDueTimers.
	SweepInterval = time.Second
	// maxDuration bounds a deadline, counted from the later of now and the start of the meetup.
	maxDuration = 24 * time.Hour
)

var (
	errFired        = apperror.New(apperror.Conflict, "timer_fired", "timer has fired and its alarm is open")
	errDeadlinePast = apperror.New(apperror.Invalid, "timer_deadline_past", "deadline must be in the future")
	errDeadlineFar  = apperror.New(apperror.Invalid, "timer_deadline_far", "deadline exceeds maxDuration %s", maxDuration)
)

// Service implements the timer rules. Timers are rows in PostgreSQL and do not involve Redis.
type Service struct {
	core.Dependencies
	alarms *alarm.Service
}

// NewService returns a Service.
func NewService(dependencies core.Dependencies, alarms *alarm.Service) *Service {
	return &Service{Dependencies: dependencies, alarms: alarms}
}

// ArmTimer arms the caller's timer for a meetup or moves its deadline.
func (s *Service) ArmTimer(ctx context.Context, caller auth.Caller, meetupID uuid.UUID, deadline time.Time) error {
	return s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		return s.ArmTimerInTransaction(ctx, tx, caller, meetupID, deadline)
	})
}

// ArmTimerInTransaction is ArmTimer as part of a larger write.
func (s *Service) ArmTimerInTransaction(ctx context.Context, tx *database.Tx, caller auth.Caller, meetupID uuid.UUID, deadline time.Time) error {
	row, err := tx.GetMemberMeetup(ctx, database.GetMemberMeetupParams{MeetupID: meetupID, UserID: caller.ID})
	if database.IsNoRows(err) {
		return apperror.NewNotFound("meetup")
	}
	if err != nil {
		return err
	}
	// The confirmed start takes precedence, so the other member cannot narrow the range by moving the meetup.
	startsAt := row.Meetup.StartsAt
	if row.MeetupParticipant.ConfirmedStartsAt != nil {
		startsAt = *row.MeetupParticipant.ConfirmedStartsAt
	}
	if err := validateDeadline(deadline, startsAt, s.Clock.Now()); err != nil {
		return err
	}
	if err := tx.DeleteSettledSafetyTimers(ctx, caller.ID); err != nil {
		return err
	}
	rowCount, err := tx.ArmSafetyTimer(ctx, database.ArmSafetyTimerParams{MeetupID: meetupID, UserID: caller.ID, Deadline: deadline})
	if err != nil {
		return err
	}
	if rowCount == 0 {
		return errFired
	}
	s.publishChange(tx, caller.ID, meetupID)
	return nil
}

func validateDeadline(deadline, startsAt, now time.Time) error {
	switch {
	case !deadline.After(now):
		return errDeadlinePast
	case deadline.Sub(now) > maxDuration && deadline.Sub(startsAt) > maxDuration:
		return errDeadlineFar
	default:
		return nil
	}
}

// DisarmTimer succeeds only if no timer of the meetup is armed or has an open alarm afterwards.
func (s *Service) DisarmTimer(ctx context.Context, caller auth.Caller, meetupID uuid.UUID) error {
	return s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		if err := tx.DisarmSafetyTimer(ctx, database.DisarmSafetyTimerParams{MeetupID: meetupID, UserID: caller.ID}); err != nil {
			return err
		}
		firedTimers, err := tx.ListSafetyTimers(ctx, database.ListSafetyTimersParams{UserID: caller.ID, MeetupIds: []uuid.UUID{meetupID}})
		if err != nil {
			return err
		}
		if len(firedTimers) > 0 {
			return errFired
		}
		s.publishChange(tx, caller.ID, meetupID)
		return nil
	})
}

// FireDueTimers creates one alarm for each overdue timer. A timer that fails stays armed and delays no other.
func (s *Service) FireDueTimers(ctx context.Context) error {
	ctx = database.WithAlarmPool(ctx)
	timers, err := s.DB.ListDueSafetyTimers(ctx, s.Clock.Now())
	for _, timer := range timers {
		fireErr := s.DB.RunInTransaction(ctx, func(tx *database.Tx) error { return s.fireTimer(ctx, tx, timer) })
		if fireErr != nil {
			err = errors.Join(err, fmt.Errorf("fire timer of meetup %s: %w", timer.MeetupID, fireErr))
		}
	}
	return err
}

// fireTimer does nothing if the member or another instance changed the timer first.
func (s *Service) fireTimer(ctx context.Context, tx *database.Tx, timer database.SafetyTimer) error {
	deadline, err := tx.FireSafetyTimer(ctx, database.FireSafetyTimerParams{MeetupID: timer.MeetupID, UserID: timer.UserID, Now: s.Clock.Now()})
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return err
	}
	alarmID, err := s.alarms.CreateTimerAlarm(ctx, tx, alarm.TimerAlarm{UserID: timer.UserID, MeetupID: timer.MeetupID, Deadline: deadline})
	if err != nil {
		return err
	}
	s.publishChange(tx, timer.UserID, timer.MeetupID)
	return tx.SetSafetyTimerAlarm(ctx, database.SetSafetyTimerAlarmParams{MeetupID: timer.MeetupID, UserID: timer.UserID, AlarmID: &alarmID})
}

// publishChange reaches only the timer's owner: an event to the partner would reveal the timer.
func (s *Service) publishChange(tx *database.Tx, userID, meetupID uuid.UUID) {
	s.Hub.PublishAfterCommit(tx, userID, api.Event{Type: api.EventTypeMeetup, ResourceID: meetupID})
}
