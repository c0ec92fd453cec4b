package app

func (a *App) wireHome() {}
