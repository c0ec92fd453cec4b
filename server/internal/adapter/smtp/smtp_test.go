package smtp_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/adapter/smtp"
	"redcrest/server/internal/adapter/smtp/smtptest"
	"redcrest/server/internal/auth"
)

func sendTestEmail(t *testing.T, server *smtptest.Server, security string) error {
	mailer, err := smtp.NewMailer(smtp.Settings{Host: "127.0.0.1", Port: server.Port, Security: security, From: "Redcrest <hello@example.com>"})
	require.NoError(t, err)
	return mailer.SendEmail(t.Context(), auth.Email{To: "fan@example.com", Subject: "Your code", Body: "123456"})
}

func TestEmailReachesTheServer(t *testing.T) {
	t.Parallel()
	server := smtptest.Start(t)

	require.NoError(t, sendTestEmail(t, server, "none"))

	messages := server.Messages.List()
	require.Len(t, messages, 1)
	assert.Equal(t, "fan@example.com", messages[0].Recipient)
	assert.Contains(t, messages[0].Data, "123456")
}

func TestStartTLSRefusesAServerWithoutIt(t *testing.T) {
	t.Parallel()
	server := smtptest.Start(t)

	require.Error(t, sendTestEmail(t, server, "starttls"))

	assert.Empty(t, server.Messages.List())
}
