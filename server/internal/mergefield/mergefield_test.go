package mergefield_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/mergefield"
)

func TestFillLineKeepsPunctuationPlain(t *testing.T) {
	actual := mergefield.FillLine("Offer for {{organization}}", mergefield.Values{"organization": "O'Dell & Zn"})
	assert.Equal(t, "Offer for O'Dell & Zn", actual)
}

func TestFillLineRemovesLineBreaks(t *testing.T) {
	actual := mergefield.FillLine("For {{organization}}", mergefield.Values{"organization": "Kade\r\nBcc: x@y.example"})
	assert.Equal(t, "For Kade Bcc: x@y.example", actual)
}

func TestFillTextKeepsLineBreaksAndPunctuation(t *testing.T) {
	actual := mergefield.FillText("{{organization}}", mergefield.Values{"organization": "O'Dell\n& Zn"})
	assert.Equal(t, "O'Dell\n& Zn", actual)
}

func TestFillHTMLEscapesValues(t *testing.T) {
	actual := mergefield.FillHTML("<p>{{organization}}</p>", mergefield.Values{"organization": "O'Dell\n& <Zn>"})
	assert.Equal(t, "<p>O&#39;Dell<br>&amp; &lt;Zn&gt;</p>", actual)
}

func TestFillHTMLDoesNotEscapeFallbackTwice(t *testing.T) {
	assert.Equal(t, "you &amp; yours", mergefield.FillHTML("{{firstName|you &amp; yours}}", nil))
}

func TestFillTextUsesFallbackForBlankValue(t *testing.T) {
	actual := mergefield.FillText("Hi {{ firstName | there }}", mergefield.Values{"firstName": " "})
	assert.Equal(t, "Hi there", actual)
}

func TestFillTextDoesNotExpandTokensInValues(t *testing.T) {
	actual := mergefield.FillText("{{firstName}}", mergefield.Values{"firstName": "{{email}}", "email": "a@b.example"})
	assert.Equal(t, "{{email}}", actual)
}

func TestFindUnknownNamesListsEachNameOnce(t *testing.T) {
	actual := mergefield.FindUnknownNames("{{firstName}} {{nickname}} {{nickname|x}} {{LastName}}")
	assert.Equal(t, []string{"nickname", "LastName"}, actual)
}

func TestFindEmptyNamesIgnoresTokensWithFallback(t *testing.T) {
	actual := mergefield.FindEmptyNames("{{firstName|there}} {{city}} {{lastName}}", mergefield.Values{"lastName": "Berg"})
	assert.Equal(t, []string{"city"}, actual)
}

func TestFormatAddress(t *testing.T) {
	testCases := map[string]struct {
		address  mergefield.Address
		expected string
	}{
		"home country is omitted": {
			mergefield.Address{Street: "Kade 1", Postcode: "2611 AB", City: "Delft", Country: "NL"},
			"Kade 1\n2611 AB Delft",
		},
		"GB puts the postcode last": {
			mergefield.Address{Street: "1 Quay St", Postcode: "LS1 4AP", City: "Leeds", Country: "GB"},
			"1 Quay St\nLeeds\nLS1 4AP\nUnited Kingdom",
		},
		"US has city, state and ZIP on one line": {
			mergefield.Address{Street: "1 Main St", Postcode: "97201", City: "Portland", Region: "OR", Country: "US"},
			"1 Main St\nPortland, OR 97201\nUnited States",
		},
		"empty address has no lines": {mergefield.Address{}, ""},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, mergefield.FormatAddress(testCase.address, "NL"))
		})
	}
}

// The app's tests compare its own list with the same file.
func TestFieldsMatchTheListOfTheApp(t *testing.T) {
	content, err := os.ReadFile("testdata/fields.json")
	require.NoError(t, err)
	var expected []mergefield.Field
	require.NoError(t, json.Unmarshal(content, &expected))
	assert.Equal(t, expected, mergefield.Fields)
}
