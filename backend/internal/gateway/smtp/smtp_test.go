package smtp_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/fake/smtpserver"
	"isara/backend/internal/gateway/smtp"
	"isara/backend/internal/notification"
)

var content = notification.Mail{To: "anna@example.org", Subject: "Code", Body: "Er ist 10 Minuten gültig."}

func startMailer(t *testing.T, security string, recipientStatus int) (*smtp.Mailer, *smtpserver.Server) {
	server, err := smtpserver.Start(recipientStatus)
	require.NoError(t, err)
	t.Cleanup(server.Close)
	mailer, err := smtp.NewMailer(smtp.Config{Host: "127.0.0.1", Port: server.Port, Security: security, From: "Isara <code@isara.test>"})
	require.NoError(t, err)
	return mailer, server
}

func TestMailArrivesWithUmlautsIntact(t *testing.T) {
	mailer, server := startMailer(t, "none", 0)

	require.NoError(t, mailer.SendMail(t.Context(), content))

	message := <-server.Messages
	assert.Equal(t, content.To, message.Recipient)
	assert.Contains(t, message.Body, content.Body)
}

func TestMailIsNotSentWhenServerOffersNoStartTLS(t *testing.T) {
	mailer, server := startMailer(t, "starttls", 0)

	require.Error(t, mailer.SendMail(t.Context(), content))

	assert.Empty(t, server.Messages)
}

func TestStatus550IsPermanent(t *testing.T) {
	mailer, _ := startMailer(t, "none", 550)

	assert.ErrorIs(t, mailer.SendMail(t.Context(), content), notification.ErrPermanent)
}

func TestStatus451IsRetryable(t *testing.T) {
	mailer, _ := startMailer(t, "none", 451)

	err := mailer.SendMail(t.Context(), content)

	require.Error(t, err)
	assert.NotErrorIs(t, err, notification.ErrPermanent)
}

func TestRefusalOmitsRecipient(t *testing.T) {
	mailer, _ := startMailer(t, "none", 550)

	assert.NotContains(t, mailer.SendMail(t.Context(), content).Error(), content.To)
}
