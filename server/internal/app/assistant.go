package app

import (
	"redcrest/server/internal/api"
	"redcrest/server/internal/assistant"
	"redcrest/server/internal/assistant/catchup"
	"redcrest/server/internal/assistant/history"
	"redcrest/server/internal/assistant/prompt"
	"redcrest/server/internal/assistant/retrieval"
)

// AssistantDependencies configures the language model.
type AssistantDependencies struct {
	// LanguageModel is nil when none is configured.
	LanguageModel prompt.Model
}

func (a *App) wireAssistant() {
	historyNotes := history.NewService(a.DB, a.Clock)
	a.Importers.Register(historyNotes.BuildImporter())
	a.handlers.AssistantHandler = api.AssistantHandler{
		HistoryNotes: historyNotes,
		Assistant: &assistant.Service{
			DB: a.DB, Clock: a.Clock, Limiter: a.limiter, Model: a.deps.LanguageModel,
			Retriever: retrieval.NewRetriever(a.DB, a.Clock, a.News, a.Recruiting, a.deps.CacheLifetime),
		},
		CatchUp: &catchup.Service{
			DB: a.DB, Clock: a.Clock, Limiter: a.limiter, Model: a.deps.LanguageModel, Logger: a.deps.Logger,
			News: a.News, Community: a.Community, Recruiting: a.Recruiting, Shows: a.Shows,
		},
	}
}
