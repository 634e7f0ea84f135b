package meetup_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
)

var noPrecautions api.MeetupPrecautions

func startFixture(t *testing.T) *testserver.MeetupFixture {
	t.Parallel()
	return testserver.Start(t).CreateMeetupFixture()
}

func listOpenMeetups(client *testserver.Client) []api.Meetup {
	return testserver.Decode[[]api.Meetup](client.Get("/meetups"))
}

func buildUpdate(meetup api.Meetup, precautions api.MeetupPrecautions) api.MeetupUpdate {
	plan := api.MeetupPlan{StartsAt: meetup.StartsAt, VenueID: meetup.Place.VenueID}
	if plan.VenueID == nil {
		plan.PlaceText = &meetup.Place.Name
	}
	return api.MeetupUpdate{Version: meetup.Version, Plan: plan, Precautions: precautions}
}

func TestPartnerSeesNewMeetupUnconfirmed(t *testing.T) {
	f := startFixture(t)
	planned := f.PlanMeetup(noPrecautions)

	meetups := listOpenMeetups(f.Jonas)

	require.Len(t, meetups, 1)
	require.Equal(t, planned.Place, meetups[0].Place)
	require.Equal(t, "Lena", meetups[0].Partner.Name)
	require.True(t, meetups[0].NeedsConfirmation)
	require.Nil(t, meetups[0].Confirmed)
}

func TestMeetupAppearsInBothTimelines(t *testing.T) {
	f := startFixture(t)
	planned := f.PlanMeetup(noPrecautions)

	for _, member := range []*testserver.Client{f.Lena, f.Jonas} {
		entries := testserver.Decode[api.TimelinePage](member.Get("/timeline")).Items
		require.Len(t, entries, 1)
		require.Equal(t, planned.ID, entries[0].RefID)
	}
}

func TestMeetupHoldsSafeWordOnlyWhileVenueIsPartner(t *testing.T) {
	f := startFixture(t)
	planned := f.PlanMeetup(noPrecautions)
	require.Equal(t, testserver.FixtureSafeWord, *planned.Confirmed.Place.SafeWord)

	require.NoError(t, f.Services.Venues.SetActive(t.Context(), f.VenueID, false))

	place := f.Lena.ReloadMeetup(planned).Confirmed.Place
	require.Nil(t, place.SafeWord)
	require.False(t, place.IsSafeVenue)
}

func TestRepeatedCreationTellsFriendsOnce(t *testing.T) {
	f := startFixture(t)
	request := f.BuildNewMeetup()
	request.Precautions = new(notifyFriend(f))

	f.Lena.Post("/meetups", request).RequireSuccess()
	f.Lena.Post("/meetups", request).RequireSuccess()

	require.Len(t, listOpenMeetups(f.Lena), 1)
	require.Len(t, f.ListFriendTexts(), 1)
}

func TestInvalidMeetupIsRefusedAndNotStored(t *testing.T) {
	f := startFixture(t)
	inactiveVenueID := f.AddVenue("Closed Bar")
	require.NoError(t, f.Services.Venues.SetActive(t.Context(), inactiveVenueID, false))
	start, day := testserver.FixtureStart, 24*time.Hour
	testCases := map[string]struct {
		plan         api.MeetupPlan
		precautions  api.MeetupPrecautions
		expectedCode string
	}{
		"no place":           {plan: api.MeetupPlan{StartsAt: start}, expectedCode: "meetup_place_required"},
		"blank place":        {plan: api.MeetupPlan{StartsAt: start, PlaceText: new(" \n ")}, expectedCode: "meetup_place_required"},
		"venue and text":     {plan: api.MeetupPlan{StartsAt: start, VenueID: &f.VenueID, PlaceText: new("Park")}, expectedCode: "meetup_place_required"},
		"121 characters":     {plan: api.MeetupPlan{StartsAt: start, PlaceText: new(strings.Repeat("ü", 121))}, expectedCode: "text_too_long"},
		"yesterday":          {plan: api.MeetupPlan{StartsAt: start.Add(-day), VenueID: &f.VenueID}, expectedCode: "meetup_time_past"},
		"181 days ahead":     {plan: api.MeetupPlan{StartsAt: start.Add(181 * day), VenueID: &f.VenueID}, expectedCode: "meetup_time_far"},
		"inactive venue":     {plan: api.MeetupPlan{StartsAt: start, VenueID: &inactiveVenueID}, expectedCode: "venue_inactive"},
		"unknown venue":      {plan: api.MeetupPlan{StartsAt: start, VenueID: new(uuid.New())}, expectedCode: "not_found"},
		"timer at the start": {plan: f.BuildNewMeetup().Plan, precautions: api.MeetupPrecautions{TimerDeadline: &start}, expectedCode: "timer_before_start"},
	}
	for name, testCase := range testCases {
		request := api.NewMeetup{ID: uuid.New(), ConnectionID: f.ConnectionID, Plan: testCase.plan, Precautions: &testCase.precautions}
		require.Equal(t, testCase.expectedCode, f.Lena.Post("/meetups", request).GetProblemCode(), name)
	}
	require.Zero(t, f.CountRows("meetups"))
}

func TestSixthUpcomingMeetupIsRefused(t *testing.T) {
	f := startFixture(t)
	for range 5 {
		f.PlanMeetup(noPrecautions)
	}

	f.Jonas.Post("/meetups", f.BuildNewMeetup()).RequireProblem(http.StatusConflict, "meetup_limit")
}

func TestEndedConnectionAcceptsNoMeetup(t *testing.T) {
	f := startFixture(t)
	f.Jonas.Put("/blocks/"+f.Lena.ID.String(), nil).RequireSuccess()

	f.Lena.Post("/meetups", f.BuildNewMeetup()).RequireProblem(http.StatusNotFound, "not_found")
}

func TestPartnerChangeKeepsConfirmedVersion(t *testing.T) {
	f := startFixture(t)
	planned := f.PlanMeetup(noPrecautions)

	f.MoveMeetup(planned, "His flat")

	meetup := f.Lena.ReloadMeetup(planned)
	require.Equal(t, "His flat", meetup.Place.Name)
	require.Equal(t, planned.Confirmed, meetup.Confirmed)
	require.True(t, meetup.NeedsConfirmation)
}

func TestPartnerGetsNeutralPushAndEvent(t *testing.T) {
	f := startFixture(t)
	registerDevice(f.Jonas, "jonas-device")
	events := f.Hub.Subscribe(f.Jonas.ID)

	planned := f.PlanMeetup(noPrecautions)
	f.RunDueWork()

	require.Equal(t, api.Event{Type: api.EventTypeMeetup, ResourceID: planned.ID}, <-events)
	pushes := f.Fakes.Outbox.ListMessagesTo("jonas-device")
	require.Len(t, pushes, 1)
	require.Equal(t, "Plans\nThere's an update to your plans.", pushes[0].Text)
}

func TestChangeOfStaleVersionIsRefused(t *testing.T) {
	f := startFixture(t)
	planned := f.PlanMeetup(noPrecautions)
	f.MoveMeetup(planned, "His flat")

	f.Lena.Put(testserver.GetMeetupPath(planned), buildUpdate(planned, noPrecautions)).RequireProblem(http.StatusConflict, "meetup_changed")
}

func TestRepeatedChangeSucceedsWithoutNewVersion(t *testing.T) {
	f := startFixture(t)
	planned := f.PlanMeetup(noPrecautions)
	moved := f.MoveMeetup(planned, "Englischer Garten")

	require.Equal(t, moved.Version, f.MoveMeetup(planned, " Englischer  Garten ").Version)
}

func TestCancelledMeetupCannotBeChanged(t *testing.T) {
	f := startFixture(t)
	planned := f.PlanMeetup(noPrecautions)
	cancelled := testserver.Decode[api.Meetup](f.Lena.Post(testserver.GetMeetupPath(planned)+"/cancellation", nil))

	f.Jonas.Put(testserver.GetMeetupPath(planned), buildUpdate(cancelled, noPrecautions)).RequireProblem(http.StatusConflict, "meetup_closed")
}

func TestOutcomeMarksMeetupDone(t *testing.T) {
	f := startFixture(t)
	planned := f.PlanMeetup(noPrecautions)
	f.AdvanceClock(3 * time.Hour)

	meetup := testserver.Decode[api.Meetup](f.Lena.Put(testserver.GetMeetupPath(planned)+"/outcome", testserver.JSON{"outcome": "good"}))

	require.Equal(t, api.MeetupStateDone, meetup.State)
}

func TestOutcomeBeforeStartIsRefused(t *testing.T) {
	f := startFixture(t)
	planned := f.PlanMeetup(noPrecautions)

	f.Lena.Put(testserver.GetMeetupPath(planned)+"/outcome", testserver.JSON{"outcome": "good"}).RequireProblem(http.StatusConflict, "meetup_not_started")
}

func TestOutcomeStaysOpenAfterPartnerBlocks(t *testing.T) {
	f := startFixture(t)
	planned := f.PlanMeetup(noPrecautions)
	f.AdvanceClock(3 * time.Hour)

	testserver.PartnerExits["block"](f, planned)

	require.True(t, f.Lena.ReloadMeetup(planned).CanSetOutcome)
}

func TestMeetupLeavesOpenListAfterThreeDays(t *testing.T) {
	f := startFixture(t)
	f.PlanMeetup(noPrecautions)

	f.AdvanceClock(3 * 24 * time.Hour)
	require.Len(t, listOpenMeetups(f.Lena), 1)
	f.AdvanceClock(time.Hour)
	require.Empty(t, listOpenMeetups(f.Lena))
}

func TestPartnerSnapshotIsClearedSixMonthsAfterDeletion(t *testing.T) {
	f := startFixture(t)
	testserver.PartnerExits["deletion"](f, f.PlanMeetup(noPrecautions))

	f.AdvanceClock(180 * 24 * time.Hour)
	require.Equal(t, 1, f.CountRows("meetup_participants WHERE partner_name = 'Jonas'"))
	f.AdvanceClock(2 * 24 * time.Hour)
	require.Zero(t, f.CountRows("meetup_participants WHERE partner_id IS NOT NULL OR partner_name IS NOT NULL"))
}

func TestMeetupIsDeletedWithItsLastMember(t *testing.T) {
	f := startFixture(t)
	testserver.PartnerExits["deletion"](f, f.PlanMeetup(noPrecautions))
	f.Lena.Delete("/me").RequireSuccess()

	f.RunDueWork()

	require.Zero(t, f.CountRows("meetups"))
}
