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

// LoadSearch reads the stored position and filters of a member who has completed onboarding.
func (s *Service) LoadSearch(ctx context.Context, viewerID uuid.UUID) (Search, error) {
	viewer, err := s.DB.GetDiscoveryProfile(ctx, viewerID)
	if err != nil {
		return Search{}, err
	}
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
	return Search{ViewerID: viewerID, Origin: geo.Cell(*viewer.CellID), RadiusKm: float64(viewer.DistanceKm), Filter: filter}, nil
}

// ListCandidates returns up to PageSize members, ordered by distance, cell and user ID. after is nil for the first page.
// The result reflects every transaction that committed before the call, on any instance.
func (s *Service) ListCandidates(ctx context.Context, search Search, after *Candidate) ([]Candidate, error) {
	state, err := s.DB.GetSearchState(ctx, search.ViewerID)
	if err != nil {
		return nil, err
	}
	if err := s.index.syncToVersion(ctx, state.Version); err != nil {
		return nil, err
	}
	return s.index.listCandidates(search, append(state.ExcludedIds, search.ViewerID), after), nil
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
