package photo

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"isara/backend/internal/keys"
)

// FuzzParseToken checks that the one issued token is the only input that the parser accepts.
func FuzzParseToken(f *testing.F) {
	keyring := keys.NewKeyring("secret")
	issuedGrant := fileGrant{"3f2b8c1e-7a44-4c0e-9d55-0b6f1c2d3e4f", VariantBlurred, 1_800_000_000}
	issuedToken := formatToken(keyring, issuedGrant)
	for _, token := range []string{
		issuedToken, issuedToken + "=", "", "...", "../../a.full.1.x",
		strings.Replace(issuedToken, ".18", ".+18", 1),
		strings.Replace(issuedToken, ".18", ".19", 1),
		formatToken(keys.NewKeyring("other secret"), issuedGrant),
	} {
		f.Add(token)
	}
	f.Fuzz(func(t *testing.T, token string) {
		grant, isValid := parseToken(keyring, token)
		require.Equal(t, token == issuedToken, isValid)
		if isValid {
			require.Equal(t, issuedGrant, grant)
		}
	})
}
