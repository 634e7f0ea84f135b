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
)

var womanSeekingMen = api.DiscoverPreferences{Gender: new(api.GenderWoman), ShownGenders: []api.Gender{api.GenderMan}, MinAge: 25, MaxAge: 35}

func getSettings(member *testserver.Client) api.DiscoverSettings {
	return testserver.Decode[api.DiscoverSettings](member.Get("/discover/settings"))
}

func TestChosenCityBecomesTheOrigin(t *testing.T) {
	server := startServer(t)
	viewer := server.CreateUser(seed.UserOptions{DiscoveryOptions: seed.DiscoveryOptions{HasNoLocation: true}})
	server.CreateVerifiedUser("Jonas")
	augsburgMember := createMemberAt(server, api.Coordinates{Lat: 48.36, Lng: 10.89})

	viewer.Put("/discover/city", testserver.JSON{"city": "augsburg"}).RequireSuccess()

	assert.Equal(t, []uuid.UUID{augsburgMember.ID}, listCardIDs(viewer))
}

func TestDevicePositionReplacesTheCity(t *testing.T) {
	member := startServer(t).CreateVerifiedUser("Lena")
	member.Put("/discover/city", testserver.JSON{"city": "augsburg"}).RequireSuccess()
	require.Equal(t, new(api.DiscoverCityAugsburg), getSettings(member).City)

	member.Put("/discover/location", marienplatz).RequireSuccess()

	assert.Nil(t, getSettings(member).City)
}

func TestDistanceOutsideTheLimitsIsRefused(t *testing.T) {
	member := startServer(t).CreateVerifiedUser("Lena")

	for _, distanceKm := range []int{0, 51} {
		member.Put("/discover/distance", testserver.JSON{"distanceKm": distanceKm}).RequireProblem(http.StatusBadRequest, "invalid_request")
	}
}

func TestPreferencesAreNotStoredWithoutConsent(t *testing.T) {
	server := startServer(t)
	member := server.CreateVerifiedUser("Lena")

	response := member.Put("/discover/preferences", testserver.JSON{"preferences": womanSeekingMen, "hasConsented": false})

	response.RequireProblem(http.StatusBadRequest, "preferences_consent_required")
	assert.Nil(t, getSettings(member).Preferences)
}

func TestStoredPreferencesAreReturned(t *testing.T) {
	member := startServer(t).CreateVerifiedUser("Lena")

	putPreferences(member, womanSeekingMen).RequireSuccess()

	assert.Equal(t, &womanSeekingMen, getSettings(member).Preferences)
}

func TestReversedAgeRangeIsRefused(t *testing.T) {
	member := startServer(t).CreateVerifiedUser("Lena")

	putPreferences(member, api.DiscoverPreferences{MinAge: 40, MaxAge: 30}).RequireProblem(http.StatusBadRequest, "age_range_invalid")
}

func TestPreferencesHideBothMembersFromEachOther(t *testing.T) {
	server := startServer(t)
	member := server.CreateVerifiedUser("Lena")
	olderMan := server.CreateUser(seed.UserOptions{Age: 36, DiscoveryOptions: seed.DiscoveryOptions{Gender: "man"}})

	putPreferences(member, womanSeekingMen).RequireSuccess()

	assert.Empty(t, listCardIDs(member))
	assert.Empty(t, listCardIDs(olderMan))
}

func TestShowingEveryGenderIncludesMembersWhoStateNone(t *testing.T) {
	server := startServer(t)
	viewer, member := server.CreateVerifiedUser("Lena"), server.CreateVerifiedUser("Kim")

	putPreferences(viewer, api.DiscoverPreferences{ShownGenders: allGenders, MinAge: 18, MaxAge: 80}).RequireSuccess()

	assert.Equal(t, []uuid.UUID{member.ID}, listCardIDs(viewer))
}

func TestWithdrawingConsentErasesThePreferences(t *testing.T) {
	server := startServer(t)
	member := server.CreateVerifiedUser("Lena")
	putPreferences(member, womanSeekingMen).RequireSuccess()

	member.Delete("/discover/preferences").RequireSuccess()

	assert.Equal(t, 1, server.CountRows(`discovery_profiles
		WHERE (gender_bit, shown_gender_bits, min_age, max_age) = (8, 15, 18, 80) AND preferences_consented_at IS NULL`))
}
