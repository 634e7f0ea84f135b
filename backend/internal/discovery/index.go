package discovery

import (
	"bytes"
	"iter"
	"math"
	"slices"

	"github.com/google/uuid"

	"isara/backend/internal/database"
	"isara/backend/internal/geo"
)

const (
	// firstRingAreaKm2 covers the viewer's own cell, which fills most pages in a city.
	firstRingAreaKm2 = 1.0
	ringAreaGrowth   = 8
)

// indexEntry holds no pointer, so the garbage collector does not scan the index.
type indexEntry struct {
	userID                                     uuid.UUID
	entryID                                    int32
	genderBit, shownGenderBits, minAge, maxAge uint8
	// birthTime is the date of birth in Unix seconds.
	birthTime int64
}

// memberIndex holds the discoverable members by grid cell. It is not safe for concurrent use.
type memberIndex struct {
	// entriesByCell has no empty slice, and each slice is sorted by user ID.
	entriesByCell map[geo.Cell][]indexEntry
	cellByEntryID map[int32]geo.Cell
}

func newMemberIndex() memberIndex {
	return memberIndex{entriesByCell: map[geo.Cell][]indexEntry{}, cellByEntryID: map[int32]geo.Cell{}}
}

// applyRow replaces the member's entry, or only deletes it if row has no cell.
func (m memberIndex) applyRow(row database.ListIndexRowsRow) {
	m.deleteEntry(row.EntryID)
	if row.CellID == nil || row.DateOfBirth == nil {
		return
	}
	cell := geo.Cell(*row.CellID)
	position, _ := findEntry(m.entriesByCell[cell], row.UserID)
	m.entriesByCell[cell] = slices.Insert(m.entriesByCell[cell], position, indexEntry{
		userID:          row.UserID,
		entryID:         row.EntryID,
		birthTime:       row.DateOfBirth.Unix(),
		genderBit:       uint8(row.GenderBit),
		shownGenderBits: uint8(row.ShownGenderBits),
		minAge:          uint8(row.MinAge),
		maxAge:          uint8(row.MaxAge),
	})
	m.cellByEntryID[row.EntryID] = cell
}

func (m memberIndex) deleteEntry(entryID int32) {
	cell, isPresent := m.cellByEntryID[entryID]
	if !isPresent {
		return
	}
	delete(m.cellByEntryID, entryID)
	m.entriesByCell[cell] = slices.DeleteFunc(m.entriesByCell[cell], func(entry indexEntry) bool { return entry.entryID == entryID })
	if len(m.entriesByCell[cell]) == 0 {
		delete(m.entriesByCell, cell)
	}
}

func (m memberIndex) listCandidates(search Search, after *Candidate) []Candidate {
	isExcluded := make(map[uuid.UUID]bool, len(search.excludedIDs))
	for _, id := range search.excludedIDs {
		isExcluded[id] = true
	}
	candidates := make([]Candidate, 0, PageSize)
	for cell := range m.iterateCells(search, after) {
		for _, entry := range m.listEntriesAfter(cell, after) {
			if !search.Filter.matchesEntry(entry) || isExcluded[entry.userID] {
				continue
			}
			candidates = append(candidates, Candidate{UserID: entry.userID, Cell: cell})
			if len(candidates) == PageSize {
				return candidates
			}
		}
	}
	return candidates
}

// iterateCells yields the occupied cells within the radius in distance order, starting at the cell of after.
// It sorts one widening ring at a time, so a page that fills early does not pay for the whole radius.
func (m memberIndex) iterateCells(search Search, after *Candidate) iter.Seq[geo.Cell] {
	return func(yield func(geo.Cell) bool) {
		ring := geo.Ring{Origin: search.Origin.GetCenter()}
		if after != nil {
			ring.InnerKm = geo.ComputeDistanceKm(ring.Origin, after.Cell.GetCenter())
		}
		for areaKm2 := firstRingAreaKm2; ring.InnerKm < search.RadiusKm; areaKm2 *= ringAreaGrowth {
			ring.OuterKm = min(math.Sqrt(ring.InnerKm*ring.InnerKm+areaKm2/math.Pi), search.RadiusKm)
			// The cell of after marks the position even if it has become vacant.
			cells := ring.SortCells(slices.DeleteFunc(ring.ListCells(), func(cell geo.Cell) bool {
				return m.entriesByCell[cell] == nil && (after == nil || cell != after.Cell)
			}))
			if after != nil {
				// Cells at exactly the cursor's distance that sort before its cell were on earlier pages.
				cells = cells[max(slices.Index(cells, after.Cell), 0):]
			}
			for _, cell := range cells {
				if !yield(cell) {
					return
				}
			}
			ring.InnerKm = ring.OuterKm
		}
	}
}

// listEntriesAfter returns the entries of cell, without those up to after if it is in that cell.
func (m memberIndex) listEntriesAfter(cell geo.Cell, after *Candidate) []indexEntry {
	entries := m.entriesByCell[cell]
	if after == nil || after.Cell != cell {
		return entries
	}
	position, isFound := findEntry(entries, after.UserID)
	if isFound {
		position++
	}
	return entries[position:]
}

func findEntry(entries []indexEntry, userID uuid.UUID) (position int, isFound bool) {
	return slices.BinarySearchFunc(entries, userID, func(entry indexEntry, id uuid.UUID) int {
		return bytes.Compare(entry.userID[:], id[:])
	})
}

// matchesEntry applies the preferences in both directions.
func (f *Filter) matchesEntry(entry indexEntry) bool {
	return int32(entry.genderBit)&f.ShownGenderBits != 0 && int32(entry.shownGenderBits)&f.ViewerGenderBit != 0 &&
		int32(entry.minAge) <= f.ViewerAge && f.ViewerAge <= int32(entry.maxAge) &&
		f.BornAfter.Unix() < entry.birthTime && entry.birthTime <= f.BornBy.Unix()
}
