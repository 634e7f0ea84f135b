package seed

import (
	"context"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/app"
)

// DiscoveryOptions describes where a member is. The zero value is Marienplatz.
type DiscoveryOptions struct {
	Location *api.Coordinates `json:"location"`
	Gender   string           `json:"gender"`
}

func createDiscoverySettings(ctx context.Context, server *app.App, userID uuid.UUID, options DiscoveryOptions) error {
	return nil
}
