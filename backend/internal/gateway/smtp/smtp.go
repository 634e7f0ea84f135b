// Package smtp sends mail through an SMTP server.
package smtp

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/wneessen/go-mail"

	"isara/backend/internal/notification"
)

// timeout is below the 10 s after which the app offers a retry. go-mail ignores the context once it is connected.
const timeout = 8 * time.Second

// Config is read from the environment.
type Config struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	// Security is "starttls", "tls", or "none" for a relay on a private network.
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

var securityOptions = map[string]mail.Option{
	"starttls": mail.WithTLSPolicy(mail.TLSMandatory),
	"tls":      mail.WithSSL(),
	"none":     mail.WithTLSPolicy(mail.NoTLS),
}

// Mailer implements notification.Mailer with one connection per message.
type Mailer struct {
	host    string
	from    string
	options []mail.Option
}

// NewMailer validates the settings without connecting.
func NewMailer(settings Config) (*Mailer, error) {
	securityOption, ok := securityOptions[settings.Security]
	if !ok {
		return nil, fmt.Errorf("SMTP_SECURITY is %q, expected starttls, tls or none", settings.Security)
	}
	if err := mail.NewMsg().From(settings.From); err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	options := []mail.Option{securityOption, mail.WithPort(settings.Port), mail.WithTimeout(timeout)}
	if settings.Username != "" {
		options = append(options,
			mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover), mail.WithUsername(settings.Username), mail.WithPassword(settings.Password))
	}
	if _, err := mail.NewClient(settings.Host, options...); err != nil {
		return nil, fmt.Errorf("SMTP settings: %w", err)
	}
	return &Mailer{host: settings.Host, from: settings.From, options: options}, nil
}

// SendMail returns errors that do not name the recipient, because they are logged.
func (m *Mailer) SendMail(ctx context.Context, content notification.Mail) error {
	message := mail.NewMsg()
	if errors.Join(message.From(m.from), message.To(content.To)) != nil {
		return fmt.Errorf("recipient is not a valid address: %w", notification.ErrPermanent)
	}
	message.Subject(content.Subject)
	message.SetBodyString(mail.TypeTextPlain, content.Body)

	client, err := mail.NewClient(m.host, m.options...)
	if err != nil {
		return err
	}
	err = client.DialAndSendWithContext(ctx, message)
	if err == nil || message.IsDelivered() {
		return nil
	}
	sendError, ok := errors.AsType[*mail.SendError](err)
	if !ok {
		return fmt.Errorf("smtp connection: %w", err)
	}
	if sendError.ErrorCode() >= 500 {
		return fmt.Errorf("smtp status %d while %s: %w", sendError.ErrorCode(), sendError.Reason, notification.ErrPermanent)
	}
	return fmt.Errorf("smtp status %d while %s", sendError.ErrorCode(), sendError.Reason)
}
