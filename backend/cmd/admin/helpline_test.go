package main

import (
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
)

func runHelplineCommand(t *testing.T, server *testserver.Server, args ...string) error {
	return runCommand(t.Context(), server.App, append([]string{"helpline"}, args...), io.Discard)
}

func fetchHelplinesByID(server *testserver.Server) map[string]api.Helpline {
	helplinesByID := map[string]api.Helpline{}
	for _, helpline := range testserver.Decode[[]api.Helpline](server.Anonymous.Get("/helplines")) {
		helplinesByID[helpline.ID] = helpline
	}
	return helplinesByID
}

func TestHelplineSetChangesOnlyGivenFields(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	expected := fetchHelplinesByID(server)["lgbtiq"]
	expected.Phone = "089 123456"

	require.NoError(t, runHelplineCommand(t, server, "set", "lgbtiq", "-phone", "089 123456"))

	assert.Equal(t, expected, fetchHelplinesByID(server)["lgbtiq"])
}

func TestHelplineSetAddsNewHelpline(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	require.NoError(t, runHelplineCommand(t, server, "set", "night", "-name", "Nachttelefon", "-phone", "089 123456", "-daily", "20-24",
		"-description-de", "Nachts", "-description-en", "At night", "-hours-de", "Ab 20 Uhr", "-hours-en", "From 20:00"))

	assert.Equal(t, &api.HelplineDailyHours{OpenHour: 20, CloseHour: 24}, fetchHelplinesByID(server)["night"].DailyHours)
}

func TestHelplineSetRefusesInvalidInput(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for expectedMessage, args := range map[string][]string{
		"only digits":         {"women", "-phone", "116-HELP"},
		"unexpected argument": {"women", "-phone", "116", "016"},
		"must ascend":         {"women", "-daily", "22-7"},
		"needs a name":        {"unknown-id", "-phone", "116 016"},
	} {
		require.ErrorContains(t, runHelplineCommand(t, server, append([]string{"set"}, args...)...), expectedMessage)
	}
}

func TestHelplineEditSurvivesRestart(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	require.NoError(t, runHelplineCommand(t, server, "set", "men", "-phone", "089 123456"))

	assert.Equal(t, "089 123456", fetchHelplinesByID(server.StartSecondInstance())["men"].Phone)
}

func TestHelplineRemovalSurvivesRestart(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	require.NoError(t, runHelplineCommand(t, server, "remove", "men"))

	assert.NotContains(t, fetchHelplinesByID(server.StartSecondInstance()), "men")
}
