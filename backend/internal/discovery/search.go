package discovery

import (
	"context"
	"time"

	"github.com/google/uuid"

	"isara/backend/internal/apperror"
	"isara/backend/internal/calendar"
	"isara/backend/internal/geo"
)

// Search is one viewer's position and filters.
type Search struct {
	ViewerID uuid.UUID
	Origin   geo.Cell
	RadiusKm float64
	Filter   Filter
	// excludedIDs holds the viewer, the members whom she has liked or passed, and blocks in both directions.
	excludedIDs []uuid.UUID
	// indexVersion is the value of discovery_version when the search was loaded.
	indexVersion int64
}

// Filter holds the viewer's preferences, and what the other members' preferences are compared with.
type Filter struct {
	ViewerAge       int32
	ViewerGenderBit int32
	ShownGenderBits int32
	// BornAfter is exclusive, and zero without an upper age limit. BornBy is inclusive.
	BornAfter, BornBy time.Time
}

// Candidate is a search result, and the key of the page after it.
type Candidate struct {
	UserID uuid.UUID
	Cell   geo.Cell
}

// LoadSearch reads the stored position, filters and exclusions of a member who has completed onboarding.
func (s *Service) LoadSearch(ctx context.Context, viewerID uuid.UUID) (Search, error) {
	state, err := s.DB.GetSearchState(ctx, viewerID)
	if err != nil {
		return Search{}, err
	}
	viewer := state.DiscoveryProfile
	if viewer.CellID == nil {
		return Search{}, apperror.New(apperror.Conflict, "location_required", "caller has set neither a location nor a city")
	}
	now := s.Clock.Now()
	filter := Filter{
		ViewerAge:       min(int32(calendar.ComputeAge(*viewer.DateOfBirth, now)), unlimitedAge),
		ViewerGenderBit: viewer.GenderBit,
		ShownGenderBits: viewer.ShownGenderBits,
		BornBy:          computeLatestBirthDate(viewer.MinAge, now),
	}
	if viewer.MaxAge < unlimitedAge {
		filter.BornAfter = computeLatestBirthDate(viewer.MaxAge+1, now)
	}
	return Search{
		ViewerID: viewerID, Origin: geo.Cell(*viewer.CellID), RadiusKm: float64(viewer.DistanceKm), Filter: filter,
		excludedIDs: append(state.ExcludedIds, viewerID), indexVersion: state.IndexVersion,
	}, nil
}

// ListCandidates returns up to PageSize members, ordered by distance, cell and user ID. after is nil for the first page.
// The result reflects every transaction that committed before LoadSearch, on any instance.
func (s *Service) ListCandidates(ctx context.Context, search Search, after *Candidate) ([]Candidate, error) {
	if err := s.index.syncToVersion(ctx, search.indexVersion); err != nil {
		return nil, err
	}
	return s.index.listCandidates(search, after), nil
}

// SyncIndex loads the index or applies the pending changes, which an idle instance would otherwise leave to a search.
func (s *Service) SyncIndex(ctx context.Context) error {
	version, err := s.DB.GetDiscoveryVersion(ctx)
	if err != nil {
		return err
	}
	return s.index.syncToVersion(ctx, version)
}

// computeLatestBirthDate returns the last date of birth for which calendar.ComputeAge is at least age.
func computeLatestBirthDate(age int32, now time.Time) time.Time {
	year, month, day := now.In(calendar.Berlin).Date()
	date := time.Date(year-int(age), month, day, 0, 0, 0, 0, time.UTC)
	if date.Day() != day {
		// 29 February of a common year was normalized to 1 March.
		return date.AddDate(0, 0, -1)
	}
	return date
}
