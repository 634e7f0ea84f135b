package seed

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/app"
)

// DiscoveryOptions describes where a member is. The zero value is Marienplatz, with no preferences.
type DiscoveryOptions struct {
	Location *api.Coordinates `json:"location"`
	// HasNoLocation leaves the member as she is before she first opens Discover.
	HasNoLocation bool   `json:"hasNoLocation"`
	Gender        string `json:"gender"`
}

func createDiscoverySettings(ctx context.Context, server *app.App, userID uuid.UUID, options DiscoveryOptions) error {
	if options.Gender != "" {
		preferences := api.DiscoverPreferences{Gender: new(api.Gender(options.Gender)), MinAge: 18, MaxAge: 80}
		if err := server.Services.Discovery.SetPreferences(ctx, userID, preferences, true); err != nil {
			return err
		}
	}
	if options.HasNoLocation {
		return nil
	}
	return server.Services.Discovery.SetLocation(ctx, userID, *cmp.Or(options.Location, &marienplatz))
}
