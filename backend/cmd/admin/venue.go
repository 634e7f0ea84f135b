package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"

	"github.com/google/uuid"

	"isara/backend/internal/app"
	"isara/backend/internal/venue"
)

const venueFlagUsage = `-name NAME -category cafe|bar|restaurant -address ADDRESS -lat LAT -lng LNG -hours "Mo-Fr 09:00-18:00" [-safe-word WORD]`

var venueCommands = map[string]command{
	"venue list":   {run: listVenues},
	"venue create": {usage: venueFlagUsage, run: createVenue},
	"venue update": {usage: `ID [flags of "venue create"]`, run: updateVenue},
	"venue show":   newVenueCommand(func(context.Context, *venue.Service, uuid.UUID) error { return nil }),
	"venue activate": newVenueCommand(func(ctx context.Context, venues *venue.Service, id uuid.UUID) error {
		return venues.SetActive(ctx, id, true)
	}),
	"venue deactivate": newVenueCommand(func(ctx context.Context, venues *venue.Service, id uuid.UUID) error {
		return venues.SetActive(ctx, id, false)
	}),
	"venue rotate-secret": newVenueCommand(func(ctx context.Context, venues *venue.Service, id uuid.UUID) error {
		return venues.RotateSecret(ctx, id)
	}),
	"venue rotate-tokens": newVenueCommand(func(ctx context.Context, venues *venue.Service, id uuid.UUID) error {
		return venues.RotatePageTokens(ctx, id)
	}),
}

// newVenueCommand returns a command that applies action to one venue and then prints the venue.
func newVenueCommand(action func(context.Context, *venue.Service, uuid.UUID) error) command {
	return command{usage: "ID", run: func(ctx context.Context, server *app.App, args []string, output io.Writer) error {
		id, err := parseVenueID(args)
		if err != nil {
			return err
		}
		if len(args) > 1 {
			return fmt.Errorf("unexpected argument %q", args[1])
		}
		if err := action(ctx, server.Services.Venues, id); err != nil {
			return err
		}
		return printVenue(ctx, server.Services.Venues, id, output)
	}}
}

func listVenues(ctx context.Context, server *app.App, _ []string, output io.Writer) error {
	rows, err := server.DB.ListVenues(ctx, true)
	if err != nil {
		return err
	}
	for _, row := range rows {
		if _, err := fmt.Fprintf(output, "%s  active=%-5t  %s\n", row.ID, row.IsActive, row.Name); err != nil {
			return err
		}
	}
	return nil
}

func createVenue(ctx context.Context, server *app.App, args []string, output io.Writer) error {
	details, err := parseVenueFlags(venue.Details{}, args)
	if err != nil {
		return err
	}
	id, err := server.Services.Venues.CreateVenue(ctx, details)
	if err != nil {
		return err
	}
	return printVenue(ctx, server.Services.Venues, id, output)
}

func updateVenue(ctx context.Context, server *app.App, args []string, output io.Writer) error {
	venues := server.Services.Venues
	id, err := parseVenueID(args)
	if err != nil {
		return err
	}
	row, err := venues.LoadVenue(ctx, id)
	if err != nil {
		return err
	}
	details, err := parseVenueFlags(venue.ExtractDetails(row), args[1:])
	if err != nil {
		return err
	}
	if err := venues.UpdateVenue(ctx, id, details); err != nil {
		return err
	}
	return printVenue(ctx, venues, id, output)
}

func parseVenueID(args []string) (uuid.UUID, error) {
	if len(args) == 0 {
		return uuid.Nil, errors.New(`missing venue ID; "admin venue list" prints the IDs`)
	}
	id, err := uuid.Parse(args[0])
	if err != nil {
		return uuid.Nil, fmt.Errorf("parse venue ID %q: %w", args[0], err)
	}
	return id, nil
}

// parseVenueFlags keeps the fields of details that args does not name.
func parseVenueFlags(details venue.Details, args []string) (venue.Details, error) {
	flags := flag.NewFlagSet("venue", flag.ContinueOnError)
	flags.SetOutput(io.Discard)
	flags.StringVar(&details.Name, "name", details.Name, "")
	flags.StringVar(&details.Category, "category", details.Category, "")
	flags.StringVar(&details.Address, "address", details.Address, "")
	flags.Float64Var(&details.Location.Lat, "lat", details.Location.Lat, "")
	flags.Float64Var(&details.Location.Lng, "lng", details.Location.Lng, "")
	flags.StringVar(&details.OpeningHours, "hours", details.OpeningHours, "")
	flags.StringVar(&details.SafeWord, "safe-word", details.SafeWord, "")
	if err := flags.Parse(args); err != nil {
		return details, fmt.Errorf("%w\nflags: %s", err, venueFlagUsage)
	}
	if flags.NArg() > 0 {
		return details, fmt.Errorf("unexpected argument %q; quote values that contain spaces", flags.Arg(0))
	}
	return details, nil
}

func printVenue(ctx context.Context, venues *venue.Service, id uuid.UUID, output io.Writer) error {
	row, err := venues.LoadVenue(ctx, id)
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(output, `ID:         %s
Name:       %s (%s)
Address:    %s (%v, %v)
Hours:      %s
Safe word:  %s
Active:     %t
QR page:    %s
Staff page: %s
`, row.ID, row.Name, row.Category, row.Address, row.Lat, row.Lng, row.OpeningHours, venue.ExtractDetails(row).SafeWord,
		row.IsActive, venues.BuildPageURL(row, venue.PageQR), venues.BuildPageURL(row, venue.PageStaff))
	return err
}
