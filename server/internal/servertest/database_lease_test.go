package servertest

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// runOnSameDatabase runs the steps as consecutive tests, so that each leases the database that the previous one released.
func runOnSameDatabase(t *testing.T, steps ...func(*testing.T, *Server)) {
	databaseNames := map[string]bool{}
	for _, runStep := range steps {
		t.Run("step", func(t *testing.T) {
			server := New(t)
			databaseNames[server.DB.Migrator().CurrentDatabase()] = true
			runStep(t, server)
		})
	}
	require.Len(t, databaseNames, 1)
}

func countRows(t *testing.T, server *Server, tableName string) (rowCount int64) {
	require.NoError(t, server.DB.Table(tableName).Count(&rowCount).Error)
	return rowCount
}

func TestLeaseDeletesRowsOfPreviousTest(t *testing.T) {
	runOnSameDatabase(t,
		func(_ *testing.T, server *Server) { server.CreateFan() },
		func(t *testing.T, server *Server) { assert.Zero(t, countRows(t, server, "profiles")) })
}

func TestLeaseRestoresMigratedRows(t *testing.T) {
	runOnSameDatabase(t,
		func(t *testing.T, server *Server) { require.NoError(t, server.DB.Exec("DELETE FROM bank_items").Error) },
		func(t *testing.T, server *Server) { assert.Positive(t, countRows(t, server, "bank_items")) })
}

func TestLeaseRevertsSchemaChange(t *testing.T) {
	runOnSameDatabase(t,
		func(t *testing.T, server *Server) { require.NoError(t, server.DB.Exec("DROP TABLE play_days").Error) },
		func(t *testing.T, server *Server) { assert.True(t, server.DB.Migrator().HasTable("play_days")) })
}
