package seed

import (
	"context"
	"math"
	"runtime"
	"strings"

	"golang.org/x/sync/errgroup"

	"isara/backend/internal/api"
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
	{"lena@isara.test", "verified member with chats; Jonas, Matteo, Kwame and Lukas like her"},
	{"jonas@isara.test", "verified member who likes Lena"},
	{"moderator@isara.test", "moderator"},
}

// memberOverrides holds, by roster name, what differs from a verified member with approved photos.
var memberOverrides = map[string]UserOptions{
	"Lena":  {Email: "lena@isara.test"},
	"Jonas": {Email: "jonas@isara.test"},
	"Mia":   {Email: "trial@isara.test", State: StateTrial},
	"Paul":  {Email: "expired@isara.test", State: StateExpiredTrial},
	"Anna":  {Email: "moderator@isara.test", State: StateModerator, ProfileOptions: ProfileOptions{Visibility: "hidden"}},
	"Emil":  {ProfileOptions: ProfileOptions{ReviewStatus: "pending", PhotoStatuses: []string{"pending", "pending"}}},
	"Yara":  {ProfileOptions: ProfileOptions{ReviewStatus: "pending", PhotoStatuses: []string{"pending"}}},
	"Ben":   {ProfileOptions: ProfileOptions{PhotoStatuses: []string{"approved", "pending"}}},
}

// CreateMembers fills an empty database with fictional members.
func CreateMembers(ctx context.Context, server *app.App) error {
	users := make([]User, len(roster))
	var group errgroup.Group
	group.SetLimit(runtime.GOMAXPROCS(0))
	for index := range roster {
		group.Go(func() (err error) {
			users[index], err = CreateUser(ctx, server, buildMemberOptions(index))
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return err
	}
	usersByName := map[string]User{}
	for index, user := range users {
		usersByName[roster[index].name] = user
	}
	return createRelationships(ctx, server, usersByName)
}

func buildMemberOptions(index int) UserOptions {
	entry := roster[index]
	options := memberOverrides[entry.name]
	options.DisplayName, options.Age, options.Gender = entry.name, entry.age, entry.gender
	options.Bio, options.Interests = entry.bio, strings.Fields(entry.interests)
	if options.PhotoStatuses == nil {
		options.PhotoStatuses = []string{"approved", "approved", "approved"}
	}
	// The test logins stay at the default location, the centre.
	if options.Email == "" {
		options.Location = computeSpiralLocation(index)
	}
	return options
}

// computeSpiralLocation spreads the members from about 1 km to 20 km around the centre, most of them in the city.
func computeSpiralLocation(index int) *api.Coordinates {
	const goldenAngle, kmPerDegreeLat, kmPerDegreeLng = 2.4, 111.2, 74.2
	distanceKm := 1 + 0.02*float64(index*index)
	sin, cos := math.Sincos(goldenAngle * float64(index))
	return &api.Coordinates{
		Lat: marienplatz.Lat + distanceKm*cos/kmPerDegreeLat,
		Lng: marienplatz.Lng + distanceKm*sin/kmPerDegreeLng,
	}
}
