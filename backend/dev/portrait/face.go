package portrait

const (
	blush Color = 0xE2766B
	lips  Color = 0x7E2428

	beardOutline = "M65 96c2 10 6 16 13 18 6-3 14-3 22-2 8-1 16-1 22 2 7-2 11-8 13-18 2 30-14 47-35 47s-37-17-35-47z"
	jawOutline   = "M65 98c2 9 6 14 13 16 6-2 14-2 22-1 8-1 16-1 22 1 7-2 11-7 13-16 0 24-17 40-35 40s-35-16-35-40z"
)

func drawFace(c canvas, appearance Appearance, isLaughing bool) {
	shade := appearance.getSkinShade()
	for _, side := range c.listSides() {
		side.fillEllipse(shade, 64, 97, 6, 8)
	}
	c.fillPath(appearance.Skin, "M65 84c0-26 15-38 35-38s35 12 35 38v14c0 24-17 40-35 40s-35-16-35-40z")
	for _, side := range c.listSides() {
		side.fillCircle(blush.withAlpha(0.22), 77, 109, 6)
		side.strokePath(appearance.HairColor.mixWith(ink, 0.35), 2.2, "M77 87q7-4 14-1")
		side.fillEllipse(ink, 85, 97, 3.2, 3.8)
		if appearance.hasFeature(Lashes) {
			side.strokePath(ink, 1.2, "M83 95l-3.4-1.6")
		}
		if appearance.hasFeature(Freckles) {
			for _, freckle := range []point{{76, 106}, {81, 108}, {86, 106}, {78, 111}, {84, 111}} {
				side.fillCircle(HairAuburn.withAlpha(0.45), freckle.x, freckle.y, 0.8)
			}
		}
	}
	c.fillCircle(white, 86, 95.6, 1)
	c.fillCircle(white, 116, 95.6, 1)
	if appearance.hasFeature(Stubble) {
		c.fillPath(appearance.HairColor.withAlpha(0.22), jawOutline)
	}
	if appearance.hasFeature(Beard) {
		c.fillPath(appearance.HairColor, beardOutline)
		c.fillPath(appearance.Skin, "M86 118q14-4 28 0c0 15-28 15-28 0z")
	}
	c.strokePath(shade.mixWith(ink, 0.08), 2, "M96.5 108q3.5 3 7 0")
	drawMouth(c, appearance.Skin.mixWith(lips, 0.85), isLaughing)
}

func drawMouth(c canvas, lipColor Color, isOpen bool) {
	if !isOpen {
		c.strokePath(lipColor, 2.4, "M90.5 119q9.5 8 19 0")
		return
	}
	c.fillPath(lipColor.mixWith(ink, 0.3), "M89 117.5q11 1.5 22 0c-1 13-21 13-22 0z")
	c.fillPath(white, "M90.8 118.8q9.2 1.2 18.4 0c-1 5.4-17.4 5.4-18.4 0z")
}

func drawAccessories(c canvas, appearance Appearance) {
	for _, side := range c.listSides() {
		if appearance.hasFeature(Earrings) {
			side.fillOutlines(gold, buildStroke(buildEllipse(point{63, 109}, 4, 5), 1.5)...)
		}
		if appearance.hasFeature(Glasses) {
			side.fillEllipse(white.withAlpha(0.16), 84, 97.5, 11.5, 10)
			side.fillOutlines(ink, buildStroke(buildEllipse(point{84, 97.5}, 11.5, 10), 1.6)...)
			side.strokePath(ink, 1.6, "M95.5 96q2-2 4.5-2M72.5 95l-7-2")
		}
	}
}
