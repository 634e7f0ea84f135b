package moderation

import (
	"context"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/auth"
	"isara/backend/internal/database"
)

// review is a decision on a photo or revision.
type review struct {
	itemID uuid.UUID
	action api.AuditAction
	// reason is empty for an approval.
	reason    string
	findOwner func(ctx context.Context, itemID uuid.UUID) (uuid.UUID, error)
	// decide fails with a Conflict error unless the item is still pending.
	decide func(tx *database.Tx) (uuid.UUID, error)
}

// ApprovePhoto publishes a pending photo.
func (s *Service) ApprovePhoto(ctx context.Context, moderator auth.Caller, id uuid.UUID) error {
	return s.applyReview(ctx, moderator, review{
		itemID: id, action: api.AuditActionApprovePhoto, findOwner: s.DB.GetPhotoOwner,
		decide: func(tx *database.Tx) (uuid.UUID, error) { return s.profiles.ApprovePhoto(ctx, tx, id) },
	})
}

// RejectPhoto keeps a pending photo private.
func (s *Service) RejectPhoto(ctx context.Context, moderator auth.Caller, id uuid.UUID, reason api.PhotoRejectionReason) error {
	return s.applyReview(ctx, moderator, review{
		itemID: id, action: api.AuditActionRejectPhoto, reason: string(reason), findOwner: s.DB.GetPhotoOwner,
		decide: func(tx *database.Tx) (uuid.UUID, error) {
			return s.profiles.RejectPhoto(ctx, tx, id, string(reason))
		},
	})
}

// ApproveRevision publishes a pending revision.
func (s *Service) ApproveRevision(ctx context.Context, moderator auth.Caller, id uuid.UUID) error {
	return s.applyReview(ctx, moderator, review{
		itemID: id, action: api.AuditActionApproveProfile, findOwner: s.DB.GetProfileRevisionOwner,
		decide: func(tx *database.Tx) (uuid.UUID, error) { return s.profiles.ApproveRevision(ctx, tx, id) },
	})
}

// RejectRevision refuses a pending revision.
func (s *Service) RejectRevision(ctx context.Context, moderator auth.Caller, id uuid.UUID, reason api.RevisionRejectionReason) error {
	return s.applyReview(ctx, moderator, review{
		itemID: id, action: api.AuditActionRejectProfile, reason: string(reason), findOwner: s.DB.GetProfileRevisionOwner,
		decide: func(tx *database.Tx) (uuid.UUID, error) {
			return s.profiles.RejectRevision(ctx, tx, id, string(reason))
		},
	})
}

func (s *Service) applyReview(ctx context.Context, moderator auth.Caller, review review) error {
	// For an item that no longer exists, decide returns the Conflict error.
	ownerID, err := review.findOwner(ctx, review.itemID)
	if err != nil && !database.IsNoRows(err) {
		return err
	}
	if err := s.checkImpartiality(ctx, moderator, ownerID); err != nil {
		return err
	}
	return s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		if _, err := review.decide(tx); err != nil {
			return err
		}
		return s.recordAction(ctx, tx, &moderator.ID, ownerID, review.action, review.reason)
	})
}
