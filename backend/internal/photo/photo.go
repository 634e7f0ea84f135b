// Package photo validates, re-encodes, stores and serves members' photos.
package photo

import (
	"context"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/core"
	"isara/backend/internal/database"
)

// Service manages photo rows and their files.
type Service struct {
	core.Dependencies
	decodeQueue *decodeQueue
}

// NewService returns a Service that stores files under PHOTO_DIRECTORY.
func NewService(dependencies core.Dependencies) *Service {
	return &Service{Dependencies: dependencies, decodeQueue: newDecodeQueue()}
}

// ListOwnPhotos returns a member's photos in her order, whatever their review status.
func (s *Service) ListOwnPhotos(ctx context.Context, ownerID uuid.UUID) ([]api.OwnPhoto, error) {
	rows, err := s.DB.ListPhotosOfOwner(ctx, ownerID)
	photos := make([]api.OwnPhoto, len(rows))
	for index, row := range rows {
		photos[index] = s.toOwnPhoto(row)
	}
	return photos, err
}

// ReorderPhotos moves the listed photos to the front. It ignores unknown IDs, so a delayed request still applies.
func (s *Service) ReorderPhotos(ctx context.Context, ownerID uuid.UUID, photoIDs []uuid.UUID) error {
	return s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		if _, err := tx.LockProfileOwner(ctx, ownerID); err != nil {
			return err
		}
		return tx.ReorderPhotosOfOwner(ctx, database.ReorderPhotosOfOwnerParams{UserID: ownerID, PhotoIds: photoIDs})
	})
}

// DeletePhoto removes a photo, and its files unless they are evidence.
func (s *Service) DeletePhoto(ctx context.Context, ownerID, photoID uuid.UUID) error {
	var storageKey string
	err := s.DB.RunInTransaction(ctx, func(tx *database.Tx) (err error) {
		if _, err := tx.LockProfileOwner(ctx, ownerID); err != nil {
			return err
		}
		storageKey, err = tx.DeletePhotoOfOwner(ctx, database.DeletePhotoOfOwnerParams{ID: photoID, UserID: ownerID})
		return err
	})
	if database.IsNoRows(err) {
		return apperror.NewNotFound("photo")
	}
	if err != nil {
		return err
	}
	return s.DeleteUnreferencedFiles(ctx, []string{storageKey})
}

func (s *Service) toOwnPhoto(row database.Photo) api.OwnPhoto {
	return api.OwnPhoto{
		ID:              row.ID,
		URL:             s.SignURL(row.StorageKey),
		ReviewStatus:    api.ReviewStatus(row.ReviewStatus),
		RejectionReason: row.RejectionReason,
	}
}
