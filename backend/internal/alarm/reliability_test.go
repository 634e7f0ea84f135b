package alarm_test

import (
	"context"
	"net"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/fake"
	"isara/backend/dev/seed"
	"isara/backend/dev/testserver"
	"isara/backend/internal/database"
	"isara/backend/internal/notification"
)

func TestParallelRetriesGiveOneAlarmAndOneMessagePerFriend(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	request := JSON{"id": uuid.New()}

	var group sync.WaitGroup
	for range 8 {
		group.Go(func() { f.postAlarm(request) })
	}
	group.Wait()
	f.RunDueWork()

	assert.Equal(t, 1, f.CountRows("alarms"))
	f.assertAlertsPerFriend(1)
}

func TestAlarmIsDeliveredWhenTheGatewayReturns(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	f.failChannel(fake.ChannelSMS)
	id := f.sendAlarm(nil).ID
	f.AdvanceClock(10 * time.Minute)
	require.Equal(t, []string{"pending", "pending"}, f.listStatuses(id))

	f.Fakes.Outbox.SetInterceptor(nil)
	f.AdvanceClock(10 * time.Second)

	f.assertAlertsPerFriend(1)
	assert.Equal(t, []string{"accepted", "accepted"}, f.listStatuses(id))
}

func TestAlarmIsDeliveredWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	f := startAs(t, seed.UserOptions{}, testserver.WithVariable("REDIS_URL", "redis://"+listener.Addr().String()))
	f.StartBackgroundWork()

	f.postAlarm(nil)

	f.waitForAlert(annaPhone)
	f.waitForAlert(denizPhone)
}

func TestAlarmWorksInEveryAccountState(t *testing.T) {
	t.Parallel()
	for _, state := range []seed.UserState{seed.StateNew, seed.StateTrial, seed.StateExpiredTrial, seed.StateBanned} {
		t.Run(string(state), func(t *testing.T) {
			t.Parallel()
			f := startAs(t, seed.UserOptions{State: state})

			id := f.sendAlarm(nil).ID

			f.assertAlertsPerFriend(1)
			assert.Equal(t, []string{"accepted", "accepted"}, f.listStatuses(id))
		})
	}
}

func TestOlderOpenAlarmDoesNotSuppressANewOne(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	older := f.sendAlarm(nil)
	f.AdvanceClock(2 * time.Minute)

	newer := f.sendAlarm(nil)

	assert.NotEqual(t, older.ID, newer.ID)
	f.assertAlertsPerFriend(2)
}

func TestRacingWorkersAndSweepsSendNoDuplicate(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	f.postAlarm(nil)
	ids, err := f.DB.ListDueNotificationIDs(t.Context(), database.ListDueNotificationIDsParams{
		Queue: string(notification.AlarmQueue), Now: f.Clock.Now(), RowLimit: 10,
	})
	require.NoError(t, err)

	var group sync.WaitGroup
	for range 8 {
		group.Go(func() { assert.NoError(t, f.Outbox.DeliverDue(t.Context())) })
		for _, id := range ids {
			group.Go(func() { assert.NoError(t, f.Outbox.DeliverNotification(t.Context(), id)) })
		}
	}
	group.Wait()

	f.assertAlertsPerFriend(1)
}

func TestHangingNumberDoesNotDelayOtherFriends(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	// The first send outlasts the gateway timeout, so the other can arrive only in parallel.
	hangingPhone, release := make(chan string, 1), make(chan struct{})
	defer close(release)
	var once sync.Once
	var blockedPhone string
	f.Fakes.Outbox.SetInterceptor(func(_ context.Context, message fake.Message) error {
		once.Do(func() {
			blockedPhone = message.To
			hangingPhone <- message.To
		})
		if message.To == blockedPhone {
			<-release
		}
		return nil
	})
	f.StartBackgroundWork()

	f.postAlarm(nil)

	f.waitForAlert(map[string]string{annaPhone: denizPhone, denizPhone: annaPhone}[<-hangingPhone])
}

func TestRefusedNumberFailsOnlyItsOwnAlert(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	f.Fakes.Outbox.SetInterceptor(func(_ context.Context, message fake.Message) error {
		if message.To == annaPhone {
			return notification.ErrPermanent
		}
		return nil
	})

	id := f.sendAlarm(nil).ID

	assert.Equal(t, []string{"failed", "accepted"}, f.listStatuses(id))
}

func TestAlarmPastTheQuotaIsRecordedAsFailed(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	for range 30 {
		f.postAlarm(nil)
		f.FakeClock.Advance(2 * time.Minute)
	}

	id := f.postAlarm(nil).ID

	assert.Equal(t, []string{"failed", "failed"}, f.listStatuses(id))
}

func TestTestAlarmsDoNotConsumeTheAlarmQuota(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	for range 31 {
		f.postAlarm(JSON{"isTest": true})
		f.FakeClock.Advance(2 * time.Minute)
	}

	id := f.sendAlarm(nil).ID

	assert.Equal(t, []string{"accepted", "accepted"}, f.listStatuses(id))
}
