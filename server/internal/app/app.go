// Package app builds the server from its dependencies. Each other file wires one feature area.
package app

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"slices"
	"time"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"redcrest/server/internal/api"
	"redcrest/server/internal/arcade/content"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/database"
	"redcrest/server/internal/jobs"
	"redcrest/server/internal/metrics"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/ratelimit"
	"redcrest/server/internal/redisclient"
	"redcrest/server/migrations"
)

// A running job holds two connections, so jobs take at most half of the pool.
const poolConnectionsPerJobWorker = 4

// Dependencies is everything that differs between production, development and tests.
type Dependencies struct {
	DatabaseURL      string
	DatabasePoolSize int
	RedisURL         string
	// RedisNamespace prefixes every queue, key and channel.
	RedisNamespace string
	Clock          calendar.Clock
	HomeTimeZone   *time.Location
	// CacheLifetime is how long shared reads are reused. Zero reads through.
	CacheLifetime  time.Duration
	TrustedProxies []string
	Logger         *slog.Logger

	AuthDependencies
	AssistantDependencies
	BillingDependencies
	GameDayDependencies
	MediaDependencies
	PushDependencies
}

// App is one server instance.
type App struct {
	DB    *gorm.DB
	Clock *calendar.Calendar
	Jobs  *jobs.Runner

	arcadeServices
	authServices
	communityServices
	gameDayServices
	mediaServices
	moderationServices
	newsServices
	rewardServices
	showServices
	teamServices

	deps           Dependencies
	redis          redisclient.Client
	limiter        *ratelimit.Limiter
	router         *gin.Engine
	handlers       api.Handlers
	metricsHandler http.Handler
	closers        []func() error
}

// New connects to PostgreSQL and wires every feature. It neither migrates nor listens.
func New(deps Dependencies) (*App, error) {
	a := &App{deps: deps, Clock: calendar.New(deps.Clock, deps.HomeTimeZone)}
	if err := a.openInfrastructure(); err != nil {
		return nil, errors.Join(err, a.Close())
	}
	a.wireAuth()
	a.wireMedia()
	a.wireTeams()
	a.wireGameDay()
	a.wireArcade()
	a.wireRewards()
	a.wireCommunity()
	a.wireNews()
	a.wireShows()
	a.wireBilling()
	a.wireModeration()
	a.wireHome()
	a.wireAssistant()
	a.wirePush()
	authenticator := api.Authenticator{Profiles: profile.NewSignedInReader(a.DB), Auth: a.Auth}
	if err := api.RegisterOperations(a.router, authenticator, &a.handlers); err != nil {
		return nil, errors.Join(err, a.Close())
	}
	return a, nil
}

// Handler returns the public HTTP interface.
func (a *App) Handler() http.Handler {
	return a.router
}

// Migrate brings the schema and the shipped arcade content up to this release.
func (a *App) Migrate(ctx context.Context) error {
	pool, err := a.DB.DB()
	if err != nil {
		return err
	}
	if err := migrations.Apply(ctx, pool); err != nil {
		return err
	}
	return content.LoadShippedBanks(a.DB.WithContext(ctx))
}

// Close releases resources in the reverse order of their creation.
func (a *App) Close() error {
	var failures []error
	for _, closeResource := range slices.Backward(a.closers) {
		failures = append(failures, closeResource())
	}
	return errors.Join(failures...)
}

func (a *App) openInfrastructure() (err error) {
	if a.DB, err = database.Open(a.deps.DatabaseURL, a.deps.DatabasePoolSize, a.Clock.Now); err != nil {
		return err
	}
	pool, err := a.DB.DB()
	if err != nil {
		return err
	}
	a.closers = append(a.closers, pool.Close)

	if a.redis, err = redisclient.Open(a.deps.RedisURL, a.deps.RedisNamespace); err != nil {
		return err
	}
	a.closers = append(a.closers, a.redis.Close)

	registry := metrics.NewRegistry(pool)
	a.metricsHandler = registry
	a.limiter = ratelimit.New(a.redis, a.deps.Logger)
	a.Jobs = jobs.NewRunner(a.DB, jobs.Options{
		RedisURL:    a.deps.RedisURL,
		QueueName:   a.deps.RedisNamespace,
		WorkerCount: max(1, a.deps.DatabasePoolSize/poolConnectionsPerJobWorker),
		Logger:      a.deps.Logger,
		ObserveRun:  registry.ObserveJobRun,
	})
	a.router, err = api.NewRouter(a.deps.Logger, a.Clock, a.deps.TrustedProxies, registry.ObserveRequest)
	return err
}
