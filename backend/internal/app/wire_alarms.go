package app

func (a *App) wireAlarms() error {
	return nil
}
