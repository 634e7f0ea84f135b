package notification

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"isara/backend/internal/database"
)

const (
	gatewayTimeout = 8 * time.Second
	// leaseDuration exceeds gatewayTimeout, so a row is claimed again only after its sender has stopped.
	leaseDuration = 15 * time.Second
)

// retryDelays lists the delay after each failed attempt. The last value repeats.
var retryDelays = map[Queue][]time.Duration{
	AlarmQueue:   {time.Second, 2 * time.Second, 5 * time.Second, 10 * time.Second},
	DefaultQueue: {5 * time.Second, 30 * time.Second, 2 * time.Minute, 10 * time.Minute},
}

// DeliverNotification makes one attempt if the row is due and unclaimed. Workers and sweeps may race on it.
func (o *Outbox) DeliverNotification(ctx context.Context, id uuid.UUID) error {
	// A shutdown must not interrupt the attempt between the gateway's answer and its record.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), leaseDuration)
	defer cancel()

	now := o.options.Clock.Now()
	row, err := o.options.DB.ClaimNotification(ctx, database.ClaimNotificationParams{
		ID: id, Now: now, LeaseExpiresAt: now.Add(leaseDuration),
	})
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return err
	}
	if now.After(row.ExpiresAt) {
		return o.completeRow(ctx, row, StatusFailed)
	}
	if sendErr := o.sendToGateway(ctx, row); sendErr != nil {
		return o.recordFailedAttempt(ctx, row, sendErr)
	}
	return o.completeRow(ctx, row, StatusAccepted)
}

func (o *Outbox) sendToGateway(ctx context.Context, row database.Notification) error {
	ctx, cancel := context.WithTimeout(ctx, gatewayTimeout)
	defer cancel()
	if row.Channel == channelPush {
		return o.sendPush(ctx, row)
	}
	var sms smsPayload
	if err := json.Unmarshal(row.Payload, &sms); err != nil {
		return err
	}
	return o.options.SMSSender.SendSMS(ctx, sms.Phone, sms.Text)
}

func (o *Outbox) recordFailedAttempt(ctx context.Context, row database.Notification, sendErr error) error {
	if !errors.Is(sendErr, errNoPushDevice) {
		o.options.Logger.WarnContext(ctx, "notification attempt failed", "notificationId", row.ID,
			"queue", row.Queue, "channel", row.Channel, "attemptCount", row.AttemptCount, "error", sendErr)
	}
	now := o.options.Clock.Now()
	if row.FallbackID != nil {
		err := o.options.DB.ExpediteNotification(ctx, database.ExpediteNotificationParams{ID: *row.FallbackID, NextAttemptAt: now})
		if err != nil {
			return fmt.Errorf("expedite fallback %s: %w", row.FallbackID, err)
		}
		o.requestDelivery(Queue(row.Queue), *row.FallbackID)
	}
	delays := retryDelays[Queue(row.Queue)]
	nextAttemptAt := now.Add(delays[min(int(row.AttemptCount), len(delays))-1])
	if errors.Is(sendErr, ErrPermanent) || nextAttemptAt.After(row.ExpiresAt) {
		return o.completeRow(ctx, row, StatusFailed)
	}
	return o.options.DB.RescheduleNotification(ctx, database.RescheduleNotificationParams{ID: row.ID, NextAttemptAt: nextAttemptAt})
}

func (o *Outbox) completeRow(ctx context.Context, row database.Notification, status string) error {
	return o.options.DB.CompleteNotification(ctx, database.CompleteNotificationParams{
		ID: row.ID, Status: status, Now: o.options.Clock.Now(),
	})
}
