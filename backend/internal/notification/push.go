package notification

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"isara/backend/internal/database"
)

var errNoPushDevice = fmt.Errorf("recipient has no reachable push device: %w", ErrPermanent)

// sendPush succeeds when the transport accepts the message for at least one device.
func (o *Outbox) sendPush(ctx context.Context, row database.Notification) error {
	if o.options.PushService == nil {
		return errNoPushDevice
	}
	message := PushMessage{Priority: "normal"}
	if Queue(row.Queue) == AlarmQueue {
		message.Priority = "high"
	}
	if err := json.Unmarshal(row.Payload, &message.PushPayload); err != nil {
		return err
	}
	devices, err := o.options.DB.ListPushTokens(ctx, row.UserID)
	if err != nil {
		return err
	}
	isAccepted, lastErr := false, errNoPushDevice
	for _, device := range devices {
		message.Platform, message.Token = device.Platform, device.Token
		switch err := o.options.PushService.Send(ctx, message); {
		case err == nil:
			isAccepted = true
		case errors.Is(err, ErrPushTokenGone):
			if err := o.options.DB.DeletePushToken(ctx, device.Token); err != nil {
				lastErr = err
			}
		default:
			lastErr = err
		}
	}
	if isAccepted {
		return nil
	}
	return lastErr
}
