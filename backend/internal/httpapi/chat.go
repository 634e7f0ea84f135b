package httpapi

import (
	"context"
	"errors"
)

// ChatHandlers serves chats, the event socket and push registration.
type ChatHandlers struct{}

func (ChatHandlers) OpenEventSocket(context.Context, OpenEventSocketRequestObject) (OpenEventSocketResponseObject, error) {
	return nil, errors.ErrUnsupported
}
