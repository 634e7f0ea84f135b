package alarm_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/fake"
	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
	"isara/backend/internal/friend"
)

func TestStatusIsPendingUntilTheGatewayAccepts(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)

	id := f.postAlarm(nil).ID

	assert.Equal(t, []string{"pending", "pending"}, f.listStatuses(id))
}

func TestAlarmIsUnansweredAfterOneMinuteUntilAcknowledged(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	id := f.sendAlarm(nil).ID

	f.AdvanceClock(59 * time.Second)
	assert.False(t, f.getAlarm(id).IsUnanswered)
	f.AdvanceClock(time.Second)
	assert.True(t, f.getAlarm(id).IsUnanswered)
	f.Anonymous.Post(f.getAlertPath(), nil).RequireSuccess()
	assert.False(t, f.getAlarm(id).IsUnanswered)
}

func TestOptedOutFriendGetsNoAlert(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	f.Anonymous.Post(friend.PagePath+f.GetLatestLinkToken(annaPhone, friend.PagePath), nil).RequireSuccess()

	created := f.sendAlarm(nil)

	assert.Len(t, created.Recipients, 1)
	assert.Zero(t, f.countAlerts(annaPhone))
}

func TestMemberFriendGetsPushAndEvent(t *testing.T) {
	t.Parallel()
	f, anna := startWithMemberFriend(t)
	events := f.Hub.Subscribe(anna.ID)

	alertID := f.sendAlarm(nil).Recipients[0].ID

	pushes := f.Fakes.Outbox.ListMessagesTo(annaPushToken)
	require.Len(t, pushes, 1)
	assert.Equal(t, alertID.String(), pushes[0].Data.ResourceID)
	require.Len(t, events, 1)
	assert.Equal(t, api.Event{Type: api.EventTypeAlarm, ResourceID: alertID}, <-events)
}

func TestUnacknowledgedPushFallsBackToSMSAfterThirtySeconds(t *testing.T) {
	t.Parallel()
	f, _ := startWithMemberFriend(t)
	f.sendAlarm(nil)

	f.AdvanceClock(29 * time.Second)
	require.Zero(t, f.countAlerts(annaPhone))
	f.AdvanceClock(time.Second)

	assert.Equal(t, 1, f.countAlerts(annaPhone))
}

func TestFailedPushFallsBackToSMSAtOnce(t *testing.T) {
	t.Parallel()
	f, _ := startWithMemberFriend(t)
	f.failChannel(fake.ChannelPush)

	f.sendAlarm(nil)

	assert.Equal(t, 1, f.countAlerts(annaPhone))
}

func TestAcknowledgingInTheAppCancelsTheSMS(t *testing.T) {
	t.Parallel()
	f, anna := startWithMemberFriend(t)
	created := f.sendAlarm(nil)

	anna.Post("/alerts/"+created.Recipients[0].ID.String()+"/acknowledgement", nil).RequireSuccess()
	f.AdvanceClock(time.Minute)

	assert.Zero(t, f.countAlerts(annaPhone))
	assert.Equal(t, []string{"acknowledged"}, f.listStatuses(created.ID))
}

func TestBannedMemberFriendReadsHerAlert(t *testing.T) {
	t.Parallel()
	f, anna := startWithMemberFriend(t)
	f.ExecSQL("UPDATE users SET is_banned = true WHERE id = $1", anna.ID)
	f.sendAlarm(nil)

	received := testserver.Decode[api.OpenAlarms](anna.Get("/alarms")).Received
	require.Len(t, received, 1)
	alert := testserver.Decode[api.Alert](anna.Get("/alerts/" + received[0].ID.String()))

	assert.Equal(t, "Lena", alert.SenderName)
	assert.InDelta(t, 48.1374, alert.Location.Lat, 0)
}

func TestOnlyItsRecipientReadsOrAcknowledgesAnAlert(t *testing.T) {
	t.Parallel()
	f, _ := startWithMemberFriend(t)
	path := "/alerts/" + f.sendAlarm(nil).Recipients[0].ID.String()

	for _, member := range []*testserver.Client{f.owner, f.CreateVerifiedUser("Jonas")} {
		member.Get(path).RequireProblem(http.StatusNotFound, "not_found")
		member.Post(path+"/acknowledgement", nil).RequireProblem(http.StatusNotFound, "not_found")
	}
}

func TestFriendWhoDeletedHerAccountGetsTheSMSAtOnce(t *testing.T) {
	t.Parallel()
	f, anna := startWithMemberFriend(t)
	f.ExecSQL("DELETE FROM users WHERE id = $1", anna.ID)

	f.sendAlarm(nil)

	assert.Equal(t, 1, f.countAlerts(annaPhone))
}
