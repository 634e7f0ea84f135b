package httpapi

import (
	"context"

	"isara/backend/internal/helpline"
	"isara/backend/internal/timeline"
)

// SafetyHandlers serves helplines, the taxi link and the timeline.
type SafetyHandlers struct {
	Helplines       *helpline.Service
	Timeline        *timeline.Service
	TaxiURLTemplate string
}

func (h SafetyHandlers) ListHelplines(ctx context.Context, _ ListHelplinesRequestObject) (ListHelplinesResponseObject, error) {
	helplines, err := h.Helplines.ListHelplines(ctx)
	return ListHelplines200JSONResponse(helplines), err
}

func (h SafetyHandlers) GetTaxiLink(context.Context, GetTaxiLinkRequestObject) (GetTaxiLinkResponseObject, error) {
	if h.TaxiURLTemplate == "" {
		return GetTaxiLink200JSONResponse{}, nil
	}
	return GetTaxiLink200JSONResponse{URLTemplate: &h.TaxiURLTemplate}, nil
}

func (h SafetyHandlers) ListTimelineEntries(ctx context.Context, request ListTimelineEntriesRequestObject) (ListTimelineEntriesResponseObject, error) {
	page, err := h.Timeline.ListEntries(ctx, getCaller(ctx), request.Params.Cursor)
	return ListTimelineEntries200JSONResponse(page), err
}
