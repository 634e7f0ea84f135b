// Package profile implements members' own profiles, their review, and what other members see of them.
package profile

import (
	"context"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/core"
	"isara/backend/internal/database"
	"isara/backend/internal/photo"
)

// Service manages profiles.
type Service struct {
	core.Dependencies
	photos *photo.Service
}

// NewService returns a Service.
func NewService(dependencies core.Dependencies, photos *photo.Service) *Service {
	return &Service{Dependencies: dependencies, photos: photos}
}

// GetOwnProfile returns a member's latest revision and all her photos. Before the first save the text is empty.
func (s *Service) GetOwnProfile(ctx context.Context, ownerID uuid.UUID) (api.OwnProfile, error) {
	photos, err := s.photos.ListOwnPhotos(ctx, ownerID)
	if err != nil {
		return api.OwnProfile{}, err
	}
	latest, err := s.DB.GetLatestProfileRevision(ctx, ownerID)
	if database.IsNoRows(err) {
		return api.OwnProfile{Interests: []string{}, Visibility: api.ProfileVisibilityVerified, Photos: photos}, nil
	}
	return api.OwnProfile{
		DisplayName:     latest.ProfileRevision.DisplayName,
		Bio:             latest.ProfileRevision.Bio,
		Interests:       latest.ProfileRevision.Interests,
		Visibility:      api.ProfileVisibility(latest.Visibility),
		ReviewStatus:    new(api.ReviewStatus(latest.ReviewStatus)),
		RejectionReason: latest.ProfileRevision.RejectionReason,
		Photos:          photos,
	}, err
}

// SaveOwnProfile applies the visibility and submits changed text for review. A retry creates no second revision.
func (s *Service) SaveOwnProfile(ctx context.Context, ownerID uuid.UUID, input api.ProfileInput) (api.OwnProfile, error) {
	input, err := normalizeInput(input)
	if err != nil {
		return api.OwnProfile{}, err
	}
	err = s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		if _, err := tx.LockProfileOwner(ctx, ownerID); err != nil {
			return err
		}
		latest, err := tx.GetLatestProfileRevision(ctx, ownerID)
		if err != nil && !database.IsNoRows(err) {
			return err
		}
		if hasSameText(input, latest.ProfileRevision) {
			return updateVisibility(ctx, tx, ownerID, input.Visibility)
		}
		return tx.SubmitProfileRevision(ctx, database.SubmitProfileRevisionParams{
			UserID:      ownerID,
			ID:          uuid.New(),
			DisplayName: input.DisplayName,
			Bio:         input.Bio,
			Interests:   input.Interests,
			Visibility:  string(input.Visibility),
			SubmittedAt: s.Clock.Now(),
		})
	})
	if err != nil {
		return api.OwnProfile{}, err
	}
	return s.GetOwnProfile(ctx, ownerID)
}

// SaveVisibility changes who sees a profile, at once and without review.
func (s *Service) SaveVisibility(ctx context.Context, ownerID uuid.UUID, visibility api.ProfileVisibility) (api.OwnProfile, error) {
	err := s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		if _, err := tx.LockProfileOwner(ctx, ownerID); err != nil {
			return err
		}
		return updateVisibility(ctx, tx, ownerID, visibility)
	})
	if err != nil {
		return api.OwnProfile{}, err
	}
	return s.GetOwnProfile(ctx, ownerID)
}

func updateVisibility(ctx context.Context, tx *database.Tx, ownerID uuid.UUID, visibility api.ProfileVisibility) error {
	rowCount, err := tx.UpdateProfileVisibility(ctx, database.UpdateProfileVisibilityParams{UserID: ownerID, Visibility: string(visibility)})
	if err == nil && rowCount == 0 {
		return apperror.NewNotFound("profile")
	}
	return err
}
