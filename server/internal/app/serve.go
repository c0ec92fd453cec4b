package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"
)

const (
	readHeaderTimeout = 10 * time.Second
	// readTimeout leaves time to upload the largest clip over a slow mobile connection.
	readTimeout     = 10 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 25 * time.Second
)

// Serve answers requests and runs jobs until ctx is canceled, then lets the requests in progress finish.
func (a *App) Serve(ctx context.Context, listener net.Listener, handler http.Handler) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.Jobs.Run(ctx) })
	group.Go(func() error { return a.runHTTPServer(ctx, listener, handler) })
	return group.Wait()
}

// ServeMetrics answers GET /metrics until ctx is canceled.
func (a *App) ServeMetrics(ctx context.Context, listener net.Listener) error {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", a.metricsHandler)
	return a.runHTTPServer(ctx, listener, mux)
}

func (a *App) runHTTPServer(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		IdleTimeout:       idleTimeout,
		ErrorLog:          slog.NewLogLogger(a.deps.Logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		// Closing the connections cancels their queries, which would keep the database pool from closing.
		return errors.Join(fmt.Errorf("finish requests within %s: %w", shutdownTimeout, err), server.Close())
	}
	return nil
}
