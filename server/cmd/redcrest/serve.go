package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"runtime/debug"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"
	"golang.org/x/sync/errgroup"

	"redcrest/server/internal/app"
)

// defaultGCPercent halves the heap's headroom over Go's default of 100, for a few percent of CPU time.
const defaultGCPercent = 50

type serveSettings struct {
	Base           baseSettings
	Host           string `env:"HOST"`
	Port           string `env:"PORT" envDefault:"8080"`
	MetricsAddress string `env:"METRICS_ADDRESS" envDefault:"127.0.0.1:9464"`
	AppleBundleID  string `env:"APPLE_BUNDLE_ID" envDefault:"app.redcrest"`
	AppleTeamID    string `env:"APPLE_TEAM_ID"`

	Assistant assistantSettings
	Auth      authSettings
	Billing   billingSettings
	GameDay   gameDaySettings
	Media     mediaSettings
	Push      pushSettings
}

func init() {
	rootCommand.AddCommand(&cobra.Command{
		Use:   "serve",
		Short: "Migrate the database, then serve the API and run background jobs",
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return serveAPI(command.Context()) },
	})
}

func serveAPI(ctx context.Context) error {
	settings, err := env.ParseAs[serveSettings]()
	if err != nil {
		return err
	}
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	deps := settings.Base.buildDependencies()
	err = errors.Join(
		settings.configureAssistant(&deps),
		settings.configureAuth(ctx, &deps),
		settings.configureBilling(&deps),
		settings.configureGameDay(&deps),
		settings.configureMedia(&deps),
		settings.configurePush(&deps),
	)
	if err != nil {
		return err
	}
	return runWithApp(ctx, deps, func(instance *app.App) error { return settings.listenAndServe(ctx, instance, deps.Logger) })
}

func (s *serveSettings) listenAndServe(ctx context.Context, instance *app.App, logger *slog.Logger) error {
	var config net.ListenConfig
	listener, err := config.Listen(ctx, "tcp", net.JoinHostPort(s.Host, s.Port))
	if err != nil {
		return fmt.Errorf("listen on PORT %s: %w", s.Port, err)
	}
	metricsListener, err := config.Listen(ctx, "tcp", s.MetricsAddress)
	if err != nil {
		return errors.Join(fmt.Errorf("listen on METRICS_ADDRESS %s: %w", s.MetricsAddress, err), listener.Close())
	}
	logger.InfoContext(ctx, "listening", "address", listener.Addr().String(), "metricsAddress", metricsListener.Addr().String())

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return instance.Serve(ctx, listener, instance.Handler()) })
	group.Go(func() error { return instance.ServeMetrics(ctx, metricsListener) })
	<-ctx.Done()
	logger.InfoContext(ctx, "shutting down")
	return group.Wait()
}
