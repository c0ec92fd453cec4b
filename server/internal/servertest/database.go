package servertest

import (
	"cmp"
	"context"
	"crypto/rand"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"redcrest/server/dev/scratchdb"
)

// CreateEmptyDatabase returns the URL of a database without tables, which is dropped after the test.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	url := buildDatabaseURL(t, "redcrest_test_"+strings.ToLower(rand.Text()))
	require.NoError(t, scratchdb.CreateIfMissing(t.Context(), url, ""))
	t.Cleanup(func() { require.NoError(t, scratchdb.Drop(context.WithoutCancel(t.Context()), url)) })
	return url
}

// buildDatabaseURL takes only the server and credentials from DATABASE_URL. Tests never open the database it names.
func buildDatabaseURL(t testing.TB, name string) string {
	t.Helper()
	url, err := scratchdb.ReplaceName(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost:5432?sslmode=disable"), name)
	require.NoError(t, err)
	return url
}
