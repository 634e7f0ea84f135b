package testserver

import (
	"regexp"

	"github.com/stretchr/testify/require"

	"isara/backend/internal/api"
	"isara/backend/internal/friend"
)

// AddTrustedFriend adds a friend and delivers her introduction SMS.
func (c *Client) AddTrustedFriend(name, phone string) api.TrustedFriend {
	c.server.t.Helper()
	created := Decode[api.TrustedFriend](c.Post("/trusted-friends", JSON{"name": name, "phone": phone}))
	c.server.RunDueWork()
	return created
}

// AddConnectedFriend adds a friend, connects the account of member, and confirms it.
func (c *Client) AddConnectedFriend(name, phone string, member *Client) {
	c.server.t.Helper()
	created := c.AddTrustedFriend(name, phone)
	member.Post("/friend-connections", JSON{"token": c.server.GetLatestLinkToken(phone, friend.PagePath)}).RequireSuccess()
	c.Put("/trusted-friends/"+created.ID.String()+"/connection", JSON{"isConfirmed": true}).RequireSuccess()
	c.server.RunDueWork()
}

// ListLinkTokens returns the token of each link below pagePath that was sent to phone, oldest first.
func (s *Server) ListLinkTokens(phone, pagePath string) (tokens []string) {
	linkPattern := regexp.MustCompile(regexp.QuoteMeta(s.URL+pagePath) + `(\S+)`)
	for _, message := range s.Fakes.Outbox.ListMessagesTo(phone) {
		if match := linkPattern.FindStringSubmatch(message.Text); match != nil {
			tokens = append(tokens, match[1])
		}
	}
	return tokens
}

// GetLatestLinkToken fails the test if phone has got no link below pagePath.
func (s *Server) GetLatestLinkToken(phone, pagePath string) string {
	s.t.Helper()
	tokens := s.ListLinkTokens(phone, pagePath)
	require.NotEmptyf(s.t, tokens, "no SMS to %s has a link below %s", phone, pagePath)
	return tokens[len(tokens)-1]
}
