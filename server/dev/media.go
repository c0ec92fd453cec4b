package main

import (
	"context"
	"errors"
	"io"
	"io/fs"
	"path/filepath"

	"redcrest/server/dev/scratchdb"
	"redcrest/server/internal/adapter/objectstore"
	"redcrest/server/internal/app"
	"redcrest/server/internal/media"
)

func (s *devServer) configureMedia(deps *app.Dependencies) error {
	databaseName, err := scratchdb.GetName(s.settings.DatabaseURL)
	if err != nil {
		return err
	}
	deps.MediaBaseURL = s.baseURL
	deps.MediaStore = objectstore.NewDisk(getMediaDirectory(databaseName))
	if templateName := s.settings.DatabaseTemplate; templateName != "" {
		deps.MediaStore = overlayStore{Store: deps.MediaStore, template: objectstore.NewDisk(getMediaDirectory(templateName))}
	}
	return nil
}

func getMediaDirectory(databaseName string) string {
	return filepath.Join("data", "media", databaseName)
}

// overlayStore lets a copied database read its template's files, and never changes them.
type overlayStore struct {
	media.Store
	template media.Store
}

func (o overlayStore) Open(ctx context.Context, key string) (io.ReadSeekCloser, error) {
	content, err := o.Store.Open(ctx, key)
	if errors.Is(err, fs.ErrNotExist) {
		return o.template.Open(ctx, key)
	}
	return content, err
}
