package portrait

import "math"

// HairStyle selects a drawing from hairStyles.
type HairStyle int

// The hair styles.
const (
	Short HairStyle = iota
	Quiff
	Buzz
	ShortCurls
	Swept
	Long
	Waves
	Bob
	Bun
	Ponytail
	Afro
)

const (
	sideFringe   = "M62 94C56 52 78 36 102 37c26 1 42 20 36 57-4-14-8-24-22-34-10 14-34 18-48 22z"
	centreFringe = "M62 96C55 54 76 36 100 36s45 18 38 60c-4-18-22-22-38-40-16 18-34 22-38 40z"
	roundFringe  = "M63 92C57 56 76 39 100 39s43 17 37 53c-4-20-16-30-37-30s-33 10-37 30z"
)

// curlArc is a row of circles along an ellipse around the head. Its angles run clockwise from the right.
type curlArc struct {
	radiusX, radiusY, startDegrees, endDegrees, curlRadius float64
}

var hairStyles = map[HairStyle]struct {
	back, front           string
	backCurls, frontCurls curlArc
}{
	Short: {front: "M63 90C55 54 74 35 100 35s45 19 37 55c-3-6-4-14-7-22-18 3-42 3-60 0-3 8-4 16-7 22z"},
	Quiff: {front: "M63 92c-5-16-6-34 5-43 2-16 28-26 50-19 8 2 14 0 17-3 2 8 1 14-2 19 10 10 8 30 4 46-3-8-4-18-9-26-16 5-38 3-54-2-6 8-8 18-11 28z"},
	Buzz:  {front: "M64 90C60 58 76 42 100 42s40 16 36 48c-3-8-4-16-9-24-16-4-38-4-54 0-5 8-6 16-9 24z"},
	Swept: {front: "M63 94C50 62 66 34 96 33c30-4 54 20 41 61-3-8-5-16-6-24-14 6-36 4-50-8-10 8-15 18-18 32z"},
	Long:  {back: "M54 92C50 46 74 28 100 28s50 18 46 64c-1 26 8 50 4 78H50c-4-28 5-52 4-78z", front: sideFringe},
	Waves: {
		back:  "M100 28c28 0 48 18 48 52 0 14 12 20 9 34-2 10 8 18 5 32-2 12-12 22-24 24H62c-12-2-22-12-24-24-3-14 7-22 5-32-3-14 9-20 9-34 0-34 20-52 48-52z",
		front: centreFringe,
	},
	Bob: {
		back:  "M52 90C50 48 72 31 100 31s50 17 48 59c0 16 6 30-2 42-8 8-84 8-92 0-8-12-2-26-2-42z",
		front: "M61 98C55 54 76 36 100 36s45 18 39 62c-4-6-6-12-7-21-20 2-44 2-64 0-1 9-3 15-7 21z",
	},
	Bun:        {back: "M82 34c0-24 36-24 36 0s-36 24-36 0z", front: centreFringe},
	Ponytail:   {back: "M116 44c22-16 44 2 40 34-2 20 10 40-2 62-4 7-10 10-16 12 6-20-8-34-6-60z", front: sideFringe},
	ShortCurls: {front: roundFringe, frontCurls: curlArc{30, 32, 190, 350, 11}},
	Afro:       {back: "M54 84c0-66 92-66 92 0 0 56-92 56-92 0z", front: roundFringe, backCurls: curlArc{44, 45, 130, 410, 15}},
}

func drawBackHair(c canvas, appearance Appearance) {
	style := hairStyles[appearance.HairStyle]
	shade := appearance.HairColor.mixWith(ink, 0.12)
	c.fillPath(shade, style.back)
	drawCurls(c, shade, style.backCurls)
}

func drawFrontHair(c canvas, appearance Appearance) {
	style := hairStyles[appearance.HairStyle]
	c.fillPath(appearance.HairColor, style.front)
	drawCurls(c, appearance.HairColor, style.frontCurls)
}

func drawCurls(c canvas, hairColor Color, arc curlArc) {
	const stepDegrees = 20
	for degrees := arc.startDegrees; arc.curlRadius > 0 && degrees <= arc.endDegrees; degrees += stepDegrees {
		sin, cos := math.Sincos(degrees * math.Pi / 180)
		c.fillCircle(hairColor, 100+arc.radiusX*cos, 78+arc.radiusY*sin, arc.curlRadius)
	}
}
