package appstore_test

import (
	"encoding/pem"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/dev/fake"
	"redcrest/server/internal/adapter/appstore"
	"redcrest/server/internal/billing"
)

var (
	store       = fake.NewAppStore()
	transaction = fake.BuildStoreTransaction(billing.MonthlyProductID, uuid.New(), time.Date(2026, 10, 14, 0, 0, 0, 0, time.UTC))
)

func TestSignedTransactionIsDecoded(t *testing.T) {
	t.Parallel()

	verified, err := store.NewVerifier().VerifyTransaction(store.SignPayload(transaction))

	require.NoError(t, err)
	assert.Equal(t, transaction, *verified)
}

func TestUntrustedSignatureIsRefused(t *testing.T) {
	t.Parallel()
	other := fake.NewAppStore()
	signersByName := map[string]*fake.AppStore{
		"another root":                      other,
		"another chain that names the root": {Chain: [][]byte{other.Chain[0], other.Chain[1], store.Chain[2]}, LeafKey: other.LeafKey},
		"another key":                       {Chain: store.Chain, LeafKey: other.LeafKey},
		"two certificates":                  {Chain: store.Chain[:2], LeafKey: store.LeafKey},
		"malformed certificates":            {Chain: [][]byte{{1}, nil, {3}}, LeafKey: store.LeafKey},
	}
	for name, signer := range signersByName {
		_, err := store.NewVerifier().VerifyTransaction(signer.SignPayload(transaction))
		assert.Error(t, err, name)
	}
}

func TestUnsignedTransactionIsRefused(t *testing.T) {
	t.Parallel()
	unsigned, err := jwt.New(jwt.SigningMethodNone).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	_, err = store.NewVerifier().VerifyTransaction(unsigned)

	assert.ErrorContains(t, err, "signing method none")
}

func TestChainWithoutAppStoreExtensionsIsRefused(t *testing.T) {
	t.Parallel()
	for _, signer := range []*fake.AppStore{
		fake.NewAppStoreWithExtensions(fake.AppStoreLeafOID, fake.AppStoreLeafOID),
		fake.NewAppStoreWithExtensions(fake.AppStoreIntermediateOID, fake.AppStoreIntermediateOID),
	} {
		_, err := signer.NewVerifier().VerifyTransaction(signer.SignPayload(transaction))
		assert.ErrorContains(t, err, "lacks extension")
	}
}

func TestChainMustBeValidAtTheSignedDate(t *testing.T) {
	t.Parallel()
	late := transaction
	late.SignedDate = billing.NewTimestamp(time.Date(2101, 1, 1, 0, 0, 0, 0, time.UTC))

	_, err := store.NewVerifier().VerifyTransaction(store.SignPayload(late))

	assert.ErrorContains(t, err, "expired")
}

func TestSandboxCanBeRefused(t *testing.T) {
	t.Parallel()
	verifier, err := appstore.NewVerifier(appstore.Options{RootCertificate: store.Chain[2], BundleID: transaction.BundleID})
	require.NoError(t, err)

	_, err = verifier.VerifyTransaction(store.SignPayload(transaction))

	assert.ErrorContains(t, err, `environment "Sandbox"`)
}

func TestRootCertificateMayBePEM(t *testing.T) {
	t.Parallel()
	encodedRoot := pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: store.Chain[2]})

	_, err := appstore.NewVerifier(appstore.Options{RootCertificate: encodedRoot})

	assert.NoError(t, err)
}

func TestNotificationWithAForgedPartIsRefused(t *testing.T) {
	t.Parallel()
	for _, forgedKey := range []string{"signedTransactionInfo", "signedRenewalInfo"} {
		data := map[string]any{"bundleId": transaction.BundleID, "environment": "Sandbox", "signedTransactionInfo": store.SignPayload(transaction)}
		data[forgedKey] = fake.NewAppStore().SignPayload(transaction)

		_, err := store.NewVerifier().VerifyNotification(store.SignPayload(map[string]any{"signedDate": transaction.SignedDate, "data": data}))

		assert.ErrorContains(t, err, "unknown authority", forgedKey)
	}
}
