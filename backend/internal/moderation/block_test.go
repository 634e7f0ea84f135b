package moderation_test

import (
	"fmt"
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
)

func TestBlockHidesBothProfiles(t *testing.T) {
	f := newFixture(t)

	blockMember(f.lena, f.jonas)

	getProfile(f.lena, f.jonas).RequireProblem(http.StatusNotFound, "not_found")
	getProfile(f.jonas, f.lena).RequireProblem(http.StatusNotFound, "not_found")
}

func TestBlockClosesChatForBoth(t *testing.T) {
	f := newFixture(t)
	chatPath := f.createChat("Hi")

	blockMember(f.lena, f.jonas)

	f.lena.Get(chatPath).RequireProblem(http.StatusNotFound, "not_found")
	sendMessage(f.jonas, chatPath, "Hello?").RequireProblem(http.StatusNotFound, "not_found")
}

func TestBlockSendsConnectionEventToBoth(t *testing.T) {
	f := newFixture(t)
	expected := api.Event{Type: api.EventTypeConnection, ResourceID: f.CreateConnection(f.lena, f.jonas)}
	lenaSocket, jonasSocket := f.lena.OpenSocket(), f.jonas.OpenSocket()

	blockMember(f.lena, f.jonas)

	require.Equal(t, expected, lenaSocket.ReadEvent())
	require.Equal(t, expected, jonasSocket.ReadEvent())
}

func TestBlockLeavesOtherConnections(t *testing.T) {
	f := newFixture(t)
	f.createChat()
	otherChatID := f.CreateConnection(f.lena, f.CreateVerifiedUser("Kim"))

	blockMember(f.lena, f.jonas)

	f.lena.Get("/chats/" + otherChatID.String()).RequireSuccess()
}

func TestBlockRemovesUnansweredLike(t *testing.T) {
	f := newFixture(t)
	f.ExecSQL("INSERT INTO likes (from_id, to_id, created_at) VALUES ($1, $2, $3)", f.jonas.ID, f.lena.ID, f.Clock.Now())

	blockMember(f.lena, f.jonas)

	require.Zero(t, f.CountRows("likes"))
}

func TestSimultaneousBlocksEndConnectionOnce(t *testing.T) {
	f := newFixture(t)
	f.createChat("Hi")

	statuses := sendConcurrently(
		func() testserver.Response { return f.lena.Put("/blocks/"+f.jonas.ID.String(), nil) },
		func() testserver.Response { return f.jonas.Put("/blocks/"+f.lena.ID.String(), nil) },
	)

	require.Equal(t, []int{http.StatusNoContent, http.StatusNoContent}, statuses)
	require.Len(t, listPastConnections(f.lena), 1)
}

func TestBlockedListShowsOnlyOwnBlocks(t *testing.T) {
	f := newFixture(t)

	blockMember(f.lena, f.jonas)
	blockMember(f.lena, f.jonas)

	members := listBlockedMembers(f.lena)
	require.Len(t, members, 1)
	require.Equal(t, new("Jonas"), members[0].Name)
	require.Empty(t, listBlockedMembers(f.jonas))
}

func TestUnblockShowsProfileWithoutRestoringConnection(t *testing.T) {
	f := newFixture(t)
	chatPath := f.createChat()
	blockMember(f.lena, f.jonas)

	f.lena.Delete("/blocks/" + f.jonas.ID.String()).RequireSuccess()

	getProfile(f.lena, f.jonas).RequireSuccess()
	f.lena.Get(chatPath).RequireProblem(http.StatusNotFound, "not_found")
}

func TestBlockedMemberCannotUnblock(t *testing.T) {
	f := newFixture(t)
	blockMember(f.lena, f.jonas)

	f.jonas.Delete("/blocks/" + f.lena.ID.String()).RequireSuccess()

	getProfile(f.jonas, f.lena).RequireProblem(http.StatusNotFound, "not_found")
}

func TestBlockFollowsBlockedPersonToNewAccount(t *testing.T) {
	f := newFixture(t)
	oldAccount := f.createPersonAccount("person-1")
	blockMember(f.lena, oldAccount)
	deleteAccount(oldAccount)
	f.advanceMonths(7)

	newAccount := f.createPersonAccount("person-1")

	getProfile(newAccount, f.lena).RequireProblem(http.StatusNotFound, "not_found")
	getProfile(newAccount, f.jonas).RequireSuccess()
}

func TestBlockFollowsBlockerToNewAccount(t *testing.T) {
	f := newFixture(t)
	oldAccount := f.createPersonAccount("person-1")
	blockMember(oldAccount, f.jonas)
	deleteAccount(oldAccount)

	newAccount := f.createPersonAccount("person-1")

	getProfile(f.jonas, newAccount).RequireProblem(http.StatusNotFound, "not_found")
	require.Len(t, listBlockedMembers(newAccount), 1)
}

func TestBlockedListPagesThroughBothAccountsOfOnePerson(t *testing.T) {
	const blockCount = 80
	f := newFixture(t)
	oldAccount := f.createPersonAccount("person-1")
	blockMember(oldAccount, f.jonas)
	deleteAccount(oldAccount)
	newAccount := f.createPersonAccount("person-1")
	expectedIDs := []uuid.UUID{f.jonas.ID}
	for index := range blockCount {
		blockedID, blocker := uuid.New(), []client{oldAccount, newAccount}[index%2]
		f.ExecSQL("INSERT INTO identities (user_id) VALUES ($1)", blockedID)
		f.ExecSQL("INSERT INTO block_records (blocker_id, blocked_id, created_at) VALUES ($1, $2, $3)",
			blocker.ID, blockedID, testserver.StartTime.Add(-time.Duration(index+1)*time.Minute))
		expectedIDs = append(expectedIDs, blockedID)
	}

	page := testserver.Decode[api.BlockedMemberPage](newAccount.Get("/blocks"))
	members := page.Items
	for page.NextCursor != nil {
		page = testserver.Decode[api.BlockedMemberPage](newAccount.Get("/blocks?cursor=" + *page.NextCursor))
		members = append(members, page.Items...)
	}

	var actualIDs []uuid.UUID
	for _, member := range members {
		actualIDs = append(actualIDs, member.ID)
	}
	require.Equal(t, expectedIDs, actualIDs)
}

func TestBlockedListDoesNotRevealNewAccount(t *testing.T) {
	f := newFixture(t)
	oldAccount := f.createPersonAccount("person-1")
	f.CreateConnection(f.lena, oldAccount)
	blockMember(f.lena, oldAccount)
	expected := listBlockedMembers(f.lena)

	deleteAccount(oldAccount)
	f.createPersonAccount("person-1")

	require.Equal(t, expected, listBlockedMembers(f.lena))
}

func TestUnblockAppliesToNewAccount(t *testing.T) {
	f := newFixture(t)
	oldAccount := f.createPersonAccount("person-1")
	blockMember(f.lena, oldAccount)
	deleteAccount(oldAccount)
	newAccount := f.createPersonAccount("person-1")

	f.lena.Delete("/blocks/" + oldAccount.ID.String()).RequireSuccess()

	getProfile(newAccount, f.lena).RequireSuccess()
}

func TestPastConnectionShowsFirstNameOnly(t *testing.T) {
	f := newFixture(t)
	partner := f.CreateVerifiedUser("Kim Berger")
	f.CreateConnection(f.lena, partner)

	blockMember(partner, f.lena)

	require.Equal(t, new("Kim"), listPastConnections(f.lena)[0].FirstName)
}

// endingCauses are the ways in which jonas's side ends the connection with lena.
var endingCauses = map[string]func(f fixture){
	"block":    func(f fixture) { blockMember(f.jonas, f.lena) },
	"ban":      func(f fixture) { f.banMember(f.jonas) },
	"deletion": func(f fixture) { deleteAccount(f.jonas) },
}

func TestBlockBanAndDeletionLookIdentical(t *testing.T) {
	t.Parallel()
	viewsByCause := map[string]string{}
	for cause, endConnection := range endingCauses {
		viewsByCause[cause] = recordViewAfter(startFixture(t), endConnection)
	}

	require.Equal(t, viewsByCause["block"], viewsByCause["ban"])
	require.Equal(t, viewsByCause["block"], viewsByCause["deletion"])
}

func TestBlockBanAndDeletionLookIdenticalWithoutConnection(t *testing.T) {
	t.Parallel()
	viewsByCause := map[string]string{}
	for cause, hideMember := range endingCauses {
		f := startFixture(t)
		hideMember(f)
		viewsByCause[cause] = recordMemberRoutes(f)
	}

	require.Equal(t, viewsByCause["block"], viewsByCause["ban"])
	require.Equal(t, viewsByCause["block"], viewsByCause["deletion"])
}

// recordMemberRoutes returns lena's responses from the routes that take the ID of jonas.
func recordMemberRoutes(f fixture) string {
	memberID := f.jonas.ID.String()
	return formatResponses(
		getProfile(f.lena, f.jonas), f.lena.Put("/likes/"+memberID, nil), f.lena.Put("/passes/"+memberID, nil),
		f.lena.Post("/reports", testserver.JSON{"memberId": memberID}), f.lena.Put("/blocks/"+memberID, nil), f.lena.Get("/blocks"),
	)
}

// recordViewAfter returns every event and response that lena gets about jonas, with the IDs masked.
func recordViewAfter(f fixture, endConnection func(f fixture)) string {
	chatPath := f.createChat("Hi")
	f.lena.Post("/meetups", testserver.JSON{
		"id":           uuid.New(),
		"connectionId": strings.TrimPrefix(chatPath, "/chats/"),
		"plan":         testserver.JSON{"startsAt": f.Clock.Now().Add(time.Hour), "placeText": "Marienplatz"},
	}).RequireSuccess()
	events := f.Hub.Subscribe(f.lena.ID)
	notificationCount := f.CountRows("notifications WHERE user_id = $1", f.lena.ID)

	endConnection(f)

	var view strings.Builder
	fmt.Fprintln(&view, f.CountRows("notifications WHERE user_id = $1", f.lena.ID)-notificationCount)
	for len(events) > 0 {
		fmt.Fprintln(&view, (<-events).Type)
	}
	view.WriteString(formatResponses(
		f.lena.Get("/chats"), f.lena.Get(chatPath), sendMessage(f.lena, chatPath, "Hello?"),
		f.lena.Get("/meetups"), f.lena.Get("/past-connections"),
	))
	return view.String() + recordMemberRoutes(f)
}

// formatResponses returns each status and body, with the IDs masked.
func formatResponses(responses ...testserver.Response) string {
	var text strings.Builder
	for _, response := range responses {
		fmt.Fprintln(&text, response.Status, string(response.Body))
	}
	return uuidPattern.ReplaceAllString(text.String(), "ID")
}

var uuidPattern = regexp.MustCompile(`[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}`)
