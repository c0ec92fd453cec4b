// Package problem defines the errors that are reported to API clients. Any other error is a 500.
package problem

import (
	"errors"
	"fmt"
	"net/http"

	"redcrest/server/internal/apitypes"
)

// Error is a refusal with an HTTP status and a stable code from openapi.yaml.
type Error struct {
	Status int
	Code   apitypes.ProblemCode
	Detail string
}

func (e *Error) Error() string { return e.Detail }

// New returns a problem with any status.
func New(status int, code apitypes.ProblemCode, format string, args ...any) error {
	return &Error{Status: status, Code: code, Detail: fmt.Sprintf(format, args...)}
}

// Invalid returns a 400.
func Invalid(code apitypes.ProblemCode, format string, args ...any) error {
	return New(http.StatusBadRequest, code, format, args...)
}

// Unauthenticated returns a 401.
func Unauthenticated(format string, args ...any) error {
	return New(http.StatusUnauthorized, "unauthenticated", format, args...)
}

// Forbidden returns a 403.
func Forbidden(code apitypes.ProblemCode, format string, args ...any) error {
	return New(http.StatusForbidden, code, format, args...)
}

// NotFound returns a 404.
func NotFound(format string, args ...any) error {
	return New(http.StatusNotFound, "not_found", format, args...)
}

// Conflict returns a 409.
func Conflict(code apitypes.ProblemCode, format string, args ...any) error {
	return New(http.StatusConflict, code, format, args...)
}

// AlreadyCreated refuses an Idempotency-Key that created the resource with other content.
func AlreadyCreated(resourceName string, id any) error {
	return Conflict("already_created", "Idempotency-Key belongs to %s %v, whose content differs", resourceName, id)
}

// TooManyRequests returns a 429.
func TooManyRequests(code apitypes.ProblemCode, format string, args ...any) error {
	return New(http.StatusTooManyRequests, code, format, args...)
}

// Unavailable returns a 503. The cause is logged and never sent to the client.
func Unavailable(code apitypes.ProblemCode, serviceName string, cause error) error {
	return fmt.Errorf("%w: %w", New(http.StatusServiceUnavailable, code, "%s is unavailable", serviceName), cause)
}

// HasCode reports whether err is a problem with the given code.
func HasCode(err error, code apitypes.ProblemCode) bool {
	found, ok := errors.AsType[*Error](err)
	return ok && found.Code == code
}
