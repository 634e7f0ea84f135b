package venue

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math"
	"strings"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/database"
)

// Details holds what the operator enters for a venue.
type Details struct {
	Name         string          `json:"name"`
	Category     string          `json:"category"`
	Address      string          `json:"address"`
	Location     api.Coordinates `json:"location"`
	OpeningHours string          `json:"openingHours"`
	// SafeWord is empty for a venue that supports none.
	SafeWord string `json:"safeWord"`
}

// ExtractDetails returns the editable fields of a stored venue.
func ExtractDetails(row database.Venue) Details {
	details := Details{
		Name: row.Name, Category: row.Category, Address: row.Address,
		Location: api.Coordinates{Lat: row.Lat, Lng: row.Lng}, OpeningHours: row.OpeningHours,
	}
	if row.SafeWord != nil {
		details.SafeWord = *row.SafeWord
	}
	return details
}

// CreateVenue stores an active venue with a new secret.
func (s *Service) CreateVenue(ctx context.Context, details Details) (uuid.UUID, error) {
	columns, err := convertDetails(uuid.New(), details)
	if err != nil {
		return uuid.Nil, err
	}
	return columns.ID, s.DB.InsertVenue(ctx, database.InsertVenueParams{
		ID: columns.ID, Name: columns.Name, Category: columns.Category, Address: columns.Address,
		Lat: columns.Lat, Lng: columns.Lng, OpeningHours: columns.OpeningHours, SafeWord: columns.SafeWord,
		QrSecret: generateSecret(),
	})
}

// UpdateVenue replaces the details of a venue.
func (s *Service) UpdateVenue(ctx context.Context, id uuid.UUID, details Details) error {
	columns, err := convertDetails(id, details)
	if err != nil {
		return err
	}
	return requireUpdatedRow(s.DB.UpdateVenueDetails(ctx, columns))
}

// SetActive starts or ends the partnership. Meetups keep their reference to an inactive venue.
func (s *Service) SetActive(ctx context.Context, id uuid.UUID, isActive bool) error {
	return requireUpdatedRow(s.DB.UpdateVenueActive(ctx, database.UpdateVenueActiveParams{ID: id, IsActive: isActive}))
}

// RotateSecret invalidates the venue's current and previous code.
func (s *Service) RotateSecret(ctx context.Context, id uuid.UUID) error {
	return requireUpdatedRow(s.DB.UpdateVenueSecret(ctx, database.UpdateVenueSecretParams{ID: id, QrSecret: generateSecret()}))
}

// RotatePageTokens revokes the URLs of both pages.
func (s *Service) RotatePageTokens(ctx context.Context, id uuid.UUID) error {
	return requireUpdatedRow(s.DB.IncrementVenuePageTokenVersion(ctx, id))
}

// generateSecret returns at least 128 random bits in base32, which is the encoding of a TOTP secret.
func generateSecret() string {
	return rand.Text()
}

func requireUpdatedRow(rowCount int64, err error) error {
	if err == nil && rowCount == 0 {
		return errVenueNotFound
	}
	return err
}

func convertDetails(id uuid.UUID, details Details) (database.UpdateVenueDetailsParams, error) {
	columns := database.UpdateVenueDetailsParams{
		ID:           id,
		Name:         strings.TrimSpace(details.Name),
		Category:     strings.ToLower(strings.TrimSpace(details.Category)),
		Address:      strings.TrimSpace(details.Address),
		Lat:          details.Location.Lat,
		Lng:          details.Location.Lng,
		OpeningHours: strings.TrimSpace(details.OpeningHours),
	}
	if safeWord := strings.TrimSpace(details.SafeWord); safeWord != "" {
		columns.SafeWord = &safeWord
	}
	isLocationValid := math.Abs(columns.Lat) <= 90 && math.Abs(columns.Lng) <= 180 && columns.Lat != 0 && columns.Lng != 0
	switch {
	case columns.Name == "" || columns.Address == "":
		return columns, errors.New("name and address must not be empty")
	case !api.VenueCategory(columns.Category).Valid():
		return columns, fmt.Errorf("category is %q, expected cafe, bar or restaurant", details.Category)
	case !isLocationValid:
		return columns, fmt.Errorf("lat %v and lng %v must be non-zero and within ±90 and ±180", columns.Lat, columns.Lng)
	}
	_, err := ParseOpeningHours(columns.OpeningHours)
	return columns, err
}
