package servertest

import (
	"context"
	"errors"
	"fmt"
	"strconv"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"redcrest/server/dev/scratchdb"
)

// leases holds the database names that this process has locked. The locks end with the process.
var leases struct {
	sync.Mutex
	admin     *pgx.Conn
	idleNames []string
	nextIndex int
}

// leaseDatabase returns the URL of a database that holds only the template's rows, and that no other test uses meanwhile.
// Databases outlive their tests, because copying and dropping one takes longer than most tests do.
func leaseDatabase(t testing.TB) string {
	t.Helper()
	templateName := getTemplateName(t)
	name, err := acquireDatabaseName(t.Context(), buildDatabaseURL(t, "postgres"))
	require.NoError(t, err)
	t.Cleanup(func() { releaseDatabaseName(name) })

	url := buildDatabaseURL(t, name)
	if !isCopyOfTemplate(t, name, templateName) || !restoreRows(t, url) {
		require.NoError(t, copyTemplate(t.Context(), url, templateName))
	}
	return url
}

func acquireDatabaseName(ctx context.Context, adminURL string) (name string, err error) {
	leases.Lock()
	defer leases.Unlock()
	if len(leases.idleNames) > 0 {
		name, leases.idleNames = leases.idleNames[0], leases.idleNames[1:]
		return name, nil
	}
	if leases.admin == nil {
		if leases.admin, err = pgx.Connect(ctx, adminURL); err != nil {
			return "", err
		}
	}
	for isLocked := false; !isLocked && err == nil; leases.nextIndex++ {
		name = "redcrest_test_" + strconv.Itoa(leases.nextIndex)
		err = leases.admin.QueryRow(ctx, "SELECT pg_try_advisory_lock(hashtext($1))", name).Scan(&isLocked)
	}
	return name, err
}

func releaseDatabaseName(name string) {
	leases.Lock()
	defer leases.Unlock()
	leases.idleNames = append(leases.idleNames, name)
}

func isCopyOfTemplate(t testing.TB, name, templateName string) (isCopy bool) {
	t.Helper()
	leases.Lock()
	defer leases.Unlock()
	require.NoError(t, leases.admin.QueryRow(t.Context(),
		"SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1 AND shobj_description(oid, 'pg_database') = $2)", name, templateName,
	).Scan(&isCopy))
	return isCopy
}

func restoreRows(t testing.TB, url string) (isRestored bool) {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), url)
	require.NoError(t, err)
	err = connection.QueryRow(t.Context(), "SELECT baseline.restore_rows()").Scan(&isRestored)
	require.NoError(t, errors.Join(err, connection.Close(t.Context())))
	return isRestored
}

// copyTemplate replaces the database, and records the template's name in its comment.
func copyTemplate(ctx context.Context, url, templateName string) error {
	if err := scratchdb.Drop(ctx, url); err != nil {
		return err
	}
	if err := scratchdb.CreateIfMissing(ctx, url, templateName); err != nil {
		return err
	}
	return scratchdb.RunAsAdmin(ctx, url, func(admin *pgx.Conn, name string) error {
		_, err := admin.Exec(ctx, fmt.Sprintf(
			"ALTER DATABASE %[1]s SET synchronous_commit = off; COMMENT ON DATABASE %[1]s IS '%[2]s'", name, templateName))
		return err
	})
}
