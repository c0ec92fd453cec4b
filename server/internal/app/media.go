package app

import (
	"time"

	"redcrest/server/internal/api"
	"redcrest/server/internal/fanphoto"
	"redcrest/server/internal/jobs"
	"redcrest/server/internal/media"
)

// MediaDependencies configures media storage.
type MediaDependencies struct {
	// MediaStore is nil when media storage is not configured.
	MediaStore media.Store
	// MediaBaseURL is the address at which phones reach this server, without a trailing slash.
	MediaBaseURL string
}

type mediaServices struct {
	Media     *media.Service
	FanPhotos *fanphoto.Service
}

func (a *App) wireMedia() {
	a.Media = media.NewService(a.DB, a.Clock, media.Options{
		Store: a.deps.MediaStore, BaseURL: a.deps.MediaBaseURL, Secret: a.deps.Secret, Limiter: a.limiter,
	})
	a.FanPhotos = fanphoto.NewService(a.DB, a.Clock, a.Media, a.limiter, a.deps.CacheLifetime)
	a.handlers.MediaHandler = api.MediaHandler{Media: a.Media, FanPhotos: a.FanPhotos}
	a.Jobs.Register(jobs.Job{Name: "delete-unused-uploads", Interval: time.Minute, Run: a.Media.DeleteUnusedUploads})
}
