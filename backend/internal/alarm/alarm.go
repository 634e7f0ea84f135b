// Package alarm records alarms, alerts trusted friends and reports truthfully who has been reached.
package alarm

import (
	"context"
	"time"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/auth"
	"isara/backend/internal/core"
	"isara/backend/internal/database"
)

const (
	mergeWindow = 2 * time.Minute
	// alertLifetime exceeds the outbox's 24 hours of retries, so no SMS carries an expired link.
	alertLifetime = 48 * time.Hour
)

// Service creates, updates and ends alarms.
type Service struct {
	core.Dependencies
}

// TimerAlarm describes a safety timer whose deadline has passed.
type TimerAlarm struct {
	UserID   uuid.UUID
	MeetupID uuid.UUID
	Deadline time.Time
}

// NewService returns a Service.
func NewService(dependencies core.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

// CreateAlarm is idempotent by input.ID, and refuses no input.
func (s *Service) CreateAlarm(ctx context.Context, caller auth.Caller, input api.AlarmInput) (api.Alarm, error) {
	// On a poor connection the client often gives up first. The alarm must be recorded regardless.
	ctx = context.WithoutCancel(ctx)
	clock := newDeviceClock(s.Clock.Now(), input.SentAt)
	err := s.runLocked(ctx, caller.ID, func(tx *database.Tx) error {
		alarm, err := tx.GetOwnAlarm(ctx, database.GetOwnAlarmParams{UserID: caller.ID, ID: input.ID})
		if database.IsNoRows(err) {
			alarm, err = s.recordRequest(ctx, tx, caller.ID, input, clock)
		}
		if err != nil {
			return err
		}
		return storePosition(ctx, tx, alarm, input.Location, clock, alarm.TriggeredAt)
	})
	if err != nil {
		return api.Alarm{}, err
	}
	return s.GetAlarm(ctx, caller, input.ID)
}

// CreateTimerAlarm alerts the member's friends of a missed confirmation, and returns the alarm's ID.
func (s *Service) CreateTimerAlarm(ctx context.Context, tx *database.Tx, timer TimerAlarm) (uuid.UUID, error) {
	alarm, err := s.insertAlarm(ctx, tx, database.CreateAlarmParams{
		ID: uuid.New(), UserID: timer.UserID, Kind: string(api.AlarmKindTimer),
		TriggeredAt: timer.Deadline, ReceivedAt: s.Clock.Now(), MeetupID: &timer.MeetupID,
	})
	if err != nil {
		return uuid.Nil, err
	}
	return alarm.ID, s.alertFriends(ctx, tx, alarm)
}

// recordRequest merges a new request into a recent open alarm or creates one. Either way, every friend has an alert afterwards.
func (s *Service) recordRequest(
	ctx context.Context, tx *database.Tx, userID uuid.UUID, input api.AlarmInput, clock deviceClock,
) (database.Alarm, error) {
	kind := string(api.AlarmKindManual)
	if input.IsTest != nil && *input.IsTest {
		kind = string(api.AlarmKindTest)
	}
	alarm, err := tx.GetMergeableAlarm(ctx, database.GetMergeableAlarmParams{
		UserID: userID, Kind: kind, ReceivedAfter: clock.now.Add(-mergeWindow),
	})
	if database.IsNoRows(err) {
		alarm, err = s.insertAlarm(ctx, tx, database.CreateAlarmParams{
			ID: input.ID, UserID: userID, Kind: kind,
			TriggeredAt: clock.correctTime(input.TriggeredAt, clock.now), ReceivedAt: clock.now,
		})
	}
	if err != nil {
		return alarm, err
	}
	err = tx.CreateAlarmRequest(ctx, database.CreateAlarmRequestParams{UserID: userID, RequestID: input.ID, AlarmID: alarm.ID})
	if err != nil {
		return alarm, err
	}
	return alarm, s.alertFriends(ctx, tx, alarm)
}

func (s *Service) insertAlarm(ctx context.Context, tx *database.Tx, params database.CreateAlarmParams) (database.Alarm, error) {
	alarm, err := tx.CreateAlarm(ctx, params)
	if err != nil {
		return alarm, err
	}
	s.publishEvent(tx, alarm.UserID, alarm.ID)
	return alarm, tx.UpsertTimelineEntry(ctx, database.UpsertTimelineEntryParams{
		UserID: alarm.UserID, Type: "alarm", RefID: alarm.ID, OccurredAt: alarm.TriggeredAt,
	})
}

// runLocked runs work in a transaction that is serialized with the other changes to the member's alarms.
func (s *Service) runLocked(ctx context.Context, userID uuid.UUID, work func(tx *database.Tx) error) error {
	return s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		if err := tx.LockAlarms(ctx, userID); err != nil {
			return err
		}
		return work(tx)
	})
}

func (s *Service) publishEvent(tx *database.Tx, userID, resourceID uuid.UUID) {
	s.Hub.PublishAfterCommit(tx, userID, api.Event{Type: api.EventTypeAlarm, ResourceID: resourceID})
}

func (s *Service) isExpired(alarm database.Alarm) bool {
	return s.Clock.Since(alarm.ReceivedAt) >= alertLifetime
}

func isOpen(alarm database.Alarm) bool {
	return alarm.State == string(api.AlarmStateSent)
}

func findOwnAlarm(ctx context.Context, queries *database.Queries, userID, id uuid.UUID) (database.Alarm, error) {
	alarm, err := queries.GetOwnAlarm(ctx, database.GetOwnAlarmParams{UserID: userID, ID: id})
	if database.IsNoRows(err) {
		return alarm, apperror.NewNotFound("alarm")
	}
	return alarm, err
}
