package app

import (
	"context"

	"isara/backend/internal/helpline"
)

func (a *App) wireSafety() error {
	a.Services.TaxiURLTemplate = a.Config.TaxiURLTemplate
	a.Services.Helplines = helpline.NewService(a.DB)
	return a.Services.Helplines.InsertDefaults(context.Background())
}
