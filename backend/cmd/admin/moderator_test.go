package main

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"isara/backend/dev/seed"
	"isara/backend/dev/testserver"
)

func TestModeratorGrantOpensConsole(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.CreateVerifiedUser("Mara")

	require.NoError(t, runCommand(t.Context(), server.App, []string{"moderator", "grant", strings.ToUpper(member.Email)}, io.Discard))

	member.Get("/moderation/counts").RequireSuccess()
}

func TestModeratorRevokeAppliesToNextRequest(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	moderator := server.CreateUser(seed.UserOptions{State: seed.StateModerator})

	require.NoError(t, runCommand(t.Context(), server.App, []string{"moderator", "revoke", moderator.Email}, io.Discard))

	moderator.Get("/moderation/counts").RequireProblem(http.StatusForbidden, "forbidden")
}

func TestModeratorGrantNamesUnknownEmail(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	err := runCommand(t.Context(), server.App, []string{"moderator", "grant", "nobody@isara.test"}, io.Discard)

	require.ErrorContains(t, err, "no account has email nobody@isara.test")
}
