package discovery

import (
	"crypto/cipher"
	"crypto/rand"
	"encoding/base64"
	"encoding/binary"

	"github.com/google/uuid"
	"golang.org/x/crypto/chacha20poly1305"

	"isara/backend/internal/apperror"
	"isara/backend/internal/geo"
	"isara/backend/internal/keys"
)

const userIDBytes = len(uuid.UUID{})

var (
	errCursorInvalid = apperror.New(apperror.Invalid, "discover_cursor_invalid", "cursor is malformed or belongs to another viewer or position")
	cursorEncoding   = base64.RawURLEncoding.Strict()
)

// cursorCodec encrypts cursors, because they contain another member's cell. Every cursor has the same length.
type cursorCodec struct {
	aead cipher.AEAD
}

func newCursorCodec(keyring keys.Keyring) (cursorCodec, error) {
	aead, err := chacha20poly1305.NewX(keyring.DeriveKey("discover-cursor"))
	return cursorCodec{aead: aead}, err
}

func (c cursorCodec) encode(last Candidate, search Search) string {
	nonce := make([]byte, c.aead.NonceSize())
	_, _ = rand.Read(nonce) // crypto/rand.Read never returns an error.
	sealed := c.aead.Seal(nonce, nonce, marshalUserAndCell(last.UserID, last.Cell), marshalUserAndCell(search.ViewerID, search.Origin))
	return cursorEncoding.EncodeToString(sealed)
}

// decode refuses a cursor of another viewer or origin, whose ordering it does not describe.
func (c cursorCodec) decode(cursor string, search Search) (*Candidate, error) {
	sealed, err := cursorEncoding.DecodeString(cursor)
	nonceSize := c.aead.NonceSize()
	if err != nil || len(sealed) < nonceSize {
		return nil, errCursorInvalid
	}
	plaintext, err := c.aead.Open(nil, sealed[:nonceSize], sealed[nonceSize:], marshalUserAndCell(search.ViewerID, search.Origin))
	if err != nil {
		return nil, errCursorInvalid
	}
	return &Candidate{UserID: uuid.UUID(plaintext[:userIDBytes]), Cell: geo.Cell(binary.BigEndian.Uint32(plaintext[userIDBytes:]))}, nil
}

func marshalUserAndCell(userID uuid.UUID, cell geo.Cell) []byte {
	return binary.BigEndian.AppendUint32(userID[:], uint32(cell))
}
