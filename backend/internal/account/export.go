package account

import (
	"context"
	"encoding/json"
	"time"

	"isara/backend/internal/auth"
	"isara/backend/internal/geo"
	"isara/backend/internal/ratelimit"
)

var exportLimit = ratelimit.Limit{Name: "exportsPerMember", MaxCount: 10, Window: time.Hour}

// ExportAccount returns the caller's data by section. queries/export.sql selects the fields.
func (s *Service) ExportAccount(ctx context.Context, caller auth.Caller) (map[string]any, error) {
	if err := s.Limiter.Consume(ctx, exportLimit, caller.ID.String()); err != nil {
		return nil, err
	}
	row, err := s.DB.ExportAccount(ctx, caller.ID)
	if err != nil {
		return nil, err
	}
	var sections map[string]json.RawMessage
	if err := json.Unmarshal(row.Sections, &sections); err != nil {
		return nil, err
	}
	export := map[string]any{"exportedAt": s.Clock.Now(), "approximateLocation": nil}
	for name, section := range sections {
		export[name] = section
	}
	if row.CellID != nil {
		export["approximateLocation"] = geo.Cell(*row.CellID).GetCenter()
	}
	if export["discoverSettings"], err = s.discovery.GetSettings(ctx, caller.ID); err != nil {
		return nil, err
	}
	export["photos"], err = s.exportPhotos(ctx, caller)
	return export, err
}

func (s *Service) exportPhotos(ctx context.Context, caller auth.Caller) ([]map[string]any, error) {
	photos, err := s.DB.ListAccountPhotos(ctx, caller.ID)
	exportedPhotos := make([]map[string]any, len(photos))
	for index, photo := range photos {
		exportedPhotos[index] = map[string]any{
			"url":             s.Config.PublicURL + s.photos.SignURL(photo.StorageKey),
			"reviewStatus":    photo.ReviewStatus,
			"rejectionReason": photo.RejectionReason,
			"uploadedAt":      photo.CreatedAt,
		}
	}
	return exportedPhotos, err
}
