package moderation_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"isara/backend/dev/seed"
	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
)

func TestReportOpensWithReasonOther(t *testing.T) {
	f := newFixture(t)

	reportID := reportMember(f.lena, f.jonas)

	expected := api.ReportSummary{ID: reportID, MemberName: new("Jonas"), Reason: api.ReportReasonOther, Status: api.ReportStatusOpen}
	reports := f.listOpenReports()
	require.Len(t, reports, 1)
	expected.CreatedAt = reports[0].CreatedAt
	require.Equal(t, expected, reports[0])
}

func TestRepeatedReportKeepsOneOpenReportWithItsDetails(t *testing.T) {
	f := newFixture(t)
	updateReport(f.lena, reportMember(f.lena, f.jonas), "fake", "  Stolen photos\n").RequireSuccess()

	reportMember(f.lena, f.jonas)

	reports := f.listOpenReports()
	require.Len(t, reports, 1)
	require.Equal(t, "Stolen photos", reports[0].Note)
}

func TestNoteLimitCountsCharacters(t *testing.T) {
	f := newFixture(t)
	reportID := reportMember(f.lena, f.jonas)

	updateReport(f.lena, reportID, "other", strings.Repeat("😀", 1000)).RequireSuccess()
	updateReport(f.lena, reportID, "other", strings.Repeat("a", 1001)).RequireProblem(http.StatusBadRequest, "text_too_long")
}

func TestOnlyReporterUpdatesReport(t *testing.T) {
	f := newFixture(t)

	updateReport(f.jonas, reportMember(f.lena, f.jonas), "other", "").RequireProblem(http.StatusNotFound, "not_found")
}

func TestDecidedReportCannotBeUpdated(t *testing.T) {
	f := newFixture(t)
	reportID := reportMember(f.lena, f.jonas)
	f.moderator.Post(getCasePath(reportID)+"/dismiss", withReason("noViolation")).RequireSuccess()

	updateReport(f.lena, reportID, "fake", "").RequireProblem(http.StatusConflict, "report_closed")
}

func TestMemberCannotReportHerself(t *testing.T) {
	f := newFixture(t)

	f.lena.Post("/reports", testserver.JSON{"memberId": f.lena.ID}).RequireProblem(http.StatusBadRequest, "invalid_request")
}

func TestBanClosesReportAboutAccountWithoutHashes(t *testing.T) {
	f := newFixture(t)
	deleteAccount(f.jonas)

	f.moderator.Post(getCasePath(reportMember(f.lena, f.jonas))+"/ban", withReason("fake")).RequireSuccess()

	require.Empty(t, f.listOpenReports())
}

func TestReportsAreRateLimited(t *testing.T) {
	f := newFixture(t)
	for range 30 {
		reportMember(f.lena, f.jonas)
	}

	f.lena.Post("/reports", testserver.JSON{"memberId": f.jonas.ID}).RequireProblem(http.StatusTooManyRequests, "rate_limited")
}

func TestReportAndBlockRevealNoNameToTrialMember(t *testing.T) {
	f := newFixture(t)
	trialMember := f.CreateUser(seed.UserOptions{State: seed.StateTrial})

	reportMember(trialMember, f.jonas)
	blockMember(trialMember, f.jonas)

	require.Nil(t, listOwnReports(trialMember).Items[0].MemberName)
	require.Nil(t, listBlockedMembers(trialMember)[0].Name)
}

func TestReportedMemberLearnsNothing(t *testing.T) {
	f := newFixture(t)
	events := f.Hub.Subscribe(f.jonas.ID)

	f.moderator.Post(getCasePath(reportMember(f.lena, f.jonas))+"/dismiss", withReason("noViolation")).RequireSuccess()

	require.Empty(t, events)
	require.Empty(t, listOwnReports(f.jonas).Items)
	require.Zero(t, f.CountRows("notifications WHERE user_id = $1", f.jonas.ID))
}

func TestReportDetailDoesNotIdentifyReporter(t *testing.T) {
	f := newFixture(t)
	f.createChat()

	body := string(f.moderator.Get(getCasePath(reportMember(f.lena, f.jonas))).RequireSuccess().Body)

	require.NotContains(t, body, f.lena.ID.String())
	require.NotContains(t, body, "Lena")
}

func TestReporterReadsOutcomeWithoutPush(t *testing.T) {
	f := newFixture(t)

	f.moderator.Post(getCasePath(reportMember(f.lena, f.jonas))+"/dismiss", withReason("insufficientEvidence")).RequireSuccess()

	page := listOwnReports(f.lena)
	require.Equal(t, 1, page.UnreadCount)
	require.Equal(t, api.ReportStatusDismissed, page.Items[0].Status)
	require.Equal(t, new(api.DismissalReasonInsufficientEvidence), page.Items[0].DismissalReason)
}

func TestReadOutcomeIsNoLongerUnread(t *testing.T) {
	f := newFixture(t)
	reportMember(f.lena, f.jonas)
	f.banMember(f.jonas)

	f.lena.Delete("/unread-report-outcomes").RequireSuccess()

	require.Zero(t, listOwnReports(f.lena).UnreadCount)
}

func TestOutcomePushNamesNobody(t *testing.T) {
	f := newFixture(t)
	f.lena.Put("/me/push-token", testserver.JSON{"platform": "ios", "token": "lena-device"}).RequireSuccess()
	reportMember(f.lena, f.jonas)

	f.banMember(f.jonas)
	f.RunDueWork()

	pushes := f.Fakes.Outbox.ListMessagesTo("lena-device")
	require.Len(t, pushes, 1)
	require.Equal(t, "report", pushes[0].Data.Type)
	require.NotContains(t, pushes[0].Text, "Jonas")
}
