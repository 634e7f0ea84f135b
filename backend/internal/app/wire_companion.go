package app

func (a *App) wireCompanion() error {
	return nil
}
