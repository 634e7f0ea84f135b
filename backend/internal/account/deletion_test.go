package account_test

import (
	"encoding/hex"
	"io/fs"
	"net/http"
	"path/filepath"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/seed"
	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
)

const pastEvidenceRetention = 190 * 24 * time.Hour

// listMemberValues returns every value that ties a row to the member. Call it before the deletion.
func (h history) listMemberValues() []string {
	member := h.member
	return slices.Concat(member.listPrivateValues(), h.listStorageKeys(member.Client), []string{
		member.ID.String(), member.name, member.getBio(), member.getMessage(),
		hex.EncodeToString(h.Keyring.HashEmail(member.Email)),
		h.queryStrings("SELECT encode(person_hash, 'hex') FROM users WHERE id = $1", member.ID)[0],
	})
}

func (h history) listStorageKeys(member *testserver.Client) []string {
	return h.queryStrings("SELECT storage_key FROM photos WHERE user_id = $1", member.ID)
}

// findTables returns the tables in which any column of any row contains one of the values.
func (h history) findTables(values []string) []string {
	return slices.DeleteFunc(h.listTables(), func(table string) bool {
		fromClause := pgx.Identifier{table}.Sanitize() + " r WHERE EXISTS (SELECT FROM unnest($1::text[]) v WHERE strpos(r::text, v) > 0)"
		return h.CountRows(fromClause, values) == 0
	})
}

func (h history) countFiles(storageKey string) (fileCount int) {
	require.NoError(h.t, filepath.WalkDir(h.Config.PhotoDirectory, func(path string, _ fs.DirEntry, err error) error {
		if strings.Contains(path, storageKey) {
			fileCount++
		}
		return err
	}))
	return fileCount
}

func TestDeletionLeavesOnlyEvidenceAndHashes(t *testing.T) {
	h := createHistory(t)
	values := h.listMemberValues()

	h.member.Delete("/me").RequireSuccess()

	assert.ElementsMatch(t, []string{
		"identities", "block_records", "reports", "past_connections", "meetup_participants",
		"evidence_profiles", "evidence_photos", "evidence_messages",
	}, h.findTables(values))
}

func TestDeletionLeavesNoContactDetailsOrPosition(t *testing.T) {
	h := createHistory(t)
	member := h.member
	values := []string{member.Email, member.dateOfBirth, member.friendPhone, member.getFriendName(), member.latitude, member.getPushToken()}
	for _, value := range values {
		require.NotEmpty(t, h.findTables([]string{value}), value)
	}

	member.Delete("/me").RequireSuccess()

	assert.Empty(t, h.findTables(values))
}

func TestOnlyHashesOfBlockOutliveEvidence(t *testing.T) {
	h := createHistory(t)
	values := h.listMemberValues()
	for _, reportID := range h.queryStrings("SELECT id::text FROM reports") {
		h.moderator.Post("/moderation/reports/"+reportID+"/dismiss", testserver.JSON{"reason": "noViolation"}).RequireSuccess()
	}
	h.member.Delete("/me").RequireSuccess()

	h.AdvanceClock(pastEvidenceRetention)

	assert.ElementsMatch(t, []string{"identities", "block_records"}, h.findTables(values))
}

func TestDeletionWithoutConnectionsLeavesNoRowOrFile(t *testing.T) {
	t.Parallel()
	h := history{Server: testserver.Start(t), t: t}
	h.member = h.createPersona(persona{name: "Zenobia", dateOfBirth: "1991-03-17", friendPhone: "+4915112345671", latitude: "48.111213"})
	values := h.listMemberValues()
	storageKey := h.listStorageKeys(h.member.Client)[0]
	require.NotZero(t, h.countFiles(storageKey))

	h.member.Delete("/me").RequireSuccess()

	assert.Empty(t, h.findTables(values))
	assert.Zero(t, h.countFiles(storageKey))
}

func TestDeletionKeepsFilesOfEvidence(t *testing.T) {
	h := createHistory(t)
	storageKey := h.listStorageKeys(h.member.Client)[0]

	h.member.Delete("/me").RequireSuccess()

	assert.NotZero(t, h.countFiles(storageKey))
}

func TestDeletionIsReportedToEverySession(t *testing.T) {
	server, phone := startWithNewUser(t)
	tablet := signIn(server, phone.Email)

	phone.Delete("/me").RequireSuccess()

	phone.Get("/me").RequireProblem(http.StatusUnauthorized, "account_deleted")
	tablet.Get("/me").RequireProblem(http.StatusUnauthorized, "account_deleted")
}

func TestSessionsOfDeletedAccountAreRemovedAfterNinetyDays(t *testing.T) {
	server, member := startWithNewUser(t)
	member.Delete("/me").RequireSuccess()
	server.AdvanceClock(89 * 24 * time.Hour)
	require.Equal(t, 1, server.CountRows("deleted_account_sessions"))

	server.AdvanceClock(24 * time.Hour)

	assert.Zero(t, server.CountRows("deleted_account_sessions"))
}

func TestDeletionKeepsTimerOfPartnerArmed(t *testing.T) {
	h := createHistory(t)
	h.armTimer(h.partner)

	h.member.Delete("/me").RequireSuccess()

	assert.Equal(t, 1, h.CountRows("safety_timers WHERE user_id = $1 AND state = 'armed'", h.partner.ID))
}

func TestDeletionIsRefusedWhileTimerIsArmed(t *testing.T) {
	h := createHistory(t)
	h.armTimer(h.member)

	h.member.Delete("/me").RequireProblem(http.StatusConflict, "deletion_timer_armed")
}

func TestDeletionIsRefusedFor24HoursWhileAlarmIsOpen(t *testing.T) {
	h := createHistory(t)
	h.sendAlarm(h.member)
	h.member.Delete("/me").RequireProblem(http.StatusConflict, "deletion_alarm_open")

	h.FakeClock.Advance(24 * time.Hour)

	h.member.Delete("/me").RequireSuccess()
}

func TestUnderageRefusalOutlivesDeletion(t *testing.T) {
	server, member := startWithNewUser(t)
	postOnboarding(member, minorDateOfBirth)
	member.Delete("/me").RequireSuccess()

	newAccount := signIn(server, member.Email)

	postOnboarding(newAccount, adultDateOfBirth).RequireProblem(http.StatusForbidden, "underage")
}

func TestBanOutlivesDeletionForSameEmail(t *testing.T) {
	h := createHistory(t)
	h.banMember(h.member.Client)
	h.member.Delete("/me").RequireSuccess()

	me := testserver.Decode[api.Me](postOnboarding(signIn(h.Server, h.member.Email), adultDateOfBirth))

	assert.Equal(t, api.AccountStateBanned, me.AccountState)
}

func TestBannedPersonIsBannedAgainUnderNewEmail(t *testing.T) {
	for name, isOldAccountDeleted := range map[string]bool{"old account exists": false, "old account deleted": true} {
		t.Run(name, func(t *testing.T) {
			h := createHistory(t)
			h.banMember(h.member.Client)
			if isOldAccountDeleted {
				h.member.Delete("/me").RequireSuccess()
			}
			newAccount := h.CreateUser(seed.UserOptions{State: seed.StateTrial})

			h.passIDCheck(newAccount, h.member)

			assert.Equal(t, api.AccountStateBanned, getMe(newAccount).AccountState)
		})
	}
}

func TestBlockFollowsPersonToNewEmail(t *testing.T) {
	h := createHistory(t)
	h.partner.Put("/blocks/"+h.member.ID.String(), nil).RequireSuccess()
	h.member.Delete("/me").RequireSuccess()
	newAccount := h.CreateUser(seed.UserOptions{State: seed.StateTrial})

	h.passIDCheck(newAccount, h.member)

	require.Equal(t, api.IDStatusVerified, getMe(newAccount).IDStatus)
	newAccount.Get("/members/"+h.partner.ID.String()).RequireProblem(http.StatusNotFound, "not_found")
}
