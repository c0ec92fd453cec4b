package app

import "redcrest/server/internal/api"

type arcadeServices struct{}

func (a *App) wireArcade() {
	a.handlers.CoinsHandler = api.CoinsHandler{DB: a.DB}
}
