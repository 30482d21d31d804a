package test

import (
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"regexp"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

type mailMessage struct {
	sender, subject, body string
}

// mailServer is an SMTP listener that keeps the last message for each recipient.
type mailServer struct {
	t                  *testing.T
	port               int
	messageByRecipient sync.Map
	recipientHandler   atomic.Pointer[func(recipient string) error]
	// closesAfterMessage drops the connection once a message is accepted, before RSET and QUIT.
	closesAfterMessage atomic.Bool
}

func startMailServer(t *testing.T) *mailServer {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	started := &mailServer{t: t, port: listener.Addr().(*net.TCPAddr).Port}
	started.setRecipientHandler(acceptRecipient)
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		return &smtpSession{server: started, connection: connection.Conn()}, nil
	}))
	go func() { _ = smtpServer.Serve(listener) }()
	t.Cleanup(func() { _ = listener.Close() })
	return started
}

// setRecipientHandler sets the function that answers RCPT TO.
func (s *mailServer) setRecipientHandler(handler func(recipient string) error) {
	s.recipientHandler.Store(&handler)
}

func (s *mailServer) getLastMessage(recipient string) mailMessage {
	message, ok := s.messageByRecipient.Load(recipient)
	require.True(s.t, ok, "no message was delivered to %s", recipient)
	return message.(mailMessage)
}

func acceptRecipient(string) error {
	return nil
}

func rejectRecipient(recipient string) error {
	return &smtp.SMTPError{Code: 451, Message: "cannot deliver to " + recipient}
}

type smtpSession struct {
	server            *mailServer
	connection        net.Conn
	sender, recipient string
}

func (s *smtpSession) Mail(sender string, _ *smtp.MailOptions) error {
	s.sender = sender
	return nil
}

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return (*s.server.recipientHandler.Load())(recipient)
}

func (s *smtpSession) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	s.server.messageByRecipient.Store(s.recipient, mailMessage{sender: s.sender, subject: subject, body: string(body)})
	return err
}

// Reset runs after the reply to each message.
func (s *smtpSession) Reset() {
	if s.recipient != "" && s.server.closesAfterMessage.Load() {
		_ = s.connection.Close()
	}
}

func (s *smtpSession) Logout() error {
	return nil
}
