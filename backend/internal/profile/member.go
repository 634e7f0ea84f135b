package profile

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/auth"
	"isara/backend/internal/calendar"
	"isara/backend/internal/database"
	"isara/backend/internal/photo"
)

type memberRow = database.ListMembersForViewerRow

// GetMemberProfile returns one profile, or a NotFound error if the viewer may not see it.
func (s *Service) GetMemberProfile(ctx context.Context, viewer auth.Caller, memberID uuid.UUID) (api.MemberProfile, error) {
	profiles, err := s.LoadProfiles(ctx, viewer, []uuid.UUID{memberID})
	profile, isVisible := profiles[memberID]
	if err == nil && !isVisible {
		err = apperror.NewNotFound("member")
	}
	return profile, err
}

// LoadProfiles returns, in one query, the profiles that the viewer may see in full.
func (s *Service) LoadProfiles(ctx context.Context, viewer auth.Caller, memberIDs []uuid.UUID) (map[uuid.UUID]api.MemberProfile, error) {
	members, err := s.listMembers(ctx, viewer, memberIDs, discloseProfile)
	profiles := make(map[uuid.UUID]api.MemberProfile, len(members))
	for _, member := range members {
		photoURLs := make([]string, len(member.StorageKeys))
		for index, storageKey := range member.StorageKeys {
			photoURLs[index] = s.photos.SignURL(storageKey)
		}
		profiles[member.UserID] = api.MemberProfile{
			ID:          member.UserID,
			DisplayName: member.DisplayName,
			Age:         calendar.ComputeAge(*member.DateOfBirth, s.Clock.Now()),
			Bio:         member.Bio,
			Interests:   member.Interests,
			PhotoUrls:   photoURLs,
		}
	}
	return profiles, err
}

// LoadPreviews returns, in one query, the previews that a trial member may see.
func (s *Service) LoadPreviews(ctx context.Context, viewer auth.Caller, memberIDs []uuid.UUID) (map[uuid.UUID]api.MemberPreview, error) {
	members, err := s.listMembers(ctx, viewer, memberIDs, disclosePreview)
	previews := make(map[uuid.UUID]api.MemberPreview, len(members))
	for _, member := range members {
		previews[member.UserID] = api.MemberPreview{
			ID:              member.UserID,
			Age:             calendar.ComputeAge(*member.DateOfBirth, s.Clock.Now()),
			Interests:       member.Interests,
			BlurredPhotoURL: s.photos.SignVariantURL(member.StorageKeys[0], photo.VariantBlurred),
		}
	}
	return previews, err
}

// LoadSummaries returns, in one query, the members whose name the viewer may see.
func (s *Service) LoadSummaries(ctx context.Context, viewer auth.Caller, memberIDs []uuid.UUID) (map[uuid.UUID]api.MemberSummary, error) {
	members, err := s.listMembers(ctx, viewer, memberIDs, discloseName, discloseProfile)
	summaries := make(map[uuid.UUID]api.MemberSummary, len(members))
	for _, member := range members {
		summary := api.MemberSummary{ID: member.UserID, DisplayName: member.DisplayName}
		if getDisclosure(viewer, member) == discloseProfile {
			summary.PhotoURL = new(s.photos.SignVariantURL(member.StorageKeys[0], photo.VariantThumbnail))
		}
		summaries[member.UserID] = summary
	}
	return summaries, err
}

// listMembers keeps the members whose disclosure to the viewer is one of disclosures.
func (s *Service) listMembers(ctx context.Context, viewer auth.Caller, memberIDs []uuid.UUID, disclosures ...disclosure) ([]memberRow, error) {
	members, err := s.DB.ListMembersForViewer(ctx, database.ListMembersForViewerParams{ViewerID: viewer.ID, MemberIds: memberIDs})
	return slices.DeleteFunc(members, func(member memberRow) bool {
		return !slices.Contains(disclosures, getDisclosure(viewer, member))
	}), err
}
