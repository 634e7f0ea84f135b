// Package kannel sends SMS through Kannel's sendsms HTTP interface.
package kannel

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"

	"isara/backend/internal/config"
	"isara/backend/internal/notification"
)

// Config is read from the environment.
type Config struct {
	// URL is the full address, such as http://kannel:13013/cgi-bin/sendsms.
	URL      string `env:"KANNEL_URL,notEmpty"`
	Username string `env:"KANNEL_USERNAME,notEmpty"`
	Password string `env:"KANNEL_PASSWORD,notEmpty"`
	From     string `env:"SMS_FROM" envDefault:"Isara"`
}

// Sender implements notification.SMSSender. The caller's context bounds each call.
type Sender struct {
	config Config
}

// NewSender validates the settings.
func NewSender(settings Config) (*Sender, error) {
	return &Sender{config: settings}, config.ValidateHTTPURL("KANNEL_URL", settings.URL)
}

// SendSMS returns nil when Kannel has accepted or queued the text, which is not proof of delivery.
func (s *Sender) SendSMS(ctx context.Context, phone, text string) error {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, s.config.URL, nil)
	if err != nil {
		return err
	}
	query := request.URL.Query()
	query.Set("username", s.config.Username)
	query.Set("password", s.config.Password)
	query.Set("from", s.config.From)
	query.Set("to", phone)
	query.Set("text", text)
	// UCS-2: the default coding turns "Ayşe" into "Ay?e".
	query.Set("coding", "2")
	query.Set("charset", "UTF-8")
	request.URL.RawQuery = query.Encode()

	response, err := http.DefaultClient.Do(request)
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		// url.Error prints the URL, which holds the password, the number and the text.
		err = urlError.Err
	}
	if err != nil {
		return fmt.Errorf("kannel request: %w", err)
	}
	defer response.Body.Close()
	// Draining lets the connection be reused.
	_, _ = io.Copy(io.Discard, response.Body)

	switch response.StatusCode {
	case http.StatusAccepted:
		return nil
	case http.StatusBadRequest:
		return fmt.Errorf("kannel status %d: %w", response.StatusCode, notification.ErrPermanent)
	default:
		// This includes 403: an alarm still goes out once the operator has corrected the password.
		return fmt.Errorf("kannel status %d, expected 202", response.StatusCode)
	}
}
