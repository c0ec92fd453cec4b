package api_test

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"math"
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

const unknownID = "0192a7c4-5b1e-7c3a-9f00-123456789abc"

var (
	extremeNumbers = []any{-1, 0, math.MaxInt32 + 1, math.MaxInt64, math.MinInt64, json.Number("1e400")}
	extremeTimes   = []any{"0000-01-01T00:00:00+23:59", "0001-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59", "2026-02-31T23:59:60Z"}
	extremeDates   = []any{"0000-01-01", "1800-01-01", "2999-12-31", "9999-12-31", "2026-02-31"}
	unusualTexts   = []any{" ", "a\x00b", "\xff", `?%_'"\`, "unknown", unknownID}
)

// listInvalidValues returns wrong types and values outside the schema's bounds, and also the extremes within them.
func listInvalidValues(path string, schema *openapi3.Schema) []any {
	values := []any{nil, true, 1.5, "text", []any{nil}, map[string]any{"a\x00": 1}}
	switch {
	case path == "cursor":
		return listForgedCursors()
	case schema.Format == "date-time":
		return append(values, extremeTimes...)
	case schema.Format == "date" || path == "weekStart":
		return append(values, extremeDates...)
	case schema.Format == "uuid":
		return append(values, "a\x00b", unknownID, uuid.Nil)
	case schema.MaxLength != nil:
		maxLength := int(*schema.MaxLength)
		values = append(values, strings.Repeat("🔥", maxLength), strings.Repeat("a", maxLength), strings.Repeat("a", maxLength+1))
		return append(values, unusualTexts...)
	case schema.Max != nil:
		return append(append(values, int64(*schema.Max)), extremeNumbers...)
	case schema.Items != nil:
		return append(values, []any{}, []any{unknownID, unknownID})
	default:
		return append(values, schema.Enum...)
	}
}

// listForgedCursors returns broken cursors, and well-formed ones in which the fields of one type have an extreme value.
func listForgedCursors() []any {
	encodeCursor := func(key any) string {
		data, _ := json.Marshal(key) // Every value here is encodable.
		return base64.RawURLEncoding.EncodeToString(data)
	}
	cursors := append([]any{"", "broken", "a\x00b", encodeCursor(nil), encodeCursor(struct{}{})}, extremeNumbers...)
	addCursors := func(values []any, fieldNames ...string) {
		for _, value := range values {
			key := map[string]any{}
			for _, name := range fieldNames {
				key[name] = value
			}
			cursors = append(cursors, encodeCursor(key), encodeCursor(value))
		}
	}
	addCursors([]any{math.MaxInt64, math.MinInt64}, "rank", "coins", "stars", "position")
	addCursors(extremeTimes[:3], "time", "startAt", "reachedAt")
	addCursors([]any{"", "a\x00b", "0000-01-01", unknownID}, "id", "userId", "date")
	return cursors
}

func TestNoInputCausesAServerError(t *testing.T) {
	t.Parallel()
	operations := loadOperations(t)
	operationsByMethod := map[string][]operation{}
	for _, operationID := range listSortedKeys(operations) {
		current := operations[operationID]
		operationsByMethod[current.method] = append(operationsByMethod[current.method], current)
	}

	for method, methodOperations := range operationsByMethod {
		t.Run(method, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			for _, current := range methodOperations {
				for _, failure := range f.findServerErrors(current) {
					t.Error(failure)
				}
			}
		})
	}
}

// findServerErrors replaces one input at a time in an otherwise valid request, sent by a role that may send it.
func (f *fixture) findServerErrors(current operation) (failures []string) {
	allowedRoles, inputs := expectedAccess[current.id], current.listInputs()
	if len(allowedRoles) == 0 {
		return []string{current.id + " is missing from expectedAccess"}
	}
	for _, path := range listSortedKeys(inputs) {
		var s *scenario
		for _, value := range listInvalidValues(path, inputs[path]) {
			if s == nil {
				s = f.newScenario(current, allowedRoles[0])
			}
			s.replacedPath, s.replacement = path, value
			status := s.sendRequest().Code
			if status >= http.StatusInternalServerError {
				failures = append(failures, fmt.Sprintf("%s answered %d for %s = %.120q", current.id, status, path, fmt.Sprint(value)))
			}
			// An accepted write can use up the scenario's rows, and a rate limit would hide the later values.
			if (current.method != http.MethodGet && status < http.StatusMultipleChoices) || status == http.StatusTooManyRequests {
				s = nil
			}
		}
	}
	return failures
}
