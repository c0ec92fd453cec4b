package fake

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/json"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"redcrest/server/internal/adapter/appstore"
	"redcrest/server/internal/billing"
)

// The extensions that mark the App Store's certificates.
var (
	AppStoreIntermediateOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
	AppStoreLeafOID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
)

var sandboxApp = billing.AppIdentity{BundleID: "app.redcrest", Environment: "Sandbox"}

// AppStore signs payloads as the App Store does, with a certificate chain of its own.
type AppStore struct {
	// Chain holds the leaf, intermediate and root certificates in DER.
	Chain   [][]byte
	LeafKey *ecdsa.PrivateKey
}

// NewAppStore generates a chain that is valid from 2020 to 2100.
func NewAppStore() *AppStore {
	return NewAppStoreWithExtensions(AppStoreIntermediateOID, AppStoreLeafOID)
}

// NewAppStoreWithExtensions is NewAppStore with other marker extensions.
func NewAppStoreWithExtensions(intermediateOID, leafOID asn1.ObjectIdentifier) *AppStore {
	root, rootKey := buildCertificateTemplate("root", true)
	intermediate, intermediateKey := buildCertificateTemplate("intermediate", true, pkix.Extension{Id: intermediateOID, Value: asn1.NullBytes})
	leaf, leafKey := buildCertificateTemplate("leaf", false, pkix.Extension{Id: leafOID, Value: asn1.NullBytes})
	return &AppStore{LeafKey: leafKey, Chain: [][]byte{
		mustSucceed(x509.CreateCertificate(rand.Reader, leaf, intermediate, leafKey.Public(), intermediateKey)),
		mustSucceed(x509.CreateCertificate(rand.Reader, intermediate, root, intermediateKey.Public(), rootKey)),
		mustSucceed(x509.CreateCertificate(rand.Reader, root, root, rootKey.Public(), rootKey)),
	}}
}

// BuildStoreTransaction returns the first transaction of a new subscription.
func BuildStoreTransaction(productID string, userID uuid.UUID, now time.Time) billing.Transaction {
	expiresAt := now.AddDate(0, 1, 0)
	if productID == billing.YearlyProductID {
		expiresAt = now.AddDate(1, 0, 0)
	}
	return billing.Transaction{
		AppIdentity:           sandboxApp,
		OriginalTransactionID: rand.Text(),
		ProductID:             productID,
		AppAccountToken:       userID,
		PurchaseDate:          billing.NewTimestamp(now),
		ExpiresDate:           billing.NewTimestamp(expiresAt),
		SignedDate:            billing.NewTimestamp(now),
	}
}

// NewVerifier returns the production verifier with this store's root pinned.
func (s *AppStore) NewVerifier() *appstore.Verifier {
	return mustSucceed(appstore.NewVerifier(appstore.Options{RootCertificate: s.Chain[2], BundleID: sandboxApp.BundleID, AcceptsSandbox: true}))
}

// SignPayload returns the payload as a JWS with the chain in its x5c header.
func (s *AppStore) SignPayload(payload any) string {
	token := jwt.NewWithClaims(jwt.SigningMethodES256, struct {
		jwt.RegisteredClaims
		json.RawMessage
	}{RawMessage: mustSucceed(json.Marshal(payload))})
	token.Header["x5c"] = s.Chain
	return mustSucceed(token.SignedString(s.LeafKey))
}

// SignNotification returns a signedPayload whose parts all have the notification's SignedDate.
func (s *AppStore) SignNotification(notification billing.Notification) string {
	data := map[string]any{"bundleId": sandboxApp.BundleID, "environment": sandboxApp.Environment}
	if notification.Transaction != nil {
		transaction := *notification.Transaction
		transaction.SignedDate = notification.SignedDate
		data["signedTransactionInfo"] = s.SignPayload(transaction)
	}
	if notification.RenewalInfo != nil {
		renewalInfo := *notification.RenewalInfo
		renewalInfo.SignedDate = notification.SignedDate
		data["signedRenewalInfo"] = s.SignPayload(renewalInfo)
	}
	return s.SignPayload(map[string]any{
		"notificationType": notification.Type, "subtype": notification.Subtype, "signedDate": notification.SignedDate, "data": data,
	})
}

func buildCertificateTemplate(name string, isCA bool, extensions ...pkix.Extension) (*x509.Certificate, *ecdsa.PrivateKey) {
	return &x509.Certificate{
		Subject:               pkix.Name{CommonName: "Fake App Store " + name},
		NotBefore:             time.Date(2020, 1, 1, 0, 0, 0, 0, time.UTC),
		NotAfter:              time.Date(2100, 1, 1, 0, 0, 0, 0, time.UTC),
		IsCA:                  isCA,
		BasicConstraintsValid: true,
		ExtraExtensions:       extensions,
	}, mustSucceed(ecdsa.GenerateKey(elliptic.P256(), rand.Reader))
}

// mustSucceed panics on an error that only a programming mistake can cause.
func mustSucceed[Value any](value Value, err error) Value {
	if err != nil {
		panic(err)
	}
	return value
}
