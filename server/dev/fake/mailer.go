package fake

import (
	"context"

	"redcrest/server/internal/auth"
)

// Mailer records email instead of sending it.
type Mailer struct {
	Emails Recorder[auth.Email]
}

// SendEmail implements auth.Mailer.
func (m *Mailer) SendEmail(_ context.Context, email auth.Email) error {
	m.Emails.Add(email)
	return nil
}
