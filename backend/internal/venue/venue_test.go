package venue_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/seed"
	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
)

const safeWord = "Blauer Kolibri"

func startWithVenue(t *testing.T, options seed.VenueOptions) (*testserver.Server, seed.Venue) {
	t.Parallel()
	server := testserver.Start(t)
	created, err := seed.CreateVenue(t.Context(), server.App, options)
	require.NoError(t, err)
	return server, created
}

func TestVenueReportsItsHoursAndOpenState(t *testing.T) {
	server, created := startWithVenue(t, seed.VenueOptions{OpeningHours: "Fr 18:00-02:00"})

	response := testserver.Decode[api.Venue](server.CreateVerifiedUser("Lena").Get("/venues/" + created.ID.String()))

	assert.Equal(t, []api.VenueOpeningPeriod{{Weekday: 5, Opens: "18:00", Closes: "02:00"}}, response.OpeningHours)
	assert.True(t, response.IsOpen)
	assert.Equal(t, 7*time.Hour, response.OpenStateChangesAt.Sub(testserver.StartTime))
}

func TestInactiveVenueIsNotListed(t *testing.T) {
	server, created := startWithVenue(t, seed.VenueOptions{})
	member := server.CreateVerifiedUser("Lena")
	require.Len(t, testserver.Decode[api.VenueList](member.Get("/venues")).Items, 1)

	require.NoError(t, server.Services.Venues.SetActive(t.Context(), created.ID, false))

	assert.Empty(t, testserver.Decode[api.VenueList](member.Get("/venues")).Items)
}

func TestVerifiedMemberCanRevealTheSafeWord(t *testing.T) {
	server, created := startWithVenue(t, seed.VenueOptions{SafeWord: safeWord})

	response := server.CreateVerifiedUser("Lena").Get("/venues/" + created.ID.String() + "/safe-word")

	assert.Equal(t, safeWord, testserver.Decode[api.VenueSafeWord](response).SafeWord)
}

func TestTrialMemberCannotRevealTheSafeWord(t *testing.T) {
	server, created := startWithVenue(t, seed.VenueOptions{SafeWord: safeWord})

	response := server.CreateUser(seed.UserOptions{State: seed.StateTrial}).Get("/venues/" + created.ID.String() + "/safe-word")

	response.RequireProblem(http.StatusForbidden, "verification_required")
}

func TestVenueWithoutASafeWordSaysSo(t *testing.T) {
	server, created := startWithVenue(t, seed.VenueOptions{})

	response := server.CreateVerifiedUser("Lena").Get("/venues/" + created.ID.String() + "/safe-word")

	response.RequireProblem(http.StatusNotFound, "safe_word_unsupported")
}

func TestOnlyTheStaffPageHoldsTheSafeWordAndNothingHoldsTheSecret(t *testing.T) {
	server, created := startWithVenue(t, seed.VenueOptions{SafeWord: safeWord})
	row, err := server.Services.Venues.LoadVenue(t.Context(), created.ID)
	require.NoError(t, err)
	member := server.CreateVerifiedUser("Lena")

	for _, url := range []string{"/venues", "/venues/" + created.ID.String(), created.QRPageURL, created.QRPageURL + "/code", created.StaffPageURL} {
		body := string(member.Get(url).RequireSuccess().Body)

		assert.NotContains(t, body, row.QrSecret, url)
		assert.Equal(t, url == created.StaffPageURL, strings.Contains(body, safeWord), url)
	}
}

func TestQRPageTokenDoesNotOpenTheStaffPage(t *testing.T) {
	server, created := startWithVenue(t, seed.VenueOptions{SafeWord: safeWord})

	response := server.Anonymous.Get(strings.Replace(created.QRPageURL, "/qr/", "/staff/", 1))

	assert.Equal(t, http.StatusNotFound, response.Status)
}

func TestRotationRevokesBothPages(t *testing.T) {
	server, created := startWithVenue(t, seed.VenueOptions{})

	require.NoError(t, server.Services.Venues.RotatePageTokens(t.Context(), created.ID))

	for _, url := range []string{created.QRPageURL, created.QRPageURL + "/code", created.StaffPageURL} {
		assert.Equal(t, http.StatusNotFound, server.Anonymous.Get(url).Status, url)
	}
}

func TestDisplayedCodeCountsDownToTheNextStep(t *testing.T) {
	server, created := startWithVenue(t, seed.VenueOptions{})
	server.FakeClock.Advance(45 * time.Second)

	code := testserver.Decode[testserver.JSON](server.Anonymous.Get(created.QRPageURL + "/code"))

	assert.Equal(t, created.Digits[:3]+" "+created.Digits[3:], code["digits"])
	assert.EqualValues(t, 15000, code["remainingMs"])
}

func TestVenueNameStaysTextOnBothPages(t *testing.T) {
	server, created := startWithVenue(t, seed.VenueOptions{Name: "<b>Bar</b> {{.Name}}"})

	for _, url := range []string{created.QRPageURL, created.StaffPageURL} {
		body := string(server.Anonymous.Get(url).RequireSuccess().Body)

		assert.Contains(t, body, "&lt;b&gt;Bar&lt;/b&gt; {{.Name}}")
		assert.NotContains(t, body, "<b>")
	}
}
