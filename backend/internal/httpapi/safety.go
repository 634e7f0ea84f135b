package httpapi

import (
	"context"

	"isara/backend/internal/helpline"
)

// SafetyHandlers serves helplines, the taxi link and the timeline.
type SafetyHandlers struct {
	Helplines       *helpline.Service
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
