package main

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"net/url"
	"os"

	"github.com/gin-gonic/gin"

	"redcrest/server/dev/sample"
	"redcrest/server/dev/scratchdb"
	"redcrest/server/internal/app"
)

const databasePoolSize = 8

type devServer struct {
	settings *settings
	baseURL  string
	clock    *offsetClock
	// routes holds the /dev routes. Their handlers may use app, which is set before the first request.
	routes *gin.Engine
	// outbox maps each key of GET /dev/outbox to what a fake has captured.
	outbox map[string]func() any
	app    *app.App
}

func newDevServer(config *settings, baseURL string) (*devServer, error) {
	databaseName, err := scratchdb.GetName(config.DatabaseURL)
	if err != nil {
		return nil, err
	}
	s := &devServer{settings: config, baseURL: baseURL, clock: &offsetClock{}, routes: gin.New(), outbox: map[string]func() any{}}
	deps := app.Dependencies{
		DatabaseURL:      config.DatabaseURL,
		DatabasePoolSize: databasePoolSize,
		RedisURL:         config.RedisURL,
		RedisNamespace:   databaseName,
		Clock:            s.clock,
		HomeTimeZone:     &config.HomeTimeZone,
		Logger:           slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: config.LogLevel})),
	}
	s.configureAuth(&deps)
	err = errors.Join(
		s.configureAssistant(&deps),
		s.configureBilling(&deps),
		s.configureGameDay(&deps),
		s.configureMedia(&deps),
		s.configurePush(&deps),
	)
	if err != nil {
		return nil, err
	}
	s.routes.GET("/dev/arcade/:arcadeGameId/answer", respondWithJSON(s.getArcadeAnswer))
	s.routes.GET("/dev/clock", respondWithJSON(s.getClock))
	s.routes.PUT("/dev/clock", respondWithJSON(s.putClock))
	s.routes.POST("/dev/jobs/run", respondWithJSON(s.runJobs))
	s.routes.GET("/dev/outbox", respondWithJSON(s.getOutbox))
	s.app, err = app.New(deps)
	return s, err
}

func (s *devServer) prepareDatabase(ctx context.Context) error {
	if err := s.app.Migrate(ctx); err != nil {
		return err
	}
	if err := s.restoreClock(ctx); err != nil {
		return err
	}
	if !s.settings.LoadSampleSeason {
		return nil
	}
	return sample.LoadSeasonOnce(ctx, s.app, s.clock.setTime)
}

func (s *devServer) buildHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/dev/", s.routes)
	mux.Handle("/dev/assets/", http.StripPrefix("/dev/", http.FileServerFS(sample.Assets)))
	mux.Handle("/", s.app.Handler())
	return allowLoopbackOrigins(mux)
}

func (s *devServer) runJobs(c *gin.Context) (any, error) {
	return gin.H{}, s.app.Jobs.RunAllOnce(c.Request.Context())
}

func (s *devServer) getOutbox(*gin.Context) (any, error) {
	outbox := gin.H{}
	for key, listItems := range s.outbox {
		outbox[key] = listItems()
	}
	return outbox, nil
}

// respondWithJSON adapts a /dev handler. Errors are shown in full, since only the developer sees them.
func respondWithJSON(handle func(*gin.Context) (any, error)) gin.HandlerFunc {
	return func(c *gin.Context) {
		result, err := handle(c)
		if err != nil {
			c.JSON(http.StatusBadRequest, gin.H{"detail": err.Error()})
			return
		}
		c.JSON(http.StatusOK, result)
	}
}

// allowLoopbackOrigins lets the browser preview call the API from its own port, and refuses other web pages.
func allowLoopbackOrigins(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if origin := request.Header.Get("Origin"); origin != "" {
			parsed, err := url.Parse(origin)
			if err != nil || (parsed.Hostname() != "localhost" && parsed.Hostname() != "127.0.0.1") {
				http.Error(writer, "origin is not a loopback address", http.StatusForbidden)
				return
			}
			header := writer.Header()
			header.Set("Access-Control-Allow-Origin", origin)
			header.Set("Access-Control-Allow-Methods", "*")
			header.Set("Access-Control-Allow-Headers", "*, Authorization")
			header.Set("Access-Control-Expose-Headers", "*")
			header.Set("Access-Control-Max-Age", "600")
			// The app then sees the request as it would come from a phone.
			request.Header.Del("Origin")
		}
		writer.Header().Add("Vary", "Origin")
		if request.Method != http.MethodOptions {
			next.ServeHTTP(writer, request)
		}
	})
}
