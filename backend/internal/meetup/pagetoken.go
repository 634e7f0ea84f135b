package meetup

import (
	"context"
	"crypto/subtle"
	"encoding/base32"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/database"
)

// PagePath precedes the token in the link of a plan SMS.
const PagePath = "/p/"

// signatureBytes brings a token to 25 bytes, which base32 encodes without padding or other punctuation.
const signatureBytes = 9

var errPageGone = apperror.New(apperror.Gone, "friend_link_expired", "plan token is unknown, revoked or expired")

// GetSharedMeetupByToken returns the sender's confirmed version to the holder of a plan SMS.
func (s *Service) GetSharedMeetupByToken(ctx context.Context, token string) (api.SharedMeetup, error) {
	var shareID uuid.UUID
	decoded, err := base32.StdEncoding.DecodeString(token)
	copy(shareID[:], decoded)
	if err != nil || subtle.ConstantTimeCompare([]byte(token), []byte(s.derivePageToken(shareID))) != 1 {
		return api.SharedMeetup{}, errPageGone
	}
	participant, err := s.DB.GetMeetupShareSender(ctx, database.GetMeetupShareSenderParams{
		ID: shareID, StartedAfter: s.Clock.Now().Add(-openWindow),
	})
	if database.IsNoRows(err) {
		return api.SharedMeetup{}, errPageGone
	}
	if err != nil {
		return api.SharedMeetup{}, err
	}
	return s.loadSharedMeetup(ctx, participant)
}

// derivePageToken signs the ID, because pushes carry it and must not open the page.
func (s *Service) derivePageToken(shareID uuid.UUID) string {
	signature := s.Keyring.Hash("plan page", shareID.String())[:signatureBytes]
	return base32.StdEncoding.EncodeToString(append(shareID[:], signature...))
}

func (s *Service) buildPageURL(token string) string {
	return s.Config.PublicURL + PagePath + token
}
