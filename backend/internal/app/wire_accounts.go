package app

import (
	"isara/backend/internal/account"
	"isara/backend/internal/verification"
)

func (a *App) wireAccounts() error {
	a.Services.Accounts = account.NewService(a.Dependencies, a.Services.Moderation, a.Services.Photos, a.Services.Discovery)
	a.Services.Verification = verification.NewService(a.Dependencies, a.adapters.IDProvider, a.Services.Accounts, a.Services.Moderation)
	a.addJob("expire pending ID checks", retentionInterval, a.Services.Verification.ExpirePendingChecks)
	return nil
}
