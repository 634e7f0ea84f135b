package moderation

import (
	"context"
	"time"

	"isara/backend/internal/api"
	"isara/backend/internal/auth"
	"isara/backend/internal/calendar"
	"isara/backend/internal/database"
	"isara/backend/internal/pagination"
	"isara/backend/internal/photo"
)

const maxQueueCount = 100

type reportQueueKey struct {
	pagination.TimeKey
	Priority int32 `json:"p"`
}

// GetQueueCounts counts the items that the moderator may decide, up to maxQueueCount a queue.
func (s *Service) GetQueueCounts(ctx context.Context, moderator auth.Caller) (api.QueueCounts, error) {
	ownIDs, err := s.listOwnAccountIDs(ctx, moderator)
	if err != nil {
		return api.QueueCounts{}, err
	}
	row, err := s.DB.CountQueueItems(ctx, database.CountQueueItemsParams{OwnIds: ownIDs, MaxCount: maxQueueCount})
	return api.QueueCounts{Reports: int(row.ReportCount), Photos: int(row.PhotoCount), Profiles: int(row.ProfileCount)}, err
}

// ListPendingPhotos returns the photo queue, oldest first.
func (s *Service) ListPendingPhotos(ctx context.Context, moderator auth.Caller, cursor *string) (page api.PendingPhotoPage, err error) {
	after, err := pagination.DecodeCursor(cursor, pagination.TimeKey{})
	if err != nil {
		return page, err
	}
	ownIDs, err := s.listOwnAccountIDs(ctx, moderator)
	if err != nil {
		return page, err
	}
	rows, err := s.DB.ListPendingPhotos(ctx, database.ListPendingPhotosParams{
		OwnIds: ownIDs, AfterTime: after.Time, AfterID: after.ID, RowLimit: pageSize + 1,
	})
	page.Items, page.NextCursor = pagination.BuildPage(rows, pageSize, s.toPendingPhoto,
		func(row database.ListPendingPhotosRow) pagination.TimeKey {
			return pagination.TimeKey{Time: row.CreatedAt, ID: row.ID}
		})
	return page, err
}

// ListPendingRevisions returns the profile queue, oldest first.
func (s *Service) ListPendingRevisions(ctx context.Context, moderator auth.Caller, cursor *string) (page api.PendingRevisionPage, err error) {
	after, err := pagination.DecodeCursor(cursor, pagination.TimeKey{})
	if err != nil {
		return page, err
	}
	ownIDs, err := s.listOwnAccountIDs(ctx, moderator)
	if err != nil {
		return page, err
	}
	rows, err := s.DB.ListPendingRevisions(ctx, database.ListPendingRevisionsParams{
		OwnIds: ownIDs, AfterTime: after.Time, AfterID: after.ID, RowLimit: pageSize + 1,
	})
	page.Items, page.NextCursor = pagination.BuildPage(rows, pageSize, s.toPendingRevision,
		func(row database.ListPendingRevisionsRow) pagination.TimeKey {
			return pagination.TimeKey{Time: row.Profile.SubmittedAt, ID: row.Profile.UserID}
		})
	return page, err
}

// ListOpenReports returns the report queue: underage and harassment first, then oldest first.
func (s *Service) ListOpenReports(ctx context.Context, moderator auth.Caller, cursor *string) (page api.ReportSummaryPage, err error) {
	after, err := pagination.DecodeCursor(cursor, reportQueueKey{})
	if err != nil {
		return page, err
	}
	ownIDs, err := s.listOwnAccountIDs(ctx, moderator)
	if err != nil {
		return page, err
	}
	rows, err := s.DB.ListOpenReports(ctx, database.ListOpenReportsParams{
		OwnIds: ownIDs, AfterPriority: after.Priority, AfterTime: after.Time, AfterID: after.ID, RowLimit: pageSize + 1,
	})
	page.Items, page.NextCursor = pagination.BuildPage(rows, pageSize,
		func(row database.ListOpenReportsRow) api.ReportSummary {
			summary := toReportSummary(row.Report)
			summary.MemberName = toOptional(row.MemberName)
			return summary
		},
		func(row database.ListOpenReportsRow) reportQueueKey {
			return reportQueueKey{Priority: row.Report.Priority, TimeKey: pagination.TimeKey{Time: row.Report.CreatedAt, ID: row.Report.ID}}
		})
	return page, err
}

func (s *Service) toPendingPhoto(row database.ListPendingPhotosRow) api.PendingPhoto {
	thumbnailURLs := mapSlice(row.ApprovedStorageKeys, func(storageKey string) string {
		return s.photos.SignVariantURL(storageKey, photo.VariantThumbnail)
	})
	return api.PendingPhoto{
		ID:                row.ID,
		MemberID:          row.UserID,
		MemberName:        row.DisplayName,
		Age:               s.computeAge(row.DateOfBirth),
		URL:               s.photos.SignURL(row.StorageKey),
		ApprovedPhotoUrls: thumbnailURLs,
		SubmittedAt:       row.CreatedAt,
	}
}

func (s *Service) toPendingRevision(row database.ListPendingRevisionsRow) api.PendingRevision {
	revision, approved := row.ProfileRevision, row.Profile
	item := api.PendingRevision{
		ID:          revision.ID,
		MemberID:    revision.UserID,
		Age:         s.computeAge(row.DateOfBirth),
		Text:        api.ProfileText{DisplayName: revision.DisplayName, Bio: revision.Bio, Interests: revision.Interests},
		SubmittedAt: row.Profile.SubmittedAt,
	}
	if approved.DisplayName != nil {
		item.ApprovedText = &api.ProfileText{DisplayName: *approved.DisplayName, Bio: approved.Bio, Interests: approved.Interests}
	}
	return item
}

func (s *Service) computeAge(dateOfBirth *time.Time) *int {
	if dateOfBirth == nil {
		return nil
	}
	return new(calendar.ComputeAge(*dateOfBirth, s.Clock.Now()))
}
