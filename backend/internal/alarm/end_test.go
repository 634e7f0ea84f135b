package alarm_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"isara/backend/dev/fake"
	"isara/backend/internal/api"
)

func (f fixture) withdrawRequest(id uuid.UUID) {
	f.owner.Post("/alarms/"+id.String()+"/withdrawal", nil).RequireSuccess()
}

func TestEndingTellsAlertedFriendsOnce(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	id := f.sendAlarm(nil).ID

	f.endAlarm(id)
	f.endAlarm(id)

	assert.Len(t, f.Fakes.Outbox.ListMessagesTo(annaPhone), 3, "introduction, alert and end")
	assert.Contains(t, f.getLatestText(annaPhone), "was ended")
}

func TestEndingIsAnnouncedPastTheGeneralQuotaOfANumber(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	for range 20 {
		f.postAlarm(JSON{"isTest": true})
		f.FakeClock.Advance(2 * time.Minute)
	}

	f.endAlarm(f.sendAlarm(nil).ID)

	assert.Contains(t, f.getLatestText(annaPhone), "was ended")
}

func TestEndingCancelsUnsentAlerts(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	f.failChannel(fake.ChannelSMS)
	id := f.sendAlarm(nil).ID

	f.endAlarm(id)
	f.Fakes.Outbox.SetInterceptor(nil)
	f.AdvanceClock(time.Hour)

	assert.Len(t, f.Fakes.Outbox.ListMessagesTo(annaPhone), 1, "only the introduction")
	assert.True(t, f.getAlarm(id).Recipients[0].IsCancelled)
}

func TestEndingTellsAMemberFriendByPush(t *testing.T) {
	t.Parallel()
	f, _ := startWithMemberFriend(t)

	f.endAlarm(f.sendAlarm(nil).ID)
	f.AdvanceClock(time.Minute)

	assert.Contains(t, f.getLatestText(annaPushToken), "was ended")
	assert.Zero(t, f.countAlerts(annaPhone))
}

func TestEndingAlsoEndsAnEarlierAlarmOfTheSameKind(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	earlier := f.sendAlarm(nil)
	f.AdvanceClock(5 * time.Minute)

	f.endAlarm(f.sendAlarm(nil).ID)

	assert.Equal(t, api.AlarmStateResolved, f.getAlarm(earlier.ID).State)
}

func TestEndingLeavesALaterAlarmOpen(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	earlier := f.sendAlarm(nil)
	f.AdvanceClock(5 * time.Minute)
	later := f.sendAlarm(nil)

	f.endAlarm(earlier.ID)

	assert.Equal(t, api.AlarmStateSent, f.getAlarm(later.ID).State)
}

func TestEndingATestLeavesARealAlarmOpen(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	manual := f.sendAlarm(nil)
	f.AdvanceClock(5 * time.Minute)

	f.endAlarm(f.sendAlarm(JSON{"isTest": true}).ID)

	assert.Equal(t, api.AlarmStateSent, f.getAlarm(manual.ID).State)
}

func TestEndingAnExpiredAlarmSendsNothing(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	id := f.sendAlarm(nil).ID
	f.AdvanceClock(48 * time.Hour)

	f.endAlarm(id)

	assert.Len(t, f.Fakes.Outbox.ListMessagesTo(annaPhone), 2, "introduction and alert")
}

func TestWithdrawingTheOnlyRequestEndsTheAlarm(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	id := f.sendAlarm(nil).ID

	f.withdrawRequest(id)

	assert.Equal(t, api.AlarmStateResolved, f.getAlarm(id).State)
}

func TestLateWithdrawalDoesNotEndAnAlarmThatWasRaisedAgain(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	id := f.sendAlarm(nil).ID
	f.sendAlarm(nil)

	f.withdrawRequest(id)

	assert.Equal(t, api.AlarmStateSent, f.getAlarm(id).State)
}

func TestWithdrawingAnUnknownRequestIsNotFound(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)

	f.owner.Post("/alarms/"+uuid.NewString()+"/withdrawal", nil).RequireProblem(http.StatusNotFound, "not_found")
}
