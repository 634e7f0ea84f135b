// Command admin runs operator commands against the server's database. It reads the server's environment variables.
package main

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"maps"
	"os"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"

	"isara/backend/internal/app"
	"isara/backend/internal/config"
)

// command is one "<noun> <verb>" entry.
type command struct {
	// usage lists the arguments after the command's name.
	usage string
	run   func(ctx context.Context, server *app.App, args []string, output io.Writer) error
}

func main() {
	if err := runMain(context.Background(), os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runMain(ctx context.Context, args []string) error {
	if _, err := findCommand(args); err != nil {
		return err
	}
	settings, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	// No gateway is needed: a command only writes outbox rows, which the running servers deliver.
	server, err := app.New(ctx, settings, app.Adapters{Clock: clockwork.NewRealClock(), Logger: slog.Default()})
	if err != nil {
		return err
	}
	defer server.Close()
	return runCommand(ctx, server, args, os.Stdout)
}

func runCommand(ctx context.Context, server *app.App, args []string, output io.Writer) error {
	selected, err := findCommand(args)
	if err != nil {
		return err
	}
	return selected.run(ctx, server, args[2:], output)
}

func findCommand(args []string) (command, error) {
	commands := map[string]command{}
	for _, group := range []map[string]command{moderatorCommands, helplineCommands, venueCommands} {
		maps.Copy(commands, group)
	}
	if selected, ok := commands[strings.Join(args[:min(2, len(args))], " ")]; ok {
		return selected, nil
	}
	var usage strings.Builder
	for _, name := range slices.Sorted(maps.Keys(commands)) {
		fmt.Fprintf(&usage, "\n  admin %s %s", name, commands[name].usage)
	}
	return command{}, fmt.Errorf("usage:%s", usage.String())
}
