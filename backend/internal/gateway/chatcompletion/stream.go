package chatcompletion

import (
	"bufio"
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"strings"
	"unicode"
)

// These errors omit the frame, which can quote the conversation.
var (
	errMalformedFrame = errors.New("AI service sent a frame that is not a JSON chunk")
	errErrorFrame     = errors.New("AI service sent an error frame")
	errNoText         = errors.New("AI service sent no text")
	errNoFinishReason = errors.New("AI service ended the stream without a finish_reason")
)

type chunk struct {
	Choices []struct {
		Delta struct {
			Content string `json:"content"`
		} `json:"delta"`
		FinishReason string `json:"finish_reason"`
	} `json:"choices"`
	Error any `json:"error"`
}

// reply tracks the two conditions of success: text and a finish_reason.
type reply struct {
	writeText  func(text string) error
	hasText    bool
	isFinished bool
}

// readReply decodes whole lines only, so a read that ends inside a multi-byte character corrupts nothing.
func readReply(body io.Reader, onFrame func(), writeText func(text string) error) error {
	state := reply{writeText: writeText}
	scanner := bufio.NewScanner(body)
	for scanner.Scan() {
		data, isFrame := bytes.CutPrefix(scanner.Bytes(), []byte("data:"))
		data = bytes.TrimSpace(data)
		if !isFrame || len(data) == 0 {
			continue
		}
		if string(data) == "[DONE]" {
			break
		}
		onFrame()
		if err := state.applyFrame(data); err != nil {
			return err
		}
	}
	if err := scanner.Err(); err != nil {
		return fmt.Errorf("read stream of AI service: %w", err)
	}
	return state.checkComplete()
}

func (r *reply) applyFrame(data []byte) error {
	var frame chunk
	if json.Unmarshal(data, &frame) != nil {
		return errMalformedFrame
	}
	if frame.Error != nil {
		return errErrorFrame
	}
	if len(frame.Choices) == 0 {
		return nil
	}
	choice := frame.Choices[0]
	r.isFinished = r.isFinished || choice.FinishReason != ""
	text := choice.Delta.Content
	if !r.hasText {
		text = strings.TrimLeftFunc(text, unicode.IsSpace)
	}
	if text == "" {
		return nil
	}
	r.hasText = true
	return r.writeText(text)
}

func (r *reply) checkComplete() error {
	if !r.hasText {
		return errNoText
	}
	if !r.isFinished {
		return errNoFinishReason
	}
	return nil
}
