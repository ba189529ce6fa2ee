package feedreader

import (
	"bytes"
	"net/url"
	"slices"
	"strings"

	"golang.org/x/net/html"

	"entente/server/internal/socialprofile"
	"entente/server/internal/textnorm"
)

const maxURLLength = 2000

var (
	feedTypes = []string{"application/rss+xml", "application/atom+xml"}
	// networksWithFeeds are the only networks that the server contacts.
	networksWithFeeds = []string{
		socialprofile.Website, socialprofile.Mastodon, socialprofile.Bluesky, socialprofile.YouTube, socialprofile.GitHub,
	}
)

// PublishesFeeds reports whether a link to network can be followed.
func PublishesFeeds(network string) bool {
	return slices.Contains(networksWithFeeds, network)
}

// GetFeedURL returns the feed of a profile where its address follows from the profile's, and
// otherwise the link's own URL. The page of a YouTube handle links to its feed.
func GetFeedURL(link socialprofile.Link) string {
	switch {
	case link.Handle == "":
		return link.URL
	case link.Network == socialprofile.Mastodon:
		return link.URL + ".rss"
	case link.Network == socialprofile.Bluesky:
		return link.URL + "/rss"
	case link.Network == socialprofile.GitHub:
		return link.URL + ".atom"
	case link.Network == socialprofile.YouTube && strings.Contains(link.URL, "/channel/"):
		return "https://www.youtube.com/feeds/videos.xml?channel_id=" + link.Handle
	default:
		return link.URL
	}
}

// findFeedLink returns the first feed that page announces in a <link> element, or "".
func findFeedLink(page []byte, pageURL *url.URL) string {
	tokenizer := html.NewTokenizer(bytes.NewReader(page))
	for tokenizer.Next() != html.ErrorToken {
		token := tokenizer.Token()
		if token.Data != "link" {
			continue
		}
		attributes := map[string]string{}
		for _, attribute := range token.Attr {
			attributes[attribute.Key] = attribute.Val
		}
		isAlternate := slices.Contains(strings.Fields(strings.ToLower(attributes["rel"])), "alternate")
		if isAlternate && slices.Contains(feedTypes, strings.ToLower(attributes["type"])) {
			return resolveURL(pageURL, attributes["href"])
		}
	}
	return ""
}

// resolveURL returns reference as an absolute http(s) URL, or "".
func resolveURL(base *url.URL, reference string) string {
	reference = strings.TrimSpace(removeInvalidText(reference))
	resolved, err := base.Parse(reference)
	if err != nil || reference == "" || resolved.Host == "" {
		return ""
	}
	if address, isValid := textnorm.NormalizeURL(resolved.String()); isValid && len(address) <= maxURLLength {
		return address
	}
	return ""
}
