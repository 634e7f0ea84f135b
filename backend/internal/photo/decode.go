package photo

import (
	"context"
	"image"
	"image/color"
	"io"
	"os"
	"time"

	"github.com/bep/imagemeta"
	"github.com/disintegration/imaging"

	"isara/backend/internal/apperror"
)

const (
	maxPixelCount = 25_000_000
	maxSidePixels = 16_384
	// decodeTimeout stops a progressive JPEG with thousands of scans from occupying the queue.
	decodeTimeout = 30 * time.Second
)

var (
	errUnsupportedFormat = apperror.New(apperror.Invalid, "photo_unsupported_format", "photo content is neither JPEG nor PNG")
	errDamaged           = apperror.New(apperror.Invalid, "photo_damaged", "photo data is truncated or malformed")
	// errDecodeTimeout is retryable, since an overloaded server also causes it.
	errDecodeTimeout = apperror.New(apperror.Unavailable, "unavailable", "decode exceeded decodeTimeout %s", decodeTimeout)

	// supportedFormats is narrower than what image.Decode reads: imaging also registers GIF, TIFF and BMP.
	supportedFormats = map[string]imagemeta.ImageFormat{"jpeg": imagemeta.JPEG, "png": imagemeta.PNG}

	// uprightTransforms is indexed by the EXIF orientation. imaging rotates counter-clockwise.
	uprightTransforms = map[uint16]func(image.Image) *image.NRGBA{
		2: imaging.FlipH,
		3: imaging.Rotate180,
		4: imaging.FlipV,
		5: imaging.Transpose,
		6: imaging.Rotate270,
		7: imaging.Transverse,
		8: imaging.Rotate90,
	}
)

func (s *Service) processUpload(ctx context.Context, file *os.File) (renditions Renditions, err error) {
	format, pixelCount, err := inspectHeader(file)
	if err != nil {
		return nil, err
	}
	err = s.decodeQueue.runDecode(ctx, pixelCount, func() error {
		picture, err := decodeUpright(ctx, file, format)
		if err == nil {
			renditions, err = EncodeRenditions(picture)
		}
		return err
	})
	return renditions, err
}

// inspectHeader checks the format and dimensions without decoding any pixel.
func inspectHeader(file *os.File) (format imagemeta.ImageFormat, pixelCount int64, err error) {
	header, formatName, err := image.DecodeConfig(readFromStart(file))
	format, isSupported := supportedFormats[formatName]
	if !isSupported {
		return 0, 0, errUnsupportedFormat
	}
	pixelCount = int64(header.Width) * int64(header.Height)
	if err != nil || pixelCount == 0 {
		return 0, 0, errDamaged
	}
	if pixelCount > maxPixelCount || max(header.Width, header.Height) > maxSidePixels {
		return 0, 0, apperror.New(apperror.TooLarge, "photo_too_many_pixels",
			"photo dimensions %dx%d exceed maxPixelCount %d or maxSidePixels %d", header.Width, header.Height, maxPixelCount, maxSidePixels)
	}
	return format, pixelCount, nil
}

// decodeUpright returns an opaque, upright image that fits fullSidePixels.
func decodeUpright(ctx context.Context, file *os.File, format imagemeta.ImageFormat) (image.Image, error) {
	// The decoders take no context; closing the file fails their next read.
	ctx, cancel := context.WithTimeout(ctx, decodeTimeout)
	defer cancel()
	context.AfterFunc(ctx, func() { _ = file.Close() })

	orientation := readOrientation(file, format)
	decoded, _, err := image.Decode(readFromStart(file))
	if ctx.Err() != nil {
		return nil, errDecodeTimeout
	}
	if err != nil {
		return nil, errDamaged
	}
	picture := imaging.Fit(decoded, fullSidePixels, fullSidePixels, imaging.Linear)
	if transform, ok := uprightTransforms[orientation]; ok {
		picture = transform(picture)
	}
	// JPEG has no alpha channel, so transparent pixels would turn black.
	background := imaging.New(picture.Rect.Dx(), picture.Rect.Dy(), color.White)
	return imaging.Overlay(background, picture, image.Point{}, 1), nil
}

// readOrientation returns 0 for absent or malformed metadata, which is no reason to refuse a photo.
// imaging's own AutoOrientation misses an EXIF segment that follows XMP.
func readOrientation(file *os.File, format imagemeta.ImageFormat) (orientation uint16) {
	_, _ = imagemeta.Decode(imagemeta.Options{
		R:               readFromStart(file),
		ImageFormat:     format,
		Sources:         imagemeta.EXIF,
		ShouldHandleTag: func(tag imagemeta.TagInfo) bool { return tag.Namespace == "IFD0" && tag.Tag == "Orientation" },
		HandleTag: func(tag imagemeta.TagInfo) error {
			orientation, _ = tag.Value.(uint16)
			return imagemeta.ErrStopWalking
		},
	})
	return orientation
}

func readFromStart(file *os.File) io.ReadSeeker {
	return io.NewSectionReader(file, 0, maxPhotoBytes)
}
