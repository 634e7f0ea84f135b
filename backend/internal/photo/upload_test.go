package photo_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
)

const maxPhotoBytes = 10 << 20

func createPaddedJPEG(t *testing.T, byteCount int) []byte {
	content := make([]byte, byteCount)
	copy(content, createJPEG(t))
	return content
}

func TestUploadIsAppendedInReview(t *testing.T) {
	member := createMemberWithPhotos(testserver.Start(t), 1)

	uploaded := testserver.Decode[api.OwnPhoto](uploadPhoto(member, createJPEG(t)))

	require.Equal(t, api.ReviewStatusPending, uploaded.ReviewStatus)
	require.Equal(t, uploaded, listPhotos(member)[1])
}

func TestSizeLimitIsInclusive(t *testing.T) {
	member := createMemberWithPhotos(testserver.Start(t), 0)

	uploadPhoto(member, createPaddedJPEG(t, maxPhotoBytes)).RequireSuccess()
	uploadPhoto(member, createPaddedJPEG(t, maxPhotoBytes+1)).RequireProblem(http.StatusRequestEntityTooLarge, "photo_too_large")
}

func TestSeventhPhotoIsRefused(t *testing.T) {
	member := createMemberWithPhotos(testserver.Start(t), 6)

	uploadPhoto(member, createJPEG(t)).RequireProblem(http.StatusConflict, "photo_limit_reached")
}

func TestParallelUploadsCannotExceedTheLimit(t *testing.T) {
	server := testserver.Start(t)
	member, content := createMemberWithPhotos(server, 0), createJPEG(t)

	var group sync.WaitGroup
	for range 12 {
		group.Go(func() { uploadPhoto(member, content) })
	}
	group.Wait()

	require.Len(t, listPhotos(member), 6)
	require.Len(t, listStoredFiles(t, server), 6*3)
}

func TestParallelRetriesOfTheLastFreeSlotAllReturnTheSamePhoto(t *testing.T) {
	member := createMemberWithPhotos(testserver.Start(t), 5)
	photoID, content := uuid.New(), string(createJPEG(t))

	responses := make([]testserver.Response, 4)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = postForm(member, "photo", content, "id", photoID.String()) })
	}
	group.Wait()

	for _, response := range responses {
		require.Equal(t, photoID, testserver.Decode[api.OwnPhoto](response).ID)
	}
	require.Len(t, listPhotos(member), 6)
}

func TestUploadWithAnotherMembersPhotoIDIsRefused(t *testing.T) {
	server := testserver.Start(t)
	otherPhotoID := listPhotoIDs(createMemberWithPhotos(server, 1))[0]

	postForm(createMemberWithPhotos(server, 0), "id", otherPhotoID.String(), "photo", string(createJPEG(t))).
		RequireProblem(http.StatusBadRequest, "invalid_request")
}

func TestMalformedFormsAreRefused(t *testing.T) {
	member, content := createMemberWithPhotos(testserver.Start(t), 0), string(createJPEG(t))
	header, body := buildForm("photo", content)

	for _, response := range []testserver.Response{
		postForm(member, "picture", content),
		postForm(member, "photo", content, "photo", content),
		postForm(member, "id", "7", "photo", content),
		member.Send(http.MethodPost, "/photos", header, body[:len(body)/2]),
		member.Post("/photos", testserver.JSON{"photo": "x"}),
	} {
		response.RequireProblem(http.StatusBadRequest, "invalid_request")
	}
}
