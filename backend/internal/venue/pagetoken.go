package venue

import (
	"context"
	"crypto/subtle"
	"encoding/base64"
	"fmt"

	"github.com/google/uuid"

	"isara/backend/internal/database"
)

// Page is the path segment of a venue's web page.
type Page string

// The pages. Each has its own token, so the guest-facing URL does not lead to the safe word.
const (
	PageQR    Page = "qr"
	PageStaff Page = "staff"
)

const pageTokenBytes = 16

// BuildPageURL returns the current URL of a page. The token is derived, so the database holds none.
func (s *Service) BuildPageURL(row database.Venue, page Page) string {
	return fmt.Sprintf("%s/partner/%s/%s/%s", s.Config.PublicURL, row.ID, page, s.derivePageToken(row, page))
}

// AuthorizePage returns the active venue of a page URL. A wrong or revoked token is reported like an unknown venue.
func (s *Service) AuthorizePage(ctx context.Context, venueID string, page Page, token string) (database.Venue, error) {
	id, err := uuid.Parse(venueID)
	if err != nil {
		return database.Venue{}, errVenueNotFound
	}
	row, err := s.LoadVenue(ctx, id)
	switch {
	case err != nil:
		return database.Venue{}, err
	case subtle.ConstantTimeCompare([]byte(token), []byte(s.derivePageToken(row, page))) != 1:
		return database.Venue{}, errVenueNotFound
	case !row.IsActive:
		return database.Venue{}, ErrInactive
	default:
		return row, nil
	}
}

func (s *Service) derivePageToken(row database.Venue, page Page) string {
	hash := s.Keyring.Hash("venue-page", fmt.Sprintf("%s/%s/%d", row.ID, page, row.PageTokenVersion))
	return base64.RawURLEncoding.EncodeToString(hash[:pageTokenBytes])
}
