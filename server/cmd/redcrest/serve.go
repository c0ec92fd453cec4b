package main

import (
	"context"
	"errors"
	"fmt"
	"net"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"

	"redcrest/server/internal/app"
)

type serveSettings struct {
	Base          baseSettings
	Host          string `env:"HOST"`
	Port          string `env:"PORT" envDefault:"8080"`
	AppleBundleID string `env:"APPLE_BUNDLE_ID" envDefault:"app.redcrest"`
	AppleTeamID   string `env:"APPLE_TEAM_ID"`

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
	return runWithApp(ctx, deps, func(instance *app.App) error {
		listener, err := new(net.ListenConfig).Listen(ctx, "tcp", net.JoinHostPort(settings.Host, settings.Port))
		if err != nil {
			return fmt.Errorf("listen on PORT %s: %w", settings.Port, err)
		}
		deps.Logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
		return instance.Serve(ctx, listener, instance.Handler())
	})
}
