package app

import (
	"time"

	"isara/backend/internal/photo"
	"isara/backend/internal/profile"
)

// orphanScanInterval is longer than retentionInterval, because the job lists every photo file.
const orphanScanInterval = 24 * time.Hour

func (a *App) wireProfiles() error {
	a.Services.Photos = photo.NewService(a.Dependencies)
	a.Services.Profiles = profile.NewService(a.Dependencies, a.Services.Photos)
	a.addJob("delete orphaned photo files", orphanScanInterval, a.Services.Photos.DeleteOrphanedFiles)
	return nil
}
