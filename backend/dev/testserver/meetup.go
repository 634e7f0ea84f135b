package testserver

import (
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/seed"
	"isara/backend/internal/api"
)

// The values of a MeetupFixture.
const (
	// FixtureFriendPhone belongs to Anna, Lena's trusted friend.
	FixtureFriendPhone = "+4915112345678"
	FixtureSafeWord    = "Blaubeere"
)

// FixtureStart is the default start of a fixture's meetup: 19:30 in Munich, 30 minutes after StartTime.
var FixtureStart = StartTime.Add(30 * time.Minute)

// MeetupFixture is a server with two connected members, a safe venue, and one trusted friend of Lena.
type MeetupFixture struct {
	*Server
	Lena, Jonas  *Client
	ConnectionID uuid.UUID
	VenueID      uuid.UUID
	FriendID     uuid.UUID
}

// CreateMeetupFixture adds the members, the venue and the friend, who has been sent no introduction.
func (s *Server) CreateMeetupFixture() *MeetupFixture {
	f := &MeetupFixture{Server: s, Lena: s.CreateVerifiedUser("Lena"), Jonas: s.CreateVerifiedUser("Jonas")}
	f.ConnectionID = s.CreateConnection(f.Lena, f.Jonas)
	f.VenueID = f.AddVenue("Café Lindenblatt")
	f.FriendID = f.AddFriend(f.Lena, "Anna", FixtureFriendPhone)
	return f
}

// AddVenue creates a venue with FixtureSafeWord.
func (f *MeetupFixture) AddVenue(name string) uuid.UUID {
	venue, err := seed.CreateVenue(f.t.Context(), f.App, seed.VenueOptions{Name: name, SafeWord: FixtureSafeWord})
	require.NoError(f.t, err)
	return venue.ID
}

// GetVenueCode returns the venue with the code that it displays now.
func (f *MeetupFixture) GetVenueCode(venueID uuid.UUID) seed.Venue {
	venue, err := seed.GetVenue(f.t.Context(), f.App, venueID)
	require.NoError(f.t, err)
	return venue
}

// AddFriend adds a trusted friend and discards her introduction, so that only later messages are delivered.
func (f *MeetupFixture) AddFriend(owner *Client, name, phone string) uuid.UUID {
	friend := Decode[api.TrustedFriend](owner.Post("/trusted-friends", JSON{"name": name, "phone": phone}))
	f.ExecSQL("DELETE FROM notifications WHERE payload->>'phone' = $1", phone)
	return friend.ID
}

// BuildNewMeetup returns a request for FixtureStart at the fixture's venue, without precautions.
func (f *MeetupFixture) BuildNewMeetup() api.NewMeetup {
	return api.NewMeetup{ID: uuid.New(), ConnectionID: f.ConnectionID, Plan: api.MeetupPlan{StartsAt: FixtureStart, VenueID: &f.VenueID}}
}

// PlanMeetup makes Lena send BuildNewMeetup with the given precautions.
func (f *MeetupFixture) PlanMeetup(precautions api.MeetupPrecautions) api.Meetup {
	request := f.BuildNewMeetup()
	request.Precautions = &precautions
	return Decode[api.Meetup](f.Lena.Post("/meetups", request))
}

// MoveMeetup makes Jonas change the place to free text.
func (f *MeetupFixture) MoveMeetup(meetup api.Meetup, placeText string) api.Meetup {
	update := api.MeetupUpdate{Version: meetup.Version, Plan: api.MeetupPlan{StartsAt: meetup.StartsAt, PlaceText: &placeText}}
	return Decode[api.Meetup](f.Jonas.Put(GetMeetupPath(meetup), update))
}

// ListFriendTexts delivers what is due and returns every SMS to Anna.
func (f *MeetupFixture) ListFriendTexts() (texts []string) {
	f.RunDueWork()
	for _, message := range f.Fakes.Outbox.ListMessagesTo(FixtureFriendPhone) {
		texts = append(texts, message.Text)
	}
	return texts
}

// GetMeetupPath returns the meetup's API path.
func GetMeetupPath(meetup api.Meetup) string {
	return "/meetups/" + meetup.ID.String()
}

// ReloadMeetup returns the meetup as the client sees it now.
func (c *Client) ReloadMeetup(meetup api.Meetup) api.Meetup {
	return Decode[api.Meetup](c.Get(GetMeetupPath(meetup)))
}

// PartnerExits lists the ways in which a meetup ends from Jonas's side.
var PartnerExits = map[string]func(f *MeetupFixture, meetup api.Meetup){
	"cancellation": func(f *MeetupFixture, meetup api.Meetup) {
		f.Jonas.Post(GetMeetupPath(meetup)+"/cancellation", nil).RequireSuccess()
	},
	"block": func(f *MeetupFixture, _ api.Meetup) {
		f.Jonas.Put("/blocks/"+f.Lena.ID.String(), nil).RequireSuccess()
	},
	"ban": func(f *MeetupFixture, _ api.Meetup) { f.BanMember(f.Jonas) },
	"deletion": func(f *MeetupFixture, _ api.Meetup) {
		f.Jonas.Delete("/me").RequireSuccess()
	},
}

// BanMember makes a new moderator ban the member.
func (f *MeetupFixture) BanMember(member *Client) {
	moderator := f.CreateUser(seed.UserOptions{State: seed.StateModerator})
	moderator.Post("/moderation/members/"+member.ID.String()+"/ban", JSON{"reason": "harassment"}).RequireSuccess()
}
