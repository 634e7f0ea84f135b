package notification

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"sync"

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
	devices, err := o.options.DB.ListPushTokens(ctx, database.ListPushTokensParams{
		UserID: row.UserID, UsedAfter: o.options.Clock.Now().Add(-o.options.SessionIdleTimeout),
	})
	if err != nil {
		return err
	}
	// Concurrent, so that a send that hangs does not use up the timeout of the other devices.
	sendErrors := make([]error, len(devices))
	var sends sync.WaitGroup
	for index, device := range devices {
		sends.Go(func() { sendErrors[index] = o.sendToDevice(ctx, message, device) })
	}
	sends.Wait()
	if slices.Contains(sendErrors, nil) {
		return nil
	}
	for _, err := range sendErrors {
		if !errors.Is(err, ErrPushTokenGone) {
			return err
		}
	}
	return errNoPushDevice
}

// sendToDevice drops a token that the transport no longer knows.
func (o *Outbox) sendToDevice(ctx context.Context, message PushMessage, device database.ListPushTokensRow) error {
	message.Platform, message.Token = device.Platform, device.Token
	err := o.options.PushService.Send(ctx, message)
	if errors.Is(err, ErrPushTokenGone) {
		return cmp.Or(o.options.DB.DeletePushToken(ctx, device.Token), err)
	}
	return err
}
