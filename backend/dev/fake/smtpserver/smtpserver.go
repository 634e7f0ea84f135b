// Package smtpserver is an in-process SMTP server that keeps what it receives.
package smtpserver

import (
	"io"
	"mime/quotedprintable"
	"net"
	"net/mail"

	"github.com/emersion/go-smtp"
)

// Message is a received mail with its decoded body.
type Message struct {
	Recipient string
	Header    mail.Header
	Body      string
}

// Server listens on a loopback port, without TLS.
type Server struct {
	Port     int
	Messages chan Message
	server   *smtp.Server
}

// Start returns a running Server. A recipientStatus other than 0 refuses every recipient with that SMTP status.
func Start(recipientStatus int) (*Server, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	server := &Server{Port: listener.Addr().(*net.TCPAddr).Port, Messages: make(chan Message, 100)}
	server.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{messages: server.Messages, recipientStatus: recipientStatus}, nil
	}))
	go func() { _ = server.server.Serve(listener) }()
	return server, nil
}

// Close stops the server.
func (s *Server) Close() {
	_ = s.server.Close()
}

type session struct {
	messages        chan<- Message
	recipientStatus int
	recipient       string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Reset()                               {}
func (s *session) Logout() error                        { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if s.recipientStatus != 0 {
		return &smtp.SMTPError{Code: s.recipientStatus, Message: "refused " + recipient}
	}
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	s.messages <- Message{Recipient: s.recipient, Header: message.Header, Body: string(body)}
	return err
}
