package linkedin_test

import (
	"archive/zip"
	"bytes"
	"io"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/linkedin"
)

const anaRow = "Ana,Berg,https://www.linkedin.com/in/ana-berg,,Kade,Buyer,27 Mar 2021"

func buildCSV(rows ...string) []byte {
	return []byte("Notes:\n\"Some e-mail addresses are missing, by their owners' choice.\"\n\n" +
		"First Name,Last Name,URL,Email Address,Company,Position,Connected On\n" + strings.Join(rows, "\n") + "\n")
}

func buildZIP(t *testing.T, entryName string, content []byte) []byte {
	t.Helper()
	var buffer bytes.Buffer
	archive := zip.NewWriter(&buffer)
	entry, err := archive.Create(entryName)
	require.NoError(t, err)
	_, err = io.Copy(entry, bytes.NewReader(content))
	require.NoError(t, err)
	require.NoError(t, archive.Close())
	return buffer.Bytes()
}

func readExport(t *testing.T, content []byte) *linkedin.Export {
	t.Helper()
	export, err := linkedin.ReadExport(content)
	require.NoError(t, err)
	return export
}

func TestReadsConnectionsInsideTheZIP(t *testing.T) {
	export := readExport(t, buildZIP(t, "Basic_LinkedInDataExport/Connections.csv", buildCSV(anaRow)))

	require.Len(t, export.Connections, 1)
	assert.Equal(t, "2021-03-27", export.Connections[0].ConnectedOn.String())
}

func TestReadsOlderExportWithoutURLColumn(t *testing.T) {
	export := readExport(t, []byte("First Name,Last Name,Email Address,Company,Position,Connected On\nAna,Berg,Ana@Kade.example,Kade,Buyer,\n"))

	expected := linkedin.Connection{FirstName: "Ana", LastName: "Berg", Email: "ana@kade.example", Company: "Kade", Position: "Buyer"}
	assert.Equal(t, []linkedin.Connection{expected}, export.Connections)
}

func TestNameLosesCredentialsAndEmoji(t *testing.T) {
	export := readExport(t, buildCSV(`🚀 Ana (she/her),"Berg, MBA",,,-,,`))

	assert.Equal(t, []linkedin.Connection{{FirstName: "Ana", LastName: "Berg"}}, export.Connections)
}

func TestOnlyNameBecomesTheLastName(t *testing.T) {
	assert.Equal(t, []linkedin.Connection{{LastName: "Ana"}}, readExport(t, buildCSV("Ana,.,,,,,")).Connections)
}

func TestRowWithoutNameIsCounted(t *testing.T) {
	assert.Equal(t, 1, readExport(t, buildCSV(anaRow, ",,,,,,04 Sep 2018")).UnnamedCount)
}

func TestRepeatedPersonIsReadOnce(t *testing.T) {
	assert.Len(t, readExport(t, buildCSV(anaRow, anaRow)).Connections, 1)
}

func TestAmbiguousDateIsLeftOutWithWarning(t *testing.T) {
	export := readExport(t, buildCSV("Ana,Berg,,,Kade,Buyer,03/04/2021"))

	assert.Nil(t, export.Connections[0].ConnectedOn)
	assert.Contains(t, export.Warnings[0], "03/04/2021")
}

func TestOtherFilesAreRefused(t *testing.T) {
	for expected, content := range map[string][]byte{
		"isn't LinkedIn's list":  []byte("Name,Phone\nAna,06\n"),
		"has no Connections.csv": buildZIP(t, "Profile.csv", nil),
		"is damaged":             buildZIP(t, "Connections.csv", buildCSV(anaRow))[:60],
		"holds too much":         buildZIP(t, "Connections.csv", make([]byte, linkedin.MaxFileBytes+1)),
	} {
		_, err := linkedin.ReadExport(content)

		assert.ErrorContains(t, err, expected)
	}
}

func TestReadsPublicSample(t *testing.T) {
	directory := os.Getenv("SAMPLE_DIRECTORY")
	if directory == "" {
		t.Skip("SAMPLE_DIRECTORY is not set")
	}
	content, err := os.ReadFile(filepath.Join(directory, "csv", "linkedin_Connections.csv"))
	require.NoError(t, err)

	export := readExport(t, content)

	require.Len(t, export.Connections, 3)
	assert.Equal(t, `Leiter "Einkauf"`, export.Connections[1].Position)
}
