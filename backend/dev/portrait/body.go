package portrait

import "fmt"

// outfit draws the details of a garment over the torso and neck.
type outfit func(c canvas, cloth Color)

var outfits = []outfit{drawCrewNeck, drawJacket, drawStripes, drawCollar, drawRollNeck, drawHoodie, drawNecklace}

func drawBody(c canvas, appearance Appearance, cloth Color, drawOutfit outfit) {
	c.fillPath(cloth, "M24 270l2-68c2-32 26-46 56-50h36c30 4 54 18 56 50l2 68z")
	for _, side := range c.listSides() {
		side.strokePath(cloth.mixWith(ink, 0.16), 1.6, "M54 208q-2 24-1 56")
	}
	c.fillPath(appearance.getSkinShade(), "M87 124h26v20q0 7 6 8c-2 22-36 22-38 0q6-1 6-8z")
	drawOutfit(c, cloth)
}

func drawCrewNeck(c canvas, cloth Color) {
	c.strokePath(cloth.mixWith(ink, 0.2), 4, "M80 153.5c3 21 37 21 40 0")
}

func drawJacket(c canvas, cloth Color) {
	c.fillPath(Color(0xFBF8F2), "M80 152c3 21 37 21 40 0l2 118H78z")
	for _, side := range c.listSides() {
		side.fillPath(cloth.mixWith(ink, 0.2), "M82 150l-14 6-3 20 9 3-5 7 13 34z")
	}
}

func drawStripes(c canvas, cloth Color) {
	stripe := cloth.mixWith(white, 0.75)
	c.strokePath(stripe, 3, "M39 176q61 10 122 0M30 191q70 10 140 0")
	for y := 206; y < viewHeight; y += 15 {
		c.strokePath(stripe, 3, fmt.Sprintf("M27.5 %dq72.5 10 145 0", y))
	}
}

func drawCollar(c canvas, cloth Color) {
	for _, side := range c.listSides() {
		side.fillPath(cloth.mixWith(white, 0.4), "M85 146l15 22-13 12-13-25z")
	}
	for y := 182.0; y < viewHeight; y += 17 {
		c.fillCircle(cloth.mixWith(ink, 0.35), 100, y, 1.6)
	}
}

func drawRollNeck(c canvas, cloth Color) {
	c.fillPath(cloth, "M78 152h44v22H78z")
	c.fillPath(cloth.mixWith(ink, 0.16), "M84 138q16 8 32 0l3 19q-19 10-38 0z")
}

func drawHoodie(c canvas, cloth Color) {
	c.strokePath(cloth.mixWith(ink, 0.18), 11, "M78 150c-2 28 46 28 44 0")
	c.strokePath(Color(0xFBF8F2), 1.8, "M91 173v26M109 173v22")
}

func drawNecklace(c canvas, _ Color) {
	c.strokePath(gold, 1.1, "M84 151q4 22 16 30 12-8 16-30")
	c.fillCircle(gold, 100, 183, 3)
}
