package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"isara/backend/dev/seed"
	"isara/backend/internal/api"
)

// JSON is a request body written inline.
type JSON = map[string]any

// Client sends requests as one member.
type Client struct {
	seed.User
	server *Server
}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// NewClient returns a client of this server for a user's token.
func (s *Server) NewClient(user seed.User) *Client {
	return &Client{User: user, server: s}
}

// Get sends a GET request to a path or to an absolute URL of the server.
func (c *Client) Get(path string) Response { return c.SendJSON(http.MethodGet, path, nil) }

// Post sends body as JSON.
func (c *Client) Post(path string, body any) Response { return c.SendJSON(http.MethodPost, path, body) }

// Put sends body as JSON.
func (c *Client) Put(path string, body any) Response { return c.SendJSON(http.MethodPut, path, body) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response { return c.SendJSON(http.MethodDelete, path, nil) }

// SendJSON sends body as JSON, or no body if it is nil.
func (c *Client) SendJSON(method, path string, body any) Response {
	if body == nil {
		return c.Send(method, path, nil, nil)
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.server.t, err)
	return c.Send(method, path, http.Header{"Content-Type": {"application/json"}}, encoded)
}

// Send sends raw bytes with extra headers.
func (c *Client) Send(method, path string, header http.Header, body []byte) Response {
	t := c.server.t
	url := c.server.URL + strings.TrimPrefix(path, c.server.URL)
	request, err := http.NewRequestWithContext(t.Context(), method, url, bytes.NewReader(body))
	require.NoError(t, err)
	if header != nil {
		request.Header = header.Clone()
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, t: t}
}

// RequireSuccess fails the test unless the status is 2xx.
func (r Response) RequireSuccess() Response {
	r.t.Helper()
	require.Truef(r.t, r.Status >= 200 && r.Status < 300, "status %d, expected 2xx: %s", r.Status, r.Body)
	return r
}

// RequireProblem fails the test unless the response is a problem document with the given status and code.
func (r Response) RequireProblem(expectedStatus int, expectedCode string) {
	r.t.Helper()
	require.Equalf(r.t, expectedStatus, r.Status, "body: %s", r.Body)
	require.Equal(r.t, expectedCode, r.GetProblemCode())
}

// GetProblemCode returns the code of a problem document, or "" for any other response.
func (r Response) GetProblemCode() string {
	var problem api.Problem
	if r.Status < 400 || json.Unmarshal(r.Body, &problem) != nil {
		return ""
	}
	return problem.Code
}

// Decode requires a 2xx response and returns its JSON body.
func Decode[Body any](response Response) (body Body) {
	response.t.Helper()
	require.NoError(response.t, json.Unmarshal(response.RequireSuccess().Body, &body))
	return body
}
