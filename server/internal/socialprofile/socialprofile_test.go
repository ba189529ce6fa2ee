package socialprofile_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/socialprofile"
)

// spellingTable is testdata/spellings.json, which the app's tests read too.
type spellingTable struct {
	Links []struct {
		socialprofile.Link
		Spellings, Handles []string
	}
	Refused        []string
	RefusedHandles []struct{ Network, Text string }
}

func loadSpellings(t *testing.T) (table spellingTable) {
	t.Helper()
	content, err := os.ReadFile("testdata/spellings.json")
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(content, &table))
	return table
}

func TestEverySpellingGivesTheCanonicalLink(t *testing.T) {
	for _, expected := range loadSpellings(t).Links {
		for _, spelling := range append(expected.Spellings, expected.URL) {
			actual, _ := socialprofile.Parse(spelling)
			assert.Equal(t, expected.Link, actual, spelling)
		}
	}
}

func TestHandleGivesTheCanonicalLink(t *testing.T) {
	for _, expected := range loadSpellings(t).Links {
		for _, handle := range expected.Handles {
			actual, _ := socialprofile.ParseOnNetwork(expected.Network, handle)
			assert.Equal(t, expected.Link, actual, handle)
		}
	}
}

func TestTextThatIsNotAWebAddressIsRefused(t *testing.T) {
	for _, text := range loadSpellings(t).Refused {
		_, isValid := socialprofile.Parse(text)
		assert.False(t, isValid, text)
	}
}

func TestMalformedHandleIsRefused(t *testing.T) {
	for _, handle := range loadSpellings(t).RefusedHandles {
		_, isValid := socialprofile.ParseOnNetwork(handle.Network, handle.Text)
		assert.False(t, isValid, handle.Text)
	}
}

func TestNormalizeAllKeepsOneOfTwoSpellings(t *testing.T) {
	actual, _ := socialprofile.NormalizeAll(map[string]string{"twitter": "twitter.com/Ana", "x": "@ana", "github": " "})

	assert.Equal(t, map[string]string{"x": "https://x.com/ana"}, actual)
}

func TestNormalizeAllFilesEachLinkUnderItsNetwork(t *testing.T) {
	actual, _ := socialprofile.NormalizeAll(map[string]string{"blog": "kade.example", "twitter": "twitter.com/kade", "x": "x.com/ana"})

	assert.Equal(t, map[string]string{"blog": "https://kade.example", "x": "https://x.com/ana", "x-2": "https://x.com/kade"}, actual)
}
