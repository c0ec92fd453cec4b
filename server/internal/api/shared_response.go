package api

import (
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"net/http"
	"strconv"
	"strings"
	"time"

	"redcrest/server/internal/cache"
)

const etagByteCount = 12

// SharedResponses caches encoded JSON by URL. It is only for responses that are the same for every user.
type SharedResponses struct {
	entries *cache.Cache[string, sharedResponse]
}

// NewSharedResponses returns a cache whose responses last for lifetime.
func NewSharedResponses(lifetime time.Duration) SharedResponses {
	return SharedResponses{entries: cache.New[string, sharedResponse](lifetime)}
}

type sharedResponse struct {
	body          []byte
	etag          string
	isNotModified bool
}

// getResponse returns the encoded result of load for the current request.
func (s SharedResponses) getResponse(ctx context.Context, load func(context.Context) (any, error)) (sharedResponse, error) {
	request := getGinContext(ctx).Request
	response, err := s.entries.Get(ctx, request.URL.RequestURI(), func(ctx context.Context, _ string) (sharedResponse, error) {
		result, err := load(ctx)
		if err != nil {
			return sharedResponse{}, err
		}
		body, err := json.Marshal(result)
		hash := sha256.Sum256(body)
		return sharedResponse{body: body, etag: fmt.Sprintf(`"%x"`, hash[:etagByteCount])}, err
	})
	// The header can list several tags, and a compressing proxy prefixes them with W/.
	response.isNotModified = strings.Contains(request.Header.Get("If-None-Match"), response.etag)
	return response, err
}

func (r sharedResponse) writeResponse(writer http.ResponseWriter) error {
	header := writer.Header()
	header.Set("ETag", r.etag)
	header.Set("Cache-Control", "private, no-cache")
	if r.isNotModified {
		writer.WriteHeader(http.StatusNotModified)
		return nil
	}
	header.Set("Content-Type", "application/json")
	header.Set("Content-Length", strconv.Itoa(len(r.body)))
	_, err := writer.Write(r.body)
	return err
}
