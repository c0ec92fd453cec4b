package app

import (
	"github.com/gin-gonic/gin"

	"redcrest/server/internal/api"
	"redcrest/server/internal/chat"
	"redcrest/server/internal/show"
	"redcrest/server/internal/show/relay"
)

type showServices struct {
	Shows *show.Service
}

func (a *App) wireShows() {
	chatRelay := relay.New(a.redis, a.deps.Logger)
	a.Shows = show.NewService(a.DB, a.Clock, a.limiter, chatRelay, a.deps.CacheLifetime)
	a.handlers.ShowsHandler = api.ShowsHandler{Shows: a.Shows}

	chatServer := chat.NewServer(chat.Options{
		DB: a.DB, Auth: a.Auth, Shows: a.Shows, Relay: chatRelay, Logger: a.deps.Logger, DecodeMessage: api.DecodeChatMessage,
	})
	a.router.GET("/socket.io/*any", gin.WrapH(chatServer))
	a.closers = append(a.closers, chatServer.Close)
}
