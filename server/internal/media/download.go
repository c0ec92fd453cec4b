package media

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"time"

	"github.com/google/uuid"

	"redcrest/server/internal/database"
	"redcrest/server/internal/problem"
)

// A URL stays the same for one period, so that image caches hit, and is valid until the end of the next.
const urlRotationPeriod = 24 * time.Hour

var contentTypesByFileName = map[string]string{
	photoFileName:     "image/jpeg",
	thumbnailFileName: "image/jpeg",
	mp4FileName:       "video/mp4",
	movFileName:       "video/quicktime",
}

// Grant is the signed part of a media URL.
type Grant struct {
	MediaID       uuid.UUID
	FileName      string
	ExpiresAtUnix int64
}

// File is an open stored file. The caller closes Content.
type File struct {
	Content       io.ReadSeekCloser
	ContentType   string
	CreatedAt     time.Time
	CacheLifetime time.Duration
}

// OpenFile returns the file of a signed URL.
func (s *Service) OpenFile(ctx context.Context, grant Grant, signature string) (File, error) {
	remainingLifetime := time.Unix(grant.ExpiresAtUnix, 0).Sub(s.clock.Now())
	if !hmac.Equal([]byte(signature), []byte(s.signGrant(grant))) || remainingLifetime <= 0 {
		return File{}, problem.Forbidden("forbidden", "signature for media %s is invalid or expired", grant.MediaID)
	}
	if s.options.Store == nil {
		return File{}, wrapStoreError(errStoreNotConfigured)
	}
	stored, err := database.TakeRow[record](selectVisible(s.db.WithContext(ctx)).Where("id = ?", grant.MediaID), "media", grant.MediaID)
	if err != nil {
		return File{}, err
	}
	content, err := s.options.Store.Open(ctx, buildStoreKey(grant.MediaID, grant.FileName))
	if errors.Is(err, fs.ErrNotExist) {
		return File{}, problem.NotFound("file %s of media %s does not exist", grant.FileName, grant.MediaID)
	}
	if err != nil {
		return File{}, wrapStoreError(err)
	}
	return File{
		Content:       content,
		ContentType:   contentTypesByFileName[grant.FileName],
		CreatedAt:     stored.CreatedAt,
		CacheLifetime: remainingLifetime,
	}, nil
}

func (s *Service) buildSignedURL(mediaID uuid.UUID, fileName string) string {
	expiresAtUnix := s.clock.Now().Truncate(urlRotationPeriod).Add(2 * urlRotationPeriod).Unix()
	signature := s.signGrant(Grant{MediaID: mediaID, FileName: fileName, ExpiresAtUnix: expiresAtUnix})
	return fmt.Sprintf("%s/media/%s/%s?expires=%d&signature=%s", s.options.BaseURL, mediaID, fileName, expiresAtUnix, signature)
}

func (s *Service) signGrant(grant Grant) string {
	mac := hmac.New(sha256.New, s.options.Secret)
	mac.Write(fmt.Appendf(nil, "media-url:%s:%d:%s", grant.MediaID, grant.ExpiresAtUnix, grant.FileName))
	return base64.RawURLEncoding.EncodeToString(mac.Sum(nil))
}
