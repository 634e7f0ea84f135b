// Package geo implements the grid to which members' positions are snapped.
package geo

import (
	"math"

	"isara/backend/internal/api"
)

const (
	earthRadiusKm    = 6371.0
	radiansPerDegree = math.Pi / 180
	// rowCount makes a row 990 m high. Stored cell IDs depend on it and on columnBits.
	rowCount     = 20224
	rowHeightDeg = 180.0 / rowCount
	columnBits   = 16
)

// Cell identifies a grid square as row<<columnBits | column, so the cells of a row are consecutive.
type Cell int32

// SnapToGrid returns the cell that contains valid coordinates.
func SnapToGrid(position api.Coordinates) Cell {
	row := findRow(position.Lat)
	columnCount := countColumns(row)
	return newCell(row, int((position.Lng+180)/360*float64(columnCount))%columnCount)
}

// GetCenter returns the snapped position that stands for every position in the cell.
func (c Cell) GetCenter() api.Coordinates {
	row, column := int(c>>columnBits), int(c&(1<<columnBits-1))
	return api.Coordinates{Lat: getRowLatitude(row), Lng: (float64(column)+0.5)*360/float64(countColumns(row)) - 180}
}

// ComputeDistanceKm returns the haversine distance.
func ComputeDistanceKm(from, to api.Coordinates) float64 {
	haversine := computeHaversine(to.Lat-from.Lat) + computeCosine(from.Lat)*computeCosine(to.Lat)*computeHaversine(to.Lng-from.Lng)
	return 2 * earthRadiusKm * math.Asin(math.Sqrt(min(haversine, 1)))
}

func newCell(row, column int) Cell {
	return Cell(row<<columnBits | column)
}

func findRow(lat float64) int {
	return min(max(int((lat+90)/rowHeightDeg), 0), rowCount-1)
}

func getRowLatitude(row int) float64 {
	return (float64(row)+0.5)*rowHeightDeg - 90
}

// countColumns shrinks towards the poles, so that a cell is as wide as it is high at every latitude.
func countColumns(row int) int {
	return int(math.Ceil(360 * computeCosine(getRowLatitude(row)) / rowHeightDeg))
}

func computeHaversine(degrees float64) float64 {
	sine := math.Sin(degrees * radiansPerDegree / 2)
	return sine * sine
}

func computeCosine(degrees float64) float64 {
	return math.Cos(degrees * radiansPerDegree)
}
