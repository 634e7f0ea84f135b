package photo_test

import (
	"encoding/binary"
	"fmt"
	"hash/crc32"
	"image"
	"image/color"
	"net/http"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/testserver"
	"isara/backend/internal/photo"
)

// createPNGWithHeader returns a one-pixel PNG whose header declares other dimensions.
func createPNGWithHeader(t *testing.T, width, height uint32) []byte {
	content := encodeImage(t, imaging.New(1, 1, red), imaging.PNG)
	binary.BigEndian.PutUint32(content[16:], width)
	binary.BigEndian.PutUint32(content[20:], height)
	binary.BigEndian.PutUint32(content[29:], crc32.ChecksumIEEE(content[12:29]))
	return content
}

// createMarkedJPEG returns a black image with a white 20 px square at corner.
func createMarkedJPEG(t *testing.T, size, corner image.Point) []byte {
	return encodeImage(t, imaging.Paste(imaging.New(size.X, size.Y, color.Black), imaging.New(20, 20, color.White), corner), imaging.JPEG)
}

func TestEveryEXIFOrientationIsStoredUpright(t *testing.T) {
	server := testserver.Start(t)
	portrait, landscape := image.Pt(40, 60), image.Pt(60, 40)
	// Where the EXIF standard stores the visual top left corner of a portrait image.
	storedLayouts := map[byte]struct{ size, corner image.Point }{
		1: {portrait, image.Pt(0, 0)}, 2: {portrait, image.Pt(20, 0)}, 3: {portrait, image.Pt(20, 40)}, 4: {portrait, image.Pt(0, 40)},
		5: {landscape, image.Pt(0, 0)}, 6: {landscape, image.Pt(0, 20)}, 7: {landscape, image.Pt(40, 20)}, 8: {landscape, image.Pt(40, 0)},
	}
	for orientation, layout := range storedLayouts {
		content := insertSegment(createMarkedJPEG(t, layout.size, layout.corner), buildEXIF(orientation))

		stored := decodeImage(t, uploadAndDownload(createMemberWithPhotos(server, 0), content))

		require.Equal(t, portrait, stored.Rect.Size(), "orientation %d", orientation)
		require.Greater(t, stored.NRGBAAt(10, 10).R, uint8(200), "orientation %d", orientation)
	}
}

func TestOrientationAfterXMPIsApplied(t *testing.T) {
	member := createMemberWithPhotos(testserver.Start(t), 0)
	content := insertSegment(insertSegment(createJPEG(t), buildEXIF(6)), "http://ns.adobe.com/xap/1.0/\x00<x:xmpmeta/>")

	require.Equal(t, image.Pt(60, 40), decodeImage(t, uploadAndDownload(member, content)).Rect.Size())
}

func TestMetadataIsRemoved(t *testing.T) {
	member := createMemberWithPhotos(testserver.Start(t), 0)

	stored := string(uploadAndDownload(member, insertSegment(createJPEG(t), buildEXIF(1)+"48.137N 11.575E")))

	require.NotContains(t, stored, "Exif")
	require.NotContains(t, stored, "48.137N")
}

func TestMalformedMetadataIsIgnored(t *testing.T) {
	member := createMemberWithPhotos(testserver.Start(t), 0)

	uploadPhoto(member, insertSegment(createJPEG(t), "Exif\x00\x00MM\x00\x2A\xFF\xFF\xFF\xF0\xFF\xFF")).RequireSuccess()
}

func TestTransparentPixelsBecomeWhite(t *testing.T) {
	member := createMemberWithPhotos(testserver.Start(t), 0)

	stored := decodeImage(t, uploadAndDownload(member, encodeImage(t, imaging.New(8, 8, color.Transparent), imaging.PNG)))

	require.Equal(t, color.NRGBA{255, 255, 255, 255}, stored.NRGBAAt(4, 4))
}

func TestLongestAllowedSideIsShrunk(t *testing.T) {
	member := createMemberWithPhotos(testserver.Start(t), 0)

	stored := decodeImage(t, uploadAndDownload(member, encodeImage(t, imaging.New(16_384, 1, red), imaging.PNG)))

	require.Equal(t, image.Pt(1600, 1), stored.Rect.Size())
}

func TestUnusableFilesAreRefusedWithTheirCause(t *testing.T) {
	server := testserver.Start(t)
	member := createMemberWithPhotos(server, 0)
	jpeg, png := createJPEG(t), encodeImage(t, imaging.New(40, 60, red), imaging.PNG)
	cases := map[string]struct {
		content        []byte
		expectedStatus int
		expectedCode   string
	}{
		"empty":           {nil, http.StatusBadRequest, "photo_unsupported_format"},
		"text":            {[]byte("<svg></svg>"), http.StatusBadRequest, "photo_unsupported_format"},
		"GIF":             {encodeImage(t, imaging.New(4, 4, red), imaging.GIF), http.StatusBadRequest, "photo_unsupported_format"},
		"JPEG header":     {jpeg[:20], http.StatusBadRequest, "photo_damaged"},
		"truncated JPEG":  {jpeg[:len(jpeg)-20], http.StatusBadRequest, "photo_damaged"},
		"truncated PNG":   {png[:len(png)-20], http.StatusBadRequest, "photo_damaged"},
		"too many pixels": {createPNGWithHeader(t, 5001, 5000), http.StatusRequestEntityTooLarge, "photo_too_many_pixels"},
		"side too long":   {createPNGWithHeader(t, 1, 16_385), http.StatusRequestEntityTooLarge, "photo_too_many_pixels"},
	}
	for name, testCase := range cases {
		response := uploadPhoto(member, testCase.content)
		require.Equal(t, fmt.Sprint(testCase.expectedStatus, testCase.expectedCode), fmt.Sprint(response.Status, response.GetProblemCode()), name)
	}
	require.Empty(t, listStoredFiles(t, server))
}

func TestBlurredRenditionKeepsNoDetail(t *testing.T) {
	striped := imaging.New(320, 320, color.Black)
	for x := 0; x < 320; x += 40 {
		striped = imaging.Paste(striped, imaging.New(20, 320, color.White), image.Pt(x, 0))
	}

	renditions, err := photo.EncodeRenditions(striped)

	require.NoError(t, err)
	blurred := decodeImage(t, renditions[photo.VariantBlurred])
	require.InDelta(t, blurred.NRGBAAt(170, 160).R, blurred.NRGBAAt(190, 160).R, 3)
}
