package app

func (a *App) wireSafety() error {
	return nil
}
