package moderation

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/auth"
	"isara/backend/internal/database"
	"isara/backend/internal/pagination"
	"isara/backend/internal/ratelimit"
)

var reportLimit = ratelimit.Limit{Name: "reportsPerMember", MaxCount: 30, Window: time.Hour}

// CreateReport opens a report and captures its evidence. A repeat captures again and returns the open report.
func (s *Service) CreateReport(ctx context.Context, caller auth.Caller, targetID uuid.UUID) (api.OwnReport, error) {
	if err := s.Limiter.Consume(ctx, reportLimit, caller.ID.String()); err != nil {
		return api.OwnReport{}, err
	}
	var report database.Report
	err := s.runOnTarget(ctx, caller, targetID, func(tx *database.Tx, targetName *string) (err error) {
		if err := s.captureReportEvidence(ctx, tx, caller.ID, targetID); err != nil {
			return err
		}
		report, err = tx.UpsertOpenReport(ctx, database.UpsertOpenReportParams{
			ID: uuid.New(), ReporterID: caller.ID, TargetID: targetID, TargetName: targetName, CreatedAt: s.Clock.Now(),
		})
		return err
	})
	return toOwnReport(report), err
}

func (s *Service) captureReportEvidence(ctx context.Context, tx *database.Tx, reporterID, targetID uuid.UUID) error {
	connectionIDs, err := tx.ListActiveConnectionIDs(ctx, database.ListActiveConnectionIDsParams{UserID: reporterID, PartnerID: &targetID})
	if err != nil {
		return err
	}
	for _, connectionID := range connectionIDs {
		if err := s.recorder.CaptureMessages(ctx, tx, connectionID); err != nil {
			return err
		}
	}
	return s.recorder.CaptureProfile(ctx, tx, targetID, reporterID)
}

// UpdateReport sets the reason and note of the caller's open report.
func (s *Service) UpdateReport(ctx context.Context, caller auth.Caller, id uuid.UUID, input api.ReportDetailsInput) error {
	report, err := s.DB.GetReport(ctx, id)
	if database.IsNoRows(err) || err == nil && report.ReporterID != caller.ID {
		return apperror.NewNotFound("report")
	}
	if err != nil {
		return err
	}
	rowCount, err := s.DB.UpdateOpenReport(ctx, database.UpdateOpenReportParams{
		ID: id, Reason: string(input.Reason), Note: strings.TrimSpace(input.Note),
	})
	if err == nil && rowCount == 0 {
		return apperror.New(apperror.Conflict, "report_closed", "report is decided, expected status open")
	}
	return err
}

// ListOwnReports returns the caller's reports with their outcomes.
func (s *Service) ListOwnReports(ctx context.Context, caller auth.Caller, cursor *string) (page api.OwnReportPage, err error) {
	before, err := pagination.DecodeCursor(cursor, pagination.MaxTimeKey)
	if err != nil {
		return page, err
	}
	rows, err := s.DB.ListOwnReports(ctx, database.ListOwnReportsParams{
		ReporterID: caller.ID, BeforeTime: before.Time, BeforeID: before.ID, RowLimit: pageSize + 1,
	})
	if err != nil {
		return page, err
	}
	page.Items, page.NextCursor = pagination.BuildPage(rows, pageSize, toOwnReport, func(row database.Report) pagination.TimeKey {
		return pagination.TimeKey{Time: row.CreatedAt, ID: row.ID}
	})
	unreadCount, err := s.DB.CountUnreadReportOutcomes(ctx, caller.ID)
	page.UnreadCount = int(unreadCount)
	return page, err
}

// MarkReportOutcomesRead records that the caller has seen the outcomes of her reports.
func (s *Service) MarkReportOutcomesRead(ctx context.Context, caller auth.Caller) error {
	return s.DB.MarkReportOutcomesRead(ctx, caller.ID)
}

func toOwnReport(row database.Report) api.OwnReport {
	return api.OwnReport{
		ID:              row.ID,
		MemberName:      row.TargetName,
		Reason:          api.ReportReason(row.Reason),
		Note:            row.Note,
		Status:          api.ReportStatus(row.Status),
		DismissalReason: (*api.DismissalReason)(row.DismissalReason),
		IsOutcomeUnread: row.IsOutcomeUnread,
		CreatedAt:       row.CreatedAt,
	}
}
