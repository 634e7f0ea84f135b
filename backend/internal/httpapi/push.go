package httpapi

import "context"

func (h ChatHandlers) RegisterPushToken(ctx context.Context, request RegisterPushTokenRequestObject) (RegisterPushTokenResponseObject, error) {
	return RegisterPushToken204Response{}, h.PushTokens.RegisterToken(ctx, getCaller(ctx), *request.Body)
}

func (h ChatHandlers) DeletePushToken(ctx context.Context, _ DeletePushTokenRequestObject) (DeletePushTokenResponseObject, error) {
	return DeletePushToken204Response{}, h.PushTokens.DeleteToken(ctx, getCaller(ctx))
}
