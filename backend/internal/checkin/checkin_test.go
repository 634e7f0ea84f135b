package checkin_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
)

type fixture struct {
	*testserver.MeetupFixture
	meetup api.Meetup
}

func startFixture(t *testing.T) fixture {
	t.Parallel()
	f := testserver.Start(t).CreateMeetupFixture()
	return fixture{MeetupFixture: f, meetup: f.PlanMeetup(api.MeetupPrecautions{})}
}

func (f fixture) sendScan(member *testserver.Client) testserver.Response {
	return member.Post("/check-ins", api.CheckInScan{Code: f.GetVenueCode(f.VenueID).Payload})
}

func (f fixture) scanCode(member *testserver.Client) api.CheckIn {
	return testserver.Decode[api.CheckIn](f.sendScan(member))
}

func (f fixture) countTimelineCheckIns() int {
	return f.CountRows("timeline_entries WHERE type = 'checkin'")
}

func TestFirstScanWaitsTenMinutes(t *testing.T) {
	f := startFixture(t)

	attempt := f.scanCode(f.Lena)

	require.Equal(t, api.CheckInStateWaiting, attempt.State)
	require.Equal(t, 600, attempt.RemainingSeconds)
	require.False(t, f.Jonas.ReloadMeetup(f.meetup).CheckIn.IsStartedByCaller)
}

func TestScansExactlyTenMinutesApartComplete(t *testing.T) {
	f := startFixture(t)
	f.scanCode(f.Lena)
	f.AdvanceClock(10 * time.Minute)

	require.Equal(t, api.CheckInStateComplete, f.scanCode(f.Jonas).State)
	require.Equal(t, api.MeetupStateCheckedIn, f.Lena.ReloadMeetup(f.meetup).State)
	require.Equal(t, 2, f.countTimelineCheckIns())
}

func TestAttemptExpiresOneSecondAfterTenMinutes(t *testing.T) {
	f := startFixture(t)
	f.scanCode(f.Lena)

	f.AdvanceClock(10*time.Minute + time.Second)

	require.Equal(t, api.CheckInStateExpired, f.Lena.ReloadMeetup(f.meetup).CheckIn.State)
}

func TestScanAfterExpiryStartsNewAttempt(t *testing.T) {
	f := startFixture(t)
	expired := f.scanCode(f.Lena)
	f.AdvanceClock(10*time.Minute + time.Second)

	restarted := f.scanCode(f.Jonas)

	require.Equal(t, api.CheckInStateWaiting, restarted.State)
	require.NotEqual(t, expired.ID, restarted.ID)
	require.Equal(t, api.CheckInStateComplete, f.scanCode(f.Lena).State)
}

func TestScanWindowIsElapsedTimeAcrossDaylightSavingChange(t *testing.T) {
	f := startFixture(t)
	clockChange := time.Date(2027, time.March, 28, 1, 0, 0, 0, time.UTC)
	f.AdvanceClock(clockChange.Add(-5 * time.Minute).Sub(testserver.StartTime))
	f.scanCode(f.Lena)

	f.AdvanceClock(10 * time.Minute)

	require.Equal(t, api.CheckInStateComplete, f.scanCode(f.Jonas).State)
}

func TestSimultaneousScansCompleteOneAttempt(t *testing.T) {
	f := startFixture(t)

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { f.scanCode(f.Lena) })
		group.Go(func() { f.scanCode(f.Jonas) })
	}
	group.Wait()

	require.Equal(t, 1, f.CountRows("check_ins"))
	require.Equal(t, api.CheckInStateComplete, f.Lena.ReloadMeetup(f.meetup).CheckIn.State)
}

func TestSecondScanBySameMemberNeitherCompletesNorExtends(t *testing.T) {
	f := startFixture(t)
	f.scanCode(f.Lena)
	f.AdvanceClock(4 * time.Minute)

	attempt := f.scanCode(f.Lena)

	require.Equal(t, api.CheckInStateWaiting, attempt.State)
	require.Equal(t, 360, attempt.RemainingSeconds)
}

func TestScanAfterCompletionReturnsSameCheckIn(t *testing.T) {
	f := startFixture(t)
	f.scanCode(f.Lena)
	complete := f.scanCode(f.Jonas)
	f.AdvanceClock(time.Hour)

	require.Equal(t, complete, f.scanCode(f.Jonas))
}

func TestThirdMemberCannotCompleteAttempt(t *testing.T) {
	f := startFixture(t)
	mara := f.CreateVerifiedUser("Mara")
	f.CreateConnection(mara, f.Lena)
	f.scanCode(f.Lena)

	f.sendScan(mara).RequireProblem(http.StatusNotFound, "checkin_no_meetup")
	mara.Post("/check-ins", api.CheckInScan{Code: f.GetVenueCode(f.VenueID).Payload, MeetupID: &f.meetup.ID}).
		RequireProblem(http.StatusNotFound, "checkin_no_meetup")

	require.Equal(t, api.CheckInStateWaiting, f.Lena.ReloadMeetup(f.meetup).CheckIn.State)
}

func TestMemberWithoutConnectionIsToldSo(t *testing.T) {
	f := startFixture(t)

	f.sendScan(f.CreateVerifiedUser("Mara")).RequireProblem(http.StatusNotFound, "checkin_no_connection")
}

func TestScanJoinsWaitingMeetupRatherThanNearest(t *testing.T) {
	f := startFixture(t)
	later := f.BuildNewMeetup()
	later.Plan.StartsAt = later.Plan.StartsAt.AddDate(0, 0, 7)
	f.Lena.Post("/meetups", later).RequireSuccess()
	f.Lena.Post("/check-ins", api.CheckInScan{Code: f.GetVenueCode(f.VenueID).Payload, MeetupID: &later.ID}).RequireSuccess()

	attempt := f.scanCode(f.Jonas)

	require.Equal(t, later.ID, attempt.MeetupID)
	require.Equal(t, api.CheckInStateComplete, attempt.State)
}

func TestScanSendsEventToPartner(t *testing.T) {
	f := startFixture(t)
	events := f.Hub.Subscribe(f.Jonas.ID)

	f.scanCode(f.Lena)

	require.Equal(t, api.Event{Type: api.EventTypeCheckinScan, ResourceID: f.meetup.ID}, <-events)
}

func TestTypedDigitsWithSpaceAreAccepted(t *testing.T) {
	f := startFixture(t)
	digits := f.GetVenueCode(f.VenueID).Digits
	code := digits[:3] + " " + digits[3:]

	f.Lena.Post("/check-ins", api.CheckInScan{Code: code, MeetupID: &f.meetup.ID}).RequireSuccess()
	attempt := testserver.Decode[api.CheckIn](f.Jonas.Post("/check-ins", api.CheckInScan{Code: code, VenueID: &f.VenueID}))

	require.Equal(t, api.CheckInStateComplete, attempt.State)
}

func TestEachRefusalHasItsOwnCode(t *testing.T) {
	f := startFixture(t)
	stalePayload := f.GetVenueCode(f.VenueID).Payload
	f.AdvanceClock(2 * time.Minute)
	otherVenue, inactiveVenue := f.GetVenueCode(f.AddVenue("Other Bar")), f.GetVenueCode(f.AddVenue("Closed Bar"))
	require.NoError(t, f.Services.Venues.SetActive(t.Context(), inactiveVenue.ID, false))

	for expectedCode, scan := range map[string]api.CheckInScan{
		"venue_code_stale":       {Code: stalePayload},
		"venue_code_other_venue": {Code: otherVenue.Payload, MeetupID: &f.meetup.ID},
		"venue_code_unreadable":  {Code: "https://example.org/menu"},
		"venue_inactive":         {Code: inactiveVenue.Payload},
		"checkin_no_meetup":      {Code: otherVenue.Payload},
		"invalid_request":        {Code: otherVenue.Digits},
	} {
		require.Equal(t, expectedCode, f.Lena.Post("/check-ins", scan).GetProblemCode())
	}
	require.Zero(t, f.CountRows("check_ins"))
}

func TestCancelledMeetupCannotBeCheckedIn(t *testing.T) {
	f := startFixture(t)
	f.scanCode(f.Lena)
	testserver.PartnerExits["cancellation"](f.MeetupFixture, f.meetup)

	f.sendScan(f.Jonas).RequireProblem(http.StatusNotFound, "checkin_no_meetup")
}

func TestChangeOfPlanDiscardsWaitingAttempt(t *testing.T) {
	f := startFixture(t)
	f.scanCode(f.Lena)

	require.Nil(t, f.MoveMeetup(f.meetup, "Englischer Garten").CheckIn)
}

func TestTenWrongCodesLockCheckInForTenMinutes(t *testing.T) {
	f := startFixture(t)
	stalePayload := f.GetVenueCode(f.VenueID).Payload
	f.AdvanceClock(2 * time.Minute)
	for range 10 {
		f.Lena.Post("/check-ins", api.CheckInScan{Code: stalePayload}).RequireProblem(http.StatusBadRequest, "venue_code_stale")
	}

	f.sendScan(f.Lena).RequireProblem(http.StatusTooManyRequests, "checkin_rate_limited")
	f.AdvanceClock(10 * time.Minute)
	f.sendScan(f.Lena).RequireSuccess()
}

func TestValidCodesDoNotCountTowardsLimit(t *testing.T) {
	f := startFixture(t)

	for range 11 {
		f.sendScan(f.Lena).RequireSuccess()
	}
}
