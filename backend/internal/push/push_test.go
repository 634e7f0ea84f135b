package push_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/seed"
	"isara/backend/dev/testserver"
	"isara/backend/internal/auth"
	"isara/backend/internal/database"
	"isara/backend/internal/notification"
)

func putToken(member *testserver.Client, token string) testserver.Response {
	return member.Put("/me/push-token", testserver.JSON{"platform": "android", "token": token})
}

func listTokens(t *testing.T, server *testserver.Server, member *testserver.Client) (tokens []string) {
	devices, err := server.DB.ListPushTokens(t.Context(), database.ListPushTokensParams{UserID: member.ID})
	require.NoError(t, err)
	for _, device := range devices {
		tokens = append(tokens, device.Token)
	}
	return tokens
}

func TestNewTokenReplacesTokenOfSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.CreateVerifiedUser("Lena")
	putToken(member, "old").RequireSuccess()

	putToken(member, "new").RequireSuccess()

	require.Equal(t, []string{"new"}, listTokens(t, server, member))
}

func TestConcurrentRegistrationsLeaveOneToken(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.CreateVerifiedUser("Lena")

	var group sync.WaitGroup
	for range 10 {
		group.Go(func() { putToken(member, uuid.NewString()).RequireSuccess() })
	}
	group.Wait()

	require.Len(t, listTokens(t, server, member), 1)
}

func TestTokenMovesWhenDeviceChangesAccount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	previous, current := server.CreateVerifiedUser("Lena"), server.CreateVerifiedUser("Kim")
	putToken(previous, "phone").RequireSuccess()

	putToken(current, "phone").RequireSuccess()

	require.Empty(t, listTokens(t, server, previous))
	require.Equal(t, []string{"phone"}, listTokens(t, server, current))
}

func TestTokenIsDroppedOnRequestAndOnSignOut(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for _, path := range []string{"/me/push-token", "/auth/session"} {
		member := server.CreateVerifiedUser("Lena")
		putToken(member, "phone").RequireSuccess()

		member.Delete(path).RequireSuccess()

		require.Emptyf(t, listTokens(t, server, member), "after DELETE %s", path)
	}
}

func TestExpiredSessionGetsNoPushBeforeItsRowIsDeleted(t *testing.T) {
	t.Parallel()
	for idleDuration, expectedPushCount := range map[time.Duration]int{auth.SessionIdleTimeout - time.Second: 1, auth.SessionIdleTimeout: 0} {
		server := testserver.Start(t)
		member := server.CreateVerifiedUser("Lena")
		putToken(member, "phone").RequireSuccess()
		server.FakeClock.Advance(idleDuration)
		require.NoError(t, server.DB.RunInTransaction(t.Context(), func(tx *database.Tx) error {
			_, err := server.Outbox.AddPush(t.Context(), tx, notification.Push{Queue: notification.DefaultQueue, RecipientID: member.ID})
			return err
		}))

		require.NoError(t, server.Outbox.DeliverDue(t.Context()))

		require.Lenf(t, server.Fakes.Outbox.ListMessages(), expectedPushCount, "idle for %s", idleDuration)
	}
}

func TestBannedMemberCanRegisterForAlerts(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	putToken(server.CreateUser(seed.UserOptions{State: seed.StateBanned}), "phone").RequireSuccess()
}

func TestEmptyTokenIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	putToken(server.CreateVerifiedUser("Lena"), "").RequireProblem(http.StatusBadRequest, "invalid_request")
}
