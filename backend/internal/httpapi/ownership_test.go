package httpapi_test

import (
	"maps"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
	"isara/backend/internal/friend"
)

// resource is a row that holder may use.
type resource struct {
	id     uuid.UUID
	holder *testserver.Client
}

type fixture = *testserver.MeetupFixture

var ownershipCases = map[string]struct {
	createResource func(f fixture) resource
	body           any
}{
	"getAlarm":                  {createAlarm, nil},
	"updateAlarmLocation":       {createAlarm, testserver.JSON{"location": testserver.JSON{"lat": 48.1, "lng": 11.5}}},
	"withdrawAlarm":             {createAlarm, nil},
	"endAlarm":                  {createAlarm, nil},
	"getAlert":                  {createAlert, nil},
	"acknowledgeAlert":          {createAlert, nil},
	"getChat":                   {getChat, nil},
	"sendChatMessage":           {getChat, testserver.JSON{"id": uuid.New(), "text": "Hi"}},
	"markChatRead":              {getChat, testserver.JSON{"sequence": 1}},
	"streamCompanionReply":      {createCompanionSession, testserver.JSON{"messages": []testserver.JSON{{"author": "member", "text": "Hi"}}}},
	"endCompanionSession":       {createCompanionSession, nil},
	"deleteTrustedFriend":       {getFriend, nil},
	"resendFriendIntroduction":  {getFriend, nil},
	"decideFriendConnection":    {createFriendRequest, testserver.JSON{"isConfirmed": true}},
	"getMeetup":                 {createMeetup, nil},
	"updateMeetup":              {createMeetup, api.MeetupUpdate{Version: 1, Plan: api.MeetupPlan{StartsAt: testserver.FixtureStart, PlaceText: new("Park")}}},
	"previewMeetupCancellation": {createMeetup, nil},
	"cancelMeetup":              {createMeetup, nil},
	"setMeetupOutcome":          {createStartedMeetup, testserver.JSON{"outcome": "good"}},
	"armSafetyTimer":            {createMeetup, timerRequest},
	"disarmSafetyTimer":         {createMeetupWithTimer, nil},
	"getSharedMeetup":           {createSharedMeetup, nil},
	"acknowledgeSharedMeetup":   {createSharedMeetup, nil},
	"deletePhoto":               {getPhoto, nil},
	"updateReport":              {createReport, testserver.JSON{"reason": "fake", "note": ""}},
}

// unownedOperationIDs take the ID of a member or venue, or a signed token. The visibility tests cover them.
var unownedOperationIDs = []string{
	"getMember", "likeMember", "passMember", "undoPass", "blockMember", "unblockMember",
	"getVenue", "getVenueSafeWord", "getPhotoFile",
}

var timerRequest = testserver.JSON{"deadline": testserver.FixtureStart.Add(3 * time.Hour)}

func TestEveryOperationWithIDHasOwnershipCase(t *testing.T) {
	t.Parallel()
	var operationIDs []string
	for operationID, route := range loadOperationRoutes(t) {
		if parameterPattern.MatchString(route.pathTemplate) && !strings.HasPrefix(route.pathTemplate, "/moderation/") {
			operationIDs = append(operationIDs, operationID)
		}
	}

	assert.ElementsMatch(t, operationIDs, slices.AppendSeq(slices.Clone(unownedOperationIDs), maps.Keys(ownershipCases)))
}

func TestResourcesAreHiddenFromOtherMembers(t *testing.T) {
	t.Parallel()
	routes := loadOperationRoutes(t)
	for operationID, testCase := range ownershipCases {
		t.Run(operationID, func(t *testing.T) {
			t.Parallel()
			f := testserver.Start(t).CreateMeetupFixture()
			target, otherMember, route := testCase.createResource(f), f.CreateVerifiedUser("Kim"), routes[operationID]
			exportBefore := f.Lena.Get("/me/export").RequireSuccess().Body
			expected := otherMember.SendJSON(route.method, route.buildPath(uuid.New()), testCase.body)

			response := otherMember.SendJSON(route.method, route.buildPath(target.id), testCase.body)

			require.Equal(t, expected.Status, response.Status)
			require.Equal(t, string(expected.Body), string(response.Body))
			require.JSONEq(t, string(exportBefore), string(f.Lena.Get("/me/export").Body))
			// The holder's success shows that the ID and the body are valid.
			target.holder.SendJSON(route.method, route.buildPath(target.id), testCase.body).RequireSuccess()
		})
	}
}

func postResource(holder *testserver.Client, path string, body any) resource {
	return resource{testserver.Decode[struct{ ID uuid.UUID }](holder.Post(path, body)).ID, holder}
}

func getChat(f fixture) resource { return resource{f.ConnectionID, f.Lena} }

func getFriend(f fixture) resource { return resource{f.FriendID, f.Lena} }

func getPhoto(f fixture) resource {
	return resource{testserver.Decode[api.OwnProfile](f.Lena.Get("/me/profile")).Photos[0].ID, f.Lena}
}

func createReport(f fixture) resource {
	return postResource(f.Lena, "/reports", testserver.JSON{"memberId": f.Jonas.ID})
}

func createCompanionSession(f fixture) resource {
	return postResource(f.Lena, "/companion/session", testserver.JSON{"id": uuid.New()})
}

func createAlarm(f fixture) resource {
	return postResource(f.Lena, "/alarms", testserver.JSON{"id": uuid.New(), "triggeredAt": f.Clock.Now()})
}

func createMeetup(f fixture) resource { return postResource(f.Lena, "/meetups", f.BuildNewMeetup()) }

func createStartedMeetup(f fixture) resource {
	meetup := createMeetup(f)
	f.FakeClock.Advance(2 * time.Hour)
	return meetup
}

func createMeetupWithTimer(f fixture) resource {
	meetup := createMeetup(f)
	f.Lena.Put("/meetups/"+meetup.id.String()+"/timer", timerRequest).RequireSuccess()
	return meetup
}

const memberFriendPhone = "+4915112345679"

// createFriendRequest adds a trusted friend of Lena whose account waits for Lena's confirmation.
func createFriendRequest(f fixture) resource {
	friendID := f.Lena.AddTrustedFriend("Noor", memberFriendPhone).ID
	token := f.GetLatestLinkToken(memberFriendPhone, friend.PagePath)
	f.CreateVerifiedUser("Noor").Post("/friend-connections", testserver.JSON{"token": token}).RequireSuccess()
	return resource{friendID, f.Lena}
}

// createMemberFriend returns the account of a connected trusted friend of Lena.
func createMemberFriend(f fixture) *testserver.Client {
	member := f.CreateVerifiedUser("Noor")
	f.Lena.AddConnectedFriend("Noor", memberFriendPhone, member)
	return member
}

func createAlert(f fixture) resource {
	member := createMemberFriend(f)
	createAlarm(f)
	return resource{f.QueryID("SELECT id FROM alarm_recipients WHERE member_id = $1", member.ID), member}
}

func createSharedMeetup(f fixture) resource {
	member := createMemberFriend(f)
	friendID := f.QueryID("SELECT id FROM trusted_friends WHERE member_id = $1", member.ID)
	f.PlanMeetup(api.MeetupPrecautions{NotifiedFriendIds: &[]uuid.UUID{friendID}})
	return resource{f.QueryID("SELECT id FROM meetup_shares"), member}
}
