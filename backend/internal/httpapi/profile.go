package httpapi

import (
	"context"

	"isara/backend/internal/photo"
	"isara/backend/internal/profile"
)

// ProfileHandlers serves profiles and photos.
type ProfileHandlers struct {
	Profiles *profile.Service
	Photos   *photo.Service
}

func (h ProfileHandlers) GetOwnProfile(ctx context.Context, _ GetOwnProfileRequestObject) (GetOwnProfileResponseObject, error) {
	ownProfile, err := h.Profiles.GetOwnProfile(ctx, getCaller(ctx).ID)
	return GetOwnProfile200JSONResponse(ownProfile), err
}

func (h ProfileHandlers) SaveOwnProfile(ctx context.Context, request SaveOwnProfileRequestObject) (SaveOwnProfileResponseObject, error) {
	ownProfile, err := h.Profiles.SaveOwnProfile(ctx, getCaller(ctx).ID, *request.Body)
	return SaveOwnProfile200JSONResponse(ownProfile), err
}

func (h ProfileHandlers) SaveProfileVisibility(ctx context.Context, request SaveProfileVisibilityRequestObject) (SaveProfileVisibilityResponseObject, error) {
	ownProfile, err := h.Profiles.SaveVisibility(ctx, getCaller(ctx).ID, request.Body.Visibility)
	return SaveProfileVisibility200JSONResponse(ownProfile), err
}

func (h ProfileHandlers) GetMember(ctx context.Context, request GetMemberRequestObject) (GetMemberResponseObject, error) {
	memberProfile, err := h.Profiles.GetMemberProfile(ctx, getCaller(ctx), request.ID)
	return GetMember200JSONResponse(memberProfile), err
}
