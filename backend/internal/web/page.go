// Package web renders the pages that people without the app open from a link.
package web

import (
	"bytes"
	"embed"
	"html/template"
	"net/http"

	"github.com/gin-gonic/gin"

	"isara/backend/internal/i18n"
	"isara/backend/internal/keys"
)

//go:embed templates/*.html
var templateFiles embed.FS

// pageContext is the dot of every template.
type pageContext struct {
	Locale string
	// Nonce authorizes the page's inline <style> and <script> elements.
	Nonce string
	Page  any
}

// Translate renders a message with alternating placeholder names and values. html/template escapes the result.
func (p pageContext) Translate(messageID string, namesAndValues ...any) string {
	data := i18n.Data{}
	for index := 0; index+1 < len(namesAndValues); index += 2 {
		data[namesAndValues[index].(string)] = namesAndValues[index+1]
	}
	return i18n.Translate(p.Locale, messageID, data)
}

// mustParsePage combines layout.html with a file that defines "title", "content" and optionally "head".
func mustParsePage(fileName string) *template.Template {
	return template.Must(template.ParseFS(templateFiles, "templates/layout.html", "templates/"+fileName))
}

// getLocale returns the visitor's language.
func getLocale(c *gin.Context) string {
	return i18n.MatchLocale(c.GetHeader("Accept-Language"))
}

// renderPage writes a page whose URL holds a token, so it sends no referrer to other sites and is not indexed.
func renderPage(c *gin.Context, status int, page *template.Template, data any) {
	pageContext := pageContext{Locale: getLocale(c), Nonce: keys.GenerateToken(), Page: data}
	var body bytes.Buffer
	if err := page.Execute(&body, pageContext); err != nil {
		_ = c.AbortWithError(http.StatusInternalServerError, err)
		return
	}
	nonce := "'nonce-" + pageContext.Nonce + "'"
	c.Header("Content-Security-Policy", "default-src 'none'; img-src 'self' data:; connect-src 'self'; "+
		"form-action 'self'; frame-ancestors 'none'; style-src "+nonce+"; script-src "+nonce)
	// With "no-referrer", browsers would post the page's own forms with "Origin: null", which CORS refuses.
	c.Header("Referrer-Policy", "same-origin")
	c.Header("X-Robots-Tag", "noindex")
	c.Data(status, "text/html; charset=utf-8", body.Bytes())
}
