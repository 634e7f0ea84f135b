package account_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/seed"
	"isara/backend/dev/testserver"
)

// exportedTables maps a table to the section of the export that holds its data.
var exportedTables = map[string]string{
	"users":               "account",
	"sessions":            "devices",
	"push_tokens":         "devices",
	"id_checks":           "idChecks",
	"profiles":            "profile",
	"profile_revisions":   "latestProfileEdit",
	"photos":              "photos",
	"discovery_profiles":  "discoverSettings",
	"likes":               "likes",
	"passes":              "passes",
	"connections":         "chats",
	"chat_participants":   "chats",
	"messages":            "chats",
	"past_connections":    "pastConnections",
	"block_records":       "blocks",
	"reports":             "reports",
	"trusted_friends":     "trustedFriends",
	"alarms":              "alarms",
	"alarm_recipients":    "alarms",
	"meetups":             "meetups",
	"meetup_participants": "meetups",
	"meetup_shares":       "meetups",
	"safety_timers":       "meetups",
	"check_ins":           "meetups",
	"companion_sessions":  "companionSessions",
	"timeline_entries":    "timeline",
	"notifications":       "notifications",
}

// unexportedTables maps a table to the reason for which the export omits it.
var unexportedTables = map[string]string{
	"schema_migrations": "no personal data",
	"venues":            "no personal data",
	"helplines":         "no personal data",
	"discovery_changes": "row keys only",
	"alarm_requests":    "idempotency keys only",
	"sign_in_codes":     "keyed hashes only",
	"rate_limits":       "keyed hashes only",
	"underage_refusals": "keyed hashes only",
	"identities":        "keyed hashes only",
	"friend_opt_outs":   "keyed hashes only",
	"bans":              "account.banReason has the reason",
	"blocks":            "derived from block_records, and would reveal linked accounts",
	"evidence_profiles": "for moderators only, and would reveal a report",
	"evidence_photos":   "for moderators only, and would reveal a report",
	"evidence_messages": "for moderators only, and would reveal a report",
	"audit_entries":     "for moderators only, and would reveal a report",

	"deleted_account_sessions": "no personal data",
}

func TestEveryTableHasExportDecision(t *testing.T) {
	t.Parallel()
	h := history{Server: testserver.Start(t), t: t}

	decidedTables := slices.AppendSeq(slices.Collect(maps.Keys(exportedTables)), maps.Keys(unexportedTables))

	assert.ElementsMatch(t, h.listTables(), decidedTables, "add a new table to the export and createHistory, or to unexportedTables")
}

func TestExportFillsSectionOfEveryExportedTable(t *testing.T) {
	h := createHistory(t)
	h.armTimer(h.member)

	export := testserver.Decode[map[string]any](h.member.Get("/me/export"))

	for table, section := range exportedTables {
		assert.NotZero(t, h.CountRows(table), "createHistory leaves %s empty", table)
		assert.NotEmpty(t, export[section], "section %s", section)
	}
}

func TestExportHoldsOwnData(t *testing.T) {
	h := createHistory(t)
	member := h.member

	export := string(member.Get("/me/export").RequireSuccess().Body)

	for _, value := range []string{
		member.Email, member.dateOfBirth, member.getBio(), member.getMessage(), member.friendPhone, member.latitude,
		member.getReportNote(), "nonbinary", "Café Lindenblatt",
	} {
		assert.Contains(t, export, value)
	}
}

func TestExportHoldsNoPrivateDataOfPartner(t *testing.T) {
	h := createHistory(t)

	export := string(h.member.Get("/me/export").RequireSuccess().Body)

	for _, value := range append(h.partner.listPrivateValues(), h.partner.getMessage(), h.partner.ID.String()) {
		assert.NotContains(t, export, value)
	}
}

func TestExportRevealsNoLikeReportOrBlockByAnotherMember(t *testing.T) {
	h := createHistory(t)
	other := h.CreateVerifiedUser("Noor")
	exportBefore := h.member.Get("/me/export").RequireSuccess().Body

	other.Put("/likes/"+h.member.ID.String(), nil).RequireSuccess()
	other.Post("/reports", testserver.JSON{"memberId": h.member.ID}).RequireSuccess()
	other.Put("/blocks/"+h.member.ID.String(), nil).RequireSuccess()

	assert.JSONEq(t, string(exportBefore), string(h.member.Get("/me/export").RequireSuccess().Body))
}

func TestExportLinksToPhotos(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	export := testserver.Decode[struct{ Photos []struct{ URL string } }](server.CreateVerifiedUser("Lena").Get("/me/export"))
	require.Len(t, export.Photos, 1)

	response := server.Anonymous.Get(export.Photos[0].URL).RequireSuccess()

	assert.Equal(t, "image/jpeg", http.DetectContentType(response.Body))
}

func TestExportWorksBeforeOnboardingAndAfterBan(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for _, state := range []seed.UserState{seed.StateNew, seed.StateBanned} {
		member := server.CreateUser(seed.UserOptions{State: state})

		export := testserver.Decode[map[string]json.RawMessage](member.Get("/me/export"))

		assert.Contains(t, string(export["account"]), member.Email)
	}
}
