package httpapi

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"

	"isara/backend/internal/api"
	"isara/backend/internal/companion"
)

// CompanionHandlers serves talks with the companion.
type CompanionHandlers struct {
	Companion *companion.Service
}

func (h CompanionHandlers) StartCompanionSession(ctx context.Context, request StartCompanionSessionRequestObject) (StartCompanionSessionResponseObject, error) {
	session, err := h.Companion.StartSession(ctx, getCaller(ctx), *request.Body)
	return StartCompanionSession200JSONResponse(session), err
}

func (h CompanionHandlers) EndCompanionSession(ctx context.Context, request EndCompanionSessionRequestObject) (EndCompanionSessionResponseObject, error) {
	return EndCompanionSession204Response{}, h.Companion.EndSession(ctx, getCaller(ctx), request.ID)
}

func (h CompanionHandlers) StreamCompanionReply(ctx context.Context, request StreamCompanionReplyRequestObject) (StreamCompanionReplyResponseObject, error) {
	return companionReplyResponse(func(writeText func(text string) error) error {
		return h.Companion.StreamReply(ctx, getCaller(ctx), request.ID, *request.Body, writeText)
	}), nil
}

// companionReplyResponse commits to status 200 only with the first text, so an earlier failure is a problem document.
type companionReplyResponse func(writeText func(text string) error) error

func (streamReply companionReplyResponse) VisitStreamCompanionReplyResponse(writer http.ResponseWriter) error {
	hasStarted := false
	err := streamReply(func(text string) error {
		if !hasStarted {
			hasStarted = true
			writer.Header().Set("Content-Type", "text/event-stream")
			// Without it, nginx buffers the stream.
			writer.Header().Set("X-Accel-Buffering", "no")
		}
		return writeCompanionEvent(writer, api.CompanionEvent{Type: api.CompanionEventTypeText, Text: &text})
	})
	if !hasStarted {
		return err
	}
	// A truncated stream looks like a clean end, so the outcome is an explicit event.
	finalEvent := api.CompanionEvent{Type: api.CompanionEventTypeDone}
	if err != nil {
		finalEvent.Type = api.CompanionEventTypeFailed
	}
	return writeCompanionEvent(writer, finalEvent)
}

func writeCompanionEvent(writer http.ResponseWriter, event api.CompanionEvent) error {
	data, err := json.Marshal(event)
	if err != nil {
		return err
	}
	if _, err := fmt.Fprintf(writer, "data: %s\n\n", data); err != nil {
		return err
	}
	return http.NewResponseController(writer).Flush()
}
