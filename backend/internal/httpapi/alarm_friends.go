package httpapi

import "context"

func (h AlarmHandlers) ListTrustedFriends(ctx context.Context, _ ListTrustedFriendsRequestObject) (ListTrustedFriendsResponseObject, error) {
	friends, err := h.Friends.ListFriends(ctx, getCaller(ctx))
	return ListTrustedFriends200JSONResponse(friends), err
}

func (h AlarmHandlers) CreateTrustedFriend(ctx context.Context, request CreateTrustedFriendRequestObject) (CreateTrustedFriendResponseObject, error) {
	created, err := h.Friends.CreateFriend(ctx, getCaller(ctx), *request.Body)
	return CreateTrustedFriend201JSONResponse(created), err
}

func (h AlarmHandlers) DeleteTrustedFriend(ctx context.Context, request DeleteTrustedFriendRequestObject) (DeleteTrustedFriendResponseObject, error) {
	return DeleteTrustedFriend204Response{}, h.Friends.DeleteFriend(ctx, getCaller(ctx), request.ID)
}

func (h AlarmHandlers) ResendFriendIntroduction(ctx context.Context, request ResendFriendIntroductionRequestObject) (ResendFriendIntroductionResponseObject, error) {
	return ResendFriendIntroduction204Response{}, h.Friends.ResendIntroduction(ctx, getCaller(ctx), request.ID)
}

func (h AlarmHandlers) DecideFriendConnection(ctx context.Context, request DecideFriendConnectionRequestObject) (DecideFriendConnectionResponseObject, error) {
	return DecideFriendConnection204Response{}, h.Friends.DecideConnection(ctx, getCaller(ctx), request.ID, request.Body.IsConfirmed)
}

func (h AlarmHandlers) RequestFriendConnection(ctx context.Context, request RequestFriendConnectionRequestObject) (RequestFriendConnectionResponseObject, error) {
	connection, err := h.Friends.RequestConnection(ctx, getCaller(ctx), request.Body.Token)
	return RequestFriendConnection200JSONResponse(connection), err
}
