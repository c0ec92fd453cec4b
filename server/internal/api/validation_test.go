package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/servertest"
)

func TestDocumentIsValidOpenAPI(t *testing.T) {
	document, err := servertest.LoadDocument()

	require.NoError(t, err)
	assert.NoError(t, document.Validate(t.Context()))
}

func TestMalformedBodyIsRefused(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t).CreateFan()

	for _, body := range []string{``, `{`, `[]`, `{"handle":7}`, `{"HANDLE":"valid_name"}`, `{"coins":999}`, `{"favoriteSportIds":["a\u0000"]}`} {
		fan.Patch("/me", strings.NewReader(body)).RequireProblem(http.StatusBadRequest, "invalid_request")
	}
}

func TestMalformedQueryIsRefused(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t).CreateFan()

	for _, query := range []string{"limit=0", "limit=99999999999999999999", "cursor=broken", "cursor=%00", "cursor=%ff"} {
		fan.Get("/me/coin-transactions?"+query).RequireProblem(http.StatusBadRequest, "invalid_request")
	}
}

func TestOversizedBodyIsRefused(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t).CreateFan()

	response := fan.Patch("/me", servertest.Body{"handle": strings.Repeat("a", 1<<20)})

	response.RequireProblem(http.StatusRequestEntityTooLarge, "payload_too_large")
}

func TestLengthIsCountedAfterTrimming(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t).CreateFan()
	longestHandle := strings.Repeat("a", 20)

	fan.Patch("/me", servertest.Body{"handle": " " + longestHandle + "\n"}).RequireSuccess()

	assert.Equal(t, &longestHandle, fan.GetProfile().Handle)
}

func TestUnknownRouteIsAProblem(t *testing.T) {
	t.Parallel()
	servertest.New(t).Anonymous.Post("/dev/users", nil).RequireProblem(http.StatusNotFound, "not_found")
}
