package privacy

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"entente/server/internal/contact"
	"entente/server/internal/database"
	"entente/server/internal/relation"
)

func TestRedactReplacesWholeIdentifiersOnly(t *testing.T) {
	list := listIdentifiers([]contact.Contact{{
		FirstName: "Ann", LastName: "O'Léa", MobilePhone: "+31 6 4817 2935",
		Details: relation.Details{
			Email: "ann@kade.example", Phone: "112", Address: "Markt",
			SocialURLs: database.Map[string]{"linkedin": "https://www.linkedin.com/in/ann/"},
		},
	}})
	expectedByText := map[string]string{
		"ANN O’LÉA's desk":           "[erased]'s desk",
		"O'Lea, Ann":                 "[erased]",
		"Bo O'Lea, Ann Smit":         "Bo O'Lea, Ann Smit",
		"Ann&nbsp;O&#39;Léa":         "[erased]",
		"CV_Ann_O'Léa.pdf":           "CV_[erased].pdf",
		"Joann O'Léa":                "Joann O'Léa",
		"Ann O'Léary":                "Ann O'Léary",
		"Dear Ann":                   "Dear Ann",
		"<ann@kade.example>.":        "<[erased]>.",
		"jo.ann@kade.example":        "jo.ann@kade.example",
		"ann@kade.example.org":       "ann@kade.example.org",
		"+31 (0)6 48172935":          "[erased]",
		"call 06-48 17 29 35":        "call [erased]",
		"order 9648172935":           "order 9648172935",
		"112 at the Markt":           "112 at the Markt",
		"linkedin.com/in/ann":        "[erased]",
		"nl.linkedin.com/in/ann.":    "nl.[erased].",
		"linkedin.com/in/ann.berg":   "linkedin.com/in/ann.berg",
		"linkedin.com/in/ann-de-wit": "linkedin.com/in/ann-de-wit",
	}
	for text, expected := range expectedByText {
		assert.Equal(t, expected, list.redact(text))
	}
}

func TestWebsiteAndCompanyPageAreNoIdentifiers(t *testing.T) {
	urls := database.Map[string]{"website": "https://kade.example", "linkedin": "https://www.linkedin.com/company/kade"}

	assert.Empty(t, listIdentifiers([]contact.Contact{{LastName: "Berg", Details: relation.Details{SocialURLs: urls}}}))
}

func TestNameWithAPlaceholderIsNoIdentifier(t *testing.T) {
	assert.Empty(t, listIdentifiers([]contact.Contact{{FirstName: "Finn", LastName: "-"}, {FirstName: ".", LastName: "Berg"}}))
}
