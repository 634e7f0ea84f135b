// Package portrait draws flat-style pictures of fictional people.
package portrait

import "image"

const (
	viewWidth  = 200
	viewHeight = 250

	white Color = 0xFFFFFF
	ink   Color = 0x22181A
	gold  Color = 0xE9B949
)

// The skin and hair colours.
const (
	SkinFair   Color = 0xF8DBC4
	SkinLight  Color = 0xEDBE9B
	SkinOlive  Color = 0xD9A577
	SkinTan    Color = 0xB97F58
	SkinBrown  Color = 0x9A6443
	SkinDeep   Color = 0x7A4A32
	HairBlack  Color = 0x22181A
	HairDark   Color = 0x3F2A22
	HairBrown  Color = 0x6B4226
	HairAuburn Color = 0x8A4524
	HairGinger Color = 0xC4622D
	HairBlond  Color = 0xDDB262
	HairGrey   Color = 0xA9ABB0
	HairPlum   Color = 0x6E3A68
)

// Feature is a set of optional details.
type Feature int

// The features.
const (
	Glasses Feature = 1 << iota
	Beard
	Stubble
	Freckles
	Earrings
	Lashes
)

// Appearance is what all pictures of one person share.
type Appearance struct {
	Skin      Color
	HairColor Color
	HairStyle HairStyle
	Features  Feature
}

var (
	clothingColors = []Color{0x146166, 0xE07A5F, 0x2F4470, 0xE9B44C, 0x23484D, 0x9C4A6B, 0xF3EDE2, 0x5B8C6A, 0xC8553D}
	tiltDegrees    = []float64{0, -4, 3, -2, 5}
	zoomFactors    = []float64{1.2, 1.06, 1.14, 1.02}
)

// Draw returns a 4:5 picture. variation selects the scene, clothes, pose and expression.
func Draw(appearance Appearance, variation, widthPixels int) image.Image {
	background := newCanvas(widthPixels)
	selectItem(scenes, variation)(background)

	zoom := selectItem(zoomFactors, variation)
	body := background.transform(point{100, 100}, zoom, zoom, 0, point{0, 12})
	head := body.transform(point{100, 135}, 1, 1, selectItem(tiltDegrees, variation), point{})

	drawBackHair(head, appearance)
	drawBody(body, appearance, selectItem(clothingColors, variation), selectItem(outfits, variation))
	drawFace(head, appearance, variation%3 == 1)
	drawFrontHair(head, appearance)
	drawAccessories(head, appearance)
	return background.picture
}

func selectItem[Item any](items []Item, variation int) Item {
	return items[variation%len(items)]
}

func (a Appearance) hasFeature(feature Feature) bool {
	return a.Features&feature != 0
}

func (a Appearance) getSkinShade() Color {
	return a.Skin.mixWith(0x6B2F14, 0.2)
}
