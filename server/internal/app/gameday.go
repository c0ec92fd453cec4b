package app

import "redcrest/server/internal/api"

// GameDayDependencies configures the game feed.
type GameDayDependencies struct{}

type gameDayServices struct{}

func (a *App) wireGameDay() {
	a.handlers.SportsHandler = api.SportsHandler{DB: a.DB}
}
