package chat_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/testserver"
)

func (f fixture) requireChatNotFound(member *testserver.Client) {
	member.Get(f.chatPath).RequireProblem(http.StatusNotFound, "not_found")
	f.postMessage(member, uuid.New(), "Hello").RequireProblem(http.StatusNotFound, "not_found")
	f.putReadMarker(member, 1).RequireProblem(http.StatusNotFound, "not_found")
}

func TestChatSelectsMessagePage(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.insertMessages(120)

	for query, expectedSequences := range map[string][]int64{
		"":                           buildRange(71, 120),
		"?before=71":                 buildRange(21, 70),
		"?before=21":                 buildRange(1, 20),
		"?before=1":                  {},
		"?before=999":                buildRange(71, 120),
		"?since=0":                   buildRange(1, 50),
		"?since=117":                 buildRange(118, 120),
		"?since=120":                 {},
		"?since=9223372036854775000": {},
	} {
		require.Equalf(t, expectedSequences, getSequences(f.getChat(f.lena, query).Messages), "query %q", query)
	}
}

func TestSinceAndBeforeExcludeEachOther(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.lena.Get(f.chatPath+"?since=1&before=5").RequireProblem(http.StatusBadRequest, "invalid_request")
}

func TestAnotherMembersChatIsNotFound(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.sendMessage(f.lena, "Hello")

	f.requireChatNotFound(f.CreateVerifiedUser("Kim"))

	require.Equal(t, 1, f.CountRows("messages"))
}

func TestClosedChatLooksTheSameWhateverClosedIt(t *testing.T) {
	t.Parallel()
	for cause, statement := range map[string]string{
		"block":             "UPDATE connections SET state = 'blocked' WHERE $1 IN (user_a_id, user_b_id)",
		"ban":               "UPDATE users SET is_banned = true WHERE id = $1",
		"reversed ID check": "UPDATE users SET id_status = 'failed' WHERE id = $1",
		"deletion":          "DELETE FROM users WHERE id = $1",
	} {
		t.Run(cause, func(t *testing.T) {
			t.Parallel()
			f := startFixture(t)
			f.sendMessage(f.jonas, "Hello")

			f.ExecSQL(statement, f.jonas.ID)

			f.requireChatNotFound(f.lena)
			require.JSONEq(t, `{"items": [], "unreadChatCount": 0}`, string(f.lena.Get("/chats").Body))
		})
	}
}

func TestHiddenPartnerKeepsChatWithNameOnly(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.ExecSQL("UPDATE profiles SET visibility = 'hidden' WHERE user_id = $1", f.jonas.ID)

	partner := f.getChat(f.lena, "").Partner
	require.Equal(t, "Jonas", partner.DisplayName)
	require.Nil(t, partner.PhotoURL)
}

func TestReadingChangesNothingThatThePartnerSees(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.sendMessage(f.jonas, "Hello")
	events := f.Hub.Subscribe(f.jonas.ID)
	expectedChat, expectedPage := f.getChat(f.jonas, ""), listChats(f.jonas, "")

	f.putReadMarker(f.lena, 1).RequireSuccess()

	require.Equal(t, expectedChat, f.getChat(f.jonas, ""))
	require.Equal(t, expectedPage, listChats(f.jonas, ""))
	require.Empty(t, events)
}
