package docx_test

import (
	"bytes"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/docx"
)

const lastNameParagraph = `<w:p><w:r><w:t>{{lastName}}</w:t></w:r></w:p>`

func combineBergAndVos(t *testing.T, body string, relatedParts map[string]string) []byte {
	t.Helper()
	var output bytes.Buffer
	records := []docx.Record{berg, {Values: map[string]string{"lastName": "Vos"}}}
	require.NoError(t, parsePackage(t, body, relatedParts).MergeAll(&output, records))
	return output.Bytes()
}

// combineWithNote merges a template with one note. kind is "footnote" or "endnote".
func combineWithNote(t *testing.T, kind string) []byte {
	t.Helper()
	notes := strings.ReplaceAll(`<w:KINDs><w:KIND w:id="1">`+lastNameParagraph+`</w:KIND></w:KINDs>`, "KIND", kind)
	body := `<w:p><w:r><w:` + kind + `Reference w:id="1"/></w:r></w:p>`
	return combineBergAndVos(t, body, map[string]string{kind + "s": notes, "settings": `<w:settings><w:compat/></w:settings>`})
}

func TestMergeAllGivesEachRecordItsOwnNotes(t *testing.T) {
	for _, kind := range []string{"footnote", "endnote"} {
		actual := combineWithNote(t, kind)

		assert.Regexp(t, `Reference w:id="1".*Reference w:id="2"`, readPart(t, actual, "word/main.xml"))
		assert.Regexp(t, `w:id="1".*>Berg<.*w:id="2".*>Vos<`, readPart(t, actual, "word/"+kind+"s.xml"))
	}
}

func TestMergeAllRestartsTheNoteNumbersForEachRecord(t *testing.T) {
	actual := readPart(t, combineWithNote(t, "footnote"), "word/main.xml")
	assert.Contains(t, actual, `<w:footnotePr><w:numRestart w:val="eachSect"/></w:footnotePr>`)
}

func TestMergeAllPrintsEndnotesAtTheEndOfTheirSection(t *testing.T) {
	actual := readPart(t, combineWithNote(t, "endnote"), "word/settings.xml")
	assert.Equal(t, `<w:settings><w:endnotePr><w:pos w:val="sectEnd"/></w:endnotePr><w:compat/></w:settings>`, actual)
}

func TestMergeAllKeepsACoverPageFromInheritingThePreviousRecordsHeader(t *testing.T) {
	body := `<w:p><w:pPr><w:sectPr/></w:pPr></w:p><w:p/><w:sectPr><w:headerReference w:type="default" r:id="header"/></w:sectPr>`

	actual := combineBergAndVos(t, body, map[string]string{"header": `<w:hdr>` + lastNameParagraph + `</w:hdr>`})

	assert.Regexp(t, `r:id="header".*r:id="empty-copy1-header".*r:id="copy1-header"`, readPart(t, actual, "word/main.xml"))
	assert.Equal(t, `<w:hdr><w:p/></w:hdr>`, readPart(t, actual, "word/empty-copy1-header.xml"))
}
