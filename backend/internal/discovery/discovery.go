// Package discovery implements Discover: the search for nearby members, its settings, likes and passes.
package discovery

import (
	"context"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/auth"
	"isara/backend/internal/core"
	"isara/backend/internal/geo"
	"isara/backend/internal/profile"
)

// PageSize is the number of cards of a full page.
const PageSize = 20

// distanceBandsKm holds the upper bounds of the bands. The last one is the largest distance filter.
var distanceBandsKm = []int{2, 5, 10, 25, 50}

// Service implements Discover.
type Service struct {
	core.Dependencies
	profiles *profile.Service
	cursors  cursorCodec
	index    *syncedIndex
}

// NewService returns a Service.
func NewService(dependencies core.Dependencies, profiles *profile.Service) (*Service, error) {
	cursors, err := newCursorCodec(dependencies.Keyring)
	return &Service{Dependencies: dependencies, profiles: profiles, cursors: cursors, index: newSyncedIndex(dependencies.DB)}, err
}

// ListCards returns the page after cursor, or the first page for a nil cursor.
func (s *Service) ListCards(ctx context.Context, viewer auth.Caller, cursor *string) (api.DiscoverPage, error) {
	search, err := s.LoadSearch(ctx, viewer.ID)
	if err != nil {
		return api.DiscoverPage{}, err
	}
	var after *Candidate
	if cursor != nil {
		if after, err = s.cursors.decode(*cursor, search); err != nil {
			return api.DiscoverPage{}, err
		}
	}
	candidates, err := s.ListCandidates(ctx, search, after)
	if err != nil {
		return api.DiscoverPage{}, err
	}
	var page api.DiscoverPage
	if len(candidates) == PageSize {
		page.NextCursor = new(s.cursors.encode(candidates[PageSize-1], search))
	}
	page.Items, err = s.loadCards(ctx, viewer, search.Origin, candidates)
	return page, err
}

// loadCards omits a candidate who has become invisible since the search.
func (s *Service) loadCards(ctx context.Context, viewer auth.Caller, origin geo.Cell, candidates []Candidate) ([]api.DiscoverCard, error) {
	memberIDs := make([]uuid.UUID, len(candidates))
	for index, candidate := range candidates {
		memberIDs[index] = candidate.UserID
	}
	var (
		profiles map[uuid.UUID]api.MemberProfile
		previews map[uuid.UUID]api.MemberPreview
		err      error
	)
	if viewer.IsVerified() {
		profiles, err = s.profiles.LoadProfiles(ctx, viewer, memberIDs)
	} else {
		previews, err = s.profiles.LoadPreviews(ctx, viewer, memberIDs)
	}
	cards := make([]api.DiscoverCard, 0, len(candidates))
	for _, candidate := range candidates {
		card := api.DiscoverCard{ID: candidate.UserID, DistanceBandKm: getDistanceBand(origin, candidate.Cell)}
		if member, ok := profiles[card.ID]; ok {
			card.Profile = &member
		} else if preview, ok := previews[card.ID]; ok {
			card.Preview = &preview
		} else {
			continue
		}
		cards = append(cards, card)
	}
	return cards, err
}

func getDistanceBand(origin, cell geo.Cell) int {
	distanceKm := geo.ComputeDistanceKm(origin.GetCenter(), cell.GetCenter())
	for _, bandKm := range distanceBandsKm {
		if distanceKm < float64(bandKm) {
			return bandKm
		}
	}
	return distanceBandsKm[len(distanceBandsKm)-1]
}
