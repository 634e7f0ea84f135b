package notification_test

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/fake"
	"isara/backend/dev/testserver"
	"isara/backend/internal/database"
	"isara/backend/internal/notification"
)

const phone = "+4915112345678"

type fixture struct {
	*testserver.Server
	t        *testing.T
	memberID uuid.UUID
}

func startFixture(t *testing.T) fixture {
	t.Parallel()
	server := testserver.Start(t)
	return fixture{Server: server, t: t, memberID: server.CreateVerifiedUser("Lena").ID}
}

func (f fixture) addSMS(sms notification.SMS) (id uuid.UUID) {
	sms.SenderID, sms.Text = f.memberID, "text"
	require.NoError(f.t, f.DB.RunInTransaction(f.t.Context(), func(tx *database.Tx) (err error) {
		id, err = f.Outbox.AddSMS(f.t.Context(), tx, sms)
		return err
	}))
	return id
}

func (f fixture) addAlarmSMS(phone string) uuid.UUID {
	return f.addSMS(notification.SMS{Queue: notification.AlarmQueue, Phone: phone, IsRealAlarm: true})
}

func (f fixture) addPush(fallbackID *uuid.UUID) {
	require.NoError(f.t, f.DB.RunInTransaction(f.t.Context(), func(tx *database.Tx) error {
		_, err := f.Outbox.AddPush(f.t.Context(), tx, notification.Push{Queue: notification.AlarmQueue, RecipientID: f.memberID, FallbackID: fallbackID})
		return err
	}))
}

func (f fixture) getStatus(id uuid.UUID) (status string) {
	require.NoError(f.t, f.DB.QueryRow(f.t.Context(), "SELECT status FROM notifications WHERE id = $1", id).Scan(&status))
	return status
}

func (f fixture) failSends(err error) {
	f.Fakes.Outbox.SetInterceptor(func(context.Context, fake.Message) error { return err })
}

func TestRolledBackSMSIsNeverSent(t *testing.T) {
	f := startFixture(t)
	errRollback := errors.New("rollback")

	err := f.DB.RunInTransaction(t.Context(), func(tx *database.Tx) error {
		_, err := f.Outbox.AddSMS(t.Context(), tx, notification.SMS{Queue: notification.DefaultQueue, SenderID: f.memberID, Phone: phone})
		return errors.Join(err, errRollback)
	})
	f.RunDueWork()

	require.ErrorIs(t, err, errRollback)
	assert.Empty(t, f.Fakes.Outbox.ListMessages())
}

func TestAlarmRetriesAfter1And2And5ThenEvery10Seconds(t *testing.T) {
	f := startFixture(t)
	var attemptOffsets []time.Duration
	f.Fakes.Outbox.SetInterceptor(func(context.Context, fake.Message) error {
		attemptOffsets = append(attemptOffsets, f.Clock.Since(testserver.StartTime)/time.Second)
		return errors.New("gateway is down")
	})
	f.addAlarmSMS(phone)

	f.RunDueWork()
	for range 30 {
		f.AdvanceClock(time.Second)
	}

	assert.Equal(t, []time.Duration{0, 1, 3, 8, 18, 28}, attemptOffsets)
}

func TestPermanentErrorFailsNotification(t *testing.T) {
	f := startFixture(t)
	f.failSends(notification.ErrPermanent)
	id := f.addAlarmSMS(phone)

	f.RunDueWork()

	assert.Equal(t, notification.StatusFailed, f.getStatus(id))
}

func TestRacingDeliveriesSendOnce(t *testing.T) {
	f := startFixture(t)
	id := f.addAlarmSMS(phone)

	var group sync.WaitGroup
	for range 10 {
		group.Go(func() { assert.NoError(t, f.Outbox.DeliverNotification(t.Context(), id)) })
	}
	group.Wait()

	assert.Len(t, f.Fakes.Outbox.ListMessages(), 1)
}

func TestRowOfCrashedSenderIsDeliveredAfterItsLease(t *testing.T) {
	f := startFixture(t)
	id := f.addAlarmSMS(phone)
	f.ExecSQL("UPDATE notifications SET lease_expires_at = $1", testserver.StartTime.Add(15*time.Second))
	f.AdvanceClock(14 * time.Second)
	require.Equal(t, notification.StatusPending, f.getStatus(id))

	f.AdvanceClock(time.Second)

	assert.Equal(t, notification.StatusAccepted, f.getStatus(id))
}

func TestDeliveredRowKeepsNoPayload(t *testing.T) {
	f := startFixture(t)
	f.addAlarmSMS(phone)

	f.RunDueWork()

	assert.Equal(t, 1, f.CountRows("notifications WHERE payload IS NULL"))
}

func TestFailedPushMakesFallbackDueAtOnce(t *testing.T) {
	f := startFixture(t)
	fallbackID := f.addSMS(notification.SMS{Queue: notification.AlarmQueue, Phone: phone, Delay: 30 * time.Second})
	f.addPush(&fallbackID)

	f.RunDueWork()

	assert.Equal(t, notification.StatusAccepted, f.getStatus(fallbackID))
}

func TestGonePushTokenIsDropped(t *testing.T) {
	f := startFixture(t)
	f.ExecSQL("INSERT INTO push_tokens SELECT id, 'ios', 'device-token' FROM sessions")
	f.failSends(notification.ErrPushTokenGone)
	f.addPush(nil)

	f.RunDueWork()

	assert.Zero(t, f.CountRows("push_tokens"))
}

func TestSMSPastDestinationQuotaIsStoredAsFailed(t *testing.T) {
	f := startFixture(t)
	for range 20 {
		f.addSMS(notification.SMS{Queue: notification.DefaultQueue, Phone: phone})
	}

	id := f.addSMS(notification.SMS{Queue: notification.DefaultQueue, Phone: phone})

	assert.Equal(t, notification.StatusFailed, f.getStatus(id))
}

func TestQuotaExemptSMSIsSentPastDestinationQuota(t *testing.T) {
	f := startFixture(t)
	for range 20 {
		f.addSMS(notification.SMS{Queue: notification.DefaultQueue, Phone: phone})
	}

	id := f.addSMS(notification.SMS{Queue: notification.DefaultQueue, Phone: phone, IsQuotaExempt: true})
	f.RunDueWork()

	assert.Equal(t, notification.StatusAccepted, f.getStatus(id))
}

func TestRowThatExpiredDuringOutageIsNotSent(t *testing.T) {
	f := startFixture(t)
	id := f.addAlarmSMS(phone)

	f.AdvanceClock(24*time.Hour + time.Second)

	assert.Equal(t, notification.StatusFailed, f.getStatus(id))
	assert.Empty(t, f.Fakes.Outbox.ListMessagesTo(phone))
}

func TestHangingDeviceDoesNotBlockPushToOtherDevice(t *testing.T) {
	f := startFixture(t)
	_, err := f.Services.Auth.CreateSession(t.Context(), f.memberID)
	require.NoError(t, err)
	f.ExecSQL("INSERT INTO push_tokens SELECT id, 'ios', id FROM sessions WHERE user_id = $1", f.memberID)
	var sendCount atomic.Int32
	secondSendStarted := make(chan struct{})
	f.Fakes.Outbox.SetInterceptor(func(ctx context.Context, _ fake.Message) error {
		if sendCount.Add(1) == 2 {
			close(secondSendStarted)
		}
		select {
		case <-secondSendStarted:
		case <-ctx.Done():
		}
		return ctx.Err()
	})

	f.addPush(nil)
	f.RunDueWork()

	assert.Len(t, f.Fakes.Outbox.ListMessages(), 2)
}

func TestOtherMessagesDoNotConsumeAlarmQuota(t *testing.T) {
	f := startFixture(t)
	for range 61 {
		f.addSMS(notification.SMS{Queue: notification.AlarmQueue, Phone: phone})
	}

	assert.Equal(t, notification.StatusPending, f.getStatus(f.addAlarmSMS(phone)))
}

func TestHangingDefaultDeliveriesDoNotBlockAlarm(t *testing.T) {
	f := startFixture(t)
	var hangingCount atomic.Int32
	f.Fakes.Outbox.SetInterceptor(func(_ context.Context, message fake.Message) error {
		if message.To != phone {
			hangingCount.Add(1)
			<-t.Context().Done()
		}
		return nil
	})
	const defaultSMSCount = 50
	for index := range defaultSMSCount {
		f.addSMS(notification.SMS{Queue: notification.DefaultQueue, Phone: fmt.Sprintf("+49170123456%02d", index)})
	}
	f.StartBackgroundWork()
	require.Eventually(t, func() bool { return hangingCount.Load() == defaultSMSCount }, time.Minute, 10*time.Millisecond)

	id := f.addAlarmSMS(phone)

	require.Eventually(t, func() bool { return f.getStatus(id) == notification.StatusAccepted }, time.Minute, 10*time.Millisecond)
}
