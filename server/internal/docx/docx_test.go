package docx_test

import (
	"archive/zip"
	"bytes"
	"encoding/json"
	"io/fs"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"entente/server/internal/docx"
)

func parseBody(t require.TestingT, body string) *docx.Template {
	return parsePackage(t, body, nil)
}

// parsePackage relates each of relatedParts to the main part, with its key as name, type and id.
func parsePackage(t require.TestingT, body string, relatedParts map[string]string) *docx.Template {
	parts := map[string]string{
		"[Content_Types].xml": `<Types/>`,
		"_rels/.rels":         `<Relationships><Relationship Type="x/officeDocument" Target="/word/main.xml"/></Relationships>`,
		"word/main.xml":       `<w:document><w:body>` + body + `</w:body></w:document>`,
	}
	relationships := ""
	for key, xml := range relatedParts {
		parts["word/"+key+".xml"] = xml
		relationships += `<Relationship Id="` + key + `" Type="x/` + key + `" Target="` + key + `.xml"/>`
	}
	if relationships != "" {
		parts["word/_rels/main.xml.rels"] = `<Relationships>` + relationships + `</Relationships>`
	}

	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	for name, xml := range parts {
		writer, err := archive.Create(name)
		require.NoError(t, err)
		_, err = writer.Write([]byte(xml))
		require.NoError(t, err)
	}
	require.NoError(t, archive.Close())
	template, err := docx.Parse(content.Bytes())
	require.NoError(t, err)
	return template
}

func readPart(t require.TestingT, content []byte, name string) string {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	require.NoError(t, err)
	xml, err := fs.ReadFile(archive, name)
	require.NoError(t, err)
	return string(xml)
}

func mergeBody(t require.TestingT, body string, record docx.Record) (text, xml string) {
	var output bytes.Buffer
	text, err := parseBody(t, body).Merge(&output, record)
	require.NoError(t, err)
	return text, readPart(t, output.Bytes(), "word/main.xml")
}

func buildComplexField(instructionRuns string) string {
	return `<w:r><w:fldChar w:fldCharType="begin"/></w:r>` + instructionRuns +
		`<w:r><w:fldChar w:fldCharType="separate"/></w:r><w:r><w:rPr><w:i/></w:rPr><w:t>cached</w:t></w:r><w:r><w:fldChar w:fldCharType="end"/></w:r>`
}

func buildInstruction(text string) string {
	return `<w:r><w:instrText>` + text + `</w:instrText></w:r>`
}

var berg = docx.Record{Values: map[string]string{"lastName": "Berg", "title": ""}}

func TestMergeFillsATokenSplitOverRunsAndKeepsItsFormatting(t *testing.T) {
	body := `<w:p><w:r><w:rPr><w:b/></w:rPr><w:t>{{last</w:t></w:r><w:r><w:t>Name}}!</w:t></w:r></w:p>`
	text, xml := mergeBody(t, body, docx.Record{Values: map[string]string{"lastName": "Berg & <Co>"}})
	assert.Equal(t, "Berg & <Co>!", text)
	assert.Contains(t, xml, `<w:rPr><w:b/></w:rPr><w:t xml:space="preserve">Berg &amp; &lt;Co&gt;</w:t>`)
}

func TestMergeIsIndependentOfRunBoundaries(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		body := "<w:p><w:r><w:t>"
		for _, character := range "Ó {{title|dear}} {{ lastName }}{lastName} {x" {
			if rapid.Bool().Draw(t, "startsRun") {
				body += "</w:t></w:r><w:r><w:t>"
			}
			body += string(character)
		}
		actual, _ := mergeBody(t, body+"</w:t></w:r></w:p>", berg)
		assert.Equal(t, "Ó dear BergBerg {x", actual)
	})
}

func TestMergeKeepsAnUnmappedToken(t *testing.T) {
	actual, _ := mergeBody(t, `<w:p><w:r><w:t>{other}</w:t></w:r></w:p>`, berg)
	assert.Equal(t, "{other}", actual)
}

func TestMergeWritesALineBreakForANewline(t *testing.T) {
	_, xml := mergeBody(t, `<w:p><w:r><w:t>{{a}}</w:t></w:r></w:p>`, docx.Record{Values: map[string]string{"a": "1\n2"}})
	assert.Contains(t, xml, `1</w:t><w:br/>`)
}

func TestMergeAppliesTheSwitchesOfASimpleField(t *testing.T) {
	actual, _ := mergeBody(t, `<w:p><w:fldSimple w:instr='MERGEFIELD title \f " "'/><w:fldSimple w:instr='MERGEFIELD lastName \b "Mr " \* Upper'/></w:p>`, berg)
	assert.Equal(t, "Mr BERG", actual)
}

func TestMergeFillsAComplexFieldInTheFormattingOfItsResult(t *testing.T) {
	_, xml := mergeBody(t, `<w:p>`+buildComplexField(buildInstruction("MERGEFIELD ")+buildInstruction(`"lastName"`))+`</w:p>`, berg)
	assert.Contains(t, xml, `<w:i/></w:rPr><w:t xml:space="preserve">Berg</w:t>`)
	assert.NotContains(t, xml, "fldChar")
}

func TestMergeKeepsOtherFields(t *testing.T) {
	body := `<w:p>` + buildComplexField(buildInstruction("PAGE")) + `</w:p>`
	_, xml := mergeBody(t, body, berg)
	assert.Contains(t, xml, body)
}

func TestMergeMakesANestedFieldAnOperand(t *testing.T) {
	condition := buildInstruction(`IF "`) + buildComplexField(buildInstruction("MERGEFIELD lastName")) + buildInstruction(`" = "" "a" "b"`)
	_, xml := mergeBody(t, `<w:p>`+buildComplexField(condition)+`</w:p>`, berg)
	assert.Contains(t, xml, `<w:instrText xml:space="preserve">Berg</w:instrText>`)
	assert.Contains(t, xml, `w:dirty="true"`)
}

func TestMergeRepeatsATableRowPerLine(t *testing.T) {
	body := `<w:tbl><w:tr><w:tc><w:p><w:r><w:t>{{item}} {{lastName}}</w:t></w:r></w:p></w:tc></w:tr></w:tbl>`
	record := docx.Record{Values: berg.Values, LineFields: []string{"item"}, Lines: []map[string]string{{"item": "A"}, {"item": "B"}}}
	actual, _ := mergeBody(t, body, record)
	assert.Equal(t, "A Berg\nB Berg", actual)
}

func TestMergeAllGivesEachRecordItsOwnSectionAndHeader(t *testing.T) {
	content, err := docx.BuildStarter(docx.StarterLetter)
	require.NoError(t, err)
	template, err := docx.Parse(content)
	require.NoError(t, err)

	var output bytes.Buffer
	require.NoError(t, template.MergeAll(&output, []docx.Record{
		{Values: map[string]string{"workspace": "Kade"}},
		{Values: map[string]string{"workspace": "Molen"}},
	}))
	assert.Equal(t, 2, strings.Count(readPart(t, output.Bytes(), "word/document.xml"), "<w:sectPr>"))
	assert.Contains(t, readPart(t, output.Bytes(), "word/header1.xml"), "Kade")
	assert.Contains(t, readPart(t, output.Bytes(), "word/copy1-header1.xml"), "Molen")
}

func TestParseRefusesAnotherKindOfFile(t *testing.T) {
	_, err := docx.Parse([]byte("plain text"))
	assert.ErrorIs(t, err, docx.ErrInvalid)
}

func TestParseRefusesAnArchiveThatExpandsPastTheLimit(t *testing.T) {
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	_, err := archive.CreateRaw(&zip.FileHeader{Name: "word/document.xml", UncompressedSize64: docx.MaxExpandedBytes + 1})
	require.NoError(t, err)
	require.NoError(t, archive.Close())

	_, err = docx.Parse(content.Bytes())
	assert.ErrorIs(t, err, docx.ErrTooLarge)
}

func TestParseFindsTheFieldsOfThePublicSamples(t *testing.T) {
	directory := os.Getenv("SAMPLE_DIRECTORY")
	if directory == "" {
		t.Skip("SAMPLE_DIRECTORY is not set")
	}
	var manifest struct {
		Files map[string]struct {
			Parts map[string]struct{ MergeFields, Tokens []string }
		}
	}
	content, err := os.ReadFile(filepath.Join(directory, "docx", "expected.json"))
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(content, &manifest))

	for fileName, file := range manifest.Files {
		t.Run(fileName, func(t *testing.T) {
			content, err := os.ReadFile(filepath.Join(directory, "docx", fileName))
			require.NoError(t, err)
			template, err := docx.Parse(content)
			require.NoError(t, err)
			values := map[string]string{}
			for _, name := range template.FieldNames() {
				values[name] = "@@" + name + "@@"
			}
			var output bytes.Buffer
			_, err = template.Merge(&output, docx.Record{Values: values})
			require.NoError(t, err)

			for partName, part := range file.Parts {
				// The manifest counts a token in a text box twice, once for each enclosing paragraph, so
				// names are compared by their first occurrence.
				var expected, actual []string
				for _, name := range slices.Concat(part.MergeFields, part.Tokens) {
					if !slices.Contains(expected, name) {
						expected = append(expected, name)
					}
				}
				xml := readPart(t, output.Bytes(), partName)
				for index, text := range strings.Split(xml, "@@") {
					if index%2 == 1 && !slices.Contains(actual, text) {
						actual = append(actual, text)
					}
				}
				assert.Equal(t, expected, actual, partName)
				assert.NotRegexp(t, `MERGEFIELD|«|>\{`, xml, partName)
			}
		})
	}
}
