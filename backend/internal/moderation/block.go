package moderation

import (
	"context"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/auth"
	"isara/backend/internal/database"
	"isara/backend/internal/pagination"
)

// BlockMember hides two members from each other and ends their connection.
func (s *Service) BlockMember(ctx context.Context, caller auth.Caller, targetID uuid.UUID) error {
	return s.runOnTarget(ctx, caller, targetID, func(tx *database.Tx, targetName *string) (err error) {
		err = tx.CreateBlockRecord(ctx, database.CreateBlockRecordParams{
			BlockerID: caller.ID, BlockedID: targetID, BlockedName: targetName, CreatedAt: s.Clock.Now(),
		})
		if err != nil {
			return err
		}
		return s.applyBlockRecords(ctx, tx, caller.ID)
	})
}

// UnblockMember lifts the caller's block. It restores neither likes nor the connection.
func (s *Service) UnblockMember(ctx context.Context, caller auth.Caller, targetID uuid.UUID) error {
	return s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		if err := tx.DeleteBlock(ctx, database.DeleteBlockParams{BlockerID: caller.ID, BlockedID: targetID}); err != nil {
			return err
		}
		// A record for another account of the same person stays in force.
		return s.applyBlockRecords(ctx, tx, caller.ID)
	})
}

// applyBlockRecords enforces the blocks by and against a member's person on every existing account.
func (s *Service) applyBlockRecords(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	newBlocks, err := tx.ApplyBlockRecords(ctx, userID)
	if err != nil {
		return err
	}
	for _, block := range newBlocks {
		if err := s.connections.SeparateMembers(ctx, tx, block.BlockerID, block.BlockedID); err != nil {
			return err
		}
	}
	return nil
}

// ListBlockedMembers returns the caller's blocks. An entry stays when the blocked account is banned or deleted.
func (s *Service) ListBlockedMembers(ctx context.Context, caller auth.Caller, cursor *string) (page api.BlockedMemberPage, err error) {
	before, err := pagination.DecodeCursor(cursor, pagination.MaxTimeKey)
	if err != nil {
		return page, err
	}
	rows, err := s.DB.ListBlockRecords(ctx, database.ListBlockRecordsParams{
		UserID: caller.ID, BeforeTime: before.Time, BeforeID: before.ID, RowLimit: pageSize + 1,
	})
	page.Items, page.NextCursor = pagination.BuildPage(rows, pageSize,
		func(row database.ListBlockRecordsRow) api.BlockedMember {
			return api.BlockedMember{ID: row.BlockedID, Name: toOptional(row.BlockedName), BlockedAt: row.CreatedAt}
		},
		func(row database.ListBlockRecordsRow) pagination.TimeKey {
			return pagination.TimeKey{Time: row.CreatedAt, ID: row.BlockedID}
		})
	return page, err
}
