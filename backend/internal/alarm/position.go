package alarm

import (
	"context"
	"math"
	"time"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/auth"
	"isara/backend/internal/database"
)

const (
	positionRetention = 30 * 24 * time.Hour
	maxAccuracyMeters = 1_000_000
)

// UpdateLocation stores a newer position of an open alarm.
func (s *Service) UpdateLocation(ctx context.Context, caller auth.Caller, id uuid.UUID, update api.AlarmLocationUpdate) error {
	return s.runLocked(ctx, caller.ID, func(tx *database.Tx) error {
		alarm, err := findOwnAlarm(ctx, tx.Queries, caller.ID, id)
		if err != nil {
			return err
		}
		if !isOpen(alarm) || s.isExpired(alarm) {
			return apperror.New(apperror.Gone, "alarm_ended", "alarm %s has ended or expired", alarm.ID)
		}
		now := s.Clock.Now()
		return storePosition(ctx, tx, alarm, update.Location, newDeviceClock(now, update.SentAt), now)
	})
}

// DeleteOldPositions removes the coordinates of alarms older than positionRetention.
func (s *Service) DeleteOldPositions(ctx context.Context) error {
	return s.DB.DeleteOldAlarmPositions(ctx, s.Clock.Now().Add(-positionRetention))
}

// storePosition ignores an invalid location. defaultTime applies when the location names no time of its own.
func storePosition(
	ctx context.Context, tx *database.Tx, alarm database.Alarm,
	location *api.AlarmLocationInput, clock deviceClock, defaultTime time.Time,
) error {
	if !hasValidCoordinates(location) {
		return nil
	}
	params := database.UpdateAlarmPositionsParams{
		UserID: alarm.UserID, Kind: alarm.Kind, ReceivedAfter: clock.now.Add(-alertLifetime),
		Lat: *location.Lat, Lng: *location.Lng, LocatedAt: clock.correctTime(location.MeasuredAt, defaultTime),
	}
	if accuracy := location.AccuracyMeters; accuracy != nil && *accuracy > 0 {
		params.AccuracyMeters = new(min(*accuracy, maxAccuracyMeters))
	}
	return tx.UpdateAlarmPositions(ctx, params)
}

func hasValidCoordinates(location *api.AlarmLocationInput) bool {
	return location != nil && location.Lat != nil && location.Lng != nil &&
		math.Abs(*location.Lat) <= 90 && math.Abs(*location.Lng) <= 180
}
