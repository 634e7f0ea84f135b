package app

func (a *App) wireMeetups() error {
	return nil
}
