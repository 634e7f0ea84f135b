package discovery_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/seed"
	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
	"isara/backend/internal/discovery"
	"isara/backend/internal/geo"
)

func TestCardsAreOrderedByDistanceAndCarryItsBand(t *testing.T) {
	server := startServer(t)
	viewer := server.CreateVerifiedUser("Lena")
	setDistance(viewer, 50)
	for _, distanceKm := range []float64{40, 0, 18, 7, 3.5, 60} {
		createMemberAt(server, offsetNorth(distanceKm))
	}

	var bands []int
	for _, card := range listAllCards(viewer) {
		bands = append(bands, card.DistanceBandKm)
	}

	assert.Equal(t, []int{2, 5, 10, 25, 50}, bands)
}

func TestVisibilityChangesApplyAtOnce(t *testing.T) {
	server := startServer(t)
	viewer := server.CreateVerifiedUser("Lena")
	testCases := []struct{ name, table, keyColumn, hidingAssignment, restoringAssignment string }{
		{"unverified", "users", "id", "id_status = 'failed'", "id_status = 'verified'"},
		{"banned", "users", "id", "is_banned = true", "is_banned = false"},
		{"connections only", "profiles", "user_id", "visibility = 'connections'", "visibility = 'verified'"},
		{"hidden", "profiles", "user_id", "visibility = 'hidden'", "visibility = 'verified'"},
		{"edit in review", "profiles", "user_id", "review_status = 'pending'", "review_status = 'approved'"},
		{"no approved photo", "photos", "user_id", "review_status = 'rejected'", "review_status = 'approved'"},
	}
	member := server.CreateVerifiedUser("Jonas")
	for _, testCase := range testCases {
		updateMember := func(assignment string) {
			server.ExecSQL("UPDATE "+testCase.table+" SET "+assignment+" WHERE "+testCase.keyColumn+" = $1", member.ID)
		}

		updateMember(testCase.hidingAssignment)
		assert.Empty(t, listCandidateIDs(t, server, viewer), testCase.name)
		updateMember(testCase.restoringAssignment)
		assert.Equal(t, []uuid.UUID{member.ID}, listCardIDs(viewer), testCase.name)
	}
}

func TestDeletingTheLastPhotoRemovesTheMember(t *testing.T) {
	server := startServer(t)
	viewer, member := server.CreateVerifiedUser("Lena"), server.CreateVerifiedUser("Jonas")

	server.ExecSQL("DELETE FROM photos WHERE user_id = $1", member.ID)

	assert.Empty(t, listCandidateIDs(t, server, viewer))
}

func TestBlockHidesBothMembers(t *testing.T) {
	server := startServer(t)
	blocker, blocked := server.CreateVerifiedUser("Lena"), server.CreateVerifiedUser("Jonas")

	insertBlock(server, blocker, blocked)

	assert.Empty(t, listCandidateIDs(t, server, blocker))
	assert.Empty(t, listCandidateIDs(t, server, blocked))
}

func TestTrialMemberReceivesOnlyPreviews(t *testing.T) {
	server := startServer(t)
	viewer := server.CreateUser(seed.UserOptions{State: seed.StateTrial})
	server.CreateUser(seed.UserOptions{ProfileOptions: seed.ProfileOptions{DisplayName: "Jonas Berger", Bio: "Bouldering after work"}})

	response := viewer.Get("/discover")

	cards := testserver.Decode[api.DiscoverPage](response).Items
	require.Len(t, cards, 1)
	assert.NotNil(t, cards[0].Preview)
	assert.NotRegexp(t, "Jonas Berger|Bouldering after|photoUrls", string(response.Body))
}

func TestPageHoldsNoPositionEmailOrDateOfBirth(t *testing.T) {
	server := startServer(t)
	viewer := server.CreateVerifiedUser("Lena")
	server.CreateVerifiedUser("Jonas")

	response := viewer.Get("/discover")

	require.Len(t, testserver.Decode[api.DiscoverPage](response).Items, 1)
	assert.NotRegexp(t, `"lat"|"lng"|"cell|48\.1|11\.5|@isara|1996-11`, string(response.Body))
}

func TestDiscoverRequiresALocation(t *testing.T) {
	server := startServer(t)
	viewer := server.CreateUser(seed.UserOptions{DiscoveryOptions: seed.DiscoveryOptions{HasNoLocation: true}})

	viewer.Get("/discover").RequireProblem(http.StatusConflict, "location_required")
}

func TestMembersOfOneCellAreIndistinguishableFromEveryOriginAndRadius(t *testing.T) {
	server := startServer(t)
	center := geo.SnapToGrid(marienplatz).GetCenter()
	southWest := createMemberAt(server, api.Coordinates{Lat: center.Lat - 0.004, Lng: center.Lng - 0.006})
	northEast := createMemberAt(server, api.Coordinates{Lat: center.Lat + 0.004, Lng: center.Lng + 0.006})
	expectedOrder := listCardIDs(createMemberAt(server, center))
	require.ElementsMatch(t, []uuid.UUID{southWest.ID, northEast.ID}, expectedOrder)
	server.ExecSQL("DELETE FROM users WHERE id <> ALL($1)", expectedOrder)
	viewer := server.CreateVerifiedUser("Lena")
	random := newRandom(1)
	visibleCount, hiddenCount := 0, 0

	for range 60 {
		// The origin is near the edge of the radius, where exact positions would separate the two members.
		radiusKm := 1 + random.IntN(50)
		viewer.Put("/discover/location", offsetInRandomDirection(random, center, float64(radiusKm)+random.Float64()-0.5)).RequireSuccess()
		setDistance(viewer, radiusKm)

		cards := listAllCards(viewer)
		if len(cards) == 0 {
			hiddenCount++
			continue
		}
		visibleCount++
		require.Len(t, cards, 2)
		assert.Equal(t, expectedOrder, []uuid.UUID{cards[0].ID, cards[1].ID})
		assert.Equal(t, cards[0].DistanceBandKm, cards[1].DistanceBandKm)
	}

	assert.Positive(t, visibleCount)
	assert.Positive(t, hiddenCount)
}

func TestCursorIsRefusedForAnotherViewerOrOrigin(t *testing.T) {
	server := startServer(t)
	viewer, otherViewer := server.CreateVerifiedUser("Lena"), server.CreateVerifiedUser("Jonas")
	insertMembers(t, server, generateMembers(newRandom(2), marienplatz, discovery.PageSize*20, 1))
	nextPagePath := "/discover?cursor=" + *getFirstPage(viewer).NextCursor
	viewer.Get(nextPagePath).RequireSuccess()

	viewer.Put("/discover/location", offsetNorth(3)).RequireSuccess()

	otherViewer.Get(nextPagePath).RequireProblem(http.StatusBadRequest, "discover_cursor_invalid")
	viewer.Get(nextPagePath).RequireProblem(http.StatusBadRequest, "discover_cursor_invalid")
}

// listCandidateIDs bypasses the profile loader, whose own visibility check would mask an error in the search.
func listCandidateIDs(t *testing.T, server *testserver.Server, viewer *testserver.Client) []uuid.UUID {
	t.Helper()
	search, err := server.Services.Discovery.LoadSearch(t.Context(), viewer.ID)
	require.NoError(t, err)
	ids := []uuid.UUID{}
	var after *discovery.Candidate
	for {
		page, err := server.Services.Discovery.ListCandidates(t.Context(), search, after)
		require.NoError(t, err)
		for _, candidate := range page {
			ids = append(ids, candidate.UserID)
		}
		if len(page) < discovery.PageSize {
			return ids
		}
		after = &page[len(page)-1]
	}
}
