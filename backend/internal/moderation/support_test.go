package moderation_test

import (
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/seed"
	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
	"isara/backend/internal/gateway/idcheck"
)

type client = *testserver.Client

// fixture has two verified members and a moderator. In most tests, lena reports or blocks jonas.
type fixture struct {
	*testserver.Server
	t                      *testing.T
	lena, jonas, moderator client
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	return startFixture(t)
}

func startFixture(t *testing.T) fixture {
	f := fixture{Server: testserver.Start(t), t: t}
	f.lena, f.jonas, f.moderator = f.CreateVerifiedUser("Lena"), f.CreateVerifiedUser("Jonas"), f.createModerator()
	return f
}

func (f fixture) createModerator() client {
	return f.CreateUser(seed.UserOptions{State: seed.StateModerator, ProfileOptions: seed.ProfileOptions{DisplayName: "Mara"}})
}

// createChat connects lena and jonas, and returns the chat's path after jonas has sent texts.
func (f fixture) createChat(texts ...string) string {
	path := "/chats/" + f.CreateConnection(f.lena, f.jonas).String()
	for _, text := range texts {
		sendMessage(f.jonas, path, text).RequireSuccess()
	}
	return path
}

// signUp completes onboarding for a new account with the given email.
func (f fixture) signUp(email string) client {
	member := f.CreateUser(seed.UserOptions{State: seed.StateNew, Email: email})
	member.Post("/me/onboarding", testserver.JSON{"dateOfBirth": "1990-01-01", "disclaimerAccepted": true}).RequireSuccess()
	return member
}

// createPersonAccount returns a new account with a profile that has passed the ID check as personID.
func (f fixture) createPersonAccount(personID string) client {
	member := f.CreateUser(seed.UserOptions{State: seed.StateTrial})
	member.Post("/verify/start", nil).RequireSuccess()
	sessions := f.Fakes.IDProvider.ListSessions()
	require.NoError(f.t, f.Fakes.IDProvider.SendCallback(f.t.Context(), idcheck.Callback{
		Reference:   sessions[len(sessions)-1].Reference,
		Status:      api.IDStatusVerified,
		OccurredAt:  f.Clock.Now(),
		DateOfBirth: "1990-01-01",
		PersonID:    personID,
	}))
	return member
}

// advanceMonths runs the retention job, and renews the sessions that the interval has expired.
func (f fixture) advanceMonths(monthCount int) {
	now := f.Clock.Now()
	f.AdvanceClock(now.AddDate(0, monthCount, 0).Sub(now))
	for _, member := range []client{f.lena, f.moderator} {
		var err error
		member.Token, err = f.Services.Auth.CreateSession(f.t.Context(), member.ID)
		require.NoError(f.t, err)
	}
}

func (f fixture) banMember(member client) {
	f.moderator.Post(getMemberPath(member)+"/ban", withReason("harassment")).RequireSuccess()
}

func (f fixture) listOpenReports() []api.ReportSummary {
	return testserver.Decode[api.ReportSummaryPage](f.moderator.Get("/moderation/reports")).Items
}

func (f fixture) getReportDetail(reportID uuid.UUID) api.ReportDetail {
	return testserver.Decode[api.ReportDetail](f.moderator.Get(getCasePath(reportID)))
}

// listEvidenceTexts returns the first page of a report's messages, newest first.
func (f fixture) listEvidenceTexts(reportID uuid.UUID) (texts []string) {
	for _, message := range testserver.Decode[api.EvidenceMessagePage](f.moderator.Get(getCasePath(reportID) + "/messages")).Items {
		texts = append(texts, message.Text)
	}
	return texts
}

func sendMessage(sender client, chatPath, text string) testserver.Response {
	return sender.Post(chatPath+"/messages", testserver.JSON{"id": uuid.New(), "text": text})
}

func reportMember(reporter, target client) uuid.UUID {
	return testserver.Decode[api.OwnReport](reporter.Post("/reports", testserver.JSON{"memberId": target.ID})).ID
}

func updateReport(reporter client, reportID uuid.UUID, reason, note string) testserver.Response {
	return reporter.Put("/reports/"+reportID.String(), testserver.JSON{"reason": reason, "note": note})
}

func blockMember(blocker, target client) {
	blocker.Put("/blocks/"+target.ID.String(), nil).RequireSuccess()
}

func deleteAccount(member client) {
	member.Delete("/me").RequireSuccess()
}

func getProfile(viewer, member client) testserver.Response {
	return viewer.Get("/members/" + member.ID.String())
}

func getAccountState(member client) api.AccountState {
	return testserver.Decode[api.Me](member.Get("/me")).AccountState
}

func listOwnReports(reporter client) api.OwnReportPage {
	return testserver.Decode[api.OwnReportPage](reporter.Get("/reports"))
}

func listBlockedMembers(blocker client) []api.BlockedMember {
	return testserver.Decode[api.BlockedMemberPage](blocker.Get("/blocks")).Items
}

func listPastConnections(member client) []api.PastConnection {
	return testserver.Decode[api.PastConnectionPage](member.Get("/past-connections")).Items
}

func getCasePath(reportID uuid.UUID) string { return "/moderation/reports/" + reportID.String() }

func getMemberPath(member client) string { return "/moderation/members/" + member.ID.String() }

func withReason(reason string) testserver.JSON { return testserver.JSON{"reason": reason} }

// sendConcurrently returns the statuses in the order of requests.
func sendConcurrently(requests ...func() testserver.Response) []int {
	statuses := make([]int, len(requests))
	var group sync.WaitGroup
	for index, sendRequest := range requests {
		group.Go(func() { statuses[index] = sendRequest().Status })
	}
	group.Wait()
	return statuses
}
