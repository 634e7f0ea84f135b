package chat_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/seed"
	"isara/backend/internal/chat"
)

func TestListShowsPartnerAndLastMessage(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.sendMessage(f.jonas, "Hello")
	lastMessage := f.sendMessage(f.lena, "Hi")

	summary := listChats(f.lena, "").Items[0]

	require.Equal(t, "Jonas", summary.Partner.DisplayName)
	require.Equal(t, &lastMessage, summary.LastMessage)
}

func TestMessageMovesChatAboveNewerConnection(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.FakeClock.Advance(time.Minute)
	newerID := f.CreateConnection(f.lena, f.CreateVerifiedUser("Kim"))
	f.FakeClock.Advance(time.Minute)

	f.sendMessage(f.jonas, "Hello")

	items := listChats(f.lena, "").Items
	require.Equal(t, []uuid.UUID{f.chatID, newerID}, []uuid.UUID{items[0].ID, items[1].ID})
}

func TestPagesCoverChatsWithEqualActivityTimeOnce(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	expectedIDs := []uuid.UUID{f.chatID}
	for range chat.ChatPageSize + 1 {
		expectedIDs = append(expectedIDs, f.CreateConnection(f.lena, f.CreateVerifiedUser("Kim")))
	}

	firstPage := listChats(f.lena, "")
	secondPage := listChats(f.lena, "?cursor="+*firstPage.NextCursor)

	var actualIDs []uuid.UUID
	for _, summary := range append(firstPage.Items, secondPage.Items...) {
		actualIDs = append(actualIDs, summary.ID)
	}
	require.ElementsMatch(t, expectedIDs, actualIDs)
	require.Nil(t, secondPage.NextCursor)
}

func TestMalformedCursorIsRefused(t *testing.T) {
	t.Parallel()

	startFixture(t).lena.Get("/chats?cursor=x").RequireProblem(http.StatusBadRequest, "invalid_request")
}

func TestTrialMemberHasEmptyList(t *testing.T) {
	t.Parallel()
	member := startFixture(t).CreateUser(seed.UserOptions{State: seed.StateTrial})

	require.Empty(t, listChats(member, "").Items)
}

func TestUnreadCountExcludesOwnAndReadMessages(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.sendMessage(f.jonas, "Read")
	f.sendMessage(f.jonas, "Unread")
	f.sendMessage(f.lena, "Own")
	f.sendMessage(f.jonas, "Unread")

	f.putReadMarker(f.lena, 1).RequireSuccess()

	page := listChats(f.lena, "")
	require.Equal(t, 2, page.Items[0].UnreadCount)
	require.Equal(t, 1, page.UnreadChatCount)
}

func TestUnreadCountIsCapped(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.insertMessages(150)

	require.Equal(t, 100, listChats(f.lena, "").Items[0].UnreadCount)
}

func TestReadMarkerNeverMovesBack(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.insertMessages(3)
	f.putReadMarker(f.lena, 3).RequireSuccess()

	f.putReadMarker(f.lena, 1).RequireSuccess()

	require.Zero(t, listChats(f.lena, "").UnreadChatCount)
}

func TestReadMarkerDoesNotCoverFutureMessages(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.putReadMarker(f.lena, 1000).RequireSuccess()

	f.sendMessage(f.jonas, "Hello")

	require.Equal(t, 1, listChats(f.lena, "").Items[0].UnreadCount)
}
