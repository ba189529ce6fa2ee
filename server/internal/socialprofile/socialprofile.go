// Package socialprofile recognizes links to social networks and gives each profile one canonical
// URL. It has no database access and contacts no site.
package socialprofile

import (
	"fmt"
	"maps"
	"net/url"
	"regexp"
	"slices"
	"strings"

	"golang.org/x/text/unicode/norm"

	"entente/server/internal/textnorm"
)

var (
	mastodonHandlePattern    = regexp.MustCompile(`^@(\w+)@([\w-]+(?:\.[\w-]+)+)$`)
	phoneNumberPattern       = regexp.MustCompile(`^(?:\+|00)[\d\s().-]+$`)
	trackingParameterPattern = regexp.MustCompile(`^(?:utm_\w+|fbclid|gclid|igsh|igshid|mibextid)=`)
)

// Link is a recognized address.
type Link struct {
	Network string
	// URL is equal for every spelling of one profile.
	URL string
	// Handle is empty for a page that is not a profile, such as a video or a website.
	Handle string
}

// Parse recognizes a web address, with or without its scheme, or a Mastodon handle such as
// @name@server. isValid is false for anything else, including every scheme but http and https.
func Parse(text string) (link Link, isValid bool) {
	text = mastodonHandlePattern.ReplaceAllString(strings.TrimSpace(text), "https://$2/@$1")
	address, isValid := textnorm.NormalizeURL(text)
	parsed, err := url.Parse(address)
	if !isValid || err != nil || !strings.Contains(parsed.Hostname(), ".") {
		return Link{}, false
	}
	parsed.Host = strings.ToLower(parsed.Host)

	for _, candidate := range networks {
		if isInDomains(parsed.Hostname(), candidate.domains) {
			return candidate.parse(parsed), true
		}
	}
	if link, isMastodon := parseMastodon(parsed); isMastodon {
		return link, true
	}
	return Link{Network: Website, URL: formatPageURL(parsed)}, true
}

// ParseOnNetwork is Parse for a text that may also be a handle on networkName.
func ParseOnNetwork(networkName, text string) (link Link, isValid bool) {
	text = strings.TrimSpace(text)
	index := slices.IndexFunc(networks, func(candidate network) bool { return candidate.name == networkName })
	if index < 0 || strings.ContainsAny(text, "/:") || mastodonHandlePattern.MatchString(text) {
		return Parse(text)
	}
	handle := strings.TrimPrefix(text, "@")
	if phoneNumberPattern.MatchString(handle) {
		handle = "+" + strings.TrimPrefix(textnorm.ExtractDigits(strings.Replace(handle, "(0)", "", 1)), "00")
	}
	if networkName == Bluesky && handle != "" && !strings.Contains(handle, ".") {
		handle += ".bsky.social"
	}
	if link, isValid = Parse(networks[index].handlePrefix + handle); !isValid || link.Handle == "" {
		return Link{}, false
	}
	return link, true
}

// NormalizeAll returns urls with canonical values, without blanks and repeats. A link to a known
// network moves to that network's key, and a second one to a numbered key such as "x-2".
func NormalizeAll(urls map[string]string) (normalized map[string]string, isValid bool) {
	normalized = map[string]string{}
	var misfiled []Link
	for _, key := range slices.Sorted(maps.Keys(urls)) {
		if strings.TrimSpace(urls[key]) == "" {
			continue
		}
		link, isValid := ParseOnNetwork(key, urls[key])
		switch {
		case !isValid:
			return nil, false
		case link.Network != Website && link.Network != key:
			misfiled = append(misfiled, link)
		case !containsURL(normalized, link.URL):
			normalized[key] = link.URL
		}
	}
	for _, link := range misfiled {
		Add(normalized, link)
	}
	return normalized, true
}

// Add stores link in urls under the first free key of its network, unless urls has it already.
func Add(urls map[string]string, link Link) {
	if containsURL(urls, link.URL) {
		return
	}
	key := link.Network
	for number := 2; urls[key] != ""; number++ {
		key = fmt.Sprintf("%s-%d", link.Network, number)
	}
	urls[key] = link.URL
}

// IsPersonal reports whether the link identifies one person, unlike a page that colleagues share.
func (l Link) IsPersonal() bool {
	return l.Handle != "" && !strings.Contains(l.URL, "/company/") && !strings.Contains(l.URL, "/school/") &&
		!strings.Contains(l.URL, "/pages/")
}

func containsURL(urls map[string]string, address string) bool {
	return slices.Contains(slices.Collect(maps.Values(urls)), address)
}

func (n network) parse(parsed *url.URL) Link {
	target := norm.NFC.String(parsed.Path) + "?" + parsed.RawQuery
	for _, candidate := range n.rules {
		match := candidate.pattern.FindStringSubmatch(target)
		if match == nil || slices.Contains(n.reservedPaths, strings.ToLower(match[1])) {
			continue
		}
		handle := match[1]
		if !candidate.keepsCase {
			handle = strings.ToLower(handle)
		}
		return Link{Network: n.name, URL: candidate.prefix + url.PathEscape(handle), Handle: handle}
	}
	return Link{Network: n.name, URL: formatPageURL(parsed)}
}

func parseMastodon(parsed *url.URL) (link Link, isMastodon bool) {
	match := mastodonPathPattern.FindStringSubmatch(strings.ToLower(parsed.Path))
	if match == nil || isInDomains(parsed.Hostname(), nonMastodonDomains) {
		return Link{}, false
	}
	name, host, scheme := match[1], parsed.Host, "https"
	if match[2] != "" {
		host = match[2]
	} else if parsed.Port() != "" {
		// A port serves one scheme.
		scheme = parsed.Scheme
	}
	return Link{Network: Mastodon, URL: scheme + "://" + host + "/@" + name, Handle: name + "@" + host}, true
}

// formatPageURL leaves out the fragment, tracking parameters and the slash of an empty path.
func formatPageURL(parsed *url.URL) string {
	address := parsed.Scheme + "://" + parsed.Host
	if parsed.Path != "/" {
		address += parsed.EscapedPath()
	}
	parameters := slices.DeleteFunc(strings.Split(parsed.RawQuery, "&"), trackingParameterPattern.MatchString)
	if query := strings.Join(parameters, "&"); query != "" {
		address += "?" + query
	}
	return address
}

func isInDomains(host string, domains []string) bool {
	return slices.ContainsFunc(domains, func(domain string) bool {
		return host == domain || strings.HasSuffix(host, "."+domain)
	})
}
