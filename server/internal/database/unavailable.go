package database

import (
	"context"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// The prefixes of the SQLSTATE codes that describe the server's state instead of a statement.
const (
	connectionExceptionPrefix   = "08"
	insufficientResourcesPrefix = "53"
	serverShutdownPrefix        = "57P"
)

// IsUnavailable reports whether err means that PostgreSQL is unreachable, shutting down or out of resources.
func IsUnavailable(err error) bool {
	if _, isConnectError := errors.AsType[*pgconn.ConnectError](err); isConnectError {
		return true
	}
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return strings.HasPrefix(serverError.Code, connectionExceptionPrefix) ||
			strings.HasPrefix(serverError.Code, insufficientResourcesPrefix) ||
			strings.HasPrefix(serverError.Code, serverShutdownPrefix)
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError || pgconn.Timeout(err) || errors.Is(err, context.DeadlineExceeded) ||
		errors.Is(err, driver.ErrBadConn) || errors.Is(err, pgconn.ErrConnClosed) || errors.Is(err, io.ErrUnexpectedEOF)
}
