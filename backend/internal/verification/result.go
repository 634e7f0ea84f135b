package verification

import (
	"bytes"
	"context"
	"net/http"
	"slices"
	"time"

	"isara/backend/internal/account"
	"isara/backend/internal/api"
	"isara/backend/internal/calendar"
	"isara/backend/internal/database"
	"isara/backend/internal/i18n"
	"isara/backend/internal/notification"
)

// decision is the status of a check or member, with the reason of a failure.
type decision struct {
	status        api.IDStatus
	failureReason *api.IDFailureReason
}

func newFailure(reason api.IDFailureReason) decision {
	return decision{status: api.IDStatusFailed, failureReason: &reason}
}

// ReceiveCallback authenticates and applies a provider's result. The callback of an unknown check is ignored.
func (s *Service) ReceiveCallback(ctx context.Context, header http.Header, body []byte) error {
	result, err := s.provider.ParseCallback(header, body)
	if err != nil {
		return err
	}
	result.OccurredAt = result.OccurredAt.Truncate(time.Microsecond) // The precision of id_checks.decided_at.
	return s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		if err := tx.LockDecisionsShared(ctx); err != nil {
			return err
		}
		user, err := tx.LockIDCheckUser(ctx, result.Reference)
		switch {
		case database.IsNoRows(err):
			return nil
		case err != nil:
			return err
		case user.IsUnderage:
			return nil
		// Applies to an outdated result too, so the outcome does not depend on the order of arrival.
		case result.DateOfBirth != nil && calendar.ComputeAge(*result.DateOfBirth, s.Clock.Now()) < account.MinAge:
			return s.accounts.RefuseUnderage(ctx, tx, user)
		case result.Status == api.IDStatusPending:
			return nil
		}
		return s.applyResult(ctx, tx, user, result)
	})
}

func (s *Service) applyResult(ctx context.Context, tx *database.Tx, user database.User, result Result) error {
	outcome := newFailure(api.IDFailureReasonRejected)
	if result.Status == api.IDStatusVerified {
		var err error
		if outcome, err = s.bindPerson(ctx, tx, user, result.PersonID); err != nil {
			return err
		}
	}
	checks, err := tx.ListIDChecks(ctx, user.ID)
	if err != nil {
		return err
	}
	check := checks[slices.IndexFunc(checks, func(check database.IDCheck) bool { return check.ID == result.Reference })]
	if !isLatestResult(check, result) {
		return nil
	}
	err = tx.DecideIDCheck(ctx, database.DecideIDCheckParams{ID: check.ID, Status: string(outcome.status), DecidedAt: &result.OccurredAt})
	if err != nil {
		return err
	}
	if outcome.status == api.IDStatusVerified {
		err = tx.SetUserDateOfBirth(ctx, database.SetUserDateOfBirthParams{ID: user.ID, DateOfBirth: result.DateOfBirth})
		if err != nil {
			return err
		}
	} else if isSupersededByOtherCheck(user, check, checks) {
		return nil
	}
	return s.setMemberStatus(ctx, tx, user, outcome)
}

// bindPerson ties the account to the first person who passes a check on it, which carries bans and blocks over.
func (s *Service) bindPerson(ctx context.Context, tx *database.Tx, user database.User, personID string) (decision, error) {
	personHash := user.PersonHash
	if personID != "" {
		personHash = s.Keyring.Hash("person", personID)
	}
	if personHash == nil {
		return decision{status: api.IDStatusVerified}, nil
	}
	if user.PersonHash != nil && !bytes.Equal(user.PersonHash, personHash) {
		return newFailure(api.IDFailureReasonMismatch), nil
	}
	if err := tx.LockPerson(ctx, personHash); err != nil {
		return decision{}, err
	}
	isDuplicate, err := tx.HasOtherVerifiedAccount(ctx, database.HasOtherVerifiedAccountParams{PersonHash: personHash, ID: user.ID})
	if err != nil {
		return decision{}, err
	}
	// A member who was verified without a person identifier cannot share the hash with another verified account.
	if user.PersonHash == nil && (!isDuplicate || user.IDStatus != string(api.IDStatusVerified)) {
		if err := tx.SetUserPersonHash(ctx, database.SetUserPersonHashParams{ID: user.ID, PersonHash: personHash}); err != nil {
			return decision{}, err
		}
	}
	if err := s.moderation.ApplyIdentityRestrictions(ctx, tx, user.ID); err != nil {
		return decision{}, err
	}
	if isDuplicate {
		return newFailure(api.IDFailureReasonDuplicate), nil
	}
	return decision{status: api.IDStatusVerified}, nil
}

// isLatestResult orders results by the provider's time. Of two with the same time, the failure wins.
func isLatestResult(check database.IDCheck, result Result) bool {
	if check.DecidedAt == nil || result.OccurredAt.After(*check.DecidedAt) {
		return true
	}
	return result.OccurredAt.Equal(*check.DecidedAt) && result.Status == api.IDStatusFailed && check.Status == string(api.IDStatusVerified)
}

// isSupersededByOtherCheck reports whether another check has passed, or the member is waiting for a later one.
func isSupersededByOtherCheck(user database.User, failedCheck database.IDCheck, checks []database.IDCheck) bool {
	isWaiting := user.IDStatus == string(api.IDStatusPending)
	return slices.ContainsFunc(checks, func(check database.IDCheck) bool {
		isAwaited := isWaiting && check.DecidedAt == nil && check.StartedAt.After(failedCheck.StartedAt)
		return check.ID != failedCheck.ID && (check.Status == string(api.IDStatusVerified) || isAwaited)
	})
}

func (s *Service) setMemberStatus(ctx context.Context, tx *database.Tx, user database.User, outcome decision) error {
	if user.IDStatus == string(api.IDStatusVerified) && outcome.status == api.IDStatusFailed {
		outcome = newFailure(api.IDFailureReasonReversed)
		if err := s.moderation.EndAllConnections(ctx, tx, user.ID); err != nil {
			return err
		}
	}
	err := tx.SetUserIDStatus(ctx, database.SetUserIDStatusParams{
		ID: user.ID, IDStatus: string(outcome.status), IDFailureReason: (*string)(outcome.failureReason),
	})
	if err != nil {
		return err
	}
	s.Hub.PublishAfterCommit(tx, user.ID, api.Event{Type: api.EventTypeAccount, ResourceID: user.ID})
	if user.IDStatus == string(outcome.status) {
		return nil
	}
	_, err = s.Outbox.AddPush(ctx, tx, notification.Push{
		Queue:       notification.DefaultQueue,
		RecipientID: user.ID,
		Payload: notification.PushPayload{
			Title: i18n.Translate(user.Locale, "account.idResultTitle", nil),
			Body:  i18n.Translate(user.Locale, "account.idResultBody", nil),
			Data:  notification.PushData{Type: "account", ResourceID: user.ID.String()},
		},
	})
	return err
}
