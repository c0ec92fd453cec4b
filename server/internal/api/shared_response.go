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

	"github.com/gin-gonic/gin"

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
	return response.matchETag(request), err
}

// writeCachedResponse ends a request whose URL is cached. It needs no validation: the request that cached it passed.
func (s SharedResponses) writeCachedResponse(c *gin.Context) (isWritten bool) {
	if c.Request.Method != http.MethodGet {
		return false
	}
	response, found := s.entries.Find(c.Request.URL.RequestURI())
	if found {
		_ = response.matchETag(c.Request).writeResponse(c.Writer) // It fails only when the client has gone.
		c.Abort()
	}
	return found
}

func (r sharedResponse) matchETag(request *http.Request) sharedResponse {
	// The header can list several tags, and a compressing proxy prefixes them with W/.
	r.isNotModified = strings.Contains(request.Header.Get("If-None-Match"), r.etag)
	return r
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
