package config_test

import (
	"log/slog"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siteskiff/server/internal/config"
)

func createEnvironment(overrides ...string) []string {
	return append([]string{
		"DATABASE_URL=postgres:///siteskiff",
		"SIGNING_SECRET=0123456789abcdef0123456789abcdef",
		"SMTP_HOST=smtp.example.test",
		"SMTP_FROM=sign-in@example.test",
	}, overrides...)
}

func TestRequiredSettingsAloneTrustNoStoreOrProxy(t *testing.T) {
	options, err := config.LoadOptions(createEnvironment(), slog.Default())

	require.NoError(t, err)
	assert.Empty(t, options.Verifiers)
	assert.Empty(t, options.TrustedProxies)
}

func TestMissingOrInvalidSettingIsNamed(t *testing.T) {
	expectedMessages := map[string]string{
		"DATABASE_URL=":            "DATABASE_URL",
		"SIGNING_SECRET=":          "SIGNING_SECRET",
		"SIGNING_SECRET=short":     "SIGNING_SECRET has 5 bytes",
		"SMTP_HOST=":               "SMTP_HOST",
		"SMTP_PORT=70000":          "SMTP_PORT",
		"SMTP_FROM=":               "SMTP_FROM",
		"SMTP_FROM=sign-in":        "SMTP_FROM",
		"SMTP_SECURITY=ssl":        "SMTP_SECURITY",
		"TRUSTED_PROXIES=proxy":    "TRUSTED_PROXIES",
		"GOOGLE_PLAY_PUBLIC_KEY=?": "GOOGLE_PLAY_PUBLIC_KEY",

		"APP_STORE_ENVIRONMENTS=Production, Sandbox":  "APP_STORE_ENVIRONMENTS",
		"APP_STORE_ROOT_CERTIFICATE_FILE=missing.cer": "APP_STORE_ROOT_CERTIFICATE_FILE",
		"APP_STORE_ROOT_CERTIFICATE_FILE=config.go":   "APP_STORE_ROOT_CERTIFICATE_FILE",
	}
	for setting, expectedMessage := range expectedMessages {
		t.Run(setting, func(t *testing.T) {
			_, err := config.LoadOptions(createEnvironment(setting), slog.Default())

			assert.ErrorContains(t, err, expectedMessage)
		})
	}
}
