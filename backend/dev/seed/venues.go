package seed

import (
	"cmp"
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/app"
	"isara/backend/internal/venue"
)

var marienplatz = api.Coordinates{Lat: 48.1374, Lng: 11.5755}

// Link is an entry of the /dev page.
type Link struct {
	Title string
	URL   string
}

// VenueOptions is the body of POST /dev/venues. The zero value is an always open café without a safe word.
type VenueOptions = venue.Details

// Venue is a stored venue with its current code.
type Venue struct {
	ID           uuid.UUID `json:"id"`
	Name         string    `json:"name"`
	Payload      string    `json:"payload"`
	Digits       string    `json:"digits"`
	QRPageURL    string    `json:"qrPageUrl"`
	StaffPageURL string    `json:"staffPageUrl"`
}

// CreateVenue inserts an active venue.
func CreateVenue(ctx context.Context, server *app.App, options VenueOptions) (Venue, error) {
	options.Name = cmp.Or(options.Name, "Café Lindenblatt")
	options.Category = cmp.Or(options.Category, "cafe")
	options.Address = cmp.Or(options.Address, "Lindenblattgasse 4, 80331 München")
	options.Location = cmp.Or(options.Location, marienplatz)
	options.OpeningHours = cmp.Or(options.OpeningHours, "Mo-Su 00:00-24:00")
	id, err := server.Services.Venues.CreateVenue(ctx, options)
	if err != nil {
		return Venue{}, err
	}
	return GetVenue(ctx, server, id)
}

// GetVenue returns a venue with the code that it displays now.
func GetVenue(ctx context.Context, server *app.App, id uuid.UUID) (Venue, error) {
	venues := server.Services.Venues
	row, err := venues.LoadVenue(ctx, id)
	if err != nil {
		return Venue{}, err
	}
	code, err := venue.GenerateCode(row, server.Clock.Now())
	return Venue{
		ID: id, Name: row.Name, Payload: code.FormatPayload(), Digits: code.Digits,
		QRPageURL: venues.BuildPageURL(row, venue.PageQR), StaffPageURL: venues.BuildPageURL(row, venue.PageStaff),
	}, err
}

// CreateVenues fills an empty database with fictional venues.
func CreateVenues(ctx context.Context, server *app.App) error {
	for _, details := range fictionalVenues {
		if _, err := server.Services.Venues.CreateVenue(ctx, details); err != nil {
			return err
		}
	}
	return nil
}

// ListVenueLinks returns the QR and staff pages of the active venues.
func ListVenueLinks(ctx context.Context, server *app.App) ([]Link, error) {
	rows, err := server.DB.ListVenues(ctx, false)
	var links []Link
	for _, row := range rows {
		links = append(links,
			Link{Title: row.Name + ": check-in code", URL: server.Services.Venues.BuildPageURL(row, venue.PageQR)},
			Link{Title: row.Name + ": staff page", URL: server.Services.Venues.BuildPageURL(row, venue.PageStaff)})
	}
	return links, err
}

// RegisterVenueRoutes adds the dev routes that create venues, deactivate them and read their current code.
func RegisterVenueRoutes(router *gin.Engine, server *app.App) {
	router.POST("/dev/venues", newVenueHandler(func(c *gin.Context) (any, error) {
		var options VenueOptions
		if err := c.ShouldBindJSON(&options); err != nil {
			return nil, err
		}
		return CreateVenue(c.Request.Context(), server, options)
	}))
	router.POST("/dev/venues/fictional", newVenueHandler(func(c *gin.Context) (any, error) {
		return gin.H{}, CreateVenues(c.Request.Context(), server)
	}))
	router.GET("/dev/venues/:id", newVenueHandler(func(c *gin.Context) (any, error) {
		id, err := uuid.Parse(c.Param("id"))
		if err != nil {
			return nil, err
		}
		return GetVenue(c.Request.Context(), server, id)
	}))
	router.POST("/dev/venues/:id/deactivate", newVenueHandler(func(c *gin.Context) (any, error) {
		id, err := uuid.Parse(c.Param("id"))
		if err != nil {
			return nil, err
		}
		return gin.H{}, server.Services.Venues.SetActive(c.Request.Context(), id, false)
	}))
}

func newVenueHandler(handle func(*gin.Context) (any, error)) gin.HandlerFunc {
	return func(c *gin.Context) {
		response, err := handle(c)
		if err != nil {
			c.JSON(http.StatusBadRequest, gin.H{"error": err.Error()})
			return
		}
		c.JSON(http.StatusOK, response)
	}
}
