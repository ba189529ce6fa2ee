package mailparse

import (
	"encoding/base64"
	"html"
	"net/url"
	"regexp"
	"slices"
	"strings"

	"github.com/microcosm-cc/bluemonday"
)

const (
	maxInlineImageBytes = 2 << 20
	// remoteSourceAttribute replaces src on a remote image until the reader asks to load it.
	remoteSourceAttribute = "data-remote-src"
)

var (
	htmlPolicy = newHTMLPolicy()
	// sourcePattern relies on bluemonday's output: attributes are double-quoted, and quotes in
	// text and in values are escaped.
	sourcePattern    = regexp.MustCompile(` src="([^"]*)"`)
	inlineImageTypes = []string{"image/png", "image/jpeg", "image/gif", "image/webp"}
)

func newHTMLPolicy() *bluemonday.Policy {
	policy := bluemonday.NewPolicy()
	policy.RequireParseableURLs(true)
	policy.AllowURLSchemes("http", "https", "mailto", "tel", "cid")
	policy.AllowDataURIImages()
	policy.AllowElements(
		"b", "strong", "i", "em", "u", "s", "strike", "del", "ins", "sub", "sup", "small", "big", "span", "font",
		"p", "div", "br", "hr", "pre", "code", "blockquote", "center", "h1", "h2", "h3", "h4", "h5", "h6",
		"ul", "ol", "li", "dl", "dt", "dd", "table", "caption", "thead", "tbody", "tfoot", "tr", "th", "td",
	)
	policy.AllowAttrs("href").OnElements("a")
	policy.AllowAttrs("src", "alt").OnElements("img")
	policy.AllowAttrs(
		"align", "valign", "width", "height", "bgcolor", "color", "face", "size", "dir",
		"border", "cellpadding", "cellspacing", "colspan", "rowspan",
	).Matching(regexp.MustCompile(`^[\w#%., -]*$`)).Globally()
	// The only functions allowed are colours, so a style cannot load a URL.
	policy.AllowStyles(
		"color", "background", "background-color", "font-family", "font-size", "font-style", "font-weight", "line-height",
		"text-align", "text-decoration", "vertical-align", "white-space", "display", "width", "max-width", "height",
		"margin", "margin-top", "margin-right", "margin-bottom", "margin-left",
		"padding", "padding-top", "padding-right", "padding-bottom", "padding-left",
		"border", "border-top", "border-right", "border-bottom", "border-left", "border-radius", "border-collapse",
	).Matching(regexp.MustCompile(`^(?:[\w#%.,'" -]|rgba?\([\d%., ]*\))*$`)).Globally()
	return policy
}

// SanitizeHTML removes scripts, forms, frames, event handlers and styles that load a URL.
func SanitizeHTML(source string) string {
	return htmlPolicy.Sanitize(source)
}

// DisplayHTML is a body that loads nothing from the network.
type DisplayHTML struct {
	Source          string
	HasRemoteImages bool
}

// PrepareDisplayHTML sanitizes the message's HTML, embeds its attached images as data URLs, and
// renames the src of remote images to data-remote-src.
func PrepareDisplayHTML(message *Message) DisplayHTML {
	var display DisplayHTML
	remainingBytes := maxInlineImageBytes
	display.Source = sourcePattern.ReplaceAllStringFunc(SanitizeHTML(message.HTML), func(attribute string) string {
		value := sourcePattern.FindStringSubmatch(attribute)[1]
		switch scheme, reference, _ := strings.Cut(html.UnescapeString(value), ":"); scheme {
		case "data":
			return attribute
		case "http", "https":
			display.HasRemoteImages = true
			return " " + remoteSourceAttribute + `="` + value + `"`
		default:
			image := findInlineImage(message.Attachments, reference)
			if image == nil || len(image.Content) > remainingBytes {
				return ""
			}
			remainingBytes -= len(image.Content)
			return ` src="data:` + image.ContentType + ";base64," + base64.StdEncoding.EncodeToString(image.Content) + `"`
		}
	})
	return display
}

func findInlineImage(attachments []Attachment, reference string) *Attachment {
	contentID, err := url.PathUnescape(reference)
	if err != nil {
		return nil
	}
	for index, attachment := range attachments {
		if attachment.ContentID == contentID && slices.Contains(inlineImageTypes, attachment.ContentType) {
			return &attachments[index]
		}
	}
	return nil
}

// IsInline reports whether the message's HTML shows attachment as an image.
func (message *Message) IsInline(attachment Attachment) bool {
	return attachment.ContentID != "" && strings.Contains(message.HTML, "cid:"+attachment.ContentID)
}

// RestoreRemoteImages undoes the renaming of PrepareDisplayHTML, for quoting in outgoing mail.
func RestoreRemoteImages(source string) string {
	return strings.ReplaceAll(source, " "+remoteSourceAttribute+`="`, ` src="`)
}

// RemoveParagraphMargins prepares HTML from the app's editor for sending. The editor writes each
// line as a paragraph and shows it without margins, so mail programs have to do the same.
func RemoveParagraphMargins(source string) string {
	return strings.ReplaceAll(source, "<p>", `<p style="margin: 0">`)
}
