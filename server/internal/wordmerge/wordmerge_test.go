package wordmerge_test

import (
	"archive/zip"
	"bytes"
	"io/fs"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/testutil"
)

type object = testutil.Object

func buildDocument(t *testing.T, text string) []byte {
	t.Helper()
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	for name, xml := range map[string]string{
		"[Content_Types].xml": `<Types/>`,
		"_rels/.rels":         `<Relationships><Relationship Type="x/officeDocument" Target="word/document.xml"/></Relationships>`,
		"word/document.xml":   `<w:document><w:body><w:p><w:r><w:t>` + text + `</w:t></w:r></w:p></w:body></w:document>`,
	} {
		writer, err := archive.Create(name)
		require.NoError(t, err)
		_, err = writer.Write([]byte(xml))
		require.NoError(t, err)
	}
	require.NoError(t, archive.Close())
	return content.Bytes()
}

func uploadTemplate(t *testing.T, client *testutil.Client, text string) object {
	t.Helper()
	return client.Upload("/word-templates/upload", nil, "Welcome.docx", buildDocument(t, text)).RequireStatus(http.StatusCreated).GetObject()
}

// mergeTemplate returns the XML of the job's file.
func mergeTemplate(t *testing.T, client *testutil.Client, template, body object) string {
	t.Helper()
	started := client.Post("/word-templates/"+template.GetID()+"/merge", body).RequireStatus(http.StatusAccepted).GetObject()
	content := client.DownloadJobFile(started.GetID())
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	require.NoError(t, err)
	xml, err := fs.ReadFile(archive, "word/document.xml")
	require.NoError(t, err)
	return string(xml)
}

var allContacts = object{"selection": object{"entity": "contact"}}

func TestUploadMapsTheFieldsThatItKnows(t *testing.T) {
	t.Parallel()
	actual := uploadTemplate(t, testutil.CreateTenant(t).Marketing, "{{Voornaam}} {last_name} {{nickname}}")

	assert.Equal(t, []any{"Voornaam", "last_name", "nickname"}, actual["fieldNames"])
	assert.Equal(t, object{"Voornaam": "firstName", "last_name": "lastName"}, actual.GetObject("mapping"))
}

func TestUploadRefusesAnotherKindOfFile(t *testing.T) {
	t.Parallel()
	message := testutil.CreateTenant(t).Sales.Upload("/word-templates/upload", nil, "a.docx", []byte("text")).RequireFieldError("file")
	assert.Contains(t, message, "isn't a Word document")
}

func TestReplacingTheFileKeepsTheMapping(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Marketing
	template := client.UpdateRecord("word-templates", uploadTemplate(t, client, "{{nickname}}"), object{"mapping": object{"nickname": "firstName"}})

	actual := client.Upload("/word-templates/upload", map[string]string{"id": template.GetID()}, "New.docx", buildDocument(t, "{{nickname}} {{city}}")).GetObject()

	assert.Equal(t, object{"nickname": "firstName", "city": "city"}, actual.GetObject("mapping"))
}

func TestATemplateOfAnAccountManagerIsPrivate(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	template := uploadTemplate(t, tenant.Sales, "{{city}}")

	tenant.Admin.Post("/word-templates/"+template.GetID()+"/merge", allContacts).RequireStatus(http.StatusNotFound)
	tenant.Sales.PatchRecord("word-templates", template, object{"shared": true}).RequireStatus(http.StatusForbidden)
}

func TestMergeIsRefusedWhileAFieldIsUnmapped(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	template := uploadTemplate(t, client, "{{nickname}}")

	client.Post("/word-templates/"+template.GetID()+"/merge", allContacts).RequireError(http.StatusUnprocessableEntity, "unmapped_field")
}

func TestMergeStoresTheDocumentAndArchivesALetter(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	contact := client.CreateRecord("contacts", object{"lastName": "Berg & <Co>"})

	xml := mergeTemplate(t, client, uploadTemplate(t, client, "Dear {{lastName}}"), allContacts)

	assert.Contains(t, xml, "Berg &amp; &lt;Co&gt;")
	documents := client.ListRecords("documents")
	require.Len(t, documents, 1)
	assert.Equal(t, contact.GetID(), documents[0]["linkedId"])
	assert.Subset(t, client.ListRecords("correspondence")[0], object{
		"channel": "letter", "contactId": contact.GetID(), "documentId": documents[0].GetID(), "snippet": "Dear Berg & <Co>",
	})
}

func TestMergeCombinesTheLettersOfAQuery(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	client.CreateRecord("contacts", object{"lastName": "Vos"})
	client.CreateRecord("contacts", object{"lastName": "Berg"})

	xml := mergeTemplate(t, client, uploadTemplate(t, client, "{{lastName}}"), allContacts)

	assert.Regexp(t, "Berg.*Vos", xml)
	assert.Len(t, client.ListRecords("documents"), 2)
}

func TestAPreviewStoresNothing(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	client.CreateRecord("contacts", object{"lastName": "Berg"})

	mergeTemplate(t, client, uploadTemplate(t, client, "{{lastName}}"), object{"selection": object{"entity": "contact"}, "isPreview": true})

	assert.Empty(t, client.ListRecords("documents"))
}

func TestTheStarterProposalRepeatsARowPerLine(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	organization := client.CreateRecord("organizations", object{"name": "Kade"})
	sale := client.CreateRecord("sales", object{"title": "Sensors", "organizationId": organization.GetID(), "amount": "1"})
	client.CreateRecord("proposals", object{"saleId": sale.GetID(), "lines": []object{
		{"name": "Sensor", "quantity": "2.5", "unitPrice": "10.01", "discountPercent": "0", "taxRate": "21"},
		{"name": "Set-up", "quantity": "1", "unitPrice": "100", "discountPercent": "0", "taxRate": "21"},
	}})
	template := client.Post("/word-templates/starter", object{"kind": "proposal"}).RequireStatus(http.StatusCreated).GetObject()

	xml := mergeTemplate(t, client, template, object{"selection": object{"entity": "sale"}})

	assert.Equal(t, 6, strings.Count(xml, "<w:tr>"))
	assert.Regexp(t, `(?s)Sensor<.*25\.03.*Set-up.*151\.29`, xml)
}
