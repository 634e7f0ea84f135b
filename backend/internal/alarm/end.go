package alarm

import (
	"context"

	"github.com/google/uuid"

	"isara/backend/internal/apperror"
	"isara/backend/internal/auth"
	"isara/backend/internal/database"
	"isara/backend/internal/notification"
)

// EndAlarm ends one of the caller's alarms, and her earlier open ones of the same kind. It is idempotent.
func (s *Service) EndAlarm(ctx context.Context, caller auth.Caller, id uuid.UUID) error {
	return s.runLocked(ctx, caller.ID, func(tx *database.Tx) error {
		alarm, err := findOwnAlarm(ctx, tx.Queries, caller.ID, id)
		if err != nil || !isOpen(alarm) {
			return err
		}
		earlierAlarms, err := tx.ListEarlierOpenAlarms(ctx, database.ListEarlierOpenAlarmsParams{
			UserID: caller.ID, Kind: alarm.Kind, ReceivedBefore: alarm.ReceivedAt,
		})
		if err != nil {
			return err
		}
		for _, openAlarm := range append(earlierAlarms, alarm) {
			if err := s.resolveAlarm(ctx, tx, openAlarm); err != nil {
				return err
			}
		}
		return nil
	})
}

// WithdrawRequest ends the alarm of a request, unless another request was merged into it.
// A withdrawal that arrives late therefore cannot end the alarm that the member raised after it.
func (s *Service) WithdrawRequest(ctx context.Context, caller auth.Caller, requestID uuid.UUID) error {
	return s.runLocked(ctx, caller.ID, func(tx *database.Tx) error {
		alarmID, err := tx.WithdrawAlarmRequest(ctx, database.WithdrawAlarmRequestParams{UserID: caller.ID, RequestID: requestID})
		if database.IsNoRows(err) {
			return apperror.NewNotFound("alarm request")
		}
		if err != nil {
			return err
		}
		hasActiveRequest, err := tx.HasActiveAlarmRequest(ctx, alarmID)
		if err != nil || hasActiveRequest {
			return err
		}
		alarm, err := findOwnAlarm(ctx, tx.Queries, caller.ID, alarmID)
		if err != nil || !isOpen(alarm) {
			return err
		}
		return s.resolveAlarm(ctx, tx, alarm)
	})
}

// resolveAlarm sends no message about an expired alarm, because its links no longer work.
func (s *Service) resolveAlarm(ctx context.Context, tx *database.Tx, alarm database.Alarm) error {
	if err := tx.ResolveAlarm(ctx, database.ResolveAlarmParams{ID: alarm.ID, Now: s.Clock.Now()}); err != nil {
		return err
	}
	s.publishEvent(tx, alarm.UserID, alarm.ID)
	if s.isExpired(alarm) {
		return nil
	}
	return s.announceEnd(ctx, tx, alarm)
}

// announceEnd cancels the unsent alerts first, so that the statuses that it then reads are final.
func (s *Service) announceEnd(ctx context.Context, tx *database.Tx, alarm database.Alarm) error {
	rows, err := tx.ListAlarmRecipients(ctx, alarm.ID)
	if err != nil {
		return err
	}
	for _, row := range rows {
		if err := s.cancelUnsent(ctx, tx, row.AlarmRecipient); err != nil {
			return err
		}
	}
	composer, err := s.newComposer(ctx, tx, alarm)
	if err != nil {
		return err
	}
	if rows, err = tx.ListAlarmRecipients(ctx, alarm.ID); err != nil {
		return err
	}
	for _, row := range rows {
		if err := s.sendEndMessages(ctx, tx, composer, row); err != nil {
			return err
		}
	}
	return nil
}

// sendEndMessages uses each channel on which the friend may have got the alert.
func (s *Service) sendEndMessages(ctx context.Context, tx *database.Tx, composer composer, row database.ListAlarmRecipientsRow) error {
	alert := row.AlarmRecipient
	if isRemovedOrOptedOut := row.Phone == nil; isRemovedOrOptedOut {
		return nil
	}
	if row.SmsStatus == notification.StatusAccepted || row.IsSmsInFlight {
		_, err := s.Outbox.AddSMS(ctx, tx, notification.SMS{
			Queue: notification.DefaultQueue, SenderID: composer.alarm.UserID, Phone: *row.Phone, Text: composer.composeEndSMS(),
			IsQuotaExempt: true,
		})
		if err != nil {
			return err
		}
	}
	if alert.MemberID == nil {
		return nil
	}
	s.publishEvent(tx, *alert.MemberID, alert.ID)
	if row.PushStatus != notification.StatusAccepted && !row.IsPushInFlight && alert.AcknowledgedAt == nil {
		return nil
	}
	_, err := s.Outbox.AddPush(ctx, tx, notification.Push{
		Queue:       notification.DefaultQueue,
		RecipientID: *alert.MemberID,
		Payload:     composer.composePush(*row.MemberLocale, "alarm.pushEnded.", alert.ID),
	})
	return err
}
