package moderation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
)

func TestMemberWhoLeavesFirstIsReportedWithMessagesAndBanned(t *testing.T) {
	t.Parallel()
	for _, cause := range []string{"block", "deletion"} {
		t.Run(cause, func(t *testing.T) {
			f := newFixture(t)
			f.createChat("First", "Second")
			endingCauses[cause](f)

			memberID := listPastConnections(f.lena)[0].MemberID
			reportID := testserver.Decode[api.OwnReport](f.lena.Post("/reports", testserver.JSON{"memberId": memberID})).ID
			f.moderator.Post(getCasePath(reportID)+"/ban", withReason("harassment")).RequireSuccess()

			require.Equal(t, []string{"Second", "First"}, f.listEvidenceTexts(reportID))
			detail := f.getReportDetail(reportID)
			require.Equal(t, "Jonas", detail.Profiles[0].Text.DisplayName)
			require.True(t, detail.IsMemberBanned)
		})
	}
}

func TestEvidencePhotoOutlivesAccount(t *testing.T) {
	f := newFixture(t)
	reportID := reportMember(f.lena, f.jonas)

	deleteAccount(f.jonas)

	f.Anonymous.Get(f.getReportDetail(reportID).Profiles[0].PhotoUrls[0]).RequireSuccess()
}

func TestEvidenceKeepsEachVersionOfProfileOnce(t *testing.T) {
	f := newFixture(t)
	f.createChat()
	reportID := reportMember(f.lena, f.jonas)
	reportMember(f.lena, f.jonas)
	f.ExecSQL("UPDATE profiles SET bio = 'Harmless' WHERE user_id = $1", f.jonas.ID)

	blockMember(f.lena, f.jonas)

	profiles := f.getReportDetail(reportID).Profiles
	require.Len(t, profiles, 2)
	require.Equal(t, []string{"Harmless", ""}, []string{profiles[0].Text.Bio, profiles[1].Text.Bio})
}

func TestReportOutlivesReporterAccount(t *testing.T) {
	f := newFixture(t)
	f.createChat("Hi")
	reportID := reportMember(f.lena, f.jonas)

	deleteAccount(f.lena)

	require.Equal(t, []string{"Hi"}, f.listEvidenceTexts(reportID))
	f.moderator.Post(getCasePath(reportID)+"/ban", withReason("harassment")).RequireSuccess()
}

func TestEvidenceHoldsNoOtherChat(t *testing.T) {
	f := newFixture(t)
	f.createChat("For Lena")
	kim := f.CreateVerifiedUser("Kim")
	sendMessage(f.jonas, "/chats/"+f.CreateConnection(kim, f.jonas).String(), "For Kim").RequireSuccess()
	blockMember(kim, f.jonas)

	require.Equal(t, []string{"For Lena"}, f.listEvidenceTexts(reportMember(f.lena, f.jonas)))
}

func TestEvidenceMarksSender(t *testing.T) {
	f := newFixture(t)
	sendMessage(f.lena, f.createChat("Hi"), "Stop").RequireSuccess()

	page := testserver.Decode[api.EvidenceMessagePage](f.moderator.Get(getCasePath(reportMember(f.lena, f.jonas)) + "/messages"))

	require.False(t, page.Items[0].IsFromReportedMember)
	require.True(t, page.Items[1].IsFromReportedMember)
}

func TestLaterMessagesCannotDisplaceEvidence(t *testing.T) {
	f := newFixture(t)
	chatPath := f.createChat("Threat")
	for range 30 {
		sendMessage(f.jonas, chatPath, "Filler").RequireSuccess()
	}
	path := getCasePath(reportMember(f.lena, f.jonas)) + "/messages"

	firstPage := testserver.Decode[api.EvidenceMessagePage](f.moderator.Get(path))
	secondPage := testserver.Decode[api.EvidenceMessagePage](f.moderator.Get(path + "?cursor=" + *firstPage.NextCursor))

	require.Len(t, secondPage.Items, 1)
	require.Equal(t, "Threat", secondPage.Items[0].Text)
}

func TestEveryMessageAcceptedDuringBlockIsEvidence(t *testing.T) {
	f := newFixture(t)
	chatPath := f.createChat()
	var requests []func() testserver.Response
	for range 12 {
		requests = append(requests, func() testserver.Response { return sendMessage(f.jonas, chatPath, "Hi") })
	}
	requests[6] = func() testserver.Response { return f.lena.Put("/blocks/"+f.jonas.ID.String(), nil) }

	acceptedCount := 0
	for _, status := range sendConcurrently(requests...) {
		if status == http.StatusOK {
			acceptedCount++
		}
	}

	require.Len(t, f.listEvidenceTexts(reportMember(f.lena, f.jonas)), acceptedCount)
}

func TestEvidenceLastsUntilSixMonths(t *testing.T) {
	f := newFixture(t)
	f.createChat("Hi")
	deleteAccount(f.jonas)

	f.advanceMonths(5)

	require.Equal(t, []string{"Hi"}, f.listEvidenceTexts(reportMember(f.lena, f.jonas)))
}

func TestEvidenceAndHashesExpireAfterSixMonths(t *testing.T) {
	f := newFixture(t)
	f.createChat("Hi")
	deleteAccount(f.jonas)

	f.advanceMonths(6)

	for _, table := range []string{"past_connections", "evidence_messages", "evidence_profiles", "evidence_photos"} {
		require.Zero(t, f.CountRows(table), table)
	}
	require.Zero(t, f.CountRows("identities WHERE user_id = $1", f.jonas.ID))
}

func TestOpenReportKeepsEvidencePastSixMonths(t *testing.T) {
	f := newFixture(t)
	f.createChat("Hi")
	reportID := reportMember(f.lena, f.jonas)

	f.advanceMonths(7)

	require.Equal(t, []string{"Hi"}, f.listEvidenceTexts(reportID))
	require.Len(t, f.getReportDetail(reportID).Profiles, 1)
}

func TestReportExpiresSixMonthsAfterDecision(t *testing.T) {
	f := newFixture(t)
	reportMember(f.lena, f.jonas)
	f.banMember(f.jonas)

	f.advanceMonths(6)

	require.Empty(t, listOwnReports(f.lena).Items)
	require.Zero(t, f.CountRows("evidence_profiles"))
}

func TestDeletionWithoutHistoryKeepsNoHash(t *testing.T) {
	f := newFixture(t)
	member := f.createPersonAccount("person-1")

	deleteAccount(member)

	require.Zero(t, f.CountRows("identities"))
}

func TestBlockExpiresWhenBothAccountsAreDeleted(t *testing.T) {
	f := newFixture(t)
	blockMember(f.lena, f.jonas)
	deleteAccount(f.lena)
	deleteAccount(f.jonas)

	f.RunDueWork()

	require.Zero(t, f.CountRows("identities"))
}
