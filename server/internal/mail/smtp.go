// Package mail sends sign-in codes over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"

	"siteskiff/server/api"
	"siteskiff/server/internal/auth"
)

const smtpTimeout = 10 * time.Second

// Settings describes the SMTP server. The tags name environment variables, after the prefix SMTP_.
type Settings struct {
	Host string `env:"HOST,notEmpty"`
	Port int    `env:"PORT" envDefault:"587"`
	// Security is starttls, tls or none.
	Security string `env:"SECURITY" envDefault:"starttls"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM,notEmpty"`
}

// SMTPMailer implements auth.Mailer. It opens one connection for each message.
type SMTPMailer struct {
	client *gomail.Client
	from   string
}

// NewSMTPMailer validates settings without connecting.
func NewSMTPMailer(settings Settings) (*SMTPMailer, error) {
	options := []gomail.Option{gomail.WithPort(settings.Port), gomail.WithTimeout(smtpTimeout)}
	switch settings.Security {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_SECURITY is %q, expected starttls, tls or none", settings.Security)
	}
	if settings.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username), gomail.WithPassword(settings.Password))
	}
	if err := gomail.NewMsg().From(settings.From); err != nil {
		return nil, fmt.Errorf("SMTP_FROM: %w", err)
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("SMTP_HOST or SMTP_PORT: %w", err)
	}
	return &SMTPMailer{client: client, from: settings.From}, nil
}

// SendCode implements auth.Mailer.
func (m *SMTPMailer) SendCode(ctx context.Context, email, code string, language api.Language) error {
	format := messageFormats[language]
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if message.From(m.from) != nil || message.To(email) != nil {
		return errors.New("sender or recipient is not an RFC 5322 address")
	}
	message.Subject(fmt.Sprintf(format.subject, code))
	message.SetGenHeader(gomail.HeaderContentLang, string(language))
	message.SetBodyString(gomail.TypeTextPlain, fmt.Sprintf(format.body, code, int(auth.CodeLifetime.Minutes())))

	err := m.client.DialAndSendWithContext(ctx, message)
	if message.IsDelivered() {
		// Only the RSET or QUIT after the accepted message can have failed.
		return nil
	}
	if sendErr, ok := errors.AsType[*gomail.SendError](err); ok {
		// The text of a SendError names the recipient.
		return fmt.Errorf("%s: SMTP status %d", sendErr.Reason, sendErr.ErrorCode())
	}
	return err
}
