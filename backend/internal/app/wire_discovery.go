package app

import "isara/backend/internal/discovery"

func (a *App) wireDiscovery() (err error) {
	if a.Services.Discovery, err = discovery.NewService(a.Dependencies, a.Services.Profiles); err != nil {
		return err
	}
	a.addJob("delete vacant grid cells", retentionInterval, a.Services.Discovery.DeleteVacantCells)
	return nil
}
