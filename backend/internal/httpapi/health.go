package httpapi

import (
	"context"

	"isara/backend/internal/apperror"
	"isara/backend/internal/database"
)

// HealthHandlers serves the readiness and liveness probes.
type HealthHandlers struct {
	DB *database.DB
}

func (h HealthHandlers) GetReadiness(ctx context.Context, _ GetReadinessRequestObject) (GetReadinessResponseObject, error) {
	if err := h.DB.Ping(ctx); err != nil {
		return nil, apperror.New(apperror.Unavailable, "unavailable", "PostgreSQL is unreachable")
	}
	return GetReadiness200Response{}, nil
}

func (HealthHandlers) GetLiveness(context.Context, GetLivenessRequestObject) (GetLivenessResponseObject, error) {
	return GetLiveness200Response{}, nil
}
