package storage_test

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/storage"
)

func openStore(t *testing.T) (*storage.Store, string) {
	t.Helper()
	directory := filepath.Join(t.TempDir(), "files")
	store, err := storage.Open(t.Context(), "file://"+directory)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, store.Close()) })
	return store, directory
}

func TestSaveStoresContentAtTheLimit(t *testing.T) {
	store, _ := openStore(t)

	file, err := store.Save(t.Context(), uuid.New(), strings.NewReader("12345"), 5)

	require.NoError(t, err)
	assert.EqualValues(t, 5, file.SizeBytes)
	actual, err := store.ReadFile(t.Context(), file.Path)
	require.NoError(t, err)
	assert.Equal(t, "12345", string(actual))
}

func TestSaveStoresNothingAboveTheLimit(t *testing.T) {
	store, directory := openStore(t)
	tenantID := uuid.New()

	_, err := store.Save(t.Context(), tenantID, strings.NewReader("123456"), 5)

	require.ErrorIs(t, err, storage.ErrTooLarge)
	entries, err := os.ReadDir(filepath.Join(directory, tenantID.String()))
	require.NoError(t, err)
	assert.Empty(t, entries)
}

func TestOpenFileReturnsErrNotFoundAfterDelete(t *testing.T) {
	store, _ := openStore(t)
	file, err := store.Save(t.Context(), uuid.New(), strings.NewReader("12345"), 5)
	require.NoError(t, err)
	require.NoError(t, store.Delete(t.Context(), file.Path))

	_, err = store.OpenFile(t.Context(), file.Path)

	assert.ErrorIs(t, err, storage.ErrNotFound)
}

func TestDeleteIgnoresAMissingFile(t *testing.T) {
	store, _ := openStore(t)

	assert.NoError(t, store.Delete(t.Context(), uuid.NewString()))
}
