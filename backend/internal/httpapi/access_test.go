package httpapi_test

import (
	"maps"
	"net/http"
	"regexp"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	contract "isara/backend/api"
	"isara/backend/dev/seed"
	"isara/backend/dev/testserver"
)

// accessOutcome is the problem code that denies a caller, or admitted.
type accessOutcome string

const (
	admitted        accessOutcome = "admitted"
	unauthenticated accessOutcome = "unauthenticated"
	unverified      accessOutcome = "verification_required"
	trialExpired    accessOutcome = "trial_expired"
	banned          accessOutcome = "banned"
	forbidden       accessOutcome = "forbidden"
)

type accessOutcomes struct {
	anonymous, trial, expiredTrial, verified, banned, moderator accessOutcome
}

// accessMatrix states the product's rules. It must not be derived from x-access, which it checks.
var accessMatrix = []struct {
	expected     accessOutcomes
	operationIDs []string
}{
	{
		// Sign-in, help, probes, and signed photo URLs.
		accessOutcomes{admitted, admitted, admitted, admitted, admitted, admitted},
		[]string{
			"requestSignInCode", "verifySignInCode", "listHelplines", "getTaxiLink", "getReadiness", "getLiveness",
			"getPhotoFile",
		},
	},
	{
		// Only the provider's signature admits a callback.
		accessOutcomes{unauthenticated, unauthenticated, unauthenticated, unauthenticated, unauthenticated, unauthenticated},
		[]string{"receiveVerificationCallback"},
	},
	{
		// Safety and the member's own account never lock.
		accessOutcomes{unauthenticated, admitted, admitted, admitted, admitted, admitted},
		[]string{
			"getMe", "completeOnboarding", "setLocale", "exportAccount", "deleteAccount", "revokeSession", "revokeAllSessions",
			"registerPushToken", "deletePushToken", "openEventSocket",
			"listOpenAlarms", "createAlarm", "getAlarm", "updateAlarmLocation", "endAlarm", "withdrawAlarm",
			"getAlert", "acknowledgeAlert",
			"listTrustedFriends", "createTrustedFriend", "deleteTrustedFriend", "resendFriendIntroduction",
			"decideFriendConnection", "requestFriendConnection",
			"listOpenMeetups", "getMeetup", "previewMeetupCancellation", "cancelMeetup", "setMeetupOutcome",
			"armSafetyTimer", "disarmSafetyTimer", "getSharedMeetup", "acknowledgeSharedMeetup",
			"endCompanionSession", "listTimelineEntries",
		},
	},
	{
		// The companion, settings, verification, the own profile, Report and Block stay open after the trial.
		accessOutcomes{unauthenticated, admitted, admitted, admitted, banned, admitted},
		[]string{
			"startCompanionSession", "streamCompanionReply",
			"startVerification", "getDiscoverSettings", "deleteDiscoverPreferences",
			"getOwnProfile", "saveOwnProfile", "saveProfileVisibility", "uploadPhoto", "deletePhoto", "reorderPhotos",
			"createReport", "listOwnReports", "updateReport", "markReportOutcomesRead",
			"listBlockedMembers", "blockMember", "unblockMember", "listPastConnections",
		},
	},
	{
		// Discover, Chats and Venues lock after the trial.
		accessOutcomes{unauthenticated, admitted, trialExpired, admitted, banned, admitted},
		[]string{
			"listDiscoverCards", "setDiscoverLocation", "setDiscoverCity", "setDiscoverDistance", "setDiscoverPreferences",
			"passMember", "undoPass", "listChats", "listVenues", "getVenue",
		},
	},
	{
		// Contact with another member, and the safe word, need a verified ID.
		accessOutcomes{unauthenticated, unverified, trialExpired, admitted, banned, admitted},
		[]string{
			"getMember", "likeMember", "getChat", "sendChatMessage", "markChatRead",
			"createMeetup", "updateMeetup", "previewMeetupMessage", "scanVenueCode", "getVenueSafeWord",
		},
	},
	{
		// The console.
		accessOutcomes{unauthenticated, forbidden, forbidden, forbidden, banned, admitted},
		[]string{
			"getQueueCounts", "listPendingPhotos", "approvePhoto", "rejectPhoto",
			"listPendingRevisions", "approveRevision", "rejectRevision",
			"listOpenReports", "getReportDetail", "listEvidenceMessages", "dismissReport", "banReportedMember",
			"banMember", "unbanMember", "listBans", "listAuditEntries",
		},
	},
}

type operationRoute struct{ method, pathTemplate string }

var parameterPattern = regexp.MustCompile(`\{\w+}`)

func (r operationRoute) buildPath(id uuid.UUID) string {
	return parameterPattern.ReplaceAllString(r.pathTemplate, id.String())
}

func TestAccessMatrix(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	routes := loadOperationRoutes(t)

	var listedIDs []string
	for _, row := range accessMatrix {
		listedIDs = append(listedIDs, row.operationIDs...)
	}
	require.ElementsMatch(t, slices.Collect(maps.Keys(routes)), listedIDs, "openapi.yaml (A) and accessMatrix (B) must list the same operations")

	for _, row := range accessMatrix {
		for _, operationID := range row.operationIDs {
			// Each request has its own member, because some operations end the session or the account.
			sendAs := func(state seed.UserState) accessOutcome {
				member := server.CreateUser(seed.UserOptions{State: state, ProfileOptions: seed.ProfileOptions{HasNoProfile: true}})
				return getAccessOutcome(member, routes[operationID])
			}
			assert.Equal(t, row.expected, accessOutcomes{
				anonymous:    getAccessOutcome(server.Anonymous, routes[operationID]),
				trial:        sendAs(seed.StateTrial),
				expiredTrial: sendAs(seed.StateExpiredTrial),
				verified:     sendAs(seed.StateVerified),
				banned:       sendAs(seed.StateBanned),
				moderator:    sendAs(seed.StateModerator),
			}, operationID)
		}
	}
}

// loadOperationRoutes indexes the contract by operationId.
func loadOperationRoutes(t *testing.T) map[string]operationRoute {
	document, err := contract.Load()
	require.NoError(t, err)
	routes := map[string]operationRoute{}
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			routes[operation.OperationID] = operationRoute{method, path}
		}
	}
	return routes
}

// getAccessOutcome sends no body. Access is checked first, so a later refusal means that the caller was admitted.
func getAccessOutcome(client *testserver.Client, route operationRoute) accessOutcome {
	response := client.SendJSON(route.method, route.buildPath(uuid.New()), nil)
	outcome := accessOutcome(response.GetProblemCode())
	isDenial := slices.Contains([]accessOutcome{unauthenticated, unverified, trialExpired, banned, forbidden}, outcome)
	if isDenial || response.Status == http.StatusInternalServerError {
		return outcome
	}
	return admitted
}
