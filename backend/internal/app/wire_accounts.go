package app

import "isara/backend/internal/account"

func (a *App) wireAccounts() error {
	a.Services.Accounts = account.NewService(a.Dependencies)
	return nil
}
