package idcheck

import (
	"encoding/json"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/verification"
)

// Callback is the JSON body of POST /verify/callback.
type Callback struct {
	Reference   uuid.UUID    `json:"reference"`
	Status      api.IDStatus `json:"status"`
	OccurredAt  time.Time    `json:"occurredAt"`
	DateOfBirth string       `json:"dateOfBirth,omitempty"`
	PersonID    string       `json:"personId,omitempty"`
}

var callbackStatuses = []api.IDStatus{api.IDStatusPending, api.IDStatusVerified, api.IDStatusFailed}

// ParseCallback implements verification.Provider. A signature is valid for five minutes of the wall clock.
func (c *Client) ParseCallback(header http.Header, body []byte) (verification.Result, error) {
	if err := c.webhook.Verify(body, header); err != nil {
		return verification.Result{}, apperror.New(apperror.Unauthenticated, "unauthenticated",
			"webhook-signature or webhook-timestamp is missing, invalid or expired")
	}
	var callback Callback
	if err := json.Unmarshal(body, &callback); err != nil {
		return verification.Result{}, newInvalidCallbackError("body is not a callback object")
	}
	if callback.Reference == uuid.Nil || callback.OccurredAt.IsZero() {
		return verification.Result{}, newInvalidCallbackError("reference and occurredAt are required")
	}
	if !slices.Contains(callbackStatuses, callback.Status) {
		return verification.Result{}, newInvalidCallbackError("status must be pending, verified or failed")
	}
	result := verification.Result{
		Reference: callback.Reference, Status: callback.Status, OccurredAt: callback.OccurredAt, PersonID: callback.PersonID,
	}
	if callback.DateOfBirth != "" || callback.Status == api.IDStatusVerified {
		dateOfBirth, err := time.Parse(time.DateOnly, callback.DateOfBirth)
		if err != nil || dateOfBirth.After(callback.OccurredAt) {
			return verification.Result{}, newInvalidCallbackError("dateOfBirth must be a past date in the format YYYY-MM-DD")
		}
		result.DateOfBirth = &dateOfBirth
	}
	return result, nil
}

func newInvalidCallbackError(detail string) error {
	return apperror.New(apperror.Invalid, "invalid_request", "%s", detail)
}
