package document_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/document"
	"entente/server/internal/testutil"
)

func TestUploadReturnsTheDocument(t *testing.T) {
	t.Parallel()
	tenant := createFixture(t)

	actual := tenant.createDocument("contract.pdf", "%PDF-1.4")

	assert.Subset(t, actual, testutil.Object{
		"title": "Contract", "category": "Legal", "fileName": "contract.pdf", "mimeType": "application/pdf",
		"sizeBytes": 8.0, "version": 1.0, "uploadedBy": tenant.Sales.GetUserID(),
	})
}

func TestUploadWithoutATitleUsesTheFileName(t *testing.T) {
	t.Parallel()
	tenant := createFixture(t)
	delete(tenant.fields, "title")

	assert.Equal(t, "notes.txt", tenant.createDocument("notes.txt", "text")["title"])
}

func TestStorageNameIsGenerated(t *testing.T) {
	t.Parallel()
	tenant := createFixture(t)

	actual := tenant.createDocument(`..\reports/../contract.pdf`, "text")

	assert.Equal(t, "contract.pdf", actual["fileName"])
	assert.NoError(t, uuid.Validate(tenant.listStoredFileNames(t)[0]))
}

func TestUploadOfTheMaximumSizeSucceeds(t *testing.T) {
	t.Parallel()

	createFixture(t).upload("large.bin", strings.Repeat("x", document.MaxSizeBytes)).RequireStatus(http.StatusCreated)
}

func TestUploadAboveTheMaximumSizeStoresNothing(t *testing.T) {
	t.Parallel()
	tenant := createFixture(t)

	actual := tenant.upload("large.bin", strings.Repeat("x", document.MaxSizeBytes+1))

	assert.Equal(t, "This file is larger than 25 MB.", actual.RequireStatus(http.StatusRequestEntityTooLarge).GetObject()["message"])
	assert.Empty(t, tenant.listStoredFileNames(t))
}

func TestEmptyFileIsRefused(t *testing.T) {
	t.Parallel()

	createFixture(t).upload("empty.txt", "").RequireFieldError("file")
}

func TestRefusedUploadLeavesNoFile(t *testing.T) {
	t.Parallel()
	tenant := createFixture(t)
	tenant.fields["title"] = strings.Repeat("x", 201)

	tenant.upload("notes.txt", "text").RequireFieldError("title")

	assert.Empty(t, tenant.listStoredFileNames(t))
}

func TestUploadRefusesARecordOfAnotherTenant(t *testing.T) {
	t.Parallel()
	tenant := createFixture(t)
	tenant.fields = createFixture(t).fields

	tenant.upload("notes.txt", "text").RequireFieldError("linkedId")
}

func TestUploadRefusesALinkThatOnlyTheServerMakes(t *testing.T) {
	t.Parallel()
	tenant := createFixture(t)
	tenant.fields["linkedType"] = "correspondence"

	tenant.upload("notes.txt", "text").RequireFieldError("linkedType")
}

func TestRepeatedUploadWithOneIDCreatesOneDocument(t *testing.T) {
	t.Parallel()
	tenant := createFixture(t)
	tenant.fields["id"] = uuid.NewString()
	tenant.createDocument("notes.txt", "text")

	tenant.createDocument("notes.txt", "text")

	assert.Len(t, tenant.Sales.ListRecords("documents"), 1)
	assert.Len(t, tenant.listStoredFileNames(t), 1)
}

func uploadVersion(client *testutil.Client, created testutil.Object, content string) testutil.Object {
	return client.Upload("/documents/"+created.GetID()+"/versions", nil, "second.txt", []byte(content)).
		RequireStatus(http.StatusCreated).GetObject()
}

func TestNewVersionKeepsTheEarlierOne(t *testing.T) {
	t.Parallel()
	tenant := createFixture(t)
	created := tenant.createDocument("first.txt", "first")

	updated := uploadVersion(tenant.Marketing, created, "second")

	require.Equal(t, []string{"first.txt"}, testutil.PluckStrings(updated.GetObjects("previousVersions"), "fileName"))
	assert.Equal(t, "second", string(fetchURL(t, getDownloadURL(tenant.Sales, created, "")).Body))
	assert.Equal(t, "first", string(fetchURL(t, getDownloadURL(tenant.Sales, created, "?version=1")).Body))
}

func TestRepeatedVersionUploadWithOneKeyAddsOneVersion(t *testing.T) {
	t.Parallel()
	tenant := createFixture(t)
	created := tenant.createDocument("first.txt", "first")
	client := tenant.Sales.WithHeader("Idempotency-Key", uuid.NewString())
	uploadVersion(client, created, "second")

	actual := uploadVersion(client, created, "second")

	assert.EqualValues(t, 2, actual["version"])
	assert.Len(t, tenant.listStoredFileNames(t), 2)
}

func TestRenameDoesNotConflictWithANewVersion(t *testing.T) {
	t.Parallel()
	tenant := createFixture(t)
	created := tenant.createDocument("first.txt", "first")
	uploadVersion(tenant.Manager, created, "second")

	actual := tenant.Sales.UpdateRecord("documents", created, testutil.Object{"title": "Signed contract"})

	assert.Subset(t, actual, testutil.Object{"title": "Signed contract", "version": 2.0})
}

func TestOnlyTheUploaderOrAnAdminDeletes(t *testing.T) {
	t.Parallel()
	tenant := createFixture(t)
	path := "/documents/" + tenant.createDocument("notes.txt", "text").GetID()

	tenant.Manager.Delete(path).RequireStatus(http.StatusForbidden)
	tenant.Admin.Delete(path).RequireStatus(http.StatusNoContent)
}
