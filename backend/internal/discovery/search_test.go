package discovery_test

import (
	"bytes"
	"cmp"
	"math"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/seed"
	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
	"isara/backend/internal/calendar"
	"isara/backend/internal/geo"
)

var allGenders = []api.Gender{api.GenderWoman, api.GenderMan, api.GenderNonbinary}

type randomMember struct {
	id          uuid.UUID
	position    api.Coordinates
	dateOfBirth time.Time
	preferences api.DiscoverPreferences
}

func newRandom(randomSeed uint64) *rand.Rand {
	return rand.New(rand.NewPCG(randomSeed, 0))
}

func offsetInRandomDirection(random *rand.Rand, origin api.Coordinates, distanceKm float64) api.Coordinates {
	sine, cosine := math.Sincos(random.Float64() * 2 * math.Pi)
	lng := origin.Lng + distanceKm*sine/kmPerLatitudeDegree/math.Cos(origin.Lat*math.Pi/180)
	return api.Coordinates{Lat: origin.Lat + distanceKm*cosine/kmPerLatitudeDegree, Lng: math.Remainder(lng, 360)}
}

func generatePreferences(random *rand.Rand) api.DiscoverPreferences {
	preferences := api.DiscoverPreferences{MinAge: 18, MaxAge: 80}
	if random.IntN(4) > 0 {
		preferences.Gender = &allGenders[random.IntN(3)]
	}
	if random.IntN(3) == 0 {
		firstIndex := random.IntN(3)
		preferences.ShownGenders = allGenders[firstIndex:min(firstIndex+2, 3)]
	}
	if random.IntN(3) == 0 {
		preferences.MinAge = 18 + random.Int32N(15)
		preferences.MaxAge = preferences.MinAge + random.Int32N(40)
	}
	return preferences
}

// generateMembers is dense at center, so that cells span pages, and sparse towards maxDistanceKm.
func generateMembers(random *rand.Rand, center api.Coordinates, memberCount int, maxDistanceKm float64) []randomMember {
	members := make([]randomMember, memberCount)
	for index := range members {
		members[index] = randomMember{
			id:          uuid.New(),
			position:    offsetInRandomDirection(random, center, maxDistanceKm*math.Pow(random.Float64(), 3)),
			dateOfBirth: time.Date(2008-random.IntN(70), time.January, 14+random.IntN(3), 0, 0, 0, 0, time.UTC),
			preferences: generatePreferences(random),
		}
	}
	return members
}

func insertMembers(t *testing.T, server *testserver.Server, members []randomMember) {
	t.Helper()
	var ids []uuid.UUID
	var datesOfBirth []time.Time
	for _, member := range members {
		ids, datesOfBirth = append(ids, member.id), append(datesOfBirth, member.dateOfBirth)
	}
	server.ExecSQL(`
		WITH inserted_users AS (
			INSERT INTO users (id, email, locale, date_of_birth, id_status, created_at, trial_ends_at)
			SELECT id, id::text, 'en', date_of_birth, 'verified', $3, $3 FROM unnest($1::uuid[], $2::date[]) AS members (id, date_of_birth)
		), inserted_profiles AS (
			INSERT INTO profiles (user_id, display_name, visibility, review_status, submitted_at)
			SELECT unnest($1), 'Alex', 'verified', 'approved', $3
		)
		INSERT INTO photos (id, user_id, storage_key, sort_order, review_status, created_at)
		SELECT id, id, id::text, 0, 'approved', $3 FROM unnest($1) AS id`, ids, datesOfBirth, testserver.StartTime)
	for _, member := range members {
		require.NoError(t, server.Services.Discovery.SetLocation(t.Context(), member.id, member.position))
		require.NoError(t, server.Services.Discovery.SetPreferences(t.Context(), member.id, member.preferences, true))
	}
}

func matchesPreferences(seeker, target randomMember) bool {
	age := int32(calendar.ComputeAge(target.dateOfBirth, testserver.StartTime))
	filter := seeker.preferences
	isAgeAccepted := age >= filter.MinAge && (age <= filter.MaxAge || filter.MaxAge == 80)
	gender := target.preferences.Gender
	return isAgeAccepted && (len(filter.ShownGenders) == 0 || gender != nil && slices.Contains(filter.ShownGenders, *gender))
}

func scanNaively(viewer randomMember, radiusKm int, members []randomMember) []uuid.UUID {
	computeDistanceKm := func(member randomMember) float64 {
		return geo.ComputeDistanceKm(geo.SnapToGrid(viewer.position).GetCenter(), geo.SnapToGrid(member.position).GetCenter())
	}
	matches := slices.DeleteFunc(slices.Clone(members), func(member randomMember) bool {
		return computeDistanceKm(member) >= float64(radiusKm) || !matchesPreferences(viewer, member) || !matchesPreferences(member, viewer)
	})
	slices.SortFunc(matches, func(first, second randomMember) int {
		return cmp.Or(
			cmp.Compare(computeDistanceKm(first), computeDistanceKm(second)),
			cmp.Compare(geo.SnapToGrid(first.position), geo.SnapToGrid(second.position)),
			bytes.Compare(first.id[:], second.id[:]))
	})
	ids := []uuid.UUID{}
	for _, member := range matches {
		ids = append(ids, member.id)
	}
	return ids
}

func TestSearchEqualsNaiveHaversineScan(t *testing.T) {
	centers := map[string]api.Coordinates{"Munich": marienplatz, "antimeridian": {Lat: -16.8, Lng: 179.99}}
	for name, center := range centers {
		t.Run(name, func(t *testing.T) {
			server := startServer(t)
			random := newRandom(3)
			members := generateMembers(random, center, 500, 70)
			insertMembers(t, server, members)
			client := server.CreateUser(seed.UserOptions{Age: 30})
			const passedCount = 50
			for _, member := range members[:passedCount] {
				require.NoError(t, server.Services.Discovery.PassMember(t.Context(), client.ID, member.id))
			}
			resultCount := 0

			for _, viewer := range generateMembers(random, center, 25, 90) {
				viewer.dateOfBirth = testserver.StartTime.AddDate(-30, -2, 0)
				radiusKm := 1 + random.IntN(50)
				client.Put("/discover/location", viewer.position).RequireSuccess()
				putPreferences(client, viewer.preferences).RequireSuccess()
				setDistance(client, radiusKm)

				expectedIDs := scanNaively(viewer, radiusKm, members[passedCount:])
				require.Equal(t, expectedIDs, listCardIDs(client))
				resultCount += len(expectedIDs)
			}

			assert.Greater(t, resultCount, 1000)
		})
	}
}

func TestAgeFilterOnLeapDayExcludesABirthdayOnFirstMarch(t *testing.T) {
	server := startServer(t)
	server.FakeClock.Advance(time.Date(2028, time.February, 29, 12, 0, 0, 0, time.UTC).Sub(testserver.StartTime))
	viewer, older, younger := server.CreateVerifiedUser("Lena"), server.CreateVerifiedUser("Jonas"), server.CreateVerifiedUser("Kim")
	server.ExecSQL("UPDATE users SET date_of_birth = '2003-02-28' WHERE id = $1", older.ID)
	server.ExecSQL("UPDATE users SET date_of_birth = '2003-03-01' WHERE id = $1", younger.ID)

	putPreferences(viewer, api.DiscoverPreferences{MinAge: 25, MaxAge: 80}).RequireSuccess()

	assert.Equal(t, []uuid.UUID{older.ID}, listCardIDs(viewer))
}
