package app

type showServices struct{}

func (a *App) wireShows() {}
