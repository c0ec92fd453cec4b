package app

// AssistantDependencies configures the language model.
type AssistantDependencies struct{}

func (a *App) wireAssistant() {}
