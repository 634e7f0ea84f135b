package app

func (a *App) wireChats() error {
	return nil
}
