package moderation

import (
	"context"
	"errors"
	"time"

	"isara/backend/internal/evidence"
)

const auditRetentionMonths = 12

// DeleteExpired removes expired reports, evidence and audit entries, and then the hashes that nothing needs.
// A report keeps its evidence for as long as the report exists.
func (s *Service) DeleteExpired(ctx context.Context) error {
	now := s.Clock.Now()
	cutoff := evidence.GetRetentionCutoff(now)
	return errors.Join(
		s.DB.DeleteExpiredReports(ctx, cutoff),
		s.DB.DeleteExpiredPastConnections(ctx, cutoff),
		s.DB.DeleteExpiredEvidenceMessages(ctx, cutoff),
		s.deleteExpiredProfiles(ctx, cutoff),
		s.DB.DeleteExpiredAuditEntries(ctx, now.AddDate(0, -auditRetentionMonths, 0)),
		s.DB.DeleteAbandonedBlockRecords(ctx),
		s.DB.DeleteUnreferencedIdentities(ctx, nil),
	)
}

func (s *Service) deleteExpiredProfiles(ctx context.Context, cutoff time.Time) error {
	storageKeys, err := s.DB.DeleteExpiredEvidenceProfiles(ctx, cutoff)
	if err != nil {
		return err
	}
	return s.photos.DeleteUnreferencedFiles(ctx, storageKeys)
}
