package httpserver_test

import (
	"encoding/json"
	"net/http"
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/principal"
	"entente/server/internal/testutil"
)

const accessMatrixPath = "testdata/access_matrix.txt"

// matrixRoles lists the columns of the access matrix.
var matrixRoles = []principal.Role{principal.RoleAdmin, principal.RoleManager, principal.RoleSales, principal.RoleMarketing}

type outcome int

const (
	allowed outcome = iota + 1
	forbidden
	hidden
)

// outcomesByPermission gives the meaning of a cell of the access matrix.
var outcomesByPermission = map[string]struct{ own, colleague outcome }{
	"any":     {allowed, allowed},
	"own":     {allowed, forbidden},
	"private": {allowed, hidden},
	"no":      {forbidden, forbidden},
	"public":  {},
}

// accessRule is a row of the access matrix.
type accessRule struct {
	operation
	// variant is empty, or a field or path parameter to set: "name" or "name=value".
	variant     string
	permissions []string
}

func loadAccessMatrix(t *testing.T) []accessRule {
	t.Helper()
	content, err := os.ReadFile(accessMatrixPath)
	require.NoError(t, err)
	var rules []accessRule
	for line := range strings.Lines(string(content)) {
		words := strings.Fields(line)
		if len(words) == 0 || words[0] == "#" {
			continue
		}
		permissionIndex := len(words) - len(matrixRoles)
		require.Contains(t, []int{2, 3}, permissionIndex, "row %q", line)
		for _, permission := range words[permissionIndex:] {
			require.Contains(t, outcomesByPermission, permission, "row %q", line)
		}
		rules = append(rules, accessRule{
			operation:   findOperation(t, words[0]+" "+words[1]),
			variant:     strings.Join(words[2:permissionIndex], ""),
			permissions: words[permissionIndex:],
		})
	}
	return rules
}

func TestAccessMatrixListsEveryRoute(t *testing.T) {
	t.Parallel()
	rules := loadAccessMatrix(t)
	for _, each := range listOperations(t) {
		index := slices.IndexFunc(rules, func(rule accessRule) bool { return rule.Operation == each.Operation })
		if assert.NotEqual(t, -1, index, "add a row for %s to %s", each, accessMatrixPath) {
			assert.Equal(t, rules[index].permissions[0] == "public", each.isPublic(), "whether %s is public", each)
		}
	}
}

func TestEveryRoleHasTheAccessInTheMatrix(t *testing.T) {
	t.Parallel()
	rules := slices.DeleteFunc(loadAccessMatrix(t), accessRule.isPublic)
	for column, role := range matrixRoles {
		t.Run(string(role)+" on own records", func(t *testing.T) {
			t.Parallel()
			f := createFixtures(t, "Own")
			cases := f.prepareAccessCases(rules, func(rule accessRule) outcome { return outcomesByPermission[rule.permissions[column]].own })
			// The records and the access token date from when the owner was an admin.
			f.Admin.UpdateRecord("users", f.Admin.GetRecord("users", f.owner.GetUserID()), object{"role": role})
			f.runAccessCases(f.owner, cases)
		})
		t.Run(string(role)+" on a colleague's records", func(t *testing.T) {
			t.Parallel()
			f := createFixtures(t, "Colleague")
			cases := f.prepareAccessCases(rules, func(rule accessRule) outcome { return outcomesByPermission[rule.permissions[column]].colleague })
			f.runAccessCases(f.AddUser(role, "Caller"), cases)
		})
	}
}

type accessCase struct {
	*request
	name     string
	expected outcome
	// hiddenID is the id that the response must not hold if expected is hidden.
	hiddenID string
}

// prepareAccessCases gives new records to each request that is expected to change some.
func (f *fixtures) prepareAccessCases(rules []accessRule, getOutcome func(accessRule) outcome) []accessCase {
	cases := make([]accessCase, len(rules))
	for index, rule := range rules {
		source := f
		if rule.method != http.MethodGet {
			source = f.withNewRecords(f.t)
		}
		cases[index] = accessCase{request: source.buildVariant(rule), name: rule.String() + " " + rule.variant, expected: getOutcome(rule)}
		if cases[index].expected == hidden {
			cases[index].hiddenID = source.getPathID(rule.getCollection())
		}
	}
	return cases
}

func (f *fixtures) buildVariant(rule accessRule) *request {
	built := f.buildRequest(rule.operation)
	name, text, hasValue := strings.Cut(rule.variant, "=")
	switch {
	case name == "":
	case built.pathValues[name] != "":
		built.pathValues[name] = text
	case name == "id":
		built.setFields(object{name: f.getPathID(rule.getCollection())})
	case !hasValue:
		built.setFields(object{name: f.withNewRecords(f.t).buildValue(name, rule.getBodySchema().Properties[name].Value)})
	case json.Valid([]byte(text)):
		built.setFields(object{name: json.RawMessage(text)})
	default:
		built.setFields(object{name: text})
	}
	return built
}

// runAccessCases sends the requests that must be refused first, so that no job changes a row meanwhile.
func (f *fixtures) runAccessCases(caller *testutil.Client, cases []accessCase) {
	snapshot := f.takeSnapshot()
	for _, each := range cases {
		if each.expected != allowed {
			each.check(f.t, each.send(caller))
		}
	}
	assert.Empty(f.t, findChangedRows(snapshot, f.takeSnapshot()), "rows that refused requests changed")

	for _, each := range cases {
		if each.expected == allowed {
			each.check(f.t, each.send(caller))
		}
	}
}

func (c accessCase) check(t *testing.T, response *testutil.Response) {
	t.Helper()
	isExpected, description := false, ""
	switch c.expected {
	case allowed:
		isExpected, description = response.Status < http.StatusMultipleChoices || response.Status == c.toleratedStatus, "allowed"
	case forbidden:
		isExpected, description = response.Status == http.StatusForbidden, "forbidden"
	case hidden:
		// A repeatable DELETE may report success.
		isMissing := c.pathValues["id"] == "" || response.Status == http.StatusNotFound || response.Status == http.StatusNoContent
		isExpected, description = isMissing && !strings.Contains(string(response.Body), c.hiddenID), "hidden"
	}
	if !isExpected {
		t.Errorf("%s must be %s, but answered %d %.300s", c.name, description, response.Status, response.Body)
	}
}
