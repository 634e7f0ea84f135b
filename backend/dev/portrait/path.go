package portrait

import (
	"math"
	"regexp"
	"strconv"
	"unicode"
)

const curveSegmentCount = 14

type point struct{ x, y float64 }

// polyline is one flattened subpath.
type polyline []point

var (
	commandPattern = regexp.MustCompile(`([A-Za-z])([^A-Za-z]*)`)
	numberPattern  = regexp.MustCompile(`-?\d*\.?\d+`)
	argumentCounts = map[rune]int{'m': 2, 'l': 2, 'h': 1, 'v': 1, 'q': 4, 's': 4, 'c': 6}
)

// parsePath flattens SVG path data with the commands M, L, H, V, Q, S, C and Z.
func parsePath(data string) []polyline {
	var builder pathBuilder
	for _, match := range commandPattern.FindAllStringSubmatch(data, -1) {
		command := rune(match[1][0])
		var numbers []float64
		for _, text := range numberPattern.FindAllString(match[2], -1) {
			number, _ := strconv.ParseFloat(text, 64) // numberPattern admits only valid numbers.
			numbers = append(numbers, number)
		}
		for count := argumentCounts[unicode.ToLower(command)]; len(numbers) > 0; numbers = numbers[count:] {
			builder.applyCommand(command, numbers[:count])
		}
	}
	return builder.polylines
}

type pathBuilder struct {
	polylines            []polyline
	current, lastControl point
}

func (b *pathBuilder) applyCommand(command rune, numbers []float64) {
	var origin point
	if unicode.IsLower(command) {
		origin = b.current
	}
	getPoint := func(index int) point { return point{origin.x + numbers[2*index], origin.y + numbers[2*index+1]} }
	switch unicode.ToLower(command) {
	case 'm':
		b.polylines = append(b.polylines, nil)
		b.addPoint(getPoint(0))
	case 'l':
		b.addPoint(getPoint(0))
	case 'h':
		b.addPoint(point{origin.x + numbers[0], b.current.y})
	case 'v':
		b.addPoint(point{b.current.x, origin.y + numbers[0]})
	case 'q':
		b.addCurve(interpolate(b.current, getPoint(0), 2.0/3), interpolate(getPoint(1), getPoint(0), 2.0/3), getPoint(1))
	case 's':
		b.addCurve(interpolate(b.lastControl, b.current, 2), getPoint(0), getPoint(1))
	case 'c':
		b.addCurve(getPoint(0), getPoint(1), getPoint(2))
	}
}

func (b *pathBuilder) addPoint(next point) {
	last := len(b.polylines) - 1
	b.polylines[last] = append(b.polylines[last], next)
	b.current, b.lastControl = next, next
}

func (b *pathBuilder) addCurve(firstControl, secondControl, end point) {
	start := b.current
	for step := 1; step <= curveSegmentCount; step++ {
		t := float64(step) / curveSegmentCount
		middle := interpolate(firstControl, secondControl, t)
		b.addPoint(interpolate(
			interpolate(interpolate(start, firstControl, t), middle, t),
			interpolate(middle, interpolate(secondControl, end, t), t), t))
	}
	b.lastControl = secondControl
}

func interpolate(from, to point, t float64) point {
	return point{from.x + (to.x-from.x)*t, from.y + (to.y-from.y)*t}
}

// buildEllipse returns a closed outline that runs clockwise on screen.
func buildEllipse(center point, radiusX, radiusY float64) polyline {
	outline := make(polyline, 13+int(3*radiusX))
	for index := range outline {
		sin, cos := math.Sincos(2 * math.Pi * float64(index) / float64(len(outline)-1))
		outline[index] = point{center.x + radiusX*cos, center.y + radiusY*sin}
	}
	return outline
}

// buildStroke returns outlines of one winding direction, whose union is the line with round joins and caps.
func buildStroke(line polyline, width float64) (outlines []polyline) {
	for index, end := range line {
		outlines = append(outlines, buildEllipse(end, width/2, width/2))
		if index == 0 {
			continue
		}
		start := line[index-1]
		sin, cos := math.Sincos(math.Atan2(end.y-start.y, end.x-start.x))
		dx, dy := sin*width/2, -cos*width/2
		outlines = append(outlines, polyline{
			{start.x + dx, start.y + dy}, {end.x + dx, end.y + dy}, {end.x - dx, end.y - dy}, {start.x - dx, start.y - dy},
		})
	}
	return outlines
}
