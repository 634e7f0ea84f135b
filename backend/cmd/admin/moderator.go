package main

import (
	"context"
	"fmt"
	"io"

	"isara/backend/internal/api"
	"isara/backend/internal/app"
)

var moderatorCommands = map[string]command{
	"moderator grant":  newRoleCommand(api.MeRoleModerator),
	"moderator revoke": newRoleCommand(api.MeRoleMember),
}

func newRoleCommand(role api.MeRole) command {
	return command{usage: "EMAIL", run: func(ctx context.Context, server *app.App, args []string, output io.Writer) error {
		if len(args) != 1 {
			return fmt.Errorf("got %d arguments, expected EMAIL", len(args))
		}
		if err := server.Services.Moderation.SetRole(ctx, args[0], role); err != nil {
			return err
		}
		_, err := fmt.Fprintf(output, "%s now has the role %s\n", args[0], role)
		return err
	}}
}
