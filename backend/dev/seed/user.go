// Package seed creates members and venues for development and tests.
package seed

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/app"
	"isara/backend/internal/auth"
)

// UserState is the account state of a created member.
type UserState string

// The states. Every state but StateNew has completed onboarding.
const (
	StateNew          UserState = "new"
	StateTrial        UserState = "trial"
	StateExpiredTrial UserState = "expiredTrial"
	StateVerified     UserState = "verified"
	StateBanned       UserState = "banned"
	StateModerator    UserState = "moderator"
)

// UserOptions is the body of POST /dev/users. The zero value gives a verified member with an approved profile.
type UserOptions struct {
	State  UserState  `json:"state"`
	Email  string     `json:"email"`
	Locale api.Locale `json:"locale"`
	Age    int        `json:"age"`
	ProfileOptions
	DiscoveryOptions
}

// User is a created member with a session.
type User struct {
	ID    uuid.UUID `json:"id"`
	Email string    `json:"email"`
	Token string    `json:"token"`
}

// CreateUser inserts a member in the given state.
func CreateUser(ctx context.Context, server *app.App, options UserOptions) (User, error) {
	id := uuid.New()
	user := User{ID: id, Email: cmp.Or(options.Email, id.String()+"@isara.test")}
	options.State = cmp.Or(options.State, StateVerified)
	err := insertUserRow(ctx, server, user, options)
	if err == nil && options.State != StateNew {
		err = createProfile(ctx, server, id, options.ProfileOptions)
	}
	if err == nil && options.State != StateNew {
		err = createDiscoverySettings(ctx, server, id, options.DiscoveryOptions)
	}
	if err != nil {
		return User{}, err
	}
	user.Token, err = server.Services.Auth.CreateSession(ctx, id)
	return user, err
}

func insertUserRow(ctx context.Context, server *app.App, user User, options UserOptions) error {
	now := server.Clock.Now()
	createdAt := now
	if options.State == StateExpiredTrial {
		createdAt = now.Add(-auth.TrialDuration).AddDate(0, 0, -1)
	}
	_, err := server.DB.Exec(ctx, `
		INSERT INTO users (id, email, locale, created_at, trial_ends_at) VALUES ($1, $2, $3, $4, $5)`,
		user.ID, user.Email, cmp.Or(options.Locale, api.LocaleEn), createdAt, createdAt.Add(auth.TrialDuration))
	if err != nil || options.State == StateNew {
		return err
	}
	isVerified := options.State != StateTrial && options.State != StateExpiredTrial
	_, err = server.DB.Exec(ctx, `
		UPDATE users SET
			date_of_birth = $2, disclaimer_accepted_at = created_at,
			id_status = CASE WHEN $3 THEN 'verified' ELSE 'none' END,
			person_hash = CASE WHEN $3 THEN sha256(id::text::bytea) END,
			role = CASE WHEN $4 THEN 'moderator' ELSE 'member' END,
			is_banned = $5, ban_reason = CASE WHEN $5 THEN 'harassment' END
		WHERE id = $1`,
		user.ID, now.AddDate(-cmp.Or(options.Age, 30), -2, 0), isVerified, options.State == StateModerator, options.State == StateBanned)
	if err != nil || options.State != StateBanned {
		return err
	}
	_, err = server.DB.Exec(ctx, `
		WITH identity AS (INSERT INTO identities SELECT id, $2, person_hash FROM users WHERE id = $1)
		INSERT INTO bans VALUES ($1, $1, 'harassment', $3)`,
		user.ID, server.Keyring.HashEmail(user.Email), now)
	return err
}

// CreateConnection connects two members and returns the ID of the connection and its chat.
func CreateConnection(ctx context.Context, server *app.App, firstID, secondID uuid.UUID) (uuid.UUID, error) {
	id := uuid.New()
	_, err := server.DB.Exec(ctx, `
		INSERT INTO connections (id, user_a_id, user_b_id, created_at)
		VALUES ($1, least($2::uuid, $3::uuid), greatest($2::uuid, $3::uuid), $4)`,
		id, firstID, secondID, server.Clock.Now())
	if err != nil {
		return uuid.Nil, err
	}
	_, err = server.DB.Exec(ctx, `
		INSERT INTO likes (from_id, to_id, created_at) VALUES ($1, $2, $3), ($2, $1, $3) ON CONFLICT DO NOTHING`,
		firstID, secondID, server.Clock.Now())
	return id, err
}
