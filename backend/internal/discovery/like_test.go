package discovery_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/seed"
	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
)

func startWithPair(t *testing.T) (server *testserver.Server, lena, jonas *testserver.Client) {
	server = startServer(t)
	return server, server.CreateVerifiedUser("Lena"), server.CreateVerifiedUser("Jonas")
}

func TestOneSidedLikeIsInvisibleToItsTarget(t *testing.T) {
	server, lena, jonas := startWithPair(t)
	pageBefore := getFirstPage(jonas)
	events := server.Hub.Subscribe(jonas.ID)

	assert.Nil(t, likeMember(lena, jonas))

	assert.Equal(t, pageBefore, getFirstPage(jonas))
	assert.Empty(t, events)
	assert.Zero(t, server.CountRows("notifications"))
}

func TestLikedMemberLeavesDiscover(t *testing.T) {
	_, lena, jonas := startWithPair(t)

	likeMember(lena, jonas)

	assert.Empty(t, listCardIDs(lena))
}

func TestMutualLikeSendsBothMembersTheMatchEvent(t *testing.T) {
	server, lena, jonas := startWithPair(t)
	lenaEvents, jonasEvents := server.Hub.Subscribe(lena.ID), server.Hub.Subscribe(jonas.ID)
	likeMember(lena, jonas)

	connectionID := likeMember(jonas, lena)

	require.NotNil(t, connectionID)
	expectedEvent := api.Event{Type: api.EventTypeMatch, ResourceID: *connectionID}
	assert.Equal(t, expectedEvent, <-lenaEvents)
	assert.Equal(t, expectedEvent, <-jonasEvents)
}

func TestRepeatedMutualLikeReturnsTheConnectionAndPushesOnceToTheFirstLiker(t *testing.T) {
	server, lena, jonas := startWithPair(t)
	likeMember(lena, jonas)
	connectionID := likeMember(jonas, lena)

	assert.Equal(t, connectionID, likeMember(jonas, lena))

	assert.Equal(t, 1, server.CountRows("notifications"))
	assert.Equal(t, 1, server.CountRows("notifications WHERE channel = 'push' AND user_id = $1", lena.ID))
}

func TestSimultaneousMutualLikesCreateExactlyOneConnection(t *testing.T) {
	server, lena, jonas := startWithPair(t)

	for range 20 {
		server.ExecSQL("DELETE FROM connections")
		server.ExecSQL("DELETE FROM likes")
		var group sync.WaitGroup
		var responses [2]testserver.Response
		group.Go(func() { responses[0] = putLike(lena, jonas) })
		group.Go(func() { responses[1] = putLike(jonas, lena) })
		group.Wait()

		responses[0].RequireSuccess()
		responses[1].RequireSuccess()
		require.Equal(t, 1, server.CountRows("connections"))
	}
}

func TestLikeOfAnUnavailableMemberRevealsNoReason(t *testing.T) {
	server, lena, blocker := startWithPair(t)
	insertBlock(server, blocker, lena)
	unknownMemberResponse := lena.Put("/likes/"+uuid.NewString(), nil)
	unknownMemberResponse.RequireProblem(http.StatusNotFound, "not_found")
	targets := map[string]*testserver.Client{
		"self":       lena,
		"blocker":    blocker,
		"banned":     server.CreateUser(seed.UserOptions{State: seed.StateBanned}),
		"unverified": server.CreateUser(seed.UserOptions{State: seed.StateTrial}),
		"hidden":     server.CreateUser(seed.UserOptions{ProfileOptions: seed.ProfileOptions{Visibility: "hidden"}}),
	}

	for name, target := range targets {
		assert.Equal(t, unknownMemberResponse.Body, putLike(lena, target).Body, name)
	}
	assert.Zero(t, server.CountRows("likes"))
}

func TestTrialMemberCannotLike(t *testing.T) {
	server, _, jonas := startWithPair(t)

	putLike(server.CreateUser(seed.UserOptions{State: seed.StateTrial}), jonas).RequireProblem(http.StatusForbidden, "verification_required")
}

func TestPassHidesTheMemberInOneDirection(t *testing.T) {
	_, lena, jonas := startWithPair(t)

	lena.Put("/passes/"+jonas.ID.String(), nil).RequireSuccess()

	assert.Empty(t, listCardIDs(lena))
	assert.Equal(t, []uuid.UUID{lena.ID}, listCardIDs(jonas))
}

func TestUndoRestoresThePassedMember(t *testing.T) {
	_, lena, jonas := startWithPair(t)
	lena.Put("/passes/"+jonas.ID.String(), nil).RequireSuccess()

	lena.Delete("/passes/" + jonas.ID.String()).RequireSuccess()

	assert.Equal(t, []uuid.UUID{jonas.ID}, listCardIDs(lena))
}

func TestMemberCannotUndoAnotherMembersPass(t *testing.T) {
	_, lena, jonas := startWithPair(t)
	lena.Put("/passes/"+jonas.ID.String(), nil).RequireSuccess()

	jonas.Delete("/passes/" + jonas.ID.String()).RequireSuccess()
	jonas.Delete("/passes/" + lena.ID.String()).RequireSuccess()

	assert.Empty(t, listCardIDs(lena))
}

func TestPassOfAnUnknownMemberSucceeds(t *testing.T) {
	_, lena, _ := startWithPair(t)

	lena.Put("/passes/"+uuid.NewString(), nil).RequireSuccess()
}

func TestVerificationDiscardsPassesOnPreviews(t *testing.T) {
	server := startServer(t)
	viewer, member := server.CreateUser(seed.UserOptions{State: seed.StateTrial}), server.CreateVerifiedUser("Jonas")
	viewer.Put("/passes/"+member.ID.String(), nil).RequireSuccess()
	require.Empty(t, listCardIDs(viewer))

	server.ExecSQL("UPDATE users SET id_status = 'verified' WHERE id = $1", viewer.ID)

	assert.Equal(t, []uuid.UUID{member.ID}, listCardIDs(viewer))
}
