package app

import (
	"time"

	"isara/backend/internal/discovery"
)

func (a *App) wireDiscovery() (err error) {
	if a.Services.Discovery, err = discovery.NewService(a.Dependencies, a.Services.Profiles); err != nil {
		return err
	}
	a.addJob("synchronize the Discover index", time.Minute, a.Services.Discovery.SyncIndex)
	a.addJob("delete old Discover changes", time.Minute, a.DB.DeleteOldDiscoveryChanges)
	return nil
}
