package portrait

import (
	"image"
	"image/color"
	"image/draw"
	"math"

	"golang.org/x/image/vector"
)

// Color is 0xRRGGBB.
type Color uint32

func (c Color) withAlpha(alpha float64) color.NRGBA {
	return color.NRGBA{R: uint8(c >> 16), G: uint8(c >> 8), B: uint8(c), A: uint8(alpha * 255)}
}

// RGBA implements color.Color.
func (c Color) RGBA() (r, g, b, a uint32) {
	return c.withAlpha(1).RGBA()
}

func (c Color) mixWith(other Color, ratio float64) (mixed Color) {
	for _, shift := range []int{0, 8, 16} {
		mixed |= Color(float64(c>>shift&0xFF)*(1-ratio)+float64(other>>shift&0xFF)*ratio) << shift
	}
	return mixed
}

// canvas draws in a coordinate system of viewWidth by viewHeight.
type canvas struct {
	picture *image.RGBA
	// toPixels maps a drawing coordinate to the picture.
	toPixels func(point) point
}

func newCanvas(widthPixels int) canvas {
	scale := float64(widthPixels) / viewWidth
	return canvas{
		picture:  image.NewRGBA(image.Rect(0, 0, widthPixels, int(scale*viewHeight))),
		toPixels: func(p point) point { return point{p.x * scale, p.y * scale} },
	}
}

// transform returns a canvas on the same picture that scales and rotates about pivot, and then shifts.
func (c canvas) transform(pivot point, scaleX, scaleY, degrees float64, shift point) canvas {
	sin, cos := math.Sincos(degrees * math.Pi / 180)
	return canvas{picture: c.picture, toPixels: func(p point) point {
		x, y := (p.x-pivot.x)*scaleX, (p.y-pivot.y)*scaleY
		return c.toPixels(point{pivot.x + shift.x + x*cos - y*sin, pivot.y + shift.y + x*sin + y*cos})
	}}
}

// listSides returns the canvas and its mirror image, for the features that come in pairs.
func (c canvas) listSides() []canvas {
	return []canvas{c, c.transform(point{viewWidth / 2, 0}, -1, 1, 0, point{})}
}

func (c canvas) fillGradient(top, bottom Color) {
	bounds := c.picture.Rect
	for y := range bounds.Dy() {
		rowColor := top.mixWith(bottom, float64(y)/float64(bounds.Dy()))
		draw.Draw(c.picture, image.Rect(0, y, bounds.Dx(), y+1), image.NewUniform(rowColor), image.Point{}, draw.Src)
	}
}

func (c canvas) fillPath(paint color.Color, data string) {
	c.fillOutlines(paint, parsePath(data)...)
}

func (c canvas) fillEllipse(paint color.Color, x, y, radiusX, radiusY float64) {
	c.fillOutlines(paint, buildEllipse(point{x, y}, radiusX, radiusY))
}

func (c canvas) fillCircle(paint color.Color, x, y, radius float64) {
	c.fillEllipse(paint, x, y, radius, radius)
}

func (c canvas) strokePath(paint color.Color, width float64, data string) {
	for _, line := range parsePath(data) {
		c.fillOutlines(paint, buildStroke(line, width)...)
	}
}

// fillOutlines rasterizes only the bounding box, since most shapes are small.
func (c canvas) fillOutlines(paint color.Color, outlines ...polyline) {
	var bounds image.Rectangle
	for _, outline := range outlines {
		for index, vertex := range outline {
			outline[index] = c.toPixels(vertex)
			x, y := int(outline[index].x), int(outline[index].y)
			bounds = bounds.Union(image.Rect(x-1, y-1, x+2, y+2))
		}
	}
	bounds = bounds.Intersect(c.picture.Rect)
	rasterizer := vector.NewRasterizer(bounds.Dx(), bounds.Dy())
	for _, outline := range outlines {
		for index, vertex := range outline {
			x, y := float32(vertex.x)-float32(bounds.Min.X), float32(vertex.y)-float32(bounds.Min.Y)
			if index == 0 {
				rasterizer.MoveTo(x, y)
			} else {
				rasterizer.LineTo(x, y)
			}
		}
		rasterizer.ClosePath()
	}
	rasterizer.Draw(c.picture, bounds, image.NewUniform(paint), image.Point{})
}
