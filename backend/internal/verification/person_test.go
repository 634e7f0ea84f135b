package verification_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"isara/backend/internal/api"
)

func TestSecondAccountOfPersonIsRefused(t *testing.T) {
	f := newFixture(t)
	f.verifyMember(f.member)
	secondAccount := f.createTrialMember()

	f.verifyMember(secondAccount)

	requireFailure(t, secondAccount, api.IDFailureReasonDuplicate)
	assert.Equal(t, api.IDStatusVerified, getMe(f.member).IDStatus)
}

func TestSimultaneousResultsOfPersonVerifyOneAccount(t *testing.T) {
	f := newFixture(t)
	var group sync.WaitGroup
	start := make(chan struct{})
	for range 4 {
		callback := newCallback(f.startCheck(f.createTrialMember()), api.IDStatusVerified, 0)
		group.Go(func() {
			<-start
			assert.NoError(t, f.Fakes.IDProvider.SendCallback(t.Context(), callback))
		})
	}

	close(start)
	group.Wait()

	assert.Equal(t, 1, f.CountRows("users WHERE id_status = 'verified'"))
}

func TestAccountCannotPassToAnotherPerson(t *testing.T) {
	f := newFixture(t)
	f.sendCallbacks(newCallback(f.verifyMember(f.member), api.IDStatusFailed, 1))
	callback := newCallback(f.startCheck(f.member), api.IDStatusVerified, 2)
	callback.PersonID = "another-person"

	f.sendCallbacks(callback)

	requireFailure(t, f.member, api.IDFailureReasonMismatch)
}

func TestPersonIdentifierIsNotStoredInClear(t *testing.T) {
	f := newFixture(t)

	f.verifyMember(f.member)

	assert.Equal(t, 1, f.CountRows("users WHERE position($1::bytea IN person_hash) = 0", []byte(personID)))
}
