package main

import (
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/seed"
	"isara/backend/dev/testserver"
)

var createVenueArgs = []string{
	"create", "-name", "Bar Nachtfalter", "-category", "Bar", "-address", "Falterweg 12", "-lat", "48.13", "-lng", "11.57",
	"-hours", "Fr,Sa 18:00-03:00", "-safe-word", "Kolibri",
}

func runVenueCommand(t *testing.T, server *testserver.Server, args ...string) (string, error) {
	var output strings.Builder
	err := runCommand(t.Context(), server.App, append([]string{"venue"}, args...), &output)
	return output.String(), err
}

// changeVenue runs a command on a new venue and returns the venue before and after it.
func changeVenue(t *testing.T, server *testserver.Server, verb string, flags ...string) (before, after seed.Venue) {
	before, err := seed.CreateVenue(t.Context(), server.App, seed.VenueOptions{SafeWord: "Kolibri"})
	require.NoError(t, err)
	_, err = runVenueCommand(t, server, append([]string{verb, before.ID.String()}, flags...)...)
	require.NoError(t, err)
	after, err = seed.GetVenue(t.Context(), server.App, before.ID)
	require.NoError(t, err)
	return before, after
}

func TestVenueCreatePrintsWorkingPageURLs(t *testing.T) {
	server := testserver.Start(t)

	output, err := runVenueCommand(t, server, createVenueArgs...)

	require.NoError(t, err)
	pageURLs := slices.DeleteFunc(strings.Fields(output), func(word string) bool { return !strings.HasPrefix(word, server.URL) })
	require.Len(t, pageURLs, 2)
	for _, pageURL := range pageURLs {
		assert.Contains(t, string(server.Anonymous.Get(pageURL).RequireSuccess().Body), "Bar Nachtfalter")
	}
}

func TestVenueCreateNamesTheInvalidValue(t *testing.T) {
	server := testserver.Start(t)
	flagsByExpectedMessage := map[string][]string{
		"name and address":    {"-name", " "},
		"category":            {"-category", "club"},
		"lat 481":             {"-lat", "481"},
		"parse opening hours": {"-hours", "evenings"},
		"unexpected argument": {"-name", "Bar", "Nachtfalter"},
	}

	for expectedMessage, flags := range flagsByExpectedMessage {
		_, err := runVenueCommand(t, server, slices.Concat(createVenueArgs, flags)...)

		require.ErrorContains(t, err, expectedMessage)
	}
	assert.Zero(t, server.CountRows("venues"))
}

func TestVenueUpdateChangesOnlyTheGivenFields(t *testing.T) {
	server := testserver.Start(t)

	before, after := changeVenue(t, server, "update", "-safe-word", "")

	assert.Equal(t, before, after)
	assert.Equal(t, 1, server.CountRows("venues WHERE safe_word IS NULL"))
}

func TestVenueDeactivateClosesItsPages(t *testing.T) {
	server := testserver.Start(t)

	_, after := changeVenue(t, server, "deactivate")

	assert.Contains(t, string(server.Anonymous.Get(after.QRPageURL).Body), "kein Partner mehr")
}

func TestVenueRotateSecretChangesTheCode(t *testing.T) {
	before, after := changeVenue(t, testserver.Start(t), "rotate-secret")

	assert.NotEqual(t, before.Digits, after.Digits)
}

func TestVenueRotateTokensChangesBothPageURLs(t *testing.T) {
	before, after := changeVenue(t, testserver.Start(t), "rotate-tokens")

	assert.NotEqual(t, before.QRPageURL, after.QRPageURL)
	assert.NotEqual(t, before.StaffPageURL, after.StaffPageURL)
}

func TestVenueCommandRefusesAnUnknownID(t *testing.T) {
	_, err := runVenueCommand(t, testserver.Start(t), "deactivate", uuid.NewString())

	assert.ErrorContains(t, err, "venue not found")
}
