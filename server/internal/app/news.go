package app

import (
	"redcrest/server/internal/api"
	"redcrest/server/internal/news"
)

type newsServices struct {
	News *news.Service
}

func (a *App) wireNews() {
	a.News = news.NewService(a.DB, a.Clock, a.Media, a.limiter, a.deps.CacheLifetime)
	a.handlers.NewsHandler = api.NewsHandler{News: a.News}
}
