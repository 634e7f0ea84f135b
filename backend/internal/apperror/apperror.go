// Package apperror defines coded domain errors, which httpapi maps to problem documents.
package apperror

import (
	"errors"
	"fmt"
)

// Kind classifies an Error and determines its HTTP status.
type Kind int

// The error kinds.
const (
	Invalid Kind = iota
	Unauthenticated
	Forbidden
	NotFound
	Conflict
	Gone
	TooLarge
	RateLimited
	Unavailable
)

// Error is a refusal that the caller may see. Code is stable, and the app maps it to user text.
type Error struct {
	Kind   Kind
	Code   string
	Detail string
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Detail
}

// New formats the detail, which must hold no secret and no other member's data.
func New(kind Kind, code, detailFormat string, args ...any) *Error {
	return &Error{Kind: kind, Code: code, Detail: fmt.Sprintf(detailFormat, args...)}
}

// NewNotFound reports a resource that does not exist or that the caller may not see.
func NewNotFound(resourceName string) *Error {
	return New(NotFound, "not_found", "%s not found", resourceName)
}

// HasKind reports whether err wraps an Error of the given kind.
func HasKind(err error, kind Kind) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Kind == kind
}
