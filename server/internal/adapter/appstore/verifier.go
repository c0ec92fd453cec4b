// Package appstore verifies the App Store's signed transactions and notifications, without calling Apple.
package appstore

import (
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"encoding/json"
	"encoding/pem"
	"errors"
	"fmt"
	"slices"

	"github.com/golang-jwt/jwt/v5"

	"redcrest/server/internal/billing"
)

const chainLength = 3

// Apple's root also certifies developers' keys. Only the App Store's certificates have these extensions.
var (
	leafOID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// Options says which payloads a Verifier accepts.
type Options struct {
	// RootCertificate is the pinned root, in DER or PEM.
	RootCertificate []byte
	BundleID        string
	// AcceptsSandbox admits the purchases of App Review and TestFlight.
	AcceptsSandbox bool
}

// Verifier implements billing.Verifier. It checks signed payloads against the pinned root.
type Verifier struct {
	options Options
	roots   *x509.CertPool
}

// signedClaims keeps the payload's JSON until the signature is verified.
type signedClaims struct {
	jwt.RegisteredClaims
	json.RawMessage
}

// NewVerifier returns a Verifier.
func NewVerifier(options Options) (*Verifier, error) {
	encodedRoot := options.RootCertificate
	if block, _ := pem.Decode(encodedRoot); block != nil {
		encodedRoot = block.Bytes
	}
	root, err := x509.ParseCertificate(encodedRoot)
	if err != nil {
		return nil, fmt.Errorf("parse App Store root certificate: %w", err)
	}
	roots := x509.NewCertPool()
	roots.AddCert(root)
	return &Verifier{options: options, roots: roots}, nil
}

// VerifyTransaction checks the signature, bundle ID and environment of a transaction.
func (v *Verifier) VerifyTransaction(signedTransaction string) (*billing.Transaction, error) {
	var transaction billing.Transaction
	if err := v.decodePayload(signedTransaction, &transaction); err != nil {
		return nil, fmt.Errorf("verify transaction: %w", err)
	}
	if err := v.checkAppIdentity(transaction.AppIdentity); err != nil {
		return nil, err
	}
	return &transaction, nil
}

// VerifyNotification checks a notification, and the transaction and renewal information inside it.
func (v *Verifier) VerifyNotification(signedPayload string) (notification billing.Notification, err error) {
	var envelope struct {
		NotificationType string            `json:"notificationType"`
		Subtype          string            `json:"subtype"`
		SignedDate       billing.Timestamp `json:"signedDate"`
		Data             struct {
			billing.AppIdentity
			SignedTransactionInfo string `json:"signedTransactionInfo"`
			SignedRenewalInfo     string `json:"signedRenewalInfo"`
		} `json:"data"`
	}
	if err := v.decodePayload(signedPayload, &envelope); err != nil {
		return billing.Notification{}, fmt.Errorf("verify notification: %w", err)
	}
	notification = billing.Notification{Type: envelope.NotificationType, Subtype: envelope.Subtype, SignedDate: envelope.SignedDate}
	if envelope.Data.SignedTransactionInfo == "" {
		return notification, nil
	}
	if err := v.checkAppIdentity(envelope.Data.AppIdentity); err != nil {
		return billing.Notification{}, err
	}
	if notification.Transaction, err = v.VerifyTransaction(envelope.Data.SignedTransactionInfo); err != nil {
		return billing.Notification{}, err
	}
	if envelope.Data.SignedRenewalInfo != "" {
		if err := v.decodePayload(envelope.Data.SignedRenewalInfo, &notification.RenewalInfo); err != nil {
			return billing.Notification{}, fmt.Errorf("verify renewal information: %w", err)
		}
	}
	return notification, nil
}

func (v *Verifier) checkAppIdentity(identity billing.AppIdentity) error {
	if identity.BundleID != v.options.BundleID {
		return fmt.Errorf("bundleId %q is not %q", identity.BundleID, v.options.BundleID)
	}
	if identity.Environment == "Production" || (identity.Environment == "Sandbox" && v.options.AcceptsSandbox) {
		return nil
	}
	return fmt.Errorf("environment %q is not accepted", identity.Environment)
}

func (v *Verifier) decodePayload(signedPayload string, payload any) error {
	var claims signedClaims
	getKey := func(token *jwt.Token) (any, error) {
		var dated struct {
			SignedDate billing.Timestamp `json:"signedDate"`
		}
		if err := json.Unmarshal(claims.RawMessage, &dated); err != nil {
			return nil, err
		}
		return v.verifyChain(token.Header["x5c"], dated.SignedDate)
	}
	_, err := jwt.ParseWithClaims(signedPayload, &claims, getKey, jwt.WithValidMethods([]string{jwt.SigningMethodES256.Name}))
	if err != nil {
		return err
	}
	return json.Unmarshal(claims.RawMessage, payload)
}

// verifyChain returns the leaf's public key. The root in the x5c header is ignored in favor of the pinned one.
func (v *Verifier) verifyChain(x5cHeader any, signedDate billing.Timestamp) (any, error) {
	encodedChain, _ := x5cHeader.([]any)
	if len(encodedChain) != chainLength {
		return nil, fmt.Errorf("x5c has %d certificates, expected %d", len(encodedChain), chainLength)
	}
	leaf, err := parseCertificate(encodedChain[0], leafOID)
	if err != nil {
		return nil, err
	}
	intermediate, err := parseCertificate(encodedChain[1], intermediateOID)
	if err != nil {
		return nil, err
	}
	intermediates := x509.NewCertPool()
	intermediates.AddCert(intermediate)
	chains, err := leaf.Verify(x509.VerifyOptions{
		Roots: v.roots, Intermediates: intermediates, CurrentTime: signedDate.ToTime(), KeyUsages: []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	})
	if err != nil {
		return nil, err
	}
	if len(chains[0]) != chainLength {
		return nil, errors.New("leaf certificate is not issued by the intermediate")
	}
	return leaf.PublicKey, nil
}

func parseCertificate(encoded any, requiredOID asn1.ObjectIdentifier) (*x509.Certificate, error) {
	text, _ := encoded.(string)
	der, err := base64.StdEncoding.DecodeString(text)
	if err != nil {
		return nil, err
	}
	certificate, err := x509.ParseCertificate(der)
	if err != nil {
		return nil, err
	}
	if !slices.ContainsFunc(certificate.Extensions, func(extension pkix.Extension) bool { return extension.Id.Equal(requiredOID) }) {
		return nil, fmt.Errorf("certificate lacks extension %s", requiredOID)
	}
	return certificate, nil
}
