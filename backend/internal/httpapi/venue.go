package httpapi

import (
	"context"

	"isara/backend/internal/venue"
)

// VenueHandlers serves partner venues.
type VenueHandlers struct {
	Venues *venue.Service
}

func (h VenueHandlers) ListVenues(ctx context.Context, _ ListVenuesRequestObject) (ListVenuesResponseObject, error) {
	venues, err := h.Venues.ListVenues(ctx)
	return ListVenues200JSONResponse{Items: venues}, err
}

func (h VenueHandlers) GetVenue(ctx context.Context, request GetVenueRequestObject) (GetVenueResponseObject, error) {
	response, err := h.Venues.GetVenue(ctx, request.ID)
	return GetVenue200JSONResponse(response), err
}

func (h VenueHandlers) GetVenueSafeWord(ctx context.Context, request GetVenueSafeWordRequestObject) (GetVenueSafeWordResponseObject, error) {
	safeWord, err := h.Venues.GetSafeWord(ctx, request.ID)
	return GetVenueSafeWord200JSONResponse{SafeWord: safeWord}, err
}
