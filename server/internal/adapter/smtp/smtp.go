// Package smtp delivers email through an SMTP server.
package smtp

import (
	"context"
	"fmt"
	"time"

	"github.com/wneessen/go-mail"

	"redcrest/server/internal/auth"
)

const sendTimeout = 10 * time.Second

// Settings locates the SMTP server.
type Settings struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	From     string `env:"SMTP_FROM,notEmpty"`
}

// Mailer implements auth.Mailer.
type Mailer struct {
	client *mail.Client
	from   string
}

// NewMailer validates the settings without connecting.
func NewMailer(settings Settings) (*Mailer, error) {
	securityOptions := map[string]mail.Option{
		"starttls": mail.WithTLSPolicy(mail.TLSMandatory),
		"tls":      mail.WithSSL(),
		"none":     mail.WithTLSPolicy(mail.NoTLS),
	}
	security, ok := securityOptions[settings.Security]
	if !ok {
		return nil, fmt.Errorf("SMTP_SECURITY %q is not one of starttls, tls, none", settings.Security)
	}
	if err := mail.NewMsg().From(settings.From); err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	options := []mail.Option{security, mail.WithPort(settings.Port), mail.WithTimeout(sendTimeout)}
	if settings.Username != "" {
		options = append(options,
			mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover), mail.WithUsername(settings.Username), mail.WithPassword(settings.Password))
	}
	client, err := mail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &Mailer{client: client, from: settings.From}, nil
}

// SendEmail delivers the email over a new connection.
func (m *Mailer) SendEmail(ctx context.Context, email auth.Email) error {
	message := mail.NewMsg()
	if err := message.From(m.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := message.To(email.To); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	message.Subject(email.Subject)
	message.SetBodyString(mail.TypeTextPlain, email.Body)

	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	if err := m.client.DialAndSendWithContext(ctx, message); err != nil {
		return fmt.Errorf("send email: %w", err)
	}
	return nil
}
