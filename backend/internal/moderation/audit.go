package moderation

import (
	"context"
	"math"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/auth"
	"isara/backend/internal/database"
	"isara/backend/internal/pagination"
)

// ListAuditEntries returns the decisions, newest first, except those about the moderator herself.
func (s *Service) ListAuditEntries(ctx context.Context, moderator auth.Caller, cursor *string) (page api.AuditEntryPage, err error) {
	beforeID, err := pagination.DecodeCursor[int64](cursor, math.MaxInt64)
	if err != nil {
		return page, err
	}
	rows, err := s.DB.ListAuditEntries(ctx, database.ListAuditEntriesParams{ViewerID: moderator.ID, BeforeID: beforeID, RowLimit: pageSize + 1})
	page.Items, page.NextCursor = pagination.BuildPage(rows, pageSize, toAuditEntry,
		func(row database.ListAuditEntriesRow) int64 { return row.ID })
	return page, err
}

// recordAction writes an audit entry. moderatorID is nil for the operator, and reason may be empty.
func (s *Service) recordAction(ctx context.Context, tx *database.Tx, moderatorID *uuid.UUID, subjectID uuid.UUID, action api.AuditAction, reason string) error {
	return tx.CreateAuditEntry(ctx, database.CreateAuditEntryParams{
		ModeratorID: moderatorID, SubjectID: subjectID, Action: string(action), Reason: toOptional(reason), CreatedAt: s.Clock.Now(),
	})
}

func toAuditEntry(row database.ListAuditEntriesRow) api.AuditEntry {
	return api.AuditEntry{
		ID:            row.ID,
		Action:        api.AuditAction(row.Action),
		Reason:        row.Reason,
		ModeratorName: row.ModeratorName,
		MemberName:    row.SubjectName,
		CreatedAt:     row.CreatedAt,
	}
}
