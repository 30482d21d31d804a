package localdb_test

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siteskiff/server/internal/localdb"
)

func TestMissingDatabaseIsCreatedOnce(t *testing.T) {
	expectedURL, dropDatabase, err := localdb.CreateTemporary(t.Context())
	require.NoError(t, err)
	require.NoError(t, dropDatabase())
	t.Cleanup(func() { assert.NoError(t, dropDatabase()) })
	t.Setenv("DATABASE_URL", expectedURL)

	for range 2 {
		actualURL, err := localdb.CreateIfMissing(t.Context())
		require.NoError(t, err)
		assert.Equal(t, expectedURL, actualURL)
	}

	connection, err := pgx.Connect(t.Context(), expectedURL)
	require.NoError(t, err)
	assert.NoError(t, connection.Close(t.Context()))
}

func TestUnreachableServerErrorNamesTheSetting(t *testing.T) {
	t.Setenv("DATABASE_URL", "postgres:///siteskiff_dev?host="+t.TempDir())

	_, err := localdb.CreateIfMissing(t.Context())

	assert.ErrorContains(t, err, "set DATABASE_URL")
}
