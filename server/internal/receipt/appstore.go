package receipt

import (
	"crypto/x509"
	"encoding/asn1"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"siteskiff/server/api"
)

// appStoreChainLength counts the leaf, intermediate and root certificates of the x5c header.
const appStoreChainLength = 3

// Apple's root also anchors certificates whose private keys developers hold. Only these extensions distinguish the
// App Store's signing chain from theirs.
var (
	leafMarkerOID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateMarkerOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// appStoreTransaction is the part of Apple's JWSTransactionDecodedPayload that is checked.
type appStoreTransaction struct {
	jwt.RegisteredClaims

	OriginalTransactionID string        `json:"originalTransactionId"`
	BundleID              string        `json:"bundleId"`
	ProductID             api.ProductID `json:"productId"`
	Type                  string        `json:"type"`
	Environment           string        `json:"environment"`
	PurchaseDateMs        int64         `json:"originalPurchaseDate"`
	SignedDateMs          int64         `json:"signedDate"`
	RevocationDateMs      *int64        `json:"revocationDate"`
}

// AppStoreVerifier verifies StoreKit 2 signed transactions.
type AppStoreVerifier struct {
	bundleID     string
	roots        *x509.CertPool
	environments []string
}

// NewAppStoreVerifier accepts transactions of bundleID from environments whose chain ends at rootCertificateDER.
func NewAppStoreVerifier(bundleID string, rootCertificateDER []byte, environments []string) (*AppStoreVerifier, error) {
	root, err := x509.ParseCertificate(rootCertificateDER)
	if err != nil {
		return nil, fmt.Errorf("parse DER certificate: %w", err)
	}
	roots := x509.NewCertPool()
	roots.AddCert(root)
	return &AppStoreVerifier{bundleID: bundleID, roots: roots, environments: environments}, nil
}

// VerifyReceipt implements Verifier.
func (v *AppStoreVerifier) VerifyReceipt(receipt api.Receipt) (Transaction, error) {
	var payload appStoreTransaction
	_, err := jwt.ParseWithClaims(receipt.SignedData, &payload, func(token *jwt.Token) (any, error) {
		return v.verifyChain(token.Header["x5c"], time.UnixMilli(payload.SignedDateMs))
	}, jwt.WithValidMethods([]string{jwt.SigningMethodES256.Name}))

	switch {
	case err != nil:
		return Transaction{}, err
	case payload.BundleID != v.bundleID:
		return Transaction{}, fmt.Errorf("bundleId is %q, expected %q", payload.BundleID, v.bundleID)
	case !slices.Contains(v.environments, payload.Environment):
		return Transaction{}, fmt.Errorf("environment is %q, expected one of %q", payload.Environment, v.environments)
	case payload.Type != "Non-Consumable":
		return Transaction{}, fmt.Errorf("type is %q, expected Non-Consumable", payload.Type)
	case payload.OriginalTransactionID == "":
		return Transaction{}, errors.New("receipt has no original transaction id")
	case payload.RevocationDateMs != nil:
		return Transaction{}, errors.New("transaction was refunded or revoked")
	}
	return Transaction{
		// Each environment numbers its own transactions.
		ID:          payload.Environment + "/" + payload.OriginalTransactionID,
		ProductID:   payload.ProductID,
		PurchasedAt: time.UnixMilli(payload.PurchaseDateMs),
	}, nil
}

// verifyChain returns the leaf's public key. It checks validity at signedAt, because a device keeps a signed
// transaction after its certificate expires. The root in x5c is ignored in favor of the configured one.
func (v *AppStoreVerifier) verifyChain(x5c any, signedAt time.Time) (any, error) {
	certificates, err := parseChain(x5c)
	if err != nil {
		return nil, err
	}
	intermediates := x509.NewCertPool()
	intermediates.AddCert(certificates[1])
	chains, err := certificates[0].Verify(x509.VerifyOptions{
		Roots:         v.roots,
		Intermediates: intermediates,
		CurrentTime:   signedAt,
		KeyUsages:     []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	})
	if err != nil {
		return nil, err
	}
	chain := chains[0]
	if len(chain) != appStoreChainLength ||
		!hasExtension(chain[0], leafMarkerOID) || !hasExtension(chain[1], intermediateMarkerOID) {
		return nil, errors.New("certificate chain lacks the App Store marker extensions")
	}
	return chain[0].PublicKey, nil
}

func parseChain(x5c any) ([]*x509.Certificate, error) {
	entries, _ := x5c.([]any)
	if len(entries) != appStoreChainLength {
		return nil, fmt.Errorf("x5c has %d certificates, expected %d", len(entries), appStoreChainLength)
	}
	certificates := make([]*x509.Certificate, len(entries))
	for index, entry := range entries {
		encoded, _ := entry.(string)
		der, err := base64.StdEncoding.DecodeString(encoded)
		if err != nil {
			return nil, fmt.Errorf("decode x5c[%d]: %w", index, err)
		}
		if certificates[index], err = x509.ParseCertificate(der); err != nil {
			return nil, fmt.Errorf("parse x5c[%d]: %w", index, err)
		}
	}
	return certificates, nil
}

func hasExtension(certificate *x509.Certificate, oid asn1.ObjectIdentifier) bool {
	for _, extension := range certificate.Extensions {
		if extension.Id.Equal(oid) {
			return true
		}
	}
	return false
}
