package httpapi

import (
	"errors"
	"io"
	"net/http"

	"isara/backend/internal/apperror"
)

// readBody reads a request body that the guard has limited.
func readBody(reader io.Reader) ([]byte, error) {
	body, err := io.ReadAll(reader)
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return nil, apperror.New(apperror.TooLarge, "body_too_large", "request body exceeds %d bytes", tooLarge.Limit)
	}
	if err != nil {
		return nil, apperror.New(apperror.Invalid, "invalid_request", "request body is incomplete")
	}
	return body, nil
}
