package account_test

import (
	"encoding/json"
	"regexp"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/seed"
	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
	"isara/backend/internal/gateway/idcheck"
)

// persona is a member whose personal values occur nowhere else, so a text search finds every copy.
type persona struct {
	*testserver.Client
	name        string
	dateOfBirth string
	friendPhone string
	latitude    string
	checkID     uuid.UUID
}

func (p persona) getBio() string        { return "bio-of-" + p.name }
func (p persona) getMessage() string    { return "message-of-" + p.name }
func (p persona) getFriendName() string { return p.name + "sfriend" }
func (p persona) getPushToken() string  { return "push-token-of-" + p.name }
func (p persona) getReportNote() string { return "report-note-of-" + p.name }

// listPrivateValues returns what no other member may see.
func (p persona) listPrivateValues() []string {
	return []string{p.Email, p.dateOfBirth, p.friendPhone, p.latitude, p.getFriendName(), p.getPushToken(), p.getReportNote(), p.checkID.String()}
}

// history is two connected members who have each used every feature.
type history struct {
	*testserver.Server
	t            *testing.T
	member       persona
	partner      persona
	moderator    *testserver.Client
	connectionID uuid.UUID
	meetupID     uuid.UUID
}

type identified struct {
	ID uuid.UUID `json:"id"`
}

func createHistory(t *testing.T) history {
	t.Parallel()
	h := history{Server: testserver.Start(t), t: t, meetupID: uuid.New()}
	h.moderator = h.CreateUser(seed.UserOptions{State: seed.StateModerator})
	h.member = h.createPersona(persona{name: "Zenobia", dateOfBirth: "1991-03-17", friendPhone: "+4915112345671", latitude: "48.111213"})
	h.partner = h.createPersona(persona{name: "Quirin", dateOfBirth: "1989-11-23", friendPhone: "+4915112345672", latitude: "48.141516"})
	h.connectionID = h.CreateConnection(h.member.Client, h.partner.Client)
	venue, err := seed.CreateVenue(t.Context(), h.App, seed.VenueOptions{})
	require.NoError(t, err)
	plan := testserver.JSON{"startsAt": testserver.StartTime.Add(time.Hour), "venueId": venue.ID}
	h.member.Post("/meetups", testserver.JSON{"id": h.meetupID, "connectionId": h.connectionID, "plan": plan}).RequireSuccess()
	for _, p := range []persona{h.member, h.partner} {
		p.Post("/chats/"+h.connectionID.String()+"/messages", testserver.JSON{"id": uuid.New(), "text": p.getMessage()}).RequireSuccess()
		h.useDiscover(p)
		h.useSafetyTools(p, plan)
		p.Post("/check-ins", testserver.JSON{"meetupId": h.meetupID, "code": venue.Payload}).RequireSuccess()
		p.Post("/companion/session", testserver.JSON{"id": uuid.New()}).RequireSuccess()
		h.reportAndBlockThirdMember(p)
	}
	return h
}

func (h history) createPersona(p persona) persona {
	p.Client = h.CreateUser(seed.UserOptions{State: seed.StateTrial, ProfileOptions: seed.ProfileOptions{DisplayName: p.name, Bio: p.getBio()}})
	p.checkID = h.passIDCheck(p.Client, p)
	p.Put("/me/push-token", testserver.JSON{"platform": "ios", "token": p.getPushToken()}).RequireSuccess()
	return p
}

// passIDCheck verifies account with the document of p, and returns the ID of the check.
func (h history) passIDCheck(account *testserver.Client, p persona) uuid.UUID {
	account.Post("/verify/start", nil).RequireSuccess()
	sessions := h.Fakes.IDProvider.ListSessions()
	checkID := sessions[len(sessions)-1].Reference
	require.NoError(h.t, h.Fakes.IDProvider.SendCallback(h.t.Context(), idcheck.Callback{
		Reference: checkID, Status: api.IDStatusVerified, OccurredAt: testserver.StartTime, DateOfBirth: p.dateOfBirth, PersonID: "person-" + p.name,
	}))
	return checkID
}

func (h history) useDiscover(p persona) {
	p.Put("/discover/location", testserver.JSON{"lat": 48.2, "lng": 11.6}).RequireSuccess()
	p.Put("/discover/preferences", testserver.JSON{
		"hasConsented": true, "preferences": testserver.JSON{"gender": "nonbinary", "shownGenders": []string{}, "minAge": 18, "maxAge": 80},
	}).RequireSuccess()
	p.Put("/passes/"+h.CreateVerifiedUser("Kim").ID.String(), nil).RequireSuccess()
}

// useSafetyTools shares the meetup with a new trusted friend, then sends and ends an alarm.
func (h history) useSafetyTools(p persona, plan testserver.JSON) {
	friend := testserver.Decode[identified](p.Post("/trusted-friends", testserver.JSON{"name": p.getFriendName(), "phone": p.friendPhone}))
	precautions := testserver.JSON{"notifiedFriendIds": []uuid.UUID{friend.ID}}
	p.Put("/meetups/"+h.meetupID.String(), testserver.JSON{"version": 1, "plan": plan, "precautions": precautions}).RequireSuccess()
	p.Post("/alarms/"+h.sendAlarm(p).String()+"/end", nil).RequireSuccess()
}

func (h history) armTimer(p persona) {
	p.Put("/meetups/"+h.meetupID.String()+"/timer", testserver.JSON{"deadline": testserver.StartTime.Add(4 * time.Hour)}).RequireSuccess()
}

func (h history) sendAlarm(p persona) uuid.UUID {
	location := testserver.JSON{"lat": json.Number(p.latitude), "lng": 11.5}
	return testserver.Decode[identified](p.Post("/alarms", testserver.JSON{"id": uuid.New(), "triggeredAt": h.Clock.Now(), "location": location})).ID
}

func (h history) reportAndBlockThirdMember(p persona) {
	third := h.CreateVerifiedUser("Sam")
	h.CreateConnection(p.Client, third)
	report := testserver.Decode[identified](p.Post("/reports", testserver.JSON{"memberId": third.ID}))
	p.Put("/reports/"+report.ID.String(), testserver.JSON{"reason": "fake", "note": p.getReportNote()}).RequireSuccess()
	p.Put("/blocks/"+third.ID.String(), nil).RequireSuccess()
}

func (h history) banMember(member *testserver.Client) {
	h.moderator.Post("/moderation/members/"+member.ID.String()+"/ban", testserver.JSON{"reason": "harassment"}).RequireSuccess()
}

func (h history) queryStrings(query string, args ...any) []string {
	rows, err := h.DB.Query(h.t.Context(), query, args...)
	require.NoError(h.t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(h.t, err)
	return values
}

func (h history) listTables() []string {
	return h.queryStrings("SELECT tablename::text FROM pg_tables WHERE schemaname = current_schema()")
}

// signIn creates a session through the emailed code.
func signIn(server *testserver.Server, email string) *testserver.Client {
	server.Anonymous.Post("/auth/request", testserver.JSON{"email": email}).RequireSuccess()
	messages := server.Fakes.Outbox.ListMessagesTo(email)
	code := regexp.MustCompile(`\d{6}`).FindString(messages[len(messages)-1].Text)
	return server.NewClient(testserver.Decode[seed.User](server.Anonymous.Post("/auth/verify", testserver.JSON{"email": email, "code": code})))
}
