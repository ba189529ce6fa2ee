package database

import (
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// SQLSTATE codes and classes.
const (
	codeUniqueViolation        = "23505"
	codeDeadlockDetected       = "40P01"
	codeLockNotAvailable       = "55P03"
	classDataException         = "22"
	classInsufficientResources = "53"
	classOperatorIntervention  = "57"
)

// IsUniqueViolation reports whether err is a violation of the named unique index or constraint.
func IsUniqueViolation(err error, constraintName string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == codeUniqueViolation && postgresError.ConstraintName == constraintName
}

// IsInvalidValue reports whether PostgreSQL refused a value, such as a number that is out of range.
func IsInvalidValue(err error) bool {
	return strings.HasPrefix(getSQLState(err), classDataException)
}

// IsUnavailable reports whether err is transient: a lock timeout, a broken connection, or a server
// that is down or full.
func IsUnavailable(err error) bool {
	state := getSQLState(err)
	return isConnectionFailure(err) || state == codeLockNotAvailable || state == codeDeadlockDetected ||
		strings.HasPrefix(state, classInsufficientResources) || strings.HasPrefix(state, classOperatorIntervention)
}

// isConnectionFailure includes I/O errors, as which pgx reports a connection that broke without a message.
func isConnectionFailure(err error) bool {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isConnectError || isNetworkError ||
		errors.Is(err, driver.ErrBadConn) || errors.Is(err, pgconn.ErrConnClosed) || errors.Is(err, io.ErrUnexpectedEOF)
}

func getSQLState(err error) string {
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return postgresError.Code
	}
	return ""
}
