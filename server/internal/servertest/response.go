package servertest

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/api"
	"redcrest/server/internal/apitypes"
)

// LoadDocument returns the parsed openapi.yaml, which callers must not change.
var LoadDocument = sync.OnceValues(api.ParseDocument)

var loadDocumentRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := LoadDocument()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(document)
})

// Response is a recorded response.
type Response struct {
	*httptest.ResponseRecorder

	t       testing.TB
	request *http.Request
}

// Decode requires a 2xx status and returns the JSON body.
func Decode[Result any](response *Response) Result {
	response.t.Helper()
	response.RequireSuccess()
	var result Result
	require.NoError(response.t, json.Unmarshal(response.Body.Bytes(), &result))
	return result
}

// CountStatuses returns the number of responses by status code.
func CountStatuses(responses []*Response) map[int]int {
	counts := map[int]int{}
	for _, response := range responses {
		counts[response.Code]++
	}
	return counts
}

// RequireSuccess fails the test unless the status is 2xx.
func (r *Response) RequireSuccess() {
	r.t.Helper()
	require.Less(r.t, r.Code, http.StatusMultipleChoices, "%s %s: %s", r.request.Method, r.request.URL, r.Body)
}

// RequireProblem fails the test unless the response is a problem with the status and code.
func (r *Response) RequireProblem(expectedStatus int, expectedCode apitypes.ProblemCode) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Code, "%s %s: %s", r.request.Method, r.request.URL, r.Body)
	var reported apitypes.Problem
	require.NoError(r.t, json.Unmarshal(r.Body.Bytes(), &reported))
	require.Equal(r.t, expectedCode, reported.Code, reported.Detail)
}

func (r *Response) validateAgainstDocument() {
	router, err := loadDocumentRouter()
	require.NoError(r.t, err)
	route, pathParams, err := router.FindRoute(r.request)
	if err != nil {
		assert.Equal(r.t, http.StatusNotFound, r.Code, "%s %s is served but missing from openapi.yaml", r.request.Method, r.request.URL)
		return
	}
	isBinary := r.Body.Len() > 0 && !strings.Contains(r.Header().Get("Content-Type"), "json")
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: r.request, PathParams: pathParams, Route: route},
		Status:                 r.Code,
		Header:                 r.Header(),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: isBinary},
	}
	err = openapi3filter.ValidateResponse(r.t.Context(), input.SetBodyBytes(r.Body.Bytes()))
	assert.NoError(r.t, err, "%s %s does not match openapi.yaml", r.request.Method, r.request.URL)
}
