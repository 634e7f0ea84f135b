package httpapi

import (
	"context"

	"isara/backend/internal/checkin"
	"isara/backend/internal/meetup"
	"isara/backend/internal/safetytimer"
)

// MeetupHandlers serves meetups, check-ins and safety timers.
type MeetupHandlers struct {
	Meetups      *meetup.Service
	CheckIns     *checkin.Service
	SafetyTimers *safetytimer.Service
}

func (h MeetupHandlers) ListOpenMeetups(ctx context.Context, _ ListOpenMeetupsRequestObject) (ListOpenMeetupsResponseObject, error) {
	meetups, err := h.Meetups.ListOpenMeetups(ctx, getCaller(ctx))
	return ListOpenMeetups200JSONResponse(meetups), err
}

func (h MeetupHandlers) CreateMeetup(ctx context.Context, request CreateMeetupRequestObject) (CreateMeetupResponseObject, error) {
	created, err := h.Meetups.CreateMeetup(ctx, getCaller(ctx), *request.Body)
	return CreateMeetup200JSONResponse(created), err
}

func (h MeetupHandlers) GetMeetup(ctx context.Context, request GetMeetupRequestObject) (GetMeetupResponseObject, error) {
	found, err := h.Meetups.GetMeetup(ctx, getCaller(ctx), request.ID)
	return GetMeetup200JSONResponse(found), err
}

func (h MeetupHandlers) UpdateMeetup(ctx context.Context, request UpdateMeetupRequestObject) (UpdateMeetupResponseObject, error) {
	updated, err := h.Meetups.UpdateMeetup(ctx, getCaller(ctx), request.ID, *request.Body)
	return UpdateMeetup200JSONResponse(updated), err
}

func (h MeetupHandlers) CancelMeetup(ctx context.Context, request CancelMeetupRequestObject) (CancelMeetupResponseObject, error) {
	cancelled, err := h.Meetups.CancelMeetup(ctx, getCaller(ctx), request.ID)
	return CancelMeetup200JSONResponse(cancelled), err
}

func (h MeetupHandlers) SetMeetupOutcome(ctx context.Context, request SetMeetupOutcomeRequestObject) (SetMeetupOutcomeResponseObject, error) {
	updated, err := h.Meetups.SetOutcome(ctx, getCaller(ctx), request.ID, request.Body.Outcome)
	return SetMeetupOutcome200JSONResponse(updated), err
}
