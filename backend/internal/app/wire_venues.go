package app

func (a *App) wireVenues() error {
	return nil
}
