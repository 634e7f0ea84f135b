package photo

import (
	"context"
	"errors"
	"io"
	"io/fs"
	"mime/multipart"
	"net/http"
	"os"
	"time"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/database"
	"isara/backend/internal/ratelimit"
)

const (
	maxPhotoCount = 6
	maxPhotoBytes = 10 << 20
	maxIDBytes    = 64
)

var (
	uploadLimit = ratelimit.Limit{Name: "photoUploadsPerMember", MaxCount: 120, Window: time.Hour}

	errTooLarge      = apperror.New(apperror.TooLarge, "photo_too_large", "photo size exceeds maxPhotoBytes %d", maxPhotoBytes)
	errLimitReached  = apperror.New(apperror.Conflict, "photo_limit_reached", "photo count would exceed maxPhotoCount %d", maxPhotoCount)
	errMalformedForm = apperror.New(apperror.Invalid, "invalid_request", "body must be a complete multipart form with one field named photo")
	errInvalidID     = apperror.New(apperror.Invalid, "invalid_request", "field id must be an unused UUID")
)

// UploadPhoto appends the form's photo to a member's photos, in review.
func (s *Service) UploadPhoto(ctx context.Context, ownerID uuid.UUID, form *multipart.Reader) (api.OwnPhoto, error) {
	if err := s.Limiter.Consume(ctx, uploadLimit, ownerID.String()); err != nil {
		return api.OwnPhoto{}, err
	}
	spoolFile, err := s.createSpoolFile()
	if err != nil {
		return api.OwnPhoto{}, err
	}
	defer spoolFile.Close()
	photoID, err := spoolForm(form, spoolFile)
	if err != nil {
		return api.OwnPhoto{}, err
	}
	// Checked before the expensive decode, and again under the lock.
	row, err := findRetriedPhoto(ctx, s.DB.Queries, ownerID, photoID)
	if err == nil && row == nil {
		row, err = s.createPhoto(ctx, ownerID, photoID, spoolFile)
	}
	if err != nil {
		return api.OwnPhoto{}, err
	}
	return s.toOwnPhoto(*row), nil
}

func (s *Service) createPhoto(ctx context.Context, ownerID, photoID uuid.UUID, spoolFile *os.File) (*database.Photo, error) {
	renditions, err := s.processUpload(ctx, spoolFile)
	if err != nil {
		return nil, err
	}
	storageKey, err := s.StoreRenditions(renditions)
	if err != nil {
		return nil, err
	}
	row, err := s.insertPhoto(ctx, database.AppendPhotoParams{ID: photoID, UserID: ownerID, StorageKey: storageKey, CreatedAt: s.Clock.Now()})
	if err != nil || row.StorageKey != storageKey {
		err = errors.Join(err, s.DeleteUnreferencedFiles(ctx, []string{storageKey}))
	}
	return row, err
}

func (s *Service) insertPhoto(ctx context.Context, params database.AppendPhotoParams) (row *database.Photo, err error) {
	err = s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		if _, err := tx.LockProfileOwner(ctx, params.UserID); err != nil {
			return err
		}
		if row, err = findRetriedPhoto(ctx, tx.Queries, params.UserID, params.ID); err != nil || row != nil {
			return err
		}
		insertedRow, err := tx.AppendPhoto(ctx, params)
		if database.IsNoRows(err) {
			return errInvalidID
		}
		row = &insertedRow
		return err
	})
	return row, err
}

// findRetriedPhoto returns the stored photo with photoID. Without one, it returns nil if another photo fits the limit.
func findRetriedPhoto(ctx context.Context, queries *database.Queries, ownerID, photoID uuid.UUID) (*database.Photo, error) {
	rows, err := queries.ListPhotosOfOwner(ctx, ownerID)
	if err != nil {
		return nil, err
	}
	for _, row := range rows {
		if row.ID == photoID {
			return &row, nil
		}
	}
	if len(rows) >= maxPhotoCount {
		return nil, errLimitReached
	}
	return nil, nil
}

// spoolForm copies the photo field to spoolFile, and returns the id field or a new ID.
func spoolForm(form *multipart.Reader, spoolFile *os.File) (uuid.UUID, error) {
	photoID, hasPhoto := uuid.New(), false
	for {
		part, err := form.NextPart()
		// NextPart wraps io.EOF when the body ends before the closing boundary.
		if errors.Is(err, io.EOF) && errors.Unwrap(err) == nil && hasPhoto {
			return photoID, nil
		}
		switch {
		case err != nil:
			err = classifyFormError(err)
		case part.FormName() == "id":
			photoID, err = readPhotoID(part)
		case part.FormName() == "photo" && hasPhoto:
			err = errMalformedForm
		case part.FormName() == "photo":
			hasPhoto, err = true, spoolPhoto(part, spoolFile)
		}
		if err != nil {
			return uuid.Nil, err
		}
	}
}

func readPhotoID(part io.Reader) (uuid.UUID, error) {
	text, err := io.ReadAll(io.LimitReader(part, maxIDBytes))
	if err != nil {
		return uuid.Nil, classifyFormError(err)
	}
	photoID, err := uuid.ParseBytes(text)
	if err != nil {
		return uuid.Nil, errInvalidID
	}
	return photoID, nil
}

func spoolPhoto(part io.Reader, spoolFile *os.File) error {
	byteCount, err := io.Copy(spoolFile, io.LimitReader(part, maxPhotoBytes+1))
	if err != nil {
		return classifyFormError(err)
	}
	if byteCount > maxPhotoBytes {
		return errTooLarge
	}
	return nil
}

// classifyFormError separates the client's faults from a failure of the server's disk.
func classifyFormError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return errTooLarge
	}
	if _, isDiskError := errors.AsType[*fs.PathError](err); isDiskError {
		return err
	}
	return errMalformedForm
}
