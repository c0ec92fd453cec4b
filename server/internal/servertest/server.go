// Package servertest runs the real router against PostgreSQL and Redis, with a database per test.
package servertest

import (
	"cmp"
	"crypto/rand"
	"log/slog"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"redcrest/server/dev/fake"
	"redcrest/server/dev/testuser"
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/app"
)

const (
	// StartTime is the clock of a new server, in the home time zone: a Wednesday.
	StartTime        = "2026-10-14 12:00"
	databasePoolSize = 5
)

// Option changes the dependencies of a test server.
type Option func(*app.Dependencies)

// Server is an app with a fake clock and fake sign-in services.
type Server struct {
	services
	FakeClock *clockwork.FakeClock
	Mailer    *fake.Mailer
	Apple     *fake.Apple
	// Anonymous sends requests without a token.
	Anonymous *Client

	t    testing.TB
	deps app.Dependencies
}

// GetRedisURL returns the address of the Redis server that tests use.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), "redis://localhost:6379")
}

// New returns a server on a migrated database of its own.
func New(t testing.TB, options ...Option) *Server {
	t.Helper()
	s := &Server{t: t, FakeClock: clockwork.NewFakeClock(), Mailer: &fake.Mailer{}, Apple: &fake.Apple{}}
	s.deps = buildDependencies(t, leaseDatabase(t))
	s.deps.Clock = s.FakeClock
	s.deps.AuthDependencies = app.AuthDependencies{Secret: []byte(rand.Text()), Mailer: s.Mailer, Apple: s.Apple}
	s = s.StartInstance(options...)
	s.SetTime(StartTime)
	return s
}

// StartInstance returns another instance that shares this server's database, Redis namespace, clock and fakes.
func (s *Server) StartInstance(options ...Option) *Server {
	s.t.Helper()
	instance := *s
	for _, applyOption := range options {
		applyOption(&instance.deps)
	}
	built, err := app.New(instance.deps)
	require.NoError(s.t, err)
	s.t.Cleanup(func() { require.NoError(s.t, built.Close()) })
	instance.services = selectServices(built)
	instance.Anonymous = &Client{server: &instance}
	return &instance
}

// ParseTime reads "2006-01-02 15:04" in the home time zone.
func (s *Server) ParseTime(localTime string) time.Time {
	s.t.Helper()
	parsed, err := time.ParseInLocation("2006-01-02 15:04", localTime, s.Clock.Location())
	require.NoError(s.t, err)
	return parsed.UTC()
}

// SetTime moves the clock to "2006-01-02 15:04" in the home time zone.
func (s *Server) SetTime(localTime string) {
	s.t.Helper()
	s.FakeClock.Advance(s.FakeClock.Until(s.ParseTime(localTime)))
}

// RunJobs runs every periodic job once.
func (s *Server) RunJobs() {
	s.t.Helper()
	require.NoError(s.t, s.Jobs.RunAllOnce(s.t.Context()))
}

// CreateUser returns a signed-in client. The handle is random unless options has one.
func (s *Server) CreateUser(options testuser.Options) *Client {
	s.t.Helper()
	options.Handle = cmp.Or(options.Handle, "fan_"+strings.ToLower(rand.Text()[:10]))
	user, err := testuser.Create(s.DB, options)
	require.NoError(s.t, err)
	tokens, err := s.Auth.StartSession(s.DB, user.ID)
	require.NoError(s.t, err)
	client := s.NewClient(tokens)
	client.Handle = options.Handle
	return client
}

// CreateFan returns a signed-in free fan.
func (s *Server) CreateFan() *Client {
	return s.CreateUser(testuser.Options{})
}

// CreatePremiumFan returns a signed-in fan with a year of premium.
func (s *Server) CreatePremiumFan() *Client {
	return s.CreateUser(testuser.Options{IsPremium: true})
}

// CreateInsider returns a signed-in insider.
func (s *Server) CreateInsider() *Client {
	return s.CreateUser(testuser.Options{Role: apitypes.RoleInsider})
}

// CreateModerator returns a signed-in moderator.
func (s *Server) CreateModerator() *Client {
	return s.CreateUser(testuser.Options{Role: apitypes.RoleModerator})
}

func buildDependencies(t testing.TB, databaseURL string) app.Dependencies {
	t.Helper()
	homeTimeZone, err := time.LoadLocation("America/New_York")
	require.NoError(t, err)
	return app.Dependencies{
		DatabaseURL:      databaseURL,
		DatabasePoolSize: databasePoolSize,
		RedisURL:         GetRedisURL(),
		RedisNamespace:   "test-" + rand.Text(),
		Clock:            clockwork.NewRealClock(),
		HomeTimeZone:     homeTimeZone,
		Logger:           slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
	}
}
