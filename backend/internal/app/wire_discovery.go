package app

func (a *App) wireDiscovery() error {
	return nil
}
