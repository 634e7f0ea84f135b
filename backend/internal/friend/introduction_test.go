package friend_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
	"isara/backend/internal/friend"
)

const day = 24 * time.Hour

func getPagePath(server *testserver.Server) string {
	return friend.PagePath + server.GetLatestLinkToken(annaPhone, friend.PagePath)
}

func submitChoice(server *testserver.Server, choice string) {
	header := http.Header{"Content-Type": {"application/x-www-form-urlencoded"}}
	server.Anonymous.Send(http.MethodPost, getPagePath(server), header, []byte("choice="+choice)).RequireSuccess()
}

func requestConnection(server *testserver.Server, member *testserver.Client) testserver.Response {
	return member.Post("/friend-connections", JSON{"token": server.GetLatestLinkToken(annaPhone, friend.PagePath)})
}

func TestOpeningThePageChangesNothing(t *testing.T) {
	t.Parallel()
	server, lena, anna := startWithFriend(t)

	page := server.Anonymous.Get(getPagePath(server)).RequireSuccess()

	assert.Contains(t, string(page.Body), "isara://connect/"+server.GetLatestLinkToken(annaPhone, friend.PagePath))
	assert.Equal(t, []api.TrustedFriend{anna}, listFriends(lena))
}

func TestOwnerIsToldOnceOfOptOut(t *testing.T) {
	t.Parallel()
	server, lena, _ := startWithFriend(t)
	lena.Put("/me/push-token", JSON{"platform": "ios", "token": "lena-phone"}).RequireSuccess()

	submitChoice(server, "optOut")
	submitChoice(server, "optOut")
	server.RunDueWork()

	assert.Equal(t, api.TrustedFriendStatusOptedOut, listFriends(lena)[0].Status)
	pushes := server.Fakes.Outbox.ListMessagesTo("lena-phone")
	require.Len(t, pushes, 1)
	assert.Contains(t, pushes[0].Text, "has opted out")
}

func TestOptOutWorksAfterConnectingHasExpired(t *testing.T) {
	t.Parallel()
	server, lena, _ := startWithFriend(t)
	server.AdvanceClock(60 * day)

	submitChoice(server, "optOut")

	assert.Equal(t, api.TrustedFriendStatusOptedOut, listFriends(lena)[0].Status)
}

func TestFriendCanUndoOptOut(t *testing.T) {
	t.Parallel()
	server, lena, _ := startWithFriend(t)
	submitChoice(server, "optOut")

	submitChoice(server, "optIn")

	assert.Equal(t, api.TrustedFriendStatusSms, listFriends(lena)[0].Status)
}

func TestOwnerCannotUndoOptOut(t *testing.T) {
	t.Parallel()
	server, lena, anna := startWithFriend(t)
	submitChoice(server, "optOut")
	path := "/trusted-friends/" + anna.ID.String()

	lena.Post(path+"/introduction", nil).RequireProblem(http.StatusConflict, "friend_opted_out")
	lena.Delete(path).RequireSuccess()
	lena.Post("/trusted-friends", JSON{"name": "Anna", "phone": annaPhone}).RequireProblem(http.StatusConflict, "friend_opted_out")
}

func TestMemberIDIsSetOnlyByTheOwnersConfirmation(t *testing.T) {
	t.Parallel()
	server, lena, anna := startWithFriend(t)
	member := server.CreateVerifiedUser("Anni")

	requestConnection(server, member).RequireSuccess()
	pending := listFriends(lena)[0]
	lena.Put("/trusted-friends/"+anna.ID.String()+"/connection", JSON{"isConfirmed": true}).RequireSuccess()

	assert.Nil(t, pending.MemberID)
	assert.Equal(t, new("Anni"), pending.PendingMemberName)
	assert.Equal(t, &member.ID, listFriends(lena)[0].MemberID)
}

func TestDeclinedAccountStaysUnconnected(t *testing.T) {
	t.Parallel()
	server, lena, anna := startWithFriend(t)
	member := server.CreateVerifiedUser("Jonas")
	requestConnection(server, member).RequireSuccess()

	lena.Put("/trusted-friends/"+anna.ID.String()+"/connection", JSON{"isConfirmed": false}).RequireSuccess()

	requestConnection(server, member).RequireProblem(http.StatusGone, "friend_link_expired")
	assert.Equal(t, []api.TrustedFriend{anna}, listFriends(lena))
}

func TestLinkConnectsOnlyOneAccount(t *testing.T) {
	t.Parallel()
	server, _, _ := startWithFriend(t)
	member := server.CreateVerifiedUser("Anna")
	requestConnection(server, member).RequireSuccess()

	requestConnection(server, server.CreateVerifiedUser("Jonas")).RequireProblem(http.StatusGone, "friend_link_expired")
	requestConnection(server, member).RequireSuccess()
}

func TestConnectingExpiresAfterSevenDays(t *testing.T) {
	t.Parallel()
	server, _, _ := startWithFriend(t)

	server.AdvanceClock(7 * day)

	requestConnection(server, server.CreateVerifiedUser("Anna")).RequireProblem(http.StatusGone, "friend_link_expired")
}

func TestOwnerCannotConnectHerOwnAccount(t *testing.T) {
	t.Parallel()
	server, lena, _ := startWithFriend(t)

	requestConnection(server, lena).RequireProblem(http.StatusBadRequest, "friend_link_own")
}

func TestResendingReplacesTheLink(t *testing.T) {
	t.Parallel()
	server, lena, anna := startWithFriend(t)
	firstPath := getPagePath(server)
	server.AdvanceClock(8 * day)

	lena.Post("/trusted-friends/"+anna.ID.String()+"/introduction", nil).RequireSuccess()
	server.RunDueWork()

	assert.Equal(t, http.StatusGone, server.Anonymous.Get(firstPath).Status)
	requestConnection(server, server.CreateVerifiedUser("Anna")).RequireSuccess()
}

func TestNumberGetsAtMostThreeIntroductionsADay(t *testing.T) {
	t.Parallel()
	_, lena, anna := startWithFriend(t)
	path := "/trusted-friends/" + anna.ID.String() + "/introduction"
	lena.Post(path, nil).RequireSuccess()
	lena.Post(path, nil).RequireSuccess()

	lena.Post(path, nil).RequireProblem(http.StatusTooManyRequests, "rate_limited")
}
