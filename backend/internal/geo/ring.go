package geo

import (
	"cmp"
	"math"
	"slices"

	"isara/backend/internal/api"
)

// roundingMarginKm widens a ring when its cells are enumerated. SortCells then applies the exact bounds.
const roundingMarginKm = 0.001

// roundingMarginColumns keeps the cell that lies exactly on both ends of a range of 360 degrees.
const roundingMarginColumns = 1e-9

// Ring is the set of cells whose centre is at least InnerKm and less than OuterKm from Origin.
type Ring struct {
	Origin           api.Coordinates
	InnerKm, OuterKm float64
}

// ListCells covers the ring. It may repeat a cell, and may include cells just outside the ring.
func (r Ring) ListCells() []Cell {
	outerDeg := convertKmToDegrees(r.OuterKm + roundingMarginKm)
	innerDeg := convertKmToDegrees(max(r.InnerKm-roundingMarginKm, 0))
	var cells []Cell
	for row := findRow(r.Origin.Lat - outerDeg); row <= findRow(r.Origin.Lat+outerDeg); row++ {
		outerOffset, innerOffset := r.computeLongitudeOffset(row, outerDeg), r.computeLongitudeOffset(row, innerDeg)
		if innerOffset == 0 {
			cells = appendRowCells(cells, row, r.Origin.Lng-outerOffset, r.Origin.Lng+outerOffset)
			continue
		}
		cells = appendRowCells(cells, row, r.Origin.Lng-outerOffset, r.Origin.Lng-innerOffset)
		cells = appendRowCells(cells, row, r.Origin.Lng+innerOffset, r.Origin.Lng+outerOffset)
	}
	return cells
}

// SortCells returns those of cells that are in the ring, once each, ordered by distance and then by ID.
func (r Ring) SortCells(cells []Cell) []Cell {
	type measuredCell struct {
		cell       Cell
		distanceKm float64
	}
	measured := make([]measuredCell, 0, len(cells))
	for _, cell := range cells {
		if distanceKm := ComputeDistanceKm(r.Origin, cell.GetCenter()); distanceKm >= r.InnerKm && distanceKm < r.OuterKm {
			measured = append(measured, measuredCell{cell, distanceKm})
		}
	}
	slices.SortFunc(measured, func(first, second measuredCell) int {
		return cmp.Or(cmp.Compare(first.distanceKm, second.distanceKm), cmp.Compare(first.cell, second.cell))
	})
	sorted := make([]Cell, len(measured))
	for index, entry := range measured {
		sorted[index] = entry.cell
	}
	return slices.Compact(sorted)
}

// computeLongitudeOffset solves the haversine formula for the longitude at which a row is distanceDeg from Origin.
// It returns 0 if the whole row is farther, and 180 if the whole row is nearer.
func (r Ring) computeLongitudeOffset(row int, distanceDeg float64) float64 {
	lat := getRowLatitude(row)
	haversine := (computeHaversine(distanceDeg) - computeHaversine(lat-r.Origin.Lat)) / (computeCosine(lat) * computeCosine(r.Origin.Lat))
	return 2 * math.Asin(math.Sqrt(min(max(haversine, 0), 1))) / radiansPerDegree
}

// appendRowCells adds the cells of a row whose centre lies between two longitudes, wrapping at the antimeridian.
func appendRowCells(cells []Cell, row int, westLng, eastLng float64) []Cell {
	columnCount := countColumns(row)
	convertToColumn := func(lng float64) float64 { return (lng+180)/360*float64(columnCount) - 0.5 }
	firstColumn := int(math.Ceil(convertToColumn(westLng) - roundingMarginColumns))
	lastColumn := int(math.Floor(convertToColumn(eastLng) + roundingMarginColumns))
	for _, shift := range [...]int{-columnCount, 0, columnCount} {
		for column := max(firstColumn+shift, 0); column <= min(lastColumn+shift, columnCount-1); column++ {
			cells = append(cells, newCell(row, column))
		}
	}
	return cells
}

func convertKmToDegrees(distanceKm float64) float64 {
	return distanceKm / earthRadiusKm / radiansPerDegree
}
