package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siteskiff/server/api"
)

func TestMailIsInTheRequestedLanguage(t *testing.T) {
	server := startServer(t)
	expectedPhrases := map[string]string{
		"en": "expires in 10 minutes",
		"fr": "expire dans 10 minutes",
		"es": "caduca en 10 minutos",
		"it": "scade tra 10 minuti",
		"pt": "expira em 10 minutos",
		"nl": "verloopt over 10 minuten",
		"ja": "10分後に無効になります",
		"zh": "10 分钟后失效",
	}
	for language, expectedPhrase := range expectedPhrases {
		t.Run(language, func(t *testing.T) {
			email := language + "@example.test"

			server.createClient().send(http.MethodPost, "/auth/code", fields{"email": email, "language": language})

			message := server.mailServer.getLastMessage(email)
			assert.Contains(t, message.body, expectedPhrase)
			assert.Regexp(t, codePattern, message.body)
			assert.Contains(t, message.subject, codePattern.FindString(message.body))
		})
	}
}

func TestMailDefaultsToEnglish(t *testing.T) {
	server := startServer(t)

	code := server.createClient().receiveCode(userEmail)

	assert.Equal(t, code+" is your Siteskiff sign-in code", server.mailServer.getLastMessage(userEmail).subject)
}

func TestMailComesFromTheConfiguredSender(t *testing.T) {
	server := startServer(t)

	server.createClient().requestCode(userEmail)

	assert.Equal(t, "sign-in@siteskiff.test", server.mailServer.getLastMessage(userEmail).sender)
}

func TestRejectedMailIsReported(t *testing.T) {
	server := startServer(t)
	server.mailServer.setRecipientHandler(rejectRecipient)

	actual := server.createClient().requestCode(userEmail)

	assertFailure(t, http.StatusServiceUnavailable, api.ErrorCodeMailUnavailable, actual)
}

func TestAcceptedMailSucceedsWhenTheConnectionThenDrops(t *testing.T) {
	server := startServer(t)
	server.mailServer.closesAfterMessage.Store(true)

	assert.Equal(t, http.StatusNoContent, server.createClient().requestCode(userEmail).status)
}

func TestFailedResendKeepsTheDeliveredCode(t *testing.T) {
	server := startServer(t)
	code := server.createClient().receiveCode(userEmail)
	server.mailServer.setRecipientHandler(rejectRecipient)

	require.Equal(t, http.StatusServiceUnavailable, server.createClient().requestCode(userEmail).status)

	assert.Equal(t, http.StatusOK, server.createClient().verifyCode(userEmail, code).status)
}

func TestMailOutageDoesNotCountAgainstTheEmailLimit(t *testing.T) {
	server := startServer(t)
	server.mailServer.setRecipientHandler(rejectRecipient)
	for range 5 {
		server.createClient().requestCode(userEmail)
	}

	server.mailServer.setRecipientHandler(acceptRecipient)

	assert.Equal(t, http.StatusNoContent, server.createClient().requestCode(userEmail).status)
}

func TestMailIsNotSentUnencryptedByDefault(t *testing.T) {
	server := startServer(t, "SMTP_SECURITY=")

	actual := server.createClient().requestCode(userEmail)

	assertFailure(t, http.StatusServiceUnavailable, api.ErrorCodeMailUnavailable, actual)
	assert.Contains(t, server.readLog(), "STARTTLS")
}
