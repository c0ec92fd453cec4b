package main

import (
	"errors"
	"fmt"
	"net/url"
	"strings"

	"redcrest/server/internal/adapter/objectstore"
	"redcrest/server/internal/app"
)

type mediaSettings struct {
	PublicURL string `env:"PUBLIC_URL"`
	Directory string `env:"MEDIA_DIRECTORY"`
	S3        objectstore.S3Settings
}

func (s *serveSettings) configureMedia(deps *app.Dependencies) error {
	usesDisk, usesS3 := s.Media.Directory != "", s.Media.S3.Endpoint != "" || s.Media.S3.Bucket != ""
	if !usesDisk && !usesS3 {
		return nil
	}
	if usesDisk && usesS3 {
		return errors.New("set either MEDIA_DIRECTORY or S3_ENDPOINT and S3_BUCKET, not both")
	}
	publicURL, err := url.Parse(s.Media.PublicURL)
	if err != nil || publicURL.Scheme == "" || publicURL.Host == "" {
		return fmt.Errorf("PUBLIC_URL %q must be the server's absolute URL when media storage is configured", s.Media.PublicURL)
	}
	deps.MediaBaseURL = strings.TrimRight(s.Media.PublicURL, "/")
	if usesDisk {
		deps.MediaStore = objectstore.NewDisk(s.Media.Directory)
		return nil
	}
	deps.MediaStore, err = objectstore.NewS3(s.Media.S3)
	return err
}
