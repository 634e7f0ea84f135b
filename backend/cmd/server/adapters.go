package main

import (
	"log/slog"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"

	"isara/backend/internal/app"
	"isara/backend/internal/gateway/chatcompletion"
	"isara/backend/internal/gateway/idcheck"
	"isara/backend/internal/gateway/kannel"
	"isara/backend/internal/gateway/pushwebhook"
	"isara/backend/internal/gateway/smtp"
)

type gatewayConfig struct {
	SMTP      smtp.Config
	Kannel    kannel.Config
	IDCheck   idcheck.Config
	Push      pushwebhook.Config
	Companion chatcompletion.Config
}

// newAdapters requires mail, SMS and the ID check. Push and the companion's model are optional.
func newAdapters(logger *slog.Logger, environment map[string]string) (app.Adapters, error) {
	settings, err := env.ParseAsWithOptions[gatewayConfig](env.Options{Environment: environment})
	if err != nil {
		return app.Adapters{}, err
	}
	adapters := app.Adapters{Clock: clockwork.NewRealClock(), Logger: logger}
	if adapters.Mailer, err = smtp.NewMailer(settings.SMTP); err != nil {
		return app.Adapters{}, err
	}
	if adapters.SMSSender, err = kannel.NewSender(settings.Kannel); err != nil {
		return app.Adapters{}, err
	}
	if adapters.IDProvider, err = idcheck.New(settings.IDCheck); err != nil {
		return app.Adapters{}, err
	}
	if settings.Push.URL != "" {
		if adapters.PushService, err = pushwebhook.NewSender(settings.Push); err != nil {
			return app.Adapters{}, err
		}
	}
	if settings.Companion.URL != "" {
		if adapters.CompanionModel, err = chatcompletion.New(settings.Companion, adapters.Clock); err != nil {
			return app.Adapters{}, err
		}
	}
	return adapters, nil
}
