package meetup_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
)

func takeAllPrecautions(f *testserver.MeetupFixture) api.MeetupPrecautions {
	precautions := notifyFriend(f)
	precautions.SharesPartnerName, precautions.TimerDeadline = new(true), new(testserver.FixtureStart.Add(time.Hour))
	return precautions
}

func readBodies(client *testserver.Client, paths ...string) (bodies string) {
	for _, path := range paths {
		bodies += string(client.Get(path).RequireSuccess().Body)
	}
	return bodies
}

func TestPrivateActionsChangeNothingThatPartnerReceives(t *testing.T) {
	f := startFixture(t)
	registerDevice(f.Jonas, "jonas-device")
	planned := f.PlanMeetup(noPrecautions)
	path := testserver.GetMeetupPath(planned)
	f.AdvanceClock(time.Hour)
	partnerPaths := []string{"/meetups", path, "/timeline", "/chats", "/alarms", "/venues/" + f.VenueID.String()}
	expectedBodies := readBodies(f.Jonas, partnerPaths...)
	expectedPushes := f.Fakes.Outbox.ListMessagesTo("jonas-device")
	events := f.Hub.Subscribe(f.Jonas.ID)

	actions := []func(){
		func() { f.Lena.Put(path, buildUpdate(planned, takeAllPrecautions(f))).RequireSuccess() },
		func() { f.Lena.Get("/venues/" + f.VenueID.String() + "/safe-word").RequireSuccess() },
		func() { f.Lena.Delete(path + "/timer").RequireSuccess() },
		func() {
			f.Lena.Put(path+"/timer", testserver.JSON{"deadline": f.Clock.Now().Add(time.Minute)}).RequireSuccess()
		},
		func() { f.AdvanceClock(time.Minute) },
		func() { f.Lena.Put(path+"/outcome", testserver.JSON{"outcome": "bad"}).RequireSuccess() },
	}
	for index, runAction := range actions {
		runAction()
		f.RunDueWork()
		require.Equal(t, expectedBodies, readBodies(f.Jonas, partnerPaths...), "after action %d", index)
	}

	require.Equal(t, 1, f.CountRows("alarms"))
	require.Empty(t, events)
	require.Equal(t, expectedPushes, f.Fakes.Outbox.ListMessagesTo("jonas-device"))
}

func TestEveryPartnerExitLooksIdentical(t *testing.T) {
	t.Parallel()
	viewsByExit := map[string]string{}
	for name, exit := range testserver.PartnerExits {
		f := testserver.Start(t).CreateMeetupFixture()
		registerDevice(f.Lena, "lena-device")
		planned := f.PlanMeetup(takeAllPrecautions(f))

		exit(f, planned)
		f.RunDueWork()

		meetup := f.Lena.ReloadMeetup(planned)
		require.Equal(t, api.MeetupStateCancelled, meetup.State, name)
		require.Equal(t, planned.Confirmed, meetup.Confirmed, name)
		require.Equal(t, planned.Timer, meetup.Timer, name)
		view := readBodies(f.Lena, "/meetups", testserver.GetMeetupPath(planned))
		for _, push := range f.Fakes.Outbox.ListMessagesTo("lena-device") {
			view += push.Text
		}
		viewsByExit[name] = strings.NewReplacer(
			planned.ID.String(), "meetup", f.ConnectionID.String(), "connection", f.Jonas.ID.String(), "partner",
			f.VenueID.String(), "venue", f.FriendID.String(), "friend",
		).Replace(view)
	}
	for name, view := range viewsByExit {
		require.Equal(t, viewsByExit["cancellation"], view, name)
	}
}

func TestThirdMemberCannotUseMeetupOrConnectionID(t *testing.T) {
	f := startFixture(t)
	planned := f.PlanMeetup(takeAllPrecautions(f))
	path := testserver.GetMeetupPath(planned)
	mara := f.CreateVerifiedUser("Mara")
	previewPath := "/meetup-message?startsAt=2027-01-15T19:00:00Z&placeText=Isar&sharesPartnerName=true&connectionId=" + f.ConnectionID.String()
	reusedID := f.BuildNewMeetup()
	reusedID.ID, reusedID.ConnectionID = planned.ID, f.CreateConnection(mara, f.Jonas)

	for _, response := range []testserver.Response{
		mara.Get(path),
		mara.Put(path, buildUpdate(planned, noPrecautions)),
		mara.Get(path + "/cancellation"),
		mara.Post(path+"/cancellation", nil),
		mara.Put(path+"/outcome", testserver.JSON{"outcome": "good"}),
		mara.Put(path+"/timer", testserver.JSON{"deadline": planned.Timer.Deadline}),
		mara.Delete(path + "/timer"),
		mara.Get(previewPath),
		mara.Get(previewPath + "&meetupId=" + planned.ID.String()),
		mara.Post("/meetups", f.BuildNewMeetup()),
		mara.Post("/meetups", reusedID),
	} {
		response.RequireProblem(http.StatusNotFound, "not_found")
	}

	require.Empty(t, listOpenMeetups(mara))
	require.Equal(t, planned, f.Lena.ReloadMeetup(planned))
}

func TestPartnerCannotNotifyHerFriend(t *testing.T) {
	f := startFixture(t)
	planned := f.PlanMeetup(noPrecautions)

	response := f.Jonas.Put(testserver.GetMeetupPath(planned), buildUpdate(planned, notifyFriend(f)))

	response.RequireProblem(http.StatusBadRequest, "meetup_friend_unavailable")
	require.Empty(t, f.ListFriendTexts())
}
