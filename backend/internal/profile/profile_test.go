package profile_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/seed"
	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
)

func putProfile(client *testserver.Client, input api.ProfileInput) testserver.Response {
	input.Interests = append([]string{}, input.Interests...)
	if input.Visibility == "" {
		input.Visibility = api.ProfileVisibilityVerified
	}
	return client.Put("/me/profile", input)
}

func saveProfile(client *testserver.Client, input api.ProfileInput) api.OwnProfile {
	return testserver.Decode[api.OwnProfile](putProfile(client, input))
}

func getOwnProfile(client *testserver.Client) api.OwnProfile {
	return testserver.Decode[api.OwnProfile](client.Get("/me/profile"))
}

func getMember(viewer, member *testserver.Client) testserver.Response {
	return viewer.Get("/members/" + member.ID.String())
}

func TestFirstSaveCompletesSetupAndEntersReview(t *testing.T) {
	member := testserver.Start(t).CreateUser(seed.UserOptions{ProfileOptions: seed.ProfileOptions{HasNoProfile: true}})
	require.Nil(t, getOwnProfile(member).ReviewStatus)

	saved := saveProfile(member, api.ProfileInput{DisplayName: "Lena"})

	require.Equal(t, api.ReviewStatusPending, *saved.ReviewStatus)
	require.True(t, testserver.Decode[api.Me](member.Get("/me")).HasProfile)
}

func TestTextIsNormalized(t *testing.T) {
	member := testserver.Start(t).CreateVerifiedUser("Lena")

	saved := saveProfile(member, api.ProfileInput{
		DisplayName: "  Zoe\u0308 \t\u202eMarie\n",
		Bio:         " One \r\n\r\n\r\n\r\n<b>Two</b> 👩‍👩‍👧 ",
		Interests:   []string{" yoga", "Yoga", "", "art"},
	})

	require.Equal(t, "Zoë Marie", saved.DisplayName)
	require.Equal(t, "One\n\n<b>Two</b> 👩‍👩‍👧", saved.Bio)
	require.Equal(t, []string{"yoga", "art"}, saved.Interests)
}

func TestNameWithoutALetterIsRefused(t *testing.T) {
	member := testserver.Start(t).CreateVerifiedUser("Lena")

	for _, name := range []string{"", "   ", "\u200b", "…"} {
		putProfile(member, api.ProfileInput{DisplayName: name}).RequireProblem(http.StatusBadRequest, "name_required")
	}
}

func TestLengthLimitsCountCharacters(t *testing.T) {
	member := testserver.Start(t).CreateVerifiedUser("Lena")
	name, bio := strings.Repeat("ü", 40), strings.Repeat("🙂", 300)

	putProfile(member, api.ProfileInput{DisplayName: name, Bio: bio}).RequireSuccess()
	putProfile(member, api.ProfileInput{DisplayName: name + "a"}).RequireProblem(http.StatusBadRequest, "text_too_long")
	putProfile(member, api.ProfileInput{DisplayName: name, Bio: bio + "a"}).RequireProblem(http.StatusBadRequest, "text_too_long")
}

func TestUnchangedTextStaysApprovedWhileVisibilityApplies(t *testing.T) {
	member := testserver.Start(t).CreateUser(seed.UserOptions{ProfileOptions: seed.ProfileOptions{DisplayName: "Lena", Interests: []string{"art", "yoga"}}})

	saved := saveProfile(member, api.ProfileInput{DisplayName: "Lena ", Interests: []string{"yoga", "art"}, Visibility: api.ProfileVisibilityHidden})

	require.Equal(t, api.ReviewStatusApproved, *saved.ReviewStatus)
	require.Equal(t, api.ProfileVisibilityHidden, saved.Visibility)
}

func TestVisibilityAppliesAtOnce(t *testing.T) {
	server := testserver.Start(t)
	member, viewer := server.CreateVerifiedUser("Lena"), server.CreateVerifiedUser("Jonas")

	member.Put("/me/profile/visibility", testserver.JSON{"visibility": "hidden"}).RequireSuccess()
	getMember(viewer, member).RequireProblem(http.StatusNotFound, "not_found")

	member.Put("/me/profile/visibility", testserver.JSON{"visibility": "verified"}).RequireSuccess()
	getMember(viewer, member).RequireSuccess()
}

func TestInvisibleAndUnknownMembersGetTheSameResponse(t *testing.T) {
	server := testserver.Start(t)
	viewer, banned := server.CreateVerifiedUser("Lena"), server.CreateUser(seed.UserOptions{State: seed.StateBanned})

	require.Equal(t, viewer.Get("/members/"+uuid.NewString()).Body, getMember(viewer, banned).Body)
}
