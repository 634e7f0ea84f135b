package moderation

import (
	"context"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/auth"
	"isara/backend/internal/database"
	"isara/backend/internal/notification"
	"isara/backend/internal/pagination"
)

// BanMember bans an existing account without a report.
func (s *Service) BanMember(ctx context.Context, moderator auth.Caller, userID uuid.UUID, reason api.BanReason) error {
	if err := s.checkImpartiality(ctx, moderator, userID); err != nil {
		return err
	}
	return s.runDecision(ctx, func(tx *database.Tx) error {
		standing, err := tx.GetMemberStanding(ctx, userID)
		switch {
		case err != nil:
			return err
		case !standing.HasAccount:
			return apperror.NewNotFound("member")
		case standing.IsBanned:
			return errAlreadyDecided
		}
		if err := s.recordTargetIdentity(ctx, tx, userID); err != nil {
			return err
		}
		return s.banPerson(ctx, tx, moderator, userID, reason)
	})
}

// UnbanMember lifts a ban on every account that it was carried over to. Connections stay ended.
func (s *Service) UnbanMember(ctx context.Context, moderator auth.Caller, userID uuid.UUID, reason api.UnbanReason) error {
	if err := s.checkImpartiality(ctx, moderator, userID); err != nil {
		return err
	}
	return s.runDecision(ctx, func(tx *database.Tx) error {
		accountIDs, err := tx.DeleteBansOfOrigin(ctx, userID)
		if err != nil {
			return err
		}
		if len(accountIDs) == 0 {
			return errAlreadyDecided
		}
		for _, accountID := range accountIDs {
			if err := s.setBanReason(ctx, tx, accountID, nil); err != nil {
				return err
			}
		}
		return s.recordAction(ctx, tx, &moderator.ID, userID, api.AuditActionUnban, string(reason))
	})
}

// ListBans returns the bans, newest first. An email selects the bans of that address, deleted accounts included.
func (s *Service) ListBans(ctx context.Context, email, cursor *string) (page api.BanPage, err error) {
	before, err := pagination.DecodeCursor(cursor, pagination.MaxTimeKey)
	if err != nil {
		return page, err
	}
	params := database.ListBansParams{BeforeTime: before.Time, BeforeID: before.ID, RowLimit: pageSize + 1}
	if email != nil {
		normalizedEmail, err := auth.NormalizeEmail(*email)
		if err != nil {
			return page, err
		}
		params.EmailHash = s.Keyring.HashEmail(normalizedEmail)
	}
	rows, err := s.DB.ListBans(ctx, params)
	page.Items, page.NextCursor = pagination.BuildPage(rows, pageSize, toBan, func(row database.ListBansRow) pagination.TimeKey {
		return pagination.TimeKey{Time: row.CreatedAt, ID: row.UserID}
	})
	return page, err
}

// banPerson bans every account with the member's email or person hash, and closes the open reports about them.
func (s *Service) banPerson(ctx context.Context, tx *database.Tx, moderator auth.Caller, userID uuid.UUID, reason api.BanReason) error {
	accountIDs, err := tx.ListLinkedAccountIDs(ctx, userID)
	if err != nil {
		return err
	}
	isReporter, err := tx.HasOpenReport(ctx, database.HasOpenReportParams{ReporterID: moderator.ID, TargetIds: accountIDs})
	if err != nil {
		return err
	}
	if isReporter {
		return errOwnCase
	}
	for _, accountID := range accountIDs {
		if err := s.banAccount(ctx, tx, accountID, userID, string(reason)); err != nil {
			return err
		}
	}
	reports, err := tx.ActionOpenReports(ctx, database.ActionOpenReportsParams{TargetIds: accountIDs, Now: s.Clock.Now()})
	if err != nil {
		return err
	}
	for _, report := range reports {
		if err := s.notifyReporter(ctx, tx, report.ReporterID, report.ID); err != nil {
			return err
		}
	}
	return s.recordAction(ctx, tx, &moderator.ID, userID, api.AuditActionBan, string(reason))
}

// banAccount bans one account, which may be deleted. An existing ban stays unchanged.
func (s *Service) banAccount(ctx context.Context, tx *database.Tx, userID, originID uuid.UUID, reason string) error {
	rowCount, err := tx.CreateBan(ctx, database.CreateBanParams{UserID: userID, OriginID: originID, Reason: reason, CreatedAt: s.Clock.Now()})
	if err != nil || rowCount == 0 {
		return err
	}
	if err := s.setBanReason(ctx, tx, userID, &reason); err != nil {
		return err
	}
	return s.connections.EndAllConnections(ctx, tx, userID)
}

// setBanReason suspends the account or, with a nil reason, reinstates it, and tells the member.
func (s *Service) setBanReason(ctx context.Context, tx *database.Tx, userID uuid.UUID, reason *string) error {
	if err := tx.SetUserBan(ctx, database.SetUserBanParams{ID: userID, Reason: reason}); err != nil {
		return err
	}
	return s.notifyMember(ctx, tx, userID, notification.PushData{Type: "accountState", ResourceID: userID.String()})
}

func toBan(row database.ListBansRow) api.Ban {
	return api.Ban{
		ID:              row.UserID,
		MemberName:      toOptional(row.DisplayName),
		Reason:          api.BanReason(row.Reason),
		IsCarriedOver:   row.IsCarriedOver,
		IsMemberDeleted: row.IsDeleted,
		CreatedAt:       row.CreatedAt,
	}
}
