// Command dev runs the server for development: fake services, the sample season and the /dev routes.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"redcrest/server/dev/scratchdb"
	"redcrest/server/internal/redisclient"
)

type settings struct {
	DatabaseURL  string        `env:"DATABASE_URL" envDefault:"postgres://localhost:5432/redcrest_dev"`
	RedisURL     string        `env:"REDIS_URL" envDefault:"redis://localhost:6379"`
	Port         string        `env:"PORT" envDefault:"8080"`
	HomeTimeZone time.Location `env:"HOME_TIME_ZONE" envDefault:"America/New_York"`
	LogLevel     slog.Level    `env:"LOG_LEVEL" envDefault:"warn"`
	// StartTime sets the clock at startup.
	StartTime time.Time `env:"START_TIME"`
	// DatabaseTemplate names the database that a missing one is copied from.
	DatabaseTemplate   string `env:"DATABASE_TEMPLATE"`
	DropDatabaseOnExit bool   `env:"DROP_DATABASE_ON_EXIT"`
	LoadSampleSeason   bool   `env:"LOAD_SAMPLE_SEASON" envDefault:"true"`
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runDevServer(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runDevServer(ctx context.Context) (err error) {
	config, err := env.ParseAs[settings]()
	if err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", net.JoinHostPort("127.0.0.1", config.Port))
	if err != nil {
		return fmt.Errorf("port %s is not available: set PORT to a free one", config.Port)
	}
	if err := checkRedis(ctx, config.RedisURL); err != nil {
		return fmt.Errorf("cannot reach Redis: start it or set REDIS_URL (%w)", err)
	}
	if err := scratchdb.CreateIfMissing(ctx, config.DatabaseURL, config.DatabaseTemplate); err != nil {
		return fmt.Errorf("cannot use PostgreSQL: start it or set DATABASE_URL (%w)", err)
	}
	if config.DropDatabaseOnExit {
		defer func() { err = errors.Join(err, deleteStoredData(context.WithoutCancel(ctx), config.DatabaseURL)) }()
	}

	server, err := newDevServer(&config, "http://"+listener.Addr().String())
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, server.app.Close()) }()
	if err := server.prepareDatabase(ctx); err != nil {
		return err
	}
	fmt.Println("API listening on", server.baseURL)
	return server.app.Serve(ctx, listener, server.buildHandler())
}

func checkRedis(ctx context.Context, url string) error {
	client, err := redisclient.Open(url, "")
	if err != nil {
		return err
	}
	return errors.Join(client.Ping(ctx), client.Close())
}

func deleteStoredData(ctx context.Context, databaseURL string) error {
	databaseName, err := scratchdb.GetName(databaseURL)
	if err != nil {
		return err
	}
	return errors.Join(scratchdb.Drop(ctx, databaseURL), os.RemoveAll(getMediaDirectory(databaseName)))
}
