package servertest

import (
	"crypto/sha256"
	"embed"
	"errors"
	"fmt"
	"io/fs"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"redcrest/server/dev/scratchdb"
	"redcrest/server/internal/app"
	"redcrest/server/internal/arcade/content"
	"redcrest/server/migrations"
)

//go:embed baseline.sql
var baselineFiles embed.FS

var template struct {
	once sync.Once
	name string
	err  error
}

// getTemplateName returns the name of the migrated database that test databases are copied from.
func getTemplateName(t testing.TB) string {
	t.Helper()
	template.once.Do(func() {
		template.name = "redcrest_template_" + hashFiles(t, migrations.Files, content.ShippedFiles, baselineFiles)
		template.err = createTemplateIfMissing(t, template.name)
	})
	require.NoError(t, template.err, "tests need PostgreSQL: start it or set DATABASE_URL")
	return template.name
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
		baselineScript, err := baselineFiles.ReadFile("baseline.sql")
		if err != nil {
			return err
		}
		instance, err := app.New(buildDependencies(t, CreateEmptyDatabase(t)))
		if err != nil {
			return err
		}
		draftName := instance.DB.Migrator().CurrentDatabase()
		if err := errors.Join(instance.Migrate(ctx), instance.DB.Exec(string(baselineScript)).Error, instance.Close()); err != nil {
			return err
		}
		_, err = admin.Exec(ctx, fmt.Sprintf("ALTER DATABASE %s RENAME TO %s", draftName, name))
		return err
	})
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
