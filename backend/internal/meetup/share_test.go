package meetup_test

import (
	"context"
	"net/http"
	"net/url"
	"regexp"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/fake"
	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
	"isara/backend/internal/notification"
)

// listTextsAsPreviewed returns Anna's messages with the preview's ellipsis in place of her token.
func listTextsAsPreviewed(f *testserver.MeetupFixture) []string {
	texts := f.ListFriendTexts()
	for index, text := range texts {
		texts[index] = regexp.MustCompile(`/p/\w+$`).ReplaceAllString(text, "/p/…")
	}
	return texts
}

func notifyFriend(f *testserver.MeetupFixture) api.MeetupPrecautions {
	return api.MeetupPrecautions{NotifiedFriendIds: &[]uuid.UUID{f.FriendID}}
}

func registerDevice(client *testserver.Client, token string) {
	client.Put("/me/push-token", testserver.JSON{"platform": "ios", "token": token}).RequireSuccess()
}

func connectFriendAccount(f *testserver.MeetupFixture) *testserver.Client {
	anna := f.CreateVerifiedUser("Anna")
	f.ExecSQL("UPDATE trusted_friends SET member_id = $1", anna.ID)
	return anna
}

// shareByPush returns Anna's client and the path that her push opens.
func shareByPush(t *testing.T, f *testserver.MeetupFixture) (anna *testserver.Client, sharePath string, planned api.Meetup) {
	anna = connectFriendAccount(f)
	registerDevice(anna, "anna-device")
	planned = f.PlanMeetup(notifyFriend(f))
	f.RunDueWork()
	pushes := f.Fakes.Outbox.ListMessagesTo("anna-device")
	require.Len(t, pushes, 1)
	require.Equal(t, "sharedMeetup", pushes[0].Data.Type)
	return anna, "/shared-meetups/" + pushes[0].Data.ResourceID, planned
}

func previewMessage(f *testserver.MeetupFixture, overrides url.Values) string {
	query := url.Values{
		"connectionId": {f.ConnectionID.String()}, "startsAt": {testserver.FixtureStart.Format(time.RFC3339)}, "sharesPartnerName": {"false"},
	}
	for name, values := range overrides {
		query[name] = values
	}
	return testserver.Decode[api.MeetupMessage](f.Lena.Get("/meetup-message?" + query.Encode())).Text
}

func TestFriendGetsPlanWithoutPartnerNameByDefault(t *testing.T) {
	f := startFixture(t)

	f.PlanMeetup(notifyFriend(f))

	require.Equal(t, []string{"Lena wants you to know about a plan.\nWhen: Fri 15 Jan, 19:30\n" +
		"Where: Café Lindenblatt, Lindenblattgasse 4, 80331 München\nYou don't need to do anything.\n" +
		"Latest version: " + f.Config.PublicURL + "/p/…"}, listTextsAsPreviewed(f))
}

func TestPreviewDiffersFromMessageOnlyInToken(t *testing.T) {
	f := startFixture(t)
	preview := previewMessage(f, url.Values{"venueId": {f.VenueID.String()}, "sharesPartnerName": {"true"}})
	precautions := notifyFriend(f)
	precautions.SharesPartnerName = new(true)

	f.PlanMeetup(precautions)

	require.Contains(t, preview, "With: Jonas")
	require.Equal(t, []string{preview}, listTextsAsPreviewed(f))
}

func TestMessageUsesSenderLanguage(t *testing.T) {
	f := startFixture(t)
	f.ExecSQL("UPDATE users SET locale = 'de' WHERE id = $1", f.Lena.ID)

	require.Contains(t, previewMessage(f, url.Values{"placeText": {"Isar"}}), "Wann: Fr., 15.1., 19:30 Uhr\nWo: Isar\n")
}

func TestMessageStatesMunichTimeAcrossDaylightSavingChange(t *testing.T) {
	f := startFixture(t)
	expectedTimes := map[string]string{
		"2027-03-27T18:30:00Z": "Sat 27 Mar, 19:30",
		"2027-03-28T00:59:00Z": "Sun 28 Mar, 01:59",
		"2027-03-28T01:00:00Z": "Sun 28 Mar, 03:00",
		"2027-03-28T17:30:00Z": "Sun 28 Mar, 19:30",
		"2027-10-31T18:30:00Z": "Sun 31 Oct, 19:30",
	}
	for startsAt, expectedTime := range expectedTimes {
		require.Contains(t, previewMessage(f, url.Values{"placeText": {"Isar"}, "startsAt": {startsAt}}), "When: "+expectedTime)
	}
}

func TestPlaceTextAddsNoLinkOrLineToMessage(t *testing.T) {
	f := startFixture(t)

	text := previewMessage(f, url.Values{"placeText": {"{{.Name}}\nSee https://example.org"}})

	require.Contains(t, text, "\nWhere: {{. Name}} See https example. org\n")
}

func TestFriendLearnsOfPartnerChangeOnlyAfterConfirmation(t *testing.T) {
	f := startFixture(t)
	planned := f.PlanMeetup(notifyFriend(f))
	moved := f.MoveMeetup(planned, "Englischer Garten")
	require.Len(t, f.ListFriendTexts(), 1)
	preview := previewMessage(f, url.Values{"meetupId": {planned.ID.String()}, "placeText": {"Englischer Garten"}})

	f.Lena.Put(testserver.GetMeetupPath(planned), buildUpdate(moved, notifyFriend(f))).RequireSuccess()

	require.Contains(t, preview, "Lena has updated a plan.")
	require.Equal(t, []string{preview}, listTextsAsPreviewed(f)[1:])
}

func TestFriendLearnsOfPartnerCancellationOnlyAfterConfirmation(t *testing.T) {
	f := startFixture(t)
	planned := f.PlanMeetup(notifyFriend(f))
	path := testserver.GetMeetupPath(planned) + "/cancellation"
	f.MoveMeetup(planned, "His flat")
	f.Jonas.Post(path, nil).RequireSuccess()
	require.Len(t, f.ListFriendTexts(), 1)
	preview := testserver.Decode[api.MeetupMessage](f.Lena.Get(path)).Text

	f.Lena.Post(path, nil).RequireSuccess()
	f.Lena.Post(path, nil).RequireSuccess()

	require.Contains(t, preview, "is cancelled.\nWhen: Fri 15 Jan, 19:30\nWhere: Café Lindenblatt")
	require.Equal(t, []string{preview}, listTextsAsPreviewed(f)[1:])
}

func TestAddingFriendDoesNotRepeatMessageToOthers(t *testing.T) {
	f := startFixture(t)
	planned := f.PlanMeetup(notifyFriend(f))
	f.RunDueWork()
	denizID := f.AddFriend(f.Lena, "Deniz", "+4915187654321")

	update := buildUpdate(planned, api.MeetupPrecautions{NotifiedFriendIds: &[]uuid.UUID{f.FriendID, denizID}})
	f.Lena.Put(testserver.GetMeetupPath(planned), update).RequireSuccess()

	require.Len(t, f.ListFriendTexts(), 1)
	require.Len(t, f.Fakes.Outbox.ListMessagesTo("+4915187654321"), 1)
}

func TestUnsentPlanIsReplacedByNewerMessage(t *testing.T) {
	f := startFixture(t)
	planned := f.PlanMeetup(notifyFriend(f))

	f.Lena.Post(testserver.GetMeetupPath(planned)+"/cancellation", nil).RequireSuccess()

	texts := f.ListFriendTexts()
	require.Len(t, texts, 1)
	require.Contains(t, texts[0], "is cancelled")
}

func TestRemovedFriendGetsNoFurtherMessage(t *testing.T) {
	f := startFixture(t)
	planned := f.PlanMeetup(notifyFriend(f))
	f.RunDueWork()

	f.Lena.Put(testserver.GetMeetupPath(planned), buildUpdate(planned, noPrecautions)).RequireSuccess()
	f.Lena.Post(testserver.GetMeetupPath(planned)+"/cancellation", nil).RequireSuccess()

	require.Len(t, f.ListFriendTexts(), 1)
}

func TestOptedOutFriendGetsNoFurtherMessage(t *testing.T) {
	f := startFixture(t)
	planned := f.PlanMeetup(notifyFriend(f))
	f.RunDueWork()
	f.ExecSQL("UPDATE trusted_friends SET opted_out_at = created_at")

	f.Lena.Post(testserver.GetMeetupPath(planned)+"/cancellation", nil).RequireSuccess()

	require.Len(t, f.ListFriendTexts(), 1)
}

func TestFriendIsSentOnlyAfterGatewayAccepts(t *testing.T) {
	f := startFixture(t)
	planned := f.PlanMeetup(notifyFriend(f))
	require.Equal(t, api.NotifiedFriendStatusPending, planned.NotifiedFriends[0].Status)

	f.RunDueWork()

	require.Equal(t, api.NotifiedFriendStatusSent, f.Lena.ReloadMeetup(planned).NotifiedFriends[0].Status)
}

func TestSavingAgainRetriesFailedFriend(t *testing.T) {
	f := startFixture(t)
	f.Fakes.Outbox.SetInterceptor(func(context.Context, fake.Message) error { return notification.ErrPermanent })
	planned := f.PlanMeetup(notifyFriend(f))
	f.RunDueWork()
	require.Equal(t, api.NotifiedFriendStatusFailed, f.Lena.ReloadMeetup(planned).NotifiedFriends[0].Status)
	f.Fakes.Outbox.SetInterceptor(nil)

	f.Lena.Put(testserver.GetMeetupPath(planned), buildUpdate(planned, notifyFriend(f))).RequireSuccess()

	require.Len(t, f.ListFriendTexts(), 1)
}

func TestMemberFriendSeesOnlyConfirmedVersion(t *testing.T) {
	f := startFixture(t)
	anna, sharePath, planned := shareByPush(t, f)
	f.MoveMeetup(planned, "His flat")
	testserver.PartnerExits["cancellation"](f, planned)

	shared := testserver.Decode[api.SharedMeetup](anna.Get(sharePath))

	require.Equal(t, api.SharedMeetup{
		SenderName: "Lena", StartsAt: testserver.FixtureStart, Place: "Café Lindenblatt", Address: planned.Place.Address,
	}, shared)
}

func TestOpenedPushIsFollowedByNoSMS(t *testing.T) {
	f := startFixture(t)
	anna, sharePath, _ := shareByPush(t, f)

	anna.Post(sharePath+"/receipt", nil).RequireSuccess()
	f.AdvanceClock(5 * time.Minute)

	require.Empty(t, f.ListFriendTexts())
}

func TestUnopenedPushIsFollowedBySMS(t *testing.T) {
	f := startFixture(t)
	shareByPush(t, f)
	require.Empty(t, f.ListFriendTexts())

	f.AdvanceClock(5 * time.Minute)

	require.Len(t, f.ListFriendTexts(), 1)
}

func TestMemberFriendWithoutDeviceGetsSMSAtOnce(t *testing.T) {
	f := startFixture(t)
	connectFriendAccount(f)

	f.PlanMeetup(notifyFriend(f))

	require.Len(t, f.ListFriendTexts(), 1)
}

func TestSharedMeetupIsHiddenFromOtherMembers(t *testing.T) {
	f := startFixture(t)
	_, sharePath, _ := shareByPush(t, f)

	f.Jonas.Get(sharePath).RequireProblem(http.StatusNotFound, "not_found")
	f.Jonas.Post(sharePath+"/receipt", nil).RequireProblem(http.StatusNotFound, "not_found")
}
