package app

import "redcrest/server/internal/arcade/entry"

type puzzleServices struct{}

func (a *App) wirePuzzles(_ entry.Dependencies) {}
