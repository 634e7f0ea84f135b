package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"isara/backend/dev/seed"
	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
)

const (
	adultDateOfBirth = "1990-05-20"
	// The test clock starts on 15 January 2027, the day before this 18th birthday.
	minorDateOfBirth = "2009-01-16"
)

func startWithNewUser(t *testing.T) (*testserver.Server, *testserver.Client) {
	t.Parallel()
	server := testserver.Start(t)
	return server, server.CreateUser(seed.UserOptions{State: seed.StateNew})
}

func postOnboarding(client *testserver.Client, dateOfBirth string) testserver.Response {
	return client.Post("/me/onboarding", testserver.JSON{"dateOfBirth": dateOfBirth, "disclaimerAccepted": true})
}

func getMe(client *testserver.Client) api.Me {
	return testserver.Decode[api.Me](client.Get("/me"))
}

func TestOnboardingActivatesAdultBornBefore1970(t *testing.T) {
	_, member := startWithNewUser(t)

	me := testserver.Decode[api.Me](postOnboarding(member, "1958-03-02"))

	assert.Equal(t, api.AccountStateActive, me.AccountState)
	assert.Equal(t, new(68), me.Age)
}

func TestOnboardingRefusesMemberOneMinuteBeforeBirthdayInBerlin(t *testing.T) {
	server, member := startWithNewUser(t)
	server.FakeClock.Advance(5*time.Hour - time.Minute)

	postOnboarding(member, minorDateOfBirth).RequireProblem(http.StatusForbidden, "underage")
}

func TestOnboardingAdmitsMemberAtMidnightOfBirthdayInBerlin(t *testing.T) {
	server, member := startWithNewUser(t)
	server.FakeClock.Advance(5 * time.Hour)

	postOnboarding(member, minorDateOfBirth).RequireSuccess()
}

func TestUnderageRefusalIsFinal(t *testing.T) {
	_, member := startWithNewUser(t)
	postOnboarding(member, minorDateOfBirth)

	postOnboarding(member, adultDateOfBirth).RequireProblem(http.StatusForbidden, "underage")

	assert.Equal(t, api.AccountStateUnderage, getMe(member).AccountState)
}

func TestUnderageRefusalNeedsNoDisclaimer(t *testing.T) {
	_, member := startWithNewUser(t)

	response := member.Post("/me/onboarding", testserver.JSON{"dateOfBirth": minorDateOfBirth, "disclaimerAccepted": false})

	response.RequireProblem(http.StatusForbidden, "underage")
}

func TestUnderageRefusalStoresNoDateOfBirth(t *testing.T) {
	server, member := startWithNewUser(t)

	postOnboarding(member, minorDateOfBirth)

	assert.Equal(t, 1, server.CountRows("users WHERE is_underage AND date_of_birth IS NULL"))
}

func TestOnboardingRequiresDisclaimer(t *testing.T) {
	_, member := startWithNewUser(t)

	response := member.Post("/me/onboarding", testserver.JSON{"dateOfBirth": adultDateOfBirth, "disclaimerAccepted": false})

	response.RequireProblem(http.StatusBadRequest, "disclaimer_required")
}

func TestImpossibleDateOfBirthCanBeCorrected(t *testing.T) {
	_, member := startWithNewUser(t)
	expectedCodes := map[string]string{
		"2027-01-16":           "date_of_birth_invalid",
		"1890-01-01":           "date_of_birth_invalid",
		"1990-02-30":           "invalid_request",
		"1990-05-20T00:00:00Z": "invalid_request",
	}
	for dateOfBirth, expectedCode := range expectedCodes {
		postOnboarding(member, dateOfBirth).RequireProblem(http.StatusBadRequest, expectedCode)
	}

	postOnboarding(member, adultDateOfBirth).RequireSuccess()
}

func TestOnboardingCanBeRetried(t *testing.T) {
	_, member := startWithNewUser(t)
	postOnboarding(member, adultDateOfBirth).RequireSuccess()

	postOnboarding(member, adultDateOfBirth).RequireSuccess()
}

func TestDateOfBirthCannotBeChangedAfterOnboarding(t *testing.T) {
	_, member := startWithNewUser(t)
	postOnboarding(member, adultDateOfBirth).RequireSuccess()

	postOnboarding(member, "1999-01-01").RequireProblem(http.StatusConflict, "onboarding_completed")
}

func TestLocaleIsStored(t *testing.T) {
	_, member := startWithNewUser(t)

	member.Put("/me/locale", testserver.JSON{"locale": "de"}).RequireSuccess()

	assert.Equal(t, api.LocaleDe, getMe(member).Locale)
}
