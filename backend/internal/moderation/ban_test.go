package moderation_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
	"isara/backend/internal/database"
)

func TestBanAppliesToNextRequest(t *testing.T) {
	f := newFixture(t)

	f.banMember(f.jonas)

	f.jonas.Get("/chats").RequireProblem(http.StatusForbidden, "banned")
	require.Equal(t, new("harassment"), testserver.Decode[api.Me](f.jonas.Get("/me")).BanReason)
}

func TestBanReachesOpenSocket(t *testing.T) {
	f := newFixture(t)
	socket := f.jonas.OpenSocket()

	f.banMember(f.jonas)

	require.Equal(t, api.Event{Type: api.EventTypeAccount, ResourceID: f.jonas.ID}, socket.ReadEvent())
}

func TestBanPushIsNotAnIDResult(t *testing.T) {
	f := newFixture(t)
	f.jonas.Put("/me/push-token", testserver.JSON{"platform": "ios", "token": "token-of-jonas"}).RequireSuccess()

	f.banMember(f.jonas)

	require.Equal(t, 1, f.CountRows("notifications WHERE user_id = $1 AND payload::text LIKE '%accountState%'", f.jonas.ID))
}

func TestIDResultWaitsForConcurrentBan(t *testing.T) {
	f := newFixture(t)
	oldAccount := f.createPersonAccount("person-1")
	reportMember(f.lena, oldAccount)
	deleteAccount(oldAccount)
	newAccount := make(chan client, 1)

	require.NoError(t, f.DB.RunInTransaction(t.Context(), func(tx *database.Tx) error {
		require.NoError(t, tx.LockDecisions(t.Context()))
		go func() { newAccount <- f.createPersonAccount("person-1") }()
		require.Eventually(t, func() bool {
			return len(newAccount) > 0 || f.CountRows("pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'") > 0
		}, time.Minute, 10*time.Millisecond)
		_, err := tx.CreateBan(t.Context(), database.CreateBanParams{UserID: oldAccount.ID, OriginID: oldAccount.ID, Reason: "fake"})
		return err
	}))

	require.Equal(t, api.AccountStateBanned, getAccountState(<-newAccount))
}

func TestBannedMemberSendsAlarm(t *testing.T) {
	f := newFixture(t)
	f.banMember(f.jonas)

	f.jonas.Post("/alarms", testserver.JSON{"id": uuid.New(), "triggeredAt": f.Clock.Now()}).RequireSuccess()
}

func TestBanClosesEveryOpenReportAboutMember(t *testing.T) {
	f := newFixture(t)
	reportMember(f.CreateVerifiedUser("Kim"), f.jonas)
	reportMember(f.lena, f.jonas)

	f.banMember(f.jonas)

	require.Empty(t, f.listOpenReports())
	require.Equal(t, api.ReportStatusActioned, listOwnReports(f.lena).Items[0].Status)
}

func TestBanFollowsPersonToNewEmail(t *testing.T) {
	t.Parallel()
	for name, isDeleted := range map[string]bool{"old account kept": false, "old account deleted": true} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			oldAccount := f.createPersonAccount("person-1")
			f.banMember(oldAccount)
			if isDeleted {
				deleteAccount(oldAccount)
			}
			f.advanceMonths(13)

			require.Equal(t, api.AccountStateBanned, getAccountState(f.createPersonAccount("person-1")))
			require.Equal(t, api.AccountStateActive, getAccountState(f.createPersonAccount("person-2")))
		})
	}
}

func TestBanFollowsEmailToNewAccount(t *testing.T) {
	f := newFixture(t)
	f.banMember(f.jonas)
	deleteAccount(f.jonas)

	require.Equal(t, api.AccountStateBanned, getAccountState(f.signUp(f.jonas.Email)))
}

func TestBanOfDeletedAccountReachesPersonsCurrentAccount(t *testing.T) {
	f := newFixture(t)
	oldAccount := f.createPersonAccount("person-1")
	f.CreateConnection(f.lena, oldAccount)
	deleteAccount(oldAccount)
	newAccount := f.createPersonAccount("person-1")

	f.moderator.Post(getCasePath(reportMember(f.lena, oldAccount))+"/ban", withReason("scam")).RequireSuccess()

	require.Equal(t, api.AccountStateBanned, getAccountState(newAccount))
}

func TestUnbanLiftsBanOnEveryAccountOfPerson(t *testing.T) {
	f := newFixture(t)
	f.banMember(f.jonas)
	deleteAccount(f.jonas)
	newAccount := f.signUp(f.jonas.Email)

	f.moderator.Post(getMemberPath(newAccount)+"/unban", withReason("appealUpheld")).RequireSuccess()

	require.Equal(t, api.AccountStateActive, getAccountState(newAccount))
	require.Empty(t, testserver.Decode[api.BanPage](f.moderator.Get("/moderation/bans")).Items)
}

func TestUnbanDoesNotRestoreConnection(t *testing.T) {
	f := newFixture(t)
	chatPath := f.createChat()
	f.banMember(f.jonas)

	f.moderator.Post(getMemberPath(f.jonas)+"/unban", withReason("mistake")).RequireSuccess()

	f.jonas.Get(chatPath).RequireProblem(http.StatusNotFound, "not_found")
	require.Zero(t, f.CountRows("likes"))
}

func TestRepeatedBanAndUnbanAreRefused(t *testing.T) {
	f := newFixture(t)
	f.banMember(f.jonas)

	f.moderator.Post(getMemberPath(f.jonas)+"/ban", withReason("fake")).RequireProblem(http.StatusConflict, "already_decided")
	f.moderator.Post(getMemberPath(f.lena)+"/unban", withReason("mistake")).RequireProblem(http.StatusConflict, "already_decided")
}

func TestBanOfDeletedAccountIsFoundByEmail(t *testing.T) {
	f := newFixture(t)
	f.banMember(f.lena)
	f.banMember(f.jonas)
	deleteAccount(f.jonas)

	page := testserver.Decode[api.BanPage](f.moderator.Get("/moderation/bans?email=" + url.QueryEscape(" "+strings.ToUpper(f.jonas.Email))))

	require.Len(t, page.Items, 1)
	require.Equal(t, f.jonas.ID, page.Items[0].ID)
	require.True(t, page.Items[0].IsMemberDeleted)
}
