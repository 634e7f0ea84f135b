// Package phone normalizes the numbers that the server sends SMS to.
package phone

import (
	"slices"
	"strings"
	"unicode"

	"github.com/nyaruka/phonenumbers"

	"isara/backend/internal/apperror"
)

// defaultRegion applies to a number without a country code.
const defaultRegion = "DE"

// ParseMobileNumber returns input in E.164 format if it can receive SMS in one of allowedCountries.
func ParseMobileNumber(input string, allowedCountries []string) (string, error) {
	input = strings.TrimPrefix(strings.TrimSpace(strings.Map(normalizeSeparator, input)), "tel:")
	// The library reads letters as keypad digits, which can give a stranger's valid number.
	if strings.ContainsFunc(input, unicode.IsLetter) {
		return "", apperror.New(apperror.Invalid, "phone_invalid", "phone contains letters")
	}
	// Without its plus sign, the library would read a German mobile number as a landline with area code 0491.
	if strings.HasPrefix(input, "49") {
		input = "+" + input
	}
	number, err := phonenumbers.Parse(input, defaultRegion)
	if err != nil || !phonenumbers.IsValidNumber(number) {
		return "", apperror.New(apperror.Invalid, "phone_invalid", "phone is not a valid number")
	}
	if country := phonenumbers.GetRegionCodeForNumber(number); !slices.Contains(allowedCountries, country) {
		return "", apperror.New(apperror.Invalid, "phone_country_unsupported",
			"phone country %s is not in %v", country, allowedCountries)
	}
	numberType := phonenumbers.GetNumberType(number)
	if numberType != phonenumbers.MOBILE && numberType != phonenumbers.FIXED_LINE_OR_MOBILE {
		return "", apperror.New(apperror.Invalid, "phone_not_mobile", "phone is not a mobile number")
	}
	return phonenumbers.Format(number, phonenumbers.E164), nil
}

// normalizeSeparator handles the direction marks, spaces and dashes that address books put into copied numbers.
func normalizeSeparator(character rune) rune {
	if unicode.In(character, unicode.Cf, unicode.White_Space, unicode.Dash) {
		return ' '
	}
	return character
}
