package httpapi

import "context"

func (h ModerationHandlers) BlockMember(ctx context.Context, request BlockMemberRequestObject) (BlockMemberResponseObject, error) {
	return BlockMember204Response{}, h.Moderation.BlockMember(ctx, getCaller(ctx), request.ID)
}

func (h ModerationHandlers) UnblockMember(ctx context.Context, request UnblockMemberRequestObject) (UnblockMemberResponseObject, error) {
	return UnblockMember204Response{}, h.Moderation.UnblockMember(ctx, getCaller(ctx), request.ID)
}

func (h ModerationHandlers) ListBlockedMembers(ctx context.Context, request ListBlockedMembersRequestObject) (ListBlockedMembersResponseObject, error) {
	page, err := h.Moderation.ListBlockedMembers(ctx, getCaller(ctx), request.Params.Cursor)
	return ListBlockedMembers200JSONResponse(page), err
}

func (h ModerationHandlers) ListPastConnections(ctx context.Context, request ListPastConnectionsRequestObject) (ListPastConnectionsResponseObject, error) {
	page, err := h.Connections.ListPastConnections(ctx, getCaller(ctx), request.Params.Cursor)
	return ListPastConnections200JSONResponse(page), err
}
