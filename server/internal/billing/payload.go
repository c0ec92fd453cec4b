package billing

import (
	"time"

	"github.com/google/uuid"
)

// Timestamp is a time in Unix milliseconds. Zero means absent.
type Timestamp int64

// NewTimestamp converts an instant.
func NewTimestamp(instant time.Time) Timestamp {
	return Timestamp(instant.UnixMilli())
}

// ToTime returns the instant in UTC.
func (t Timestamp) ToTime() time.Time {
	return time.UnixMilli(int64(t)).UTC()
}

// AppIdentity names the app and the store environment that a payload belongs to.
type AppIdentity struct {
	BundleID    string `json:"bundleId"`
	Environment string `json:"environment"`
}

// Transaction is one purchase or renewal.
type Transaction struct {
	AppIdentity
	// OriginalTransactionID identifies the subscription.
	OriginalTransactionID string `json:"originalTransactionId"`
	ProductID             string `json:"productId"`
	// AppAccountToken is the ID of the purchasing user. It is absent for a purchase made outside the app.
	AppAccountToken uuid.UUID `json:"appAccountToken,omitzero"`
	PurchaseDate    Timestamp `json:"purchaseDate"`
	ExpiresDate     Timestamp `json:"expiresDate"`
	RevocationDate  Timestamp `json:"revocationDate,omitzero"`
	SignedDate      Timestamp `json:"signedDate"`
}

// RenewalInfo describes a subscription's next renewal.
type RenewalInfo struct {
	// AutoRenewStatus is 1 when the subscription renews.
	AutoRenewStatus        int       `json:"autoRenewStatus"`
	GracePeriodExpiresDate Timestamp `json:"gracePeriodExpiresDate,omitzero"`
	SignedDate             Timestamp `json:"signedDate"`
}

// Notification is a verified App Store Server Notification. Types such as TEST have no transaction.
type Notification struct {
	Type        string
	Subtype     string
	SignedDate  Timestamp
	Transaction *Transaction
	RenewalInfo *RenewalInfo
}
