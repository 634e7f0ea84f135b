package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"slices"

	"isara/backend/internal/api"
	"isara/backend/internal/app"
)

var helplineCommands = map[string]command{
	"helpline list": {run: listHelplines},
	"helpline set": {
		usage: "ID [-name -phone -url -description-de -description-en -hours-de -hours-en TEXT] [-daily 7-22|unknown]",
		run:   setHelpline,
	},
	"helpline remove": {usage: "ID", run: removeHelpline},
}

func listHelplines(ctx context.Context, server *app.App, _ []string, output io.Writer) error {
	helplines, err := server.Services.Helplines.ListHelplines(ctx)
	for _, helpline := range helplines {
		fmt.Fprintf(output, "%-12s %-16s %s (%s)\n", helpline.ID, helpline.Phone, helpline.Name, helpline.Hours.En)
	}
	return err
}

// setHelpline changes only the fields whose flags are given.
func setHelpline(ctx context.Context, server *app.App, args []string, output io.Writer) error {
	if len(args) == 0 {
		return errors.New("helpline set needs an ID")
	}
	helplines, err := server.Services.Helplines.ListHelplines(ctx)
	if err != nil {
		return err
	}
	helpline := api.Helpline{ID: args[0]}
	if index := slices.IndexFunc(helplines, func(existing api.Helpline) bool { return existing.ID == helpline.ID }); index >= 0 {
		helpline = helplines[index]
	}
	flags := newHelplineFlags(&helpline)
	flags.SetOutput(output)
	if err := flags.Parse(args[1:]); err != nil {
		return err
	}
	if flags.NArg() > 0 {
		return fmt.Errorf("unexpected argument %q; quote a value that contains spaces", flags.Arg(0))
	}
	return server.Services.Helplines.SaveHelpline(ctx, helpline)
}

func newHelplineFlags(helpline *api.Helpline) *flag.FlagSet {
	flags := flag.NewFlagSet("helpline set", flag.ContinueOnError)
	flags.StringVar(&helpline.Name, "name", helpline.Name, "name of the service")
	flags.StringVar(&helpline.Phone, "phone", helpline.Phone, "number, as it is dialled")
	flags.StringVar(&helpline.Description.De, "description-de", helpline.Description.De, "whom it serves, in German")
	flags.StringVar(&helpline.Description.En, "description-en", helpline.Description.En, "whom it serves, in English")
	flags.StringVar(&helpline.Hours.De, "hours-de", helpline.Hours.De, "hours, in German")
	flags.StringVar(&helpline.Hours.En, "hours-en", helpline.Hours.En, "hours, in English")
	flags.Func("url", "website; empty removes it", func(value string) error {
		helpline.URL = nil
		if value != "" {
			helpline.URL = &value
		}
		return nil
	})
	flags.Func("daily", `daily hours that drive "open now", such as 7-22, or "unknown"`, func(value string) error {
		helpline.DailyHours = nil
		if value == "unknown" {
			return nil
		}
		helpline.DailyHours = &api.HelplineDailyHours{}
		_, err := fmt.Sscanf(value+"\n", "%d-%d\n", &helpline.DailyHours.OpenHour, &helpline.DailyHours.CloseHour)
		return err
	})
	return flags
}

func removeHelpline(ctx context.Context, server *app.App, args []string, _ io.Writer) error {
	if len(args) != 1 {
		return errors.New("helpline remove needs exactly one ID")
	}
	return server.Services.Helplines.RemoveHelpline(ctx, args[0])
}
