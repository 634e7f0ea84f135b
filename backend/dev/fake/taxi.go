package fake

import (
	"html/template"
	"net/http"

	"github.com/gin-gonic/gin"
)

var taxiPage = template.Must(template.New("taxi").Parse(`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Taxi stand-in</title>
<body style="max-width: 480px; margin: 48px auto; padding: 0 18px; font: 17px/1.5 system-ui, sans-serif">
<main>
<h1>Taxi stand-in</h1>
{{if .Lat}}<p>Pick-up at <strong>{{.Lat}}, {{.Lng}}</strong>.</p>{{else}}<p>No pick-up position was given.</p>{{end}}
<p>This page stands in for the booking service of TAXI_URL_TEMPLATE. No taxi was ordered.</p>
</main>`))

// RegisterTaxiPage adds the stand-in at /dev/taxi?lat=&lng=.
func RegisterTaxiPage(router *gin.Engine) {
	router.GET("/dev/taxi", func(c *gin.Context) {
		if err := taxiPage.Execute(c.Writer, gin.H{"Lat": c.Query("lat"), "Lng": c.Query("lng")}); err != nil {
			_ = c.AbortWithError(http.StatusInternalServerError, err)
		}
	})
}
