package photo

import (
	"crypto/subtle"
	"encoding/base64"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"strconv"
	"strings"
	"time"

	"isara/backend/internal/apperror"
	"isara/backend/internal/keys"
)

const (
	// URLWindow is how long a photo keeps one URL, which lets image caches work. A URL lasts one more window.
	URLWindow      = 6 * time.Hour
	signatureBytes = 16
)

var errFileNotFound = apperror.NewNotFound("photo file")

// fileGrant is the content of a signed URL.
type fileGrant struct {
	storageKey    string
	variant       Variant
	expiresAtUnix int64
}

// SignURL returns an expiring path to the full-size photo. The caller decides who may receive it.
func (s *Service) SignURL(storageKey string) string {
	return s.SignVariantURL(storageKey, VariantFull)
}

// SignVariantURL is SignURL for any variant. The URL of one variant gives no access to another.
func (s *Service) SignVariantURL(storageKey string, variant Variant) string {
	expiresAt := s.Clock.Now().Truncate(URLWindow).Add(2 * URLWindow)
	return "/photo-files/" + formatToken(s.Keyring, fileGrant{storageKey, variant, expiresAt.Unix()})
}

// OpenFile returns the file that the token of a signed URL names. The caller closes it.
func (s *Service) OpenFile(token string) (*os.File, error) {
	grant, isValid := parseToken(s.Keyring, token)
	if !isValid || s.Clock.Now().Unix() >= grant.expiresAtUnix {
		return nil, errFileNotFound
	}
	file, err := os.Open(s.getFilePath(grant.storageKey, grant.variant))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, errFileNotFound
	}
	return file, err
}

// formatToken returns "<storage key>.<variant>.<expiry>.<signature>".
func formatToken(keyring keys.Keyring, grant fileGrant) string {
	payload := fmt.Sprintf("%s.%s.%d", grant.storageKey, grant.variant, grant.expiresAtUnix)
	return payload + "." + base64.RawURLEncoding.EncodeToString(keyring.Hash("photo url", payload)[:signatureBytes])
}

// parseToken accepts exactly the strings that formatToken returns.
func parseToken(keyring keys.Keyring, token string) (grant fileGrant, isValid bool) {
	fields := strings.Split(token, ".")
	if len(fields) != 4 {
		return fileGrant{}, false
	}
	expiresAtUnix, err := strconv.ParseInt(fields[2], 10, 64)
	grant = fileGrant{fields[0], Variant(fields[1]), expiresAtUnix}
	return grant, err == nil && subtle.ConstantTimeCompare([]byte(token), []byte(formatToken(keyring, grant))) == 1
}
