package profile_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"isara/backend/dev/seed"
	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
)

// privatePattern matches the member's email, year of birth, and any position near hers, whether exact or snapped.
const privatePattern = `private@|"1979-|\b48\.1[4-6]\d|\b11\.(59|6[01])\d`

func TestNoResponseHoldsAnotherMembersCoordinatesEmailOrDateOfBirth(t *testing.T) {
	server := testserver.Start(t)
	paths := listReadPaths(t)
	member := server.CreateUser(seed.UserOptions{
		Email: "private@isara.test", Age: 47,
		DiscoveryOptions: seed.DiscoveryOptions{Location: &api.Coordinates{Lat: 48.15123, Lng: 11.60456}},
	})
	requireNoPrivateData := func(e encounter, listingPath string) {
		bodies := e.readResponses(t, paths)
		require.Contains(t, bodies[listingPath], member.ID.String())
		for path, body := range bodies {
			require.NotRegexp(t, privatePattern, body, path)
		}
	}

	requireNoPrivateData(encounter{viewer: server.CreateUser(seed.UserOptions{State: seed.StateTrial}), member: member}, "/discover")

	verified := encounter{viewer: server.CreateVerifiedUser("Lena"), member: member}
	requireNoPrivateData(verified, "/discover")

	verified.connectMembers(server)
	requireNoPrivateData(verified, "/chats")

	verified.viewer.Post("/reports", testserver.JSON{"memberId": member.ID}).RequireSuccess()
	verified.viewer.Put("/blocks/"+member.ID.String(), nil).RequireSuccess()
	requireNoPrivateData(verified, "/blocks")

	liker := server.CreateVerifiedUser("Jonas")
	member.Put("/likes/"+liker.ID.String(), nil).RequireSuccess()
	require.NotRegexp(t, privatePattern, string(liker.Put("/likes/"+member.ID.String(), nil).RequireSuccess().Body))
}
