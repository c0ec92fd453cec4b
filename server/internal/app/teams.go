package app

import (
	"redcrest/server/internal/api"
	"redcrest/server/internal/csvimport"
	"redcrest/server/internal/recruiting"
	"redcrest/server/internal/sports"
)

type teamServices struct {
	// Importers holds every kind of `redcrest import`. Areas wired later register theirs.
	Importers  *csvimport.Registry
	Rosters    *sports.RosterService
	Recruiting *recruiting.Service
}

func (a *App) wireTeams() {
	a.Importers = csvimport.NewRegistry(a.DB)
	a.Importers.Register(sports.SportImporter, sports.RosterImporter, sports.StatisticsImporter, sports.DepthChartImporter)
	a.Rosters = sports.NewRosterService(a.DB, a.deps.CacheLifetime)
	a.Recruiting = recruiting.NewService(a.DB, a.Clock)
	a.handlers.TeamsHandler = api.TeamsHandler{Rosters: a.Rosters}
	a.handlers.RecruitingHandler = api.RecruitingHandler{Recruiting: a.Recruiting}
}
