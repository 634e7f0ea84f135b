package discovery_test

import (
	"testing"

	"github.com/google/uuid"

	"isara/backend/dev/seed"
	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
)

var marienplatz = api.Coordinates{Lat: 48.1374, Lng: 11.5755}

const kmPerLatitudeDegree = 111.195

func startServer(t *testing.T) *testserver.Server {
	t.Parallel()
	return testserver.Start(t)
}

func offsetNorth(distanceKm float64) api.Coordinates {
	return api.Coordinates{Lat: marienplatz.Lat + distanceKm/kmPerLatitudeDegree, Lng: marienplatz.Lng}
}

func createMemberAt(server *testserver.Server, position api.Coordinates) *testserver.Client {
	return server.CreateUser(seed.UserOptions{DiscoveryOptions: seed.DiscoveryOptions{Location: &position}})
}

func getFirstPage(viewer *testserver.Client) api.DiscoverPage {
	return testserver.Decode[api.DiscoverPage](viewer.Get("/discover"))
}

// listAllCards follows the cursors to the last page.
func listAllCards(viewer *testserver.Client) []api.DiscoverCard {
	page := getFirstPage(viewer)
	cards := page.Items
	for page.NextCursor != nil {
		page = testserver.Decode[api.DiscoverPage](viewer.Get("/discover?cursor=" + *page.NextCursor))
		cards = append(cards, page.Items...)
	}
	return cards
}

func listCardIDs(viewer *testserver.Client) []uuid.UUID {
	ids := []uuid.UUID{}
	for _, card := range listAllCards(viewer) {
		ids = append(ids, card.ID)
	}
	return ids
}

func setDistance(viewer *testserver.Client, distanceKm int) {
	viewer.Put("/discover/distance", testserver.JSON{"distanceKm": distanceKm}).RequireSuccess()
}

func putPreferences(member *testserver.Client, preferences api.DiscoverPreferences) testserver.Response {
	preferences.ShownGenders = append([]api.Gender{}, preferences.ShownGenders...)
	return member.Put("/discover/preferences", testserver.JSON{"preferences": preferences, "hasConsented": true})
}

func putLike(from, to *testserver.Client) testserver.Response {
	return from.Put("/likes/"+to.ID.String(), nil)
}

func likeMember(from, to *testserver.Client) (connectionID *uuid.UUID) {
	return testserver.Decode[api.LikeResult](putLike(from, to)).ConnectionID
}

func insertBlock(server *testserver.Server, blocker, blocked *testserver.Client) {
	server.ExecSQL("INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, $3)", blocker.ID, blocked.ID, testserver.StartTime)
}
