package seed

import (
	"cmp"
	"context"
	"hash/crc32"
	"slices"
	"sync"
	"testing"

	"github.com/google/uuid"

	"isara/backend/dev/portrait"
	"isara/backend/internal/app"
	"isara/backend/internal/photo"
)

const rejectionReason = "contactDetails"

// ProfileOptions describes a member's profile. The zero value is approved, visible and has one approved photo.
type ProfileOptions struct {
	// HasNoProfile leaves the member before profile setup.
	HasNoProfile bool `json:"hasNoProfile"`
	// DisplayName also selects the portrait.
	DisplayName string   `json:"displayName"`
	Bio         string   `json:"bio"`
	Interests   []string `json:"interests"`
	Visibility  string   `json:"visibility"`
	// ReviewStatus other than "approved" gives a profile that was never approved.
	ReviewStatus string `json:"reviewStatus"`
	// PhotoStatuses has the review status of each photo. An empty list, unlike nil, gives no photo.
	PhotoStatuses []string `json:"photoStatuses"`
}

func createProfile(ctx context.Context, server *app.App, userID uuid.UUID, options ProfileOptions) error {
	if options.HasNoProfile {
		return nil
	}
	displayName := cmp.Or(options.DisplayName, "Alex")
	if options.PhotoStatuses == nil {
		options.PhotoStatuses = []string{"approved"}
	}
	storageKeys := make([]string, len(options.PhotoStatuses))
	for photoIndex := range storageKeys {
		renditions, err := getPortrait(findRosterIndex(displayName), photoIndex)
		if err != nil {
			return err
		}
		if storageKeys[photoIndex], err = server.Services.Photos.StoreRenditions(renditions); err != nil {
			return err
		}
	}
	_, err := server.DB.Exec(ctx, `
		WITH profile AS (
			INSERT INTO profiles (user_id, display_name, bio, interests, visibility, review_status, submitted_at)
			VALUES (
				$1, CASE WHEN $6 = 'approved' THEN $2 END, CASE WHEN $6 = 'approved' THEN $3 ELSE '' END,
				CASE WHEN $6 = 'approved' THEN $4::text[] ELSE '{}' END, $5, $6, $8)
		), revision AS (
			INSERT INTO profile_revisions (user_id, id, display_name, bio, interests, rejection_reason)
			VALUES ($1, gen_random_uuid(), $2, $3, $4, CASE WHEN $6 = 'rejected' THEN $7 END)
		)
		INSERT INTO photos (id, user_id, storage_key, sort_order, review_status, rejection_reason, created_at)
		SELECT gen_random_uuid(), $1, storage_key, ordinal - 1, status, CASE WHEN status = 'rejected' THEN $7 END, $8
		FROM unnest($9::text[], $10::text[]) WITH ORDINALITY AS photo (storage_key, status, ordinal)`,
		userID, displayName, options.Bio, append([]string{}, options.Interests...), cmp.Or(options.Visibility, "verified"),
		cmp.Or(options.ReviewStatus, "approved"), rejectionReason, server.Clock.Now(), storageKeys, options.PhotoStatuses)
	return err
}

// findRosterIndex returns the roster's member of that name, or any member that depends only on the name.
func findRosterIndex(displayName string) int {
	if index := slices.IndexFunc(roster, func(entry rosterEntry) bool { return entry.name == displayName }); index >= 0 {
		return index
	}
	return int(crc32.ChecksumIEEE([]byte(displayName)) % uint32(len(roster)))
}

// portraitCache maps a roster index and a photo index to photo.Renditions.
var portraitCache sync.Map

func getPortrait(rosterIndex, photoIndex int) (photo.Renditions, error) {
	cacheKey := [2]int{rosterIndex, photoIndex}
	if cached, ok := portraitCache.Load(cacheKey); ok {
		return cached.(photo.Renditions), nil
	}
	widthPixels := 800
	if testing.Testing() {
		// Nobody looks at the pictures of a Go test, and the race detector makes drawing slow.
		widthPixels = 40
	}
	// The step is coprime to the counts of scenes, outfits and poses, so a member's photos differ in each.
	const variationStep = 13
	renditions, err := photo.EncodeRenditions(portrait.Draw(roster[rosterIndex].appearance, rosterIndex+variationStep*photoIndex, widthPixels))
	if err == nil {
		portraitCache.Store(cacheKey, renditions)
	}
	return renditions, err
}
