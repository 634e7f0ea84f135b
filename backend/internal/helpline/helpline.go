// Package helpline stores the helplines that the app lists and the companion may name.
package helpline

import (
	"context"
	_ "embed"
	"encoding/json"
	"fmt"
	"regexp"

	"isara/backend/internal/api"
	"isara/backend/internal/config"
	"isara/backend/internal/database"
)

// defaultsJSON is also bundled with the app: `npm run generate` copies the file.
//
//go:embed defaults.json
var defaultsJSON []byte

var phonePattern = regexp.MustCompile(`^\+?[0-9][0-9 ]{2,}$`)

// Service reads and edits the helplines.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

// InsertDefaults adds each default helpline that the database has never held, and leaves the operator's edits alone.
func (s *Service) InsertDefaults(ctx context.Context) error {
	var defaults []api.Helpline
	if err := json.Unmarshal(defaultsJSON, &defaults); err != nil {
		return err
	}
	return s.db.RunInTransaction(ctx, func(tx *database.Tx) error {
		for _, helpline := range defaults {
			if err := tx.SaveHelpline(ctx, toSaveParams(helpline)); err != nil {
				return fmt.Errorf("insert helpline %s: %w", helpline.ID, err)
			}
		}
		return nil
	})
}

// ListHelplines returns the helplines in display order.
func (s *Service) ListHelplines(ctx context.Context) ([]api.Helpline, error) {
	rows, err := s.db.ListHelplines(ctx)
	helplines := make([]api.Helpline, len(rows))
	for index, row := range rows {
		helplines[index] = api.Helpline{
			ID:          row.ID,
			Name:        row.Name,
			Phone:       row.Phone,
			URL:         row.Url,
			Description: api.HelplineText{De: row.DescriptionDe, En: row.DescriptionEn},
			Hours:       api.HelplineText{De: row.HoursDe, En: row.HoursEn},
		}
		if row.OpenHour != nil {
			helplines[index].DailyHours = &api.HelplineDailyHours{OpenHour: *row.OpenHour, CloseHour: *row.CloseHour}
		}
	}
	return helplines, err
}

// SaveHelpline replaces the helpline with the same ID, or appends a new one.
func (s *Service) SaveHelpline(ctx context.Context, helpline api.Helpline) error {
	if err := validateHelpline(helpline); err != nil {
		return err
	}
	params := toSaveParams(helpline)
	params.ShouldOverwrite = true
	return s.db.SaveHelpline(ctx, params)
}

// RemoveHelpline stops listing a helpline.
func (s *Service) RemoveHelpline(ctx context.Context, id string) error {
	rowCount, err := s.db.DeactivateHelpline(ctx, id)
	if err == nil && rowCount == 0 {
		return fmt.Errorf("no helpline has id %q", id)
	}
	return err
}

func validateHelpline(helpline api.Helpline) error {
	for _, text := range []string{helpline.ID, helpline.Name, helpline.Description.De, helpline.Description.En, helpline.Hours.De, helpline.Hours.En} {
		if text == "" {
			return fmt.Errorf("helpline %q needs a name, and a description and hours in both languages", helpline.ID)
		}
	}
	if !phonePattern.MatchString(helpline.Phone) {
		return fmt.Errorf("phone %q must hold only digits, spaces and a leading +", helpline.Phone)
	}
	if hours := helpline.DailyHours; hours != nil && (hours.OpenHour < 0 || hours.OpenHour >= hours.CloseHour || hours.CloseHour > 24) {
		return fmt.Errorf("daily hours %d-%d must ascend within 0-24", hours.OpenHour, hours.CloseHour)
	}
	if helpline.URL != nil {
		return config.ValidateHTTPURL("url", *helpline.URL)
	}
	return nil
}

func toSaveParams(helpline api.Helpline) database.SaveHelplineParams {
	params := database.SaveHelplineParams{
		ID:            helpline.ID,
		Name:          helpline.Name,
		Phone:         helpline.Phone,
		Url:           helpline.URL,
		DescriptionDe: helpline.Description.De,
		DescriptionEn: helpline.Description.En,
		HoursDe:       helpline.Hours.De,
		HoursEn:       helpline.Hours.En,
	}
	if hours := helpline.DailyHours; hours != nil {
		params.OpenHour, params.CloseHour = &hours.OpenHour, &hours.CloseHour
	}
	return params
}
