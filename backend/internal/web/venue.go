package web

import (
	"bytes"
	"encoding/base64"
	"errors"
	"fmt"
	"image/color"
	"image/png"
	"net/http"
	"time"

	"github.com/boombuler/barcode/qr"
	"github.com/disintegration/imaging"
	"github.com/gin-gonic/gin"

	"isara/backend/internal/apperror"
	"isara/backend/internal/database"
	"isara/backend/internal/venue"
)

const (
	qrModulePixels = 6
	// qrQuietZoneModules is the margin that scanners need and the QR library omits.
	qrQuietZoneModules = 4
)

var (
	venueQRPage          = mustParsePage("venue_qr.html")
	venueStaffPage       = mustParsePage("venue_staff.html")
	venueUnavailablePage = mustParsePage("venue_unavailable.html")
)

// displayedCode is the state of the QR page, which its script polls.
type displayedCode struct {
	Digits      string `json:"digits"`
	ImageData   string `json:"imageData"`
	RemainingMs int64  `json:"remainingMs"`
	StepMs      int64  `json:"stepMs"`
}

type venuePages struct {
	venues *venue.Service
}

// RegisterVenuePages adds the guest-facing QR page and the staff page.
func RegisterVenuePages(router *gin.Engine, venues *venue.Service) {
	pages := venuePages{venues: venues}
	router.GET("/partner/:id/qr/:token", pages.requireToken(venue.PageQR, pages.renderQRPage))
	router.GET("/partner/:id/qr/:token/code", pages.requireToken(venue.PageQR, pages.writeCode))
	router.GET("/partner/:id/staff/:token", pages.requireToken(venue.PageStaff, pages.renderStaffPage))
}

func (p venuePages) requireToken(page venue.Page, handle func(*gin.Context, database.Venue) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		row, err := p.venues.AuthorizePage(c.Request.Context(), c.Param("id"), page, c.Param("token"))
		if err == nil {
			err = handle(c, row)
		}
		switch {
		case errors.Is(err, venue.ErrInactive):
			p.renderUnavailablePage(c, http.StatusGone, "venue.inactive")
		case apperror.HasKind(err, apperror.NotFound):
			p.renderUnavailablePage(c, http.StatusNotFound, "venue.revoked")
		case err != nil:
			_ = c.Error(err)
			p.renderUnavailablePage(c, http.StatusInternalServerError, "venue.failed")
		}
	}
}

func (p venuePages) renderUnavailablePage(c *gin.Context, status int, messageID string) {
	renderPage(c, status, venueUnavailablePage, gin.H{"MessageID": messageID, "OperatorEmail": p.venues.Config.OperatorEmail})
}

func (p venuePages) renderQRPage(c *gin.Context, row database.Venue) error {
	code, err := buildDisplayedCode(row, p.venues.Clock.Now())
	if err == nil {
		renderPage(c, http.StatusOK, venueQRPage, gin.H{"Name": row.Name, "Code": code})
	}
	return err
}

func (p venuePages) writeCode(c *gin.Context, row database.Venue) error {
	code, err := buildDisplayedCode(row, p.venues.Clock.Now())
	if err == nil {
		c.JSON(http.StatusOK, code)
	}
	return err
}

func (p venuePages) renderStaffPage(c *gin.Context, row database.Venue) error {
	qrPageURL := p.venues.BuildPageURL(row, venue.PageQR)
	imageData, err := encodeQRImage(qrPageURL)
	if err != nil {
		return err
	}
	renderPage(c, http.StatusOK, venueStaffPage, gin.H{
		"Name":            row.Name,
		"SafeWord":        row.SafeWord,
		"QRPageURL":       qrPageURL,
		"QRPageImageData": imageData,
		"OperatorEmail":   p.venues.Config.OperatorEmail,
	})
	return nil
}

func buildDisplayedCode(row database.Venue, now time.Time) (displayedCode, error) {
	code, err := venue.GenerateCode(row, now)
	if err != nil {
		return displayedCode{}, err
	}
	imageData, err := encodeQRImage(code.FormatPayload())
	return displayedCode{
		Digits:      code.Digits[:3] + " " + code.Digits[3:],
		ImageData:   imageData,
		RemainingMs: now.Truncate(venue.CodeStep).Add(venue.CodeStep).Sub(now).Milliseconds(),
		StepMs:      venue.CodeStep.Milliseconds(),
	}, err
}

// encodeQRImage returns a PNG in base64.
func encodeQRImage(payload string) (string, error) {
	symbol, err := qr.Encode(payload, qr.M, qr.Auto)
	if err != nil {
		return "", fmt.Errorf("encode QR payload: %w", err)
	}
	size := symbol.Bounds().Dx() + 2*qrQuietZoneModules
	padded := imaging.PasteCenter(imaging.New(size, size, color.White), symbol)
	scaled := imaging.Resize(padded, size*qrModulePixels, 0, imaging.NearestNeighbor)
	var encoded bytes.Buffer
	err = png.Encode(&encoded, scaled)
	return base64.StdEncoding.EncodeToString(encoded.Bytes()), err
}
