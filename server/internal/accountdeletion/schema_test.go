package accountdeletion_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/servertest"
)

func countRows(t *testing.T, server *servertest.Server, tableName string) (rowCount int64) {
	require.NoError(t, server.DB.Table(tableName).Count(&rowCount).Error)
	return rowCount
}

// listBlockingForeignKeys follows the cascades from profiles, and returns each foreign key on the way
// that neither cascades nor sets a nullable column to null.
func listBlockingForeignKeys(t *testing.T, server *servertest.Server) []string {
	var names []string
	require.NoError(t, server.DB.Raw(`
		WITH RECURSIVE deleted_tables (table_id) AS (
			SELECT 'profiles'::regclass::oid
			UNION
			SELECT conrelid FROM pg_constraint JOIN deleted_tables ON confrelid = table_id WHERE confdeltype = 'c'
		)
		SELECT conname FROM pg_constraint JOIN deleted_tables ON confrelid = table_id
		WHERE confdeltype NOT IN ('c', 'n') OR (confdeltype = 'n' AND EXISTS (
			SELECT FROM pg_attribute WHERE attrelid = conrelid AND attnum = ANY(coalesce(confdelsetcols, conkey)) AND attnotnull
		))`).Scan(&names).Error)
	return names
}

func TestNoForeignKeyBlocksDeletion(t *testing.T) {
	t.Parallel()

	assert.Empty(t, listBlockingForeignKeys(t, servertest.New(t)))
}

func TestForeignKeyCheckReportsBlockingKeys(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	require.NoError(t, server.DB.Exec(`
		CREATE TABLE examples (
			user_id uuid CONSTRAINT without_action REFERENCES profiles,
			author_id uuid NOT NULL CONSTRAINT not_nullable REFERENCES profiles ON DELETE SET NULL,
			session_id uuid CONSTRAINT indirect REFERENCES sessions
		)`).Error)

	assert.Subset(t, listBlockingForeignKeys(t, server), []string{"without_action", "not_nullable", "indirect"})
}
