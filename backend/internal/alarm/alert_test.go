package alarm_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/fake"
	"isara/backend/dev/seed"
	"isara/backend/dev/testserver"
	"isara/backend/internal/alarm"
	"isara/backend/internal/api"
)

func TestPageShowsPositionWithItsAgeAndWhatToDo(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	f.sendAlarm(nil)
	f.AdvanceClock(7 * time.Minute)

	page := f.readAlertPage(http.StatusOK)

	for _, expected := range []string{
		"48.13740, 11.57550", "7 min ago", "about 25 m", `href="geo:48.13740,11.57550`, `href="tel:112"`,
		"Emergency services have not been contacted.",
	} {
		assert.Contains(t, page, expected)
	}
}

func TestPageGivesTheAgeOfAnOldPositionInHours(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	f.sendAlarm(nil)

	f.AdvanceClock(9 * time.Hour)

	assert.Contains(t, f.readAlertPage(http.StatusOK), "9 hours ago")
}

func TestPageSaysWhenTheLocationIsUnavailable(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)

	f.sendAlarm(JSON{"location": nil})

	assert.Contains(t, f.readAlertPage(http.StatusOK), "Location unavailable")
}

func TestPageShowsTheMeetupAndItsSafeWordUntilTheAlarmEnds(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	venue, err := seed.CreateVenue(t.Context(), f.App, seed.VenueOptions{Name: "Bar Isarlicht", SafeWord: "Ist Luisa hier?"})
	require.NoError(t, err)
	f.owner.Post("/meetups", JSON{
		"id": uuid.New(), "connectionId": f.CreateConnection(f.owner, f.CreateVerifiedUser("Jonas")),
		"plan": JSON{"startsAt": f.Clock.Now().Add(time.Hour), "venueId": venue.ID},
	}).RequireSuccess()
	id := f.sendAlarm(nil).ID

	page := f.readAlertPage(http.StatusOK)
	f.endAlarm(id)

	assert.Contains(t, page, "Bar Isarlicht")
	assert.Contains(t, page, "Ist Luisa hier?")
	assert.NotContains(t, page, "Jonas", "the date's name is opt-in")
	assert.NotContains(t, f.readAlertPage(http.StatusOK), "Bar Isarlicht")
}

func TestOnlyAPostAcknowledges(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	id := f.sendAlarm(nil).ID

	f.readAlertPage(http.StatusOK)
	require.Equal(t, []string{"accepted", "accepted"}, f.listStatuses(id))
	f.Anonymous.Post(f.getAlertPath(), nil).RequireSuccess()

	assert.Equal(t, []string{"acknowledged", "accepted"}, f.listStatuses(id))
}

func TestEndedPageHidesThePosition(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	f.endAlarm(f.sendAlarm(nil).ID)

	page := f.readAlertPage(http.StatusOK)

	assert.Contains(t, page, "The alarm from Lena was ended")
	assert.NotContains(t, page, "48.137")
}

func TestTokenExpiresAfterTwoDays(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	f.sendAlarm(nil)

	f.AdvanceClock(48*time.Hour - time.Second)
	f.readAlertPage(http.StatusOK)
	f.AdvanceClock(time.Second)

	assert.NotContains(t, f.readAlertPage(http.StatusGone), "Lena")
	assert.Equal(t, http.StatusGone, f.Anonymous.Post(f.getAlertPath(), nil).Status)
}

func TestRemovingAFriendRevokesHerLink(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	f.sendAlarm(nil)

	anna := testserver.Decode[[]api.TrustedFriend](f.owner.Get("/trusted-friends"))[0]
	f.owner.Delete("/trusted-friends/" + anna.ID.String()).RequireSuccess()

	f.readAlertPage(http.StatusGone)
}

func TestEachRecipientHasHerOwn128BitToken(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)

	f.sendAlarm(nil)

	token := f.GetLatestLinkToken(annaPhone, alarm.PagePath)
	assert.Regexp(t, `^[A-Z2-7]{26,}$`, token)
	assert.NotEqual(t, token, f.GetLatestLinkToken(denizPhone, alarm.PagePath))
}

func TestKnownIDsAndTruncatedTokensOpenNoPage(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	created := f.sendAlarm(nil)

	for _, token := range []string{created.ID.String(), created.Recipients[0].ID.String(), f.GetLatestLinkToken(annaPhone, alarm.PagePath)[:25]} {
		assert.Equal(t, http.StatusGone, f.Anonymous.Get(alarm.PagePath+token).Status)
	}
}

func TestTokenStaysOutOfLogsAndStorage(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)
	f.failChannel(fake.ChannelSMS)
	f.sendAlarm(nil)
	f.Fakes.Outbox.SetInterceptor(nil)
	f.AdvanceClock(time.Second)

	f.Anonymous.Post(f.getAlertPath(), nil).RequireSuccess()

	token := f.GetLatestLinkToken(annaPhone, alarm.PagePath)
	require.Contains(t, f.ReadLogs(), alarm.PagePath)
	assert.NotContains(t, f.ReadLogs(), token)
	assert.Zero(t, f.CountRows("notifications AS stored WHERE strpos(stored::text, $1) > 0", token))
}

func TestNameWithHTMLStaysText(t *testing.T) {
	t.Parallel()
	f := startAs(t, seed.UserOptions{ProfileOptions: seed.ProfileOptions{DisplayName: "<img src=x> {{ 1 }}"}})
	f.sendAlarm(nil)

	page := f.readAlertPage(http.StatusOK)

	assert.Contains(t, page, "&lt;img src=x&gt; {{ 1 }} raised an alarm")
	assert.NotContains(t, page, "<img")
}
