package servertest

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"redcrest/server/dev/scratchdb"
	"redcrest/server/internal/app"
	"redcrest/server/internal/arcade/content"
	"redcrest/server/migrations"
)

var template struct {
	once sync.Once
	name string
	err  error
}

// CreateEmptyDatabase returns the URL of a database without tables, which is dropped after the test.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	return copyDatabase(t, "")
}

func createDatabase(t testing.TB) string {
	t.Helper()
	template.once.Do(func() {
		template.name = "redcrest_template_" + hashFiles(t, migrations.Files, content.ShippedFiles)
		template.err = createTemplateIfMissing(t, template.name)
	})
	require.NoError(t, template.err, "tests need PostgreSQL: start it or set DATABASE_URL")
	return copyDatabase(t, template.name)
}

func copyDatabase(t testing.TB, templateName string) string {
	t.Helper()
	url := buildDatabaseURL(t, "redcrest_test_"+strings.ToLower(rand.Text()))
	require.NoError(t, scratchdb.CreateIfMissing(t.Context(), url, templateName))
	t.Cleanup(func() { require.NoError(t, scratchdb.Drop(context.WithoutCancel(t.Context()), url)) })
	return url
}

// createTemplateIfMissing migrates a database once for all test processes. It gets its name only when complete.
func createTemplateIfMissing(t testing.TB, name string) error {
	ctx := t.Context()
	return scratchdb.RunAsAdmin(ctx, buildDatabaseURL(t, name), func(admin *pgx.Conn, _ string) error {
		if _, err := admin.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", name); err != nil {
			return err
		}
		if exists, err := scratchdb.CheckExists(ctx, admin, name); err != nil || exists {
			return err
		}
		draftURL := CreateEmptyDatabase(t)
		instance, err := app.New(buildDependencies(t, draftURL))
		if err != nil {
			return err
		}
		draftName := instance.DB.Migrator().CurrentDatabase()
		if err := errors.Join(instance.Migrate(ctx), instance.Close()); err != nil {
			return err
		}
		_, err = admin.Exec(ctx, fmt.Sprintf("ALTER DATABASE %s RENAME TO %s", draftName, name))
		return err
	})
}

// buildDatabaseURL takes only the server and credentials from DATABASE_URL. Tests never open the database it names.
func buildDatabaseURL(t testing.TB, name string) string {
	t.Helper()
	url, err := scratchdb.ReplaceName(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost:5432"), name)
	require.NoError(t, err)
	return url
}

func hashFiles(t testing.TB, fileSystems ...fs.FS) string {
	t.Helper()
	hash := sha256.New()
	for _, files := range fileSystems {
		require.NoError(t, fs.WalkDir(files, ".", func(path string, file fs.DirEntry, err error) error {
			if err != nil || file.IsDir() {
				return err
			}
			data, err := fs.ReadFile(files, path)
			hash.Write(data)
			return err
		}))
	}
	return fmt.Sprintf("%x", hash.Sum(nil)[:8])
}
