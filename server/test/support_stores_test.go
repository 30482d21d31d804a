package test

import (
	"crypto"
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"encoding/json"
	"maps"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"siteskiff/server/api"
)

type fields = map[string]any

var (
	// purchaseTime is within the certificates' validity, which has since ended.
	purchaseTime = time.Date(2024, time.March, 1, 12, 0, 0, 0, time.UTC)

	appleLeafMarker         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	appleIntermediateMarker = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}

	appleRoot     = issueCertificate(nil, true, nil)
	appStoreChain = createChain(appleRoot, appleIntermediateMarker, appleLeafMarker)
	googlePlayKey = mustSucceed(rsa.GenerateKey(rand.Reader, 2048))
)

type certifiedKey struct {
	certificate *x509.Certificate
	privateKey  *ecdsa.PrivateKey
}

// certificateChain is ordered from the leaf to the root.
type certificateChain []certifiedKey

// issueCertificate self-signs if issuer is nil, and adds no extension if marker is nil.
func issueCertificate(issuer *certifiedKey, isCA bool, marker asn1.ObjectIdentifier) certifiedKey {
	privateKey := mustSucceed(ecdsa.GenerateKey(elliptic.P256(), rand.Reader))
	template := &x509.Certificate{
		Subject:               pkix.Name{CommonName: rand.Text()},
		NotBefore:             purchaseTime.AddDate(0, -1, 0),
		NotAfter:              purchaseTime.AddDate(0, 1, 0),
		IsCA:                  isCA,
		BasicConstraintsValid: true,
	}
	if marker != nil {
		template.ExtraExtensions = []pkix.Extension{{Id: marker, Value: asn1.NullBytes}}
	}
	if issuer == nil {
		issuer = &certifiedKey{template, privateKey}
	}
	der := mustSucceed(
		x509.CreateCertificate(rand.Reader, template, issuer.certificate, privateKey.Public(), issuer.privateKey))
	return certifiedKey{mustSucceed(x509.ParseCertificate(der)), privateKey}
}

func createChain(root certifiedKey, intermediateMarker, leafMarker asn1.ObjectIdentifier) certificateChain {
	intermediate := issueCertificate(&root, true, intermediateMarker)
	return certificateChain{issueCertificate(&intermediate, false, leafMarker), intermediate, root}
}

// signReceipt signs a valid purchase of Pro, changed by overrides.
func (c certificateChain) signReceipt(overrides fields) api.Receipt {
	payload := fields{
		"transactionId":         "2000000000000001",
		"originalTransactionId": "2000000000000001",
		"bundleId":              "com.siteskiff.app",
		"productId":             "com.siteskiff.app.pro",
		"type":                  "Non-Consumable",
		"environment":           "Production",
		"originalPurchaseDate":  purchaseTime.UnixMilli(),
		"signedDate":            purchaseTime.UnixMilli(),
	}
	maps.Copy(payload, overrides)
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims(payload))
	var x5c [][]byte
	for _, entry := range c {
		x5c = append(x5c, entry.certificate.Raw)
	}
	token.Header["x5c"] = x5c
	return api.Receipt{Store: api.StoreAppStore, SignedData: mustSucceed(token.SignedString(c[0].privateKey))}
}

// signGooglePlayReceipt signs a valid purchase of Personal, changed by overrides.
func signGooglePlayReceipt(overrides fields) api.Receipt {
	purchase := fields{
		"orderId":       "GPA.1234-5678-9012-34567",
		"packageName":   "com.siteskiff.app",
		"productId":     "com.siteskiff.app.personal",
		"purchaseTime":  purchaseTime.UnixMilli(),
		"purchaseState": 0,
		"purchaseToken": "first",
		"acknowledged":  false,
	}
	maps.Copy(purchase, overrides)
	signedData := mustSucceed(json.Marshal(purchase))
	hash := crypto.SHA1.New()
	hash.Write(signedData)
	signature := mustSucceed(rsa.SignPKCS1v15(nil, googlePlayKey, crypto.SHA1, hash.Sum(nil)))
	return api.Receipt{
		Store:      api.StoreGooglePlay,
		SignedData: string(signedData),
		Signature:  base64.StdEncoding.EncodeToString(signature),
	}
}

func encodeGooglePlayPublicKey() string {
	return base64.StdEncoding.EncodeToString(mustSucceed(x509.MarshalPKIXPublicKey(googlePlayKey.Public())))
}
