package moderation_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/seed"
	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
)

func (f fixture) createPendingMember() client {
	return f.CreateUser(seed.UserOptions{ProfileOptions: seed.ProfileOptions{ReviewStatus: "pending", PhotoStatuses: []string{"pending"}}})
}

func (f fixture) getQueueCounts() api.QueueCounts {
	return testserver.Decode[api.QueueCounts](f.moderator.Get("/moderation/counts"))
}

// getFirstItemPath returns the path of the oldest item in the queue "photos" or "revisions".
func (f fixture) getFirstItemPath(queue string) string {
	return "/moderation/" + queue + "/" + f.listAllIDs("/moderation/" + queue)[0].String()
}

// listAllIDs follows nextCursor to the last page.
func (f fixture) listAllIDs(path string) (ids []uuid.UUID) {
	for query := ""; ; {
		page := testserver.Decode[struct {
			Items      []struct{ ID uuid.UUID }
			NextCursor string
		}](f.moderator.Get(path + query))
		for _, item := range page.Items {
			ids = append(ids, item.ID)
		}
		if page.NextCursor == "" {
			return ids
		}
		query = "?cursor=" + page.NextCursor
	}
}

func (f fixture) listAuditEntries() []api.AuditEntry {
	return testserver.Decode[api.AuditEntryPage](f.moderator.Get("/moderation/audit-log")).Items
}

func getOwnProfile(member client) api.OwnProfile {
	return testserver.Decode[api.OwnProfile](member.Get("/me/profile"))
}

func TestCountsCoverEachQueue(t *testing.T) {
	f := newFixture(t)
	f.createPendingMember()
	f.CreateUser(seed.UserOptions{ProfileOptions: seed.ProfileOptions{PhotoStatuses: []string{"approved", "pending", "pending", "rejected"}}})
	reportMember(f.lena, f.jonas)
	reportMember(f.jonas, f.lena)

	require.Equal(t, api.QueueCounts{Reports: 2, Photos: 3, Profiles: 1}, f.getQueueCounts())
}

func TestCountStopsAtOneHundred(t *testing.T) {
	f := newFixture(t)
	f.ExecSQL(`
		INSERT INTO photos (id, user_id, storage_key, sort_order, review_status, created_at)
		SELECT gen_random_uuid(), $1, gen_random_uuid(), 0, 'pending', $2 FROM generate_series(1, 101)`, f.jonas.ID, f.Clock.Now())

	require.Equal(t, 100, f.getQueueCounts().Photos)
}

func TestUrgentReportsComeFirstThenOldestAcrossPages(t *testing.T) {
	f := newFixture(t)
	reasons := []string{"other", "underage", "fake", "harassment"}
	var urgentIDs, otherIDs []uuid.UUID
	for index := range 40 {
		f.FakeClock.Advance(time.Minute)
		reporter := f.CreateUser(seed.UserOptions{ProfileOptions: seed.ProfileOptions{HasNoProfile: true}})
		reportID := reportMember(reporter, f.jonas)
		updateReport(reporter, reportID, reasons[index%4], "").RequireSuccess()
		if index%2 == 1 {
			urgentIDs = append(urgentIDs, reportID)
		} else {
			otherIDs = append(otherIDs, reportID)
		}
	}

	require.Equal(t, append(urgentIDs, otherIDs...), f.listAllIDs("/moderation/reports"))
}

func TestReviewQueuesPageThroughEqualTimestamps(t *testing.T) {
	f := newFixture(t)
	for range 35 {
		f.createPendingMember()
	}

	require.Len(t, f.listAllIDs("/moderation/photos"), 35)
	require.Len(t, f.listAllIDs("/moderation/revisions"), 35)
}

func TestMalformedCursorIsRefused(t *testing.T) {
	f := newFixture(t)

	f.moderator.Get("/moderation/reports?cursor=abc").RequireProblem(http.StatusBadRequest, "invalid_request")
}

func TestApprovalsPublishProfile(t *testing.T) {
	f := newFixture(t)
	member := f.createPendingMember()

	f.moderator.Post(f.getFirstItemPath("photos")+"/approve", nil).RequireSuccess()
	f.moderator.Post(f.getFirstItemPath("revisions")+"/approve", nil).RequireSuccess()

	getProfile(f.lena, member).RequireSuccess()
}

func TestMemberReadsRejectionReason(t *testing.T) {
	f := newFixture(t)
	member := f.createPendingMember()

	f.moderator.Post(f.getFirstItemPath("photos")+"/reject", withReason("noFace")).RequireSuccess()
	f.moderator.Post(f.getFirstItemPath("revisions")+"/reject", withReason("advertising")).RequireSuccess()

	profile := getOwnProfile(member)
	require.Equal(t, new("noFace"), profile.Photos[0].RejectionReason)
	require.Equal(t, new("advertising"), profile.RejectionReason)
}

func TestDecisionOnDeletedItemIsStale(t *testing.T) {
	f := newFixture(t)
	member := f.createPendingMember()
	path := f.getFirstItemPath("photos")

	deleteAccount(member)

	f.moderator.Post(path+"/reject", withReason("noFace")).RequireProblem(http.StatusConflict, "stale_review")
}

func TestBannedMemberLeavesReviewQueues(t *testing.T) {
	f := newFixture(t)

	f.banMember(f.createPendingMember())

	require.Equal(t, api.QueueCounts{}, f.getQueueCounts())
	require.Empty(t, f.listAllIDs("/moderation/photos"))
	require.Empty(t, f.listAllIDs("/moderation/revisions"))
}

func TestOnlyOneOfTwoModeratorsDecides(t *testing.T) {
	f := newFixture(t)
	colleague := f.createModerator()
	f.createPendingMember()
	decisions := []struct{ path, firstAction, firstReason, secondAction, secondReason string }{
		{f.getFirstItemPath("photos"), "/reject", "noFace", "/approve", ""},
		{f.getFirstItemPath("revisions"), "/reject", "name", "/approve", ""},
		{getCasePath(reportMember(f.lena, f.jonas)), "/dismiss", "noViolation", "/ban", "fake"},
	}

	for _, decision := range decisions {
		statuses := sendConcurrently(
			func() testserver.Response {
				return f.moderator.Post(decision.path+decision.firstAction, withReason(decision.firstReason))
			},
			func() testserver.Response {
				return colleague.Post(decision.path+decision.secondAction, withReason(decision.secondReason))
			},
		)
		require.ElementsMatch(t, []int{http.StatusNoContent, http.StatusConflict}, statuses, decision.path)
	}
	require.Len(t, f.listAuditEntries(), len(decisions))
}

func TestModeratorDoesNotSeeReportAgainstHer(t *testing.T) {
	f := newFixture(t)

	path := getCasePath(reportMember(f.lena, f.moderator))

	require.Empty(t, f.listOpenReports())
	require.Zero(t, f.getQueueCounts().Reports)
	f.moderator.Get(path).RequireProblem(http.StatusNotFound, "not_found")
	f.moderator.Post(path+"/dismiss", withReason("noViolation")).RequireProblem(http.StatusNotFound, "not_found")
}

func TestAuditLogHidesDismissedReportFromItsSubject(t *testing.T) {
	f := newFixture(t)

	f.createModerator().Post(getCasePath(reportMember(f.lena, f.moderator))+"/dismiss", withReason("noViolation")).RequireSuccess()

	require.Empty(t, f.listAuditEntries())
}

func TestModeratorCannotBanMemberWhomSheReported(t *testing.T) {
	f := newFixture(t)

	path := getCasePath(reportMember(f.moderator, f.jonas))

	f.moderator.Post(path+"/ban", withReason("fake")).RequireProblem(http.StatusForbidden, "own_case")
	f.moderator.Post(getMemberPath(f.jonas)+"/ban", withReason("fake")).RequireProblem(http.StatusForbidden, "own_case")
}

func TestModeratorCannotApproveOwnPhoto(t *testing.T) {
	f := newFixture(t)
	f.ExecSQL("UPDATE photos SET review_status = 'pending' WHERE user_id = $1", f.moderator.ID)

	path := "/moderation/photos/" + getOwnProfile(f.moderator).Photos[0].ID.String()

	require.Empty(t, f.listAllIDs("/moderation/photos"))
	f.moderator.Post(path+"/approve", nil).RequireProblem(http.StatusForbidden, "own_case")
}

func TestDetailListsReportsAboutEarlierAccount(t *testing.T) {
	f := newFixture(t)
	oldAccount := f.createPersonAccount("person-1")
	earlierID := reportMember(f.jonas, oldAccount)
	deleteAccount(oldAccount)

	detail := f.getReportDetail(reportMember(f.lena, f.createPersonAccount("person-1")))

	require.Len(t, detail.OtherReports, 1)
	require.Equal(t, earlierID, detail.OtherReports[0].ID)
}

func TestAuditLogNamesModeratorMemberAndReason(t *testing.T) {
	f := newFixture(t)

	f.banMember(f.jonas)

	entry := f.listAuditEntries()[0]
	require.Equal(t, api.AuditActionBan, entry.Action)
	require.Equal(t, []string{"Mara", "Jonas", "harassment"}, []string{*entry.ModeratorName, *entry.MemberName, *entry.Reason})
}

func TestAuditEntryExpiresAfterTwelveMonths(t *testing.T) {
	f := newFixture(t)
	f.banMember(f.jonas)

	f.advanceMonths(11)
	require.Len(t, f.listAuditEntries(), 1)
	f.advanceMonths(1)
	require.Empty(t, f.listAuditEntries())
}
