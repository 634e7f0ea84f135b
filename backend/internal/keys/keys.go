// Package keys derives purpose-bound keys and keyed hashes from SECRET_KEY.
package keys

import (
	"crypto/rand"
	"encoding/base64"

	"golang.org/x/crypto/blake2b"
)

// Keyring separates uses of one secret: hashes for different purposes are unrelated.
type Keyring struct {
	secretKey string
}

// NewKeyring returns a Keyring for SECRET_KEY.
func NewKeyring(secretKey string) Keyring {
	return Keyring{secretKey: secretKey}
}

// DeriveKey returns the 32-byte key for a purpose.
func (k Keyring) DeriveKey(purpose string) []byte {
	key := blake2b.Sum256([]byte(purpose + "\x00" + k.secretKey))
	return key[:]
}

// Hash returns the 32-byte keyed hash of value. Stored hashes depend on this construction.
func (k Keyring) Hash(purpose, value string) []byte {
	// BLAKE2b is not subject to length extension, so a fixed-length key prefix is a sound MAC.
	hash := blake2b.Sum256(append(k.DeriveKey(purpose), value...))
	return hash[:]
}

// HashEmail returns the hash under which a normalized email address outlives its account.
func (k Keyring) HashEmail(email string) []byte {
	return k.Hash("email", email)
}

// GenerateToken returns 128 random bits as 22 URL-safe characters.
func GenerateToken() string {
	token := make([]byte, 16)
	_, _ = rand.Read(token) // crypto/rand.Read never returns an error.
	return base64.RawURLEncoding.EncodeToString(token)
}
