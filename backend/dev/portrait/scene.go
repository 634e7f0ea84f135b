package portrait

// scenes has a prime length, so that a scene meets every outfit and pose.
var scenes = []func(canvas){
	newStudio(0xFBDDBE, 0xF2B48C), drawMountains, drawCafe, newStudio(0xC5E8E4, 0x86C5C0), drawPark, drawSkyline,
	newStudio(0xE3DAF3, 0xB9A9DE), drawLake, newStudio(0xFBDCDC, 0xF0A9AE), drawPlants, newStudio(0xFCEFC7, 0xF3CF7E),
}

func newStudio(top, bottom Color) func(canvas) {
	return func(c canvas) {
		c.fillGradient(top, bottom)
		c.fillCircle(white.withAlpha(0.25), 100, 112, 84)
	}
}

func drawMountains(c canvas) {
	c.fillGradient(0xB5DCF0, 0xF4F6EC)
	c.fillCircle(Color(0xFFF6D8), 170, 34, 15)
	c.fillPath(Color(0x93AFC8), "M0 112l26-44 40 60 50-30 28 18 32-42 24 36v140H0z")
	c.fillPath(white, "M26 68l13 20-8-3-5 7-5-8-6 3zM176 74l12 18-7-2-5 6-5-7-7 2z")
	c.fillPath(Color(0x86B795), "M0 156q50-26 104 0 50-20 96-10v104H0z")
	c.fillPath(Color(0x679F7C), "M0 190q90-30 200-6v66H0z")
}

func drawCafe(c canvas) {
	c.fillGradient(0xF3D9B9, 0xE3B68C)
	c.fillPath(Color(0xC08A5F), "M0 168h200v82H0z")
	for _, side := range c.listSides() {
		side.fillCircle(Color(0xFFF6D8), 24, 52, 5)
		side.fillCircle(white.withAlpha(0.22), 24, 52, 22)
		side.strokePath(Color(0x23484D), 1, "M24 0v36")
		side.fillPath(Color(0x23484D), "M9 51c0-22 30-22 30 0z")
	}
	c.strokePath(Color(0x9A6A45), 3, "M0 132h36M164 132h36")
	c.fillPath(white, "M8 119h14c0 15-14 15-14 0zM172 119h14c0 15-14 15-14 0z")
}

func drawPark(c canvas) {
	c.fillGradient(0xE6F3DA, 0xC4E2BC)
	c.fillPath(Color(0x9FCB93), "M0 166q100-22 200 0v84H0z")
	c.strokePath(Color(0x9A7B5C), 5, "M16 90v76M186 100v66")
	c.fillCircle(Color(0x8FC392), 8, 66, 36)
	c.fillCircle(Color(0x77B283), 24, 92, 22)
	c.fillCircle(Color(0xA5CF94), 196, 72, 32)
	c.fillCircle(Color(0x86BB88), 180, 100, 21)
}

func drawSkyline(c canvas) {
	const silhouette Color = 0xB57C93
	c.fillGradient(0xF6B7A5, 0xFDE9BF)
	c.fillCircle(Color(0xFFF3D0), 172, 112, 20)
	c.fillPath(silhouette, "M0 150h6V96h13v40h5V96h13v50l20-8v12h96v-14l10-10 10 10v8h8v-24l5-22 5 22v26h9v104H0z")
	for _, x := range []float64{12.5, 30.5} {
		c.fillEllipse(Color(0x7FA79B), x, 93, 7, 8)
	}
	c.strokePath(Color(0x7FA79B), 1.2, "M12.5 86v-6M30.5 86v-6")
}

func drawLake(c canvas) {
	c.fillGradient(0xCDE9F5, 0xFFF4E0)
	c.strokePath(white, 9, "M10 44h26M18 37h10M166 66h26M174 59h9")
	c.fillPath(Color(0xA9C7C4), "M0 134q30-26 70-4 70-22 130-6v20H0z")
	c.fillPath(Color(0x74B9CC), "M0 140h200v110H0z")
	c.fillPath(white, "M178 118v26h-15zM180 124l10 20h-10z")
	c.strokePath(Color(0xC3E4EE), 1.4, "M8 154h18M20 166h14M168 160h22")
}

func drawPlants(c canvas) {
	c.fillGradient(0xF8EBDD, 0xEBCDB4)
	c.fillPath(Color(0xF0C3A4), "M26 250V96c0-98 148-98 148 0v154z")
	for _, side := range c.listSides() {
		side.fillPath(Color(0x5E9C7C), "M4 196C-8 150 0 116 18 96c14 32 6 68-14 100z")
		side.fillPath(Color(0x3F7F66), "M2 204c4-36 18-58 42-68 0 30-16 54-42 68z")
	}
}
