package discovery

import (
	"context"
	"sync"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"isara/backend/internal/database"
)

const (
	unloadedVersion = -1
	loadBatchSize   = 20_000
	// syncTimeout keeps a hanging connection from blocking every search.
	syncTimeout = 2 * time.Minute
)

// syncedIndex is a memberIndex that follows the table discovery_changes. It is safe for concurrent use.
type syncedIndex struct {
	db *database.DB
	// syncLock admits one synchronization at a time. Unlike mutex, it is held during queries.
	syncLock *semaphore.Weighted
	// pendingLoad is nil unless a load is unfinished. syncLock guards it.
	pendingLoad *indexLoad

	mutex   sync.RWMutex
	members memberIndex
	// version is a value of discovery_version. members may also contain later changes.
	version int64
}

// indexLoad is the progress of a full load. The next caller resumes it if its own caller is cancelled.
type indexLoad struct {
	members memberIndex
	// version was committed before the first batch was read.
	version    int64
	lastUserID uuid.UUID
}

func newSyncedIndex(db *database.DB) *syncedIndex {
	return &syncedIndex{db: db, syncLock: semaphore.NewWeighted(1), version: unloadedVersion}
}

func (s *syncedIndex) listCandidates(search Search, after *Candidate) []Candidate {
	s.mutex.RLock()
	defer s.mutex.RUnlock()
	return s.members.listCandidates(search, after)
}

// syncToVersion returns once the index contains every change up to targetVersion, which must be committed.
func (s *syncedIndex) syncToVersion(ctx context.Context, targetVersion int64) error {
	if s.getVersion() >= targetVersion {
		return nil
	}
	ctx, cancel := context.WithTimeout(ctx, syncTimeout)
	defer cancel()
	if err := s.syncLock.Acquire(ctx, 1); err != nil {
		return err
	}
	defer s.syncLock.Release(1)
	for s.getVersion() < targetVersion {
		if err := s.advanceVersion(ctx, targetVersion); err != nil {
			return err
		}
	}
	return nil
}

// advanceVersion stops short of targetVersion if it completes a load that began at an earlier version.
func (s *syncedIndex) advanceVersion(ctx context.Context, targetVersion int64) error {
	version := s.getVersion()
	if version == unloadedVersion {
		return s.loadMembers(ctx, targetVersion)
	}
	return s.applyChanges(ctx, version, targetVersion)
}

func (s *syncedIndex) getVersion() int64 {
	s.mutex.RLock()
	defer s.mutex.RUnlock()
	return s.version
}

func (s *syncedIndex) applyChanges(ctx context.Context, version, targetVersion int64) error {
	rows, err := s.db.ListChangedIndexRows(ctx, database.ListChangedIndexRowsParams{AfterVersion: version, LastVersion: targetVersion})
	if err != nil {
		return err
	}
	if int64(len(rows)) != targetVersion-version {
		// Versions have no gaps, so some changes were deleted before this instance read them.
		return s.loadMembers(ctx, targetVersion)
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, row := range rows {
		s.members.applyRow(database.ListIndexRowsRow(row))
	}
	s.version = targetVersion
	return nil
}

// loadMembers replaces the index. The batches need no common snapshot: a row that changes meanwhile has a later version.
func (s *syncedIndex) loadMembers(ctx context.Context, targetVersion int64) error {
	if s.pendingLoad == nil {
		s.pendingLoad = &indexLoad{members: newMemberIndex(), version: targetVersion}
	}
	load := s.pendingLoad
	for {
		rows, err := s.db.ListIndexRows(ctx, database.ListIndexRowsParams{AfterUserID: load.lastUserID, RowLimit: loadBatchSize})
		if err != nil {
			return err
		}
		if len(rows) == 0 {
			break
		}
		for _, row := range rows {
			load.members.applyRow(row)
		}
		load.lastUserID = rows[len(rows)-1].UserID
	}
	s.pendingLoad = nil
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.members, s.version = load.members, load.version
	return nil
}
