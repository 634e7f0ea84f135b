package profile_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"isara/backend/dev/seed"
	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
)

const (
	approvedName  = "ApprovedName"
	approvedBio   = "ApprovedBio"
	approvedTopic = "ApprovedInterest"
	editedName    = "EditedName"
)

// isNameKept reports whether a route shows the viewer's own records, which keep a first name for Report and for alarms.
func isNameKept(s scenario, path string) bool {
	if s.Viewer == "connection" {
		return slices.Contains([]string{"/blocks", "/past-connections", "/meetups", "/meetups/{id}", "/timeline", "/me/export"}, path)
	}
	return s.Viewer == "verified" && s.Blocker == "viewer" && slices.Contains([]string{"/blocks", "/me/export"}, path)
}

type scenario struct {
	Viewer, Account, Visibility, Edit, Blocker string
	PhotoStatuses                              []string
}

// drawScenario repeats the permissive values, since any other value hides most of a profile.
func drawScenario(t *rapid.T) scenario {
	drawValue := func(label, permissiveValue string, otherValues ...string) string {
		return rapid.SampledFrom(append(slices.Repeat([]string{permissiveValue}, 2*len(otherValues)), otherValues...)).Draw(t, label)
	}
	return scenario{
		Viewer:        rapid.SampledFrom([]string{"connection", "verified", "trial"}).Draw(t, "viewer"),
		Account:       drawValue("account", "verified", "unverified", "banned", "deleted"),
		Visibility:    drawValue("visibility", "verified", "connections", "hidden"),
		Edit:          drawValue("edit", "none", "pending", "rejected"),
		Blocker:       drawValue("blocker", "none", "viewer", "member"),
		PhotoStatuses: []string{"pending", drawValue("photo", "approved", "pending"), "rejected"},
	}
}

// computeExpectedView restates the visibility table of docs/profiles.md.
func computeExpectedView(s scenario) string {
	isConnection := s.Viewer == "connection"
	isWithheld := s.Visibility == "hidden" || s.Edit != "none" || !slices.Contains(s.PhotoStatuses, "approved")
	switch {
	case s.Account != "verified" || s.Blocker != "none":
		return "nothing"
	case isConnection && isWithheld:
		return "name"
	case isConnection:
		return "profile"
	case isWithheld || s.Visibility == "connections":
		return "nothing"
	case s.Viewer == "trial":
		return "preview"
	default:
		return "profile"
	}
}

func createEncounter(server *testserver.Server, s scenario, location api.Coordinates) encounter {
	discoveryOptions := seed.DiscoveryOptions{Location: &location}
	viewerState := seed.StateVerified
	if s.Viewer == "trial" {
		viewerState = seed.StateTrial
	}
	e := encounter{
		viewer: server.CreateUser(seed.UserOptions{State: viewerState, DiscoveryOptions: discoveryOptions}),
		member: server.CreateUser(seed.UserOptions{DiscoveryOptions: discoveryOptions, ProfileOptions: seed.ProfileOptions{
			DisplayName: approvedName, Bio: approvedBio, Interests: []string{approvedTopic}, PhotoStatuses: s.PhotoStatuses,
		}}),
	}
	if s.Viewer == "connection" {
		e.connectMembers(server)
	}
	return e
}

func applyScenario(t *testing.T, server *testserver.Server, s scenario, e encounter) {
	if s.Edit != "none" {
		revisionID := submitName(t, server, e.member, editedName)
		if s.Edit == "rejected" {
			require.NoError(t, decideItem(t, server, bindReason(server.Services.Profiles.RejectRevision, "Reason"), revisionID))
		}
	}
	e.member.Put("/me/profile/visibility", testserver.JSON{"visibility": s.Visibility}).RequireSuccess()
	switch s.Blocker {
	case "viewer":
		e.viewer.Put("/blocks/"+e.member.ID.String(), nil).RequireSuccess()
	case "member":
		e.member.Put("/blocks/"+e.viewer.ID.String(), nil).RequireSuccess()
	}
	switch s.Account {
	case "unverified":
		server.ExecSQL("UPDATE users SET id_status = 'failed' WHERE id = $1", e.member.ID)
	case "banned":
		moderator := server.CreateUser(seed.UserOptions{State: seed.StateModerator, ProfileOptions: seed.ProfileOptions{HasNoProfile: true}})
		moderator.Post("/moderation/members/"+e.member.ID.String()+"/ban", testserver.JSON{"reason": "fake"}).RequireSuccess()
	case "deleted":
		e.member.Delete("/me").RequireSuccess()
	}
}

func TestVisibilityTableHoldsOnEveryRoute(t *testing.T) {
	server := testserver.Start(t)
	paths := listReadPaths(t)
	caseCount := 0

	rapid.Check(t, func(rt *rapid.T) {
		s := drawScenario(rt)
		// Each case has a location of its own, so Discover lists no member of another case.
		caseCount++
		e := createEncounter(server, s, api.Coordinates{Lat: float64(caseCount % 50), Lng: float64(20 + 2*(caseCount/50))})
		photos, err := server.DB.ListPhotosOfOwner(t.Context(), e.member.ID)
		require.NoError(rt, err)
		applyScenario(t, server, s, e)

		sharpPhoto, thumbnail, blurredPhoto := photos[1].StorageKey+".full", photos[1].StorageKey+".thumbnail", photos[1].StorageKey+".blurred"
		markers := []string{
			approvedName, approvedBio, approvedTopic, editedName,
			sharpPhoto, thumbnail, blurredPhoto, photos[0].StorageKey, photos[2].StorageKey,
		}
		expectedView := computeExpectedView(s)
		allowedMarkers := map[string][]string{
			"name":    {approvedName},
			"preview": {approvedTopic, blurredPhoto},
			"profile": {approvedName, approvedBio, approvedTopic, sharpPhoto, thumbnail},
		}[expectedView]

		bodies := e.readResponses(rt, paths)

		for path, body := range bodies {
			for _, marker := range markers {
				isAllowed := slices.Contains(allowedMarkers, marker) || (marker == approvedName && isNameKept(s, path))
				require.False(rt, !isAllowed && strings.Contains(body, marker), "%s reveals %s, expected view %s", path, marker, expectedView)
			}
		}
		isStranger := s.Viewer != "connection"
		require.Equal(rt, expectedView == "profile", strings.Contains(bodies["/members/{id}"], sharpPhoto), "/members/{id}")
		require.Equal(rt, isStranger && expectedView != "nothing", strings.Contains(bodies["/discover"], approvedTopic), "/discover")
		require.Equal(rt, !isStranger && expectedView != "nothing", strings.Contains(bodies["/chats"], approvedName), "/chats")
	})
}
