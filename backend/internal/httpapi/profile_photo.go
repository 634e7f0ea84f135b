package httpapi

import (
	"context"
	"fmt"

	"isara/backend/internal/photo"
)

var photoCacheControl = fmt.Sprintf("private, max-age=%.0f, immutable", photo.URLWindow.Seconds())

func (h ProfileHandlers) UploadPhoto(ctx context.Context, request UploadPhotoRequestObject) (UploadPhotoResponseObject, error) {
	ownPhoto, err := h.Photos.UploadPhoto(ctx, getCaller(ctx).ID, request.Body)
	return UploadPhoto201JSONResponse(ownPhoto), err
}

func (h ProfileHandlers) DeletePhoto(ctx context.Context, request DeletePhotoRequestObject) (DeletePhotoResponseObject, error) {
	return DeletePhoto204Response{}, h.Photos.DeletePhoto(ctx, getCaller(ctx).ID, request.ID)
}

func (h ProfileHandlers) ReorderPhotos(ctx context.Context, request ReorderPhotosRequestObject) (ReorderPhotosResponseObject, error) {
	return ReorderPhotos204Response{}, h.Photos.ReorderPhotos(ctx, getCaller(ctx).ID, request.Body.PhotoIds)
}

// GetPhotoFile leaves closing the file to the generated response.
func (h ProfileHandlers) GetPhotoFile(_ context.Context, request GetPhotoFileRequestObject) (GetPhotoFileResponseObject, error) {
	file, err := h.Photos.OpenFile(request.Token)
	return GetPhotoFile200ImageJpegResponse{Body: file, Headers: GetPhotoFile200ResponseHeaders{CacheControl: photoCacheControl}}, err
}
