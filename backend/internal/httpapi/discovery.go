package httpapi

import (
	"context"

	"isara/backend/internal/discovery"
)

// DiscoveryHandlers serves Discover, its settings, likes and passes.
type DiscoveryHandlers struct {
	Discovery *discovery.Service
}

func (h DiscoveryHandlers) ListDiscoverCards(ctx context.Context, request ListDiscoverCardsRequestObject) (ListDiscoverCardsResponseObject, error) {
	page, err := h.Discovery.ListCards(ctx, getCaller(ctx), request.Params.Cursor)
	return ListDiscoverCards200JSONResponse(page), err
}

func (h DiscoveryHandlers) GetDiscoverSettings(ctx context.Context, _ GetDiscoverSettingsRequestObject) (GetDiscoverSettingsResponseObject, error) {
	settings, err := h.Discovery.GetSettings(ctx, getCaller(ctx).ID)
	return GetDiscoverSettings200JSONResponse(settings), err
}

func (h DiscoveryHandlers) SetDiscoverLocation(ctx context.Context, request SetDiscoverLocationRequestObject) (SetDiscoverLocationResponseObject, error) {
	return SetDiscoverLocation204Response{}, h.Discovery.SetLocation(ctx, getCaller(ctx).ID, *request.Body)
}

func (h DiscoveryHandlers) SetDiscoverCity(ctx context.Context, request SetDiscoverCityRequestObject) (SetDiscoverCityResponseObject, error) {
	return SetDiscoverCity204Response{}, h.Discovery.SetCity(ctx, getCaller(ctx).ID, request.Body.City)
}

func (h DiscoveryHandlers) SetDiscoverDistance(ctx context.Context, request SetDiscoverDistanceRequestObject) (SetDiscoverDistanceResponseObject, error) {
	return SetDiscoverDistance204Response{}, h.Discovery.SetDistance(ctx, getCaller(ctx).ID, request.Body.DistanceKm)
}

func (h DiscoveryHandlers) SetDiscoverPreferences(ctx context.Context, request SetDiscoverPreferencesRequestObject) (SetDiscoverPreferencesResponseObject, error) {
	return SetDiscoverPreferences204Response{}, h.Discovery.SetPreferences(ctx, getCaller(ctx).ID, request.Body.Preferences, request.Body.HasConsented)
}

func (h DiscoveryHandlers) DeleteDiscoverPreferences(ctx context.Context, _ DeleteDiscoverPreferencesRequestObject) (DeleteDiscoverPreferencesResponseObject, error) {
	return DeleteDiscoverPreferences204Response{}, h.Discovery.DeletePreferences(ctx, getCaller(ctx).ID)
}

func (h DiscoveryHandlers) LikeMember(ctx context.Context, request LikeMemberRequestObject) (LikeMemberResponseObject, error) {
	connectionID, err := h.Discovery.LikeMember(ctx, getCaller(ctx).ID, request.ID)
	return LikeMember200JSONResponse{ConnectionID: connectionID}, err
}

func (h DiscoveryHandlers) PassMember(ctx context.Context, request PassMemberRequestObject) (PassMemberResponseObject, error) {
	return PassMember204Response{}, h.Discovery.PassMember(ctx, getCaller(ctx).ID, request.ID)
}

func (h DiscoveryHandlers) UndoPass(ctx context.Context, request UndoPassRequestObject) (UndoPassResponseObject, error) {
	return UndoPass204Response{}, h.Discovery.UndoPass(ctx, getCaller(ctx).ID, request.ID)
}
