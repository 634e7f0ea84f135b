package fake

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"strconv"
	"sync"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	standardwebhooks "github.com/standard-webhooks/standard-webhooks/libraries/go"

	"isara/backend/internal/api"
	"isara/backend/internal/gateway/idcheck"
	"isara/backend/internal/verification"
)

const (
	idCheckPath          = "/dev/id-check"
	idCheckWebhookSecret = "whsec_ZGV2ZWxvcG1lbnQtb25seS1pZC1jaGVjay1zZWNyZXQ="
)

// IDProvider is the provider's side of the ID check. The server reaches it through the embedded real adapter.
type IDProvider struct {
	*idcheck.Client
	publicURL string

	mutex    sync.Mutex
	sessions []IDSession
}

// IDSession is one check at the fake provider.
type IDSession struct {
	verification.SessionRequest
	// LastCallback is the latest callback that the server accepted.
	LastCallback idcheck.Callback
}

// NewIDProvider returns a provider whose pages and callbacks are under publicURL, which must be a valid URL.
func NewIDProvider(publicURL string) *IDProvider {
	client, err := idcheck.New(idcheck.Config{URL: publicURL + idCheckPath, APIKey: "development", WebhookSecret: idCheckWebhookSecret})
	if err != nil {
		panic(err)
	}
	return &IDProvider{Client: client, publicURL: publicURL}
}

// RegisterRoutes adds the provider's API and the pages of the check.
func (p *IDProvider) RegisterRoutes(router *gin.Engine) {
	router.POST(idCheckPath, p.createSession)
	router.GET(idCheckPath, p.renderIndexPage)
	router.GET(idCheckPath+"/:id", p.renderStepPage)
	router.POST(idCheckPath+"/:id", p.submitDecision)
}

// ListSessions returns the sessions, oldest first.
func (p *IDProvider) ListSessions() []IDSession {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return slices.Clone(p.sessions)
}

// SendCallback signs callback and posts it to the server.
func (p *IDProvider) SendCallback(ctx context.Context, callback idcheck.Callback) error {
	body, err := json.Marshal(callback)
	if err != nil {
		return err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, p.publicURL+"/verify/callback", bytes.NewReader(body))
	if err != nil {
		return err
	}
	if request.Header, err = SignIDCallback(body, time.Now()); err != nil {
		return err
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusNoContent {
		return fmt.Errorf("callback status %d, expected 204", response.StatusCode)
	}
	p.recordCallback(callback)
	return nil
}

// SignIDCallback returns the Standard Webhooks headers for body.
func SignIDCallback(body []byte, signedAt time.Time) (http.Header, error) {
	webhook, err := standardwebhooks.NewWebhook(idCheckWebhookSecret)
	if err != nil {
		return nil, err
	}
	messageID := uuid.NewString()
	signature, err := webhook.Sign(messageID, signedAt, body)
	header := http.Header{"Content-Type": {"application/json"}}
	header.Set(standardwebhooks.HeaderWebhookID, messageID)
	header.Set(standardwebhooks.HeaderWebhookTimestamp, strconv.FormatInt(signedAt.Unix(), 10))
	header.Set(standardwebhooks.HeaderWebhookSignature, signature)
	return header, err
}

func (p *IDProvider) createSession(c *gin.Context) {
	var request verification.SessionRequest
	if c.BindJSON(&request) != nil {
		return
	}
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.sessions = append(p.sessions, IDSession{
		SessionRequest: request,
		LastCallback:   idcheck.Callback{Status: api.IDStatusNone, DateOfBirth: "1995-06-15", PersonID: "person-" + request.Reference.String()[:8]},
	})
	c.JSON(http.StatusCreated, gin.H{"id": request.Reference, "url": p.publicURL + idCheckPath + "/" + request.Reference.String()})
}

func (p *IDProvider) recordCallback(callback idcheck.Callback) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for index := range p.sessions {
		if p.sessions[index].Reference == callback.Reference {
			p.sessions[index].LastCallback = callback
		}
	}
}
