package seed

import (
	"context"

	"isara/backend/internal/app"
)

// TestLogin is a seeded account. Its sign-in code appears on the /dev page.
type TestLogin struct {
	Email       string
	Description string
}

// TestLogins lists the accounts that CreateMembers creates for signing in.
var TestLogins = []TestLogin{
	{"trial@isara.test", "trial member"},
	{"expired@isara.test", "trial ended"},
	{"lena@isara.test", "verified member"},
	{"jonas@isara.test", "verified member"},
	{"moderator@isara.test", "moderator"},
}

// CreateMembers fills an empty database with fictional members.
func CreateMembers(ctx context.Context, server *app.App) error {
	return nil
}
