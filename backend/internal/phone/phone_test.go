package phone_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"isara/backend/internal/apperror"
	"isara/backend/internal/phone"
)

var allowedCountries = []string{"DE", "AT", "CH"}

func TestCommonSpellingsGiveOneNumber(t *testing.T) {
	for _, input := range []string{
		"+4915123456781", "015123456781", " 0151 234 567 81 ", "0151/23456781", "(0151) 2345-6781", "0151.2345.6781",
		"+49 (0)151 23456781", "+49 0151 23456781", "0049 151 23456781", "4915123456781", "tel:+49-151-23456781",
		"\u202a+49\u00a0151\u202f2345\u20116781\u202c",
	} {
		number, err := phone.ParseMobileNumber(input, allowedCountries)

		require.NoError(t, err, input)
		assert.Equal(t, "+4915123456781", number, input)
	}
}

func TestRefusalNamesTheCause(t *testing.T) {
	for input, expectedCode := range map[string]string{
		"":                              "phone_invalid",
		"Anna":                          "phone_invalid",
		"0170 1234 Mum":                 "phone_invalid",
		"112":                           "phone_invalid",
		"0151 234":                      "phone_invalid",
		"+4915123456781 +4915123456782": "phone_invalid",
		"089 1234567":                   "phone_not_mobile",
		"0900 1234567":                  "phone_not_mobile",
		"+33 6 12 34 56 78":             "phone_country_unsupported",
	} {
		_, err := phone.ParseMobileNumber(input, allowedCountries)

		var appError *apperror.Error
		require.ErrorAs(t, err, &appError, input)
		assert.Equal(t, expectedCode, appError.Code, input)
	}
}
