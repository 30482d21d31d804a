package main

import (
	"log/slog"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestRefusesToStartWithoutSigningSecretAndSMTPSettings(t *testing.T) {
	requiredVariables := []string{"SIGNING_SECRET", "SMTP_HOST", "SMTP_FROM"}
	for _, variable := range requiredVariables {
		t.Setenv(variable, "")
	}

	err := run(slog.Default())

	for _, variable := range requiredVariables {
		assert.ErrorContains(t, err, variable)
	}
}

func TestLinksNoDevelopmentPackage(t *testing.T) {
	dependencies, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	require.Contains(t, string(dependencies), "siteskiff/server/internal/server")
	assert.NotRegexp(t, `siteskiff/server/(dev|internal/localdb)|middleware/cors`, string(dependencies))
}
