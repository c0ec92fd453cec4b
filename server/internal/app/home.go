package app

import (
	"redcrest/server/internal/api"
	"redcrest/server/internal/home"
)

func (a *App) wireHome() {
	a.handlers.HomeHandler = api.HomeHandler{Home: home.NewService(a.DB, a.Clock, a.News, a.Shows, a.deps.CacheLifetime)}
}
