// Package config reads and validates the settings that every entry point shares.
package config

import (
	"errors"
	"fmt"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minSecretKeyLength = 32

// Config is documented variable by variable in docs/operations.md.
type Config struct {
	Host                  string   `env:"LISTEN_HOST"`
	MetricsAddress        string   `env:"METRICS_ADDRESS"`
	Port                  int      `env:"PORT,notEmpty"`
	PublicURL             string   `env:"PUBLIC_URL,notEmpty"`
	DatabaseURL           string   `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize      int32    `env:"DATABASE_POOL_SIZE" envDefault:"16"`
	DatabaseAlarmPoolSize int32    `env:"DATABASE_ALARM_POOL_SIZE" envDefault:"8"`
	RedisURL              string   `env:"REDIS_URL,notEmpty"`
	RedisPrefix           string   `env:"REDIS_PREFIX" envDefault:"isara"`
	SecretKey             string   `env:"SECRET_KEY,notEmpty"`
	PhotoDirectory        string   `env:"PHOTO_DIRECTORY,notEmpty"`
	OperatorEmail         string   `env:"OPERATOR_EMAIL,notEmpty"`
	TaxiURLTemplate       string   `env:"TAXI_URL_TEMPLATE"`
	SMSCountries          []string `env:"SMS_COUNTRIES" envDefault:"DE,AT,CH"`
	TrustedProxies        []string `env:"TRUSTED_PROXIES"`
	// AllowedOrigins lists the web origins that may call the API. The phone app needs none.
	AllowedOrigins []string `env:"ALLOWED_ORIGINS"`
}

// Parse reads a Config from the given environment variables.
func Parse(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	config.PublicURL = strings.TrimSuffix(config.PublicURL, "/")
	for index, country := range config.SMSCountries {
		config.SMSCountries[index] = strings.ToUpper(strings.TrimSpace(country))
	}
	return config, config.validate()
}

func (c Config) validate() error {
	if len(c.SecretKey) < minSecretKeyLength {
		return fmt.Errorf("SECRET_KEY length %d is below the minimum %d", len(c.SecretKey), minSecretKeyLength)
	}
	if c.DatabasePoolSize < 1 || c.DatabaseAlarmPoolSize < 1 {
		return errors.New("DATABASE_POOL_SIZE and DATABASE_ALARM_POOL_SIZE must be at least 1")
	}
	return ValidateHTTPURL("PUBLIC_URL", c.PublicURL)
}

// ValidateHTTPURL checks the value of one variable. The error omits the value, which may hold credentials.
func ValidateHTTPURL(variableName, value string) error {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return fmt.Errorf("%s must be an absolute http or https URL", variableName)
	}
	return nil
}
