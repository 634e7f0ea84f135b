package httpapi

import (
	"context"
)

func (h AccountHandlers) StartVerification(ctx context.Context, _ StartVerificationRequestObject) (StartVerificationResponseObject, error) {
	session, err := h.Verification.StartCheck(ctx, getCaller(ctx))
	return StartVerification200JSONResponse(session), err
}

func (h AccountHandlers) ReceiveVerificationCallback(ctx context.Context, request ReceiveVerificationCallbackRequestObject) (ReceiveVerificationCallbackResponseObject, error) {
	body, err := readBody(request.Body)
	if err != nil {
		return nil, err
	}
	return ReceiveVerificationCallback204Response{}, h.Verification.ReceiveCallback(ctx, getGinContext(ctx).Request.Header, body)
}
