package app

import (
	"isara/backend/internal/venue"
	"isara/backend/internal/web"
)

func (a *App) wireVenues() error {
	a.Services.Venues = venue.NewService(a.Dependencies)
	web.RegisterVenuePages(a.Router, a.Services.Venues)
	return nil
}
