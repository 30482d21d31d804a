// Package apierror defines the errors that are reported to API clients. Any other error is internal.
package apierror

import (
	"fmt"
	"time"

	"siteskiff/server/api"
)

// Error is a failure with one of the contract's error codes.
type Error struct {
	Code    api.ErrorCode
	Message string
	// Fields names the malformed fields of an invalid request.
	Fields []string
	// RetryAfter is the time until a rate limit resets.
	RetryAfter time.Duration
}

// New returns an Error whose message is formatted as by fmt.Sprintf.
func New(code api.ErrorCode, format string, arguments ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}
