package seed

import (
	"context"

	"github.com/gin-gonic/gin"

	"isara/backend/internal/app"
)

// Link is an entry of the /dev page.
type Link struct {
	Title string
	URL   string
}

// CreateVenues fills an empty database with fictional venues.
func CreateVenues(ctx context.Context, server *app.App) error {
	return nil
}

// ListVenueLinks returns the QR and staff pages of the venues.
func ListVenueLinks(ctx context.Context, server *app.App) ([]Link, error) {
	return nil, nil
}

// RegisterVenueRoutes adds the dev routes that create venues and read their current code.
func RegisterVenueRoutes(router *gin.Engine, server *app.App) {}
