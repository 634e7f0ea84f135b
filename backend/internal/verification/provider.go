// Package verification runs the external ID check.
package verification

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"

	"isara/backend/internal/api"
)

// Provider is the external ID check.
type Provider interface {
	// CreateSession returns the URL at which the member shows her document and records the selfie video.
	CreateSession(ctx context.Context, request SessionRequest) (string, error)
	// ParseCallback authenticates and decodes a callback. Its errors are apperror values.
	ParseCallback(header http.Header, body []byte) (Result, error)
}

// SessionRequest holds nothing that identifies the member to the provider.
type SessionRequest struct {
	// Reference is the ID of the check, which every callback repeats.
	Reference uuid.UUID `json:"reference"`
	ReturnURL string    `json:"returnUrl"`
	Locale    string    `json:"locale"`
}

// Result is the provider's decision on one check.
type Result struct {
	Reference uuid.UUID
	// Status is pending, verified or failed.
	Status api.IDStatus
	// OccurredAt orders the results of a check, which may arrive in any order.
	OccurredAt time.Time
	// DateOfBirth is set when it was read from an authentic document, and always for a verified result.
	DateOfBirth *time.Time
	// PersonID is stable across a person's checks and documents. It may be empty.
	PersonID string
}
