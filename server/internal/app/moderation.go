package app

func (a *App) wireModeration() {}
