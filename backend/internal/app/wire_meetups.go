package app

import "isara/backend/internal/meetup"

func (a *App) wireMeetups() error {
	a.Services.Meetups = meetup.NewService(a.Dependencies)
	return nil
}
