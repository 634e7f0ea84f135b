package alarm

import (
	"context"
	"math"
	"time"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/auth"
	"isara/backend/internal/database"
	"isara/backend/internal/notification"
)

const unansweredAfter = time.Minute

// GetAlarm returns one of the caller's alarms with the delivery status of each recipient.
func (s *Service) GetAlarm(ctx context.Context, caller auth.Caller, id uuid.UUID) (api.Alarm, error) {
	alarm, err := findOwnAlarm(ctx, s.DB.Queries, caller.ID, id)
	if err != nil {
		return api.Alarm{}, err
	}
	rows, err := s.DB.ListAlarmRecipients(ctx, alarm.ID)
	recipients := make([]api.AlarmRecipient, len(rows))
	isAcknowledged := false
	for index, row := range rows {
		recipients[index] = toAPIRecipient(row)
		isAcknowledged = isAcknowledged || row.AlarmRecipient.AcknowledgedAt != nil
	}
	return api.Alarm{
		ID:           alarm.ID,
		Kind:         api.AlarmKind(alarm.Kind),
		State:        api.AlarmState(alarm.State),
		TriggeredAt:  alarm.TriggeredAt,
		ReceivedAt:   alarm.ReceivedAt,
		ResolvedAt:   alarm.ResolvedAt,
		Location:     s.toAPILocation(alarm),
		Recipients:   recipients,
		IsUnanswered: !isAcknowledged && s.Clock.Since(alarm.ReceivedAt) >= unansweredAfter,
		IsExpired:    s.isExpired(alarm),
	}, err
}

// ListOpenAlarms returns the unexpired open alarms that the caller has sent or received.
func (s *Service) ListOpenAlarms(ctx context.Context, caller auth.Caller) (api.OpenAlarms, error) {
	receivedAfter := s.Clock.Now().Add(-alertLifetime)
	result := api.OpenAlarms{Sent: []api.OpenAlarm{}, Received: []api.OpenAlert{}}
	alarms, err := s.DB.ListOpenAlarms(ctx, database.ListOpenAlarmsParams{UserID: caller.ID, ReceivedAfter: receivedAfter})
	if err != nil {
		return result, err
	}
	for _, alarm := range alarms {
		result.Sent = append(result.Sent, api.OpenAlarm{ID: alarm.ID, Kind: api.AlarmKind(alarm.Kind)})
	}
	alerts, err := s.DB.ListOpenAlerts(ctx, database.ListOpenAlertsParams{MemberID: caller.ID, ReceivedAfter: receivedAfter})
	for _, alert := range alerts {
		result.Received = append(result.Received, api.OpenAlert{
			ID: alert.ID, Kind: api.AlarmKind(alert.Kind), IsAcknowledged: alert.AcknowledgedAt != nil,
		})
	}
	return result, err
}

// toAPIRecipient derives the status from the outbox rows.
func toAPIRecipient(row database.ListAlarmRecipientsRow) api.AlarmRecipient {
	recipient := api.AlarmRecipient{
		ID: row.AlarmRecipient.ID, Name: row.AlarmRecipient.Name, AcknowledgedAt: row.AlarmRecipient.AcknowledgedAt,
	}
	switch {
	case recipient.AcknowledgedAt != nil:
		recipient.Status = api.AlarmDeliveryStatusAcknowledged
	case row.SmsStatus == notification.StatusAccepted:
		recipient.Status, recipient.AcceptedChannel = api.AlarmDeliveryStatusAccepted, new(api.AlarmRecipientAcceptedChannelSms)
	case row.PushStatus == notification.StatusAccepted:
		recipient.Status, recipient.AcceptedChannel = api.AlarmDeliveryStatusAccepted, new(api.AlarmRecipientAcceptedChannelPush)
	case row.SmsStatus == notification.StatusPending || row.PushStatus == notification.StatusPending:
		recipient.Status = api.AlarmDeliveryStatusPending
	default:
		recipient.Status = api.AlarmDeliveryStatusFailed
		recipient.IsCancelled = row.SmsStatus == notification.StatusCancelled
	}
	return recipient
}

func (s *Service) toAPILocation(alarm database.Alarm) *api.AlarmLocation {
	if alarm.LocatedAt == nil {
		return nil
	}
	location := api.AlarmLocation{
		Lat: *alarm.Lat, Lng: *alarm.Lng, MeasuredAt: *alarm.LocatedAt,
		AgeSeconds: int(s.Clock.Since(*alarm.LocatedAt).Seconds()),
	}
	if alarm.AccuracyMeters != nil {
		location.AccuracyMeters = new(int(math.Ceil(*alarm.AccuracyMeters)))
	}
	return &location
}
