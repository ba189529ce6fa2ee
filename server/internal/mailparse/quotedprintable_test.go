package mailparse

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestParseIgnoresPaddingAfterSoftLineBreak(t *testing.T) {
	actual := parseLines(t, "From: a@kade.example", "Content-Transfer-Encoding: quoted-printable", "", "Sen= \t", "sors")
	assert.Equal(t, "Sensors", actual.Text)
}

func TestParseKeepsPaddingInPartThatIsNotQuotedPrintable(t *testing.T) {
	actual := parseLines(t, "From: a@kade.example", `Content-Type: multipart/mixed; boundary="b"`, "",
		"--b", "Content-Transfer-Encoding: quoted-printable", "", "Text",
		"--b", `Content-Type: text/plain; name="settings.ini"`, "", "name = ", "size = 2", "--b--")

	assert.Equal(t, "name = \r\nsize = 2", string(actual.Attachments[0].Content))
}
