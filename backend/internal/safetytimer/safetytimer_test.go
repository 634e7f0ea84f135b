package safetytimer_test

import (
	"net/http"
	"regexp"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
)

// timerDuration puts the deadline at 23:30 in Munich.
const timerDuration = 270 * time.Minute

var deadline = testserver.StartTime.Add(timerDuration)

type fixture struct {
	*testserver.MeetupFixture
	meetup    api.Meetup
	timerPath string
}

// startArmedFixture returns a meetup for which Lena has armed a timer. She then makes no further request.
func startArmedFixture(t *testing.T, options ...testserver.Option) fixture {
	t.Parallel()
	f := testserver.Start(t, options...).CreateMeetupFixture()
	meetup := f.PlanMeetup(api.MeetupPrecautions{TimerDeadline: &deadline, SharesPartnerName: new(true)})
	return fixture{MeetupFixture: f, meetup: meetup, timerPath: testserver.GetMeetupPath(meetup) + "/timer"}
}

func (f fixture) moveDeadline(newDeadline time.Time) testserver.Response {
	return f.Lena.Put(f.timerPath, testserver.JSON{"deadline": newDeadline})
}

// requireOneAlarm returns the alert page that Anna's SMS links to.
func (f fixture) requireOneAlarm(t *testing.T) string {
	t.Helper()
	texts := f.ListFriendTexts()
	require.Equal(t, 1, f.CountRows("alarms WHERE kind = 'timer' AND user_id = $1", f.Lena.ID))
	require.Len(t, texts, 1)
	require.Contains(t, texts[0], "Lena did not confirm")
	return string(f.Anonymous.Get(regexp.MustCompile(`/a/\S+`).FindString(texts[0])).RequireSuccess().Body)
}

func TestTimerFiresOnceAtDeadlineWithPhoneOffline(t *testing.T) {
	f := startArmedFixture(t)
	f.AdvanceClock(timerDuration - time.Second)
	require.Zero(t, f.CountRows("alarms"))

	f.AdvanceClock(time.Second)
	f.requireOneAlarm(t)
	f.AdvanceClock(time.Hour)
	f.requireOneAlarm(t)
}

func TestTimerFiresOnServerStartedAfterDeadline(t *testing.T) {
	f := startArmedFixture(t)
	f.FakeClock.Advance(timerDuration + time.Hour)

	restarted := f.StartSecondInstance()
	restarted.RunDueWork()
	f.RunDueWork()

	require.Equal(t, 1, f.CountRows("alarms"))
	require.Len(t, restarted.Fakes.Outbox.ListMessagesTo(testserver.FixtureFriendPhone), 1)
}

func TestConcurrentSweepsFireOneAlarm(t *testing.T) {
	f := startArmedFixture(t)
	second := f.StartSecondInstance()
	f.FakeClock.Advance(timerDuration)

	var group sync.WaitGroup
	for _, server := range []*testserver.Server{f.Server, second, f.Server, second} {
		group.Go(func() { assert.NoError(t, server.Services.SafetyTimers.FireDueTimers(t.Context())) })
	}
	group.Wait()

	f.requireOneAlarm(t)
}

func TestTimerSurvivesPartnerExitWithConfirmedVersion(t *testing.T) {
	t.Parallel()
	for name, exit := range testserver.PartnerExits {
		t.Run(name, func(t *testing.T) {
			f := startArmedFixture(t)
			f.MoveMeetup(f.meetup, "False place")
			exit(f.MeetupFixture, f.meetup)

			f.AdvanceClock(timerDuration)

			alertPage := f.requireOneAlarm(t)
			require.Contains(t, alertPage, "Café Lindenblatt")
			require.Contains(t, alertPage, "Jonas")
			require.NotContains(t, alertPage, "False place")
		})
	}
}

func TestOtherActionsLeaveTimerArmed(t *testing.T) {
	t.Parallel()
	for name, runAction := range map[string]func(f fixture, path string){
		"she blocks him":       func(f fixture, _ string) { f.Lena.Put("/blocks/"+f.Jonas.ID.String(), nil).RequireSuccess() },
		"she is banned":        func(f fixture, _ string) { f.BanMember(f.Lena) },
		"he disarms his timer": func(f fixture, _ string) { f.Jonas.Delete(f.timerPath).RequireSuccess() },
		"she records an outcome": func(f fixture, path string) {
			f.Lena.Put(path+"/outcome", testserver.JSON{"outcome": "good"}).RequireSuccess()
		},
		"she confirms his cancellation": func(f fixture, path string) {
			f.Jonas.Post(path+"/cancellation", nil).RequireSuccess()
			f.Lena.Post(path+"/cancellation", nil).RequireSuccess()
		},
	} {
		t.Run(name, func(t *testing.T) {
			f := startArmedFixture(t)
			f.AdvanceClock(time.Hour)
			runAction(f, testserver.GetMeetupPath(f.meetup))

			f.AdvanceClock(timerDuration)

			f.requireOneAlarm(t)
		})
	}
}

func TestConfirmedTimerDoesNotFire(t *testing.T) {
	f := startArmedFixture(t)

	require.Nil(t, testserver.Decode[api.Meetup](f.Lena.Delete(f.timerPath)).Timer)
	f.AdvanceClock(timerDuration)

	require.Zero(t, f.CountRows("alarms"))
}

func TestOwnCancellationDisarmsTimer(t *testing.T) {
	f := startArmedFixture(t)

	f.Lena.Post(testserver.GetMeetupPath(f.meetup)+"/cancellation", nil).RequireSuccess()
	f.AdvanceClock(timerDuration)

	require.Zero(t, f.CountRows("alarms"))
}

func TestExtendedTimerFiresAtNewDeadline(t *testing.T) {
	f := startArmedFixture(t)
	f.moveDeadline(deadline.Add(time.Hour)).RequireSuccess()

	f.AdvanceClock(timerDuration)
	require.Zero(t, f.CountRows("alarms"))
	f.AdvanceClock(time.Hour)
	f.requireOneAlarm(t)
}

func TestInvalidDeadlineKeepsEarlierOne(t *testing.T) {
	f := startArmedFixture(t)

	f.moveDeadline(testserver.StartTime).RequireProblem(http.StatusBadRequest, "timer_deadline_past")
	f.moveDeadline(testserver.FixtureStart.Add(24*time.Hour+time.Minute)).RequireProblem(http.StatusBadRequest, "timer_deadline_far")

	require.Equal(t, f.meetup.Timer, f.Lena.ReloadMeetup(f.meetup).Timer)
}

func TestControlsWorkInEveryAccountState(t *testing.T) {
	t.Parallel()
	for name, changeState := range map[string]func(f fixture){
		"banned":         func(f fixture) { f.BanMember(f.Lena) },
		"past the trial": func(f fixture) { f.ExecSQL("UPDATE users SET id_status = 'failed', trial_ends_at = created_at") },
	} {
		t.Run(name, func(t *testing.T) {
			f := startArmedFixture(t)
			changeState(f)

			require.NotNil(t, testserver.Decode[[]api.Meetup](f.Lena.Get("/meetups"))[0].Timer)
			f.moveDeadline(deadline.Add(time.Hour)).RequireSuccess()
			f.Lena.Delete(f.timerPath).RequireSuccess()
		})
	}
}

func TestLateControlsReportFiredTimer(t *testing.T) {
	f := startArmedFixture(t)
	f.AdvanceClock(timerDuration)

	f.Lena.Delete(f.timerPath).RequireProblem(http.StatusConflict, "timer_fired")
	f.moveDeadline(deadline.Add(time.Hour)).RequireProblem(http.StatusConflict, "timer_fired")
}

func TestTimerCanBeArmedAgainAfterItsAlarmEnds(t *testing.T) {
	f := startArmedFixture(t)
	f.AdvanceClock(timerDuration)
	f.Lena.Post("/alarms/"+f.Lena.ReloadMeetup(f.meetup).Timer.AlarmID.String()+"/end", nil).RequireSuccess()
	require.Nil(t, f.Lena.ReloadMeetup(f.meetup).Timer)

	meetup := testserver.Decode[api.Meetup](f.moveDeadline(deadline.Add(time.Hour)))

	require.Equal(t, api.SafetyTimerStateArmed, meetup.Timer.State)
}

func TestTimerFiresAtMunichTimeAcrossDaylightSavingChange(t *testing.T) {
	f := startArmedFixture(t)
	startsAt, err := time.Parse(time.RFC3339, "2027-03-27T23:00:00+01:00")
	require.NoError(t, err)
	f.Lena.Put(testserver.GetMeetupPath(f.meetup), testserver.JSON{
		"version":     f.meetup.Version,
		"plan":        testserver.JSON{"startsAt": startsAt, "venueId": f.VenueID},
		"precautions": testserver.JSON{"timerDeadline": "2027-03-28T03:30:00+02:00"},
	}).RequireSuccess()

	f.AdvanceClock(startsAt.Sub(testserver.StartTime) + 3*time.Hour + 29*time.Minute)
	require.Zero(t, f.CountRows("alarms"))
	f.AdvanceClock(time.Minute)

	f.requireOneAlarm(t)
	require.Contains(t, f.ListFriendTexts()[0], "03:30")
}
