package main

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/tls"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/pem"
	"errors"
	"path/filepath"
	"slices"
	"time"
)

// loadCertificate returns a self-signed certificate that stays the same for stateDirectory, so that a pin keeps matching.
func loadCertificate(stateDirectory string) (tls.Certificate, error) {
	bundle, err := loadSecret(filepath.Join(stateDirectory, "certificate.pem"), generateCertificateBundle)
	if err != nil {
		return tls.Certificate{}, err
	}
	return tls.X509KeyPair(bundle, bundle)
}

func generateCertificateBundle() ([]byte, error) {
	privateKey, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	if err != nil {
		return nil, err
	}
	template := &x509.Certificate{
		Subject:   pkix.Name{CommonName: "Siteskiff demo host"},
		DNSNames:  []string{"localhost"},
		NotBefore: time.Now(),
		NotAfter:  time.Now().AddDate(10, 0, 0),
	}
	certificateDER, certificateErr := x509.CreateCertificate(rand.Reader, template, template, privateKey.Public(), privateKey)
	keyDER, keyErr := x509.MarshalPKCS8PrivateKey(privateKey)
	return slices.Concat(
		pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificateDER}),
		pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: keyDER}),
	), errors.Join(certificateErr, keyErr)
}
