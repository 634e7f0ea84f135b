package profile

import (
	"context"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/database"
	"isara/backend/internal/i18n"
	"isara/backend/internal/notification"
)

var errStaleReview = apperror.New(apperror.Conflict, "stale_review", "item was edited, deleted or decided after it was loaded")

// decision is one moderator's verdict on a revision or photo.
type decision struct {
	itemID      uuid.UUID
	isRejection bool
	findOwner   func(ctx context.Context, itemID uuid.UUID) (uuid.UUID, error)
	// updateItem changes the item if it is still pending, and returns the row count.
	updateItem func() (int64, error)
}

// ApproveRevision publishes a pending revision and returns its author. Any other revision gives a Conflict error.
func (s *Service) ApproveRevision(ctx context.Context, tx *database.Tx, revisionID uuid.UUID) (uuid.UUID, error) {
	return s.applyDecision(ctx, tx, decision{
		itemID:     revisionID,
		findOwner:  tx.GetProfileRevisionOwner,
		updateItem: func() (int64, error) { return tx.ApprovePendingRevision(ctx, revisionID) },
	})
}

// RejectRevision is the counterpart of ApproveRevision. The author sees reason.
func (s *Service) RejectRevision(ctx context.Context, tx *database.Tx, revisionID uuid.UUID, reason string) (uuid.UUID, error) {
	return s.applyDecision(ctx, tx, decision{
		itemID:      revisionID,
		isRejection: true,
		findOwner:   tx.GetProfileRevisionOwner,
		updateItem: func() (int64, error) {
			return tx.RejectPendingRevision(ctx, database.RejectPendingRevisionParams{ID: revisionID, Reason: reason})
		},
	})
}

// ApprovePhoto publishes a pending photo and returns its owner. Any other photo gives a Conflict error.
func (s *Service) ApprovePhoto(ctx context.Context, tx *database.Tx, photoID uuid.UUID) (uuid.UUID, error) {
	return s.decidePhoto(ctx, tx, photoID, api.ReviewStatusApproved, nil)
}

// RejectPhoto is the counterpart of ApprovePhoto. The owner sees reason.
func (s *Service) RejectPhoto(ctx context.Context, tx *database.Tx, photoID uuid.UUID, reason string) (uuid.UUID, error) {
	return s.decidePhoto(ctx, tx, photoID, api.ReviewStatusRejected, &reason)
}

func (s *Service) decidePhoto(ctx context.Context, tx *database.Tx, photoID uuid.UUID, status api.ReviewStatus, reason *string) (uuid.UUID, error) {
	return s.applyDecision(ctx, tx, decision{
		itemID:      photoID,
		isRejection: status == api.ReviewStatusRejected,
		findOwner:   tx.GetPhotoOwner,
		updateItem: func() (int64, error) {
			return tx.DecidePendingPhoto(ctx, database.DecidePendingPhotoParams{ID: photoID, ReviewStatus: string(status), RejectionReason: reason})
		},
	})
}

// applyDecision holds the owner's lock, so an edit cannot replace the text between the check and the update.
func (s *Service) applyDecision(ctx context.Context, tx *database.Tx, decision decision) (uuid.UUID, error) {
	var locale string
	var rowCount int64
	ownerID, err := decision.findOwner(ctx, decision.itemID)
	if err == nil {
		locale, err = tx.LockProfileOwner(ctx, ownerID)
	}
	if err == nil {
		rowCount, err = decision.updateItem()
	}
	if err != nil && !database.IsNoRows(err) {
		return uuid.Nil, err
	}
	if rowCount == 0 {
		return uuid.Nil, errStaleReview
	}
	return ownerID, s.notifyOwner(ctx, tx, ownerID, locale, decision)
}

// notifyOwner pushes every rejection, but only the last of several approvals.
func (s *Service) notifyOwner(ctx context.Context, tx *database.Tx, ownerID uuid.UUID, locale string, decision decision) error {
	s.Hub.PublishAfterCommit(tx, ownerID, api.Event{Type: api.EventTypeAccount, ResourceID: ownerID})
	bodyID := "profile.rejectedPushBody"
	if !decision.isRejection {
		if hasPendingReview, err := tx.HasPendingReview(ctx, ownerID); err != nil || hasPendingReview {
			return err
		}
		bodyID = "profile.reviewedPushBody"
	}
	_, err := s.Outbox.AddPush(ctx, tx, notification.Push{
		Queue:       notification.DefaultQueue,
		RecipientID: ownerID,
		Payload: notification.PushPayload{
			Title: i18n.Translate(locale, "profile.pushTitle", nil),
			Body:  i18n.Translate(locale, bodyID, nil),
			Data:  notification.PushData{Type: "review", ResourceID: decision.itemID.String()},
		},
	})
	return err
}
