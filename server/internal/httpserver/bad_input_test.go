package httpserver_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/principal"
	"entente/server/internal/testutil"
)

// No value here is a host name or a port number, so no route connects anywhere because of one.
var badJSONValues = map[string]json.RawMessage{
	"null":           json.RawMessage(`null`),
	"boolean":        json.RawMessage(`true`),
	"object":         json.RawMessage(`{"a b": {}}`),
	"blank text":     json.RawMessage(`" "`),
	"NUL":            json.RawMessage(`"a\u0000 b"`),
	"lone surrogate": json.RawMessage(`"a \ud800"`),
	"long text":      json.RawMessage(`"` + strings.Repeat("a ", 15_000) + `"`),
	"year zero":      json.RawMessage(`"0000-01-01T00:00:00+14:00"`),
	"negative":       json.RawMessage(`-1`),
	"huge number":    json.RawMessage(`99999999999999999999`),
	"list of null":   json.RawMessage(`[null]`),
	"deep nesting":   json.RawMessage(strings.Repeat("[", 2000) + strings.Repeat("]", 2000)),
}

// badTexts go into parameters, form fields, file names and files.
var badTexts = []string{
	"", "a\x00 b", "\xff\xfe", "-1", "99999999999999999999", "0000-00-00", "0000-01-01", "9999-12-31", strings.Repeat("a ", 2500),
}

func TestNoBadInputCausesAServerError(t *testing.T) {
	t.Parallel()
	// Writes of one tenant run one at a time, so the routes are divided among several.
	const routesPerTenant = 40
	for operations := range slices.Chunk(listOperations(t), routesPerTenant) {
		t.Run("from "+operations[0].String(), func(t *testing.T) {
			t.Parallel()
			f := createFixtures(t, "Own")
			for _, each := range operations {
				t.Run(each.String(), func(t *testing.T) { f.withNewRecords(t).tryBadInput(each) })
			}
		})
	}
}

type badInputCheck struct {
	*fixtures
	valid *request
}

func (f *fixtures) tryBadInput(target operation) {
	// A new user has used up no rate limit.
	f.owner = f.AddUser(principal.RoleAdmin, f.marker).ForTest(f.t)
	check := badInputCheck{fixtures: f, valid: f.buildRequest(target)}
	check.tryParameters()
	switch {
	case target.isUpload():
		check.tryForms()
	case target.getBodySchema() != nil:
		check.tryBodies()
	}
}

func (c badInputCheck) tryParameters() {
	for _, reference := range c.valid.Parameters {
		for _, text := range badTexts {
			name := reference.Value.Name
			c.assertNoServerError(c.valid.withParameter(name, text).send(c.owner), fmt.Sprintf("%s=%.20q", name, text))
		}
	}
}

// tryBodies sends every value that a field's schema lets through to the handler. A value that the
// schema refuses is sent once per type and format, since all those take one path through validation.
func (c badInputCheck) tryBodies() {
	isRefusalTried := map[string]bool{}
	for _, each := range c.listFields(c.valid.getBodySchema(), c.valid.body) {
		for valueName, value := range badJSONValues {
			var decoded any
			require.NoError(c.t, json.Unmarshal(value, &decoded))
			if !each.schema.IsMatching(decoded) {
				refusal := fmt.Sprint(valueName, each.schema.Type.Slice(), each.schema.Format)
				if isRefusalTried[refusal] {
					continue
				}
				isRefusalTried[refusal] = true
			}
			c.assertNoServerError(c.valid.withBody(each.buildBody(value)).send(c.owner), each.path+" = "+valueName)
		}
	}
}

func (c badInputCheck) tryForms() {
	for _, text := range badTexts {
		for _, each := range c.listFields(c.valid.getBodySchema(), c.valid.body) {
			c.assertNoServerError(c.valid.withBody(each.buildBody(text)).send(c.owner), fmt.Sprintf("%s = %.20q", each.path, text))
		}
		withBadName, withBadFile := *c.valid, *c.valid
		withBadName.fileName, withBadFile.file = text+c.valid.fileName, []byte(text)
		c.assertNoServerError(withBadName.send(c.owner), fmt.Sprintf("file name %.20q", text))
		c.assertNoServerError(withBadFile.send(c.owner), fmt.Sprintf("file %.20q", text))
	}

	truncatedFile := *c.valid
	truncatedFile.file = c.valid.file[:len(c.valid.file)/2]
	c.assertNoServerError(truncatedFile.send(c.owner), "half of the file")

	const filePart = "--b\r\nContent-Disposition: form-data; name=\"file\"; filename=\"a\"\r\n\r\nText"
	for _, body := range []string{"", "--b--", "--b\r\nno header\r\n\r\n", filePart} {
		response := c.owner.Send(c.valid.method, c.valid.getPath(), formMediaType+"; boundary=b", []byte(body))
		c.assertNoServerError(response, fmt.Sprintf("form %q", body))
	}
}

func (c badInputCheck) assertNoServerError(response *testutil.Response, input string) {
	assert.Less(c.t, response.Status, http.StatusInternalServerError, input)
}
