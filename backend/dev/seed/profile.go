package seed

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"isara/backend/internal/app"
)

// ProfileOptions describes a member's profile. The zero value is approved, visible and has one approved photo.
type ProfileOptions struct {
	// HasNoProfile leaves the member before profile setup.
	HasNoProfile bool     `json:"hasNoProfile"`
	DisplayName  string   `json:"displayName"`
	Bio          string   `json:"bio"`
	Interests    []string `json:"interests"`
	Visibility   string   `json:"visibility"`
}

func createProfile(ctx context.Context, server *app.App, userID uuid.UUID, options ProfileOptions) error {
	if options.HasNoProfile {
		return nil
	}
	_, err := server.DB.Exec(ctx, `
		WITH profile AS (
			INSERT INTO profiles (user_id, display_name, bio, interests, visibility, review_status)
			VALUES ($1, $2, $3, $4, $5, 'approved')
		), revision AS (
			INSERT INTO profile_revisions (user_id, id, display_name, bio, interests, submitted_at)
			VALUES ($1, gen_random_uuid(), $2, $3, $4, $6)
		)
		INSERT INTO photos (id, user_id, storage_key, sort_order, review_status, created_at)
		VALUES (gen_random_uuid(), $1, gen_random_uuid(), 0, 'approved', $6)`,
		userID, cmp.Or(options.DisplayName, "Alex"), options.Bio, append([]string{}, options.Interests...),
		cmp.Or(options.Visibility, "verified"), server.Clock.Now())
	return err
}
