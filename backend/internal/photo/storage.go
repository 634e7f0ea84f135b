package photo

import (
	"context"
	"errors"
	"io/fs"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
)

const (
	directoryMode = 0o750
	fileMode      = 0o640
	// shardNameLength spreads the files over 256 directories.
	shardNameLength = 2
	// orphanGracePeriod spares the files of an upload whose row is not yet committed.
	orphanGracePeriod = time.Hour
)

// StoreRenditions writes the files of one photo and returns their new storage key.
func (s *Service) StoreRenditions(renditions Renditions) (storageKey string, err error) {
	storageKey = uuid.NewString()
	for variant, content := range renditions {
		path := s.getFilePath(storageKey, variant)
		if err := os.MkdirAll(filepath.Dir(path), directoryMode); err != nil {
			return "", err
		}
		if err := os.WriteFile(path, content, fileMode); err != nil {
			return "", err
		}
		// DeleteOrphanedFiles compares this time with the injected clock.
		if err := os.Chtimes(path, time.Time{}, s.Clock.Now()); err != nil {
			return "", err
		}
	}
	return storageKey, nil
}

// DeleteUnreferencedFiles removes the files of those keys that no photo and no evidence refers to.
// Call it after the transaction that deleted the rows has committed.
func (s *Service) DeleteUnreferencedFiles(ctx context.Context, storageKeys []string) error {
	return s.deleteUnreferencedFilesIf(ctx, storageKeys, func(fs.FileInfo) bool { return true })
}

// DeleteOrphanedFiles removes the files that a crash or expired evidence left without a row.
func (s *Service) DeleteOrphanedFiles(ctx context.Context) error {
	shards, err := os.ReadDir(s.Config.PhotoDirectory)
	if err != nil {
		return ignoreNotExist(err)
	}
	cutoff := s.Clock.Now().Add(-orphanGracePeriod)
	isPastGracePeriod := func(file fs.FileInfo) bool { return file.ModTime().Before(cutoff) }
	for _, shard := range shards {
		if !shard.IsDir() || len(shard.Name()) != shardNameLength {
			continue
		}
		storageKeys, err := listStorageKeys(filepath.Join(s.Config.PhotoDirectory, shard.Name()))
		if err != nil {
			return err
		}
		if err := s.deleteUnreferencedFilesIf(ctx, storageKeys, isPastGracePeriod); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) deleteUnreferencedFilesIf(ctx context.Context, storageKeys []string, shouldDelete func(fs.FileInfo) bool) error {
	unreferencedKeys, err := s.DB.ListUnreferencedStorageKeys(ctx, storageKeys)
	if err != nil {
		return err
	}
	for _, storageKey := range unreferencedKeys {
		for _, variant := range variants {
			path := s.getFilePath(storageKey, variant)
			file, err := os.Stat(path)
			if err == nil && shouldDelete(file) {
				err = os.Remove(path)
			}
			if ignoreNotExist(err) != nil {
				return err
			}
		}
	}
	return nil
}

func listStorageKeys(shardDirectory string) (storageKeys []string, err error) {
	files, err := os.ReadDir(shardDirectory)
	for _, file := range files {
		if storageKey, _, _ := strings.Cut(file.Name(), "."); uuid.Validate(storageKey) == nil {
			storageKeys = append(storageKeys, storageKey)
		}
	}
	return slices.Compact(storageKeys), err
}

// createSpoolFile returns an unlinked file, so not even a crash leaves an original with its metadata behind.
// It lies on the photo volume, because the temporary directory of a container may be memory.
func (s *Service) createSpoolFile() (*os.File, error) {
	if err := os.MkdirAll(s.Config.PhotoDirectory, directoryMode); err != nil {
		return nil, err
	}
	file, err := os.CreateTemp(s.Config.PhotoDirectory, "upload-")
	if err != nil {
		return nil, err
	}
	if err := os.Remove(file.Name()); err != nil {
		return nil, errors.Join(err, file.Close())
	}
	return file, nil
}

func (s *Service) getFilePath(storageKey string, variant Variant) string {
	return filepath.Join(s.Config.PhotoDirectory, storageKey[:shardNameLength], storageKey+"."+string(variant)+".jpg")
}

func ignoreNotExist(err error) error {
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	return err
}
