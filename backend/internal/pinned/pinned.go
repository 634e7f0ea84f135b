// Package pinned keeps modules in go.mod until a package imports them.
package pinned

import (
	_ "github.com/bep/imagemeta"
	_ "github.com/boombuler/barcode/qr"
	_ "github.com/disintegration/imaging"
	_ "github.com/emersion/go-smtp"
	_ "github.com/gorilla/websocket"
	_ "github.com/nyaruka/phonenumbers"
	_ "github.com/pquerna/otp/totp"
	_ "github.com/prometheus/client_golang/prometheus/promhttp"
	_ "github.com/standard-webhooks/standard-webhooks/libraries/go"
	_ "github.com/wneessen/go-mail"
	_ "golang.org/x/image/vector"
	_ "golang.org/x/text/unicode/norm"
	_ "pgregory.net/rapid"
)
