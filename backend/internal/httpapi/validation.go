package httpapi

import (
	"bytes"
	"errors"
	"io"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"isara/backend/internal/apperror"
)

var errNULCharacter = apperror.New(apperror.Invalid, "invalid_request", "text contains U+0000")

// validateRequest checks parameters and JSON bodies against openapi.yaml. Its errors never quote a value.
func validateRequest(c *gin.Context, operation operation) error {
	if strings.Contains(c.Request.URL.RawQuery, "%00") {
		return errNULCharacter
	}
	if operation.hasJSONBody {
		if err := bufferJSONBody(c.Request); err != nil {
			return err
		}
	}
	pathParams := make(map[string]string, len(c.Params))
	for _, param := range c.Params {
		pathParams[param.Key] = param.Value
	}
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParams,
		Route:      operation.route,
		Options: &openapi3filter.Options{
			ExcludeRequestBody: !operation.hasJSONBody,
			// encoding/json matches keys case-insensitively, so an unvalidated "BIO" would otherwise overwrite "bio".
			KeepValidatedValue: true,
		},
	})
	if err == nil {
		return nil
	}
	return describeValidationError(err)
}

// bufferJSONBody refuses an oversized body, and the one character that PostgreSQL cannot store.
func bufferJSONBody(request *http.Request) error {
	body, err := readBody(request.Body)
	if err != nil {
		return err
	}
	// An escaped backslash followed by "u0000" is ordinary text.
	if bytes.Contains(bytes.ReplaceAll(body, []byte(`\\`), nil), []byte(`\u0000`)) {
		return errNULCharacter
	}
	request.Body = io.NopCloser(bytes.NewReader(body))
	return nil
}

func describeValidationError(err error) error {
	location := "body"
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		location = "parameter " + requestError.Parameter.Name
	}
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return apperror.New(apperror.Invalid, "invalid_request", "%s is missing or malformed", location)
	}
	code := "invalid_request"
	if schemaError.SchemaField == "maxLength" {
		code = "text_too_long"
	}
	field := strings.Join(append([]string{location}, schemaError.JSONPointer()...), ".")
	return apperror.New(apperror.Invalid, code, "%s: %s", field, schemaError.Reason)
}
