package discovery

import (
	"context"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"

	"isara/backend/internal/apperror"
	"isara/backend/internal/calendar"
	"isara/backend/internal/database"
	"isara/backend/internal/geo"
)

const (
	// firstRingAreaKm2 covers about 64 cells, which are cheaper to probe than to look up in occupied_cells.
	firstRingAreaKm2 = 63.0
	// ringAreaGrowth reaches the largest radius with three rings.
	ringAreaGrowth = 12
)

// Search is one viewer's position and filters.
type Search struct {
	ViewerID uuid.UUID
	Origin   geo.Cell
	RadiusKm float64
	// Filter holds the parameters that are the same for every ring.
	Filter database.ListCandidatesInCellsParams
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
	filter := database.ListCandidatesInCellsParams{
		ViewerID:        viewerID,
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
func (s *Service) ListCandidates(ctx context.Context, search Search, after *Candidate) ([]Candidate, error) {
	ring := geo.Ring{Origin: search.Origin.GetCenter()}
	params := search.Filter
	if after != nil {
		ring.InnerKm = geo.ComputeDistanceKm(ring.Origin, after.Cell.GetCenter())
		params.AfterCellID, params.AfterUserID = int32(after.Cell), after.UserID
	}
	candidates := make([]Candidate, 0, PageSize)
	for areaKm2 := firstRingAreaKm2; len(candidates) < PageSize && ring.InnerKm < search.RadiusKm; areaKm2 *= ringAreaGrowth {
		ring.OuterKm = min(math.Sqrt(ring.InnerKm*ring.InnerKm+areaKm2/math.Pi), search.RadiusKm)
		cells, err := s.listRingCells(ctx, ring, areaKm2)
		if err != nil {
			return nil, err
		}
		ring.InnerKm = ring.OuterKm
		if after != nil {
			// Cells at exactly the cursor's distance that sort before its cell were on earlier pages.
			cells = cells[max(slices.Index(cells, after.Cell), 0):]
		}
		if len(cells) == 0 {
			continue
		}
		params.CellIds, params.RowLimit = convertIntegers[int32](cells), int32(PageSize-len(candidates))
		rows, err := s.DB.ListCandidatesInCells(ctx, params)
		if err != nil {
			return nil, err
		}
		for _, row := range rows {
			candidates = append(candidates, Candidate{UserID: row.UserID, Cell: geo.Cell(row.CellID)})
		}
	}
	return candidates, nil
}

// DeleteVacantCells removes the cells that every discoverable member has left from occupied_cells.
func (s *Service) DeleteVacantCells(ctx context.Context) error {
	return s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		if err := tx.LockOccupiedCells(ctx); err != nil {
			return err
		}
		return tx.DeleteVacantCells(ctx)
	})
}

// listRingCells returns the cells to probe in distance order: all of the first ring, the occupied ones of a later ring.
func (s *Service) listRingCells(ctx context.Context, ring geo.Ring, areaKm2 float64) ([]geo.Cell, error) {
	if areaKm2 <= firstRingAreaKm2 {
		return ring.SortCells(ring.ListCells()), nil
	}
	var params database.ListOccupiedCellsParams
	for _, cellRange := range ring.ListRanges() {
		params.FirstCellIds = append(params.FirstCellIds, int32(cellRange.First))
		params.LastCellIds = append(params.LastCellIds, int32(cellRange.Last))
	}
	cellIDs, err := s.DB.ListOccupiedCells(ctx, params)
	return ring.SortCells(convertIntegers[geo.Cell](cellIDs)), err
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

func convertIntegers[To, From ~int32](values []From) []To {
	converted := make([]To, len(values))
	for index, value := range values {
		converted[index] = To(value)
	}
	return converted
}
