package main

import (
	"log/slog"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func buildEnvironment() map[string]string {
	return map[string]string{
		"PORT": "8080", "PUBLIC_URL": "https://isara.test", "DATABASE_URL": "unused", "REDIS_URL": "unused",
		"SECRET_KEY": "0123456789-0123456789-0123456789", "PHOTO_DIRECTORY": "unused", "OPERATOR_EMAIL": "support@isara.test",
		"SMTP_HOST": "mail.isara.test", "MAIL_FROM": "code@isara.test",
		"KANNEL_URL": "http://kannel.isara.test/cgi-bin/sendsms", "KANNEL_USERNAME": "isara", "KANNEL_PASSWORD": "password",
		"ID_CHECK_URL": "https://id.isara.test", "ID_CHECK_API_KEY": "key",
		"ID_CHECK_WEBHOOK_SECRET": "whsec_dGVzdC1zZWNyZXQtZm9yLXRoZS1pZC1jaGVjay13ZWJob29r",
	}
}

func TestStartUpNamesEachMissingVariable(t *testing.T) {
	for variableName := range buildEnvironment() {
		environment := buildEnvironment()
		delete(environment, variableName)

		require.ErrorContains(t, runServer(slog.Default(), environment), variableName)
	}
}

func TestShortSecretKeyIsRefused(t *testing.T) {
	environment := buildEnvironment()
	environment["SECRET_KEY"] = "short"

	assert.ErrorContains(t, runServer(slog.Default(), environment), "SECRET_KEY length 5")
}

func TestPushAndCompanionAreOptional(t *testing.T) {
	adapters, err := newAdapters(slog.Default(), buildEnvironment())

	require.NoError(t, err)
	assert.Nil(t, adapters.PushService)
	assert.Nil(t, adapters.CompanionModel)
}

func TestProductionCommandsLinkNoDevPackage(t *testing.T) {
	packages, err := exec.CommandContext(t.Context(), "go", "list", "-deps", "isara/backend/cmd/...").Output()

	require.NoError(t, err)
	require.Contains(t, string(packages), "isara/backend/internal/app")
	assert.NotContains(t, string(packages), "isara/backend/dev")
}
