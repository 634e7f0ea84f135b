package app

func (a *App) wireProfiles() error {
	return nil
}
