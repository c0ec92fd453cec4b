package csvimport_test

import (
	"bytes"
	"log/slog"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"redcrest/server/internal/app"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/servertest"
)

const seedLineCount = 3

// FuzzImport requires every importer to accept a file or refuse it as invalid, never to panic or fail in SQL.
func FuzzImport(f *testing.F) {
	importers := servertest.New(f, func(deps *app.Dependencies) { deps.Logger = slog.New(slog.DiscardHandler) }).Importers
	kinds := importers.ListKinds()
	samplePaths, err := filepath.Glob("../../samples/*.csv")
	require.NoError(f, err)
	samples := map[string][]byte{}
	for _, path := range samplePaths {
		kind := strings.TrimSuffix(filepath.Base(path), ".csv")
		require.Contains(f, kinds, kind)
		samples[kind], err = os.ReadFile(path)
		require.NoError(f, err)
		lines := bytes.SplitAfter(samples[kind], []byte("\n"))
		f.Add(uint(slices.Index(kinds, kind)), bytes.Join(lines[:min(seedLineCount, len(lines))], nil))
	}
	for _, referencedKind := range []string{"teams", "schedule", "roster"} {
		_, err := importers.Import(f.Context(), referencedKind, bytes.NewReader(samples[referencedKind]))
		require.NoError(f, err)
	}

	f.Fuzz(func(t *testing.T, kindIndex uint, file []byte) {
		kind := kinds[kindIndex%uint(len(kinds))]
		if _, err := importers.DryRun(t.Context(), kind, bytes.NewReader(file)); !problem.HasCode(err, "invalid_request") {
			require.NoError(t, err, kind)
		}
	})
}
