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
	alertLifetime     = 48 * time.Hour
	positionRetention = 30 * 24 * time.Hour
	maxAccuracyMeters = 1_000_000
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
	err := s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		if err := tx.LockAlarms(ctx, caller.ID); err != nil {
			return err
		}
		alarm, err := tx.GetOwnAlarm(ctx, database.GetOwnAlarmParams{UserID: caller.ID, ID: input.ID})
		if database.IsNoRows(err) {
			alarm, err = s.recordRequest(ctx, tx, caller.ID, input, clock)
		}
		if err != nil {
			return err
		}
		return storePosition(ctx, tx.Queries, alarm.ID, input.Location, clock, alarm.TriggeredAt)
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

// UpdateLocation stores a newer position of an open alarm.
func (s *Service) UpdateLocation(ctx context.Context, caller auth.Caller, id uuid.UUID, update api.AlarmLocationUpdate) error {
	alarm, err := findOwnAlarm(ctx, s.DB.Queries, caller.ID, id)
	if err != nil {
		return err
	}
	if !isOpen(alarm) || s.isExpired(alarm) {
		return apperror.New(apperror.Gone, "alarm_ended", "alarm %s has ended or expired", alarm.ID)
	}
	now := s.Clock.Now()
	return storePosition(ctx, s.DB.Queries, alarm.ID, update.Location, newDeviceClock(now, update.SentAt), now)
}

// EndAlarm ends one of the caller's alarms. It is idempotent.
func (s *Service) EndAlarm(ctx context.Context, caller auth.Caller, id uuid.UUID) error {
	return s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		return s.ResolveInTransaction(ctx, tx, caller.ID, id)
	})
}

// ResolveInTransaction cancels the alarm's unsent alerts and tells the friends who were alerted that it has ended.
func (s *Service) ResolveInTransaction(ctx context.Context, tx *database.Tx, userID, id uuid.UUID) error {
	if err := tx.LockAlarms(ctx, userID); err != nil {
		return err
	}
	alarm, err := findOwnAlarm(ctx, tx.Queries, userID, id)
	if err != nil || !isOpen(alarm) {
		return err
	}
	if err := tx.ResolveAlarm(ctx, database.ResolveAlarmParams{ID: alarm.ID, Now: s.Clock.Now()}); err != nil {
		return err
	}
	s.publishEvent(tx, userID, alarm.ID)
	return s.announceEnd(ctx, tx, alarm)
}

// DeleteOldPositions removes the coordinates of alarms older than positionRetention.
func (s *Service) DeleteOldPositions(ctx context.Context) error {
	return s.DB.DeleteOldAlarmPositions(ctx, s.Clock.Now().Add(-positionRetention))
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

// storePosition ignores an invalid location. defaultTime applies when the location names no time of its own.
func storePosition(
	ctx context.Context, queries *database.Queries, alarmID uuid.UUID,
	location *api.AlarmLocationInput, clock deviceClock, defaultTime time.Time,
) error {
	if !hasValidCoordinates(location) {
		return nil
	}
	params := database.UpdateAlarmPositionParams{
		ID: alarmID, Lat: *location.Lat, Lng: *location.Lng, LocatedAt: clock.correctTime(location.MeasuredAt, defaultTime),
	}
	if accuracy := location.AccuracyMeters; accuracy != nil && *accuracy > 0 {
		params.AccuracyMeters = new(min(*accuracy, maxAccuracyMeters))
	}
	return queries.UpdateAlarmPosition(ctx, params)
}
