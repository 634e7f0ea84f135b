package photo_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"mime/multipart"
	"net/http"
	"path/filepath"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/seed"
	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
)

var red = color.NRGBA{R: 255, A: 255}

func createMemberWithPhotos(server *testserver.Server, photoCount int) *testserver.Client {
	return server.CreateUser(seed.UserOptions{ProfileOptions: seed.ProfileOptions{PhotoStatuses: slices.Repeat([]string{"approved"}, photoCount)}})
}

func encodeImage(t *testing.T, picture image.Image, format imaging.Format) []byte {
	var buffer bytes.Buffer
	require.NoError(t, imaging.Encode(&buffer, picture, format))
	return buffer.Bytes()
}

func createJPEG(t *testing.T) []byte {
	return encodeImage(t, imaging.New(40, 60, red), imaging.JPEG)
}

// insertSegment adds an APP1 segment directly after the start-of-image marker.
func insertSegment(jpeg []byte, payload string) []byte {
	length := binary.BigEndian.AppendUint16(nil, uint16(len(payload)+2))
	return slices.Concat(jpeg[:2], []byte{0xFF, 0xE1}, length, []byte(payload), jpeg[2:])
}

// buildEXIF returns a big-endian EXIF payload whose only tag is the orientation.
func buildEXIF(orientation byte) string {
	return "Exif\x00\x00MM\x00\x2A\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00" + string(orientation) + "\x00\x00\x00\x00\x00\x00"
}

// buildForm takes alternating field names and values.
func buildForm(fields ...string) (http.Header, []byte) {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for field := range slices.Chunk(fields, 2) {
		_ = form.WriteField(field[0], field[1]) // A bytes.Buffer never fails.
	}
	_ = form.Close()
	return http.Header{"Content-Type": {form.FormDataContentType()}}, body.Bytes()
}

func postForm(client *testserver.Client, fields ...string) testserver.Response {
	header, body := buildForm(fields...)
	return client.Send(http.MethodPost, "/photos", header, body)
}

func uploadPhoto(client *testserver.Client, content []byte) testserver.Response {
	return postForm(client, "photo", string(content))
}

// uploadAndDownload returns the file that the server stores for content.
func uploadAndDownload(client *testserver.Client, content []byte) []byte {
	return client.Get(testserver.Decode[api.OwnPhoto](uploadPhoto(client, content)).URL).RequireSuccess().Body
}

func decodeImage(t *testing.T, content []byte) *image.NRGBA {
	picture, err := imaging.Decode(bytes.NewReader(content))
	require.NoError(t, err)
	return imaging.Clone(picture)
}

func listPhotos(client *testserver.Client) []api.OwnPhoto {
	return testserver.Decode[api.OwnProfile](client.Get("/me/profile")).Photos
}

func listPhotoIDs(client *testserver.Client) (ids []uuid.UUID) {
	for _, photo := range listPhotos(client) {
		ids = append(ids, photo.ID)
	}
	return ids
}

func listStoredFiles(t *testing.T, server *testserver.Server) []string {
	paths, err := filepath.Glob(filepath.Join(server.Config.PhotoDirectory, "*", "*"))
	require.NoError(t, err)
	return paths
}
