package app

import (
	"isara/backend/internal/connection"
	"isara/backend/internal/moderation"
)

func (a *App) wireModeration() error {
	a.Services.Connections = connection.NewService(a.Dependencies, a.Services.Meetups)
	a.Services.Moderation = moderation.NewService(a.Dependencies, a.Services.Connections, a.Services.Profiles, a.Services.Photos)
	a.addJob("delete expired evidence", retentionInterval, a.Services.Moderation.DeleteExpired)
	return nil
}
