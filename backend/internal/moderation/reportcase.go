package moderation

import (
	"context"
	"math"
	"slices"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/auth"
	"isara/backend/internal/database"
	"isara/backend/internal/notification"
	"isara/backend/internal/pagination"
)

var errAlreadyDecided = apperror.New(apperror.Conflict, "already_decided", "another decision was stored first")

// GetReportDetail returns a report with the captured profiles and the other reports about the same person.
func (s *Service) GetReportDetail(ctx context.Context, moderator auth.Caller, id uuid.UUID) (detail api.ReportDetail, err error) {
	report, err := s.getCase(ctx, moderator, id)
	if err != nil {
		return detail, err
	}
	standing, err := s.DB.GetMemberStanding(ctx, report.TargetID)
	if err != nil {
		return detail, err
	}
	profiles, err := s.DB.ListEvidenceProfiles(ctx, database.ListEvidenceProfilesParams{UserID: report.TargetID, CounterpartID: report.ReporterID})
	if err != nil {
		return detail, err
	}
	otherReports, err := s.DB.ListOtherReports(ctx, database.ListOtherReportsParams{TargetID: report.TargetID, ReportID: id, RowLimit: pageSize})
	detail = api.ReportDetail{
		Report:          toReportSummary(report),
		MemberID:        report.TargetID,
		IsMemberBanned:  standing.IsBanned,
		IsMemberDeleted: !standing.HasAccount,
		Profiles:        mapSlice(profiles, s.toEvidenceProfile),
		OtherReports:    mapSlice(otherReports, toReportSummary),
	}
	if len(profiles) > 0 {
		detail.Report.MemberName = &profiles[0].DisplayName
	}
	return detail, err
}

// ListEvidenceMessages returns the captured messages between the reporter and the reported member, newest first.
func (s *Service) ListEvidenceMessages(ctx context.Context, moderator auth.Caller, id uuid.UUID, cursor *string) (page api.EvidenceMessagePage, err error) {
	beforeOrdinal, err := pagination.DecodeCursor[int64](cursor, math.MaxInt64)
	if err != nil {
		return page, err
	}
	report, err := s.getCase(ctx, moderator, id)
	if err != nil {
		return page, err
	}
	rows, err := s.DB.ListEvidenceMessages(ctx, database.ListEvidenceMessagesParams{
		FirstID: report.ReporterID, SecondID: report.TargetID, BeforeOrdinal: beforeOrdinal, RowLimit: pageSize + 1,
	})
	page.Items, page.NextCursor = pagination.BuildPage(rows, pageSize,
		func(row database.ListEvidenceMessagesRow) api.EvidenceMessage {
			return api.EvidenceMessage{ID: row.Ordinal, IsFromReportedMember: row.SenderID == report.TargetID, Text: row.Text, SentAt: row.SentAt}
		},
		func(row database.ListEvidenceMessagesRow) int64 { return row.Ordinal })
	return page, err
}

// DismissReport closes an open report without action and tells the reporter.
func (s *Service) DismissReport(ctx context.Context, moderator auth.Caller, id uuid.UUID, reason api.DismissalReason) error {
	return s.decideReport(ctx, moderator, id, func(tx *database.Tx, report database.Report) error {
		err := tx.DismissReport(ctx, database.DismissReportParams{ID: id, DismissalReason: new(string(reason)), DecidedAt: new(s.Clock.Now())})
		if err != nil {
			return err
		}
		if err := s.notifyReporter(ctx, tx, report.ReporterID, id); err != nil {
			return err
		}
		return s.recordAction(ctx, tx, &moderator.ID, report.TargetID, api.AuditActionDismissReport, string(reason))
	})
}

// BanReportedMember closes an open report with a ban. The account may be deleted or banned already.
func (s *Service) BanReportedMember(ctx context.Context, moderator auth.Caller, id uuid.UUID, reason api.BanReason) error {
	return s.decideReport(ctx, moderator, id, func(tx *database.Tx, report database.Report) error {
		return s.banPerson(ctx, tx, moderator, report.TargetID, reason)
	})
}

func (s *Service) decideReport(ctx context.Context, moderator auth.Caller, id uuid.UUID, decide func(*database.Tx, database.Report) error) error {
	report, err := s.getCase(ctx, moderator, id)
	if err != nil {
		return err
	}
	return s.runDecision(ctx, func(tx *database.Tx) error {
		current, err := tx.GetReport(ctx, id)
		if err != nil {
			return err
		}
		if current.Status != string(api.ReportStatusOpen) {
			return errAlreadyDecided
		}
		return decide(tx, report)
	})
}

// runDecision runs one decision on reports or bans at a time, across all instances.
func (s *Service) runDecision(ctx context.Context, decide func(tx *database.Tx) error) error {
	return s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		if err := tx.LockDecisions(ctx); err != nil {
			return err
		}
		return decide(tx)
	})
}

// getCase returns a report to which the moderator is not a party. She must not learn of a report against her.
func (s *Service) getCase(ctx context.Context, moderator auth.Caller, id uuid.UUID) (database.Report, error) {
	ownIDs, err := s.listOwnAccountIDs(ctx, moderator)
	if err != nil {
		return database.Report{}, err
	}
	report, err := s.DB.GetReport(ctx, id)
	switch {
	case database.IsNoRows(err), slices.Contains(ownIDs, report.TargetID):
		return database.Report{}, apperror.NewNotFound("report")
	case slices.Contains(ownIDs, report.ReporterID):
		return database.Report{}, errOwnCase
	}
	return report, err
}

func (s *Service) notifyReporter(ctx context.Context, tx *database.Tx, reporterID, reportID uuid.UUID) error {
	return s.notifyMember(ctx, tx, reporterID, notification.PushData{Type: "report", ResourceID: reportID.String()})
}

func toReportSummary(row database.Report) api.ReportSummary {
	return api.ReportSummary{
		ID:        row.ID,
		Reason:    api.ReportReason(row.Reason),
		Note:      row.Note,
		Status:    api.ReportStatus(row.Status),
		CreatedAt: row.CreatedAt,
	}
}

func (s *Service) toEvidenceProfile(row database.ListEvidenceProfilesRow) api.EvidenceProfile {
	return api.EvidenceProfile{
		Text:       api.ProfileText{DisplayName: row.DisplayName, Bio: row.Bio, Interests: row.Interests},
		Age:        row.Age,
		PhotoUrls:  mapSlice(row.StorageKeys, s.photos.SignURL),
		CapturedAt: row.CapturedAt,
	}
}

func mapSlice[Input, Output any](inputs []Input, convert func(Input) Output) []Output {
	outputs := make([]Output, len(inputs))
	for index, input := range inputs {
		outputs[index] = convert(input)
	}
	return outputs
}
