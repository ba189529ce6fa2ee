package externallink_test

import (
	"net/http"
	"testing"

	"entente/server/internal/testutil"
)

func buildLink(urlTemplate string) testutil.Object {
	return testutil.Object{"name": "Invoices", "appliesTo": "org", "urlTemplate": urlTemplate}
}

func TestOnlyAdminCreatesLink(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	link := buildLink("http://erp.example:8080/invoices?customer={{regNo}}")

	tenant.Manager.Post("/external-links", link).RequireStatus(http.StatusForbidden)
	tenant.Admin.Post("/external-links", link).RequireStatus(http.StatusCreated)
}

func TestInvalidTemplateIsRefused(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	for name, urlTemplate := range map[string]string{
		"script scheme":           "javascript:alert(1)",
		"file scheme":             "file:///etc/hosts",
		"token as the whole link": "{{website}}",
		"token in the host":       "https://{{name}}.example/",
		"user name":               "https://erp.example@other.example/",
		"field of another type":   "https://erp.example/{{lastName}}",
		"unclosed token":          "https://erp.example/{{name",
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			tenant.Admin.ForTest(t).Post("/external-links", buildLink(urlTemplate)).RequireFieldError("urlTemplate")
		})
	}
}
