package feedreader

import (
	"bytes"
	"cmp"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"net/url"
	"regexp"
	"slices"
	"strings"
	"time"

	"github.com/mmcdole/gofeed"
	"golang.org/x/net/html"

	"entente/server/internal/textnorm"
)

const (
	maxTitleLength = 200
	maxTextLength  = 1000
)

var (
	lineElements   = strings.Fields("p br div li tr blockquote h1 h2 h3 h4 h5 h6 figcaption")
	hiddenElements = strings.Fields("script style iframe noscript")
	// markupPattern tells HTML from plain text, both of which RSS puts in a description.
	markupPattern = regexp.MustCompile(`</\w+>|<(?:br|img|p)\b|&#?\w+;`)
)

// Item is one entry of a feed, as plain text.
type Item struct {
	// Key identifies the item within its feed.
	Key   string
	Title string
	Text  string
	// URL is empty or an http(s) URL.
	URL string
	// PublishedAt is zero when the feed gives no date.
	PublishedAt time.Time
}

func isFeed(body []byte) bool {
	feedType := gofeed.DetectFeedType(bytes.NewReader(body))
	return feedType == gofeed.FeedTypeRSS || feedType == gofeed.FeedTypeAtom
}

// parseFeed leaves out items without text and repeats of a key.
func parseFeed(body []byte, feedURL *url.URL) (title string, items []Item, err error) {
	parsed, err := gofeed.NewParser().Parse(bytes.NewReader(body))
	if err != nil {
		return "", nil, fmt.Errorf("parse feed %s: %w", feedURL, err)
	}
	seenKeys := map[string]bool{}
	for _, entry := range parsed.Items {
		item := convertItem(entry, feedURL)
		if item.Title+item.Text != "" && !seenKeys[item.Key] {
			seenKeys[item.Key] = true
			items = append(items, item)
		}
	}
	return convertTitle(parsed.Title), items, nil
}

func convertItem(entry *gofeed.Item, feedURL *url.URL) Item {
	item := Item{
		Title: convertTitle(entry.Title),
		Text:  truncateText(convertToText(cmp.Or(entry.Description, entry.Content, getMediaDescription(entry))), maxTextLength),
		URL:   resolveURL(feedURL, entry.Link),
	}
	if item.Text == item.Title {
		item.Text = ""
	}
	if date := cmp.Or(entry.PublishedParsed, entry.UpdatedParsed); date != nil {
		item.PublishedAt = *date
	}
	hash := sha256.Sum256([]byte(cmp.Or(entry.GUID, entry.Link+"\n"+cmp.Or(item.Title, item.Text))))
	item.Key = hex.EncodeToString(hash[:16])
	return item
}

// getMediaDescription returns the Media RSS description, in which YouTube puts a video's text.
func getMediaDescription(entry *gofeed.Item) string {
	for _, group := range entry.Extensions["media"]["group"] {
		if descriptions := group.Children["description"]; len(descriptions) > 0 {
			return descriptions[0].Value
		}
	}
	return ""
}

func convertTitle(source string) string {
	return truncateText(textnorm.CollapseSpace(convertToText(source)), maxTitleLength)
}

// convertToText returns one line per paragraph of source.
func convertToText(source string) string {
	if markupPattern.MatchString(source) {
		source = removeMarkup(source)
	}
	var lines []string
	for line := range strings.Lines(removeInvalidText(source)) {
		if line = textnorm.CollapseSpace(line); line != "" {
			lines = append(lines, line)
		}
	}
	return strings.Join(lines, "\n")
}

func removeMarkup(source string) string {
	var text strings.Builder
	isHidden := false
	tokenizer := html.NewTokenizer(strings.NewReader(source))
	for tokenizer.Next() != html.ErrorToken {
		switch token := tokenizer.Token(); {
		case token.Type == html.TextToken:
			if !isHidden {
				text.WriteString(strings.ReplaceAll(token.Data, "\n", " "))
			}
		case slices.Contains(hiddenElements, token.Data):
			isHidden = token.Type == html.StartTagToken
		case slices.Contains(lineElements, token.Data):
			text.WriteString("\n")
		}
	}
	return text.String()
}

// removeInvalidText removes what PostgreSQL cannot store as text.
func removeInvalidText(text string) string {
	return strings.ReplaceAll(strings.ToValidUTF8(text, ""), "\x00", "")
}

func truncateText(text string, maxLength int) string {
	characters := []rune(text)
	if len(characters) <= maxLength {
		return text
	}
	return strings.TrimSpace(string(characters[:maxLength-1])) + "…"
}
