package vcard_test

import (
	"encoding/json"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"entente/server/internal/vcard"
)

func parseCard(t require.TestingT, lines ...string) vcard.Card {
	cards, err := vcard.Parse("BEGIN:VCARD\r\n" + strings.Join(lines, "\r\n") + "\r\nEND:VCARD\r\n")
	require.NoError(t, err)
	require.Len(t, cards, 1)
	return cards[0]
}

func TestParseReadsBareParameters(t *testing.T) {
	expected := []vcard.TypedValue{{Value: "555", Types: []string{"work", "voice"}}}
	assert.Equal(t, expected, parseCard(t, "TEL;WORK;VOICE:555").Phones)
}

func TestParseDecodesQuotedPrintableInItsCharset(t *testing.T) {
	card := parseCard(t, "N;CHARSET=windows-1250;ENCODING=QUOTED-PRINTABLE:=AF=F3=", "=B3=E6;Ola")
	assert.Equal(t, "Żółć", card.LastName)
}

func TestParseIgnoresThePropertyGroup(t *testing.T) {
	assert.Equal(t, "bo@kade.example", parseCard(t, "item1.EMAIL:bo@kade.example").Emails[0].Value)
}

func TestParseIgnoresANestedAgentCard(t *testing.T) {
	assert.Equal(t, "Berg", parseCard(t, "N:Berg", "AGENT:", "BEGIN:VCARD", "N:Vos", "END:VCARD").LastName)
}

func TestWriteEscapesAndFoldsValues(t *testing.T) {
	var output strings.Builder
	require.NoError(t, vcard.Write(&output, vcard.Card{LastName: "Berg; Co", Title: strings.Repeat("é", 36)}))
	expected := "BEGIN:VCARD\r\nVERSION:3.0\r\nN:Berg\\; Co;;;;\r\nTITLE:" + strings.Repeat("é", 34) + "\r\n éé\r\nEND:VCARD\r\n"
	assert.Equal(t, expected, output.String())
}

func TestParseReturnsTheTextThatWasWritten(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		expected := rapid.StringMatching(`[a-z][a-zŻ😀,;:=\\\n ]{0,120}[a-z]`).Draw(t, "text")
		var output strings.Builder
		require.NoError(t, vcard.Write(&output, vcard.Card{LastName: expected, Organization: expected}))
		cards, err := vcard.Parse(output.String())
		require.NoError(t, err)
		assert.Equal(t, expected, cards[0].LastName)
		assert.Equal(t, expected, cards[0].Organization)
	})
}

func TestParseReadsThePublicSamples(t *testing.T) {
	directory := os.Getenv("SAMPLE_DIRECTORY")
	if directory == "" {
		t.Skip("SAMPLE_DIRECTORY is not set")
	}
	var manifest struct {
		Files map[string]struct {
			Cards []struct {
				FullName, FirstName, LastName, Organization, Title string
				Emails, Phones, Units                              []string
			}
		}
	}
	content, err := os.ReadFile(filepath.Join(directory, "vcard", "expected.json"))
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(content, &manifest))

	getValues := func(items []vcard.TypedValue) []string {
		values := []string{}
		for _, item := range items {
			values = append(values, item.Value)
		}
		return values
	}
	for fileName, file := range manifest.Files {
		t.Run(fileName, func(t *testing.T) {
			content, err := os.ReadFile(filepath.Join(directory, "vcard", fileName))
			require.NoError(t, err)
			cards, err := vcard.Parse(string(content))
			require.NoError(t, err)
			require.Len(t, cards, len(file.Cards))
			for index, expected := range file.Cards {
				actual := cards[index]
				assert.Equal(t, strings.TrimSpace(expected.FullName), actual.FullName)
				assert.Equal(t, strings.TrimSpace(expected.FirstName), actual.FirstName)
				assert.Equal(t, strings.TrimSpace(expected.LastName), actual.LastName)
				assert.Equal(t, expected.Organization, actual.Organization)
				assert.Equal(t, expected.Title, actual.Title)
				assert.Equal(t, expected.Emails, getValues(actual.Emails))
				assert.Equal(t, expected.Phones, getValues(actual.Phones))
				assert.ElementsMatch(t, expected.Units, actual.Units)
			}
		})
	}
}
