// Package venue implements partner venues, their opening hours, check-in codes and page tokens.
package venue

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/core"
	"isara/backend/internal/database"
)

// ErrInactive refuses a venue that the operator has deactivated.
var ErrInactive = apperror.New(apperror.Gone, "venue_inactive", "venue is deactivated")

var errVenueNotFound = apperror.NewNotFound("venue")

// Service reads and administers venues.
type Service struct {
	core.Dependencies
}

// NewService returns a Service.
func NewService(dependencies core.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

// ListVenues returns the active venues by name.
func (s *Service) ListVenues(ctx context.Context) ([]api.Venue, error) {
	rows, err := s.DB.ListVenues(ctx, false)
	if err != nil {
		return nil, err
	}
	now := s.Clock.Now()
	venues := make([]api.Venue, len(rows))
	for index, row := range rows {
		if venues[index], err = convertVenue(row, now); err != nil {
			return nil, err
		}
	}
	return venues, nil
}

// GetVenue returns an active or inactive venue.
func (s *Service) GetVenue(ctx context.Context, id uuid.UUID) (api.Venue, error) {
	row, err := s.LoadVenue(ctx, id)
	if err != nil {
		return api.Venue{}, err
	}
	return convertVenue(row, s.Clock.Now())
}

// GetSafeWord returns the safe word of an active venue and records nothing.
func (s *Service) GetSafeWord(ctx context.Context, id uuid.UUID) (string, error) {
	row, err := s.LoadVenue(ctx, id)
	switch {
	case err != nil:
		return "", err
	case !row.IsActive:
		return "", ErrInactive
	case row.SafeWord == nil:
		return "", apperror.New(apperror.NotFound, "safe_word_unsupported", "venue has no safe word")
	default:
		return *row.SafeWord, nil
	}
}

// LoadVenue returns the stored row, which includes qr_secret and must not be serialized.
func (s *Service) LoadVenue(ctx context.Context, id uuid.UUID) (database.Venue, error) {
	row, err := s.DB.GetVenue(ctx, id)
	if database.IsNoRows(err) {
		return row, errVenueNotFound
	}
	return row, err
}

func convertVenue(row database.Venue, now time.Time) (api.Venue, error) {
	hours, err := ParseOpeningHours(row.OpeningHours)
	if err != nil {
		return api.Venue{}, fmt.Errorf("venue %s: %w", row.ID, err)
	}
	state := hours.GetOpenState(now)
	return api.Venue{
		ID:                 row.ID,
		Name:               row.Name,
		Category:           api.VenueCategory(row.Category),
		Address:            row.Address,
		Location:           api.Coordinates{Lat: row.Lat, Lng: row.Lng},
		OpeningHours:       hours.convertPeriods(),
		IsOpen:             state.IsOpen,
		OpenStateChangesAt: state.ChangesAt,
		SafeWordSupported:  row.SafeWord != nil,
		IsActive:           row.IsActive,
	}, nil
}
