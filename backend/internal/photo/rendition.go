package photo

import (
	"bytes"
	"image"

	"github.com/disintegration/imaging"
)

// Variant names one of the files that are stored for each photo.
type Variant string

// The variants.
const (
	VariantFull      Variant = "full"
	VariantThumbnail Variant = "thumbnail"
	VariantBlurred   Variant = "blurred"
)

var variants = []Variant{VariantFull, VariantThumbnail, VariantBlurred}

const (
	fullSidePixels      = 1600
	thumbnailSidePixels = 320
	// blurSidePixels discards the detail. A Gaussian blur would leave faces and text recoverable.
	blurSidePixels = 8
	jpegQuality    = 85
)

// Renditions holds the JPEG bytes of every Variant.
type Renditions map[Variant][]byte

// EncodeRenditions encodes an opaque image of at most fullSidePixels a side. The files hold no metadata.
func EncodeRenditions(picture image.Image) (Renditions, error) {
	thumbnail := imaging.Fit(picture, thumbnailSidePixels, thumbnailSidePixels, imaging.Linear)
	averaged := imaging.Fit(thumbnail, blurSidePixels, blurSidePixels, imaging.Box)
	blurred := imaging.Resize(averaged, thumbnail.Rect.Dx(), thumbnail.Rect.Dy(), imaging.BSpline)

	renditions := Renditions{}
	for variant, source := range map[Variant]image.Image{VariantFull: picture, VariantThumbnail: thumbnail, VariantBlurred: blurred} {
		var buffer bytes.Buffer
		if err := imaging.Encode(&buffer, source, imaging.JPEG, imaging.JPEGQuality(jpegQuality)); err != nil {
			return nil, err
		}
		renditions[variant] = buffer.Bytes()
	}
	return renditions, nil
}
