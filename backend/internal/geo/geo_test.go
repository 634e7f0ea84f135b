package geo

import (
	"math"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"isara/backend/internal/api"
)

// drawPosition favours the poles and the antimeridian.
func drawPosition(t *rapid.T) api.Coordinates {
	drawDegrees := func(limit float64, label string) float64 {
		return rapid.OneOf(
			rapid.Float64Range(-limit, limit), rapid.Float64Range(limit-0.5, limit), rapid.Float64Range(-limit, 0.5-limit),
		).Draw(t, label)
	}
	return api.Coordinates{Lat: drawDegrees(90, "lat"), Lng: drawDegrees(180, "lng")}
}

func TestDistanceFromMunichToBerlin(t *testing.T) {
	distanceKm := ComputeDistanceKm(api.Coordinates{Lat: 48.1374, Lng: 11.5755}, api.Coordinates{Lat: 52.5200, Lng: 13.4050})

	assert.InDelta(t, 504.3, distanceKm, 0.5)
}

func TestCellsAreJustUnderOneKilometreApart(t *testing.T) {
	for _, lat := range []float64{0, 48.1374, -70} {
		cell := SnapToGrid(api.Coordinates{Lat: lat, Lng: 11.5755})

		assert.InDelta(t, 0.99, ComputeDistanceKm(cell.GetCenter(), (cell+1).GetCenter()), 0.005)
	}
}

func TestSnappingMovesAPositionByLessThanOneCell(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		position := drawPosition(t)

		require.Less(t, ComputeDistanceKm(position, SnapToGrid(position).GetCenter()), 0.99)
	})
}

func TestCenterSnapsToItsOwnCell(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		cell := SnapToGrid(drawPosition(t))

		require.Equal(t, cell, SnapToGrid(cell.GetCenter()))
	})
}

func TestRingHoldsEveryCellWithinItsBounds(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		innerKm := rapid.Float64Range(0, 8).Draw(t, "innerKm")
		ring := Ring{Origin: SnapToGrid(drawPosition(t)).GetCenter(), InnerKm: innerKm, OuterKm: innerKm + rapid.Float64Range(0, 4).Draw(t, "widthKm")}
		const searchedCellCount = 60
		var nearbyCells []Cell
		originRow := findRow(ring.Origin.Lat)
		for row := max(originRow-14, 0); row <= min(originRow+14, rowCount-1); row++ {
			columnCount := countColumns(row)
			originColumn := int(math.Floor((ring.Origin.Lng + 180) / 360 * float64(columnCount)))
			for offset := -searchedCellCount; offset <= searchedCellCount; offset++ {
				nearbyCells = append(nearbyCells, newCell(row, (originColumn+offset+searchedCellCount*columnCount)%columnCount))
			}
		}

		require.True(t, slices.Equal(ring.SortCells(nearbyCells), ring.SortCells(ring.ListCells())))
	})
}

func TestRingAroundAPoleHoldsTheOppositeCell(t *testing.T) {
	ring := Ring{Origin: newCell(3, 14).GetCenter(), OuterKm: 8}

	require.Contains(t, ring.ListCells(), newCell(3, 3))
}
