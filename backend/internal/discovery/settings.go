package discovery

import (
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/database"
	"isara/backend/internal/geo"
)

const (
	// unlimitedAge as maxAge includes every older member.
	unlimitedAge      = 80
	statedGenderBits  = 0b0111
	unstatedGenderBit = 0b1000
)

var genderBits = map[api.Gender]int32{api.GenderWoman: 0b001, api.GenderMan: 0b010, api.GenderNonbinary: 0b100}

var cityCenters = map[api.DiscoverCity]api.Coordinates{
	api.DiscoverCityMunich:     {Lat: 48.1374, Lng: 11.5755},
	api.DiscoverCityAugsburg:   {Lat: 48.3689, Lng: 10.8978},
	api.DiscoverCityFreising:   {Lat: 48.4005, Lng: 11.7440},
	api.DiscoverCityIngolstadt: {Lat: 48.7631, Lng: 11.4250},
	api.DiscoverCityLandshut:   {Lat: 48.5365, Lng: 12.1517},
	api.DiscoverCityNuremberg:  {Lat: 49.4539, Lng: 11.0773},
	api.DiscoverCityRegensburg: {Lat: 49.0195, Lng: 12.0975},
	api.DiscoverCityRosenheim:  {Lat: 47.8561, Lng: 12.1289},
}

// GetSettings returns a member's own settings. They hold no position.
func (s *Service) GetSettings(ctx context.Context, userID uuid.UUID) (api.DiscoverSettings, error) {
	row, err := s.DB.GetDiscoveryProfile(ctx, userID)
	settings := api.DiscoverSettings{
		DistanceKm:     row.DistanceKm,
		HasLocation:    row.CellID != nil,
		City:           (*api.DiscoverCity)(row.City),
		IsDiscoverable: row.IsDiscoverable,
	}
	if row.PreferencesConsentedAt != nil {
		settings.Preferences = convertPreferences(row)
	}
	return settings, err
}

// SetLocation stores the cell of position and nothing finer.
func (s *Service) SetLocation(ctx context.Context, userID uuid.UUID, position api.Coordinates) error {
	return s.storeCell(ctx, userID, position, nil)
}

// SetCity stores the cell of the city's centre.
func (s *Service) SetCity(ctx context.Context, userID uuid.UUID, city api.DiscoverCity) error {
	return s.storeCell(ctx, userID, cityCenters[city], new(string(city)))
}

// SetDistance stores the radius of the member's own search.
func (s *Service) SetDistance(ctx context.Context, userID uuid.UUID, distanceKm int32) error {
	return s.DB.UpdateDiscoveryDistance(ctx, database.UpdateDiscoveryDistanceParams{UserID: userID, DistanceKm: distanceKm})
}

// SetPreferences stores preferences and the time of the first consent.
func (s *Service) SetPreferences(ctx context.Context, userID uuid.UUID, preferences api.DiscoverPreferences, hasConsented bool) error {
	if !hasConsented {
		return apperror.New(apperror.Invalid, "preferences_consent_required", "hasConsented must be true")
	}
	if preferences.MinAge > preferences.MaxAge {
		return apperror.New(apperror.Invalid, "age_range_invalid", "minAge %d exceeds maxAge %d", preferences.MinAge, preferences.MaxAge)
	}
	params := database.UpdateDiscoveryPreferencesParams{
		UserID: userID, GenderBit: unstatedGenderBit, MinAge: preferences.MinAge, MaxAge: preferences.MaxAge, Now: s.Clock.Now(),
	}
	if preferences.Gender != nil {
		params.GenderBit = genderBits[*preferences.Gender]
	}
	for _, gender := range preferences.ShownGenders {
		params.ShownGenderBits |= genderBits[gender]
	}
	if params.ShownGenderBits == 0 || params.ShownGenderBits == statedGenderBits {
		params.ShownGenderBits = statedGenderBits | unstatedGenderBit
	}
	return s.DB.UpdateDiscoveryPreferences(ctx, params)
}

// DeletePreferences withdraws the consent and restores the defaults.
func (s *Service) DeletePreferences(ctx context.Context, userID uuid.UUID) error {
	return s.DB.ClearDiscoveryPreferences(ctx, userID)
}

func (s *Service) storeCell(ctx context.Context, userID uuid.UUID, position api.Coordinates, city *string) error {
	return s.DB.UpdateDiscoveryLocation(ctx, database.UpdateDiscoveryLocationParams{
		UserID: userID, CellID: new(int32(geo.SnapToGrid(position))), City: city,
	})
}

func convertPreferences(row database.DiscoveryProfile) *api.DiscoverPreferences {
	preferences := &api.DiscoverPreferences{ShownGenders: []api.Gender{}, MinAge: row.MinAge, MaxAge: row.MaxAge}
	showsEveryone := row.ShownGenderBits&unstatedGenderBit != 0
	for _, gender := range slices.Sorted(maps.Keys(genderBits)) {
		if row.GenderBit == genderBits[gender] {
			preferences.Gender = &gender
		}
		if !showsEveryone && row.ShownGenderBits&genderBits[gender] != 0 {
			preferences.ShownGenders = append(preferences.ShownGenders, gender)
		}
	}
	return preferences
}
