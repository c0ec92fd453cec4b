package app

import "redcrest/server/internal/arcade/entry"

type showdownServices struct{}

func (a *App) wireShowdown(_ entry.Dependencies) {}
