package mailer

import (
	_ "embed"
	"fmt"
	"html/template"
	"net/url"
	"strings"
)

//go:embed notice.html
var noticeSource string

var noticeTemplate = template.Must(template.New("notice").Parse(noticeSource))

// Notice is a mail that Entente itself writes to a user, such as a sign-in code or a digest.
type Notice struct {
	To         Address
	Subject    string
	Heading    string
	Paragraphs []string
	// Code is shown large, for the user to type into the app.
	Code     string
	Link     *NoticeLink
	Sections []NoticeSection
	Footer   string
}

// NoticeSection is a titled list in a Notice.
type NoticeSection struct {
	Title string
	Items []string
}

// NoticeLink is a button that opens the app.
type NoticeLink struct {
	Title string
	URL   template.URL
}

// BuildAppLink returns a link to path in the app, with parameters as its query.
func BuildAppLink(title, path string, parameters map[string]string) *NoticeLink {
	query := url.Values{}
	for name, value := range parameters {
		query.Set(name, value)
	}
	link := url.URL{Scheme: "entente", Host: path, RawQuery: query.Encode()}
	// html/template drops unknown schemes unless the URL is marked as trusted.
	return &NoticeLink{Title: title, URL: template.URL(link.String())} //nolint:gosec // Every part is escaped.
}

// BuildNotice renders a notice as a message with a text and an HTML body.
func BuildNotice(notice Notice) (Message, error) {
	var html strings.Builder
	if err := noticeTemplate.Execute(&html, notice); err != nil {
		return Message{}, fmt.Errorf("render notice: %w", err)
	}

	blocks := append([]string{notice.Heading}, notice.Paragraphs...)
	if notice.Code != "" {
		blocks = append(blocks, notice.Code)
	}
	if notice.Link != nil {
		blocks = append(blocks, notice.Link.Title+": "+string(notice.Link.URL))
	}
	for _, section := range notice.Sections {
		blocks = append(blocks, section.Title+"\n- "+strings.Join(section.Items, "\n- "))
	}
	blocks = append(blocks, notice.Footer)

	return Message{
		To:       []Address{notice.To},
		Subject:  notice.Subject,
		TextBody: strings.Join(blocks, "\n\n") + "\n",
		HTMLBody: html.String(),
		Headers:  map[string]string{"Auto-Submitted": "auto-generated"},
	}, nil
}
