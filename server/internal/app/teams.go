package app

import "redcrest/server/internal/csvimport"

type teamServices struct {
	// Importers holds every kind of `redcrest import`. Areas wired later register theirs.
	Importers *csvimport.Registry
}

func (a *App) wireTeams() {
	a.Importers = csvimport.NewRegistry(a.DB)
}
