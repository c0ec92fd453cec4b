package servertest

import (
	"net/http"

	"gorm.io/gorm"

	"redcrest/server/internal/app"
	"redcrest/server/internal/arcade/overview"
	"redcrest/server/internal/auth"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/community"
	"redcrest/server/internal/csvimport"
	"redcrest/server/internal/fanphoto"
	"redcrest/server/internal/jobs"
	"redcrest/server/internal/media"
	"redcrest/server/internal/news"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/show"
	"redcrest/server/internal/sports"
)

// services is the part of the app that tests call directly. Server does not embed *app.App itself,
// because Go would compile every arcade game's generic store again in each test package.
type services struct {
	DB         *gorm.DB
	Clock      *calendar.Calendar
	Jobs       *jobs.Runner
	Arcade     *overview.Service
	Auth       *auth.Service
	Community  *community.Service
	FanPhotos  *fanphoto.Service
	FeedPoller *sports.FeedPoller
	Importers  *csvimport.Registry
	Media      *media.Service
	News       *news.Service
	Profiles   *profile.Service
	Shows      *show.Service

	app interface{ Handler() http.Handler }
}

func selectServices(a *app.App) services {
	return services{
		DB: a.DB, Clock: a.Clock, Jobs: a.Jobs, Arcade: a.Arcade, Auth: a.Auth, Community: a.Community, FanPhotos: a.FanPhotos,
		FeedPoller: a.FeedPoller, Importers: a.Importers, Media: a.Media, News: a.News, Profiles: a.Profiles, Shows: a.Shows, app: a,
	}
}

// Handler returns the server's HTTP interface.
func (s *services) Handler() http.Handler {
	return s.app.Handler()
}

// GetApp returns the whole app.
func GetApp(server *Server) *app.App {
	return server.app.(*app.App)
}
