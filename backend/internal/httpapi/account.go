package httpapi

import (
	"context"

	"isara/backend/internal/account"
	"isara/backend/internal/verification"
)

// AccountHandlers serves the caller's account and ID verification.
type AccountHandlers struct {
	Accounts     *account.Service
	Verification *verification.Service
}

func (h AccountHandlers) GetMe(ctx context.Context, _ GetMeRequestObject) (GetMeResponseObject, error) {
	me, err := h.Accounts.GetMe(ctx, getCaller(ctx))
	return GetMe200JSONResponse(me), err
}

func (h AccountHandlers) CompleteOnboarding(ctx context.Context, request CompleteOnboardingRequestObject) (CompleteOnboardingResponseObject, error) {
	me, err := h.Accounts.CompleteOnboarding(ctx, getCaller(ctx), request.Body.DateOfBirth.Time, request.Body.DisclaimerAccepted)
	return CompleteOnboarding200JSONResponse(me), err
}

func (h AccountHandlers) SetLocale(ctx context.Context, request SetLocaleRequestObject) (SetLocaleResponseObject, error) {
	return SetLocale204Response{}, h.Accounts.SetLocale(ctx, getCaller(ctx), request.Body.Locale)
}

func (h AccountHandlers) ExportAccount(ctx context.Context, _ ExportAccountRequestObject) (ExportAccountResponseObject, error) {
	export, err := h.Accounts.ExportAccount(ctx, getCaller(ctx))
	return ExportAccount200JSONResponse(export), err
}

func (h AccountHandlers) DeleteAccount(ctx context.Context, _ DeleteAccountRequestObject) (DeleteAccountResponseObject, error) {
	return DeleteAccount204Response{}, h.Accounts.DeleteAccount(ctx, getCaller(ctx))
}
