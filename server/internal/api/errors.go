package api

import (
	"errors"
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/problem"
)

// statusClientClosedRequest is nginx's status for a request that the client abandoned.
const statusClientClosedRequest = 499

// RenderError ends the request with RFC 9457 problem details. Only a problem's text reaches the client.
func RenderError(c *gin.Context, err error) {
	if c.Request.Context().Err() != nil {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	reported := convertToProblem(err)
	if reported.Status >= http.StatusInternalServerError {
		_ = c.Error(err) // Error returns its argument.
	}
	if c.Writer.Written() {
		c.Abort()
		return
	}
	c.Header("Content-Type", "application/problem+json")
	c.AbortWithStatusJSON(reported.Status, apitypes.Problem{
		Title:  http.StatusText(reported.Status),
		Status: reported.Status,
		Code:   reported.Code,
		Detail: reported.Detail,
	})
}

func convertToProblem(err error) *problem.Error {
	if reported, ok := errors.AsType[*problem.Error](err); ok {
		return reported
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		detail := fmt.Sprintf("request body exceeds %d bytes", tooLarge.Limit)
		return &problem.Error{Status: http.StatusRequestEntityTooLarge, Code: "payload_too_large", Detail: detail}
	}
	if database.IsUnavailable(err) {
		return &problem.Error{Status: http.StatusServiceUnavailable, Code: "service_unavailable", Detail: "the database is unavailable"}
	}
	return &problem.Error{Status: http.StatusInternalServerError, Code: "internal_error", Detail: "the request failed on the server"}
}
