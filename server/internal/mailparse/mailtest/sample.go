package mailtest

import (
	"encoding/json"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
)

// Sample is a public mail file with the values that independent readers found in it.
type Sample struct {
	Content        []byte `json:"-"`
	MessageClass   string
	From           string
	FromName       string
	To             []string
	Cc             []string
	Subject        string
	Date           string
	BodyStartsWith string
	Attachments    []struct {
		Name            string
		Bytes           int
		SHA256          string
		EmbeddedSubject string
	}
	DeliveryStatus []struct{ Recipient, Action, Status string }
	RTF            *struct{ Kind, SHA256 string }
}

// LoadSamples reads SAMPLE_DIRECTORY/mail by file name, and skips the test if it is not set.
func LoadSamples(t *testing.T) map[string]Sample {
	t.Helper()
	sampleDirectory := os.Getenv("SAMPLE_DIRECTORY")
	if sampleDirectory == "" {
		t.Skip("SAMPLE_DIRECTORY is not set")
	}
	root, err := os.OpenRoot(filepath.Join(sampleDirectory, "mail"))
	require.NoError(t, err)
	defer func() { require.NoError(t, root.Close()) }()

	content, err := root.ReadFile("expected.json")
	require.NoError(t, err)
	var index struct{ Files map[string]Sample }
	require.NoError(t, json.Unmarshal(content, &index))
	for fileName, sample := range index.Files {
		sample.Content, err = root.ReadFile(fileName)
		require.NoError(t, err)
		index.Files[fileName] = sample
	}
	return index.Files
}
