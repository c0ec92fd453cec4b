package app

import (
	"time"

	"redcrest/server/internal/api"
	"redcrest/server/internal/arcade/content"
	"redcrest/server/internal/jobs"
)

func (a *App) wireContent() {
	a.handlers.ContentHandler = api.ContentHandler{Content: content.NewService(a.DB, a.Clock, a.deps.CacheLifetime), Trivia: a.Trivia}
	a.Importers.Register(content.BuildImporters(a.Clock)...)
	a.Jobs.Register(jobs.Job{Name: "settle-voided-trivia", Interval: time.Minute, Run: a.Trivia.SettleVoidedQuestions})
}
