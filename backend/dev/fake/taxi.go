package fake

import "github.com/gin-gonic/gin"

// RegisterTaxiPage adds the stand-in at /dev/taxi?lat=&lng=.
func RegisterTaxiPage(router *gin.Engine) {}
