package meetup_test

import (
	"encoding/base32"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
	"isara/backend/internal/meetup"
)

// shareBySMS returns the token of the link in Anna's message.
func shareBySMS(f *testserver.MeetupFixture) (token string, planned api.Meetup) {
	planned = f.PlanMeetup(notifyFriend(f))
	f.RunDueWork()
	return f.GetLatestLinkToken(testserver.FixtureFriendPhone, meetup.PagePath), planned
}

func loadPage(f *testserver.MeetupFixture, token string) string {
	return string(f.Anonymous.Get(meetup.PagePath + token).RequireSuccess().Body)
}

func TestPageShowsConfirmedVersionWithoutPartnerNameOrSafeWord(t *testing.T) {
	f := startFixture(t)
	token, planned := shareBySMS(f)
	f.MoveMeetup(planned, "His flat")
	testserver.PartnerExits["cancellation"](f, planned)

	page := loadPage(f, token)

	require.Contains(t, page, "Café Lindenblatt")
	require.NotRegexp(t, "His flat|abgesagt|Jonas|"+testserver.FixtureSafeWord, page)
}

func TestOlderLinkShowsNewerPlanAsText(t *testing.T) {
	f := startFixture(t)
	token, planned := shareBySMS(f)
	moved := f.MoveMeetup(planned, "<b>Hofgarten</b>")

	f.Lena.Put(testserver.GetMeetupPath(planned), buildUpdate(moved, notifyFriend(f))).RequireSuccess()

	require.Contains(t, loadPage(f, token), "&lt;b&gt;Hofgarten")
}

func TestPageShowsConfirmedCancellation(t *testing.T) {
	f := startFixture(t)
	token, planned := shareBySMS(f)

	f.Lena.Post(testserver.GetMeetupPath(planned)+"/cancellation", nil).RequireSuccess()

	require.Contains(t, loadPage(f, token), "Laut Lena ist dieser Plan abgesagt.")
}

func TestLinkStopsWorking(t *testing.T) {
	t.Parallel()
	for name, revoke := range map[string]func(*testserver.MeetupFixture, api.Meetup){
		"friend is deselected": func(f *testserver.MeetupFixture, planned api.Meetup) {
			f.Lena.Put(testserver.GetMeetupPath(planned), buildUpdate(planned, noPrecautions)).RequireSuccess()
		},
		"friend opts out": func(f *testserver.MeetupFixture, _ api.Meetup) {
			f.ExecSQL("UPDATE trusted_friends SET opted_out_at = created_at")
		},
		"three days after the start": func(f *testserver.MeetupFixture, _ api.Meetup) { f.AdvanceClock(73 * time.Hour) },
	} {
		t.Run(name, func(t *testing.T) {
			f := startFixture(t)
			token, planned := shareBySMS(f)

			revoke(f, planned)

			require.Equal(t, http.StatusGone, f.Anonymous.Get(meetup.PagePath+token).Status)
		})
	}
}

func TestTokenNeedsItsSignature(t *testing.T) {
	f := startFixture(t)
	token, _ := shareBySMS(f)
	decoded, err := base32.StdEncoding.DecodeString(token)
	require.NoError(t, err)
	decoded[len(decoded)-1]++

	for _, invalidToken := range []string{base32.StdEncoding.EncodeToString(decoded), token[:32], "x"} {
		require.Equal(t, http.StatusGone, f.Anonymous.Get(meetup.PagePath+invalidToken).Status)
	}
}
