package httpapi

import (
	"context"

	"isara/backend/internal/api"
	"isara/backend/internal/auth"
	"isara/backend/internal/i18n"
)

// AuthHandlers serves sign-in and sign-out.
type AuthHandlers struct {
	Auth *auth.Service
}

func (h AuthHandlers) RequestSignInCode(ctx context.Context, request RequestSignInCodeRequestObject) (RequestSignInCodeResponseObject, error) {
	err := h.Auth.SendCode(ctx, newSignInRequest(ctx, request.Body.Email, request.Body.Locale))
	return RequestSignInCode204Response{}, err
}

func (h AuthHandlers) VerifySignInCode(ctx context.Context, request VerifySignInCodeRequestObject) (VerifySignInCodeResponseObject, error) {
	token, err := h.Auth.VerifyCode(ctx, newSignInRequest(ctx, request.Body.Email, request.Body.Locale), request.Body.Code)
	return VerifySignInCode200JSONResponse{Token: token}, err
}

func (h AuthHandlers) RevokeSession(ctx context.Context, _ RevokeSessionRequestObject) (RevokeSessionResponseObject, error) {
	return RevokeSession204Response{}, h.Auth.RevokeSession(ctx, getCaller(ctx))
}

func (h AuthHandlers) RevokeAllSessions(ctx context.Context, _ RevokeAllSessionsRequestObject) (RevokeAllSessionsResponseObject, error) {
	return RevokeAllSessions204Response{}, h.Auth.RevokeAllSessions(ctx, getCaller(ctx))
}

func newSignInRequest(ctx context.Context, email string, locale *api.Locale) auth.SignInRequest {
	request := auth.SignInRequest{Email: email, Locale: i18n.DefaultLocale, ClientIP: getGinContext(ctx).ClientIP()}
	if locale != nil {
		request.Locale = string(*locale)
	}
	return request
}
