package objectstore

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net/url"
	"time"

	"github.com/minio/minio-go/v7"
	"github.com/minio/minio-go/v7/pkg/credentials"
)

const (
	responseHeaderTimeout = 15 * time.Second
	putTimeout            = 2 * time.Minute
	maxAttemptCount       = 3
)

// S3Settings locates a private bucket.
type S3Settings struct {
	Endpoint        string `env:"S3_ENDPOINT"`
	Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	Bucket          string `env:"S3_BUCKET"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY"`
}

// S3 stores each key as an object in one bucket.
type S3 struct {
	client *minio.Client
	bucket string
}

// NewS3 validates the settings without contacting the service.
func NewS3(settings S3Settings) (*S3, error) {
	if settings.Endpoint == "" || settings.Bucket == "" || settings.AccessKeyID == "" || settings.SecretAccessKey == "" {
		return nil, errors.New("S3_ENDPOINT, S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY must be set together")
	}
	endpoint, err := url.Parse(settings.Endpoint)
	if err != nil || (endpoint.Scheme != "https" && endpoint.Scheme != "http") {
		return nil, fmt.Errorf("S3_ENDPOINT %q is not an HTTP or HTTPS URL", settings.Endpoint)
	}
	isSecure := endpoint.Scheme == "https"
	transport, err := minio.DefaultTransport(isSecure)
	if err != nil {
		return nil, fmt.Errorf("create S3 transport: %w", err)
	}
	transport.ResponseHeaderTimeout = responseHeaderTimeout
	client, err := minio.New(endpoint.Host, &minio.Options{
		Creds:      credentials.NewStaticV4(settings.AccessKeyID, settings.SecretAccessKey, ""),
		Secure:     isSecure,
		Region:     settings.Region,
		Transport:  transport,
		MaxRetries: maxAttemptCount,
	})
	if err != nil {
		return nil, fmt.Errorf("create S3 client for %s: %w", settings.Endpoint, err)
	}
	return &S3{client: client, bucket: settings.Bucket}, nil
}

// Put streams sizeBytes of content in one request.
func (s *S3) Put(ctx context.Context, key string, content io.Reader, sizeBytes int64) error {
	ctx, cancel := context.WithTimeout(ctx, putTimeout)
	defer cancel()
	// An interrupted multipart upload would leave parts that Delete does not remove.
	if _, err := s.client.PutObject(ctx, s.bucket, key, content, sizeBytes, minio.PutObjectOptions{DisableMultipart: true}); err != nil {
		return fmt.Errorf("put object %s: %w", key, err)
	}
	return nil
}

// Open returns the content of key. A read after a seek fetches from that offset only.
func (s *S3) Open(ctx context.Context, key string) (io.ReadSeekCloser, error) {
	object, err := s.client.GetObject(ctx, s.bucket, key, minio.GetObjectOptions{})
	if err != nil {
		return nil, fmt.Errorf("get object %s: %w", key, err)
	}
	// GetObject sends no request, so only Stat detects a missing key.
	if _, err := object.Stat(); err != nil {
		if minio.ToErrorResponse(err).Code == minio.NoSuchKey {
			err = fs.ErrNotExist
		}
		return nil, errors.Join(fmt.Errorf("stat object %s: %w", key, err), object.Close())
	}
	return object, nil
}

// Delete removes key, if it exists.
func (s *S3) Delete(ctx context.Context, key string) error {
	if err := s.client.RemoveObject(ctx, s.bucket, key, minio.RemoveObjectOptions{}); err != nil {
		return fmt.Errorf("remove object %s: %w", key, err)
	}
	return nil
}
