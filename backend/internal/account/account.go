// Package account implements onboarding, account settings, data export and deletion.
package account

import (
	"context"

	"isara/backend/internal/api"
	"isara/backend/internal/auth"
	"isara/backend/internal/calendar"
	"isara/backend/internal/core"
	"isara/backend/internal/database"
	"isara/backend/internal/discovery"
	"isara/backend/internal/moderation"
	"isara/backend/internal/photo"
)

// Service manages the caller's own account.
type Service struct {
	core.Dependencies
	moderation *moderation.Service
	photos     *photo.Service
	discovery  *discovery.Service
}

// NewService returns a Service.
func NewService(dependencies core.Dependencies, moderationService *moderation.Service, photos *photo.Service, discoveryService *discovery.Service) *Service {
	return &Service{Dependencies: dependencies, moderation: moderationService, photos: photos, discovery: discoveryService}
}

// GetMe returns the caller's account.
func (s *Service) GetMe(ctx context.Context, caller auth.Caller) (api.Me, error) {
	hasProfile, err := s.DB.HasProfile(ctx, caller.ID)
	if err != nil {
		return api.Me{}, err
	}
	now := s.Clock.Now()
	me := api.Me{
		ID:              caller.ID,
		Email:           caller.Email,
		Locale:          api.Locale(caller.Locale),
		AccountState:    caller.GetAccountState(),
		IDStatus:        api.IDStatus(caller.IDStatus),
		IDFailureReason: (*api.IDFailureReason)(caller.IDFailureReason),
		TrialEndsAt:     caller.TrialEndsAt,
		IsLocked:        caller.IsLocked(now),
		Role:            api.MeRole(caller.Role),
		HasProfile:      hasProfile,
		BanReason:       caller.BanReason,
		OperatorEmail:   s.Config.OperatorEmail,
	}
	if caller.DateOfBirth != nil {
		me.Age = new(calendar.ComputeAge(*caller.DateOfBirth, now))
	}
	return me, nil
}

// SetLocale sets the language of the caller's notifications.
func (s *Service) SetLocale(ctx context.Context, caller auth.Caller, locale api.Locale) error {
	return s.DB.SetUserLocale(ctx, database.SetUserLocaleParams{ID: caller.ID, Locale: string(locale)})
}
