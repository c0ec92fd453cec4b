package app

type newsServices struct{}

func (a *App) wireNews() {}
