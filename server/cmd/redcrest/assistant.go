package main

import (
	"redcrest/server/internal/adapter/llm"
	"redcrest/server/internal/app"
)

type assistantSettings = llm.Settings

func (s *serveSettings) configureAssistant(deps *app.Dependencies) (err error) {
	if s.Assistant.BaseURL == "" && s.Assistant.Model == "" {
		return nil
	}
	deps.LanguageModel, err = llm.NewClient(s.Assistant)
	return err
}
