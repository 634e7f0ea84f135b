package httpapi

import "context"

func (h MeetupHandlers) ArmSafetyTimer(ctx context.Context, request ArmSafetyTimerRequestObject) (ArmSafetyTimerResponseObject, error) {
	if err := h.SafetyTimers.ArmTimer(ctx, getCaller(ctx), request.ID, request.Body.Deadline); err != nil {
		return nil, err
	}
	updated, err := h.Meetups.GetMeetup(ctx, getCaller(ctx), request.ID)
	return ArmSafetyTimer200JSONResponse(updated), err
}

func (h MeetupHandlers) DisarmSafetyTimer(ctx context.Context, request DisarmSafetyTimerRequestObject) (DisarmSafetyTimerResponseObject, error) {
	if err := h.SafetyTimers.DisarmTimer(ctx, getCaller(ctx), request.ID); err != nil {
		return nil, err
	}
	updated, err := h.Meetups.GetMeetup(ctx, getCaller(ctx), request.ID)
	return DisarmSafetyTimer200JSONResponse(updated), err
}
