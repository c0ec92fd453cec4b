package app

type teamServices struct{}

func (a *App) wireTeams() {}
