// Package config turns the release entry's environment variables into server options.
package config

import (
	"fmt"
	"log/slog"
	"net/netip"

	"github.com/caarlos0/env/v11"

	"siteskiff/server/api"
	"siteskiff/server/internal/mail"
	"siteskiff/server/internal/receipt"
	"siteskiff/server/internal/server"
)

const (
	// appID is the iOS bundle id and the Android package name.
	appID = "com.siteskiff.app"

	minSigningSecretBytes = 32
)

type settings struct {
	ListenAddress  string        `env:"LISTEN_ADDRESS" envDefault:":8080"`
	DatabaseURL    string        `env:"DATABASE_URL,notEmpty"`
	SigningSecret  string        `env:"SIGNING_SECRET,notEmpty"`
	TrustedProxies []string      `env:"TRUSTED_PROXIES"`
	SMTP           mail.Settings `envPrefix:"SMTP_"`

	AppStoreRootCertificate string   `env:"APP_STORE_ROOT_CERTIFICATE_FILE,file"`
	AppStoreEnvironments    []string `env:"APP_STORE_ENVIRONMENTS" envDefault:"Production"`
	GooglePlayPublicKey     string   `env:"GOOGLE_PLAY_PUBLIC_KEY"`
}

// LoadOptions reads environment, a list of NAME=value entries. Its error names each missing variable.
func LoadOptions(environment []string, logger *slog.Logger) (server.Options, error) {
	parsed, err := env.ParseAsWithOptions[settings](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return server.Options{}, err
	}
	if len(parsed.SigningSecret) < minSigningSecretBytes {
		return server.Options{}, fmt.Errorf("SIGNING_SECRET has %d bytes, expected at least %d",
			len(parsed.SigningSecret), minSigningSecretBytes)
	}
	trustedProxies, err := parseTrustedProxies(parsed.TrustedProxies)
	if err != nil {
		return server.Options{}, err
	}
	mailer, err := mail.NewSMTPMailer(parsed.SMTP)
	if err != nil {
		return server.Options{}, err
	}
	verifiers, err := createVerifiers(parsed)
	if err != nil {
		return server.Options{}, err
	}
	return server.Options{
		ListenAddress:  parsed.ListenAddress,
		DatabaseURL:    parsed.DatabaseURL,
		SigningSecret:  parsed.SigningSecret,
		TrustedProxies: trustedProxies,
		Mailer:         mailer,
		Verifiers:      verifiers,
		Logger:         logger,
	}, nil
}

func parseTrustedProxies(ranges []string) ([]netip.Prefix, error) {
	var prefixes []netip.Prefix
	for _, addressRange := range ranges {
		prefix, err := netip.ParsePrefix(addressRange)
		if err != nil {
			return nil, fmt.Errorf("TRUSTED_PROXIES: %w", err)
		}
		prefixes = append(prefixes, prefix)
	}
	return prefixes, nil
}

func createVerifiers(parsed settings) (receipt.Verifiers, error) {
	for _, environment := range parsed.AppStoreEnvironments {
		if environment != "Production" && environment != "Sandbox" {
			return nil, fmt.Errorf("APP_STORE_ENVIRONMENTS contains %q, expected Production or Sandbox", environment)
		}
	}
	verifiers := receipt.Verifiers{}
	if parsed.AppStoreRootCertificate != "" {
		verifier, err := receipt.NewAppStoreVerifier(appID, []byte(parsed.AppStoreRootCertificate), parsed.AppStoreEnvironments)
		if err != nil {
			return nil, fmt.Errorf("APP_STORE_ROOT_CERTIFICATE_FILE: %w", err)
		}
		verifiers[api.StoreAppStore] = verifier
	}
	if parsed.GooglePlayPublicKey != "" {
		verifier, err := receipt.NewGooglePlayVerifier(appID, parsed.GooglePlayPublicKey)
		if err != nil {
			return nil, fmt.Errorf("GOOGLE_PLAY_PUBLIC_KEY: %w", err)
		}
		verifiers[api.StoreGooglePlay] = verifier
	}
	return verifiers, nil
}
