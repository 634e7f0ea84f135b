package app

func (a *App) wireModeration() error {
	return nil
}
