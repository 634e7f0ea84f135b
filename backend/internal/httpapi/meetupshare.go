package httpapi

import "context"

func (h MeetupHandlers) PreviewMeetupMessage(ctx context.Context, request PreviewMeetupMessageRequestObject) (PreviewMeetupMessageResponseObject, error) {
	message, err := h.Meetups.PreviewMessage(ctx, getCaller(ctx), request.Params)
	return PreviewMeetupMessage200JSONResponse(message), err
}

func (h MeetupHandlers) PreviewMeetupCancellation(ctx context.Context, request PreviewMeetupCancellationRequestObject) (PreviewMeetupCancellationResponseObject, error) {
	message, err := h.Meetups.PreviewCancellation(ctx, getCaller(ctx), request.ID)
	return PreviewMeetupCancellation200JSONResponse(message), err
}

func (h MeetupHandlers) GetSharedMeetup(ctx context.Context, request GetSharedMeetupRequestObject) (GetSharedMeetupResponseObject, error) {
	shared, err := h.Meetups.GetSharedMeetup(ctx, getCaller(ctx), request.ID)
	return GetSharedMeetup200JSONResponse(shared), err
}

func (h MeetupHandlers) AcknowledgeSharedMeetup(ctx context.Context, request AcknowledgeSharedMeetupRequestObject) (AcknowledgeSharedMeetupResponseObject, error) {
	return AcknowledgeSharedMeetup204Response{}, h.Meetups.AcknowledgeSharedMeetup(ctx, getCaller(ctx), request.ID)
}
