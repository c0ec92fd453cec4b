package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"

	"redcrest/server/internal/app"
)

const minDatabasePoolSize = 8

// baseSettings is what every command needs.
type baseSettings struct {
	DatabaseURL      string        `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize int           `env:"DATABASE_POOL_SIZE" envDefault:"16"`
	RedisURL         string        `env:"REDIS_URL" envDefault:"redis://localhost:6379"`
	RedisNamespace   string        `env:"REDIS_NAMESPACE" envDefault:"redcrest"`
	HomeTimeZone     time.Location `env:"HOME_TIME_ZONE" envDefault:"America/New_York"`
	CacheLifetime    time.Duration `env:"CACHE_LIFETIME" envDefault:"1s"`
	TrustedProxies   []string      `env:"TRUSTED_PROXIES"`
	LogLevel         slog.Level    `env:"LOG_LEVEL" envDefault:"info"`
}

func (s *baseSettings) buildDependencies() app.Dependencies {
	return app.Dependencies{
		DatabaseURL:      s.DatabaseURL,
		DatabasePoolSize: s.DatabasePoolSize,
		RedisURL:         s.RedisURL,
		RedisNamespace:   s.RedisNamespace,
		Clock:            clockwork.NewRealClock(),
		HomeTimeZone:     &s.HomeTimeZone,
		CacheLifetime:    s.CacheLifetime,
		TrustedProxies:   s.TrustedProxies,
		Logger:           slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: s.LogLevel})),
	}
}

// runWithApp builds the app on a migrated database and passes it to work.
func runWithApp(ctx context.Context, deps app.Dependencies, work func(*app.App) error) (err error) {
	if deps.DatabasePoolSize < minDatabasePoolSize {
		return fmt.Errorf("DATABASE_POOL_SIZE %d is below the minimum of %d", deps.DatabasePoolSize, minDatabasePoolSize)
	}
	instance, err := app.New(deps)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, instance.Close()) }()
	if err := instance.Migrate(ctx); err != nil {
		return err
	}
	return work(instance)
}

// runAdminTask is runWithApp for a command that needs only the database.
func runAdminTask(ctx context.Context, work func(*app.App) error) error {
	settings, err := env.ParseAs[baseSettings]()
	if err != nil {
		return err
	}
	// Warnings about Redis do not concern a command that works without it.
	settings.LogLevel = slog.LevelError
	return runWithApp(ctx, settings.buildDependencies(), work)
}
