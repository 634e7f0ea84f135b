package friend_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/seed"
	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
)

const annaPhone = "+4915123456781"

type JSON = testserver.JSON

// startWithFriend returns Lena and her friend Anna.
func startWithFriend(t *testing.T) (*testserver.Server, *testserver.Client, api.TrustedFriend) {
	server := testserver.Start(t)
	lena := server.CreateVerifiedUser("Lena")
	return server, lena, lena.AddTrustedFriend("Anna", annaPhone)
}

func listFriends(owner *testserver.Client) []api.TrustedFriend {
	return testserver.Decode[[]api.TrustedFriend](owner.Get("/trusted-friends"))
}

func TestFriendIsStoredNormalized(t *testing.T) {
	t.Parallel()
	lena := testserver.Start(t).CreateVerifiedUser("Lena")

	created := lena.AddTrustedFriend("  Anna \n Berger ", "+49 (0)151 234 567 81")

	expected := api.TrustedFriend{ID: created.ID, Name: "Anna Berger", Phone: annaPhone, Status: api.TrustedFriendStatusSms}
	assert.Equal(t, []api.TrustedFriend{expected}, listFriends(lena))
}

func TestAddingSendsOneIntroduction(t *testing.T) {
	t.Parallel()
	server, _, _ := startWithFriend(t)

	messages := server.Fakes.Outbox.ListMessagesTo(annaPhone)

	require.Len(t, messages, 1)
	assert.Contains(t, messages[0].Text, "Lena added you as a trusted friend")
}

func TestMemberWithoutProfileCanAddFriend(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.CreateUser(seed.UserOptions{State: seed.StateNew}).AddTrustedFriend("Anna", annaPhone)

	assert.Contains(t, server.Fakes.Outbox.ListMessagesTo(annaPhone)[0].Text, "One of your contacts added you")
}

func TestAnotherSpellingOfTheSameNumberIsRefused(t *testing.T) {
	t.Parallel()
	_, lena, _ := startWithFriend(t)

	lena.Post("/trusted-friends", JSON{"name": "Anni", "phone": "0151/23456781"}).RequireProblem(http.StatusConflict, "friend_exists")
}

func TestBlankNameIsRefused(t *testing.T) {
	t.Parallel()
	lena := testserver.Start(t).CreateVerifiedUser("Lena")

	lena.Post("/trusted-friends", JSON{"name": " \t", "phone": annaPhone}).RequireProblem(http.StatusBadRequest, "friend_name_required")
}

func TestParallelRequestsCannotExceedFiveFriends(t *testing.T) {
	t.Parallel()
	lena := testserver.Start(t).CreateVerifiedUser("Lena")

	problemCodes := make([]string, 7)
	var group sync.WaitGroup
	for index := range problemCodes {
		group.Go(func() {
			body := JSON{"name": "Anna", "phone": fmt.Sprintf("0151 2345678%d", index)}
			problemCodes[index] = lena.Post("/trusted-friends", body).GetProblemCode()
		})
	}
	group.Wait()

	assert.ElementsMatch(t, []string{"", "", "", "", "", "friend_limit", "friend_limit"}, problemCodes)
}

func TestOwnerRemovesFriend(t *testing.T) {
	t.Parallel()
	_, lena, anna := startWithFriend(t)

	lena.Delete("/trusted-friends/" + anna.ID.String()).RequireSuccess()

	assert.Empty(t, listFriends(lena))
}

func TestAnotherMemberCannotSeeOrChangeFriend(t *testing.T) {
	t.Parallel()
	server, lena, anna := startWithFriend(t)
	jonas, path := server.CreateVerifiedUser("Jonas"), "/trusted-friends/"+anna.ID.String()
	requestConnection(server, jonas).RequireSuccess()

	jonas.Put(path+"/connection", JSON{"isConfirmed": true}).RequireProblem(http.StatusNotFound, "not_found")
	jonas.Post(path+"/introduction", nil).RequireProblem(http.StatusNotFound, "not_found")
	jonas.Delete(path)

	assert.Empty(t, listFriends(jonas))
	assert.Len(t, listFriends(lena), 1)
}
