package app

import (
	"time"

	"isara/backend/internal/companion"
)

func (a *App) wireCompanion() error {
	a.Services.Companion = companion.NewService(a.Dependencies, a.adapters.CompanionModel)
	a.addJob("end idle companion sessions", time.Minute, a.Services.Companion.EndIdleSessions)
	return nil
}
