package alarm_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/seed"
	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
)

func TestAlarmWithoutFriendsIsRecorded(t *testing.T) {
	t.Parallel()
	f := startWithoutFriends(t, seed.UserOptions{})

	created := f.sendAlarm(nil)

	assert.Empty(t, created.Recipients)
	assert.Equal(t, 1, f.CountRows("timeline_entries WHERE type = 'alarm' AND ref_id = $1", created.ID))
}

func TestUnusableLocationDoesNotRefuseAlarm(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)

	for _, location := range []any{nil, JSON{}, JSON{"lat": nil, "lng": nil}, JSON{"lat": 48.1}, JSON{"lat": 91, "lng": 11}, JSON{"lat": 48, "lng": -181}} {
		assert.Nil(t, f.sendAlarm(JSON{"location": location}).Location, location)
	}
	f.assertAlertsPerFriend(1)
}

func TestUnusableTriggerTimeBecomesTheTimeOfReceipt(t *testing.T) {
	t.Parallel()
	f := startWithoutFriends(t, seed.UserOptions{})

	for _, triggeredAt := range []any{nil, "", "yesterday", "1970-01-01T00:00:00Z", "0000-01-01T00:00:00Z", "9999-01-01T00:00:00Z"} {
		f.FakeClock.Advance(time.Hour)
		assert.WithinDuration(t, f.Clock.Now(), f.postAlarm(JSON{"triggeredAt": triggeredAt}).TriggeredAt, 0, triggeredAt)
	}
}

func TestSentAtCorrectsAWrongDeviceClock(t *testing.T) {
	t.Parallel()
	f := startWithoutFriends(t, seed.UserOptions{})

	created := f.postAlarm(JSON{
		"triggeredAt": "2001-01-01T11:50:00Z", "sentAt": "2001-01-01T12:00:00Z",
		"location": JSON{"lat": 48.1, "lng": 11.5, "measuredAt": "2001-01-01T11:59:00Z"},
	})

	assert.WithinDuration(t, testserver.StartTime.Add(-10*time.Minute), created.TriggeredAt, 0)
	assert.Equal(t, 60, created.Location.AgeSeconds)
}

func TestVeryOldFixIsNotReportedAsFresh(t *testing.T) {
	t.Parallel()
	f := startWithoutFriends(t, seed.UserOptions{})

	created := f.postAlarm(JSON{
		"sentAt": f.Clock.Now(), "location": JSON{"lat": 48.1, "lng": 11.5, "measuredAt": f.Clock.Now().AddDate(0, -2, 0)},
	})

	assert.WithinDuration(t, f.Clock.Now().AddDate(0, 0, -30), created.Location.MeasuredAt, 0)
}

func TestRepeatWithinTwoMinutesMerges(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	first := f.sendAlarm(nil)
	f.AdvanceClock(2*time.Minute - time.Second)

	repeat := f.sendAlarm(JSON{"location": JSON{"lat": 48.2, "lng": 11.6}})

	assert.Equal(t, first.ID, repeat.ID)
	assert.InDelta(t, 48.2, repeat.Location.Lat, 0)
	f.assertAlertsPerFriend(1)
}

func TestMergedRepeatAlertsAFriendAddedSince(t *testing.T) {
	t.Parallel()
	f := startWithoutFriends(t, seed.UserOptions{})
	f.sendAlarm(nil)
	f.owner.AddTrustedFriend("Anna", annaPhone)

	f.sendAlarm(nil)

	assert.Equal(t, 1, f.countAlerts(annaPhone))
}

func TestLateRetryOfAMergedRepeatSendsNothing(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	repeat := JSON{"id": uuid.New()}
	f.sendAlarm(nil)
	f.sendAlarm(repeat)
	f.AdvanceClock(time.Hour)

	f.sendAlarm(repeat)

	f.assertAlertsPerFriend(1)
}

func TestRealAlarmDoesNotMergeIntoATest(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	f.sendAlarm(JSON{"isTest": true})

	f.sendAlarm(nil)

	f.assertAlertsPerFriend(2)
}

func TestAlarmDoesNotMergeIntoAnEndedOne(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	f.endAlarm(f.sendAlarm(nil).ID)

	f.sendAlarm(nil)

	f.assertAlertsPerFriend(2)
}

func TestIDOfAnotherMembersAlarmCreatesASeparateAlarm(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	first := f.sendAlarm(nil)

	other := testserver.Decode[api.Alarm](f.CreateVerifiedUser("Jonas").Post("/alarms", JSON{"id": first.ID}))

	assert.NotEqual(t, first.ID, other.ID)
	assert.Nil(t, other.Location)
}

func TestAnotherMemberCannotReadOrChangeAlarm(t *testing.T) {
	t.Parallel()
	f, anna := startWithMemberFriend(t)
	path := "/alarms/" + f.sendAlarm(nil).ID.String()

	anna.Get(path).RequireProblem(http.StatusNotFound, "not_found")
	anna.Post(path+"/end", nil).RequireProblem(http.StatusNotFound, "not_found")
	anna.Post(path+"/withdrawal", nil).RequireProblem(http.StatusNotFound, "not_found")
	anna.Put(path+"/location", JSON{"location": JSON{"lat": 1, "lng": 1}}).RequireProblem(http.StatusNotFound, "not_found")
}

func TestOnlyANewerPositionReplacesTheStoredOne(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	path := "/alarms/" + f.sendAlarm(nil).ID.String() + "/location"
	f.AdvanceClock(time.Minute)

	f.owner.Put(path, JSON{"location": JSON{"lat": 48.2, "lng": 11.6, "measuredAt": f.Clock.Now()}}).RequireSuccess()
	f.owner.Put(path, JSON{"location": JSON{"lat": 48.3, "lng": 11.7, "measuredAt": f.Clock.Now().Add(-time.Second)}}).RequireSuccess()

	assert.Contains(t, f.readAlertPage(http.StatusOK), "48.20000, 11.60000")
}

func TestLinkOfAnEarlierOpenAlarmShowsTheLatestPosition(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	f.sendAlarm(nil)
	f.AdvanceClock(5 * time.Minute)

	f.postAlarm(JSON{"location": JSON{"lat": 48.2, "lng": 11.6}})

	assert.Contains(t, f.readAlertPage(http.StatusOK), "48.20000, 11.60000")
}

func TestEndedAlarmTakesNoPosition(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	id := f.sendAlarm(nil).ID
	f.endAlarm(id)

	f.owner.Put("/alarms/"+id.String()+"/location", JSON{"location": JSON{"lat": 1, "lng": 1}}).RequireProblem(http.StatusGone, "alarm_ended")
}

func TestPositionIsDeletedAfterThirtyDays(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	id := f.sendAlarm(nil).ID

	f.AdvanceClock(30*24*time.Hour - time.Second)
	require.NotNil(t, f.getAlarm(id).Location)
	f.AdvanceClock(time.Second)

	assert.Zero(t, f.CountRows("alarms WHERE lat IS NOT NULL OR lng IS NOT NULL"))
}

func TestOpenAlarmsListRealAlarmsBeforeTests(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	f.endAlarm(f.sendAlarm(nil).ID)
	manual := f.sendAlarm(nil)
	f.AdvanceClock(time.Second)
	test := f.sendAlarm(JSON{"isTest": true})

	open := testserver.Decode[api.OpenAlarms](f.owner.Get("/alarms"))

	assert.Equal(t, []api.OpenAlarm{{ID: manual.ID, Kind: manual.Kind}, {ID: test.ID, Kind: test.Kind}}, open.Sent)
}
