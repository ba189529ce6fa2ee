// Package feedreader finds, downloads and parses RSS and Atom feeds. It has no database access.
package feedreader

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"mime"
	"net/http"
	"net/netip"
	"net/url"
	"regexp"
	"time"
	"unicode/utf8"

	"entente/server/internal/safedial"
	"entente/server/internal/textdecode"
)

// The limits of one Read.
const (
	DefaultTimeout   = 20 * time.Second
	MaxBodyBytes     = 5 << 20
	MaxRedirectCount = 5
	maxHeaderBytes   = 64 << 10
)

const (
	userAgent   = "Entente feed reader"
	acceptTypes = "application/rss+xml, application/atom+xml, application/xml;q=0.9, text/html;q=0.8, */*;q=0.1"
)

var (
	errTooManyRedirects        = errors.New("redirect count exceeds MaxRedirectCount")
	encodingDeclarationPattern = regexp.MustCompile(`^\s*<\?xml[^>]*\sencoding\s*=`)
)

// Source is an address with the validators of its last response.
type Source struct {
	URL          string
	ETag         string
	LastModified string
}

// Result is what a Read found.
type Result struct {
	// Source is what to pass to the next Read.
	Source Source
	// IsUnchanged reports a 304 response, which has no Title or Items.
	IsUnchanged bool
	Title       string
	Items       []Item
}

// Reader reads feeds. It is safe for concurrent use.
type Reader struct {
	client  *http.Client
	timeout time.Duration
}

// New returns a Reader that connects only to public addresses and to allowedPrivateNetworks.
func New(allowedPrivateNetworks []netip.Prefix, timeout time.Duration) *Reader {
	return &Reader{timeout: timeout, client: &http.Client{
		Transport: &http.Transport{
			DialContext:            safedial.NewDialer(allowedPrivateNetworks).DialContext,
			ForceAttemptHTTP2:      true,
			IdleConnTimeout:        time.Minute,
			MaxResponseHeaderBytes: maxHeaderBytes,
		},
		CheckRedirect: func(_ *http.Request, previous []*http.Request) error {
			if len(previous) > MaxRedirectCount {
				return errTooManyRedirects
			}
			return nil
		},
	}}
}

// Read returns the feed at source, or the one to which the page at source links.
func (r *Reader) Read(ctx context.Context, source Source) (*Result, *Failure) {
	ctx, cancel := context.WithTimeout(ctx, r.timeout)
	defer cancel()

	document, failure := r.download(ctx, source)
	if failure != nil {
		return nil, failure
	}
	if document.isUnchanged {
		return &Result{Source: source, IsUnchanged: true}, nil
	}
	if !isFeed(document.body) {
		feedURL := findFeedLink(document.body, document.finalURL)
		if feedURL == "" {
			return nil, &Failure{Message: "No feed was found at this address.", IsAddressFault: true}
		}
		if document, failure = r.download(ctx, Source{URL: feedURL}); failure != nil {
			return nil, failure
		}
	}
	title, items, err := parseFeed(document.body, document.finalURL)
	if err != nil {
		return nil, &Failure{Message: "The feed is damaged and can't be read.", Cause: err}
	}
	return &Result{Source: document.source, Title: title, Items: items}, nil
}

type document struct {
	source      Source
	finalURL    *url.URL
	body        []byte
	isUnchanged bool
}

func (r *Reader) download(ctx context.Context, source Source) (*document, *Failure) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, source.URL, nil)
	if err != nil {
		return nil, newTransportFailure(err)
	}
	request.Header.Set("User-Agent", userAgent)
	request.Header.Set("Accept", acceptTypes)
	if source.ETag != "" {
		request.Header.Set("If-None-Match", source.ETag)
	}
	if source.LastModified != "" {
		request.Header.Set("If-Modified-Since", source.LastModified)
	}
	response, err := r.client.Do(request)
	if err != nil {
		return nil, newTransportFailure(err)
	}
	defer response.Body.Close()

	if response.StatusCode == http.StatusNotModified && cmp.Or(source.ETag, source.LastModified) != "" {
		return &document{isUnchanged: true}, nil
	}
	if response.StatusCode != http.StatusOK {
		return nil, newStatusFailure(response)
	}
	// The transport has already inflated a compressed body, so the limit applies to the inflated size.
	body, err := io.ReadAll(io.LimitReader(response.Body, MaxBodyBytes+1))
	if err != nil {
		return nil, newTransportFailure(err)
	}
	if len(body) > MaxBodyBytes {
		return nil, &Failure{Message: fmt.Sprintf("The feed is larger than %d MB.", MaxBodyBytes>>20)}
	}
	body = decodeBody(body, response.Header.Get("Content-Type"))
	source.ETag = removeInvalidText(response.Header.Get("ETag"))
	source.LastModified = removeInvalidText(response.Header.Get("Last-Modified"))
	return &document{source: source, finalURL: response.Request.URL, body: body}, nil
}

// decodeBody converts body to UTF-8 when only contentType names its charset. The parser handles an
// encoding in the XML declaration.
func decodeBody(body []byte, contentType string) []byte {
	_, parameters, _ := mime.ParseMediaType(contentType)
	if parameters["charset"] == "" || utf8.Valid(body) || encodingDeclarationPattern.Match(body) {
		return body
	}
	text, _, err := textdecode.Decode(body, parameters["charset"])
	if err != nil {
		return body
	}
	return []byte(text)
}
