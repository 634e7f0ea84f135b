package httpapi

import (
	"context"

	"isara/backend/internal/account"
)

// AccountHandlers serves the caller's account and ID verification.
type AccountHandlers struct {
	Accounts *account.Service
}

func (h AccountHandlers) GetMe(ctx context.Context, _ GetMeRequestObject) (GetMeResponseObject, error) {
	me, err := h.Accounts.GetMe(ctx, getCaller(ctx))
	return GetMe200JSONResponse(me), err
}
