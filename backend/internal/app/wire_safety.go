package app

import (
	"context"

	"isara/backend/internal/helpline"
	"isara/backend/internal/timeline"
)

func (a *App) wireSafety() error {
	a.Services.TaxiURLTemplate = a.Config.TaxiURLTemplate
	a.Services.Timeline = timeline.NewService(a.DB)
	a.Services.Helplines = helpline.NewService(a.DB)
	return a.Services.Helplines.InsertDefaults(context.Background())
}
