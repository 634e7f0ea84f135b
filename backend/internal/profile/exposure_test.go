package profile_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	contract "isara/backend/api"
	"isara/backend/dev/testserver"
)

// encounter is a viewer, and the member whose data may appear in her responses.
type encounter struct {
	viewer, member   *testserver.Client
	chatID, meetupID uuid.UUID
}

// listReadPaths returns every GET path that a member's session opens, so that a new route is covered without a change here.
func listReadPaths(t *testing.T) (paths []string) {
	document, err := contract.Load()
	require.NoError(t, err)
	for path, pathItem := range document.Paths.Map() {
		if pathItem.Get == nil || path == "/events" {
			continue
		}
		if access := pathItem.Get.Extensions["x-access"]; access != "public" && access != "moderator" {
			paths = append(paths, path)
		}
	}
	return paths
}

// connectMembers also lets the member write a message and plan a meetup.
func (e *encounter) connectMembers(server *testserver.Server) {
	e.chatID, e.meetupID = server.CreateConnection(e.viewer, e.member), uuid.New()
	e.member.Post("/chats/"+e.chatID.String()+"/messages", testserver.JSON{"id": uuid.New(), "text": "Hello"}).RequireSuccess()
	e.member.Post("/meetups", testserver.JSON{
		"id": e.meetupID, "connectionId": e.chatID,
		"plan": testserver.JSON{"startsAt": server.FakeClock.Now().Add(24 * time.Hour), "placeText": "Park"},
	}).RequireSuccess()
}

// readResponses returns the viewer's response body for each path.
func (e *encounter) readResponses(t require.TestingT, paths []string) map[string]string {
	bodies := map[string]string{}
	for _, path := range paths {
		id := e.member.ID
		if strings.HasPrefix(path, "/chats/") {
			id = e.chatID
		} else if strings.Contains(path, "meetups/") {
			id = e.meetupID
		}
		response := e.viewer.Get(strings.Replace(path, "{id}", id.String(), 1))
		require.Less(t, response.Status, 500, path)
		bodies[path] = string(response.Body)
	}
	return bodies
}
