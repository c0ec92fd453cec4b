package app

func (a *App) wireContent() {}
