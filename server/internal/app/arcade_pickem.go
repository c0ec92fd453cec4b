package app

import "redcrest/server/internal/arcade/entry"

type pickemServices struct{}

func (a *App) wirePickem(_ entry.Dependencies) {}
